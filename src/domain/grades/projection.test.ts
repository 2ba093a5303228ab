import * as fc from 'fast-check';
import { anyLongDoc } from '../../../test/support/arbitraries';
import { course, doc, graded, pastSemester, semester } from '../../../test/support/builders';
import {
  atLeast,
  exactCounting,
  exactSums,
  exactTable,
  fraction,
  over,
} from '../../../test/support/exact';
import { FIRST_YEAR } from '../../../test/support/firstYear';
import { putCourse } from '../document/edits';
import { oldestFirst } from '../document/lookups';
import { gradeMark } from '../document/marks';
import { gradeLadder, rulesOf } from '../scales/rules';
import { idOf } from '../values/lists';
import { courseFrom, draftOfCourse } from './courseDraft';
import { planningTotals } from './planner';
import { creditProgress } from './progress';
import {
  neededGrades,
  planForBlanks,
  projectedDoc,
  reachesTarget,
  semestersInProgress,
  semesterToPlan,
  withExpected,
} from './projection';
import { cumulativeTotals, semestersWithTotals, semesterTotals } from './totals';
import { trendPoints } from './trend';

const junior = (marks) =>
  doc({
    settings: { earlier: { gpa: 3.41, gradedCredits: 62, earnedCredits: 62 } },
    courses: graded(marks),
  });
const figures = (source) => [
  cumulativeTotals(source),
  semestersWithTotals(source).map(({ totals }) => totals),
];

test("the first-year's expected grades project 3.500 and 3.432", () => {
  const projected = projectedDoc(FIRST_YEAR, 's2');
  expect([semesterTotals(projected, 's2').gpaText, cumulativeTotals(projected).gpaText]).toEqual([
    '3.500',
    '3.432',
  ]);
});

test('with 3.41 over 62, 16 credits must average 3.85, and need not be straight A', () => {
  const source = junior('?:4 ?:3 ?:3 ?:3 ?:3');
  expect(planForBlanks(source, 's1', 3.5)).toMatchObject({ credits: 16, plan: { points: '3.85' } });
  expect([...neededGrades(source, 's1', 3.5).values()].sort()).toEqual(['A', 'A', 'A', 'A-', 'A-']);
  expect(neededGrades(source, 's1', 3.9).size).toBe(0);
});

test('pass/fail and zero-credit courses take no part', () => {
  const source = junior('?:0');
  source.courses.push(course({ passFail: true }));
  expect([planForBlanks(source, 's1', 3.5), neededGrades(source, 's1', 3).size]).toEqual([null, 0]);
});

test("a later semester's expected grades stay out, and an earlier one's count", () => {
  const source = doc({
    semesters: [semester(), pastSemester('next', 2027)],
    courses: [course({ expected: 'A' }), course({ semesterId: 'next', expected: 'C' })],
  });
  expect(['s1', 'next'].map((id) => cumulativeTotals(projectedDoc(source, id)).gpaText)).toEqual([
    '4.00',
    '3.00',
  ]);
  expect(semesterToPlan(source).id).toBe('s1');
});

test('a projection equals the real figures once those grades are entered, and changes none before', () => {
  fc.assert(
    fc.property(anyLongDoc, (any) => {
      const entered = any.courses
        .filter(({ expected }) => expected)
        .reduce(
          (d, c) =>
            putCourse(
              d,
              courseFrom({ ...draftOfCourse(c), mark: gradeMark(c.expected) }, rulesOf(d.settings))
                .value,
            ),
          any,
        );
      expect(entered.courses.filter(({ expected }) => expected)).toEqual([]);
      expect(figures(projectedDoc(any, oldestFirst(any.semesters).at(-1).id))).toEqual(
        figures(entered),
      );

      const without = { ...any, courses: any.courses.map((c) => ({ ...c, expected: undefined })) };
      const real = (d) => [figures(d), creditProgress(d), planningTotals(d), trendPoints(d)];
      expect(real(any)).toEqual(real(without));
    }),
  );
});

test('the suggested mix reaches the target, and no grade in it can drop a step', () => {
  let mixes = 0;
  fc.assert(
    fc.property(anyLongDoc, fc.nat(100), (any, percent) => {
      const { settings } = any;
      const target = Math.floor((rulesOf(settings).maxThousandths * percent) / 1000) / 100;
      const id = any.semesters[0].id;
      const mix = neededGrades(any, id, target);
      const plan = planForBlanks(any, id, target)?.plan;
      expect(mix.size > 0).toBe(plan !== undefined && plan.verdict !== 'unreachable');
      if (mix.size === 0) return;
      mixes += 1;

      function reaches(letters) {
        const after = projectedDoc(withExpected(any, letters), id);
        const { credits, quality } = exactSums(
          exactCounting(after).inGpa,
          settings,
          settings.earlier,
        );
        return atLeast(over(quality, credits), fraction(target));
      }
      expect(reaches(mix)).toBe(true);
      const table = exactTable(settings);
      for (const [courseId, letter] of mix) {
        const { points } = table.find((grade) => grade.letter === letter);
        for (const lower of table.filter((grade) => grade.points < points)) {
          expect(reaches(new Map(mix).set(courseId, lower.letter))).toBe(false);
        }
      }
    }),
    { numRuns: 600 },
  );
  expect(mixes).toBeGreaterThan(100);
});

test('among courses of equal credits, the grades of the mix are close together', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8 }), fc.nat(400), (count, hundredths) => {
      const ladder = gradeLadder(rulesOf({ scale: '4.0' })).map(({ letter }) => letter);
      const mix = neededGrades(
        doc({ courses: graded('?:3 '.repeat(count)) }),
        's1',
        hundredths / 100,
      );
      const steps = [...mix.values()].map((letter) => ladder.indexOf(letter));
      // Only a step smaller than the one above it can be afforded after that one can't.
      expect(Math.max(...steps) - Math.min(...steps)).toBeLessThanOrEqual(2);
    }),
  );
});

test.each([
  ['?:3', 4, 'A'],
  ['?:2 ?:3 ?:3 ?:4', 3.85, 'A A- A- A'],
  ['?:1 ?:9', 3.9, 'B A'],
])('for "%s" to reach %d exactly, the most credits drop a step: %s', (marks, target, mix) => {
  expect([...neededGrades(doc({ courses: graded(marks) }), 's1', target).values()].join(' ')).toBe(
    mix,
  );
});

test('the attempt that a blank course repeats is out of the average that it needs', () => {
  const source = doc({
    courses: [...graded('F:3@X A:3'), course({ id: 'again', code: 'X' })],
    repeats: [{ codes: ['X'], counts: 'latest' }],
  });
  expect(planForBlanks(source, 's1', 3.5).plan).toMatchObject({ points: '3.00', letter: 'B' });
});

test.each([
  ['A:3 B:3', 3.49, true],
  ['A:3 B:3', 3.5, true],
  ['A:3 A-:1', 3.93, false],
])('"%s" reaches %d before rounding: %p', (marks, target, reaches) => {
  expect(reachesTarget(cumulativeTotals(doc({ courses: graded(marks) })), target)).toBe(reaches);
});

test.each([
  ['?:3', ['old', 's1', 'next'], 's1'],
  ['A:3', ['old', 'next'], 'old'],
])('with "%s" this term, %j are in progress and %s is planned', (marks, inProgress, planned) => {
  const source = doc({
    semesters: [pastSemester('next', 2027), semester(), pastSemester('old', 2026)],
    courses: [...graded(marks), course({ semesterId: 'old' }), course({ semesterId: 'next' })],
  });
  expect(semestersInProgress(source).map(idOf)).toEqual(inProgress);
  expect(semesterToPlan(source).id).toBe(planned);
});

test('an expected grade is set or cleared only on the named courses that await a letter', () => {
  const courses = [
    ...['set', 'cleared', 'kept'].map((id) => course({ id, expected: 'C' })),
    course({ id: 'done', grade: 'B' }),
  ];
  const letters = new Map(Object.entries({ set: 'A', cleared: undefined, done: 'A' }));
  expect(withExpected(doc({ courses }), letters).courses.map(({ expected }) => expected)).toEqual([
    'A',
    undefined,
    'C',
    undefined,
  ]);
});
