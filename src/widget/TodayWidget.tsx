'use no memo';
// The library calls these components as plain functions: no hooks, fragments or null results.
import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import {
  FlexWidget,
  TextWidget,
  type TextWidgetStyle,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { expo } from '../../app.json';
import { palettes, type Palette } from '../constants/palettes';
import {
  REFRESH_MESSAGE,
  widgetContentAt,
  type ClockReading,
  type WidgetContent,
  type WidgetMeeting,
} from '../domain/timetable/snapshot';
import type { WidgetSnapshot } from '../domain/timetable/snapshotSchema';
import { longDayText, rangeText, timeText, weekdayAndDayText } from '../domain/timetable/timeText';
import { BAR_GAP, BAR_WIDTH, fitRows, PADDING, ROW_GAP, type Fit, type Size } from './fit';

type Part = JSX.Element | false;
type Look = Fit & { palette: Palette; now: ClockReading };

const ACROSS = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;
const BOLD = { fontSize: 13, fontWeight: '700' } as const;

const line = (text: string, style: TextWidgetStyle, maxLines = 1): JSX.Element => (
  <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />
);

/** Takes a share of the width that its neighbours leave, so that its text is the one to be cut short. */
const share = (flex: number, parts: Part[]): JSX.Element => (
  <FlexWidget style={{ flex, width: 0 }}>{parts}</FlexWidget>
);

const rest = (...parts: Part[]): JSX.Element => share(1, parts);

/** Cut in the middle, since a room's number usually comes last. */
const locationLine = (text: string, style: TextWidgetStyle): JSX.Element => (
  <TextWidget text={text} maxLines={1} truncate="MIDDLE" style={style} />
);

function classText(row: WidgetMeeting, look: Look): Part[] {
  const { palette, wide, compact, tall, fontScale, now } = look;
  // The code comes first, so it is the title that the end of the line cuts.
  const name = line([row.code, !tall && row.exam, row.title].filter(Boolean).join(' · '), {
    ...BOLD,
    color: palette.text,
  });
  const small = { fontSize: 11, color: row.isOn ? palette.accent : palette.muted };
  const start = timeText(row.startMinutes, now.use24Hour);
  const markWidth = Math.ceil(28 * fontScale);
  const mark = line(row.isOn ? 'Now' : '', { ...small, fontWeight: '700', width: markWidth });
  const location = row.location ?? '';
  const locationBeside = rest(locationLine(location, { ...small, marginLeft: 6 }));
  if (compact) {
    return [
      line(start, { ...small, width: Math.ceil((now.use24Hour ? 36 : 56) * fontScale) }),
      share(row.exam ? 2 : 1, [name]),
      locationBeside,
      mark,
    ];
  }
  if (tall && !row.exam) {
    const time = row.isOn ? `Now–${timeText(row.endMinutes, now.use24Hour)}` : start;
    return [rest(name, line(time, small), locationLine(location, small))];
  }
  const briefTime = row.isOn ? 'Now' : start;
  const detail = (
    <FlexWidget style={ACROSS}>
      {[line(wide ? rangeText(row, now.use24Hour) : briefTime, small), locationBeside]}
    </FlexWidget>
  );
  const exam = tall && line(row.exam ?? '', { ...small, fontWeight: '700', color: palette.text });
  return [rest(name, exam, detail), wide && mark];
}

function classRow(row: WidgetMeeting, look: Look): JSX.Element {
  const { palette, rowHeight: height } = look;
  const backgroundColor = row.isOn ? palette.accentTint : palette.card;
  const bar = (
    <FlexWidget
      style={{
        width: BAR_WIDTH,
        height,
        marginRight: BAR_GAP,
        borderRadius: 2,
        backgroundColor: row.color,
      }}
    />
  );
  return (
    <FlexWidget style={{ ...ACROSS, height, marginTop: ROW_GAP, borderRadius: 4, backgroundColor }}>
      {[bar, ...classText(row, look)]}
    </FlexWidget>
  );
}

function body(content: WidgetContent, look: Look): Part[] {
  const { palette, wide, now } = look;
  const hidden = 'rows' in content ? content.rows.length - look.rows + content.more : 0;
  const more = hidden > 0 && line(`+${hidden} more`, { fontSize: 11, color: palette.muted });
  const date = wide ? longDayText(now.date) : weekdayAndDayText(now.date);
  const heading = (
    <FlexWidget style={ACROSS}>
      {[rest(line(date, { ...BOLD, color: palette.accent })), wide && more]}
    </FlexWidget>
  );
  if ('rows' in content)
    return [
      heading,
      ...content.rows.slice(0, look.rows).map((row) => classRow(row, look)),
      !wide && more,
    ];
  const message = (
    <FlexWidget style={{ flex: 1, height: 0, width: 'match_parent', justifyContent: 'center' }}>
      {line(
        content.message,
        { ...BOLD, fontSize: wide ? 16 : 13, color: palette.text },
        wide ? 1 : 2,
      )}
      {content.note !== null &&
        line(content.note, { fontSize: wide ? 12 : 11, color: palette.muted }, look.noteLines)}
    </FlexWidget>
  );
  return [heading, message];
}

function spoken(content: WidgetContent, now: ClockReading): string {
  const say = (row: WidgetMeeting): string =>
    [row.isOn && 'Now', row.code, row.exam, row.title, rangeText(row, now.use24Hour), row.location]
      .filter(Boolean)
      .join(', ');
  const parts =
    'rows' in content
      ? [...content.rows.map(say), content.more > 0 && `${content.more} more`]
      : [content.message, ...(content.note?.split('\n') ?? [])];
  return [longDayText(now.date), ...parts].filter(Boolean).join('. ');
}

/** Both themes, each with one click target on its root: a tap anywhere opens Today. */
function framed(label: string, draw: (palette: Palette) => Part[]): WidgetRepresentation {
  const frame = (palette: Palette): JSX.Element => (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: `${expo.scheme}://today` }}
      accessibilityLabel={label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: 20,
        backgroundColor: palette.card,
      }}
    >
      {draw(palette)}
    </FlexWidget>
  );
  return { light: frame(palettes.light), dark: frame(palettes.dark) };
}

/** The date is always printed, since an old picture stays up when Android withholds updates. */
export function drawWidget(
  snapshot: WidgetSnapshot | null,
  now: ClockReading,
  size: Size,
): WidgetRepresentation {
  const content = widgetContentAt(snapshot, now);
  const { rows, more } = 'rows' in content ? content : { rows: [], more: 0 };
  const hasExam = rows.some(({ exam }) => exam);
  const fit = fitRows(size, PixelRatio.getFontScale(), rows.length, more, hasExam);
  return framed(spoken(content, now), (palette) => body(content, { ...fit, palette, now }));
}

/** For when even the clock can't be read. */
export const drawFallback = (): WidgetRepresentation =>
  framed(REFRESH_MESSAGE, (palette) => [
    line(REFRESH_MESSAGE, { ...BOLD, color: palette.text }, 3),
  ]);
