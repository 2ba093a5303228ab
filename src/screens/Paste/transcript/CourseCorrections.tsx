import { memo, type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeAndCredits } from '../../../components/CodeAndCredits';
import { GradeChips } from '../../../components/GradeChips';
import { Button, DeleteButton } from '../../../components/UI/Button';
import { Chips } from '../../../components/UI/Chips';
import { Disclosure } from '../../../components/UI/Disclosure';
import { Field, useInputStyles } from '../../../components/UI/Field';
import { FieldError } from '../../../components/UI/Labelled';
import { Column } from '../../../components/UI/Stack';
import { Toggle } from '../../../components/UI/Toggle';
import { space } from '../../../constants/metrics';
import { semestersToOffer } from '../../../domain/document/lookups';
import { gradeMark, type Mark } from '../../../domain/document/marks';
import { type CourseChoice, withChoice } from '../../../domain/importing/choices';
import { markOfPasted } from '../../../domain/importing/merge';
import { withGradesAdded } from '../../../domain/importing/missingGrades';
import type { PasteCourse } from '../../../domain/importing/pasteDraft';
import { SPARE_TERM } from '../../../domain/importing/review';
import { TRANSFER_KEY } from '../../../domain/reading/transcript';
import { rulesOf, type ScaleChoice, tableOf } from '../../../domain/scales/rules';
import { displayName } from '../../../domain/values/userText';
import { plainLetter } from '../../../domain/values/valueSchemas';
import type { TextBinding } from '../../../hooks/useForm';
import { currentDoc } from '../../../state/document';
import type { Settings } from '../../../types/document';
import type { FieldErrors } from '../../../types/result';
import { SameCourseToggle } from '../components/SameCourseToggle';
import type { ReviewProps } from './useReview';

interface Props extends ReviewProps {
  pasted: PasteCourse;
  errors: FieldErrors;
}

/** A grade that the scale lacks. Like everything in a review, it is stored only by Save. */
function OtherGrade({
  scale,
  onAdd,
}: {
  scale: ScaleChoice;
  onAdd: (scale: ScaleChoice, letter: string) => void;
}): ReactNode {
  const input = useInputStyles();
  const [letter, setLetter] = useState('');
  const [points, setPoints] = useState('');
  const [problem, setProblem] = useState<string>();

  function add(): void {
    const extended = withGradesAdded(scale, [{ letter, points }]);
    if (extended.ok) onAdd(extended.value, plainLetter(letter));
    else setProblem(extended.problem);
  }

  return (
    <>
      <View style={input.pair}>
        <Field
          label="New grade"
          autoCapitalize="characters"
          value={letter}
          onChangeText={setLetter}
          style={input.half}
        />
        <Field
          label="Its points"
          numeric
          value={points}
          onChangeText={setPoints}
          style={input.half}
        />
      </View>
      {problem && <FieldError message={problem} />}
      <Button look="plain" label="Add this grade" onPress={add} />
    </>
  );
}

interface MarkProps {
  settings: Settings;
  mark: Mark | null;
  onChoose: (mark: Mark, scale?: ScaleChoice) => void;
}

const MarkChoice = memo(function MarkChoice({ settings, mark, onChoose }: MarkProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const passFail = mark === 'pass' || mark === 'fail';
  return (
    <>
      <GradeChips
        rules={rulesOf(settings)}
        mark={mark}
        passFail={passFail}
        onChoose={onChoose}
        onOther={() => setIsAdding(!isAdding)}
      />
      {isAdding && (
        <OtherGrade
          scale={settings}
          onAdd={(scale, letter) => {
            setIsAdding(false);
            onChoose(gradeMark(letter), scale);
          }}
        />
      )}
      <Toggle
        label="Pass/fail"
        hint="Credit without GPA."
        value={passFail}
        onChange={(isOn) => onChoose(isOn ? 'pass' : 'inProgress')}
      />
    </>
  );
});

function PlaceChoice({
  pasted,
  review: { draft },
  onChoose,
}: Pick<Props, 'pasted' | 'review'> & { onChoose: (place: string) => void }): ReactNode {
  const places = [
    ...draft.terms.map(({ read, semester }) => ({
      value: read.key,
      label: displayName(semester.name),
    })),
    ...semestersToOffer(currentDoc())
      .filter(({ id }) => !draft.terms.some(({ semester }) => semester.id === id))
      .map(({ id, name }) => ({ value: id, label: displayName(name) })),
    // A term whose courses have all moved can have one back.
    ...[...draft.transcript.terms, SPARE_TERM]
      .filter(({ key }) => !draft.terms.some(({ read }) => read.key === key))
      .map(({ key, name }) => ({ value: key, label: displayName(name) })),
    { value: TRANSFER_KEY, label: 'Transfer credit' },
  ];
  return (
    <Chips
      label="Move it to"
      options={places.filter(({ value }) => value !== pasted.termKey)}
      chosen={[]}
      onPress={onChoose}
    />
  );
}

export function CourseCorrections({ pasted, errors, review, setChoices }: Props): ReactNode {
  const { key } = pasted;
  const { doc, courses, heldTransfer } = review.merge;
  const choose = useCallback(
    (changes: CourseChoice, scale?: ScaleChoice) =>
      setChoices((old) => ({
        ...old,
        scale: scale ?? old.scale,
        courses: withChoice(old.courses, key, changes),
      })),
    [key, setChoices],
  );
  const chooseMark = useCallback(
    (mark: Mark, scale?: ScaleChoice) => choose({ mark }, scale),
    [choose],
  );
  const setters = useMemo(
    () => ({
      code: (code: string) => choose({ code }),
      title: (title: string) => choose({ title }),
      credits: (credits: string) => choose({ credits }),
    }),
    [choose],
  );
  const binding = (field: keyof typeof setters): TextBinding => ({
    value: pasted[field],
    error: errors[field],
    onChangeText: setters[field],
  });
  const isGuess = courses.get(pasted.id)?.isGuess || heldTransfer.has(pasted.id);
  return (
    <Column gap="md" style={styles.corrections}>
      {(isGuess || pasted.isNew) && (
        <SameCourseToggle isNew={pasted.isNew} onChange={(isNew) => choose({ isNew })} />
      )}
      <CodeAndCredits
        code={binding('code')}
        credits={binding('credits')}
        autoFocus={false}
        onNeedsOwnScale={() => choose({}, { scale: 'own', ownScale: tableOf(doc.settings) })}
      />
      {pasted.termKey !== TRANSFER_KEY && (
        <>
          <MarkChoice
            settings={doc.settings}
            mark={markOfPasted(pasted, rulesOf(doc.settings))}
            onChoose={chooseMark}
          />
          <Field {...binding('title')} label="Title" placeholder="Optional" />
        </>
      )}
      <Disclosure label="Term" summary="Move it">
        <PlaceChoice pasted={pasted} review={review} onChoose={(place) => choose({ place })} />
      </Disclosure>
      <DeleteButton label="Leave this course out" onPress={() => choose({ isUsed: false })} />
    </Column>
  );
}

const styles = StyleSheet.create({ corrections: { paddingBottom: space.md } });
