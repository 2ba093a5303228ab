import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CodeAndCredits } from '../../components/CodeAndCredits';
import { OverlapNote } from '../../components/OverlapNote';
import { EditorPage, Gone } from '../../components/Pages';
import { DeleteButton } from '../../components/UI/Button';
import { Chips } from '../../components/UI/Chips';
import { Field, useInputStyles } from '../../components/UI/Field';
import { TimeField } from '../../components/UI/WhenFields';
import { weekOrder } from '../../domain/calendar';
import { removeMeeting } from '../../domain/edits';
import { byId } from '../../domain/history';
import {
  clashesWith,
  endOf,
  meetingEdit,
  NEW_COURSE,
  startMeetingDraft,
} from '../../domain/meetingDraft';
import { attendedCourses } from '../../domain/timetable';
import { DAY_NAMES, rangeText, shortDayName } from '../../domain/timeText';
import { displayName, displayText } from '../../domain/userText';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { RouteProps, StackRoutes } from '../../navigation/routes';
import { useIs24Hour } from '../../state/clock';
import { agrees } from '../../state/dialog';
import { change, newId } from '../../state/record';
import { changeWithUndo } from '../../state/undo';
import { MINUTES_PER_DAY, type Doc, type Weekday } from '../../types/document';

/** A course beyond these is reached by typing its code, and a clash beyond these is counted. */
const MAX_COURSE_CHIPS = 30;
const MAX_NAMED_CLASHES = 4;

async function deleteMeeting(id: string): Promise<void> {
  const question = {
    title: 'Delete this class time?',
    message: 'The course and its other times stay.',
    confirm: 'Delete',
    destructive: true,
  };
  if (await agrees(question)) changeWithUndo((doc) => removeMeeting(doc, id), 'Class deleted');
}

function MeetingForm({
  doc,
  params,
}: {
  doc: Doc;
  params: StackRoutes['MeetingEditor'];
}): ReactNode {
  const { semesterId, meetingId } = params;
  const input = useInputStyles();
  const use24Hour = useIs24Hour();
  const form = useForm(startMeetingDraft(doc, semesterId, params), (draft) =>
    meetingEdit(doc, draft, newId),
  );
  const finish = useLeaveGuard(form.changed);
  const { draft, errors, set, setter } = form;

  const course = byId(doc.courses, draft.courseId ?? undefined);
  const courses = attendedCourses(doc, semesterId);
  const asksForCourse = !meetingId && !params.courseId;
  const days = weekOrder(doc.settings.weekStart);

  const clashes = clashesWith(doc, draft);
  const courseLocation = displayText(course?.location);

  const toggleDay = (day: Weekday): void =>
    set({ weekdays: days.filter((other) => draft.weekdays.includes(other) !== (other === day)) });

  const save = (): void =>
    finish(() => {
      const edit = form.submit();
      return edit !== null && change(edit);
    });

  return (
    <EditorPage
      title={meetingId ? 'Edit class' : 'New class'}
      subtitle={displayText(asksForCourse ? byId(doc.semesters, semesterId)?.name : course?.code)}
      refusals={form.refusals}
      onSave={save}
    >
      {asksForCourse && courses.length > 0 && (
        <Chips
          label="Course"
          error={errors.courseId}
          options={[
            ...courses
              .slice(0, MAX_COURSE_CHIPS)
              .map(({ id, code }) => ({ value: id, label: displayName(code) })),
            { value: NEW_COURSE, label: '+ New course', spoken: 'New course' },
          ]}
          chosen={draft.courseId === null ? [] : [draft.courseId]}
          onPress={setter('courseId')}
        />
      )}
      {draft.courseId === NEW_COURSE && (
        <CodeAndCredits code={form.text('code')} credits={form.text('credits')} autoFocus />
      )}
      <Chips
        multiple
        label="Days"
        error={errors.weekdays}
        options={days.map((value) => ({
          value,
          label: shortDayName(value),
          spoken: DAY_NAMES[value],
        }))}
        chosen={draft.weekdays}
        onPress={toggleDay}
      />
      <View style={input.pair}>
        <TimeField
          label="Start"
          value={draft.startMinutes}
          error={errors.startMinutes}
          onChange={setter('startMinutes')}
        />
        <TimeField
          label="End"
          value={endOf(draft)}
          error={errors.endMinutes}
          onChange={(end) => set({ endMinutes: end === 0 ? MINUTES_PER_DAY : end })}
        />
      </View>
      {clashes.slice(0, MAX_NAMED_CLASHES).map((lesson) => (
        <OverlapNote
          key={lesson.id}
          other={`${lesson.code} on ${DAY_NAMES[lesson.weekday]}, ${rangeText(lesson, use24Hour)}`}
        />
      ))}
      {clashes.length > MAX_NAMED_CLASHES && (
        <OverlapNote other={`${clashes.length - MAX_NAMED_CLASHES} more`} />
      )}
      <Field
        {...form.text('location')}
        label="Room"
        placeholder="Optional"
        hint={courseLocation ? `Leave empty for ${courseLocation}.` : undefined}
      />
      {meetingId && (
        <DeleteButton label="Delete class time" onPress={() => deleteMeeting(meetingId)} />
      )}
    </EditorPage>
  );
}

export function MeetingEditor({ route: { params } }: RouteProps<'MeetingEditor'>): ReactNode {
  const doc = useDoc();
  const exists =
    byId(doc.semesters, params.semesterId) &&
    (!params.courseId || byId(doc.courses, params.courseId)) &&
    (!params.meetingId || byId(doc.meetings, params.meetingId));
  return exists ? <MeetingForm doc={doc} params={params} /> : <Gone />;
}
