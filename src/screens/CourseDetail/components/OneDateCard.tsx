import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ColorBar } from '../../../components/ColorBar';
import { AppText } from '../../../components/UI/AppText';
import { Note } from '../../../components/UI/Badge';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Column, Row } from '../../../components/UI/Stack';
import { isOneOff } from '../../../domain/document/courseMeetings';
import { dayOffName } from '../../../domain/timetable/agenda';
import { movedTo, originOf } from '../../../domain/timetable/classMove';
import { includesDate } from '../../../domain/timetable/dates';
import { isDateOff } from '../../../domain/timetable/datesOff';
import { dayOffOn, isDue } from '../../../domain/timetable/held';
import { locationOf } from '../../../domain/timetable/meetings';
import { longDayText, rangeText, weekdayAndDayText } from '../../../domain/timetable/timeText';
import { byId } from '../../../domain/values/lists';
import { displayText } from '../../../domain/values/userText';
import { cancelDate, restoreDate } from '../../../state/classes';
import { useIs24Hour } from '../../../state/clock';
import type { Course, Doc, Semester } from '../../../types/document';

interface Props {
  doc: Doc;
  course: Course;
  semester: Semester;
  meetingId: string;
  date: string;
}

/** The one class that was tapped. Once it is moved, the card follows it. */
export function OneDateCard({ doc, course, semester, ...tapped }: Props): ReactNode {
  const navigation = useNavigation();
  const use24Hour = useIs24Hour();
  const tappedMeeting = byId(doc.meetings, tapped.meetingId);
  if (tappedMeeting?.courseId !== course.id) return null;
  const meeting = movedTo(doc, tappedMeeting, tapped.date) ?? tappedMeeting;
  const date = (isOneOff(meeting) && meeting.from) || tapped.date;
  if (!isDue(meeting, date) || !(isOneOff(meeting) || includesDate(semester, date))) return null;

  const isCancelled = isDateOff(meeting.skipped, date);
  const dayOff = !isOneOff(meeting) && dayOffOn(semester, date);
  const origin = originOf(doc, meeting);
  const { movedFrom } = meeting;
  return (
    <Card testID="one-date">
      <Row gap="md">
        <ColorBar color={course.color} />
        <Column grow gap="xs">
          <AppText kind="strong">
            {[displayText(meeting.label), longDayText(date)].filter(Boolean).join(' · ')}
          </AppText>
          <AppText kind="small" ink="muted">
            {[rangeText(meeting, use24Hour), locationOf(meeting, course)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          {movedFrom && (
            <Note icon="arrow-redo-outline">{`Moved from ${weekdayAndDayText(movedFrom)}`}</Note>
          )}
          {isCancelled && (
            <Note icon="close-circle-outline" ink="caution">
              Cancelled
            </Note>
          )}
          {dayOff && (
            <Note icon="cafe-outline" ink="caution">{`Not held: ${dayOffName(dayOff)}`}</Note>
          )}
        </Column>
      </Row>
      <Row wrap>
        <Button
          inRow
          look="plain"
          label="Move this one"
          onPress={() => navigation.navigate('ClassMove', { meetingId: meeting.id, date })}
        />
        {isCancelled && (
          <Button
            inRow
            look="plain"
            label="Restore this one"
            onPress={() => restoreDate(meeting.id, date)}
          />
        )}
        {!isCancelled && !dayOff && (
          <Button
            inRow
            look="plain"
            label="Cancel this one"
            onPress={() => cancelDate(meeting.id, date)}
          />
        )}
        {origin && movedFrom && (
          <Button
            inRow
            look="plain"
            label="Move it back"
            onPress={() => restoreDate(origin.id, movedFrom)}
          />
        )}
      </Row>
    </Card>
  );
}
