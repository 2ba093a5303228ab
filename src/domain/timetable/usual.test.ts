import { meeting } from '../../../test/support/builders';
import { clockMinutes, clockText } from './timeText';
import { snappedStart, usualLength } from './usual';

const WEEK = [
  meeting('c', 1, '08:55', '09:40'),
  meeting('c', 2, '14:00', '17:00', { label: 'Lab' }),
  meeting('d', 1, '11:00', '12:15'),
  meeting('d', 5, '18:10', '20:00', { from: '2027-01-08', until: '2027-01-08' }),
];

test.each([
  [3, '08:30', '08:55'],
  [3, '09:00', '08:55'],
  [3, '09:30', '09:30'],
  [3, '11:30', '11:00'],
  [3, '16:00', '16:00'],
  [3, '18:00', '18:00'],
  [1, '08:30', '08:30'],
])('a tap on day %i at %s starts a class at %s', (weekday, tapped, start) => {
  expect(clockText(snappedStart(WEEK, weekday, clockMinutes(tapped)))).toBe(start);
});

test("a length comes from the course's main classes, or else from the period", () => {
  expect([usualLength(WEEK, 'c', 660), usualLength(WEEK, 'new', 660)]).toEqual([45, 75]);
});
