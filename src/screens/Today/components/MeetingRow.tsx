import type { ReactNode } from 'react';
import { ColorBar } from '../../../components/ColorBar';
import { OverlapNote } from '../../../components/OverlapNote';
import { AppText } from '../../../components/UI/AppText';
import { Badge, Note } from '../../../components/UI/Badge';
import { Card } from '../../../components/UI/Card';
import { Column, Row } from '../../../components/UI/Stack';
import { space } from '../../../constants/metrics';
import { titleOf } from '../../../domain/timetable/agenda';
import type { Occurrence } from '../../../domain/timetable/meetings';
import { rangeText } from '../../../domain/timetable/timeText';
import { displayText } from '../../../domain/values/userText';
import { paletteStyles } from '../../../hooks/usePalette';
import { useIs24Hour } from '../../../state/clock';
import { useOpenClass } from './useOpenClass';

interface Props {
  meeting: Occurrence;
  isOn?: boolean;
  status?: string | null;
  testID?: string;
}

/** A class that is on or still to come. */
export function MeetingRow({ meeting, isOn, status, testID }: Props): ReactNode {
  const styles = useStyles();
  const use24Hour = useIs24Hour();
  const open = useOpenClass(meeting);
  const { course } = meeting;
  const title = titleOf(meeting);
  const professor = displayText(course.professor);
  return (
    <Card testID={testID} style={[styles.row, isOn && styles.on]} onPress={open}>
      <ColorBar color={course.color} />
      <Column grow gap="xs">
        <Row wrap spread>
          <AppText kind="figure">{meeting.code}</AppText>
          <Row wrap gap="xs" style={styles.badges}>
            {meeting.isExam && <Badge label={meeting.label} tone="caution" />}
            {meeting.isMoved && <Badge label="Moved" />}
            {status && <Badge label={status} tone={isOn ? 'accent' : 'good'} />}
          </Row>
        </Row>
        {title ? (
          <AppText kind="small" ink="muted">
            {title}
          </AppText>
        ) : null}
        <AppText kind="strong">{rangeText(meeting, use24Hour)}</AppText>
        {meeting.location ? <Note icon="location-outline">{meeting.location}</Note> : null}
        {professor ? <Note icon="person-outline">{professor}</Note> : null}
        {meeting.clashes && <OverlapNote />}
      </Column>
    </Card>
  );
}

const useStyles = paletteStyles((palette) => ({
  row: { flexDirection: 'row', padding: space.lg - 2, borderWidth: 2, borderColor: palette.card },
  on: { backgroundColor: palette.accentTint, borderColor: palette.accent },
  badges: { maxWidth: '100%' },
}));
