import { TEMPLATES } from '../../src/domain/scales/templates';
import { course, doc, meeting, pastSemester, semester } from './builders';

const inProgress = (id, code, credits, fields = {}) =>
  course({ id, code, credits, semesterId: 's2', category: 'elective', ...fields });

/** A made-up first-year, whose document uses most of the format. */
export const FIRST_YEAR = doc({
  settings: {
    scale: 'own',
    requiredMajorCredits: 40,
    requiredGenEdCredits: 30,
    ownScale: {
      grades: TEMPLATES[0].grades,
      decimals: 3,
      rounding: 'down',
      replacedStaysInTerm: true,
    },
    earlier: { gradedCredits: 30, gpa: 3.41, earnedCredits: 38, majorCredits: 8, genEdCredits: 21 },
  },
  semesters: [
    pastSemester('s1', 2026, { datesAreGuessed: true }),
    semester({
      id: 's2',
      daysOff: [
        { name: 'Public holiday', startDate: '2027-01-18', endDate: '2027-01-18' },
        { name: 'Spring break', startDate: '2027-03-15', endDate: '2027-03-19' },
      ],
    }),
  ],
  courses: [
    course({
      id: 'c1',
      code: 'MATH 151',
      credits: 4,
      grade: 'D-',
    }),
    course({ id: 'c2', code: 'MUS 110', credits: 0.25, grade: 'A+', category: 'elective' }),
    inProgress('c3', 'MATH 151', 4, { category: 'major', location: 'North 305', expected: 'B+' }),
    inProgress('c4', 'CHEM 110', 4, { expected: 'A-' }),
    inProgress('c5', 'BIO 120', 3),
    inProgress('c6', 'ART 100', 1.5),
    inProgress('c7', 'PE 105', 1),
  ],
  repeats: [{ codes: ['MATH 151'], counts: 'latest' }],
  meetings: [
    meeting('c3', 1, '09:00', '09:50', { id: 'm1' }),
    meeting('c3', 3, '09:00', '09:50', { id: 'm2', skipped: ['2027-02-10'] }),
    meeting('c3', 5, '09:00', '09:50', { id: 'm3' }),
    meeting('c3', 6, '08:00', '11:00', {
      id: 'm4',
      location: 'Gym',
      label: 'Final exam',
      from: '2027-05-15',
      until: '2027-05-15',
    }),
    meeting('c4', 2, '14:00', '16:50', {
      id: 'm5',
      location: 'Lab 12',
      label: 'Lab',
      from: '2027-01-05',
      everyWeeks: 2,
    }),
    meeting('c5', 2, '14:00', '16:50', {
      id: 'm6',
      location: 'Lab 3',
      label: 'Lab',
      from: '2027-01-12',
      everyWeeks: 2,
    }),
    meeting('c6', 4, '18:00', '20:00', { id: 'm7', until: '2027-03-05' }),
    meeting('c7', 4, '18:00', '20:00', { id: 'm8', from: '2027-03-08' }),
  ],
});
