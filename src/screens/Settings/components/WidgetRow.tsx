import type { ReactNode } from 'react';
import { expo } from '../../../../app.json';
import { tell } from '../../../state/dialog';
import { widgetHost } from '../../../widget/host';
import { SettingsRow } from './SettingsRow';

async function addWidget(): Promise<void> {
  if (await widgetHost?.requestPin().catch(() => false)) return;
  await tell(
    'Add the widget',
    `Touch and hold an empty spot on your home screen, choose Widgets, then ${expo.name}.`,
  );
}

export function WidgetRow(): ReactNode {
  return widgetHost ? (
    <SettingsRow
      icon="grid-outline"
      title="Add the widget"
      detail="Today's classes on your home screen."
      onPress={addWidget}
    />
  ) : (
    <SettingsRow
      icon="grid-outline"
      tone="muted"
      title="Home-screen widget"
      detail="The widget needs the Android build."
    />
  );
}
