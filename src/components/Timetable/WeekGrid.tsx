import { memo, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { MAX_WIDTH, radius, space } from '../../constants/metrics';
import { weekdayOf } from '../../domain/timetable/dates';
import { layOutDay, shareWidth, visibleHours } from '../../domain/timetable/grid';
import { shortDayName } from '../../domain/timetable/timeText';
import type { GridDay } from '../../domain/timetable/week';
import { counted } from '../../domain/values/wording';
import { paletteStyles } from '../../hooks/usePalette';
import { useIs24Hour, useToday } from '../../state/clock';
import { AppText } from '../UI/AppText';
import { DayColumn } from './DayColumn';
import { GUTTER, heightOf, LANE_WIDTH, MIN_BLOCK_MINUTES, RIGHT_MARGIN } from './geometry';
import { HourLines } from './HourLines';
import { NowLine } from './NowLine';
interface Props {
  semesterId: string;
  days: readonly GridDay[];
  /** The time to bring to the top. The grid scrolls there whenever this is a new object. */
  scrollTarget: { minutes: number };
}

export const WeekGrid = memo(function WeekGrid({
  semesterId,
  days,
  scrollTarget,
}: Props): ReactNode {
  const styles = useStyles();
  const use24Hour = useIs24Hour();
  const today = useToday();
  const occurrences = days.flatMap((day) => day.occurrences);
  const range = visibleHours(occurrences);
  const blocksByDay = days.map((day) => layOutDay(day.occurrences, MIN_BLOCK_MINUTES, range));
  const widths = shareWidth(
    blocksByDay.map((blocks) => Math.max(1, ...blocks.map(({ lanes }) => lanes))),
    Math.min(useWindowDimensions().width, MAX_WIDTH) - GUTTER - RIGHT_MARGIN,
    LANE_WIDTH,
  );
  const undrawn = occurrences.length - blocksByDay.flat().length;

  const scroll = useRef<ScrollView>(null);
  const isLaidOut = useRef(false);
  const targetY = heightOf(Math.floor(scrollTarget.minutes / 60) * 60 - range.startMinutes);
  const scrollToTarget = useCallback(() => {
    scroll.current?.scrollTo({ y: targetY, animated: false });
  }, [targetY]);
  useLayoutEffect(scrollToTarget, [scrollToTarget, scrollTarget]);

  // A scroll has no effect until the grid has a height.
  function scrollOnceLaidOut(_width: number, height: number): void {
    if (height > 0 && !isLaidOut.current) scrollToTarget();
    isLaidOut.current = height > 0;
  }

  return (
    <>
      {undrawn > 0 && (
        <AppText kind="small" ink="caution" centered>
          {`No space for ${counted(undrawn, 'more class', 'more classes')}. Each is listed in its course.`}
        </AppText>
      )}
      <View testID="day-headings" style={styles.headings}>
        {days.map(({ date }, index) => {
          const ink = date === today ? 'onAccent' : 'muted';
          return (
            <View
              key={weekdayOf(date)}
              accessible
              style={[styles.heading, date === today && styles.today, { width: widths[index] }]}
            >
              <AppText kind="tiny" ink={ink} allowFontScaling={false} style={styles.dayName}>
                {shortDayName(weekdayOf(date))}
              </AppText>
              <AppText kind="tiny" ink={ink} allowFontScaling={false}>
                {Number(date.slice(8))}
              </AppText>
            </View>
          );
        })}
      </View>
      <ScrollView
        ref={scroll}
        testID="week-grid"
        tabIndex={0}
        onContentSizeChange={scrollOnceLaidOut}
      >
        <View style={[styles.grid, { height: heightOf(range.endMinutes - range.startMinutes) }]}>
          <HourLines {...range} use24Hour={use24Hour} />
          {days.some(({ date }) => date === today) && <NowLine range={range} />}
          {days.map((day, index) => (
            <DayColumn
              key={weekdayOf(day.date)}
              semesterId={semesterId}
              day={day}
              isToday={day.date === today}
              blocks={blocksByDay[index] ?? []}
              range={range}
              width={widths[index] ?? 0}
              use24Hour={use24Hour}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
});

const useStyles = paletteStyles((palette) => ({
  headings: { flexDirection: 'row', paddingLeft: GUTTER, paddingBottom: space.xs },
  heading: { alignItems: 'center', paddingVertical: 3, borderRadius: radius.control },
  today: { backgroundColor: palette.accent },
  dayName: { fontWeight: '700' },
  grid: { flexDirection: 'row', marginVertical: space.sm, paddingLeft: GUTTER },
}));
