import type {
  Category,
  Course,
  Doc,
  EarlierCredits,
  Semester,
  Settings,
} from '../../types/document';
import { coursesIn, oldestFirst, semesterRanker } from '../document/lookups';
import { isInProgress, isPassing } from '../document/marks';
import { earlierQualityUnits, qualityPointsOf } from '../scales/qualityPoints';
import { gpaText, gradeOf, roundGpa, rulesOf, type GradingRules } from '../scales/rules';
import { groupBy } from '../values/lists';
import { toHundredths } from '../values/numbers';
import { counted } from '../values/wording';
import { standingsOf, type Standings } from './standing';

export const NO_GPA = '—';

export interface Totals {
  /** The credits in the GPA, in hundredths. */
  gradedHundredths: number;
  /** Quality points, as thousandths of a point times hundredths of a credit. */
  qualityUnits: number;
  /** The GPA as the school prints it, in thousandths, or null with no graded credits. */
  gpa: number | null;
  gpaText: string;
  attempted: number;
  earned: number;
  inProgress: number;
}

/** Credits in hundredths, and quality points in units. */
interface Tally {
  graded: number;
  units: number;
  attempted: number;
  earned: number;
}

const NOTHING: Tally = { graded: 0, units: 0, attempted: 0, earned: 0 };

function earlierAsTyped(earlier?: EarlierCredits): Tally {
  if (!earlier) return NOTHING;
  const [graded, earned] = [
    toHundredths(earlier.gradedCredits),
    toHundredths(earlier.earnedCredits),
  ];
  return {
    graded,
    earned,
    units: earlierQualityUnits(earlier),
    attempted: Math.max(graded, earned),
  };
}

/** The credits that attempts inside the earlier credits no longer earn, in hundredths. */
export function earlierCreditsLost(
  standings: Standings,
  rules: GradingRules,
  category?: Category,
): number {
  return standings.earlierAttempts
    .filter((attempt) => standings.of(attempt) !== 'counts' && isPassing(attempt, rules))
    .filter((attempt) => !category || attempt.category === category)
    .reduce((sum, { credits }) => sum + toHundredths(credits), 0);
}

function earlierAfterRepeats(settings: Settings, standings: Standings): Tally {
  const rules = rulesOf(settings);
  const tally = { ...earlierAsTyped(settings.earlier) };
  if (tally.graded === 0) return tally;
  tally.earned -= earlierCreditsLost(standings, rules);
  for (const attempt of standings.earlierAttempts) {
    if (attempt.grade === null || standings.of(attempt) !== 'replaced') continue;
    tally.graded -= toHundredths(attempt.credits);
    tally.units -= toHundredths(attempt.credits) * gradeOf(rules, attempt.grade).thousandths;
  }
  // A typed GPA is rounded, which can leave the rest just outside the scale.
  return {
    ...tally,
    units: Math.max(0, Math.min(tally.units, rules.maxThousandths * tally.graded)),
  };
}

interface Sum {
  courses: readonly Course[];
  rules: GradingRules;
  standings: Standings;
  /** Whether a course that is replaced or left out stays in this GPA. It never earns credit. */
  keepsReplaced?: boolean;
  start?: Tally;
}

function addUp({ courses, rules, standings, keepsReplaced, start = NOTHING }: Sum): Totals {
  let { graded, units, attempted, earned } = start;
  let inProgress = 0;
  for (const course of courses) {
    const credits = toHundredths(course.credits);
    const standing = standings.of(course);
    if (isInProgress(course)) {
      if (standing !== 'continues') inProgress += credits;
      continue;
    }
    attempted += credits;
    if (standing === 'counts' && isPassing(course, rules)) earned += credits;
    if (
      course.grade !== null &&
      (standing === 'counts' || standing === 'averaged' || keepsReplaced)
    ) {
      graded += credits;
      units += gradeOf(rules, course.grade).thousandths * credits;
    }
  }
  const gpa = graded === 0 ? null : roundGpa(units, graded, rules);
  return {
    gradedHundredths: graded,
    qualityUnits: units,
    gpa,
    gpaText: gpa === null ? NO_GPA : gpaText(gpa, rules),
    attempted: attempted / 100,
    earned: earned / 100,
    inProgress: inProgress / 100,
  };
}

const sumOver = (doc: Doc, courses: readonly Course[]): Sum => ({
  courses,
  rules: rulesOf(doc.settings),
  standings: standingsOf(doc),
});

const termTotals = (doc: Doc, courses: readonly Course[]): Totals =>
  addUp({ ...sumOver(doc, courses), keepsReplaced: rulesOf(doc.settings).replacedStaysInTerm });

const withEarlierCredits = (doc: Doc, courses: readonly Course[]): Totals =>
  addUp({ ...sumOver(doc, courses), start: earlierAfterRepeats(doc.settings, standingsOf(doc)) });

/** The whole record, with earlier credits and without replaced attempts. */
export const cumulativeTotals = (doc: Doc): Totals => withEarlierCredits(doc, doc.courses);

/**
 * As it stood at the end of a semester. An attempt counts until it is replaced, unless the school
 * takes replaced attempts out of their terms too.
 */
export function cumulativeTotalsAfter(doc: Doc, semesterId: string): Totals {
  const rankOf = semesterRanker(doc.semesters);
  const rank = rankOf({ semesterId });
  const courses = doc.courses.filter((course) => rankOf(course) <= rank);
  return withEarlierCredits(
    rulesOf(doc.settings).replacedStaysInTerm ? { ...doc, courses } : doc,
    courses,
  );
}

export const semesterTotals = (doc: Doc, semesterId: string): Totals =>
  termTotals(doc, coursesIn(doc.courses, semesterId));

/** Like a semester's: the GPA is as it was typed, and a replaced attempt earns nothing. */
export function earlierTotals(doc: Doc): Totals {
  const { earned } = earlierAfterRepeats(doc.settings, standingsOf(doc));
  return addUp({ ...sumOver(doc, []), start: { ...earlierAsTyped(doc.settings.earlier), earned } });
}

/** Typed courses only: earlier credits have no GPA by category. */
export const categoryTotals = (doc: Doc, category: Category): Totals =>
  addUp(
    sumOver(
      doc,
      doc.courses.filter((course) => course.category === category),
    ),
  );

/** A course's share of the record's earned credits. */
export const earnedCreditsOf = (doc: Doc, course: Course): number =>
  addUp(sumOver(doc, [course])).earned;

interface SemesterWithTotals {
  semester: Semester;
  totals: Totals;
}

/** Every semester with its figures, oldest first. */
export function semestersWithTotals(doc: Doc): SemesterWithTotals[] {
  const groups = groupBy(doc.courses, ({ semesterId }) => semesterId);
  return oldestFirst(doc.semesters).map((semester) => ({
    semester,
    totals: termTotals(doc, groups.get(semester.id) ?? []),
  }));
}

export const workingText = ({ qualityUnits, gradedHundredths }: Totals): string =>
  gradedHundredths === 0
    ? 'No graded credits yet'
    : `${counted(qualityPointsOf({ qualityUnits }), 'quality point')} ÷ ${counted(gradedHundredths / 100, 'graded credit')}`;
