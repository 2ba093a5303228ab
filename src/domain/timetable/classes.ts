/** A class is a course's meetings that differ only in weekday, and so in chosen and cancelled dates. */
import type { Course, Doc, Meeting, Semester, Weekday } from '../../types/document';
import { isOneOff, usualLocation } from '../document/courseMeetings';
import { byId, groupBy, idOf } from '../values/lists';
import { displayText } from '../values/userText';
import { dateExists } from '../values/valueSchemas';
import { weekOrder } from './dates';
import { classKey } from './duplicates';
import { isDue, isHeld, nextHeldDates } from './held';
import { inWeekOrder } from './meetings';
import { DAY_NAMES, shortDayName, shortDayText, weekdayAndDayText } from './timeText';

/** Its meetings in the order of the week. The first stands for what they share. */
export type CourseClass = readonly [Meeting, ...Meeting[]];

/** Repeating classes in the order of the week, then one-offs by date. */
export function classesOf({ meetings, settings }: Doc, courseId: string): CourseClass[] {
  const days = weekOrder(settings.weekStart);
  const oneOffDate = (meeting: Meeting): string => (isOneOff(meeting) ? (meeting.from ?? '') : '');
  const ordered = meetings
    .filter((meeting) => meeting.courseId === courseId)
    .sort(
      (a, b) =>
        oneOffDate(a).localeCompare(oneOffDate(b)) ||
        days.indexOf(a.weekday) - days.indexOf(b.weekday) ||
        inWeekOrder(a, b),
    );
  return [...groupBy(ordered, classKey).values()].flatMap(([first, ...rest]) =>
    first ? [[first, ...rest] as const] : [],
  );
}

export function classWithMeeting(doc: Doc, meetingId: string | undefined): CourseClass | undefined {
  const meeting = byId(doc.meetings, meetingId);
  return (
    meeting && classesOf(doc, meeting.courseId).find((courseClass) => courseClass.includes(meeting))
  );
}

export const weekdaysOf = (meetings: readonly Meeting[]): Weekday[] => [
  ...new Set(meetings.map(({ weekday }) => weekday)),
];

/** "Monday", "Mon, Wed, Fri", or a one-off's date. */
export function classDaysText(courseClass: CourseClass): string {
  const [{ from, weekday }] = courseClass;
  if (from && isOneOff(courseClass[0])) return weekdayAndDayText(from);
  const weekdays = weekdaysOf(courseClass);
  return weekdays.length === 1 ? DAY_NAMES[weekday] : weekdays.map(shortDayName).join(', ');
}

export function repeatText(
  dates: Pick<Meeting, 'from' | 'until' | 'everyWeeks' | 'onlyOn'>,
): string {
  if (dates.onlyOn) return 'Chosen weeks';
  if (isOneOff(dates)) return 'Once';
  const { from, until, everyWeeks } = dates;
  const dayOrBlank = (date: string): string => (dateExists(date) ? shortDayText(date) : '…');
  return [
    everyWeeks ? 'Every two weeks' : 'Weekly',
    from && `from ${dayOrBlank(from)}`,
    until && `until ${dayOrBlank(until)}`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The dates that are cancelled and would otherwise be held. */
export const cancelledDates = (courseClass: CourseClass, semester: Semester): string[] =>
  [
    ...new Set(
      courseClass.flatMap(({ skipped = [], ...meeting }) =>
        skipped.filter((date) => isHeld(meeting, semester, date)),
      ),
    ),
  ].sort();

const MAX_DATES_OFFERED = 60;

/** The dates that can be cancelled or restored: those to come, and any that is cancelled. */
export function cancellableDates(
  courseClass: CourseClass,
  semester: Semester,
  today: string,
): string[] {
  const uncancelled = courseClass.map((meeting) => ({ ...meeting, skipped: undefined }));
  const coming = nextHeldDates(uncancelled, semester, today, MAX_DATES_OFFERED);
  return [
    ...new Set([...cancelledDates(courseClass, semester).slice(-MAX_DATES_OFFERED), ...coming]),
  ].sort();
}

export function setDateCancelled(
  doc: Doc,
  meetingId: string,
  date: string,
  isCancelled: boolean,
): Doc {
  const ofThatDay = new Set(
    classWithMeeting(doc, meetingId)?.filter((meeting) => isDue(meeting, date)),
  );
  const meetings = doc.meetings.map((meeting) => {
    if (!ofThatDay.has(meeting)) return meeting;
    const others = (meeting.skipped ?? []).filter((other) => other !== date);
    const skipped = isCancelled ? [...others, date].sort() : others;
    return { ...meeting, skipped: skipped.length > 0 ? skipped : undefined };
  });
  return { ...doc, meetings };
}

/** Puts a class's new meetings in place of its old ones. Those that stay keep their place in the list. */
export function replaceMeetings(
  doc: Doc,
  oldMeetings: readonly Meeting[],
  newMeetings: readonly Meeting[],
): Doc {
  const oldIds = new Set(oldMeetings.map(idOf));
  const newById = new Map(newMeetings.map((meeting) => [meeting.id, meeting]));
  const kept = doc.meetings.flatMap((meeting) =>
    oldIds.has(meeting.id) ? (newById.get(meeting.id) ?? []) : meeting,
  );
  return { ...doc, meetings: [...kept, ...newMeetings.filter(({ id }) => !oldIds.has(id))] };
}

/** The locations that a course's classes have apart from its usual one, ready to show. */
export function ownLocations({ meetings }: Doc, course: Course): string[] {
  const usual = usualLocation(meetings, course);
  const own = meetings.filter(
    ({ courseId, location }) => courseId === course.id && location !== usual,
  );
  return [...new Set(own.map(({ location }) => displayText(location)))].filter(Boolean);
}
