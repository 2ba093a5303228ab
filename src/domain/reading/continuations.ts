import type { GradingRules } from '../scales/rules';
import { isFigure, isWholeHeading, type LineKind, type SortedLine } from './lineKinds';
import { quoteOf } from './lines';
import { isSurelyTotals } from './printedTotals';
import { hasDecimals, isLikelyCredits, isNumber, MAX_ROW_WORDS, type Words } from './words';

/** Joins a row to the lines that carry on with it: its figures, or the rest of a wrapped title. */

const MAX_TITLE_LINES = 4;
/** A title can hold a year, a term or a word such as "Total". */
const MAY_BE_TITLE: readonly LineKind[] = [
  'other',
  'doubtful',
  'year',
  'term',
  'totals',
  'replaced',
];

/** Once a row has its figures, no more of its title can follow. */
function hasFigures({ words, code }: SortedLine, rules: GradingRules): boolean {
  const rest = words.slice(code?.end);
  return (
    words.some(hasDecimals) ||
    (rest.length > 0 && rest.every((word) => isFigure(word, rules))) ||
    (rest.some(isLikelyCredits) && rest.filter((word) => isFigure(word, rules)).length > 1)
  );
}

/** The words that a line adds to the open one, or null if it stands alone. */
function continuationOf(
  open: SortedLine,
  line: SortedLine,
  mayBeTitle: boolean,
  rules: GradingRules,
): Words | null {
  const { words, kind } = line;
  if (open.words.length >= MAX_ROW_WORDS || !MAY_BE_TITLE.includes(kind)) return null;
  if (open.kind === 'totals') return words.every(isNumber) && kind !== 'year' ? words : null;
  if (open.kind !== 'course' || open.isTableRow) return null;
  if (kind !== 'year' && words.every((word) => isFigure(word, rules))) return words;
  if (!mayBeTitle || isWholeHeading(line) || isSurelyTotals(words) || hasFigures(open, rules))
    return null;
  // A title that wraps is still one cell.
  return words.map((word, at) => (at === 0 ? { ...word, startsCell: false } : word));
}

export function withContinuations(lines: readonly SortedLine[], rules: GradingRules): SortedLine[] {
  // What stands above the first term, such as the student's name, comes again at the top of each page.
  const firstTerm = lines.findIndex(({ kind }) => kind === 'term' || kind === 'course');
  const preamble = new Set(lines.slice(0, Math.max(0, firstTerm)).map(quoteOf));
  const joined = [...lines];
  let openAt = -1;
  lines.forEach((line, at) => {
    const open = joined[openAt];
    if (
      line.kind === 'page' ||
      (line.kind === 'other' && preamble.has(quoteOf(line)) && !line.words.some(isNumber))
    )
      return;
    const added = open && continuationOf(open, line, at - openAt <= MAX_TITLE_LINES, rules);
    if (open && added) {
      joined[openAt] = { ...open, words: [...open.words, ...added] };
      joined[at] = { ...line, kind: 'continuation' };
    } else openAt = at;
  });
  return joined;
}
