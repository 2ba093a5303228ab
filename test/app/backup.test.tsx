import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  addCourse,
  chooseShare,
  filesOnPhone,
  launch,
  openSemester,
  openSettings,
  read,
  tap,
  tapId,
  title,
} from '../support/app';
import { degrees, doc, graded } from '../support/builders';
import { failAll, heal, phone, stored } from '../support/phone';

const DEGREE = degrees(1);
const SMALL = doc({ courses: graded('A:3') });

test('acceptance check 11: export, erase and import bring everything back', async () => {
  await openSettings(DEGREE);
  await tapId('export-backup');
  expect(phone.shared).toMatchObject([
    {
      uri: expect.stringMatching(/^file:.*gpa-backup-2027-01-06\.json$/),
      mimeType: 'application/json',
    },
  ]);
  expect(screen.queryByTestId('dialog')).toBeNull();

  await tapId('erase-data');
  await tapId('dialog-confirm');
  expect([title(), [...phone.disk.keys()], filesOnPhone()]).toEqual([
    'Welcome to GPA Planner',
    [],
    [],
  ]);

  phone.fileToPick = phone.shared[0].text;
  await tapId('restore-backup');
  expect(read('dialog')).toMatch(/^Restore this data\?.*40 courses.*no semesters here/s);
  await tapId('dialog-confirm');
  expect([title(), stored()]).toEqual(['Grades', DEGREE]);
  expect(filesOnPhone()).not.toContain('picked.bin');
});

test('an import shows both sides and waits for a yes; cancelling either step changes nothing', async () => {
  await openSettings(SMALL);
  await tapId('import-backup');
  expect(screen.queryByTestId('dialog')).toBeNull();
  phone.fileToPick = `\ufeff${JSON.stringify(DEGREE)}`;
  await tapId('import-backup');
  expect(read('dialog')).toMatch(
    /8 semesters, 40 courses, 88 class meetings.*1 semester, 1 course, 0 class meetings\nGPA 4\.00/s,
  );
  await tapId('dialog-cancel');
  expect(stored()).toEqual(SMALL);
});

test.each([
  ['cut short', () => JSON.stringify(DEGREE).slice(0, 900)],
  ['UTF-8', () => Buffer.from('\ufeff{}', 'utf16le')],
  ['over 5 MB', () => Buffer.alloc(5_000_001, ' ')],
])('a bad file is refused and changes nothing: %s', async (cause, content) => {
  await openSettings(SMALL);
  phone.fileToPick = content();
  await tapId('import-backup');
  expect(read('dialog')).toMatch(new RegExp(`^This file isn't a valid backup.*${cause}`));
  expect([stored(), filesOnPhone()]).toEqual([SMALL, []]);
});

test('an import that cannot be written leaves the old data in storage and on screen', async () => {
  await openSettings(SMALL);
  phone.fileToPick = JSON.stringify(DEGREE);
  failAll('write');
  await tapId('import-backup');
  await tapId('dialog-confirm');
  expect(read('dialog')).toMatch("Couldn't import");
  await tapId('dialog-confirm');
  await tap('Back');
  await tapId('tab-grades');
  expect([read('cumulative-gpa'), stored()]).toEqual(['4.00', SMALL]);
});

test('the erase dialog can export instead, and old exports go at the next launch', async () => {
  await openSettings(SMALL);
  await tapId('erase-data');
  await tap('Export a backup instead');
  await chooseShare();
  expect([screen.queryByTestId('dialog'), JSON.parse(phone.shared[0].text), stored()]).toEqual([
    null,
    SMALL,
    SMALL,
  ]);
  await launch();
  expect(filesOnPhone()).toEqual([]);
});

test('a failed save keeps the change, can export it, and is retried on the next change', async () => {
  await openSemester(doc());
  failAll('write');
  await addCourse('A 1', '3', 'A');
  expect([read('semester-gpa'), read('notice')]).toEqual([
    '4.00',
    expect.stringMatching(/^Couldn't save/),
  ]);
  await tap('Export backup');
  await chooseShare();
  expect(JSON.parse(phone.shared[0].text).courses).toHaveLength(1);
  heal();
  await addCourse('A 2', '3', 'B');
  expect([screen.queryByTestId('notice'), stored().courses.length]).toEqual([null, 2]);
});

test('unreadable data keeps its notice through use, export and a restart, until it is discarded', async () => {
  await launch('{"cut');
  await tapId('onboarding-save');
  await tap('Export text');
  await chooseShare();
  expect(phone.shared[0].text).toBe('{"cut');
  await launch();
  await tap('Try again');
  expect(read('dialog')).toMatch('cut short');
  await tapId('dialog-confirm');
  await tap('Discard');
  await tapId('dialog-confirm');
  expect([screen.queryByTestId('notice'), phone.disk.has('gpa.v1.unreadable')]).toEqual([
    null,
    false,
  ]);
  expect(stored().settings.onboarded).toBe(true);
});

test('set-aside text that can be read again is recovered as an import', async () => {
  phone.disk.set('gpa.v1.unreadable', JSON.stringify(DEGREE));
  await launch(SMALL);
  await tap('Try again');
  expect(stored()).toEqual(SMALL);
  await tapId('dialog-confirm');
  expect([screen.queryByTestId('notice'), stored()]).toEqual([null, DEGREE]);
});

test('data that returns after a failed read is adopted, and what it displaces can be exported', async () => {
  failAll('read');
  await launch(DEGREE);
  await tapId('onboarding-save');
  await tapId('add-semester');
  await tapId('save');
  heal();
  await tap('Try again');
  expect(read('dialog')).toMatch('Your saved data is back');
  await tap('Export the unsaved data');
  await chooseShare();
  expect([title(), stored(), JSON.parse(phone.shared[0].text).semesters.length]).toEqual([
    'Grades',
    DEGREE,
    1,
  ]);
});

test('Settings offers the widget on Android, and says what it needs elsewhere', async () => {
  await openSettings(SMALL);
  const row = Platform.OS === 'android' ? 'Add the widget' : 'The widget needs the Android build.';
  expect(screen.getByText(row)).toBeOnTheScreen();
});
