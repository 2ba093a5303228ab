import { course, doc, meeting, pastSemester, semester } from '../../../test/support/builders';
import { agendaAt, nextClassText, upcomingSemester } from './agenda';
import { momentAt } from './dates';
import { clockMinutes, durationText, rangeText } from './timeText';

const weekly = (days, fields = {}) =>
  doc({
    semesters: [semester(fields)],
    courses: [course({ id: 'c', code: 'CS 101' })],
    meetings: days.map((day) => meeting('c', day, '10:00', '11:15')),
  });
const EVERY_DAY = weekly([1, 2, 3, 4, 5, 6, 7]);
const at = (date, clock = '08:00') => ({ date, minutes: clockMinutes(clock) });
const phases = (storedDoc, now) => agendaAt(storedDoc, now).today.map(({ phase }) => phase);

test.each([
  ['09:59', 'ahead'],
  ['10:00', 'on'],
  ['11:14', 'on'],
  ['11:15', 'over'],
])('at %s a 10:00–11:15 class is %s', (clock, phase) =>
  expect(phases(EVERY_DAY, at('2027-01-06', clock))).toEqual([phase]),
);

test.each([
  ['2027-01-03', 0, 'Spring 2027 starts on Jan 4, 2027'],
  ['2027-01-04', 1, null],
  ['2027-05-14', 1, null],
  ['2027-05-15', 0, 'Spring 2027 ended on May 14, 2027'],
])('%s has %d classes', (date, count, reason) => {
  expect(phases(EVERY_DAY, at(date))).toHaveLength(count);
  expect(agendaAt(EVERY_DAY, at(date)).reason).toBe(reason);
});

test.each([
  ['2027-01-05', 'Next: CS 101, tomorrow at 10:00'],
  ['2027-01-07', 'Next: CS 101, Wednesday at 10:00'],
  ['2027-01-06', 'Next: CS 101, Jan 13 at 10:00'],
  ['2026-11-01', 'Next: CS 101, Jan 6 at 10:00'],
  ['2027-05-13', null],
])('after %s: %s', (date, text) =>
  expect(nextClassText(agendaAt(weekly([3]), at(date)), date, true)).toBe(text),
);

test.each([
  ['the clocks go forward', '2027-03-14T14:30:00Z', 'America/New_York', '2027-03-14'],
  ['the clocks go back', '2027-11-07T15:30:00Z', 'America/New_York', '2027-11-07'],
  ['the engine is asked instead', '2027-03-14T14:30:00Z', null, '2027-03-14'],
  ['the zone is unknown', '2027-11-07T15:30:00Z', 'Nowhere/Land', '2027-11-07'],
  ['far east of UTC', '2027-01-09T20:30:00Z', 'Pacific/Kiritimati', '2027-01-10'],
  ['far west of UTC', '2027-01-10T21:30:00Z', 'Pacific/Pago_Pago', '2027-01-10'],
])('a Sunday class is on at 10:30 when %s', (_when, instant, zone, date) => {
  const now = momentAt(Date.parse(instant), zone);
  expect(now).toEqual(at(date, '10:30'));
  expect(phases(weekly([7], { endDate: '2027-12-31' }), now)).toEqual(['on']);
});

test('the first hour of the day belongs to that day', () => {
  expect(momentAt(Date.parse('2027-01-06T15:05:00Z'), 'Asia/Seoul')).toEqual(
    at('2027-01-07', '00:05'),
  );
});

test.each([
  ['10:00', '11:15', '10:00–11:15 AM'],
  ['11:00', '12:15', '11:00 AM–12:15 PM'],
  ['00:30', '24:00', '12:30 AM–12:00 AM'],
])('%s to %s in both clock styles', (start, end, twelveHour) => {
  expect(rangeText(meeting('c', 1, start, end), false)).toBe(twelveHour);
  expect(rangeText(meeting('c', 1, start, end), true)).toBe(`${start}–${end}`);
});

test('durations', () =>
  expect([5, 60, 95].map(durationText)).toEqual(['5 min', '1 h', '1 h 35 min']));

test.each([
  ['2026-03-13', 'Next: CS 101, Jan 6 at 10:00'],
  ['2026-03-12', 'Next: CS 101, Jan 6, 2027 at 10:00'],
])('the year is named from 300 days ahead: after %s, %s', (date, text) =>
  expect(nextClassText(agendaAt(weekly([3]), at(date)), date, true)).toBe(text),
);

test.each([
  ['2027-01-04', null],
  ['2027-01-13', 'Cancelled: CS 101'],
  ['2027-05-14', null],
])('with no class on %s, the reason is %p', (date, reason) => {
  const meetings = [meeting('c', 3, '10:00', '11:15', { skipped: ['2027-01-13'] })];
  expect(agendaAt({ ...weekly([]), meetings }, at(date))).toMatchObject({ today: [], reason });
});

test('a one-off after the semester needs no reason', () => {
  const meetings = [meeting('c', 6, '10:00', '11:15', { from: '2027-05-15', until: '2027-05-15' })];
  expect(agendaAt({ ...weekly([]), meetings }, at('2027-05-15'))).toMatchObject({
    today: [{ date: '2027-05-15' }],
    reason: null,
  });
});

test('with no current semester, nothing is on and nothing is next', () => {
  expect(agendaAt(weekly([3], { isCurrent: false }), at('2027-01-06'))).toEqual({
    today: [],
    reason: null,
    nextDay: [],
  });
});

test.each([
  ['2026-12-18', 'old'],
  ['2026-12-19', 'next'],
  ['2027-12-19', undefined],
])('on %s, the first other semester that has not ended is %p', (today, id) => {
  const semesters = [pastSemester('next', 2027), semester(), pastSemester('old', 2026)];
  expect(upcomingSemester(semesters, today)?.id).toBe(id);
});
