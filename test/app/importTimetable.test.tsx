import { readFileSync } from 'node:fs';
import { screen, within } from '@testing-library/react-native';
import { follow, launch, read, tapId } from '../support/app';
import { doc } from '../support/builders';
import { phone, stored } from '../support/phone';
import { classLines } from '../support/timetables';

const EMPTY = doc({ semesters: [] });
const CALENDAR = readFileSync('test/timetables/weekly-rules-and-a-move.ics', 'utf8');

test('a picked calendar file fills an empty Schedule, and one Undo takes it back', async () => {
  await launch(EMPTY);
  phone.fileToPick = CALENDAR;
  await follow([
    '#tab-schedule',
    '#import-timetable',
    'Choose a file',
    { 'paste-verdict': /^Spring 2027.*Jan 18 – Apr 23, 2027/s },
  ]);
  expect(within(screen.getByTestId('paste-week')).getAllByText('BOT 210')).toHaveLength(2);
  expect(stored()).toEqual(EMPTY);
  await follow(['Recess, Mar 22–23', '#save', { 'week-dates': 'Jan 18–24' }]);
  expect([stored().meetings.length, stored().semesters[0].daysOff.length]).toEqual([4, 1]);
  await tapId('undo');
  expect(stored()).toEqual(EMPTY);
});

test('what the text leaves open is asked once, and corrections are saved', async () => {
  await launch(EMPTY);
  await follow([
    '#import-timetable',
    ['Timetable', 'BOT 210 7:00-8:15\nLAT 101 MW 9-9:50\nGRK 101 F 9-9:50'],
    '#paste-read',
    '#save',
  ]);
  expect(read('dialog')).toMatch('choose the days of BOT 210');
  await follow([
    '#dialog-confirm',
    'Tuesday',
    'Thursday',
    'Evening',
    'Import GRK 101',
    '#scheduled-LAT 101',
    ['Credits', '4'],
    'Edit the text',
    '#paste-read',
    '#save',
  ]);
  expect(classLines(stored())).toEqual([
    'BOT 210 | 3',
    '  Tue, Thu · 19:00–20:15',
    'LAT 101 | 4',
    '  Mon, Wed · 09:00–09:50',
  ]);
});

test("the editor of a first class offers it, and another term's classes are shown after the save", async () => {
  await launch(doc());
  await follow([
    'Add class',
    '#import-timetable',
    ['Timetable', 'BOT 310 MW 9-9:50 2027-08-30 - 2027-12-10'],
    '#paste-read',
    '#save',
  ]);
  expect(screen.getByText('Fall 2027 · Week 1')).toBeOnTheScreen();
});

test('a timetable pasted as a transcript is read as what it is', async () => {
  await launch(EMPTY);
  await follow([
    '#tab-grades',
    '#open-paste',
    ['Transcript', 'BOT 210 MW 9-9:50'],
    '#paste-read',
    '#save',
  ]);
  expect(stored().meetings).toHaveLength(2);
});
