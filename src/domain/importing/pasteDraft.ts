import type { Doc } from '../../types/document';
import { semesterRanker } from '../document/lookups';
import {
  type ReadCourse,
  type Transcript,
  TRANSFER_KEY,
  type UnusedLine,
} from '../reading/transcript';
import { withGuessesInOrder } from '../timetable/guessedDates';
import { groupBy } from '../values/lists';
import type { CourseChoice, PasteChoices, Stamp } from './choices';
import type { PlacedTerm } from './placing';

/** A transcript under review: what was read, with the student's choices applied. */

export interface PasteCourse extends ReadCourse, Pick<CourseChoice, 'mark' | 'isNew'> {
  /** The ID that it gets if it is new. */
  id: string;
}

export interface PasteTerm extends PlacedTerm {
  courses: readonly PasteCourse[];
}

export interface PasteDraft {
  transcript: Transcript;
  choices: PasteChoices;
  today: string;
  /** Those that have courses, oldest first. */
  terms: readonly PasteTerm[];
  transfer: readonly PasteCourse[];
  /** The lines that stay unused, and the courses that the student has left out. */
  unused: readonly UnusedLine[];
  leftOut: readonly ReadCourse[];
}

/** "CS" for "CS 101". A course that is named by its title is its own subject. */
export const subjectOf = (code: string): string =>
  /^[^\d]*?(?=[\s-]?\d)/.exec(code.toUpperCase())?.[0] || code.toUpperCase();

/** Oldest first, once guessed dates agree with their names. */
export function inOrder<Term extends PlacedTerm>(
  doc: Doc,
  placed: readonly Term[],
  today: string,
): Term[] {
  const semesters = [...new Set([...doc.semesters, ...placed.map(({ semester }) => semester)])];
  const rankOf = semesterRanker(withGuessesInOrder({ ...doc, semesters }, today).semesters);
  return [...placed].sort(
    (a, b) => rankOf({ semesterId: a.semester.id }) - rankOf({ semesterId: b.semester.id }),
  );
}

export function draftOf(
  doc: Doc,
  transcript: Transcript,
  placed: readonly PlacedTerm[],
  choices: PasteChoices,
  stamp: Stamp,
): PasteDraft {
  const choiceOf = ({ key }: ReadCourse): CourseChoice => choices.courses.get(key) ?? {};
  const bySemester = groupBy(placed, ({ semester }) => semester.id);
  const semesterIds = new Map([
    ...doc.semesters.map(({ id }) => [id, id] as const),
    ...placed.map(({ read, semester }) => [read.key, semester.id] as const),
    [TRANSFER_KEY, TRANSFER_KEY],
  ]);
  const used = [
    ...transcript.courses.filter((course) => choiceOf(course).isUsed !== false),
    ...transcript.unused.map(({ course }) => course).filter((course) => choiceOf(course).isUsed),
  ].map((read, index) => {
    const { place = '', isUsed: _isUsed, ...corrections } = choiceOf(read);
    const termKey = semesterIds.has(place) ? place : read.termKey;
    return {
      ...read,
      mark: choices.meanings.get(read.grade),
      ...corrections,
      termKey,
      id: `${stamp.id}-c${index}`,
    };
  });
  const coursesIn = groupBy(used, ({ termKey }) => semesterIds.get(termKey));

  const listed = [...bySemester].flatMap(([id, [first, ...others]]) => {
    const courses = coursesIn.get(id);
    if (!first || !courses) return [];
    // Two terms in one semester have no printed figures of their own.
    const { key, name } = first.read;
    return { ...first, read: others.length > 0 ? { key, name } : first.read, courses };
  });
  const movedInto = doc.semesters.flatMap((semester) => {
    const courses = bySemester.has(semester.id) ? undefined : coursesIn.get(semester.id);
    return courses
      ? {
          read: { key: semester.id, name: semester.name },
          semester,
          isNew: false,
          isGuess: false,
          courses,
        }
      : [];
  });
  return {
    transcript,
    choices,
    today: stamp.today,
    terms: movedInto.length > 0 ? inOrder(doc, [...listed, ...movedInto], stamp.today) : listed,
    transfer: coursesIn.get(TRANSFER_KEY) ?? [],
    unused: transcript.unused.filter(({ course }) => !choiceOf(course).isUsed),
    leftOut: transcript.courses.filter((course) => choiceOf(course).isUsed === false),
  };
}

export const coursesOfDraft = ({ terms }: PasteDraft): PasteCourse[] =>
  terms.flatMap(({ courses }) => courses);

export const withChoices = (draft: PasteDraft, changes: Partial<PasteChoices>): PasteDraft => ({
  ...draft,
  choices: { ...draft.choices, ...changes },
});
