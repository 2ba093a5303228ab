/** A transcript as it was read, before any grading rules or the student's own record come into it. */
import type { Category, EarlierCredits, RepeatRule } from '../../types/document';

export const MAX_COURSES = 1000;

/** For courses that come under no heading. */
export const UNNAMED_TERM = 'Pasted courses';

export interface ReadCourse {
  code: string;
  title: string;
  credits: number;
  /** As printed, with a hyphen for a minus. Empty while the course is in progress. */
  grade: string;
  /** The quality points printed beside it, as text so that their decimals are known. */
  points?: string;
  /** The transcript marks it as left out of the GPA by a repeat. */
  isMarkedReplaced?: boolean;
  /** The name of an earlier term that lists this year-long course too. */
  alsoListedIn?: string;
  /** What only a table with these columns can say. */
  earnsCredit?: boolean;
  category?: Category;
  passFail?: boolean;
  isLeftOut?: boolean;
  replacedBy?: string;
  repeatRule?: RepeatRule;
  /** Another code of the same course. */
  repeatOf?: string;
  earlierGrade?: string;
}

export interface ReadTerm {
  name: string;
  /** The term that its dates are suggested from, if its name says one. */
  term: number | null;
  startDate?: string;
  endDate?: string;
  /** The printed figures, as text. */
  gpa?: string;
  cumulativeGpa?: string;
  courses: ReadCourse[];
}

export interface Transcript {
  terms: ReadTerm[];
  /** Transfer and exam credit, or the earlier credits of this app's own export. */
  earlier?: EarlierCredits;
  /** The codes that were read as transfer credit. */
  transferCodes?: string[];
  /** A cumulative GPA printed apart from any term. */
  cumulativeGpa?: string;
  /** Lines that looked like courses and were not understood. */
  unreadLines: string[];
}

/** How a table names one course from another's row. */
export const courseReference = (code: string, termName: string): string => `${code} (${termName})`;
