import { memo, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { AnswerBox } from '../../../components/UI/AnswerBox';
import { AppText } from '../../../components/UI/AppText';
import { Column, Row } from '../../../components/UI/Stack';
import { space } from '../../../constants/metrics';
import { cumulativeTotals, NO_GPA } from '../../../domain/grades/totals';
import { awaitsEarlierAnswer, type Check, isComplete } from '../../../domain/importing/checks';
import type { Review } from '../../../domain/importing/review';
import type { Doc } from '../../../types/document';
import { announce } from '../../../utils/announce';

const TONES = { matches: 'good', differs: 'caution', unchecked: 'accent' } as const;

interface FigureProps {
  label: string;
  before: string;
  after: string;
  isConfirmed: boolean;
  testID: string;
}

const Figure = memo(function Figure({
  label,
  before,
  after,
  isConfirmed,
  testID,
}: FigureProps): ReactNode {
  const isChanged = before !== after && before !== NO_GPA && before !== '0';
  return (
    <Column gap="xs" style={styles.figure}>
      <AppText kind="small">{label}</AppText>
      <AppText testID={testID}>
        {isChanged && `${before} → `}
        <AppText kind="strong">{after}</AppText>
        {isConfirmed && ' ✓'}
      </AppText>
    </Column>
  );
});

export function VerdictCard({ before, review }: { before: Doc; review: Review }): ReactNode {
  const { draft, merge, checks, verdict } = review;
  const tone = TONES[verdict.outcome];
  const [had, has] = [cumulativeTotals(before), cumulativeTotals(merge.doc)];
  const isKnown =
    !awaitsEarlierAnswer(draft, merge) && draft.terms.every((term) => isComplete(term, merge));
  const isPrinted = (figure: Check['figure'], ours: string): boolean =>
    checks.some(
      (check) => check.figure === figure && !check.term && check.matches && check.ours === ours,
    );

  useEffect(() => announce(verdict.headline), [verdict.headline]);

  return (
    <AnswerBox
      testID="paste-verdict"
      tone={tone}
      headline={verdict.headline}
      detail={verdict.detail}
    >
      <Row wrap>
        <Figure
          label="Cumulative GPA"
          testID="paste-cumulative"
          before={had.gpaText}
          after={isKnown ? has.gpaText : '?'}
          isConfirmed={isPrinted('Cumulative GPA', has.gpaText)}
        />
        <Figure
          label="Credits earned"
          testID="paste-earned"
          before={String(had.earned)}
          after={isKnown ? String(has.earned) : '?'}
          isConfirmed={isPrinted('Credits', String(has.earned))}
        />
      </Row>
    </AnswerBox>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, flexBasis: 110, marginTop: space.xs } });
