/** Splits text into lines of words. A line of a CSV file, or one with tabs or bars, keeps its cells too. */
import Papa from 'papaparse';
import { cleanText, cut } from '../values/userText';
import { unguardCell } from './formulaGuard';
import { textOf, type Words, wordsOfCell } from './words';

export interface Line {
  words: Words;
  /** Exactly as they were written, empty ones included. */
  cells?: readonly string[];
}

/** Says whether a row's cells name the columns of a table. */
type HeaderTest = (cells: readonly string[]) => boolean;

/** A title or a few notes may stand above a table's header. */
const MAX_HEADER_ROW = 10;
const MAX_CELL_LENGTH = 400;
const SAMPLE_LENGTH = 4000;

function rowsOf(text: string, delimiter: string): string[][] {
  const parse = (part: string) => Papa.parse<string[]>(part, { delimiter, newline: '\n' });
  const { data, errors } = parse(text);
  // A quote that is never closed would swallow every line after it.
  return errors.length === 0 ? data : text.split('\n').flatMap((line) => parse(line).data);
}

/** Cells are joined by a mark with no space after it, and not only inside numbers such as "3,5". */
const hasCells = (line: string, mark: string): boolean =>
  line.split(mark).length > 2 && /[^\d\s][,;]\S|\S[,;][^\d\s]/.test(line);

function delimiterOf(text: string, isHeader: HeaderTest): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH).split('\n').filter(Boolean);
  const top = sample.slice(0, MAX_HEADER_ROW).join('\n');
  return (
    ['\t', ';', ','].find((mark) => rowsOf(top, mark).some(isHeader)) ??
    [';', ','].find(
      (mark) => sample.filter((line) => hasCells(line, mark)).length > sample.length / 2,
    )
  );
}

const lineOfCells = (cells: readonly string[]): Line => ({
  words: cells.flatMap((cell) => cell.split('|')).flatMap(wordsOfCell),
  cells:
    cells.length > 1
      ? cells.map((cell) => cleanText(unguardCell(cell.slice(0, MAX_CELL_LENGTH))))
      : undefined,
});

function lineOfText(quoted: string): Line {
  const text = quoted.replace(/(^|\t)"([^"\t]*)"(?=\t|$)/g, '$1$2');
  const cells = text.split(text.includes('\t') ? '\t' : '|');
  const words = text.split(/[\t|;]| {2}|,(?![\d ])/).flatMap(wordsOfCell);
  return { words, cells: cells.length > 1 ? lineOfCells(cells).cells : undefined };
}

function linesOfPlainText(raw: string): Line[] {
  const text = raw.replace(/[\xa0\u2000-\u200a\u202f\u3000]/g, ' ');
  // Where every gap is wide, a wide gap doesn't part two cells.
  return (/\S \S/.test(text) ? text : text.replace(/ {2}/g, ' '))
    .split(/[\n\f\v\u2028\u2029]/)
    .map(lineOfText);
}

export function linesOf(raw: string, isHeader: HeaderTest): Line[] {
  const text = raw.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  const delimiter = delimiterOf(text, isHeader);
  return (delimiter ? rowsOf(text, delimiter).map(lineOfCells) : linesOfPlainText(text)).filter(
    ({ words }) => words.length > 0,
  );
}

/** A line as the review quotes it. */
export const quoteOf = ({ words }: Line): string => cut(textOf(words.slice(0, 30)), 120);
