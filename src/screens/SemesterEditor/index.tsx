import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateField } from '../../components/DateTimeFields';
import { EditorScreen, MissingRecord } from '../../components/ScreenKinds';
import { AppText } from '../../components/UI/AppText';
import { Note } from '../../components/UI/Badge';
import { IconButton } from '../../components/UI/Button';
import { Field, useInputStyles } from '../../components/UI/Field';
import { Column, Row } from '../../components/UI/Stack';
import { Toggle } from '../../components/UI/Toggle';
import { byId, currentSemester } from '../../domain/document/lookups';
import { displayName } from '../../domain/document/userText';
import { includesDate } from '../../domain/timetable/dates';
import {
  draftOfSemester,
  semesterFrom,
  type SemesterDraft,
} from '../../domain/timetable/semesterDraft';
import { startsAsCurrent, suggestTerm, termAt } from '../../domain/timetable/terms';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../state/clock';
import { saveSemester } from '../../state/semesters';
import type { RouteProps } from '../../types/routes';
import { announce } from '../../utils/announce';
import { newId } from '../../utils/newId';

export function SemesterEditor({ navigation, route }: RouteProps<'SemesterEditor'>): ReactNode {
  const { semesterId, forTimetable = false } = route.params ?? {};
  const input = useInputStyles();
  const today = useToday();
  const { semesters } = useDoc();
  const existing = byId(semesters, semesterId);
  const [fresh] = useState(() => ({
    id: newId(),
    createdAt: Date.now(),
    term: suggestTerm(semesters, today, forTimetable),
  }));
  const [term, setTerm] = useState(fresh.term);

  const isCurrent = (draft: SemesterDraft): boolean =>
    draft.isCurrent ?? startsAsCurrent(draft, semesters, today);
  const blank = {
    id: fresh.id,
    createdAt: fresh.createdAt,
    ...termAt(fresh.term),
    isCurrent: false,
  };
  const base = existing
    ? draftOfSemester(existing)
    : { ...draftOfSemester(blank), isCurrent: forTimetable || null };
  const form = useForm(base, (draft) => semesterFrom(draft, isCurrent(draft)));
  const finish = useLeaveGuard(form.changed && !(semesterId && !existing));
  if (semesterId && !existing) return <MissingRecord />;

  const { draft, errors } = form;
  const replaced = currentSemester(semesters.filter(({ id }) => id !== semesterId));

  function step(by: number): void {
    setTerm(term + by);
    form.set(termAt(term + by));
    announce(termAt(term + by).name);
  }

  function save(): void {
    const semester = form.submit();
    if (!semester) return;
    // A semester added from Grades is opened, since its courses come next.
    const open = (): void => navigation.replace('SemesterDetail', { semesterId: semester.id });
    finish(() => saveSemester(semester), existing || forTimetable ? undefined : open);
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
              {termAt(term).name}
            </AppText>
          </Column>
          <IconButton repeats icon="arrow-forward" label="Next term" onPress={() => step(1)} />
        </Row>
      )}
      <Field {...form.text('name')} label="Name" testID="semester-name" />
      <View style={input.pair}>
        <DateField
          label="Start date"
          value={draft.startDate}
          error={errors.startDate}
          onChange={form.setter('startDate')}
        />
        <DateField
          label="End date"
          value={draft.endDate}
          error={errors.endDate}
          onChange={form.setter('endDate')}
        />
      </View>
      <Toggle
        label="Current semester"
        hint={
          replaced && isCurrent(draft)
            ? `Takes the place of ${displayName(replaced.name)} in your timetable.`
            : 'Its classes fill Today, Schedule and the widget.'
        }
        value={isCurrent(draft)}
        onChange={form.setter('isCurrent')}
      />
      {isCurrent(draft) && !includesDate(draft, today) && (
        <Note icon="information-circle" ink="caution">
          These dates leave out today, so Today and the widget will show no classes.
        </Note>
      )}
    </EditorScreen>
  );
}
