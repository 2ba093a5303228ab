import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { WeekGrid } from '../../src/components/Timetable/WeekGrid';
import { timetableOf } from '../../src/domain/timetable/meetings';
import { daysOfWeek } from '../../src/domain/timetable/week';
import { CourseDetail } from '../../src/screens/CourseDetail';
import { ClassEditor } from '../../src/screens/ClassEditor';
import { follow, launch, read, wait } from '../support/app';
import { course, doc, meeting, pastSemester, semester } from '../support/builders';
import { styleOf, tapSlot } from '../support/grid';

const WEEK = doc({
  courses: [
    course({ id: 'c', code: 'HIST 1', title: 'Rome', location: 'Humanities 12' }),
    course({ id: 'd', code: 'ART 2' }),
  ],
  meetings: [
    meeting('c', 3, '10:00', '11:15', { id: 'held' }),
    meeting('d', 3, '10:30', '12:30', { id: 'cancelled', skipped: ['2027-01-06'] }),
    meeting('d', 4, '14:00', '15:30', { id: 'alone' }),
  ],
});

async function openSchedule(storedDoc, time = '2027-01-06T08:00') {
  jest.setSystemTime(new Date(time));
  await launch(storedDoc);
  await follow(['#tab-schedule']);
}
const paramsOf = (Screen) => screen.UNSAFE_getByType(Screen).props.route.params;

test('a block has its code, title and room, and loses no width to a cancelled class', async () => {
  await openSchedule(WEEK);
  expect(read('meeting-block-held')).toBe('HIST 1RomeHumanities 12');
  expect(read('meeting-block-cancelled')).toBe('ART 2Cancelled');
  expect(styleOf('meeting-block-held').width).toBe(styleOf('meeting-block-alone').width);
});

test('the hours that have classes fill the grid, and stay put when a note takes some of it', async () => {
  await openSchedule(WEEK);
  for (const height of [496, 440]) {
    fireEvent(screen.getByTestId('week-grid'), 'layout', { nativeEvent: { layout: { height } } });
    expect(styleOf('grid-hours').height).toBe(15 * 80);
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 3 * 80, animated: false });
  }
});

test('the now-line crosses today alone, and the header counts the weeks', async () => {
  await openSchedule(WEEK);
  const [line, block] = [styleOf('now-line'), styleOf('meeting-block-held')];
  expect(line.left).toBeCloseTo(block.left - 1);
  expect(line.width).toBeCloseTo(block.width + 2);
  await follow(['#next-week', { 'now-line': [] }]);
  expect(screen.getByText('Spring 2027 · Week 2')).toBeOnTheScreen();
});

test.each([
  ['held', 'c'],
  ['cancelled', 'd'],
])('a %s block opens its course on that date', async (meetingId, courseId) => {
  await openSchedule(WEEK);
  await follow([`#meeting-block-${meetingId}`]);
  expect(paramsOf(CourseDetail)).toEqual({ courseId, meetingId, date: '2027-01-06' });
});

test('an unsaved week is drawn read-only, outside the app', () => {
  render(
    <WeekGrid
      days={daysOfWeek(timetableOf(WEEK, semester()), '2027-01-04')}
      width={320}
      use24Hour
    />,
  );
  expect(read('meeting-block-held')).toMatch('Humanities 12');
  expect(screen.queryAllByRole('button')).toEqual([]);
});

describe('classes end on Dec 8, with a final on Dec 16', () => {
  const FALL = doc({
    semesters: [pastSemester('fall', 2026, { endDate: '2026-12-08', isCurrent: true })],
    courses: [course({ id: 'f', semesterId: 'fall' })],
    meetings: [
      meeting('f', 1, '10:00', '11:00'),
      meeting('f', 3, '09:00', '11:00', {
        label: 'Final',
        from: '2026-12-16',
        until: '2026-12-16',
      }),
    ],
  });
  const WITH_SPRING = doc({
    semesters: [...FALL.semesters, semester({ startDate: '2027-01-19', isCurrent: false })],
    courses: [...FALL.courses, ...WEEK.courses],
    meetings: [...FALL.meetings, ...WEEK.meetings],
  });

  test('Schedule offers the next semester once the final is over, and not before', async () => {
    await openSchedule(FALL, '2026-12-10T12:00');
    await follow([{ 'semester-over': [] }]);
    await openSchedule(FALL, '2026-12-16T10:59');
    await follow([{ 'semester-over': [] }]);
    await wait(60_000);
    expect(read('semester-over')).toMatch(/^Fall 2026 has ended.*Start next semester/);
  });

  test('on Jan 13 it leads to Spring, which it shows by itself on Jan 19', async () => {
    await openSchedule(WITH_SPRING, '2027-01-13T08:00');
    expect(read('semester-over')).toMatch('Spring 2027 starts on Jan 19, 2027.');
    await follow(['See Spring 2027', { 'week-dates': 'Jan 18–24' }]);
    await openSchedule(WITH_SPRING, '2027-01-19T08:00');
    await follow([{ 'semester-over': [], 'week-dates': 'Jan 18–24' }]);
  });

  test('+ and a free slot ask which semester the class is in', async () => {
    await openSchedule(WITH_SPRING, '2027-01-13T08:00');
    await follow(['Add class', 'Add to Fall 2026']);
    expect(paramsOf(ClassEditor)).toEqual({ semesterId: 'fall' });
    await follow(['Back']);
    await tapSlot(2, '09:45');
    await follow(['Add to Spring 2027']);
    expect(paramsOf(ClassEditor)).toEqual({ semesterId: 's1', weekday: 2, startMinutes: 570 });
  });

  test('with no later semester, + offers to start one', async () => {
    await openSchedule(FALL, '2027-01-13T08:00');
    await follow(['Add class', '#dialog-confirm']);
    expect(screen.getByTestId('semester-name')).toBeOnTheScreen();
  });
});
