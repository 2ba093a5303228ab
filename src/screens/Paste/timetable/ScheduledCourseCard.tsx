import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeAndCredits } from '../../../components/CodeAndCredits';
import { TimeField } from '../../../components/DateTimeFields';
import { AppText } from '../../../components/UI/AppText';
import { Card } from '../../../components/UI/Card';
import { Disclosure } from '../../../components/UI/Disclosure';
import { Field, useInputStyles } from '../../../components/UI/Field';
import { Column, Row } from '../../../components/UI/Stack';
import { Tap } from '../../../components/UI/Tap';
import { Tick } from '../../../components/UI/Tick';
import { WeekdayChips } from '../../../components/WeekdayChips';
import { space, TOUCH } from '../../../constants/metrics';
import { isOneOff } from '../../../domain/document/courseMeetings';
import { withChoice } from '../../../domain/importing/choices';
import type {
  ClassChoice,
  ScheduledCourseChoice,
} from '../../../domain/importing/timetable/choices';
import { readClassText } from '../../../domain/importing/timetable/classText';
import {
  type DraftClass,
  type DraftCourse,
  hasUsableTimes,
  tickedClasses,
} from '../../../domain/importing/timetable/timetableDraft';
import { scheduledCourseProblems } from '../../../domain/importing/timetable/timetableReview';
import { tableOf } from '../../../domain/scales/rules';
import { displayName, displayText } from '../../../domain/values/userText';
import { MINUTES_PER_DAY } from '../../../domain/values/valueSchemas';
import { counted } from '../../../domain/values/wording';
import type { TextBinding } from '../../../hooks/useForm';
import { useIs24Hour } from '../../../state/clock';
import type { FieldErrors } from '../../../types/result';
import { SameCourseToggle } from '../components/SameCourseToggle';
import type { SetTimetableChoices, TimetableProps } from './timetableProps';

const DOUBTS = { waitlisted: 'Waitlisted', dropped: 'Dropped', notACourse: 'May not be a course' };
const MAX_CLASSES_SHOWN = 30;

interface Props extends TimetableProps {
  course: DraftCourse;
}

function ClassCorrections({
  read,
  setChoices,
}: {
  read: DraftClass;
  setChoices: SetTimetableChoices;
}): ReactNode {
  const input = useInputStyles();
  const use24Hour = useIs24Hour();
  const choose = (changes: ClassChoice): void =>
    setChoices((old) => ({ ...old, classes: withChoice(old.classes, read.key, changes) }));
  return (
    <Disclosure
      label={displayText(read.label) || 'Class'}
      summary={
        read.isTicked ? readClassText({ ...read, label: '', room: '' }, use24Hour) : 'Left out'
      }
      isHeldOpen={!hasUsableTimes(read)}
    >
      {!read.dates && !isOneOff(read) && (
        <WeekdayChips
          label="Days"
          weekdays={read.weekdays}
          onChange={(weekdays) => choose({ weekdays })}
        />
      )}
      <View style={input.pair}>
        <TimeField
          label="Start"
          value={read.startMinutes}
          onChange={(startMinutes) => choose({ startMinutes })}
        />
        <TimeField
          label="End"
          value={read.endMinutes}
          error={hasUsableTimes(read) ? undefined : 'End must be after the start.'}
          onChange={(end) => choose({ endMinutes: end === 0 ? MINUTES_PER_DAY : end })}
        />
      </View>
      <Field
        label="Room"
        placeholder="Optional"
        maxLength={120}
        value={read.room}
        onChangeText={(room) => choose({ room })}
      />
      <Tick
        label="Import this class"
        isTicked={read.isTicked}
        onChange={(isTicked) => choose({ isTicked })}
      />
    </Disclosure>
  );
}

function Corrections({
  review: { merge },
  setChoices,
  course,
  errors,
}: Props & { errors: FieldErrors }): ReactNode {
  const imported = merge.courses.get(course.key);
  const choose = (changes: ScheduledCourseChoice): void =>
    setChoices((old) => ({ ...old, courses: withChoice(old.courses, course.key, changes) }));
  const binding = (field: 'code' | 'title' | 'credits' | 'professor'): TextBinding => ({
    value: course[field],
    error: errors[field],
    onChangeText: (typed) => choose({ [field]: typed }),
  });
  return (
    <Column gap="md" style={styles.corrections}>
      {(imported?.isGuess || course.isNew) && (
        <SameCourseToggle isNew={course.isNew} onChange={(isNew) => choose({ isNew })} />
      )}
      <CodeAndCredits
        code={binding('code')}
        credits={binding('credits')}
        autoFocus={false}
        onNeedsOwnScale={() =>
          setChoices((old) => ({
            ...old,
            scale: { scale: 'own', ownScale: tableOf(merge.doc.settings) },
          }))
        }
      />
      <Field {...binding('title')} label="Title" placeholder="Optional" />
      <Field {...binding('professor')} label="Professor" placeholder="Optional" />
      {course.classes.slice(0, MAX_CLASSES_SHOWN).map((read) => (
        <ClassCorrections key={read.key} read={read} setChoices={setChoices} />
      ))}
    </Column>
  );
}

/** A course as it was read. Its box leaves it out, and a tap opens its corrections. */
export function ScheduledCourseCard(props: Props): ReactNode {
  const {
    review: { merge },
    setChoices,
    course,
  } = props;
  const use24Hour = useIs24Hour();
  const [isOpen, setIsOpen] = useState(false);
  const imported = merge.courses.get(course.key);
  const errors = scheduledCourseProblems(course, merge);
  const code = displayName(course.code);
  const credits =
    imported &&
    `${counted(imported.course.credits, 'credit')}${imported.hasGuessedCredits ? ' (a guess)' : ''}`;
  const classes = course.classes
    .filter(({ isTicked }) => isTicked)
    .slice(0, MAX_CLASSES_SHOWN)
    .map((read) => readClassText(read, use24Hour));
  const problem =
    Object.values(errors)[0] ??
    (tickedClasses(course).every(hasUsableTimes) ? undefined : 'A class ends before it starts.');
  const note = course.doubt
    ? DOUBTS[course.doubt]
    : imported?.isGuess && `Taken for your ${displayName(imported.old?.code ?? '')}`;
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Tick
          isBoxOnly
          label={`Import ${code}`}
          isTicked={course.isTicked}
          onChange={(isTicked) =>
            setChoices((old) => ({
              ...old,
              courses: withChoice(old.courses, course.key, { isTicked }),
            }))
          }
        />
        <Tap
          testID={`scheduled-${course.code}`}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.summary}
        >
          <AppText kind="strong">
            {[code, displayText(imported?.course.title ?? course.title)]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <AppText kind="small" ink="muted">
            {[
              [credits, displayText(course.professor)].filter(Boolean).join(' · '),
              ...(classes.length > 0 ? classes : ['No set times']),
            ]
              .filter(Boolean)
              .join('\n')}
          </AppText>
          {(problem ?? note) && (
            <AppText kind="small" ink={problem ? 'bad' : 'caution'}>
              {problem ?? note}
            </AppText>
          )}
        </Tap>
      </Row>
      {isOpen && <Corrections {...props} errors={errors} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  summary: { flex: 1, minHeight: TOUCH, justifyContent: 'center', gap: 2 },
  corrections: { paddingBottom: space.xs },
});
