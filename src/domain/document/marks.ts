import type { Course } from '../../types/document';
import { gradeOf, letterText, type GradingRules } from '../scales/rules';

/** What a course ended with. A letter has a prefix, since a school's own may be "P" or "Pass". */
export type Mark = 'inProgress' | 'withdrawn' | 'pass' | 'fail' | `grade:${string}`;

type Outcome = Pick<Course, 'grade' | 'passFail' | 'passed' | 'exclusion'>;

export const gradeMark = (letter: string): Mark => `grade:${letter}`;

export const letterOf = (mark: Mark): string | null =>
  mark.startsWith('grade:') ? mark.slice('grade:'.length) : null;

export function markOf({ grade, passed, exclusion }: Outcome): Mark {
  if (exclusion === 'withdrawn') return 'withdrawn';
  if (passed !== null) return passed ? 'pass' : 'fail';
  return grade === null ? 'inProgress' : gradeMark(grade);
}

/** The course has a letter, a pass or a fail. */
export const hasResult = ({ grade, passed }: Pick<Outcome, 'grade' | 'passed'>): boolean =>
  grade !== null || passed !== null;

export const isLeftOut = ({ exclusion }: Outcome): boolean => exclusion === 'retaken';

export const isWithdrawn = ({ exclusion }: Outcome): boolean => exclusion === 'withdrawn';

/** Its mark is one that earns credit, whether or not a repeat takes that away. */
export const isPassing = ({ grade, passed }: Outcome, rules: GradingRules): boolean =>
  grade === null ? passed === true : gradeOf(rules, grade).earnsCredit;

export const isInProgress = (course: Outcome): boolean => markOf(course) === 'inProgress';

/** In progress, and not pass/fail. */
export const awaitsLetter = (course: Outcome): boolean => isInProgress(course) && !course.passFail;

/** The course with a new mark. Whatever no longer applies to it is cleared. */
export function withMark(course: Course, mark: Mark, passFail = course.passFail): Course {
  const result = {
    grade: passFail ? null : letterOf(mark),
    passed: passFail && (mark === 'pass' || mark === 'fail') ? mark === 'pass' : null,
  };
  const leftOut = isLeftOut(course) && hasResult(result) ? 'retaken' : undefined;
  const marked: Course = {
    ...course,
    ...result,
    passFail,
    exclusion: mark === 'withdrawn' ? mark : leftOut,
  };
  return awaitsLetter(marked) ? marked : { ...marked, expected: undefined };
}

/** Rewrites a course's real and expected letters, and returns the same course if neither changes. */
export function withLetters(course: Course, rewrite: (letter: string) => string): Course {
  const grade = course.grade === null ? null : rewrite(course.grade);
  const expected = course.expected === undefined ? undefined : rewrite(course.expected);
  return grade === course.grade && expected === course.expected
    ? course
    : { ...course, grade, expected };
}

const MARK_WORDS: Partial<Record<Mark, string>> = {
  inProgress: 'In progress',
  withdrawn: 'W',
  pass: 'Pass',
  fail: 'Fail',
};

export const markText = (mark: Mark): string =>
  MARK_WORDS[mark] ?? letterText(letterOf(mark) ?? '');
