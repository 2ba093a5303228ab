import type { Category, Doc } from '../../types/document';
import { cumulativeTotals } from './totals';

export interface CreditProgress {
  earned: number;
  required: number;
  inProgress: number;
  majorEarned: number;
  majorRequired: number | null;
  genEdEarned: number;
  genEdRequired: number | null;
}

/** Electives count toward the total only. */
export function creditProgress(doc: Doc): CreditProgress {
  const { earned, inProgress } = cumulativeTotals(doc);
  const earnedIn = (category: Category): number =>
    cumulativeTotals({
      ...doc,
      courses: doc.courses.filter((course) => course.category === category),
    }).earned;
  return {
    earned,
    required: doc.settings.requiredCredits,
    inProgress,
    majorEarned: earnedIn('major'),
    majorRequired: doc.settings.requiredMajorCredits,
    genEdEarned: earnedIn('gened'),
    genEdRequired: doc.settings.requiredGenEdCredits,
  };
}

/** Rounded down, so that 100 means the requirement is met. */
export const percentOf = (earned: number, required: number): number =>
  Math.min(100, Math.floor((earned * 100) / required));
