import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateField } from '../../../components/DateTimeFields';
import { Note } from '../../../components/UI/Badge';
import { Button } from '../../../components/UI/Button';
import { Chips } from '../../../components/UI/Chips';
import { Disclosure } from '../../../components/UI/Disclosure';
import { useInputStyles } from '../../../components/UI/Field';
import { chosenWeekText, weeksOf, weeksToOffer } from '../../../domain/timetable/chosenWeeks';
import { datesOfDraft, semesterOfDraft } from '../../../domain/timetable/classDraft';
import { repeatText } from '../../../domain/timetable/classes';
import { weekdayAndDayText } from '../../../domain/timetable/timeText';
import { dateExists } from '../../../domain/values/valueSchemas';
import type { ClassForm } from './CourseFields';

const REPEAT_OPTIONS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'fortnightly', label: 'Every two weeks' },
  { value: 'chosen', label: 'Chosen weeks' },
  { value: 'once', label: 'Once' },
] as const;

function WeekChips({ form: { draft, errors, set } }: { form: ClassForm }): ReactNode {
  const { weeks, weekdays, original } = draft;
  const offered = weeksToOffer(semesterOfDraft(draft), weekdays, [...weeksOf(original), ...weeks]);
  const toggle = (week: string): void =>
    set({
      weeks: weeks.includes(week)
        ? weeks.filter((other) => other !== week)
        : [...weeks, week].sort(),
    });
  return (
    <Chips
      multiple
      label="Weeks"
      error={errors.weeks}
      options={offered.map((value) => ({ value, label: chosenWeekText(value, weekdays) }))}
      chosen={weeks}
      onPress={toggle}
    />
  );
}

function DateFields({ form: { draft, errors, set } }: { form: ClassForm }): ReactNode {
  const input = useInputStyles();
  const { from = draft.semesterStart, until = draft.semesterEnd } = datesOfDraft(draft);
  // A date that equals the semester's own isn't stored, so that it follows a change to the semester.
  const chooseFrom = (date: string): void =>
    set({
      from: draft.repeat === 'weekly' && date === draft.semesterStart ? null : date,
      isOtherWeek: false,
    });
  const chooseUntil = (date: string): void =>
    set({ until: date === draft.semesterEnd ? null : date });
  return (
    <View style={input.pair}>
      {draft.repeat === 'once' ? (
        <DateField
          label="Date"
          value={from}
          error={errors.from}
          onChange={(date) => set({ date })}
        />
      ) : (
        <>
          <DateField label="From" value={from} error={errors.from} onChange={chooseFrom} />
          <DateField label="Until" value={until} error={errors.until} onChange={chooseUntil} />
        </>
      )}
    </View>
  );
}

/** `nextDates` is null while the form can't tell them. */
export function RepeatsRow({
  form,
  nextDates,
}: {
  form: ClassForm;
  nextDates: readonly string[] | null;
}): ReactNode {
  const { draft, errors, set } = form;
  const dates = datesOfDraft(draft);
  const isInChosenWeeks = draft.repeat === 'chosen';
  return (
    <Disclosure
      label="Repeats"
      summary={repeatText(isInChosenWeeks ? { onlyOn: [...draft.weeks] } : dates)}
      isHeldOpen={Boolean(errors.from ?? errors.until ?? errors.weeks)}
      startsOpen={draft.repeat !== 'weekly'}
    >
      <Chips
        label="How often"
        options={REPEAT_OPTIONS}
        chosen={[draft.repeat]}
        onPress={form.setter('repeat')}
      />
      {/* Above the dates that they change, so that no chip moves under the finger. */}
      {isInChosenWeeks && <WeekChips form={form} />}
      {draft.repeat !== 'once' && nextDates && nextDates.length > 0 && (
        <Note icon="calendar-outline" testID="next-dates">
          {nextDates.map(weekdayAndDayText).join(' · ')}
        </Note>
      )}
      {draft.repeat === 'fortnightly' && dateExists(dates.from ?? '') && (
        <Button
          look="plain"
          label="Mine is the other week"
          onPress={() => set({ isOtherWeek: !draft.isOtherWeek })}
        />
      )}
      {!isInChosenWeeks && <DateFields form={form} />}
    </Disclosure>
  );
}
