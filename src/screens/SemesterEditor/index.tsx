import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EditorPage, Gone } from '../../components/Pages';
import { AppText } from '../../components/UI/AppText';
import { Note } from '../../components/UI/Badge';
import { IconButton } from '../../components/UI/Button';
import { Field, useInputStyles } from '../../components/UI/Field';
import { Column, Row } from '../../components/UI/Stack';
import { Toggle } from '../../components/UI/Toggle';
import { DateField } from '../../components/UI/WhenFields';
import { includesDate } from '../../domain/calendar';
import { putSemester } from '../../domain/edits';
import { checkFields } from '../../domain/fields';
import { byId, currentSemester } from '../../domain/history';
import { startsAsCurrent, suggestTerm, termAt, type Term } from '../../domain/terms';
import { cleanText, displayName } from '../../domain/userText';
import { announce } from '../../hooks/useAnnouncement';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { RouteProps } from '../../navigation/routes';
import { useToday } from '../../state/clock';
import { change, newId } from '../../state/record';
import { semesterSchema } from '../../types/document';

/** `isCurrent` is null until the switch is touched, and follows the dates meanwhile. */
type Draft = Term & { isCurrent: boolean | null };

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

  const isCurrent = (draft: Draft): boolean =>
    draft.isCurrent ?? startsAsCurrent(draft, semesters, today);
  const base: Draft = existing ?? { ...termAt(fresh.term), isCurrent: forTimetable || null };
  const form = useForm(base, (draft) =>
    checkFields(semesterSchema, {
      ...fresh,
      ...draft,
      name: cleanText(draft.name),
      isCurrent: isCurrent(draft),
    }),
  );
  const finish = useLeaveGuard(form.changed && !(semesterId && !existing));
  if (semesterId && !existing) return <Gone />;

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
    // A semester added to the record is opened, since its courses come next.
    const open = (): void => navigation.replace('SemesterDetail', { semesterId: semester.id });
    finish(
      () => change((doc) => putSemester(doc, semester)),
      existing || forTimetable ? undefined : open,
    );
  }

  return (
    <EditorPage
      title={existing ? 'Edit semester' : 'New semester'}
      refusals={form.refusals}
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
    </EditorPage>
  );
}
