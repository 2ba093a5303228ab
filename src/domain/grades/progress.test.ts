import * as fc from 'fast-check';
import { anyDoc } from '../../../test/support/arbitraries';
import { doc, graded } from '../../../test/support/builders';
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
      const source = changeSettings(any, { earlier: undefined });
      const { earned, majorEarned, genEdEarned } = creditProgress(source);
      expect(majorEarned + genEdEarned + categoryTotals(source, 'elective').earned).toBeCloseTo(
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

test('earlier credits add to their category, and stay out of its GPA', () => {
  const earlier = {
    gpa: 2,
    gradedCredits: 30,
    earnedCredits: 30,
    majorCredits: 12,
    genEdCredits: 7.5,
  };
  const courses = [...graded('A:3 ?:4'), ...graded('B:2', { category: 'gened' })];
  const settings = { earlier, requiredMajorCredits: 60, requiredGenEdCredits: 24 };
  expect(creditProgress(doc({ settings, courses }))).toEqual({
    earned: 35,
    required: 120,
    inProgress: 4,
    majorEarned: 15,
    majorRequired: 60,
    genEdEarned: 9.5,
    genEdRequired: 24,
    majorGpa: '4.00',
    genEdGpa: '3.00',
    hasEarlierGpa: true,
  });
});

test.each([undefined, { gradedCredits: 0, earnedCredits: 30 }])(
  'earlier credits of %j have no GPA',
  (earlier) => {
    expect(creditProgress(doc({ settings: { earlier } })).hasEarlierGpa).toBe(false);
  },
);

test('minimums that add up to more than the total are the whole way', () => {
  const progress = { earned: 75, majorEarned: 50, genEdEarned: 25 };
  expect(
    wayToGraduation({ ...progress, required: 120, majorRequired: 100, genEdRequired: 50 }),
  ).toEqual({ toGo: 75, majorToGo: 50, genEdToGo: 25, percent: 50 });
});
