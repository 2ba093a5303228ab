/** Chooses the order of the columns. Where the text prints points or GPAs, they are the judge. */
import { rulesOf, tableOf, type GradingRules } from '../scales/rules';
import { TEMPLATES } from '../scales/templates';
import { groupBy } from '../values/lists';
import { printedGrade } from './marks';
import { LAYOUTS, readRow, type Layout, type ParsedRow, type RowReading } from './rows';
import type { Word } from './words';

/** A− is 3.7 at one school and 3.67 at another, and A+ is anything from 4 to 4.5. */
const SAME_GRADE = 0.04;
const SAME_GPA = 0.06;

const TEMPLATE_RULES = TEMPLATES.map(({ grades }) =>
  rulesOf({ scale: 'own', ownScale: { ...tableOf({ scale: '4.0' }), grades } }),
);

/** The points that a letter has under the student's rules and under each template that has it. */
function pointsFinder(rules: GradingRules): (letter: string) => (number | undefined)[] {
  const known = new Map<string, (number | undefined)[]>();
  return (letter) => {
    const points =
      known.get(letter) ??
      [rules, ...TEMPLATE_RULES]
        .map((table) => printedGrade(letter, table)?.thousandths)
        .map((found) => found && found / 1000);
    known.set(letter, points);
    return points;
  };
}

interface JudgedLayout {
  layout: Layout;
  /** The row's printed quality points, if the transcript has such a column. */
  pointsOf: (reading: RowReading) => Word | undefined;
  /** The transcript prints points beside every grade, so a row without them has no grade. */
  printsPoints: boolean;
}

export function judgeLayout(
  terms: readonly { rows: readonly ParsedRow[]; gpa?: string }[],
  rules: GradingRules,
): JudgedLayout {
  const likelyPoints = pointsFinder(rules);
  const confirmingIndex = ({ grade, credits, otherNumbers }: RowReading): number =>
    otherNumbers
      .map(({ value = 0 }) =>
        likelyPoints(grade).some(
          (points) => points && credits > 0 && Math.abs(value / credits - points) <= SAME_GRADE,
        ),
      )
      .lastIndexOf(true);

  function reproducesGpa(readings: readonly RowReading[], gpa: number): boolean {
    return likelyPoints('A').some((_, table) => {
      const graded = readings.filter(({ grade }) => likelyPoints(grade)[table] !== undefined);
      const credits = graded.reduce((sum, reading) => sum + reading.credits, 0);
      const points = graded.reduce(
        (sum, reading) => sum + reading.credits * (likelyPoints(reading.grade)[table] ?? 0),
        0,
      );
      return Math.abs(points / credits - gpa) <= SAME_GPA;
    });
  }

  const judged = LAYOUTS.map((layout) => {
    const byTerm = terms.map(({ rows }) => rows.flatMap((row) => readRow(row, layout) ?? []));
    const readings = byTerm.flat();
    const confirmed = readings.map(confirmingIndex).filter((index) => index >= 0);
    const reproduced = byTerm.filter((own, index) =>
      reproducesGpa(own, Number(terms[index]?.gpa)),
    ).length;
    const complete = readings.filter(({ grade, credits }) => grade !== '' && credits > 0).length;
    return { layout, readings, confirmed, score: complete + 2 * confirmed.length + 2 * reproduced };
  });
  const { layout, readings, confirmed } = judged.reduce((best, other) =>
    other.score > best.score ? other : best,
  );

  const withPoints = readings.filter(
    ({ grade, credits }) => credits > 0 && likelyPoints(grade).some(Boolean),
  );
  const printsPoints = confirmed.length > withPoints.length / 2;
  const [column = 0] = [...groupBy(confirmed, (index) => index).values()].reduce(
    (most, group) => (group.length > most.length ? group : most),
    [],
  );
  return {
    layout,
    printsPoints,
    pointsOf: (reading) =>
      printsPoints
        ? reading.otherNumbers[
            confirmingIndex(reading) > column ? confirmingIndex(reading) : column
          ]
        : undefined,
  };
}
