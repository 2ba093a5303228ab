import type { Category, RepeatRule } from '../../types/document';
import type { Mark } from '../document/marks';
import { isSharedRole, type Role, type Roles } from '../reading/roles';
import type { ScaleChoice } from '../scales/rules';

/**
 * What the student has said in a review. It is kept apart from the text and names lines and terms by
 * their keys, so it outlasts an edit of the text and a change of reading.
 */

/** One paste, from its first reading to its save. */
export interface Stamp {
  /** New records' IDs start with it. */
  id: string;
  today: string;
  time: number;
}

export interface CourseChoice {
  code?: string;
  title?: string;
  credits?: string;
  mark?: Mark;
  /** The key of a pasted term, or the ID of a semester, that it moves to. */
  place?: string;
  /** False leaves a course out, and true makes a course of a line that wasn't used. */
  isUsed?: boolean;
  /** It isn't the student's course that it was taken for. */
  isNew?: boolean;
}

export interface TermChoice {
  /** Null makes a new semester. */
  semesterId?: string | null;
  name?: string;
}

/** What the printed totals can settle, and the student can overrule. */
export interface Treatment {
  /** The ID of the last semester that the earlier credits stood for, or null if they stood for none. */
  earlierThrough?: string | null;
  /** How many of the pasted transfer credits are among the earlier credits already. */
  heldCredits?: number;
  /** The rule for repeats that have no other. */
  repeatRule?: RepeatRule;
}

export interface PasteChoices extends Treatment {
  courses: ReadonlyMap<string, CourseChoice>;
  terms: ReadonlyMap<string, TermChoice>;
  /** The rules that saving switches to. */
  scale: ScaleChoice | null;
  /** What a printed grade that the scale lacks stands for. */
  meanings: ReadonlyMap<string, Mark>;
  /** By the key of a code, and by subject. */
  repeats: ReadonlyMap<string, RepeatRule>;
  categories: ReadonlyMap<string, Category>;
}

export const NO_CHOICES: PasteChoices = {
  courses: new Map(),
  terms: new Map(),
  scale: null,
  meanings: new Map(),
  repeats: new Map(),
  categories: new Map(),
};

export const withChoice = <Choice extends object>(
  choices: ReadonlyMap<string, Choice>,
  key: string,
  changes: Choice,
): Map<string, Choice> => new Map(choices).set(key, { ...choices.get(key), ...changes });

/** The role goes to this column alone, and whichever had it is worked out again. */
export const withRole = (roles: Roles, columnId: string, role: Role): Roles =>
  new Map([...roles].filter(([, other]) => isSharedRole(role) || other !== role)).set(
    columnId,
    role,
  );
