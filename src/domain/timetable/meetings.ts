import type { Course, Doc, Meeting, Weekday } from '../../types/document';
import { coursesIn } from '../document/lookups';
import { displayName, displayText } from '../document/userText';
import { DAY_NAMES, rangeText, type Times } from './timeText';

/** A meeting with what a timetable shows of its course. */
export interface TimetableMeeting extends Meeting {
  course: Course;
  /** The course's code and the meeting's location, ready to show. */
  code: string;
  location: string | null;
  clashes: boolean;
}

type Slot = Times & { weekday: Weekday };

/** Meetings that only touch do not overlap. */
export const timesOverlap = (a: Slot, b: Slot): boolean =>
  a.weekday === b.weekday && a.startMinutes < b.endMinutes && b.startMinutes < a.endMinutes;

export const inWeekOrder = (a: Slot, b: Slot): number =>
  a.weekday - b.weekday || a.startMinutes - b.startMinutes || b.endMinutes - a.endMinutes;

/** The meeting's own location, or else its course's, ready to show. */
export const locationOf = (meeting: Meeting, course: Course): string | null =>
  displayText(meeting.location) || displayText(course.location) || null;

export const attendedCourses = (doc: Pick<Doc, 'courses'>, semesterId: string): Course[] =>
  coursesIn(doc.courses, semesterId).filter((course) => course.exclusion !== 'withdrawn');

/** A semester's class meetings from Monday on, without those of withdrawn courses. */
export function timetableMeetings(
  doc: Pick<Doc, 'courses' | 'meetings'>,
  semesterId: string,
): TimetableMeeting[] {
  const courses = new Map(attendedCourses(doc, semesterId).map((course) => [course.id, course]));
  const meetings: TimetableMeeting[] = [];
  for (const meeting of doc.meetings) {
    const course = courses.get(meeting.courseId);
    if (course) {
      meetings.push({
        ...meeting,
        course,
        code: displayName(course.code),
        location: locationOf(meeting, course),
        clashes: false,
      });
    }
  }
  meetings.sort(inWeekOrder);

  // In start order, a meeting overlaps an earlier one only if it overlaps the one that ends last.
  let longest: TimetableMeeting | undefined;
  for (const meeting of meetings) {
    if (longest && timesOverlap(longest, meeting)) longest.clashes = meeting.clashes = true;
    if (longest?.weekday !== meeting.weekday || meeting.endMinutes > longest.endMinutes)
      longest = meeting;
  }
  return meetings;
}

export const spokenMeeting = (meeting: TimetableMeeting, use24Hour: boolean): string =>
  [
    meeting.code,
    DAY_NAMES[meeting.weekday],
    rangeText(meeting, use24Hour),
    meeting.location,
    meeting.clashes && 'overlaps another class',
  ]
    .filter(Boolean)
    .join(', ');
