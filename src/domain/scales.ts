import type { Scale } from '../types/document';

export interface Step {
  letter: string;
  /** Grade points in tenths, so that sums stay whole numbers. */
  tenths: number;
}

const toSteps = (table: Record<string, number>): Step[] =>
  Object.entries(table).map(([letter, tenths]) => ({ letter, tenths }));

// prettier-ignore
const FOUR_POINT = toSteps({
  A: 40, 'A-': 37, 'B+': 33, B: 30, 'B-': 27, 'C+': 23, C: 20, 'C-': 17, 'D+': 13, D: 10, F: 0,
});

/** Each scale's letters, best first. */
export const STEPS: Record<Scale, readonly Step[]> = {
  '4.0': FOUR_POINT,
  '4.3': [{ letter: 'A+', tenths: 43 }, ...FOUR_POINT],
  '4.5': toSteps({ 'A+': 45, A: 40, 'B+': 35, B: 30, 'C+': 25, C: 20, 'D+': 15, D: 10, F: 0 }),
};

export const findStep = (scale: Scale, letter: string): Step | undefined =>
  STEPS[scale].find((step) => step.letter === letter);

/** For letters of a checked document, which are always in its scale. */
export function stepOf(scale: Scale, letter: string): Step {
  const step = findStep(scale, letter);
  if (!step) throw new Error(`The ${scale} scale has no ${letter}`);
  return step;
}

export const maxTenths = (scale: Scale): number => Math.round(Number(scale) * 10);

export const letterText = (letter: string): string => letter.replace('-', '−');

export const pointsText = (tenths: number): string => `${Math.floor(tenths / 10)}.${tenths % 10}`;
