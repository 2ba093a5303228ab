import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Section } from '../../../components/UI/Card';
import { daysToGoText } from '../../../domain/timetable/agenda';
import { daysBetween } from '../../../domain/timetable/dates';
import type { Occurrence } from '../../../domain/timetable/meetings';
import { weekdayAndDayText } from '../../../domain/timetable/timeText';
import { useToday } from '../../../state/clock';
import { MeetingRow } from './MeetingRow';

/** These rows are all drawn at once, unlike today's. */
const MAX_ROWS = 12;

export function NextDay({ meetings }: { meetings: readonly Occurrence[] }): ReactNode {
  const today = useToday();
  const date = meetings[0]?.date;
  if (!date) return null;
  const isTomorrow = daysBetween(today, date) === 1;
  return (
    <View testID="next-day">
      <Section
        title={
          isTomorrow ? 'Tomorrow' : `${weekdayAndDayText(date)} · ${daysToGoText(today, date)}`
        }
        icon={isTomorrow ? 'moon-outline' : 'calendar-outline'}
      >
        {meetings.slice(0, MAX_ROWS).map((meeting) => (
          <MeetingRow key={meeting.id} meeting={meeting} />
        ))}
        {meetings.length > MAX_ROWS && (
          <AppText
            kind="small"
            ink="muted"
            centered
          >{`+${meetings.length - MAX_ROWS} more`}</AppText>
        )}
      </Section>
    </View>
  );
}
