import { pass } from '../../test/support/actions';
import { doc, termsDoc } from '../../test/support/builders';
import { failAll, heal, phone, store, stored } from '../../test/support/phone';
import { changeSettings } from '../domain/document/edits';
import { unreachableDataText } from './consent';
import { createDocStore } from './docStore';

/** The store on its own, with storage that is late, fails, or is changed by another tab. */

const [OLD, NEW] = [termsDoc(['A:3']), termsDoc(['B:3 C:3'])];
const NEW_TEXT = JSON.stringify(NEW);
const [KEY, KEPT] = ['gpa.v1', 'gpa.v1.unreadable'];
const LATE = 7000;
const agreed = () => true;

async function opened(content) {
  store(content);
  const adopted = jest.fn();
  const docStore = createDocStore(adopted);
  await docStore.open();
  const edit = (requiredCredits) =>
    docStore.commit((d) => changeSettings(d, { requiredCredits, onboarded: true }));
  return { ...docStore, adopted, edit, state: docStore.store.getState };
}

async function settled(promise, ms = 60_000) {
  await pass(ms);
  return promise;
}

/** The next write to the key goes wrong in this way. */
function spoilWrite(key, how) {
  phone.fault = (call) => {
    if (call.kind !== 'write' || call.key !== key) return undefined;
    heal();
    return how;
  };
}
const writeCount = () => phone.storageCalls.filter(({ kind }) => kind === 'write').length;

test('an edit that changes nothing writes nothing, and leaves Undo', async () => {
  const { commit, state } = await opened(OLD);
  const offer = { message: '', before: OLD };
  await settled(
    commit(
      () => NEW,
      () => offer,
    ),
  );
  await settled(commit((d) => ({ ...d })));
  expect([writeCount(), state().undoOffer]).toEqual([1, offer]);
});

test('a failed save stays shown until a later one has worked', async () => {
  const { edit, state } = await opened(OLD);
  failAll('write');
  edit(1);
  expect(state().saveStatus).toBe('saving');
  await pass();
  edit(2);
  expect(state().saveStatus).toBe('failed');
});

describe("another tab's change", () => {
  test('is taken up by a reload, and not by opening again', async () => {
    const { open, readAgain, reload, state, adopted } = await opened(OLD);
    store(NEW);
    await open();
    await readAgain();
    expect(state().doc).toEqual(OLD);
    await reload();
    expect([state().doc, adopted.mock.calls]).toEqual([NEW, []]);
  });

  test('hands over what it displaces, if that was never saved', async () => {
    const { edit, reload, adopted } = await opened(OLD);
    failAll('write');
    await settled(edit(1));
    store(NEW);
    await reload();
    expect(adopted.mock.calls).toEqual([[changeSettings(OLD, { requiredCredits: 1 })]]);
  });
});

test('reading again finds what could not be read before', async () => {
  failAll('read');
  const { readAgain, state } = await opened(OLD);
  heal();
  await readAgain();
  expect(state().doc).toEqual(OLD);
});

test('a discard whose write may yet land counts as a failed save', async () => {
  phone.fault = ({ kind }) => (kind === 'read' ? 'reject' : 'hang');
  const { discardUnreadable, state } = await opened(OLD);
  await settled(discardUnreadable(agreed));
  expect(state()).toMatchObject({ stored: { status: 'accountedFor' }, saveStatus: 'failed' });
});

describe('an import', () => {
  test('that is not a valid document is refused', async () => {
    const { replace } = await opened(OLD);
    expect([await replace({ ...NEW, semesters: [] }, agreed), stored()]).toEqual(['refused', OLD]);
  });

  test('is refused when unreadable text cannot be set aside', async () => {
    const { replace } = await opened('broken');
    spoilWrite(KEPT, 'reject');
    expect([await replace(NEW, agreed), phone.disk.get(KEY)]).toEqual(['refused', 'broken']);
  });

  test.each([
    ['reject', 'refused', []],
    ['hang', 'unfinished', NEW.courses],
  ])('over unread data, when the write is a %s, is %s', async (how, ending, courses) => {
    phone.fault = ({ kind }) => (kind === 'read' ? 'reject' : how);
    const { replace, state } = await opened(OLD);
    expect([await settled(replace(NEW, agreed)), state().doc.courses]).toEqual([ending, courses]);
  });
});

describe('recovered text', () => {
  async function withKeptText() {
    phone.disk.set(KEPT, NEW_TEXT);
    const docStore = await opened(OLD);
    return { ...docStore, recover: () => docStore.replace(NEW, agreed, NEW_TEXT) };
  }

  test('stays when the recovery is refused', async () => {
    const { recover } = await withKeptText();
    spoilWrite(KEY, 'reject');
    expect([await recover(), phone.disk.has(KEPT)]).toEqual(['refused', true]);
  });

  test.each([
    ['stays while an earlier write may yet land', 'hang', true],
    ['goes once that write has landed', LATE, false],
    ['goes after a write that was refused', 'reject', false],
  ])('%s', async (_rule, how, stays) => {
    const { edit, recover } = await withKeptText();
    spoilWrite(KEY, how);
    await settled(edit(1));
    expect([await recover(), phone.disk.has(KEPT)]).toEqual(['done', stays]);
  });

  test('can be kept again', async () => {
    const { recover, keepAgain, state } = await withKeptText();
    await recover();
    await keepAgain(NEW_TEXT);
    expect([phone.disk.get(KEPT), state().keptTexts]).toEqual([
      NEW_TEXT,
      [{ key: KEPT, text: NEW_TEXT }],
    ]);
  });
});

describe('unreadable text', () => {
  test('that is already kept is not copied again', async () => {
    const { edit, state } = await opened('broken');
    phone.disk.set(KEPT, 'broken');
    await settled(edit(1));
    expect([phone.disk.size, state().keptTexts]).toEqual([2, [{ key: KEPT, text: 'broken' }]]);
  });

  test.each([
    ['is listed when its copy lands late', false, [{ key: KEPT, text: 'broken' }]],
    ['does not come back with a late copy after an erase', true, []],
  ])('%s', async (_rule, erases, kept) => {
    const { edit, erase, state } = await opened('broken');
    spoilWrite(KEPT, LATE);
    await settled(edit(1), 6000);
    await settled(erases && erase(agreed));
    expect([state().keptTexts, phone.disk.has(KEPT)]).toEqual([kept, !erases]);
  });

  test('is discarded from its own key, also when it was copied and no document followed', async () => {
    const { edit, discardUnreadable } = await opened('broken');
    spoilWrite(KEY, 'reject');
    await settled(edit(1));
    await discardUnreadable(agreed);
    expect([phone.disk.size, stored().settings.requiredCredits]).toEqual([1, 1]);
  });

  test('is discarded from its own key when another tab left it there', async () => {
    const { reload, discardUnreadable } = await opened(OLD);
    store('broken');
    await reload();
    await discardUnreadable(agreed);
    expect(stored()).toEqual(OLD);
  });

  test('is discarded with no write to a document that is saved', async () => {
    phone.disk.set(KEPT, 'broken');
    const { discardUnreadable } = await opened(OLD);
    await discardUnreadable(agreed);
    expect(writeCount()).toBe(1);
  });

  test('that storage lists and will not give is named as a possible loss', async () => {
    phone.disk.set(KEPT, 'broken');
    const readable = await opened(doc());
    phone.fault = ({ key }) => (key === KEPT ? 'reject' : undefined);
    const withheld = await opened(doc());
    expect([readable, withheld].map(({ state }) => unreachableDataText(state()))).toEqual([
      '',
      expect.stringContaining('may be intact'),
    ]);
  });
});
