import { SWATCHES } from '../../src/domain/document/swatches';
import { course, doc, meeting, semester } from './builders';

export const CLASSES = [
  ['BIO 101', '08:00', '08:50', 'Science 214'],
  ['CHEM 110', '09:00', '10:15', 'Lab 12'],
  ['MATH 221', '10:15', '11:30', 'North Hall Auditorium, second floor'],
  ['HIST 140', '13:00', '13:50', null],
  ['INTERDISCIPLINARY 20', '15:00', '16:00', 'Studio B'],
  ['ASTR 105', '22:30', '24:00', 'Observatory'],
];

/** Six classes on each of the days given. */
export const busyWeek = (days, dates = {}) =>
  doc({
    semesters: [semester(dates)],
    courses: CLASSES.map(([code, , , location], n) =>
      course({ id: code, code, location, color: SWATCHES[n].color, grade: 'B+' }),
    ),
    meetings: days.flatMap((day) =>
      CLASSES.map(([code, start, end]) => meeting(code, day, start, end)),
    ),
  });
