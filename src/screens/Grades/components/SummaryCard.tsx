import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Badge } from '../../../components/UI/Badge';
import { Card } from '../../../components/UI/Card';
import { Icon } from '../../../components/UI/Icon';
import { Column, Row } from '../../../components/UI/Stack';
import { space } from '../../../constants/metrics';
import type { Totals } from '../../../domain/grades/totals';
import { counted } from '../../../domain/values/wording';

interface Props {
  name: string;
  isCurrent?: boolean;
  totals: Totals;
  testID: string;
  /** Starts the IDs of the figures inside. */
  figureID: 'term' | 'earlier';
  onPress: () => void;
}

/** A semester, or the earlier credits, on the Grades list. */
export function SummaryCard({ name, isCurrent, totals, figureID, ...card }: Props): ReactNode {
  return (
    <Card {...card} style={styles.card}>
      <Column grow gap="xs">
        <Row wrap>
          <AppText kind="strong">{name}</AppText>
          {isCurrent && <Badge label="Current" tone="accent" />}
        </Row>
        <AppText kind="small" ink="muted">
          {totals.attempted > 0 ? (
            <>
              <Text testID={`${figureID}-earned`}>{totals.earned}</Text> earned ·{' '}
              <Text testID={`${figureID}-attempted`}>{totals.attempted}</Text> attempted
              {totals.inProgress > 0 && ` · ${totals.inProgress} in progress`}
            </>
          ) : totals.inProgress > 0 ? (
            `${counted(totals.inProgress, 'credit')} in progress`
          ) : (
            'No credits yet'
          )}
        </AppText>
      </Column>
      <AppText
        kind={totals.gpa === null ? 'small' : 'title'}
        ink={totals.gpa === null ? 'muted' : 'accent'}
        maxFontSizeMultiplier={1.4}
        testID={`${figureID}-gpa`}
      >
        {totals.gpaText}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
});
