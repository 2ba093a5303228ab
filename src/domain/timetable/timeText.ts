import type { Semester, Weekday } from '../../types/document';
import { weekdayOf } from './dates';

export const DAY_NAMES: Record<Weekday, string> = {
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
  7: 'Sunday',
};

export const shortDayName = (weekday: Weekday): string => DAY_NAMES[weekday].slice(0, 3);

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const monthOf = (date: string): string => MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';

const dayOf = (date: string): number => Number(date.slice(8));

export const shortDayText = (date: string): string => `${monthOf(date).slice(0, 3)} ${dayOf(date)}`;

export const dayText = (date: string): string => `${shortDayText(date)}, ${date.slice(0, 4)}`;

export const longDayText = (date: string): string =>
  `${DAY_NAMES[weekdayOf(date)]}, ${monthOf(date)} ${dayOf(date)}`;

export const weekdayAndDayText = (date: string): string =>
  `${shortDayName(weekdayOf(date))}, ${shortDayText(date)}`;

/** "Jan 18", "Mar 15–19" or "Mar 29 – Apr 2". */
export function shortSpanText(startDate: string, endDate: string): string {
  if (startDate === endDate) return shortDayText(startDate);
  return startDate.slice(0, 7) === endDate.slice(0, 7)
    ? `${shortDayText(startDate)}–${dayOf(endDate)}`
    : `${shortDayText(startDate)} – ${shortDayText(endDate)}`;
}

export function spanText({ startDate, endDate }: Semester): string {
  const sameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${sameYear ? shortDayText(startDate) : dayText(startDate)} – ${dayText(endDate)}`;
}

const two = (n: number): string => String(n).padStart(2, '0');

/** "HH:mm". The end of the day is "24:00". */
export const clockText = (minutes: number): string =>
  `${two(Math.floor(minutes / 60))}:${two(minutes % 60)}`;

export const clockMinutes = (clock: string): number =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

const halfDay = (minutes: number): number => Math.floor(minutes / 720);
const meridiem = (minutes: number): string => (halfDay(minutes) === 1 ? 'PM' : 'AM');
const dialHour = (minutes: number): number => Math.floor(minutes / 60) % 12 || 12;
const dialText = (minutes: number): string => `${dialHour(minutes)}:${two(minutes % 60)}`;

export const timeText = (minutes: number, use24Hour: boolean): string =>
  use24Hour ? clockText(minutes) : `${dialText(minutes)} ${meridiem(minutes)}`;

export const hourText = (minutes: number, use24Hour: boolean): string =>
  use24Hour ? clockText(minutes) : `${dialHour(minutes)} ${meridiem(minutes)}`;

export interface Times {
  startMinutes: number;
  endMinutes: number;
}

export function rangeText({ startMinutes, endMinutes }: Times, use24Hour: boolean): string {
  const sharesMeridiem = !use24Hour && halfDay(startMinutes) === halfDay(endMinutes);
  const start = sharesMeridiem ? dialText(startMinutes) : timeText(startMinutes, use24Hour);
  return `${start}–${timeText(endMinutes, use24Hour)}`;
}

export function durationText(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}
