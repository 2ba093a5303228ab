/** The ways that a file leaves a phone, besides the share sheet alone. */
import { screen } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { filesOnPhone, follow, launch, openSettings, read, tapId } from '../support/app';
import { degrees } from '../support/builders';
import { phone, stored } from '../support/phone';

const DEGREE = degrees(1);
const FOLDER = 'content://documents/tree/Documents';
const savedFiles = () =>
  new Directory(FOLDER).list().map((file) => [file.name, file.type, file.textSync()]);

function onAndroid() {
  beforeEach(async () => {
    new Directory(FOLDER).create({ intermediates: true });
    phone.folderToPick = FOLDER;
    await openSettings(DEGREE);
  });

  test('the timetable opens in a calendar, which may read it and nothing more', async () => {
    await follow(['#export-calendar', 'Open in a calendar']);
    expect(phone.opened).toEqual([
      {
        action: 'android.intent.action.VIEW',
        data: expect.stringMatching(/^content:.*\.ics$/),
        type: 'text/calendar',
        flags: 1,
        text: expect.stringMatching(/^BEGIN:VCALENDAR.*BIO 311/s),
      },
    ]);
    expect([phone.shared, screen.queryByTestId('dialog')]).toEqual([[], null]);
    await follow(['#export-calendar', 'Open in a calendar']);
    expect(phone.opened).toHaveLength(2);
    await launch();
    expect(filesOnPhone().filter((name) => name.endsWith('.ics'))).toEqual([]);
  });

  test('with no calendar app it says what to do, and sharing still works', async () => {
    phone.hasCalendarApp = false;
    await follow(['#export-calendar', 'Open in a calendar']);
    expect(read('dialog')).toMatch(/^Couldn't open a calendar.*Share the file instead/);
    await follow(['OK', '#export-calendar', 'Share']);
    expect(phone.shared).toMatchObject([{ mimeType: 'text/calendar' }]);
  });

  test('a backup saved to a folder outlasts an erase, and restores', async () => {
    await follow(['#save-backup', { dialog: /^Saved to the folder.*2027-01-06\.json/ }, 'OK']);
    await follow(['#erase-data', '#dialog-confirm']);
    expect(savedFiles()).toEqual([
      ['gpa-backup-2027-01-06.json', 'application/json', expect.any(String)],
    ]);
    phone.fileToPick = savedFiles()[0][2];
    await follow(['#restore-backup', '#dialog-confirm']);
    expect([stored(), phone.shared]).toEqual([DEGREE, []]);
  });

  test('the CSV in a folder is the one that is shared', async () => {
    await follow(['#export-csv', 'Save to a folder', 'OK', '#export-csv', 'Share']);
    const [{ uri, text }] = phone.shared;
    expect(savedFiles()).toEqual([[uri.split('/').at(-1), 'text/csv', text]]);
  });

  test.each([
    [['#save-backup', 'Export']],
    [['#erase-data', 'Export a backup instead', 'Export', 'Save to a folder']],
  ])('unreadable text goes to the folder too: %j', async (steps) => {
    phone.disk.set('gpa.v1.unreadable', '{"cut');
    await openSettings();
    await follow(steps);
    expect(
      savedFiles()
        .map(([name]) => name)
        .sort(),
    ).toEqual(['gpa-on-screen-2027-01-06.json', 'gpa-unreadable-2027-01-06-1.json']);
  });

  test.each([
    [['#export-csv', 'Cancel']],
    [['#export-calendar', 'Cancel']],
    [['#export-csv', 'Save to a folder']],
    [['#save-backup']],
  ])('cancelling the question or the picker sends and says nothing: %j', async (steps) => {
    phone.folderToPick = null;
    await follow(steps);
    expect([savedFiles(), phone.shared, phone.opened]).toEqual([[], [], []]);
    expect(screen.queryByTestId('dialog')).toBeNull();
  });

  test.each([
    ['picker', Directory, 'pickDirectoryAsync', () => Promise.reject(new Error('No picker'))],
    ['write', File.prototype, 'write', () => Promise.reject(new Error('No space left'))],
  ])(
    'a failed %s says so, and leaves no file to pass for a backup',
    async (_, owner, name, fail) => {
      const failing = jest.spyOn(owner, name).mockImplementation(fail);
      await tapId('save-backup');
      failing.mockRestore();
      expect([read('dialog'), savedFiles()]).toEqual([
        expect.stringMatching(/^Couldn't save to that folder/),
        [],
      ]);
      await follow(['OK', '#save-backup']);
      expect(savedFiles()).toHaveLength(1);
    },
  );
}

function onIphone() {
  beforeEach(() => openSettings(DEGREE));

  test('the timetable says how it reaches Calendar, then goes to the share sheet', async () => {
    await follow(['#export-calendar', { dialog: /Calendar.*email the file to yourself/ }]);
    expect([phone.shared, screen.queryByText('Open in a calendar')]).toEqual([[], null]);
    await follow(['Share']);
    expect(phone.shared).toMatchObject([{ UTI: 'com.apple.ical.ics' }]);
  });

  test('no folder is offered, since the share sheet has "Save to Files"', async () => {
    await tapId('export-csv');
    expect(phone.shared).toHaveLength(1);
    expect([screen.queryByTestId('save-backup'), screen.queryByTestId('dialog')]).toEqual([
      null,
      null,
    ]);
  });
}

describe(`on ${Platform.OS}`, Platform.OS === 'android' ? onAndroid : onIphone);
