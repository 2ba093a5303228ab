import { type Season, termInName, termName, yearOfTerm } from '../timetable/termNames';
import { inCaseOf } from '../values/wording';
import { hasAnyOf, isNumber, textOf, type Words, wordSet } from './words';

/** Finds the terms and years that a text names. */

export interface TermHeading {
  name: string;
  /** Where it stands in its line. */
  start: number;
  end: number;
}

const SEASON_WORDS = new Map<string, Season>([
  ['WINTER', 'Winter'],
  ['WNTR', 'Winter'],
  ['SPRING', 'Spring'],
  ['SPR', 'Spring'],
  ['SUMMER', 'Summer'],
  ['SUM', 'Summer'],
  ['FALL', 'Fall'],
  ['AUTUMN', 'Fall'],
  ['AUT', 'Fall'],
]);
const TERM_WORDS = wordSet('SEMESTER SEM TERM TRIMESTER QUARTER QTR SESSION SESS');
/** With a year, each of these names a term by itself. */
const NAMED_TERMS = wordSet(
  'MAYMESTER J-TERM INTERSESSION INTERIM WINTERSESSION MICHAELMAS WINTERSEMESTER SOMMERSEMESTER 1학기 여름학기 2학기 겨울학기',
);
const SHORT_TERM_MONTHS = wordSet('JANUARY JAN MAY');
const CLASS_YEARS = wordSet('FRESHMAN FRESH SOPHOMORE SOPH JUNIOR JR SENIOR SR');
const ORDINAL = /^(\d\d?(ST|ND|RD|TH)|FIRST|SECOND|THIRD|FOURTH|FIFTH|SIXTH|SEVENTH|EIGHTH)$/;
const NUMERAL = /^(\d\d?|I{1,3}|IV|VI{0,3}|ONE|TWO|THREE)$/;
const YEAR = /^(?:AY|SY)?((?:19|20)\d\d)(?:[-/](?:20)?\d\d)?(?:학년도|년)?$|^['’]\d\d$/;
const FILLERS = wordSet('- / AY A.Y. SY S.Y. ACADEMIC OF');

export const isTermWord = (key: string): boolean =>
  SEASON_WORDS.has(key) || TERM_WORDS.has(key) || NAMED_TERMS.has(key);

type Part = 'year' | 'season' | 'named' | 'termWord' | 'number' | 'classYear' | 'yearWord';
type Parts = Partial<Record<Part, string>>;

/** What a word adds to the heading so far, or null if it ends it. */
function partAt(words: Words, at: number, parts: Parts): Part | null {
  const [before = '', key = '', after = ''] = [at - 1, at, at + 1].map(
    (index) => words[index]?.key,
  );
  if (YEAR.test(key)) return 'year';
  if (SEASON_WORDS.has(key)) return 'season';
  if (NAMED_TERMS.has(key) || (SHORT_TERM_MONTHS.has(key) && TERM_WORDS.has(after))) return 'named';
  if (TERM_WORDS.has(key)) return 'termWord';
  if (key === 'YEAR') return 'yearWord';
  // "Summer Full 2025" and "Fall B 2025".
  if (SEASON_WORDS.has(before) && YEAR.test(after) && /^[A-Z\d]{1,6}$/.test(key)) return 'number';
  if (CLASS_YEARS.has(key)) return 'classYear';
  if (ORDINAL.test(key) && after === 'YEAR') return 'classYear';
  if (ORDINAL.test(key)) return TERM_WORDS.has(after) ? 'number' : null;
  if (!NUMERAL.test(key)) return null;
  if (before === 'YEAR' && !parts.classYear) return 'classYear';
  if (parts.season && /^[1-9]\d$/.test(key))
    return parts.season === 'SUM' || isNumber(words[at + 1]) ? null : 'year';
  const isNumbered = parts.season ? parts.season.startsWith('SUM') : parts.termWord;
  return isNumbered ? 'number' : null;
}

const MAX_HEADING_WORDS = 8;

function partsAt(words: Words, start: number): { parts: Parts; end: number } {
  const parts: Parts = {};
  let end = start;
  for (let at = start; at < Math.min(words.length, start + MAX_HEADING_WORDS); at++) {
    const key = words[at]?.key ?? '';
    if (FILLERS.has(key) && (at > start || key.length > 2)) continue;
    const part = partAt(words, at, parts);
    if (!part || (parts[part] && part !== 'termWord')) break;
    parts[part] = key;
    end = at + 1;
  }
  return { parts, end };
}

export function termHeadingAt(words: Words, start: number, today: string): TermHeading | null {
  const { parts, end } = partsAt(words, start);
  const { year, season, named, termWord, number } = parts;
  if (year && season) {
    const seasonName = SEASON_WORDS.get(season);
    const term = termInName(`${seasonName} ${year}`, today);
    if (term === null) return null;
    const name = number
      ? `${seasonName} ${NUMERAL.test(number) ? number : inCaseOf('Aa', number.toLowerCase())} ${yearOfTerm(term)}`
      : termName(term);
    return { name, start, end };
  }
  const isWholeLine = start === 0 && end === words.length;
  return (termWord && number) || (named && year) || (isWholeLine && (season ?? named))
    ? { name: textOf(words.slice(start, end)).replace(/[:,]/g, ''), start, end }
    : null;
}

/** A line that is nothing but a term's short name, such as "FA24" or "2024-1". */
function shortHeadingOf(words: Words, today: string): TermHeading | null {
  const name = words.length <= 2 ? textOf(words) : '';
  return /^\D{0,6}\d[\d/-]*\D{0,6}$/.test(name) &&
    !/\d{3}/.test(name.replace(/(19|20)\d\d/g, '')) &&
    termInName(name, today) !== null
    ? { name, start: 0, end: words.length }
    : null;
}

const NOT_A_TERM_OF_COURSES = wordSet(
  'ADMIT ADMITTED ADMISSION MATRIC MATRICULATED MATRICULATION GRADUATION CONFERRED AWARDED EXPECTED CATALOG EFFECTIVE PRINTED ENTERED SINCE',
);

/** The term that a line opens. One that it only mentions, as the term of admission, doesn't count. */
export function termHeadingIn(words: Words, today: string): TermHeading | null {
  if (hasAnyOf(words, NOT_A_TERM_OF_COURSES)) return null;
  for (let start = 0; start < words.length; start++) {
    const heading = termHeadingAt(words, start, today);
    if (heading) return heading;
  }
  return shortHeadingOf(words, today);
}

/** For a line such as "Academic Year 2025-26" or "Year 2", which stands over the terms below it. */
export function yearHeadingOf(words: Words): string | null {
  const { parts, end } = partsAt(words, 0);
  if (end < words.length) return null;
  return parts.year ?? (parts.classYear ? textOf(words).replace(/:$/, '') : null);
}
