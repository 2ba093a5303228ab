/**
 * Students who each start from an empty app. A step taps a control by its label or "#testID",
 * types [label, text], or expects { testID: text }. The phone and browser tests both run them.
 */
import { markedCurrent } from '../../src/domain/document/lookups';
import { heldDates } from '../../src/domain/timetable/held';
import { locationOf, timetableOf } from '../../src/domain/timetable/meetings';
import { THIRDS_TRANSCRIPT } from './transcripts';

const addCourse = (code, credits, ...taps) => [
  'Add course',
  ['Code', code],
  ['Credits', credits],
  ...taps,
  '#save',
];
const addSemester = (name) => ['#add-semester', ['Name', name], '#save'];

const addClass = (code, start, end, ...steps) => [
  'Add class',
  ...code,
  ['Start', start],
  ['End', end],
  ...steps,
  '#save',
];
const newCourse = (code) => ['New course', ['Code', code]];

/** Enters the timetable of FIRST_YEAR. */
export const FIRST_YEAR_TERM = [
  '#onboarding-save',
  '#tab-schedule',
  'Start a semester',
  'Days off: None',
  'Add a day off or a break',
  ['Day off 1', 'Public holiday'],
  ['First day of day off 1', '2027-01-18'],
  'Add a day off or a break',
  ['Day off 2', 'Spring break'],
  ['First day of day off 2', '2027-03-15'],
  ['Last day of day off 2', '2027-03-19'],
  '#save',
  ...addClass(
    [['Code', 'MATH 151']],
    '09:00',
    '09:50',
    'Monday',
    'Wednesday',
    'Friday',
    ['Location', 'North 305'],
    ['First day of classes', '2027-01-04'],
    ['Last day of classes', '2027-05-14'],
  ),
  ...addClass(
    newCourse('CHEM 110'),
    '14:00',
    '16:50',
    'Tuesday',
    ['Location', 'Lab 12'],
    ['Label', 'Lab'],
    'Repeats: Weekly',
    'Every two weeks',
    'Mine is the other week',
  ),
  ...addClass(
    newCourse('BIO 120'),
    '14:00',
    '16:50',
    'Tuesday',
    ['Location', 'Lab 3'],
    ['Label', 'Lab'],
    'Repeats: Weekly',
    'Every two weeks',
    { 'next-dates': /^Tue, Jan 12 · Tue, Jan 26/ },
  ),
  ...addClass(newCourse('ART 100'), '18:00', '20:00', 'Thursday', 'Repeats: Weekly', [
    'Until',
    '2027-03-05',
  ]),
  ...addClass(newCourse('PE 105'), '18:00', '20:00', 'Thursday', 'Repeats: Weekly', [
    'From',
    '2027-03-08',
  ]),
  ...addClass(
    ['MATH 151'],
    '08:00',
    '11:00',
    ['Location', 'Gym'],
    ['Label', 'Final exam'],
    'Repeats: Weekly',
    'Once',
    ['Date', '2027-05-15'],
  ),
  { 'week-dates': 'May 10–16', 'overlap-warning': [] },
  'MATH 151, Wednesday, 09:00–09:50, North 305',
  'Cancel or restore a date: Mon, Wed, Fri',
  'Cancel Wed, Feb 10',
  '#dialog-confirm',
];

/** What a timetable comes to, whatever its IDs and order, and wherever its locations are stored. */
export function timetableSummary(source) {
  const { semester, entries } = timetableOf(source, markedCurrent(source.semesters));
  const classes = entries.map(({ meeting: m, course: c }) =>
    [
      c.code,
      m.label,
      m.startMinutes,
      m.endMinutes,
      locationOf(m, c),
      ...heldDates(m, semester),
    ].join(),
  );
  return [semester.daysOff, classes.sort()];
}

const WEEK = [
  ['09:00', '09:50', 'Monday', 'Wednesday', 'Friday'],
  ['10:00', '10:50', 'Monday', 'Wednesday', 'Friday'],
  ['09:30', '10:45', 'Tuesday', 'Thursday'],
  ['11:00', '12:15', 'Tuesday', 'Thursday'],
  ['13:00', '14:15', 'Monday', 'Wednesday'],
  ['14:00', '16:50', 'Thursday'],
];

export const STUDENTS = {
  // These two take the same steps as in 1.0.0. A change that needs one more breaks them.
  'five graded courses, at two taps each': [
    '#onboarding-save',
    '#add-semester',
    '#save',
    'Add course',
    ...['A', 'B+', 'A−', 'B', 'C'].flatMap((grade, n) => [
      ['Code', `C ${n}`],
      grade,
      n < 4 ? 'Save and add another' : '#save',
    ]),
    { 'semester-gpa': '3.20' },
  ],
  'a week of six courses with locations': [
    '#onboarding-save',
    '#tab-schedule',
    'Start a semester',
    '#save',
    ...WEEK.flatMap(([start, end, ...days], n) =>
      addClass(n > 0 ? newCourse(`C ${n}`) : [['Code', 'C 0']], start, end, ...days, [
        'Location',
        `Hall ${n}`,
      ]),
    ),
    '#tab-progress',
    'This term',
    ['Target GPA', '3'],
    { 'planner-result': /18 credits/ },
  ],
  'a quarter-system student who plans next term': [
    '#onboarding-save',
    ...addSemester('Fall 2026'),
    ...addCourse('ECON 1', '5', 'B'),
    'Back',
    ...addSemester('Winter 2027'),
    ...addCourse('ECON 2', '5'),
    'Back',
    '#add-semester',
    '#save',
    'Timetable',
    { 'week-dates': 'Mar 29 – Apr 4' },
    ...addClass([['Code', 'ECON 3']], '10:00', '11:20', 'Tuesday'),
    'Back',
    'What if',
    'Expected grade for ECON 3: blank',
    'A',
    { 'projected-term': '4.00', 'projected-cumulative': '3.50' },
  ],
  'a student with a D−': [
    '#onboarding-save',
    ...addSemester('Fall 2026'),
    ...addCourse('CS 1', '3', 'A'),
    ...addCourse('CS 2', '3', 'Other…', 'Add D−', '#save'),
    { 'semester-gpa': '2.35', 'semester-earned': '6' },
  ],
  'a student on a 10-point scale': [
    '#scale-own',
    'Templates: 10-point, thirds and more',
    '10-point',
    '#save',
    '#onboarding-save',
    ...addSemester('Fall 2026'),
    ...addCourse('MA 1', '4', 'O'),
    ...addCourse('MA 2', '3', 'P'),
    ...addCourse('MA 3', '2', 'Ab'),
    ...addCourse('MA 4', '20', 'A+'),
    { 'semester-gpa': '8.00', 'semester-earned': '27' },
  ],
  'a senior with a transcript': [
    '#onboarding-save',
    '#open-paste',
    ['Transcript', THIRDS_TRANSCRIPT],
    '#paste-read',
    { 'paste-verdict': /^It doesn't match yet/ },
    '#paste-adopt-rules',
    { 'paste-verdict': /^It matches/ },
    '#save',
    { 'cumulative-gpa': '3.022', 'earned-credits': '30' },
  ],
  'a student at Simon Fraser': [
    '#scale-own',
    'Templates: 10-point, thirds and more',
    'Thirds to 4.33',
    'A replaced attempt stays in its term',
    '#save',
    '#onboarding-save',
    ...addSemester('Fall 2025'),
    ...['A:3', 'A+:3', 'B−:3', 'C:4', 'F:3'].flatMap((item, n) =>
      addCourse(`C ${n}`, item.at(-1), item.slice(0, -2)),
    ),
    'Back',
    ...addSemester('Spring 2026'),
    ...addCourse('C 5', '3', 'C'),
    ...addCourse('C 4', '3', 'B+'),
    '#dialog-confirm',
    { 'semester-gpa': '2.67' },
    'Back',
    { 'cumulative-gpa': '3.00', 'earned-credits': '19', 'term-gpa': ['2.67', '3.15'] },
  ],
  'a junior who knows 3.41 over 62 credits': [
    '#onboarding-save',
    'Add earlier credits or a GPA',
    ['GPA', '3.41'],
    ['Graded credits', '62'],
    '#save',
    { 'cumulative-gpa': '3.41', 'earned-credits': '62' },
    '#tab-progress',
    ['Target GPA', '3.5'],
    { 'planner-points': '3.60', 'credits-total': '62/120' },
    ['Planned credits', '16'],
    { 'planner-points': '3.85' },
  ],
  'a junior who asks what this term needs': [
    '#onboarding-save',
    'Add earlier credits or a GPA',
    ['GPA', '3.41'],
    ['Graded credits', '62'],
    '#save',
    ...addSemester('Spring 2027'),
    ...['4', '3', '3', '3', '3'].flatMap((credits, n) => addCourse(`C ${n}`, credits)),
    'Back',
    '#tab-progress',
    ['Target GPA', '3.5'],
    'This term',
    { 'planner-points': '3.85' },
    '#open-what-if',
    { 'what-if-verdict': /^Average 3.85/ },
    'Fill in what I need',
    {
      'what-if-verdict': /^Target reached/,
      'projected-term': '3.87',
      'projected-cumulative': '3.50',
    },
  ],
};
