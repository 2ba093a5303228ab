/** What a plan takes for granted, in sentences. */
import type { Course, Doc } from '../../types/document';
import { oldestFirst } from '../document/lookups';
import { awaitsLetter } from '../document/marks';
import { repeatOf } from '../document/repeats';
import { groupBy } from '../values/lists';
import { creditsShort } from '../values/numbers';
import { displayName } from '../values/userText';
import { counted, listText } from '../values/wording';
import {
  coursesAwaitingMarks,
  creditsOf,
  degreeScope,
  type PlanScope,
  withTopGrades,
} from './planScope';
import { creditProgress, wayToGraduation } from './progress';
import { standingsOf } from './standing';
import { attemptText } from './standingText';

/** The grades that count in `doc`, and that the plan's repeats can replace. */
function gradesDroppingOut(doc: Doc, scope: PlanScope): Course[] {
  const [now, then] = [standingsOf(doc), standingsOf(withTopGrades(scope.doc, scope.courses))];
  const attemptsThen = [...then.earlierAttempts, ...scope.doc.courses];
  return [...now.earlierAttempts, ...doc.courses].filter(
    (attempt, index) =>
      attempt.grade !== null &&
      now.of(attempt) === 'counts' &&
      then.of(attemptsThen[index] ?? attempt) === 'replaced',
  );
}

export function dropOutNotes(doc: Doc, scope: PlanScope): string[] {
  const byRule = groupBy(gradesDroppingOut(doc, scope), ({ code }) => repeatOf(doc, code)?.counts);
  return [...byRule].map(([rule, attempts]) => {
    const names = listText(attempts.map((attempt) => attemptText(doc, attempt)));
    const [drop, them] = attempts.length === 1 ? ['drops', 'it'] : ['drop', 'them'];
    return `${names} ${drop} out ${rule === 'best' ? 'unless you do worse this time' : `because you are repeating ${them}`}.`;
  });
}

/** Names the other semesters whose credits still wait for a letter. */
export function leftAsideNotes({ doc, courses }: PlanScope): string[] {
  const planned = new Set(courses);
  const aside = coursesAwaitingMarks(doc).filter(
    (course) => awaitsLetter(course) && course.credits > 0 && !planned.has(course),
  );
  if (aside.length === 0) return [];
  const ids = new Set(aside.map(({ semesterId }) => semesterId));
  const names = oldestFirst(doc.semesters).flatMap(({ id, name }) => (ids.has(id) ? name : []));
  return [
    `Leaves aside ${counted(creditsOf(aside), 'ungraded credit')} in ${listText(names, (name) => displayName(name))}.`,
  ];
}

/** Says why a plan for the degree has more credits than are still to go. */
function earnedAgainNotes({ doc, courses, credits }: PlanScope): string[] {
  const extra = creditsShort(credits, wayToGraduation(creditProgress(doc)).toGo);
  if (extra === 0 || credits === creditsOf(courses)) return [];
  return [`Includes ${counted(extra, 'credit')} that you have earned and are repeating.`];
}

/** The credits to go include those being taken pass/fail, which will bring no points. */
function passFailNotes({ doc, courses, credits }: PlanScope): string[] {
  const passFail = courses.filter((course) => course.passFail);
  if (passFail.length === 0) return [];
  const lettered = degreeScope(withTopGrades(doc, passFail)).credits;
  if (lettered >= credits) return [];
  const note = `Includes ${counted(creditsShort(credits, lettered), 'pass/fail credit')}, which will bring no points.`;
  return lettered > 0 ? [note, `Enter ${lettered} to plan over the rest.`] : [note];
}

export const degreeNotes = (scope: PlanScope): string[] => [
  ...earnedAgainNotes(scope),
  ...passFailNotes(scope),
];
