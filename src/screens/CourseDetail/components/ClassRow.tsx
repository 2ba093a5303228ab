import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { OverlapNote } from '../../../components/OverlapNote';
import { AppText } from '../../../components/UI/AppText';
import { Note } from '../../../components/UI/Badge';
import { BadgeButton } from '../../../components/UI/BadgeButton';
import { Card } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { Tap } from '../../../components/UI/Tap';
import { space, TOUCH } from '../../../constants/metrics';
import { isOneOff } from '../../../domain/document/courseMeetings';
import { clashesWith } from '../../../domain/timetable/classEdit';
import {
  cancellableDates,
  cancelledDates,
  classDaysText,
  classWithMeeting,
  type CourseClass,
  repeatText,
} from '../../../domain/timetable/classes';
import { locationOf, type Timetable } from '../../../domain/timetable/meetings';
import { rangeText, shortDayText, weekdayAndDayText } from '../../../domain/timetable/timeText';
import { idOf } from '../../../domain/values/lists';
import { displayName, displayText } from '../../../domain/values/userText';
import { listText } from '../../../domain/values/wording';
import { useDoc } from '../../../hooks/useDoc';
import { cancelDate, restoreDate } from '../../../state/classes';
import { useIs24Hour, useToday } from '../../../state/clock';
import { ask } from '../../../state/dialog';
import type { Course, Semester } from '../../../types/document';

/** Follows the document, so that each tap shows at once. */
function ClassDates({ meetingId, semester }: { meetingId: string; semester: Semester }): ReactNode {
  const courseClass = classWithMeeting(useDoc(), meetingId);
  const today = useToday();
  // A past date that is restored stays on the list for as long as the list is open.
  const [dates] = useState(() =>
    courseClass ? cancellableDates(courseClass, semester, today) : [],
  );
  const cancelled = new Set(courseClass && cancelledDates(courseClass, semester));
  if (dates.length === 0) return <AppText centered>This class has no dates left.</AppText>;
  return (
    <Chips
      multiple
      label="Tap a date to cancel it, or to restore it"
      options={dates.map((date) => ({
        value: date,
        label: weekdayAndDayText(date),
        isStruck: cancelled.has(date),
        spoken: `Cancel ${weekdayAndDayText(date)}`,
      }))}
      chosen={dates.filter((date) => cancelled.has(date))}
      onPress={(date) => (cancelled.has(date) ? restoreDate : cancelDate)(meetingId, date)}
    />
  );
}

interface Props {
  courseClass: CourseClass;
  course: Course;
  timetable: Timetable;
}

export function ClassRow({ courseClass, course, timetable }: Props): ReactNode {
  const navigation = useNavigation();
  const use24Hour = useIs24Hour();
  const { semester } = timetable;
  const [first] = courseClass;
  const days = classDaysText(courseClass);
  const name = [displayText(first.label), days].filter(Boolean).join(' · ');
  const doc = useDoc();
  const today = useToday();
  const datesOff = cancelledDates(courseClass, semester);
  const movedDates = new Set(
    doc.meetings.filter(({ courseId }) => courseId === course.id).map(({ movedFrom }) => movedFrom),
  );
  const cancelled = datesOff.filter((date) => !movedDates.has(date));
  const chosenDates = courseClass.flatMap(({ onlyOn = [] }) => onlyOn).sort();
  const clashes =
    course.exclusion !== 'withdrawn' &&
    clashesWith(timetable, courseClass, courseClass.map(idOf), today).length > 0;

  const openDates = (): void =>
    void ask({
      title: `${displayName(course.code)} · ${name}`,
      body: () => <ClassDates meetingId={first.id} semester={semester} />,
      confirm: 'Done',
      cancel: null,
    });

  return (
    <Card style={styles.card}>
      <Tap
        testID={`class-row-${first.id}`}
        accessibilityHint="Edits this class"
        onPress={() =>
          navigation.navigate('ClassEditor', { semesterId: semester.id, meetingId: first.id })
        }
        style={styles.open}
      >
        <AppText kind="strong">{name}</AppText>
        <AppText kind="small" ink="muted">
          {[rangeText(first, use24Hour), locationOf(first, course)].filter(Boolean).join(' · ')}
        </AppText>
        {!isOneOff(first) && (first.from ?? first.until) && (
          <Note icon="repeat">{repeatText(first)}</Note>
        )}
        {chosenDates.length > 0 && (
          <Note icon="repeat">{`Only ${listText(chosenDates, shortDayText)}`}</Note>
        )}
        {first.movedFrom && (
          <Note icon="swap-horizontal">{`Moved from ${weekdayAndDayText(first.movedFrom)}`}</Note>
        )}
        {cancelled.length > 0 && (
          <Note icon="close-circle-outline">{`Cancelled: ${listText(cancelled, shortDayText)}`}</Note>
        )}
        {clashes && <OverlapNote />}
      </Tap>
      {(!isOneOff(first) || datesOff.length > 0) && (
        <BadgeButton
          text={null}
          blankText={'Cancel\na date'}
          tone="accent"
          spoken={`Cancel or restore a date: ${name}`}
          onPress={openDates}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  open: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 176,
    minHeight: TOUCH,
    justifyContent: 'center',
    gap: space.xs,
  },
});
