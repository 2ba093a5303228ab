import type { Scale } from '../../types/document';
import { roundHalfUp } from '../document/numbers';
import { gradeOf, GRADES, maxTenths } from './scales';
import type { Totals } from './totals';

/** Figures are rounded hundredths; verdicts and letters come from the exact values. */
export type Plan =
  | { verdict: 'secured' }
  | { verdict: 'unreachable'; best: number; justUnder: boolean }
  | { verdict: 'needed'; points: number; letter: string; justOver: boolean };

export function planFor(
  totals: Totals,
  scale: Scale,
  targetGpa: number,
  plannedCredits: number,
): Plan {
  const target = Math.round(targetGpa * 100);
  const plannedHalves = plannedCredits * 2;
  const allHalves = totals.gradedHalves + plannedHalves;
  // Amounts here are in hundredths of a point times half credits.
  const held = totals.qualityUnits * 10;
  const missing = target * allHalves - held;
  const gainAt = (tenths: number): number => tenths * 10 * plannedHalves;

  if (missing <= 0) return { verdict: 'secured' };
  const mostGain = gainAt(maxTenths(scale));
  if (missing > mostGain) {
    const best = roundHalfUp(held + mostGain, allHalves);
    return { verdict: 'unreachable', best, justUnder: best === target };
  }
  const { letter } = GRADES[scale].reduce((lowest, grade) =>
    gainAt(grade.tenths) >= missing ? grade : lowest,
  );
  const points = roundHalfUp(missing, plannedHalves);
  const justOver =
    points < gradeOf(scale, letter).tenths * 10 &&
    GRADES[scale].some((grade) => grade.tenths * 10 === points);
  return { verdict: 'needed', points, letter, justOver };
}

export const defaultPlannedCredits = (totals: Totals, requiredCredits: number): number =>
  Math.max(requiredCredits - totals.earned, totals.inProgress);
