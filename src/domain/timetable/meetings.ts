import type { Course, Doc, Meeting, Semester } from '../../types/document';
import { coursesIn } from '../document/lookups';
import { displayName, displayText } from '../values/userText';
import { weekdayOf } from './dates';
import { isDue, isHeld, timesOverlap } from './held';
import { DAY_NAMES, rangeText, type Times } from './timeText';

/** A meeting on one date, with what a timetable shows of it. Its text is ready to show. */
export interface Occurrence extends Times {
  id: string;
  date: string;
  course: Course;
  code: string;
  label: string;
  location: string | null;
  /** False when it is due on this date and not held. */
  isHeld: boolean;
  clashes: boolean;
}

/** A semester's meetings from Monday on, without those of withdrawn courses. */
export interface Timetable {
  semester: Semester;
  entries: readonly { meeting: Meeting; course: Course }[];
}

export const inWeekOrder = (a: Meeting, b: Meeting): number =>
  a.weekday - b.weekday || a.startMinutes - b.startMinutes || b.endMinutes - a.endMinutes;

/** The meeting's own location, or else its course's, ready to show. */
export const locationOf = (meeting: Meeting, course: Course): string | null =>
  displayText(meeting.location) || displayText(course.location) || null;

export const attendedCourses = (doc: Pick<Doc, 'courses'>, semesterId: string): Course[] =>
  coursesIn(doc.courses, semesterId).filter((course) => course.exclusion !== 'withdrawn');

export function timetableOf(doc: Pick<Doc, 'courses' | 'meetings'>, semester: Semester): Timetable {
  const courses = new Map(attendedCourses(doc, semester.id).map((course) => [course.id, course]));
  const entries = doc.meetings.flatMap((meeting) => {
    const course = courses.get(meeting.courseId);
    return course ? { meeting, course } : [];
  });
  return { semester, entries: entries.sort((a, b) => inWeekOrder(a.meeting, b.meeting)) };
}

/** In start order, a meeting overlaps an earlier one only if it overlaps the one that ends last. */
function markClashes(held: readonly Occurrence[]): void {
  let lastToEnd: Occurrence | undefined;
  for (const occurrence of held) {
    if (lastToEnd && timesOverlap(lastToEnd, occurrence)) {
      lastToEnd.clashes = true;
      occurrence.clashes = true;
    }
    if (!lastToEnd || occurrence.endMinutes > lastToEnd.endMinutes) lastToEnd = occurrence;
  }
}

/** Everything that is due on a date, held or not, in start order. */
export function dueOn({ semester, entries }: Timetable, date: string): Occurrence[] {
  const weekday = weekdayOf(date);
  const due = entries
    .filter(({ meeting }) => meeting.weekday === weekday && isDue(meeting, date))
    .map(({ meeting, course }) => ({
      id: meeting.id,
      date,
      startMinutes: meeting.startMinutes,
      endMinutes: meeting.endMinutes,
      course,
      code: displayName(course.code),
      label: displayText(meeting.label),
      location: locationOf(meeting, course),
      isHeld: isHeld(meeting, semester, date),
      clashes: false,
    }));
  markClashes(due.filter((occurrence) => occurrence.isHeld));
  return due;
}

export const heldOn = (timetable: Timetable, date: string): Occurrence[] =>
  dueOn(timetable, date).filter((occurrence) => occurrence.isHeld);

/** "CHEM 110 Lab". */
export const nameWithLabel = ({ code, label }: Pick<Occurrence, 'code' | 'label'>): string =>
  label ? `${code} ${label}` : code;

export const spokenOccurrence = (occurrence: Occurrence, use24Hour: boolean): string =>
  [
    nameWithLabel(occurrence),
    DAY_NAMES[weekdayOf(occurrence.date)],
    rangeText(occurrence, use24Hour),
    occurrence.location,
    !occurrence.isHeld && 'not held this week',
    occurrence.clashes && 'overlaps another class',
  ]
    .filter(Boolean)
    .join(', ');
