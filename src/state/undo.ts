/** One level of undo, held in memory until the next change. */
import { create } from 'zustand';
import { FREE_SPACE_ADVICE } from '../constants/messages';
import type { Edit } from '../domain/document/edits';
import type { Doc } from '../types/document';
import { announce } from '../utils/announce';
import { tell } from './dialog';
import { commitEdit, currentDoc, docStore } from './document';

interface UndoOffer {
  /** What happened, as the bar says it. */
  message: string;
  before: Doc;
  /** The kept text that the change removed, which has to be put back too. */
  recoveredText?: string;
}

export const useUndoOffer = create<{ offer: UndoOffer | null }>(() => ({ offer: null }));

export const offerUndo = (offer: UndoOffer): void => useUndoOffer.setState({ offer });

export const dismissUndo = (): void => useUndoOffer.setState({ offer: null });

docStore.store.subscribe(({ doc }, previous) => {
  if (doc !== previous.doc) dismissUndo();
});

/** Commits an edit, as `change` does, and offers to take it back. */
export function commitEditWithUndo(edit: Edit, message: string): boolean {
  const before = currentDoc();
  const changed = commitEdit(edit);
  if (changed) offerUndo({ message, before });
  return changed;
}

export async function undo(): Promise<void> {
  const { offer } = useUndoOffer.getState();
  if (!offer) return;
  if (offer.recoveredText) {
    try {
      await docStore.keepAgain(offer.recoveredText);
    } catch {
      return tell("Couldn't undo", `Nothing has changed. ${FREE_SPACE_ADVICE}`);
    }
    if (useUndoOffer.getState().offer !== offer) return;
  }
  if (commitEdit(() => offer.before)) announce('Undone');
}
