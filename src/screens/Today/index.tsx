import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ScreenKinds';
import { NoCurrentSemester } from '../../components/SemesterOffer';
import { Note } from '../../components/UI/Badge';
import { Button } from '../../components/UI/Button';
import { List } from '../../components/UI/List';
import { agendaAt, nextClassText, type Phase } from '../../domain/timetable/agenda';
import { includesDate } from '../../domain/timetable/dates';
import { dayOffOn } from '../../domain/timetable/held';
import { durationText, longDayText, type Times } from '../../domain/timetable/timeText';
import { idOf } from '../../domain/values/lists';
import { useDoc } from '../../hooks/useDoc';
import { useClock } from '../../state/clock';
import { takeTodayOff } from '../../state/semesters';
import { FreeDay } from './components/FreeDay';
import { MeetingRow } from './components/MeetingRow';

export function Today(): ReactNode {
  const now = useClock();
  const agenda = agendaAt(useDoc(), now);
  const { semester, today } = agenda;
  const next = nextClassText(agenda, now.date, now.use24Hour);
  const nextStart = today.find(({ phase }) => phase === 'ahead')?.startMinutes;
  const currentOrNext = today.find(({ phase }) => phase !== 'over');
  const canTakeDayOff =
    semester && currentOrNext && includesDate(semester, now.date) && !dayOffOn(semester, now.date);

  function statusOf({ startMinutes, endMinutes }: Times, phase: Phase): string | null {
    if (phase === 'over') return 'Finished';
    if (phase === 'on') return `Now · ${durationText(endMinutes - now.minutes)} left`;
    return startMinutes === nextStart
      ? `Starts in ${durationText(startMinutes - now.minutes)}`
      : null;
  }

  return (
    <TabScreen title="Today" subtitle={longDayText(now.date)}>
      <List
        items={today}
        keyOf={idOf}
        itemToShow={currentOrNext}
        renderRow={({ phase, ...meeting }) => (
          <MeetingRow
            meeting={meeting}
            phase={phase}
            status={statusOf(meeting, phase)}
            use24Hour={now.use24Hour}
          />
        )}
        header={
          today.length > 0 ? null : semester ? (
            <FreeDay semester={semester} date={now.date} reason={agenda.reason} next={next} />
          ) : (
            <NoCurrentSemester />
          )
        }
        footer={
          <>
            {today.length > 0 && !currentOrNext && (
              <Note icon="checkmark-circle-outline">
                {['No more classes today', next].filter(Boolean).join('. ')}
              </Note>
            )}
            {canTakeDayOff && (
              <Button
                look="cancel"
                icon="cafe-outline"
                label="Make today a day off"
                onPress={takeTodayOff}
              />
            )}
          </>
        }
      />
    </TabScreen>
  );
}
