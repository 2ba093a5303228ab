/** Pure edits. Each returns a new document and shares whatever it didn't change. */
import type { Course, Doc, Semester, Settings } from '../../types/document';
import { usualLocation } from './courseMeetings';
import { byId } from '../values/lists';
import { coursesIn } from './lookups';
import { withMark, type Mark } from './marks';

export type Edit = (doc: Doc) => Doc;

function upsert<Item extends { id: string }>(items: readonly Item[], item: Item): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map((old) => (old.id === item.id ? item : old))
    : [...items, item];
}

export const changeSettings = (doc: Doc, changes: Partial<Settings>): Doc => ({
  ...doc,
  settings: { ...doc.settings, ...changes },
});

export function putSemester(doc: Doc, semester: Semester): Doc {
  const others = doc.semesters.map((old) =>
    semester.isCurrent && old.isCurrent ? { ...old, isCurrent: false } : old,
  );
  return { ...doc, semesters: upsert(others, semester) };
}

export const putCourse = (doc: Doc, course: Course): Doc => ({
  ...doc,
  courses: upsert(doc.courses, course),
});

export function putMark(doc: Doc, courseId: string, mark: Mark): Doc {
  const course = byId(doc.courses, courseId);
  return course ? putCourse(doc, withMark(course, mark)) : doc;
}

export function removeCourses(doc: Doc, ids: readonly string[]): Doc {
  const gone = new Set(ids);
  return {
    ...doc,
    courses: doc.courses.filter(({ id }) => !gone.has(id)),
    meetings: doc.meetings.filter(({ courseId }) => !gone.has(courseId)),
  };
}

export const removeSemester = (doc: Doc, id: string): Doc => ({
  ...removeCourses(
    doc,
    coursesIn(doc.courses, id).map((course) => course.id),
  ),
  semesters: doc.semesters.filter((semester) => semester.id !== id),
});

/** A course's classes that name its old usual location as their own follow it to the new one. */
export function withLocationFollowed(doc: Doc, before: Course | undefined, after: Course): Doc {
  if (!before || !after.location || before.location === after.location) return doc;
  const usual = usualLocation(doc.meetings, before);
  if (!usual) return doc;
  const meetings = doc.meetings.map((meeting) =>
    meeting.courseId === after.id && meeting.location === usual
      ? { ...meeting, location: null }
      : meeting,
  );
  return { ...doc, meetings };
}

/** Every record of `before`, and its earlier credits, are in `after` untouched. */
export function onlyAdds(before: Doc, after: Doc): boolean {
  const recordsOf = ({ semesters, courses, meetings, repeats = [] }: Doc): object[] => [
    ...repeats,
    ...semesters,
    ...courses,
    ...meetings,
  ];
  const kept = new Set(recordsOf(after));
  const { earlier } = before.settings;
  return (
    (!earlier || earlier === after.settings.earlier) &&
    recordsOf(before).every((record) => kept.has(record))
  );
}
