import * as fc from 'fast-check';
import { CATEGORIES, SCALES } from '../../src/domain/document/schema';
import { FAIL, outcomeOf, PASS, WITHDRAWN } from '../../src/domain/grades/outcome';
import { GRADES } from '../../src/domain/grades/scales';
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

export const anyScale = fc.constantFrom(...SCALES);

const anyOutcome = (scale) =>
  fc
    .tuple(
      fc.constantFrom(...GRADES[scale].map((s) => s.letter), PASS, FAIL, WITHDRAWN, null),
      fc.nat(5),
    )
    .map(([mark, dice]) => {
      const { exclusion, ...rest } = outcomeOf(
        mark,
        mark === PASS || mark === FAIL || (dice === 1 && !mark),
        dice === 0,
      );
      return { ...rest, ...(exclusion && { exclusion }) };
    });

/** A scale and a transcript on it. */
export const anyTranscript = anyScale.chain((scale) =>
  fc.tuple(
    fc.constant(scale),
    fc.array(
      fc
        .tuple(anyOutcome(scale), halves(0, 12))
        .map(([outcome, credits]) => course({ ...outcome, credits })),
      { maxLength: 45, size: 'max' },
    ),
  ),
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

export const anyDoc = anyScale.chain((scale) =>
  fc
    .record({
      settings: fc.record({
        scale: fc.constant(scale),
        requiredCredits: halves(0.5, 999),
        requiredMajorCredits: fc.option(halves(0.5, 999)),
        requiredGenEdCredits: fc.option(halves(0.5, 999)),
        targetGpa: fc.option(fc.nat(Math.round(scale * 100)).map((n) => n / 100)),
        weekStart: fc.constantFrom('mon', 'sun'),
      }),
      current: fc.nat(4),
      semesters: fc.array(fc.tuple(filled(120), day, day, fc.nat()), {
        minLength: 1,
        maxLength: 4,
      }),
      courses: fc.array(
        fc.tuple(
          fc.nat(),
          anyOutcome(scale),
          fc.record({
            code: filled(20),
            title: text(80),
            credits: halves(0, 12),
            category: fc.constantFrom(...CATEGORIES),
            color: anyColor,
            professor: fc.option(text(120)),
            location: fc.option(text(120)),
          }),
        ),
        { minLength: 1, maxLength: 6 },
      ),
      meetings: fc.array(
        fc.tuple(fc.nat(), fc.integer({ min: 1, max: 7 }), anyTimes, fc.option(text(120))),
      ),
    })
    .map(({ settings, current, semesters, courses, meetings }) =>
      doc({
        settings,
        semesters: semesters.map(([name, a, b, createdAt], n) => {
          const [startDate, endDate] = [a, b].sort();
          return { id: `s${n}`, name, startDate, endDate, isCurrent: n === current, createdAt };
        }),
        courses: courses.map(([parent, outcome, fields], n) => ({
          id: `c${n}`,
          semesterId: `s${parent % semesters.length}`,
          ...fields,
          ...outcome,
        })),
        meetings: meetings.map(([parent, weekday, times, location], n) => ({
          id: `m${n}`,
          courseId: `c${parent % courses.length}`,
          weekday,
          ...times,
          location,
        })),
      }),
    ),
);
