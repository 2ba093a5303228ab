/** Sets our figures beside the printed ones. */
import type { Course } from '../../types/document';
import type { FieldErrors } from '../../types/result';
import { isInProgress, markOf, markText } from '../document/marks';
import { EMPTY_DOC, semesterSchema } from '../document/schema';
import { blankCourse, courseFrom, draftOfCourse } from '../grades/courseDraft';
import {
  cumulativeTotals,
  cumulativeTotalsAfter,
  semestersWithTotals,
  type Totals,
} from '../grades/totals';
import { findGrade, letterText, rulesOf } from '../scales/rules';
import { checkFields, errorsOf } from '../values/fields';
import { toThousandths } from '../values/numbers';
import { cleanText, displayName } from '../values/userText';
import { counted } from '../values/wording';
import { markOfPasted, type Merge, type MergedCourse } from './merge';
import type { PasteCourse, PasteDraft, PasteTerm } from './pasteDraft';

export interface Comparison {
  /** "?" while a course that belongs in the figure can't be counted. */
  ours: string;
  printed: string | undefined;

  matches: boolean;
}

const compare = (
  { gpa, gpaText: ours }: Totals,
  printed: string | undefined,
  isComplete: boolean,
): Comparison => ({
  ours: isComplete ? ours : '?',
  printed,
  matches: isComplete && printed !== undefined && gpa === toThousandths(Number(printed)),
});

const isComplete = ({ courses }: PasteTerm, merge: Merge): boolean =>
  courses.every(({ id }) => merge.courses.get(id)?.course);

/** One for each term of the draft. */
export function compareTerms(draft: PasteDraft, merge: Merge): Comparison[] {
  const totalsById = new Map(
    semestersWithTotals(merge.doc).map(({ semester, totals }) => [semester.id, totals]),
  );
  const none = cumulativeTotals(EMPTY_DOC);
  return draft.terms.map((term) =>
    compare(totalsById.get(term.semester.id) ?? none, term.gpa, isComplete(term, merge)),
  );
}

/** The cumulative GPA at the end of a term. */
export function compareCumulativeAt(draft: PasteDraft, merge: Merge, index: number): Comparison {
  const term = draft.terms[index];
  const isWhole = draft.terms.slice(0, index + 1).every((earlier) => isComplete(earlier, merge));
  return compare(
    cumulativeTotalsAfter(merge.doc, term?.semester.id ?? ''),
    term?.cumulativeGpa,
    isWhole,
  );
}

/** The cumulative GPA that Grades will show, beside the printed one that covers every graded term. */
export function compareOverall(draft: PasteDraft, merge: Merge): Comparison {
  const hasLetters = ({ courses }: PasteTerm): boolean =>
    courses.some(({ id }) => merge.courses.get(id)?.course?.grade !== null);
  const lastGraded = draft.terms.map(hasLetters).lastIndexOf(true);
  const printed =
    draft.terms
      .slice(Math.max(0, lastGraded))
      .flatMap(({ cumulativeGpa }) => cumulativeGpa ?? [])[0] ?? draft.cumulativeGpa;
  return compare(
    cumulativeTotals(merge.doc),
    printed,
    draft.terms.every((term) => isComplete(term, merge)),
  );
}

export const countMismatches = (comparisons: readonly Comparison[]): number =>
  comparisons.filter(({ printed, matches }) => printed !== undefined && !matches).length;

/** Why a pasted course can't be saved as it is, by field. */
export function problemsOfPasted(pasted: PasteCourse, merge: Merge): FieldErrors {
  const rules = rulesOf(merge.doc.settings);
  const { code, title, credits } = pasted;
  const errors = errorsOf(
    courseFrom({ ...draftOfCourse(blankCourse(EMPTY_DOC, '?', '?')), code, title, credits }, rules),
  );
  const { earlierGrade } = pasted;
  const lacksEarlierGrade = earlierGrade && !findGrade(rules, earlierGrade);
  const lacking =
    markOfPasted(pasted, rules) === null ? pasted.grade : lacksEarlierGrade ? earlierGrade : null;
  return lacking === null
    ? errors
    : { ...errors, grade: `The ${rules.name} has no grade ${letterText(lacking)}.` };
}

export const nameProblemOf = ({ semester }: PasteTerm): string | undefined =>
  errorsOf(checkFields(semesterSchema, { ...semester, name: cleanText(semester.name) })).name;

/** The names of the semesters and courses that can't be saved as they are. */
export const unsavableNames = ({ terms }: PasteDraft, merge: Merge): string[] =>
  terms.flatMap((term) => [
    ...(nameProblemOf(term) ? [displayName(term.semester.name)] : []),
    ...term.courses
      .filter((pasted) => Object.keys(problemsOfPasted(pasted, merge)).length > 0)
      .map(({ code }) => displayName(code)),
  ]);

/** The student's own courses that are in a term's GPA though the text doesn't list them. */
export function unlistedCourses({ semester, courses }: PasteTerm, merge: Merge): Course[] {
  const listed = new Set(courses.map(({ id }) => merge.courses.get(id)?.old?.id ?? id));
  return merge.doc.courses.filter(
    ({ id, semesterId, grade }) => semesterId === semester.id && grade !== null && !listed.has(id),
  );
}

/** What saving does to the student's own course, or null when the course is new. */
export function overwriteText({ course, old }: MergedCourse): string | null {
  if (!old || !course) return null;
  const changes = [
    markOf(old) !== markOf(course) && !isInProgress(old) && markText(markOf(old)),
    old.credits !== course.credits && counted(old.credits, 'credit'),
  ].filter(Boolean);
  if (changes.length > 0) return `Overwrites ${changes.join(' and ')}`;
  return markOf(old) === markOf(course) ? 'Already in your record' : 'Fills in its grade';
}
