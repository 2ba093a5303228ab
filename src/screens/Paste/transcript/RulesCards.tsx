import { memo, type ReactNode } from 'react';
import { AppText } from '../../../components/UI/AppText';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { rulesChangeText, scaleChangeText } from '../../../domain/grades/scaleChangeText';
import { missingGrades } from '../../../domain/importing/missingGrades';
import { printedGrade } from '../../../domain/reading/marks';
import { rulesOf, type ScaleChoice } from '../../../domain/scales/rules';
import type { Doc } from '../../../types/document';
import { MissingGradesCard } from './MissingGradesCard';
import type { ReviewProps, SetChoices } from './useReview';

interface Props extends ReviewProps {
  doc: Doc;
  offered: ScaleChoice | null;
}

const Offer = memo(function Offer({
  doc,
  offered,
  setChoices,
}: {
  doc: Doc;
  offered: ScaleChoice;
  setChoices: SetChoices;
}): ReactNode {
  const effects = scaleChangeText(doc, offered);
  return (
    <Card>
      <AppText kind="strong">Your school seems to have other rules</AppText>
      <AppText kind="small">{`${rulesChangeText(doc.settings, offered)}.`}</AppText>
      {effects.length > 0 && (
        <AppText
          kind="small"
          ink="muted"
        >{`For the courses that you already have:\n${effects.join('\n')}`}</AppText>
      )}
      <Button
        look="plain"
        label="Use these rules"
        testID="paste-adopt-rules"
        onPress={() => setChoices((old) => ({ ...old, scale: offered }))}
      />
    </Card>
  );
});

/** Rules that the text shows, and grades that the scale lacks. Neither is stored before Save. */
export function RulesCards({
  review: { draft, merge },
  setChoices,
  doc,
  offered,
}: Props): ReactNode {
  const { scale } = draft.choices;
  const missing = missingGrades(draft, merge.doc.settings);
  const isOffering = offered !== null && scale === null;
  const lacking = isOffering
    ? missing.filter(({ letter }) => !printedGrade(letter, rulesOf(offered)))
    : missing;
  return (
    <>
      {isOffering && <Offer doc={doc} offered={offered} setChoices={setChoices} />}
      {scale && (
        <Card>
          <AppText kind="small">{`Saving changes your rules: ${rulesChangeText(doc.settings, scale)}.`}</AppText>
          <Button
            look="plain"
            label="Keep my own rules"
            onPress={() => setChoices((old) => ({ ...old, scale: null }))}
          />
        </Card>
      )}
      {lacking.length > 0 && (
        <MissingGradesCard
          missing={lacking}
          scale={isOffering ? offered : merge.doc.settings}
          setChoices={setChoices}
          testID={isOffering ? undefined : 'paste-adopt-rules'}
        />
      )}
    </>
  );
}
