import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateField } from '../../../components/DateTimeFields';
import { WeekGrid } from '../../../components/Timetable/WeekGrid';
import { WeekStepper } from '../../../components/Timetable/WeekStepper';
import { AppText } from '../../../components/UI/AppText';
import { IconButton } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { useInputStyles } from '../../../components/UI/Field';
import { Column, Row } from '../../../components/UI/Stack';
import { MAX_WIDTH, space } from '../../../constants/metrics';
import { withChoice } from '../../../domain/importing/choices';
import type { SemesterChoice } from '../../../domain/importing/timetable/choices';
import type { DraftTerm } from '../../../domain/importing/timetable/timetableDraft';
import { semesterProblems, typicalWeek } from '../../../domain/importing/timetable/timetableReview';
import { type Timetable, timetableOf } from '../../../domain/timetable/meetings';
import { spanText } from '../../../domain/timetable/timeText';
import { daysOfWeek, nearestWeek, weekNotes, weekRange } from '../../../domain/timetable/week';
import { byId } from '../../../domain/values/lists';
import { displayName } from '../../../domain/values/userText';
import { useDoc } from '../../../hooks/useDoc';
import { useIs24Hour } from '../../../state/clock';
import { SemesterPicker } from '../components/SemesterPicker';
import type { TimetableProps } from './timetableProps';

/** Redrawn only when its days are other ones, and not at each keystroke below it. */
const Week = memo(
  function Week({ timetable }: { timetable: Timetable }): ReactNode {
    const { weekStart } = useDoc().settings;
    const use24Hour = useIs24Hour();
    const width = Math.min(useWindowDimensions().width, MAX_WIDTH);
    const [chosen, setChosen] = useState<string>();
    const homeWeek = typicalWeek(timetable, weekStart);
    const week = chosen ? nearestWeek(timetable, chosen, weekStart) : homeWeek;
    const days = daysOfWeek(timetable, week);
    return (
      <View testID="paste-week" style={styles.week}>
        <WeekStepper
          week={week}
          homeWeek={homeWeek}
          homeLabel="First week"
          range={weekRange(timetable, weekStart)}
          notes={weekNotes(timetable, days)}
          onChoose={setChosen}
        />
        <WeekGrid isInline days={days} width={width} use24Hour={use24Hour} />
      </View>
    );
  },
  (old, next) => JSON.stringify(old) === JSON.stringify(next),
);

/** The semester that a term goes into, and its week as saving would leave it. */
export function TermWeek({
  review: { merge },
  choices,
  setChoices,
  term,
}: TimetableProps & { term: DraftTerm }): ReactNode {
  const input = useInputStyles();
  const [isEditing, setIsEditing] = useState(false);
  const { key, semester, isNew } = term;
  const errors = semesterProblems(semester);
  const hasDates = !errors.startDate && !errors.endDate;
  const saved = hasDates ? byId(merge.doc.semesters, semester.id) : undefined;
  const name = displayName(semester.name);
  const choose = (changes: SemesterChoice): void =>
    setChoices((old) => ({ ...old, terms: withChoice(old.terms, key, changes) }));
  return (
    <>
      <Card style={styles.card}>
        <Row>
          <Column grow gap="xs" accessible testID="paste-verdict">
            <AppText kind="figure">{name}</AppText>
            <AppText kind="small" ink={semester.datesAreGuessed ? 'caution' : 'muted'}>
              {[
                hasDates && spanText(semester),
                semester.datesAreGuessed && 'dates guessed',
                isNew && 'new',
              ]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </Column>
          <IconButton
            icon="create-outline"
            label={`Edit ${name}`}
            onPress={() => setIsEditing(!isEditing)}
          />
        </Row>
        {(isEditing || Object.keys(errors).length > 0) && (
          <>
            <SemesterPicker
              semester={semester}
              isNew={isNew}
              name={choices.terms.get(key)?.name ?? semester.name}
              onChoose={choose}
            />
            <View style={input.pair}>
              <DateField
                label="Start date"
                value={semester.startDate}
                error={errors.startDate}
                onChange={(startDate) => choose({ startDate })}
              />
              <DateField
                label="End date"
                value={semester.endDate}
                error={errors.endDate}
                onChange={(endDate) => choose({ endDate })}
              />
            </View>
          </>
        )}
      </Card>
      {saved && <Week timetable={timetableOf(merge.doc, saved)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  week: { marginHorizontal: -space.gutter },
});
