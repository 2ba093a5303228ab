import { memo, type ReactNode } from 'react';
import { Card, Section } from '../../../components/UI/Card';
import { oneOffsAfter } from '../../../domain/timetable/acrossSemesters';
import { daysToGoText } from '../../../domain/timetable/agenda';
import { timeText, weekdayAndDayText } from '../../../domain/timetable/timeText';
import { useDoc } from '../../../hooks/useDoc';
import { useIs24Hour, useToday } from '../../../state/clock';
import { BriefRow } from './BriefRow';

/** Enough for a full load's finals. */
const MAX_ROWS = 6;

/** `after` is the last date whose classes are already on the screen. */
export const ComingUp = memo(function ComingUp({ after }: { after: string }): ReactNode {
  const today = useToday();
  const use24Hour = useIs24Hour();
  const oneOffs = oneOffsAfter(useDoc(), after, MAX_ROWS);
  if (oneOffs.length === 0) return null;
  return (
    <Section title="Coming up" icon="flag-outline">
      <Card testID="coming-up">
        {oneOffs.map((meeting) => (
          <BriefRow
            key={meeting.id}
            meeting={meeting}
            status={daysToGoText(today, meeting.date)}
            details={[weekdayAndDayText(meeting.date), timeText(meeting.startMinutes, use24Hour)]}
          />
        ))}
      </Card>
    </Section>
  );
});
