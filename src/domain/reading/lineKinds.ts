import type { GradingRules } from '../scales/rules';
import { type CodeMatch, codeStyleOf } from './codes';
import {
  cellNamed,
  type ColumnName,
  type Header,
  headerOf,
  isOwnExport,
  isTableHeader,
  namesCourse,
} from './columnNames';
import {
  closesTransfer,
  hasPageNumber,
  isPageFurniture,
  isSentence,
  mentionsTransfer,
  opensInProgress,
  opensTransfer,
  saysReplaced,
} from './headings';
import type { Line } from './lines';
import { bareGrade, isGradeLike, isUnit } from './marks';
import { isSurelyTotals, isTotalsLine, namesTotals } from './printedTotals';
import { type TermHeading, termHeadingIn, yearHeadingOf } from './termHeadings';
import {
  hasDecimals,
  isLikelyCredits,
  isNumber,
  numberInCell,
  type Word,
  wordsOfCell,
} from './words';

/** Gives each line a kind, by what the line itself says. The first test that fits decides. */

export type LineKind =
  | 'course'
  /** The rest of the row or the totals above it. */
  | 'continuation'
  /** It looks like a course, and lacks what the others have. */
  | 'doubtful'
  | 'term'
  | 'year'
  | 'header'
  | 'totals'
  /** The earlier credits of this app's own export. */
  | 'earlier'
  | 'transfer'
  /** A remark that some credit is transfer credit. */
  | 'transferRemark'
  | 'institution'
  | 'inProgress'
  /** A remark that the course above it is replaced by a repeat. */
  | 'replaced'
  | 'page'
  | 'other';

export interface SortedLine extends Line {
  kind: LineKind;
  /** The last header of courses, at or above it. */
  header?: Header;
  code?: CodeMatch;
  heading?: TermHeading | null;
  /** Its cells fit those of its header. */
  isTableRow: boolean;
}

export const EARLIER_ROW = 'Earlier credits';

interface Context {
  rules: GradingRules;
  hasCodes: boolean;
}

type Facts = Omit<SortedLine, 'kind'>;

/** With no code to part them, a longer line is several courses run together. */
const MAX_UNCODED_WORDS = 20;

export const isFigure = (word: Word, rules: GradingRules): boolean =>
  isNumber(word) || isGradeLike(bareGrade(word.text), rules);

const cell = (line: Facts, name: ColumnName): string => cellNamed(line, line.header, name);

const courseCells = ({ cells }: Line, header: Header | undefined): string[] =>
  (header?.cells && cells?.filter((text, at) => text && namesCourse(header.names[at]))) ?? [];

const MIN_FILLED_CELLS = 3;

function fitsHeader(line: Line, header: Header | undefined, rules: GradingRules): boolean {
  const { cells } = line;
  if (!cells || !header?.cells) return false;
  const hasGrade = isGradeLike(bareGrade(cellNamed(line, header, 'grade')), rules);
  if (numberInCell(cellNamed(line, header, 'credits')) !== undefined)
    return hasGrade || !cells.slice(header.names.length).some(Boolean);
  // With a cell for each column it is a row that lacks its credits, and no other number may stand in.
  return (
    cells.length === header.names.length &&
    cells.filter(Boolean).length >= MIN_FILLED_CELLS &&
    !isTableHeader(cells) &&
    (hasGrade || !headerOf(line))
  );
}

function hasGradeBesideCredits({ words }: Facts, { rules }: Context): boolean {
  const isGradeBesideNumber = (word: Word, at: number): boolean =>
    at > 0 &&
    (isNumber(words[at - 1]) || isNumber(words[at + 1]) || isUnit(words[at - 1])) &&
    isGradeLike(bareGrade(word.text), rules);
  return (
    words.some(isLikelyCredits) &&
    !words.every((word) => isFigure(word, rules)) &&
    words.some(isGradeBesideNumber) &&
    !isSurelyTotals(words) &&
    !isPageFurniture(words)
  );
}

/** Words, and then this many numbers that could be credits and a mark. */
const endsInNumbers = ({ words }: Facts, count: number): boolean =>
  words.length > count &&
  words.length <= MAX_UNCODED_WORDS &&
  words.slice(-count).every(isNumber) &&
  words.slice(-count).some(isLikelyCredits) &&
  !words.every(isNumber) &&
  !words.some(({ text }) => text.endsWith(':')) &&
  !isTotalsLine(words) &&
  !isPageFurniture(words);

/** "Still needed: ECE 3250" and "Plan: COMP 3778" mention a code. */
const isLabelledRemark = ({ words, code }: Facts): boolean =>
  !words.some(hasDecimals) &&
  words
    .slice(0, code?.start ?? 0)
    .some(({ text, key }) => text.endsWith(':') && !/^(COURSE|CODE|\d+)$/.test(key));

export const isWholeHeading = ({
  heading,
  words,
}: Pick<SortedLine, 'heading' | 'words'>): boolean =>
  heading?.start === 0 && heading.end === words.length;

const KINDS: [LineKind, (line: Facts, context: Context) => unknown][] = [
  // Rows of a table.
  [
    'earlier',
    (line) => cell(line, 'term') === EARLIER_ROW && courseCells(line, line.header).length === 0,
  ],
  [
    'totals',
    (line, { rules }) =>
      courseCells(line, line.header).length > 0 &&
      namesTotals(courseCells(line, line.header).flatMap(wordsOfCell)) &&
      !isGradeLike(cell(line, 'grade'), rules) &&
      !isOwnExport(line.header),
  ],
  ['course', (line) => line.isTableRow && courseCells(line, line.header).length > 0],
  ['totals', (line) => line.isTableRow && isTotalsLine(line.words)],
  ['doubtful', (line) => line.isTableRow && cell(line, 'grade')],
  ['other', (line) => line.isTableRow],
  [
    'term',
    (line) =>
      cell(line, 'term') && line.cells?.filter(Boolean).length === 1 && !isTotalsLine(line.words),
  ],

  // What can hold a code and is no course.
  ['term', isWholeHeading],
  ['year', ({ words }) => yearHeadingOf(words)],
  ['page', (line, context) => hasPageNumber(line.words) && !hasGradeBesideCredits(line, context)],
  [
    'doubtful',
    ({ words, code }) => isSentence(words) && code && words.slice(code.end).some(isLikelyCredits),
  ],
  ['other', ({ words }) => isSentence(words)],
  ['other', (line, context) => isLabelledRemark(line) && !hasGradeBesideCredits(line, context)],

  [
    'course',
    (line, context) =>
      line.code &&
      (line.code.start === 0 ||
        hasGradeBesideCredits(line, context) ||
        !(isPageFurniture(line.words) || isTotalsLine(line.words))),
  ],
  [
    'course',
    (line, context) =>
      !context.hasCodes &&
      line.words.length <= MAX_UNCODED_WORDS &&
      (hasGradeBesideCredits(line, context)
        ? line.heading?.start !== 0 || line.words.length > line.heading.end + 2
        : !line.heading && endsInNumbers(line, 2)),
  ],

  ['institution', ({ words }) => closesTransfer(words)],
  ['term', (line) => line.heading],
  ['inProgress', ({ words }) => opensInProgress(words)],
  ['transfer', ({ words }) => opensTransfer(words) && !words.some(isNumber)],
  ['replaced', ({ words }) => saysReplaced(words)],
  ['doubtful', hasGradeBesideCredits],
  ['totals', ({ words }) => isTotalsLine(words)],
  ['transferRemark', ({ words }) => mentionsTransfer(words)],
  ['page', ({ words }) => isPageFurniture(words)],
  [
    'doubtful',
    (line) =>
      courseCells(line, line.header).length > 0 && line.cells?.length === line.header?.names.length,
  ],
  [
    'doubtful',
    (line, { hasCodes }) => endsInNumbers(line, 1) && (!hasCodes || line.words.some(hasDecimals)),
  ],
  [
    'doubtful',
    ({ words }) => words.length > 2 && isUnit(words.at(-1)) && isLikelyCredits(words.at(-2)),
  ],
];

export function sortLines(
  lines: readonly Line[],
  rules: GradingRules,
  today: string,
): SortedLine[] {
  const style = codeStyleOf(lines);
  const context = { rules, hasCodes: style.hasCodes };
  let header: Header | undefined;
  return lines.map((line) => {
    const { words, cells } = line;
    const isTableRow = fitsHeader(line, header, rules);
    const own = isTableRow ? undefined : headerOf(line);
    // The header of some totals ends a table's rows.
    if (own) header = own.names.some(namesCourse) ? own : header && { names: header.names };
    const heading = isTableRow ? null : termHeadingIn(words, today);
    const sorted: SortedLine = {
      words,
      cells,
      header,
      isTableRow,
      heading,
      code: style.codeOf(words),
      kind: 'header',
    };
    if (!own || heading || closesTransfer(words) || opensTransfer(words))
      sorted.kind = KINDS.find(([, fits]) => fits(sorted, context))?.[0] ?? 'other';
    return sorted;
  });
}
