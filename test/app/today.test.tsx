import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { markCurrent } from '../../src/domain/timetable/current';
import { CourseDetail } from '../../src/screens/CourseDetail';
import { follow, launch, read, setAppState, wait } from '../support/app';
import { stored } from '../support/phone';
import { SCHOOL_YEAR } from '../support/schoolYear';

async function launchAt(local, storedDoc = SCHOOL_YEAR) {
  jest.setSystemTime(new Date(local));
  await launch(storedDoc);
}

const offer = () => screen.queryByText('Make Spring 2027 current');

test('the next semester is offered only once the last exam is over', async () => {
  await launchAt('2026-12-10T08:00');
  expect(offer()).toBeNull();
  expect(read('next-day')).toMatch(/Tomorrow.*MUS 110.*Recital/);
  expect(read('coming-up')).toMatch(/^CS 101 · Final examin 6 daysWed, Dec 16 · 09:00BIO 201/);
  await launchAt('2026-12-16T11:59');
  expect(offer()).toBeNull();
  await wait(60_000);
  expect(offer()).toBeOnTheScreen();
  expect(read('next-day')).toMatch(/Mon, Jan 11 · in 26 days.*BIO 201/);
});

test("last term's final shows while the next term is current", async () => {
  await launchAt('2026-12-16T07:00', markCurrent(SCHOOL_YEAR, SCHOOL_YEAR.semesters[1]));
  expect(read('today-row-final')).toMatch(/CS 101.*Final exam.*09:00–12:00.*Gym/);
});

test("an exam takes its class's place, and the next day waits until today is done", async () => {
  await launchAt('2026-10-14T08:00');
  await follow([{ 'today-row-midterm': /Midterm/, 'today-row-lecture': [], 'next-day': [] }]);
  expect(read('today-row-midterm')).not.toMatch(/overlap/i);
});

test('a finished class keeps its facts, and each kind of row opens its own date', async () => {
  await launchAt('2026-12-02T12:00');
  expect(screen.getAllByTestId(/^today-row/)).toHaveLength(1);
  expect(read('today-row-lecture')).toMatch('10:00–11:15 · Hall 4 · Instructor A');
  for (const [id, courseId, meetingId, date] of [
    ['today-row-lecture', 'cs', 'lecture', '2026-12-02'],
    ['next-day', 'mus', SCHOOL_YEAR.meetings[1].id, '2026-12-06'],
    ['coming-up', 'mus', SCHOOL_YEAR.meetings[3].id, '2026-12-11'],
  ]) {
    fireEvent.press(within(screen.getByTestId(id)).getAllByTestId('color-bar')[0]);
    await wait();
    expect(screen.UNSAFE_getByType(CourseDetail).props.route.params).toEqual({
      courseId,
      meetingId,
      date,
    });
    await follow(['Back']);
  }
});

test("a new day doesn't keep the last one's scroll", async () => {
  await launchAt('2027-01-10T16:00');
  const scroller = screen.UNSAFE_getByType(ScrollView).instance;
  const isSame = () => screen.UNSAFE_getByType(ScrollView).instance === scroller;
  await wait(60_000);
  expect(isSame()).toBe(true);
  jest.setSystemTime(new Date('2027-01-11T07:45'));
  await setAppState('active');
  expect(isSame()).toBe(false);
  expect(read('today-row-biology')).toMatch('Starts in 15 min');
});

test("on next term's first morning it is current everywhere, with no write, and can be switched off", async () => {
  await launchAt('2027-01-11T07:00');
  await follow([{ 'today-row-biology': /BIO 201/ }, '#tab-grades']);
  expect(read('semester-card-spring')).toMatch('Current');
  expect(read('semester-card-fall')).not.toMatch('Current');
  expect(stored()).toEqual(SCHOOL_YEAR);
  await follow(['#semester-card-spring', 'Edit semester']);
  expect(screen.getByRole('switch')).toBeChecked();
  await follow(['Current semester', '#save']);
  expect(stored().semesters.map((s) => s.isCurrent)).toEqual([false, false]);
});

test("an ended semester's editor shows it as not current, and saving it leaves the later one current", async () => {
  await launchAt('2027-01-11T07:00');
  await follow(['#tab-grades', '#semester-card-fall', 'Edit semester']);
  expect(screen.getByRole('switch')).not.toBeChecked();
  await follow(['Current semester']);
  expect(screen.getByText(/Spring 2027 will be current instead/)).toBeOnTheScreen();
  await follow(['Current semester', '#save']);
  expect(stored().semesters.map((s) => s.isCurrent)).toEqual([false, true]);
});

test('a semester that could not stay current is not offered', async () => {
  await launchAt('2027-06-01T08:00');
  expect(screen.getByText('Start the next semester')).toBeOnTheScreen();
  expect(screen.queryByText('Choose an existing one')).toBeNull();
});
