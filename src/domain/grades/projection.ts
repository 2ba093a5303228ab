/** What the figures would be if the expected grades came true. The real calculation gives them. */
import type { Doc } from '../../types/document';
import { coursesIn, semesterRanker } from '../document/lookups';
import { expectedMark, isInProgress, withExpectedMark, type Mark } from '../document/marks';
import { neededMarks } from './planner';
import { coursesAwaitingMarks, semesterScope, withMarks, type PlanScope } from './planScope';

/** The document as it would be at the end of a semester, with the grades expected up to then. */
export function projectedDoc(doc: Doc, semesterId: string): Doc {
  const rankOf = semesterRanker(doc.semesters);
  const expecting = coursesAwaitingMarks(doc).filter(
    (course) => expectedMark(course) && rankOf(course) <= rankOf({ semesterId }),
  );
  return withMarks(doc, expecting, (course) => expectedMark(course) ?? 'inProgress');
}

/** A plan over the semester's courses that have no expected grade, on top of those that have. */
export const blanksScope = (doc: Doc, semesterId: string): PlanScope =>
  semesterScope(projectedDoc(doc, semesterId), semesterId);

/** Sets expected grades by course ID. `undefined` clears one. */
export function withExpected(doc: Doc, marks: ReadonlyMap<string, Mark | undefined>): Doc {
  const courses = doc.courses.map((course) =>
    marks.has(course.id) && isInProgress(course)
      ? withExpectedMark(course, marks.get(course.id))
      : course,
  );
  return { ...doc, courses };
}

export const withoutExpected = (doc: Doc, semesterId: string): Doc =>
  withExpected(doc, new Map(coursesIn(doc.courses, semesterId).map(({ id }) => [id, undefined])));

export const withBlanksFilled = (doc: Doc, semesterId: string, targetGpa: number): Doc =>
  withExpected(doc, neededMarks(blanksScope(doc, semesterId), targetGpa));
