/** The school's own scale as its editor holds it. */
import type { ScaleTable, TableGrade } from '../../types/document';
import { ok, refuse, type FieldErrors, type Result } from '../../types/result';
import { ownScaleSchema } from '../document/settingsSchema';
import { listedGrades, tableOf, type ScaleChoice } from '../scales/rules';
import { bestFirst, usualPoints } from '../scales/templates';
import { checkFields } from '../values/fields';
import { numberText, readPoints } from '../values/numbers';
import { plainLetter } from '../values/valueSchemas';

export interface GradeRow {
  /** Tells rows apart while their letters are being typed. */
  key: number;
  letter: string;
  points: string;
  /** Until they are typed, the points are the usual ones for the letter. */
  arePointsTyped: boolean;
  /** Null until it is ticked or unticked: the grade then earns credit unless it has 0 points. */
  earnsCredit: boolean | null;
}

interface ScaleDraft extends Omit<ScaleTable, 'grades'> {
  original: ScaleTable;
  rows: readonly GradeRow[];
}

export const rowsOf = (grades: readonly TableGrade[]): GradeRow[] =>
  grades.map(({ letter, points, earnsCredit }, key) => ({
    key,
    letter,
    points: numberText(points),
    arePointsTyped: true,
    earnsCredit: earnsCredit && points !== 0 ? null : earnsCredit,
  }));

export const rowEarnsCredit = ({ earnsCredit, points }: GradeRow): boolean =>
  earnsCredit ?? readPoints(points) !== 0;

export function draftOfScale(table: ScaleTable): ScaleDraft {
  const { grades, ...options } = table;
  return { ...options, original: table, rows: rowsOf(grades) };
}

/** The rows as grades, with points that can't be read as NaN. */
export const gradesOfRows = (rows: readonly GradeRow[]): TableGrade[] =>
  rows.map((row) => ({
    letter: plainLetter(row.letter),
    points: readPoints(row.points) ?? NaN,
    earnsCredit: rowEarnsCredit(row),
  }));

export const withBlankRow = (rows: readonly GradeRow[]): GradeRow[] => [
  ...rows,
  {
    key: Math.max(-1, ...rows.map(({ key }) => key)) + 1,
    letter: '',
    points: '',
    arePointsTyped: false,
    earnsCredit: null,
  },
];

export function withRowChanged(
  rows: readonly GradeRow[],
  key: number,
  changes: Partial<GradeRow>,
): GradeRow[] {
  const others = gradesOfRows(rows.filter((row) => row.key !== key)).filter(
    ({ points }) => !Number.isNaN(points),
  );
  return rows.map((row) => {
    if (row.key !== key) return row;
    const changed = { ...row, ...changes };
    return row.arePointsTyped || changes.points !== undefined
      ? { ...changed, arePointsTyped: true }
      : { ...changed, points: numberText(usualPoints(plainLetter(changed.letter), others)) };
  });
}

export function scaleFrom({
  original,
  rows,
  ...options
}: ScaleDraft): Result<ScaleTable, FieldErrors> {
  const checked = checkFields(ownScaleSchema, {
    ...original,
    ...options,
    grades: gradesOfRows(rows),
  });
  if (!checked.ok) return checked;
  const { grades } = checked.value;
  if (JSON.stringify(rowsOf(grades)) === JSON.stringify(rowsOf(original.grades))) return checked;
  if (grades.every(({ points }) => points === 0))
    return refuse({ grades: 'At least one grade must have points.' });
  return ok({ ...checked.value, grades: bestFirst(grades) });
}

/** The grades in use can be extended while a school's table is kept. Its decimals and other options stay. */
export function tableToEdit(choice: ScaleChoice, startsFromCurrent: boolean): ScaleTable {
  const current = tableOf(choice);
  const own = choice.ownScale ?? current;
  return { ...own, grades: listedGrades(startsFromCurrent ? current : own) };
}
