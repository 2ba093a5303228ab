/** What a block says, and how many lines it has to say it in. The platform wraps and cuts the text. */
import type { Occurrence } from '../../domain/timetable/meetings';
import { displayText } from '../../domain/values/userText';

export const EDGE = 3;
export const PADDING_TOP = 1;
export const WARNING_SIZE = 10;
export const LINE_HEIGHTS = { wide: 13, narrow: 12, lane: 10, sideways: 9 } as const;

interface BlockText {
  heading: string;
  /** Gets the lines that the other two leave. */
  detail: string;
  foot: string | null;
}

export function blockText(occurrence: Occurrence, isDayOff: boolean): BlockText {
  const { code, label, location, course } = occurrence;
  if (!occurrence.isHeld) {
    const reason = isDayOff ? 'No class' : 'Cancelled';
    return { heading: code, detail: label, foot: occurrence.isMoved ? 'Moved' : reason };
  }
  const title = displayText(course.title);
  return occurrence.isExam
    ? { heading: `${label}\n${code}`, detail: '', foot: location }
    : {
        heading: code,
        detail: [label !== 'Lecture' && label, title].filter(Boolean).join(' · '),
        foot: location,
      };
}

interface TextSpace {
  size: keyof typeof LINE_HEIGHTS;
  lines: number;
  /** Leaves a whole number of lines, so that text which gives way is never cut through a line. */
  paddingBottom: number;
}

function sizeOf(width: number, height: number): TextSpace['size'] {
  if (width >= 66) return 'wide';
  if (width >= 44) return 'narrow';
  return width >= 26 || height <= width ? 'lane' : 'sideways';
}

export function textSpace(width: number, height: number, clashes: boolean): TextSpace {
  const size = sizeOf(width, height);
  const lineHeight = LINE_HEIGHTS[size];
  const inside = height - EDGE - PADDING_TOP;
  // The warning sits in the bottom corner, and is given space once the code has its two lines.
  const warning = clashes && inside >= 2 * lineHeight + WARNING_SIZE ? WARNING_SIZE : 0;
  const lines = Math.max(1, Math.floor((inside - warning) / lineHeight));
  return { size, lines, paddingBottom: Math.max(0, inside - lines * lineHeight) };
}
