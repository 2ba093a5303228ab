import { SILENT_STORAGE_ADVICE } from '../constants/messages';
import { backupFile } from '../domain/document/backup';
import { contentsText, hasContents } from '../domain/document/contentsText';
import { counted } from '../domain/values/wording';
import type { SendFiles, TextFile } from '../types/files';
import { readClock } from '../utils/deviceClock';
import { describeKeptText, unreachableDataText } from './consent';
import { confirmThenAct, type Proposal, type Question, tell } from './dialog';
import { type DocState, hasOffScreenData, unreadableTexts } from './docState';
import { docStore } from './document';
import { exportDoc, exportFiles } from './files';

/** Exports made while some data is not on screen. Each holds all that could be lost, or says what it lacks. */

interface RescueFile {
  file: TextFile;
  holds: string;
}

const unreadableFiles = (state: DocState, date: string): RescueFile[] =>
  unreadableTexts(state).map((text, index) => ({
    file: { name: `gpa-unreadable-${date}-${index + 1}.json`, format: 'json', text },
    holds: describeKeptText(text),
  }));

/** It doesn't take a backup's name, so that it can't pass for the whole record. */
const onScreenFiles = ({ doc }: DocState, date: string): RescueFile[] =>
  hasContents(doc)
    ? [
        {
          file: { ...backupFile(doc, date), name: `gpa-on-screen-${date}.json` },
          holds: `what is on screen: ${contentsText(doc)}`,
        },
      ]
    : [];

function rescueQuestion(files: readonly RescueFile[], lacking: string): Question | null {
  if (files.length === 0 || (files.length === 1 && !lacking)) return null;
  const contents = files.map(({ file, holds }) => `${file.name} holds ${holds}.`);
  return {
    title: lacking ? "This export isn't complete" : `Export ${counted(files.length, 'file')}?`,
    message: [...(lacking ? [`It lacks ${lacking}.`] : []), ...contents].join('\n\n'),
    confirm: 'Export',
  };
}

function rescueProposal(
  state: DocState,
  files: readonly RescueFile[],
  send: SendFiles,
): Proposal<Promise<void>> {
  return {
    question: rescueQuestion(files, unreachableDataText(state)),
    act: () =>
      files.length > 0
        ? send(files.map(({ file }) => file))
        : tell('Nothing could be exported', SILENT_STORAGE_ADVICE),
  };
}

/** A plain backup when everything is on screen. */
export async function exportEverythingBy(send: SendFiles): Promise<void> {
  // With everything on screen there is nothing to wait for, not even a save that hangs.
  if (hasOffScreenData(docStore.store.getState())) await docStore.readAgain();
  await confirmThenAct(() => {
    const state = docStore.store.getState();
    const { date } = readClock();
    return hasOffScreenData(state)
      ? rescueProposal(
          state,
          [...unreadableFiles(state, date), ...onScreenFiles(state, date)],
          send,
        )
      : { question: null, act: () => exportDoc(state.doc, send) };
  });
}

export const exportEverything = (): Promise<void> => exportEverythingBy(exportFiles);

/** The notice stays, because a cancelled share looks like a finished one. */
export async function exportUnreadable(): Promise<void> {
  await docStore.readAgain();
  await confirmThenAct(() => {
    const state = docStore.store.getState();
    return hasOffScreenData(state)
      ? rescueProposal(state, unreadableFiles(state, readClock().date), exportFiles)
      : null;
  });
}
