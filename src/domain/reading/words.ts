/** The words of a line. Patterns only ever meet one short word, so time stays linear. */

export interface Word {
  text: string;
  /** In capitals, without the punctuation or brackets around it. */
  key: string;
  /** A tab, a separator or a wide gap comes before it, or it starts its line. */
  startsCell: boolean;
  /** Set if the word is a plain number. */
  value?: number;
}

export type Words = readonly Word[];

const MAX_WORD_LENGTH = 40;

function wordOf(raw: string, startsCell: boolean): Word {
  const text = raw.slice(0, MAX_WORD_LENGTH);
  const key = text.toUpperCase().replace(/^[([]|[)\]:,]+$/g, '');
  const isNumber = /^(\d{1,4}([.,]\d{1,5})?|\.\d{1,3})$/.test(key);
  return { text, key, startsCell, value: isNumber ? Number(key.replace(',', '.')) : undefined };
}

export const wordsOfCell = (cell: string): Word[] =>
  cell
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/[\xad\u200b-\u200f\ufeff]/g, '')
    // A label or a unit may run into its figure, as in "GPA:3.48" and "4cr".
    .replace(/([a-z])[:=](?=\d)/gi, '$1: ')
    .replace(/(\d)(cr|credits?|hrs|units?)\b/g, '$1 $2')
    .split(/\s/)
    .filter((raw) => !/^[:=•·]?$/.test(raw))
    .map((raw, index) => wordOf(raw, index === 0));

export const isNumber = (word: Word | undefined): boolean => word?.value !== undefined;

/** A larger number beside a grade is a mark, a class size or a year. */
export const MAX_LIKELY_CREDITS = 40;

export const isLikelyCredits = (word: Word | undefined): boolean =>
  (word?.value ?? Infinity) <= MAX_LIKELY_CREDITS;

export const hasDecimals = (word: Word | undefined): boolean =>
  isNumber(word) && /[.,]/.test(word?.key ?? '');

/** A number's text with a point, whichever mark it was printed with. */
export const numberTextOf = ({ key }: Word): string => key.replace(',', '.');

/** Likewise for a cell, which may add a unit or a remark in brackets. Undefined if it isn't a number. */
export const numberInCell = (cell = ''): string | undefined =>
  /^(\d{1,4}(?:[.,]\d{1,5})?|\.\d{1,3}) ?(cr|credits?|hrs|hours|units?|\(.*\))?$/i
    .exec(cell.normalize('NFKC'))?.[1]
    ?.replace(',', '.');

export const decimalsIn = (number: string): number => number.split('.')[1]?.length ?? 0;

export const textOf = (words: Words): string => words.map(({ text }) => text).join(' ');

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.split(' '));

export const hasAnyOf = (words: Words, keys: ReadonlySet<string>): boolean =>
  words.some(({ key }) => keys.has(key));

export function cellsOf(words: Words): Words[] {
  const cells: Word[][] = [];
  for (const word of words) {
    if (word.startsCell || cells.length === 0) cells.push([]);
    cells.at(-1)?.push(word);
  }
  return cells;
}

export const MAX_ROW_WORDS = 60;
