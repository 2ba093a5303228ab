/** What the notice about a failed read or save offers. */
import { FREE_SPACE_ADVICE, SILENT_STORAGE_ADVICE } from '../constants/messages';
import { readBackupText } from '../domain/document/backup';
import { offerReplacement } from './backup';
import { askThenAct, offScreenDataText } from './consent';
import { tell, type Question } from './dialog';
import { hasOffScreenData, unreadableTexts, type DocState } from './docState';
import { docStore } from './document';

async function recoverOrExplain(state: DocState): Promise<void> {
  let problem: string | null = null;
  for (const text of unreadableTexts(state)) {
    const parsed = readBackupText(text);
    if (parsed.ok) return offerReplacement(parsed.value, text);
    problem = parsed.problem;
  }
  const cause = state.stored.status === 'unanswered' ? null : problem;
  return tell("Still can't read it", cause ?? SILENT_STORAGE_ADVICE);
}

export async function retryStorage(): Promise<void> {
  const hadFailedSave = docStore.store.getState().saveStatus === 'failed';
  await docStore.readAgain();
  if (hadFailedSave) await docStore.save();
  const state = docStore.store.getState();
  if (state.saveStatus === 'failed' && state.stored.status !== 'unanswered') {
    return tell("Still can't save", `${FREE_SPACE_ADVICE} Until then, export a backup.`);
  }
  const hasJustSaved = hadFailedSave && state.saveStatus !== 'failed';
  if (hasOffScreenData(state) && !hasJustSaved) await recoverOrExplain(state);
}

function discardQuestion(state: DocState): Question | null {
  if (!hasOffScreenData(state)) return null;
  return {
    title: 'Discard this data?',
    message: `This removes ${offScreenDataText(state)}.\n\nIt can't be recovered afterwards. What is on screen now stays.`,
    confirm: 'Discard',
    destructive: true,
  };
}

export async function discardUnreadable(): Promise<void> {
  const ending = await askThenAct({
    questionFor: discardQuestion,
    act: docStore.discardUnreadable,
  });
  if (ending === 'refused') {
    await tell("Couldn't discard it", "Storage didn't confirm that it is gone. Try again later.");
  }
}
