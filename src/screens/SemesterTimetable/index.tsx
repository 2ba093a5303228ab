import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DetailScreen, MissingRecord } from '../../components/ScreenKinds';
import { type AddClass, AddClassButton, WeekTimetable } from '../../components/Timetable';
import { useShownWeek } from '../../components/Timetable/useShownWeek';
import { IconButton } from '../../components/UI/Button';
import { Row } from '../../components/UI/Stack';
import { byId } from '../../domain/values/lists';
import { useDoc } from '../../hooks/useDoc';
import { exportTimetable } from '../../state/exports';
import { useFileSheet } from '../../state/files';
import type { Semester } from '../../types/document';
import type { RouteProps } from '../../types/routes';

/** Any semester's timetable, so that next term's can be built while this one is still current. */
export function SemesterTimetable({ route }: RouteProps<'SemesterTimetable'>): ReactNode {
  const semester = byId(useDoc().semesters, route.params.semesterId);
  return semester ? <TimetableScreen semester={semester} /> : <MissingRecord />;
}

function TimetableScreen({ semester }: { semester: Semester }): ReactNode {
  const navigation = useNavigation();
  const { busy } = useFileSheet();
  const shown = useShownWeek(semester);
  const addClass: AddClass = (slot) =>
    navigation.navigate('ClassEditor', { semesterId: semester.id, ...slot });
  return (
    <DetailScreen
      title="Timetable"
      subtitle={shown.title}
      right={
        <Row gap="xs">
          <IconButton
            icon="share-outline"
            label="Export timetable"
            disabled={busy}
            onPress={() => exportTimetable(semester)}
          />
          <AddClassButton onAddClass={addClass} />
        </Row>
      }
    >
      <WeekTimetable shown={shown} onAddClass={addClass} />
    </DetailScreen>
  );
}
