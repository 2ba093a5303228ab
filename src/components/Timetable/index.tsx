import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/metrics';
import { shiftDate, startOfWeek } from '../../domain/timetable/dates';
import { timetableOf, type Timetable } from '../../domain/timetable/meetings';
import {
  daysOfWeek,
  nearestWeek,
  weekNotes,
  weekRange,
  weekShowing,
} from '../../domain/timetable/week';
import { MINUTES_PER_DAY } from '../../domain/values/valueSchemas';
import { useDoc } from '../../hooks/useDoc';
import { useLastSavedClass } from '../../state/classes';
import { useToday } from '../../state/clock';
import type { Semester } from '../../types/document';
import { AppText } from '../UI/AppText';
import { IconButton } from '../UI/Button';
import { WeekGrid } from './WeekGrid';
import { WeekStepper } from './WeekStepper';

const USUAL_FIRST_MINUTE = 8 * 60;

const firstMinuteOf = ({ entries }: Timetable): number =>
  entries.length > 0
    ? entries.reduce((first, { meeting }) => Math.min(first, meeting.startMinutes), MINUTES_PER_DAY)
    : USUAL_FIRST_MINUTE;

/** One dated week of a semester, with the way to its others. */
export function WeekTimetable({ semester }: { semester: Semester }): ReactNode {
  const { courses, meetings, settings } = useDoc();
  const { weekStart } = settings;
  const today = useToday();
  const timetable = useMemo(
    () => timetableOf({ courses, meetings }, semester),
    [courses, meetings, semester],
  );
  // Null while the grid follows today.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const homeWeek = nearestWeek(timetable, today, weekStart);
  const week = chosenDate ? nearestWeek(timetable, chosenDate, weekStart) : homeWeek;
  const choose = (chosen: string): void =>
    setChosenDate(chosen === homeWeek ? null : shiftDate(chosen, 3));

  const [scrollTarget, setScrollTarget] = useState(() => ({ minutes: firstMinuteOf(timetable) }));
  const saved = useLastSavedClass((state) => state.meetings);
  const [shownSaved, setShownSaved] = useState(saved);
  if (saved !== shownSaved) {
    setShownSaved(saved);
    const [first] = saved;
    if (first && timetable.entries.some(({ meeting }) => meeting.id === first.id)) {
      choose(weekShowing(timetable, saved, week, weekStart));
      setScrollTarget({ minutes: Math.max(firstMinuteOf(timetable), first.startMinutes - 120) });
    }
  }

  const days = useMemo(() => daysOfWeek(timetable, week), [timetable, week]);
  return (
    <>
      <WeekStepper
        week={week}
        homeWeek={homeWeek}
        homeLabel={homeWeek === startOfWeek(today, weekStart) ? 'This week' : 'Nearest week'}
        range={weekRange(timetable, weekStart)}
        notes={weekNotes(timetable, days)}
        onChoose={choose}
      />
      {timetable.entries.length === 0 && (
        <AppText kind="small" ink="accent" centered style={styles.hint}>
          Tap a free slot to add a class.
        </AppText>
      )}
      <WeekGrid semesterId={semester.id} days={days} scrollTarget={scrollTarget} />
    </>
  );
}

export function AddClassButton({ semesterId }: { semesterId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="add"
      label="Add class"
      onPress={() => navigation.navigate('ClassEditor', { semesterId })}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
