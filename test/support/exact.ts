/** An independent account of the grading rules, in exact fractions, for property tests. */

// prettier-ignore
const COMMON = { A: '4.0', 'A-': '3.7', 'B+': '3.3', B: '3.0', 'B-': '2.7', 'C+': '2.3', C: '2.0', 'C-': '1.7', 'D+': '1.3', D: '1.0', F: '0' };

// prettier-ignore
export const POINTS = {
  '4.0': COMMON,
  '4.3': { 'A+': '4.3', ...COMMON },
  '4.5': { 'A+': '4.5', A: '4.0', 'B+': '3.5', B: '3.0', 'C+': '2.5', C: '2.0', 'D+': '1.5', D: '1.0', F: '0' },
};

export function fraction(decimal) {
  const [whole, part = ''] = String(decimal).split('.');
  return [BigInt(whole + part), 10n ** BigInt(part.length)];
}
export const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];
export const times = ([a, b], [c, d]) => [a * c, b * d];
export const over = (x, [c, d]) => times(x, [d, c]);
export const atLeast = ([a, b], [c, d]) => a * d >= c * b;

/** Two decimals by long division; a third digit of 5 or more rounds up. */
export function twoPlaces([a, b]) {
  const digits = String(((a * 1000n) / b + 5n) / 10n).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function exactSums(courses, scale) {
  return courses
    .filter((c) => c.grade !== null)
    .reduce(
      ({ credits, quality }, c) => ({
        credits: plus(credits, fraction(c.credits)),
        quality: plus(quality, times(fraction(c.credits), fraction(POINTS[scale][c.grade]))),
      }),
      { credits: fraction(0), quality: fraction(0) },
    );
}
