import { doc, termsDoc } from '../../../test/support/builders';
import { rulesOf, scaleTable } from '../scales/rules';
import { rulesChangeText, scaleChangeText } from './scaleChangeText';
import { gradesOfRows, rowsOf, tableToEdit, withBlankRow, withRowChanged } from './scaleDraft';
import { attemptsAt } from './standing';
import { trendAxis } from './trend';

const own = (text, fails, options) => ({
  scale: 'own',
  ownScale: { ...scaleTable(text, fails), ...options },
});
const PLAIN = own('A 4, B 3, F 0');
const GERMAN = own('A 1, B 2, F 5', ['F']);

describe('a change of scale is previewed', () => {
  const textOf = (record, choice, picked) =>
    scaleChangeText(record, choice, undefined, picked).join(' ');

  test('when it replaces a table that was kept out of sight', () => {
    const kept = doc({ settings: { ...PLAIN, scale: '4.0' } });
    expect(textOf(kept, own('A 4, F 0'))).toMatch('take the place');
    expect([textOf(kept, PLAIN), textOf(doc({ settings: PLAIN }), own('A 4, F 0'))]).toEqual([
      '',
      '',
    ]);
  });

  test.each([
    [termsDoc(['A:3']), true],
    [doc({ settings: { targetGpa: 3 } }), true],
    [doc({ settings: { earlier: { gradedCredits: 3, gpa: 3, earnedCredits: 3 } } }), true],
    [doc(), false],
  ])('when it turns the direction of any figure (%#)', (record, isSaid) => {
    expect(textOf(record, GERMAN).includes('lower GPA is better')).toBe(isSaid);
  });

  test('with the grade that it was made for', () => {
    const record = termsDoc(['A-:3 ?:3@X']);
    const picked = { courseId: record.courses[1].id, letter: 'A+' };
    expect(textOf(record, { scale: '4.5' }, picked)).toMatch('3.70 → 4.00, with A+ for X');
  });
});

test.each([
  [own('A 4.5, C 2, F 0'), 'A is 4.5; C is added at 2.0; there is no B'],
  [own('A 4, B 3, F 0', ['B'], { decimals: 3 }), 'B earns no credit; GPAs have 3 decimals'],
  [
    own('A 4, B 3, F 0', [], { rounding: 'down', replacedStaysInTerm: false }),
    'GPAs are cut off, not rounded; a replaced attempt leaves its term',
  ],
])('a change of rules names each figure that differs (%#)', (choice, text) => {
  expect(rulesChangeText(PLAIN, choice)).toBe(text);
});

describe("the scale's editor", () => {
  const rows = rowsOf(PLAIN.ownScale.grades);

  test('a grade stops earning credit at 0 points, unless it was stored so', () => {
    expect(gradesOfRows(withRowChanged(rows, 1, { points: '0' }))[1].earnsCredit).toBe(false);
    const pass = [{ letter: 'P', points: 0, earnsCredit: true }];
    expect(gradesOfRows(rowsOf(pass))).toEqual(pass);
  });

  test('usual points come from the other rows that have points', () => {
    const blanks = withBlankRow(withBlankRow(rows));
    const typeLetter = (list, letter) => withRowChanged(list, 3, { letter });
    const withBlankB = withRowChanged(blanks, 4, { letter: 'B+' }).map((row) =>
      row.key === 4 ? { ...row, points: '' } : row,
    );
    expect(typeLetter(withBlankB, 'B+')[3].points).toBe('3.3');
    expect(typeLetter(typeLetter(blanks, 'B+'), 'b+')[3].points).toBe('3.3');
  });

  test("starts from the grades in use or the kept ones, always with the kept table's options", () => {
    const choice = { ...own('A 4, F 0', [], { decimals: 3 }), scale: '4.5' };
    const started = [true, false].map((fromCurrent) => tableToEdit(choice, fromCurrent));
    expect(started.map(({ grades, decimals }) => [grades.length, decimals])).toEqual([
      [9, 3],
      [2, 3],
    ]);
  });
});

test('the attempts at a course are listed oldest first, with or without a rule', () => {
  const earlier = { gradedCredits: 30, gpa: 3, earnedCredits: 30 };
  const record = {
    ...termsDoc(['C:3@X D:3@Y A:3@Z', 'B:3@X A:3@Y'], {}, { earlier }),
    repeats: [{ codes: ['X'], counts: 'best', earlierGrade: 'F' }],
  };
  const gradesOf = (code) =>
    attemptsAt(record, code)
      .map(({ grade }) => grade)
      .join('');
  expect(['X', 'Y', 'Z'].map(gradesOf)).toEqual(['FCB', 'DA', '']);
});

test('the axis of a narrow scale where lower is better spans a whole point', () => {
  expect(trendAxis([1000], rulesOf(own('A 1, F 1.5', ['F']))).ticks).toEqual([1000, 2000]);
});
