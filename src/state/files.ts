/** Files leaving and entering the app. */
import { create } from 'zustand';
import { backupFile, readBackup } from '../domain/document/backup';
import { shareFiles, withPickedFile } from '../storage/files';
import type { Doc } from '../types/document';
import type { PickedFile, TextFile } from '../types/files';
import { useClock } from './clock';
import { tell } from './dialog';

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

export async function exportFiles(files: readonly TextFile[]): Promise<void> {
  await withFileSheet(
    () => shareFiles(files),
    "Couldn't export",
    'Check that the device has free space, then try again.',
  );
}

export const exportDoc = (doc: Doc): Promise<void> =>
  exportFiles([backupFile(doc, useClock.getState().date)]);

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
