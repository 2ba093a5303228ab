import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { backupFile } from '../../src/domain/document/backup';
import { gradesCsv } from '../../src/domain/importing/gradesCsv';
import { calendarFile } from '../../src/domain/timetable/calendarFile';
import { timetableOf } from '../../src/domain/timetable/meetings';
import { follow, launch, openSettings, read, tapId } from '../support/app';
import { degrees } from '../support/builders';
import { FIRST_YEAR } from '../support/firstYear';
import { withDaysOff } from '../support/longLists';
import { phone, stored } from '../support/phone';

const BACKUP = backupFile(FIRST_YEAR, '2027-01-06').text;
const CSV = gradesCsv(FIRST_YEAR, '2027-01-06').text;
const CALENDAR = calendarFile(timetableOf(FIRST_YEAR, FIRST_YEAR.semesters[1]), 0, null).value.text;
const SCREENSHOT = Buffer.from('\x89PNG\r\n\x1a\n'.padEnd(600_000, '\0'), 'latin1');
const PDF = Buffer.from('%PDF-1.7\n%\xe2\xe3\xcf\xd3', 'latin1');

async function openPaste() {
  await launch(FIRST_YEAR);
  await follow(['#tab-grades', '#open-paste']);
}

afterEach(() => jest.restoreAllMocks());

test('another file picked as a backup is named, with where it belongs', async () => {
  await openSettings(FIRST_YEAR);
  for (const [content, advice] of [
    [CSV, /This is a CSV of grades from this app\..*"Paste a transcript"/],
    [CALENDAR, /This is a calendar file\..*bring in its classes/],
    [SCREENSHOT, /This is a picture\..*"gpa-backup"/s],
    [PDF, /This is a PDF file\..*"Paste a transcript"/],
  ]) {
    phone.fileToPick = content;
    await tapId('import-backup');
    expect(read('dialog')).toMatch(advice);
    expect(read('dialog')).not.toMatch("isn't a file this app exported");
    await tapId('dialog-confirm');
  }
  expect(stored()).toEqual(FIRST_YEAR);
});

test('another file picked or pasted as a transcript is named, with where it belongs', async () => {
  await openPaste();
  for (const [content, advice] of [
    [BACKUP, /^This is a backup.*Settings.*"Import backup"/],
    [backupFile(degrees(20), '2027-01-06').text, /^This is a backup/],
    [SCREENSHOT, /^This is a picture\..*Copy the text/],
    [PDF, /^This is a PDF file\..*select all its text/],
  ]) {
    phone.fileToPick = content;
    await follow(['Choose a file', { 'field-error': advice }]);
    if (typeof content === 'string')
      await follow([['Transcript', content], '#paste-read', { 'field-error': advice }]);
  }
  expect(stored()).toEqual(FIRST_YEAR);
});

test("a file that can't be fetched is not blamed on free space", async () => {
  await openSettings(FIRST_YEAR);
  for (const method of ['open', 'bytes']) {
    jest.spyOn(File.prototype, method).mockImplementation(() => {
      throw new Error('Offline');
    });
  }
  phone.fileToPick = BACKUP;
  await tapId('import-backup');
  expect(read('dialog')).toMatch(/^Couldn't open that file.*download it to this device/);
  expect(read('dialog')).not.toMatch(/free space|Offline/);
});

test('a long list of days off is shown a part at a time, and saved whole', async () => {
  const start = withDaysOff(500);
  phone.initialUrl = 'gpacalculatorplanner://edit-semester?semesterId=s1&opensDaysOff=true';
  await launch(start);
  const shown = () => screen.getAllByLabelText(/^Remove day off/).length;
  expect(shown()).toBe(30);
  await follow(['Show more days off (470)']);
  expect(shown()).toBe(60);
  await follow(['Remove day off 500', '#save']);
  expect(stored().semesters[0].daysOff).toEqual(start.semesters[0].daysOff.slice(0, -1));
});
