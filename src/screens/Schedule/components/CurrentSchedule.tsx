import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { TabScreen } from '../../../components/ScreenKinds';
import { AddClassButton, WeekTimetable, type AddClass } from '../../../components/Timetable';
import type { Slot } from '../../../components/Timetable/DayColumn';
import { useShownWeek } from '../../../components/Timetable/useShownWeek';
import { overFromMinute, overText, timetableAfter } from '../../../domain/timetable/semesterEnd';
import { displayName } from '../../../domain/values/userText';
import { useDoc } from '../../../hooks/useDoc';
import { useClock, useToday } from '../../../state/clock';
import { ask } from '../../../state/dialog';
import type { Semester } from '../../../types/document';
import type { ClassStart } from '../../../types/routes';
import { SemesterOver } from './SemesterOver';

export function CurrentSchedule({ semester }: { semester: Semester }): ReactNode {
  const navigation = useNavigation();
  const doc = useDoc();
  const today = useToday();
  const shown = useShownWeek(semester);
  const overFrom = useMemo(() => overFromMinute(shown.timetable, today), [shown.timetable, today]);
  const isOver = useClock(({ minutes }) => overFrom !== null && minutes >= overFrom);

  const openEditor = ({ id }: Semester, start?: ClassStart): void =>
    navigation.navigate('ClassEditor', { semesterId: id, ...start });

  async function askWhichSemester(slot?: Slot): Promise<void> {
    const next = timetableAfter(doc, semester, today)?.semester;
    const answer = await ask({
      title: overText(semester, today),
      message: 'Which semester is this class in?',
      confirm: next ? `Add to ${displayName(next.name)}` : 'Start next semester',
      other: `Add to ${displayName(semester.name)}`,
    });
    if (answer === 'cancel') return;
    if (answer === 'other') openEditor(semester, slot);
    // The slot's date is in the semester that is over, so only its day and time carry across.
    else if (next)
      openEditor(next, slot && { weekday: slot.weekday, startMinutes: slot.startMinutes });
    else navigation.navigate('SemesterEditor', { forTimetable: true });
  }

  const addClass: AddClass = (slot) =>
    isOver ? void askWhichSemester(slot) : openEditor(semester, slot);

  return (
    <TabScreen
      title="Schedule"
      subtitle={shown.title}
      action={<AddClassButton onAddClass={addClass} />}
    >
      {isOver && <SemesterOver semester={semester} />}
      <WeekTimetable shown={shown} onAddClass={addClass} />
    </TabScreen>
  );
}
