import type { Course } from '../../types/document';
import { codeKey } from '../document/lookups';
import { withoutSection } from '../reading/codes';
import { groupBy } from '../values/lists';

/** Finds the student's own course for a pasted one. */

type Named = Pick<Course, 'code' | 'title'>;

export interface CourseMatch {
  old: Course;
  /** Their codes aren't the same. */
  isGuess: boolean;
}

const titleKey = ({ code, title }: Named): string => codeKey(title || code);

const hasOwnCode = ({ code, title }: Named): boolean => title !== '' && /\d/.test(code);

/** Surest first. Two sections of a course differ, and so do two codes that share a title. */
const LIKENESSES: [(course: Named) => string, (pasted: Named, old: Named) => boolean][] = [
  [({ code }) => codeKey(code), () => true],
  [
    ({ code }) => codeKey(withoutSection(code)),
    (...pair) => pair.some(({ code }) => withoutSection(code) === code),
  ],
  [titleKey, (...pair) => !pair.every(hasOwnCode)],
];

/** Each of the student's courses is claimed by at most one pasted course. */
export function matchCourses<Pasted extends Named & { isNew?: boolean }>(
  pasted: readonly Pasted[],
  own: readonly Course[],
): Map<Pasted, CourseMatch> {
  const matches = new Map<Pasted, CourseMatch>();
  const claimed = new Set<Course>();
  if (own.length === 0) return matches;
  LIKENESSES.forEach(([keyOf, mayBeOne], rank) => {
    const byKey = groupBy(own, keyOf);
    for (const course of pasted.filter((other) => !matches.has(other) && !other.isNew)) {
      const old = byKey
        .get(keyOf(course))
        ?.find((other) => !claimed.has(other) && mayBeOne(course, other));
      if (!old) continue;
      claimed.add(old);
      matches.set(course, { old, isGuess: rank > 0 });
    }
  });
  return matches;
}
