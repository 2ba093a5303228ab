import * as fc from 'fast-check';
import { anyDoc, anyLongDoc } from '../../../test/support/arbitraries';
import {
  atLeast,
  exactCounting,
  exactSums,
  exactTable,
  fraction,
  over,
  plus,
  printed,
  times,
} from '../../../test/support/exact';
import { course } from '../../../test/support/builders';
import { putCourse, putMark } from '../document/edits';
import { awaitsLetter, gradeMark, letterOf } from '../document/marks';
import { repeatOf } from '../document/repeats';
import { REPEAT_RULES } from '../document/schema';
import { gradeLadder, rulesOf } from '../scales/rules';
import { creditsShort } from '../values/numbers';
import { neededMarks, planFor } from './planner';
import { creditsOf, creditsScope, degreeScope, semesterScope } from './planScope';
import { blanksScope, projectedDoc, withBlanksFilled, withoutExpected } from './projection';
import { cumulativeTotals } from './totals';

const sumsOf = (source) =>
  exactSums(exactCounting(source).inGpa, source.settings, source.settings.earlier);

/** The quality points by which a record is better than the target. */
function lead(source, target) {
  const { credits, quality } = sumsOf(source);
  const sign = rulesOf(source.settings).lowerIsBetter ? -1 : 1;
  return times(fraction(sign), plus(quality, times(fraction(-target), credits)));
}
const reaches = (source, target) => atLeast(lead(source, target), fraction(0));

const entered = (source, marks) =>
  [...marks].reduce((d, [id, mark]) => putMark(d, id, mark), source);

/** Credits beyond the plan's courses are entered as one more course. */
function enteredStraight({ doc, courses, credits }, letter) {
  const rest = creditsShort(credits, creditsOf(courses.filter(awaitsLetter)));
  return entered(
    putCourse(doc, course({ id: 'rest', semesterId: 's0', credits: rest, grade: letter })),
    courses.map(({ id, passFail }) => [id, passFail ? 'pass' : gradeMark(letter)]),
  );
}

/** A target near what some grade would give, since most others are out of reach or secured. */
function targetFor(scope, dice) {
  const table = exactTable(scope.doc.settings);
  const { gpa } = cumulativeTotals(enteredStraight(scope, table[dice % table.length].letter));
  return Math.max(0, Math.round((gpa ?? 0) / 10) + (dice % 17) - 8) / 100;
}

test('under any rules, the letter shown reaches the target and the next worse does not', () => {
  fc.assert(
    fc.property(anyDoc, fc.nat(), fc.integer({ min: 1, max: 20_000 }), (doc, dice, hundredths) => {
      const scope = { doc, courses: [], credits: hundredths / 100 };
      const target = targetFor(scope, dice);
      const sign = rulesOf(doc.settings).lowerIsBetter ? -1 : 1;
      const bestFirst = [...exactTable(doc.settings)].sort((a, b) => sign * (b.points - a.points));
      const enough = bestFirst.filter(({ letter }) =>
        reaches(enteredStraight(scope, letter), target),
      );
      const plan = planFor(scope, target);
      expect(plan.letter ?? plan.verdict).toBe(
        enough.length === bestFirst.length ? 'secured' : (enough.at(-1)?.letter ?? 'unreachable'),
      );
      const { quality, credits } = sumsOf(enteredStraight(scope, bestFirst[0].letter));
      if (plan.best)
        expect(plan.best.split(' ').at(-1)).toBe(printed(over(quality, credits), doc.settings));
    }),
    { numRuns: 600 },
  );
});

test('grades that the planner says would do it reach the target once they are entered', () => {
  const met = new Set();
  fc.assert(
    fc.property(anyLongDoc, fc.nat(), fc.integer({ min: 1, max: 60 }), (any, dice, typed) => {
      for (const scope of [degreeScope(any), semesterScope(any, 's0'), creditsScope(any, typed)]) {
        const target = targetFor(scope, dice);
        const plan = planFor(scope, target);
        if (plan.verdict === 'unreachable') continue;
        for (const { letter } of plan.letter ? [plan] : exactTable(any.settings)) {
          const after = enteredStraight(scope, letter);
          expect(reaches(after, target)).toBe(true);
          expect(planFor({ doc: after, courses: [], credits: 0 }, target).verdict).toBe('secured');
        }
        for (const { code, passFail } of scope.courses) {
          const repeat = repeatOf(any, code);
          met
            .add(repeat?.counts)
            .add(repeat?.earlierGrade && 'earlier')
            .add(repeat && passFail && 'pass/fail');
        }
        met
          .add(rulesOf(any.settings).lowerIsBetter && 'lower')
          .add(exactCounting(any).continuing.length > 0 && 'full-year');
      }
    }),
    { numRuns: 500 },
  );
  expect([...met]).toEqual(
    expect.arrayContaining([...REPEAT_RULES, 'earlier', 'pass/fail', 'lower', 'full-year']),
  );
});

test('until a grade is expected, What if says what "This term" says', () => {
  fc.assert(
    fc.property(anyLongDoc, fc.nat(), (any, dice) => {
      const term = semesterScope(any, 's0');
      const target = targetFor(term, dice);
      const blank = any.semesters.reduce((d, { id }) => withoutExpected(d, id), any);
      expect(planFor(blanksScope(blank, 's0'), target)).toEqual(planFor(term, target));
    }),
  );
});

test('the mix filled in reaches the target, expected or entered, and no grade that counts can be a step worse', () => {
  let mixes = 0;
  fc.assert(
    fc.property(anyLongDoc, fc.nat(), (any, dice) => {
      const scope = blanksScope(any, 's0');
      const target = targetFor(scope, dice);
      const mix = neededMarks(scope, target);
      if (scope.credits > 0)
        expect(mix.size > 0).toBe(planFor(scope, target).verdict !== 'unreachable');
      if (mix.size === 0) return;
      mixes += 1;

      const after = entered(scope.doc, mix);
      expect(reaches(after, target)).toBe(true);
      expect(cumulativeTotals(projectedDoc(withBlanksFilled(any, 's0', target), 's0'))).toEqual(
        cumulativeTotals(after),
      );

      const ladder = gradeLadder(rulesOf(any.settings)).map(({ letter }) => letter);
      const lettered = scope.courses.filter((c) => mix.has(c.id) && !c.passFail);
      for (const { id, code } of lettered) {
        const worse = ladder[ladder.indexOf(letterOf(mix.get(id))) - 1];
        if (!worse) continue;
        // Two attempts at one course in one semester get the same letter.
        const repeat = repeatOf(any, code);
        const alike = lettered.filter(
          (c) => c.id === id || (repeat && repeatOf(any, c.code) === repeat),
        );
        const lowered = entered(
          after,
          alike.map((c) => [c.id, gradeMark(worse)]),
        );
        const costsNothing = atLeast(lead(lowered, target), lead(after, target));
        expect(reaches(lowered, target)).toBe(costsNothing);
      }
    }),
    { numRuns: 600 },
  );
  expect(mixes).toBeGreaterThan(100);
});
