/**
 * A retaken course names the attempt that replaces it. The mark holds only while that attempt has a
 * result, and is worked out each time, so no edit can leave a figure stale.
 */
import type { Course, Doc } from '../../types/document';
import { codeKey, semesterRanker } from '../document/lookups';
import { hasResult, isInProgress } from '../document/marks';
import { withoutRetakeMark, withRetakeMark } from '../document/retakeLinks';
import type { GradingRules } from '../scales/rules';
import { byId } from '../values/lists';

export type Standing =
  | 'counts'
  /** It counts for now, and its repeat is in progress. */
  | 'awaitsRepeat'
  | 'replaced'
  /** The student's own choice, with no attempt in its place. */
  | 'leftOut';

export function standingFinder(courses: readonly Course[]): (course: Course) => Standing {
  let coursesById: Map<string, Course> | undefined;
  return ({ exclusion, replacedBy }) => {
    if (exclusion !== 'retaken') return 'counts';
    if (!replacedBy) return 'leftOut';
    coursesById ??= new Map(courses.map((course) => [course.id, course]));
    const repeat = coursesById.get(replacedBy);
    if (repeat && hasResult(repeat)) return 'replaced';
    return repeat && isInProgress(repeat) ? 'awaitsRepeat' : 'counts';
  };
}

/** Makes one attempt count in place of others. It loses any mark of its own, so no circle can form. */
export function replaceAttempts(doc: Doc, countingId: string, replacedIds: readonly string[]): Doc {
  const replaced = new Set(replacedIds);
  const courses = doc.courses.map((course) => {
    if (course.id === countingId) return withoutRetakeMark(course);
    return replaced.has(course.id) ? withRetakeMark(course, countingId) : course;
  });
  return { ...doc, courses };
}

/** Passes that share a code are transfer credit or a seminar, since nobody repeats a pass. */
export const isWorthAskingAbout = (attempts: readonly Course[]): boolean =>
  attempts.some(({ semesterId }) => semesterId !== attempts[0]?.semesterId) &&
  attempts.some(hasResult) &&
  !attempts.every(({ passed }) => passed === true);

/**
 * The attempts to ask about after a course is saved, oldest first, or none. The question comes once:
 * when the course is new or has a new code, or when it is the first of its attempts to get a result.
 */
export function attemptsToAskAbout(before: Doc, after: Doc, courseId: string): Course[] {
  const course = byId(after.courses, courseId);
  if (!course || course.exclusion) return [];
  const key = codeKey(course.code);
  const rivals = after.courses.filter(
    (other) =>
      !other.exclusion && other.semesterId !== course.semesterId && codeKey(other.code) === key,
  );
  const old = byId(before.courses, courseId);
  const isNewRepeat = !old || codeKey(old.code) !== key;
  const isFirstResult = old !== undefined && !hasResult(old) && !rivals.some(hasResult);
  const attempts = [...rivals, course];
  if (!isWorthAskingAbout(attempts) || !(isNewRepeat || isFirstResult)) return [];
  const rankOf = semesterRanker(after.semesters);
  return attempts.sort((a, b) => rankOf(a) - rankOf(b));
}

/** Why a course is missing from a GPA, or null when it counts in full or has no result yet. */
export function whyLeftOut(course: Course, standing: Standing, rules: GradingRules): string | null {
  if (course.exclusion === 'withdrawn') return 'Withdrawn: not in GPA';
  if (standing === 'replaced' || standing === 'leftOut') {
    const cause = standing === 'replaced' ? 'Retaken' : 'Left out by you';
    const isInTerm = rules.replacedStaysInTerm && !course.passFail;
    return `${cause}: ${isInTerm ? 'in term GPA, not in cumulative' : 'not in GPA or credits earned'}`;
  }
  if (standing === 'awaitsRepeat') return 'Counts until its repeat has a grade';
  if (course.passFail) return 'Pass/fail: not in GPA';
  return course.grade !== null && course.credits === 0 ? 'No credits: not in GPA' : null;
}
