import { transcriptOf } from '../../../test/support/readTerms';
import { rulesOf } from '../scales/rules';
import { readTranscript, transcriptProblem } from './readTranscript';

const RULES = rulesOf({ scale: '4.0' });
const NUMBERS = "numbers that your scale doesn't have";
const read = (text) => readTranscript(text, RULES, '2027-01-06', new Map());

test.each([
  [[['Fall', 'X 3 85, Y 3, Z 3 W']], 'out of 100'],
  [
    [
      ['Fall', 'X 3 85'],
      ['transfer', 'Y 3 A, Z 3 B'],
    ],
    'out of 100',
  ],
  [[['Fall', 'X 3 20']], NUMBERS],
  [[['Fall', 'X 3 9', { gpa: '0.00' }]], NUMBERS],
  [[['Fall', 'X 3 9', { gpa: '9.00' }]], null],
  [[['Fall', 'X 3 9 27, Y 3 8']], null],
  [[['Fall', 'X 3', { gpa: '3.00' }]], 'no grades were found'],
  [[['Fall', 'X 3', { gpa: '0.00' }]], null],
])('the problem with %j is %s', (terms, problem) => {
  expect(transcriptProblem(transcriptOf(terms), RULES)).toEqual(
    problem && expect.stringContaining(problem),
  );
});

test('1,000 courses are read whatever stands between them, and one more is refused', () => {
  const text = `Fall 2025\n${'CS 101 3 A\n'.repeat(1000)}`;
  expect([read(text).ok, read(`${text}CS 102 3 A`).ok]).toEqual([true, false]);
});

test('the example is the fullest row', () => {
  const { example } = read('Code,Title,Credits,Grade\nCS 101,Logic,3,\nCS 102,Sets,4,B').value;
  expect(example.map(({ text, role }) => `${role} ${text}`)).toEqual([
    'code CS 102',
    'title Sets',
    'credits 4',
    'grade B',
  ]);
});

test('a transfer total adds only what its rows leave out', () => {
  const { courses } = read('Transfer Credit\nCS 100 Logic 3.00 TR\nTransfer Totals: 7.00').value;
  expect(courses.map(({ credits }) => Number(credits))).toEqual([3, 4]);
});
