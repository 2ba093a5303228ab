/** A course as its editor holds it, and what saving it would do. */
import type { Category, Color, Course, Doc } from '../../types/document';
import type { FieldErrors, Result } from '../../types/result';
import { putCourse } from '../document/edits';
import { checkFields, editedText, editedTextOrNull } from '../document/fields';
import { coursesIn } from '../document/lookups';
import { numberText, readNumber } from '../document/numbers';
import { courseSchema } from '../document/schema';
import { nextColor } from '../document/swatches';
import { markOf, outcomeOf, type Mark } from './outcome';
import { repeatOf, setRetaken } from './retakes';
import { findGrade } from './scales';
import { cumulativeTotals, semesterTotals, type Totals } from './totals';

export interface CourseDraft {
  /** What the editor started from. Whatever it doesn't edit is saved as it is here. */
  original: Course;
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
  original: course,
  code: course.code,
  title: course.title,
  credits: numberText(course.credits),
  category: course.category,
  color: course.color,
  professor: course.professor ?? '',
  location: course.location ?? '',
  mark: markOf(course),
  passFail: course.passFail,
  retaken: course.exclusion === 'retaken',
});

/** A new course repeats the credits and category of the one last added. */
export function blankCourse({ courses }: Doc, semesterId: string, id: string): CourseDraft {
  const last = courses.at(-1);
  return draftOfCourse({
    id,
    semesterId,
    code: '',
    title: '',
    credits: last?.credits ?? 3,
    category: last?.category ?? 'major',
    color: nextColor(coursesIn(courses, semesterId)),
    professor: null,
    location: null,
    grade: null,
    passFail: false,
    passed: null,
  });
}

export const courseFrom = ({ original, ...draft }: CourseDraft): Result<Course, FieldErrors> =>
  checkFields(courseSchema, {
    ...original,
    ...outcomeOf(draft.mark, draft.passFail, draft.retaken),
    code: editedText(draft.code, original.code),
    title: editedText(draft.title, original.title),
    credits: readNumber(draft.credits),
    category: draft.category,
    color: draft.color,
    professor: editedTextOrNull(draft.professor, original.professor),
    location: editedTextOrNull(draft.location, original.location),
  });

interface SavePreview {
  term: Totals;
  overall: Totals;
  /** The cumulative figures if the course turns out to replace an earlier attempt. */
  ifReplacing: Totals | null;
}

/** The figures after saving. Only the credits have to be valid, so it answers before the rest is typed. */
export function previewSave(doc: Doc, draft: CourseDraft): SavePreview | null {
  const checked = courseFrom({ ...draft, code: '?', title: '', professor: '', location: '' });
  if (!checked.ok) return null;
  const course = { ...checked.value, code: draft.code };
  // Another browser tab can change the scale under an open editor.
  if (course.grade !== null && !findGrade(doc.settings.scale, course.grade)) return null;
  const after = putCourse(doc, course);
  const repeat = repeatOf(doc, after, course.id);
  return {
    term: semesterTotals(after, course.semesterId),
    overall: cumulativeTotals(after),
    ifReplacing: repeat && cumulativeTotals(setRetaken(after, repeat.earlier, true)),
  };
}
