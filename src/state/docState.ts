/** The states that the document store can be in. */
import { EMPTY_DOC } from '../domain/document/schema';
import type { KeptText } from '../storage/keptTexts';
import type { Doc } from '../types/document';

/** What is known of the value under the document's key. */
type StoredValue =
  /** The first read has not finished. */
  | { status: 'opening' }
  /** The last read failed, so the key may hold anything. */
  | { status: 'unanswered' }
  /** The key holds text that is not a document and has no copy yet. */
  | { status: 'unreadable'; text: string }
  /** The key holds nothing that the app hasn't read, written or copied, so it may be written. */
  | { status: 'accountedFor' };

export interface UndoOffer {
  /** What happened, as the bar says it. */
  message: string;
  before: Doc;
  /** The kept text that the change removed, which has to be put back too. */
  recoveredText?: string;
}

export interface DocState {
  /** What the screens show. */
  doc: Doc;
  /** Takes back the change that made `doc`. Whatever sets `doc` sets this in the same step. */
  undoOffer: UndoOffer | null;
  /** The document last read or written, or null if there has been none. */
  saved: Doc | null;
  stored: StoredValue;
  saveStatus: 'nothingToSave' | 'saving' | 'failed';
  /** Null while storage won't say what is kept. */
  keptTexts: readonly KeptText[] | null;
  /** Rises each time that a whole document takes the place of the one on screen. */
  timesReplaced: number;
}

export const OPENING_STATE: DocState = {
  doc: EMPTY_DOC,
  undoOffer: null,
  saved: null,
  stored: { status: 'opening' },
  saveStatus: 'nothingToSave',
  keptTexts: [],
  timesReplaced: 0,
};

export const hasFailedRead = ({ stored }: Pick<DocState, 'stored'>): boolean =>
  stored.status === 'unanswered' || stored.status === 'unreadable';

export const mayHaveKeptTexts = ({ keptTexts }: Pick<DocState, 'keptTexts'>): boolean =>
  keptTexts === null || keptTexts.length > 0;

export const hasOffScreenData = (state: DocState): boolean =>
  hasFailedRead(state) || mayHaveKeptTexts(state);

/** Every text that is known and not in use as the document, each once. */
export function unreadableTexts({ stored, keptTexts }: DocState): string[] {
  const texts = (keptTexts ?? []).flatMap(({ text }) => text ?? []);
  if (stored.status === 'unreadable') texts.push(stored.text);
  return [...new Set(texts)];
}
