/** What the figures would be if the expected grades came true. The real calculation gives them. */
import type { Course, Doc, Semester } from '../../types/document';
import { coursesIn, currentSemester, oldestFirst } from '../document/lookups';
import { awaitsLetter, gradeMark, withMark } from '../document/marks';
import { gradeLadder, rulesOf } from '../scales/rules';
import { idOf } from '../values/lists';
import { toHundredths, toThousandths } from '../values/numbers';
import { planFor, planningTotals, type Plan } from './planner';
import type { Totals } from './totals';

/** Semesters with a course that is waiting for a letter, oldest first. */
export function semestersInProgress({ semesters, courses }: Doc): Semester[] {
  const ids = new Set(courses.filter(awaitsLetter).map(({ semesterId }) => semesterId));
  return oldestFirst(semesters).filter(({ id }) => ids.has(id));
}

/** The semester that "this term" means: the current one if it has such courses, or else the first that has. */
export function semesterToPlan(doc: Doc): Semester | undefined {
  const candidates = semestersInProgress(doc);
  return currentSemester(candidates) ?? candidates[0];
}

export const coursesAwaitingLetters = (doc: Doc, semesterId: string): Course[] =>
  coursesIn(doc.courses, semesterId).filter(awaitsLetter);

export const creditsOf = (courses: readonly Course[]): number =>
  courses.reduce((sum, { credits }) => sum + toHundredths(credits), 0) / 100;

function withGrades(doc: Doc, letterFor: (course: Course) => string | undefined): Doc {
  const courses = doc.courses.map((course) => {
    const letter = letterFor(course);
    return letter === undefined ? course : withMark(course, gradeMark(letter));
  });
  return { ...doc, courses };
}

/** The document as it would be at the end of a semester, with the grades expected up to then. */
export function projectedDoc(doc: Doc, semesterId: string): Doc {
  const inOrder = oldestFirst(doc.semesters).map(idOf);
  const upToThen = new Set(inOrder.slice(0, inOrder.indexOf(semesterId) + 1));
  return withGrades(doc, (course) =>
    upToThen.has(course.semesterId) ? course.expected : undefined,
  );
}

export const reachesTarget = (
  { qualityUnits, gradedHundredths }: Totals,
  targetGpa: number,
): boolean => qualityUnits >= toThousandths(targetGpa) * gradedHundredths;

/**
 * The semester's courses that have no expected grade and could move the GPA, and the totals that
 * they will add to. An attempt that one of them repeats is already out of those totals.
 */
function blanksAndBase(doc: Doc, semesterId: string): { blanks: Course[]; base: Totals } {
  const projected = projectedDoc(doc, semesterId);
  const blanks = coursesAwaitingLetters(projected, semesterId).filter(({ credits }) => credits > 0);
  return { blanks, base: planningTotals(projected, blanks) };
}

/** What the courses still blank must average, or null when none is blank. */
export function planForBlanks(
  doc: Doc,
  semesterId: string,
  targetGpa: number,
): { plan: Plan; credits: number } | null {
  const { blanks, base } = blanksAndBase(doc, semesterId);
  const credits = creditsOf(blanks);
  return credits > 0
    ? { plan: planFor(base, rulesOf(doc.settings), targetGpa, credits), credits }
    : null;
}

/** More different sums of credits than this aren't told apart. No real semester comes near it. */
const MAX_SUMS = 2000;

/** The courses whose credits come closest to a limit, in hundredths, without passing it. */
function fullestChoice(courses: readonly Course[], limit: number): readonly Course[] {
  const choices = new Map<number, readonly Course[]>([[0, []]]);
  for (const course of courses) {
    for (const [sum, chosen] of choices.size < MAX_SUMS ? [...choices] : []) {
      const newSum = sum + toHundredths(course.credits);
      if (newSum <= limit && !choices.has(newSum)) choices.set(newSum, [...chosen, course]);
    }
  }
  return choices.get(Math.max(...choices.keys())) ?? [];
}

/**
 * An even mix of grades for the blank courses that reaches the target, in which no grade could be a
 * step lower. It is empty when the target is out of reach.
 */
export function neededGrades(doc: Doc, semesterId: string, targetGpa: number): Map<string, string> {
  const { blanks, base } = blanksAndBase(doc, semesterId);
  const ladder = gradeLadder(rulesOf(doc.settings));
  const credits = toHundredths(creditsOf(blanks));
  const missingUnits =
    toThousandths(targetGpa) * (base.gradedHundredths + credits) - base.qualityUnits;
  const enough = ladder.findIndex(({ thousandths }) => thousandths * credits >= missingUnits);
  if (enough < 0) return new Map();

  const pointsAt = (step: number): number => ladder[step]?.thousandths ?? -Infinity;
  const steps = new Map(blanks.map((course) => [course, enough]));
  let spareUnits = pointsAt(enough) * credits - missingUnits;
  function lowerIfAffordable(course: Course): boolean {
    const step = steps.get(course) ?? 0;
    const cost = (pointsAt(step) - pointsAt(step - 1)) * toHundredths(course.credits);
    if (cost > spareUnits) return false;
    spareUnits -= cost;
    steps.set(course, step - 1);
    return true;
  }

  // As many credits as possible drop one step, which leaves the least to spend on a second.
  fullestChoice(blanks, spareUnits / (pointsAt(enough) - pointsAt(enough - 1))).forEach(
    lowerIfAffordable,
  );
  let lowered = blanks;
  while (lowered.length > 0) lowered = lowered.filter(lowerIfAffordable);
  return new Map([...steps].map(([course, step]) => [course.id, ladder[step]?.letter ?? '']));
}

/** Sets expected grades by course ID. `undefined` clears one. */
export function withExpected(doc: Doc, letters: ReadonlyMap<string, string | undefined>): Doc {
  const courses = doc.courses.map((course) =>
    letters.has(course.id) && awaitsLetter(course)
      ? { ...course, expected: letters.get(course.id) }
      : course,
  );
  return { ...doc, courses };
}
