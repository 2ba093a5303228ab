/** One level of undo, held in memory until the next change. */
import { create } from 'zustand';
import { FREE_SPACE_ADVICE } from '../constants/messages';
import type { Edit } from '../domain/edits';
import { announce } from '../hooks/useAnnouncement';
import type { Doc } from '../types/document';
import { tell } from './dialog';
import { change, currentDoc, record } from './record';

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

record.store.subscribe(({ doc }, previous) => {
  if (doc !== previous.doc) dismissUndo();
});

/** Commits an edit, as `change` does, and offers to take it back. */
export function changeWithUndo(edit: Edit, message: string): boolean {
  const before = currentDoc();
  const changed = change(edit);
  if (changed) offerUndo({ message, before });
  return changed;
}

export async function undo(): Promise<void> {
  const { offer } = useUndoOffer.getState();
  if (!offer) return;
  if (offer.recoveredText) {
    try {
      await record.keepAgain(offer.recoveredText);
    } catch {
      return tell("Couldn't undo", `Nothing has changed. ${FREE_SPACE_ADVICE}`);
    }
    if (useUndoOffer.getState().offer !== offer) return;
  }
  if (change(() => offer.before)) announce('Undone');
}
