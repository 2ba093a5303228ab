import type { ReactNode } from 'react';
import { AppText } from '../../../components/UI/AppText';
import { Row } from '../../../components/UI/Stack';
import type { Comparison } from '../../../domain/transcript/review';

interface Props {
  label: string;
  comparison: Comparison;
  testID: string;
}

/** Our figure, and whether the transcript prints the same. */
export function ComparisonLine({
  label,
  comparison: { ours, printed, matches },
  testID,
}: Props): ReactNode {
  return (
    <Row wrap spread accessible testID={testID}>
      <AppText kind="label">{`${label} ${ours} `}</AppText>
      {printed !== undefined && (
        <AppText kind="label" ink={matches ? 'good' : 'bad'}>
          {matches ? `✓ Matches ${printed}` : `✕ Differs from ${printed}`}
        </AppText>
      )}
    </Row>
  );
}
