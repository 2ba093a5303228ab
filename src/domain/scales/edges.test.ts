import { convertTarget, keepsMeaning, presetGrades } from './conversion';
import { gradeOf, isLowerBetter, rulesOf, scaleTable } from './rules';
import { bestFirst, usualPoints } from './templates';

const own = (text, fails) => rulesOf({ scale: 'own', ownScale: scaleTable(text, fails) });
const PLAIN = own('A 4, B 3, D 1, F 0');

test('a target stays as it is on a larger scale', () => {
  expect(convertTarget(3.5, PLAIN, own('O 10, F 0'))).toBe(3.5);
});

test.each([
  ['A', PLAIN, own('A0 4, F 0'), true],
  ['A0', own('A0 4, F 0'), PLAIN, true],
  ['B', PLAIN, own('A 4, F 0'), false],
  ['D', PLAIN, own('A 4, B 3, D 1, F 0', ['D']), true],
  ['B', PLAIN, own('A 4, B 1.4, F 0'), true],
  ['B', PLAIN, own('A 4, B 1.399, F 0'), false],
  ['B', own('A 1, B 2, F 5', ['F']), own('A 1, B 4, F 5', ['F']), false],
])('whether %s keeps its meaning (%#)', (letter, from, to, keeps) => {
  expect(keepsMeaning(gradeOf(from, letter), from, to)).toBe(keeps);
});

test('a grade is not held to where one of equal points went', () => {
  const from = own('A 4, X 3, B 3, F 0');
  const presets = presetGrades(from, own('A 4, Y 3, B 2, F 0'));
  expect(presets.get(gradeOf(from, 'X')).letter).toBe('Y');
  const raised = presetGrades(from, own('A 4, B 3.5, Y 3, F 0'));
  expect(raised.get(gradeOf(from, 'X')).letter).toBe('Y');
});

test('a table with no pass is not taken for one where lower is better', () => {
  expect(isLowerBetter(scaleTable('E 1, F 0', ['E']).grades)).toBe(false);
});

test.each([
  ['B-', 'B 3, F 0', 2.7],
  ['B-', 'B 2, F 5', 2.3],
  ['B+', 'B 3, F 0', undefined],
  ['C+', 'A 4, B+ 3, B 3, C 2, F 0', undefined],
  ['D-', 'A 4, B 3, D 0.3', undefined],
])('%s in "%s" usually has %p points', (letter, table, points) => {
  expect(usualPoints(letter, scaleTable(table, ['F']).grades)).toBe(points);
});

test('a plus goes before its equal, wherever it was typed', () => {
  const sorted = (text) => bestFirst(scaleTable(text).grades).map(({ letter }) => letter);
  expect(['A 4, A+ 4', 'A+ 4, A 4'].map(sorted)).toEqual([
    ['A+', 'A'],
    ['A+', 'A'],
  ]);
  expect(sorted('B+ 4, A+ 4')).toEqual(['B+', 'A+']);
});
