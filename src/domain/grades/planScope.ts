/** Which courses and credits a plan covers. */
import type { Category, Course, Doc, Semester } from '../../types/document';
import { coursesIn, currentSemester, oldestFirst } from '../document/lookups';
import { awaitsLetter, gradeMark, isInProgress, withMark, type Mark } from '../document/marks';
import { repeatOf } from '../document/repeats';
import { gradeLadder, rulesOf } from '../scales/rules';
import { byId, groupBy } from '../values/lists';
import { creditsShort, toHundredths } from '../values/numbers';
import { creditProgress, wayToGraduation } from './progress';
import { standingsOf } from './standing';

export interface PlanScope {
  /** The record that the plan builds on. */
  doc: Doc;
  /** Its courses in progress that end within the plan. */
  courses: readonly Course[];
  /** The credits that will get a letter: those of the courses, and any that aren't typed in yet. */
  credits: number;
}

export const creditsOf = (courses: readonly Course[]): number =>
  courses.reduce((sum, { credits }) => sum + toHundredths(credits), 0) / 100;

/** The first half of a full-year course gets no mark. */
export const coursesAwaitingMarks = (doc: Doc): Course[] =>
  doc.courses.filter(
    (course) => isInProgress(course) && standingsOf(doc).of(course) !== 'continues',
  );

const isRepeated = (doc: Doc, { code }: Course): boolean => repeatOf(doc, code) !== undefined;

/** A pass/fail or zero-credit course can do so only by replacing a grade. */
export const canMoveGpa = (doc: Doc, course: Course): boolean =>
  (!course.passFail && course.credits > 0) || isRepeated(doc, course);

/** Semesters that wait for a letter, or for the result of a repeat, oldest first. */
export function semestersInProgress(doc: Doc): Semester[] {
  const ids = new Set(
    coursesAwaitingMarks(doc)
      .filter((course) => !course.passFail || isRepeated(doc, course))
      .map(({ semesterId }) => semesterId),
  );
  return oldestFirst(doc.semesters).filter(({ id }) => ids.has(id));
}

/**
 * The semester that "this term" means: the current one, or else the first in progress that hasn't
 * ended. Grades come in after the end, so the current one lasts until another has begun.
 */
export function semesterToPlan(doc: Doc, today: string): Semester | undefined {
  const hasOneBegunSince = (date: string): boolean =>
    doc.semesters.some(({ startDate }) => startDate > date && startDate <= today);
  const currentId = currentSemester(doc, today)?.id;
  const candidates = semestersInProgress(doc).filter(
    ({ id, endDate }) => endDate >= today || (id === currentId && !hasOneBegunSince(endDate)),
  );
  return byId(candidates, currentId) ?? candidates[0];
}

export function withMarks(
  doc: Doc,
  courses: readonly Course[],
  markFor: (course: Course) => Mark,
): Doc {
  const marked = new Map(courses.map((course) => [course.id, withMark(course, markFor(course))]));
  return { ...doc, courses: doc.courses.map((course) => marked.get(course.id) ?? course) };
}

/** Each of the courses gets the letter, or a pass if it is pass/fail. */
export const withStraightGrades = (doc: Doc, courses: readonly Course[], letter: string): Doc =>
  withMarks(doc, courses, ({ passFail }) => (passFail ? 'pass' : gradeMark(letter)));

export const withTopGrades = (doc: Doc, courses: readonly Course[]): Doc =>
  withStraightGrades(doc, courses, gradeLadder(rulesOf(doc.settings)).at(-1)?.letter ?? '');

export function semesterScope(doc: Doc, semesterId: string): PlanScope {
  const courses = coursesIn(coursesAwaitingMarks(doc), semesterId);
  return { doc, courses, credits: creditsOf(courses.filter(awaitsLetter)) };
}

/** The credits to go, or those in progress if more. A repeated course has to earn its credits again. */
export function degreeScope(doc: Doc): PlanScope {
  const courses = coursesAwaitingMarks(doc);
  const repeats = courses.filter((course) => awaitsLetter(course) && isRepeated(doc, course));
  const after = creditProgress(withTopGrades(doc, repeats));
  const repeatedIn = (category: Category): number =>
    creditsOf(repeats.filter((course) => course.category === category));
  const { toGo } = wayToGraduation({
    ...after,
    earned: creditsShort(after.earned, creditsOf(repeats)),
    majorEarned: creditsShort(after.majorEarned, repeatedIn('major')),
    genEdEarned: creditsShort(after.genEdEarned, repeatedIn('gened')),
  });
  return { doc, courses, credits: Math.max(toGo, creditsOf(courses)) };
}

/**
 * So many credits, spent on one semester after another from `first`, and last on what older ones
 * left unfinished. Where only part of a semester fits, its repeats come first.
 */
export function creditsScope(doc: Doc, credits: number, first?: Semester): PlanScope {
  const semesters = semestersInProgress(doc);
  const start = first ? semesters.indexOf(first) : 0;
  const bySemester = groupBy(coursesAwaitingMarks(doc), ({ semesterId }) => semesterId);
  const repeatsFirst = (a: Course, b: Course): number =>
    Number(isRepeated(doc, b)) - Number(isRepeated(doc, a));
  const courses: Course[] = [];
  let room = toHundredths(credits);
  for (const { id } of [...semesters.slice(start), ...semesters.slice(0, start)]) {
    if (room <= 0) break;
    for (const course of [...(bySemester.get(id) ?? [])].sort(repeatsFirst)) {
      if (!course.passFail) room -= toHundredths(course.credits);
      if (course.passFail || room >= 0) courses.push(course);
    }
  }
  return { doc, courses, credits };
}
