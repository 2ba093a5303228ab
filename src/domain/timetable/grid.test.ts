import * as fc from 'fast-check';
import { anyTimes } from '../../../test/support/arbitraries';
import { course, meeting, semester } from '../../../test/support/builders';
import { startOfWeek, weekdayOf } from './dates';
import { busyHours, layOutDay, layOutHeldInFront, shareWidth, visibleHours } from './grid';
import { spokenOccurrence, timetableOf } from './meetings';
import { daysOfWeek } from './week';

const day = (...spans) => spans.map((span) => meeting('c', 1, ...span.split('-')));
const places = (...spans) =>
  layOutDay(day(...spans), 20, visibleHours([])).map((b) => `${b.lane}+${b.span}/${b.lanes}`);
const weekOf = (meetings, courses = [course({ id: 'c' })], week = '2027-01-04') =>
  daysOfWeek(timetableOf({ courses, meetings }, semester()), week);
const occurrences = (...args) => weekOf(...args).flatMap((d) => d.occurrences);
const clashes = (...args) => occurrences(...args).map((o) => o.clashes);
const visibleDays = (meetings, weekStart) =>
  weekOf(meetings, undefined, startOfWeek('2027-01-13', weekStart)).map(({ date }) =>
    weekdayOf(date),
  );

test('a long class stands beside two short ones, which share a lane', () => {
  const spans = ['09:00-17:00', '10:00-11:00', '14:00-15:00'];
  expect(places(...spans)).toEqual(['0+1/2', '1+1/2', '1+1/2']);
  expect(clashes(day(...spans))).toEqual([true, true, true]);
});

test('back-to-back classes keep the full width and get no warning', () => {
  expect(places('11:00-13:00', '13:00-16:00')).toEqual(['0+1/1', '0+1/1']);
  expect(clashes(day('11:00-13:00', '13:00-16:00'))).toEqual([false, false]);
});

test('a clash in the morning leaves the afternoon wide', () => {
  expect(places('09:00-10:00', '09:30-10:30', '14:00-15:00')).toEqual(['0+1/2', '1+1/2', '0+1/1']);
});

test('a block widens into free lanes beside it', () => {
  expect(places('09:00-12:00', '09:00-10:00', '09:00-10:00', '10:30-11:00').at(-1)).toBe('1+2/3');
});

test('short classes keep the full width, and grow only into free time', () => {
  expect(places('09:00-09:05', '09:10-09:15')).toEqual(['0+1/1', '0+1/1']);
  expect(
    layOutDay(day('09:00-09:10', '09:10-10:00', '12:00-12:05'), 20, visibleHours([])).map((b) => [
      b.top,
      b.bottom,
    ]),
  ).toEqual([
    [530, 550],
    [550, 600],
    [720, 740],
  ]);
  expect(clashes(day('09:00-09:05', '09:10-09:15'))).toEqual([false, false]);
});

test('only the clashing day of a two-day course is marked, and a withdrawn course clashes with nothing', () => {
  const meetings = [
    meeting('c', 1, '10:00', '11:00'),
    meeting('d', 1, '10:30', '11:30'),
    meeting('c', 3, '10:00', '11:00'),
  ];
  expect(clashes(meetings, [course({ id: 'c' }), course({ id: 'd' })])).toEqual([
    true,
    true,
    false,
  ]);
  expect(
    clashes(meetings, [course({ id: 'c' }), course({ id: 'd', exclusion: 'withdrawn' })]),
  ).toEqual([false, false]);
});

test('Saturday 06:30 and Tuesday until 22:30 stretch the grid by whole hours and add only Saturday', () => {
  const meetings = [meeting('c', 6, '06:30', '08:00'), meeting('c', 2, '20:00', '22:30')];
  expect(visibleHours([])).toEqual({ startMinutes: 420, endMinutes: 1320 });
  expect(visibleHours(meetings)).toEqual({ startMinutes: 360, endMinutes: 1380 });
  expect(visibleDays(meetings, 'sun')).toEqual([1, 2, 3, 4, 5, 6]);
});

test('Sunday comes last or first, by the first day of week', () => {
  const meetings = [meeting('c', 7, '10:00', '11:00')];
  expect(visibleDays(meetings, 'mon')).toEqual([1, 2, 3, 4, 5, 7]);
  expect(visibleDays(meetings, 'sun')).toEqual([7, 1, 2, 3, 4, 5]);
});

test('no block covers another or leaves its day', () => {
  fc.assert(
    fc.property(fc.array(anyTimes, { maxLength: 25, size: 'max' }), (items) => {
      const range = visibleHours(items);
      const boxes = layOutDay(items, 20, range).map((b) => ({
        ...b,
        left: b.lane / b.lanes,
        right: (b.lane + b.span) / b.lanes,
      }));
      const inside = (b) =>
        b.top >= range.startMinutes &&
        b.bottom <= range.endMinutes &&
        b.left < b.right &&
        b.right <= 1;
      const holdsItsClass = (b) => b.top <= b.item.startMinutes && b.bottom >= b.item.endMinutes;
      const covers = (a, b) =>
        a !== b && a.top < b.bottom && b.top < a.bottom && a.left < b.right && b.left < a.right;
      expect(boxes).toHaveLength(items.length);
      expect(
        boxes.filter((a) => !inside(a) || !holdsItsClass(a) || boxes.some((b) => covers(a, b))),
      ).toEqual([]);
    }),
  );
});

test('warnings equal a brute-force check', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.integer({ min: 1, max: 3 }), anyTimes), { maxLength: 25, size: 'max' }),
      (slots) => {
        const meetings = slots.map(([weekday, times]) =>
          meeting('c', weekday, '00:00', '00:01', times),
        );
        const lessons = occurrences(meetings);
        const shares = (a, b) =>
          a !== b &&
          a.date === b.date &&
          Math.max(a.startMinutes, b.startMinutes) < Math.min(a.endMinutes, b.endMinutes);
        expect(lessons.map((l) => l.clashes)).toEqual(
          lessons.map((a) => lessons.some((b) => shares(a, b))),
        );
      },
    ),
  );
});

test.each([
  [[1, 1, 1, 1], 200, [50, 50, 50, 50]],
  [[3, 1, 1, 1], 210, [90, 40, 40, 40]],
  [[1, 1, 3, 1], 210, [40, 40, 90, 40]],
  [[3, 3, 1, 1], 200, [75, 75, 25, 25]],
])('days of %j lanes share a width of %d as %j', (lanes, total, widths) => {
  expect(shareWidth(lanes, total, 30)).toEqual(widths);
});

test('classes that touch share a lane, widen past each other and end a group', () => {
  expect(places('09:00-12:00', '09:00-10:00', '10:00-11:00')).toEqual(['0+1/2', '1+1/2', '1+1/2']);
  expect(places('09:00-10:00', '09:30-10:30', '10:30-11:00')).toEqual(['0+1/2', '1+1/2', '0+1/1']);
  expect(places('08:00-13:00', '09:00-10:00', '10:00-12:00', '10:00-11:00')).toEqual([
    '0+1/3',
    '1+2/3',
    '1+1/3',
    '2+1/3',
  ]);
});

test('of two classes that start together, the longer comes first', () => {
  const meetings = day('09:00-10:00', '09:00-12:00');
  expect(occurrences(meetings).map(({ endMinutes }) => endMinutes)).toEqual([720, 600]);
  expect(layOutDay(meetings, 20, visibleHours([])).map(({ bottom }) => bottom)).toEqual([720, 600]);
});

test('a short class between two others stays as it is', () => {
  const meetings = day('08:00-09:00', '09:00-09:05', '09:05-10:00');
  expect(layOutDay(meetings, 20, visibleHours([]))[1]).toMatchObject({ top: 540, bottom: 545 });
});

test('a day shows at most 12 classes side by side, and 60 in all', () => {
  const inARow = Array.from({ length: 61 }, (_, n) => ({
    startMinutes: 420 + 10 * n,
    endMinutes: 430 + 10 * n,
  }));
  expect(places(...Array(13).fill('09:00-10:00'))).toHaveLength(12);
  expect(layOutDay(inARow, 20, visibleHours([]))).toHaveLength(60);
});

test('a cancelled class clashes with nothing, and each class is read out with its day and time', () => {
  const meetings = [
    meeting('c', 2, '09:00', '10:00', { skipped: ['2027-01-05'] }),
    meeting('c', 2, '09:30', '10:30', { location: 'Hall 1' }),
    meeting('c', 4, '09:00', '10:00'),
    meeting('c', 4, '09:30', '10:30', { label: 'Lab' }),
  ];
  expect(
    occurrences(meetings, [course({ id: 'c', code: 'CS 1' })]).map((o) =>
      spokenOccurrence(o, true),
    ),
  ).toEqual([
    'CS 1, Tuesday, 09:00–10:00, not held this week',
    'CS 1, Tuesday, 09:30–10:30, Hall 1',
    'CS 1, Thursday, 09:00–10:00, overlaps another class',
    'CS 1 Lab, Thursday, 09:30–10:30, overlaps another class',
  ]);
});

test('the busy hours run from the first class to the last', () => {
  expect(busyHours(day('09:30-10:00', '13:30-15:20'))).toEqual({
    startMinutes: 540,
    endMinutes: 960,
  });
  expect(busyHours([])).toEqual({ startMinutes: 480, endMinutes: 1080 });
});

test("held classes are placed as if the others weren't there, and drawn in front", () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(anyTimes, fc.boolean()), { maxLength: 10 }), (pairs) => {
      const items = pairs.map(([times, isHeld]) => ({ ...times, isHeld }));
      const range = visibleHours(items);
      const alone = layOutDay(
        items.filter(({ isHeld }) => isHeld),
        20,
        range,
      );
      expect(layOutHeldInFront(items, 20, range).slice(items.length - alone.length)).toEqual(alone);
    }),
  );
});

test("a class that isn't held keeps its longest stretch in the open", () => {
  const [cancelled, held] = day('09:00-12:00', '09:30-10:30');
  const items = [
    { ...cancelled, isHeld: false },
    { ...held, isHeld: true },
  ];
  expect(layOutHeldInFront(items, 20, visibleHours([]))[0]).toMatchObject({
    top: 630,
    bottom: 720,
  });
});
