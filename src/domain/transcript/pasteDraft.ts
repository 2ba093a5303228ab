/** A transcript under review: what was read, with the student's corrections and choices. */
import type { Category, Doc, RepeatRule, Semester } from '../../types/document';
import { oldestFirst } from '../document/lookups';
import type { Mark } from '../document/marks';
import type { ScaleChoice } from '../scales/rules';
import { includesDate } from '../timetable/dates';
import { withGuessesInOrder } from '../timetable/guessedDates';
import { termInName, termName, termNumber, yearOf } from '../timetable/termNames';
import { termCalendar } from '../timetable/terms';
import { groupBy } from '../values/lists';
import { numberText } from '../values/numbers';
import { cleanText } from '../values/userText';
import { isLetter } from './marks';
import type { ReadCourse, ReadTerm, Transcript } from './transcript';

export interface PasteCourse extends Omit<ReadCourse, 'credits'> {
  /** The ID that it gets if it is new. */
  id: string;
  credits: string;
  /** Set once the student has chosen a mark in place of the printed one. */
  mark?: Mark;
}

export interface PasteTerm extends Pick<ReadTerm, 'gpa' | 'cumulativeGpa'> {
  /** The student's own semester for this term, or a new one. */
  semester: Semester;
  courses: readonly PasteCourse[];
}

export interface PasteDraft extends Omit<Transcript, 'terms'> {
  /** Oldest first. */
  terms: readonly PasteTerm[];
  /** The day from which dates are guessed. */
  today: string;
  /** The rules that the student has adopted from the transcript, if any. */
  scale: ScaleChoice | null;
  /** The rule for repeats that gives the printed GPA, where the transcript's marks don't. */
  printedRule: RepeatRule | null;
  /** The student's own answers, by code and by subject. */
  repeats: ReadonlyMap<string, RepeatRule>;
  categories: ReadonlyMap<string, Category>;
  /** The pasted terms are part of what the earlier credits stand for, and so come off them. */
  isWithinEarlier: boolean;
}

/** "CS" for "CS 101". A course that is named by its title is its own subject. */
export const subjectOf = (code: string): string =>
  /^[^\d]*?(?=[\s-]?\d)/.exec(code.toUpperCase())?.[0] || code.toUpperCase();

const nameKey = (name: string): string => cleanText(name).toUpperCase();

/** The student's semester with this name, or else the one whose name says the same term. */
function semesterFinder(
  semesters: readonly Semester[],
  today: string,
): (read: ReadTerm) => Semester | undefined {
  const unclaimed = new Set(semesters);
  const byName = groupBy(semesters, ({ name }) => nameKey(name));
  const byTerm = groupBy(semesters, ({ name }) => termInName(name, today));
  return ({ name, term, startDate }) => {
    const named = byName.get(nameKey(name)) ?? [];
    const ofTerm = term !== null && name === termName(term) ? (byTerm.get(term) ?? []) : [];
    const found = [
      ...named.filter((semester) => semester.startDate === startDate),
      ...named,
      ...ofTerm,
    ].find((semester) => unclaimed.has(semester));
    if (found) unclaimed.delete(found);
    return found;
  };
}

export function startPasteDraft(
  doc: Doc,
  transcript: Transcript,
  now: { date: string; time: number },
  newId: () => string,
): PasteDraft {
  const today = now.date;
  // The pasted names show the calendar which seasons this school has.
  const named = transcript.terms.flatMap(({ name, term }) =>
    term === null
      ? []
      : {
          id: '',
          name: termName(term),
          startDate: today,
          endDate: today,
          isCurrent: false,
          createdAt: 0,
          datesAreGuessed: true,
        },
  );
  const calendar = termCalendar([...doc.semesters, ...named], today);
  const findSemester = semesterFinder(doc.semesters, today);
  const hasCurrent = doc.semesters.some(
    (semester) => semester.isCurrent && includesDate(semester, today),
  );

  const ranks = transcript.terms.flatMap(({ name }) => calendar.placeOf(name)?.rank ?? []);
  const isNewestFirst = (ranks[0] ?? 0) > (ranks.at(-1) ?? 0);

  const terms = transcript.terms.map((read, index) => {
    // Terms with no year, such as "Semester 1", are taken to lead up to today, two to a year.
    const yearsBack = 2 * (isNewestFirst ? index + 1 : transcript.terms.length - index);
    const likely = calendar.termAt(
      read.term ??
        Math.max(termNumber('Spring', yearOf(today)) - yearsBack, termNumber('Spring', 1900)),
    );
    const dates = {
      startDate: read.startDate ?? likely.startDate,
      endDate: read.endDate ?? likely.endDate,
    };
    const semester = findSemester(read) ?? {
      id: newId(),
      name: read.name,
      ...dates,
      isCurrent: !hasCurrent && includesDate(dates, today),
      createdAt: now.time + index,
      datesAreGuessed: read.startDate ? undefined : true,
    };
    const courses = read.courses.map((course) => ({
      ...course,
      id: newId(),
      credits: numberText(course.credits),
    }));
    // A term with no grades prints a GPA of 0.
    const isUngraded = Number(read.gpa) === 0 && !read.courses.some(({ grade }) => isLetter(grade));
    return {
      semester,
      courses,
      gpa: isUngraded ? undefined : read.gpa,
      cumulativeGpa:
        Number(read.cumulativeGpa) === 0 && isUngraded ? undefined : read.cumulativeGpa,
    };
  });
  const bySemester = new Map(terms.map((term) => [term.semester.id, term]));
  const semesters = [...new Set([...terms.map(({ semester }) => semester), ...doc.semesters])];
  return {
    ...transcript,
    terms: oldestFirst(withGuessesInOrder({ ...doc, semesters }, today).semesters).flatMap(
      ({ id }) => bySemester.get(id) ?? [],
    ),
    today,
    scale: null,
    printedRule: null,
    repeats: new Map(),
    categories: new Map(),
    isWithinEarlier: true,
  };
}

/** Changes a course, or removes it when given null. */
export const withCourseChanged = (
  terms: readonly PasteTerm[],
  id: string,
  changes: Partial<PasteCourse> | null,
): PasteTerm[] =>
  terms.map((term) => {
    if (!term.courses.some((course) => course.id === id)) return term;
    const courses = term.courses.flatMap((course) =>
      course.id === id ? (changes ? { ...course, ...changes } : []) : course,
    );
    return { ...term, courses };
  });
