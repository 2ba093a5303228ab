import type { ReactNode } from 'react';
import { TabPage } from '../../components/Pages';
import { NoCurrentSemester } from '../../components/SemesterOffer';
import { Note } from '../../components/UI/Badge';
import { List } from '../../components/UI/List';
import { agendaAt, nextClassText, type Phase } from '../../domain/agenda';
import { durationText, longDayText, type Times } from '../../domain/timeText';
import { useDoc } from '../../hooks/useDoc';
import { useClock } from '../../state/clock';
import { ClassRow } from './components/ClassRow';
import { FreeDay } from './components/FreeDay';

export function Today(): ReactNode {
  const now = useClock();
  const agenda = agendaAt(useDoc(), now);
  const { semester, today } = agenda;
  const next = nextClassText(agenda, now.date, now.use24Hour);
  const nextStart = today.find(({ phase }) => phase === 'ahead')?.lesson.startMinutes;

  function statusOf({ startMinutes, endMinutes }: Times, phase: Phase): string | null {
    if (phase === 'over') return 'Finished';
    if (phase === 'on') return `Now · ${durationText(endMinutes - now.minutes)} left`;
    return startMinutes === nextStart
      ? `Starts in ${durationText(startMinutes - now.minutes)}`
      : null;
  }

  return (
    <TabPage title="Today" subtitle={longDayText(now.date)}>
      <List
        data={today}
        keyExtractor={({ lesson }) => lesson.id}
        renderItem={({ item: { lesson, phase } }) => (
          <ClassRow
            lesson={lesson}
            phase={phase}
            status={statusOf(lesson, phase)}
            use24Hour={now.use24Hour}
          />
        )}
        ListEmptyComponent={
          semester ? (
            <FreeDay semester={semester} date={now.date} next={next} />
          ) : (
            <NoCurrentSemester />
          )
        }
        ListFooterComponent={
          today.length > 0 && today.every(({ phase }) => phase === 'over') ? (
            <Note icon="checkmark-circle-outline">
              {['No more classes today', next].filter(Boolean).join('. ')}
            </Note>
          ) : null
        }
      />
    </TabPage>
  );
}
