/** Timetables as the readers give them. Dates are "MM-DD" of 2027, and 4 January is a Monday. */
import { shiftDate } from '../../src/domain/timetable/dates';

export const day = (text) => text && `2027-${text}`;

export const days = (text) => text.split(' ').map(day);

export const weeksFrom = (first, count) =>
  Array.from({ length: count }, (_, n) => shiftDate(day(first), 7 * n));

export const readClass = (fields = {}) => ({
  label: '',
  room: '',
  weekdays: [1],
  startMinutes: 540,
  endMinutes: 600,
  ...fields,
});

export const readCourse = (code, classes = [readClass()], fields = {}) => ({
  code,
  title: '',
  professor: '',
  credits: '',
  classes,
  ...fields,
});

export const STAMP = { id: 'i', today: day('01-06'), time: 1000 };
