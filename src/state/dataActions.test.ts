import { File } from 'expo-file-system';
import {
  answer,
  answering,
  docState,
  openWith,
  pass,
  questions,
  titles,
} from '../../test/support/actions';
import { doc, semester, termsDoc } from '../../test/support/builders';
import { failAll, heal, phone, store, stored } from '../../test/support/phone';
import { changeSettings, putSemester } from '../domain/document/edits';
import { eraseAll, importBackup, offerReplacement } from './backup';
import { commitEdit, currentDoc } from './document';
import { discardUnreadable, retryStorage } from './recovery';
import { exportEverything, exportUnreadable } from './rescue';
import { currentUndoOffer, undo } from './undo';

const OLD = termsDoc(['A:3 B:3']);
const NEW = termsDoc(['C:3']);
const NEW_TEXT = JSON.stringify(NEW);
const KEPT = 'gpa.v1.unreadable';

const sharedFiles = () => phone.shared.map(({ uri, text }) => [uri.split('/').at(-1), text]);
const addSemester = () =>
  commitEdit((d) => changeSettings(putSemester(d, semester({ id: 'new' })), { onboarded: true }));

async function openUnanswered() {
  failAll('read');
  await openWith(OLD);
}

describe('an import', () => {
  test('names what comes and what goes, and can be undone', async () => {
    await openWith(OLD);
    phone.fileToPick = NEW_TEXT;
    void importBackup();
    expect((await answer('confirm')).message).toMatch(
      /1 course,.*GPA 2\.00.*It replaces.*2 courses,.*GPA 3\.50$/s,
    );
    expect([stored(), titles()]).toEqual([NEW, []]);
    await undo();
    await pass();
    expect([...phone.disk]).toEqual([['gpa.v1', JSON.stringify(currentDoc())]]);
    expect(stored()).toEqual(OLD);
  });

  test.each([
    [null, []],
    ['{"schemaVersion":3}', ["This file isn't a valid backup"]],
  ])('of %s changes nothing', async (file, told) => {
    await openWith(OLD);
    phone.fileToPick = file;
    await answering(importBackup());
    expect([stored(), titles()]).toEqual([OLD, told]);
  });

  test('of what was already there leaves no Undo once it is undone', async () => {
    await openWith(OLD);
    await answering(offerReplacement(OLD), 'confirm');
    await undo();
    expect(currentUndoOffer()).toBeNull();
  });

  test('says so when storage refuses it', async () => {
    await openWith(OLD);
    failAll('write');
    await answering(offerReplacement(NEW), 'confirm');
    expect([currentDoc(), titles()]).toEqual([OLD, ["Couldn't import"]]);
  });

  test('over unread data warns of it, asks again once it can be read, and then has an Undo', async () => {
    await openUnanswered();
    void offerReplacement(NEW);
    await pass();
    heal();
    expect((await answer('confirm')).message).toMatch(/It replaces\nwhatever is saved/);
    await answer('confirm');
    expect([stored(), titles()]).toEqual([OLD, ['Replace your data?']]);
    await answer('confirm');
    expect([stored(), currentUndoOffer().before]).toEqual([NEW, OLD]);
  });

  test('over data that was never read has no Undo', async () => {
    await openUnanswered();
    await answering(offerReplacement(NEW), 'confirm');
    expect([stored(), currentUndoOffer()]).toEqual([NEW, null]);
  });
});

describe('an erase', () => {
  test('names the kept text too, and leaves no key', async () => {
    phone.disk.set(KEPT, NEW_TEXT).set('gpa.widget', '{}');
    await openWith(OLD);
    void eraseAll();
    expect((await answer('confirm')).message).toMatch(
      /2 courses.*recovered, with 1 semester, 1 course,/s,
    );
    expect([phone.disk.size, docState().keptTexts, titles()]).toEqual([0, [], []]);
  });

  test('removes the last export, but only once it has worked', async () => {
    await openWith(OLD);
    await exportEverything();
    const exported = new File(phone.shared[0].uri);
    failAll('write');
    await answering(eraseAll(), 'confirm', 'cancel');
    expect(exported.exists).toBe(true);
    heal();
    await answering(eraseAll(), 'confirm');
    expect(exported.exists).toBe(false);
  });

  test('can export a backup instead', async () => {
    await openWith(OLD);
    await answering(eraseAll(), 'other');
    const [[name, text]] = sharedFiles();
    expect([name, JSON.parse(text), stored()]).toEqual(['gpa-backup-2027-01-06.json', OLD, OLD]);
  });

  test('that storage refuses is tried again only if the student agrees', async () => {
    await openWith(OLD);
    failAll('write');
    expect(await answering(eraseAll(), 'confirm', 'cancel')).toBeUndefined();
    await answering(eraseAll(), 'confirm');
    heal();
    expect((await answer('confirm')).message).toMatch('your data is unchanged');
    await answer('confirm');
    expect([stored(), phone.shared]).toEqual([null, []]);
  });

  test('that leaves a copy behind says so', async () => {
    phone.disk.set(KEPT, 'broken');
    await openWith(OLD);
    phone.fault = ({ kind, key }) => (kind === 'write' && key === KEPT ? 'reject' : undefined);
    await answering(eraseAll(), 'confirm');
    expect((await answer('cancel')).message).toMatch('may still hold a copy');
  });
});

describe('trying storage again', () => {
  test('saves what failed, or says that it still fails', async () => {
    phone.disk.set(KEPT, 'broken');
    await openWith(OLD);
    failAll('write');
    addSemester();
    await pass();
    void retryStorage();
    expect((await answer('confirm')).title).toBe("Still can't save");
    heal();
    await answering(retryStorage());
    expect([stored().semesters.length, titles()]).toEqual([2, []]);
  });

  test('brings back saved data, and offers what was typed meanwhile as a file', async () => {
    await openUnanswered();
    addSemester();
    await pass();
    void retryStorage();
    expect((await answer('confirm')).title).toBe("Still can't read it");
    heal();
    await answering(retryStorage(), 'other');
    expect([stored(), JSON.parse(phone.shared[0].text).semesters[0].id]).toEqual([OLD, 'new']);
  });

  test('offers no file when nothing was typed', async () => {
    await openUnanswered();
    heal();
    await answering(retryStorage());
    expect(questions()).toMatchObject([{ title: 'Your saved data is back' }]);
    expect([questions()[0].other, currentDoc()]).toEqual([undefined, OLD]);
  });

  describe('with a kept copy that can be read', () => {
    async function recover() {
      phone.disk.set(KEPT, 'broken').set(`${KEPT}.2`, NEW_TEXT);
      await openWith(OLD);
      await answering(retryStorage(), 'confirm');
    }

    test('recovers it and removes only that copy, which Undo puts back', async () => {
      await recover();
      expect([stored(), [...phone.disk.keys()]]).toEqual([NEW, [KEPT, 'gpa.v1']]);
      expect(docState().keptTexts).toEqual([{ key: KEPT, text: 'broken' }]);
      await answering(undo());
      expect([stored(), phone.disk.get(`${KEPT}.2`)]).toEqual([OLD, NEW_TEXT]);
    });

    test('Undo changes nothing if the copy cannot be put back', async () => {
      await recover();
      failAll('write');
      await answering(undo());
      expect([currentDoc(), titles()]).toEqual([NEW, ["Couldn't undo"]]);
    });

    test('Undo gives way to a change made while it waits', async () => {
      await recover();
      const undoing = undo();
      addSemester();
      await answering(undoing);
      expect(stored().semesters).toHaveLength(2);
    });
  });
});

describe('a discard', () => {
  test('asks nothing when all is on screen', async () => {
    await openWith(OLD);
    await answering(discardUnreadable());
    expect(titles()).toEqual([]);
  });

  test('removes unreadable text only on a yes, and says when storage refuses', async () => {
    await openWith('broken');
    await answering(discardUnreadable(), 'cancel');
    failAll('write');
    await answering(discardUnreadable(), 'confirm');
    expect([(await answer('confirm')).title, phone.disk.size]).toEqual(["Couldn't discard it", 1]);
    heal();
    await answering(discardUnreadable(), 'confirm');
    expect([phone.disk.size, titles()]).toEqual([0, []]);
  });
});

describe('an export while data is off screen', () => {
  test('holds each kept text once, and what is on screen under another name', async () => {
    phone.disk.set(KEPT, 'one').set(`${KEPT}.2`, 'two').set(`${KEPT}.3`, 'one');
    await openWith(OLD);
    await answering(exportEverything(), 'confirm');
    expect(sharedFiles()).toEqual([
      ['gpa-unreadable-2027-01-06-1.json', 'one'],
      ['gpa-unreadable-2027-01-06-2.json', 'two'],
      ['gpa-on-screen-2027-01-06.json', expect.stringContaining(OLD.courses[0].code)],
    ]);
  });

  test.each([exportEverything, exportUnreadable])(
    'of one text asks nothing (%#)',
    async (action) => {
      await openWith('broken');
      await answering(action());
      expect(sharedFiles()).toEqual([['gpa-unreadable-2027-01-06-1.json', 'broken']]);
    },
  );

  test('says what it lacks, and shares nothing when it has nothing', async () => {
    await openUnanswered();
    void exportEverything();
    expect((await answer('confirm')).title).toBe('Nothing could be exported');
    addSemester();
    void exportEverything();
    expect((await answer('confirm')).message).toMatch(
      /^It lacks whatever.*any earlier copy.*1 semester/s,
    );
    expect(phone.shared).toHaveLength(1);
  });

  test('reads again first, and is a plain backup if that works', async () => {
    await openUnanswered();
    heal();
    store(doc());
    await answering(exportEverything());
    await answering(exportUnreadable());
    expect(sharedFiles().map(([name]) => name)).toEqual(['gpa-backup-2027-01-06.json']);
  });

  test('a second share sheet does not open over the first', async () => {
    await openWith(OLD);
    await Promise.all([exportEverything(), exportEverything()]);
    expect(phone.shared).toHaveLength(1);
  });
});
