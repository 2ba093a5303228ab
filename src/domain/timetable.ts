import type { Course, Doc, Meeting, Weekday } from '../types/document';
import { coursesIn } from './history';
import { DAY_NAMES, rangeText, type Times } from './timeText';
import { displayName, displayText } from './userText';

/** A meeting with what a timetable shows of its course. */
export interface Lesson extends Meeting {
  course: Course;
  /** The course's code and the meeting's location, ready to show. */
  code: string;
  location: string | null;
  clashes: boolean;
}

type Slot = Times & { weekday: Weekday };

/** Meetings that only touch do not overlap. */
export const overlap = (a: Slot, b: Slot): boolean =>
  a.weekday === b.weekday && a.startMinutes < b.endMinutes && b.startMinutes < a.endMinutes;

export const inWeekOrder = (a: Slot, b: Slot): number =>
  a.weekday - b.weekday || a.startMinutes - b.startMinutes || b.endMinutes - a.endMinutes;

/** The meeting's own location, or else its course's, ready to show. */
export const locationOf = (meeting: Meeting, course: Course): string | null =>
  displayText(meeting.location) || displayText(course.location) || null;

export const attendedCourses = (doc: Pick<Doc, 'courses'>, semesterId: string): Course[] =>
  coursesIn(doc.courses, semesterId).filter((course) => course.exclusion !== 'withdrawn');

/** A semester's weekly classes from Monday on, without those of withdrawn courses. */
export function lessonsOf(doc: Pick<Doc, 'courses' | 'meetings'>, semesterId: string): Lesson[] {
  const courses = new Map(attendedCourses(doc, semesterId).map((course) => [course.id, course]));
  const lessons: Lesson[] = [];
  for (const meeting of doc.meetings) {
    const course = courses.get(meeting.courseId);
    if (course) {
      lessons.push({
        ...meeting,
        course,
        code: displayName(course.code),
        location: locationOf(meeting, course),
        clashes: false,
      });
    }
  }
  lessons.sort(inWeekOrder);

  // In start order, a lesson overlaps an earlier one only if it overlaps the one that ends last.
  let longest: Lesson | undefined;
  for (const lesson of lessons) {
    if (longest && overlap(longest, lesson)) longest.clashes = lesson.clashes = true;
    if (longest?.weekday !== lesson.weekday || lesson.endMinutes > longest.endMinutes)
      longest = lesson;
  }
  return lessons;
}

export const lessonLabel = (lesson: Lesson, use24Hour: boolean): string =>
  [
    lesson.code,
    DAY_NAMES[lesson.weekday],
    rangeText(lesson, use24Hour),
    lesson.location,
    lesson.clashes && 'overlaps another class',
  ]
    .filter(Boolean)
    .join(', ');
