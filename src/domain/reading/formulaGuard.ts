/** Keeps a spreadsheet from running a CSV cell's text as a formula, in a way that can be undone. */

const SIGN = '[=+\\-@＝＋－＠]';
/** Where the list separator isn't a comma, our quotes don't hold, and a new cell starts at these. */
const BREAK = '[;\\t\\r\\n]';
/** What a spreadsheet may drop from the start of a cell. */
const PADDING = `(?:(?!${BREAK})[\\s\\0-\\x1f"])*`;

const GUARDED_START = /^['=+\-@\t\r]/;
const FORMULA_AT_START = new RegExp(`^${PADDING}${SIGN}`);
const FORMULA_AFTER_BREAK = new RegExp(`${BREAK}${PADDING}${SIGN}`);
const BREAKS_TO_GUARD = new RegExp(`${BREAK}(?='|${PADDING}${SIGN})`, 'g');
const GUARDED_BREAKS = new RegExp(`(${BREAK})'`, 'g');

/**
 * Opens a cell whose breaks are guarded too. No cell of a 1.1.0 file starts so, and in those an
 * apostrophe after a break is the student's own.
 */
const GUARDED_THROUGHOUT = "' ";

export function guardCell(text: string): string {
  const cell = GUARDED_START.test(text) ? `'${text}` : text;
  return FORMULA_AT_START.test(cell) || FORMULA_AFTER_BREAK.test(cell)
    ? GUARDED_THROUGHOUT + text.replace(BREAKS_TO_GUARD, "$&'")
    : cell;
}

export function unguardCell(cell: string): string {
  // Cells copied from a web page may have no-break spaces.
  if (cell.replace('\xa0', ' ').startsWith(GUARDED_THROUGHOUT))
    return cell.slice(GUARDED_THROUGHOUT.length).replace(GUARDED_BREAKS, '$1');
  // A carriage return is a line feed by the time that it is read.
  return cell.startsWith("'") && GUARDED_START.test(cell.slice(1).replace('\n', '\r'))
    ? cell.slice(1)
    : cell;
}
