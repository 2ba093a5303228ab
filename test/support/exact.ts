/** An independent account of the grading rules, in exact fractions, for property tests. */

// prettier-ignore
const COMMON = { A: '4.0', 'A-': '3.7', 'B+': '3.3', B: '3.0', 'B-': '2.7', 'C+': '2.3', C: '2.0', 'C-': '1.7', 'D+': '1.3', D: '1.0', F: '0' };

// prettier-ignore
const POINTS = {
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

/** Each letter's points and whether it earns credit. */
export const exactTable = ({ scale, ownScale }) =>
  scale === 'own'
    ? ownScale.grades
    : Object.entries(POINTS[scale]).map(([letter, points]) => ({
        letter,
        points: Number(points),
        earnsCredit: letter !== 'F',
      }));

/** As the school prints it, by long division. When rounding, a next digit of 5 or more goes up. */
export function printed([a, b], { scale, ownScale }) {
  const { decimals, rounding } = scale === 'own' ? ownScale : { decimals: 2, rounding: 'nearest' };
  const oneMore = (a * 10n ** BigInt(decimals + 1)) / b;
  const digits = String((oneMore + (rounding === 'nearest' ? 5n : 0n)) / 10n).padStart(
    decimals + 1,
    '0',
  );
  return `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/**
 * The courses that are in the cumulative GPA, those that earn credit, and those that continue. An
 * attempt that leaves the earlier credits is listed with its credits negated.
 */
export function exactCounting({ settings, semesters, courses, repeats = [] }) {
  const table = exactTable(settings);
  const rowOf = (c) => table.find(({ letter }) => letter === c.grade);
  const passes = (c) => Boolean(c.passed ?? rowOf(c)?.earnsCredit);
  const most = Math.max(...table.map(({ points }) => points));
  const earning = table.filter(({ earnsCredit }) => earnsCredit);
  const sign = earning.length > 0 && !earning.some(({ points }) => points === most) ? -1 : 1;
  const worth = (c) => [+passes(c), +(c.grade !== null), sign * (rowOf(c)?.points ?? 0)];
  const time = (c) => {
    const at = semesters.findIndex(({ id }) => id === c.semesterId);
    return [Date.parse(semesters[at].startDate), semesters[at].createdAt, at];
  };
  const sorted = (list, keyOf) =>
    [...list].sort(
      (a, b) =>
        keyOf(a)
          .map((part, n) => part - keyOf(b)[n])
          .find(Boolean) ?? 0,
    );
  const key = (code) => code.replace(/[\s-]/g, '').toUpperCase();
  const isRival = (c) => !c.exclusion && (c.grade ?? c.passed) !== null;

  const inGpa = new Set(courses.filter(isRival));
  const earns = new Set(courses.filter((c) => isRival(c) && passes(c)));
  const continuing = [];
  for (const { codes, counts, earlierGrade } of repeats.filter((r) => r.counts !== 'each')) {
    const attempts = sorted(
      courses.filter((c) => codes.map(key).includes(key(c.code))),
      (c) => [
        ...time(c),
        ...worth(c),
        c.credits,
        ['elective', 'gened', 'major'].indexOf(c.category),
      ],
    );
    const first = earlierGrade && {
      grade: earlierGrade,
      passed: null,
      credits: -attempts[0].credits,
    };
    const rivals = [first, ...attempts.filter(isRival)].filter(Boolean);
    const winner = { latest: rivals, best: sorted(rivals, worth), average: rivals.filter(passes) }[
      counts
    ].at(-1);
    for (const loser of rivals.filter((c) => c !== winner)) {
      const takeFrom = (set) => (loser === first ? set.add(loser) : set.delete(loser));
      if (passes(loser)) takeFrom(earns);
      if (counts !== 'average') takeFrom(inGpa);
    }
    const live = attempts.filter((c) => c.exclusion !== 'withdrawn');
    continuing.push(
      ...live.filter(
        (c) => (c.grade ?? c.passed) === null && c.semesterId !== live.at(-1).semesterId,
      ),
    );
  }
  return { inGpa: [...inGpa], earns: [...earns], continuing };
}

export function exactSums(courses, settings, earlier) {
  let credits = fraction(earlier?.gradedCredits ?? 0);
  let quality =
    earlier?.gpa === undefined
      ? fraction(earlier?.qualityPoints ?? 0)
      : times(fraction(earlier.gpa), credits);
  for (const c of courses.filter(({ grade }) => grade !== null)) {
    const { points } = exactTable(settings).find(({ letter }) => letter === c.grade);
    credits = plus(credits, fraction(c.credits));
    quality = plus(quality, times(fraction(c.credits), fraction(points)));
  }
  return { credits, quality };
}

export function exactGpa(courses, settings, earlier) {
  const { credits, quality } = exactSums(courses, settings, earlier);
  return credits[0] === 0n ? '—' : printed(over(quality, credits), settings);
}
