/**
 * The document, and the only way to change it. Storage work runs in one queue, so a pending save
 * can't land on an import or an erase, and what couldn't be read is never written over.
 */
import { createStore, type StoreApi } from 'zustand';
import { checkStorable, storedText } from '../domain/docText';
import type { Edit } from '../domain/edits';
import { readKey, SNAPSHOT_KEY, writeKey } from '../storage/keyValue';
import { createQueue } from '../storage/queue';
import { listSetAside, removeAllSetAside, setAside } from '../storage/setAside';
import { readStored, writeStored, type Stored } from '../storage/storedDoc';
import { EMPTY_DOC, type Doc } from '../types/document';
import type { Result } from '../types/result';

export interface DocState {
  opened: boolean;
  /** What the screens show. */
  doc: Doc;
  /** The document last read or written; null after a failed read. */
  saved: Doc | null;
  /** Storage may hold data that has been neither read nor set aside. */
  unread: boolean;
  saveFailed: boolean;
  /** The keys of unreadable text that has been set aside. */
  asideKeys: readonly string[];
}

export interface UnreadableText {
  /** Null while the text is still under the document's own key. */
  key: string | null;
  text: string;
}

interface DocStore {
  store: StoreApi<DocState>;
  open: () => Promise<void>;
  /** Applies an edit if the result is a valid document, and saves it in the background. */
  commit: (edit: Edit) => Result<Doc>;
  /** Reads or saves again after a failure. */
  retry: () => Promise<void>;
  /** Takes up a change made in another browser tab. */
  reload: () => Promise<void>;
  /** An import and an erase reject when storage refuses, and leave the old document in place. */
  replace: (doc: Doc, recoveredFrom?: string | null) => Promise<void>;
  erase: () => Promise<void>;
  discardUnreadable: () => Promise<void>;
  unreadableTexts: () => Promise<UnreadableText[]>;
}

const CLOSED: DocState = {
  opened: false,
  doc: EMPTY_DOC,
  saved: null,
  unread: false,
  saveFailed: false,
  asideKeys: [],
};

/** `onAdopted` hears when stored data takes the place of what was on screen but never saved. */
export function createDocStore(onAdopted: (displaced: Doc) => void): DocStore {
  const store = createStore<DocState>(() => CLOSED);
  const { getState: get, setState: set } = store;
  const enqueue = createQueue();
  let queuedSave: Promise<void> | null = null;
  /** A write failed or landed late, so storage may not hold `saved`. */
  let inDoubt = false;

  const write = (doc: Doc): Promise<void> =>
    writeStored(doc, () => {
      inDoubt = true;
      void save();
    });

  const settle = (doc: Doc): void => set({ doc, saved: doc, unread: false, saveFailed: false });

  function adopt(doc: Doc): void {
    const { doc: shown, saved } = get();
    settle(doc);
    if (shown !== saved) onAdopted(shown);
  }

  async function keepUnreadable(stored: Stored): Promise<void> {
    if (stored.doc) return;
    const asideKeys = await setAside(stored.text, (key) => {
      if (!get().asideKeys.includes(key)) writeKey(key, null).catch(() => undefined);
    });
    set({ asideKeys });
  }

  async function saveNow(): Promise<void> {
    if (get().unread) {
      const stored = await readStored();
      if (stored.doc && stored.doc !== EMPTY_DOC) return adopt(stored.doc);
      if (!stored.doc && get().doc === EMPTY_DOC) return;
      await keepUnreadable(stored);
      set({ unread: false });
    }
    const { doc, saved } = get();
    if (doc === saved && !inDoubt) return;
    inDoubt = false;
    await write(doc).catch((error: unknown) => {
      inDoubt = true;
      throw error;
    });
    set({ saved: doc, saveFailed: false });
  }

  // With nothing entered yet, a failed read is not also a failed save.
  const saveOrFlag = (): Promise<void> =>
    saveNow().catch(() => set(({ doc, unread }) => ({ saveFailed: doc !== EMPTY_DOC || !unread })));

  /** Changes made while a save waits its turn share it. */
  function save(): Promise<void> {
    return (queuedSave ??= enqueue(() => {
      queuedSave = null;
      return saveOrFlag();
    }));
  }

  async function dropAllSetAside(): Promise<void> {
    await removeAllSetAside(get().asideKeys);
    set({ asideKeys: [] });
  }

  return {
    store,
    retry: save,

    open: () =>
      enqueue(async () => {
        // Android can mount the app again in a runtime that still holds unsaved changes.
        if (get().opened) return;
        const [stored, asideKeys] = await Promise.all([
          readStored().catch(() => null),
          listSetAside().catch(() => []),
        ]);
        const saved = stored?.doc ?? null;
        set({ ...CLOSED, opened: true, doc: saved ?? EMPTY_DOC, saved, unread: !saved, asideKeys });
      }),

    commit(edit) {
      const next = checkStorable(edit(get().doc));
      if (next.ok) {
        set({ doc: next.value });
        void save();
      }
      return next;
    },

    reload: () =>
      enqueue(async () => {
        const doc = (await readStored().catch(() => null))?.doc;
        const { saved, unread, asideKeys } = get();
        if (!doc) set({ unread: true });
        else if (unread || !saved || storedText(doc) !== storedText(saved)) adopt(doc);
        set({ asideKeys: await listSetAside().catch(() => asideKeys) });
      }),

    replace: (doc, recoveredFrom) =>
      enqueue(async () => {
        // The student has agreed to replace what is stored, so a failed read doesn't stop them.
        const stored = get().unread ? await readStored().catch(() => null) : null;
        if (stored) await keepUnreadable(stored);
        await write(doc);
        settle(doc);
        if (!recoveredFrom) return;
        await writeKey(recoveredFrom, null).then(
          () => set({ asideKeys: get().asideKeys.filter((key) => key !== recoveredFrom) }),
          () => undefined,
        );
      }),

    erase: () =>
      enqueue(async () => {
        await write(EMPTY_DOC);
        settle(EMPTY_DOC);
        await Promise.all([dropAllSetAside(), writeKey(SNAPSHOT_KEY, null)]);
      }),

    discardUnreadable: () =>
      enqueue(async () => {
        if (get().unread) {
          set({ unread: false, saved: null });
          await saveOrFlag();
        }
        await dropAllSetAside();
      }),

    unreadableTexts: () =>
      enqueue(async () => {
        const texts: UnreadableText[] = [];
        for (const key of get().asideKeys) {
          const text = await readKey(key);
          if (text !== null) texts.push({ key, text });
        }
        const stored = get().unread ? await readStored() : null;
        return stored?.doc === null ? [...texts, { key: null, text: stored.text }] : texts;
      }),
  };
}
