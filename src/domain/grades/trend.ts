/** The geometry of the GPA-per-semester chart. */
import type { Doc } from '../../types/document';
import { displayName } from '../document/userText';
import type { GradingRules } from './rules';
import { semestersWithTotals } from './totals';

export interface TrendPoint {
  id: string;
  name: string;
  /** In thousandths. */
  gpa: number;
  gpaText: string;
}

export const trendPoints = (doc: Doc): TrendPoint[] =>
  semestersWithTotals(doc).flatMap(({ semester: { id, name }, totals }) =>
    totals.gpa === null
      ? []
      : { id, name: displayName(name), gpa: totals.gpa, gpaText: totals.gpaText },
  );

const MAX_TICKS = 5;

/** In thousandths: from the tick below the lowest GPA up to the scale's maximum. */
export function trendAxis(
  gpas: readonly number[],
  { maxPoints }: GradingRules,
): { low: number; high: number; ticks: number[] } {
  const step = 1000 * Math.max(1, Math.ceil(maxPoints / 1000 / MAX_TICKS));
  // Rounding to one decimal can put a GPA just above the maximum.
  const high = Math.max(maxPoints, step, ...gpas);
  const lowest = Math.min(...gpas, high - step + 1);
  const low = Math.max(0, Math.ceil(lowest / step) - 1) * step;
  const ticks = Array.from(
    { length: Math.floor((high - low) / step) + 1 },
    (_, index) => low + index * step,
  );
  return { low, high, ticks };
}

/** "Spring 2025" fits under a point as "Spr" over "’25". Other names are left to wrap. */
export const shortSemesterName = (name: string): string =>
  name.replace(/^(\S{4}(?=\s)|\S{1,3})\S*\s+\d\d(\d\d)$/u, '$1\n’$2');

export const trendLines = (points: readonly TrendPoint[]): string[] =>
  points.map((point) => `${point.name}: ${point.gpaText}`);
