import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ColorBar } from '../../../components/ColorBar';
import { AppText } from '../../../components/UI/AppText';
import { Badge } from '../../../components/UI/Badge';
import { Card } from '../../../components/UI/Card';
import { Column, Row } from '../../../components/UI/Stack';
import { Tap } from '../../../components/UI/Tap';
import { space, TOUCH } from '../../../constants/metrics';
import { isInProgress } from '../../../domain/document/marks';
import { CATEGORY_NAMES } from '../../../domain/grades/categories';
import { displayName, displayText } from '../../../domain/values/userText';
import { counted } from '../../../domain/values/wording';
import { GradeBadge, type GradedCourseProps } from './GradeBadge';

export const CourseRow = memo(function CourseRow({
  note,
  ...props
}: GradedCourseProps & { note: string | null }): ReactNode {
  const { course, standing } = props;
  const navigation = useNavigation();

  const code = displayName(course.code);
  const title = displayText(course.title);
  return (
    <Card style={styles.card}>
      <Tap
        style={styles.open}
        onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
      >
        <ColorBar color={course.color} />
        <Column grow gap="xs">
          <AppText kind="strong">{title || code}</AppText>
          <Row wrap style={styles.facts}>
            <AppText kind="small" ink="muted">
              {title && `${code} · `}
              {counted(course.credits, 'credit')}
            </AppText>
            <Badge label={CATEGORY_NAMES[course.category]} />
          </Row>
          {note && (
            <AppText
              kind="tiny"
              ink={isInProgress(course) || standing === 'counts' ? 'muted' : 'caution'}
            >
              {note}
            </AppText>
          )}
        </Column>
      </Tap>
      <GradeBadge {...props} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
  },
  open: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    minHeight: TOUCH,
    flexDirection: 'row',
    gap: space.md,
  },
  facts: { rowGap: space.xs },
});
