import type { GradingRules } from '../scales/rules';
import { bareGrade, isGradeLike, isLetter, isUnit } from './marks';
import type { PlacedLine } from './sections';
import { type TermHeading, termHeadingAt } from './termHeadings';
import {
  hasDecimals,
  isLikelyCredits,
  isNumber,
  MAX_ROW_WORDS,
  type Word,
  type Words,
  wordSet,
} from './words';

/** Takes a line of text apart into its term, its code and the rest, and gives the rest a shape to align. */

export interface RowParts {
  line: PlacedLine;
  term: string;
  /** The words before the code, and all the others. */
  before: Words;
  after: Words;
  /** A character for each word of `after`. */
  shape: string;
}

/** A term beside a code belongs to that row when it stands apart, and is otherwise part of its title. */
function ownTermOf({ words, code }: PlacedLine, today: string): TermHeading | null {
  for (let start = 0; start < Math.min(words.length, MAX_ROW_WORDS); start++) {
    const heading = termHeadingAt(words, start, today);
    if (!heading || (code && start < code.end && heading.end > code.start)) continue;
    const next = words[heading.end];
    const followsFigures = words.slice(code?.end, start).some(isLikelyCredits);
    const leads =
      start === 0 &&
      (next?.startsCell ||
        heading.end === code?.start ||
        words[heading.end - 1]?.text.endsWith(','));
    const isOwnCell = words[start]?.startsCell && next?.startsCell;
    if (leads || isOwnCell || (followsFigures && (!next || start > 0))) return heading;
  }
  return null;
}

/** A letter after one of these ends a title: "Programming in C". */
const BEFORE_TITLE_LETTER = wordSet('IN PART VITAMIN AND WITH');

interface Style {
  rules: GradingRules;
  /** It prints "3.0" or "3.00", so that a whole number is something else than a decimal. */
  padsDecimals: boolean;
  /** "4 CR" is four credits here, and not a pass. */
  abbreviatesCredits: boolean;
}

const isCr = (words: Words, at: number): boolean =>
  words[at]?.key.replace('.', '') === 'CR' && isNumber(words[at - 1]);

const hasLetter = (words: Words): boolean => words.some(({ text }) => isLetter(bareGrade(text)));

function typeOfNumber(word: Word, { padsDecimals }: Style): string {
  if (hasDecimals(word)) return padsDecimals ? 'D' : 'I';
  // A section, or a year.
  if (/^0\d|\d{4}/.test(word.key)) return 'W';
  return isLikelyCredits(word) ? 'I' : 'M';
}

function typeAt(words: Words, at: number, hasNoGrade: boolean, style: Style): string {
  const word = words[at] as Word;
  if (isNumber(word)) return typeOfNumber(word, style);
  const isCredits =
    isCr(words, at) &&
    (style.abbreviatesCredits || (word.text !== word.text.toUpperCase() && hasLetter(words)));
  if (/^[-*]+$/.test(word.key) || isCredits || (isUnit(word) && isNumber(words[at - 1])))
    return '-';
  const endsTitle =
    !word.startsCell && word.key.length === 1 && BEFORE_TITLE_LETTER.has(words[at - 1]?.key ?? '');
  const isPreposition = word.key === 'IN' && at + 1 < words.length && !isNumber(words[at + 1]);
  if (hasNoGrade || endsTitle || isPreposition) return 'W';
  if (isGradeLike(bareGrade(word.text), style.rules)) return 'G';
  return /^(?![IVX]+$)[A-Z]{1,3}[-+]?$/.test(word.text) ? 'U' : 'W';
}

export function partsOfRows(
  lines: readonly PlacedLine[],
  rules: GradingRules,
  today: string,
): RowParts[] {
  const count = (fits: (words: Words) => boolean): number =>
    lines.filter(({ words }) => fits(words)).length;
  const style = {
    rules,
    padsDecimals:
      count((words) => words.some((word) => hasDecimals(word) && word.key.endsWith('0'))) >
      lines.length / 2,
    abbreviatesCredits:
      count((words) => hasLetter(words) && words.some((_, at) => isCr(words, at))) >
      lines.length / 2,
  };
  return lines.map((line) => {
    const term = ownTermOf(line, today);
    const between = (from: number, to: number): Words =>
      line.words
        .slice(from, Math.min(to, from + MAX_ROW_WORDS))
        .filter((_, at) => !term || at + from < term.start || at + from >= term.end);
    const after = between(line.code?.end ?? 0, Infinity);
    return {
      line,
      term: term?.name ?? '',
      before: between(0, line.code?.start ?? 0),
      after,
      shape: after.map((_, at) => typeAt(after, at, line.hasNoGrade, style)).join(''),
    };
  });
}
