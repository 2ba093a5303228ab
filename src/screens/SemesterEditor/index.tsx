import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateField } from '../../components/DateTimeFields';
import { MovedSemesters } from '../../components/MovedSemesters';
import { EditorScreen, MissingRecord } from '../../components/ScreenKinds';
import { AppText } from '../../components/UI/AppText';
import { Note, Warning } from '../../components/UI/Badge';
import { IconButton } from '../../components/UI/Button';
import { Field, useInputStyles } from '../../components/UI/Field';
import { Column, Row } from '../../components/UI/Stack';
import { Toggle } from '../../components/UI/Toggle';
import { markedCurrent } from '../../domain/document/lookups';
import { successorOf, withCurrentMarked } from '../../domain/timetable/current';
import { includesDate } from '../../domain/timetable/dates';
import { idsWithClasses } from '../../domain/timetable/guessedDates';
import {
  hasNamesake,
  previewSemester,
  semesterFrom,
  startSemester,
  steppedDraft,
  UNTOUCHED_SEMESTER,
  type SemesterDraft,
} from '../../domain/timetable/semesterDraft';
import { termName } from '../../domain/timetable/termNames';
import { byId } from '../../domain/values/lists';
import { displayName } from '../../domain/values/userText';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../state/clock';
import { saveSemester } from '../../state/semesters';
import type { Semester } from '../../types/document';
import type { RouteProps } from '../../types/routes';
import { announce } from '../../utils/announce';
import { newId } from '../../utils/newId';
import { DaysOffRow } from './components/DaysOffRow';

export function SemesterEditor({ navigation, route }: RouteProps<'SemesterEditor'>): ReactNode {
  const { semesterId, forTimetable = false, opensDaysOff = false } = route.params ?? {};
  const input = useInputStyles();
  const today = useToday();
  const storedDoc = useDoc();
  const doc = useMemo(() => withCurrentMarked(storedDoc, today), [storedDoc, today]);
  const { semesters } = doc;
  const existing = byId(semesters, semesterId);
  const [fresh] = useState(() =>
    startSemester(semesters, { id: newId(), createdAt: Date.now() }, today, forTimetable),
  );
  const original = existing ?? fresh.original;
  const others = semesters.filter(({ id }) => id !== original.id);
  const context = { original, others, withClasses: idsWithClasses(doc), today };
  const form = useForm<SemesterDraft, Semester>(
    semesterId ? UNTOUCHED_SEMESTER : fresh.draft,
    (draft) => semesterFrom(draft, context),
  );
  const isMissing = semesterId !== undefined && !existing;
  const finish = useLeaveGuard(form.changed && !isMissing);
  if (isMissing) return <MissingRecord />;

  const { draft, errors } = form;
  const { shown, term, moved } = previewSemester(draft, context);
  const replaced = markedCurrent(others);
  const successor = shown.isCurrent ? successorOf(doc, shown, today) : undefined;

  function step(by: number): void {
    const stepped = steppedDraft(draft, term + by, today);
    form.set(stepped);
    announce(termName(previewSemester(stepped, context).term));
  }

  function save(): void {
    const semester = form.submit();
    if (!semester) return;
    // A semester added from Grades is opened, since its courses come next.
    const open = (): void => navigation.replace('SemesterDetail', { semesterId: semester.id });
    finish(() => saveSemester(semester, moved), existing || forTimetable ? undefined : open);
  }

  return (
    <EditorScreen
      title={existing ? 'Edit semester' : 'New semester'}
      failedSubmits={form.failedSubmits}
      onSave={save}
    >
      {!existing && (
        <Row>
          <IconButton repeats icon="arrow-back" label="Previous term" onPress={() => step(-1)} />
          <Column grow>
            <AppText kind="figure" centered aria-live="polite">
              {termName(term)}
            </AppText>
          </Column>
          <IconButton repeats icon="arrow-forward" label="Next term" onPress={() => step(1)} />
        </Row>
      )}
      <Field
        label="Name"
        testID="semester-name"
        value={shown.name}
        error={errors.name}
        onChangeText={form.setter('name')}
      />
      {hasNamesake(shown.name, others) && <Warning>Another semester has this name.</Warning>}
      <View style={input.pair}>
        <DateField
          label="Start date"
          value={shown.startDate}
          error={errors.startDate}
          onChange={form.setter('startDate')}
        />
        <DateField
          label="End date"
          value={shown.endDate}
          error={errors.endDate}
          onChange={form.setter('endDate')}
        />
      </View>
      {shown.datesAreGuessed && (
        <Note icon="help-circle-outline">
          These dates are a guess. Change them if you know them.
        </Note>
      )}
      <MovedSemesters before={others} after={moved} />
      <Toggle
        label="Current semester"
        hint={
          replaced && shown.isCurrent && !successor
            ? `Takes the place of ${displayName(replaced.name)} in your timetable.`
            : 'Its classes fill Today, Schedule and the widget.'
        }
        value={shown.isCurrent}
        onChange={form.setter('isCurrent')}
      />
      {shown.isCurrent && !includesDate(shown, today) && (
        <Warning>
          {successor
            ? `These dates are over, so ${displayName(successor.name)} will be current instead.`
            : 'These dates leave out today, so Today and the widget will show no classes.'}
        </Warning>
      )}
      <DaysOffRow
        semester={shown}
        errors={errors}
        startsOpen={opensDaysOff}
        onChange={form.setter('daysOff')}
      />
    </EditorScreen>
  );
}
