/** Reads a table whose header names its columns, from a CSV file or a spreadsheet's cells. */
import Papa from 'papaparse';
import type { EarlierCredits } from '../../types/document';
import { CATEGORIES, REPEAT_RULES } from '../document/schema';
import { CATEGORY_NAMES } from '../grades/categories';
import { termInName } from '../timetable/termNames';
import { readPoints } from '../values/numbers';
import { cleanText, cut } from '../values/userText';
import { plainLetter } from '../values/valueSchemas';
import { dateReaderFor } from './cellDates';
import { unguardCell } from './formulaGuard';
import { EARLIER_ROW, LEFT_OUT } from './gradesCsv';
import { UNNAMED_TERM, type ReadCourse, type ReadTerm, type Transcript } from './transcript';

const COLUMN_NAMES = {
  term: /^(term|semester|session|quarter)( name)?$/,
  year: /^(academic )?year$/,
  subject: /^(subject|dept|department)$/,
  code: /^(code|course|class|module|(course|module|unit) (code|id|no|number)|number)$/,
  title: /^(title|name|description|(course|module|unit) (title|name))$/,
  grade: /^(grade|(letter|final) grade|result)$/,
  credits: /^(credits?|units?|hours|hrs|credit hours|(credits|units) attempted|attempted|ects)$/,
  points: /^(quality|grade) points$/,
  earned: /^((credits|units) earned|earned)$/,
  category: /^category$/,
  passFail: /^pass\/fail$/,
  replacedBy: /^replaced by$/,
  repeatRule: /^repeat rule$/,
  repeatOf: /^repeat of$/,
  earlierGrade: /^earlier grade$/,
  gpa: /^(term|semester) gpa$/,
  cumulativeGpa: /^cumulative gpa$/,
  startDate: /^start date$/,
  endDate: /^end date$/,
};

type Column = keyof typeof COLUMN_NAMES;
type Cells = (column: Column) => string;

const DELIMITERS = [',', ';', '\t'];
/** A title or a few notes may stand above the header. */
const MAX_HEADER_ROW = 10;
const MAX_CELL_LENGTH = 400;

const parse = (text: string, delimiter: string, preview = 0): string[][] =>
  Papa.parse<string[]>(text, { delimiter, preview, skipEmptyLines: 'greedy' }).data;

function columnsOf(header: readonly string[]): Map<Column, number> {
  const names = header.map((cell) => cleanText(cell.slice(0, 40)).toLowerCase().replace(/_/g, ' '));
  const found = Object.entries(COLUMN_NAMES).map(
    ([column, pattern]) =>
      [column as Column, names.findIndex((name) => pattern.test(name))] as const,
  );
  return new Map(found.filter(([, index]) => index >= 0));
}

const isHeader = (columns: ReadonlyMap<Column, number>): boolean =>
  ['term', 'grade', 'credits'].every((column) => columns.has(column as Column)) &&
  (columns.has('code') || columns.has('title'));

const printedNumber = (cell: string): string | undefined =>
  /^\d{1,4}([.,]\d{1,5})?$/.exec(cell.normalize('NFKC'))?.[0].replace(',', '.');

/** Null when a figure that it needs isn't a number. */
function earlierOfRow(cell: Cells): EarlierCredits | null {
  const figure = (column: Column): number => readPoints(cell(column).normalize('NFKC')) ?? NaN;
  const [gradedCredits, earnedCredits] = [figure('credits'), figure('earned')];
  const qualityPoints = gradedCredits > 0 ? figure('points') : undefined;
  if ([gradedCredits, earnedCredits, qualityPoints].some(Number.isNaN)) return null;
  const creditsIn = (word: string): number | undefined => {
    const part = cell('category')
      .split(', ')
      .find((text) => text.includes(word));
    return part ? parseFloat(part) : undefined;
  };
  return {
    gradedCredits,
    qualityPoints,
    earnedCredits,
    majorCredits: creditsIn('major'),
    genEdCredits: creditsIn('general'),
  };
}

function courseOfRow(cell: Cells, credits: number): ReadCourse {
  const name = [cell('subject'), cell('code')].filter(Boolean).join(' ') || cell('title');
  const earned = printedNumber(cell('earned'));
  return {
    code: cut(name, 20),
    title: cut([...name].length > 20 ? cell('title') || name : cell('code') && cell('title'), 80),
    credits,
    grade: plainLetter(cell('grade')),
    points: printedNumber(cell('points')),
    earnsCredit:
      earned === undefined || credits === 0 || cell('replacedBy') || cell('repeatRule')
        ? undefined
        : Number(earned) > 0,
    category: CATEGORIES.find((category) =>
      [category, CATEGORY_NAMES[category].toLowerCase()].includes(cell('category').toLowerCase()),
    ),
    passFail: /^(yes|true)$/i.test(cell('passFail')) || undefined,
    isLeftOut: cell('replacedBy') === LEFT_OUT,
    replacedBy: cell('replacedBy') || undefined,
    repeatRule: REPEAT_RULES.find((rule) => rule === cell('repeatRule').toLowerCase()),
    repeatOf: cell('repeatOf') || undefined,
    earlierGrade: plainLetter(cell('earlierGrade')) || undefined,
  };
}

const lineOfRow = (row: readonly string[]): string =>
  cut(cleanText(row.join(' ').slice(0, 200)), 120);

function transcriptOfRows(
  rows: readonly string[][],
  columns: ReadonlyMap<Column, number>,
  today: string,
): Transcript {
  const transcript: Transcript = { terms: [], unreadLines: [] };
  const terms = new Map<string, ReadTerm>();
  let name = UNNAMED_TERM;
  const cellsOf =
    (row: readonly string[]): Cells =>
    (column) =>
      cleanText(unguardCell((row[columns.get(column) ?? -1] ?? '').slice(0, MAX_CELL_LENGTH)));
  const readDate = dateReaderFor(
    rows.map(cellsOf).flatMap((cell) => [cell('startDate'), cell('endDate')]),
  );
  for (const row of rows) {
    const cell = cellsOf(row);
    if (cell('term') === EARLIER_ROW && cell('code') === '') {
      const earlier = earlierOfRow(cell);
      if (earlier) transcript.earlier = earlier;
      else transcript.unreadLines.push(lineOfRow(row));
      continue;
    }
    // A term that is written once stands for the rows under it.
    name = cut([cell('term'), cell('year')].filter(Boolean).join(' '), 120) || name;
    const credits = printedNumber(cell('credits'));
    const isNamed = cell('code') !== '' || cell('title') !== '';
    if (credits === undefined || !isNamed) {
      if (isNamed && !isHeader(columnsOf(row))) transcript.unreadLines.push(lineOfRow(row));
      continue;
    }
    const [startDate, endDate] = [readDate(cell('startDate')), readDate(cell('endDate'))];
    const dates = startDate && endDate && startDate <= endDate ? { startDate, endDate } : {};
    const key = `${name.toUpperCase()} ${dates.startDate} ${dates.endDate}`;
    const term = terms.get(key) ?? { name, term: termInName(name, today), ...dates, courses: [] };
    terms.set(key, term);
    term.gpa ??= printedNumber(cell('gpa'));
    term.cumulativeGpa = printedNumber(cell('cumulativeGpa')) ?? term.cumulativeGpa;
    term.courses.push(courseOfRow(cell, Number(credits)));
  }
  return { ...transcript, terms: [...terms.values()] };
}

/** Null when no header names a term, a course, a grade and credits. */
export function readTable(text: string, today: string): Transcript | null {
  for (const delimiter of DELIMITERS) {
    const headers = parse(text, delimiter, 2 * MAX_HEADER_ROW)
      .slice(0, MAX_HEADER_ROW)
      .map(columnsOf);
    const at = headers.findIndex(isHeader);
    const columns = headers[at];
    if (columns) return transcriptOfRows(parse(text, delimiter).slice(at + 1), columns, today);
  }
  return null;
}

/** Cells are joined by a mark with no space after it, and not only inside numbers such as "3,5". */
const hasCells = (line: string, mark: string): boolean =>
  line.split(mark).length > 2 && /[^\d\s][,;]\S|\S[,;][^\d\s]/.test(line);

/** CSV with no such header is read as text, once its cells are freed of their quotes and commas. */
export function withCellsAsTabs(text: string): string {
  const sample = text
    .slice(0, 4000)
    .split(/[\r\n]+/)
    .filter(Boolean);
  const delimiter = [';', ','].find(
    (mark) => sample.filter((line) => hasCells(line, mark)).length > sample.length / 2,
  );
  return delimiter
    ? parse(text, delimiter)
        .map((row) => row.map(cleanText).join('\t'))
        .join('\n')
    : text;
}
