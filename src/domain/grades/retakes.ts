import type { Course, Doc } from '../../types/document';
import { byId, groupBy, oldestFirst } from '../document/lookups';
import { isGraded, markOf, outcomeOf } from './outcome';

/** "cs101", "CS 101" and "CS-101" name one course. */
export const codeKey = (code: string): string => code.toUpperCase().replace(/[\s-]/g, '');

/** Looks up the graded attempts at a course that lie in earlier and in later semesters. */
function attemptFinder(doc: Doc): (course: Course) => { earlier: Course[]; later: Course[] } {
  const ranks = new Map(oldestFirst(doc.semesters).map(({ id }, rank) => [id, rank]));
  const rankOf = (course: Course): number => ranks.get(course.semesterId) ?? 0;
  const attempts = groupBy(doc.courses.filter(isGraded), ({ code }) => codeKey(code));
  return (course) => {
    const all = [...(attempts.get(codeKey(course.code)) ?? [])].sort(
      (a, b) => rankOf(a) - rankOf(b),
    );
    return {
      earlier: all.filter((other) => rankOf(other) < rankOf(course)),
      later: all.filter((other) => rankOf(other) > rankOf(course)),
    };
  };
}

interface Repeat {
  latest: Course;
  /** Attempts before the latest that still count. */
  earlier: Course[];
}

/** The replacement worth offering for a course that is new, or whose code or grade has changed. */
export function repeatOf(before: Doc, after: Doc, courseId: string): Repeat | null {
  const course = byId(after.courses, courseId);
  if (!course || !isGraded(course) || course.exclusion) return null;
  const old = byId(before.courses, courseId);
  if (old && markOf(old) === markOf(course) && codeKey(old.code) === codeKey(course.code)) {
    return null;
  }
  const find = attemptFinder(after);
  const latest = find(course).later.at(-1) ?? course;
  const earlier = find(latest).earlier.filter((attempt) => !attempt.exclusion);
  return earlier.length > 0 ? { latest, earlier } : null;
}

/** Retaken courses that an edit has left without the later attempt that replaced them. */
export function orphanedRetakes(before: Doc, after: Doc): Course[] {
  const retaken = after.courses.filter((course) => course.exclusion === 'retaken');
  if (retaken.length === 0) return [];
  const findBefore = attemptFinder(before);
  const findAfter = attemptFinder(after);
  return retaken.filter((course) => {
    const old = byId(before.courses, course.id);
    return old && findBefore(old).later.length > 0 && findAfter(course).later.length === 0;
  });
}

export const setRetaken = (doc: Doc, courses: readonly Course[], retaken: boolean): Doc => ({
  ...doc,
  courses: doc.courses.map((course) =>
    byId(courses, course.id)
      ? { ...course, ...outcomeOf(markOf(course), course.passFail, retaken) }
      : course,
  ),
});
