/** The geometry of the GPA-per-semester chart. */
import type { Doc } from '../../types/document';
import { type GradingRules, pointsRange } from '../scales/rules';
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

/** In thousandths. Better is up: from the tick past the worst GPA to the scale's best. */
export function trendAxis(
  gpas: readonly number[],
  rules: GradingRules,
): { bottom: number; top: number; ticks: number[] } {
  const step = 1000 * Math.max(1, Math.ceil(rules.maxThousandths / 1000 / MAX_TICKS));
  const ticks = (low: number, high: number): number[] =>
    Array.from({ length: Math.floor((high - low) / step) + 1 }, (_, index) => low + index * step);
  // Rounding to one decimal can put a GPA just beyond either of these.
  const { worst, best } = pointsRange(rules);
  if (rules.lowerIsBetter) {
    const top = Math.floor(Math.min(best, ...gpas) / step) * step;
    const nextTick = (Math.floor(Math.max(top, ...gpas) / step) + 1) * step;
    const bottom = Math.min(nextTick, Math.max(worst, top + step, ...gpas));
    return { bottom, top, ticks: ticks(top, bottom) };
  }
  const top = Math.max(best, step, ...gpas);
  const lowest = Math.min(...gpas, top - step + 1);
  const bottom = Math.max(0, Math.ceil(lowest / step) - 1) * step;
  return { bottom, top, ticks: ticks(bottom, top) };
}

/** Short enough for the axis, in two lines: "Fall" over "’25", or "Sem" over "3". */
export const axisName = (name: string): string =>
  name
    .replace(/\b(?:19|20)(\d\d)\b(?![-/]\d)/, '’$1')
    .replace(/\b(sem|tri|qua|sum)(?:ester|mester|rter|mer)\b/i, '$1')
    .replace(/ (?=\S+$)/, '\n');
