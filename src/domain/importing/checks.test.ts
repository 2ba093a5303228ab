import { doc, graded, pastSemester } from '../../../test/support/builders';
import { reviewTerms, rowsOf } from '../../../test/support/readTerms';

const [FALL, SPRING, NEXT] = ['Fall 2025', 'Spring 2026', 'Fall 2026'];
const checksOf = (terms, options) =>
  reviewTerms(terms, options).checks.map(
    ({ figure, ours, printed }) => `${figure} ${ours} ${printed}`,
  );
const withEarlier = (earlier) => doc({ semesters: [], settings: { earlier } });
const having = (marks, year = 2025, fields = {}) =>
  doc({
    semesters: [pastSemester('own', year)],
    courses: graded(marks, { semesterId: 'own', ...fields }),
  });

describe('a printed total of credits', () => {
  // Powers of two, so that each sum stands for one set of courses.
  const ROWS = ['A 0.5 A, F 1 F, W 2 W, N 4, P 8 NP', { row: 'L 12 B', isLeftOut: true }];
  const matches = (credits, areEarned) =>
    reviewTerms([[FALL, ROWS, { credits: { credits, areEarned } }]]).checks[0].matches;

  test.each([
    ['earned', 0.5, true],
    ['passed', 12.5, true],
    ['attempted', 23.5, false],
    ['attempted but for a withdrawal', 21.5, false],
    ['attempted or in progress', 27.5, false],
    ['those but for a withdrawal', 25.5, false],
    ['graded', 13.5, false],
  ])('may be of those %s', (_kind, credits, isEarned) => {
    expect([matches(credits, false), matches(credits, true)]).toEqual([true, isEarned]);
  });

  test('may be a running one, up to its own term', () => {
    const terms = (credits) => [
      [FALL, { row: 'A 1 A', isLeftOut: true }],
      [SPRING, 'B 2 A', { credits: { credits, areEarned: true } }],
      [NEXT, 'C 4 A'],
    ];
    expect([3, 7].map((credits) => reviewTerms(terms(credits)).checks[0].matches)).toEqual([
      true,
      false,
    ]);
  });

  test('may leave out transfer credit, typed as a course or not', () => {
    const into = having('Pass:4@AP1', 2020);
    const matchesAt = (credits) =>
      reviewTerms(
        [
          ['transfer', 'AP1 4, T 8'],
          [FALL, 'A 1 A, P 2 P'],
        ],
        { into, credits: { credits } },
      ).checks[0].matches;
    expect([15, 3, 11, 27].map(matchesAt)).toEqual([true, true, false, false]);
  });
});

test.each([
  [
    'a GPA of 0 is checked where a term has a letter',
    [
      [FALL, 'X 3 F, Y 3', { gpa: '0.00' }],
      [SPRING, 'Z 3', { gpa: '0.00' }],
    ],
    {},
    ['Term GPA 0.00 0.00'],
  ],
  ['any other GPA is checked', [[FALL, 'X 3', { gpa: '3.00' }]], {}, ['Term GPA — 3.00']],
  [
    'a cumulative GPA is known up to a grade that is not',
    [
      [FALL, 'X 3 A', { cumulativeGpa: '4.00' }],
      [SPRING, 'Y 3 Q', { cumulativeGpa: '3.00' }],
    ],
    {},
    ['Cumulative GPA 4.00 4.00', 'Cumulative GPA ? 3.00', 'Cumulative GPA ? 3.00'],
  ],
  [
    'one from before the last grades is not the whole',
    [
      [FALL, 'X 3 A', { cumulativeGpa: '4.00' }],
      [SPRING, 'Y 3 B'],
    ],
    {},
    ['Cumulative GPA 4.00 4.00'],
  ],
  [
    'the last one above 0 is',
    [
      [FALL, 'X 3 A', { cumulativeGpa: '3.90' }],
      [SPRING, 'Y 3', { cumulativeGpa: '4.00' }],
      [NEXT, 'Z 3', { cumulativeGpa: '0.00' }],
    ],
    {},
    ['Cumulative GPA 4.00 3.90', 'Cumulative GPA 4.00 4.00', 'Cumulative GPA 4.00 4.00'],
  ],
  [
    'also under a term in progress that prints none',
    [
      [FALL, 'X 3 A', { cumulativeGpa: '4.00' }],
      [SPRING, 'Y 3'],
    ],
    {},
    ['Cumulative GPA 4.00 4.00', 'Cumulative GPA 4.00 4.00'],
  ],
  [
    'two terms in one semester have no figures',
    [
      [FALL, 'X 3 A', { gpa: '4.00' }],
      [SPRING, 'Y 3 B'],
    ],
    {
      into: having(''),
      choices: { terms: new Map([FALL, SPRING].map((key) => [key, { semesterId: 'own' }])) },
    },
    [],
  ],
  [
    'nothing is checked when all is left out',
    [[FALL, 'X 3 A']],
    { cumulativeGpa: '4.00', choices: { courses: new Map([[`${FALL} X`, { isUsed: false }]]) } },
    [],
  ],
])('%s', (_rule, terms, options, expected) => expect(checksOf(terms, options)).toEqual(expected));

describe('the cause of a difference', () => {
  const wrong = (rows = 'X 3 A', printed = { gpa: '3.00' }) => [[FALL, rows, printed]];
  const WHOLE = { cumulativeGpa: '1.00' };
  const unused = (reason, term = FALL) => ({
    unused: [{ text: 'line', reason, course: rowsOf('U 3', term)[0] }],
  });
  const leaving = (key) => ({ choices: { courses: new Map([[key, { isUsed: false }]]) } });
  const EARLIER = withEarlier({ gradedCredits: 30, gpa: 3, earnedCredits: 30 });
  const MISREAD = 'A grade or the credits may be misread';

  test.each([
    [wrong('X 3 A, Y 3 Q'), {}, "of 3.00. Y can't be counted"],
    [wrong('X 3 A', WHOLE), { into: EARLIER }, 'Answer the question'],
    [wrong('X 3 A, Y 3 C'), leaving(`${FALL} Y`), 'You left out Y'],
    [[...wrong(), [SPRING, 'Y 3 C']], leaving(`${SPRING} Y`), MISREAD],
    [wrong(), unused('audit'), MISREAD],
    [wrong(), unused(null), MISREAD],
    [wrong(), unused('unread', SPRING), MISREAD],
    [wrong(), { into: having('A:3@X A:3@K ?:3@N') }, 'also has K,'],
    [wrong(), { offeredRules: { scale: '4.5' } }, 'other rules'],
    [wrong(), { offeredRules: { scale: '4.5' }, choices: { scale: { scale: '4.5' } } }, MISREAD],
    [
      wrong('X 3 A', { credits: { credits: 2 } }),
      { offeredRules: { scale: '4.5' } },
      'there twice',
    ],
    [wrong('X 3 A', { gpa: '3.96' }), {}, 'points or rounding'],
    [wrong('X 3 A', WHOLE), { credits: { credits: 3 } }, 'may cover earlier terms'],
    [
      [
        [FALL, 'X 3 C'],
        [SPRING, 'X 3 A', WHOLE],
      ],
      {},
      'another rule',
    ],
    [wrong('X 3 A', WHOLE), { into: having('B:3', 2020) }, 'also counts credits'],
    [
      wrong('X 3 A', WHOLE),
      { into: EARLIER, choices: { earlierThrough: null } },
      'also counts credits',
    ],
    [[...wrong('X 3 A', WHOLE), [SPRING, 'Y 3 A']], { into: having('?:3', 2020) }, MISREAD],
    [
      [...wrong('X 3 A', WHOLE), [SPRING, 'Y 3 A', { gpa: '2.00' }]],
      {},
      'Spring 2026 prints a term GPA of 2.00',
    ],
  ])('is named (%#)', (terms, options, cause) =>
    expect(reviewTerms(terms, options).verdict.detail).toMatch(cause),
  );
});

describe('what the printed totals settle', () => {
  const REPEAT = [
    [FALL, 'X 3 C'],
    [SPRING, 'X 3 A'],
  ];

  test.each([
    [{ credits: { credits: 3, areEarned: true } }, 'latest'],
    [{ credits: { credits: 3 } }, undefined],
    [{ cumulativeGpa: '4.00', credits: { credits: 99 } }, 'latest'],
    [{ cumulativeGpa: '1.00', credits: { credits: 3, areEarned: true } }, undefined],
  ])('of a repeat, by %j', (printed, rule) =>
    expect(reviewTerms(REPEAT, printed).treatment.repeatRule).toBe(rule),
  );

  test.each([
    [{}, undefined],
    [{ credits: { credits: 30, areEarned: true } }, 'i-s0'],
    [{ credits: { credits: 33, areEarned: true } }, null],
  ])('of earlier credits with the same GPA, by %j', (printed, through) => {
    const into = withEarlier({ gradedCredits: 30, gpa: 3, earnedCredits: 30 });
    const { treatment } = reviewTerms([[FALL, 'X 3 B']], {
      into,
      cumulativeGpa: '3.00',
      ...printed,
    });
    expect(treatment.earlierThrough).toBe(through);
  });

  test('of a repeat, also where they leave the earlier credits open', () => {
    const into = withEarlier({ gradedCredits: 30, gpa: 3, earnedCredits: 30 });
    const terms = [
      [FALL, 'X 3 C'],
      [SPRING, 'X 3 B'],
    ];
    expect(reviewTerms(terms, { into, cumulativeGpa: '3.00' }).treatment).toEqual({
      repeatRule: 'latest',
    });
  });
});
