import { screen } from '@testing-library/react-native';
import { markedCurrent } from '../../src/domain/document/lookups';
import { addCourse, follow, launch } from '../support/app';
import { doc } from '../support/builders';
import { stored } from '../support/phone';

/** Which semester is later, through the screens. */

async function openGrades() {
  await launch(doc({ semesters: [] }));
  await follow(['#tab-grades']);
}
const add = (name) => follow(['#add-semester', ['Name', name], '#save', 'Back']);
const listed = () =>
  screen
    .getAllByTestId(/^semester-card-/)
    .map(
      ({ props }) =>
        stored().semesters.find(({ id }) => props.testID === `semester-card-${id}`).name,
    );
const current = () => markedCurrent(stored().semesters)?.name;

test('Semester 2 to 5 are offered after Semester 1, and the last is the newest and current', async () => {
  await openGrades();
  await add('Semester 1');
  for (let n = 2; n <= 5; n++) await follow(['#add-semester', '#save', 'Back']);
  expect(listed()).toEqual([5, 4, 3, 2, 1].map((n) => `Semester ${n}`));
  expect(current()).toBe('Semester 5');
});

test('"the latest" keeps the attempt in the semester with the higher number', async () => {
  await openGrades();
  await follow(['#add-semester', ['Name', 'Semester 1'], '#save']);
  await addCourse('X', '3', 'F');
  await follow(['Back', '#add-semester', '#save']);
  await addCourse('X', '3', 'B');
  await follow(['#repeat-latest', 'Back', { 'cumulative-gpa': '3.00' }]);
});

test('a guess is shown as one, a move is told before it is made, and Undo takes it back', async () => {
  await openGrades();
  await add('Semester 1');
  const before = stored();
  await follow(['#add-semester']);
  expect(screen.getByText(/^These dates are a guess/)).toBeOnTheScreen();
  expect(screen.getByText(/^Saving moves the guessed dates of .?Semester 1/)).toBeOnTheScreen();
  await follow(['#save']);
  expect(screen.getByText('Jan 4 – May 7, 2027 (guessed)')).toBeOnTheScreen();
  await follow(['#undo']);
  expect(stored()).toEqual(before);
});

test('dates that the student set are no guess, and stay', async () => {
  await openGrades();
  await follow(['#add-semester', ['Name', 'Semester 1'], ['Start date', '2027-01-05']]);
  expect(screen.queryByText(/a guess/)).toBeNull();
  await follow(['#save', 'Back']);
  const [first] = stored().semesters;
  await add('Semester 2');
  expect([stored().semesters[0], listed()]).toEqual([first, ['Semester 2', 'Semester 1']]);
});

test('dates corrected with a first class move the guesses before them', async () => {
  await openGrades();
  await add('Semester 1');
  await add('Semester 2');
  await follow([
    '#tab-schedule',
    'Add class',
    ['Code', 'X'],
    ['Credits', '3'],
    'Monday',
    ['First day of classes', '2026-08-03'],
    '#save',
  ]);
  expect(stored().semesters.map(({ startDate }) => startDate)).toEqual([
    '2026-01-11',
    '2026-08-03',
  ]);
});

test('the year and term in a name are used, and Winter comes before Spring', async () => {
  await openGrades();
  for (const name of ['FA24', 'Spring 2027', '2023-1', 'Winter 2027', '2025년 2학기'])
    await add(name);
  expect(listed()).toEqual(['Spring 2027', 'Winter 2027', '2025년 2학기', 'FA24', '2023-1']);
  expect(current()).toBe('Winter 2027');
});

test('a paste that lists the newest first goes after the typed Semester 1', async () => {
  await openGrades();
  await add('Semester 1');
  await follow([
    '#open-paste',
    ['Transcript', 'Semester 3\nCS 301 3 A\nSemester 2\nCS 201 3 B'],
    '#paste-read',
  ]);
  await follow(['1 semester changed', { 'paste-plan': /Semester 1: dates .+ → / }]);
  await follow(['#save']);
  expect(listed()).toEqual(['Semester 3', 'Semester 2', 'Semester 1']);
});
