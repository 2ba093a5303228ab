import type { Weekday } from '../../../types/document';
import { WEEKDAYS } from '../../document/schema';
import {
  dateOfDayNumber,
  dayNumberOf,
  daysUntilWeekday,
  type Moment,
  startOfWeek,
  weekdayOf,
} from '../../timetable/dates';
import type { CalendarEvent, Rule } from './calendarEvents';

/** The dates of an event's rule, in wall-clock time. */

const DAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const RULE_PARTS = ['freq', 'interval', 'count', 'until', 'byday', 'wkst'];

/** A rule that runs longer has no real end, and stops with its semester. */
const MAX_RULE_DAYS = 370;
const ENDLESS_RULE_DAYS = 200;

/** No class repeats otherwise, and a rule for every minute would never finish. */
export const isClassRule = (rule: Rule): boolean =>
  ['WEEKLY', 'DAILY'].includes(rule.freq) &&
  Object.keys(rule).every((part) => RULE_PARTS.includes(part));

function weekdaysOfRule(
  { rule, writtenWeekday }: CalendarEvent,
  start: Moment,
): readonly Weekday[] {
  const own = weekdayOf(start.date);
  const listed = WEEKDAYS.filter((day) =>
    [rule?.byday].flat().some((code) => code?.endsWith(DAY_CODES[day - 1] ?? '')),
  );
  if (listed.length === 0) return rule?.freq === 'DAILY' ? WEEKDAYS : [own];
  // The days of a rule in UTC are UTC's.
  const shift =
    writtenWeekday && !listed.includes(own) && listed.includes(writtenWeekday)
      ? daysUntilWeekday(writtenWeekday, own)
      : 0;
  return listed.map((day) => (((day - 1 + shift) % 7) + 1) as Weekday);
}

/** `COUNT` includes the excluded dates, so they are still among these. A start that isn't on one of the rule's days is no class. */
export function datesOfRule(
  event: CalendarEvent,
  start: Moment,
  mostDays = MAX_RULE_DAYS,
): { dates: string[]; isEndless: boolean } {
  const { rule, until } = event;
  if (!rule) return { dates: [start.date], isEndless: false };
  const { freq, count = Infinity, wkst } = rule;
  const interval = Math.max(1, rule.interval ?? 1);
  const weekdays = weekdaysOfRule(event, start);
  const first = dayNumberOf(start.date);
  const weekStart = dayNumberOf(
    startOfWeek(start.date, wkst === 'SU' || wkst === 1 ? 'sun' : 'mon'),
  );
  const last = until ? dayNumberOf(until.date) - Number(until.minutes < start.minutes) : Infinity;
  const startWeekday = weekdayOf(start.date);

  const days: number[] = [];
  let day = first;
  for (; day <= last && days.length < count && day <= first + mostDays; day++) {
    const periods = freq === 'DAILY' ? day - first : Math.floor((day - weekStart) / 7);
    if (
      periods % interval === 0 &&
      weekdays.includes((((startWeekday - 1 + day - first) % 7) + 1) as Weekday)
    )
      days.push(day);
  }
  const isEndless = day > first + mostDays;
  return {
    dates: days
      .filter((one) => !isEndless || one <= first + ENDLESS_RULE_DAYS)
      .map(dateOfDayNumber),
    isEndless,
  };
}
