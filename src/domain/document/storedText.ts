/** The document as the text that storage holds. */
import type { Doc } from '../../types/document';
import { refuse, type Result } from '../../types/result';
import { oncePerObject } from '../values/oncePerObject';
import { checkDoc } from './checks';
import { isNewerVersion, migrateAndCheck } from './migrations';

/** Android saves a larger value without complaint, and may then fail to read it. */
const MAX_STORED_BYTES = 900_000;

export const storedText = oncePerObject((doc: Doc): string => JSON.stringify(doc));

export function parseDoc(text: string): Result<Doc> {
  if (text.trim() === '') return refuse('It is empty.');
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return refuse('It is damaged, or it was cut short.');
  }
  return migrateAndCheck(json);
}

/** Such text is never called damaged: a later release of the app reads it. */
export function needsNewerApp(text: string): boolean {
  try {
    return isNewerVersion(JSON.parse(text).schemaVersion);
  } catch {
    return false;
  }
}

/** The gate before every write: the document is valid, and small enough to be read back. */
export function checkStorable(input: Doc): Result<Doc> {
  const checked = checkDoc(input);
  return checked.ok &&
    new TextEncoder().encode(storedText(checked.value)).length >= MAX_STORED_BYTES
    ? refuse('That is more data than the app can store: the limit is 900 KB.')
    : checked;
}
