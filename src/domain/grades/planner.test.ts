import * as fc from 'fast-check';
import { anyDoc } from '../../../test/support/arbitraries';
import { doc, graded, termsDoc } from '../../../test/support/builders';
import {
  atLeast,
  exactCounting,
  exactSums,
  exactTable,
  fraction,
  over,
  plus,
  printed,
  times,
} from '../../../test/support/exact';
import { FIRST_YEAR } from '../../../test/support/firstYear';
import { rulesOf } from '../scales/rules';
import { idOf } from '../values/lists';
import { coursesAwaitingRepeat, defaultPlannedCredits, planFor, planningTotals } from './planner';
import { cumulativeTotals } from './totals';

const sumOf = (marks, scale = '4.0') =>
  planningTotals(doc({ settings: { scale }, courses: graded(marks) }));
const FOUR = rulesOf({ scale: '4.0' });

test.each([
  ['4.0', 'B:12 B:12 B:6', 3.5, 30, '4.00 A'],
  ['4.0', 'B:12 B:12 B:6', 3.9, 30, 'unreachable'],
  ['4.0', 'B:12 B:12 B:6', 1.5, 30, 'secured'],
  ['4.0', 'B:12 B:12 B:6', 1.51, 30, '0.02 D'],
  ['4.0', 'B-:6 C-:6', 3.1, 12, '4.00 A'],
  ['4.0', 'C:3', 2.85, 3, '3.70 A-'],
  ['4.0', 'C:3', 3.2, 36, '3.30 B+'],
  ['4.0', 'A-:12 A-:3 A:0.5 B+:0.5', 3.7, 15, '3.70 A'],
  ['4.5', 'B:12 B:12', 3.5, 12, '4.50 A+'],
  ['4.3', 'B:12 B:12', 3.5, 12, 'unreachable'],
  ['4.0', '', 3.3, 15, '3.30 B+'],
  ['4.0', 'B:12 B:12 B:5 B-:1', 3.5, 30, 'unreachable'],
])('on %s with "%s", %d over %d credits: %s', (scale, marks, target, planned, expected) => {
  const plan = planFor(sumOf(marks, scale), rulesOf({ scale }), target, planned);
  expect(plan.verdict === 'needed' ? `${plan.points} ${plan.letter}` : plan.verdict).toBe(expected);
});

test('a figure that rounds onto a letter or the target is qualified', () => {
  expect(planFor(sumOf('A-:12 A-:3 A:0.5 B+:0.5'), FOUR, 3.7, 15)).toMatchObject({
    points: '3.70',
    justOver: true,
  });
  expect(planFor(sumOf('C:3'), FOUR, 2.85, 3)).toMatchObject({ points: '3.70', justOver: false });
  expect(planFor(sumOf(''), FOUR, 3.5, 3)).toMatchObject({ points: '3.50', justOver: false });
  expect(planFor(sumOf('B:12 B:12 B:5 B-:1'), FOUR, 3.5, 30)).toMatchObject({
    best: '3.50',
    justUnder: true,
  });
  expect(planFor(sumOf('B:12 B:12 B:6'), FOUR, 3.9, 30)).toMatchObject({
    best: '3.50',
    justUnder: false,
  });
});

test('3.41 over 62 earlier credits needs 3.85 over 16 for 3.5', () => {
  const junior = doc({
    settings: { earlier: { gpa: 3.41, gradedCredits: 62, earnedCredits: 62 } },
  });
  expect(planFor(planningTotals(junior), FOUR, 3.5, 16)).toMatchObject({
    points: '3.85',
    letter: 'A',
  });
});

test('a course whose repeat is in progress is left out, and of two equal grades the later is named', () => {
  expect(coursesAwaitingRepeat(FIRST_YEAR).map(idOf)).toEqual(['c1']);
  // (3.6 × 43.75 − 103.3) ÷ 13.5 is 4.01; over 15 credits it is 3.973.
  const plan = planFor(planningTotals(FIRST_YEAR), rulesOf(FIRST_YEAR.settings), 3.6, 15);
  expect(plan).toMatchObject({ points: '3.973', letter: 'A' });
});

test('planned credits default to those still required, or those in progress if more', () => {
  expect(defaultPlannedCredits(sumOf('A:12 ?:3'), 120)).toBe(108);
  expect(defaultPlannedCredits(sumOf('A:12 ?:9'), 15)).toBe(9);
  expect(defaultPlannedCredits(sumOf('A:12'), 10)).toBe(0);
});

test('under any rules, the letter shown reaches the target and the next one down does not', () => {
  fc.assert(
    fc.property(
      anyDoc,
      fc.nat(100),
      fc.integer({ min: 1, max: 20_000 }),
      (any, percent, hundredths) => {
        const { settings } = any;
        const rules = rulesOf(settings);
        const [target, planned] = [
          Math.floor((rules.maxThousandths * percent) / 1000) / 100,
          hundredths / 100,
        ];
        const counting = exactCounting(any).inGpa;
        const { credits, quality } = exactSums(counting, settings, settings.earlier);
        const gpaWith = (points) =>
          over(
            plus(quality, times(fraction(points), fraction(planned))),
            plus(credits, fraction(planned)),
          );
        const reaches = (points) => atLeast(gpaWith(points), fraction(target));
        const enough = exactTable(settings).filter(({ points }) => reaches(points));
        const lowest = enough.findLast(({ points }) =>
          enough.every((other) => other.points >= points),
        );
        const plan = planFor(cumulativeTotals(any), rules, target, planned);
        expect(plan.letter ?? plan.verdict).toBe(
          reaches(0) ? 'secured' : (lowest?.letter ?? 'unreachable'),
        );
        if (plan.best)
          expect(plan.best).toBe(printed(gpaWith(rules.maxThousandths / 1000), settings));
      },
    ),
    { numRuns: 1000 },
  );
});

test('a failed pass/fail course whose repeat is in progress has no grade to leave out', () => {
  expect(coursesAwaitingRepeat(termsDoc(['Fail:3@X', '?:3@X'], { X: 'latest' }))).toEqual([]);
});
