/** Reads a transcript that is prose-like text: from a portal, a PDF or a notes app. */
import { codeKey } from '../document/lookups';
import type { GradingRules } from '../scales/rules';
import { groupBy } from '../values/lists';
import { toHundredths } from '../values/numbers';
import { cleanText, cut } from '../values/userText';
import {
  breakIntoLines,
  codeStyleOf,
  rejoinSplitCodes,
  splitTwoColumns,
  type CodeStyle,
} from './codes';
import { judgeLayout } from './layout';
import { isLetter, printedMark } from './marks';
import { outlineOf, type Outline } from './outline';
import {
  firstCellOf,
  isMarkedReplaced,
  parseRow,
  readRow,
  titleWords,
  unknownGradeOf,
  type ParsedRow,
  type RowReading,
} from './rows';
import { MAX_COURSES, type ReadCourse, type ReadTerm, type Transcript } from './transcript';
import {
  hasDecimals,
  isLikelyCredits,
  linesOf,
  numberTextOf,
  textOf,
  type Line,
  type Word,
} from './words';

/** A word that starts nearly every title, such as "UG" or "Main", is a column of its own. */
function withoutSharedFirstWord(titles: readonly Word[][]): Word[][] {
  const titled = titles.filter((words) => words.length > 0);
  const [shared] =
    [...groupBy(titled, ([first]) => first?.key)].find(
      ([, group]) => group.length >= Math.max(4, titled.length * 0.9),
    ) ?? [];
  const isColumn = shared !== undefined && shared.length <= 4;
  return titles.map((words) => (isColumn && words[0]?.key === shared ? words.slice(1) : words));
}

/** A registration list has a line for each time that a course was added or dropped. */
function withoutRelistings(courses: readonly ReadCourse[]): ReadCourse[] {
  const seen = new Set<string>();
  return courses.filter(({ code, title, credits, grade }) => {
    const key = JSON.stringify([code, title, credits]);
    const isRelisted = grade === '' && seen.has(key);
    seen.add(key);
    return !isRelisted;
  });
}

/** A year-long course is listed without a grade in its first term, and is kept in its second. */
function withoutFirstListings(terms: readonly ReadTerm[], rules: GradingRules): ReadTerm[] {
  const inOrder = terms.every(({ term }) => term !== null)
    ? [...terms].sort((a, b) => (a.term ?? 0) - (b.term ?? 0))
    : terms;
  const firstListings = new Set<ReadCourse>();
  const secondListings = new Map<ReadCourse, string>();
  inOrder.forEach(({ name, courses }, index) => {
    const following = new Map(
      inOrder[index + 1]?.courses.map((course) => [codeKey(course.code), course]),
    );
    for (const course of courses.filter((listed) => printedMark(listed, rules) === 'inProgress')) {
      const second = following.get(codeKey(course.code));
      if (!second) continue;
      firstListings.add(course);
      secondListings.set(second, name);
    }
  });
  return inOrder
    .map((term) => ({
      ...term,
      courses: term.courses
        .filter((course) => !firstListings.has(course))
        .map((course) => ({ ...course, alsoListedIn: secondListings.get(course) })),
    }))
    .filter(({ courses }) => courses.length > 0);
}

/** Transfer rows have columns of their own, so their credits are simply their first decimal, or last number. */
function transferCredits({ transferRows, transferTotal }: Outline): number {
  const listed = transferRows.reduce((sum, { before, after }) => {
    const numbers = [...before, ...after].filter(isLikelyCredits);
    return sum + toHundredths((numbers.find(hasDecimals) ?? numbers.at(-1))?.value ?? 0);
  }, 0);
  return Math.max(listed, transferTotal < 1000 ? toHundredths(transferTotal) : 0) / 100;
}

function linesAndStyle(text: string, today: string): [Line[], CodeStyle] {
  const lines = rejoinSplitCodes(linesOf(text));
  const style = codeStyleOf(lines);
  if (!style.isRunOn) return [lines.flatMap((line) => splitTwoColumns(line, style)), style];
  const broken = lines.flatMap((line) => breakIntoLines(line, style, today));
  return [broken, codeStyleOf(broken)];
}

/** Null when it has more courses than are allowed, which is found before any row is read. */
export function readText(text: string, rules: GradingRules, today: string): Transcript | null {
  const outline = outlineOf(...linesAndStyle(text, today), rules, today);
  const rowCount = outline.terms.reduce(
    (count, { rows }) => count + rows.length,
    outline.transferRows.length,
  );
  if (rowCount > MAX_COURSES) return null;
  const parsedTerms = outline.terms
    .filter(({ rows }) => rows.length > 0)
    .map((term) => ({ ...term, rows: term.rows.map((row) => parseRow(row, rules)) }));
  const { layout, pointsOf, printsPoints } = judgeLayout(parsedTerms, rules);
  const unreadLines = outline.unreadLines.map(textOf);

  function readingOf(row: ParsedRow): RowReading | null {
    const reading = readRow(row, layout);
    // "Programming in C 3.000", with no points where every graded row has them, has no grade.
    const endsTitle =
      reading &&
      printsPoints &&
      layout.gradeSide === 'beforeCredits' &&
      reading.otherNumbers.length === 0 &&
      (isLetter(reading.grade) || reading.grade === 'I');
    return endsTitle ? readRow({ ...row, hasNoGrade: true }, layout) : reading;
  }

  const read = parsedTerms.flatMap((term) =>
    term.rows.flatMap((row) => {
      const reading = readingOf(row);
      // An address or a form's number above the first term can look like a code.
      if (!reading && (term.term !== null || parsedTerms.length === 1))
        unreadLines.push(
          [textOf(row.before), row.code, textOf(row.after)].filter(Boolean).join(' '),
        );
      return reading ? { term, row, reading } : [];
    }),
  );
  const titles = withoutSharedFirstWord(
    read.map(({ row, reading }) =>
      row.code ? titleWords(row, reading) : firstCellOf(row, reading),
    ),
  );
  const courses = read.map(({ term, row, reading }, index) => {
    const title = cleanText(textOf(titles[index] ?? []));
    const points = pointsOf(reading);
    const course: ReadCourse = {
      code: cut(row.code ?? title, 20),
      title: row.code || [...title].length > 20 ? cut(title, 80) : '',
      credits: reading.credits,
      grade: reading.grade || unknownGradeOf(row, layout),
      points: points && numberTextOf(points),
      isMarkedReplaced: isMarkedReplaced(row, reading),
    };
    return { term, course };
  });

  const byTerm = groupBy(courses, ({ term }) => term);
  const terms = [...byTerm].map(([{ name, term, gpa, cumulativeGpa }, own]) => ({
    name,
    term,
    gpa,
    cumulativeGpa,
    courses: withoutRelistings(own.map(({ course }) => course)),
  }));
  const earnedCredits = transferCredits(outline);
  return {
    terms: withoutFirstListings(terms, rules),
    earlier: earnedCredits > 0 ? { gradedCredits: 0, earnedCredits } : undefined,
    transferCodes: outline.transferRows.flatMap(({ code }) => code ?? []),
    cumulativeGpa: outline.cumulativeGpa,
    unreadLines: unreadLines.map((line) => cut(line.slice(0, 200), 120)),
  };
}
