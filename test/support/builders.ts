import { EMPTY_DOC } from '../../src/domain/document/schema';
import { SWATCHES } from '../../src/domain/document/swatches';
import { clockMinutes } from '../../src/domain/timetable/timeText';

let serial = 0;

export const semester = (fields = {}) => ({
  id: 's1',
  name: 'Spring 2027',
  startDate: '2027-01-04',
  endDate: '2027-05-14',
  isCurrent: true,
  createdAt: 1,
  ...fields,
});

export const pastSemester = (id, year, fields = {}) =>
  semester({
    id,
    name: `Fall ${year}`,
    startDate: `${year}-08-24`,
    endDate: `${year}-12-18`,
    isCurrent: false,
    ...fields,
  });

export const course = (fields = {}) => ({
  id: `c${(serial += 1)}`,
  semesterId: 's1',
  code: `GEN ${100 + serial}`,
  title: '',
  credits: 3,
  category: 'major',
  color: '#2f5fd0',
  professor: null,
  location: null,
  grade: null,
  passFail: false,
  passed: null,
  ...fields,
});

const WORDED_OUTCOMES = {
  '?': {},
  W: { exclusion: 'withdrawn' },
  Pass: { passFail: true, passed: true },
  Fail: { passFail: true, passed: false },
};

/**
 * Courses from marks and credits: "A:3 Pass:2 W:3". "?" is in progress, "D*:3" is left out by
 * choice, and "D:3@CS1" has the code CS1.
 */
export const graded = (text, fields = {}) =>
  (text.match(/\S+/g) ?? []).map((item) => {
    const [, mark, leftOut, credits, code] = /^(.+?)(\*)?:([\d.]+)(?:@(.+))?$/.exec(item);
    return course({
      credits: Number(credits),
      ...(WORDED_OUTCOMES[mark] ?? { grade: mark }),
      ...(leftOut && { exclusion: 'retaken' }),
      ...(code && { code }),
      ...fields,
    });
  });

export const meeting = (courseId, weekday, start, end, fields = {}) => ({
  id: `m${(serial += 1)}`,
  courseId,
  weekday,
  startMinutes: clockMinutes(start),
  endMinutes: clockMinutes(end),
  location: null,
  ...fields,
});

export const doc = ({ settings = {}, ...lists } = {}) => ({
  ...EMPTY_DOC,
  settings: { ...EMPTY_DOC.settings, onboarded: true, ...settings },
  semesters: [semester()],
  ...lists,
});

/**
 * A semester for each text of marks, as `graded` takes them: s1, s2 and so on, oldest first, and the
 * last is current. `rules` gives the repeats by their codes: `{ CS1: 'latest', 'MA1 MA2': 'best' }`.
 */
export const termsDoc = (terms, rules = {}, settings = {}) =>
  doc({
    settings,
    semesters: terms.map((_, n) =>
      n === terms.length - 1
        ? semester({ id: `s${n + 1}` })
        : pastSemester(`s${n + 1}`, 2028 - terms.length + n),
    ),
    courses: terms.flatMap((marks, n) => graded(marks, { semesterId: `s${n + 1}` })),
    ...(Object.keys(rules).length > 0 && {
      repeats: Object.entries(rules).map(([codes, counts]) => ({
        codes: codes.split(' '),
        counts,
      })),
    }),
  });

const SUBJECTS = [
  ['BIO', 'Cell Biology', 'major', 4, 'Science 214', [1, 3, 5], '09:00', '09:50'],
  ['CHEM', 'Organic Chemistry', 'major', 4, 'Lab 12', [2, 4], '09:30', '10:45'],
  ['MATH', 'Linear Algebra', 'major', 3, 'North 305', [1, 3], '10:30', '11:45'],
  ['HIST', 'World History', 'gened', 3, 'Library 20', [2, 4], '12:00', '13:15'],
  ['ART', 'Printmaking', 'elective', 1.5, 'Studio B', [3, 5], '13:30', '15:20'],
];
const MARKS = ['A', 'B+', 'A-', 'B', 'A', 'C+', 'A-', 'B+', 'A', 'B-', 'A', 'A', 'C'];

/** Made-up degrees of 8 semesters, 40 courses and 88 meetings each, ending in Spring 2027. */
export function degrees(count) {
  const [semesters, courses, meetings] = [[], [], []];
  for (let term = 0; term < 8 * count; term++) {
    const year = 2027 - 4 * count + Math.ceil(term / 2);
    const id = `s${term + 1}`;
    const isCurrent = term === 8 * count - 1;
    const spring = {
      id,
      name: `Spring ${year}`,
      startDate: `${year}-01-04`,
      endDate: `${year}-05-14`,
      isCurrent,
    };
    semesters.push({ ...(term % 2 ? semester(spring) : pastSemester(id, year)), createdAt: term });
    SUBJECTS.forEach(([subject, title, category, credits, location, days, start, end], index) => {
      const courseId = `c${courses.length + 1}`;
      const grade = isCurrent ? null : MARKS[courses.length % MARKS.length];
      const look = {
        color: SWATCHES[index].color,
        professor: `Instructor ${'ABCDE'[index]}`,
        location,
      };
      courses.push(
        course({
          id: courseId,
          semesterId: id,
          code: `${subject} ${101 + 30 * term}`,
          title,
          category,
          credits,
          grade,
          ...look,
        }),
      );
      for (const day of days)
        meetings.push(meeting(courseId, day, start, end, { id: `m${meetings.length + 1}` }));
    });
  }
  const settings = {
    requiredCredits: 124,
    requiredMajorCredits: 88,
    requiredGenEdCredits: 24,
    targetGpa: 3.5,
  };
  return doc({ settings, semesters, courses, meetings });
}
