/** Which dated week the grid shows, and what is in it. Weeks are named by their first date. */
import type { Meeting, Semester, Settings } from '../../types/document';
import { isOneOff } from '../document/courseMeetings';
import { displayName } from '../values/userText';
import { dayOffName } from './agenda';
import {
  datesOfWeek,
  daysBetween,
  earlierOf,
  includesDate,
  laterOf,
  startOfWeek,
  weekdayOf,
} from './dates';
import { dayOffOn, nextHeldDates } from './held';
import { dueOn, type Occurrence, type Timetable } from './meetings';
import { shortDayText, shortSpanText } from './timeText';

type WeekStart = Settings['weekStart'];

/** The weeks of the semester, and of any one-off outside it. */
export function weekRange(
  { semester, entries }: Timetable,
  weekStart: WeekStart,
): [first: string, last: string] {
  const oneOffDates = entries.flatMap(({ meeting }) =>
    isOneOff(meeting) ? (meeting.from ?? []) : [],
  );
  return [
    startOfWeek(oneOffDates.reduce(earlierOf, semester.startDate), weekStart),
    startOfWeek(oneOffDates.reduce(laterOf, semester.endDate), weekStart),
  ];
}

export function nearestWeek(timetable: Timetable, date: string, weekStart: WeekStart): string {
  const [first, last] = weekRange(timetable, weekStart);
  return laterOf(first, earlierOf(last, startOfWeek(date, weekStart)));
}

/** The week on show if the meetings are held in it, or else the next or first in which they are. */
export function weekShowing(
  timetable: Timetable,
  meetings: readonly Meeting[],
  week: string,
  weekStart: WeekStart,
): string {
  const { semester } = timetable;
  const [date = week] = [
    ...nextHeldDates(meetings, semester, week, 1),
    ...nextHeldDates(meetings, semester, undefined, 1),
  ];
  return startOfWeek(date, weekStart);
}

export interface GridDay {
  date: string;
  /** The date is a day off, or outside the semester. */
  isOff: boolean;
  occurrences: Occurrence[];
}

/** Monday to Friday, and a weekend day on which something is due. */
export const daysOfWeek = (timetable: Timetable, week: string): GridDay[] =>
  datesOfWeek(week)
    .map((date) => ({
      date,
      isOff:
        !includesDate(timetable.semester, date) || dayOffOn(timetable.semester, date) !== undefined,
      occurrences: dueOn(timetable, date),
    }))
    .filter(({ date, occurrences }) => weekdayOf(date) <= 5 || occurrences.length > 0);

/** Names the week's days off, and the semester's start or end where a day on show is outside it. */
export function weekNotes({ semester }: Timetable, days: readonly GridDay[]): string[] {
  const dates = days.map(({ date }) => date);
  const isAfterEnd = (date: string): boolean => date > semester.endDate;
  const daysOff = new Set(dates.flatMap((date) => dayOffOn(semester, date) ?? []));
  return [
    ...(dates.some((date) => date < semester.startDate)
      ? [`Starts ${shortDayText(semester.startDate)}`]
      : []),
    ...[...daysOff].map(
      (dayOff) => `${dayOffName(dayOff)}, ${shortSpanText(dayOff.startDate, dayOff.endDate)}`,
    ),
    ...(dates.some(isAfterEnd)
      ? [`${dates.every(isAfterEnd) ? 'Ended' : 'Ends'} ${shortDayText(semester.endDate)}`]
      : []),
  ];
}

/** "Spring 2027 · Week 6". A week outside the semester's dates has no number. */
export function weekTitle(semester: Semester, week: string, weekStart: WeekStart): string {
  const name = displayName(semester.name);
  const number = daysBetween(startOfWeek(semester.startDate, weekStart), week) / 7 + 1;
  return number >= 1 && week <= semester.endDate ? `${name} · Week ${number}` : name;
}
