import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { weekdayOf } from '../../domain/timetable/dates';
import type { Block } from '../../domain/timetable/grid';
import type { Occurrence } from '../../domain/timetable/meetings';
import type { Times } from '../../domain/timetable/timeText';
import type { GridDay } from '../../domain/timetable/week';
import { paletteStyles } from '../../hooks/usePalette';
import { rememberTap } from '../UI/doubleTap';
import { heightOf } from './geometry';
import { MeetingBlock } from './MeetingBlock';
const SLOT_MINUTES = 30;

interface Props {
  semesterId: string;
  day: GridDay;
  isToday: boolean;
  blocks: readonly Block<Occurrence>[];
  range: Times;
  width: number;
  use24Hour: boolean;
}

export function DayColumn({
  semesterId,
  day,
  isToday,
  blocks,
  range,
  width,
  use24Hour,
}: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { date } = day;
  const weekday = weekdayOf(date);
  // Taken as the press begins: in a browser, the event that ends it has no location.
  const pressedY = useRef(0);

  function addClass(event: GestureResponderEvent): void {
    rememberTap(event);
    const slot = Math.max(0, Math.floor(pressedY.current / heightOf(SLOT_MINUTES)));
    const startMinutes = Math.min(
      range.startMinutes + slot * SLOT_MINUTES,
      range.endMinutes - SLOT_MINUTES,
    );
    navigation.navigate('ClassEditor', { semesterId, weekday, startMinutes, date });
  }

  return (
    <View style={[styles.column, { width }]}>
      {/* For touch only: "Add class" does the same for keyboards and screen readers. */}
      <Pressable
        testID={`free-time-${weekday}`}
        aria-hidden
        tabIndex={-1}
        onPressIn={({ nativeEvent }) => (pressedY.current = nativeEvent.locationY)}
        onPress={addClass}
        style={({ pressed }) => [
          styles.free,
          day.isOff && styles.off,
          isToday && styles.today,
          pressed && styles.pressed,
        ]}
      />
      {blocks.map((block) => (
        <MeetingBlock
          key={block.item.id}
          block={block}
          gridStart={range.startMinutes}
          dayWidth={width - 1}
          use24Hour={use24Hour}
        />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  column: { borderLeftWidth: 1, borderColor: palette.line },
  free: { flex: 1 },
  off: { backgroundColor: palette.muted, opacity: 0.1 },
  today: { backgroundColor: palette.accent, opacity: 0.07 },
  pressed: { backgroundColor: palette.accent, opacity: 0.16 },
}));
