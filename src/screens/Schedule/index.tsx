import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TabScreen } from '../../components/ScreenKinds';
import { NoCurrentSemester } from '../../components/SemesterOffer';
import { AppText } from '../../components/UI/AppText';
import { IconButton } from '../../components/UI/Button';
import { Scroller } from '../../components/UI/Scroller';
import { space } from '../../constants/metrics';
import { currentSemester } from '../../domain/document/lookups';
import { displayName } from '../../domain/document/userText';
import { timetableMeetings } from '../../domain/timetable/meetings';
import { useDoc } from '../../hooks/useDoc';
import { WeekGrid } from './components/WeekGrid';

export function Schedule(): ReactNode {
  const navigation = useNavigation();
  const { semesters, courses, meetings, settings } = useDoc();
  const semester = currentSemester(semesters);
  const timetable = useMemo(
    () => (semester ? timetableMeetings({ courses, meetings }, semester.id) : []),
    [courses, meetings, semester],
  );

  if (!semester) {
    return (
      <TabScreen title="Schedule" subtitle="Your week at a glance">
        <Scroller>
          <NoCurrentSemester />
        </Scroller>
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Schedule"
      subtitle={displayName(semester.name)}
      action={
        <IconButton
          icon="add"
          label="Add class"
          onPress={() => navigation.navigate('MeetingEditor', { semesterId: semester.id })}
        />
      }
    >
      {timetable.length === 0 && (
        <AppText kind="small" ink="accent" centered style={styles.hint}>
          Tap a free slot to add a class.
        </AppText>
      )}
      <WeekGrid
        key={semester.id}
        semesterId={semester.id}
        meetings={timetable}
        weekStart={settings.weekStart}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
