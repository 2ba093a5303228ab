/** Text that the student typed or imported. It is stored as it came, and tamed where it is shown. */

/** Anything but spaces, controls, zero-width characters, fillers and direction marks. */
const VISIBLE =
  /[^\s\0-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0]/;

const SPACES_AND_LINE_BREAKS = /[\s\0-\x1f\x7f-\x9f]+/g;

/** Embeddings, overrides and isolates, which would reach past the end of the text that holds them. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** Hebrew, Arabic and their neighbours, the right-to-left mark, and the rarer scripts' surrogates. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/;

const LEFT_TO_RIGHT_MARK = '\u200e';
const START_ISOLATE = '\u2068';
const END_ISOLATE = '\u2069';

/** What an editor stores for typed text: one trimmed line, or nothing if none of it can be seen. */
export const cleanText = (typed: string): string =>
  VISIBLE.test(typed) ? typed.replace(SPACES_AND_LINE_BREAKS, ' ').trim() : '';

/**
 * One line that is safe to join to the app's own words. Right-to-left text is isolated, after a
 * mark that keeps the whole line left-to-right where the first letter would decide its direction.
 */
export function displayText(text: string | null | undefined): string {
  const line = cleanText((text ?? '').replace(DIRECTION_CONTROLS, ''));
  return RIGHT_TO_LEFT.test(line)
    ? `${LEFT_TO_RIGHT_MARK}${START_ISOLATE}${line}${END_ISOLATE}`
    : line;
}

/** For a name or a code, which a stored document can hold as invisible characters alone. */
export const displayName = (name: string): string => displayText(name) || 'Untitled';

/** At most so many characters, without splitting one. */
export const cut = (text: string, limit: number): string =>
  [...text].slice(0, limit).join('').trim();

/** Null when the bytes aren't UTF-8. A byte-order mark is dropped. */
export function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}
