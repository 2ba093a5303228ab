import { MAX_POINTS } from '../document/settingsSchema';
import { isTermWord } from './termHeadings';
import {
  hasAnyOf,
  hasDecimals,
  isNumber,
  numberTextOf,
  type Word,
  type Words,
  wordSet,
} from './words';

/**
 * Reads the GPAs and credit totals that a line prints. They are found by their labels and their own
 * arithmetic, and never by how near they are to ours, so that a match means something.
 */

type TotalScope = 'term' | 'cumulative' | 'transfer' | 'other';

const labelsOf = (scope: TotalScope, labels: string) =>
  [...wordSet(labels)].map((key) => [key, scope] as const);

const SCOPES = new Map<string, TotalScope>([
  ...labelsOf(
    'term',
    'TERM SEMESTER SEM SESSIONAL SESSION QUARTER PERIOD CURRENT TGPA SGPA SPI 학기',
  ),
  ...labelsOf(
    'cumulative',
    'CUM CUM. CUMULATIVE OVERALL CAREER INSTITUTION CGPA CPI CAP 누계 전체',
  ),
  ...labelsOf('transfer', 'TRANSFER TRANS TEST'),
  ...labelsOf('other', 'MAJOR COMBINED COMB ANNUAL DIVISION UPPER REQUIRED NEEDED REMAINING'),
]);
const GPA_LABELS = wordSet('GPA G.P.A. TGPA SGPA CGPA SPI CPI QPA CAP AVERAGE 평점평균 평균평점');
const TOTAL_WORDS = wordSet('TOTAL TOTALS SUBTOTAL SUM');
const EARNED_LABELS = wordSet('EARNED EHRS COMPLETED');
const CREDIT_LABELS = wordSet('CREDITS CREDIT HOURS HRS UNITS ATTEMPTED AHRS QHRS');
const POINTS_LABELS = wordSet('POINTS PTS QPTS');

const isLabel = ({ key }: Word): boolean =>
  SCOPES.has(key) || GPA_LABELS.has(key) || TOTAL_WORDS.has(key);

/** The line gives totals, or is the label of totals that follow on lines of their own. */
export const isTotalsLine = (words: Words): boolean =>
  words.some(isLabel) &&
  (words.some(hasDecimals) ||
    (words.length <= 3 && words.every(isLabel)) ||
    (hasAnyOf(words, TOTAL_WORDS) && words.some(isNumber)));

/** Such a line is totals even where "Passed: 12.00" looks like a grade and its credits. */
export const isSurelyTotals = (words: Words): boolean =>
  isTotalsLine(words) && (hasAnyOf(words, GPA_LABELS) || hasAnyOf(words, TOTAL_WORDS));

/** What a spreadsheet has in a course's place: "Total", "Term GPA" or "Fall 2025 total credits". */
export const namesTotals = (words: Words): boolean =>
  (hasAnyOf(words, TOTAL_WORDS) ||
    hasAnyOf(words, GPA_LABELS) ||
    words.some((word) => isLabel(word) && word.text.endsWith(':'))) &&
  words.every(
    (word) =>
      isLabel(word) ||
      isNumber(word) ||
      isTermWord(word.key) ||
      CREDIT_LABELS.has(word.key) ||
      EARNED_LABELS.has(word.key) ||
      word.key === 'GRAND',
  );

const MAX_NUMBERS = 8;

/** The figure that, divided by another, gives the GPA. */
const pointsBehind = (gpa: Word, numbers: Words): Word | undefined =>
  [...numbers]
    .reverse()
    .find((points) =>
      numbers.some(
        (credits) =>
          new Set([gpa, points, credits]).size === 3 &&
          (points.value ?? 0) > 0 &&
          Math.abs((points.value ?? 0) / (credits.value ?? 0) - (gpa.value ?? 0)) < 0.0101,
      ),
    );

export interface PrintedCredits {
  credits: number;
  /** Otherwise they may be attempted, earned or graded credits. */
  areEarned: boolean;
}

export interface PrintedTotal {
  /** Null where no label says what it covers. */
  scope: TotalScope | null;
  gpa?: string;
  credits?: PrintedCredits;
}

/** "Overall: 3.10". Credits would be a whole or a half. */
const loneGpaIn = ([label, figure, ...rest]: Words): Word | undefined =>
  rest.length === 0 &&
  SCOPES.has(label?.key ?? '') &&
  (figure?.value ?? Infinity) <= 10 &&
  (figure?.value ?? 0) % 0.25 !== 0
    ? figure
    : undefined;

function figuresIn(words: Words): Omit<PrintedTotal, 'scope'> {
  const numbers = words.filter(isNumber).slice(0, MAX_NUMBERS);
  const follows = (labels: ReadonlySet<string>, word: Word): boolean =>
    labels.has(words[words.indexOf(word) - 1]?.key ?? '');
  const gpa =
    numbers.find(
      (word) => hasDecimals(word) && follows(GPA_LABELS, word) && (word.value ?? 0) <= MAX_POINTS,
    ) ??
    [numbers.at(-1), numbers[0]].find(
      (word) => word && hasDecimals(word) && pointsBehind(word, numbers),
    ) ??
    loneGpaIn(words);
  const points = gpa && pointsBehind(gpa, numbers);
  const others = numbers.filter(
    (word) =>
      word !== gpa &&
      word !== points &&
      word.value &&
      word.value < 1000 &&
      !follows(POINTS_LABELS, word) &&
      !follows(GPA_LABELS, word),
  );
  const earned = others.find((word) => follows(EARNED_LABELS, word));
  const labelled = others.filter((word) => follows(CREDIT_LABELS, word));
  // With no GPA to tell the points by, only the first figure is surely credits.
  const totalAt = words.findIndex(({ key }) => TOTAL_WORDS.has(key));
  const afterTotal = others.filter((word) => totalAt >= 0 && words.indexOf(word) > totalAt);
  const unlabelled = points ? others : gpa ? [] : afterTotal.slice(0, 1);
  const credits =
    earned?.value ?? Math.max(0, ...[...labelled, ...unlabelled].map(({ value = 0 }) => value));
  return {
    gpa: gpa && numberTextOf(gpa),
    credits: credits > 0 ? { credits, areEarned: earned !== undefined } : undefined,
  };
}

/** "SGPA CGPA" with "8.5 8.2" under it. */
function withLabelsBesideFigures(words: Words): Words {
  const [labels, numbers] = [words.slice(0, words.length / 2), words.slice(words.length / 2)];
  return labels.every(({ key }) => GPA_LABELS.has(key)) && numbers.every(isNumber)
    ? labels.flatMap((label, at) => [label, numbers[at] as Word])
    : words;
}

const MAX_TOTALS_WORDS = 60;

/** A label that follows a number starts a new total, unless it is of the same scope. */
export function totalsIn(words: Words): PrintedTotal[] {
  const parts: { scope: TotalScope | null; words: Word[]; hasNumber: boolean }[] = [];
  for (const word of withLabelsBesideFigures(words.slice(0, MAX_TOTALS_WORDS))) {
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
  return parts.map(({ scope, words: own }) => ({ scope, ...figuresIn(own) }));
}
