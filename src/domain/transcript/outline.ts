/** Sorts a transcript's lines into terms, rows and totals. What a row's words mean comes later. */
import type { GradingRules } from '../scales/rules';
import type { CodeMatch, CodeStyle } from './codes';
import {
  closesTransfer,
  isColumnHeader,
  isPageFurniture,
  isRegistrationHeader,
  onlyMentionsTerm,
  opensInProgress,
  opensTransfer,
  saysReplaced,
  termHeadingAt,
  termHeadingIn,
  type TermHeading,
} from './headings';
import { isGradeLike } from './marks';
import { isSurelyTotals, isTotalsLine, totalsIn } from './printedTotals';
import { UNNAMED_TERM, type ReadTerm } from './transcript';
import { hasDecimals, isLikelyCredits, isNumber, textOf, type Line, type Word } from './words';

export interface OutlineRow {
  code: string | null;
  before: Word[];
  after: Word[];
  /** Its letters are sections or days, or its term has no grades yet. */
  hasNoGrade: boolean;
  isMarkedReplaced: boolean;
}

interface OutlineTerm extends Omit<ReadTerm, 'courses'> {
  rows: OutlineRow[];
}

export interface Outline {
  terms: OutlineTerm[];
  transferRows: OutlineRow[];
  transferTotal: number;
  cumulativeGpa?: string;
  unreadLines: Line[];
}

const MAX_ROW_WORDS = 60;
/** With no code to part them, a longer line is several courses run together. */
const MAX_UNCODED_WORDS = 20;
const MAX_TOTALS_WORDS = 40;
const MAX_TITLE_LINES = 4;

/** A term beside a code belongs to that row when it stands apart, and is otherwise part of its title. */
function ownTermOf(line: Line, code: CodeMatch | undefined, today: string): TermHeading | null {
  for (let start = 0; start < Math.min(line.length, MAX_ROW_WORDS); start++) {
    const heading = termHeadingAt(line, start, today);
    if (!heading || (code && start < code.end && heading.end > code.start)) continue;
    const next = line[heading.end];
    const followsFigures = line.slice(code?.end, start).some(isLikelyCredits);
    const leads = start === 0 && (next?.startsCell || heading.end === code?.start);
    if (leads || (followsFigures && (!next || (next.startsCell && line[start]?.startsCell))))
      return heading;
  }
  return null;
}

class OutlineReader {
  readonly outline: Outline = { terms: [], transferRows: [], transferTotal: 0, unreadLines: [] };
  private readonly termsByName = new Map<string, OutlineTerm>();
  /** What stands above the first term, such as the student's name, comes again at the top of each page. */
  private readonly preamble = new Set<string>();
  private term?: OutlineTerm;
  private lastRow?: OutlineRow;
  /** How many more lines of words the last row's title may take. At 0 only figures can join it. */
  private titleLinesLeft = -1;
  private openTotals: Word[] = [];
  /** The block of transfer credit being read, with its own column header once that is seen. */
  private transfer: { header?: string } | null = null;
  private isRegistration = false;
  private inProgress: 'no' | 'announced' | 'thisTerm' = 'no';

  constructor(
    private readonly style: CodeStyle,
    private readonly rules: GradingRules,
    private readonly today: string,
  ) {}

  private isData = (word: Word): boolean => isNumber(word) || isGradeLike(word.key, this.rules);

  private looksLikeCourse(line: Line): boolean {
    const isGradeBesideNumber = (word: Word, at: number): boolean =>
      at > 0 &&
      isGradeLike(word.key, this.rules) &&
      (isNumber(line[at - 1]) || isNumber(line[at + 1]));
    return (
      line.some(isLikelyCredits) &&
      !line.every(this.isData) &&
      line.some(isGradeBesideNumber) &&
      !isSurelyTotals(line)
    );
  }

  private enterTerm({ name, term }: Pick<TermHeading, 'name' | 'term'>): OutlineTerm {
    const known = this.termsByName.get(name.toUpperCase());
    this.term = known ?? { name, term, rows: [] };
    this.termsByName.set(name.toUpperCase(), this.term);
    if (!known) this.outline.terms.push(this.term);
    // A term that was only mentioned in a summary at the top has taken the summary's GPA.
    if (known?.rows.length === 0) {
      this.outline.cumulativeGpa ??= known.cumulativeGpa;
      known.cumulativeGpa = undefined;
    }
    return this.term;
  }

  closeTotals(): void {
    const { outline, term, transfer } = this;
    for (const { scope, gpa, credits } of totalsIn(this.openTotals)) {
      if (scope === 'transfer') outline.transferTotal = Math.max(outline.transferTotal, credits);
      if (transfer || gpa === undefined) continue;
      if (scope === 'term' && term) term.gpa ??= gpa;
      if (scope === 'cumulative') (term ?? outline).cumulativeGpa ??= gpa;
    }
    this.openTotals = [];
  }

  private addRow(line: Line, code: CodeMatch | undefined): void {
    const ownTerm = ownTermOf(line, code, this.today);
    const isInOwnTerm = (at: number): boolean =>
      ownTerm !== null && at >= ownTerm.start && at < ownTerm.end;
    const wordsBetween = (from: number, to: number): Word[] =>
      line
        .slice(from, Math.min(to, from + MAX_ROW_WORDS))
        .filter((_, at) => !isInOwnTerm(at + from));
    const row = {
      code: code?.code ?? null,
      before: wordsBetween(0, code?.start ?? 0),
      after: wordsBetween(code?.end ?? 0, line.length),
      hasNoGrade: this.isRegistration || this.inProgress !== 'no',
      isMarkedReplaced: false,
    };
    this.lastRow = row;
    this.titleLinesLeft = MAX_TITLE_LINES;
    if (this.transfer) this.outline.transferRows.push(row);
    else
      (ownTerm
        ? this.enterTerm(ownTerm)
        : (this.term ?? this.enterTerm({ name: UNNAMED_TERM, term: null }))
      ).rows.push(row);
    if (this.inProgress === 'announced') this.inProgress = 'thisTerm';
  }

  /** Adds a line to the last row, if it is that row's figures or the rest of its title. */
  private continueRow(line: Line, isHeading: boolean): boolean {
    const row = this.lastRow;
    if (!row || this.titleLinesLeft < 0 || row.after.length >= MAX_ROW_WORDS) return false;
    const isFigures = line.every(this.isData);
    const hasCredits =
      row.after.some(hasDecimals) ||
      (row.after.some(isLikelyCredits) && row.after.filter(this.isData).length > 1);
    if (!isFigures && (isHeading || hasCredits || this.titleLinesLeft === 0)) return false;
    if (!isFigures) this.titleLinesLeft -= 1;
    // A title that wraps is still one cell.
    row.after.push(
      ...line
        .slice(0, MAX_ROW_WORDS)
        .map((word, at) => (at === 0 && !isFigures ? { ...word, startsCell: false } : word)),
    );
    return true;
  }

  private takeTermHeading(line: Line, heading: TermHeading, mayEndTransfer: boolean): void {
    // Inside a block of transfer credit, a term with a school's name after it is that school's.
    if (mayEndTransfer && line.length - heading.end <= 1) this.transfer = null;
    if (!this.transfer) this.enterTerm(heading);
    this.inProgress = this.inProgress === 'announced' || opensInProgress(line) ? 'thisTerm' : 'no';
    if (isTotalsLine(line.slice(heading.end))) this.openTotals = line.slice(heading.end);
  }

  private takeColumnHeader(line: Line, mayEndTransfer: boolean): void {
    this.isRegistration = isRegistrationHeader(line);
    if (!this.transfer) return;
    this.transfer.header ??= textOf(line);
    if (
      mayEndTransfer &&
      this.term &&
      this.outline.transferRows.length > 0 &&
      this.transfer.header !== textOf(line)
    )
      this.transfer = null;
  }

  /** `mayEndTransfer` is false while a heading further down says where the transfer credit ends. */
  read(line: Line, mayEndTransfer: boolean): void {
    const { openTotals, style } = this;
    if (openTotals.length > 0 && openTotals.length < MAX_TOTALS_WORDS && line.every(isNumber)) {
      openTotals.push(...line.slice(0, MAX_TOTALS_WORDS));
      return;
    }
    this.closeTotals();
    const isFurniture =
      isPageFurniture(line) ||
      (this.term !== undefined && !line.some(isNumber) && this.preamble.has(textOf(line)));
    const code = style.hasCodes ? style.codeOf(line) : undefined;
    const looksLikeCourse = !isFurniture && this.looksLikeCourse(line);
    if (code && (code.start === 0 || looksLikeCourse || !(isFurniture || isTotalsLine(line))))
      return this.addRow(line, code);
    if (looksLikeCourse && (!style.hasCodes || this.transfer) && line.length <= MAX_UNCODED_WORDS)
      return this.addRow(line, undefined);

    const heading = onlyMentionsTerm(line) ? null : termHeadingIn(line, this.today);
    const isWholeHeading = heading?.start === 0 && heading.end === line.length;
    const isHeading =
      isWholeHeading ||
      isColumnHeader(line) ||
      opensTransfer(line) ||
      opensInProgress(line) ||
      isSurelyTotals(line);
    if (!isFurniture && this.continueRow(line, isHeading)) return;
    if (!isFurniture) this.titleLinesLeft = -1;
    if (!this.term) this.preamble.add(textOf(line));

    if (closesTransfer(line)) this.transfer = null;
    else if (heading) this.takeTermHeading(line, heading, mayEndTransfer);
    else if (opensInProgress(line)) [this.inProgress, this.transfer] = ['announced', null];
    else if (isColumnHeader(line)) this.takeColumnHeader(line, mayEndTransfer);
    else if (opensTransfer(line) && !line.some(isNumber)) this.transfer = {};
    else if (this.lastRow && saysReplaced(line)) this.lastRow.isMarkedReplaced = true;
    else if (looksLikeCourse) this.outline.unreadLines.push(line);
    else if (isTotalsLine(line)) this.openTotals = [...line];
    else if (opensTransfer(line))
      this.outline.transferTotal += line.filter(isNumber).at(-1)?.value ?? 0;
  }
}

export function outlineOf(
  lines: readonly Line[],
  style: CodeStyle,
  rules: GradingRules,
  today: string,
): Outline {
  const reader = new OutlineReader(style, rules, today);
  const lastTransferEnd = lines.map(closesTransfer).lastIndexOf(true);
  lines.forEach((line, index) => reader.read(line, index > lastTransferEnd));
  reader.closeTotals();
  return reader.outline;
}
