import type { Course, Scale } from '../types/document';
import { counted, hundredthsText, roundHalfUp } from './numbers';
import { isGraded, type Outcome } from './outcome';
import { stepOf } from './scales';

export interface Tally {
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
export function tally(
  courses: readonly Attempt[],
  scale: Scale,
  span: 'term' | 'cumulative',
): Tally {
  const sum: Tally = { gradedHalves: 0, qualityUnits: 0, attempted: 0, earned: 0, inProgress: 0 };
  for (const course of courses) {
    const { credits, grade, passed, exclusion } = course;
    if (!isGraded(course) && !exclusion) {
      sum.inProgress += credits;
      continue;
    }
    sum.attempted += credits;
    const tenths = grade === null ? null : stepOf(scale, grade).tenths;
    if (!exclusion && (tenths === null ? passed : tenths > 0)) sum.earned += credits;
    if (tenths !== null && (!exclusion || span === 'term')) {
      sum.gradedHalves += credits * 2;
      sum.qualityUnits += tenths * credits * 2;
    }
  }
  return sum;
}

/** The GPA as displayed, in hundredths, or null with no graded credits. */
export const gpaHundredths = ({ qualityUnits, gradedHalves }: Tally): number | null =>
  gradedHalves === 0 ? null : roundHalfUp(qualityUnits * 10, gradedHalves);

export function gpaText(sum: Tally): string {
  const gpa = gpaHundredths(sum);
  return gpa === null ? '—' : hundredthsText(gpa);
}

export const workingText = ({ qualityUnits, gradedHalves }: Tally): string =>
  gradedHalves === 0
    ? 'No graded credits yet'
    : `${counted(qualityUnits / 20, 'quality point')} ÷ ${counted(gradedHalves / 2, 'graded credit')}`;
