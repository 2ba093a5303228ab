import type { Course, Doc } from '../../types/document';
import { removeCourses } from '../document/edits';
import { isInProgress } from '../document/marks';
import { repeatsWithAttempts } from '../document/repeats';
import { gpaText, gradeLadder, roundGpa, type GradingRules } from '../scales/rules';
import { idOf } from '../values/lists';
import { creditsShort, toHundredths, toThousandths } from '../values/numbers';
import { takesPart } from './standing';
import { cumulativeTotals, type Totals } from './totals';

/** Figures are rounded like any GPA; verdicts and letters come from the exact values. */
export type Plan =
  | { verdict: 'secured' }
  | { verdict: 'unreachable'; best: string; justUnder: boolean }
  | { verdict: 'needed'; points: string; letter: string; justOver: boolean };

export function planFor(
  totals: Totals,
  rules: GradingRules,
  targetGpa: number,
  plannedCredits: number,
): Plan {
  const target = toThousandths(targetGpa);
  const planned = toHundredths(plannedCredits);
  const allCredits = totals.gradedHundredths + planned;
  const missingUnits = target * allCredits - totals.qualityUnits;
  if (missingUnits <= 0) return { verdict: 'secured' };

  const ladder = gradeLadder(rules);
  const enough = ladder.find(({ thousandths }) => thousandths * planned >= missingUnits);
  if (!enough) {
    const best = roundGpa(totals.qualityUnits + rules.maxThousandths * planned, allCredits, rules);
    return { verdict: 'unreachable', best: gpaText(best, rules), justUnder: best >= target };
  }
  const needed = roundGpa(missingUnits, planned, rules);
  const justOver =
    needed < enough.thousandths &&
    ladder.some(
      ({ thousandths }) => thousandths === needed && thousandths * planned < missingUnits,
    );
  return { verdict: 'needed', points: gpaText(needed, rules), letter: enough.letter, justOver };
}

export const defaultPlannedCredits = (totals: Totals, requiredCredits: number): number =>
  Math.max(creditsShort(requiredCredits, totals.earned), totals.inProgress);

/** The attempts that count now, and that one of the planned courses repeats. */
export function coursesAwaitingRepeat(
  doc: Doc,
  planned = doc.courses.filter(isInProgress),
): Course[] {
  return repeatsWithAttempts(doc)
    .filter(
      ({ repeat, attempts }) =>
        ['latest', 'best'].includes(repeat.counts) &&
        attempts.some((attempt) => planned.includes(attempt)),
    )
    .flatMap(({ attempts }) =>
      attempts.filter((attempt) => takesPart(attempt) && attempt.grade !== null),
    );
}

/** What a plan builds on: a course whose repeat is planned is already taken as replaced. */
export function planningTotals(doc: Doc, planned?: Course[]): Totals {
  return cumulativeTotals(removeCourses(doc, coursesAwaitingRepeat(doc, planned).map(idOf)));
}
