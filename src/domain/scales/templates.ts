/** Tables to start a school's own scale from, and the points that a missing grade usually has. */
import type { TableGrade } from '../../types/document';
import { toThousandths } from '../values/numbers';
import { letterKey, scaleTable } from './rules';

const THIRDS =
  'A 4, A- 3.67, B+ 3.33, B 3, B- 2.67, C+ 2.33, C 2, C- 1.67, D+ 1.33, D 1, D- 0.67, F 0';

export const TEMPLATES = [
  [
    '4.0 with A+ and D−',
    'A+ 4, A 4, A- 3.7, B+ 3.3, B 3, B- 2.7, C+ 2.3, C 2, C- 1.7, D+ 1.3, D 1, D- 0.7, F 0',
  ],
  ['Thirds to 4.0', `A+ 4, ${THIRDS}`],
  ['Thirds to 4.33', `A+ 4.33, ${THIRDS}`],
  [
    'Korean 4.3',
    'A+ 4.3, A0 4, A- 3.7, B+ 3.3, B0 3, B- 2.7, C+ 2.3, C0 2, C- 1.7, D+ 1.3, D0 1, D- 0.7, F 0',
  ],
  ['Korean 4.5', 'A+ 4.5, A0 4, B+ 3.5, B0 3, C+ 2.5, C0 2, D+ 1.5, D0 1, F 0'],
  ['5-point', 'A+ 5, A 5, A- 4.5, B+ 4, B 3.5, B- 3, C+ 2.5, C 2, D+ 1.5, D 1, F 0'],
  ['7-point', 'HD 7, D 6, C 5, P 4, PC 3, N 1.5, WF 0'],
  ['10-point', 'O 10, A+ 9, A 8, B+ 7, B 6, C 5, P 4, F 0, Ab 0'],
].map(([name = '', text = '']) => ({ name, grades: scaleTable(text, ['N']).grades }));

const USUAL_LETTERS = ['A+', 'A-', 'B+', 'B-', 'C+', 'C-', 'D+', 'D-'];

/** A plus or a minus is as far from its letter as the table's B+ or B− is from B, and A+ stops at the top. */
export function usualPoints(letter: string, grades: readonly TableGrade[]): number | undefined {
  const [, base, sign] = /^([A-D])([+-])$/.exec(letterKey(letter)) ?? [];
  const pointsOf = (wanted?: string): number | undefined =>
    grades.find((grade) => [wanted, `${wanted}0`].includes(letterKey(grade.letter)))?.points;
  const [basePoints, b, signedB] = [pointsOf(base), pointsOf('B'), pointsOf(`B${sign}`)];
  if (basePoints === undefined || b === undefined) return undefined;
  const gap = signedB === undefined ? (sign === '+' ? 0.3 : -0.3) : signedB - b;
  const highest = Math.max(...grades.map(({ points }) => points));
  return toThousandths(Math.max(0, Math.min(highest, basePoints + gap))) / 1000;
}

/** The usual grades that a table with an A and a B lacks, each with its usual points. */
export const missingUsualGrades = (grades: readonly TableGrade[]): TableGrade[] =>
  USUAL_LETTERS.flatMap((letter) => {
    const points = usualPoints(letter, grades);
    const isPresent = grades.some((grade) => letterKey(grade.letter) === letter);
    return points === undefined || isPresent ? [] : [{ letter, points, earnsCredit: true }];
  });

/** Best first. A plus goes before its equal, so that the planner names A and not A+. */
export const bestFirst = (grades: readonly TableGrade[]): TableGrade[] =>
  [...grades].sort(
    (a, b) =>
      b.points - a.points || Number(b.letter.endsWith('+')) - Number(a.letter.endsWith('+')),
  );
