import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CategoryChips } from '../../components/CategoryChips';
import { CodeAndCredits } from '../../components/CodeAndCredits';
import { TimeField } from '../../components/DateTimeFields';
import { OverlapNote } from '../../components/OverlapNote';
import { EditorScreen, MissingRecord } from '../../components/ScreenKinds';
import { DeleteButton } from '../../components/UI/Button';
import { Chips } from '../../components/UI/Chips';
import { Field, useInputStyles } from '../../components/UI/Field';
import { byId } from '../../domain/document/lookups';
import { displayName, displayText } from '../../domain/document/userText';
import { MINUTES_PER_DAY } from '../../domain/document/valueSchemas';
import { weekOrder } from '../../domain/timetable/dates';
import {
  clashesWith,
  endOf,
  meetingEdit,
  NEW_COURSE,
  startMeetingDraft,
} from '../../domain/timetable/meetingDraft';
import { attendedCourses } from '../../domain/timetable/meetings';
import { DAY_NAMES, rangeText, shortDayName } from '../../domain/timetable/timeText';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { deleteClass, saveClass } from '../../state/classes';
import { useIs24Hour } from '../../state/clock';
import type { Doc, Weekday } from '../../types/document';
import type { RouteProps, StackRoutes } from '../../types/routes';
import { newId } from '../../utils/newId';

/** A course beyond these is reached by typing its code, and a clash beyond these is counted. */
const MAX_COURSE_CHIPS = 30;
const MAX_NAMED_CLASHES = 4;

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
    set({
      weekdays: draft.weekdays.includes(day)
        ? draft.weekdays.filter((other) => other !== day)
        : days.filter((other) => other === day || draft.weekdays.includes(other)),
    });

  const save = (): void =>
    finish(() => {
      const edit = form.submit();
      return edit !== null && saveClass(edit);
    });

  return (
    <EditorScreen
      title={meetingId ? 'Edit class' : 'New class'}
      subtitle={displayText(asksForCourse ? byId(doc.semesters, semesterId)?.name : course?.code)}
      failedSubmits={form.failedSubmits}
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
        <>
          <CodeAndCredits code={form.text('code')} credits={form.text('credits')} autoFocus />
          <CategoryChips category={draft.category} onChoose={setter('category')} />
        </>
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
      {clashes.slice(0, MAX_NAMED_CLASHES).map((meeting) => (
        <OverlapNote
          key={meeting.id}
          other={`${meeting.code} on ${DAY_NAMES[meeting.weekday]}, ${rangeText(meeting, use24Hour)}`}
        />
      ))}
      {clashes.length > MAX_NAMED_CLASHES && (
        <OverlapNote other={`${clashes.length - MAX_NAMED_CLASHES} more`} />
      )}
      <Field
        {...form.text('location')}
        label="Location"
        placeholder="Optional"
        hint={courseLocation ? `Leave empty for ${courseLocation}.` : undefined}
      />
      {meetingId && <DeleteButton label="Delete class" onPress={() => deleteClass(meetingId)} />}
    </EditorScreen>
  );
}

export function MeetingEditor({ route: { params } }: RouteProps<'MeetingEditor'>): ReactNode {
  const doc = useDoc();
  const exists =
    byId(doc.semesters, params.semesterId) &&
    (!params.courseId || byId(doc.courses, params.courseId)) &&
    (!params.meetingId || byId(doc.meetings, params.meetingId));
  return exists ? <MeetingForm doc={doc} params={params} /> : <MissingRecord />;
}
