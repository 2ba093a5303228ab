import type { Scale } from '../types/document';
import { roundHalfUp } from './numbers';
import { maxTenths, STEPS, stepOf } from './scales';
import type { Tally } from './tally';

/** Figures are rounded hundredths; verdicts and letters come from the exact values. */
export type Plan =
  | { verdict: 'secured' }
  | { verdict: 'unreachable'; best: number; justUnder: boolean }
  | { verdict: 'needed'; points: number; letter: string; justOver: boolean };

export function planFor(sum: Tally, scale: Scale, targetGpa: number, plannedCredits: number): Plan {
  const target = Math.round(targetGpa * 100);
  const plannedHalves = plannedCredits * 2;
  const allHalves = sum.gradedHalves + plannedHalves;
  // Amounts here are in hundredths of a point times half credits.
  const held = sum.qualityUnits * 10;
  const missing = target * allHalves - held;
  const gainAt = (tenths: number): number => tenths * 10 * plannedHalves;

  if (missing <= 0) return { verdict: 'secured' };
  const mostGain = gainAt(maxTenths(scale));
  if (missing > mostGain) {
    const best = roundHalfUp(held + mostGain, allHalves);
    return { verdict: 'unreachable', best, justUnder: best === target };
  }
  const { letter } = STEPS[scale].reduce((lowest, step) =>
    gainAt(step.tenths) >= missing ? step : lowest,
  );
  const points = roundHalfUp(missing, plannedHalves);
  const justOver =
    points < stepOf(scale, letter).tenths * 10 &&
    STEPS[scale].some((step) => step.tenths * 10 === points);
  return { verdict: 'needed', points, letter, justOver };
}

export const defaultPlannedCredits = (sum: Tally, requiredCredits: number): number =>
  Math.max(requiredCredits - sum.earned, sum.inProgress);
