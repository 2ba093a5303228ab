/** Chooses which words to keep where space is short. The platform itself cuts what still doesn't fit. */

function emsOf(glyph: string): number {
  if (glyph >= '\u200b' && glyph <= '\u206f' && glyph !== '…' && glyph !== '–') return 0;
  if (/[\s.:,·Iijlrt-]/.test(glyph)) return 0.3;
  if (/[MWmw]/.test(glyph)) return 0.88;
  if (/[A-Z…]/.test(glyph)) return 0.67;
  return glyph > '\u2e80' ? 1 : 0.58;
}

/** An estimate for the system font, since text can't be measured before it is drawn. */
export const textWidth = (text: string, fontSize: number): number =>
  [...text].reduce((ems, glyph) => ems + emsOf(glyph), 0) * fontSize;

/** "MATH 1010", "MATH-1010" and "MATH1010" are each a subject and a number. */
export function codeParts(code: string): string[] {
  const [, subject, number] =
    /^(.*\S)[\s-]+(\S*\d.*)$/.exec(code) ??
    /^(\D+)(\d.*)$/.exec(code) ??
    /^(\S+) (.+)$/.exec(code) ??
    [];
  return subject && number ? [subject, number] : [code];
}

/** A location from its fullest form to its number alone, which is the last word with a digit. */
export function locationForms(location: string): string[] {
  const words = location.split(' ');
  const numberAt = words.map((word) => /\d/.test(word)).lastIndexOf(true);
  const number = words[numberAt];
  if (number === undefined) return [location];
  const heads = words
    .slice(1, numberAt)
    .map((_, dropped) => `${words.slice(0, numberAt - 1 - dropped).join(' ')}… ${number}`);
  return [location, words.slice(0, numberAt + 1).join(' '), ...heads, number];
}

/** Whole words on as few lines as hold them. A word that is too long has a line to itself. */
export function wrapWords(text: string, fontSize: number, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const joined = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && textWidth(joined, fontSize) <= width) lines[lines.length - 1] = joined;
    else lines.push(word);
  }
  return lines;
}
