import type { Course, Doc } from '../../types/document';
import { codeKey } from '../document/lookups';
import { hasResult, isInProgress, isLeftOut, isWithdrawn, markOf } from '../document/marks';
import { attemptSorter, changeRepeat, putRepeat, repeatOf } from '../document/repeats';
import { needRule, outgrowsFullYear, standingsOf, takesPart } from '../grades/standing';
import { courseReference } from '../reading/transcript';
import { findGrade, rulesOf } from '../scales/rules';
import { groupBy } from '../values/lists';
import { cleanText } from '../values/userText';
import type { MergedCourse } from './merge';
import type { PasteCourse, PasteDraft } from './pasteDraft';

/** Finds the rule for each repeated course in a paste. */

interface Pasted {
  row: PasteCourse;
  course: Course;
  isChanged: boolean;
  /** The course that the row's "Replaced by" names. */
  replacement?: Course;
}

function pastedCourses(draft: PasteDraft, merged: ReadonlyMap<string, MergedCourse>): Pasted[] {
  const listed = draft.terms.flatMap(({ semester, courses }) =>
    courses.flatMap((row) => {
      const { course, old } = merged.get(row.id) ?? {};
      const reference = courseReference(cleanText(row.code), semester.name);
      return course
        ? { row, course, isChanged: !old || markOf(old) !== markOf(course), reference }
        : [];
    }),
  );
  const byReference = new Map(listed.map(({ reference, course }) => [reference, course]));
  return listed.map((item) => ({
    ...item,
    replacement: byReference.get(item.row.replacedBy ?? ''),
  }));
}

/** The codes that are one course: each alone, or several that the text joins. */
function codeGroups(pasted: readonly Pasted[]): string[][] {
  const groups = new Map(pasted.map(({ course }) => [codeKey(course.code), [course.code]]));
  for (const { row, course, replacement } of pasted) {
    const own = groups.get(codeKey(course.code));
    const other = groups.get(codeKey(row.repeatOf ?? replacement?.code ?? course.code));
    if (!own || !other || own === other) continue;
    other.push(...own);
    own.forEach((code) => groups.set(codeKey(code), other));
  }
  return [...new Set(groups.values())];
}

function withLeftOut(doc: Doc, ids: ReadonlySet<string>): Doc {
  if (ids.size === 0) return doc;
  const courses = doc.courses.map((course): Course =>
    ids.has(course.id) && hasResult(course) ? { ...course, exclusion: 'retaken' } : course,
  );
  return { ...doc, courses };
}

/** The rule that takes out just the attempts that the text marks. If none does, they are left out. */
function withMarksFollowed(
  doc: Doc,
  codes: string[],
  own: readonly Pasted[],
  attempts: readonly Course[],
): Doc {
  const marked = own.filter(({ row, replacement }) => row.repeatMark || replacement);
  if (marked.length === 0) return doc;
  const outIds = new Set(
    marked
      .filter(({ replacement }) => !replacement || hasResult(replacement))
      .map(({ course }) => course.id),
  );
  const rivals = attempts.filter(takesPart);
  // Where every attempt carries the mark, it only says that the course was repeated.
  if (rivals.every(({ id }) => outIds.has(id)) && marked.every(({ replacement }) => !replacement))
    return putRepeat(doc, { codes, counts: 'latest' });
  for (const counts of ['latest', 'best'] as const) {
    const standings = standingsOf({ ...doc, courses: attempts, repeats: [{ codes, counts }] });
    const isAsMarked = (attempt: Course): boolean =>
      isLeftOut(attempt) ||
      standings.of(attempt) ===
        (outIds.has(attempt.id) && hasResult(attempt) ? 'replaced' : 'counts');
    if (attempts.every(isAsMarked)) return putRepeat(doc, { codes, counts });
  }
  const saysOnlyRepeated = marked.every(({ row }) => row.repeatMark === 'repeated');
  return saysOnlyRepeated ? putRepeat(doc, { codes, counts: 'latest' }) : withLeftOut(doc, outIds);
}

/** A year-long course is listed with no grade, and then with one. */
const isYearLong = (attempts: readonly Course[]): boolean =>
  attempts.every((attempt, at) =>
    at < attempts.length - 1 ? isInProgress(attempt) : hasResult(attempt),
  );

/** The student's answer comes first, then the record's rule, the text's, its printed GPA, and its marks. */
export function settleRepeats(
  before: Doc,
  unsettled: Doc,
  draft: PasteDraft,
  merged: ReadonlyMap<string, MergedCourse>,
): { doc: Doc; repeats: Map<string, Course[]> } {
  const pasted = pastedCourses(draft, merged);
  let doc = withLeftOut(
    unsettled,
    new Set(pasted.filter(({ row }) => row.isLeftOut).map(({ course }) => course.id)),
  );
  const pastedByCode = groupBy(pasted, ({ course }) => codeKey(course.code));
  const coursesByCode = groupBy(doc.courses, ({ code }) => codeKey(code));
  const oldestAttemptFirst = attemptSorter(doc);
  const repeats = new Map<string, Course[]>();

  for (const codes of codeGroups(pasted)) {
    const [code = ''] = codes;
    const own = codes.flatMap((each) => pastedByCode.get(codeKey(each)) ?? []);
    const attempts = oldestAttemptFirst(
      codes.flatMap((each) => coursesByCode.get(codeKey(each)) ?? []),
    );
    const stated = own.find(({ row }) => row.repeatRule)?.row;
    const isLinked = own.some(({ replacement }) => replacement);
    if (!stated && !isLinked && !needRule(attempts.filter((attempt) => !isWithdrawn(attempt))))
      continue;

    const answer = draft.choices.repeats.get(codeKey(code));
    const isTouched = own.some(({ isChanged }) => isChanged) && !draft.transcript.isOwnExport;
    const likely = isYearLong(attempts) ? 'latest' : draft.choices.repeatRule;
    const counts = answer ?? stated?.repeatRule ?? (isTouched ? likely : undefined);
    const earlierGrade = findGrade(rulesOf(doc.settings), stated?.earlierGrade ?? '')?.letter;
    if (!repeatOf(doc, code)) {
      doc = counts
        ? putRepeat(doc, { codes, counts, earlierGrade })
        : withMarksFollowed(doc, codes, own, attempts);
    } else if (counts && (answer || outgrowsFullYear(before, unsettled, code))) {
      doc = changeRepeat(doc, code, { counts });
    }
    repeats.set(codeKey(code), attempts);
  }
  return { doc, repeats };
}
