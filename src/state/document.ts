/** The app's one document store, and what the screens use of it. */
import { useStore } from 'zustand';
import { contentsText, hasContents } from '../domain/document/contentsText';
import type { Edit } from '../domain/document/edits';
import type { Doc } from '../types/document';
import { ask, tell } from './dialog';
import type { DocState } from './docState';
import { createDocStore, type UndoOfferFor } from './docStore';
import { exportDoc } from './files';

async function announceAdoption(displaced: Doc): Promise<void> {
  const title = 'Your saved data is back';
  const message = `It could be read this time, and is now on screen: ${contentsText(currentDoc())}.`;
  if (!hasContents(displaced)) return tell(title, message);
  const answer = await ask({
    title,
    message: `${message}\n\nIt takes the place of what was never saved: ${contentsText(displaced)}.`,
    confirm: 'OK',
    other: 'Export the unsaved data',
    cancel: null,
  });
  if (answer === 'other') await exportDoc(displaced);
}

export const docStore = createDocStore((displaced) => void announceAdoption(displaced));

export const useDocState = <Part>(select: (state: DocState) => Part): Part =>
  useStore(docStore.store, select);

export const subscribeToDocState = (listener: () => void): (() => void) =>
  docStore.store.subscribe(listener);

export const currentDoc = (): Doc => docStore.store.getState().doc;

/** Commits an edit, or tells the student why it was refused. */
export function commitEdit(edit: Edit, undoOfferFor?: UndoOfferFor): boolean {
  const result = docStore.commit(edit, undoOfferFor);
  if (!result.ok) void tell("That change wasn't made", result.problem);
  return result.ok;
}
