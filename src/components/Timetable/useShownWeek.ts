import { useMemo, useState } from 'react';
import { shiftDate } from '../../domain/timetable/dates';
import { type Timetable, timetableOf } from '../../domain/timetable/meetings';
import type { Times } from '../../domain/timetable/timeText';
import { nearestWeek, weekShowing, weekTitle } from '../../domain/timetable/week';
import { useDoc } from '../../hooks/useDoc';
import { useLastSavedClass } from '../../state/classes';
import { useToday } from '../../state/clock';
import type { Semester, Settings } from '../../types/document';

export interface ShownWeek {
  timetable: Timetable;
  week: string;
  weekStart: Settings['weekStart'];
  /** The week of today, or the nearest to it. */
  homeWeek: string;
  title: string;
  /** The times of the class that was last saved. */
  reveal: Times | undefined;
  choose: (week: string) => void;
}

/** The week of a semester that is on show: today's, one stepped to, or that of a class just saved. */
export function useShownWeek(semester: Semester): ShownWeek {
  const { courses, meetings, settings } = useDoc();
  const { weekStart } = settings;
  const timetable = useMemo(
    () => timetableOf({ courses, meetings }, semester),
    [courses, meetings, semester],
  );
  // Null while the grid follows today.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const homeWeek = nearestWeek(timetable, useToday(), weekStart);
  const week = chosenDate ? nearestWeek(timetable, chosenDate, weekStart) : homeWeek;
  const [reveal, setReveal] = useState<Times>();
  function choose(chosen: string): void {
    setChosenDate(chosen === homeWeek ? null : shiftDate(chosen, 3));
    setReveal(undefined);
  }

  const saved = useLastSavedClass((state) => state.meetings);
  const [shownSaved, setShownSaved] = useState(saved);
  if (saved !== shownSaved) {
    setShownSaved(saved);
    const [first] = saved;
    if (first && timetable.entries.some(({ meeting }) => meeting.id === first.id)) {
      choose(weekShowing(timetable, saved, week, weekStart));
      setReveal(first);
    }
  }

  const title = weekTitle(semester, week, weekStart);
  return { timetable, week, weekStart, homeWeek, title, reveal, choose };
}
