/** How a widget of a given size lays out its classes. Lengths are in dp. */

export interface Size {
  width: number;
  height: number;
}

export const PADDING = 12;
export const ROW_GAP = 4;
export const BAR_WIDTH = 4;
export const BAR_GAP = 6;

/** The heights of a bold and a small line of text, at the system's normal size. */
const BOLD = 18;
const SMALL = 15;
/** Launchers can report a size of zero. The library's patch draws its picture at this size too. */
const ASSUMED: Size = { width: 250, height: 180 };
const WIDE = 240;

export interface Fit {
  wide: boolean;
  /** One line a class, for a wide widget too short to give each of them two. */
  compact: boolean;
  /** Three lines a class, for a narrow widget that has the height or an exam to name. */
  tall: boolean;
  rows: number;
  rowHeight: number;
  /** Lines for the note under a message. */
  noteLines: number;
  fontScale: number;
}

export function fitRows(
  size: Size,
  fontScale: number,
  count: number,
  more: number,
  hasExam: boolean,
): Fit {
  const { width, height } = size.width > 0 && size.height > 0 ? size : ASSUMED;
  const [bold, small] = [BOLD * fontScale, SMALL * fontScale];
  const wide = width >= WIDE * fontScale;
  const freeHeight = height - 2 * PADDING - bold;
  const examLine = hasExam && !wide ? small : 0;
  const allFit = count * (bold + small + examLine + ROW_GAP) <= freeHeight;
  const compact = wide && !allFit;
  // A wide widget counts the rest beside the date; a narrow one needs a line for it.
  const forRows = freeHeight - (wide || (allFit && more === 0) ? 0 : small);
  const rowsOf = (lines: number): number =>
    Math.min(count, Math.floor(forRows / (lines + ROW_GAP)));
  const tallRows = rowsOf(bold + 2 * small);
  const tall = !wide && tallRows > 0 && (hasExam || tallRows === rowsOf(bold + small));
  const least = compact ? bold : bold + (tall ? 2 : 1) * small;
  const rows = Math.max(1, rowsOf(least));
  return {
    wide,
    compact,
    tall,
    rows,
    // Spare height goes to the rows, up to a point.
    rowHeight: Math.floor(Math.max(least, Math.min(least + 10, forRows / rows - ROW_GAP))),
    noteLines: Math.max(1, Math.floor((freeHeight - (wide ? 1.2 : 2) * bold) / small)),
    fontScale,
  };
}
