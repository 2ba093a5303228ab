/**
 * Students who each start from an empty app. A step taps a control by its label or "#testID",
 * types [label, text], or expects { testID: text }. The phone and browser tests both run them.
 */

const addCourse = (code, credits, ...taps) => [
  'Add course',
  ['Code', code],
  ['Credits', credits],
  ...taps,
  '#save',
];
const addSemester = (name) => ['#add-semester', ['Name', name], '#save'];

export const STUDENTS = {
  'a student with a D−': [
    '#onboarding-save',
    ...addSemester('Fall 2026'),
    ...addCourse('CS 1', '3', 'A'),
    ...addCourse('CS 2', '3', 'Other…', 'Add D−', '#save'),
    { 'semester-gpa': '2.35', 'semester-earned': '6' },
  ],
  'a student on a 10-point scale': [
    '#scale-own',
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
  'a student at Simon Fraser': [
    '#scale-own',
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
};
