/** Questions about losing stored data, which have to be true at the moment that it goes. */
import { contentsText } from '../domain/document/contentsText';
import { needsNewerApp, parseDoc } from '../domain/document/storedText';
import { ask, type Question } from './dialog';
import { unreadableTexts, type DocState } from './docState';
import type { Consent, Ending } from './docStore';
import { docStore } from './document';

interface RiskyAction {
  /** Null when there turns out to be nothing to ask. */
  questionFor: (state: DocState) => Question | null;
  act: (consent: Consent) => Promise<Ending>;
}

/**
 * Reads again, asks, and acts. If storage then holds something that the question didn't name, it
 * asks again with what is really there.
 */
export async function askThenAct({
  questionFor,
  act,
}: RiskyAction): Promise<Ending | 'cancel' | 'other'> {
  await docStore.readAgain();
  for (;;) {
    const question = questionFor(docStore.store.getState());
    const answer = question ? await ask(question) : 'cancel';
    if (answer !== 'confirm') return answer;
    const ending = await act((state) => questionFor(state)?.message === question?.message);
    if (ending !== 'questionOutdated') return ending;
  }
}

export const UNANSWERED_DATA =
  "whatever is saved on this device, which couldn't be read and may be all your grades and classes";

export function describeKeptText(text: string): string {
  if (needsNewerApp(text)) return 'data saved by a newer version of this app';
  const parsed = parseDoc(text);
  return parsed.ok
    ? `a kept copy that can be recovered, with ${contentsText(parsed.value)}`
    : "saved text that couldn't be read";
}

const eachOnce = (parts: readonly (string | false | undefined)[]): string =>
  [...new Set(parts)].filter(Boolean).join('; and ');

/** Names what storage may hold and won't hand over, or is empty when there is nothing. */
export const unreachableDataText = ({ stored, keptTexts }: DocState): string =>
  eachOnce([
    stored.status === 'unanswered' && UNANSWERED_DATA,
    keptTexts === null && "any earlier copy, which storage won't list",
    keptTexts?.some(({ text }) => text === null) &&
      "a kept copy that can't be read now, and may be intact",
  ]);

/** Names everything in storage that is not on screen, or is empty when there is nothing. */
export const offScreenDataText = (state: DocState): string =>
  eachOnce([unreachableDataText(state), ...unreadableTexts(state).map(describeKeptText)]);
