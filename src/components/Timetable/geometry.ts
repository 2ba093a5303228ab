/** The grid's lengths, in points. Its text is exempt from scaling: labels carry the same facts. */
const HOUR_HEIGHT = 66;
export const GUTTER = 40;
export const RIGHT_MARGIN = 4;

/** 22 points, so that even the shortest class shows its code. */
export const MIN_BLOCK_MINUTES = 20;

export const heightOf = (minutes: number): number => (minutes * HOUR_HEIGHT) / 60;
