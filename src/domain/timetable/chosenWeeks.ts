/** The weeks in which a class with `onlyOn` is held. A week is named by its Monday. */
import type { Meeting, Semester, Weekday } from '../../types/document';
import { dateExists } from '../values/valueSchemas';
import { shiftDate, startOfWeek, weekOrder } from './dates';
import { nextHeldDates } from './held';
import { shortSpanText } from './timeText';

const MAX_WEEKS_OFFERED = 60;

const weekOf = (date: string): string => startOfWeek(date, 'mon');
const dateIn = (week: string, weekday: number): string => shiftDate(week, weekday - 1);
const orEveryDay = (weekdays: readonly Weekday[]): readonly Weekday[] =>
  weekdays.length > 0 ? weekdays : weekOrder('mon');

export const weeksOf = (meetings: readonly Meeting[]): string[] =>
  [...new Set(meetings.flatMap(({ onlyOn = [] }) => onlyOn.map(weekOf)))].sort();

/** A weekday's dates in these weeks. In a week that was already chosen, a stored day stays as it is. */
export function datesInWeeks(
  weeks: readonly string[],
  weekday: Weekday,
  original: readonly Meeting[],
  stored?: readonly string[],
): string[] {
  const settled = new Set(stored ? weeksOf(original) : []);
  const chosen = new Set(weeks);
  const kept = (stored ?? []).filter((date) => chosen.has(weekOf(date)));
  const added = weeks.filter((week) => !settled.has(week)).map((week) => dateIn(week, weekday));
  return added.length > 0 ? [...kept, ...added].sort() : kept;
}

/** The weeks in which a class on these days could be held, and any that is chosen. */
export function weeksToOffer(
  semester: Semester,
  weekdays: readonly Weekday[],
  chosen: readonly string[],
): string[] {
  const weekly = orEveryDay(weekdays).map((weekday) => ({ weekday }));
  const dates =
    dateExists(semester.startDate) && dateExists(semester.endDate)
      ? nextHeldDates(weekly, semester, undefined, MAX_WEEKS_OFFERED * weekly.length)
      : [];
  return [...new Set([...dates.map(weekOf), ...chosen.slice(0, MAX_WEEKS_OFFERED)])].sort();
}

/** "Jan 13" for one day a week, and "Jan 11–13" for several. */
export function chosenWeekText(week: string, weekdays: readonly Weekday[]): string {
  const days = orEveryDay(weekdays);
  return shortSpanText(dateIn(week, Math.min(...days)), dateIn(week, Math.max(...days)));
}
