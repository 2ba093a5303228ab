import type { ReactNode } from 'react';
import { RequirementFields, ScaleChips } from '../../components/SettingsFields';
import { Button } from '../../components/UI/Button';
import { Card } from '../../components/UI/Card';
import { RefusalsContext } from '../../components/UI/Labelled';
import { Screen } from '../../components/UI/Screen';
import { Scroller } from '../../components/UI/Scroller';
import { changeSettings } from '../../domain/edits';
import { checkFields } from '../../domain/fields';
import { numberText, readNumber } from '../../domain/numbers';
import { changeScale } from '../../domain/scaleChange';
import { useForm } from '../../hooks/useForm';
import { importBackup } from '../../state/backup';
import { change, useRecord } from '../../state/record';
import { useTransfer } from '../../state/transfer';
import { settingsSchema } from '../../types/document';

export function Onboarding(): ReactNode {
  const settings = useRecord(({ doc }) => doc.settings);
  const { busy } = useTransfer();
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

  function save(): void {
    const chosen = form.submit();
    if (chosen) change((doc) => changeSettings(changeScale(doc, chosen.scale), chosen));
  }

  return (
    <Screen
      title="Welcome"
      subtitle="No account. Your grades stay on this device."
      footer={<Button inRow label="Get started" testID="onboarding-save" onPress={save} />}
    >
      <RefusalsContext value={form.refusals}>
        <Scroller>
          <Card>
            <ScaleChips scale={form.draft.scale} onChoose={form.setter('scale')} />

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
      </RefusalsContext>
    </Screen>
  );
}
