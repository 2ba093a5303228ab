import { semester } from '../../../test/support/builders';
import { hourText, longDayText, shortSpanText, spanText, weekdayAndDayText } from './timeText';

test('a date is written with its own weekday', () => {
  expect(longDayText('2027-03-14')).toBe('Sunday, March 14');
  expect(weekdayAndDayText('2027-01-01')).toBe('Fri, Jan 1');
});

test.each([
  ['2027-01-18', '2027-01-18', 'Jan 18'],
  ['2027-03-15', '2027-03-19', 'Mar 15–19'],
  ['2027-03-29', '2027-04-02', 'Mar 29 – Apr 2'],
])('the days from %s to %s read "%s"', (first, last, text) => {
  expect(shortSpanText(first, last)).toBe(text);
});

test.each([
  ['2027-01-04', 'Jan 4 – May 14, 2027'],
  ['2026-09-01', 'Sep 1, 2026 – May 14, 2027'],
])('a semester from %s reads "%s"', (startDate, text) => {
  expect(spanText(semester({ startDate }))).toBe(text);
});

test.each([
  [0, '12 AM', '00:00'],
  [11, '11 AM', '11:00'],
  [12, '12 PM', '12:00'],
  [23, '11 PM', '23:00'],
])('hour %d is %s or %s', (hour, twelveHour, twentyFourHour) => {
  expect([hourText(hour * 60, false), hourText(hour * 60, true)]).toEqual([
    twelveHour,
    twentyFourHour,
  ]);
});
