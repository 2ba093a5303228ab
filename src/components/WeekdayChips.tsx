import type { ReactNode } from 'react';
import { weekOrder } from '../domain/timetable/dates';
import { DAY_NAMES, shortDayName } from '../domain/timetable/timeText';
import { useDoc } from '../hooks/useDoc';
import type { Weekday } from '../types/document';
import { Chips } from './UI/Chips';
import type { LabelledProps } from './UI/Labelled';

interface Props extends LabelledProps {
  weekdays: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayChips({ weekdays, onChange, ...labelled }: Props): ReactNode {
  const days = weekOrder(useDoc().settings.weekStart);
  return (
    <Chips
      {...labelled}
      multiple
      options={days.map((value) => ({
        value,
        label: shortDayName(value),
        spoken: DAY_NAMES[value],
      }))}
      chosen={weekdays}
      onPress={(tapped) =>
        onChange(days.filter((day) => weekdays.includes(day) !== (day === tapped)))
      }
    />
  );
}
