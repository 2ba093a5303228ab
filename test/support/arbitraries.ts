import * as fc from 'fast-check';
import { hasResult } from '../../src/domain/document/marks';
import { earlierAttemptsProblem, withoutSpentRepeats } from '../../src/domain/document/repeats';
import { CATEGORIES, REPEAT_RULES } from '../../src/domain/document/schema';
import { STANDARD_SCALES } from '../../src/domain/document/settingsSchema';
import { rulesOf } from '../../src/domain/scales/rules';
import { shiftDate, weekdayOf } from '../../src/domain/timetable/dates';
import { course, doc } from './builders';

const AWKWARD = [
  'Français',
  '한국어',
  'عربى',
  '👩🏽‍🔬',
  '<b>x</b>',
  '"\\\n',
  '\ud800',
  '\ufeffa',
  '=1+1',
  '__proto__',
];
const text = (maxLength) =>
  fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength }));
const filled = (maxLength) => text(maxLength).filter((value) => value.trim() !== '');
const halves = (min, max) => fc.integer({ min: min * 2, max: max * 2 }).map((n) => n / 2);
const day = fc
  .integer({ min: 0, max: 30_000 })
  .map((n) => new Date(n * 86_400_000).toISOString().slice(0, 10));

const orUnset = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const hundredths = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

const LETTERS = ['A+', 'A', 'A0', 'B-', 'O', 'P', 'Pass', 'Fail', 'Ab', 'HD', '3.7', '수', 'F'];

const anyOwnScale = fc.record({
  grades: fc.uniqueArray(
    fc.record({
      letter: fc.constantFrom(...LETTERS),
      points: fc.oneof(
        fc.nat(20_000).map((n) => n / 1000),
        fc.nat(4),
      ),
      earnsCredit: fc.boolean(),
    }),
    { minLength: 2, selector: ({ letter }) => letter },
  ),
  decimals: fc.constantFrom(1, 2, 3),
  rounding: fc.constantFrom('nearest', 'down'),
  replacedStaysInTerm: fc.boolean(),
});

export const anyScaleChoice = fc.oneof(
  fc.constantFrom(...STANDARD_SCALES).map((scale) => ({ scale })),
  anyOwnScale.map((ownScale) => ({ scale: 'own', ownScale })),
);

const anyOutcome = (letters) =>
  fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...letters).map((grade) => ({ grade })) },
    {
      weight: 2,
      arbitrary: orUnset(fc.constantFrom(...letters)).map((expected) => ({ expected })),
    },
    {
      weight: 1,
      arbitrary: fc
        .constantFrom(
          { passed: true },
          { passed: false },
          {},
          { expectedToPass: true },
          { expectedToPass: false },
        )
        .map((result) => ({ passFail: true, ...result })),
    },
    {
      weight: 1,
      arbitrary: fc.boolean().map((passFail) => ({ passFail, exclusion: 'withdrawn' })),
    },
  );

/** Gives about half the courses a code that others have too, and leaves a few grades out. */
const withSharedCodes = (courses, dice) =>
  courses.map((attempt, n) => ({
    ...attempt,
    code: ['CS 1', 'cs-1', 'CS 1', 'MA 2', 'MA 3'][dice[n][0] % 9] ?? attempt.code,
    ...(dice[n][1] % 10 === 9 && hasResult(attempt) && { exclusion: 'retaken' }),
  }));

const anyRepeats = (letters) =>
  fc
    .tuple(
      ...[['CS 1'], ['MA 2', 'MA 3']].map((codes) =>
        fc.option(
          fc.record({
            codes: fc.constant(codes),
            counts: fc.constantFrom(...REPEAT_RULES),
            earlierGrade: orUnset(fc.constantFrom(...letters)),
          }),
        ),
      ),
    )
    .map((repeats) => repeats.filter(Boolean));

/** Drops the earlier grades if the earlier credits can't contain them. */
export function withValidRepeats(source) {
  const whole = withoutSpentRepeats(source);
  if (!earlierAttemptsProblem(whole)) return whole;
  return withoutSpentRepeats({
    ...whole,
    repeats: whole.repeats.map(({ codes, counts }) => ({ codes, counts })),
  });
}

const anyEarlier = (maxThousandths) =>
  fc.oneof(
    fc.record({ gradedCredits: fc.constant(0), earnedCredits: hundredths(0, 200) }),
    fc.record({
      gradedCredits: hundredths(1, 200),
      gpa: fc.nat(maxThousandths).map((n) => n / 1000),
      earnedCredits: hundredths(20, 200),
      majorCredits: orUnset(hundredths(0, 10)),
      genEdCredits: orUnset(hundredths(0, 10)),
    }),
    fc.record({
      gradedCredits: hundredths(10, 200),
      qualityPoints: fc.nat(maxThousandths * 10).map((n) => n / 1000),
      earnedCredits: hundredths(0, 200),
    }),
  );

export const anyTimes = fc
  .tuple(
    fc.oneof(
      fc.nat(1439),
      fc.nat(47).map((n) => n * 30),
    ),
    fc.oneof(fc.integer({ min: 1, max: 300 }), fc.constantFrom(30, 60)),
  )
  .map(([startMinutes, length]) => ({
    startMinutes,
    endMinutes: Math.min(1440, startMinutes + length),
  }));

export const anyColor = fc.nat(0xffffff).map((n) => `#${n.toString(16).padStart(6, '0')}`);

/** The dates of a meeting, drawn from `anyDate`: weekly, every two weeks, or once. */
export const anyRecurrence = (anyDate) =>
  fc
    .tuple(fc.nat(5), anyDate, anyDate, orUnset(fc.array(anyDate, { minLength: 1, maxLength: 4 })))
    .map(([kind, a, b, skipped]) => {
      const [from, until] = [a, b].sort();
      const dates = [
        {},
        { from },
        { until },
        { from, until },
        { from, everyWeeks: 2 },
        { from, until: from },
      ];
      return { ...dates[kind], skipped };
    });

/** The weekday and dates of a meeting held in chosen weeks, in any order. */
const anyChosenWeeks = (anyDate) =>
  fc.tuple(anyDate, fc.array(fc.nat(15), { minLength: 1, maxLength: 5 })).map(([first, weeks]) => ({
    weekday: weekdayOf(first),
    onlyOn: weeks.map((week) => shiftDate(first, 7 * week)),
  }));

/** The weekday and dates of a class that was moved from another date. */
const anyMove = (anyDate) =>
  fc.tuple(anyDate, anyDate).map(([from, movedFrom]) => ({
    weekday: weekdayOf(from),
    from,
    until: from,
    movedFrom,
    isImported: from < movedFrom || undefined,
  }));

export const anyDaysOff = (anyDate) =>
  orUnset(
    fc.array(
      fc.tuple(text(20), anyDate, fc.nat(9)).map(([name, startDate, days]) => ({
        name,
        startDate,
        endDate: shiftDate(startDate, days),
      })),
      { minLength: 1, maxLength: 3 },
    ),
  );

const anyDocWith = (maxCourses) =>
  anyScaleChoice.chain((choice) => {
    const { grades, maxThousandths, decimals } = rulesOf(choice);
    const credits = choice.scale === 'own' ? hundredths : halves;
    const targetSteps = decimals === 3 ? 1000 : 100;
    const anyTarget = fc
      .nat(Math.floor((maxThousandths * targetSteps) / 1000))
      .map((n) => n / targetSteps);
    return fc
      .record({
        settings: fc.record({
          requiredCredits: credits(1, 999),
          requiredMajorCredits: fc.option(credits(1, 999)),
          requiredGenEdCredits: fc.option(credits(1, 999)),
          targetGpa: fc.option(anyTarget),
          weekStart: fc.constantFrom('mon', 'sun'),
          earlier: orUnset(anyEarlier(maxThousandths)),
        }),
        current: fc.nat(4),
        repeats: anyRepeats(grades.map(({ letter }) => letter)),
        semesters: fc.array(
          fc.tuple(
            filled(120),
            day,
            day,
            fc.nat(),
            anyDaysOff(day),
            orUnset(fc.constant(true)),
            orUnset(anyTarget),
          ),
          { minLength: 1, maxLength: 4 },
        ),
        courses: fc.array(
          fc.tuple(
            fc.nat(),
            anyOutcome(grades.map(({ letter }) => letter)),
            fc.record({
              code: filled(20),
              title: text(80),
              credits: credits(0, choice.scale === 'own' ? 120 : 12),
              category: fc.constantFrom(...CATEGORIES),
              color: anyColor,
              professor: fc.option(text(120)),
              location: fc.option(text(120)),
            }),
            fc.tuple(fc.nat(200), fc.nat(50)),
          ),
          { minLength: 1, maxLength: maxCourses, size: 'max' },
        ),
        meetings: fc.array(
          fc.tuple(
            fc.nat(),
            fc.integer({ min: 1, max: 7 }),
            anyTimes,
            fc.option(text(120)),
            orUnset(text(20)),
            fc.oneof(
              { weight: 4, arbitrary: anyRecurrence(day) },
              anyChosenWeeks(day),
              anyMove(day),
            ),
          ),
          { maxLength: 6 },
        ),
      })
      .map(({ settings, current, semesters, courses, meetings, repeats }) =>
        doc({
          settings: { ...choice, ...settings },
          semesters: semesters.map(
            ([name, a, b, createdAt, daysOff, datesAreGuessed, targetGpa], n) => {
              const [startDate, endDate] = [a, b].sort();
              return {
                id: `s${n}`,
                name,
                startDate,
                endDate,
                isCurrent: n === current,
                createdAt,
                daysOff,
                datesAreGuessed,
                targetGpa,
              };
            },
          ),
          repeats,
          courses: withSharedCodes(
            courses.map(([parent, outcome, fields], n) =>
              course({
                id: `c${n}`,
                semesterId: `s${parent % semesters.length}`,
                ...fields,
                ...outcome,
              }),
            ),
            courses.map((parts) => parts[3]),
          ),
          meetings: meetings.map(([parent, weekday, times, location, label, repeat], n) => ({
            id: `m${n}`,
            courseId: `c${parent % courses.length}`,
            weekday,
            ...times,
            location,
            label,
            ...repeat,
          })),
        }),
      )
      .map(withValidRepeats);
  });

/** Any valid document, with every field that the format has. */
export const anyDoc = anyDocWith(6);

export const anyLongDoc = anyDocWith(30);
