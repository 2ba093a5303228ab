import { backupFile } from '../../src/domain/document/backup';
import { chooseShare, follow, launch, read, tapId } from '../support/app';
import { degrees, doc, graded } from '../support/builders';
import { failAll, phone } from '../support/phone';

/** An export that is offered as a rescue holds all that would be lost, or says what it lacks. */

const SMALL = doc({ courses: graded('A:3') });
const ERASE_OR_EXPORT = ['#open-settings', '#erase-data', 'Export a backup instead'];
const sharedFiles = () => phone.shared.map(({ uri, text }) => [uri.split('/').at(-1), text]);

test.each(['{"cut', '{"schemaVersion":99}'])(
  'in place of an erase, %s is exported, and no empty backup',
  async (text) => {
    await launch(text);
    await follow(['#onboarding-save', ...ERASE_OR_EXPORT]);
    await chooseShare();
    expect(sharedFiles()).toEqual([['gpa-unreadable-2027-01-06-1.json', text]]);
  },
);

test.each([[ERASE_OR_EXPORT], [['#open-settings', '#export-backup']]])(
  'kept text and the record on screen are both named and exported: %j',
  async (steps) => {
    phone.disk.set('gpa.v1.unreadable', '{"cut');
    await launch(SMALL);
    await follow(steps);
    expect(read('dialog')).toMatch(/^Export 2 files.*couldn't be read.*1 course/s);
    await tapId('dialog-confirm');
    if (steps === ERASE_OR_EXPORT) await chooseShare();
    expect(sharedFiles()).toEqual([
      ['gpa-unreadable-2027-01-06-1.json', '{"cut'],
      ['gpa-on-screen-2027-01-06.json', backupFile(SMALL, '').text],
    ]);
  },
);

describe('while storage refuses to be read', () => {
  beforeEach(async () => {
    failAll('read');
    await launch(degrees(1));
    await tapId('onboarding-save');
  });

  test.each([[['Export backup']], [ERASE_OR_EXPORT]])('%j gives no empty backup', async (steps) => {
    await follow(steps);
    expect([read('dialog'), phone.shared]).toEqual([
      expect.stringMatching(/^Nothing could be exported/),
      [],
    ]);
  });

  test('an export of what was typed since says what it lacks', async () => {
    await follow(['#add-semester', '#save', 'Export backup']);
    expect(read('dialog')).toMatch(/isn't complete.*It lacks whatever is saved on this device/s);
    await tapId('dialog-confirm');
    await chooseShare();
    expect(sharedFiles().map(([name]) => name)).toEqual(['gpa-on-screen-2027-01-06.json']);
  });
});
