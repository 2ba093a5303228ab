import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ScreenKinds';
import { NoCurrentSemester } from '../../components/SemesterOffer';
import { AddClassButton, WeekTimetable } from '../../components/Timetable';
import { Scroller } from '../../components/UI/Scroller';
import { currentSemester } from '../../domain/document/lookups';
import { displayName } from '../../domain/values/userText';
import { useDoc } from '../../hooks/useDoc';
import { useToday } from '../../state/clock';

export function Schedule(): ReactNode {
  const semester = currentSemester(useDoc(), useToday());
  if (!semester) {
    return (
      <TabScreen title="Schedule" subtitle="Your week at a glance">
        <Scroller>
          <NoCurrentSemester />
        </Scroller>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Schedule"
      subtitle={displayName(semester.name)}
      action={<AddClassButton semesterId={semester.id} />}
    >
      <WeekTimetable key={semester.id} semester={semester} />
    </TabScreen>
  );
}
