/** Stored text that couldn't be read as a document, kept under keys of its own. */
import { DOC_KEY, listKeys, writeKey } from './keyValue';

const FIRST_KEY = `${DOC_KEY}.unreadable`;

/** How many keys are removed blindly when storage won't list them. */
const BLIND_SWEEP = 10;

const keyAt = (index: number): string => (index === 0 ? FIRST_KEY : `${FIRST_KEY}.${index + 1}`);

export const listSetAside = async (): Promise<string[]> =>
  (await listKeys()).filter((key) => key.startsWith(FIRST_KEY));

/** Copies text to the first free key, and returns every key now in use. */
export async function setAside(text: string, onLate: (key: string) => void): Promise<string[]> {
  const taken = await listSetAside();
  let index = 0;
  while (taken.includes(keyAt(index))) index += 1;
  const key = keyAt(index);
  await writeKey(key, text, () => onLate(key));
  return [...taken, key];
}

/** Works even when reads never succeed. */
export async function removeAllSetAside(known: readonly string[]): Promise<void> {
  const keys = await listSetAside().catch(() => [
    ...known,
    ...Array.from({ length: BLIND_SWEEP }, (_, index) => keyAt(index)),
  ]);
  await Promise.all(keys.map((key) => writeKey(key, null)));
}
