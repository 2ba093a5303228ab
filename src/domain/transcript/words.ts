/** Splits text into lines of words. Patterns only ever meet one short word, so time stays linear. */

export interface Word {
  text: string;
  /** In capitals, without a label's colon or brackets around it. */
  key: string;
  /** A tab, a separator or a wide gap comes before it, or it starts its line. */
  startsCell: boolean;
  /** Set if the word is a plain number. */
  value?: number;
}

export type Line = Word[];

const MAX_WORD_LENGTH = 40;

function wordOf(raw: string, startsCell: boolean): Word {
  const text = raw.slice(0, MAX_WORD_LENGTH);
  const key = text.toUpperCase().replace(/^[([]|[)\]:]+$/g, '');
  const isNumber = /^(\d{1,4}([.,]\d{1,4})?|\.\d{1,3})$/.test(key);
  return { text, key, startsCell, value: isNumber ? Number(key.replace(',', '.')) : undefined };
}

function lineOf(text: string): Line {
  return text.split(/[\t|;]| {2}|,(?!\d)/).flatMap((cell) =>
    cell
      .split(' ')
      .filter(Boolean)
      .map((raw, index) => wordOf(raw, index === 0)),
  );
}

/** Where every gap is wide, a wide gap doesn't part two cells. */
const withNormalGaps = (text: string): string =>
  /\S \S/.test(text) ? text : text.replace(/ {2}/g, ' ');

export const linesOf = (text: string): Line[] =>
  withNormalGaps(text)
    .replace(/[\u2010-\u2015−]/g, '-')
    .replace(/[\xa0\u2000-\u200a\u202f\u3000]/g, ' ')
    .replace(/[\xad\u200b-\u200f\ufeff]/g, '')
    // A label may run into its figure, as in "GPA:3.48".
    .replace(/([a-z])[:=](?=\d)/gi, '$1: ')
    .split(/[\n\r\f\v\u2028\u2029]/)
    .map(lineOf)
    .filter((line) => line.length > 0);

export const isNumber = (word: Word | undefined): boolean => word?.value !== undefined;

/** A larger number beside a grade is a mark, a class size or a year. */
const MAX_LIKELY_CREDITS = 40;

export const isLikelyCredits = (word: Word | undefined): boolean =>
  (word?.value ?? Infinity) <= MAX_LIKELY_CREDITS;

export const hasDecimals = (word: Word | undefined): boolean =>
  isNumber(word) && /[.,]/.test(word?.key ?? '');

/** A number's text with a point, whichever mark it was printed with. */
export const numberTextOf = ({ key }: Word): string => key.replace(',', '.');

export const decimalsIn = (number: string): number => number.split('.')[1]?.length ?? 0;

export const textOf = (words: readonly Word[]): string => words.map(({ text }) => text).join(' ');

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.split(' '));

export const hasAnyOf = (line: Line, keys: ReadonlySet<string>): boolean =>
  line.some(({ key }) => keys.has(key));
