import { course, doc, meeting, pastSemester, semester } from './builders';

const once = (date, label, fields) => ({ from: date, until: date, label, ...fields });

/** Fall is marked current, and its finals follow its last day. The clocks change on two Sundays with a class. */
export const SCHOOL_YEAR = doc({
  semesters: [
    pastSemester('fall', 2026, {
      endDate: '2026-12-08',
      isCurrent: true,
      daysOff: [{ name: 'Thanksgiving', startDate: '2026-11-25', endDate: '2026-11-29' }],
    }),
    semester({
      id: 'spring',
      startDate: '2027-01-11',
      endDate: '2027-04-30',
      isCurrent: false,
      daysOff: [{ name: 'Spring break', startDate: '2027-03-15', endDate: '2027-03-19' }],
    }),
  ],
  courses: [
    course({
      id: 'cs',
      semesterId: 'fall',
      code: 'CS 101',
      location: 'Hall 4',
      professor: 'Instructor A',
    }),
    course({ id: 'mus', semesterId: 'fall', code: 'MUS 110' }),
    course({ id: 'art', semesterId: 'fall', code: 'ART 100', exclusion: 'withdrawn' }),
    course({ id: 'bio', semesterId: 'spring', code: 'BIO 201' }),
  ],
  meetings: [
    meeting('cs', 3, '10:00', '11:15', { id: 'lecture' }),
    meeting('mus', 7, '09:00', '10:00'),
    meeting('cs', 3, '10:00', '11:00', once('2026-10-14', 'Midterm', { id: 'midterm' })),
    meeting('mus', 5, '14:00', '15:00', once('2026-12-11', 'Recital')),
    meeting(
      'cs',
      3,
      '09:00',
      '12:00',
      once('2026-12-16', 'Final exam', { id: 'final', location: 'Gym' }),
    ),
    meeting('art', 5, '09:00', '12:00', once('2026-12-18', 'Final exam')),
    meeting('mus', 2, '16:00', '17:00', once('2027-01-12', 'Resit', { skipped: ['2027-01-12'] })),
    meeting('bio', 1, '08:00', '08:50', { id: 'biology' }),
    meeting('bio', 7, '13:00', '16:00', { label: 'Lab', onlyOn: ['2027-02-07', '2027-03-14'] }),
    meeting('bio', 4, '08:00', '11:00', once('2027-05-06', 'Final exam')),
  ],
});
