/** Rounds a fraction of non-negative whole numbers to a whole number; a half goes up. */
export const roundHalfUp = (numerator: number, denominator: number): number =>
  Math.floor((2 * numerator + denominator) / (2 * denominator));

export const hundredthsText = (hundredths: number): string =>
  `${Math.floor(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;

/**
 * Reads a typed number, with a point or a comma. Blank is null and anything else is NaN, which the
 * schema refuses. A comma takes two digits at most, because "1,000" may mean a thousand.
 */
export function readNumber(typed: string): number | null {
  const text = typed.trim();
  if (text === '') return null;
  return /^\d*(\.\d*|,\d{0,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

export const numberText = (value: number | null): string => (value === null ? '' : String(value));

export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count} ${count === 1 ? noun : plural}`;
