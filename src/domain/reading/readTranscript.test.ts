import { read, rowsOf } from '../../../test/support/readRows';
import { scaleTable } from '../scales/rules';
import { linesOf } from './lines';

test.each([
  [
    '\ufeff"a",b,c\r\nd,e,f\rg,h,i',
    [
      ['a', 'b', 'c'],
      ['d', 'e', 'f'],
      ['g', 'h', 'i'],
    ],
  ],
  [
    'a,"b,c\nd,e,f\ng,h,i',
    [
      ['a', 'b,c'],
      ['d', 'e', 'f'],
      ['g', 'h', 'i'],
    ],
  ],
  [
    'a,"b\nc",d\ne,f,g\nh,i,j\nk,l,m',
    [
      ['a', 'b c', 'd'],
      ['e', 'f', 'g'],
      ['h', 'i', 'j'],
      ['k', 'l', 'm'],
    ],
  ],
  ['a 3,5 b 2,5', [undefined]],
  ['a,b', [undefined]],
  ['a,b,c\nd', [undefined, undefined]],
  ['"a"\t"b|c"', [['a', 'b|c']]],
  ['a|b', [['a', 'b']]],
])('the cells of %j', (text, cells) =>
  expect(linesOf(text, () => false).map((line) => line.cells)).toEqual(cells),
);

test.each([
  [
    'CS 101 Logic 3 A 4.0\nCS 102 Proofs 2 B 3.0',
    ['CS 101|Logic|3|A value 4.0', 'CS 102|Proofs|2|B value 3.0'],
  ],
  [
    'CS 101 Logic 4.0 A 12.0 3.0\nCS 102 Proofs 3.0 B 6.0 2.0',
    ['CS 101|Logic|3|A points 12.0 value 4.0', 'CS 102|Proofs|2|B points 6.0 value 3.0'],
  ],
  ['CS 101 Logic 4.0 4.0 A\nCS 102 Proofs 3.0 3.0 B', ['CS 101|Logic|4|A', 'CS 102|Proofs|3|B']],
  [
    'Fall 2025\nCS 101 Logic 1 4 A\nCS 102 Proofs 4 1 C\nTerm GPA 2.40',
    ['CS 101|Logic|1|A', 'CS 102|Proofs|4|C'],
  ],
  ['CS 101 Logic 1 4 A\nCS 102 Proofs 4 1 C', ['CS 101|Logic 1|4|A', 'CS 102|Proofs 4|1|C']],
  ['CS 101 Logic 3.0 12 A\nCS 102 Proofs 2.0 17 C', ['CS 101|Logic|3|A', 'CS 102|Proofs|2|C']],
  ['CS 101 Logic 60 A\nCS 102 Proofs 60 C', ['CS 101|Logic|60|A', 'CS 102|Proofs|60|C']],
  [
    'Code,Credits,Grade,Points\nCS 101,3,Q,7\nCS 102,2,Q,7',
    ['CS 101||3|Q value 7', 'CS 102||2|Q value 7'],
  ],
  [
    'Code,Credits,Grade,Points\nCS 101,3,Q,21\nCS 102,2,Q,14',
    ['CS 101||3|Q points 21', 'CS 102||2|Q points 14'],
  ],
  [
    'Code,Credits,Grade,Points\nCS 101,3,Q,21\nCS 102,3,Q,21',
    ['CS 101||3|Q points 21', 'CS 102||3|Q points 21'],
  ],
  [
    'Code,Credits,Grade,Points\nCS 101,3,Q,0\nCS 102,2,Q,0',
    ['CS 101||3|Q points 0', 'CS 102||2|Q points 0'],
  ],
  ['Code,Credits,Mark\nCS 101,3,85', ['CS 101||3|85']],
  ['CS 101 Logic 85 3\nCS 102 Proofs 70 4', ['CS 101|Logic|3|85', 'CS 102|Proofs|4|70']],
  [
    'CS 101 Logic 3.0 3.0 3.5\nCS 102 Proofs 4.0 4.0 2.5',
    ['CS 101|Logic|3|3.5', 'CS 102|Proofs|4|2.5'],
  ],
])('the figures of %j', (text, rows) => expect(rowsOf(text)).toEqual(rows));

test("a number is the grade if it is in the student's table", () => {
  const german = { scale: 'own', ownScale: scaleTable('1.3 1.3, 2.7 2.7, 5.0 5', ['5.0']) };
  expect(rowsOf('CS 101 Logic 1.3 6\nCS 102 Proofs 2.7 9', german)).toEqual([
    'CS 101|Logic|6|1.3',
    'CS 102|Proofs|9|2.7',
  ]);
});

test.each([
  [
    'CS 101 3 (F)\nCS 102 3 D*\nCS 103 3 A',
    ['CS 101||3|F replaced', 'CS 102||3|D replaced', 'CS 103||3|A'],
  ],
  [
    'Code,Credits,Grade,Note\nCS 101,3,F,Excl\nCS 102,3,D,R\nCS 103,3,,R',
    ['CS 101||3|F replaced', 'CS 102||3|D repeated', 'CS 103||3|'],
  ],
  ['Note,Code,Credits,Grade\nR,CS 101,3,F', ['CS 101||3|F']],
  ['CS 101 3 F\nCS 102 3 D\nExcluded by a repeat', ['CS 101||3|F', 'CS 102||3|D replaced']],
  ['CS 101 3 F\nTerm GPA 0.00\nExcluded by a repeat', ['CS 101||3|F']],
  ['CS 101 3 F\nFall 2025\nExcluded by a repeat', ['CS 101||3|F']],
])('the repeat marks of %j', (text, rows) => expect(rowsOf(text)).toEqual(rows));

test.each([
  ['Transfer credit\nCS 101 3 TR\nFall 2025\nCS 102 3 A', ['CS 101||3|TR transfer', 'CS 102||3|A']],
  [
    'Transfer credit\nFall 2024 Old Town College\nCS 101 3 A\nFall 2025\nCS 102 3 A',
    ['CS 101||3|A transfer', 'CS 102||3|A'],
  ],
  [
    'Transfer credit\nFall 2024\nCS 101 3 A\nInstitution credit\nFall 2025\nCS 102 3 A',
    ['CS 101||3|A transfer', 'CS 102||3|A'],
  ],
  [
    'Fall 2025\nTransfer credit\nCS 101 3 A\nTotal 3.0\nCS 102 3 A',
    ['CS 101||3|A transfer', 'CS 102||3|A'],
  ],
  [
    'Transfer credit\nCS 101 3 A\nTotal 3.0\nCS 102 3 A\nFall 2025',
    ['CS 101||3|A transfer', 'CS 102||3|A transfer'],
  ],
  ['Fall 2025\nTransfer credit\nTotal 3.0\nCS 101 3 A', ['CS 101||3|A transfer']],
  [
    'Fall 2025\nTransfer credit\nCourse Title Credits\nCS 101 3\nCourse Title Credits\nCS 102 3\nCourse Title Credits Grade\nCS 103 3 A',
    ['CS 101||3| transfer', 'CS 102||3| transfer', 'CS 103||3|A'],
  ],
  [
    'Transfer credit\nCS 101 3 TR\nCourses in progress\nCS 102 3',
    ['CS 101||3|TR transfer', 'CS 102||3|'],
  ],
  [
    'Fall 2024\nCourses in progress\nCS 101 Logic B 3\nFall 2025\nCS 102 Proofs B 3',
    ['CS 101|Logic B|3|', 'CS 102|Proofs|3|B'],
  ],
  [
    'Fall 2025\nCS 101 Proofs B 3\nSpring 2026 courses in progress\nCS 102 Logic B 3',
    ['CS 101|Proofs|3|B', 'CS 102|Logic B|3|'],
  ],
])('the sections of %j', (text, rows) => expect(rowsOf(text)).toEqual(rows));

test.each([
  [
    'CS 101 Logic 3 A\nCS 102 Proofs 3 B\nCS 103 Programming in C 3',
    ['CS 101|Logic|3|A', 'CS 102|Proofs|3|B', 'CS 103|Programming in C|3|'],
  ],
  [
    'CS 101 Logic A 3\nCS 102 Proofs B 3\nCS 103 Calculus I 3',
    ['CS 101|Logic|3|A', 'CS 102|Proofs|3|B', 'CS 103|Calculus I|3|'],
  ],
  ['CS 101 Logic 3 CR A\nCS 102 Proofs 4 CR B', ['CS 101|Logic|3|A', 'CS 102|Proofs|4|B']],
  ['CS 101 Logic 3 CR\nCS 102 Proofs 4 B', ['CS 101|Logic|3|CR', 'CS 102|Proofs|4|B']],
  ['CS 101 Logic 3 credits A\nCS 102 Proofs 4 B', ['CS 101|Logic|3|A', 'CS 102|Proofs|4|B']],
  ['CS\n101\nLogic\n3\nA', ['CS 101|Logic|3|A']],
  ['CS 101 Logic 3 A\nand a note\nCS 102 3 B', ['CS 101|Logic|3|A', 'CS 102||3|B']],
  ['CS 101 Logic\nPage 1 of 2\n3.0 A', ['CS 101|Logic|3|A']],
  ['Code,Credits,Grade\nCS 101 - Logic,3,A\nCS 102,,B', ['CS 101|Logic|3|A', 'CS 102|||B']],
  [
    'CS 101 3 A\nCS 101 3 A\nCS 101 3 B\nCS 102 3 AU',
    ['CS 101||3|A', 'CS 101||3|B', 'listedTwice', 'audit'],
  ],
])('the rows of %j', (text, rows) => expect(rowsOf(text)).toEqual(rows));

test.each([
  [
    'Year,Term,Code,Credits,Grade\n2025.0,1,CS 101,3,A\n2,1,CS 102,3,A\n2024,Fall 2025,CS 103,3,A',
    ['Semester 1 2025', 'Year 2 Semester 1', 'Fall 2025'],
  ],
  ['Term,Code,Credits,Grade\nSem. 1,CS 101,3,A\nsem 1,CS 102,3,A', ['Sem. 1']],
  [
    'Term,Code,Credits,Grade,Start date,End date\nA,CS 101,3,A,2025-09-01,2025-09-01\nA,CS 102,3,A,2025-09-02,2025-09-01',
    ['A 2025-09-01', 'A'],
  ],
  [
    'Fall 2025, CS 101 3 A\nCS 102 3 A Spring 2026\nCS 103 The Fall 2024 Crisis 3 A',
    ['Fall 2025', 'Spring 2026'],
  ],
])('the terms of %j', (text, names) => {
  expect(
    read(text).terms.map(({ name, startDate }) => [name, startDate].filter(Boolean).join(' ')),
  ).toEqual(names);
});

test.each([
  ['48024 Logic 6 A\n48025 Proofs 6 B', ['48024|Logic|6|A', '48025|Proofs|6|B']],
  ['18CS51 Logic 3 A\n18CS52 Proofs 3 B', ['18CS51|Logic|3|A', '18CS52|Proofs|3|B']],
  ['CS 1 Logic 3 A\nCS 2 Proofs 3 B', ['CS 1|Logic|3|A', 'CS 2|Proofs|3|B']],
  ['Calculus 1 3.0 A\nCS 2 3.0 B', ['Calculus 1||3|A', 'CS 2||3|B']],
  [
    'CS 101 3 A\nCS 102 3 A\nCS 1 Rome 476 3 B',
    ['CS 101||3|A', 'CS 102||3|A', 'CS 1|Rome 476|3|B'],
  ],
  [
    'Logic CS 101 3 A\nProofs CS 102 3 A\nEurope 476 HIST 103 3 B',
    ['CS 101|Logic|3|A', 'CS 102|Proofs|3|A', 'HIST 103|Europe 476|3|B'],
  ],
  ['CS 101 3 A\nCS 102 3 A\nMath 103 3 B', ['CS 101||3|A', 'CS 102||3|A', 'MATH 103||3|B']],
  [
    'CS 101 3 A CS 102 3 B CS 103 3 C\nCS 104 3 D CS 105 3 F',
    ['CS 101||3|A', 'CS 102||3|B', 'CS 103||3|C', 'CS 104||3|D', 'CS 105||3|F'],
  ],
])('the codes of %j', (text, rows) => expect(rowsOf(text)).toEqual(rows));

test.each([
  ['CS 101 3\nand a note', ['CS 101||3|']],
  [
    'CS 101 Logic 2\nand Proofs 3 A\nCS 102 Sets 3 B',
    ['CS 101|Logic 2 and Proofs|3|A', 'CS 102|Sets|3|B'],
  ],
  ['CS 101 Logic 3 A\n2025\nCS 102 Proofs 3 B', ['CS 101|Logic|3|A', 'CS 102|Proofs|3|B']],
  ['Old Town College\nFall 2025\nCS 101 Logic\nOld Town College\n3 A', ['CS 101|Logic|3|A']],
  ['CS 101 Logic\nand\nother\nsuch\n3 A', ['CS 101|Logic and other such|3|A']],
  ['CS 101 3 A\nCS 102 B then a note', ['CS 101||3|A', 'unread']],
])('the lines that carry on in %j', (text, rows) => expect(rowsOf(text)).toEqual(rows));

test("a table can state a repeat's rule, its earlier grade, and earlier credits with no grades", () => {
  const header = 'Semester,Code,Credits,Grade,Credits earned,Repeat rule,Earlier grade';
  const { courses, earlier } = read(
    `${header}\nEarlier credits,,0,,12,,\nFall 2025,CS 101,3,A,3,Best,C−`,
  );
  expect(courses).toMatchObject([{ repeatRule: 'best', earlierGrade: 'C-' }]);
  expect(earlier).toEqual({ gradedCredits: 0, earnedCredits: 12 });
});

test("a word is a grade if the student's scale has it", () => {
  const own = { scale: 'own', ownScale: scaleTable('Good 4, Poor 0') };
  expect(rowsOf('CS 101 Logic 3 Good', own)).toEqual(['CS 101|Logic|3|GOOD']);
});
