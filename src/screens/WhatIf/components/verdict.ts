import type { Tone } from '../../../constants/palettes';
import { gpaAgainstTarget, planFor, reachesTarget } from '../../../domain/grades/planner';
import { canMoveGpa, withTopGrades, type PlanScope } from '../../../domain/grades/planScope';
import { blanksScope, withoutExpected } from '../../../domain/grades/projection';
import { cumulativeTotals } from '../../../domain/grades/totals';
import { rulesOf } from '../../../domain/scales/rules';
import { displayName } from '../../../domain/values/userText';
import { counted, listText } from '../../../domain/values/wording';
import type { Doc } from '../../../types/document';

interface Verdict {
  tone: Tone;
  headline: string;
  detail: string;
  /** What can be filled in to reach the target: the blank courses, or all of them afresh. */
  fillIn?: 'blanks' | 'again';
}

const REACHED = { tone: 'good', headline: 'Target reached' } as const;
const SHORT = { tone: 'caution', headline: 'Short of your target' } as const;

/** No letter is left to choose, though a pass/fail repeat may still be blank. */
function verdictOnChosen({ doc, courses }: PlanScope, targetGpa: number): Verdict {
  const toPass = courses.filter((course) => course.passFail && canMoveGpa(doc, course));
  const passed = withTopGrades(doc, toPass);
  const gpa = gpaAgainstTarget(cumulativeTotals(passed), targetGpa, rulesOf(doc.settings));
  const detail =
    toPass.length > 0
      ? `A pass in ${listText(toPass.map(({ code }) => displayName(code)))} would bring you to ${gpa}.`
      : `These grades bring you to ${gpa}.`;
  if (!reachesTarget(passed, targetGpa)) return { ...SHORT, detail };
  return reachesTarget(doc, targetGpa)
    ? { ...REACHED, detail }
    : { tone: 'accent', headline: 'You need a pass', detail, fillIn: 'blanks' };
}

function verdictOnBlanks(blanks: PlanScope, targetGpa: number): Verdict {
  if (blanks.credits === 0) return verdictOnChosen(blanks, targetGpa);
  const plan = planFor(blanks, targetGpa);
  const credits = `the ${counted(blanks.credits, 'credit')} still blank`;
  switch (plan.verdict) {
    case 'secured':
      return { ...REACHED, detail: `Any grades in ${credits} keep you there.` };
    case 'unreachable':
      return { ...SHORT, detail: `Top grades in ${credits} would bring you to ${plan.best}.` };
    case 'needed':
      return {
        tone: 'accent',
        headline: `Average ${plan.qualifier}${plan.points}`,
        detail: `in ${credits}, to ${reachesTarget(blanks.doc, targetGpa) ? 'stay at' : 'reach'} your target.`,
        fillIn: 'blanks',
      };
  }
}

/** Whether the expected grades reach the target. Where they fall short, it adds what would do instead. */
export function verdictOn(doc: Doc, semesterId: string, targetGpa: number): Verdict {
  const blanks = blanksScope(doc, semesterId);
  const verdict = verdictOnBlanks(blanks, targetGpa);
  if (verdict.headline !== SHORT.headline) return verdict;
  const afresh = blanksScope(withoutExpected(doc, semesterId), semesterId);
  if (afresh.courses.length === blanks.courses.length) return verdict;

  const plan = planFor(afresh, targetGpa);
  const credits = `the ${counted(afresh.credits, 'credit')} not yet graded`;
  if (plan.verdict === 'unreachable')
    return { ...verdict, detail: `${verdict.detail} The best within reach is ${plan.best}.` };
  const advice =
    plan.verdict === 'needed'
      ? `You now need to average ${plan.qualifier}${plan.points} in ${credits}.`
      : 'Passing what you are repeating would be enough.';
  return { ...verdict, detail: `${verdict.detail} ${advice}`, fillIn: 'again' };
}
