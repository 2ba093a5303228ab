import * as fc from 'fast-check';
import { anyLongDoc } from '../../../test/support/arbitraries';
import { course, doc, graded, pastSemester, semester } from '../../../test/support/builders';
import { FIRST_YEAR } from '../../../test/support/firstYear';
import { putCourse } from '../document/edits';
import { oldestFirst } from '../document/lookups';
import { expectedMark } from '../document/marks';
import { gradeLadder, rulesOf } from '../scales/rules';
import { courseFrom, draftOfCourse } from './courseDraft';
import { neededMarks, planFor } from './planner';
import { coursesAwaitingMarks, degreeScope } from './planScope';
import { creditProgress } from './progress';
import { blanksScope, projectedDoc, withBlanksFilled, withExpected } from './projection';
import { changeScale } from './scaleChange';
import { cumulativeTotals, semestersWithTotals, semesterTotals } from './totals';
import { trendPoints } from './trend';

const junior = (marks) =>
  doc({
    settings: { earlier: { gpa: 3.41, gradedCredits: 62, earnedCredits: 62 } },
    courses: graded(marks),
  });
const filledIn = (source, target) =>
  withBlanksFilled(source, 's1', target).courses.flatMap(({ expected }) => expected ?? []);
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
  expect(planFor(blanksScope(source, 's1'), 3.5)).toMatchObject({ points: '3.85', letter: 'A' });
  expect(filledIn(source, 3.5).sort()).toEqual(['A', 'A', 'A', 'A-', 'A-']);
  expect(filledIn(source, 3.9)).toEqual([]);
});

test('pass/fail and zero-credit courses take no part', () => {
  const source = junior('?:0');
  source.courses.push(course({ passFail: true }));
  const blanks = blanksScope(source, 's1');
  expect([blanks.credits, neededMarks(blanks, 3).size]).toEqual([0, 0]);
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
});

test('a projection equals the real figures once those grades are entered, and changes none before', () => {
  fc.assert(
    fc.property(anyLongDoc, (any) => {
      const entered = coursesAwaitingMarks(any)
        .filter(expectedMark)
        .reduce(
          (d, c) =>
            putCourse(
              d,
              courseFrom({ ...draftOfCourse(c), mark: expectedMark(c) }, rulesOf(d.settings)).value,
            ),
          any,
        );
      expect(coursesAwaitingMarks(entered).filter(expectedMark)).toEqual([]);
      expect(figures(projectedDoc(any, oldestFirst(any.semesters).at(-1).id))).toEqual(
        figures(entered),
      );

      const without = {
        ...any,
        courses: any.courses.map((c) => ({ ...c, expected: undefined, expectedToPass: undefined })),
      };
      const real = (d) => [
        figures(d),
        creditProgress(d),
        planFor(degreeScope(d), 2),
        trendPoints(d),
      ];
      expect(real(any)).toEqual(real(without));
    }),
  );
});

test('among courses of equal credits, the grades of the mix are close together', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 8 }), fc.nat(400), (count, hundredths) => {
      const ladder = gradeLadder(rulesOf({ scale: '4.0' })).map(({ letter }) => letter);
      const mix = filledIn(doc({ courses: graded('?:3 '.repeat(count)) }), hundredths / 100);
      const steps = mix.map((letter) => ladder.indexOf(letter));
      // Only a step smaller than the one above it can be afforded after that one can't.
      expect(Math.max(...steps) - Math.min(...steps)).toBeLessThanOrEqual(2);
    }),
  );
});

test("a semester's target fits a new scale as the degree's does", () => {
  const source = doc({
    settings: { scale: '4.5', targetGpa: 4.4 },
    semesters: [semester({ targetGpa: 4.4 }), pastSemester('old', 2026)],
  });
  const { semesters } = changeScale(source, { scale: '4.3' });
  expect(semesters.map(({ targetGpa }) => targetGpa)).toEqual([4.3, undefined]);
});

test('an expected grade is set or cleared only on the named courses that await a letter', () => {
  const courses = [
    ...['set', 'cleared', 'kept'].map((id) => course({ id, expected: 'C' })),
    course({ id: 'done', grade: 'B' }),
  ];
  const letters = new Map(Object.entries({ set: 'grade:A', cleared: undefined, done: 'grade:A' }));
  expect(withExpected(doc({ courses }), letters).courses.map(({ expected }) => expected)).toEqual([
    'A',
    undefined,
    'C',
    undefined,
  ]);
});
