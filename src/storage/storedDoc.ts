import { parseDoc, storedText } from '../domain/docText';
import { EMPTY_DOC, type Doc } from '../types/document';
import { DOC_KEY, readKey, writeKey } from './keyValue';

/** What the document's key holds. With nothing stored, that is `EMPTY_DOC` itself. */
export type Stored = { doc: Doc } | { doc: null; text: string };

export async function readStored(): Promise<Stored> {
  const text = await readKey(DOC_KEY);
  if (text === null) return { doc: EMPTY_DOC };
  const parsed = parseDoc(text);
  return parsed.ok ? { doc: parsed.value } : { doc: null, text };
}

export const writeStored = (doc: Doc, onLate: () => void): Promise<void> =>
  writeKey(DOC_KEY, doc === EMPTY_DOC ? null : storedText(doc), onLate);
