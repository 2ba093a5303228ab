import type { ReactNode } from 'react';
import { DetailScreen, MissingRecord } from '../../components/ScreenKinds';
import { AddClassButton, WeekTimetable } from '../../components/Timetable';
import { IconButton } from '../../components/UI/Button';
import { Row } from '../../components/UI/Stack';
import { byId } from '../../domain/values/lists';
import { displayName } from '../../domain/values/userText';
import { useDoc } from '../../hooks/useDoc';
import { exportTimetable } from '../../state/classes';
import { useFileSheet } from '../../state/files';
import type { RouteProps } from '../../types/routes';

/** Any semester's timetable, so that next term's can be built while this one is still current. */
export function SemesterTimetable({ route }: RouteProps<'SemesterTimetable'>): ReactNode {
  const semester = byId(useDoc().semesters, route.params.semesterId);
  const { busy } = useFileSheet();
  if (!semester) return <MissingRecord />;
  return (
    <DetailScreen
      title="Timetable"
      subtitle={displayName(semester.name)}
      right={
        <Row gap="xs">
          <IconButton
            icon="share-outline"
            label="Export timetable"
            disabled={busy}
            onPress={() => exportTimetable(semester)}
          />
          <AddClassButton semesterId={semester.id} />
        </Row>
      }
    >
      <WeekTimetable semester={semester} />
    </DetailScreen>
  );
}
