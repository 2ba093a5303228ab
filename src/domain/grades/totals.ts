import type { Category, Course, Doc, EarlierCredits, Semester } from '../../types/document';
import { coursesIn, oldestFirst } from '../document/lookups';
import { isInProgress } from '../document/marks';
import { earlierQualityUnits, qualityPointsOf } from '../scales/qualityPoints';
import { gpaText, gradeOf, roundGpa, rulesOf, type GradingRules } from '../scales/rules';
import { groupBy } from '../values/lists';
import { toHundredths } from '../values/numbers';
import { counted } from '../values/wording';
import { standingFinder, type Standing } from './retakes';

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

interface Sum {
  courses: readonly Course[];
  rules: GradingRules;
  standingOf: (course: Course) => Standing;
  /** Whether a course that is replaced or left out stays in this GPA. It never earns credit. */
  keepsReplaced?: boolean;
  earlier?: EarlierCredits;
}

function addUp({ courses, rules, standingOf, keepsReplaced, earlier }: Sum): Totals {
  let gradedHundredths = toHundredths(earlier?.gradedCredits ?? 0);
  let qualityUnits = earlier ? earlierQualityUnits(earlier) : 0;
  let earned = toHundredths(earlier?.earnedCredits ?? 0);
  let attempted = Math.max(gradedHundredths, earned);
  let inProgress = 0;
  for (const course of courses) {
    const credits = toHundredths(course.credits);
    if (isInProgress(course)) {
      inProgress += credits;
      continue;
    }
    attempted += credits;
    const standing = standingOf(course);
    const counts = standing === 'counts' || standing === 'awaitsRepeat';
    const grade = course.grade === null ? null : gradeOf(rules, course.grade);
    if (counts && (grade ? grade.earnsCredit : course.passed)) earned += credits;
    if (grade && (counts || keepsReplaced)) {
      gradedHundredths += credits;
      qualityUnits += grade.thousandths * credits;
    }
  }
  const gpa = gradedHundredths === 0 ? null : roundGpa(qualityUnits, gradedHundredths, rules);
  return {
    gradedHundredths,
    qualityUnits,
    gpa,
    gpaText: gpa === null ? NO_GPA : gpaText(gpa, rules),
    attempted: attempted / 100,
    earned: earned / 100,
    inProgress: inProgress / 100,
  };
}

/** The whole record, with earlier credits and without replaced attempts. */
const cumulativeSum = ({ courses, settings }: Doc): Sum => ({
  courses,
  rules: rulesOf(settings),
  standingOf: standingFinder(courses),
  earlier: settings.earlier,
});

const termSum = (whole: Sum, courses: readonly Course[]): Sum => ({
  ...whole,
  courses,
  keepsReplaced: whole.rules.replacedStaysInTerm,
  earlier: undefined,
});

export const cumulativeTotals = (doc: Doc): Totals => addUp(cumulativeSum(doc));

export const semesterTotals = (doc: Doc, semesterId: string): Totals =>
  addUp(termSum(cumulativeSum(doc), coursesIn(doc.courses, semesterId)));

/** Typed courses only: earlier credits have no GPA by category. */
export const categoryTotals = (doc: Doc, category: Category): Totals =>
  addUp({
    ...cumulativeSum(doc),
    courses: doc.courses.filter((course) => course.category === category),
    earlier: undefined,
  });

/** Gives each course's share of the record's earned credits. */
export function earnedCreditsFinder(doc: Doc): (course: Course) => number {
  const whole = cumulativeSum(doc);
  return (course) => addUp({ ...whole, courses: [course], earlier: undefined }).earned;
}

/** What a plan builds on: a course whose repeat is in progress is already taken as replaced. */
export function planningTotals(doc: Doc): Totals {
  const whole = cumulativeSum(doc);
  return addUp({
    ...whole,
    standingOf: (course) => (whole.standingOf(course) === 'counts' ? 'counts' : 'replaced'),
  });
}

interface SemesterWithTotals {
  semester: Semester;
  totals: Totals;
}

/** Every semester with its figures, oldest first. */
export function semestersWithTotals(doc: Doc): SemesterWithTotals[] {
  const whole = cumulativeSum(doc);
  const groups = groupBy(doc.courses, ({ semesterId }) => semesterId);
  return oldestFirst(doc.semesters).map((semester) => ({
    semester,
    totals: addUp(termSum(whole, groups.get(semester.id) ?? [])),
  }));
}

export const workingText = ({ qualityUnits, gradedHundredths }: Totals): string =>
  gradedHundredths === 0
    ? 'No graded credits yet'
    : `${counted(qualityPointsOf({ qualityUnits }), 'quality point')} ÷ ${counted(gradedHundredths / 100, 'graded credit')}`;
