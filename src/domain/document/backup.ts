import type { Doc } from '../../types/document';
import type { PickedFile, TextFile } from '../../types/files';
import { refuse, type Result } from '../../types/result';
import { decodeUtf8 } from '../values/userText';
import { changeSettings } from './edits';
import { type FileKind, fileKindText, kindOfBytes } from './fileKinds';
import { checkStorable, parseDoc } from './storedText';

const MAX_FILE_BYTES = 5_000_000;

export const backupFile = (doc: Doc, today: string): TextFile => ({
  name: `gpa-backup-${today}.json`,
  format: 'json',
  text: `${JSON.stringify(doc, null, 2)}\n`,
});

export function readBackupText(text: string): Result<Doc> {
  const parsed = parseDoc(text);
  return parsed.ok ? checkStorable(changeSettings(parsed.value, { onboarded: true })) : parsed;
}

const PASTE_SCREEN = '"Paste a transcript", on the Grades tab';

const ADVICE: Record<Exclude<FileKind, 'backup'>, string> = {
  grades: `To bring in its courses, choose it in ${PASTE_SCREEN}.`,
  calendar: `To bring in its classes, choose it in ${PASTE_SCREEN}.`,
  picture: 'Nothing can be restored from it.',
  pdf: `If it is your transcript, copy its text into ${PASTE_SCREEN}.`,
  office: `If it lists your grades, copy them into ${PASTE_SCREEN}.`,
};

const FOREIGN = "It isn't a file this app exported.";

const refuseOtherFile = (what: string): Result<never> =>
  refuse(`${what}\nA backup's name starts with "gpa-backup".`);

/** Judges a file by its content alone. Rejects only when the device can't read it. */
export async function readBackup(file: PickedFile): Promise<Result<Doc>> {
  const bytes = file.size > MAX_FILE_BYTES ? null : await file.read(MAX_FILE_BYTES + 1);
  if (!bytes || bytes.length > MAX_FILE_BYTES)
    return refuseOtherFile('It is over 5 MB, far more than any backup.');
  const text = decodeUtf8(bytes);
  const backup =
    text === null
      ? refuse("It isn't UTF-8 text. If it is a backup that was edited, save it again as UTF-8.")
      : readBackupText(text);
  if (backup.ok) return backup;
  const kind = kindOfBytes(bytes);
  if (kind === 'backup') return backup;
  if (kind) return refuseOtherFile(`${fileKindText(kind)} ${ADVICE[kind]}`);
  // With no text to go by, it may still have been a backup.
  return refuseOtherFile(text?.trim() ? FOREIGN : backup.problem);
}
