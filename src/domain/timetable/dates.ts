/** Local calendar dates, as "YYYY-MM-DD", and wall-clock minutes. Neither knows of time zones. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { Settings, Weekday } from '../../types/document';
import { WEEKDAYS } from '../document/schema';

export interface Moment {
  date: string;
  minutes: number;
}

const ISO_DATE = 'yyyy-MM-dd';

function momentInZone(time: number, timeZone: string): Moment {
  const text = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  }).format(time);
  const match = /^(\d\d)\/(\d\d)\/(\d{4})\D+(\d\d?):(\d\d)$/.exec(text);
  if (!match) throw new Error(`Unexpected date format: ${text}`);
  const [, month, day, year, hour, minute] = match;
  // Some engines call the first hour of the day 24.
  return { date: `${year}-${month}-${day}`, minutes: (Number(hour) % 24) * 60 + Number(minute) };
}

/**
 * The wall clock at an instant. Hermes keeps its first UTC offset until the process restarts, so a
 * phone passes its zone by name; `Date` answers when there is none or `Intl` can't use it.
 */
export function momentAt(time: number, timeZone: string | null): Moment {
  try {
    if (timeZone) return momentInZone(time, timeZone);
  } catch {
    // Falls through to the engine's own zone.
  }
  const local = new Date(time);
  return { date: format(local, ISO_DATE), minutes: local.getHours() * 60 + local.getMinutes() };
}

export const dateText = (date: string, pattern: string): string => format(parseISO(date), pattern);

export const shiftDate = (date: string, days: number): string =>
  format(addDays(parseISO(date), days), ISO_DATE);

export const daysBetween = (from: string, to: string): number =>
  differenceInCalendarDays(parseISO(to), parseISO(from));

export const weekdayOf = (date: string): Weekday => getISODay(parseISO(date)) as Weekday;

export const includesDate = (span: { startDate: string; endDate: string }, date: string): boolean =>
  span.startDate <= date && date <= span.endDate;

export const weekOrder = (weekStart: Settings['weekStart']): readonly Weekday[] =>
  weekStart === 'mon' ? WEEKDAYS : [7, ...WEEKDAYS.slice(0, 6)];
