import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ScreenKinds';
import { NoCurrentSemester } from '../../components/SemesterOffer';
import { Scroller } from '../../components/UI/Scroller';
import { currentSemester } from '../../domain/document/lookups';
import { useDoc } from '../../hooks/useDoc';
import { useToday } from '../../state/clock';
import { CurrentSchedule } from './components/CurrentSchedule';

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
  return <CurrentSchedule key={semester.id} semester={semester} />;
}
