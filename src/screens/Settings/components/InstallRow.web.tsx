import type { ReactNode } from 'react';
import { install, useInstall } from '../../../state/install';
import { SettingsRow } from './SettingsRow';

export function InstallRow(): ReactNode {
  return useInstall(({ isInstalled }) => isInstalled) ? (
    <SettingsRow
      icon="phone-portrait-outline"
      tone="muted"
      title="Installed"
      detail="Removing the app can erase your record, so export a backup first."
    />
  ) : (
    <SettingsRow
      icon="phone-portrait-outline"
      title="Install the app"
      detail="A browser can clear the data of a site that isn't installed."
      testID="install-app"
      onPress={install}
    />
  );
}
