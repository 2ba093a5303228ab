/** Chooses as much of code, room and time as a block can hold, in that order of importance. */
import type { TimetableMeeting } from '../../../domain/timetable/meetings';
import { rangeText, timeText } from '../../../domain/timetable/timeText';

export const WARNING_SIZE = 10;

/** Border and padding, on both sides together. */
const INSET = 7;
/** Below this width, even one word of a code would be cut. */
const NARROW = 36;
const SMALLEST = 9;

export const lineHeightOf = (fontSize: number): number => fontSize + 2;

interface Line {
  text: string;
  /** How many lines of the block it may take. */
  count: number;
  fontSize: number;
}

interface BlockText {
  lines: Line[];
  /** The length that the code has when it runs down a narrow block; otherwise 0. */
  sideways: number;
  warningBeside: boolean;
}

/** An estimate for the system font: text can't be measured before it is drawn. */
function widthOf(text: string, fontSize: number): number {
  const ems = (glyph: string): number => {
    if (/[\s.:,Iijlrt-]/.test(glyph)) return 0.3;
    if (/[MWmw]/.test(glyph)) return 0.88;
    if (/[A-Z]/.test(glyph)) return 0.67;
    return glyph > '\u2e80' ? 1 : 0.57;
  };
  return [...text].reduce((sum, glyph) => sum + ems(glyph), 0) * fontSize;
}

function linesNeeded(text: string, fontSize: number, across: number): number {
  let [count, used] = [1, 0];
  for (const word of text.match(/[^\s-]+[\s-]*/g) ?? []) {
    const width = widthOf(word.trimEnd(), fontSize);
    if (used > 0 && used + width > across) [count, used] = [count + 1, 0];
    const broken = Math.ceil(width / across) - 1;
    count += broken;
    used += widthOf(word, fontSize) - broken * across;
  }
  return count;
}

/** Drops words from the middle, since a room's number comes last: "Science… 248". */
function shorten(room: string, fits: (text: string) => boolean): string {
  const words = room.split(/\s+/);
  const forms = words.slice(1).map((_, dropped) => {
    const head = words.slice(0, -2 - dropped).join(' ');
    return `${head}… ${words.at(-1)}`;
  });
  return [room, ...forms].find(fits) ?? room;
}

export function blockText(
  meeting: TimetableMeeting,
  width: number,
  height: number,
  use24Hour: boolean,
): BlockText {
  const { code } = meeting;
  const warning = meeting.clashes ? WARNING_SIZE + 1 : 0;
  if (width < NARROW) {
    const sideways = Math.max(1, height - 5 - warning);
    const fontSize = widthOf(code, 10) <= sideways ? 10 : SMALLEST;
    const count = Math.min(linesNeeded(code, fontSize, sideways), width >= 25 ? 2 : 1);
    return { lines: [{ text: code, count, fontSize }], sideways, warningBeside: false };
  }

  const across = width - INSET;
  const size = across >= 60 ? 11 : 10;
  const needs = (text: string, fontSize = size): number => linesNeeded(text, fontSize, across);
  const room = Math.floor((height - INSET - warning + 1) / lineHeightOf(size));
  const total = Math.max(1, room);

  const codeLines = Math.max(1, Math.min(meeting.location ? total - 1 : total, needs(code)));
  const codeSize = [size, size - 1].find((n) => needs(code, n) <= codeLines) ?? SMALLEST;
  const lines: Line[] = [{ text: code, count: codeLines, fontSize: codeSize }];
  let left = total - codeLines;
  if (meeting.location && left > 0) {
    const most = Math.min(left, 4);
    const text = shorten(meeting.location, (form) => needs(form) <= most);
    lines.push({ text, count: most, fontSize: size });
    left -= Math.min(most, needs(text));
  }
  const range = rangeText(meeting, use24Hour);
  const time = needs(range) === 1 ? range : timeText(meeting.startMinutes, use24Hour);
  if (needs(time) <= left) lines.push({ text: time, count: left, fontSize: size });
  return { lines, sideways: 0, warningBeside: meeting.clashes && room < 1 };
}
