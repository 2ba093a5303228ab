import type { Category, EarlierCredits, RepeatRule } from '../../types/document';
import type { LineKind } from './lineKinds';
import type { PrintedCredits } from './printedTotals';
import type { Role } from './roles';

/** A transcript as it was read, before any grading rules or the student's own record come into it. */

/** Stands in a term's place for transfer and exam credit. A term's key is in capitals. */
export const TRANSFER_KEY = 'transfer';

export interface ReadCourse {
  /** Made of its line's text, so that a correction outlasts an edit elsewhere. */
  key: string;
  termKey: string;
  code: string;
  title: string;
  /** Empty where the line gives only a grade. */
  credits: string;
  /** As printed, with a hyphen for a minus. Empty while the course is in progress. */
  grade: string;
  /** The quality points, and the grade's value, printed beside it. They are text so that their decimals are known. */
  points?: string;
  value?: string;
  /** The transcript marks it as left out of the GPA by a repeat, or only as one attempt of several. */
  repeatMark?: 'replaced' | 'repeated';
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
  key: string;
  name: string;
  startDate?: string;
  endDate?: string;
  /** The printed figures. */
  gpa?: string;
  credits?: PrintedCredits;
  cumulativeGpa?: string;
}

export interface UnusedLine {
  text: string;
  /** Null for a line that doesn't look like a course. */
  reason: 'unread' | 'audit' | 'listedTwice' | null;
  /** What it becomes if the student makes it a course. */
  course: ReadCourse;
}

/** One value of the row that shows how the text was read. */
export interface ExampleValue {
  columnId: string;
  text: string;
  role: Role;
}

export interface Transcript {
  /** In the order of the text. */
  terms: readonly ReadTerm[];
  courses: readonly ReadCourse[];
  unused: readonly UnusedLine[];
  example: readonly ExampleValue[];
  /** One for each line that isn't blank. */
  kinds: readonly LineKind[];
  /** From this app's own export, which states everything and needs no guess. */
  isOwnExport: boolean;
  earlier?: EarlierCredits;
  /** A cumulative GPA printed apart from any term, and the largest cumulative credits. */
  cumulativeGpa?: string;
  credits?: PrintedCredits;
}

/** How a table names one course from another's row. */
export const courseReference = (code: string, termName: string): string => `${code} (${termName})`;
