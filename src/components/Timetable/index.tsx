import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_WIDTH, space } from '../../constants/metrics';
import { startOfWeek } from '../../domain/timetable/dates';
import type { Occurrence } from '../../domain/timetable/meetings';
import { daysOfWeek, weekNotes, weekRange } from '../../domain/timetable/week';
import { useClock, useToday } from '../../state/clock';
import { ImportTimetableButton } from '../ImportTimetableButton';
import { AppText } from '../UI/AppText';
import { IconButton } from '../UI/Button';
import { Column } from '../UI/Stack';
import type { Slot } from './DayColumn';
import type { ShownWeek } from './useShownWeek';
import { WeekGrid } from './WeekGrid';
import { WeekStepper } from './WeekStepper';

export type AddClass = (slot?: Slot) => void;

/** Apart from the stepper, so that a new minute redraws little but the now-line. */
function LiveGrid(
  props: Pick<ComponentProps<typeof WeekGrid>, 'days' | 'reveal' | 'onPressSlot'>,
): ReactNode {
  const navigation = useNavigation();
  const now = useClock();
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH);
  const openCourse = useCallback(
    ({ course, id, date }: Occurrence) =>
      navigation.navigate('CourseDetail', { courseId: course.id, meetingId: id, date }),
    [navigation],
  );
  return (
    <WeekGrid
      {...props}
      width={width}
      now={now}
      use24Hour={now.use24Hour}
      onPressBlock={openCourse}
    />
  );
}

/** One dated week of a semester, with the way to its others. */
export function WeekTimetable({
  shown,
  onAddClass,
}: {
  shown: ShownWeek;
  onAddClass: AddClass;
}): ReactNode {
  const { timetable, week, weekStart, homeWeek } = shown;
  const today = useToday();
  const days = useMemo(() => daysOfWeek(timetable, week), [timetable, week]);
  return (
    <>
      <WeekStepper
        week={week}
        homeWeek={homeWeek}
        homeLabel={homeWeek === startOfWeek(today, weekStart) ? 'This week' : 'Nearest week'}
        range={weekRange(timetable, weekStart)}
        notes={weekNotes(timetable, days)}
        onChoose={shown.choose}
      />
      {timetable.entries.length === 0 && (
        <Column style={styles.hint}>
          <ImportTimetableButton semesterId={timetable.semester.id} />
          <AppText kind="small" ink="muted" centered>
            Or tap a free slot to add a class.
          </AppText>
        </Column>
      )}
      <LiveGrid days={days} reveal={shown.reveal} onPressSlot={onAddClass} />
    </>
  );
}

export function AddClassButton({ onAddClass }: { onAddClass: AddClass }): ReactNode {
  return <IconButton icon="add" label="Add class" onPress={() => onAddClass()} />;
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
