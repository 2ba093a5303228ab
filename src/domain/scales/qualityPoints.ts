/** Quality points are summed in units: thousandths of a point times hundredths of a credit. */
import type { EarlierCredits } from '../../types/document';
import { toHundredths, toThousandths } from '../values/numbers';

const UNITS_PER_QUALITY_POINT = 100_000;

export const qualityPointsOf = ({ qualityUnits }: { qualityUnits: number }): number =>
  qualityUnits / UNITS_PER_QUALITY_POINT;

export const earlierQualityUnits = ({
  gpa,
  qualityPoints,
  gradedCredits,
}: EarlierCredits): number =>
  gpa === undefined
    ? Math.round((qualityPoints ?? 0) * UNITS_PER_QUALITY_POINT)
    : toThousandths(gpa) * toHundredths(gradedCredits);
