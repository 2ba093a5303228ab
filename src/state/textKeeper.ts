/** The part of the document store that looks after kept texts. It is called from inside the queue. */
import type { StoreApi } from 'zustand';
import { firstFreeKey, readKeptTexts, removeKeptTexts, type KeptText } from '../storage/keptTexts';
import { writeKey } from '../storage/keyValue';
import type { Queue } from '../storage/queue';
import { mayHaveKeptTexts, type DocState } from './docState';

interface TextKeeper {
  /** Leaves the list as it was when storage doesn't answer, or marks it unknown if it was empty. */
  read: () => Promise<void>;
  keep: (text: string) => Promise<void>;
  /** Makes no second copy of a text that is already kept. */
  keepOnce: (text: string) => Promise<void>;
  remove: (text: string) => Promise<void>;
  removeAll: () => Promise<void>;
}

export function createTextKeeper(store: StoreApi<DocState>, enqueue: Queue): TextKeeper {
  const { getState: get, setState: set } = store;
  let timesAllRemoved = 0;

  async function read(): Promise<void> {
    const known = mayHaveKeptTexts(get()) ? get().keptTexts : null;
    set({ keptTexts: await readKeptTexts().catch(() => known) });
  }

  async function addCopy(keptTexts: readonly KeptText[], text: string): Promise<void> {
    const copy = { key: firstFreeKey(keptTexts), text };
    const timesRemovedBefore = timesAllRemoved;
    // A copy that lands late is listed, unless the student has discarded or erased it meanwhile.
    await writeKey(copy.key, text, () => {
      void enqueue(async () => {
        if (timesAllRemoved > timesRemovedBefore) await removeKeptTexts([copy]).catch(() => {});
        await read();
      });
    });
    set({ keptTexts: [...keptTexts, copy] });
  }

  return {
    read,

    keep: async (text) => addCopy(await readKeptTexts(), text),

    async keepOnce(text) {
      const keptTexts = await readKeptTexts();
      if (keptTexts.some((kept) => kept.text === text)) set({ keptTexts });
      else await addCopy(keptTexts, text);
    },

    async remove(text) {
      const keptTexts = get().keptTexts ?? [];
      await removeKeptTexts(keptTexts.filter((kept) => kept.text === text));
      set({ keptTexts: keptTexts.filter((kept) => kept.text !== text) });
    },

    async removeAll() {
      timesAllRemoved += 1;
      await removeKeptTexts(get().keptTexts);
      set({ keptTexts: [] });
    },
  };
}
