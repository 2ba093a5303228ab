import type { Course, Doc } from '../../types/document';
import { codeKey } from '../document/lookups';
import { hasResult, isInProgress, isLeftOut, isPassing, isWithdrawn } from '../document/marks';
import {
  attemptSorter,
  compareResults,
  repeatOf,
  repeatsWithAttempts,
  type RepeatWithAttempts,
} from '../document/repeats';
import { type GradingRules, rulesOf } from '../scales/rules';
import { groupBy } from '../values/lists';
import { oncePerObject } from '../values/oncePerObject';

/** Which attempts count. It is worked out from the rules each time, so no edit can leave a figure stale. */

export type Standing =
  | 'counts'
  /** In the GPA, while another attempt earns the credit. */
  | 'averaged'
  | 'replaced'
  /** The student's own choice. */
  | 'leftOut'
  /** It has no mark and goes on in a later semester, as a full-year course does. */
  | 'continues';

export interface Standings {
  of: (course: Course) => Standing;
  /** The attempts inside the earlier credits. `of` takes these too. */
  earlierAttempts: readonly Course[];
}

/** An attempt that is withdrawn, in progress or left out takes no part. */
export const takesPart = (attempt: Course): boolean => hasResult(attempt) && !isLeftOut(attempt);

/** The one attempt that can earn credit. Under "each" there is no such one. */
export function countingAttempt(
  { repeat, attempts, earlierAttempt }: RepeatWithAttempts,
  rules: GradingRules,
): Course | undefined {
  const rivals = [...(earlierAttempt ? [earlierAttempt] : []), ...attempts.filter(takesPart)];
  switch (repeat.counts) {
    case 'latest':
      return rivals.at(-1);
    case 'best':
      return rivals.reduce<Course | undefined>(
        (best, later) => (best && compareResults(best, later, rules) > 0 ? best : later),
        undefined,
      );
    case 'average':
      return rivals.filter((attempt) => isPassing(attempt, rules)).at(-1);
    case 'each':
      return undefined;
  }
}

function workOutStandings(doc: Doc): Standings {
  const repeats = repeatsWithAttempts(doc);
  // An earlier attempt has no ID, and is its own key.
  const keyOf = (course: Course): string | Course => course.id || course;
  const standings = new Map<string | Course, Standing>();
  for (const group of repeats) {
    const { repeat, attempts, earlierAttempt } = group;
    if (repeat.counts === 'each') continue;
    const counting = countingAttempt(group, rulesOf(doc.settings));
    const last = attempts.filter((attempt) => !isWithdrawn(attempt)).at(-1);
    for (const attempt of earlierAttempt ? [earlierAttempt, ...attempts] : attempts) {
      if (takesPart(attempt) && attempt !== counting)
        standings.set(keyOf(attempt), repeat.counts === 'average' ? 'averaged' : 'replaced');
      if (isInProgress(attempt) && attempt.semesterId !== last?.semesterId)
        standings.set(keyOf(attempt), 'continues');
    }
  }
  return {
    of: (course) => (isLeftOut(course) ? 'leftOut' : (standings.get(keyOf(course)) ?? 'counts')),
    earlierAttempts: repeats.flatMap(({ earlierAttempt }) => earlierAttempt ?? []),
  };
}

export const standingsOf = oncePerObject(workOutStandings);

/** Passes that share a code are transfer credit or a seminar, since nobody repeats a pass. */
export const needRule = (attempts: readonly Course[]): boolean =>
  attempts.some(({ semesterId }) => semesterId !== attempts[0]?.semesterId) &&
  !attempts.every(({ passed }) => passed === true) &&
  !attempts.some(isLeftOut);

/** The courses that look like repeats and have no rule yet, by their code's key. A withdrawal alone raises no question. */
export const unsettledRepeats = oncePerObject(
  (doc: Doc): ReadonlyMap<string, readonly Course[]> => {
    const settled = new Set(doc.repeats?.flatMap(({ codes }) => codes.map(codeKey)));
    const byCode = groupBy(
      doc.courses.filter((course) => !isWithdrawn(course)),
      ({ code }) => codeKey(code),
    );
    return new Map(
      [...byCode].filter(([key, attempts]) => !settled.has(key) && needRule(attempts)),
    );
  },
);

/** Every attempt at the course with this code, oldest first, or none if it isn't repeated. */
export function attemptsAt(doc: Doc, code: string): Course[] {
  const repeat = repeatOf(doc, code);
  if (!repeat) return attemptSorter(doc)(unsettledRepeats(doc).get(codeKey(code)) ?? []);
  const { attempts = [], earlierAttempt } =
    repeatsWithAttempts({ ...doc, repeats: [repeat] })[0] ?? {};
  return earlierAttempt ? [earlierAttempt, ...attempts] : attempts;
}

/** A rule that was chosen for a full-year course has now, for the first time, two grades to decide between. */
export function outgrowsFullYear(before: Doc, after: Doc, code: string): boolean {
  const standingsIn = (doc: Doc): Standing[] => attemptsAt(doc, code).map(standingsOf(doc).of);
  const decides = (standings: Standing[]): boolean =>
    standings.includes('replaced') || standings.includes('averaged');
  const old = standingsIn(before);
  return old.includes('continues') && !decides(old) && decides(standingsIn(after));
}
