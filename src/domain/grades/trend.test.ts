import * as fc from 'fast-check';
import { anyScaleChoice } from '../../../test/support/arbitraries';
import { degrees, termsDoc } from '../../../test/support/builders';
import { rulesOf, scaleTable, tableOf } from '../scales/rules';
import { cumulativeTotals } from './totals';
import { axisName, MAX_TREND_POINTS, trendAxis, trendPoints } from './trend';

test('the second line is the cumulative GPA as it stood, with a failed course in it until its repeat', () => {
  const { points } = trendPoints(termsDoc(['F:3@X A:3', 'B:3@X'], { X: 'latest' }));
  expect(points.map(({ term, cumulative }) => [term.text, cumulative.text])).toEqual([
    ['2.00', '2.00'],
    ['3.00', '3.50'],
  ]);
});

test('of very many semesters the latest are charted, and the last point is the cumulative GPA', () => {
  const { points, gradedSemesters } = trendPoints(degrees(3));
  expect([points.length, gradedSemesters, points.at(-1).name]).toEqual([
    MAX_TREND_POINTS,
    23,
    'Fall 2026',
  ]);
  expect(points.at(-1).cumulative.text).toBe(cumulativeTotals(degrees(3)).gpaText);
});

test('the axis has height and holds every point and tick', () => {
  fc.assert(
    fc.property(anyScaleChoice, fc.array(fc.nat(20_000), { minLength: 2 }), (choice, values) => {
      const rules = rulesOf(choice);
      const gpas = values.map((value) => Math.min(value, rules.maxThousandths));
      const { bottom, top, ticks } = trendAxis(gpas, rules);
      const [low, high] = rules.lowerIsBetter ? [top, bottom] : [bottom, top];
      expect(ticks.length).toBeLessThanOrEqual(6);
      expect(high - low).toBeGreaterThanOrEqual(1000);
      expect([...gpas, ...ticks].filter((value) => value < low || value > high)).toEqual([]);
    }),
  );
});

test('the last point counts a repeat that was passed in a later semester with no GPA', () => {
  const { points } = trendPoints(termsDoc(['F:3@X A:3', 'Pass:3@X'], { X: 'latest' }));
  expect(points.map(({ term, cumulative }) => [term.value, cumulative.value])).toEqual([
    [2000, 4000],
  ]);
});

test.each([
  [4000, [3200, 3900], 4000, [3000, 4000]],
  [4000, [3000, 3900], 4000, [2000, 3000, 4000]],
  [4000, [4000], 4000, [3000, 4000]],
  [4000, [0, 3900], 4000, [0, 1000, 2000, 3000, 4000]],
  [4500, [4400], 4500, [3000, 4000]],
  [4350, [4400], 4400, [3000, 4000]],
  [10_000, [5000, 9000], 10_000, [4000, 6000, 8000, 10_000]],
])(
  'out of %d, the axis for %j rises to %d with ticks at %j',
  (maxThousandths, gpas, top, ticks) => {
    expect(trendAxis(gpas, { maxThousandths })).toEqual({ bottom: ticks[0], top, ticks });
  },
);

test.each([
  [
    [1000, 1300],
    [1000, 2000],
  ],
  [
    [1700, 2000],
    [1000, 2000, 3000],
  ],
  [
    [2300, 5000],
    [1000, 2000, 3000, 4000, 5000],
  ],
])('where lower is better, the axis for %j runs down from 1.0 through %j', (gpas, ticks) => {
  const rules = rulesOf({ scale: 'own', ownScale: scaleTable('1 1, 4 4, 5 5', ['5']) });
  expect(trendAxis(gpas, rules)).toEqual({ top: 1000, bottom: ticks.at(-1), ticks });
});

test.each([
  [true, ['2.29', '2.71', '3.57']],
  [false, ['4.00', '3.57']],
])(
  'each of three attempts counts until the next, if a replaced one stays in its term: %p',
  (replacedStaysInTerm, line) => {
    const ownScale = { ...tableOf({ scale: '4.0' }), replacedStaysInTerm };
    const { points } = trendPoints(
      termsDoc(['F:3@X A:4', 'D:3@X', 'B:3@X'], { X: 'latest' }, { scale: 'own', ownScale }),
    );
    expect(points.map(({ cumulative }) => cumulative.text)).toEqual(line);
  },
);

test('beside an A, the second of F, D and B gives 2.50', () => {
  const { points } = trendPoints(termsDoc(['F:4@X A:4', 'D:4@X', 'B:4@X'], { X: 'latest' }));
  expect(points[1].cumulative.text).toBe('2.50');
});

test.each([
  ['Fall 2025', 'Fall\n’25'],
  ['Summer 2026', 'Sum\n’26'],
  ['Semester 3', 'Sem\n3'],
  ['2023-1', '2023-1'],
])('the axis names %s', (name, shown) => expect(axisName(name)).toBe(shown));
