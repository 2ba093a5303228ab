import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateField } from '../../components/DateTimeFields';
import { EditorScreen, MissingRecord } from '../../components/ScreenKinds';
import { AppText } from '../../components/UI/AppText';
import { Warning } from '../../components/UI/Badge';
import { IconButton } from '../../components/UI/Button';
import { Field, useInputStyles } from '../../components/UI/Field';
import { Column, Row } from '../../components/UI/Stack';
import { Toggle } from '../../components/UI/Toggle';
import { currentSemester } from '../../domain/document/lookups';
import { includesDate } from '../../domain/timetable/dates';
import {
  hasNamesake,
  semesterFrom,
  shownSemester,
  steppedDraft,
  termOfDraft,
  UNTOUCHED_SEMESTER,
  type SemesterDraft,
} from '../../domain/timetable/semesterDraft';
import { termName } from '../../domain/timetable/termNames';
import { termCalendar } from '../../domain/timetable/terms';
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
  const { semesters } = useDoc();
  const existing = byId(semesters, semesterId);
  const [fresh] = useState(() => {
    const calendar = termCalendar(semesters, today);
    const term = calendar.suggest(forTimetable);
    const semester = {
      ...calendar.termAt(term),
      id: newId(),
      createdAt: Date.now(),
      isCurrent: false,
      datesAreGuessed: true,
    };
    return { semester, draft: { ...UNTOUCHED_SEMESTER, term, isCurrent: forTimetable || null } };
  });
  const original = existing ?? fresh.semester;
  const context = { original, others: semesters.filter(({ id }) => id !== original.id), today };
  const form = useForm<SemesterDraft, Semester>(
    semesterId ? UNTOUCHED_SEMESTER : fresh.draft,
    (draft) => semesterFrom(draft, context),
  );
  const isMissing = semesterId !== undefined && !existing;
  const finish = useLeaveGuard(form.changed && !isMissing);
  if (isMissing) return <MissingRecord />;

  const { draft, errors } = form;
  const shown = shownSemester(draft, context);
  const term = existing ? null : termOfDraft(draft, today);
  const replaced = currentSemester(context.others);

  function step(by: number): void {
    const stepped = steppedDraft(draft, by, today);
    form.set(stepped);
    announce(termName(stepped.term ?? 0));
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
      {term !== null && (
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
      {hasNamesake(shown.name, context.others) && (
        <Warning>Another semester has this name.</Warning>
      )}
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
      <Toggle
        label="Current semester"
        hint={
          replaced && shown.isCurrent
            ? `Takes the place of ${displayName(replaced.name)} in your timetable.`
            : 'Its classes fill Today, Schedule and the widget.'
        }
        value={shown.isCurrent}
        onChange={form.setter('isCurrent')}
      />
      {shown.isCurrent && !includesDate(shown, today) && (
        <Warning>
          These dates leave out today, so Today and the widget will show no classes.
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
