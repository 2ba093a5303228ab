import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { MAX_WIDTH, radius, space } from '../../../constants/metrics';
import { counted } from '../../../domain/document/numbers';
import { weekdayOf } from '../../../domain/timetable/dates';
import { layOutDay, visibleDays, visibleHours } from '../../../domain/timetable/grid';
import type { TimetableMeeting } from '../../../domain/timetable/meetings';
import { hourText, shortDayName } from '../../../domain/timetable/timeText';
import { paletteStyles } from '../../../hooks/usePalette';
import { useIs24Hour, useToday } from '../../../state/clock';
import type { Settings } from '../../../types/document';
import { DayColumn } from './DayColumn';
import { GUTTER, heightOf, MIN_BLOCK_MINUTES, RIGHT_MARGIN } from './geometry';
import { NowLine } from './NowLine';

interface Props {
  semesterId: string;
  meetings: readonly TimetableMeeting[];
  weekStart: Settings['weekStart'];
}

export const WeekGrid = memo(function WeekGrid({
  semesterId,
  meetings,
  weekStart,
}: Props): ReactNode {
  const styles = useStyles();
  const use24Hour = useIs24Hour();
  const today = weekdayOf(useToday());
  const days = visibleDays(meetings, weekStart);
  const range = visibleHours(meetings);
  const dayWidth =
    (Math.min(useWindowDimensions().width, MAX_WIDTH) - GUTTER - RIGHT_MARGIN) / days.length;
  const hours = Array.from(
    { length: (range.endMinutes - range.startMinutes) / 60 + 1 },
    (_, n) => range.startMinutes + 60 * n,
  );

  const columns = days.map((day) => {
    const ofDay = meetings.filter(({ weekday }) => weekday === day);
    return { day, blocks: layOutDay(ofDay, MIN_BLOCK_MINUTES, range.endMinutes) };
  });
  const undrawn = meetings.length - columns.reduce((sum, { blocks }) => sum + blocks.length, 0);

  const scroll = useRef<ScrollView>(null);
  const openedAt = useRef<number | null>(null);
  const firstHour =
    meetings.length > 0 ? Math.floor(Math.min(...meetings.map((l) => l.startMinutes)) / 60) : 8;
  /** Opens on the hour of the first class, and goes there again only when that hour changes. */
  function showFirstClass(): void {
    if (openedAt.current === firstHour) return;
    openedAt.current = firstHour;
    scroll.current?.scrollTo({ y: heightOf(firstHour * 60 - range.startMinutes), animated: false });
  }

  return (
    <>
      {undrawn > 0 && (
        <AppText kind="small" ink="caution" centered>
          {`No space for ${counted(undrawn, 'more class', 'more classes')}. Each is listed in its course.`}
        </AppText>
      )}
      <View testID="day-headings" style={styles.headings}>
        {days.map((day) => (
          <View key={day} style={[styles.heading, day === today && styles.today]}>
            <AppText
              kind="tiny"
              ink={day === today ? 'onAccent' : 'muted'}
              maxFontSizeMultiplier={1.25}
              numberOfLines={1}
              style={styles.dayName}
            >
              {shortDayName(day)}
            </AppText>
          </View>
        ))}
      </View>
      <ScrollView
        // A new first hour lays the grid out afresh, which is the moment it can be scrolled.
        key={firstHour}
        ref={scroll}
        testID="week-grid"
        tabIndex={0}
        onContentSizeChange={(_width, height) => height > 0 && showFirstClass()}
      >
        <View style={[styles.grid, { height: heightOf(range.endMinutes - range.startMinutes) }]}>
          {hours.map((minutes) => (
            <AppText
              key={minutes}
              ink="muted"
              allowFontScaling={false}
              aria-hidden
              style={[styles.hour, { top: heightOf(minutes - range.startMinutes) }]}
            >
              {hourText(minutes, use24Hour)}
            </AppText>
          ))}
          {hours.map((minutes) => (
            <View
              key={minutes}
              style={[styles.rule, { top: heightOf(minutes - range.startMinutes) }]}
            />
          ))}
          <NowLine range={range} />
          {columns.map(({ day, blocks }) => (
            <DayColumn
              key={day}
              semesterId={semesterId}
              weekday={day}
              isToday={day === today}
              blocks={blocks}
              range={range}
              width={dayWidth}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
});

const useStyles = paletteStyles((palette) => ({
  headings: {
    flexDirection: 'row',
    paddingLeft: GUTTER,
    paddingRight: RIGHT_MARGIN,
    paddingBottom: space.xs,
  },
  heading: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    marginHorizontal: 1,
    borderRadius: radius.pill,
  },
  today: { backgroundColor: palette.accent },
  dayName: { fontWeight: '700' },
  grid: {
    flexDirection: 'row',
    marginVertical: space.sm,
    paddingLeft: GUTTER,
    paddingRight: RIGHT_MARGIN,
  },
  hour: {
    position: 'absolute',
    left: 0,
    width: GUTTER - 4,
    marginTop: -7,
    fontSize: 10,
    lineHeight: 14,
    textAlign: 'right',
  },
  rule: {
    position: 'absolute',
    left: GUTTER,
    right: RIGHT_MARGIN,
    height: 1,
    backgroundColor: palette.line,
  },
}));
