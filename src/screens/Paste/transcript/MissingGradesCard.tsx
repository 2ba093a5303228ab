import { Fragment, type ReactNode, useState } from 'react';
import { AppText } from '../../../components/UI/AppText';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Chips } from '../../../components/UI/Chips';
import { Field } from '../../../components/UI/Field';
import { FieldError } from '../../../components/UI/Labelled';
import { markText } from '../../../domain/document/marks';
import { type MissingGrade, withGradesAdded } from '../../../domain/importing/missingGrades';
import { letterText, type ScaleChoice } from '../../../domain/scales/rules';
import { numberText } from '../../../domain/values/numbers';
import { counted, listText } from '../../../domain/values/wording';
import type { SetChoices } from './useReview';

const MAX_SHOWN = 12;
const MEANINGS = (['pass', 'fail', 'withdrawn', 'inProgress'] as const).map((value) => ({
  value,
  label: markText(value),
}));

interface Props {
  missing: readonly MissingGrade[];
  /** The scale that they are added to. */
  scale: ScaleChoice;
  setChoices: SetChoices;
  testID: string | undefined;
}

export function MissingGradesCard({ missing, scale, setChoices, testID }: Props): ReactNode {
  const [typed, setTyped] = useState<ReadonlyMap<string, string>>(new Map());
  const [problem, setProblem] = useState<string>();
  const grades = missing.slice(0, MAX_SHOWN).map((grade) => ({
    ...grade,
    isUnknown: grade.points === undefined,
    points: typed.get(grade.letter) ?? numberText(grade.points),
  }));
  const filled = grades.filter(({ points }) => points.trim() !== '');

  function add(): void {
    const extended = withGradesAdded(scale, filled.length > 0 ? filled : grades);
    setProblem(extended.ok ? undefined : extended.problem);
    if (extended.ok) setChoices((old) => ({ ...old, scale: extended.value }));
  }

  return (
    <Card>
      <AppText kind="strong">{`Not in your scale: ${listText(
        missing.map(({ letter }) => letter),
        letterText,
      )}`}</AppText>
      {grades.map(({ letter, count, points, isUnknown }) => (
        <Fragment key={letter}>
          <Field
            label={`Points for ${letterText(letter)} (${counted(count, 'course')})`}
            numeric
            value={points}
            onChangeText={(text) => setTyped(new Map(typed).set(letter, text))}
          />
          {isUnknown && (
            <Chips
              label={`Or ${letterText(letter)} stands for`}
              options={MEANINGS}
              chosen={[]}
              onPress={(mark) =>
                setChoices((old) => ({ ...old, meanings: new Map(old.meanings).set(letter, mark) }))
              }
            />
          )}
        </Fragment>
      ))}
      {problem && <FieldError message={problem} />}
      <Button
        look="plain"
        label={`Add ${listText(
          (filled.length > 0 ? filled : grades).map(({ letter }) => letter),
          letterText,
        )}`}
        testID={testID}
        onPress={add}
      />
    </Card>
  );
}
