/**
 * A semester's timetable as iCalendar (RFC 5545). Times are floating, with no zone, so a 09:00 class
 * stays at 09:00 across a clock change. The file holds no grades.
 */
import ICAL from 'ical.js';
import type { Course, DayOff, Meeting, Semester } from '../../types/document';
import type { TextFile } from '../../types/files';
import { ok, refuse, type Result } from '../../types/result';
import { cleanText, displayName } from '../values/userText';
import { daysBetween, shiftDate } from './dates';
import { heldDates } from './held';
import type { Timetable } from './meetings';

export const MAX_SEMESTER_DAYS = 3 * 366;
export const PRODUCT_ID = '-//GPA Planner//Timetable//EN';

/** What only this app reads back. A semester and a day off are their two dates, and then their name. */
export const OWN_PROPERTIES = {
  semester: 'x-gpa-planner-semester',
  dayOff: 'x-gpa-planner-day-off',
  code: 'x-gpa-planner-code',
  label: 'x-gpa-planner-label',
  credits: 'x-gpa-planner-credits',
  movedFrom: 'x-gpa-planner-moved-from',
};

const SEQUENCE_START = Date.UTC(2020, 0);

// The library doesn't count the space that starts a folded line.
ICAL.foldLength = 74;

/** In jCal (RFC 7265), which the library turns into text. */
export type Property = [name: string, parameters: object, type: string, ...values: unknown[]];
export type Component = [name: string, properties: Property[], children: Component[]];

const wallClock = (date: string, minutes: number): string =>
  new Date(Date.parse(date) + minutes * 60_000).toISOString().slice(0, 19);

/** None for empty text. */
const textProperty = (name: string, text: string): Property[] =>
  text ? [[name, {}, 'text', text]] : [];

const spanProperty = (property: string, { startDate, endDate, name }: DayOff): Property[] =>
  textProperty(property, `${startDate} ${endDate} ${cleanText(name)}`.trim());

/** The same at every export, so that a calendar can update an event and not add it twice. */
const uidOf = ({ id }: Meeting): string =>
  `${id.replace(/[^a-z0-9-]/gi, (unit) => `_${unit.charCodeAt(0).toString(16)}_`)}@gpa-calculator-planner`;

function eventOf(
  meeting: Meeting,
  course: Course,
  semester: Semester,
  time: number,
): Component | null {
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
  const properties: Property[] = [
    ['uid', {}, 'text', uidOf(meeting)],
    ['dtstamp', {}, 'date-time', `${new Date(time).toISOString().slice(0, 19)}Z`],
    // Calendars update an event only for a higher number, which must fit in 32 bits.
    ['sequence', {}, 'integer', Math.max(0, Math.floor((time - SEQUENCE_START) / 60_000))],
    ['dtstart', {}, 'date-time', wallClock(first, meeting.startMinutes)],
    ['dtend', {}, 'date-time', wallClock(first, meeting.endMinutes)],
    ...textProperty('summary', [name, cleanText(course.title)].filter(Boolean).join(': ')),
    ...textProperty(
      'location',
      cleanText(meeting.location ?? '') || cleanText(course.location ?? ''),
    ),
    ...textProperty('description', cleanText(course.professor ?? '')),
    ...textProperty(OWN_PROPERTIES.code, cleanText(course.code)),
    ...textProperty(OWN_PROPERTIES.label, cleanText(meeting.label ?? '')),
    ...textProperty(OWN_PROPERTIES.credits, String(course.credits)),
    ...textProperty(OWN_PROPERTIES.movedFrom, meeting.movedFrom ?? ''),
  ];
  // A count, unlike an end time, can't lose the last evening's class to a calendar's idea of the zone.
  if (count > 1) properties.push(['rrule', {}, 'recur', { freq: 'WEEKLY', count, interval }]);
  if (exclude.length > 0) properties.push(['exdate', {}, 'date-time', ...exclude]);
  const reminder: Property[] = [
    ['action', {}, 'text', 'DISPLAY'],
    ['trigger', {}, 'duration', '-PT10M'],
    ['description', {}, 'text', name],
  ];
  return ['vevent', properties, [['valarm', reminder, []]]];
}

export function calendarFile(
  { semester, entries }: Timetable,
  time: number,
  timeZone: string | null,
): Result<TextFile> {
  if (daysBetween(semester.startDate, semester.endDate) > MAX_SEMESTER_DAYS) {
    return refuse('This semester is over three years long. Check its dates.');
  }
  const events = entries.flatMap(({ meeting, course }) => {
    const event = eventOf(meeting, course, semester, time);
    return event ? [event] : [];
  });
  if (events.length === 0) return refuse(`${displayName(semester.name)} has no classes yet.`);
  const name = cleanText(semester.name).replace(/[\\;,]/g, ' ');
  const header: Property[] = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', PRODUCT_ID],
    ['name', {}, 'unknown', name],
    ['x-wr-calname', {}, 'unknown', name],
    ...spanProperty(OWN_PROPERTIES.semester, semester),
    ...(semester.daysOff ?? []).flatMap((dayOff) => spanProperty(OWN_PROPERTIES.dayOff, dayOff)),
  ];
  // For calendars that have no floating times, this names the zone to read them in.
  if (timeZone) header.push(['x-wr-timezone', {}, 'unknown', timeZone]);
  return ok({
    name: `timetable-${semester.startDate}.ics`,
    format: 'calendar',
    text: `${ICAL.stringify(['vcalendar', header, events]).trimEnd()}\r\n`,
  });
}
