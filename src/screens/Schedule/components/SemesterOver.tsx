import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SemesterOffer } from '../../../components/SemesterOffer';
import { AppText } from '../../../components/UI/AppText';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { space } from '../../../constants/metrics';
import { overText, timetableAfter } from '../../../domain/timetable/semesterEnd';
import { dayText } from '../../../domain/timetable/timeText';
import { displayName } from '../../../domain/values/userText';
import { useDoc } from '../../../hooks/useDoc';
import { useToday } from '../../../state/clock';
import type { Semester } from '../../../types/document';

/** A later semester with classes becomes current by itself, so it is only led to. */
export function SemesterOver({ semester }: { semester: Semester }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const after = timetableAfter(useDoc(), semester, today);
  const next = after?.entries.length && after.semester.startDate > today ? after.semester : null;
  return (
    <ScrollView style={styles.port}>
      <Card testID="semester-over" style={styles.card}>
        <AppText kind="strong">{overText(semester, today)}</AppText>
        {next ? (
          <>
            <AppText kind="small" ink="muted">
              {`${displayName(next.name)} starts on ${dayText(next.startDate)}.`}
            </AppText>
            <Button
              label={`See ${displayName(next.name)}`}
              onPress={() => navigation.navigate('SemesterTimetable', { semesterId: next.id })}
            />
          </>
        ) : (
          <SemesterOffer startLabel="Start next semester" />
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text it scrolls, and leaves the grid some of the screen.
  port: { flexGrow: 0, maxHeight: '55%' },
  card: {
    gap: space.sm,
    marginHorizontal: space.gutter,
    marginTop: space.xs,
    marginBottom: space.md,
  },
});
