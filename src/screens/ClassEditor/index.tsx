import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { CategoryChips } from '../../components/CategoryChips';
import { DateField, TimeField } from '../../components/DateTimeFields';
import { ImportTimetableButton } from '../../components/ImportTimetableButton';
import { OverlapNote } from '../../components/OverlapNote';
import { EditorScreen, MissingRecord } from '../../components/ScreenKinds';
import { Note, Warning } from '../../components/UI/Badge';
import { DeleteButton } from '../../components/UI/Button';
import { Card } from '../../components/UI/Card';
import { Field, useInputStyles } from '../../components/UI/Field';
import { WeekdayChips } from '../../components/WeekdayChips';
import { usualLocation } from '../../domain/document/courseMeetings';
import { endOf, NEW_COURSE, startClassDraft } from '../../domain/timetable/classDraft';
import {
  type Clash,
  classEditFrom,
  previewClass,
  storedCourseOf,
} from '../../domain/timetable/classEdit';
import { idsWithClasses } from '../../domain/timetable/guessedDates';
import { DAY_NAMES, rangeText, weekdayAndDayText } from '../../domain/timetable/timeText';
import { byId } from '../../domain/values/lists';
import { displayName, displayText } from '../../domain/values/userText';
import { MINUTES_PER_DAY } from '../../domain/values/valueSchemas';
import { listText } from '../../domain/values/wording';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { deleteClass, saveClass } from '../../state/classes';
import { useIs24Hour, useToday } from '../../state/clock';
import type { Doc, Semester } from '../../types/document';
import type { ClassStart, RouteProps } from '../../types/routes';
import { newId } from '../../utils/newId';
import { CourseFields } from './components/CourseFields';
import { RepeatsRow } from './components/RepeatsRow';

const MAX_NAMED_CLASHES = 4;

function ClassFormScreen({
  doc,
  semester,
  start,
}: {
  doc: Doc;
  semester: Semester;
  start: ClassStart;
}): ReactNode {
  const input = useInputStyles();
  const use24Hour = useIs24Hour();
  const today = useToday();
  const base = useMemo(
    () => startClassDraft(doc, semester, start, today),
    [doc, semester, start, today],
  );
  const form = useForm(base, (edited) => classEditFrom(doc, edited, newId));
  const finish = useLeaveGuard(form.changed);
  const { draft, errors, set, setter } = form;

  const { meetingId } = start;
  const asksForCourse = !meetingId && !start.courseId;
  const course = storedCourseOf(doc, draft);
  const courseLocation = displayText(
    course && !meetingId ? usualLocation(doc.meetings, course) : course?.location,
  );
  const preview = previewClass(doc, draft, today);
  const clashes = preview?.clashes ?? [];
  const duplicateDays = listText(
    preview?.duplicates.map(({ weekday }) => DAY_NAMES[weekday]) ?? [],
  );

  const save = (): void =>
    finish(() => {
      const edit = form.submit();
      return edit !== null && saveClass(edit);
    });

  function clashText({ meeting, course: other, date, recurs }: Clash): string {
    const isAllTerm = !(
      draft.from ??
      draft.until ??
      meeting.from ??
      meeting.until ??
      meeting.onlyOn
    );
    const isWeekly = recurs && draft.repeat === 'weekly' && isAllTerm;
    const day = isWeekly ? DAY_NAMES[meeting.weekday] : weekdayAndDayText(date);
    const later = recurs && !isWeekly ? ', and again later' : '';
    return `${displayName(other.code)} on ${day}, ${rangeText(meeting, use24Hour)}${later}`;
  }

  const timeNotes = (
    <>
      {preview?.lengthWarning && <Warning>{preview.lengthWarning}</Warning>}
      {duplicateDays !== '' && (
        <Note icon="information-circle">{`This class is already on ${duplicateDays}. Saving makes them one.`}</Note>
      )}
      {clashes.slice(0, MAX_NAMED_CLASHES).map((clash) => (
        <OverlapNote key={clash.meeting.id} other={clashText(clash)} />
      ))}
      {clashes.length > MAX_NAMED_CLASHES && (
        <OverlapNote other={`${clashes.length - MAX_NAMED_CLASHES} more`} />
      )}
    </>
  );

  return (
    <EditorScreen
      title={meetingId ? 'Edit class' : 'New class'}
      subtitle={displayText(asksForCourse ? semester.name : course?.code)}
      failedSubmits={form.failedSubmits}
      onSave={save}
    >
      {!meetingId && !idsWithClasses(doc).has(semester.id) && (
        <ImportTimetableButton semesterId={semester.id} replacesScreen />
      )}
      {asksForCourse && <CourseFields form={form} />}
      {draft.repeat !== 'once' && (
        <WeekdayChips
          label="Days"
          error={errors.weekdays}
          weekdays={draft.weekdays}
          onChange={setter('weekdays')}
        />
      )}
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
      {draft.repeat !== 'chosen' && timeNotes}
      <View style={input.pair}>
        <Field
          {...form.text('location')}
          label="Location"
          placeholder={courseLocation || 'Optional'}
          style={input.half}
        />
        <Field {...form.text('label')} label="Label" placeholder="e.g. Lab" style={input.half} />
      </View>
      <RepeatsRow form={form} nextDates={preview?.dates ?? null} />
      {/* These change with each week tapped, and above the chips would move them. */}
      {draft.repeat === 'chosen' && timeNotes}
      {preview?.dateWarning && <Warning>{preview.dateWarning}</Warning>}
      {preview?.dates.length === 0 && !(errors.from ?? errors.until ?? errors.weeks) && (
        <Warning>With these dates, the class is never held.</Warning>
      )}
      {draft.checksDates && (
        <Card>
          <Note icon="help-circle-outline">{`The dates of ${displayName(semester.name)} are a guess. Are they right?`}</Note>
          <View style={input.pair}>
            <DateField
              label="First day of classes"
              value={draft.semesterStart}
              error={errors.startDate}
              onChange={setter('semesterStart')}
            />
            <DateField
              label="Last day of classes"
              value={draft.semesterEnd}
              error={errors.endDate}
              onChange={setter('semesterEnd')}
            />
          </View>
        </Card>
      )}
      {draft.courseId === NEW_COURSE && !course && (
        <>
          <Field {...form.text('title')} label="Title" placeholder="Optional" />
          <CategoryChips category={draft.category} onChoose={setter('category')} />
        </>
      )}
      {meetingId && <DeleteButton label="Delete class" onPress={() => deleteClass(meetingId)} />}
    </EditorScreen>
  );
}

export function ClassEditor({ route: { params } }: RouteProps<'ClassEditor'>): ReactNode {
  const doc = useDoc();
  const semester = byId(doc.semesters, params.semesterId);
  const exists =
    (!params.courseId || byId(doc.courses, params.courseId)) &&
    (!params.meetingId || byId(doc.meetings, params.meetingId));
  return semester && exists ? (
    <ClassFormScreen doc={doc} semester={semester} start={params} />
  ) : (
    <MissingRecord />
  );
}
