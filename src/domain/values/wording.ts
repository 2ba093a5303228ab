/** Counts and lists as a sentence has them. */

export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count} ${count === 1 ? noun : plural}`;

const MAX_LISTED = 4;

/** "A, B and C". A long list ends with a count of the rest, which are never worded. */
export function listText(
  items: readonly string[],
  textOf = (item: string): string => item,
): string {
  const shown =
    items.length > MAX_LISTED
      ? [...items.slice(0, MAX_LISTED - 1).map(textOf), `${items.length - MAX_LISTED + 1} more`]
      : items.map(textOf);
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown.join('');
}

/** A lower-case word in the model's case: "FA", "Fa" or "fa". */
export function inCaseOf(model: string, word: string): string {
  if (model === model.toUpperCase()) return word.toUpperCase();
  return model === model.toLowerCase() ? word : word.charAt(0).toUpperCase() + word.slice(1);
}
