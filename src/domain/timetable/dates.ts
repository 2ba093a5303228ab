/** Local calendar dates, as "YYYY-MM-DD", and wall-clock minutes. Neither knows of time zones. */
import { lightFormat } from 'date-fns/lightFormat';
import type { Settings, Weekday } from '../../types/document';
import { WEEKDAYS } from '../document/schema';

export interface Moment {
  date: string;
  minutes: number;
}

const ISO_DATE = 'yyyy-MM-dd';

/** Making a format takes far longer than using one, and a calendar file has thousands of times. */
const formats = new Map<string, Intl.DateTimeFormat>();

function momentInZone(time: number, timeZone: string): Moment {
  const zoneFormat =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formats.set(timeZone, zoneFormat);
  const text = zoneFormat.format(time);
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
  return {
    date: lightFormat(local, ISO_DATE),
    minutes: local.getHours() * 60 + local.getMinutes(),
  };
}

const unknownZones = new Set<string>();

/** False for a name such as "Eastern Standard Time". */
export function isKnownZone(timeZone: string | undefined): boolean {
  if (timeZone === undefined || unknownZones.has(timeZone)) return false;
  try {
    if (!formats.has(timeZone)) momentInZone(0, timeZone);
    return true;
  } catch {
    unknownZones.add(timeZone);
    return false;
  }
}

// Dates are counted in days of UTC, which has no daylight saving to lose or repeat a day in.
const DAY_MS = 86_400_000;

export const dayNumberOf = (date: string): number => Date.parse(date) / DAY_MS;

export const dateOfDayNumber = (day: number): string =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

export const shiftDate = (date: string, days: number): string =>
  dateOfDayNumber(dayNumberOf(date) + days);

export const daysBetween = (from: string, to: string): number =>
  dayNumberOf(to) - dayNumberOf(from);

export const weekdayOf = (date: string): Weekday => (new Date(date).getUTCDay() || 7) as Weekday;

/** From 0 to 6. */
export const daysUntilWeekday = (from: Weekday, to: Weekday): number => (to - from + 7) % 7;

export const startOfWeek = (date: string, weekStart: Settings['weekStart']): string =>
  shiftDate(date, -daysUntilWeekday(weekStart === 'mon' ? 1 : 7, weekdayOf(date)));

export const datesOfWeek = (firstDate: string): string[] =>
  Array.from({ length: 7 }, (_, days) => shiftDate(firstDate, days));

export const earlierOf = (a: string, b: string): string => (a < b ? a : b);

export const laterOf = (a: string, b: string): string => (a > b ? a : b);

export const includesDate = (span: { startDate: string; endDate: string }, date: string): boolean =>
  span.startDate <= date && date <= span.endDate;

export const weekOrder = (weekStart: Settings['weekStart']): readonly Weekday[] =>
  weekStart === 'mon' ? WEEKDAYS : [7, ...WEEKDAYS.slice(0, 6)];
