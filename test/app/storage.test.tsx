/** What the student is told, and what is kept, when storage fails. */
import { screen } from '@testing-library/react-native';
import { currentDoc } from '../../src/state/document';
import {
  announced,
  launch,
  openSemester,
  openSettings,
  read,
  tap,
  tapId,
  type,
  wait,
} from '../support/app';
import { degrees, doc, graded } from '../support/builders';
import { failAll, heal, phone, stored } from '../support/phone';

const DEGREE = degrees(1);
const SMALL = doc({ courses: graded('A:3') });

async function launchWithOneFailedRead() {
  failAll('read');
  await launch(DEGREE);
  heal();
}

async function restore() {
  phone.fileToPick = JSON.stringify(SMALL);
  await tapId('restore-backup');
}

describe("after the launch's read alone has failed", () => {
  test.each(['Export text', 'Discard', 'Try again'])('"%s" adopts the document', async (action) => {
    await launchWithOneFailedRead();
    await tap(action);
    expect(read('dialog')).toMatch(/^Your saved data is back.*40 courses/);
    await tapId('dialog-confirm');
    expect([screen.queryByTestId('dialog'), screen.queryByTestId('notice'), stored()]).toEqual([
      null,
      null,
      DEGREE,
    ]);
  });

  test('a restore names what it replaces, and a write that takes 6 s leaves that in place', async () => {
    await launchWithOneFailedRead();
    await restore();
    await tapId('dialog-confirm');
    expect(read('dialog')).toMatch(/It replaces\n8 semesters, 40 courses/);
    let writes = 0;
    phone.fault = ({ kind, key }) =>
      kind === 'write' && key === 'gpa.v1' && writes++ === 0 ? 6000 : undefined;
    await tapId('dialog-confirm');
    await wait(7000);
    expect([read('dialog'), stored()]).toEqual([
      expect.stringMatching('data is unchanged'),
      DEGREE,
    ]);
  });

  test('a question that storage has outdated is asked again', async () => {
    failAll('read');
    await launch(DEGREE);
    await tapId('onboarding-save');
    await tapId('open-settings');
    await tapId('erase-data');
    expect(read('dialog')).toMatch("whatever is saved on this device, which couldn't be read");
    heal();
    await tapId('dialog-confirm');
    await tapId('dialog-confirm');
    expect([read('dialog'), stored()]).toEqual([
      expect.stringMatching(/^Erase all data.*8 semesters/),
      DEGREE,
    ]);
  });
});

test('a late import over data that was never read is not called unchanged, or offered for undo', async () => {
  phone.fault = ({ kind }) => (kind === 'read' ? 'reject' : 6000);
  await launch(DEGREE);
  await restore();
  expect(read('dialog')).toMatch("can't be undone");
  await tapId('dialog-confirm');
  await wait(5100);
  expect([screen.queryByTestId('dialog'), screen.queryByTestId('undo')]).toEqual([null, null]);
  expect(read('notice')).toMatch("Couldn't save");
  heal();
  await wait(2000);
  expect([stored(), currentDoc()]).toEqual([SMALL, SMALL]);
});

test.each([
  [JSON.stringify(DEGREE), 'a kept copy that can be recovered, with 8 semesters'],
  ['{"cut', "saved text that couldn't be read"],
  ['{"schemaVersion":99}', 'data saved by a newer version'],
])('erase and discard name the kept text that goes (%#)', async (text, words) => {
  phone.disk.set('gpa.v1.unreadable', text);
  await openSettings(SMALL);
  await tapId('erase-data');
  expect(read('dialog')).toMatch(words);
  await tapId('dialog-cancel');
  await tap('Discard');
  expect(read('dialog')).toMatch(words);
});

test('damaged text is set aside once however many restores fail, and a good one changes the notice', async () => {
  await launch('{"cut');
  phone.fault = ({ kind, key }) => (kind === 'write' && key === 'gpa.v1' ? 'reject' : undefined);
  for (let tries = 0; tries < 2; tries++) {
    await restore();
    await tapId('dialog-confirm');
    expect(read('dialog')).toMatch("Couldn't import");
    await launch();
  }
  heal();
  await restore();
  await tapId('dialog-confirm');
  expect([...phone.disk.keys()].filter((key) => key.includes('unreadable'))).toHaveLength(1);
  expect(read('notice')).toMatch(/^Earlier data is set aside/);
});

test('the notice shows when storage will not list its keys, and only if text is kept', async () => {
  phone.fault = ({ key }) => (key === null ? 'reject' : undefined);
  await launch(SMALL);
  expect(screen.queryByTestId('notice')).toBeNull();
  phone.disk.set('gpa.v1.unreadable.2', '{"cut');
  await launch();
  expect(read('notice')).toMatch('Earlier data is set aside');
});

test('a document from a newer app is called that, and kept', async () => {
  await launch('{"schemaVersion":99}');
  expect(read('notice')).toMatch('needs a newer version');
  await tapId('onboarding-save');
  expect(phone.disk.get('gpa.v1.unreadable')).toBe('{"schemaVersion":99}');
});

test('a refused Discard, a failed "Try again" and a silent "Export text" each say so', async () => {
  phone.fault = () => 'reject';
  await launch(DEGREE);
  const said = [];
  for (const actions of [['Discard', 'dialog-confirm'], ['Try again'], ['Export text']]) {
    await tap(actions[0]);
    if (actions[1]) await tapId(actions[1]);
    said.push(read('dialog'));
    await tapId('dialog-confirm');
  }
  expect(said).toEqual(
    [/^Couldn't discard/, /isn't answering/, /isn't answering/].map(expect.stringMatching),
  );
  expect(stored()).toEqual(DEGREE);
});

test('a course is called saved only once it is', async () => {
  await openSemester(doc());
  await tap('Add course');
  failAll('write');
  await type('Code', 'CS 9');
  await tap('Save and add another');
  expect(screen.getByText('CS 9 added, but not saved yet')).toBeOnTheScreen();
  expect(read('notice')).toMatch('Free some space');
  await tap('Try again');
  expect(read('dialog')).toMatch("Still can't save");
  await tapId('dialog-confirm');
  heal();
  await tap('Try again');
  expect(screen.getByText('CS 9 saved to Spring 2027')).toBeOnTheScreen();
  expect(announced().filter((text) => text.includes('saved to'))).toHaveLength(1);
});
