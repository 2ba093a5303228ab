import type { Semester } from '../../types/document';
import type { FieldErrors } from '../../types/result';
import { letterOf } from '../document/marks';
import { EMPTY_DOC, semesterSchema } from '../document/schema';
import { blankCourse, courseFrom, draftOfCourse } from '../grades/courseDraft';
import { type ReadCourse, TRANSFER_KEY } from '../reading/transcript';
import { findGrade, type GradingRules, letterText, rulesOf } from '../scales/rules';
import { checkFields, errorsOf } from '../values/fields';
import { numberText, readNumber } from '../values/numbers';
import { displayName } from '../values/userText';
import { listText } from '../values/wording';
import { awaitsEarlierAnswer } from './checks';
import { markOfPasted, type Merge } from './merge';
import { coursesOfDraft, type PasteCourse, type PasteDraft } from './pasteDraft';

/** What holds up the save of a paste. */

/** Why a code, a title and credits can't be saved, by field. */
export function fieldProblems(
  { code, title, credits }: Pick<ReadCourse, 'code' | 'title' | 'credits'>,
  rules: GradingRules,
): FieldErrors {
  return errorsOf(
    courseFrom({ ...draftOfCourse(blankCourse(EMPTY_DOC, '?', '?')), code, title, credits }, rules),
  );
}

/** The printed grade of a course, or of its earlier attempt, that the scale lacks. */
export function lackingGrade(pasted: PasteCourse, rules: GradingRules): string | undefined {
  const { grade, mark, earlierGrade } = pasted;
  if (markOfPasted(pasted, rules) === null) return mark ? (letterOf(mark) ?? grade) : grade;
  return earlierGrade && !findGrade(rules, earlierGrade) ? earlierGrade : undefined;
}

export function problemsOfPasted(pasted: PasteCourse, merge: Merge): FieldErrors {
  const rules = rulesOf(merge.doc.settings);
  if (pasted.termKey === TRANSFER_KEY)
    return Number.isFinite(readNumber(pasted.credits) ?? NaN)
      ? {}
      : { credits: 'Credits must be a number.' };
  const lacking = lackingGrade(pasted, rules);
  const credits = pasted.credits || numberText(merge.courses.get(pasted.id)?.old?.credits);
  const errors =
    credits === ''
      ? { credits: 'Type its credits.' }
      : fieldProblems({ ...pasted, credits }, rules);
  return lacking
    ? { ...errors, grade: `The ${rules.name} has no grade ${letterText(lacking)}.` }
    : errors;
}

export const nameProblemOf = (semester: Semester): string | undefined =>
  errorsOf(checkFields(semesterSchema, semester)).name;

export const EARLIER_CONFLICTS = {
  differs:
    "These courses give another GPA than the one you typed for your earlier credits. The courses' takes its place.",
  impossible:
    "Your earlier credits and their GPA can't contain these grades. Change your answer, or first correct the earlier credits on Grades.",
};

/** Why the paste can't be saved yet, or null. */
export function saveProblem(draft: PasteDraft, merge: Merge): string | null {
  const names = [
    ...draft.terms
      .filter(({ semester }) => nameProblemOf(semester))
      .map(({ semester }) => semester.name),
    ...[...coursesOfDraft(draft), ...draft.transfer]
      .filter((pasted) => Object.keys(problemsOfPasted(pasted, merge)).length > 0)
      .map(({ code }) => code),
  ];
  if (names.length > 0)
    return `Correct or leave out what is marked in red: ${listText(names, displayName)}.`;
  if (merge.earlierConflict === 'impossible') return EARLIER_CONFLICTS.impossible;
  return awaitsEarlierAnswer(draft, merge)
    ? 'First say whether your earlier credits include these courses.'
    : null;
}
