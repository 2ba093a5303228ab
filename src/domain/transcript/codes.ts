/** Finds course codes, and learns from the whole text how this school writes and places them. */
import { isTermWord, termHeadingAt } from './headings';
import { isLetter, isMarkWord } from './marks';
import { hasDecimals, isNumber, wordSet, type Line } from './words';

export interface CodeMatch {
  code: string;
  start: number;
  end: number;
}

const SUBJECT = /^[A-Z][A-Z&]{1,7}(\d?[-_/][A-Z]{1,4})?$/;
/** "151", "101L", "1XXX", "W1004" or "151-001", whose section is dropped. */
const NUMBER = /^([A-Z]?\d[\dX]{0,4}[A-Z]{0,3}\d?)(?:[-./][A-Z\d]{2,3})?$/;
/** "CS101", "CS-101", "GGR101H1", or the bare "15-122". */
const ONE_WORD = /^([A-Z]{2,8}[-_]?\d{2,5}[A-Z]{0,2}\d?|\d\d-\d{3})(?:[-.][A-Z\d]{3})?$/;

const NOT_SUBJECTS = wordSet(
  'PAGE OF ID NO TO IN ON AT AND THE FOR BOX ROOM YEAR LEVEL TOTAL TOTALS GPA CGPA CUM HOURS HRS CREDIT CREDITS UNITS POINTS EARNED CURRENT OVERALL SECTION SEC SINCE CLASS AVERAGE GRADE ' +
    'EHRS AHRS QHRS QPTS JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST OCTOBER NOVEMBER DECEMBER',
);

function codeAt(line: Line, start: number): CodeMatch | null {
  const [first, second] = [line[start], line[start + 1]];
  if (!first || first.text.endsWith(':')) return null;
  const oneWord = ONE_WORD.exec(first.key)?.[1];
  if (oneWord && !oneWord.startsWith('AY20')) return { code: oneWord, start, end: start + 1 };
  const number = NUMBER.exec(second?.key ?? '')?.[1];
  if (
    !second ||
    !number ||
    !SUBJECT.test(first.key) ||
    NOT_SUBJECTS.has(first.key) ||
    isTermWord(first.key)
  )
    return null;
  // "4.000" is a number of credits, though "1301.001" is a course and its section.
  if (hasDecimals(second) && number.length < 4) return null;
  // In "IPR 2026 Winter", a mark ends one term and a year starts the next.
  if (isMarkWord(first.key) && isTermWord(line[start + 2]?.key ?? '')) return null;
  // "HD 6" is a grade and its credits.
  if (number.length < 3 && start > 0 && isLetter(first.key)) return null;
  return { code: `${first.key} ${number}`, start, end: start + 2 };
}

const candidatesIn = (line: Line): CodeMatch[] =>
  line.flatMap((_, start) => codeAt(line, start) ?? []);

const isInCapitals = (line: Line, { start }: CodeMatch): boolean =>
  line[start]?.text === line[start]?.text.toUpperCase();

const hasLongNumber = ({ code }: CodeMatch): boolean => /\d[\dX]{2}/.test(code);

const hasShortSubject = ({ code }: CodeMatch): boolean => code.indexOf(' ') <= 5;

/** A code may follow a row number or a flag, and still lead its row. */
const LEADING_WORDS = 2;

export interface CodeStyle {
  codesIn: (line: Line) => CodeMatch[];
  /** The code of a line that holds one course. */
  codeOf: (line: Line) => CodeMatch | undefined;
  hasCodes: boolean;
  /** The text has lost its line breaks. */
  isRunOn: boolean;
}

export function codeStyleOf(lines: readonly Line[]): CodeStyle {
  const candidates = lines.flatMap((line) => candidatesIn(line).map((match) => ({ line, match })));
  const long = candidates.filter(({ match }) => hasLongNumber(match));
  const sample = long.length > 0 ? long : candidates;
  // "Since 1945" ends a title where the real codes are in capitals, and so does "Physics 1" where they are long.
  const needsCapitals =
    sample.filter(({ line, match }) => isInCapitals(line, match)).length > sample.length / 2;
  const codesIn = (line: Line): CodeMatch[] =>
    candidatesIn(line).filter((match) => {
      const leads = match.start === 0;
      if (needsCapitals && !isInCapitals(line, match))
        return leads && hasLongNumber(match) && /^[A-Z]{2,4}[^A-Z]/.test(match.code);
      return (
        hasLongNumber(match) || leads || (needsCapitals && long.length < candidates.length * 0.75)
      );
    });

  const coded = lines.map(codesIn).filter((codes) => codes.length > 0);
  const isLeading =
    coded.filter(([first]) => (first?.start ?? 0) <= LEADING_WORDS).length > coded.length * 0.7;
  const longCount = coded.flat().filter(hasLongNumber).length;
  return {
    codesIn,
    codeOf(line) {
      const codes = codesIn(line);
      // Beside a long code, "CS 1" may be the row's own code, but "PHYSICS 1" is its title.
      const best = codes.some(hasLongNumber)
        ? codes.filter((match) => hasLongNumber(match) || (isLeading && hasShortSubject(match)))
        : codes;
      return isLeading ? best[0] : best.at(-1);
    },
    // "Calculus 1" is a title, where "CS 1" is a code.
    hasCodes: long.length > 0 || (coded.length > 0 && coded.flat().every(hasShortSubject)),
    isRunOn: longCount > 2 * coded.length || (coded.length === 1 && longCount > 1),
  };
}

const HEADING_STARTS = wordSet('TRANSFER INSTITUTION BEGINNING COURSES PAGE NAME');

/** Puts back the line breaks before each code, term, column header and total. */
export function breakIntoLines(words: Line, style: CodeStyle, today: string): Line[] {
  const codes = new Map(style.codesIn(words).map((match) => [match.start, match]));
  const lines: Line[] = [[]];
  // Until a course has a number after its code, its words are its title, whatever they look like.
  let isInTitle = false;
  for (let index = 0; index < words.length;) {
    const word = words[index];
    if (!word) break;
    const match: { end: number } | null | undefined = isInTitle
      ? null
      : (codes.get(index) ?? termHeadingAt(words, index, today));
    const isInCourse = style.codesIn(lines.at(-1)?.slice(0, 2) ?? []).length > 0;
    const startsOtherText =
      isInCourse &&
      !isInTitle &&
      word.key.length > 3 &&
      /^[A-Z]{4}/.test(word.key) &&
      !isNumber(word);
    if (match || startsOtherText || (!isInTitle && HEADING_STARTS.has(word.key))) lines.push([]);
    const end = match?.end ?? index + 1;
    lines.at(-1)?.push(...words.slice(index, end));
    if (match && !codes.has(index)) lines.push([]);
    isInTitle = match
      ? codes.has(index)
      : isInTitle && !(isNumber(word) && (word.value ?? 0) < 1000);
    index = end;
  }
  return lines.filter((line) => line.length > 0);
}

/** A page set in two columns has two courses on a line, each with its figures. */
export function splitTwoColumns(line: Line, style: CodeStyle): Line[] {
  const [first, ...others] = style.codesIn(line);
  const firstFigure = line.findIndex((word, at) => at >= (first?.end ?? 0) && hasDecimals(word));
  const second = others.find((match) => match.start > firstFigure && hasLongNumber(match));
  return second && firstFigure >= 0 && line.slice(second.end).some(hasDecimals)
    ? [line.slice(0, second.start), line.slice(second.start)]
    : [line];
}

/** A page copied cell by cell has a code's subject and number on lines of their own. */
export function rejoinSplitCodes(lines: readonly Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const previous = joined.at(-1);
    const pair = previous?.length === 1 && line.length === 1 ? [...previous, ...line] : null;
    const match = pair && codeAt(pair, 0);
    if (pair && match?.end === 2 && hasLongNumber(match) && !isLetter(pair[0]?.key ?? ''))
      joined[joined.length - 1] = pair;
    else joined.push(line);
  }
  return joined;
}
