import type { Course } from '../../types/document';
import { gradeOf, letterText, type GradingRules } from '../scales/rules';

/** What a course ended with. A letter has a prefix, since a school's own may be "P" or "Pass". */
export type Mark = 'inProgress' | 'withdrawn' | 'pass' | 'fail' | `grade:${string}`;

type Outcome = Pick<Course, 'grade' | 'passFail' | 'passed' | 'exclusion'>;

export const gradeMark = (letter: string): Mark => `grade:${letter}`;

export const letterOf = (mark: Mark): string | null =>
  mark.startsWith('grade:') ? mark.slice('grade:'.length) : null;

/** The results that a course can get. */
export const resultMarks = ({ grades }: GradingRules, passFail: boolean): Mark[] =>
  passFail ? ['pass', 'fail'] : grades.map(({ letter }) => gradeMark(letter));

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

const resultOf = (mark: Mark, passFail: boolean): Pick<Outcome, 'grade' | 'passed'> => ({
  grade: passFail ? null : letterOf(mark),
  passed: passFail && (mark === 'pass' || mark === 'fail') ? mark === 'pass' : null,
});

export function expectedMark({ expected, expectedToPass }: Course): Mark | undefined {
  if (expectedToPass !== undefined) return expectedToPass ? 'pass' : 'fail';
  return expected === undefined ? undefined : gradeMark(expected);
}

/** No mark, or one that the course can't get, clears what was expected. */
export function withExpectedMark(course: Course, mark: Mark | undefined): Course {
  const { grade, passed } = resultOf(mark ?? 'inProgress', course.passFail);
  return { ...course, expected: grade ?? undefined, expectedToPass: passed ?? undefined };
}

/** The course with a new mark. Whatever no longer applies to it is cleared. */
export function withMark(course: Course, mark: Mark, passFail = course.passFail): Course {
  const result = resultOf(mark, passFail);
  const leftOut = isLeftOut(course) && hasResult(result) ? 'retaken' : undefined;
  const marked: Course = {
    ...course,
    ...result,
    passFail,
    exclusion: mark === 'withdrawn' ? mark : leftOut,
  };
  return withExpectedMark(marked, isInProgress(marked) ? expectedMark(course) : undefined);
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
