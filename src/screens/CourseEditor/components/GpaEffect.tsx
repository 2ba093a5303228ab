import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Card } from '../../../components/UI/Card';
import { Row } from '../../../components/UI/Stack';
import { space } from '../../../constants/metrics';
import { cumulativeTotals, semesterTotals, type Totals } from '../../../domain/grades/totals';
import type { Doc } from '../../../types/document';

function Shift({
  label,
  before,
  after,
  testID,
}: {
  label: string;
  before: Totals;
  after: Totals;
  testID: string;
}): ReactNode {
  const [from, to] = [before.gpaText, after.gpaText];
  return (
    <Row wrap spread accessible>
      <AppText kind="label">{label}</AppText>
      <AppText kind="figure" ink={from === to ? 'text' : 'accent'} testID={testID}>
        {from !== to && before.gpa !== null && (
          <AppText kind="small" ink="muted">
            {`${from} → `}
          </AppText>
        )}
        {to}
      </AppText>
    </Row>
  );
}

/** What saving would do to both GPAs, which makes the editor a what-if as well. */
export function GpaEffect({
  doc,
  after,
  semesterId,
}: {
  doc: Doc;
  after: Doc;
  semesterId: string;
}): ReactNode {
  return (
    <Card style={styles.snug}>
      <Shift
        label="Term GPA"
        before={semesterTotals(doc, semesterId)}
        after={semesterTotals(after, semesterId)}
        testID="what-if-term"
      />
      <Shift
        label="Cumulative GPA"
        before={cumulativeTotals(doc)}
        after={cumulativeTotals(after)}
        testID="what-if-cumulative"
      />
    </Card>
  );
}

const styles = StyleSheet.create({ snug: { gap: space.sm, paddingVertical: space.md } });
