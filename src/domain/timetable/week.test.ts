import { course, meeting, semester } from '../../../test/support/builders';
import { timetableOf } from './meetings';
import { daysOfWeek, nearestWeek, weekNotes, weekRange, weekShowing, weekTitle } from './week';

const BREAK = { name: 'Spring break', startDate: '2027-03-16', endDate: '2027-03-18' };
const on = (weekday, fields) => meeting('c', weekday, '10:00', '11:00', fields);
const once = (weekday, date) => on(weekday, { from: date, until: date });
const timetable = (meetings = [], fields = {}) =>
  timetableOf({ courses: [course({ id: 'c' })], meetings }, semester(fields));

test.each([
  ['no classes', [], 'mon', ['2027-01-04', '2027-05-10']],
  ['weeks from Sunday', [], 'sun', ['2027-01-03', '2027-05-09']],
  ['a class from before it', [on(1, { from: '2026-11-02' })], 'mon', ['2027-01-04', '2027-05-10']],
  [
    'a one-off on either side',
    [once(3, '2026-12-30'), once(2, '2027-05-25')],
    'mon',
    ['2026-12-28', '2027-05-24'],
  ],
])("a semester's first and last week, with %s", (_what, meetings, weekStart, range) => {
  expect(weekRange(timetable(meetings), weekStart)).toEqual(range);
});

test.each([
  ['2026-10-01', '2027-01-04'],
  ['2027-02-10', '2027-02-08'],
  ['2027-08-01', '2027-05-10'],
])('the week nearest to %s starts on %s', (date, week) => {
  expect(nearestWeek(timetable(), date, 'mon')).toBe(week);
});

test.each([
  ['is held in it', {}, '2027-02-08'],
  ['starts later', { from: '2027-03-01' }, '2027-03-01'],
  ['has ended', { from: '2027-01-11', until: '2027-01-29' }, '2027-01-11'],
  ['is never held', { from: '2027-06-01' }, '2027-02-08'],
])('from the week of Feb 8, a class that %s is shown in its week', (_when, dates, week) => {
  expect(weekShowing(timetable(), [on(3, dates)], '2027-02-08', 'mon')).toBe(week);
});

const MIDWEEK = { startDate: '2027-01-06', endDate: '2027-05-12', daysOff: [BREAK] };

test.each([
  ['2027-01-04', ['2027-01-04', '2027-01-05'], ['Starts Jan 6']],
  ['2027-02-08', [], []],
  ['2027-03-15', ['2027-03-16', '2027-03-17', '2027-03-18'], ['Spring break, Mar 16–18']],
  ['2027-05-10', ['2027-05-13', '2027-05-14'], ['Ends May 12']],
])('in the week of %s, the days %j are off, and it says why', (week, off, notes) => {
  const days = daysOfWeek(timetable([], MIDWEEK), week);
  expect(days.filter(({ isOff }) => isOff).map(({ date }) => date)).toEqual(off);
  expect(weekNotes(timetable([], MIDWEEK), days)).toEqual(notes);
});

test.each(['2027-01-04', '2027-05-10'])('the full week of %s needs no note', (week) => {
  expect(weekNotes(timetable(), daysOfWeek(timetable(), week))).toEqual([]);
});

test('a class every two weeks is not on the grid in the weeks between', () => {
  const fortnightly = timetable([on(6, { from: '2027-01-09', everyWeeks: 2 })]);
  const dates = (week) =>
    daysOfWeek(fortnightly, week).flatMap((day) => day.occurrences.map(({ date }) => date));
  expect(['2027-01-04', '2027-01-11', '2027-01-18'].map(dates)).toEqual([
    ['2027-01-09'],
    [],
    ['2027-01-23'],
  ]);
});

test.each([
  ['2026-12-28', 'mon', 'Spring 2027'],
  ['2027-01-04', 'mon', 'Spring 2027 · Week 1'],
  ['2027-01-03', 'sun', 'Spring 2027 · Week 1'],
  ['2027-05-10', 'mon', 'Spring 2027 · Week 19'],
  ['2027-05-17', 'mon', 'Spring 2027'],
])('the week of %s, from %s, is "%s"', (week, weekStart, title) => {
  expect(weekTitle(semester(), week, weekStart)).toBe(title);
});
