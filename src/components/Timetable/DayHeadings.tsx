import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { radius, space } from '../../constants/metrics';
import { weekdayOf } from '../../domain/timetable/dates';
import { shortDayName } from '../../domain/timetable/timeText';
import type { GridDay } from '../../domain/timetable/week';
import { paletteStyles } from '../../hooks/usePalette';
import { GUTTER } from './geometry';

/** In a narrower column, the date goes under the day's name. */
const ONE_LINE_WIDTH = 48;

interface Props {
  columns: readonly { day: GridDay; width: number }[];
  today: string | undefined;
}

export const DayHeadings = memo(function DayHeadings({ columns, today }: Props): ReactNode {
  const styles = useStyles();
  const isStacked = columns.some(({ width }) => width < ONE_LINE_WIDTH);
  return (
    <View testID="day-headings" style={styles.headings}>
      {columns.map(({ day: { date }, width }) => (
        <Text
          key={weekdayOf(date)}
          allowFontScaling={false}
          style={[
            styles.heading,
            isStacked && styles.stacked,
            date === today && styles.today,
            { width },
          ]}
        >
          {`${shortDayName(weekdayOf(date))}${isStacked ? '\n' : ' '}`}
          <Text style={styles.date}>{Number(date.slice(8))}</Text>
        </Text>
      ))}
    </View>
  );
});

const useStyles = paletteStyles((palette) => ({
  headings: { flexDirection: 'row', paddingLeft: GUTTER, paddingBottom: space.xs },
  heading: {
    overflow: 'hidden',
    paddingVertical: 5,
    borderRadius: radius.control,
    fontSize: 12,
    lineHeight: 15,
    textAlign: 'center',
    color: palette.muted,
  },
  stacked: { paddingVertical: 2, fontSize: 10, lineHeight: 12 },
  today: { backgroundColor: palette.accent, color: palette.onAccent },
  date: { fontWeight: '700' },
}));
