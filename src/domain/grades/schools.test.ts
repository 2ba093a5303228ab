import { termsDoc } from '../../../test/support/builders';
import { FIRST_YEAR } from '../../../test/support/firstYear';
import { checkDoc } from '../document/checks';
import { scaleTable, tableOf } from '../scales/rules';
import { missingUsualGrades, TEMPLATES } from '../scales/templates';
import { creditProgress } from './progress';
import { draftOfScale, rowsOf, scaleFrom, withBlankRow, withRowChanged } from './scaleDraft';
import { cumulativeTotals, semestersWithTotals } from './totals';

// Each is a source, a table, its options, the semesters, their GPAs, the cumulative GPA and credits
// earned. Of the courses marked "@X", the best counts. Those with an address print these figures.
// prettier-ignore
const SCHOOLS = [
  ['http://www.ncstatecollege.edu/academics/gradepoint.htm', 'A 4, A- 3.67, B+ 3.33, B 3, B- 2.67, C+ 2.33, C 2, C- 1.67, D 1, F 0', {}, ['B+:3 A:3 C:3 C-:4 B:5', 'A-:3 C+:3 B-:4 D:4 B+:4'], ['2.76', '2.56'], '2.66', 36],
  ['https://deploy.abcdocz.com/doc/211567/how-to-use-this-guide', 'A+ 4.33, A 4, A- 3.67, B+ 3.33, B 3, B- 2.67, C+ 2.33, C 2, C- 1.67, D 1, F 0', {'replacedStaysInTerm': false}, ['A:3 A+:3 B-:3 C:4 F:3@X', 'C:3 B+:3@X'], ['3.15', '2.67'], '3.00', 19],
  ['https://www.jcu.edu.au/students/exams-and-results/grade-point-average-gpa', 'HD 7, D 6, C 5, P 4, PC 3, N 1.5, WF 0', {'rounding': 'down'}, ['C:6 P:3'], ['4.66'], '4.66', 9],
  ['https://academics.umw.edu/registrar/?p=5426', 'A 4, A- 3.7, B+ 3.3, B 3, B- 2.7, C+ 2.3, C 2, C- 1.7, D+ 1.3, D 1, F 0', {'rounding': 'down'}, ['A:3 B-:3 D:3 F:4'], ['1.77'], '1.77', 9],
  ['made up: a fail worth points', 'HD 7, D 6, C 5, P 4, PC 3, N 1.5, WF 0', {}, ['HD:12.5 N:12.5'], ['4.25'], '4.25', 12.5],
  ['made up: d minus and a plus', 'A+ 4, A 4, A- 3.7, B+ 3.3, B 3, B- 2.7, C+ 2.3, C 2, C- 1.7, D+ 1.3, D 1, D- 0.7, F 0', {'decimals': 3, 'rounding': 'down'}, ['A+:4 D-:3 B+:4'], ['2.845'], '2.845', 11],
  ['made up: ten points where p is a grade', 'O 10, A+ 9, A 8, B+ 7, B 6, C 5, P 4, F 0, Ab 0', {}, ['O:4 P:3 Ab:2 A+:20'], ['8.00'], '8.00', 27],
  ['made up: three quarter credit', 'A+ 4, A 4, A- 3.7, B+ 3.3, B 3, B- 2.7, C+ 2.3, C 2, C- 1.7, D+ 1.3, D 1, D- 0.7, F 0', {}, ['B:0.5 B+:0.5 B+:0.5 B+:0.5 C-:0.75'], ['2.81'], '2.81', 2.75],
  ['made up: best attempt counts', 'A+ 4.3, A0 4, A- 3.7, B+ 3.3, B0 3, B- 2.7, C+ 2.3, C0 2, C- 1.7, D+ 1.3, D0 1, D- 0.7, F 0', {}, ['B0:3@X', 'D0:3@X'], ['3.00', '1.00'], '3.00', 3],
  ['made up: earlier credits', 'A 4, A- 3.7, B+ 3.3, B 3, B- 2.7, C+ 2.3, C 2, C- 1.7, D+ 1.3, D 1, F 0', {'earlier': {'gradedCredits': 60, 'gpa': 3.2, 'earnedCredits': 66}}, ['A:3 B:3'], ['3.50'], '3.23', 72],
  ['made up: transfer block', 'A 4, A- 3.7, B+ 3.3, B 3, B- 2.7, C+ 2.3, C 2, C- 1.7, D+ 1.3, D 1, F 0', {'earlier': {'gradedCredits': 0, 'earnedCredits': 43}}, ['B:3'], ['3.00'], '3.00', 46],
];

test.each(SCHOOLS)(
  '%s',
  (_source, table, { earlier, ...options }, terms, termGpas, gpa, earned) => {
    const ownScale = { ...scaleTable(table, ['N']), ...options };
    const { value } = checkDoc(termsDoc(terms, { X: 'best' }, { scale: 'own', ownScale, earlier }));
    expect(semestersWithTotals(value).map(({ totals }) => totals.gpaText)).toEqual(termGpas);
    expect(cumulativeTotals(value)).toMatchObject({ gpaText: gpa, earned });
  },
);

test("a first-year's document has the figures of their transcript", () => {
  expect(cumulativeTotals(FIRST_YEAR)).toMatchObject({
    gpaText: '3.097',
    earned: 42.25,
    attempted: 42.25,
  });
  expect(creditProgress(FIRST_YEAR)).toMatchObject({ majorEarned: 12, genEdEarned: 21 });
});

test('every template is a valid scale', () => {
  for (const { grades } of TEMPLATES) {
    expect(
      scaleFrom({ ...draftOfScale(scaleTable('A 1, F 0')), rows: rowsOf(grades) }).value.grades,
    ).toEqual(grades);
  }
});

test.each([
  ['4.0', ['A+ 4', 'D- 0.7']],
  ['4.3', ['D- 0.7']],
  ['4.5', ['A- 3.7', 'B- 2.7', 'C- 1.7', 'D- 0.7']],
])('the %s scale is offered %p', (scale, offered) => {
  expect(
    missingUsualGrades(tableOf({ scale }).grades).map((g) => `${g.letter} ${g.points}`),
  ).toEqual(offered);
});

test('a typed letter brings the points that its table suggests, and a plus goes before its equal', () => {
  const draft = draftOfScale(scaleTable('A 4, B+ 3.33, B 3, B- 2.67, D 1, F 0'));
  const add = (rows, letter) => withRowChanged(withBlankRow(rows), rows.length, { letter });
  const { grades } = scaleFrom({ ...draft, rows: add(add(draft.rows, 'D−'), 'A+') }).value;
  expect(grades).toEqual(scaleTable('A+ 4, A 4, B+ 3.33, B 3, B- 2.67, D 1, D- 0.67, F 0').grades);
});

test.each([
  ['A 4, a 3', { 'grades.1': 'a is listed twice.' }],
  ['A 4', { grades: 'A scale needs from 2 to 40 grades.' }],
  ['A 0, F 0', { grades: 'At least one grade must have points.' }],
  ['A 4, F x', { 'grades.1.points': 'Points must be from 0 to 20, with up to three decimals.' }],
  ['A 4, w 0', { 'grades.1.letter': 'W is kept for a withdrawn course.' }],
  ['A 4, FAILS 0', { 'grades.1.letter': 'A grade is 1 to 4 characters.' }],
])('the table "%s" is refused', (text, errors) => {
  const draft = {
    ...draftOfScale(tableOf({ scale: '4.0' })),
    rows: rowsOf(scaleTable(text).grades),
  };
  expect(scaleFrom(draft).problem).toEqual(errors);
});
