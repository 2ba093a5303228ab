import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Section } from '../../../components/UI/Card';
import { nextDayAfter } from '../../../domain/timetable/acrossSemesters';
import { daysToGoText } from '../../../domain/timetable/agenda';
import { daysBetween } from '../../../domain/timetable/dates';
import { weekdayAndDayText } from '../../../domain/timetable/timeText';
import { useDoc } from '../../../hooks/useDoc';
import { useToday } from '../../../state/clock';
import { MeetingRow } from './MeetingRow';

/** These rows are all drawn at once, unlike today's. */
const MAX_ROWS = 12;

/** It reads the date alone, so the minute's tick doesn't draw it again. */
export const NextDay = memo(function NextDay(): ReactNode {
  const today = useToday();
  const meetings = nextDayAfter(useDoc(), today);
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
});
