import type { Category, Doc } from '../../types/document';
import { readNumber, toHundredths } from '../document/numbers';
import { categoryTotals, cumulativeTotals } from './totals';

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
  const { earlier } = doc.settings;
  const earnedIn = (category: Category, earlierCredits = 0): number =>
    (toHundredths(categoryTotals(doc, category).earned) + toHundredths(earlierCredits)) / 100;
  return {
    earned,
    required: doc.settings.requiredCredits,
    inProgress,
    majorEarned: earnedIn('major', earlier?.majorCredits),
    majorRequired: doc.settings.requiredMajorCredits,
    genEdEarned: earnedIn('gened', earlier?.genEdCredits),
    genEdRequired: doc.settings.requiredGenEdCredits,
  };
}

/** Rounded down, so that 100 means the requirement is met. */
export const percentOf = (earned: number, required: number): number =>
  Math.min(100, Math.floor((toHundredths(earned) * 100) / toHundredths(required)));

/** Null unless the typed minimums add up to more than the typed total. */
export function minimumsWarning(total: string, major: string, genEd: string): string | null {
  const [totalCredits = 0, ...minimums] = [total, major, genEd].map((typed) =>
    toHundredths(readNumber(typed) ?? 0),
  );
  const sum = minimums.reduce((a, b) => a + b);
  return totalCredits > 0 && sum > totalCredits
    ? `The minimums add up to ${sum / 100}, which is more than the total.`
    : null;
}
