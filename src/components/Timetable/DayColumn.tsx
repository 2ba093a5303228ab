import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { rememberTap } from '../../../components/UI/doubleTap';
import type { Block } from '../../../domain/timetable/grid';
import type { TimetableMeeting } from '../../../domain/timetable/meetings';
import type { Times } from '../../../domain/timetable/timeText';
import { paletteStyles } from '../../../hooks/usePalette';
import type { Weekday } from '../../../types/document';
import { heightOf } from './geometry';
import { MeetingBlock } from './MeetingBlock';

const SLOT_MINUTES = 30;

interface Props {
  semesterId: string;
  weekday: Weekday;
  isToday: boolean;
  blocks: readonly Block<TimetableMeeting>[];
  range: Times;
  width: number;
}

export function DayColumn({
  semesterId,
  weekday,
  isToday,
  blocks,
  range,
  width,
}: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  // Taken as the press begins: in a browser, the event that ends it has no location.
  const pressedY = useRef(0);

  function addClass(event: GestureResponderEvent): void {
    rememberTap(event);
    const slot = Math.max(0, Math.floor(pressedY.current / heightOf(SLOT_MINUTES)));
    const startMinutes = Math.min(
      range.startMinutes + slot * SLOT_MINUTES,
      range.endMinutes - SLOT_MINUTES,
    );
    navigation.navigate('MeetingEditor', { semesterId, weekday, startMinutes });
  }

  return (
    <View style={styles.column}>
      {/* For touch only: "Add class" does the same for keyboards and screen readers. */}
      <Pressable
        testID={`free-time-${weekday}`}
        aria-hidden
        tabIndex={-1}
        onPressIn={({ nativeEvent }) => (pressedY.current = nativeEvent.locationY)}
        onPress={addClass}
        style={({ pressed }) => [styles.free, isToday && styles.today, pressed && styles.pressed]}
      />

      {blocks.map((block) => (
        <MeetingBlock
          key={block.item.id}
          block={block}
          gridStart={range.startMinutes}
          dayWidth={width}
        />
      ))}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  column: { flex: 1, borderLeftWidth: 1, borderColor: palette.line },
  free: { flex: 1 },
  today: { backgroundColor: palette.accent, opacity: 0.07 },
  pressed: { backgroundColor: palette.accent, opacity: 0.16 },
}));
