/** The geometry of the GPA-per-semester chart. */
import type { Scale } from '../../types/document';
import { hundredthsText } from '../document/numbers';
import { displayName } from '../document/userText';
import { maxTenths } from './scales';
import { gpaHundredths, type SemesterWithTotals } from './totals';

export interface TrendPoint {
  id: string;
  name: string;
  /** In hundredths. */
  gpa: number;
}

export const trendPoints = (semesters: readonly SemesterWithTotals[]): TrendPoint[] =>
  semesters.flatMap(({ semester: { id, name }, totals }) => {
    const gpa = gpaHundredths(totals);
    return gpa === null ? [] : [{ id, name: displayName(name), gpa }];
  });

/** The axis, in hundredths: from the whole point below the lowest GPA up to the scale's maximum. */
export function trendAxis(
  points: readonly TrendPoint[],
  scale: Scale,
): { low: number; high: number; ticks: number[] } {
  const lowest = Math.min(...points.map(({ gpa }) => gpa));
  const low = Math.min(300, Math.max(0, Math.ceil(lowest / 100) * 100 - 100));
  const ticks = [0, 100, 200, 300, 400].filter((tick) => tick >= low);
  return { low, high: maxTenths(scale) * 10, ticks };
}

/** "Spring 2025" fits under a point as "Spr" over "’25". Other names are left to wrap. */
export const shortSemesterName = (name: string): string =>
  name.replace(/^(\S{4}(?=\s)|\S{1,3})\S*\s+\d\d(\d\d)$/u, '$1\n’$2');

export const trendLines = (points: readonly TrendPoint[]): string[] =>
  points.map(({ name, gpa }) => `${name}: ${hundredthsText(gpa)}`);
