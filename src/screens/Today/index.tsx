import type { ReactNode } from 'react';
import { TabPage } from '../../components/Pages';
import { NoCurrentSemester } from '../../components/SemesterOffer';
import { Note } from '../../components/UI/Badge';
import { Scroller } from '../../components/UI/Scroller';
import { agendaAt, nextClassText } from '../../domain/agenda';
import { durationText, longDayText } from '../../domain/timeText';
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

  return (
    <TabPage title="Today" subtitle={longDayText(now.date)}>
      <Scroller>
        {!semester && <NoCurrentSemester />}
        {semester && today.length === 0 && (
          <FreeDay semester={semester} date={now.date} next={next} />
        )}
        {today.map(({ lesson, phase }) => {
          const statuses = {
            over: 'Finished',
            on: `Now · ${durationText(lesson.endMinutes - now.minutes)} left`,
            ahead:
              lesson.startMinutes === nextStart
                ? `Starts in ${durationText(lesson.startMinutes - now.minutes)}`
                : null,
          };
          return (
            <ClassRow
              key={lesson.id}
              lesson={lesson}
              phase={phase}
              status={statuses[phase]}
              use24Hour={now.use24Hour}
            />
          );
        })}
        {today.length > 0 && today.every(({ phase }) => phase === 'over') && (
          <Note icon="checkmark-circle-outline">
            {['No more classes today', next].filter(Boolean).join('. ')}
          </Note>
        )}
      </Scroller>
    </TabPage>
  );
}
