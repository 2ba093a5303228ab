import type { ScaleTable, TableGrade } from '../../types/document';
import { MAX_POINTS, STANDARD_SCALES } from '../document/settingsSchema';
import { printedGrade } from '../reading/marks';
import { decimalsIn } from '../reading/words';
import { type GradingRules, rulesOf, tableOf } from '../scales/rules';
import { bestFirst, TEMPLATES } from '../scales/templates';
import { groupBy } from '../values/lists';
import { toThousandths } from '../values/numbers';
import { coursesOfDraft, type PasteCourse, type PasteDraft } from './pasteDraft';

/** The table of grades that a transcript's printed points show. */

/** The simplest points that give every printed product for a letter, starting with the points it has. */
function pointsThatFit(
  courses: readonly Pick<PasteCourse, 'credits' | 'points'>[],
  present: number | undefined,
): number | undefined {
  const fits = (points: number): boolean =>
    courses.every(
      ({ credits, points: printed = '' }) =>
        Math.abs(points * Number(credits) - Number(printed)) <=
        0.5001 / 10 ** Math.min(5, Math.max(1, decimalsIn(printed))),
    );
  const largest = courses.reduce((most, course) =>
    Number(course.credits) > Number(most.credits) ? course : most,
  );
  const ratio = Number(largest.points) / Number(largest.credits);
  return [present, ...[1, 2, 3].map((decimals) => Number(ratio.toFixed(decimals)))].find(
    (points) => points !== undefined && points <= MAX_POINTS && fits(points),
  );
}

/** A passing letter with no points is an attempt that was left out, and says nothing of the scale. */
function showsItsPoints({ grade, points, credits, mark, passFail }: PasteCourse): boolean {
  if (mark || passFail || grade === '' || points === undefined || !(Number(credits) > 0))
    return false;
  return Number(points) > 0 || /^(E|F.?|N|W[FU]|AB)$/i.test(grade);
}

/** A grade's value is its points for one credit. */
const coursesWithPoints = (draft: PasteDraft): PasteCourse[] =>
  coursesOfDraft(draft)
    .map((course) =>
      course.value === undefined ? course : { ...course, credits: '1', points: course.value },
    )
    .filter(showsItsPoints);

/** The standard scales that give every printed figure. */
export function standardTablesWithPoints(draft: PasteDraft): TableGrade[][] {
  const courses = coursesWithPoints(draft);
  const fits = (rules: GradingRules): boolean =>
    courses.every((course) => {
      const grade = printedGrade(course.grade, rules);
      return (
        grade &&
        (course.earnsCredit ?? grade.earnsCredit) === grade.earnsCredit &&
        pointsThatFit([course], grade.thousandths / 1000) === grade.thousandths / 1000
      );
    });
  return STANDARD_SCALES.filter((scale) => courses.length > 0 && fits(rulesOf({ scale }))).map(
    (scale) => tableOf({ scale }).grades,
  );
}

/** The student's table with the points that the transcript prints. If it turns some into thirds, so are the rest. */
export function gradesFromPoints(
  draft: PasteDraft,
  rules: GradingRules,
  table: ScaleTable,
): TableGrade[] {
  const telling = coursesWithPoints(draft);
  const byLetter = groupBy(telling, ({ grade }) => printedGrade(grade, rules)?.letter ?? grade);
  const shown = new Map<string, TableGrade>();
  for (const [letter, courses] of byLetter) {
    const old = table.grades.find((grade) => grade.letter === letter);
    const points = pointsThatFit(courses, old?.points);
    const earnsCredit =
      courses.find((course) => course.earnsCredit !== undefined)?.earnsCredit ??
      old?.earnsCredit ??
      (points ?? 0) > 0;
    if (points !== undefined) shown.set(letter, { letter, points, earnsCredit });
  }

  const third = [...shown.values()]
    .filter(
      ({ letter, points }) => rules.byLetter.get(letter)?.thousandths !== toThousandths(points),
    )
    .map(({ points }) => toThousandths(points) % 1000)
    .map((part) => Math.min(part, 1000 - part))
    .find((part) => part === 330 || part === 333);
  const inThirds = (grade: TableGrade): TableGrade => {
    const part = toThousandths(grade.points) % 1000;
    const whole = toThousandths(grade.points) - part;
    return third && (part === 300 || part === 700)
      ? { ...grade, points: (whole + (part === 300 ? third : 1000 - third)) / 1000 }
      : grade;
  };
  const added = [...shown.values()].filter(({ letter }) => !rules.byLetter.has(letter));
  // Grades that are all foreign to the student's table come from another, which may run the other way.
  const template = TEMPLATES.find(({ grades }) =>
    added.every(({ letter, points }) =>
      grades.some((grade) => grade.letter === letter && grade.points === points),
    ),
  );
  if (
    template &&
    added.length === shown.size &&
    added.length > 0 &&
    !template.grades.some(({ letter }) => rules.byLetter.has(letter))
  )
    return template.grades;
  const grades = table.grades.map((grade) => shown.get(grade.letter) ?? inThirds(grade));
  // Points that put a letter above a better one come from a column that was misread.
  const isInOrder = grades.every((grade, at) =>
    grades
      .slice(0, at)
      .every(
        ({ letter, points }) =>
          !shown.has(letter) || !shown.has(grade.letter) || points >= grade.points,
      ),
  );
  if (
    !isInOrder &&
    table.grades.every((grade, at) => grade.points <= (table.grades[at - 1]?.points ?? Infinity)) &&
    !draft.transcript.isOwnExport
  )
    return table.grades;
  return added.length > 0 ? bestFirst([...grades, ...added]) : grades;
}
