/** One level of undo, held in memory until the next change. */
import { FREE_SPACE_ADVICE } from '../constants/messages';
import { onlyAdds, type Edit } from '../domain/document/edits';
import { announce } from '../utils/announce';
import { tell } from './dialog';
import type { UndoOffer } from './docState';
import { commitEdit, docStore, useDocState } from './document';

export const currentUndoOffer = (): UndoOffer | null => docStore.store.getState().undoOffer;

export const useUndoOffer = (): UndoOffer | null => useDocState(({ undoOffer }) => undoOffer);

export const dismissUndo = (): void => docStore.store.setState({ undoOffer: null });

export const commitEditWithUndo = (edit: Edit, message: string): boolean =>
  commitEdit(edit, ({ doc }) => ({ message, before: doc }));

/** For an editor's Save, which can be undone unless it only added something. */
export const commitSave = (edit: Edit, message: string): boolean =>
  commitEdit(edit, ({ doc }, after) => (onlyAdds(doc, after) ? null : { message, before: doc }));

/** For the answer to a question that a change raised. While its `offer` stands, one Undo takes back both. */
export const commitFollowUp = (edit: Edit, offer: UndoOffer | null): boolean =>
  commitEdit(edit, ({ undoOffer }) => (undoOffer === offer ? offer : null));

export async function undo(): Promise<void> {
  const offer = currentUndoOffer();
  if (!offer) return;
  if (offer.recoveredText) {
    try {
      await docStore.keepAgain(offer.recoveredText);
    } catch {
      return tell("Couldn't undo", `Nothing has changed. ${FREE_SPACE_ADVICE}`);
    }
    if (currentUndoOffer() !== offer) return;
  }
  if (commitEdit(() => offer.before)) {
    // An import of what was already there is undone by an edit that changes nothing.
    dismissUndo();
    announce('Undone');
  }
}
