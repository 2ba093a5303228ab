import { cut } from '../values/userText';
import { dateReaderFor } from './cellDates';
import { cellNamed } from './columnNames';
import type { Role } from './roles';
import type { PlacedLine } from './sections';
import { yearHeadingOf } from './termHeadings';
import type { ReadTerm } from './transcript';

/** Gives each line its term, from the headings above it or its own cells. */

/** Gives the text that a line has in the columns with a role, or ''. */
export type TextWithRole = (line: PlacedLine, role: Role) => string;

export type NamedTerm = Pick<ReadTerm, 'key' | 'name' | 'startDate' | 'endDate'>;

function nameWithYear(term: string, year: string): string {
  if (year === '' || /\d{4}/.test(term)) return term;
  const [part, whole] = [
    /^\d$/.test(term) ? `Semester ${term}` : term,
    /^\d$/.test(year) ? `Year ${year}` : year,
  ];
  return cut(/\d{4}/.test(year) ? `${part} ${whole}` : `${whole} ${part}`, 120);
}

function termNamed(name: string, startDate?: string, endDate?: string): NamedTerm {
  const dates = startDate && endDate && startDate <= endDate ? { startDate, endDate } : {};
  return {
    key: [
      name
        .normalize('NFKC')
        .toUpperCase()
        .replace(/\.(?= |$)/g, ''),
      ...Object.values(dates),
    ].join(' '),
    name,
    ...dates,
  };
}

export const UNNAMED_TERM = termNamed('Pasted courses');

/** One for each line. The lines under one heading share one object. */
export function termsOfLines(lines: readonly PlacedLine[], textWith: TextWithRole): NamedTerm[] {
  const readDate = dateReaderFor(
    lines.flatMap((line) => [textWith(line, 'startDate'), textWith(line, 'endDate')]),
  );
  // A term or a year that is written once stands for the rows under it.
  let [name, year] = ['', ''];
  let term = UNNAMED_TERM;
  return lines.map((line) => {
    const { kind, words, heading, header } = line;
    if (line.isTransfer) return term;
    const ownYear = kind === 'year' ? yearHeadingOf(words) : textWith(line, 'year');
    const ownName =
      kind === 'term' ? (heading?.name ?? cellNamed(line, header, 'term')) : textWith(line, 'term');
    if (!ownYear && !ownName) return term;
    year = ownYear?.replace(/[.,]0+$/, '') || year;
    name = kind === 'year' ? '' : cut(ownName, 120) || name;
    term = termNamed(
      nameWithYear(name, year),
      readDate(textWith(line, 'startDate')),
      readDate(textWith(line, 'endDate')),
    );
    return term;
  });
}
