import { screen } from '@testing-library/react-native';
import { calendarFile } from '../../src/domain/timetable/calendarFile';
import { timetableOf } from '../../src/domain/timetable/meetings';
import { errors, follow, launch, openSemester, read } from '../support/app';
import { course, doc, meeting, semester } from '../support/builders';
import { stored } from '../support/phone';

const withMeetings = (meetings, fields = {}) =>
  doc({
    courses: [course({ id: 'c', code: 'CS 101' }), course({ id: 'd', code: 'MA 2' })],
    meetings,
    ...fields,
  });
const at9 = (day, fields = {}) => meeting('c', day, '09:00', '10:15', { id: `m${day}`, ...fields });
const MON_WED = withMeetings([1, 3].map((day) => at9(day, { location: 'Hall 4' })));

async function newClass(source, steps) {
  await launch(source);
  await follow(['#tab-schedule', 'Add class', ...steps]);
}

test('Mon/Wed/Fri after Mon/Wed takes the usual length and room, and adds only Friday', async () => {
  await newClass(MON_WED, ['CS 101', 'Monday', 'Wednesday', 'Friday']);
  expect(screen.getByText(/already on Monday and Wednesday/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Overlaps/)).toBeNull();
  await follow(['#save']);
  expect(stored().meetings).toEqual([
    ...MON_WED.meetings,
    at9(5, { id: expect.any(String), location: 'Hall 4' }),
  ]);
});

test('a day that is stored twice shows once on Today, the grid and the calendar file', async () => {
  const source = withMeetings([at9(3), at9(3, { id: 'again' })]);
  await launch(source);
  expect(screen.getAllByTestId(/^today-row/)).toHaveLength(1);
  await follow(['#tab-schedule']);
  expect(screen.getAllByTestId(/^meeting-block/)).toHaveLength(1);
  const file = calendarFile(timetableOf(source, semester()), Date.now(), null);
  expect(JSON.stringify(file).match(/BEGIN:VEVENT/g)).toHaveLength(1);
});

test('a room typed in Edit course reaches classes that store the usual one, and not the lab', async () => {
  const lab = at9(4, { label: 'Lab', location: 'Lab 2' });
  await launch(withMeetings([...MON_WED.meetings, lab]));
  await follow(['#today-row-m3', 'Edit course', ['Location', 'Hall 9'], '#save', 'Back']);
  expect(read('today-row-m3')).toMatch('Hall 9');
  expect(stored().meetings.map((m) => m.location)).toEqual([null, null, 'Lab 2']);
});

test('a lab is held in chosen weeks', async () => {
  await newClass(withMeetings([]), ['CS 101', 'Wednesday', 'Repeats', 'Chosen weeks', '#save']);
  expect(errors()).toEqual(['Choose at least one week.']);
  await follow(['Jan 13', 'Jan 27', 'Mar 3', 'Feb 10', '#save']);
  expect(stored().meetings).toMatchObject([
    { weekday: 3, onlyOn: ['2027-01-13', '2027-01-27', '2027-02-10', '2027-03-03'] },
  ]);
});

test('a class that is never held is refused', async () => {
  await newClass(withMeetings([]), ['CS 101', 'Monday', 'Wednesday', 'Repeats']);
  await follow([['Until', '2027-01-01'], '#save']);
  expect(errors()).toEqual(['The class is never held: the semester starts on Jan 4, 2027.']);
  await follow([['From', '2027-02-05'], ['Until', '2027-02-05'], '#save']);
  expect(errors()).toEqual(['With these days and dates, the class is never held.']);
  expect(stored().meetings).toEqual([]);
});

test('a day off outside its semester is refused, unless it was stored so', async () => {
  const daysOff = [{ name: '', startDate: '2026-03-15', endDate: '2026-03-15' }];
  await openSemester(doc({ semesters: [semester({ daysOff })] }));
  await follow(['Edit semester', 'Days off', ['Day off 1', 'Recess'], 'Add a day off or a break']);
  await follow([['First day of day off 2', '2028-03-15'], '#save']);
  expect(errors()).toEqual(['Choose a day in the semester, Jan 4 – May 14, 2027.']);
  await follow(['Remove day off 2', '#save']);
  expect(stored().semesters[0].daysOff).toEqual([{ ...daysOff[0], name: 'Recess' }]);
});

test('a 13-hour class and an exam a year late are pointed out', async () => {
  await newClass(MON_WED, ['CS 101', ['Start', '11:00'], ['End', '00:00'], 'Friday']);
  expect(screen.getByText(/lasts 13 h/)).toBeOnTheScreen();
  await follow(['Repeats', 'Once', ['Date', '2028-05-17']]);
  expect(screen.getByText(/^May 17, 2028 is outside/)).toBeOnTheScreen();
  await follow([
    ['End', '12:00'],
    ['Date', '2027-05-17'],
  ]);
  expect(screen.queryByText(/lasts|is outside/)).toBeNull();
});

test('the other week switches back and forth, and Once leaves From alone', async () => {
  await newClass(MON_WED, [
    'CS 101',
    'Tuesday',
    'Repeats',
    ['From', '2027-02-02'],
    'Every two weeks',
  ]);
  await follow(['Mine is the other week', { 'next-dates': /^Tue, Jan 26/ }]);
  await follow(['Mine is the other week', { 'next-dates': /^Tue, Feb 2/ }]);
  await follow(['Once', ['Date', '2027-03-04'], 'Weekly', '#save']);
  expect(stored().meetings.at(-1)).toMatchObject({ weekday: 2, from: '2027-02-02' });
});

test("a clash on one date says so, and neither a past one nor a course's own exam warns", async () => {
  const past = at9(1, { from: '2027-01-04', until: '2027-01-04' });
  await newClass(withMeetings([past, at9(3, { from: '2027-05-10' })]), [
    'MA 2',
    'Monday',
    'Wednesday',
  ]);
  expect(screen.getByText(/^Overlaps/)).toHaveTextContent(
    'Overlaps CS 101 on Wed, May 12, 09:00–10:15',
  );
  await follow(['CS 101', 'Repeats', 'Once', ['Date', '2027-05-12']]);
  expect(screen.queryByText(/^Overlaps/)).toBeNull();
});
