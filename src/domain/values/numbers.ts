/** Rounds a fraction of non-negative whole numbers to a whole number; a half goes up. */
export const roundHalfUp = (numerator: number, denominator: number): number =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

/** Sums of credits are kept in hundredths and of points in thousandths, so that they stay exact. */
export const toHundredths = (credits: number): number => Math.round(credits * 100);

export const toThousandths = (points: number): number => Math.round(points * 1000);

/** How many credits are still missing, or 0. */
export const creditsShort = (required: number, earned: number): number =>
  Math.max(0, toHundredths(required) - toHundredths(earned)) / 100;

/**
 * Reads a typed number, with a point or a comma. Blank is null and anything else is NaN, which the
 * schema refuses. A comma takes two digits at most, because "1,000" may mean a thousand.
 */
export function readNumber(typed: string): number | null {
  const text = typed.trim();
  if (text === '') return null;
  return /^\d*(\.\d*|,\d{0,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Grade points never reach a thousand, so here a comma is always the decimal mark. */
export const readPoints = (typed: string): number | null => readNumber(typed.replace(',', '.'));

export const numberText = (value: number | null | undefined): string => String(value ?? '');
