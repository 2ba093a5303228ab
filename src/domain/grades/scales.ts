import type { Scale } from '../../types/document';

export interface Grade {
  letter: string;
  /** Grade points in tenths, so that sums stay whole numbers. */
  tenths: number;
}

const toGrades = (table: Record<string, number>): Grade[] =>
  Object.entries(table).map(([letter, tenths]) => ({ letter, tenths }));

// prettier-ignore
const FOUR_POINT = toGrades({
  A: 40, 'A-': 37, 'B+': 33, B: 30, 'B-': 27, 'C+': 23, C: 20, 'C-': 17, 'D+': 13, D: 10, F: 0,
});

/** Each scale's letters, best first. */
export const GRADES: Record<Scale, readonly Grade[]> = {
  '4.0': FOUR_POINT,
  '4.3': [{ letter: 'A+', tenths: 43 }, ...FOUR_POINT],
  '4.5': toGrades({ 'A+': 45, A: 40, 'B+': 35, B: 30, 'C+': 25, C: 20, 'D+': 15, D: 10, F: 0 }),
};

export const findGrade = (scale: Scale, letter: string): Grade | undefined =>
  GRADES[scale].find((grade) => grade.letter === letter);

/** For letters of a checked document, which are always in its scale. */
export function gradeOf(scale: Scale, letter: string): Grade {
  const grade = findGrade(scale, letter);
  if (!grade) throw new Error(`The ${scale} scale has no ${letter}`);
  return grade;
}

export const maxTenths = (scale: Scale): number =>
  Math.max(...GRADES[scale].map(({ tenths }) => tenths));

export const maxPoints = (scale: Scale): number => maxTenths(scale) / 10;

export const letterText = (letter: string): string => letter.replace('-', '−');

export const pointsText = (tenths: number): string => `${Math.floor(tenths / 10)}.${tenths % 10}`;
