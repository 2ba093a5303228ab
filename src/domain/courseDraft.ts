/** A course as its editor holds it, and what saving it would do. */
import { courseSchema, type Category, type Color, type Course, type Doc } from '../types/document';
import type { FieldErrors, Result } from '../types/result';
import { nextColor } from './color';
import { putCourse } from './edits';
import { checkFields, textOrNull } from './fields';
import { coursesIn, cumulative, termTally } from './history';
import { numberText, readNumber } from './numbers';
import { markOf, outcomeOf, type Mark } from './outcome';
import { repeatOf, setRetaken } from './retakes';
import { findStep } from './scales';
import type { Tally } from './tally';
import { cleanText } from './userText';

export interface CourseDraft {
  id: string;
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
  retaken: boolean;
}

export const draftOfCourse = (course: Course): CourseDraft => ({
  ...course,
  credits: numberText(course.credits),
  professor: course.professor ?? '',
  location: course.location ?? '',
  mark: markOf(course),
  retaken: course.exclusion === 'retaken',
});

/** A new course repeats the credits and category of the one last added. */
export function blankCourse({ courses }: Doc, semesterId: string, id: string): CourseDraft {
  const last = courses.at(-1);
  return {
    id,
    semesterId,
    code: '',
    title: '',
    credits: numberText(last?.credits ?? 3),
    category: last?.category ?? 'major',
    color: nextColor(coursesIn(courses, semesterId)),
    professor: '',
    location: '',
    mark: null,
    passFail: false,
    retaken: false,
  };
}

export const courseFrom = (draft: CourseDraft): Result<Course, FieldErrors> =>
  checkFields(courseSchema, {
    ...draft,
    ...outcomeOf(draft.mark, draft.passFail, draft.retaken),
    code: cleanText(draft.code),
    title: cleanText(draft.title),
    credits: readNumber(draft.credits),
    professor: textOrNull(draft.professor),
    location: textOrNull(draft.location),
  });

interface WhatIf {
  term: Tally;
  overall: Tally;
  /** The cumulative figures if the course turns out to replace an earlier attempt. */
  ifReplacing: Tally | null;
}

/** The figures after saving. Only the credits have to be valid, so it answers before the rest is typed. */
export function whatIf(doc: Doc, draft: CourseDraft): WhatIf | null {
  const checked = courseFrom({ ...draft, code: '?', title: '', professor: '', location: '' });
  if (!checked.ok) return null;
  const course = { ...checked.value, code: draft.code };
  // Another browser tab can change the scale under an open editor.
  if (course.grade !== null && !findStep(doc.settings.scale, course.grade)) return null;
  const after = putCourse(doc, course);
  const repeat = repeatOf(doc, after, course.id);
  return {
    term: termTally(after, course.semesterId),
    overall: cumulative(after),
    ifReplacing: repeat && cumulative(setRetaken(after, repeat.earlier, true)),
  };
}
