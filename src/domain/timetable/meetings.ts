import type { Course, Doc, Meeting, Semester } from '../../types/document';
import { isOneOff } from '../document/courseMeetings';
import { coursesIn } from '../document/lookups';
import { groupBy } from '../values/lists';
import { displayName, displayText } from '../values/userText';
import { weekdayOf } from './dates';
import { isDateOff } from './datesOff';
import { mergeDuplicates } from './duplicates';
import { isDue, isExam, isHeld, takesPlaceOf, timesOverlap } from './held';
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
  isOneOff: boolean;
  isExam: boolean;
  /** It is a class at its new time or, when it isn't held, at its old one. */
  isMoved: boolean;
  clashes: boolean;
}

interface TimetableEntry {
  /** Its `skipped` also has the dates on which it gives way, so it is not for saving. */
  meeting: Meeting;
  course: Course;
  /** The dates on which a one-off of its course takes its place. */
  givesWayOn: readonly string[];
  /** The dates from which a class of its course was moved. */
  movedDates: readonly string[];
}

/** A semester's meetings from Monday on, without those of withdrawn courses. */
export interface Timetable {
  semester: Semester;
  entries: readonly TimetableEntry[];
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
  const meetings = mergeDuplicates(doc.meetings.filter(({ courseId }) => courses.has(courseId)));
  const oneOffsByCourse = groupBy(
    meetings.filter(
      (meeting) => isOneOff(meeting) && isHeld(meeting, semester, meeting.from ?? ''),
    ),
    ({ courseId }) => courseId,
  );
  const entries = meetings.flatMap((stored) => {
    const course = courses.get(stored.courseId);
    const oneOffs = isOneOff(stored) ? [] : (oneOffsByCourse.get(stored.courseId) ?? []);
    const givesWayOn = oneOffs
      .filter((oneOff) => takesPlaceOf(oneOff, stored))
      .flatMap(({ from }) => from ?? []);
    const meeting =
      givesWayOn.length > 0
        ? { ...stored, skipped: [...(stored.skipped ?? []), ...givesWayOn] }
        : stored;
    const movedDates = oneOffs.flatMap(({ movedFrom }) => movedFrom ?? []);
    return course ? { meeting, course, givesWayOn, movedDates } : [];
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

/** Everything that is due on a date, held or not, in start order. A class that gives way is not among them. */
export function dueOn({ semester, entries }: Timetable, date: string): Occurrence[] {
  const weekday = weekdayOf(date);
  const due = entries
    .filter(
      ({ meeting, givesWayOn }) =>
        meeting.weekday === weekday && isDue(meeting, date) && !givesWayOn.includes(date),
    )
    .map(({ meeting, course, movedDates }) => ({
      id: meeting.id,
      date,
      startMinutes: meeting.startMinutes,
      endMinutes: meeting.endMinutes,
      course,
      code: displayName(course.code),
      label: displayText(meeting.label),
      location: locationOf(meeting, course),
      isHeld: isHeld(meeting, semester, date),
      isOneOff: isOneOff(meeting),
      isExam: isExam(meeting),
      isMoved: isDateOff(meeting.skipped, date)
        ? movedDates.includes(date)
        : meeting.movedFrom !== undefined,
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
