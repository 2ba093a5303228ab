import type { Doc } from '../../types/document';
import type { PickedFile, TextFile } from '../../types/files';
import { refuse, type Result } from '../../types/result';
import { decodeUtf8 } from '../values/userText';
import { changeSettings } from './edits';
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

const refuseAsForeign = (cause: string): Result<never> =>
  refuse(`It isn't a file this app exported. ${cause}\nA backup's name starts with "gpa-backup".`);

/** Judges a file by its content alone. Rejects only when the device can't read it. */
export async function readBackup(file: PickedFile): Promise<Result<Doc>> {
  const bytes = file.size > MAX_FILE_BYTES ? null : await file.read(MAX_FILE_BYTES + 1);
  if (!bytes || bytes.length > MAX_FILE_BYTES) return refuseAsForeign('It is over 5 MB.');
  const text = decodeUtf8(bytes);
  if (text === null) return refuseAsForeign("It isn't UTF-8 text.");
  const backup = readBackupText(text);
  if (backup.ok || text.includes('schemaVersion')) return backup;
  // The lines after the first are the parser's own, and help only someone who edited a backup.
  const [cause = ''] = backup.problem.split('\n');
  return refuseAsForeign(cause);
}
