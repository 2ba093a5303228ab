/** Chooses what a block says: both parts of its code first, then its location, its label and its time. */
import type { Occurrence } from '../../domain/timetable/meetings';
import { codeParts, locationForms, textWidth, wrapWords } from '../../domain/timetable/textFit';
import { rangeText, timeText } from '../../domain/timetable/timeText';

export const WARNING_SIZE = 10;

const FONT_SIZES = [11, 10, 9, 8];
const SMALLEST = 8;
/** Below this width, four capitals don't fit across a block at the smallest size. */
const NARROWEST_UPRIGHT = 26;

export const lineHeightOf = (fontSize: number): number =>
  fontSize > SMALLEST ? fontSize + 2 : fontSize + 1;

/** The space between a block's side and its text. */
export const paddingOf = (width: number): number => (width < 44 ? 0 : 2);

interface BlockText {
  /** Each line is drawn by itself, so that no word is ever broken. */
  lines: { text: string; fontSize: number; isCode: boolean }[];
  isSideways: boolean;
}

/** The code on one line or two, as large as the space allows. */
function codeLines(
  code: string,
  width: number,
  height: number,
  wantsSpaceBelow: boolean,
): BlockText['lines'] {
  const sizes = FONT_SIZES.filter((size) => size < 11 || width >= 60);
  const choices = sizes.flatMap((fontSize) =>
    [[code], codeParts(code)].map((texts) => ({ texts, fontSize })),
  );
  const fitting = choices.filter(
    ({ texts, fontSize }) =>
      texts.length * lineHeightOf(fontSize) <= height &&
      texts.every((text) => textWidth(text, fontSize) <= width),
  );
  const leavesALine = fitting.find(
    ({ texts, fontSize }) => (texts.length + 1) * lineHeightOf(fontSize) <= height,
  );
  const cut = {
    texts: height >= 2 * lineHeightOf(SMALLEST) ? codeParts(code) : [code],
    fontSize: SMALLEST,
  };
  const { texts, fontSize } = (wantsSpaceBelow ? leavesALine : undefined) ?? fitting[0] ?? cut;
  return texts.map((text) => ({ text, fontSize, isCode: true }));
}

/** The fullest form whose words all fit, or else the shortest, for the platform to cut. */
function locationLines(location: string, fontSize: number, width: number, count: number): string[] {
  const forms = locationForms(location).map((form) => wrapWords(form, fontSize, width));
  const fitting = forms.find(
    (lines) => lines.length <= count && lines.every((line) => textWidth(line, fontSize) <= width),
  );
  const shortest = forms.at(-1) ?? [];
  return (
    fitting ??
    [...shortest.slice(0, count - 1), shortest.slice(count - 1).join(' ')].filter(Boolean)
  );
}

export function blockText(
  occurrence: Occurrence,
  blockWidth: number,
  blockHeight: number,
  use24Hour: boolean,
): BlockText {
  const { code, location, label } = occurrence;
  const width = blockWidth - 2 - 2 * paddingOf(blockWidth);
  // The warning sits in the bottom corner, and is given a line where there is one to give.
  const warning = occurrence.clashes && blockHeight > 36 ? WARNING_SIZE : 0;
  const height = blockHeight - 4 - warning;
  const upright = codeLines(code, width, height, location !== null);
  const isCut = upright.some(({ text, fontSize }) => textWidth(text, fontSize) > width);
  if (isCut && blockWidth < NARROWEST_UPRIGHT && height > width) {
    return { lines: codeLines(code, height, blockWidth - 1, false), isSideways: true };
  }

  const fontSize = Math.min(upright[0]?.fontSize ?? SMALLEST, 10);
  const count = Math.floor(height / lineHeightOf(fontSize)) - upright.length;
  const details =
    location && count > 0 ? locationLines(location, fontSize, width, Math.min(count, 3)) : [];
  const times = [rangeText(occurrence, use24Hour), timeText(occurrence.startMinutes, use24Hour)];
  details.push(
    ...(label ? wrapWords(label, fontSize, width) : []),
    ...times.filter((time) => textWidth(time, fontSize) <= width).slice(0, 1),
  );
  const lines = details
    .slice(0, Math.max(0, count))
    .map((text) => ({ text, fontSize, isCode: false }));
  return { lines: [...upright, ...lines], isSideways: false };
}
