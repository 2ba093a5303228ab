/** Files leaving and entering the app. */
import { Platform } from 'react-native';
import { create } from 'zustand';
import { backupFile, readBackup } from '../domain/document/backup';
import { androidFiles } from '../storage/androidFiles';
import { shareFiles, withPickedFile } from '../storage/files';
import type { Doc } from '../types/document';
import type { PickedFile, SendFiles, TextFile } from '../types/files';
import { useClock } from './clock';
import { ask, type Question, tell } from './dialog';

/** Android throws on a second picker or share sheet while one is open. */
export const useFileSheet = create(() => ({ busy: false }));

async function withFileSheet<Value>(
  task: () => Promise<Value>,
  failure: string,
  advice: string,
): Promise<Value | null> {
  if (useFileSheet.getState().busy) return null;
  useFileSheet.setState({ busy: true });
  try {
    return await task();
  } catch {
    void tell(failure, `Nothing has changed. ${advice}`);
    return null;
  } finally {
    useFileSheet.setState({ busy: false });
  }
}

export async function exportToSheet(files: readonly TextFile[]): Promise<void> {
  await withFileSheet(
    () => shareFiles(files),
    "Couldn't export",
    'Check that the device has free space, then try again.',
  );
}

export const canSaveToFolder = androidFiles !== null;

const namesOf = (files: readonly TextFile[]): string => files.map(({ name }) => name).join('\n');

export async function exportToFolder(files: readonly TextFile[]): Promise<void> {
  const isSaved = await withFileSheet(
    async () => androidFiles?.saveToFolder(files),
    "Couldn't save to that folder",
    'Check that the device has free space, or choose another folder.',
  );
  if (isSaved) await tell('Saved to the folder', namesOf(files));
}

/** On Android the student chooses a folder or the share sheet. Elsewhere there is no question. */
export async function exportFiles(files: readonly TextFile[]): Promise<void> {
  if (!canSaveToFolder) return exportToSheet(files);
  const answer = await ask({
    title: 'Save or share?',
    message: namesOf(files),
    other: 'Save to a folder',
    confirm: 'Share',
  });
  if (answer === 'other') await exportToFolder(files);
  if (answer === 'confirm') await exportToSheet(files);
}

const CALENDAR_QUESTION = Platform.select<Question>({
  android: {
    title: 'Export timetable',
    message: 'Add your classes to a calendar app on this phone, or share them as a file.',
    other: 'Open in a calendar',
    confirm: 'Share',
  },
  ios: {
    title: 'Export timetable',
    message:
      "The share sheet doesn't list Calendar. To add your classes to it, email the file to yourself, then tap the attachment in Apple's Mail app.",
    confirm: 'Share',
  },
});

export async function exportCalendar(file: TextFile): Promise<void> {
  const answer = CALENDAR_QUESTION ? await ask(CALENDAR_QUESTION) : 'confirm';
  if (answer === 'confirm') await exportToSheet([file]);
  if (answer === 'other') {
    await withFileSheet(
      async () => androidFiles?.openInApp(file),
      "Couldn't open a calendar",
      "This phone may have no app that opens calendar files. Share the file instead, and import it on your calendar's website.",
    );
  }
}

export const exportDoc = (doc: Doc, send: SendFiles = exportFiles): Promise<void> =>
  send([backupFile(doc, useClock.getState().date)]);

/** Null when the student cancels, or the device can't read the file. */
export const pickFile = <Value>(
  read: (file: PickedFile) => Promise<Value>,
): Promise<Value | null> =>
  withFileSheet(
    () => withPickedFile(read),
    "Couldn't open that file",
    'If the file is in a cloud drive, download it to this device, then choose it again.',
  );

/** Null when the student cancels, or has been told what is wrong with the file. */
export async function pickBackup(): Promise<Doc | null> {
  const read = await pickFile(readBackup);
  if (read?.ok === false) void tell("This file isn't a valid backup", read.problem);
  return read?.ok ? read.value : null;
}
