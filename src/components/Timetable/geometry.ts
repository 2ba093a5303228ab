/** The grid's lengths, in points. Its text is exempt from scaling: labels carry the same facts. */
const HOUR_HEIGHT = 66;
export const GUTTER = 35;
export const RIGHT_MARGIN = 2;

/** 22 points, which hold a code on two lines. */
export const MIN_BLOCK_MINUTES = 20;

/** A lane this wide holds either part of a code upright. */
export const LANE_WIDTH = 31;

export const heightOf = (minutes: number): number => (minutes * HOUR_HEIGHT) / 60;
