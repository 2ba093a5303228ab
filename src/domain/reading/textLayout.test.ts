import { rowsOf } from '../../../test/support/readRows';

/** Each row gets a code of its own, which is then left out of the result. */
const rowsUnder = (heading, ...rows) =>
  rowsOf([heading, ...rows.map((row, n) => `CS 10${n} ${row}`)].join('\n')).map((row) =>
    row.replace(/^CS 10\d\|/, ''),
  );

test.each([
  [
    'a campus that a header names',
    'Course Campus Title Credits Grade',
    ['Main Logic 3 A', 'Main Proofs 3 B'],
    ['Logic|3|A', 'Proofs|3|B'],
  ],
  [
    'not a word of one row',
    'Course Campus Title Credits Grade',
    ['Main Logic 3 A'],
    ['Main Logic|3|A'],
  ],
  [
    'a short word before four titles',
    '',
    ['Main Logic 3 A', 'Main Sets 3 B', 'Main Proofs 3 B', 'Main Maps 3 B'],
    ['Logic|3|A', 'Sets|3|B', 'Proofs|3|B', 'Maps|3|B'],
  ],
  [
    'not before three',
    '',
    ['Main Logic 3 A', 'Main Sets 3 B', 'Main Maps 3 B'],
    ['Main Logic|3|A', 'Main Sets|3|B', 'Main Maps|3|B'],
  ],
  [
    'nor a long one',
    '',
    ['Early Logic 3 A', 'Early Art 3 B', 'Early Law 3 B', 'Early Maps 3 B'],
    ['Early Logic|3|A', 'Early Art|3|B', 'Early Law|3|B', 'Early Maps|3|B'],
  ],
  [
    'a cell of its own, which one row lacks',
    '',
    ['Main  Formal Logic  3 A', 'Main  Number Theory  3 B', 'Proofs  3 B'],
    ['Formal Logic|3|A', 'Number Theory|3|B', 'Proofs|3|B'],
  ],
])('what comes before a title: %s', (_what, heading, rows, expected) => {
  expect(rowsUnder(heading, ...rows)).toEqual(expected);
});

test.each([
  [
    'a header names the figures',
    'Course Title Points Credits Grade',
    ['Logic 7.0 3.0 A', 'Sets 5.0 4.0 B'],
    ['Logic|3|A points 7.0', 'Sets|4|B points 5.0'],
  ],
  [
    'also after the grade',
    'Course Title Grade Avg Credits',
    ['Logic A 2.5 3.0', 'Sets B 3.5 4.0'],
    ['Logic|3|A', 'Sets|4|B'],
  ],
  [
    'one in another order is not believed',
    'Course Title Grade Credits',
    ['Logic 3 A', 'Sets 4 B'],
    ['Logic|3|A', 'Sets|4|B'],
  ],
  [
    'notes have the grade on either side',
    '',
    ['A 3', 'B 4', '2 C+', '1 D'],
    ['|3|A', '|4|B', '|2|C+', '|1|D'],
  ],
  [
    'but an I before the credits ends a title',
    '',
    ['Logic 3 A', 'Sets 4 B', 'Calculus I 2'],
    ['Logic|3|A', 'Sets|4|B', 'Calculus I|2|'],
  ],
  [
    'as does a letter with no points',
    '',
    ['Logic A 3.0 12.0', 'Sets B 4.0 12.0', 'Physics C 2.0'],
    ['Logic|3|A points 12.0', 'Sets|4|B points 12.0', 'Physics C|2|'],
  ],
  [
    'or a short word in capitals',
    '',
    ['Logic A 3', 'Sets B 4', 'Databases SQL 2'],
    ['Logic|3|A', 'Sets|4|B', 'Databases SQL|2|'],
  ],
  [
    'of two letters, the one after the credits is the grade',
    '',
    ['Physics A 3 B', 'Physics B 4 C'],
    ['Physics A|3|B', 'Physics B|4|C'],
  ],
  [
    'of two before them, the nearer',
    '',
    ['Physics A B 3', 'Physics B C 4'],
    ['Physics A|3|B', 'Physics B|4|C'],
  ],
  ['a column with no result is none', '', ['Logic A 3 I', 'Sets B 4 I'], ['Logic|3|A', 'Sets|4|B']],
  ['a registration has no grades', '', ['Logic B 3 Registered'], ['Logic B|3|']],
  [
    'a remark makes transfer credit of passes only',
    'The list below of all transfer credit on file',
    ['Logic 3 TR', 'Sets 4 B'],
    ['Logic|3|TR transfer', 'Sets|4|B'],
  ],
])('%s', (_rule, heading, rows, expected) => expect(rowsUnder(heading, ...rows)).toEqual(expected));

test.each([
  ['Logic 3.0 3.5\nNumber Theory 4.0 2.5', ['Logic||3|3.5', 'Number Theory||4|2.5']],
  ['Logic 3 A\nFee: 3 4\nTotal 3 12\nPage 1 2', ['Logic||3|A']],
  [
    'CS 101 3 A\nIndependent study 2.0\nField work 2 credits\nSee row 2',
    ['CS 101||3|A', 'unread', 'unread'],
  ],
  ['CS 101 3 A\nStill needed: CS 102', ['CS 101||3|A']],
  ['Code,Title,Credits,Grade\nCS 101,Logic,3,A\n,,3,B\n,,3,', ['CS 101|Logic|3|A', 'unread']],
  ['Form AB 123 4\nFall 2025\nCS 101 3 A', ['CS 101||3|A', 'unread']],
  [
    'CS 101 Chemistry 2 3.00 A\nCS 102 Logic 3.00 B\nCS 103 Physics 2 4.00',
    ['CS 101|Chemistry 2|3|A', 'CS 102|Logic|3|B', 'CS 103|Physics 2|4|'],
  ],
])('the lines that are courses in %j', (text, rows) => expect(rowsOf(text)).toEqual(rows));
