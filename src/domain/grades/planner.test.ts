import * as fc from 'fast-check';
import { anyTranscript } from '../../../test/support/arbitraries';
import { graded } from '../../../test/support/builders';
import {
  atLeast,
  exactSums,
  fraction,
  over,
  plus,
  POINTS,
  times,
} from '../../../test/support/exact';
import { hundredthsText } from '../document/numbers';
import { defaultPlannedCredits, planFor } from './planner';
import { addUp } from './totals';

const sumOf = (marks, scale = '4.0') => addUp(graded(marks), scale, 'cumulative');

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
  const plan = planFor(sumOf(marks, scale), scale, target, planned);
  expect(
    plan.verdict === 'needed' ? `${hundredthsText(plan.points)} ${plan.letter}` : plan.verdict,
  ).toBe(expected);
});

test('a figure that rounds onto a letter or the target is qualified', () => {
  expect(planFor(sumOf('A-:12 A-:3 A:0.5 B+:0.5'), '4.0', 3.7, 15)).toMatchObject({
    points: 370,
    justOver: true,
  });
  expect(planFor(sumOf('C:3'), '4.0', 2.85, 3)).toMatchObject({ points: 370, justOver: false });
  expect(planFor(sumOf('B:12 B:12 B:5 B-:1'), '4.0', 3.5, 30)).toMatchObject({
    best: 350,
    justUnder: true,
  });
  expect(planFor(sumOf('B:12 B:12 B:6'), '4.0', 3.9, 30)).toMatchObject({
    best: 350,
    justUnder: false,
  });
});

test('planned credits default to those still required, or those in progress if more', () => {
  expect(defaultPlannedCredits(sumOf('A:12 ?:3'), 120)).toBe(108);
  expect(defaultPlannedCredits(sumOf('A:12 ?:9'), 15)).toBe(9);
  expect(defaultPlannedCredits(sumOf('A:12'), 10)).toBe(0);
});

test('the letter shown reaches the target and the next one down does not', () => {
  fc.assert(
    fc.property(
      anyTranscript,
      fc.nat(400),
      fc.integer({ min: 1, max: 400 }),
      ([scale, courses], hundredths, halves) => {
        const [target, planned] = [hundredths / 100, halves / 2];
        const { credits, quality } = exactSums(
          courses.filter((c) => !c.exclusion),
          scale,
        );
        const reaches = (letter) =>
          atLeast(
            over(
              plus(quality, times(fraction(POINTS[scale][letter]), fraction(planned))),
              plus(credits, fraction(planned)),
            ),
            fraction(target),
          );
        const lowest = Object.keys(POINTS[scale]).findLast(reaches);
        const plan = planFor(addUp(courses, scale, 'cumulative'), scale, target, planned);
        expect(plan.letter ?? plan.verdict).toBe(
          lowest === 'F' ? 'secured' : (lowest ?? 'unreachable'),
        );
      },
    ),
    { numRuns: 1000 },
  );
});
