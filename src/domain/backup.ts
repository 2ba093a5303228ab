import type { Doc } from '../types/document';
import { refuse, type Result } from '../types/result';
import { checkStorable, parseDoc } from './docText';
import { changeSettings } from './edits';

const MAX_FILE_BYTES = 5_000_000;

export interface PickedFile {
  size: number;
  bytes: () => Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  text: string;
}

export const backupFile = (doc: Doc, today: string): TextFile => ({
  name: `gpa-backup-${today}.json`,
  text: `${JSON.stringify(doc, null, 2)}\n`,
});

export function readBackupText(text: string): Result<Doc> {
  const parsed = parseDoc(text);
  return parsed.ok ? checkStorable(changeSettings(parsed.value, { onboarded: true })) : parsed;
}

/** Judges a file by its content alone. Rejects only when the device can't read it. */
export async function readBackup(file: PickedFile): Promise<Result<Doc>> {
  if (file.size > MAX_FILE_BYTES) return refuse('It is over 5 MB, far larger than any backup.');
  const bytes = await file.bytes();
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return refuse("It isn't UTF-8 text. If you edited it, save it again as UTF-8.");
  }
  return readBackupText(text);
}
