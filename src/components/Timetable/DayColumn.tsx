import { memo, useRef, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { weekdayOf } from '../../domain/timetable/dates';
import type { Block } from '../../domain/timetable/grid';
import type { Occurrence } from '../../domain/timetable/meetings';
import type { Times } from '../../domain/timetable/timeText';
import type { GridDay } from '../../domain/timetable/week';
import { paletteStyles } from '../../hooks/usePalette';
import type { Weekday } from '../../types/document';
import { rememberTap } from '../UI/doubleTap';
import { heightOf } from './geometry';
import { MeetingBlock } from './MeetingBlock';

const SLOT_MINUTES = 30;
const GAP_BESIDE = 2;
const GAP_BELOW = 1;

export interface Slot {
  date: string;
  weekday: Weekday;
  startMinutes: number;
}

/** Without these, the grid is read-only. */
export interface GridActions {
  onPressBlock?: (occurrence: Occurrence) => void;
  onPressSlot?: (slot: Slot) => void;
}

interface Props extends GridActions {
  day: GridDay;
  isToday: boolean;
  blocks: readonly Block<Occurrence>[];
  range: Times;
  hourHeight: number;
  left: number;
  width: number;
  use24Hour: boolean;
}

export const DayColumn = memo(function DayColumn({
  day,
  isToday,
  blocks,
  range,
  hourHeight,
  left,
  width,
  use24Hour,
  onPressBlock,
  onPressSlot,
}: Props): ReactNode {
  const styles = useStyles();
  const { date } = day;
  const weekday = weekdayOf(date);
  const ground = [styles.column, day.isOff && styles.off, isToday && styles.today, { left, width }];
  // Taken as the press begins: in a browser, the event that ends it has no location.
  const pressedY = useRef(0);

  function pressSlot(event: GestureResponderEvent): void {
    rememberTap(event);
    const slot = Math.max(0, Math.floor(pressedY.current / heightOf(SLOT_MINUTES, hourHeight)));
    const startMinutes = Math.min(
      range.startMinutes + slot * SLOT_MINUTES,
      range.endMinutes - SLOT_MINUTES,
    );
    onPressSlot?.({ weekday, startMinutes, date });
  }

  return (
    <>
      {onPressSlot ? (
        // For touch only: "Add class" does the same for keyboards and screen readers.
        <Pressable
          testID={`free-time-${weekday}`}
          aria-hidden
          tabIndex={-1}
          onPressIn={({ nativeEvent }) => (pressedY.current = nativeEvent.locationY)}
          onPress={pressSlot}
          style={({ pressed }) => [ground, pressed && styles.pressed]}
        />
      ) : (
        <View style={ground} />
      )}
      {blocks.map(({ item, top, bottom, lane, span, lanes }) => (
        <MeetingBlock
          key={item.id}
          occurrence={item}
          frame={{
            top: heightOf(top - range.startMinutes, hourHeight),
            height: Math.max(1, heightOf(bottom - top, hourHeight) - GAP_BELOW),
            left: left + (width * lane) / lanes + GAP_BESIDE / 2,
            width: (width * span) / lanes - GAP_BESIDE,
          }}
          isDayOff={day.isOff}
          use24Hour={use24Hour}
          onPress={onPressBlock}
        />
      ))}
    </>
  );
});

const useStyles = paletteStyles((palette) => ({
  column: { position: 'absolute', top: 0, bottom: 0 },
  off: { backgroundColor: palette.muted, opacity: 0.1 },
  today: { backgroundColor: palette.accent, opacity: 0.07 },
  pressed: { backgroundColor: palette.accent, opacity: 0.16 },
}));
