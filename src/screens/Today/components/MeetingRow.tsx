import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ColorBar } from '../../../components/ColorBar';
import { OverlapNote } from '../../../components/OverlapNote';
import { AppText } from '../../../components/UI/AppText';
import { Badge, Note } from '../../../components/UI/Badge';
import { Card } from '../../../components/UI/Card';
import { Column, Row } from '../../../components/UI/Stack';
import { space } from '../../../constants/metrics';
import type { Phase } from '../../../domain/timetable/agenda';
import type { Occurrence } from '../../../domain/timetable/meetings';
import { rangeText } from '../../../domain/timetable/timeText';
import { displayText } from '../../../domain/values/userText';
import { paletteStyles } from '../../../hooks/usePalette';

const TONES = { over: 'muted', on: 'accent', ahead: 'good' } as const;

interface Props {
  meeting: Occurrence;
  phase: Phase;
  status: string | null;
  use24Hour: boolean;
}

/** A finished class loses its card and its strong text, but stays readable. */
export function MeetingRow({ meeting, phase, status, use24Hour }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { course } = meeting;
  const title = [meeting.label, displayText(course.title)].filter(Boolean).join(' · ');
  const professor = displayText(course.professor);
  const ink = phase === 'over' ? 'muted' : 'text';
  return (
    <Card
      testID={`today-row-${meeting.id}`}
      style={[styles.row, styles[phase]]}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    >
      <ColorBar color={course.color} />
      <Column grow gap="xs">
        <Row wrap spread>
          <AppText kind="figure" ink={ink}>
            {meeting.code}
          </AppText>
          {status && <Badge label={status} tone={TONES[phase]} />}
        </Row>
        {title ? (
          <AppText kind="small" ink="muted">
            {title}
          </AppText>
        ) : null}
        <AppText kind="strong" ink={ink}>
          {rangeText(meeting, use24Hour)}
        </AppText>
        {meeting.location ? <Note icon="location-outline">{meeting.location}</Note> : null}
        {professor ? <Note icon="person-outline">{professor}</Note> : null}
        {meeting.clashes && <OverlapNote />}
      </Column>
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: { flexDirection: 'row', padding: space.lg - 2, borderWidth: 2, borderColor: palette.card },
  over: { backgroundColor: palette.ground, borderColor: palette.line, boxShadow: 'none' },
  on: { backgroundColor: palette.accentTint, borderColor: palette.accent },
  ahead: {},
}));
