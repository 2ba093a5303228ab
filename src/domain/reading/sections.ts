import { isRegistrationHeader } from './columnNames';
import { opensInProgress } from './headings';
import type { SortedLine } from './lineKinds';
import { quoteOf } from './lines';
import { isPassWord } from './marks';
import { isNumber, wordSet } from './words';

/** Says what the headings above each line make of it: transfer credit, or a course with no grade yet. */

export interface PlacedLine extends SortedLine {
  isTransfer: boolean;
  /** Its letters are sections or days, or its term has no grades yet. */
  hasNoGrade: boolean;
  isRemarkedReplaced: boolean;
}

/** Each line's state, given the state of the line above it. */
function scan<State>(
  lines: readonly SortedLine[],
  first: State,
  next: (state: State, line: SortedLine, at: number) => State,
): State[] {
  let state = first;
  return lines.map((line, at) => (state = next(state, line, at)));
}

interface TransferBlock {
  /** Only a remark opened it, so it takes no row that has a letter. */
  isRemark: boolean;
  /** It opened under one of the school's own terms. */
  isInTerm: boolean;
  header?: string;
  hasRows: boolean;
}

/** For a text with no heading that says where the school's own courses start. */
function endsUnannounced(block: TransferBlock, line: SortedLine): boolean {
  // A term with a school's name after it is that school's.
  if (line.kind === 'term') return line.words.length - (line.heading?.end ?? 0) <= 1;
  if (!block.isInTerm || !block.hasRows) return false;
  return line.kind === 'totals' || (line.kind === 'header' && block.header !== quoteOf(line));
}

function transferLines(lines: readonly SortedLine[]): boolean[] {
  const lastClose = lines.map(({ kind }) => kind).lastIndexOf('institution');
  const firstTerm = lines.findIndex(({ kind }) => kind === 'term');
  const blocks = scan<TransferBlock | null>(lines, null, (block, line, at) => {
    const { kind, words } = line;
    const isRemark = kind === 'transferRemark' && !block && !words.some(isNumber);
    if (kind === 'transfer' || isRemark)
      return {
        isRemark: isRemark && at > lastClose,
        isInTerm: firstTerm >= 0 && firstTerm < at,
        hasRows: false,
      };
    if (!block || kind === 'institution' || kind === 'inProgress') return null;
    if (at > lastClose && endsUnannounced(block, line)) return null;
    if (kind === 'header') return { ...block, header: block.header ?? quoteOf(line) };
    if (kind !== 'course' && kind !== 'doubtful') return block;
    const isExamCredit = words.some(({ key }) => isPassWord(key));
    return block.isRemark && !isExamCredit ? null : { ...block, hasRows: true };
  });
  // The totals that end a block are its own.
  return blocks.map((block, at) =>
    Boolean(block ?? (lines[at]?.kind === 'totals' && blocks[at - 1])),
  );
}

/** "Courses in progress" covers the term that it comes in, or the one that follows it directly. */
const inProgressLines = (lines: readonly SortedLine[]): boolean[] =>
  scan<'no' | 'announced' | 'thisTerm'>(lines, 'no', (state, { kind, words }) => {
    if (kind === 'inProgress') return 'announced';
    if (kind === 'term') return state === 'announced' || opensInProgress(words) ? 'thisTerm' : 'no';
    return kind === 'course' && state === 'announced' ? 'thisTerm' : state;
  }).map((state) => state !== 'no');

const REGISTRATION_WORDS = wordSet('REGISTERED ENROLLED WAITLISTED');

const isRegistration = ({ words, header }: SortedLine): boolean =>
  (header !== undefined && isRegistrationHeader(header)) ||
  words.some(({ key }) => REGISTRATION_WORDS.has(key) || /^\d\d?:\d\d\b(?!:)/.test(key));

export function withSections(lines: readonly SortedLine[]): PlacedLine[] {
  const [transfer, inProgress] = [transferLines(lines), inProgressLines(lines)];
  const lastCourse = scan(lines, -1, (last, { kind }, at) =>
    kind === 'course' ? at : kind === 'term' || kind === 'totals' ? -1 : last,
  );
  const replaced = new Set(lastCourse.filter((_, at) => lines[at]?.kind === 'replaced'));
  return lines.map((line, at) => ({
    ...line,
    isTransfer: transfer[at] ?? false,
    hasNoGrade: line.kind === 'course' && (inProgress[at] || isRegistration(line)),
    isRemarkedReplaced: replaced.has(at),
  }));
}
