import type { Course, Doc } from '../../types/document';
import { creditsShort, toHundredths, toThousandths } from '../document/numbers';
import { standingFinder } from './retakes';
import { gpaText, gradeLadder, roundGpa, type GradingRules } from './rules';
import type { Totals } from './totals';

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
  const enough = ladder.find(({ points }) => points * planned >= missingUnits);
  if (!enough) {
    const best = roundGpa(totals.qualityUnits + rules.maxPoints * planned, allCredits, rules);
    return { verdict: 'unreachable', best: gpaText(best, rules), justUnder: best >= target };
  }
  const needed = roundGpa(missingUnits, planned, rules);
  const justOver =
    needed < enough.points &&
    ladder.some(({ points }) => points === needed && points * planned < missingUnits);
  return { verdict: 'needed', points: gpaText(needed, rules), letter: enough.letter, justOver };
}

export const defaultPlannedCredits = (totals: Totals, requiredCredits: number): number =>
  Math.max(creditsShort(requiredCredits, totals.earned), totals.inProgress);

export function coursesAwaitingRepeat({ courses }: Doc): Course[] {
  const standingOf = standingFinder(courses);
  return courses.filter((course) => course.grade !== null && standingOf(course) === 'awaitsRepeat');
}
