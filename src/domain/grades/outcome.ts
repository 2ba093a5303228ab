import type { Course } from '../../types/document';
import { letterText } from './scales';

/** What a transcript prints for a course: a letter, "Pass", "Fail", "W", or null while in progress. */
export type Mark = string | null;

export const PASS = 'Pass';
export const FAIL = 'Fail';
export const WITHDRAWN = 'W';

export type Outcome = Pick<Course, 'grade' | 'passFail' | 'passed' | 'exclusion'>;

export function markOf({ grade, passed, exclusion }: Outcome): Mark {
  if (exclusion === 'withdrawn') return WITHDRAWN;
  if (passed !== null) return passed ? PASS : FAIL;
  return grade;
}

/** The stored fields for a mark. Whatever doesn't apply to it is cleared. */
export function outcomeOf(mark: Mark, passFail: boolean, retaken: boolean): Outcome {
  if (mark === WITHDRAWN) return { grade: null, passFail, passed: null, exclusion: 'withdrawn' };
  const isPassOrFail = mark === PASS || mark === FAIL;
  const result = {
    grade: passFail || isPassOrFail ? null : mark,
    passed: passFail && isPassOrFail ? mark === PASS : null,
  };
  return { ...result, passFail, exclusion: retaken && isGraded(result) ? 'retaken' : undefined };
}

export const isGraded = ({ grade, passed }: Pick<Outcome, 'grade' | 'passed'>): boolean =>
  grade !== null || passed !== null;

export const markText = (mark: Mark): string => (mark === null ? 'In progress' : letterText(mark));

/** Why a course is missing from a GPA, or null when it counts in full. */
export function whyLeftOut(course: Outcome & Pick<Course, 'credits'>): string | null {
  if (course.exclusion === 'withdrawn') return 'Withdrawn: not in GPA';
  if (course.passFail) {
    return course.exclusion
      ? 'Pass/fail, retaken: not in GPA or credits earned'
      : 'Pass/fail: not in GPA';
  }
  if (course.grade === null) return 'No grade yet: not in GPA';
  if (course.credits === 0) return 'No credits: not in GPA';
  return course.exclusion ? 'Retaken: in term GPA, not in cumulative' : null;
}
