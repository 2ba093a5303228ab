import { MAX_POINTS } from '../document/settingsSchema';
import { findGrade, type GradingRules, rulesOf, tableOf } from '../scales/rules';
import { TEMPLATES } from '../scales/templates';
import { groupBy, mostBy, sumOf } from '../values/lists';
import { bareGrade, printedGrade, printedMark } from './marks';
import { columnsWith, hasRole, mostAre, type Roles } from './roles';
import { type Layout, type ReadColumn, type ReadRow, textsIn } from './rows';
import { MAX_LIKELY_CREDITS, numberInCell } from './words';

/** Finds the grade, the credits and the points where nobody has named them. Printed points and GPAs are the judge. */

/** A− is 3.7 at one school and 3.67 at another, and A+ is anything from 4 to 4.5. */
const SAME_GRADE = 0.04;
const SAME_GPA = 0.06;

const TEMPLATE_RULES = TEMPLATES.map(({ grades }) =>
  rulesOf({ scale: 'own', ownScale: { ...tableOf({ scale: '4.0' }), grades } }),
);

/** A grade's value under the student's rules and under each template that has it. */
function valuesFinder(rules: GradingRules): (grade: string) => (number | undefined)[] {
  const known = new Map<string, (number | undefined)[]>();
  return (grade) => {
    const values =
      known.get(grade) ??
      [rules, ...TEMPLATE_RULES].map((table) => {
        const found = printedGrade(grade, table)?.thousandths;
        if (found !== undefined) return found / 1000;
        return table === rules && numberInCell(grade) ? Number(numberInCell(grade)) : undefined;
      });
    known.set(grade, values);
    return values;
  };
}

const numberIn = ({ values }: ReadRow, column: ReadColumn | undefined): number =>
  Number(numberInCell(values.get(column?.id ?? '')) ?? NaN);

/** One idea of which column is which. */
interface Guess {
  grade: ReadColumn | undefined;
  credits: ReadColumn | undefined;
}

interface RowsWithGpa {
  rows: readonly ReadRow[];
  gpa: string | undefined;
}

function judgeFor(layout: Layout, terms: readonly RowsWithGpa[], rules: GradingRules) {
  const valuesOf = valuesFinder(rules);
  const likelyValues = (row: ReadRow, { grade }: Guess) =>
    valuesOf(bareGrade(row.values.get(grade?.id ?? '') ?? ''));

  /** How many rows show that a column is the grade's value, and how many that it is quality points. */
  function evidence(column: ReadColumn, guess: Guess): { value: number; points: number } {
    const count = (valueIn: (row: ReadRow) => number): number =>
      layout.rows.filter((row) =>
        likelyValues(row, guess).some(
          (value) => value && Math.abs(valueIn(row) - value) <= SAME_GRADE,
        ),
      ).length;
    return {
      value: count((row) => numberIn(row, column)),
      points: count((row) => numberIn(row, column) / numberIn(row, guess.credits)),
    };
  }

  const givesGpa = ({ rows, gpa }: RowsWithGpa, guess: Guess): boolean =>
    [rules, ...TEMPLATE_RULES].some((_, table) => {
      const graded = rows.filter((row) => likelyValues(row, guess)[table] !== undefined);
      const points = sumOf(
        graded,
        (row) => numberIn(row, guess.credits) * (likelyValues(row, guess)[table] ?? 0),
      );
      return (
        Math.abs(points / sumOf(graded, (row) => numberIn(row, guess.credits)) - Number(gpa)) <=
        SAME_GPA
      );
    });

  const gradedCount = (guess: Guess): number =>
    layout.rows.filter((row) => likelyValues(row, guess).some(Boolean)).length;

  /** Null for a column that is neither. One that a header calls points is one or the other. */
  function roleOf(column: ReadColumn, guess: Guess): 'value' | 'points' | null {
    const { value, points } = evidence(column, guess);
    if (Math.max(value, points) > gradedCount(guess) / 2)
      return value > points ? 'value' : 'points';
    if (column.name !== 'points') return null;
    // On a scale that we don't know, a grade's value is the same for any credits.
    const byGrade = [
      ...groupBy(layout.rows, ({ values }) => values.get(guess.grade?.id ?? '')).values(),
    ];
    const kinds = (rows: readonly ReadRow[], of: ReadColumn | undefined): number =>
      new Set(rows.map((row) => numberIn(row, of))).size;
    const varied = byGrade.filter(
      (rows) => kinds(rows, guess.credits) > 1 && rows.every((row) => numberIn(row, column) > 0),
    );
    return varied.length > 0 && varied.every((rows) => kinds(rows, column) === 1)
      ? 'value'
      : 'points';
  }

  function scoreOf(guess: Guess, numbers: readonly ReadColumn[]): number {
    const others = numbers.filter((column) => column !== guess.credits && column !== guess.grade);
    const shown = others
      .filter((column) => roleOf(column, guess))
      .map((column) => evidence(column, guess));
    return (
      layout.rows.filter((row) => numberIn(row, guess.credits) > 0).length +
      2 * Math.max(0, ...shown.map(({ points }) => points)) +
      Math.max(0, ...shown.map(({ value }) => value)) +
      2 * terms.filter((term) => term.gpa && givesGpa(term, guess)).length
    );
  }

  return { roleOf, scoreOf };
}

/** Where nothing printed can judge, the earlier wins: a decimal, or else the number nearest the grade. */
function likelyCredits(
  { columns, rows }: Layout,
  numbers: readonly ReadColumn[],
  grade: ReadColumn | undefined,
): ReadColumn[] {
  const small = numbers.filter(
    (column) =>
      column !== grade &&
      mostAre(textsIn(rows, column), (text) => Number(text) <= MAX_LIKELY_CREDITS),
  );
  const decimals = small.filter((column) =>
    mostAre(textsIn(rows, column), (text) => text.includes('.')),
  );
  const gradeAt = grade ? columns.indexOf(grade) : -1;
  const distance = (column: ReadColumn): number => Math.abs(columns.indexOf(column) - gradeAt);
  const nearest = [...small].sort((a, b) => distance(a) - distance(b));
  return [
    ...new Set([
      ...(grade ? decimals : []),
      ...nearest,
      ...numbers.filter((column) => grade && column !== grade && small.length === 0),
    ]),
  ];
}

/** With no letters, a grade is a number that is in the student's table, or else the one after the credits. */
function likelyNumberGrades(
  { rows }: Layout,
  numbers: readonly ReadColumn[],
  rules: GradingRules,
): ReadColumn[] {
  const [first, ...later] = numbers;
  const marked = rows.filter(({ line }) => !line.hasNoGrade);
  if (!first || marked.length === 0) return [];
  if (later.length === 0)
    return mostAre(textsIn(marked, first), (text) => Number(text) > MAX_LIKELY_CREDITS)
      ? [first]
      : [];
  const inTable = numbers.filter((column) =>
    mostAre(textsIn(marked, column), (text) => findGrade(rules, text)),
  );
  if (inTable.length > 0) return inTable.reverse();
  const varying = later.filter((column) =>
    marked.some(
      (row) => numberIn(row, column) > 0 && numberIn(row, column) !== numberIn(row, first),
    ),
  );
  const isMark = (column: ReadColumn): boolean =>
    mostAre(textsIn(marked, column), (text) => Number(text) > MAX_POINTS);
  return varying.length > 0 && isMark(first) ? [first] : varying.slice(0, 1);
}

export function withFigureRoles(
  layout: Layout,
  told: Roles,
  terms: readonly RowsWithGpa[],
  rules: GradingRules,
): Roles {
  const free = layout.columns.filter(({ id }) => !told.has(id));
  const numbers = free.filter(({ type, name }) => type === 'number' || name === 'points');
  const [toldGrade, toldCredits] = [
    columnsWith(layout, told, 'grade'),
    columnsWith(layout, told, 'credits'),
  ];
  const gradeLike = free.filter(({ type }) => type === 'grade');
  // A column with no result in it is the "I" that ends some titles.
  const withResults = gradeLike.filter((column) =>
    textsIn(layout.rows, column).some((grade) => printedMark({ grade }, rules) !== 'inProgress'),
  );
  const letters = withResults.length > 0 ? withResults : gradeLike;
  const firstNumber = layout.columns.findIndex(({ type }) => type === 'number');
  const isAfterNumber = (column: ReadColumn): boolean =>
    layout.columns.indexOf(column) > firstNumber;
  const grades = [
    toldGrade,
    [
      ...letters.filter(isAfterNumber),
      ...letters.filter((column) => !isAfterNumber(column)).reverse(),
    ],
    columnsWith(layout, told, 'mark'),
    hasRole(told, 'credits') ? [] : likelyNumberGrades(layout, numbers, rules),
  ].find((columns) => columns.length > 0) ?? [undefined];
  const guesses = grades.flatMap((grade) =>
    (toldCredits.length > 0 ? toldCredits : likelyCredits(layout, numbers, grade)).map(
      (credits) => ({ grade, credits }),
    ),
  );
  const judge = judgeFor(layout, terms, rules);
  const best: Guess = (guesses.length > 1
    ? mostBy(guesses, (guess) => judge.scoreOf(guess, numbers))
    : guesses[0]) ?? { grade: grades[0], credits: undefined };

  const roles = new Map(told);
  if (best.grade) roles.set(best.grade.id, 'grade');
  if (best.credits) roles.set(best.credits.id, 'credits');
  // Credits earned can pass for a value, and come before it.
  for (const column of numbers.filter(({ id }) => !roles.has(id)).reverse()) {
    const isCreditsAgain =
      column.name !== 'points' &&
      layout.rows.every((row) =>
        [0, NaN, numberIn(row, best.credits)].includes(numberIn(row, column)),
      );
    const role = isCreditsAgain ? null : judge.roleOf(column, best);
    if (role && !hasRole(roles, role)) roles.set(column.id, role);
  }
  return roles;
}
