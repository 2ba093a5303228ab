import * as fc from 'fast-check';
import { anyDoc } from '../../../test/support/arbitraries';
import { changeSettings } from '../document/edits';
import { creditProgress, minimumsWarning, percentOf, wayToGraduation } from './progress';
import { categoryTotals } from './totals';

test.each([
  [0, 120, 0],
  [111, 120, 92],
  [119.5, 120, 99],
  [120, 120, 100],
  [130, 120, 100],
])('%p of %p credits is %p%%', (earned, required, percent) => {
  expect(percentOf(earned, required)).toBe(percent);
});

test('major, general education and elective credits make up the total', () => {
  fc.assert(
    fc.property(anyDoc, (any) => {
      const doc = changeSettings(any, { earlier: undefined });
      const { earned, majorEarned, genEdEarned } = creditProgress(doc);
      expect(majorEarned + genEdEarned + categoryTotals(doc, 'elective').earned).toBeCloseTo(
        earned,
      );
    }),
  );
});

test.each([
  ['120', '80', '40', null],
  ['120', '', '', null],
  ['', '80', '', null],
  ['120', '80', '40.5', 'The minimums add up to 120.5, which is more than the total.'],
])('a total of %p with minimums of %p and %p warns %p', (total, major, genEd, warning) => {
  expect(minimumsWarning(total, major, genEd)).toBe(warning);
});

test.each([
  [111, 54, 24, { toGo: 26, percent: 78 }],
  [130, 54, 21, { toGo: 29, percent: 75 }],
  [100, 80, 21, { toGo: 20, percent: 83 }],
  [120, 80, 24, { toGo: 0, percent: 100 }],
])(
  '%d of 120 credits, with %d of 80 major and %d of 24 general, leaves %j',
  (earned, majorEarned, genEdEarned, way) => {
    expect(
      wayToGraduation({
        earned,
        majorEarned,
        genEdEarned,
        required: 120,
        majorRequired: 80,
        genEdRequired: 24,
      }),
    ).toMatchObject(way);
  },
);

test('100% means that the total and both minimums are met', () => {
  fc.assert(
    fc.property(anyDoc, fc.nat(3), (any, credits) => {
      const p = creditProgress(
        changeSettings(any, {
          requiredCredits: credits + 1,
          requiredMajorCredits: credits || null,
          requiredGenEdCredits: null,
        }),
      );
      expect(wayToGraduation(p).percent === 100).toBe(
        p.earned >= p.required && p.majorEarned >= credits,
      );
    }),
  );
});
