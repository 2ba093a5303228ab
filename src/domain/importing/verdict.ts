import { hasResult } from '../document/marks';
import { cumulativeTotals } from '../grades/totals';
import type { ReadCourse } from '../reading/transcript';
import { displayName, displayText } from '../values/userText';
import { counted, listText } from '../values/wording';
import { type Check, unlistedCourses } from './checks';
import type { Merge } from './merge';
import { coursesOfDraft, type PasteDraft } from './pasteDraft';

/** Whether a paste matches what it prints, and if not, the likeliest reason. */

export interface Verdict {
  outcome: 'matches' | 'differs' | 'unchecked';
  headline: string;
  detail: string;
}

/** A difference this small comes from a school's points or rounding, and not from a wrong grade. */
const NEAR = 0.05;

function causeOf(check: Check, draft: PasteDraft, merge: Merge, offersRules: boolean): string {
  const { term, figure, ours, printed } = check;
  const isCumulative = !term || figure === 'Cumulative GPA';
  const terms = isCumulative ? draft.terms : [term];
  const codesOf = (courses: readonly { code: string }[]): string =>
    listText(
      courses.map(({ code }) => code),
      displayName,
    );

  const uncounted = terms
    .flatMap(({ courses }) => courses)
    .filter(({ id }) => !merge.courses.get(id)?.course);
  if (uncounted.length > 0) return `${codesOf(uncounted)} can't be counted yet.`;
  if (ours === '?') return 'Answer the question about your earlier credits.';
  const isIn = ({ termKey }: ReadCourse): boolean => isCumulative || termKey === term.read.key;
  const leftOut = draft.leftOut.filter(isIn);
  if (leftOut.length > 0) return `You left out ${codesOf(leftOut)}.`;
  const unused = draft.unused.find(
    ({ reason, course }) => reason && reason !== 'audit' && isIn(course),
  );
  if (unused) return `This line wasn't used: "${displayText(unused.text)}".`;
  const unlisted = terms.flatMap((each) => unlistedCourses(each, merge));
  if (unlisted.length > 0)
    return `Your record also has ${codesOf(unlisted)}, which the text doesn't list.`;
  if (offersRules && figure !== 'Credits')
    return 'Your school seems to have other rules, which are offered below.';

  if (isCumulative) {
    const { credits } = draft.transcript;
    if (credits && credits.credits > cumulativeTotals(merge.doc).attempted)
      return 'It seems to cover terms that are in neither this text nor your record. Paste those too, or add them as earlier credits.';
    if (merge.repeats.size > 0)
      return `Your school may have another rule for repeating ${codesOf([...merge.repeats.values()].flatMap((attempts) => attempts.slice(-1)))}.`;
    const listed = new Set(draft.terms.map(({ semester }) => semester.id));
    if (
      merge.doc.settings.earlier?.gradedCredits ||
      merge.doc.courses.some((course) => hasResult(course) && !listed.has(course.semesterId))
    )
      return "Your record also counts credits that the text doesn't list.";
    if (draft.terms.length === 1) return "It may cover earlier terms that aren't in this text.";
  }
  if (figure === 'Credits')
    return Number(ours) < Number(printed)
      ? 'A course may be missing, or its credits misread.'
      : 'A course may be there twice, or its credits misread.';
  return Math.abs(Number(ours) - Number(printed)) <= NEAR
    ? "Your school's points or rounding may differ from your scale's."
    : 'A grade or the credits may be misread. See "How it was read".';
}

/** S, P and CR are a pass at most schools, and a grade with points at some. */
function manyPassesText(draft: PasteDraft, merge: Merge): string {
  const graded = coursesOfDraft(draft).filter(({ grade }) => grade !== '');
  const passes = graded.filter(
    ({ id, grade, mark }) => !mark && grade.length <= 2 && merge.courses.get(id)?.course?.passed,
  );
  if (passes.length < 2 || passes.length < graded.length / 4) return '';
  const letters = listText([...new Set(passes.map(({ grade }) => grade))]);
  return ` ${counted(passes.length, 'course')} with ${letters} are taken as passes, out of the GPA. If your school gives points for that, first choose "My school's" scale in Settings.`;
}

export function verdictOf(
  checks: readonly Check[],
  draft: PasteDraft,
  merge: Merge,
  offersRules: boolean,
): Verdict {
  const wrong = checks.filter(({ matches }) => !matches);
  // A term's own figure says more than a cumulative one, which carries every earlier difference.
  const first = wrong.find(({ term, figure }) => term && figure !== 'Cumulative GPA') ?? wrong[0];
  if (first) {
    const { term, figure, ours, printed } = first;
    const name =
      figure === 'Credits'
        ? counted(Number(printed), 'credit')
        : `a ${figure.replace(/^./, (initial) => initial.toLowerCase())} of ${printed}`;
    const place = term ? displayName(term.semester.name) : 'The transcript';
    return {
      outcome: 'differs',
      headline: "It doesn't match yet",
      detail: `${place} prints ${name}${ours === '?' ? '' : `, and ours is ${ours}`}. ${causeOf(first, draft, merge, offersRules)}`,
    };
  }
  const hasCredits = checks.some(({ figure }) => figure === 'Credits');
  if (checks.some(({ figure }) => figure !== 'Credits'))
    return {
      outcome: 'matches',
      headline: 'It matches',
      detail: `Every printed GPA ${hasCredits ? 'and credit total ' : ''}comes out the same here.`,
    };
  return {
    outcome: 'unchecked',
    headline: 'Not checked',
    detail: `${hasCredits ? 'The credit totals agree, but the' : 'The'} text prints no GPA, so look over the courses.${manyPassesText(draft, merge)}`,
  };
}
