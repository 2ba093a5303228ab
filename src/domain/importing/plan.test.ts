import { course, doc, meeting, semester } from '../../../test/support/builders';
import {
  courseLines,
  figuresOf,
  paste,
  printTranscript,
  SENIOR,
} from '../../../test/support/transcripts';
import { changeSettings } from '../document/edits';
import { cumulativeTotals } from '../grades/totals';
import { withRole } from './choices';
import { planSections } from './planText';
import { saveProblem } from './problems';

const withEarlier = (earlier) => doc({ semesters: [], settings: { earlier } });
const gpaAndCredits = (record) => {
  const { gpaText, earned } = cumulativeTotals(record);
  return `${gpaText} on ${earned}`;
};
const titlesOf = (before, { plan, doc: after }) =>
  planSections(plan, before, after).map(({ title }) => title);
const through =
  (at) =>
  ({ merge }) => ({ earlierThrough: merge.earlierOptions.at(at).id });
const FALL = semester({
  id: 'fall',
  name: 'Fall 2026',
  startDate: '2026-08-24',
  endDate: '2026-12-11',
  isCurrent: false,
});
const inFall = (courses, changes = {}) =>
  doc({
    semesters: [{ ...FALL, ...changes }],
    courses: courses.map((fields) => course({ semesterId: 'fall', ...fields })),
  });

describe('earlier credits', () => {
  const before = withEarlier({ gpa: 3.41, gradedCredits: 62, earnedCredits: 62, majorCredits: 20 });
  const TWO_AS = 'Fall 2026\nCS 301 3 A\nCS 302 3 A';

  test('are asked about, with no default, when nothing printed decides', () => {
    const { draft, merge } = paste(TWO_AS, before);
    expect(saveProblem(draft, merge)).toMatch('earlier credits');
  });

  test('stay whole beside a term that is new', () => {
    const { doc: after } = paste(TWO_AS, before, { earlierThrough: null });
    expect([gpaAndCredits(after), after.settings]).toEqual(['3.46 on 68', before.settings]);
  });

  test('shrink by a term that they stood for, and keep their major credits', () => {
    const review = paste(TWO_AS, before, through(0));
    expect([gpaAndCredits(review.doc), review.doc.settings.earlier.majorCredits]).toEqual([
      '3.41 on 62',
      20,
    ]);
    expect(titlesOf(before, review)).toEqual([
      '2 new courses',
      '1 new semester',
      'Earlier credits: 62 → 56',
    ]);
  });

  test.each([
    ['3.46', '3.46 on 68'],
    ['3.41', '3.41 on 62'],
  ])('need no question when the cumulative GPA is printed as %s', (printed, expected) => {
    const { draft, merge, doc: after } = paste(`${TWO_AS}\nCumulative GPA ${printed}`, before);
    expect([saveProblem(draft, merge), gpaAndCredits(after)]).toEqual([null, expected]);
  });

  test('are replaced a term at a time', () => {
    const [first, second] = [
      'Fall 2025\nCS 101 3 A\nCS 102 3 B\n',
      'Spring 2026\nCS 103 3 B\nCS 104 3 C',
    ];
    const half = paste(
      first,
      withEarlier({ gpa: 3, gradedCredits: 12, earnedCredits: 12 }),
      through(0),
    ).doc;
    const whole = paste(first + second, half, through(0)).doc;
    expect([gpaAndCredits(half), gpaAndCredits(whole), whole.settings.earlier]).toEqual([
      '3.00 on 12',
      '3.00 on 12',
      undefined,
    ]);
  });

  test("refuse an answer that their GPA can't contain", () => {
    const start = withEarlier({ gpa: 3.2, gradedCredits: 14, earnedCredits: 14 });
    const { draft, merge } = paste('Fall 2025\nCS 101 11 C', start, through(0));
    expect(saveProblem(draft, merge)).toMatch("can't contain these grades");
  });

  test('are not asked about for a term that is still on', () => {
    expect(paste('Spring 2027\nCS 301 3 A', before).merge.earlierOptions).toEqual([]);
  });

  test('give way to the terms of a whole transcript that they stood for', () => {
    const start = withEarlier({ gpa: 3.15, gradedCredits: 22, earnedCredits: 22 });
    const { doc: after } = paste(printTranscript(SENIOR, 'tabs'), start);
    expect([figuresOf(after), after.settings.earlier]).toEqual([figuresOf(SENIOR), undefined]);
  });

  test('lose an attempt that was said to be inside them once it is pasted', () => {
    const start = {
      ...changeSettings(inFall([{ code: 'CS 101', grade: 'A' }]), {
        earlier: { gpa: 2, gradedCredits: 6, earnedCredits: 6 },
      }),
      repeats: [{ codes: ['CS 101'], counts: 'latest', earlierGrade: 'D' }],
    };
    const { doc: after } = paste('Fall 2025\nCS 101 3 D\nART 100 3 B', start, through(0));
    expect([gpaAndCredits(start), gpaAndCredits(after)]).toEqual(['3.50 on 6', '3.50 on 6']);
  });
});

describe('transfer credit', () => {
  const TEXT =
    'Transfer credit\nBIO 100 Biology TR 3.00\nInstitution credit\nFall 2026\nCS 101 Logic B 3.00';

  test.each(['BIO 100', 'AP Bio'])('that is typed as the pass %s is not added again', (code) => {
    const before = inFall([{ code, passFail: true, passed: true }]);
    expect(gpaAndCredits(paste(TEXT, before).doc)).toBe('3.00 on 6');
    const asNew = ({ draft }) => ({ courses: new Map([[draft.transfer[0].key, { isNew: true }]]) });
    expect(gpaAndCredits(paste(TEXT, before, asNew).doc)).toBe('3.00 on 9');
  });

  test('adds only what goes beyond the earlier credits that have no grade', () => {
    const before = withEarlier({ gpa: 3, gradedCredits: 30, earnedCredits: 38 });
    expect(paste('Transfer Totals: 11.00', before).doc.settings.earlier.earnedCredits).toBe(41);
  });

  test('is taken to be among the earlier credits, unless the student or a total says not', () => {
    const before = withEarlier({ gradedCredits: 0, earnedCredits: 10 });
    const results = [
      paste(TEXT, before),
      paste(TEXT, before, { heldCredits: 0 }),
      paste(`${TEXT}\nCumulative GPA 3.00 Earned 16.00`, before),
    ];
    expect(results.map((review) => gpaAndCredits(review.doc))).toEqual([
      '3.00 on 13',
      '3.00 on 16',
      '3.00 on 16',
    ]);
  });
});

describe("the student's own semesters and courses", () => {
  test.each([
    ['its dates', {}],
    ['its courses', { startDate: '2025-08-24', endDate: '2025-12-11', datesAreGuessed: true }],
  ])(
    'a semester with a name of its own is found by %s, as a guess that can be changed',
    (_by, changes) => {
      const before = inFall([{ code: 'CS 401' }], { name: 'Senior Fall', ...changes });
      const review = paste('Fall 2026\nCS 401 3 A', before);
      expect([titlesOf(before, review), review.draft.terms[0].isGuess]).toEqual([
        ['1 grade filled in'],
        true,
      ]);
      const terms = new Map([['FALL 2026', { semesterId: null }]]);
      expect(paste('Fall 2026\nCS 401 3 A', before, { terms }).doc.semesters).toHaveLength(2);
    },
  );

  test.each([
    [{ code: 'MATH 151-001' }, 1],
    [{ code: 'MATH 151 02' }, 1],
    [{ code: 'Calculus', title: '' }, 1],
    [{ code: 'MATH 151L' }, 2],
    [{ code: 'MATH 152', title: 'Calculus' }, 2],
  ])('a grade for MATH 151 beside %j leaves %i', (own, count) => {
    const { courses } = paste('Fall 2026\nMATH 151 Calculus 3 B', inFall([own])).doc;
    expect([courses.length, courses[0].code, courses.at(-1).grade]).toEqual([count, own.code, 'B']);
  });

  test.each(['', ' B'])(
    'an unfinished course stays, with its classes, when the next term lists it too (%s)',
    (grade) => {
      const before = {
        ...inFall([{ id: 'c', code: 'MAT 137' }]),
        meetings: [meeting('c', 1, '10:00', '11:00')],
      };
      const { doc: after } = paste(`Fall 2026\nMAT 137 3\nSpring 2027\nMAT 137 3${grade}`, before);
      expect([after.courses[0], after.meetings, after.courses.length]).toEqual([
        before.courses[0],
        before.meetings,
        2,
      ]);
      if (grade) expect(cumulativeTotals(after)).toMatchObject({ earned: 3, inProgress: 0 });
    },
  );

  test('a grade alone fills in a course, and a new course waits for its credits', () => {
    const before = inFall([{ code: 'MATH 151', credits: 4 }]);
    expect(courseLines(paste('Fall 2026\nmath 151 A-', before).doc)).toEqual([
      'Fall 2026,MATH 151,4,grade:A-',
    ]);
    const { draft, merge } = paste('Fall 2026\nMATH 151 A-\nCS 101 B', before);
    expect(saveProblem(draft, merge)).toMatch(/red: CS 101\.$/);
    expect(paste('Fall 2026\nMATH 151 88', before).problem).toMatch('marks out of 100');
  });

  test('a course can move to another term, to a semester of the record, or out of transfer credit', () => {
    const text =
      'Transfer credit\nART 100 3 A\nFall 2025\nCS 101 3 A\nCS 102 3 B\nSpring 2026\nCS 103 3 C';
    const moved = ({ transcript }) => ({
      courses: new Map(
        ['FALL 2025', 'SPRING 2026', 'fall'].map((place, at) => [
          transcript.courses[at].key,
          { place },
        ]),
      ),
    });
    expect(courseLines(paste(text, inFall([]), moved).doc)).toEqual([
      'Fall 2025,ART 100,3,grade:A',
      'Fall 2026,CS 102,3,grade:B',
      'Spring 2026,CS 101,3,grade:A',
      'Spring 2026,CS 103,3,grade:C',
    ]);
  });
});

test.each([
  [
    'Term GPA 3.50 Earned 9.00',
    /^Fall 2026 prints 9 credits, and ours is 6\. A course may be missing/,
  ],
  [
    'Seminar in Logic 3.00 C\nTerm GPA 3.00',
    /^Fall 2026 prints a term GPA of 3\.00, and ours is 3\.50\. This line wasn't used: "Seminar/,
  ],
  ['Term GPA 2.91', /may be misread/],
  [
    'Term GPA 3.50\nCumulative GPA 2.91 Earned 40.00',
    /terms that are in neither this text nor your record/,
  ],
])('a mismatch names the term and its likeliest cause: %j', (ending, detail) => {
  const { verdict, offeredRules } = paste(
    `Fall 2026\nCS 101 Logic 3.00 A\nCS 102 Sets 3.00 B\n${ending}`,
  );
  expect([verdict.outcome, verdict.detail, offeredRules]).toEqual([
    'differs',
    expect.stringMatching(detail),
    null,
  ]);
});

test('an older transcript is checked against the record as it stood then', () => {
  const { verdict } = paste('Fall 2025\nCS 101 3 A\nCumulative GPA 4.00', inFall([{ grade: 'C' }]));
  expect(verdict.outcome).toBe('matches');
});

test("the student's choice of a role comes before the header's", () => {
  const text = 'Course,Credits,Grade,Weighting\nCS 101,9,A,3\nCS 102,9,C,1';
  const roles = ({ transcript }) => ({
    roles: withRole(new Map(), transcript.example.at(-1).columnId, 'credits'),
  });
  expect(
    [paste(text), paste(text, undefined, roles)].map((review) => gpaAndCredits(review.doc)),
  ).toEqual(['3.00 on 18', '3.50 on 4']);
});
