import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  addCourse,
  errors,
  launch,
  openSemester,
  openSettings,
  pick,
  read,
  tap,
  tapId,
  title,
  type,
  wait,
} from '../support/app';
import { course, degrees, doc, graded, pastSemester, semester } from '../support/builders';
import { stored } from '../support/phone';

const totals = () =>
  ['cumulative-gpa', 'term-gpa', 'earned-credits', 'term-attempted'].map((id) => read(id));

async function doubleTap(element) {
  await act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
  await wait();
}

test('acceptance check 1: an empty start', async () => {
  await launch();
  await tapId('scale-4.0');
  await tapId('onboarding-save');
  expect(screen.getByText('Add your first semester')).toBeOnTheScreen();
  expect(read('cumulative-gpa')).toBe('—');
  expect(stored().settings).toMatchObject({ scale: '4.0', requiredCredits: 120, onboarded: true });
});

test('acceptance check 2: A (3 credits) and B (4) give 3.43, also after a restart', async () => {
  await launch();
  await tapId('onboarding-save');
  await tapId('add-semester');
  await tapId('save');
  await addCourse('CS 101', '3', 'A');
  await addCourse('CS 102', '4', 'B');
  await tap('Back');
  expect(totals()).toEqual(['3.43', '3.43', '7', '7']);
  await launch();
  await tapId('tab-grades');
  expect(totals()).toEqual(['3.43', '3.43', '7', '7']);
  expect(screen.getAllByText('24 quality points ÷ 7 graded credits')).toHaveLength(1);
});

test('acceptance check 3: a passed pass/fail course earns credits and leaves the GPA', async () => {
  await openSemester(doc({ courses: graded('A:3 B:4') }));
  await addCourse('PE 100', '2', 'Pass/fail', 'Pass');
  expect(screen.getByText('Pass/fail: not in GPA')).toBeOnTheScreen();
  await tap('Back');
  expect(totals()).toEqual(['3.43', '3.43', '9', '9']);
});

test('acceptance check 4: an F lowers the GPA and is only attempted', async () => {
  await openSemester(doc({ courses: graded('A:3 B:4 Pass:2') }));
  await addCourse('CS 103', '3', 'F');
  await tap('Back');
  expect(totals()).toEqual(['2.40', '2.40', '9', '12']);
});

test('acceptance check 5: a change of scale is previewed, and applies once confirmed', async () => {
  await openSettings(doc({ settings: { scale: '4.3', targetGpa: 4.2 }, courses: graded('A+:3') }));
  await tapId('scale-4.0');
  expect(read('dialog')).toMatch(
    /1 grade will change.*A\+ \(4\.3\) → A \(4\.0\).*4\.30 → 4\.00.*drops from 4\.2 to 4\.0.*won't restore/s,
  );
  await tapId('dialog-cancel');
  expect(stored().courses[0].grade).toBe('A+');
  await tapId('scale-4.0');
  await tapId('dialog-confirm');
  await tap('Back');
  await tapId('tab-grades');
  expect([stored().courses[0].grade, read('cumulative-gpa')]).toEqual(['A', '4.00']);
});

test('the editor is a what-if, and leaving a changed form asks first', async () => {
  const before = doc({ courses: graded('B:3') });
  await openSemester(before);
  await tap('Add course');
  await tap('A');
  expect([read('what-if-term'), read('what-if-cumulative')]).toEqual([
    '3.00 → 3.50',
    '3.00 → 3.50',
  ]);
  await tap('Back');
  await tap('Keep editing');
  expect(title()).toBe('New course');
  await tap('Back');
  await tap('Discard');
  expect([title(), stored()]).toEqual(['Spring 2027', before]);
});

test('bad input gets errors beside its fields, and nothing is saved or lost', async () => {
  await openSemester(doc());
  await addCourse(' ', '3.3', 'A');
  expect(errors()).toEqual([
    "Code can't be empty.",
    'Credits must be from 0 to 12, in steps of 0.5.',
  ]);
  expect(stored().courses).toEqual([]);
  await type('Code', ' CS 1 ');
  await type('Credits', ' 1,5 ');
  expect(errors()).toEqual([]);
  await tapId('save');
  expect(stored().courses).toMatchObject([{ code: 'CS 1', credits: 1.5, grade: 'A' }]);
});

test('"Save and add another" repeats credits and category, moves on a colour, and a double tap saves once', async () => {
  await openSemester(doc());
  await tap('Add course');
  await type('Code', 'A 1');
  await type('Credits', '4');
  await tap('Elective');
  await tap('B');
  await doubleTap(screen.getByLabelText('Save and add another'));
  await type('Code', 'A 2');
  await doubleTap(screen.getByTestId('save'));
  expect([title(), errors()]).toEqual(['Spring 2027', []]);
  expect(stored().courses).toMatchObject([
    { code: 'A 1', grade: 'B', color: '#2f5fd0' },
    { code: 'A 2', grade: null, color: '#f59a4a', credits: 4, category: 'elective' },
  ]);
});

test('a grade badge opens the grades, W among them', async () => {
  await openSemester(doc({ courses: [course({ code: 'CS 1' })] }));
  await tap('Grade for CS 1: In progress');
  await tap('A−');
  expect(read('semester-gpa')).toBe('3.70');
  await tap('Grade for CS 1: A−');
  await tap('W, withdrawn');
  expect([read('semester-gpa'), stored().courses[0].exclusion]).toEqual(['—', 'withdrawn']);
});

test('a repeat is offered as a replacement, and deleting it counts the first again', async () => {
  const first = course({ semesterId: 'old', code: 'CS 101', grade: 'D' });
  await openSemester(doc({ semesters: [semester(), pastSemester('old', 2026)], courses: [first] }));
  await addCourse('cs101', '3', 'B');
  await tapId('dialog-confirm');
  expect(stored().repeats).toEqual([{ codes: ['cs101'], counts: 'latest' }]);
  await tap('cs101');
  await tap('Edit course');
  await type('Title', 'Unsaved');
  await tap('Delete course');
  await tapId('dialog-confirm');

  expect([title(), stored().courses, stored().repeats]).toEqual([
    'Spring 2027',
    [first],
    undefined,
  ]);
});

test('a course that is left out leaves the headline, stays in its term, and stays out when edited', async () => {
  const first = course({ semesterId: 'old', code: 'CS 1', grade: 'D', exclusion: 'retaken' });
  const courses = [first, course({ code: 'CS 1', grade: 'A' })];
  await openSemester(doc({ semesters: [semester(), pastSemester('old', 2026)], courses }), 'old');
  expect(read('semester-gpa')).toBe('1.00');
  await tap('CS 1');
  await tap('Edit course');
  await type('Title', 'Programming');
  await tapId('save');
  await tap('Back');
  await tap('Back');
  expect([read('cumulative-gpa'), read('term-gpa', 'semester-card-old')]).toEqual(['4.00', '1.00']);
  expect(stored().courses[0]).toMatchObject({ title: 'Programming', exclusion: 'retaken' });
});

test('of semesters that start on one day, the one added last is listed first', async () => {
  const semesters = [2, 1, 3].map((createdAt) =>
    pastSemester(`s${createdAt}`, 2026, { createdAt }),
  );
  await launch(doc({ semesters }));
  await tapId('tab-grades');
  expect(screen.getAllByTestId(/^semester-card/).map((card) => card.props.testID.at(-1))).toEqual([
    '3',
    '2',
    '1',
  ]);
});

test('semesters are listed newest first, and deleting one asks and takes its courses and meetings', async () => {
  await openSemester(degrees(1), 's8');
  await tap('Delete semester');
  expect(read('dialog')).toMatch('5 courses');
  await tapId('dialog-confirm');
  expect(
    screen
      .getAllByTestId(/^semester-card/)
      .map((card) => card.props.testID.at(-1))
      .join(''),
  ).toBe('7654321');
  expect([stored().courses.length, stored().meetings.length]).toEqual([35, 77]);
});

test('a new semester steps by terms, follows today until told otherwise, and checks its dates', async () => {
  await launch(doc({ semesters: [pastSemester('old', 2026, { isCurrent: true })] }));
  await tapId('tab-grades');
  await tapId('add-semester');
  expect(screen.getByTestId('semester-name')).toHaveDisplayValue('Spring 2027');
  expect(screen.getByRole('switch')).toBeChecked();
  await tap('Next term');
  expect(screen.getByRole('switch')).not.toBeChecked();
  await tap('Current semester');
  expect(screen.getByText(/leave out today/)).toBeOnTheScreen();
  await pick('End date', '2027-05-31');
  await tapId('save');
  expect(errors()).toEqual(["End date can't be before the start date."]);
  await pick('End date', '2027-08-01');
  await tapId('save');
  expect(stored().semesters).toMatchObject([
    { isCurrent: false },
    { name: 'Summer 2027', startDate: '2027-06-01', endDate: '2027-08-01', isCurrent: true },
  ]);
});

test('a requirement saves as it is typed, and an invalid one leaves the earlier value', async () => {
  await openSettings(doc());
  for (const text of ['1', '13', '130', '1300']) await type('Total credits to graduate', text);
  expect([errors().length, stored().settings.requiredCredits]).toEqual([1, 120]);
  await type('Total credits to graduate', '130');
  expect([errors().length, stored().settings.requiredCredits]).toEqual([0, 130]);
});
