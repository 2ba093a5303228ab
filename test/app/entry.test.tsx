import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import {
  addCourse,
  announced,
  follow,
  launch,
  openSemester,
  openSettings,
  read,
} from '../support/app';
import { course, doc, graded, meeting, pastSemester, semester } from '../support/builders';
import { stored } from '../support/phone';

/** The traps of typing in a record. */

const TWO_TERMS = doc({
  semesters: [semester(), pastSemester('old', 2026)],
  courses: [course({ id: 'first', semesterId: 'old', code: 'CS 1', grade: 'B' })],
  meetings: [meeting('first', 1, '10:00', '11:00')],
});

test('a course moves to another semester with everything it has', async () => {
  await openSemester(TWO_TERMS, 'old');
  await follow(['CS 1', 'Edit course', 'Semester: Fall 2026', 'Spring 2027', '#save']);
  expect(stored()).toEqual({
    ...TWO_TERMS,
    courses: [{ ...TWO_TERMS.courses[0], semesterId: 's1' }],
  });
});

test('pass/fail keeps what a chosen letter meant, and a first course is an elective', async () => {
  await openSemester(doc());
  await addCourse('PE 1', '1', 'B', 'Pass/fail');
  await addCourse('PE 2', '1', 'F', 'Pass/fail');
  expect(stored().courses).toMatchObject([
    { passed: true, category: 'elective' },
    { passed: false },
  ]);
});

test('a refused 0.25 credits leads to the rules and back to the form', async () => {
  await openSemester(doc());
  await addCourse('MUS 1', '0.25', 'A');
  await follow(["Use my school's own rules", '#save', { 'field-error': [] }, '#save']);
  expect(stored()).toMatchObject({
    settings: { scale: 'own' },
    courses: [{ credits: 0.25, grade: 'A' }],
  });
});

test('"Other…" on a badge gives the course the grade that is added', async () => {
  await openSemester(TWO_TERMS, 'old');
  await follow(['Grade for CS 1: B', 'Other…', 'Add A+', '#save', { 'semester-gpa': '4.00' }]);
  expect(stored().courses[0].grade).toBe('A+');
});

test('the rules show the GPA as they are edited, and a letter that goes can be given its replacement', async () => {
  await openSettings(doc({ courses: graded('A-:3 B:4') }));
  await follow(['#scale-own', ['Points for A−', '3,67'], 'Three decimals']);
  expect(screen.getByText('Your GPA with these: 3.287')).toBeOnTheScreen();
  await follow([
    ['Grade 1', 'b'],
    '#save',
    { 'field-error': 'B is listed twice.' },
    'Templates: 10-point, thirds and more',
    '10-point',
    '#save',
    'A− becomes: A',
    'B+',
    '#dialog-confirm',
  ]);
  expect(stored().courses.map((c) => c.grade)).toEqual(['B+', 'B']);
});

test("a picked letter that the earlier credits can't contain is explained, and nothing is switched", async () => {
  const before = doc({
    settings: { earlier: { gpa: 1, gradedCredits: 3, earnedCredits: 3 } },
    courses: graded('A:3@X'),
    repeats: [{ codes: ['X'], counts: 'latest', earlierGrade: 'D' }],
  });
  await openSettings(before);
  await follow(['#scale-own', 'Templates: 10-point, thirds and more', 'German 1.0 to 5.0']);
  expect(screen.getByText(/^Lower is better here/)).toBeOnTheScreen();
  await follow(['#save', 'D becomes: 4.0', '1.3']);
  expect(read('dialog')).toMatch("can't contain X as 1.3");
  await follow(['#dialog-confirm']);
  expect(read('dialog')).toMatch("Can't switch");
  expect(stored()).toEqual(before);
});

test('a twin code, a twin semester and minimums above the total are warned of', async () => {
  await openSemester(TWO_TERMS, 'old');
  await follow([
    'Add course',
    ['Code', 'cs1'],
    'Back',
    'Discard',
    'Edit semester',
    ['Name', 'spring 2027'],
    'Back',
    'Discard',
    'Back',
  ]);
  await follow(['#open-settings', ['Major minimum', '121']]);
  expect(announced()).toEqual(
    expect.arrayContaining([
      'This semester already has a course with this code.',
      'Another semester has this name.',
      'The minimums add up to 121, which is more than the total.',
    ]),
  );
});

test('what 1.0.0 stored opens with its figures, and is saved as version 3 at the next change', async () => {
  await launch(readFileSync(require.resolve('../fixtures/backup-v1.json'), 'utf8'));
  await follow([
    '#tab-grades',
    { 'cumulative-gpa': '2.66', notice: [] },
    '#open-settings',
    ['Total credits to graduate', '99'],
  ]);
  expect(stored().schemaVersion).toBe(3);
});
