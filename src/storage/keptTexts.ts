/** Stored text that couldn't be read as a document, kept under keys of its own. */
import { DOC_KEY, listKeys, readKey, writeKey } from './keyValue';

export interface KeptText {
  key: string;
  /** Null when storage lists the key and won't give its text. */
  text: string | null;
}

const FIRST_KEY = `${DOC_KEY}.unreadable`;

const keyAt = (index: number): string => (index === 0 ? FIRST_KEY : `${FIRST_KEY}.${index + 1}`);

/** The keys that are tried one by one when storage won't list its keys. */
const LIKELY_KEYS = Array.from({ length: 10 }, (_, index) => keyAt(index));

async function readLikelyKeys(): Promise<KeptText[]> {
  const all = await Promise.all(
    LIKELY_KEYS.map(async (key) => ({ key, text: await readKey(key) })),
  );
  const taken = all.filter(({ text }) => text !== null);
  if (taken.length === all.length) throw new Error('More text is kept than can be found');
  return taken;
}

/** Rejects when storage won't say what is kept. */
export async function readKeptTexts(): Promise<KeptText[]> {
  const keys = await listKeys().catch(() => null);
  if (!keys) return readLikelyKeys();
  return Promise.all(
    keys
      .filter((key) => key.startsWith(FIRST_KEY))
      .map(async (key) => ({ key, text: await readKey(key).catch(() => null) })),
  );
}

export function firstFreeKey(keptTexts: readonly KeptText[]): string {
  const taken = new Set(keptTexts.map(({ key }) => key));
  let index = 0;
  while (taken.has(keyAt(index))) index += 1;
  return keyAt(index);
}

/** Given null, because storage won't say what is kept, it removes the likely keys. */
export async function removeKeptTexts(keptTexts: readonly KeptText[] | null): Promise<void> {
  const keys = keptTexts?.map(({ key }) => key) ?? LIKELY_KEYS;
  await Promise.all(keys.map((key) => writeKey(key, null)));
}
