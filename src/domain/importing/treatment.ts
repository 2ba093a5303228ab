import type { Doc } from '../../types/document';
import { REPEAT_RULES } from '../document/schema';
import { idOf } from '../values/lists';
import { oncePerObject } from '../values/oncePerObject';
import { countMismatches, overallChecks } from './checks';
import type { Treatment } from './choices';
import { mergePaste } from './merge';
import { type PasteDraft, withChoices } from './pasteDraft';

/** Lets the printed cumulative figures say how repeats, earlier credits and transfer credit were counted. */

export function printedTreatment(doc: Doc, untreated: PasteDraft): Treatment {
  const merge = mergePaste(doc, untreated);
  const printed = overallChecks(untreated, merge);
  // A total that could be any kind of credits decides nothing by itself.
  if (
    !untreated.transcript.credits?.areEarned &&
    printed.every(({ figure }) => figure === 'Credits')
  )
    return {};
  const earlierAnswers =
    merge.earlierOptions.length > 0 ? [null, ...merge.earlierOptions.map(idOf)] : [undefined];
  // The plainest comes first.
  const others = (merge.repeats.size > 0 ? [undefined, ...REPEAT_RULES] : [undefined]).flatMap(
    (repeatRule) =>
      [undefined, ...merge.heldOptions].map((heldCredits) => ({ repeatRule, heldCredits })),
  );
  if (earlierAnswers.length * others.length === 1) return {};

  const fitting = earlierAnswers.flatMap((earlierThrough) => {
    const treatments = others.map((other) => ({ ...other, earlierThrough }));
    const checksUnder = oncePerObject((treatment: Treatment) => {
      const draft = withChoices(untreated, treatment);
      return overallChecks(draft, mergePaste(doc, draft));
    });
    const givesGpa = (treatment: Treatment): boolean =>
      checksUnder(treatment).some(({ figure, matches }) => matches && figure !== 'Credits');
    const whole = treatments.find((treatment) => countMismatches(checksUnder(treatment)) === 0);
    const treatment = whole ?? treatments.find(givesGpa);
    return treatment ? { treatment, isWhole: whole !== undefined } : [];
  });
  const [best, rival] = fitting.some(({ isWhole }) => isWhole)
    ? fitting.filter(({ isWhole }) => isWhole)
    : fitting;
  // Where two answers about the earlier credits fit, the figures don't decide.
  return rival ? { ...best?.treatment, earlierThrough: undefined } : (best?.treatment ?? {});
}
