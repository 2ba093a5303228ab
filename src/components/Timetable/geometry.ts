/** The grid's lengths, in points. Its text is exempt from scaling: labels carry the same facts. */
import type { Times } from '../../domain/timetable/timeText';

export const GUTTER = 34;
export const RIGHT_MARGIN = 2;
/** Above the first hour and below the last, for their labels. */
export const END_MARGIN = 8;

/** At the least hour height, this holds a code on one line. */
export const MIN_BLOCK_MINUTES = 22;

/** A lane this wide holds either part of a code upright. */
export const LANE_WIDTH = 32;

/** The least keeps three lines of text in a 50-minute class. */
const MIN_HOUR_HEIGHT = 50;
const MAX_HOUR_HEIGHT = 96;

/** The height of an hour at which these hours fill the space, as far as they stay readable. */
export function hourHeightToFit({ startMinutes, endMinutes }: Times, height: number): number {
  const exact = ((height - 2 * END_MARGIN) * 60) / (endMinutes - startMinutes);
  return Math.max(MIN_HOUR_HEIGHT, Math.min(MAX_HOUR_HEIGHT, Math.floor(exact)));
}

/** The least height in which these hours show without scrolling. */
export const heightToShow = ({ startMinutes, endMinutes }: Times): number =>
  heightOf(endMinutes - startMinutes, MIN_HOUR_HEIGHT) + 2 * END_MARGIN;

export const heightOf = (minutes: number, hourHeight: number): number =>
  (minutes * hourHeight) / 60;
