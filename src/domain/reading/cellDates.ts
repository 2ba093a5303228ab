/** A spreadsheet saves dates again in its own region's form. */
import { shiftDate } from '../timetable/dates';
import { MONTH_NAMES } from '../timetable/timeText';
import { dateExists } from '../values/valueSchemas';

const MONTHS = MONTH_NAMES.map((name) => name.slice(0, 3).toLowerCase());
/** Day 0 of a date that is saved as a plain number. */
const SERIAL_ORIGIN = '1899-12-30';

function isoDate(year = '', month = '', day = ''): string {
  const number = MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1 || month;
  return `${year.length === 2 ? `20${year}` : year}-${String(number).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function dateOfCell(cell: string, isDayFirst: boolean): string {
  if (/^\d{5}$/.test(cell)) return shiftDate(SERIAL_ORIGIN, Number(cell));
  const [first = '', second, third] = cell.split(/[-/., ]+/);
  if (/^\d{4}$/.test(first)) return isoDate(first, second, third);
  return isDayFirst ? isoDate(third, second, first) : isoDate(third, first, second);
}

/**
 * Reads in the order of day and month that makes dates of the most cells. Where the cells don't
 * settle it, a date that could be either is not read.
 */
export function dateReaderFor(cells: readonly string[]): (cell: string) => string | undefined {
  const distinct = [...new Set(cells)];
  const countRead = (isDayFirst: boolean): number =>
    distinct.filter((cell) => dateExists(dateOfCell(cell, isDayFirst))).length;
  const lead = countRead(true) - countRead(false);
  return (cell) => {
    const date = dateOfCell(cell, lead > 0);
    return dateExists(date) && (lead !== 0 || date === dateOfCell(cell, true)) ? date : undefined;
  };
}

/** The dates that a text could be, with the month first and with the day first. */
export const bothReadingsOf = (cell: string): string[] =>
  [false, true].map((isDayFirst) => dateOfCell(cell, isDayFirst)).filter(dateExists);
