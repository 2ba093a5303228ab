import type { Doc, Semester, Settings } from '../../../types/document';
import type { FieldErrors } from '../../../types/result';
import { semesterSchema } from '../../document/schema';
import type { ReadSchedule } from '../../reading/timetable/schedule';
import { rulesOf } from '../../scales/rules';
import { datesOfWeek, laterOf, shiftDate, startOfWeek } from '../../timetable/dates';
import { heldOn, type Timetable } from '../../timetable/meetings';
import { nearestWeek, weekRange } from '../../timetable/week';
import { checkFields, errorsOf } from '../../values/fields';
import { mostBy, sumOf } from '../../values/lists';
import { displayName } from '../../values/userText';
import { listText } from '../../values/wording';
import type { Stamp } from '../choices';
import { type ImportPlan, planOf } from '../plan';
import { fieldProblems } from '../problems';
import type { TimetableChoices } from './choices';
import { mergeTimetable, type TimetableMerge } from './mergeTimetable';
import {
  type DraftCourse,
  type DraftTerm,
  draftTerms,
  hasUsableTimes,
  type PlacedScheduleTerm,
  tickedClasses,
} from './timetableDraft';

/** A timetable's review: its terms as corrected, the plan, and what holds up the save. */

export interface TimetableReview {
  terms: readonly DraftTerm[];
  merge: TimetableMerge;
  plan: ImportPlan;
}

export function timetableReviewOf(
  doc: Doc,
  schedule: ReadSchedule,
  placed: readonly PlacedScheduleTerm[],
  choices: TimetableChoices,
  stamp: Stamp,
): TimetableReview {
  const terms = draftTerms(schedule, placed, choices);
  const merge = mergeTimetable(doc, schedule, terms, choices, stamp);
  return { terms, merge, plan: planOf(doc, merge.doc) };
}

export const semesterProblems = (semester: Semester): FieldErrors =>
  errorsOf(checkFields(semesterSchema, semester));

export function scheduledCourseProblems(read: DraftCourse, merge: TimetableMerge): FieldErrors {
  const imported = merge.courses.get(read.key);
  if (!imported) return {};
  const errors = fieldProblems(
    { ...read, credits: read.credits.trim() || String(imported.course.credits) },
    rulesOf(merge.doc.settings),
  );
  return [...read.professor].length > 120
    ? { ...errors, professor: 'Professor can be up to 120 characters.' }
    : errors;
}

const asksHalfOfDay = ({ terms }: TimetableReview): boolean =>
  terms.some(({ courses }) =>
    courses.flatMap(tickedClasses).some(({ mayBeEvening }) => mayBeEvening),
  );

/** Why the timetable can't be saved yet, or null. */
export function timetableSaveProblem(
  review: TimetableReview,
  { isEvening }: TimetableChoices,
): string | null {
  const courses = review.terms.flatMap((term) => term.courses);
  const codesOf = (some: readonly DraftCourse[]): string =>
    listText(
      some.map(({ code }) => code),
      displayName,
    );
  const dayless = courses.filter((course) =>
    tickedClasses(course).some(({ weekdays }) => weekdays.length === 0),
  );
  const wrong = courses.filter(
    (course) =>
      !tickedClasses(course).every(hasUsableTimes) ||
      Object.keys(scheduledCourseProblems(course, review.merge)).length > 0,
  );
  const [ofSemester] = review.terms.flatMap(({ semester }) =>
    Object.values(semesterProblems(semester)),
  );
  if (ofSemester) return `Correct the semester. ${ofSemester}`;
  if (dayless.length > 0) return `First choose the days of ${codesOf(dayless)}.`;
  if (asksHalfOfDay(review) && isEvening === undefined)
    return 'First say whether the early times are in the morning or the evening.';
  return wrong.length > 0 ? `Correct or untick what is marked in red: ${codesOf(wrong)}.` : null;
}

/** The fullest of a semester's first weeks. */
export function typicalWeek(timetable: Timetable, weekStart: Settings['weekStart']): string {
  const [first] = weekRange(timetable, weekStart);
  const start = laterOf(first, startOfWeek(timetable.semester.startDate, weekStart));
  const weeks = [0, 7, 14].map((days) => nearestWeek(timetable, shiftDate(start, days), weekStart));
  return (
    mostBy(weeks, (week) => sumOf(datesOfWeek(week), (date) => heldOn(timetable, date).length)) ??
    start
  );
}
