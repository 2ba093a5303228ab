/**
 * The document, and the only way to change it. Storage work runs in one queue, so a pending save
 * can't land on an import or an erase, and what couldn't be read is never written over unasked.
 */
import { createStore, type StoreApi } from 'zustand';
import type { Edit } from '../domain/document/edits';
import { EMPTY_DOC } from '../domain/document/schema';
import { checkStorable, storedText } from '../domain/document/storedText';
import { SNAPSHOT_KEY, StorageTimeout, writeKey } from '../storage/keyValue';
import { isHeldByNewerVersion } from '../storage/otherTabs';
import { createQueue } from '../storage/queue';
import { readStored, writeStored } from '../storage/storedDoc';
import type { Doc } from '../types/document';
import type { Result } from '../types/result';
import {
  hasFailedRead,
  mayHaveKeptTexts,
  OPENING_STATE,
  type DocState,
  type UndoOffer,
} from './docState';
import { createTextKeeper } from './textKeeper';

/** How an import, an erase or a discard ended. */
export type Ending =
  | 'done'
  /** Storage turned out to hold something other than the student agreed to lose. Nothing changed. */
  | 'questionOutdated'
  /** Storage refused. Nothing changed. */
  | 'refused'
  /** The screen shows the result, and storage has not confirmed all of it. */
  | 'unfinished';

/** Says whether the question that the student answered is still true of a state. */
export type Consent = (state: DocState) => boolean;

export type UndoOfferFor = (before: DocState, after: Doc) => UndoOffer | null;

interface DocStore {
  store: StoreApi<DocState>;
  open: () => Promise<void>;
  /**
   * Applies an edit if the result is a valid document, and saves it in the background. One that
   * changes nothing leaves Undo as it was.
   */
  commit: (edit: Edit, undoOfferFor?: UndoOfferFor) => Result<Doc>;
  /** Tries a failed save again. */
  save: () => Promise<void>;
  /** Reads whatever couldn't be read before, and adopts a document that reads well now. */
  readAgain: () => Promise<void>;
  /** Takes up a change made in another browser tab. */
  reload: () => Promise<void>;
  /** A document recovered from kept text names that text, which then goes. */
  replace: (doc: Doc, consent: Consent, recoveredText?: string) => Promise<Ending>;
  erase: (consent: Consent) => Promise<Ending>;
  discardUnreadable: (consent: Consent) => Promise<Ending>;
  /** Puts back the text that a recovery removed. Rejects when storage refuses. */
  keepAgain: (text: string) => Promise<void>;
}

const ACCOUNTED_FOR = { status: 'accountedFor' } as const;

/** `onAdopted` hears when stored data takes the place of a document that was never saved. */
export function createDocStore(onAdopted: (displaced: Doc) => void): DocStore {
  const store = createStore<DocState>(() => OPENING_STATE);
  const { getState: get, setState: set } = store;
  const enqueue = createQueue();
  const keeper = createTextKeeper(store, enqueue);
  let queuedSave: Promise<void> | null = null;
  /** How many writes timed out and may yet land. */
  let overdueWrites = 0;

  const showAsSaved = (doc: Doc, undoOffer: UndoOffer | null = null): void =>
    set({
      doc,
      undoOffer,
      saved: doc,
      stored: ACCOUNTED_FOR,
      saveStatus: 'nothingToSave',
      timesReplaced: get().timesReplaced + 1,
    });

  async function readDocument(): Promise<void> {
    const read = await readStored().catch(() => null);
    const { doc: shown, saved, stored, saveStatus } = get();
    if (!read) return set({ stored: { status: 'unanswered' } });
    if (!read.doc) return set({ stored: { status: 'unreadable', text: read.text } });
    if (stored.status === 'opening') return showAsSaved(read.doc);
    const expected = saved ?? EMPTY_DOC;
    if (storedText(read.doc) === storedText(expected)) {
      return set({ saved: expected, stored: ACCOUNTED_FOR });
    }
    showAsSaved(read.doc);
    if (saved === null || saveStatus !== 'nothingToSave') onAdopted(shown);
  }

  async function readAgain(): Promise<void> {
    await Promise.all([
      (hasFailedRead(get()) || isHeldByNewerVersion()) && readDocument(),
      mayHaveKeptTexts(get()) && keeper.read(),
    ]);
  }

  async function keepUnreadableText(): Promise<void> {
    const { stored } = get();
    if (stored.status !== 'unreadable') return;
    await keeper.keepOnce(stored.text);
    set({ stored: ACCOUNTED_FOR });
  }

  /** A write that was given up on has landed, over whatever came after it. */
  function repairLateWrite(): void {
    void enqueue(() => {
      overdueWrites -= 1;
      if (get().saveStatus === 'nothingToSave') set({ saveStatus: 'saving' });
      return saveNow();
    });
  }

  async function write(doc: Doc): Promise<'written' | 'refused' | 'timedOut'> {
    try {
      await writeStored(doc, repairLateWrite);
      return 'written';
    } catch (error) {
      if (!(error instanceof StorageTimeout)) return 'refused';
      overdueWrites += 1;
      return 'timedOut';
    }
  }

  async function writeWhatIsShown(): Promise<boolean> {
    const { doc } = get();
    const result = await write(doc);
    if (result === 'timedOut') set({ stored: ACCOUNTED_FOR, saveStatus: 'failed' });
    if (result !== 'written') return false;
    const saveStatus = get().doc === doc ? 'nothingToSave' : 'saving';
    set({ saved: doc, stored: ACCOUNTED_FOR, saveStatus });
    return true;
  }

  async function saveNow(): Promise<void> {
    const isOutdated = isHeldByNewerVersion();
    if (isOutdated || hasFailedRead(get())) await readDocument();
    if (get().saveStatus === 'nothingToSave') return;
    // A newer version's record stays under its key, so this save fails.
    if (!isOutdated) await keepUnreadableText().catch(() => {});
    const isSaved = !hasFailedRead(get()) && (await writeWhatIsShown());
    if (!isSaved) set({ saveStatus: 'failed' });
  }

  /** Changes made while a save waits its turn share it. */
  function save(): Promise<void> {
    queuedSave ??= enqueue(() => {
      queuedSave = null;
      return saveNow();
    });
    return queuedSave;
  }

  /** Writes first and shows afterwards, so that a failure leaves the old document in place. */
  async function overwrite(doc: Doc, undo?: Omit<UndoOffer, 'before'>): Promise<Ending> {
    const result = await write(doc);
    if (result === 'written') {
      const { doc: before, stored } = get();
      // What was never read can't be put back.
      showAsSaved(doc, undo && stored.status !== 'unanswered' ? { ...undo, before } : null);
      return 'done';
    }
    if (result === 'refused' || !hasFailedRead(get())) return 'refused';
    // The write may still land, and what it replaces can't be put back, so the change stands.
    set({ doc, undoOffer: null, stored: ACCOUNTED_FOR, saveStatus: 'failed' });
    return 'unfinished';
  }

  const withConsent = (consent: Consent, task: () => Promise<Ending>): Promise<Ending> =>
    enqueue(async () => {
      await readAgain();
      return consent(get()) ? task().catch((): Ending => 'refused') : 'questionOutdated';
    });

  return {
    store,
    save,
    readAgain: () => enqueue(readAgain),
    keepAgain: (text) => enqueue(() => keeper.keep(text)),

    open: () =>
      enqueue(async () => {
        // Android can mount the app again in a runtime that still holds unsaved changes.
        if (get().stored.status === 'opening') await Promise.all([readDocument(), keeper.read()]);
      }),

    reload: () => enqueue(async () => void (await Promise.all([readDocument(), keeper.read()]))),

    commit(edit, undoOfferFor) {
      const before = get();
      const checked = checkStorable(edit(before.doc));
      if (!checked.ok) return checked;
      const doc = checked.value;
      if (storedText(doc) !== storedText(before.doc)) {
        const saveStatus = before.saveStatus === 'failed' ? 'failed' : 'saving';
        set({ doc, undoOffer: undoOfferFor?.(before, doc) ?? null, saveStatus });
      }
      if (get().saveStatus !== 'nothingToSave') void save();
      return checked;
    },

    replace: (doc, consent, recoveredText) =>
      withConsent(consent, async () => {
        const checked = checkStorable(doc);
        if (!checked.ok) return 'refused';
        await keepUnreadableText();
        const message = recoveredText ? 'Data recovered' : 'Backup imported';
        const ending = await overwrite(checked.value, { message, recoveredText });
        // The text stays, with its notice, if it can't be removed or a late write could undo this one.
        if (ending === 'done' && recoveredText && overdueWrites === 0) {
          await keeper.remove(recoveredText).catch(() => {});
        }
        return ending;
      }),

    erase: (consent) =>
      withConsent(consent, async () => {
        const ending = await overwrite(EMPTY_DOC);
        if (ending === 'refused') return ending;
        return Promise.all([keeper.removeAll(), writeKey(SNAPSHOT_KEY, null)]).then(
          () => ending,
          () => 'unfinished',
        );
      }),

    discardUnreadable: (consent) =>
      withConsent(consent, async () => {
        // Until a document has been written, the key itself still holds the unreadable text.
        const keyHoldsText = hasFailedRead(get()) || get().saved === null;
        if (keyHoldsText && !(await writeWhatIsShown())) return 'refused';
        await keeper.removeAll();
        return 'done';
      }),
  };
}
