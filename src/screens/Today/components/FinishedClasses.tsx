import type { ReactNode } from 'react';
import { Column } from '../../../components/UI/Stack';
import { radius, space } from '../../../constants/metrics';
import type { Occurrence } from '../../../domain/timetable/meetings';
import { rangeText } from '../../../domain/timetable/timeText';
import { displayText } from '../../../domain/values/userText';
import { paletteStyles } from '../../../hooks/usePalette';
import { useIs24Hour } from '../../../state/clock';
import { BriefRow } from './BriefRow';

export function FinishedClasses({ meetings }: { meetings: readonly Occurrence[] }): ReactNode {
  const styles = useStyles();
  const use24Hour = useIs24Hour();
  return (
    <Column gap="md" style={styles.outline}>
      {meetings.map((meeting) => (
        <BriefRow
          key={meeting.id}
          testID={`today-row-${meeting.id}`}
          meeting={meeting}
          isQuiet
          status="Finished"
          details={[
            rangeText(meeting, use24Hour),
            meeting.location,
            displayText(meeting.course.professor),
          ]}
        />
      ))}
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  outline: {
    padding: space.lg - 1,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: palette.line,
  },
}));
