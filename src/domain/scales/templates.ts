/** Tables to start a school's own scale from, and the points that a missing grade usually has. */
import type { TableGrade } from '../../types/document';
import { toThousandths } from '../values/numbers';
import { isLowerBetter, letterKey, scaleTable } from './rules';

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
  [
    'German 1.0 to 5.0',
    '1.0 1, 1.3 1.3, 1.7 1.7, 2.0 2, 2.3 2.3, 2.7 2.7, 3.0 3, 3.3 3.3, 3.7 3.7, 4.0 4, 5.0 5',
  ],
].map(([name = '', text = '']) => ({ name, grades: scaleTable(text, ['N', '5.0']).grades }));

const USUAL_LETTERS = ['A+', 'A-', 'B+', 'B-', 'C+', 'C-', 'D+', 'D-'];

/**
 * A plus or a minus is as far from its letter as the table's B+ or B− is from B, or else 0.3 where
 * letters are a point apart. A+ stops at the top. There are none that would reach another grade.
 */
export function usualPoints(letter: string, grades: readonly TableGrade[]): number | undefined {
  const [, base, sign] = /^([A-D])([+-])$/.exec(letterKey(letter)) ?? [];
  const passOf = (wanted?: string): number | undefined => {
    const found = grades.find((grade) => [wanted, `${wanted}0`].includes(letterKey(grade.letter)));
    return found?.earnsCredit ? toThousandths(found.points) : undefined;
  };
  const [plain, a, b, signedB] = [base, 'A', 'B', `B${sign}`].map(passOf);
  if (plain === undefined || b === undefined) return undefined;
  // A and B show the direction even in a table whose fail isn't typed yet.
  const letterGap = a === undefined ? (isLowerBetter(grades) ? -1000 : 1000) : a - b;
  if (signedB === undefined && Math.abs(letterGap) !== 1000) return undefined;
  const direction = Math.sign(sign === '+' ? letterGap : -letterGap);
  const gap = signedB === undefined ? 300 : (signedB - b) * direction;
  const room = Math.min(
    ...grades
      .map(({ points }) => (toThousandths(points) - plain) * direction)
      .filter((distance) => distance > 0),
  );
  if (sign === '+' && room === Infinity) return base === 'A' ? plain / 1000 : undefined;
  const points = plain + gap * direction;
  return gap > 0 && gap < room && points > 0 ? points / 1000 : undefined;
}

/** The usual grades that a table with an A and a B lacks, each with its usual points. */
export const missingUsualGrades = (grades: readonly TableGrade[]): TableGrade[] =>
  USUAL_LETTERS.flatMap((letter) => {
    const points = usualPoints(letter, grades);
    const isPresent = grades.some((grade) => letterKey(grade.letter) === letter);
    return points === undefined || isPresent ? [] : [{ letter, points, earnsCredit: true }];
  });

/** Best first. A plus goes before its equal, so that the planner names A and not A+. */
export function bestFirst(grades: readonly TableGrade[]): TableGrade[] {
  const direction = isLowerBetter(grades) ? -1 : 1;
  return [...grades].sort(
    (a, b) =>
      direction * (b.points - a.points) ||
      Number(b.letter.endsWith('+')) - Number(a.letter.endsWith('+')),
  );
}
