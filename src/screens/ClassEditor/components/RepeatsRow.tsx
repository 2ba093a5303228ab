import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateField } from '../../../components/DateTimeFields';
import { Note } from '../../../components/UI/Badge';
import { Button } from '../../../components/UI/Button';
import { Chips } from '../../../components/UI/Chips';
import { Disclosure } from '../../../components/UI/Disclosure';
import { useInputStyles } from '../../../components/UI/Field';
import { datesOfDraft, type Recurrence } from '../../../domain/timetable/classDraft';
import { repeatText } from '../../../domain/timetable/classes';
import { shiftDate } from '../../../domain/timetable/dates';
import { weekdayAndDayText } from '../../../domain/timetable/timeText';
import { dateExists } from '../../../domain/values/valueSchemas';
import type { ClassForm } from './CourseFields';

const REPEAT_OPTIONS = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'fortnightly', label: 'Every two weeks' },
  { value: 'once', label: 'Once' },
] as const;

/** `nextDates` is null while the form can't tell them. */
export function RepeatsRow({
  form,
  nextDates,
}: {
  form: ClassForm;
  nextDates: readonly string[] | null;
}): ReactNode {
  const input = useInputStyles();
  const { draft, errors, set } = form;
  const dates = datesOfDraft(draft);
  const { from = draft.semesterStart, until = draft.semesterEnd } = dates;
  const isOnce = draft.repeat === 'once';
  // A date that equals the semester's own isn't stored, so that it follows a change to the semester.
  const chooseFrom = (date: string): void =>
    set({ from: draft.repeat === 'weekly' && date === draft.semesterStart ? null : date });
  const chooseRepeat = (repeat: Recurrence): void =>
    set(isOnce && repeat !== 'once' ? { repeat, from: null } : { repeat });

  function switchWeeks(): void {
    const weekEarlier = shiftDate(from, -7);
    set({ from: weekEarlier >= draft.semesterStart ? weekEarlier : shiftDate(from, 7) });
  }

  return (
    <Disclosure
      label="Repeats"
      summary={repeatText(dates)}
      isHeldOpen={Boolean(errors.from ?? errors.until)}
      startsOpen={draft.repeat !== 'weekly'}
    >
      <Chips
        label="How often"
        options={REPEAT_OPTIONS}
        chosen={[draft.repeat]}
        onPress={chooseRepeat}
      />
      {!isOnce && nextDates && nextDates.length > 0 && (
        <Note icon="calendar-outline" testID="next-dates">
          {nextDates.map(weekdayAndDayText).join(' · ')}
        </Note>
      )}
      {draft.repeat === 'fortnightly' && dateExists(from) && (
        <Button look="plain" label="Mine is the other week" onPress={switchWeeks} />
      )}
      <View style={input.pair}>
        <DateField
          label={isOnce ? 'Date' : 'From'}
          value={from}
          error={errors.from}
          onChange={chooseFrom}
        />
        {!isOnce && (
          <DateField
            label="Until"
            value={until}
            error={errors.until}
            onChange={(date) => set({ until: date === draft.semesterEnd ? null : date })}
          />
        )}
      </View>
    </Disclosure>
  );
}
