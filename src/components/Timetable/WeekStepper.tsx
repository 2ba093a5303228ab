import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/metrics';
import { shiftDate } from '../../domain/timetable/dates';
import { shortSpanText } from '../../domain/timetable/timeText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../UI/AppText';
import { IconButton } from '../UI/Button';
import type { IconName } from '../UI/Icon';
import { Column, Row } from '../UI/Stack';

interface Props {
  week: string;
  /** The week of today, or the nearest to it. */
  homeWeek: string;
  homeLabel: string;
  range: readonly [first: string, last: string];
  notes: readonly string[];
  onChoose: (week: string) => void;
}

export function WeekStepper({
  week,
  homeWeek,
  homeLabel,
  range: [first, last],
  notes,
  onChoose,
}: Props): ReactNode {
  const dates = shortSpanText(week, shiftDate(week, 6));
  useAnnouncement([dates, ...notes].join('. '));
  const stepButton = (days: number, label: string, icon: IconName, isAtEnd: boolean): ReactNode => (
    <IconButton
      repeats
      icon={icon}
      label={label}
      testID={days < 0 ? 'previous-week' : 'next-week'}
      disabled={isAtEnd}
      onPress={() => onChoose(shiftDate(week, days))}
    />
  );

  return (
    <Column gap="xs" style={styles.stepper}>
      <Row>
        {stepButton(-7, 'Previous week', 'chevron-back', week <= first)}
        <Column grow>
          <AppText
            kind="strong"
            centered
            aria-live="polite"
            maxFontSizeMultiplier={1.25}
            testID="week-dates"
          >
            {dates}
          </AppText>
        </Column>
        {week !== homeWeek && (
          <IconButton icon="today-outline" label={homeLabel} onPress={() => onChoose(homeWeek)} />
        )}
        {stepButton(7, 'Next week', 'chevron-forward', week >= last)}
      </Row>
      {notes.length > 0 && (
        <AppText
          kind="label"
          ink="caution"
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={1.25}
          testID="week-notes"
        >
          {notes.join(' · ')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: space.gutter, paddingBottom: space.xs },
});
