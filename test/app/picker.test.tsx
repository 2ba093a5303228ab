import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { readBackup } from '../../src/domain/document/backup';
import { clearCachedFiles, withPickedFile } from '../../src/storage/files';
import { doc } from '../support/builders';
import { phone } from '../support/phone';

const BACKUP = JSON.stringify(doc());
const HUGE = Buffer.alloc(6_000_000, ' ');
const TOO_LARGE = /over 5 MB/;

const realOpen = File.prototype.open;
const open = jest.spyOn(File.prototype, 'open');
const readWhole = jest.spyOn(File.prototype, 'bytes');
let handles;

/** Watches each handle that is opened, and lets a test replace how it reads. */
function watchHandles(readBytes) {
  open.mockImplementation(function (mode) {
    const handle = realOpen.call(this, mode);
    jest.spyOn(handle, 'close');
    const read = jest.spyOn(handle, 'readBytes');
    if (readBytes) read.mockImplementation(readBytes);
    handles.push(handle);
    return handle;
  });
}

/** On Android, a handle throws like this when the provider streams the file. */
const streamFiles = () =>
  watchHandles(() => {
    throw new Error('Illegal seek');
  });

async function pick(content) {
  phone.fileToPick = content;
  const result = await withPickedFile(readBackup).catch((error) => error);
  if (result instanceof Error) return `threw ${result.message}`;
  return result.ok ? 'accepted' : JSON.stringify(result);
}

beforeEach(() => {
  handles = [];
  open.mockClear();
  readWhole.mockClear();
  watchHandles();
});

const FATE = {
  android: "the student's own file is read in place and survives",
  ios: "the app's copy is removed",
};

describe(FATE[Platform.OS], () => {
  function expectFate(content) {
    const file = new File(phone.pickedUri);
    if (Platform.OS === 'ios')
      return expect([file.uri, file.exists]).toEqual([expect.stringContaining('/cache/'), false]);
    clearCachedFiles();
    expect(file.uri).toMatch(/^content:/);
    expect(Buffer.from(file.bytesSync()).equals(Buffer.from(content))).toBe(true);
  }

  test.each([
    ['accepted', BACKUP, /^accepted$/],
    ['refused', 'not a backup', /"ok":false/],
    ['too large', HUGE, TOO_LARGE],
  ])('when it is %s', async (_how, content, outcome) => {
    expect(await pick(content)).toMatch(outcome);
    expectFate(content);
  });

  test('when reading it throws', async () => {
    streamFiles();
    readWhole.mockRejectedValueOnce(new Error('Offline'));
    expect(await pick(BACKUP)).toBe('threw Offline');
    expect(handles[0].close).toHaveBeenCalled();
    expectFate(BACKUP);
  });
});

test('cancelling gives null', async () => {
  expect(await withPickedFile(readBackup)).toBeNull();
});

test('a file reported as over 5 MB is never opened', async () => {
  expect(await pick(HUGE)).toMatch(TOO_LARGE);
  expect([open.mock.calls, readWhole.mock.calls]).toEqual([[], []]);
});

test('with no size reported, a backup is accepted and a large file is read only to the limit', async () => {
  phone.reportsFileSize = false;
  expect(await pick(BACKUP)).toBe('accepted');
  expect(await pick(HUGE)).toMatch(TOO_LARGE);
  expect(open.mock.calls).toEqual([['r'], ['r']]);
  expect(handles[1].readBytes.mock.calls).toEqual([[5_000_001]]);
  expect(handles[1].close).toHaveBeenCalled();
  expect(readWhole).not.toHaveBeenCalled();
});

test('a streamed file is read whole only when it is known to be small', async () => {
  streamFiles();
  phone.reportsFileSize = false;
  expect(await pick(HUGE)).toBe('threw Illegal seek');
  expect(readWhole).not.toHaveBeenCalled();
  phone.reportsFileSize = true;
  expect(await pick(BACKUP)).toBe('accepted');
});
