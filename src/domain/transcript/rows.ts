/** Reads a row's grade, credits and points under one guess at the order of the columns. */
import type { GradingRules } from '../scales/rules';
import { isGradeLike } from './marks';
import type { OutlineRow } from './outline';
import {
  hasAnyOf,
  hasDecimals,
  isLikelyCredits,
  isNumber,
  textOf,
  wordSet,
  type Word,
} from './words';

export interface Layout {
  gradeSide: 'afterCredits' | 'beforeCredits';
  credits: 'firstDecimal' | 'besideGrade' | 'first' | 'secondDecimal' | 'last';
}

/** Where nothing printed can judge between two, the earlier wins. */
export const LAYOUTS: Layout[] = (
  ['firstDecimal', 'besideGrade', 'first', 'secondDecimal', 'last'] as const
).flatMap((credits) =>
  (['afterCredits', 'beforeCredits'] as const).map((gradeSide) => ({ gradeSide, credits })),
);

const REGISTRATION_WORDS = wordSet('REGISTERED ENROLLED WAITLISTED');
const REPLACED_FLAGS = wordSet('E EX EXC EXCL EXCLUDED R RP REP REPEATED REPLACED');
const CLOCK_TIME = /^\d\d?:\d\d/;
const UNKNOWN_GRADE = /^(?![IVX]+$)[A-Z]{1,3}[-+]?$/;

/** A row with its run of numbers and grades found, which no layout changes. */
export interface ParsedRow extends OutlineRow {
  /** Indexes into `after`. */
  numbers: number[];
  grades: number[];
}

/** "F*", "(F)" and "[F]" are an F that a repeat has replaced. */
const bareGrade = ({ key }: Word): string =>
  /^[A-Z].{0,2}[*#]$/.test(key) ? key.slice(0, -1) : key;

export function parseRow(row: OutlineRow, rules: GradingRules): ParsedRow {
  const { after } = row;
  const isData = (word: Word): boolean => isNumber(word) || isGradeLike(bareGrade(word), rules);
  const runs: number[][] = [[]];
  after.forEach((word, at) => {
    const isBetweenNumbers =
      isNumber(after[at - 1]) && isNumber(after[at + 1]) && UNKNOWN_GRADE.test(word.text);
    const isUnit = /^(CREDITS?|UNITS?|HRS|HOURS|학점)$/.test(word.key);
    if (isData(word) || isBetweenNumbers) runs.at(-1)?.push(at);
    else if (!isUnit) runs.push([]);
  });
  const wordsAt = (run: readonly number[]): Word[] => run.flatMap((at) => after[at] ?? []);
  const weight = (run: readonly number[]): number => {
    const words = wordsAt(run);
    return words.some(isLikelyCredits) ? words.length + 2 * words.filter(hasDecimals).length : 0;
  };
  const run = runs.reduce(
    (best, other) => (weight(other) >= weight(best) && weight(other) > 0 ? other : best),
    [],
  );
  // With the credits before the title, the grade stands alone at the end of the row.
  const last = after.length - 1;
  const lastWord = after[last];
  const hasLoneGrade =
    run[0] === 0 &&
    !run.includes(last) &&
    lastWord !== undefined &&
    !isNumber(lastWord) &&
    isData(lastWord);
  const isRegistration =
    hasAnyOf(after, REGISTRATION_WORDS) || after.some(({ key }) => CLOCK_TIME.test(key));
  return {
    ...row,
    hasNoGrade: row.hasNoGrade || isRegistration,
    numbers: run.filter((at) => isNumber(after[at])),
    grades: [...run.filter((at) => !isNumber(after[at])), ...(hasLoneGrade ? [last] : [])],
  };
}

export interface RowReading {
  creditsAt: number;
  gradeAt: number | undefined;
  credits: number;
  grade: string;
  /** The row's other numbers, among which its points may be. */
  otherNumbers: Word[];
}

function gradeIndex(
  { after, numbers, grades, hasNoGrade }: ParsedRow,
  { gradeSide }: Layout,
): number | undefined {
  if (hasNoGrade) return undefined;
  const [firstNumber = 0] = numbers;
  const anchor =
    numbers.find((at) => hasDecimals(after[at]) && isLikelyCredits(after[at])) ?? firstNumber;
  const following = grades.find((at) => at > anchor) ?? grades.find((at) => at > firstNumber);
  const preceding =
    grades.filter((at) => at < anchor).at(-1) ??
    grades.filter((at) => at < (numbers.at(-1) ?? 0)).at(-1);
  // With no title to confuse it with, a grade is a grade on either side.
  if (Math.min(firstNumber, ...grades) === 0 && grades.length === 1) return grades[0];
  if (gradeSide === 'afterCredits') return following;
  // Where the columns are cells, a letter inside the title's cell is the end of the title.
  const isInTitleCell =
    preceding !== undefined &&
    after[preceding + 1]?.startsCell &&
    !after[preceding]?.startsCell &&
    after.slice(0, preceding).some(({ startsCell }) => startsCell);
  return isInTitleCell && numbers.length === 1 ? undefined : preceding;
}

function creditsIndex(
  { after, numbers }: ParsedRow,
  layout: Layout,
  gradeAt: number | undefined,
): number | undefined {
  const likely = numbers.filter(
    (at) => isLikelyCredits(after[at]) && !/^0\d/.test(after[at]?.key ?? ''),
  );
  const decimals = likely.filter((at) => hasDecimals(after[at]));
  const before = likely.filter((at) => at < (gradeAt ?? Infinity)).at(-1);
  const behind = likely.find((at) => at > (gradeAt ?? -1));
  const besideGrade =
    layout.gradeSide === 'afterCredits' || gradeAt === undefined
      ? (before ?? behind)
      : (behind ?? before);
  const choices = {
    firstDecimal: decimals[0],
    // With no grade, the credits are what they are in the rows around: not the zeros after them.
    besideGrade:
      gradeAt === undefined ? likely.filter((at) => after[at]?.value).at(-1) : besideGrade,
    first: likely[0],
    secondDecimal: decimals[1] ?? decimals[0],
    last: likely.at(-1),
  };
  return choices[layout.credits] ?? besideGrade;
}

export function readRow(row: ParsedRow, layout: Layout): RowReading | null {
  const gradeAt = gradeIndex(row, layout);
  const creditsAt = creditsIndex(row, layout, gradeAt);
  if (creditsAt === undefined) return null;
  const gradeWord = row.after[gradeAt ?? -1];
  return {
    creditsAt,
    gradeAt,
    credits: row.after[creditsAt]?.value ?? 0,
    grade: gradeWord ? bareGrade(gradeWord) : '',
    otherNumbers: row.numbers
      .filter((at) => at !== creditsAt && at > Math.min(creditsAt, gradeAt ?? creditsAt))
      .flatMap((at) => row.after[at] ?? []),
  };
}

/**
 * A short word where the grade would be, or a percentage with points after it. It is shown to the
 * student, and not taken for "in progress".
 */
export function unknownGradeOf(
  { after, numbers, hasNoGrade }: ParsedRow,
  { gradeSide }: Layout,
): string {
  if (hasNoGrade) return '';
  const [mark, points] = numbers
    .slice(1)
    .slice(-2)
    .map((at) => after[at]);
  if (mark && !isLikelyCredits(mark) && hasDecimals(points) && points?.value) return mark.key;
  const word =
    after[gradeSide === 'afterCredits' ? (numbers.at(-1) ?? 0) + 1 : (numbers[0] ?? 0) - 1];
  const standsApart =
    gradeSide === 'afterCredits' ? word === after.at(-1) : numbers.length > 1 || word?.startsCell;
  return word && standsApart && UNKNOWN_GRADE.test(word.text) ? word.text : '';
}

export function isMarkedReplaced(row: ParsedRow, { gradeAt, creditsAt }: RowReading): boolean {
  const gradeWord = row.after[gradeAt ?? -1];
  if (!gradeWord) return false;
  const flags = row.after.slice(Math.max(creditsAt, gradeAt ?? 0) + 1);
  return (
    row.isMarkedReplaced || /^[([]|[*#]$/.test(gradeWord.text) || hasAnyOf(flags, REPLACED_FLAGS)
  );
}

/** The words of the title: the longest cell before the figures, or else before the code, or else after the figures. */
export function titleWords(
  { before, after, numbers }: ParsedRow,
  { gradeAt, creditsAt }: RowReading,
): Word[] {
  const firstDecimal = numbers.find((at) => hasDecimals(after[at])) ?? Infinity;
  const leading = after.slice(0, Math.min(creditsAt, gradeAt ?? Infinity, firstDecimal));
  const trailing = after
    .slice(
      (numbers.at(-1) ?? 0) + 1,
      (gradeAt ?? 0) > (numbers.at(-1) ?? 0) + 1 ? gradeAt : undefined,
    )
    .filter((word) => word !== after[gradeAt ?? -1]);
  const hasWords = (part: readonly Word[]): boolean =>
    part.some(({ key }) => /[^\d\s.,:/-]/.test(key));
  // Dates and times after the figures belong to a registration, and are no title.
  const words =
    [leading, before, trailing.some(({ key }) => /\d[:/]\d/.test(key)) ? [] : trailing].find(
      hasWords,
    ) ?? [];
  const cells: Word[][] = [];
  for (const word of words) {
    if (word.startsCell || cells.length === 0) cells.push([]);
    cells.at(-1)?.push(word);
  }
  // Where every gap is wide, the gaps aren't cells.
  return cells.length > 2 && cells.every((cell) => cell.length === 1)
    ? words
    : cells.reduce(
        (longest, cell) => (textOf(cell).length >= textOf(longest).length ? cell : longest),
        [],
      );
}

/** With no code, the course is named by the row's first cell of words. */
export function firstCellOf({ after }: ParsedRow, { gradeAt, creditsAt }: RowReading): Word[] {
  const start = after.findIndex((word) => !isNumber(word));
  const words = after.slice(start, Math.min(creditsAt, gradeAt ?? Infinity));
  const nextCell = words.findIndex(({ startsCell }, at) => at > 0 && startsCell);
  return nextCell < 0 ? words : words.slice(0, nextCell);
}
