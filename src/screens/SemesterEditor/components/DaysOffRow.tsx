import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../../components/DateTimeFields';
import { Button, IconButton } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Disclosure } from '../../../components/UI/Disclosure';
import { Field, useInputStyles } from '../../../components/UI/Field';
import { Row } from '../../../components/UI/Stack';
import { dayOffName } from '../../../domain/timetable/agenda';
import { includesDate } from '../../../domain/timetable/dates';
import { withFirstDay } from '../../../domain/timetable/semesterDraft';
import { listText } from '../../../domain/values/wording';
import { useToday } from '../../../state/clock';
import type { DayOff, Semester } from '../../../types/document';
import type { FieldErrors } from '../../../types/result';

/** An imported semester can have thousands, and each is three fields. */
const SHOWN_AT_A_TIME = 30;

interface Props {
  semester: Semester;
  errors: FieldErrors;
  startsOpen: boolean;
  onChange: (daysOff: readonly DayOff[]) => void;
}

export function DaysOffRow({ semester, errors, startsOpen, onChange }: Props): ReactNode {
  const input = useInputStyles();
  const today = useToday();
  const { daysOff = [] } = semester;
  const [firstShown, setFirstShown] = useState(daysOff.length - SHOWN_AT_A_TIME);
  const suggested = includesDate(semester, today) ? today : semester.startDate;
  const replace = (index: number, dayOff: DayOff): void =>
    onChange(daysOff.map((old, at) => (at === index ? dayOff : old)));

  return (
    <Disclosure
      label="Days off"
      summary={listText(daysOff.map(dayOffName)) || 'None'}
      startsOpen={startsOpen}
      isHeldOpen={Object.keys(errors).some((key) => key.startsWith('daysOff'))}
    >
      {firstShown > 0 && (
        <Button
          look="plain"
          label={`Show more days off (${firstShown})`}
          onPress={() => setFirstShown(firstShown - SHOWN_AT_A_TIME)}
        />
      )}
      {daysOff.map(
        (dayOff, index) =>
          index >= firstShown && (
            <Card key={index}>
              <Row style={styles.name}>
                <Field
                  label={`Day off ${index + 1}`}
                  placeholder="e.g. Spring break"
                  value={dayOff.name}
                  error={errors[`daysOff.${index}.name`]}
                  onChangeText={(name) => replace(index, { ...dayOff, name })}
                  style={styles.grow}
                />
                <IconButton
                  icon="trash-outline"
                  label={`Remove day off ${index + 1}`}
                  onPress={() => onChange(daysOff.filter((_, at) => at !== index))}
                />
              </Row>
              <View style={input.pair}>
                <DateField
                  label="First day"
                  spoken={`First day of day off ${index + 1}`}
                  value={dayOff.startDate}
                  error={errors[`daysOff.${index}.startDate`]}
                  onChange={(date) => replace(index, withFirstDay(dayOff, date))}
                />
                <DateField
                  label="Last day"
                  spoken={`Last day of day off ${index + 1}`}
                  value={dayOff.endDate}
                  error={errors[`daysOff.${index}.endDate`]}
                  onChange={(endDate) => replace(index, { ...dayOff, endDate })}
                />
              </View>
            </Card>
          ),
      )}
      <Button
        look="add"
        label="Add a day off or a break"
        onPress={() =>
          onChange([...daysOff, { name: '', startDate: suggested, endDate: suggested }])
        }
      />
    </Disclosure>
  );
}

const styles = StyleSheet.create({ name: { alignItems: 'flex-end' }, grow: { flex: 1 } });
