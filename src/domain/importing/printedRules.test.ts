import { doc, graded, pastSemester } from '../../../test/support/builders';
import { reviewTerms, rowsOf, rulesShownBy } from '../../../test/support/readTerms';
import { rulesOf, scaleTable } from '../scales/rules';
import { missingGrades } from './missingGrades';
import { gradesFromPoints, standardTablesWithPoints } from './printedPoints';

const draftOf = (rows, isOwnExport = false) => ({
  terms: [{ courses: rowsOf(rows, '') }],
  transcript: { isOwnExport },
});
const listed = (grades) =>
  grades
    .map(({ letter, points, earnsCredit }) => `${letter} ${points}${earnsCredit ? '' : '!'}`)
    .join(', ');

describe('the table that printed points show, with "!" for no credit', () => {
  const TABLE = 'A 4, A- 3.7, B+ 3.3, B 3, F 0';
  const SAME = `${TABLE}!`;
  const shown = (rows, text = TABLE, isOwnExport = false) => {
    const ownScale = scaleTable(text);
    return listed(
      gradesFromPoints(draftOf(rows, isOwnExport), rulesOf({ scale: 'own', ownScale }), ownScale),
    );
  };

  test.each([
    ['X 3 A- 11.01', 'A 4, A- 3.67, B+ 3.33, B 3, F 0!'],
    ['X 3 B+ 9.999', 'A 4, A- 3.667, B+ 3.333, B 3, F 0!'],
    ['X 1 A- 3.7, Y 3 A- 11.01, Z 1 A- 3.7', 'A 4, A- 3.67, B+ 3.33, B 3, F 0!'],
    ['X 3 B 9.3, Y 3 B 9.6', SAME],
    ['X 3 B 9.3', 'A 4, A- 3.7, B+ 3.3, B 3.1, F 0!'],
    ['X 0.1 A- 0.4', SAME],
    ['X 1 A 20', 'A 20, A- 3.7, B+ 3.3, B 3, F 0!'],
    ['X 1 A 21', SAME],
    ['X 0 B 9', SAME],
    ['X 3 B 0', SAME],
    ['X 3 WF 0, Y 3 A 12', `${SAME}, WF 0!`],
    ['X 3 IN 0', SAME],
    ['X 3 C 6', 'A 4, A- 3.7, B+ 3.3, B 3, C 2, F 0!'],
    ['X 3 A 6, Y 3 B 9', SAME],
    ['X 3 A 9, Y 3 B 9', 'A 3, A- 3.7, B+ 3.3, B 3, F 0!'],
    ['X 3 A 6', 'A 2, A- 3.7, B+ 3.3, B 3, F 0!'],
    ['X 3 B 12.6', 'A 4, A- 3.7, B+ 3.3, B 4.2, F 0!'],
    [{ row: 'X 3 B', value: '3.1' }, 'A 4, A- 3.7, B+ 3.3, B 3.1, F 0!'],
    [{ row: 'X 3 B 9.3', passFail: true }, SAME],
    [{ row: 'X 3 B 9.3', mark: 'pass' }, SAME],
    [['X 3 B 9', { row: 'Y 3 B 9', earnsCredit: false }], 'A 4, A- 3.7, B+ 3.3, B 3!, F 0!'],
    ['X 1 HD 7, Y 1 PC 3', 'HD 7, D 6, C 5, P 4, PC 3, N 1.5!, WF 0!'],
    ['X 1 HD 7, Y 1 PC 5', `HD 7, PC 5, ${SAME}`],
    ['X 1 HD 7, Y 1 A 4', `HD 7, ${SAME}`],
    ['X 1 O 10', `O 10, ${SAME}`],
  ])('%j', (rows, expected) => expect(shown(rows)).toBe(expected));

  test('an F with no points corrects one that had some', () => {
    expect(shown('X 3 F 0', 'A 4, F 1')).toBe('A 4, F 0');
  });

  test("points out of order are believed only of our own export, or where the student's are too", () => {
    const rows = 'X 3 A 6, Y 3 B 9';
    expect(shown(rows, 'A 4, B 3', true)).toBe('A 2, B 3');
    expect(shown(rows, 'A 4, B 3, C 3.5')).toBe('A 2, B 3, C 3.5');
    expect(shown(rows, 'A 4, B 4')).toBe('A 4, B 4');
  });

  test.each([
    ['X 3 A 12', 3],
    ['X 3 A 12, Y 3 B+ 10.5', 1],
    ['X 0.1 B+ 0.35', 1],
    ['X 3 A', 0],
  ])('%s fits %i standard scales', (rows, count) => {
    expect(standardTablesWithPoints(draftOf(rows))).toHaveLength(count);
  });
});

describe('the rules on offer', () => {
  const summary = (choice) => {
    if (!choice?.ownScale) return choice?.scale ?? null;
    const { grades, decimals, rounding, replacedStaysInTerm } = choice.ownScale;
    const minus = grades.find(({ letter }) => letter === 'A-')?.points;
    return `${grades.length} grades, A- ${minus}, ${decimals} ${rounding}${replacedStaysInTerm ? '' : ', replaced leaves'}`;
  };
  const [FALL, SPRING] = ['Fall 2025', 'Spring 2026'];
  const THIRDS = '13 grades, A- 3.67, 2 nearest';
  const unused = (reason) => ({ unused: [{ text: '', reason, course: rowsOf('U 3', FALL)[0] }] });
  const minus = (printed) => [FALL, 'X 3 A-', { gpa: '3.67', ...printed }];
  const withOwn = {
    into: doc({
      semesters: [pastSemester('f', 2025)],
      courses: graded('A-:3', { semesterId: 'f' }),
    }),
  };
  const OWN = {
    into: doc({
      semesters: [],
      settings: { scale: 'own', ownScale: scaleTable('A 4, B+ 3.3, F 0') },
    }),
  };

  test.each([
    ['a standard scale, by its points', [[FALL, 'X 3 B+ 10.5']], {}, '4.5'],
    [
      "but the student's own table is corrected",
      [[FALL, 'X 3 B+ 10.5']],
      OWN,
      '3 grades, A- undefined, 2 nearest',
    ],
    ['a standard scale, by a GPA', [[FALL, 'X 3 B+', { gpa: '3.50' }]], {}, '4.5'],
    [
      'an own scale for one odd credit',
      [
        [FALL, 'X 3 A, Y 0.25 A'],
        [SPRING, 'Z 3 A'],
      ],
      {},
      '11 grades, A- 3.7, 2 nearest',
    ],
    [
      'the usual grade that is in use',
      [[FALL, 'X 3 D-, Y 3 W', { gpa: '0.70' }]],
      {},
      '12 grades, A- 3.7, 2 nearest',
    ],
    [
      'no table that lacks a letter',
      [
        [FALL, 'X 3 B+', { gpa: '3.50' }],
        [SPRING, 'Y 3 A-'],
      ],
      {},
      null,
    ],
    ['thirds, by a GPA', [minus()], {}, THIRDS],
    ['not against printed points', [[FALL, 'X 3 A- 11.1, Y 3 A-', { gpa: '3.67' }]], {}, null],
    ['though points of 0 say nothing', [[FALL, 'X 3 A- 0', { gpa: '3.67' }]], {}, THIRDS],
    ['not by one GPA beside an unread line', [minus()], unused('unread'), null],
    ['though an audit is no cause', [minus()], unused('audit'), THIRDS],
    ['nor beside a course that is not listed', [minus(), [SPRING, 'Y 3 A']], withOwn, null],
    ['nor beside credits that differ', [minus({ credits: { credits: 6 } })], {}, null],
    ['but beside credits that agree', [minus({ credits: { credits: 3 } })], {}, THIRDS],
    [
      'and by two GPAs beside any of these',
      [minus(), [SPRING, 'Y 3 B+', { gpa: '3.33' }]],
      unused('unread'),
      THIRDS,
    ],
    [
      'by points beside an unread line',
      [[FALL, 'X 3 B+ 10.5', { gpa: '3.50' }]],
      unused('unread'),
      '4.5',
    ],
    ['by points, though a GPA stays wrong', [[FALL, 'X 3 B+ 10.5', { gpa: '1.11' }]], {}, '4.5'],
    ['not by points that make a GPA wrong', [[FALL, 'X 3 B+ 10.5', { gpa: '3.30' }]], {}, null],
    [
      'by two terms, though the whole differs',
      [minus(), [SPRING, 'Y 3 B+', { gpa: '3.33' }]],
      { cumulativeGpa: '1.11' },
      THIRDS,
    ],
    [
      'by one, though the credits of the whole differ',
      [minus()],
      { credits: { credits: 99 } },
      THIRDS,
    ],
    [
      'or the earlier credits wait for an answer',
      [minus()],
      {
        into: doc({
          semesters: [],
          settings: { earlier: { gradedCredits: 30, gpa: 3, earnedCredits: 30 } },
        }),
        cumulativeGpa: '1.11',
      },
      THIRDS,
    ],
    ['not by one, if the whole differs', [minus()], { cumulativeGpa: '1.11' }, null],
    ['not when a term stays wrong', [minus(), [SPRING, 'Y 3 B', { gpa: '1.11' }]], {}, null],
    ['no more decimals than are printed', [[FALL, 'X 3 A, Y 3 A-', { gpa: '3.90' }]], {}, null],
    [
      'a replaced attempt that leaves its term',
      [
        [FALL, ['X 3 A', { row: 'Y 3 F', repeatMark: 'replaced' }], { gpa: '4.00' }],
        [SPRING, 'Y 3 B'],
      ],
      {},
      '11 grades, A- 3.7, 2 nearest, replaced leaves',
    ],
    [
      'as does one that is left out',
      [[FALL, ['X 3 A', { row: 'Y 3 F', isLeftOut: true }], { gpa: '4.00' }]],
      {},
      '11 grades, A- 3.7, 2 nearest, replaced leaves',
    ],
  ])('%s', (_rule, terms, options, expected) =>
    expect(summary(rulesShownBy(terms, options))).toBe(expected),
  );
});

test('a missing grade is offered at its usual points', () => {
  const { draft, doc: merged } = reviewTerms([['Fall 2025', 'K 3 A, X 3 AB, Y 3 20, Z 3 21']]);
  const pointsOn = (settings) => missingGrades(draft, settings).map(({ points }) => points);
  expect(pointsOn(merged.settings)).toEqual([3.5, 20, undefined]);
  expect(pointsOn({ scale: 'own', ownScale: scaleTable('A 4, F 0') })[0]).toBeUndefined();
});
