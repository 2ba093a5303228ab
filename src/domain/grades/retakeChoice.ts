/** How a course stands to its other attempts, as its editor offers it. */
import type { Course, Doc } from '../../types/document';
import { codeKey } from '../document/lookups';
import { isInProgress, markOf, markText } from '../document/marks';
import { withoutRetakeMark, withRetakeMark } from '../document/retakeLinks';
import { byId } from '../values/lists';
import { displayName } from '../values/userText';
import { replaceAttempts } from './retakes';

export type RetakeChoice = 'counts' | 'leftOut' | `replaces:${string}` | `replacedBy:${string}`;

const MAX_ATTEMPTS_OFFERED = 6;

export function retakeChoiceOf(courses: readonly Course[], course: Course): RetakeChoice {
  if (course.exclusion === 'retaken')
    return course.replacedBy ? `replacedBy:${course.replacedBy}` : 'leftOut';
  const replaced = courses.find(({ replacedBy }) => replacedBy === course.id);
  return replaced ? `replaces:${replaced.id}` : 'counts';
}

const otherAttemptId = (choice: RetakeChoice): string | undefined =>
  choice.includes(':') ? choice.slice(choice.indexOf(':') + 1) : undefined;

export function applyRetakeChoice(doc: Doc, courseId: string, choice: RetakeChoice): Doc {
  const otherId = otherAttemptId(choice);
  if (otherId) {
    return choice.startsWith('replaces:')
      ? replaceAttempts(doc, courseId, [otherId])
      : replaceAttempts(doc, otherId, [courseId]);
  }
  const courses = doc.courses.map((course) => {
    if (course.id === courseId)
      return choice === 'leftOut' ? withRetakeMark(course) : withoutRetakeMark(course);
    return choice === 'counts' && course.replacedBy === courseId
      ? withoutRetakeMark(course)
      : course;
  });
  return { ...doc, courses };
}

/** Courses that are linked to this one, or have its code or the other code that was typed. */
export function otherAttempts(
  doc: Doc,
  course: Course,
  chosen: RetakeChoice,
  otherCode: string,
): Course[] {
  const others = doc.courses.filter(({ id }) => id !== course.id);
  const linkedIds = [course.replacedBy, otherAttemptId(chosen)];
  const withCode = (code: string): Course[] =>
    others.filter((other) => code !== '' && codeKey(other.code) === codeKey(code));
  const linked = others.filter(
    ({ id, replacedBy }) => linkedIds.includes(id) || replacedBy === course.id,
  );
  const offered = new Set(
    [...new Set([...linked, ...withCode(otherCode), ...withCode(course.code)])].slice(
      0,
      MAX_ATTEMPTS_OFFERED,
    ),
  );
  return others.filter((other) => offered.has(other));
}

/** Such as "CS 101 (D, Fall 2026)". */
export function attemptText({ semesters }: Doc, course: Course): string {
  const mark = isInProgress(course) ? 'in progress' : markText(markOf(course));
  return `${displayName(course.code)} (${mark}, ${displayName(byId(semesters, course.semesterId)?.name ?? '')})`;
}
