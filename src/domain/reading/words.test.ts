import { rulesOf, scaleTable } from '../scales/rules';
import { bothReadingsOf, dateReaderFor } from './cellDates';
import { codeAt, withoutSection, withTwoWordSubject } from './codes';
import { headerOf, isTableHeader } from './columnNames';
import { looseCourse, namesOf } from './courseOfRow';
import { bareGrade, isAudit, isPassWord, printedGrade, printedMark } from './marks';
import { termHeadingIn, yearHeadingOf } from './termHeadings';
import { decimalsIn, numberInCell, wordsOfCell } from './words';

const FOUR = rulesOf({ scale: '4.0' });
const lineWords = (text) => text.split('\t').flatMap(wordsOfCell);

test.each([
  ['3,5 .75 (12) 12345 1.123456', [3.5, 0.75, 12, undefined, undefined]],
  ['GPA:3.48 4cr 3credit 2units', [undefined, 3.48, 4, undefined, 3, undefined, 2, undefined]],
  ['3, • 4): 3(1 x3', [3, 4, undefined, undefined]],
])('the numbers in "%s"', (cell, values) =>
  expect(wordsOfCell(cell).map(({ value }) => value)).toEqual(values),
);

test.each([
  ['3,50', '3.50'],
  ['.75', '.75'],
  ['3 credit', '3'],
  ['3unit', '3'],
  ['4 (lab)', '4'],
  ['３', '3'],
  ['x3', undefined],
  ['3x', undefined],
])('the cell "%s" is the number %s', (cell, number) => expect(numberInCell(cell)).toBe(number));

test('decimals are counted as printed', () =>
  expect(['3', '3.50'].map(decimalsIn)).toEqual([0, 2]));

describe('dates in cells', () => {
  test.each([
    ['46391', ['2027-01-04']],
    ['2027/1/4', ['2027-01-04']],
    ['1/4/27', ['2027-01-04', '2027-04-01']],
    ['January 14, 2027', ['2027-01-14']],
    ['146391', []],
  ])('"%s" could be %j', (cell, dates) =>
    expect([...new Set(bothReadingsOf(cell))]).toEqual(dates),
  );

  test.each([
    [['14/1/2027'], '2027-04-01'],
    [['1/14/2027'], '2027-01-04'],
    [['14/1/2027', '1/14/2027', '1/14/2027'], undefined],
  ])('beside %j, 1/4/2027 is %s', (cells, date) =>
    expect(dateReaderFor(cells)('1/4/2027')).toBe(date),
  );
});

describe('marks', () => {
  test.each([
    ['(F)', 'F'],
    ['[C+]', 'C+'],
    ['F*', 'F'],
    ['B−#', 'B-'],
    ['x(F)', 'x(F)'],
    ['(F)x', '(F)x'],
    ['F*x', 'F*x'],
    ['Logic*', 'Logic*'],
  ])('%s is the grade %s', (text, grade) => expect(bareGrade(text)).toBe(grade));

  test('A and A0 are one grade, on either kind of scale', () => {
    const korean = rulesOf({ scale: 'own', ownScale: scaleTable('A0 4, F 0') });
    expect(
      [
        printedGrade('A', korean),
        ...['AO', 'AB', 'BA'].map((text) => printedGrade(text, FOUR)),
      ].map((grade) => grade?.letter),
    ).toEqual(['A0', 'A', undefined, undefined]);
  });

  test("P is the scale's own grade, unless the course is pass/fail", () => {
    const withP = rulesOf({ scale: 'own', ownScale: scaleTable('P 4, F 0') });
    expect([false, true].map((passFail) => printedMark({ grade: 'P', passFail }, withP))).toEqual([
      'grade:P',
      'pass',
    ]);
  });

  test('an audit and a pass are whole words', () => {
    expect(['AU', 'AUX', 'BEAU'].map(isAudit)).toEqual([true, false, false]);
    expect(['CR', 'NP'].map(isPassWord)).toEqual([true, false]);
  });
});

describe('codes', () => {
  test.each([
    ['IN 101 Logic 3 A', 0, 'IN 101'],
    ['IN 101 Logic', 0, undefined],
    ['IN 12 Logic 3 A', 0, undefined],
    ['IN A101 Logic 3 A', 0, undefined],
    ['Logic IN 101 3 A', 1, undefined],
    ['E 316 Logic 3 A', 0, 'E 316'],
    ['E 316 3 A', 0, undefined],
    ['M E 170', 1, 'E 170'],
    ['Vitamin E 170', 1, undefined],
    ['M E 17', 1, undefined],
    ['M E A170', 1, undefined],
    ['M M E 170', 2, undefined],
    ['CS101: Logic', 0, 'CS101'],
    ['See CS101: Logic', 1, undefined],
    ['CS: 101', 0, undefined],
    ['1 18CS51', 1, '18CS51'],
    ['1 2 18CS51', 2, undefined],
    ['AY2025', 0, undefined],
    ['MATH 1301.001', 0, 'MATH 1301'],
    ['MATH 4.000', 0, undefined],
    ['IPR 2026 Winter', 0, undefined],
    ['CS 2026 Winter', 0, 'CS 2026'],
    ['Stats 3 B+', 0, undefined],
    ['Stats 3 B+ 4', 0, 'STATS 3'],
    ['Stats 300 B+', 0, 'STATS 300'],
    ['Logic HD 6', 1, undefined],
    ['Logic HD 600', 1, 'HD 600'],
    ['HD 6', 0, 'HD 6'],
  ])('in "%s" at %i: %s', (text, start, code) =>
    expect(codeAt(lineWords(text), start)?.code).toBe(code),
  );

  test.each([
    ['COMP SCI 200', 'COMP SCI 200'],
    ['comp sci 200', 'COMP SCI 200'],
    ['Comp SCI 200', 'SCI 200'],
    ['COMP\tSCI 200', 'SCI 200'],
    ['1 SCI 200', 'SCI 200'],
    ['LOGIC SCI 200 3', 'SCI 200'],
    ['LOGIC SCI 200 Proofs', 'LOGIC SCI 200'],
    ['COMP SCI200 Proofs', 'SCI200'],
  ])('"%s" has the code %s', (text, code) => {
    const words = lineWords(text);
    expect(withTwoWordSubject(words, codeAt(words, 1)).code).toBe(code);
  });

  test.each(['MATH 151L-001', 'MATH 151L 001', 'MATH 151L - A', 'MATH 151L-LEC1A'])(
    '"%s" has a section',
    (code) => {
      expect(withoutSection(code)).toBe('MATH 151L');
    },
  );

  test.each([
    ['Twenty letters title', 'Twenty letters title'],
    ['Introduction to Physics II', 'Introduction to… II'],
    ['Introduction to Mechanics', 'Introduction to Mec…'],
  ])('the title "%s" serves as the code "%s"', (title, code) =>
    expect(namesOf('', title).code).toBe(code),
  );
});

test.each([
  ['CS 101 Calculus I 3', 'CS 101|Calculus I|3|'],
  ['CS 101 Logic 4.0 2 TR', 'CS 101|Logic|4|TR'],
  ['CS 101 Logic 2 TR 4', 'CS 101|Logic 2|4|TR'],
  ['CS 101 TR 4', 'CS 101||4|TR'],
  ['CS 101 B+ in Logic 4', 'CS 101|in Logic|4|B+'],
  ['Logic CS 101', 'CS 101|Logic||'],
  ['AP 4', 'AP||4|'],
  ['4', 'Course||4|'],
])('"%s", which fits no layout, is %s', (text, expected) => {
  const words = lineWords(text);
  const code = /CS/.test(text)
    ? codeAt(
        words,
        words.findIndex(({ key }) => key === 'CS'),
      )
    : undefined;
  expect(Object.values(looseCourse({ words, code }, FOUR)).join('|')).toBe(expected);
});

test.each([
  ['Summer Full 2025', 'Summer Full 2025'],
  ['Fall B 2025', 'Fall B 2025'],
  ['Summer II 2025', 'Summer II 2025'],
  ['2025 Summer 2', 'Summer 2 2025'],
  ['2025 Fall 2', 'Fall 2025'],
  ['Fall 25', 'Fall 2025'],
  ['Sum 25 credits', undefined],
  ['Fall 25 3', undefined],
  ['Fall - AY 2025', 'Fall 2025'],
  ['Fall 1901', undefined],
  ['Fall', 'Fall'],
  ['The Fall', undefined],
  ['Maymester', 'Maymester'],
  ['May Term 2025', 'May Term 2025'],
  ['May 2025', undefined],
  ['Second Semester:', 'Second Semester'],
  ['First Year Second Term', 'First Year Second Term'],
  ['Year 2 Semester 1', 'Year 2 Semester 1'],
  ['Junior Fall', 'Junior Fall'],
  ['Second place', undefined],
  ['FA24', 'FA24'],
  ['2024-1', '2024-1'],
  ['FA 240', undefined],
  ['Admitted Fall 2025', undefined],
])('"%s" opens the term %s', (text, name) =>
  expect(termHeadingIn(lineWords(text), '2027-01-06')?.name).toBe(name),
);

test.each([
  ['Academic Year 2025-26', '2025-26'],
  ['Year 2:', 'Year 2'],
  ['Year 2 abroad', null],
  ['Term', null],
])('"%s" opens the year %s', (text, year) => expect(yearHeadingOf(lineWords(text))).toBe(year));

test.each([
  ['Code,Earned', true],
  ['Code,Credits,x,y', false],
  ['Code,Credits,,', true],
  ['Code,Credits,Grade,x,y,z,w', true],
  ['Code,Credits,Grade,3', false],
  ['Term,Credits,Grade', false],
  ['Code,Title,Grade', false],
  ['Title,Credits,Grade,Title,Credits,Grade', false],
  ['Title,Credits,Grade,Grade', true],
  ['Title,Title,Credits,Grade', true],
])('%s heads a table: %s', (cells, isHeader) =>
  expect(isTableHeader(cells.split(','))).toBe(isHeader),
);

test.each([
  ['Attempted Earned Grade Points', 'credits earned grade points'],
  ['Course Grade Earned Grade Points', 'grade credits points'],
  ['Title\tCredit\tHours\tGrade', 'title credits credits grade'],
  ['Title Credits Grade', 'title credits grade'],
  ['Title Credits Grade 3', undefined],
  ['Title and Grade', undefined],
  ['Title Credits Grade are all listed just below here', undefined],
])('"%s" names the columns %s', (text, names) => {
  expect(headerOf({ words: lineWords(text) })?.names.join(' ')).toBe(names);
});
