import type { Course, Doc, Semester } from '../../types/document';
import { isWithdrawn } from './marks';

export function oldestFirst(semesters: readonly Semester[]): Semester[] {
  return [...semesters].sort((a, b) => {
    if (a.startDate === b.startDate) return a.createdAt - b.createdAt;
    return a.startDate < b.startDate ? -1 : 1;
  });
}

/** Gives each course its semester's place in time, for comparing attempts. */
export function semesterRanker(
  semesters: readonly Semester[],
): (course: Pick<Course, 'semesterId'>) => number {
  const ranks = new Map(oldestFirst(semesters).map(({ id }, rank) => [id, rank]));
  return ({ semesterId }) => ranks.get(semesterId) ?? 0;
}

/** "cs101", "CS 101" and "CS-101" name one course. */
export const codeKey = (code: string): string => code.toUpperCase().replace(/[\s-]/g, '');

export const coursesIn = (courses: readonly Course[], semesterId: string): Course[] =>
  courses.filter((course) => course.semesterId === semesterId);

export const markedCurrent = (semesters: readonly Semester[]): Semester | undefined =>
  semesters.find((semester) => semester.isCurrent);

/** The marked one, until it has ended and a later one that has classes has begun. */
export function currentSemester(
  { semesters, courses, meetings }: Doc,
  today: string,
): Semester | undefined {
  const marked = markedCurrent(semesters);
  if (!marked || today <= marked.endDate) return marked;
  const scheduled = new Set(meetings.map(({ courseId }) => courseId));
  const withClasses = new Set(
    courses
      .filter((course) => scheduled.has(course.id) && !isWithdrawn(course))
      .map(({ semesterId }) => semesterId),
  );
  return oldestFirst(semesters)
    .filter(
      ({ id, startDate }) =>
        withClasses.has(id) && startDate > marked.startDate && startDate <= today,
    )
    .reduce(
      (current, later) =>
        current.endDate < today && later.endDate > current.endDate ? later : current,
      marked,
    );
}

/** For a row of choices. An older semester is reached from Grades. */
const MAX_SEMESTERS_OFFERED = 24;

export const semestersToOffer = ({ semesters }: Doc): Semester[] =>
  oldestFirst(semesters).reverse().slice(0, MAX_SEMESTERS_OFFERED);
