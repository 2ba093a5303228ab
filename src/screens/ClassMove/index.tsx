import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { DateField, TimeField } from '../../components/DateTimeFields';
import { OverlapNote } from '../../components/OverlapNote';
import { EditorScreen, MissingRecord } from '../../components/ScreenKinds';
import { Warning } from '../../components/UI/Badge';
import { Field, useInputStyles } from '../../components/UI/Field';
import { movedMeeting, startMoveDraft, withClassMoved } from '../../domain/timetable/classMove';
import { dateWarning, lengthWarning } from '../../domain/timetable/classSlips';
import { timesOverlap } from '../../domain/timetable/held';
import { heldOn, nameWithLabel, timetableOf } from '../../domain/timetable/meetings';
import { rangeText, weekdayAndDayText } from '../../domain/timetable/timeText';
import { byId } from '../../domain/values/lists';
import { displayName, displayText } from '../../domain/values/userText';
import { dateExists, MINUTES_PER_DAY } from '../../domain/values/valueSchemas';
import { listText } from '../../domain/values/wording';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { moveClass } from '../../state/classes';
import { useIs24Hour } from '../../state/clock';
import type { Course, Doc, Meeting, Semester } from '../../types/document';
import type { RouteProps } from '../../types/routes';
import { newId } from '../../utils/newId';

interface Props {
  doc: Doc;
  meeting: Meeting;
  course: Course;
  semester: Semester;
  date: string;
}

function MoveForm({ doc, meeting, course, semester, date }: Props): ReactNode {
  const input = useInputStyles();
  const use24Hour = useIs24Hour();
  const [id] = useState(newId);
  const form = useForm(startMoveDraft(meeting, date), (edited) =>
    movedMeeting(meeting, date, edited, id),
  );
  const finish = useLeaveGuard(form.changed);
  const { draft, errors } = form;
  const [isEndSet, setIsEndSet] = useState(false);

  const moved = movedMeeting(meeting, date, draft, id);
  const clashes = moved.ok
    ? heldOn(
        timetableOf(withClassMoved(doc, meeting, date, moved.value), semester),
        draft.date,
      ).filter((other) => other.id !== moved.value.id && timesOverlap(other, draft))
    : [];

  const warnings = moved.ok ? [dateWarning(moved.value, semester), lengthWarning(moved.value)] : [];

  function setStart(startMinutes: number): void {
    const endMinutes = Math.min(
      startMinutes + meeting.endMinutes - meeting.startMinutes,
      MINUTES_PER_DAY,
    );
    form.set(isEndSet ? { startMinutes } : { startMinutes, endMinutes });
  }

  function setEnd(end: number): void {
    setIsEndSet(true);
    form.set({ endMinutes: end === 0 ? MINUTES_PER_DAY : end });
  }

  const save = (): void =>
    finish(() => {
      const checked = form.submit();
      return checked !== null && (!form.changed || moveClass(meeting, date, checked));
    });

  return (
    <EditorScreen
      title="Move this one"
      subtitle={`${displayName(course.code)} of ${weekdayAndDayText(date)}`}
      failedSubmits={form.failedSubmits}
      onSave={save}
    >
      <View style={input.pair}>
        <DateField
          label="Date"
          value={draft.date}
          error={errors.date}
          onChange={form.setter('date')}
        />
      </View>
      <View style={input.pair}>
        <TimeField
          label="Start"
          value={draft.startMinutes}
          error={errors.startMinutes}
          onChange={setStart}
        />
        <TimeField
          label="End"
          value={draft.endMinutes}
          error={errors.endMinutes}
          onChange={setEnd}
        />
      </View>
      {warnings.map((warning) => warning && <Warning key={warning}>{warning}</Warning>)}
      {clashes.length > 0 && (
        <OverlapNote
          other={listText(
            clashes.map((other) => `${nameWithLabel(other)}, ${rangeText(other, use24Hour)}`),
          )}
        />
      )}
      <Field
        {...form.text('location')}
        label="Location"
        placeholder={displayText(course.location) || 'Optional'}
      />
    </EditorScreen>
  );
}

export function ClassMove({ route: { params } }: RouteProps<'ClassMove'>): ReactNode {
  const doc = useDoc();
  const meeting = byId(doc.meetings, params.meetingId);
  const course = byId(doc.courses, meeting?.courseId);
  const semester = byId(doc.semesters, course?.semesterId);
  return meeting && course && semester && dateExists(params.date) ? (
    <MoveForm doc={doc} meeting={meeting} course={course} semester={semester} date={params.date} />
  ) : (
    <MissingRecord />
  );
}
