import { type ReactNode, useEffect } from 'react';
import { RequirementFields, ScaleChips } from '../../components/SettingsFields';
import { AppText } from '../../components/UI/AppText';
import { Button } from '../../components/UI/Button';
import { Card } from '../../components/UI/Card';
import { FailedSubmitsContext } from '../../components/UI/Labelled';
import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { Scroller } from '../../components/UI/Scroller';
import { settingsSchema } from '../../domain/document/settingsSchema';
import { checkFields } from '../../domain/values/fields';
import { numberText, readNumber } from '../../domain/values/numbers';
import { useDoc } from '../../hooks/useDoc';
import { useForm } from '../../hooks/useForm';
import { importBackup } from '../../state/backup';
import { useFileSheet } from '../../state/files';
import { finishOnboarding } from '../../state/settings';
import { InstallLine } from './components/InstallLine';

export function Onboarding(): ReactNode {
  const { settings } = useDoc();
  const { busy } = useFileSheet();
  const form = useForm(
    {
      scale: settings.scale,
      requiredCredits: numberText(settings.requiredCredits),
      requiredMajorCredits: numberText(settings.requiredMajorCredits),
      requiredGenEdCredits: numberText(settings.requiredGenEdCredits),
    },
    (draft) =>
      checkFields(settingsSchema, {
        ...settings,
        scale: draft.scale,
        requiredCredits: readNumber(draft.requiredCredits),
        requiredMajorCredits: readNumber(draft.requiredMajorCredits),
        requiredGenEdCredits: readNumber(draft.requiredGenEdCredits),
        onboarded: true,
      }),
  );

  // Saving the school's own scale in its editor chooses it here.
  const chooseScale = form.setter('scale');
  useEffect(() => {
    if (settings.ownScale) chooseScale('own');
  }, [settings.ownScale, chooseScale]);

  function save(): void {
    const chosen = form.submit();
    if (chosen) finishOnboarding(chosen);
  }

  return (
    <ScreenLayout
      title="Welcome to GPA Planner"
      footer={<Button inRow label="Get started" testID="onboarding-save" onPress={save} />}
    >
      <FailedSubmitsContext value={form.failedSubmits}>
        <Scroller>
          <AppText ink="muted">
            Your exact GPA and your week of classes. No account: it all stays on this device.
          </AppText>
          <InstallLine />
          <Card>
            <ScaleChips scale={form.draft.scale} onChoose={chooseScale} />

            <RequirementFields
              total={form.text('requiredCredits')}
              major={form.text('requiredMajorCredits')}
              genEd={form.text('requiredGenEdCredits')}
            />
          </Card>
          <Button
            look="plain"
            icon="download-outline"
            label="Restore from a backup"
            testID="restore-backup"
            disabled={busy}
            onPress={importBackup}
          />
        </Scroller>
      </FailedSubmitsContext>
    </ScreenLayout>
  );
}
