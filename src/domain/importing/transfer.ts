import type { Course, Doc } from '../../types/document';
import { isPassing } from '../document/marks';
import { rulesOf } from '../scales/rules';
import { byId } from '../values/lists';
import { readNumber } from '../values/numbers';
import { matchCourses } from './matching';
import type { Merge } from './merge';
import type { PasteDraft } from './pasteDraft';

/** Keeps transfer credit that the student has typed as courses from being added again. */

const SOUNDS_TRANSFERRED = /\b(AP|IB|CLEP|A.LEVELS?|TRANSFER(RED)?|PLACEMENT|DUAL)\b/i;

/** By the ID of the pasted row. With no code in common, a pass of the same credits that says it is such credit is taken for it. */
export function heldTransferOf(
  doc: Doc,
  { transfer }: PasteDraft,
  merged: Merge['courses'],
): Map<string, Course> {
  if (transfer.length === 0) return new Map();
  const rules = rulesOf(doc.settings);
  const listed = new Set([...merged.values()].map(({ old }) => old));
  const unlisted = doc.courses.filter((course) => !listed.has(course) && isPassing(course, rules));
  const held = new Map([...matchCourses(transfer, unlisted)].map(([{ id }, { old }]) => [id, old]));
  const claimed = new Set(held.values());
  const likely = unlisted.filter(
    (course) =>
      course.passFail &&
      SOUNDS_TRANSFERRED.test(
        `${course.code} ${course.title} ${byId(doc.semesters, course.semesterId)?.name}`,
      ),
  );
  for (const { id, credits } of transfer.filter((row) => !held.has(row.id) && !row.isNew)) {
    const old = likely.find(
      (course) => !claimed.has(course) && course.credits === readNumber(credits),
    );
    if (!old) continue;
    claimed.add(old);
    held.set(id, old);
  }
  return held;
}
