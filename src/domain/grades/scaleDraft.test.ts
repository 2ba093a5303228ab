import { scaleTable } from '../scales/rules';
import { bestFirst, missingUsualGrades, TEMPLATES, usualPoints } from '../scales/templates';
import {
  draftOfScale,
  gradesOfRows,
  rowsOf,
  scaleFrom,
  withBlankRow,
  withRowChanged,
} from './scaleDraft';

const grades = (text) => scaleTable(text).grades;
const listed = (list) => list.map(({ letter, points }) => `${letter} ${points}`).join(', ');
const PLAIN = scaleTable('A 4, B 3, F 0');

test.each([
  ['C+', 'A 4, B 3, C 2', 2.3],
  ['c-', 'A 4, B 3, C 2', 1.7],
  ['C+', 'A 4, B+ 3.5, B 3, B- 2.67, C 2', 2.5],
  ['C-', 'A 4, B+ 3.5, B 3, B- 2.67, C 2', 1.67],
  ['A-', 'A0 4, B0 3', 3.7],
  ['A+', 'A 4, B 3', 4],
  ['D-', 'B 3, D 0.2', undefined],
  ['C+', 'A 8, B+ 7, B 6, C 5', undefined],
  ['A+', 'O 10, A 8, B+ 7, B 6', 9],
  ['B+', 'A 1, B 2, C 3', 1.7],
  ['B-', 'A 1, B 2, C 3', 2.3],
  ['A+', 'A 1, B 2, C 3', 1],
  ['C+', 'A 4, B 3', undefined],
  ['A-', 'A 4, C 2', undefined],
  ['AB+', 'A 4, B 3', undefined],
  ['B++', 'A 4, B 3', undefined],
])('%s beside "%s" usually has %p points', (letter, table, points) => {
  expect(usualPoints(letter, grades(table))).toBe(points);
});

test('the grades on offer are the pluses and minuses that the table lacks', () => {
  expect(missingUsualGrades(grades('A 4, B+ 3.3, B 3, F 0'))).toEqual(
    grades('A+ 4, A- 3.7, B- 2.7'),
  );
});

test.each(['A 4, A+ 4, B 3, F 0', 'F 0, A 4, B 3, A+ 4', 'A+ 4, F 0, B 3, A 4'])(
  '"%s" is put best first, a plus before its equal',
  (table) => {
    expect(listed(bestFirst(grades(table)))).toBe('A+ 4, A 4, B 3, F 0');
  },
);

test.each([
  ['10-point', ''],
  ['7-point', ''],
  ['5-point', 'D- 0.5'],
  ['German 1.0 to 5.0', ''],
])('the %s template is offered "%s"', (name, offered) => {
  expect(listed(missingUsualGrades(TEMPLATES.find((t) => t.name === name).grades))).toBe(offered);
});

test('a letter that earns no credit is offered no plus or minus', () => {
  const table = scaleTable('A 4, B 3, D 1, F 0', ['D']);
  expect(listed(missingUsualGrades(table.grades))).toBe('A+ 4, A- 3.7, B+ 3.3, B- 2.7');
});

test('where lower is better, the fewest points come first', () => {
  expect(listed(bestFirst(scaleTable('F 5, A 1, B 2, A+ 1', ['F']).grades))).toBe(
    'A+ 1, A 1, B 2, F 5',
  );
});

test('a letter brings its usual points to a row that has none', () => {
  const rows = withBlankRow(rowsOf(PLAIN.grades));
  const changed = (key, changes) => listed(withRowChanged(rows, key, changes));
  expect(changed(3, { letter: 'B−' })).toBe('A 4, B 3, F 0, B− 2.7');
  expect(changed(3, { letter: 'P' })).toBe('A 4, B 3, F 0, P ');
  expect(changed(3, { points: '2' })).toBe('A 4, B 3, F 0,  2');
  expect(changed(2, { letter: 'B-' })).toBe('A 4, B 3, B- 0,  ');
});

test('a new grade earns credit and is saved in its place, with the options', () => {
  const draft = { ...draftOfScale(PLAIN), decimals: 3, rounding: 'down' };
  const rows = withRowChanged(withBlankRow(draft.rows), 3, { letter: 'C', points: '1,667' });
  expect(scaleFrom({ ...draft, rows }).value).toEqual({
    ...scaleTable('A 4, B 3, C 1.667, F 0'),
    decimals: 3,
    rounding: 'down',
  });
});

test('untouched grades keep their order', () => {
  const table = scaleTable('F 0, A 4, A+ 4');
  expect(scaleFrom(draftOfScale(table)).value).toEqual(table);
});

test.each([
  [rowsOf(grades('P 0, F 0')), ['grades']],
  [
    [...rowsOf(PLAIN.grades), { key: 3, letter: 'C', points: '', earnsCredit: true }],
    ['grades.3.points'],
  ],
])('a scale or a grade without points is refused', (rows, wrong) => {
  expect(Object.keys(scaleFrom({ ...draftOfScale(PLAIN), rows }).problem)).toEqual(wrong);
});

test.each([
  [3, [{ letter: 'WF' }, { points: '0' }], { points: 0, earnsCredit: false }],
  [3, [{ letter: 'E' }, { points: '0' }, { points: '0.5' }], { points: 0.5, earnsCredit: true }],
  [3, [{ points: '0' }, { earnsCredit: true }, { letter: 'S' }], { points: 0, earnsCredit: true }],
  [3, [{ letter: 'B+' }, { letter: 'B' }, { letter: 'B-' }], { points: 2.7, earnsCredit: true }],
  [3, [{ points: '3.5' }, { letter: 'B+' }], { points: 3.5, earnsCredit: true }],
  [2, [{ points: '1.5' }], { letter: 'F', earnsCredit: false }],
])('what is not chosen for a row follows what is: row %p after %j is %j', (key, changes, grade) => {
  const rows = changes.reduce(
    (old, change) => withRowChanged(old, key, change),
    withBlankRow(rowsOf(PLAIN.grades)),
  );
  expect(gradesOfRows(rows)[key]).toMatchObject(grade);
});
