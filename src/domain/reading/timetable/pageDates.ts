import type { Weekday } from '../../../types/document';
import { daysBetween, shiftDate, weekdayOf } from '../../timetable/dates';
import { termInName, yearOf, yearOfTerm } from '../../timetable/termNames';
import { mostBy } from '../../values/lists';
import { bothReadingsOf, dateReaderFor } from '../cellDates';
import type { Block } from './blocks';
import { factsOfKind } from './facts';

/** The dates that a page prints. */

export type DateReader = (text: string, weekdays: readonly Weekday[]) => string | undefined;

/** A date with no year is in the term that the page names, or else near today. */
export function pageDateReader(blocks: readonly Block[], today: string): DateReader {
  const term = termInName(blocks[0]?.termName ?? '', today);
  const middle =
    term === null
      ? shiftDate(today, 60)
      : `${yearOfTerm(term)}-${['02', '04', '07', '10'][term % 4]}-15`;
  const inYear = (text: string, year: number): string =>
    /^\D+\d\d?$|^\d\d?\D+$/.test(text) ? `${text} ${year}` : text;
  const printed = blocks
    .flatMap(({ facts }) => factsOfKind(facts, 'dates'))
    .flatMap(({ first, last }) => [first, last ?? first]);
  const read = dateReaderFor(printed.filter((text) => !/[a-z]/i.test(text)));
  return (text, weekdays) => {
    if (!/[a-z]/i.test(text))
      return read(text) ?? bothReadingsOf(text).find((date) => weekdays.includes(weekdayOf(date)));
    const dates = [-1, 0, 1].flatMap((years) =>
      bothReadingsOf(inYear(text, yearOf(middle) + years)),
    );
    return mostBy(dates, (date) => -Math.abs(daysBetween(middle, date)));
  };
}
