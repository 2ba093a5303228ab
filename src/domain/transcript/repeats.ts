/** Settles which attempts at a repeated course count, as part of a paste. */
import type { Course, Doc } from '../../types/document';
import { codeKey, semesterRanker } from '../document/lookups';
import { withoutRetakeMark, withRetakeMark } from '../document/retakeLinks';
import { isWorthAskingAbout } from '../grades/retakes';
import { gradeOf, rulesOf, type GradingRules } from '../scales/rules';
import { groupBy } from '../values/lists';
import { cleanText } from '../values/userText';
import type { MergedCourse } from './merge';
import type { PasteDraft, RepeatPolicy } from './pasteDraft';
import { courseReference } from './transcript';

function attemptThatCounts(
  attempts: readonly Course[],
  policy: 'latest' | 'best',
  rules: GradingRules,
): Course | undefined {
  const worth = (course: Course): number =>
    course.grade === null ? Number(course.passed ?? -1) : gradeOf(rules, course.grade).thousandths;
  return policy === 'latest'
    ? attempts.at(-1)
    : attempts.reduce((best, other) => (worth(other) >= worth(best) ? other : best));
}

/** What the attempts' marks amount to, for showing as the chosen answer. */
export function policyOf(attempts: readonly Course[]): RepeatPolicy {
  if (!attempts.some(({ exclusion }) => exclusion)) return 'all';
  return attempts.at(-1)?.exclusion ? 'best' : 'latest';
}

export function settleRepeats(
  doc: Doc,
  draft: PasteDraft,
  merged: ReadonlyMap<string, MergedCourse>,
): { doc: Doc; repeats: Map<string, Course[]> } {
  const rules = rulesOf(doc.settings);
  const rankOf = semesterRanker(doc.semesters);
  const pasted = draft.terms.flatMap(({ semester, courses }) =>
    courses.flatMap((row) => {
      const { course, old } = merged.get(row.id) ?? {};
      return course
        ? {
            row,
            course,
            isNew: !old,
            reference: courseReference(cleanText(row.code), semester.name),
          }
        : [];
    }),
  );
  const coursesById = new Map(doc.courses.map((course) => [course.id, course]));
  const update = (id: string, change: (course: Course) => Course): void => {
    const course = coursesById.get(id);
    if (course) coursesById.set(id, change(course));
  };
  function replace(id: string, countingId: string): void {
    // A link that would lead back to its own course isn't made.
    let link: string | undefined = countingId;
    while (link && link !== id) link = coursesById.get(link)?.replacedBy;
    if (!link) update(id, (course) => withRetakeMark(course, countingId));
  }

  const idsByReference = new Map(pasted.map(({ reference, course }) => [reference, course.id]));
  for (const { row, course } of pasted) {
    const countingId = idsByReference.get(row.replacedBy ?? '');
    if (countingId) replace(course.id, countingId);
    if (row.isLeftOut) update(course.id, (attempt) => withRetakeMark(attempt));
  }

  const markedIds = new Set(
    pasted.filter(({ row }) => row.isMarkedReplaced).map(({ course }) => course.id),
  );
  const pastedByCode = groupBy(pasted, ({ course }) => codeKey(course.code));
  const attemptsByCode = groupBy(
    doc.courses.filter(({ exclusion }) => exclusion !== 'withdrawn'),
    ({ code }) => codeKey(code),
  );
  const repeats = new Map<string, Course[]>();
  for (const [key, own] of pastedByCode) {
    const attempts = (attemptsByCode.get(key) ?? []).sort((a, b) => rankOf(a) - rankOf(b));
    if (!isWorthAskingAbout(attempts)) continue;
    const policy =
      draft.repeats.get(key) ?? (own.some(({ isNew }) => isNew) ? draft.repeatPolicy : 'asMarked');
    const unmarked = attempts.filter(({ id }) => !markedIds.has(id));
    // Where every attempt carries the mark, it only says that the course was repeated.
    const counting =
      policy === 'asMarked'
        ? (unmarked.at(-1) ?? attempts.at(-1))
        : policy !== 'all' && attemptThatCounts(attempts, policy, rules);
    if (policy !== 'asMarked') attempts.forEach(({ id }) => update(id, withoutRetakeMark));
    for (const { id } of attempts) {
      if (counting && id !== counting.id && (policy !== 'asMarked' || markedIds.has(id)))
        replace(id, counting.id);
    }
    repeats.set(
      key,
      attempts.flatMap(({ id }) => coursesById.get(id) ?? []),
    );
  }
  return { doc: { ...doc, courses: [...coursesById.values()] }, repeats };
}
