/** Keeps what the student marks as current in step with what the calendar makes current. */
import type { Doc, Semester } from '../../types/document';
import { putSemester } from '../document/edits';
import { currentSemester } from '../document/lookups';

export const markCurrent = (doc: Doc, semester: Semester): Doc =>
  putSemester(doc, { ...semester, isCurrent: true });

/** The document as a semester's editor sees it, with the mark on the one that is current today. */
export function withCurrentMarked(doc: Doc, today: string): Doc {
  const current = currentSemester(doc, today);
  return current && !current.isCurrent ? markCurrent(doc, current) : doc;
}

/** The later semester that would be current even with the mark on this one. */
export function successorOf(doc: Doc, semester: Semester, today: string): Semester | undefined {
  const current = currentSemester(markCurrent(doc, semester), today);
  return current?.id === semester.id ? undefined : current;
}
