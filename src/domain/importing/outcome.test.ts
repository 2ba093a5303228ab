import { doc, graded, pastSemester, termsDoc } from '../../../test/support/builders';
import { reviewTerms } from '../../../test/support/readTerms';
import { isLeftOut } from '../document/marks';
import { matchText } from './planText';
import { saveProblem } from './problems';

const [FALL, SPRING, NEXT] = ['Fall 2025', 'Spring 2026', 'Fall 2026'];
const EARLIER = { gradedCredits: 30, gpa: 3, earnedCredits: 30 };
const inFall = (marks, fields) =>
  doc({
    semesters: [pastSemester('own', 2025)],
    courses: graded(marks, { semesterId: 'own', ...fields }),
  });

test('new courses take the colours in turn', () => {
  const { courses } = reviewTerms([[FALL, 'X 3 A, Y 3 A, Z 3 A']]).doc;
  expect(new Set(courses.map(({ color }) => color)).size).toBe(3);
});

test('a pass/fail course stays so when it is withdrawn', () => {
  expect(
    reviewTerms([[FALL, 'X 3 W']], { into: inFall('?:3@X', { passFail: true }) }).doc.courses[0]
      .passFail,
  ).toBe(true);
});

test('a new course with no result is pass/fail only if the text says so', () => {
  const { courses } = reviewTerms([[FALL, ['X 3 W', { row: 'Y 3', passFail: true }]]]).doc;
  expect(courses.map(({ passFail }) => passFail)).toEqual([false, true]);
});

test('credits that a paste overwrites are named beside their course', () => {
  const { draft, merge } = reviewTerms([[FALL, 'X 4 A']], { into: inFall('A:3@X') });
  expect(matchText(draft.terms[0].courses[0], merge)).toBe('Overwrites 3 credits');
});

test('a paste that adds no semester moves no guessed dates', () => {
  const into = doc({
    semesters: [pastSemester('own', 2020, { name: FALL, datesAreGuessed: true })],
  });
  expect(reviewTerms([[FALL, 'X 3 A']], { into }).doc.semesters).toEqual(into.semesters);
});

test.each([
  [
    [
      ['transfer', 'T 15'],
      [FALL, 'X 3 A'],
    ],
    {},
    null,
  ],
  [
    [
      ['transfer', 'T x'],
      [FALL, 'X 3 A'],
    ],
    {},
    'red: T.',
  ],
  [[[FALL, { row: 'X 3 A', earlierGrade: 'Q' }]], {}, 'red: X.'],
  [[[FALL, { row: 'X 3 A', earlierGrade: 'B' }]], {}, null],
  [[[FALL, 'X 3 A']], { terms: new Map([[FALL, { name: 'N'.repeat(121) }]]) }, 'red: NNN'],
])('what holds up a save (%#)', (terms, choices, problem) => {
  const { draft, merge } = reviewTerms(terms, { choices });
  expect(saveProblem(draft, merge)).toEqual(problem && expect.stringContaining(problem));
});

describe('repeats', () => {
  const outcomeOf = (rows, options) => {
    const { doc: merged } = reviewTerms(
      rows.map((row, n) => [[FALL, SPRING, NEXT][n], row]),
      options,
    );
    return [
      ...(merged.repeats ?? []).map(({ codes, counts }) => `${[...codes].sort()} ${counts}`),
      ...merged.courses.filter(isLeftOut).map(({ grade }) => grade),
    ].join('; ');
  };
  const marked = (row, repeatMark = 'replaced') => ({ row, repeatMark });
  const BEST = { choices: { repeatRule: 'best' } };
  const had = (second, rules) => ({
    ...termsDoc(['C:3@X', `${second}:3@X`, ''], rules),
    semesters: [pastSemester('s1', 2025), pastSemester('s2', 2026, { name: SPRING })],
  });

  test.each([
    ['every attempt is marked', [marked('X 3 C'), marked('X 3 A'), 'X 3'], {}, 'X latest'],
    [
      'marks of two kinds fit no rule',
      [marked('X 3 A'), 'X 3 C', marked('X 3 B', 'repeated')],
      {},
      'A; B',
    ],
    [
      'three codes are joined',
      [{ row: 'X 3 F', repeatOf: 'Y' }, 'Y 3 D', { row: 'Z 3 A', repeatOf: 'X' }],
      BEST,
      'X,Y,Z best',
    ],
    [
      'a joined code is not in the text',
      [{ row: 'X 3 F', repeatOf: 'Q' }, 'X 3 A'],
      BEST,
      'X best',
    ],
    [
      'a rule is stated within a semester',
      [{ row: 'X 3 F, X 3 A', repeatRule: 'average' }],
      {},
      'X average',
    ],
    [
      'a replacement is named within a semester',
      [[{ row: 'X 3 F', replacedBy: `Y (${FALL})` }, 'Y 3 A']],
      {},
      'X,Y latest',
    ],
    ['a withdrawal is no attempt', ['X 3 W', 'X 3 A'], BEST, ''],
    ['our own export states none', ['X 3 C', 'X 3 A'], { ...BEST, isOwnExport: true }, ''],
    ['no grade changes', ['X 3 C', 'X 3 A'], { ...BEST, into: had('A') }, ''],
    ['a grade changes', ['X 3 C', 'X 3 A'], { ...BEST, into: had('?') }, 'X best'],
    [
      'the record has a rule',
      ['X 3 C', 'X 3 A'],
      { ...BEST, into: had('?', { X: 'each' }) },
      'X each',
    ],
    [
      'the student changes that',
      ['X 3 C', 'X 3 A'],
      { into: had('?', { X: 'each' }), choices: { repeats: new Map([['X', 'best']]) } },
      'X best',
    ],
  ])('when %s', (_when, rows, options, expected) =>
    expect(outcomeOf(rows, options)).toBe(expected),
  );
});

describe('earlier credits', () => {
  const THROUGH = { earlierThrough: 'i-s0' };
  const review = (earlier, terms, options) =>
    reviewTerms(terms, { into: doc({ semesters: [], settings: { earlier } }), ...options });

  test.each([
    [3.01, null],
    [3.011, 'differs'],
  ])('with a GPA of %d that a B uses up leave only their other credits', (gpa, conflict) => {
    const earlier = { gradedCredits: 3, gpa, earnedCredits: 10, majorCredits: 4, genEdCredits: 6 };
    const { merge } = review(earlier, [[FALL, 'X 3 B']], { choices: THROUGH });
    expect([merge.doc.settings.earlier, merge.earlierConflict]).toEqual([
      { gradedCredits: 0, earnedCredits: 7, majorCredits: 4, genEdCredits: 3 },
      conflict,
    ]);
  });

  test('can stand for a term after one of passes, and for none that ends today', () => {
    const terms = [
      [FALL, 'X 3 P'],
      [SPRING, 'Y 3 B'],
    ];
    const today = [[NEXT, 'X 3 B', { startDate: '2026-08-24', endDate: '2027-01-06' }]];
    const earlier = { ...EARLIER, gradedCredits: 3 };
    expect([terms, today].map((some) => review(earlier, some).merge.earlierOptions.length)).toEqual(
      [2, 0],
    );
  });

  test.each([
    [30, 0],
    [27, 6],
  ])('with %i of 30 earned are taken to hold %i transfer credits', (earnedCredits, held) => {
    expect(review({ ...EARLIER, earnedCredits }, [['transfer', 'T 6']]).merge.heldCredits).toBe(
      held,
    );
    expect(review({ ...EARLIER, earnedCredits }, [[FALL, 'X 3 B']]).merge.heldOptions).toEqual([]);
  });

  test.each([
    [{ gradedCredits: 30, qualityPoints: 90, earnedCredits: 30 }, true],
    [{ ...EARLIER, gpa: 2 }, false],
    [{ ...EARLIER, earnedCredits: 33 }, false],
  ])('that our export states as %j stay as typed: %s', (stated, stay) => {
    expect(review(EARLIER, [[FALL, 'X 3 B']], { earlier: stated }).doc.settings.earlier).toEqual(
      stay ? EARLIER : stated,
    );
  });

  test('lose the attempt that a pasted course turns out to be, and no other', () => {
    const repeats = ['X Z', 'Y'].map((codes) => ({
      codes: codes.split(' '),
      counts: 'latest',
      earlierGrade: 'C',
    }));
    const into = { ...termsDoc(['A:3@X A:3@Z A:3@Y'], {}, { earlier: EARLIER }), repeats };
    expect(
      reviewTerms([[FALL, 'X 3 C']], { into, choices: THROUGH }).doc.repeats.map(
        ({ earlierGrade }) => earlierGrade,
      ),
    ).toEqual([undefined, 'C']);
  });
});

test.each([
  ['Pass:3@AP', 'T 3, U 3', 3],
  ['Pass:4@AP', 'T 3', 3],
  ['Pass:3@PE', 'T 3', 3],
  ['A:3@AP', 'T 3', 3],
  ['F:3@T', 'T 3', 3],
  ['A:3@X', 'X 3', 3],
])('beside %s, transfer credit of %s adds %i', (marks, rows, added) => {
  const { settings } = reviewTerms(
    [
      ['transfer', rows],
      [FALL, 'X 3 A'],
    ],
    { into: inFall(marks) },
  ).doc;
  expect(settings.earlier.earnedCredits).toBe(added);
});
