import * as fc from 'fast-check';
import { anyTimes } from '../../../test/support/arbitraries';
import { course, meeting } from '../../../test/support/builders';
import { layOutDay, visibleDays, visibleHours } from './grid';
import { timetableMeetings } from './meetings';

const day = (...spans) => spans.map((span) => meeting('c', 1, ...span.split('-')));
const places = (...spans) =>
  layOutDay(day(...spans), 20, 1320).map((b) => `${b.lane}+${b.span}/${b.lanes}`);
const clashes = (meetings, courses = [course({ id: 'c' })]) =>
  timetableMeetings({ courses, meetings }, 's1').map((l) => l.clashes);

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

test('short classes that only their minimum height joins stand apart, without a warning', () => {
  expect(places('09:00-09:05', '09:10-09:15')).toEqual(['0+1/2', '1+1/2']);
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
      const boxes = layOutDay(items, 20, range.endMinutes).map((b) => ({
        ...b,
        left: b.lane / b.lanes,
        right: (b.lane + b.span) / b.lanes,
      }));
      const inside = (b) =>
        b.top >= range.startMinutes &&
        b.bottom <= range.endMinutes &&
        b.left < b.right &&
        b.right <= 1 &&
        b.bottom - b.top >= 20;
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
        const lessons = timetableMeetings({ courses: [course({ id: 'c' })], meetings }, 's1');
        const shares = (a, b) =>
          a !== b &&
          a.weekday === b.weekday &&
          Math.max(a.startMinutes, b.startMinutes) < Math.min(a.endMinutes, b.endMinutes);
        expect(lessons.map((l) => l.clashes)).toEqual(
          lessons.map((a) => lessons.some((b) => shares(a, b))),
        );
      },
    ),
  );
});
