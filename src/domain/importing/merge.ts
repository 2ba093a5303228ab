import type { Course, Doc, Semester } from '../../types/document';
import { putSemester } from '../document/edits';
import { isInProgress, letterOf, type Mark, withMark } from '../document/marks';
import { withoutSpentRepeats } from '../document/repeats';
import { EMPTY_DOC } from '../document/schema';
import { unusedColorsFirst } from '../document/swatches';
import { blankCourse } from '../grades/courseDraft';
import { changeScale } from '../grades/scaleChange';
import { printedMark } from '../reading/marks';
import { type GradingRules, rulesOf } from '../scales/rules';
import { withGuessesInOrder } from '../timetable/guessedDates';
import { groupBy } from '../values/lists';
import { numberText, readNumber } from '../values/numbers';
import { cleanText } from '../values/userText';
import type { PasteChoices } from './choices';
import { withEarlierAfterPaste } from './earlierAfterPaste';
import { type CourseMatch, matchCourses } from './matching';
import { type PasteCourse, type PasteDraft, subjectOf } from './pasteDraft';
import type { PlacedTerm } from './placing';
import { settleRepeats } from './repeats';
import { heldTransferOf } from './transfer';

/** The document with a reviewed transcript in it. The plan is the difference that this makes. */

export interface MergedCourse extends Partial<CourseMatch> {
  /** Null while its grade is one that the scale lacks, or its credits can't be read. */
  course: Course | null;
}

export interface Merge {
  doc: Doc;
  /** By the ID of the pasted course. */
  courses: ReadonlyMap<string, MergedCourse>;
  /** The attempts at each pasted code that is in more than one semester, oldest first. */
  repeats: ReadonlyMap<string, readonly Course[]>;
  /** By the ID of a pasted transfer credit, the student's course that is the same credit. */
  heldTransfer: ReadonlyMap<string, Course>;
  /** The semesters that could be the last one that the earlier credits stood for. */
  earlierOptions: readonly Semester[];
  /** The courses that they are said to stand for don't add up to their GPA. Impossible where no GPA fits the rest. */
  earlierConflict: 'differs' | 'impossible' | null;
  /** How many of the pasted transfer credits the earlier credits could hold already, fewest first, and how many they are taken to. */
  heldOptions: readonly number[];
  heldCredits: number;
}

export function markOfPasted(pasted: PasteCourse, rules: GradingRules): Mark | null {
  const { mark } = pasted;
  if (!mark) return printedMark(pasted, rules);
  const letter = letterOf(mark);
  return letter === null || rules.byLetter.has(letter) ? mark : null;
}

function mergedCourse(
  pasted: PasteCourse,
  base: Course,
  choices: PasteChoices,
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
    category: choices.categories.get(subjectOf(pasted.code)) ?? pasted.category ?? base.category,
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

/** A course for each pasted one that is new, in the colours that the semester uses least. */
export function freshCourseMaker(
  semesterId: string,
  own: readonly Course[],
): (id: string) => Course {
  const colors = unusedColorsFirst(own);
  const blank = blankCourse(EMPTY_DOC, semesterId, '');
  let count = 0;
  return (id) => ({ ...blank, id, color: colors[count++ % colors.length] ?? blank.color });
}

/** Adds the new ones. Guessed dates then give way to the order of the names. */
function withSemesters(doc: Doc, terms: readonly PlacedTerm[], today: string): Doc {
  const added = terms.filter(({ isNew }) => isNew).map(({ semester }) => semester);
  return added.length > 0 ? withGuessesInOrder(added.reduce(putSemester, doc), today) : doc;
}

export function mergePaste(original: Doc, draft: PasteDraft): Merge {
  const { choices } = draft;
  const doc = choices.scale ? changeScale(original, choices.scale) : original;
  const rules = rulesOf(doc.settings);
  const ownBySemester = groupBy(doc.courses, ({ semesterId }) => semesterId);
  const merged = new Map<string, MergedCourse>();
  const coursesById = new Map(doc.courses.map((course) => [course.id, course]));

  for (const { semester, courses } of draft.terms) {
    const own = ownBySemester.get(semester.id) ?? [];
    const matches = matchCourses(courses, own);
    const freshCourse = freshCourseMaker(semester.id, own);
    for (const pasted of courses) {
      const match = matches.get(pasted);
      // A grade alone fills in a course that the student has.
      const credits = pasted.credits || numberText(match?.old.credits);
      const course = mergedCourse(
        { ...pasted, credits },
        match?.old ?? freshCourse(pasted.id),
        choices,
        rules,
      );
      merged.set(pasted.id, { ...match, course });
      if (course) coursesById.set(course.id, course);
    }
  }

  const filled = withSemesters(
    { ...doc, courses: [...coursesById.values()] },
    draft.terms,
    draft.today,
  );
  const { doc: settled, repeats } = settleRepeats(doc, filled, draft, merged);
  const heldTransfer = heldTransferOf(doc, draft, merged);
  const earlier = withEarlierAfterPaste(settled, draft, merged, heldTransfer);
  return {
    ...earlier,
    doc: withoutSpentRepeats(earlier.doc),
    courses: merged,
    repeats,
    heldTransfer,
  };
}
