import type { Course } from '../../types/document';
import { hasResult } from './marks';

export const withoutRetakeMark = (course: Course): Course =>
  course.exclusion === 'retaken'
    ? { ...course, exclusion: undefined, replacedBy: undefined }
    : course;

/** With no `replacedBy`, the course is left out by choice. Only a course with a result can be marked. */
export const withRetakeMark = (course: Course, replacedBy?: string): Course =>
  hasResult(course) ? { ...course, exclusion: 'retaken', replacedBy } : course;

/** Removes courses. A mark that named one of them passes to whatever replaced that one, or goes. */
export function withoutCourses(courses: readonly Course[], goneIds: ReadonlySet<string>): Course[] {
  const heirs = new Map(
    courses.filter(({ id }) => goneIds.has(id)).map(({ id, replacedBy }) => [id, replacedBy]),
  );
  return courses
    .filter(({ id }) => !goneIds.has(id))
    .map((course) => {
      let heir = course.replacedBy;
      while (heir && heirs.has(heir)) heir = heirs.get(heir);
      if (heir === course.replacedBy) return course;
      return heir ? withRetakeMark(course, heir) : withoutRetakeMark(course);
    });
}
