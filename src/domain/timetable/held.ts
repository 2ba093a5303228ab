/** When a meeting is held. Today, the grid, the widget, clashes and the calendar file all ask `isHeld`. */
import type { DayOff, Meeting, Semester } from '../../types/document';
import { isOneOff } from '../document/courseMeetings';
import { oncePerObject } from '../values/oncePerObject';
import { displayText } from '../values/userText';
import {
  dateOfDayNumber,
  dayNumberOf,
  daysBetween,
  daysUntilWeekday,
  earlierOf,
  includesDate,
  laterOf,
  startOfWeek,
  weekdayOf,
} from './dates';
import { firstDayNotOff, isDateOff } from './datesOff';
import type { Times } from './timeText';

type MeetingDates = Pick<
  Meeting,
  'weekday' | 'from' | 'until' | 'everyWeeks' | 'onlyOn' | 'skipped'
>;
type SemesterDates = Pick<Semester, 'startDate' | 'endDate' | 'daysOff'>;

/** A one-off with a name of its own, as an exam has and a moved class doesn't. */
export const isExam = (meeting: Meeting): boolean =>
  isOneOff(meeting) && !meeting.movedFrom && displayText(meeting.label) !== '';

const sortedSetOf = oncePerObject(
  (dates: readonly string[]): ReadonlySet<string> => new Set([...dates].sort()),
);

/** The date is in the meeting's own pattern, whatever the semester makes of that day. */
export function isDue(
  { weekday, from, until, everyWeeks, onlyOn }: MeetingDates,
  date: string,
): boolean {
  if (onlyOn) return sortedSetOf(onlyOn).has(date);
  if (weekdayOf(date) !== weekday || date < (from ?? date) || date > (until ?? date)) return false;
  return (
    !everyWeeks ||
    !from ||
    Math.floor(daysBetween(startOfWeek(from, 'mon'), date) / 7) % everyWeeks === 0
  );
}

/** Searches the whole list, so it is only for the few dates on a screen. */
export const dayOffOn = ({ daysOff }: SemesterDates, date: string): DayOff | undefined =>
  daysOff?.find((dayOff) => includesDate(dayOff, date));

/** A one-off, such as an exam, is held even on a day off or outside the semester. */
export function isHeld(meeting: MeetingDates, semester: SemesterDates, date: string): boolean {
  if (!isDue(meeting, date) || isDateOff(meeting.skipped, date)) return false;
  return isOneOff(meeting) || (includesDate(semester, date) && !isDateOff(semester.daysOff, date));
}

/** The first and last date on which the meeting could be held. */
function boundsOf(meeting: MeetingDates, semester: SemesterDates): [first: string, last: string] {
  const { from = semester.startDate, until = semester.endDate } = meeting;
  return isOneOff(meeting)
    ? [from, until]
    : [laterOf(from, semester.startDate), earlierOf(until, semester.endDate)];
}

/** Every date on which all the meetings are held, in order. */
function* sharedDates(
  meetings: readonly [MeetingDates, ...MeetingDates[]],
  semester: SemesterDates,
  from = '',
): Generator<string, undefined> {
  const areAllHeld = (date: string): boolean =>
    meetings.every((meeting) => isHeld(meeting, semester, date));
  const chosenDates = meetings.find(({ onlyOn }) => onlyOn)?.onlyOn;
  if (chosenDates) {
    for (const date of sortedSetOf(chosenDates)) if (date >= from && areAllHeld(date)) yield date;
    return;
  }
  const bounds = meetings.map((meeting) => boundsOf(meeting, semester));
  const start = bounds.map(([first]) => first).reduce(laterOf, from);
  const lastDay = dayNumberOf(bounds.map(([, last]) => last).reduce(earlierOf));
  const fortnightly = meetings.find((meeting) => meeting.everyWeeks && meeting.from);
  const step = 7 * (fortnightly?.everyWeeks ?? 1);
  const lists = [semester.daysOff, ...meetings.map(({ skipped }) => skipped)];
  let day = dayNumberOf(start) + daysUntilWeekday(weekdayOf(start), meetings[0].weekday);
  while (day <= lastDay) {
    const date = dateOfDayNumber(day);
    if (areAllHeld(date)) yield date;
    day += fortnightly && isDue(fortnightly, date) ? step : 7;
    // A run of days off or cancelled dates is crossed at once.
    for (const list of lists) day = firstDayNotOff(list, day, step);
  }
}

/** Every date on which the meeting is held, in order. */
export const heldDates = (
  meeting: MeetingDates,
  semester: SemesterDates,
  from?: string,
): Generator<string> => sharedDates([meeting], semester, from);

/** The first few dates on which any of the meetings is held. */
export function nextHeldDates(
  meetings: readonly MeetingDates[],
  semester: SemesterDates,
  from: string | undefined,
  count: number,
): string[] {
  const dates = new Set<string>();
  for (const meeting of meetings) {
    let found = 0;
    for (const date of heldDates(meeting, semester, from)) {
      dates.add(date);
      found += 1;
      if (found === count) break;
    }
  }
  return [...dates].sort().slice(0, count);
}

/** Meetings that only touch do not overlap. */
export const timesOverlap = (a: Times, b: Times): boolean =>
  a.startMinutes < b.endMinutes && b.startMinutes < a.endMinutes;

/** A one-off in its own course's class time takes that class's place, and is no clash. */
export const takesPlaceOf = (oneOff: Meeting, other: Meeting): boolean =>
  oneOff.courseId === other.courseId &&
  isOneOff(oneOff) &&
  !isOneOff(other) &&
  timesOverlap(oneOff, other) &&
  isDue(other, oneOff.from ?? '');

function areInAlternateWeeks(a: MeetingDates, b: MeetingDates): boolean {
  if (!a.everyWeeks || !b.everyWeeks || !a.from || !b.from) return false;
  return daysBetween(startOfWeek(a.from, 'mon'), startOfWeek(b.from, 'mon')) % 14 !== 0;
}

/** The first date on which both are held at overlapping times, if there is one. */
export function firstClashDate(
  a: Meeting,
  b: Meeting,
  semester: SemesterDates,
  from?: string,
): string | undefined {
  if (a.weekday !== b.weekday || !timesOverlap(a, b) || areInAlternateWeeks(a, b)) return undefined;
  if (takesPlaceOf(a, b) || takesPlaceOf(b, a)) return undefined;
  return sharedDates([a, b], semester, from).next().value;
}
