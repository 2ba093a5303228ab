import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { announced, follow, launch, openSemester, setAppState, title } from '../support/app';
import { course, doc, meeting } from '../support/builders';

const TWO_COURSES = doc({
  courses: [
    course({ id: 'cs', code: 'CS 101', grade: 'C' }),
    course({ id: 'art', code: 'ART 101', grade: 'A' }),
  ],
  meetings: [meeting('cs', 3, '10:00', '11:00', { id: 'm' })],
});

const HIDDEN_TOO = { includeHiddenElements: true };
const drawn = (id) => screen.queryByTestId(id, HIDDEN_TOO);

test('a hidden tab skips a change, and catches up when it is chosen', async () => {
  await launch(TWO_COURSES);
  await follow(['#tab-grades', '#tab-today', '#today-row-m', 'Delete course', '#dialog-confirm']);
  expect(title()).toBe('Today');
  expect(drawn('today-row-m')).not.toBeOnTheScreen();
  expect(drawn('cumulative-gpa')).toHaveTextContent('3.00');
  await follow([
    '#tab-grades',
    { 'cumulative-gpa': '4.00' },
    '#undo',
    { 'cumulative-gpa': '3.00' },
  ]);
});

test('covered screens skip a change, and each catches up as it is uncovered', async () => {
  await openSemester(TWO_COURSES);
  await follow(['CS 101', 'Edit course', 'B', '#save']);
  expect(screen.getByText('B')).toBeOnTheScreen();
  expect(drawn('semester-gpa')).toHaveTextContent('3.00');
  await follow(['Back', { 'semester-gpa': '3.50' }]);
  expect(drawn('cumulative-gpa')).toHaveTextContent('3.00');
  await follow(['Back', { 'cumulative-gpa': '3.50' }]);
});

test("deleting a course in its editor also closes the course's screen beneath, and no other", async () => {
  await openSemester(TWO_COURSES);
  await follow(['CS 101', 'Edit course', ['Title', 'Unsaved'], 'Delete course', '#dialog-confirm']);
  expect(title()).toBe('Spring 2027');
  expect(screen.queryByText('CS 101')).not.toBeOnTheScreen();
  await follow([{ 'semester-gpa': '4.00' }, '#undo', { 'semester-gpa': '3.00' }]);
});

test('the grid stays where it was scrolled to while another tab is shown', async () => {
  await launch(TWO_COURSES);
  await follow(['#tab-schedule', '#tab-grades']);
  ScrollView.prototype.scrollTo.mockClear();
  await follow(['#tab-schedule']);
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('after two quick presses, only the last tab is shown', async () => {
  await launch(TWO_COURSES);
  fireEvent.press(screen.getByTestId('tab-schedule'));
  await follow(['#tab-grades']);
  const shown = screen.getAllByRole('heading').filter(({ props }) => props['aria-level'] === 1);
  expect([shown.length, title()]).toEqual([1, 'Grades']);
  expect(screen.UNSAFE_queryAllByProps({ freezeOnBlur: true })).toHaveLength(0);
});

test('a hidden Schedule says nothing when a new week starts', async () => {
  await launch(TWO_COURSES);
  await follow(['#tab-schedule', '#tab-today']);
  await setAppState('background');
  jest.setSystemTime(Date.parse('2027-01-13T13:00:00Z'));
  await setAppState('active');
  expect(announced()).toEqual([]);
});
