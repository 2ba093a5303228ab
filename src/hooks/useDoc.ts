import { createContext, useContext } from 'react';
import type { Doc } from '../types/document';

export const DocContext = createContext<Doc | null>(null);

/** The document, for a screen in the navigator: the latest whenever that screen is on show. */
export function useDoc(): Doc {
  const doc = useContext(DocContext);
  if (!doc) throw new Error('Outside a screen, read the document with useRecord');
  return doc;
}
