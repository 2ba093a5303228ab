import { codeAt, type CodeStyle, codeStyleOf, hasLongNumber } from './codes';
import { isTableHeader } from './columnNames';
import type { Line } from './lines';
import { isLetter } from './marks';
import { termHeadingAt } from './termHeadings';
import { hasDecimals, type Word, wordSet } from './words';

/** Mends the line breaks that copying has lost or added, so that each course starts a line. */

const HEADING_STARTS = wordSet('TRANSFER INSTITUTION BEGINNING COURSES PAGE NAME');

/** Puts back the line breaks before each code, term, column header and total. */
function breakIntoLines({ words }: Line, style: CodeStyle, today: string): Line[] {
  const codes = new Map(style.codesIn(words).map((match) => [match.start, match]));
  const lines: Word[][] = [[]];
  // Until a course has a number after its code, its words are its title, whatever they look like.
  let isInTitle = false;
  let isInCourse = false;
  for (let index = 0; index < words.length;) {
    const word = words[index] as Word;
    const match: { end: number } | null | undefined = isInTitle
      ? null
      : (codes.get(index) ?? termHeadingAt(words, index, today));
    const startsOtherText =
      !isInTitle && (HEADING_STARTS.has(word.key) || (isInCourse && /^[A-Z]{4}/.test(word.key)));
    if (match || startsOtherText) {
      lines.push([]);
      isInCourse = Boolean(match) && codes.has(index);
    }
    const end = match?.end ?? index + 1;
    lines.at(-1)?.push(...words.slice(index, end));
    if (match && !isInCourse) lines.push([]);
    isInTitle = match ? isInCourse : isInTitle && (word.value ?? Infinity) >= 1000;
    index = end;
  }
  return lines.filter((line) => line.length > 0).map((line) => ({ words: line }));
}

/** A page set in two columns has two courses on a line, each with its figures. */
function splitTwoColumns(line: Line, style: CodeStyle): Line[] {
  const { words } = line;
  const [first, ...others] = style.codesIn(words);
  const firstFigure = words.findIndex((word, at) => at >= (first?.end ?? 0) && hasDecimals(word));
  const second = others.find((match) => match.start > firstFigure && hasLongNumber(match));
  return second && firstFigure >= 0 && words.slice(second.end).some(hasDecimals)
    ? [{ words: words.slice(0, second.start) }, { words: words.slice(second.start) }]
    : [line];
}

/** A page copied cell by cell has a code's subject and number on lines of their own. */
function rejoinSplitCodes(lines: readonly Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const previous = joined.at(-1)?.words;
    const pair =
      previous?.length === 1 && line.words.length === 1 ? [...previous, ...line.words] : null;
    const match = pair && codeAt(pair, 0);
    if (pair && match?.end === 2 && hasLongNumber(match) && !isLetter(pair[0]?.key ?? ''))
      joined[joined.length - 1] = { words: pair };
    else joined.push(line);
  }
  return joined;
}

export function withLineBreaksMended(copied: readonly Line[], today: string): readonly Line[] {
  if (copied.some(({ cells }) => cells && isTableHeader(cells))) return copied;
  const lines = rejoinSplitCodes(copied);
  const style = codeStyleOf(lines);
  return lines.flatMap((line) =>
    style.isRunOn ? breakIntoLines(line, style, today) : splitTwoColumns(line, style),
  );
}
