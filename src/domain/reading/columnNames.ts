import { cleanText } from '../values/userText';
import type { Line } from './lines';
import { cellsOf, isNumber, numberInCell, textOf, type Words } from './words';

/** What a column header says of its columns. */

const COLUMN_NAMES = {
  term: /^(term|semester|sem|session|quarter|academic (period|term))( name| taken)?$/,
  year: /^(academic |school )?year$/,
  code: /^((course|class|module|unit|subject|sub|catalog) ?(code|id|no|number|nbr|#)|code|number)$/,
  /** These head a code at one school, and a title or a subject at another. */
  course: /^(courses?|class|module|unit|subjects?|subj|dept|department)$/,
  title: /^((course|class|module|unit|subject) )?(title|name|description)$/,
  grade: /^((letter|final|course|official) )?(grades?|grd|gr)$|^(letter|result)$/,
  mark: /^((final|numeric|total) )?(marks?|mrk|score|percent|percentage|%)$/,
  earned:
    /^((credits?|units|hours|hrs) )?(earned|completed|passed)( (credits?|units|hours|hrs))?$|^(ehrs|ern)$/,
  credits:
    /^((course|attempted|credit|sem|semester) )?(credits?|units|hours|hrs|cr|crd|cred)( attempted| taken| value)?$|^(attempted|att|ahrs|ects|wgt|weight|credit points)$/,
  /** Either a grade's value or its quality points. The figures under it tell which. */
  points:
    /^((earned|total) )?((quality|grade|qual|honor) )?(points?|pts)( earned)?$|^(qpts|gp|qp|grade value|gpa)$/,
  otherFigure: /^((gpa|quality) (hours|hrs|units|credits)|qhrs|class (average|avg|size)|avg)$/,
  aside: /^(campus|level)$/,
  registration: /^(section|sec|days|time|room|status|instructor|grad(e|ing) (mode|basis|option))$/,
  // The rest are in this app's own export.
  category: /^category$/,
  passFail: /^pass\/fail$/,
  replacedBy: /^replaced by$/,
  repeatRule: /^repeat rule$/,
  repeatOf: /^repeat of$/,
  earlierGrade: /^earlier grade$/,
  termGpa: /^((term|semester) gpa|sgpa)$/,
  cumulativeGpa: /^(cum(ulative)? gpa|cgpa)$/,
  startDate: /^start date$/,
  endDate: /^end date$/,
};

export type ColumnName = keyof typeof COLUMN_NAMES;

const NAMES = Object.keys(COLUMN_NAMES) as ColumnName[];

function nameOf(heading: string): ColumnName | undefined {
  const plain = cleanText(heading.slice(0, 40).replace(/[_.:*]|\(s\)/g, ' ')).toLowerCase();
  return NAMES.find((name) => COLUMN_NAMES[name].test(plain));
}

export interface Header {
  /** In order. With `cells`, one for each of them. */
  names: readonly (ColumnName | undefined)[];
  /** Set if the rows under it can be read cell by cell. */
  cells?: readonly string[];
}

export const namesCourse = (name: ColumnName | undefined): boolean =>
  name === 'code' || name === 'course' || name === 'title';

/** "Earned" stands for the credits where no other column gives them. */
const withCredits = (names: Header['names']): Header['names'] =>
  names.includes('credits')
    ? names
    : names.map((name, at) => (at === names.indexOf('earned') ? 'credits' : name));

const namesOfCells = (cells: readonly string[]): Header['names'] => withCredits(cells.map(nameOf));

export function isTableHeader(cells: readonly string[]): boolean {
  if (cells.some((cell) => numberInCell(cell))) return false;
  const names = namesOfCells(cells);
  const count = (wanted: ColumnName): number => names.filter((name) => name === wanted).length;
  const isMostlyKnown = names.filter(Boolean).length > cells.filter(Boolean).length / 2;
  const isTwoTables = count('grade') > 1 && count('title') > 1;
  return (
    names.some(namesCourse) &&
    count('credits') > 0 &&
    (count('grade') > 0 || isMostlyKnown) &&
    !isTwoTables
  );
}

/** In "Attempted Earned Grade Points" each word is a column, so one phrase is tried only after the words. */
function namesOfWords(words: Words): ColumnName[] {
  const names: ColumnName[] = [];
  for (let at = 0; at < words.length;) {
    const isLoneGrade = words[at]?.key === 'GRADE' && !names.includes('grade');
    const isPhrase = (length: number): boolean => {
      const phrase = words.slice(at, at + length);
      const name = nameOf(textOf(phrase));
      return (
        cellsOf(phrase).length === 1 && name !== undefined && !(isLoneGrade && name === 'points')
      );
    };
    const length = [2, 1].find(isPhrase) ?? 1;
    const name = nameOf(textOf(words.slice(at, at + length)));
    if (name) names.push(name);
    at += length;
  }
  return names;
}

const MIN_NAMES = 3;
const MAX_HEADER_WORDS = 30;

export function headerOf({ words, cells }: Line): Header | undefined {
  if (cells && isTableHeader(cells)) return { names: namesOfCells(cells), cells };
  if (words.length < MIN_NAMES || words.length > MAX_HEADER_WORDS || words.some(isNumber))
    return undefined;
  const names = withCredits(namesOfWords(words));
  return names.length >= MIN_NAMES && names.length > words.length / 3 ? { names } : undefined;
}

/** Under such a header, letters are sections or days. */
export const isRegistrationHeader = ({ names }: Header): boolean =>
  names.includes('registration') && !names.includes('grade');

export const isOwnExport = (header: Header | undefined): boolean =>
  header?.names.includes('replacedBy') ?? false;

/** The line's cell in the first column with this name, or ''. */
export const cellNamed = (line: Line, header: Header | undefined, name: ColumnName): string =>
  (header?.cells && line.cells?.[header.names.indexOf(name)]) ?? '';
