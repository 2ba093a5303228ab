import { EMPTY_DOC } from '../domain/document/schema';
import { parseDoc, storedText } from '../domain/document/storedText';
import type { Doc } from '../types/document';
import { DOC_KEY, readKey, writeKey } from './keyValue';

/** What the document's key holds. With nothing stored, that is `EMPTY_DOC` itself. */
type Stored = { doc: Doc } | { doc: null; text: string };

export async function readStored(): Promise<Stored> {
  const text = await readKey(DOC_KEY);
  if (text === null) return { doc: EMPTY_DOC };
  const parsed = parseDoc(text);
  return parsed.ok ? { doc: parsed.value } : { doc: null, text };
}

/** A document from before onboarding holds nothing of the student's, so it leaves no key behind. */
export function writeStored(doc: Doc, onLate: () => void): Promise<void> {
  const isBlank = !doc.settings.onboarded && doc.semesters.length === 0;
  return writeKey(DOC_KEY, isBlank ? null : storedText(doc), onLate);
}
