import type { ReactNode } from 'react';
import { DetailScreen } from '../../components/ScreenKinds';
import { RequirementFields, ScaleChips } from '../../components/SettingsFields';
import { Card, Section } from '../../components/UI/Card';
import { Chips } from '../../components/UI/Chips';
import { Scroller } from '../../components/UI/Scroller';
import { currentSemester } from '../../domain/document/lookups';
import { useDoc } from '../../hooks/useDoc';
import { useNumberSetting } from '../../hooks/useNumberSetting';
import { paletteStyles } from '../../hooks/usePalette';
import { eraseAll } from '../../state/backup';
import { currentDoc } from '../../state/document';
import { exportTimetable } from '../../state/exports';
import { useFileSheet } from '../../state/files';
import { previewAndSaveScale } from '../../state/scale';
import { saveSettings } from '../../state/settings';
import type { RouteProps } from '../../types/routes';
import { readClock } from '../../utils/deviceClock';
import { BackupRows } from './components/BackupRows';
import { InstallRow } from './components/InstallRow';
import { SettingsRow } from './components/SettingsRow';
import { WidgetRow } from './components/WidgetRow';

const WEEK_STARTS = [
  { value: 'mon', label: 'Monday' },
  { value: 'sun', label: 'Sunday' },
] as const;

export function Settings({ navigation }: RouteProps<'Settings'>): ReactNode {
  const styles = useStyles();
  const { scale, weekStart } = useDoc().settings;
  const { busy } = useFileSheet();
  const total = useNumberSetting('requiredCredits');
  const major = useNumberSetting('requiredMajorCredits');
  const genEd = useNumberSetting('requiredGenEdCredits');
  return (
    <DetailScreen title="Settings" subtitle="Changes save as you make them">
      <Scroller>
        <Section title="Your degree" icon="school-outline">
          <Card>
            <ScaleChips
              scale={scale}
              onChoose={(chosen) => previewAndSaveScale({ scale: chosen })}
            />
            <RequirementFields total={total} major={major} genEd={genEd} />
          </Card>
        </Section>

        <Section title="Timetable" icon="calendar-outline">
          <Card>
            <Chips
              label="First day of week"
              options={WEEK_STARTS}
              chosen={[weekStart]}
              onPress={(value) => saveSettings({ weekStart: value })}
            />
            <WidgetRow />
            <SettingsRow
              icon="clipboard-outline"
              title="Import timetable"
              testID="settings-import-timetable"
              detail="From a registration page or a calendar file."
              onPress={() => navigation.navigate('Paste', { forTimetable: true })}
            />
            <SettingsRow
              icon="calendar-outline"
              title="Export timetable"
              detail="This semester's classes, for your calendar or a friend's."
              testID="export-calendar"
              disabled={busy}
              onPress={() => exportTimetable(currentSemester(currentDoc(), readClock().date))}
            />
          </Card>
        </Section>
        <Section title="Your data" icon="lock-closed-outline">
          <Card>
            <InstallRow />
            <BackupRows />
          </Card>
          <Card style={styles.danger}>
            <SettingsRow
              icon="trash-outline"
              tone="bad"
              title="Erase all data"
              detail="Removes everything from this device."
              testID="erase-data"
              onPress={eraseAll}
            />
          </Card>
        </Section>
      </Scroller>
    </DetailScreen>
  );
}

const useStyles = paletteStyles((palette) => ({
  danger: { borderWidth: 1, borderColor: palette.bad },
}));
