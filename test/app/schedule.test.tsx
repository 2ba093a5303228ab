import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useClock } from '../../src/state/clock';
import {
  errors,
  follow,
  launch,
  openLink,
  openSemester,
  pick,
  read,
  setAppState,
  tap,
  tapId,
  title,
  type,
  wait,
} from '../support/app';
import { course, doc, meeting, pastSemester, semester } from '../support/builders';
import { busyWeek } from '../support/busyWeek';
import { tapSlot } from '../support/grid';
import { phone, stored } from '../support/phone';

const MINUTE = 60_000;
const WEDNESDAY = doc({
  courses: [
    course({
      id: 'c',
      code: 'CS 101',
      color: '#be185d',
      professor: 'Instructor A',
      location: 'Hall 4',
    }),
  ],
  meetings: [meeting('c', 3, '10:00', '11:15', { id: 'm' })],
});

async function newClass(storedDoc = WEDNESDAY) {
  await launch(storedDoc);
  await tapId('tab-schedule');
  await tap('Add class');
}

test('acceptance check 8: Today shows times, location, professor and colour bar', async () => {
  await launch(WEDNESDAY);
  expect(read('today-row-m')).toMatch(/CS 101.*10:00–11:15.*Hall 4.*Instructor A/);
  expect(screen.getByTestId('color-bar')).toHaveStyle({ backgroundColor: '#be185d' });
  await tapId('today-row-m');
  expect(title()).toBe('CS 101');
});

test.each([
  [
    ['Start', '10:00'],
    ['End', '09:00'],
  ],
  [
    ['End', '09:00'],
    ['Start', '10:00'],
  ],
])(
  'acceptance check 12: %p then %p is an inline error, and saves nothing',
  async (first, second) => {
    await newClass();
    await tap('CS 101');
    await tap('Monday');
    await pick(...first);
    await pick(...second);
    await tapId('save');
    expect([errors(), stored()]).toEqual([['End must be after the start.'], WEDNESDAY]);
  },
);

test('Today follows the clock by the minute and past midnight', async () => {
  await launch(WEDNESDAY);
  expect(read('today-row-m')).toMatch('Starts in 2 h');
  await wait(121 * MINUTE);
  expect(read('today-row-m')).toMatch('Now · 1 h 14 min left');
  await wait(74 * MINUTE);
  expect(read('today-row-m')).toMatch('Finished');
  await wait(765 * MINUTE);
  expect(screen.getByText('No classes today')).toBeOnTheScreen();
  expect(screen.getByText('Next: CS 101, Wednesday at 10:00')).toBeOnTheScreen();
});

test('no timer runs in the background, and a return picks up the time, the zone and the clock style', async () => {
  await launch(WEDNESDAY);
  await setAppState('background');
  await wait(30 * MINUTE);
  expect(useClock.getState().minutes).toBe(8 * 60);
  Object.assign(phone, { timeZone: 'America/Sao_Paulo', uses24hourClock: false });
  await setAppState('active');
  expect(read('today-row-m')).toMatch(/Now · 45 min left.*10:00–11:15 AM/);
});

test('a first-year gets from no semester to a first block', async () => {
  await launch(doc({ semesters: [] }));
  await tapId('tab-schedule');
  expect(screen.getByText('Set a current semester')).toBeOnTheScreen();
  await tap('Start a semester');
  await tapId('save');
  await tapSlot(2, '09:45');
  await type('Code', 'BIO 1');
  await tap('Thursday');
  await type('Location', 'Lab 2');
  await tapId('save');
  expect(
    screen.getAllByTestId(/^meeting-block/).map((block) => block.props.accessibilityLabel),
  ).toEqual(['BIO 1, Tuesday, 09:30–10:20, Lab 2', 'BIO 1, Thursday, 09:30–10:20, Lab 2']);
});

test('a clash is named, allowed, and marked on both blocks', async () => {
  await newClass();
  await tap('CS 101');
  await tapId('save');
  expect(errors()).toEqual(['Choose at least one day.']);
  await tap('Wednesday');
  await pick('Start', '11:00');
  expect(screen.getByText('Overlaps CS 101 on Wednesday, 10:00–11:15')).toBeOnTheScreen();
  await tapId('save');
  expect(screen.getAllByLabelText(/overlaps another class$/)).toHaveLength(2);
});

test('a meeting can be edited to end at midnight, and deleted', async () => {
  await launch(WEDNESDAY);
  await tapId('today-row-m');
  await tapId('class-row-m');
  await pick('End', '00:00');
  await tapId('save');
  expect(stored().meetings).toMatchObject([{ id: 'm', startMinutes: 600, endMinutes: 1440 }]);
  await tap('Wednesday');
  await tap('Delete class');
  await tapId('dialog-confirm');
  expect([title(), stored().meetings]).toEqual(['CS 101', []]);
});

test('after the semester has ended, Today says so and offers the next one', async () => {
  await launch(
    doc({
      semesters: [pastSemester('old', 2026, { isCurrent: true }), semester({ isCurrent: false })],
    }),
  );
  expect(screen.getByText('Fall 2026 ended on Dec 18, 2026')).toBeOnTheScreen();
  await tap('Make Spring 2027 current');
  expect(stored().semesters.map((s) => s.isCurrent)).toEqual([false, true]);
});

test('today becomes a day off in two taps, and Today names a break', async () => {
  await launch(WEDNESDAY);
  await follow(['Make today a day off', '#dialog-confirm', { 'today-row-m': [] }]);
  expect(screen.getByText('Day off\nNext: CS 101, Jan 13 at 10:00')).toBeOnTheScreen();
  await follow([
    'Edit days off',
    ['Day off 1', 'Snow day'],
    ['Last day of day off 1', '2027-01-13'],
    '#save',
  ]);
  expect(screen.getByText('Snow day\nNext: CS 101, Jan 20 at 10:00')).toBeOnTheScreen();
  await follow(['#tab-schedule', { 'week-notes': 'Snow day, Jan 6–13' }]);
  expect(screen.getByLabelText(/CS 101, Wednesday.*not held this week/)).toBeOnTheScreen();
});

test('one date of a class is cancelled and restored from its course', async () => {
  await launch(WEDNESDAY);
  const toggleToday = [
    'Cancel or restore a date: Wednesday',
    'Cancel Wed, Jan 6',
    '#dialog-confirm',
  ];
  await follow(['#today-row-m', ...toggleToday, 'Back']);
  expect(screen.getByText(/^Cancelled: CS 101/)).toBeOnTheScreen();
  await follow(['#tab-schedule', '#meeting-block-m', ...toggleToday]);
  expect(stored()).toEqual(WEDNESDAY);
});

test('the grid steps by weeks, comes back, and shows the class that was saved', async () => {
  await launch(WEDNESDAY);
  await follow([
    '#tab-schedule',
    { 'week-dates': 'Jan 4–10' },
    '#previous-week',
    '#next-week',
    '#next-week',
    { 'week-dates': 'Jan 18–24' },
  ]);
  await follow([
    'This week',
    'Add class',
    'CS 101',
    'Repeats: Weekly',
    'Once',
    ['Date', '2027-05-22'],
    '#save',
  ]);
  await follow([{ 'week-dates': 'May 17–23', 'week-notes': 'Ended May 14' }]);
  expect(screen.getByLabelText('CS 101, Saturday, 09:00–10:15, Hall 4')).toBeOnTheScreen();
});

test("next term's timetable is built from its own screen, and a known code is said to join its course", async () => {
  const fall = pastSemester('next', 2027);
  await openSemester(
    {
      ...WEDNESDAY,
      semesters: [semester(), fall],
      courses: [...WEDNESDAY.courses, course({ semesterId: 'next', code: 'CS 2', credits: 4 })],
    },
    'next',
  );
  await follow([
    'Timetable',
    { 'week-dates': 'Aug 23–29' },
    'Add class',
    'New course',
    ['Code', 'cs2'],
    'Friday',
  ]);
  expect(screen.getByText(/already in this semester.*keeps its 4 credits/)).toBeOnTheScreen();
  await follow(['#save', 'Export timetable', 'Share']);
  expect([stored().semesters, stored().courses.length]).toEqual([[semester(), fall], 2]);
  expect(phone.shared).toMatchObject([
    { mimeType: 'text/calendar', text: expect.stringMatching('DTSTART:20270827T090000\r\n') },
  ]);
});

test('Today scrolls past finished classes to the one that is next', async () => {
  jest.setSystemTime(new Date('2027-01-06T12:00'));
  await launch(busyWeek([3]));
  const next = screen.getAllByTestId(/^today-row/)[3];
  fireEvent(next, 'layout', { nativeEvent: { layout: { y: 500 } } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 452, animated: false });
});

describe("the widget's link", () => {
  const LINK = 'gpacalculatorplanner://today';

  test('opens Today from a cold start, or Onboarding before that is done', async () => {
    phone.initialUrl = LINK;
    await launch();
    expect(title()).toBe('Welcome to GPA Planner');
    await tapId('onboarding-save');
    expect(title()).toBe('Grades');
    await launch();
    expect(title()).toBe('Today');
  });

  test('opens Today from another tab, and closes the screens above it', async () => {
    await launch(WEDNESDAY);
    await tapId('tab-grades');
    await openLink(LINK);
    expect(title()).toBe('Today');
    await tapId('tab-grades');
    await tapId('semester-card-s1');
    await openLink(LINK);
    expect(title()).toBe('Today');
    expect(screen.queryByText('Term GPA', { includeHiddenElements: true })).toBeNull();
  });

  test('asks before it closes a changed form', async () => {
    await newClass();
    await tap('Monday');
    await openLink(LINK);
    await tap('Discard');
    expect(title()).toBe('Today');
  });
});
