import type { Course, Doc, Scale, Semester, Settings } from '../../types/document';
import { coursesIn, groupBy, oldestFirst } from '../document/lookups';
import { counted, hundredthsText, roundHalfUp } from '../document/numbers';
import { isGraded, type Outcome } from './outcome';
import { gradeOf } from './scales';

export interface Totals {
  /** Credits in the GPA, in halves. */
  gradedHalves: number;
  /** Quality points in twentieths: tenths of a point times half credits. */
  qualityUnits: number;
  // Plain credits, which are exact because a half is a binary fraction.
  attempted: number;
  earned: number;
  inProgress: number;
}

type Attempt = Outcome & Pick<Course, 'credits'>;

/** A retaken course stays in its own term's GPA and leaves the cumulative one. */
export function addUp(
  courses: readonly Attempt[],
  scale: Scale,
  span: 'term' | 'cumulative',
): Totals {
  const totals: Totals = {
    gradedHalves: 0,
    qualityUnits: 0,
    attempted: 0,
    earned: 0,
    inProgress: 0,
  };
  for (const course of courses) {
    const { credits, grade, passed, exclusion } = course;
    if (!isGraded(course) && !exclusion) {
      totals.inProgress += credits;
      continue;
    }
    totals.attempted += credits;
    const tenths = grade === null ? null : gradeOf(scale, grade).tenths;
    if (!exclusion && (tenths === null ? passed : tenths > 0)) totals.earned += credits;
    if (tenths !== null && (!exclusion || span === 'term')) {
      totals.gradedHalves += credits * 2;
      totals.qualityUnits += tenths * credits * 2;
    }
  }
  return totals;
}

export const cumulativeTotals = (doc: Doc): Totals =>
  addUp(doc.courses, doc.settings.scale, 'cumulative');

export const semesterTotals = (doc: Doc, semesterId: string): Totals =>
  addUp(coursesIn(doc.courses, semesterId), doc.settings.scale, 'term');

export interface SemesterWithTotals {
  semester: Semester;
  totals: Totals;
}

/** Every semester with its figures, oldest first. */
export function semestersWithTotals({
  semesters,
  courses,
  settings,
}: Pick<Doc, 'semesters' | 'courses'> & {
  settings: Pick<Settings, 'scale'>;
}): SemesterWithTotals[] {
  const groups = groupBy(courses, ({ semesterId }) => semesterId);
  return oldestFirst(semesters).map((semester) => ({
    semester,
    totals: addUp(groups.get(semester.id) ?? [], settings.scale, 'term'),
  }));
}

/** The GPA as displayed, in hundredths, or null with no graded credits. */
export const gpaHundredths = ({ qualityUnits, gradedHalves }: Totals): number | null =>
  gradedHalves === 0 ? null : roundHalfUp(qualityUnits * 10, gradedHalves);

export function gpaText(totals: Totals): string {
  const gpa = gpaHundredths(totals);
  return gpa === null ? '—' : hundredthsText(gpa);
}

export const workingText = ({ qualityUnits, gradedHalves }: Totals): string =>
  gradedHalves === 0
    ? 'No graded credits yet'
    : `${counted(qualityUnits / 20, 'quality point')} ÷ ${counted(gradedHalves / 2, 'graded credit')}`;
