/** Documents whose one Thursday class is not held for so many weeks from 7 January 2027. */
import { shiftDate } from '../../src/domain/timetable/dates';
import { course, doc, meeting, semester } from './builders';

export const thursday = (week) => shiftDate('2027-01-07', 7 * week);

const thursdays = (count) => Array.from({ length: count }, (_, week) => thursday(week));

const endless = ({ daysOff, skipped }) =>
  doc({
    semesters: [semester({ endDate: '9999-12-31', daysOff })],
    courses: [course({ id: 'c1', code: 'CS 101' })],
    meetings: [meeting('c1', 4, '10:00', '11:00', { id: 'm1', skipped })],
  });

export const withCancelledDates = (count) => endless({ skipped: thursdays(count) });

export const withDaysOff = (count) =>
  endless({
    daysOff: thursdays(count).map((date) => ({ name: '', startDate: date, endDate: date })),
  });
