import { memo, type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type Moment, weekdayOf } from '../../domain/timetable/dates';
import {
  busyHours,
  layOutHeldInFront,
  shareWidth,
  visibleHours,
} from '../../domain/timetable/grid';
import type { Times } from '../../domain/timetable/timeText';
import type { GridDay } from '../../domain/timetable/week';
import { counted } from '../../domain/values/wording';
import { AppText } from '../UI/AppText';
import { DayColumn, type GridActions } from './DayColumn';
import { DayHeadings } from './DayHeadings';
import {
  END_MARGIN,
  GUTTER,
  heightOf,
  heightToShow,
  LANE_WIDTH,
  MIN_BLOCK_MINUTES,
  RIGHT_MARGIN,
} from './geometry';
import { HourLines } from './HourLines';
import { NowLine } from './NowLine';
import { useFittedHours } from './useFittedHours';

interface Props extends GridActions {
  days: readonly GridDay[];
  width: number;
  use24Hour: boolean;
  /** Marks today and the present minute. */
  now?: Moment;
  /** Times to bring into sight. The grid scrolls whenever this is a new object. */
  reveal?: Times;
  /** Inside a scrolling page, it is as tall as its busy hours. */
  isInline?: boolean;
}

function layOutWeek(days: readonly GridDay[], width: number) {
  const occurrences = days.flatMap((day) => day.occurrences);
  const range = visibleHours(occurrences);
  const blocksByDay = days.map((day) =>
    layOutHeldInFront(day.occurrences, MIN_BLOCK_MINUTES, range),
  );
  const widths = shareWidth(
    blocksByDay.map((blocks) =>
      Math.max(1, ...blocks.map(({ item, lanes }) => (item.isHeld ? lanes : 1))),
    ),
    width - GUTTER - RIGHT_MARGIN,
    LANE_WIDTH,
  );
  const columns = days.map((day, index) => ({
    day,
    blocks: blocksByDay[index] ?? [],
    left: widths.slice(0, index).reduce((sum, before) => sum + before, GUTTER),
    width: widths[index] ?? 0,
  }));
  const undrawn = occurrences.length - blocksByDay.flat().length;
  const held = occurrences.filter(({ isHeld }) => isHeld);
  return { range, busy: busyHours(held.length > 0 ? held : occurrences), columns, undrawn };
}

/** Draws the days that it is given, in the height that its parent leaves. It knows no store or route. */
export const WeekGrid = memo(function WeekGrid({
  days,
  width,
  use24Hour,
  now,
  reveal,
  isInline,
  ...actions
}: Props): ReactNode {
  const { range, busy, columns, undrawn } = useMemo(() => layOutWeek(days, width), [days, width]);
  const inlineHeight = isInline ? heightToShow(busy) : undefined;
  const { hourHeight, scrollProps } = useFittedHours(range, busy, reveal, inlineHeight);
  const today = columns.find(({ day }) => day.date === now?.date);
  const yOf = (minutes: number): number => heightOf(minutes - range.startMinutes, hourHeight);

  return (
    <>
      {undrawn > 0 && (
        <AppText kind="small" ink="caution" centered>
          {`No space for ${counted(undrawn, 'more class', 'more classes')}. Each is listed in its course.`}
        </AppText>
      )}
      <DayHeadings columns={columns} today={now?.date} />
      <ScrollView
        testID="week-grid"
        tabIndex={0}
        nestedScrollEnabled
        style={isInline ? { height: inlineHeight, flexGrow: 0 } : styles.port}
        {...scrollProps}
      >
        <View testID="grid-hours" style={[styles.hours, { height: yOf(range.endMinutes) }]}>
          <HourLines {...range} hourHeight={hourHeight} use24Hour={use24Hour} />
          {now && today && now.minutes >= range.startMinutes && now.minutes <= range.endMinutes && (
            <NowLine top={yOf(now.minutes)} left={today.left} width={today.width} />
          )}
          {columns.map((column) => (
            <DayColumn
              key={weekdayOf(column.day.date)}
              {...column}
              {...actions}
              isToday={column === today}
              range={range}
              hourHeight={hourHeight}
              use24Hour={use24Hour}
            />
          ))}
        </View>
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({ port: { flex: 1 }, hours: { marginVertical: END_MARGIN } });
