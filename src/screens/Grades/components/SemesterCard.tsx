import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../../components/UI/AppText';
import { Badge } from '../../../components/UI/Badge';
import { Card } from '../../../components/UI/Card';
import { Icon } from '../../../components/UI/Icon';
import { Column, Row } from '../../../components/UI/Stack';
import { displayName } from '../../../domain/document/userText';
import { gpaText, workingText, type Totals } from '../../../domain/grades/totals';
import type { Semester } from '../../../types/document';

/** Takes the figures as separate numbers, so that only the cards they changed on are drawn again. */
export const SemesterCard = memo(function SemesterCard({
  semester,
  ...totals
}: { semester: Semester } & Totals): ReactNode {
  const navigation = useNavigation();
  return (
    <Card
      testID={`semester-card-${semester.id}`}
      onPress={() => navigation.navigate('SemesterDetail', { semesterId: semester.id })}
    >
      <Column gap="xs">
        <Row>
          <Row grow wrap>
            <AppText kind="strong">{displayName(semester.name)}</AppText>
            {semester.isCurrent && <Badge label="Current" tone="accent" />}
          </Row>
          <AppText
            kind="title"
            ink={totals.gradedHalves > 0 ? 'accent' : 'muted'}
            testID="term-gpa"
          >
            {gpaText(totals)}
          </AppText>
          <Icon name="chevron-forward" size={16} />
        </Row>
        <AppText kind="small">
          <Text testID="term-earned">{totals.earned}</Text> earned ·{' '}
          <Text testID="term-attempted">{totals.attempted}</Text> attempted
          {totals.inProgress > 0 && ` · ${totals.inProgress} in progress`}
        </AppText>
        <AppText kind="tiny" ink="muted">
          {workingText(totals)}
        </AppText>
      </Column>
    </Card>
  );
});
