/**
 * Reads the GPAs that a transcript prints. They are found by their labels and their own arithmetic,
 * and never by how near they are to ours, so that a match means something.
 */
import {
  hasAnyOf,
  hasDecimals,
  isNumber,
  numberTextOf,
  wordSet,
  type Line,
  type Word,
} from './words';

type TotalScope = 'term' | 'cumulative' | 'transfer' | 'other';

const SCOPES = new Map<string, TotalScope>([
  ...[...wordSet('TERM SEMESTER SEM SESSIONAL SESSION QUARTER CURRENT TGPA SGPA 학기')].map(
    (key) => [key, 'term'] as const,
  ),
  ...[...wordSet('CUM CUM. CUMULATIVE OVERALL CAREER INSTITUTION CGPA CAP 누계 전체')].map(
    (key) => [key, 'cumulative'] as const,
  ),
  ...[...wordSet('TRANSFER TRANS TEST')].map((key) => [key, 'transfer'] as const),
  ...[...wordSet('MAJOR COMBINED COMB ANNUAL DIVISION UPPER')].map(
    (key) => [key, 'other'] as const,
  ),
]);
const GPA_LABELS = wordSet('GPA G.P.A. TGPA SGPA CGPA QPA CAP AVERAGE 평점평균 평균평점');
const TOTAL_WORDS = wordSet('TOTAL TOTALS');

/** The line gives totals, or is the label of totals that follow on lines of their own. */
export function isTotalsLine(line: Line): boolean {
  const hasLabel = line.some(
    ({ key }) => SCOPES.has(key) || GPA_LABELS.has(key) || TOTAL_WORDS.has(key),
  );
  const isBareLabel =
    line.length <= 3 &&
    line.every(({ key }) => SCOPES.has(key) || GPA_LABELS.has(key) || TOTAL_WORDS.has(key));
  return (
    hasLabel &&
    (line.some(hasDecimals) || isBareLabel || (hasAnyOf(line, TOTAL_WORDS) && line.some(isNumber)))
  );
}

/** Such a line is totals even where "Passed: 12.00" looks like a grade and its credits. */
export const isSurelyTotals = (line: Line): boolean =>
  isTotalsLine(line) && (hasAnyOf(line, GPA_LABELS) || hasAnyOf(line, TOTAL_WORDS));

const MAX_NUMBERS = 8;

/** The GPA among unlabelled totals is the last figure that is one of the others divided by another. */
function gpaByArithmetic(words: readonly Word[]): Word | undefined {
  const numbers = words.filter(isNumber).slice(0, MAX_NUMBERS);
  const isQuotient = (gpa: Word): boolean =>
    numbers.some((points) =>
      numbers.some(
        (credits) =>
          new Set([gpa, points, credits]).size === 3 &&
          (points.value ?? 0) > 0 &&
          Math.abs((points.value ?? 0) / (credits.value ?? 0) - (gpa.value ?? 0)) < 0.0101,
      ),
    );
  return [numbers.at(-1), numbers[0]].find((word) => word && hasDecimals(word) && isQuotient(word));
}

function gpaIn(words: readonly Word[]): string | undefined {
  const labelled = words.find(
    (word, index) =>
      hasDecimals(word) && GPA_LABELS.has(words[index - 1]?.key ?? '') && (word.value ?? 0) <= 20,
  );
  const gpa = labelled ?? gpaByArithmetic(words);
  return gpa && numberTextOf(gpa);
}

interface PrintedTotal {
  scope: TotalScope;
  gpa: string | undefined;
  /** The largest number, which for transfer credit is its credits. */
  credits: number;
}

/** A label that follows a number starts a new total, unless it is of the same scope. */
export function totalsIn(words: Line): PrintedTotal[] {
  const parts: { scope: TotalScope | null; words: Word[]; hasNumber: boolean }[] = [];
  for (const word of words) {
    const scope = SCOPES.get(word.key) ?? null;
    let part = parts.at(-1);
    if (!part || (scope && scope !== part.scope && part.hasNumber)) {
      part = { scope, words: [], hasNumber: false };
      parts.push(part);
    }
    // In "Transfer Cum GPA" the first label decides, and in "Current Cumulative" the second.
    if (scope && !part.hasNumber && (part.scope === null || part.scope === 'term'))
      part.scope = scope;
    part.words.push(word);
    part.hasNumber ||= isNumber(word);
  }
  return parts.map(({ scope, words: own }) => ({
    scope: scope ?? 'term',
    gpa: gpaIn(own),
    credits: own.reduce((most, { value = 0 }) => Math.max(most, value), 0),
  }));
}
