import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Times } from '../../domain/timetable/timeText';
import { paletteStyles } from '../../hooks/usePalette';
import { useClock } from '../../state/clock';
import { GUTTER, heightOf } from './geometry';

/** Runs across the whole week, behind the blocks, so that it never strikes out their text. */
export function NowLine({ range }: { range: Times }): ReactNode {
  const styles = useStyles();
  const minutes = useClock((now) => now.minutes);
  if (minutes < range.startMinutes || minutes > range.endMinutes) return null;
  return (
    <View testID="now-line" style={[styles.line, { top: heightOf(minutes - range.startMinutes) }]}>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  line: {
    position: 'absolute',
    left: GUTTER,
    right: 0,
    height: 2,
    marginTop: -1,
    backgroundColor: palette.bad,
  },
  dot: {
    width: 8,
    height: 8,
    marginTop: -3,
    marginLeft: -4,
    borderRadius: 4,
    backgroundColor: palette.bad,
  },
}));
