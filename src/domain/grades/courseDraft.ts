/** A course as its editor holds it, and what saving it would do. */
import type { Category, Color, Course, Doc } from '../../types/document';
import { refuse, type FieldErrors, type Result } from '../../types/result';
import { putCourse, withLocationFollowed } from '../document/edits';
import { codeKey, coursesIn } from '../document/lookups';
import { hasResult, isLeftOut, letterOf, markOf, withMark, type Mark } from '../document/marks';
import {
  changeRepeat,
  compareResults,
  earlierAttemptsProblem,
  repeatOf,
  withCodeFollowed,
  withoutSpentRepeats,
  type RepeatChanges,
} from '../document/repeats';
import { courseSchemaFor } from '../document/schema';
import { nextColor } from '../document/swatches';
import { gradeOf, rulesOf, type GradingRules } from '../scales/rules';
import { checkFields, editedText, editedTextOrNull } from '../values/fields';
import { byId, groupBy } from '../values/lists';
import { numberText, readNumber } from '../values/numbers';

export interface CourseDraft {
  /** What the editor started from. Whatever it doesn't edit is saved as it is here. */
  original: Course;
  semesterId: string;
  code: string;
  title: string;
  credits: string;
  category: Category;
  color: Color;
  professor: string;
  location: string;
  mark: Mark;
  passFail: boolean;
  isLeftOut: boolean;
  repeat: RepeatChanges;
}

export const draftOfCourse = (course: Course): CourseDraft => ({
  original: course,
  semesterId: course.semesterId,
  code: course.code,
  title: course.title,
  credits: numberText(course.credits),
  category: course.category,
  color: course.color,
  professor: course.professor ?? '',
  location: course.location ?? '',
  mark: markOf(course),
  passFail: course.passFail,
  isLeftOut: isLeftOut(course),
  repeat: {},
});

/**
 * A new course repeats the credits and category of the one last added. The first is an elective,
 * which claims nothing toward a minimum.
 */
export function blankCourse({ courses }: Doc, semesterId: string, id: string): Course {
  const last = courses.at(-1);
  return {
    id,
    semesterId,
    code: '',
    title: '',
    credits: last?.credits ?? 3,
    category: last?.category ?? 'elective',
    color: nextColor(coursesIn(courses, semesterId)),
    professor: null,
    location: null,
    grade: null,
    passFail: false,
    passed: null,
  };
}

/** The mark that would be saved. A letter becomes a pass or a fail while the course is pass/fail. */
export function effectiveMark(draft: CourseDraft, rules: GradingRules): Mark {
  const { passFail, original } = draft;
  // The scale can lose the chosen letter under an open editor.
  const chosen = letterOf(draft.mark);
  const mark = chosen === null || rules.byLetter.has(chosen) ? draft.mark : markOf(original);
  const letter = letterOf(mark);
  if (letter === null)
    return !passFail && (mark === 'pass' || mark === 'fail') ? 'inProgress' : mark;

  if (!passFail) return mark;
  return gradeOf(rules, letter).earnsCredit ? 'pass' : 'fail';
}

export function courseFrom(draft: CourseDraft, rules: GradingRules): Result<Course, FieldErrors> {
  const { original } = draft;
  const exclusion = draft.isLeftOut ? 'retaken' : undefined;
  return checkFields(courseSchemaFor(rules), {
    ...withMark({ ...original, exclusion }, effectiveMark(draft, rules), draft.passFail),
    semesterId: draft.semesterId,
    code: editedText(draft.code, original.code),
    title: editedText(draft.title, original.title),
    credits: readNumber(draft.credits),
    category: draft.category,
    color: draft.color,
    professor: editedTextOrNull(draft.professor, original.professor),
    location: editedTextOrNull(draft.location, original.location),
  });
}

export function putCourseWithRepeat(doc: Doc, course: Course, repeat: RepeatChanges): Doc {
  const old = byId(doc.courses, course.id);
  const saved = withLocationFollowed(putCourse(doc, course), old, course);
  const linked = old ? withCodeFollowed(saved, old.code, course.code) : saved;
  return withoutSpentRepeats(changeRepeat(linked, course.code, repeat));
}

/** The document after saving. Only the credits have to be valid, so it answers before the rest is typed. */
export function previewSave(doc: Doc, draft: CourseDraft): Doc {
  const checked = courseFrom(
    { ...draft, code: '?', title: '', professor: '', location: '' },
    rulesOf(doc.settings),
  );
  return checked.ok
    ? putCourseWithRepeat(doc, { ...checked.value, code: draft.code }, draft.repeat)
    : doc;
}

/** As `courseFrom`, and also refuses a first attempt that the earlier credits can't contain. */
export function courseToSave(doc: Doc, draft: CourseDraft): Result<Course, FieldErrors> {
  const course = courseFrom(draft, rulesOf(doc.settings));
  const repeat = course.ok && earlierAttemptsProblem(previewSave(doc, draft));
  return repeat ? refuse({ repeat }) : course;
}

const MAX_CODES_OFFERED = 6;

/** Courses that this one could repeat under another code: the poorest that match a search, and those that it does. */
export function coursesToRepeat(doc: Doc, code: string, search: string): Course[] {
  const rules = rulesOf(doc.settings);
  const linked = new Set(repeatOf(doc, code)?.codes.map(codeKey));
  const isLinked = (course: Course): boolean => linked.has(codeKey(course.code));
  const matches = (course: Course): boolean =>
    search.trim() === ''
      ? hasResult(course)
      : codeKey(course.code + course.title).includes(codeKey(search));
  const others = doc.courses
    .filter(
      (course) => codeKey(course.code) !== codeKey(code) && (isLinked(course) || matches(course)),
    )
    .sort((a, b) => compareResults(a, b, rules));
  return [...groupBy(others, (course) => codeKey(course.code)).values()]
    .flatMap((attempts) => attempts.slice(0, 1))
    .filter((course, index) => index < MAX_CODES_OFFERED || isLinked(course));
}

export function hasTwinInSemester(
  { courses }: Doc,
  { original, semesterId, code }: CourseDraft,
): boolean {
  const key = codeKey(code);
  return coursesIn(courses, semesterId).some(
    (other) => other.id !== original.id && codeKey(other.code) === key,
  );
}
