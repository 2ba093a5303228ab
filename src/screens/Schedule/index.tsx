import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TabPage } from '../../components/Pages';
import { NoCurrentSemester } from '../../components/SemesterOffer';
import { AppText } from '../../components/UI/AppText';
import { IconButton } from '../../components/UI/Button';
import { Scroller } from '../../components/UI/Scroller';
import { space } from '../../constants/metrics';
import { currentSemester } from '../../domain/history';
import { lessonsOf } from '../../domain/timetable';
import { displayName } from '../../domain/userText';
import { useDoc } from '../../hooks/useDoc';
import { WeekGrid } from './components/WeekGrid';

export function Schedule(): ReactNode {
  const navigation = useNavigation();
  const { semesters, courses, meetings, settings } = useDoc();
  const semester = currentSemester(semesters);
  const lessons = useMemo(
    () => (semester ? lessonsOf({ courses, meetings }, semester.id) : []),
    [courses, meetings, semester],
  );

  if (!semester) {
    return (
      <TabPage title="Schedule" subtitle="Your week at a glance">
        <Scroller>
          <NoCurrentSemester />
        </Scroller>
      </TabPage>
    );
  }
  return (
    <TabPage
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
      {lessons.length === 0 && (
        <AppText kind="small" ink="accent" centered style={styles.hint}>
          Tap a free slot to add a class.
        </AppText>
      )}
      <WeekGrid
        key={semester.id}
        semesterId={semester.id}
        lessons={lessons}
        weekStart={settings.weekStart}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: space.gutter, paddingBottom: space.md },
});
