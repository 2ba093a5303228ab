/** Adds a reviewed transcript to the document. What the review shows is this same result. */
import type { Course, Doc } from '../../types/document';
import { changeSettings, putSemester } from '../document/edits';
import { codeKey } from '../document/lookups';
import { isInProgress, letterOf, withMark, type Mark } from '../document/marks';
import { EMPTY_DOC } from '../document/schema';
import { unusedColorsFirst } from '../document/swatches';
import { blankCourse } from '../grades/courseDraft';
import { changeScale } from '../grades/scaleChange';
import { rulesOf, type GradingRules } from '../scales/rules';
import { withGuessesInOrder } from '../timetable/guessedDates';
import { byId, groupBy } from '../values/lists';
import { readNumber } from '../values/numbers';
import { cleanText } from '../values/userText';
import { earlierAfterPaste } from './earlierAfterPaste';
import { printedMark } from './marks';
import { subjectOf, type PasteCourse, type PasteDraft } from './pasteDraft';
import { settleRepeats } from './repeats';

export interface MergedCourse {
  /** Null while its grade is one that the scale lacks, or its credits can't be read. */
  course: Course | null;
  /** The student's course that it fills in or overwrites. */
  old: Course | undefined;
}

export interface Merge {
  doc: Doc;
  /** By the ID of the pasted course. */
  courses: ReadonlyMap<string, MergedCourse>;
  /** The attempts at each pasted code that is in more than one semester, oldest first. */
  repeats: ReadonlyMap<string, readonly Course[]>;
  /** The pasted terms reach back to where the student's earlier credits may be. */
  meetsEarlier: boolean;
}

export const markOfPasted = (pasted: PasteCourse, rules: GradingRules): Mark | null => {
  const { mark } = pasted;
  if (!mark) return printedMark(pasted, rules);
  const letter = letterOf(mark);
  return letter === null || rules.byLetter.has(letter) ? mark : null;
};

function mergedCourse(
  pasted: PasteCourse,
  base: Course,
  draft: PasteDraft,
  rules: GradingRules,
): Course | null {
  const mark = markOfPasted(pasted, rules);
  const credits = readNumber(pasted.credits);
  if (mark === null || credits === null || Number.isNaN(credits)) return null;
  const course = {
    ...base,
    code: base.code || cleanText(pasted.code),
    title: base.title || cleanText(pasted.title),
    credits,
    category: draft.categories.get(subjectOf(pasted.code)) ?? pasted.category ?? base.category,
  };
  // A transcript that is behind the record takes no grade away.
  if (mark === 'inProgress' && !pasted.mark && !isInProgress(base)) return course;
  const hasNoResult = mark === 'inProgress' || mark === 'withdrawn';
  return withMark(
    course,
    mark,
    hasNoResult ? (pasted.passFail ?? base.passFail) : letterOf(mark) === null,
  );
}

/** Each of the student's courses is claimed by at most one pasted course with its semester and code. */
function oldCourseFinder(
  doc: Doc,
): (semesterId: string | undefined, code: string) => Course | undefined {
  const unclaimed = groupBy(doc.courses, ({ semesterId, code }) =>
    JSON.stringify([semesterId, codeKey(code)]),
  );
  return (semesterId, code) => unclaimed.get(JSON.stringify([semesterId, codeKey(code)]))?.shift();
}

export function mergePaste(original: Doc, draft: PasteDraft): Merge {
  const doc = draft.scale ? changeScale(original, draft.scale) : original;
  const rules = rulesOf(doc.settings);
  const claimOld = oldCourseFinder(doc);
  const oldBySemester = groupBy(doc.courses, ({ semesterId }) => semesterId);
  const semesterIds = new Map(
    [...doc.semesters, ...draft.terms.map(({ semester }) => semester)].map(({ id, name }) => [
      name,
      id,
    ]),
  );
  const merged = new Map<string, MergedCourse>();
  const coursesById = new Map(doc.courses.map((course) => [course.id, course]));
  const terms = draft.terms.filter(({ courses }) => courses.length > 0);

  for (const { semester, courses } of terms) {
    const colors = unusedColorsFirst(oldBySemester.get(semester.id) ?? []);
    const blank = blankCourse(EMPTY_DOC, semester.id, '');
    courses.forEach((pasted, index) => {
      const old =
        claimOld(semester.id, pasted.code) ??
        claimOld(semesterIds.get(pasted.alsoListedIn ?? ''), pasted.code);
      const fresh = {
        ...blank,
        id: pasted.id,
        color: colors[index % colors.length] ?? blank.color,
      };
      const course = mergedCourse(
        pasted,
        old ? { ...old, semesterId: semester.id } : fresh,
        draft,
        rules,
      );
      merged.set(pasted.id, { course, old });
      if (course) coursesById.set(course.id, course);
    });
  }

  const withSemesters = terms.reduce(
    (current, { semester }) =>
      putSemester(current, {
        ...(byId(doc.semesters, semester.id) ?? semester),
        name: semester.name,
      }),
    doc,
  );
  const { doc: settled, repeats } = settleRepeats(
    withGuessesInOrder({ ...withSemesters, courses: [...coursesById.values()] }, draft.today),
    draft,
    merged,
  );
  const { earlier, meetsEarlier } = earlierAfterPaste(doc, settled, draft);
  return { doc: changeSettings(settled, { earlier }), courses: merged, repeats, meetsEarlier };
}
