/** Finds the terms that a transcript names, and the other headings that change how rows are read. */
import { termInName, termName, yearOfTerm, type Season } from '../timetable/termNames';
import { hasAnyOf, isNumber, textOf, wordSet, type Line } from './words';

export interface TermHeading {
  name: string;
  term: number | null;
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
const SESSIONS = wordSet('I II III 1 2 3');
const KOREAN_TERMS = wordSet('1학기 여름학기 2학기 겨울학기');
const YEAR = /^(?:AY)?((?:19|20)\d\d)(?:[-/](?:20)?\d\d)?(?:학년도|년)?$/;
const SHORT_YEAR = /^['’]\d\d$/;

export const isTermWord = (key: string): boolean => SEASON_WORDS.has(key) || TERM_WORDS.has(key);

/** The longest heading has a year, a season, two words such as "Semester", and a session. */
const MAX_HEADING_WORDS = 5;

export function termHeadingAt(line: Line, start: number, today: string): TermHeading | null {
  const parts: {
    year?: string;
    season?: Season;
    korean?: string;
    session?: string;
    termWord?: string;
  } = {};
  let end = start;
  for (; end < start + MAX_HEADING_WORDS; end++) {
    const key = line[end]?.key ?? '';
    const isSession =
      SESSIONS.has(key) ||
      (parts.termWord !== undefined && !parts.season && /^(\d\d?|IV|VI{0,3})$/.test(key));
    if (!parts.year && (YEAR.test(key) || SHORT_YEAR.test(key))) parts.year = key;
    else if (!parts.season && SEASON_WORDS.has(key)) parts.season = SEASON_WORDS.get(key);
    else if (KOREAN_TERMS.has(key)) parts.korean = key;
    else if (TERM_WORDS.has(key)) parts.termWord = key;
    else if (
      isSession &&
      !parts.session &&
      (parts.season === 'Summer' || (parts.termWord && !parts.season))
    )
      parts.session = key;
    else if (key !== '-' || end === start) break;
  }

  const { year, season, korean, session, termWord } = parts;
  if (year && season) {
    const term = termInName(`${season} ${year}`, today);
    const name = session ? `${season} ${session} ${yearOfTerm(term ?? 0)}` : termName(term ?? 0);
    return term === null ? null : { name, term, start, end };
  }
  const name = textOf(line.slice(start, end)).replace(/[:,]/g, '');
  const term = termInName(name, today);
  const isHeading = (korean && term !== null) || (termWord && session);
  return isHeading ? { name, term, start, end } : null;
}

export function termHeadingIn(line: Line, today: string): TermHeading | null {
  for (let start = 0; start < line.length; start++) {
    const heading = termHeadingAt(line, start, today);
    if (heading) return heading;
  }
  return null;
}

const NOT_A_TERM_OF_COURSES = wordSet(
  'ADMIT ADMITTED ADMISSION MATRIC MATRICULATED MATRICULATION GRADUATION CONFERRED AWARDED EXPECTED CATALOG EFFECTIVE PRINTED ENTERED SINCE',
);

/** Such a line names a term without opening it. */
export const onlyMentionsTerm = (line: Line): boolean => hasAnyOf(line, NOT_A_TERM_OF_COURSES);

/** No heading is longer, and the limit keeps the patterns below off a whole page of words. */
const MAX_LABEL_WORDS = 14;

const says =
  (pattern: RegExp) =>
  (line: Line): boolean =>
    line.length <= MAX_LABEL_WORDS && pattern.test(line.map(({ key }) => key).join(' '));

export const opensTransfer = says(
  /\b(TRANSFER(RED)? (CREDITS?|COURSES?|WORK|INFORMATION)|ADVANCED PLACEMENT|(TEST|AP|IB|EXAM|EXTERNAL) CREDITS?)\b|^TRANSFERS?$/,
);

export const closesTransfer = says(
  /\b(INSTITUTION(AL)? (CREDIT|COURSE)|BEGINNING OF|HISTORIC COURSE)/,
);

export const opensInProgress = says(
  /\b((COURSES?|COURSE\(S\)?|WORK) IN PROGRESS|CURRENT (COURSE|REGISTRATION|SCHEDULE)|REGISTERED (COURSES|CLASSES)|CLASS SCHEDULE)/,
);

export const isPageFurniture = says(
  /^(PAGE \d|NAME\b|STUDENT\b|ID\b|PRINT(ED)?\b|DATE\b|HTTPS?\b)|\bPAGE \d{1,3} OF \d|\bTRANSCRIPT\b/,
);

export const saysReplaced = says(
  /\b(EXCLUDED?|EXCL|REPLACED|FORGIVEN|DELETED)\b|\bNOT (INCLUDED|COUNTED) IN\b/,
);

const COLUMN_WORDS = wordSet(
  'COURSE SUBJECT CODE TITLE DESCRIPTION CREDIT CREDITS HOURS UNITS GRADE GRD POINTS ATTEMPTED EARNED LEVEL GPA SECTION SEC DAYS TIME ROOM STATUS INSTRUCTOR',
);
const REGISTRATION_COLUMNS = wordSet('SECTION SEC DAYS TIME ROOM STATUS INSTRUCTOR');

export const isColumnHeader = (line: Line): boolean =>
  !line.some(isNumber) && line.filter(({ key }) => COLUMN_WORDS.has(key)).length >= 3;

/** Under such a header, letters are sections or days. */
export const isRegistrationHeader = (line: Line): boolean =>
  hasAnyOf(line, REGISTRATION_COLUMNS) &&
  !line.some(
    ({ key }, index) =>
      ['GRADE', 'GRD'].includes(key) &&
      !['MODE', 'BASIS', 'OPTION'].includes(line[index + 1]?.key ?? ''),
  );
