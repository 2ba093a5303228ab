import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { clockMinutes, clockText, dayText, timeText } from '../domain/timetable/timeText';
import { dateExists, MINUTES_PER_DAY } from '../domain/values/valueSchemas';
import { useIs24Hour } from '../state/clock';
import { Labelled } from './UI/Labelled';
import type { PickerProps } from './UI/picker';
import { PickerInput } from './UI/PickerInput';

interface Props<Value> {
  label: string;
  /** What a screen reader says, where several fields have this label. */
  spoken?: string;
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

function PickerField({
  error,
  spoken,
  ...picker
}: Omit<PickerProps, 'invalid'> & { error?: string; spoken?: string }): ReactNode {
  return (
    <Labelled label={picker.label} error={error} style={styles.field}>
      <PickerInput {...picker} label={spoken ?? picker.label} invalid={error !== undefined} />
    </Labelled>
  );
}

export function DateField(props: Props<string>): ReactNode {
  return (
    <PickerField
      {...props}
      mode="date"
      shown={dateExists(props.value) ? dayText(props.value) : ''}
    />
  );
}

/** In minutes. An unfinished time is NaN, which the schema refuses. */
export function TimeField({ value, onChange, ...props }: Props<number>): ReactNode {
  const use24Hour = useIs24Hour();
  return (
    <PickerField
      {...props}
      mode="time"
      value={Number.isNaN(value) ? '' : clockText(value % MINUTES_PER_DAY)}
      shown={timeText(value, use24Hour)}
      onChange={(clock) => onChange(clock ? clockMinutes(clock) : NaN)}
    />
  );
}

// With no basis of its own, a picker takes the width of its text and wraps when two don't fit.
const styles = StyleSheet.create({ field: { flexGrow: 1 } });
