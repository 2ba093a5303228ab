/**
 * A semester's timetable as iCalendar (RFC 5545). Times are floating, with no zone, so a 09:00 class
 * stays at 09:00 across a clock change. The file holds no grades.
 */
import {
  ICalAlarmType,
  ICalCalendar,
  ICalEventRepeatingFreq,
  type ICalEventData,
} from 'ical-generator';
import type { Course, Meeting, Semester } from '../../types/document';
import type { TextFile } from '../../types/files';
import { ok, refuse, type Result } from '../../types/result';
import { cleanText, displayName } from '../values/userText';
import { daysBetween, shiftDate } from './dates';
import { heldDates } from './held';
import { locationOf, type Timetable } from './meetings';

const MAX_SEMESTER_DAYS = 3 * 366;
const REMINDER_SECONDS = 10 * 60;

/** The library writes a floating time from a date's UTC fields. */
const wallClock = (date: string, minutes: number): Date =>
  new Date(Date.parse(date) + minutes * 60_000);

/** The same at every export, so that a calendar can update an event and not add it twice. */
const uidOf = ({ id }: Meeting): string =>
  `${id.replace(/[^a-z0-9-]/gi, (unit) => `_${unit.charCodeAt(0).toString(16)}_`)}@gpa-calculator-planner`;

function eventOf(meeting: Meeting, course: Course, semester: Semester): ICalEventData | null {
  const held = new Set(heldDates(meeting, semester));
  const [first, last] = [[...held][0], [...held].at(-1)];
  if (!first || !last) return null;
  const interval = meeting.everyWeeks ?? 1;
  const count = daysBetween(first, last) / (7 * interval) + 1;
  const exclude = Array.from({ length: count }, (_, index) =>
    shiftDate(first, 7 * interval * index),
  )
    .filter((date) => !held.has(date))
    .map((date) => wallClock(date, meeting.startMinutes));
  const name = [cleanText(course.code), cleanText(meeting.label ?? '')].filter(Boolean).join(' ');
  return {
    id: uidOf(meeting),
    floating: true,
    start: wallClock(first, meeting.startMinutes),
    end: wallClock(first, meeting.endMinutes),
    summary: [name, cleanText(course.title)].filter(Boolean).join(': '),
    location: locationOf(meeting, course),
    description: cleanText(course.professor ?? '') || null,
    alarms: [{ type: ICalAlarmType.display, trigger: REMINDER_SECONDS }],
    // A count, unlike an end time, can't lose the last evening's class to a calendar's idea of the zone.
    repeating:
      count > 1
        ? {
            freq: ICalEventRepeatingFreq.WEEKLY,
            interval,
            count,
            exclude: exclude.length > 0 ? exclude : undefined,
          }
        : null,
  };
}

export function calendarFile(
  { semester, entries }: Timetable,
  time: number,
  timeZone: string | null,
): Result<TextFile> {
  if (daysBetween(semester.startDate, semester.endDate) > MAX_SEMESTER_DAYS) {
    return refuse('This semester is over three years long. Check its dates.');
  }
  const events = entries.flatMap(({ meeting, course }) => eventOf(meeting, course, semester) ?? []);
  if (events.length === 0) return refuse(`${displayName(semester.name)} has no classes yet.`);
  const calendar = new ICalCalendar({
    name: cleanText(semester.name).replace(/[\\;,]/g, ' '),
    prodId: { company: 'GPA Planner', product: 'Timetable' },
    events: events.map((event) => ({ ...event, stamp: new Date(time) })),
    // For calendars that have no floating times, this names the zone to read them in.
    x: timeZone ? [['X-WR-TIMEZONE', timeZone]] : [],
  });
  return ok({
    name: `timetable-${semester.startDate}.ics`,
    format: 'calendar',
    text: `${calendar.toString()}\r\n`,
  });
}
