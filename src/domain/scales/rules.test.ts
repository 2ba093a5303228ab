import {
  exampleGpaText,
  findGrade,
  pointsText,
  rulesOf,
  scaleTable,
  shareOfBest,
  targetStepsOf,
} from './rules';

const FOUR = rulesOf({ scale: '4.0' });

test.each([
  ['B+', 3300],
  ['b+', 3300],
  ['A+', undefined],
])('on the 4.0 scale, %s has %p thousandths', (letter, thousandths) => {
  expect(findGrade(FOUR, letter)?.thousandths).toBe(thousandths);
});

test("a grade's share of the best is from 0 to 1, also where no grade has points", () => {
  const pointless = rulesOf({ scale: 'own', ownScale: scaleTable('P 0, F 0') });
  expect(['A', 'B', 'F'].map((letter) => shareOfBest(findGrade(FOUR, letter), FOUR))).toEqual([
    1, 0.75, 0,
  ]);
  expect(shareOfBest(findGrade(pointless, 'P'), pointless)).toBe(0);
});

test('where lower is better, the order, the shares and the example start from the fewest points', () => {
  const rules = rulesOf({ scale: 'own', ownScale: scaleTable('5 5, 4 4, 2 2, 1 1', ['5']) });
  expect(rules.grades.map((grade) => [grade.letter, shareOfBest(grade, rules)])).toEqual([
    ['1', 1],
    ['2', 0.75],
    ['4', 0.25],
    ['5', 0],
  ]);
  expect([rules, FOUR].map(exampleGpaText)).toEqual(['e.g. 1.5', 'e.g. 3.5']);
});

test('a target has two decimals, or three where the school prints three', () => {
  expect([1, 2, 3].map((decimals) => targetStepsOf({ decimals }))).toEqual([100, 100, 1000]);
});

test('points have as many decimals as they need, and at least one', () => {
  expect([0, 4000, 3700, 3667].map(pointsText)).toEqual(['0.0', '4.0', '3.7', '3.667']);
});
