import type { Course } from '../../types/document';
import { coursesIn, semesterRanker } from '../document/lookups';
import { isPassing, isWithdrawn } from '../document/marks';
import { cumulativeTotalsAfter, semesterTotals, type Totals } from '../grades/totals';
import type { PrintedCredits } from '../reading/printedTotals';
import { type GradingRules, rulesOf } from '../scales/rules';
import { byId, groupBy, sumOf } from '../values/lists';
import { creditsShort, toHundredths, toThousandths } from '../values/numbers';
import type { Merge } from './merge';
import type { PasteDraft, PasteTerm } from './pasteDraft';

/** Sets our figures beside the printed ones. */

export interface Check {
  figure: 'Term GPA' | 'Cumulative GPA' | 'Credits';
  /** Undefined for the whole transcript. */
  term?: PasteTerm;
  /** "?" while something that belongs in the figure is unsettled. */
  ours: string;
  printed: string;
  matches: boolean;
}

/** The student has yet to say whether the earlier credits stood for the pasted terms. */
export const awaitsEarlierAnswer = ({ choices }: PasteDraft, { earlierOptions }: Merge): boolean =>
  earlierOptions.length > 0 &&
  choices.earlierThrough !== null &&
  !byId(earlierOptions, choices.earlierThrough);

export const isComplete = ({ courses }: PasteTerm, merge: Merge): boolean =>
  courses.every(({ id }) => merge.courses.get(id)?.course);

const gpaCheck = (printed: string, { gpa, gpaText }: Totals, isKnown: boolean) => ({
  printed,
  ours: isKnown ? gpaText : '?',
  matches: isKnown && gpa === toThousandths(Number(printed)),
});

/** Schools differ on which credits a total covers, so an unlabelled one may be any of these. */
function creditsOf(
  totals: Totals,
  courses: readonly Course[],
  rules: GradingRules,
  areEarned: boolean,
): number[] {
  const passed = courses.filter((course) => isPassing(course, rules));
  const earned = [totals.earned, sumOf(passed, ({ credits }) => credits)];
  if (areEarned) return earned;
  const withdrawn = sumOf(courses.filter(isWithdrawn), ({ credits }) => credits);
  const attempted = [totals.attempted, totals.attempted - withdrawn];
  const listed = sumOf(courses, ({ credits }) => credits);
  return [
    ...earned,
    ...attempted,
    ...attempted.map((credits) => credits + totals.inProgress),
    listed,
    totals.gradedHundredths / 100,
  ];
}

function creditsCheck(
  { credits }: PrintedCredits,
  candidates: readonly number[],
  isKnown: boolean,
) {
  const matches =
    isKnown && candidates.some((ours) => toHundredths(ours) === toHundredths(credits));
  return {
    figure: 'Credits' as const,
    printed: String(credits),
    ours: isKnown ? String(matches ? credits : candidates[0]) : '?',
    matches,
  };
}

const hasLetters = ({ courses }: PasteTerm, merge: Merge): boolean =>
  courses.some(({ id }) => merge.courses.get(id)?.course?.grade !== null);

/** A term with no grades prints a GPA of 0. */
export const termGpaChecks = (draft: PasteDraft, merge: Merge): Check[] =>
  draft.terms.flatMap((term) =>
    term.read.gpa && (Number(term.read.gpa) > 0 || hasLetters(term, merge))
      ? {
          figure: 'Term GPA',
          term,
          ...gpaCheck(
            term.read.gpa,
            semesterTotals(merge.doc, term.semester.id),
            isComplete(term, merge),
          ),
        }
      : [],
  );

/** The record as it stood after a term. */
function totalsAfter(
  { doc }: Merge,
  { semester }: PasteTerm,
): { totals: Totals; courses: Course[] } {
  const rankOf = semesterRanker(doc.semesters);
  const rank = rankOf({ semesterId: semester.id });
  return {
    totals: cumulativeTotalsAfter(doc, semester.id),
    courses: doc.courses.filter((course) => rankOf(course) <= rank),
  };
}

const isKnownUpTo = (draft: PasteDraft, merge: Merge, term: PasteTerm): boolean =>
  !awaitsEarlierAnswer(draft, merge) &&
  draft.terms
    .slice(0, draft.terms.indexOf(term) + 1)
    .every((earlier) => isComplete(earlier, merge));

function cumulativeCredits(merge: Merge, term: PasteTerm, areEarned: boolean): number[] {
  const { totals, courses } = totalsAfter(merge, term);
  const candidates = creditsOf(totals, courses, rulesOf(merge.doc.settings), areEarned);
  // Some totals leave transfer credit out, and some add it to the school's own.
  const { earnedCredits = 0, gradedCredits = 0 } = merge.doc.settings.earlier ?? {};
  const [earlier, typed] = [
    creditsShort(earnedCredits, gradedCredits),
    sumOf([...merge.heldTransfer.values()], ({ credits }) => credits),
  ];
  return [0, -earlier - typed].flatMap((change) => candidates.map((credits) => credits + change));
}

/** The cumulative GPA that covers every graded term, and the largest credit total. */
export function overallChecks(draft: PasteDraft, merge: Merge): Check[] {
  const { terms, transcript } = draft;
  const last = terms.at(-1);
  if (!last) return [];
  const lastGraded = terms.map((term) => hasLetters(term, merge)).lastIndexOf(true);
  const printed = [
    ...terms
      .slice(Math.max(0, lastGraded))
      .reverse()
      .map(({ read }) => read.cumulativeGpa),
    transcript.cumulativeGpa,
  ].find((gpa) => Number(gpa) > 0);
  const isKnown = isKnownUpTo(draft, merge, last);
  return [
    ...(printed
      ? [
          {
            figure: 'Cumulative GPA' as const,
            ...gpaCheck(printed, totalsAfter(merge, last).totals, isKnown),
          },
        ]
      : []),
    ...(transcript.credits
      ? [
          creditsCheck(
            transcript.credits,
            cumulativeCredits(merge, last, transcript.credits.areEarned),
            isKnown,
          ),
        ]
      : []),
  ];
}

/** Each term's in turn, and then the whole transcript's. */
export function checksOf(draft: PasteDraft, merge: Merge): Check[] {
  const termGpas = groupBy(termGpaChecks(draft, merge), ({ term }) => term);
  const { doc } = merge;
  const ofTerms = draft.terms.flatMap((term) => {
    const { credits, cumulativeGpa = '' } = term.read;
    const checks = termGpas.get(term) ?? [];
    if (credits) {
      const own = creditsOf(
        semesterTotals(doc, term.semester.id),
        coursesIn(doc.courses, term.semester.id),
        rulesOf(doc.settings),
        credits.areEarned,
      );
      const check = creditsCheck(credits, own, isComplete(term, merge));
      // A total with no label may be a running one.
      const running = check.matches
        ? check
        : creditsCheck(
            credits,
            cumulativeCredits(merge, term, credits.areEarned),
            isComplete(term, merge),
          );
      checks.push({ term, ...(running.matches ? running : check) });
    }
    if (Number(cumulativeGpa) > 0)
      checks.push({
        figure: 'Cumulative GPA',
        term,
        ...gpaCheck(
          cumulativeGpa,
          cumulativeTotalsAfter(doc, term.semester.id),
          isKnownUpTo(draft, merge, term),
        ),
      });
    return checks;
  });
  return [...ofTerms, ...overallChecks(draft, merge)];
}

export const countMismatches = (checks: readonly Check[]): number =>
  checks.filter(({ matches }) => !matches).length;

/** The student's own courses that are in a term's GPA though the text doesn't list them. */
export function unlistedCourses({ semester, courses, isNew }: PasteTerm, merge: Merge): Course[] {
  if (isNew) return [];
  const listed = new Set(courses.map(({ id }) => merge.courses.get(id)?.old?.id ?? id));
  return coursesIn(merge.doc.courses, semester.id).filter(
    ({ id, grade }) => grade !== null && !listed.has(id),
  );
}
