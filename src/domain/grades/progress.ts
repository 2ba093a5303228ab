import type { Category, Doc } from '../../types/document';
import { rulesOf } from '../scales/rules';
import { creditsShort, readNumber, toHundredths } from '../values/numbers';
import { standingsOf } from './standing';
import { categoryTotals, cumulativeTotals, earlierCreditsLost } from './totals';

export interface CreditProgress {
  earned: number;
  required: number;
  inProgress: number;
  majorEarned: number;
  majorRequired: number | null;
  genEdEarned: number;
  genEdRequired: number | null;
  majorGpa: string;
  genEdGpa: string;
  /** Earlier credits have a GPA, which the two above leave out. */
  hasEarlierGpa: boolean;
}

const sum = (a: number, b = 0): number => (toHundredths(a) + toHundredths(b)) / 100;

/** Electives count toward the total only. */
export function creditProgress(doc: Doc): CreditProgress {
  const { earned, inProgress } = cumulativeTotals(doc);
  const { earlier } = doc.settings;
  const earlierIn = (category: Category, typed = 0): number =>
    creditsShort(
      typed,
      earlierCreditsLost(standingsOf(doc), rulesOf(doc.settings), category) / 100,
    );
  const [major, genEd] = [categoryTotals(doc, 'major'), categoryTotals(doc, 'gened')];

  return {
    earned,
    required: doc.settings.requiredCredits,
    inProgress,
    majorEarned: sum(major.earned, earlierIn('major', earlier?.majorCredits)),
    majorRequired: doc.settings.requiredMajorCredits,
    genEdEarned: sum(genEd.earned, earlierIn('gened', earlier?.genEdCredits)),
    genEdRequired: doc.settings.requiredGenEdCredits,
    majorGpa: major.gpaText,
    genEdGpa: genEd.gpaText,
    hasEarlierGpa: (earlier?.gradedCredits ?? 0) > 0,
  };
}

interface WayToGraduation {
  /** The fewest further credits that meet the total and both minimums. */
  toGo: number;
  majorToGo: number;
  genEdToGo: number;
  percent: number;
}

export function wayToGraduation(progress: CreditProgress): WayToGraduation {
  const [majorRequired, genEdRequired] = [progress.majorRequired ?? 0, progress.genEdRequired ?? 0];
  const majorToGo = creditsShort(majorRequired, progress.majorEarned);
  const genEdToGo = creditsShort(genEdRequired, progress.genEdEarned);
  const toGo = Math.max(
    creditsShort(progress.required, progress.earned),
    sum(majorToGo, genEdToGo),
  );
  const whole = Math.max(progress.required, sum(majorRequired, genEdRequired));
  return { toGo, majorToGo, genEdToGo, percent: percentOf(creditsShort(whole, toGo), whole) };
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
