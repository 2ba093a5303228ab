import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Card } from '../../../components/UI/Card';
import { Row } from '../../../components/UI/Stack';
import { space } from '../../../constants/metrics';
import { previewSave, type CourseDraft } from '../../../domain/grades/courseDraft';
import {
  cumulativeTotals,
  gpaText,
  semesterTotals,
  workingText,
  type Totals,
} from '../../../domain/grades/totals';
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
  const [from, to] = [gpaText(before), gpaText(after)];
  return (
    <View accessible>
      <Row wrap spread>
        <AppText kind="label">{label}</AppText>
        <AppText kind="figure" ink={from === to ? 'text' : 'accent'} testID={testID}>
          {from !== to && before.gradedHalves > 0 && (
            <AppText kind="small" ink="muted">
              {`${from} → `}
            </AppText>
          )}
          {to}
        </AppText>
      </Row>
      <AppText kind="tiny" ink="muted">
        {workingText(after)}
      </AppText>
    </View>
  );
}

/** What saving would do to both GPAs, which makes the editor a what-if as well. */
export function GpaEffect({ doc, draft }: { doc: Doc; draft: CourseDraft }): ReactNode {
  const after = previewSave(doc, draft);
  const term = semesterTotals(doc, draft.original.semesterId);
  const overall = cumulativeTotals(doc);
  return (
    <Card style={styles.snug}>
      <Shift label="Term GPA" before={term} after={after?.term ?? term} testID="what-if-term" />
      <Shift
        label="Cumulative GPA"
        before={overall}
        after={after?.overall ?? overall}
        testID="what-if-cumulative"
      />
      {after?.ifReplacing && (
        <Shift
          label="If this is a retake"
          before={overall}
          after={after.ifReplacing}
          testID="what-if-retake"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ snug: { gap: space.sm, paddingVertical: space.md } });
