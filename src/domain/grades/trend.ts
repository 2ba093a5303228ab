/** The geometry of the GPA-per-semester chart. */
import type { Doc } from '../../types/document';
import type { GradingRules } from '../scales/rules';
import { displayName } from '../values/userText';
import {
  cumulativeTotals,
  cumulativeTotalsAfter,
  semestersWithTotals,
  type Totals,
} from './totals';

/** A GPA in thousandths, and as it is printed. */
interface ChartedGpa {
  value: number;
  text: string;
}

export interface TrendPoint {
  id: string;
  name: string;
  term: ChartedGpa;
  /** As it stood at the end of this semester, or null if nothing counted toward it then. */
  cumulative: ChartedGpa | null;
}

/** More semesters than this can't be told apart on a phone, so the latest are shown. */
export const MAX_TREND_POINTS = 16;

const charted = ({ gpa, gpaText: text }: Totals): ChartedGpa | null =>
  gpa === null ? null : { value: gpa, text };

export function trendPoints(doc: Doc): { points: TrendPoint[]; gradedSemesters: number } {
  const graded = semestersWithTotals(doc).flatMap(({ semester, totals }) => {
    const term = charted(totals);
    return term ? { semester, term } : [];
  });
  const points = graded.slice(-MAX_TREND_POINTS).map(({ semester, term }) => ({
    id: semester.id,
    name: displayName(semester.name),
    term,
    // The line ends on today's figure, which a pass in a later semester with no GPA can have changed.
    cumulative: charted(
      semester === graded.at(-1)?.semester
        ? cumulativeTotals(doc)
        : cumulativeTotalsAfter(doc, semester.id),
    ),
  }));
  return { points, gradedSemesters: graded.length };
}

const MAX_TICKS = 5;

/** In thousandths: from the tick below the lowest GPA up to the scale's maximum. */
export function trendAxis(
  gpas: readonly number[],
  { maxThousandths }: GradingRules,
): { low: number; high: number; ticks: number[] } {
  const step = 1000 * Math.max(1, Math.ceil(maxThousandths / 1000 / MAX_TICKS));
  // Rounding to one decimal can put a GPA just above the maximum.
  const high = Math.max(maxThousandths, step, ...gpas);
  const lowest = Math.min(...gpas, high - step + 1);
  const low = Math.max(0, Math.ceil(lowest / step) - 1) * step;
  const ticks = Array.from(
    { length: Math.floor((high - low) / step) + 1 },
    (_, index) => low + index * step,
  );
  return { low, high, ticks };
}
