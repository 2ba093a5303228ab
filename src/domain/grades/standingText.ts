import type { Course, Doc, RepeatRule } from '../../types/document';
import { codeKey } from '../document/lookups';
import { isInProgress, isWithdrawn, markOf, markText } from '../document/marks';
import { repeatOf } from '../document/repeats';
import { rulesOf } from '../scales/rules';
import { byId } from '../values/lists';
import { displayName } from '../values/userText';
import { standingsOf, unsettledRepeats } from './standing';

/** Whether a course counts, in plain words. */

export const RULE_NAMES: Record<RepeatRule, string> = {
  latest: 'The latest',
  best: 'The best',
  average: 'Averaged',
  each: 'Each one',
};

/** Such as "CS 101 (D, Fall 2026)". */
export function attemptText({ semesters }: Doc, course: Course): string {
  const mark = isInProgress(course) ? 'in progress' : markText(markOf(course));
  const semester = byId(semesters, course.semesterId);
  return `${displayName(course.code)} (${mark}, ${semester ? displayName(semester.name) : 'earlier credits'})`;
}

const COUNTING_TEXTS: Record<RepeatRule, string> = {
  latest: 'Counts, as the latest attempt with a grade',
  best: 'Counts, as the best attempt so far',
  average: 'Counts, averaged with its other attempts',
  each: 'Counts, as each attempt does',
};

const IN_PROGRESS_TEXTS: Record<RepeatRule, string> = {
  latest: 'Will be the attempt that counts',
  best: 'Will count if it is the best attempt',
  average: 'Will be averaged with its other attempts',
  each: 'Will count, as each attempt does',
};

/** Null for a course that is taken once and counts as usual. */
export function standingText(doc: Doc, course: Course): string | null {
  if (isWithdrawn(course)) return 'Withdrawn: not in GPA';
  const standing = standingsOf(doc).of(course);
  if (standing === 'replaced' || standing === 'leftOut') {
    const cause = standing === 'replaced' ? 'Replaced by another attempt' : 'Left out by you';
    const isInTerm = rulesOf(doc.settings).replacedStaysInTerm && !course.passFail;
    return `${cause}: ${isInTerm ? 'in term GPA, not in cumulative' : 'not in GPA or credits earned'}`;
  }
  if (standing === 'averaged') return 'Averaged: in GPA, not in credits earned';
  if (standing === 'continues') return 'Continues in a later semester, where its credits count';
  const rule = repeatOf(doc, course.code)?.counts;
  if (rule) return (isInProgress(course) ? IN_PROGRESS_TEXTS : COUNTING_TEXTS)[rule];
  if (unsettledRepeats(doc).has(codeKey(course.code)))
    return 'Repeated: each attempt counts until you choose';
  if (course.passFail) return 'Pass/fail: not in GPA';
  return course.grade !== null && course.credits === 0 ? 'No credits: not in GPA' : null;
}
