import * as fc from 'fast-check';
import { anyScaleChoice } from '../../../test/support/arbitraries';
import { convertPoints, convertTarget, presetGrades } from './conversion';
import { rulesOf, scaleTable, tableOf } from './rules';
import { TEMPLATES } from './templates';

const own = (ownScale) => rulesOf({ scale: 'own', ownScale });
const SCALES = Object.fromEntries([
  ...['4.0', '4.3', '4.5'].map((scale) => [scale, rulesOf({ scale })]),
  ...TEMPLATES.map(({ name, grades }) => [name, own({ ...tableOf({ scale: '4.0' }), grades })]),
]);
const GERMAN = 'German 1.0 to 5.0';
const anyRules = fc.oneof(fc.constantFrom(...Object.values(SCALES)), anyScaleChoice.map(rulesOf));

function presets(from, to) {
  const decided = presetGrades(from, to);
  return from.grades.map((grade) => decided.get(grade));
}
const letters = (from, to) =>
  presets(from, to)
    .map(({ letter }) => letter)
    .join(' ');

test.each([
  ['4.0', '10-point', 'A A B+ B B B C P P P F'],
  ['4.0', 'Korean 4.5', 'A0 B+ B+ B0 C+ C+ C0 D+ D+ D0 F'],
  ['4.0', '7-point', 'HD D D C C P P PC PC PC N'],
  ['4.0', GERMAN, '1.0 1.3 1.7 2.0 2.3 2.7 3.0 3.3 3.7 4.0 5.0'],
  [GERMAN, '4.0', 'A A- B+ B B- C+ C C- D+ D F'],
  ['Korean 4.5', '4.0', 'A A B+ B C+ C D+ D F'],
  ['7-point', '4.0 with A+ and D−', 'A B+ B C+ C- F F'],
  ['7-point', '10-point', 'O A+ C P P F Ab'],
  ['10-point', '4.0 with A+ and D−', 'A+ A+ A B+ B C C- F F'],
])('the grades of %s are preset on %s to %s', (from, to, expected) => {
  expect(letters(SCALES[from], SCALES[to])).toBe(expected);
});

test("between any two scales on offer, presets follow the new table's order, and passes stay passes", () => {
  for (const from of Object.values(SCALES)) {
    for (const to of Object.values(SCALES)) {
      const grades = presets(from, to);
      const rows = grades.map((grade) => to.grades.indexOf(grade));
      expect(rows).toEqual([...rows].sort((a, b) => a - b));
      expect(grades.map((g) => g.earnsCredit)).toEqual(from.grades.map((g) => g.earnsCredit));
    }
  }
});

test('on any change that loses a letter, no grade is preset above one that was better', () => {
  const worth = ({ earnsCredit, thousandths }, { lowerIsBetter }) =>
    (earnsCredit ? 100_000 : 0) + (lowerIsBetter ? -thousandths : thousandths);
  fc.assert(
    fc.property(anyRules, anyRules, (from, to) => {
      fc.pre(from.grades.some(({ letter }) => !to.byLetter.has(letter)));
      const pairs = [...presetGrades(from, to)].map(([a, b]) => [worth(a, from), worth(b, to)]);
      expect(pairs).toHaveLength(from.grades.length);
      expect(pairs.filter((a) => pairs.some((b) => a[0] < b[0] && a[1] > b[1]))).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['moves far', 'A 4, D 1, F 0', 'HD 7, D 6, CR 5, P 4, F 0', 'HD P F'],
  ['was a fail and is a pass', 'A 4, D 1, E 0', 'A 5, B 4, E 1, F 0', 'A E F'],
])('a letter that %s is another grade', (_what, from, to, expected) => {
  expect(letters(own(scaleTable(from)), own(scaleTable(to)))).toBe(expected);
});

test('correcting two swapped points changes no letter', () => {
  const [wrong, right] = ['B- 3.3, B+ 2.7, F 0', 'B+ 3.3, B- 2.7, F 0'].map((text) =>
    own(scaleTable(text)),
  );
  expect(letters(wrong, right)).toBe('B- B+ F');
});

test.each(['1 1, 2 2, 4 4', '1 1, 2 2, 4 4, 5 5'])(
  'giving "%s" its failing 5 changes no letter, GPA or target',
  (text) => {
    const [from, to] = [own(scaleTable(text)), own(scaleTable('1 1, 2 2, 4 4, 5 5', ['5']))];
    expect(letters(from, to)).toMatch(/^1 2 4/);
    expect([convertPoints(1800, from, to), convertTarget(1.5, from, to)]).toEqual([1800, 1.5]);
  },
);

test.each([
  [3.5, '4.0', '4.5', 3.5],
  [4.4, '4.5', '4.0', 4],
  [3.5, '4.0', GERMAN, 1.5],
  [4, '4.5', GERMAN, 1.45],
  [2, GERMAN, '10-point', 7.5],
  [0.5, GERMAN, '4.0', 4],
  [1.7, GERMAN, GERMAN, 1.7],
])('a target of %d on %s is, on %s, %d', (target, from, to, expected) => {
  expect(convertTarget(target, SCALES[from], SCALES[to])).toBe(expected);
});
