import type { Weekday } from '../../../types/document';
import { type Line, linesOf, quoteOf } from '../lines';
import { termHeadingIn } from '../termHeadings';
import { cellsOf, textOf } from '../words';
import { type Fact, factsOf } from './facts';

/** Sorts a page's lines into blocks, one for each time that a course is named. */

export interface Block {
  /** The first line names the course. */
  facts: Fact[];
  termName: string | undefined;
  /** In a list by day, the day that it comes under. */
  weekdays: Weekday[] | undefined;
}

const HEADER_WORDS =
  /^(class( nbr| number)?|course( listing| name| code| title)?|subject( course)?|title|section( code)?|sec|component|format|type|(days?|times?|meeting)( ?(&|and|\/) ?times?| patterns?)?|room|bldg|building|location|where|instructors?|status|units|credits?|(credit )?hours|grading|grade( option)?|crn|(start\/end |start |end )?dates?|date range|deadlines|action|campus|level|schedule type)$/i;

const NAMED_COLUMNS: [RegExp, 'credits' | 'professor'][] = [
  [/^(units|credits?|(credit )?hours)$/i, 'credits'],
  [/^instructors?$/i, 'professor'],
];

const isHeader = ({ words }: Line): boolean => {
  const cells = cellsOf(words).map(textOf);
  return cells.filter((cell) => HEADER_WORDS.test(cell)).length > cells.length / 2;
};

/** A row with a cell for each of its header's says which is the credits and which the professor. */
function withNamedCells(facts: Fact[], { cells }: Line, header: Line['cells']): Fact[] {
  if (!cells || cells.length !== header?.length) return facts;
  return facts.map((fact) => {
    const heading = fact.kind === 'text' ? (header[cells.indexOf(fact.text)] ?? '') : '';
    const kind = NAMED_COLUMNS.find(([pattern]) => pattern.test(heading))?.[1];
    return fact.kind === 'text' && kind ? { ...fact, kind } : fact;
  });
}

/** A week's seven initials, a line each, say nothing: the marks on them are lost in the copying. */
function withoutSevenLetters(lines: readonly Line[]): Line[] {
  const letters = lines
    .map(({ words }) => (words.length === 1 && words[0]?.key.length === 1 ? words[0].key : ' '))
    .join('');
  const blanked = letters.replace(/SMTWTFS|MTWTFSS/g, (week) => '_'.repeat(week.length));
  return lines.filter((_, at) => blanked[at] !== '_');
}

const has = (facts: readonly Fact[] | undefined, kind: Fact['kind']): boolean =>
  facts?.some((fact) => fact.kind === kind) ?? false;

/** "SCI 120" on the line after a time is a room, unless courses are named so barely and classes follow it. */
function isRoomLine(
  lines: readonly Fact[][],
  at: number,
  courseLine: readonly Fact[] | undefined,
): boolean {
  const [facts = [], previous] = [lines[at], lines[at - 1]];
  // Two times, a line each, have their two rooms after them.
  const isSecondRoom =
    previous?.length === 1 &&
    has(previous, 'code') &&
    [2, 3].every((back) => has(lines[at - back], 'time'));
  if (facts.length > 1 || !(isSecondRoom || previous?.at(-1)?.kind === 'time')) return false;
  if (isSecondRoom) return true;
  if (!has(previous, 'code') && (courseLine?.length ?? 0) > 1) return true;
  const next = lines
    .slice(at + 1, at + 12)
    .find((later) => has(later, 'code') || has(later, 'time'));
  return !has(previous, 'code') && (!next || has(next, 'code'));
}

/** With no codes, a course is named at the start of its time's line, or on the line before. */
function namesCourseByTitle(lines: readonly Fact[][], at: number): boolean {
  const [facts, next] = [lines[at], lines[at + 1]];
  if (facts?.[0]?.kind !== 'text') return false;
  return (
    has(facts, 'time') || (facts.length === 1 && next?.[0]?.kind !== 'text' && has(next, 'time'))
  );
}

interface Page {
  blocks: Block[];
  hasCodes: boolean;
  lines: readonly Line[];
  /** The numbers of the lines that have a time and no course above them. */
  strays: number[];
}

export function pageOf(text: string, today: string): Page {
  const lines = withoutSevenLetters(linesOf(text, () => false));
  let header: Line['cells'];
  const read = (codeFollowsTime: boolean): Fact[][] =>
    lines.map((line, at) => {
      if (!isHeader(line)) return withNamedCells(factsOf(line, at, codeFollowsTime), line, header);
      header = line.cells;
      return [];
    });
  const usual = read(false);
  const firstTime = usual.findIndex((facts) => has(facts, 'time'));
  const leadsWithTimes =
    ['time', 'days'].includes(usual[firstTime]?.[0]?.kind ?? '') &&
    !usual.slice(0, firstTime).some((facts) => has(facts, 'code'));
  const rows =
    (leadsWithTimes || header) && !usual.some((facts) => has(facts, 'code')) ? read(true) : usual;
  const hasCodes = rows.some((facts) => has(facts, 'code'));

  const page: Page = { blocks: [], hasCodes, lines, strays: [] };
  let [termName, weekdays, courseLine]: [string?, Weekday[]?, Fact[]?] = [];
  rows.forEach((facts, at) => {
    const block = page.blocks.at(-1);
    const [first] = facts;
    const isCourse = hasCodes ? has(facts, 'code') : namesCourseByTitle(rows, at);
    const heading =
      isCourse || has(facts, 'time') ? null : termHeadingIn(lines[at]?.words ?? [], today);
    const isDayHeading =
      first?.kind === 'days' && facts.length === 1 && (!block || weekdays !== undefined);
    if (heading) termName = heading.name;
    else if (isDayHeading) weekdays = first.weekdays;
    else if (block && first?.kind === 'code' && isRoomLine(rows, at, courseLine))
      block.facts.push({ ...first, kind: 'text', text: quoteOf(lines[at] as Line) });
    // In a coded list, a row that starts with other words is another course.
    else if (
      isCourse ||
      (has(courseLine, 'time') &&
        has(facts, 'time') &&
        first?.kind === 'text' &&
        /[a-z]{3}/i.test(first.text))
    ) {
      page.blocks.push({ facts: [...facts], termName, weekdays });
      courseLine = facts;
    } else if (block) block.facts.push(...facts);
    else if (has(facts, 'time')) page.strays.push(at);
  });
  return page;
}
