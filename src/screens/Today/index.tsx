import type { ReactNode } from 'react';
import { TabScreen } from '../../components/ScreenKinds';
import { NoCurrentSemester, SemesterOffer } from '../../components/SemesterOffer';
import { Note } from '../../components/UI/Badge';
import { Button } from '../../components/UI/Button';
import { List } from '../../components/UI/List';
import { agendaAt, cardsOf, nextClassText, type Phase } from '../../domain/timetable/agenda';
import { includesDate } from '../../domain/timetable/dates';
import { dayOffOn } from '../../domain/timetable/held';
import { durationText, longDayText, type Times } from '../../domain/timetable/timeText';
import { useDoc } from '../../hooks/useDoc';
import { useClock } from '../../state/clock';
import { takeTodayOff } from '../../state/semesters';
import { ComingUp } from './components/ComingUp';
import { FinishedClasses } from './components/FinishedClasses';
import { NextDay } from './components/NextDay';
import { FreeDay } from './components/FreeDay';
import { MeetingRow } from './components/MeetingRow';

export function Today(): ReactNode {
  const now = useClock();
  const agenda = agendaAt(useDoc(), now);
  const { semester, today } = agenda;
  const next = nextClassText(agenda, now.date, now.use24Hour);
  const nextStart = today.find(({ phase }) => phase === 'ahead')?.startMinutes;
  const currentOrNext = today.find(({ phase }) => phase !== 'over');
  const cards = cardsOf(today);
  const nextDate = currentOrNext ? undefined : agenda.nextDay[0]?.date;
  const canTakeDayOff =
    semester && currentOrNext && includesDate(semester, now.date) && !dayOffOn(semester, now.date);

  function statusOf({ startMinutes, endMinutes }: Times, phase: Phase): string | null {
    if (phase === 'on') return `Now · ${durationText(endMinutes - now.minutes)} left`;
    return startMinutes === nextStart
      ? `Starts in ${durationText(startMinutes - now.minutes)}`
      : null;
  }

  return (
    <TabScreen title="Today" subtitle={longDayText(now.date)}>
      <List
        // A new day starts at the top.
        key={now.date}
        items={cards}
        keyOf={([first]) => first.id}
        itemToShow={cards.find(([first]) => first === currentOrNext)}
        renderRow={(card) => {
          const [meeting] = card;
          return meeting.phase === 'over' ? (
            <FinishedClasses meetings={card} />
          ) : (
            <MeetingRow
              testID={`today-row-${meeting.id}`}
              meeting={meeting}
              isOn={meeting.phase === 'on'}
              status={statusOf(meeting, meeting.phase)}
            />
          );
        }}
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
              <>
                <Note icon="checkmark-circle-outline">No more classes today</Note>
                <SemesterOffer startLabel="Start the next semester" />
              </>
            )}
            {canTakeDayOff && (
              <Button
                look="cancel"
                icon="cafe-outline"
                label="Make today a day off"
                onPress={takeTodayOff}
              />
            )}
            {nextDate && <NextDay />}
            <ComingUp after={nextDate ?? now.date} />
          </>
        }
      />
    </TabScreen>
  );
}
