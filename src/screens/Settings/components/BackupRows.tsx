import type { ReactNode } from 'react';
import { importBackup } from '../../../state/backup';
import { exportGrades } from '../../../state/exports';
import { canSaveToFolder, exportToFolder, exportToSheet, useFileSheet } from '../../../state/files';
import { exportEverythingBy } from '../../../state/rescue';
import { SettingsRow } from './SettingsRow';

export function BackupRows(): ReactNode {
  const { busy } = useFileSheet();
  return (
    <>
      <SettingsRow
        icon="share-outline"
        title="Export backup"
        detail="There is no cloud copy. Keep this file safe, for a new phone."
        testID="export-backup"
        disabled={busy}
        onPress={() => exportEverythingBy(exportToSheet)}
      />
      {canSaveToFolder && (
        <SettingsRow
          icon="folder-outline"
          title="Save backup to a folder"
          detail="The same file, in a folder such as Documents."
          testID="save-backup"
          disabled={busy}
          onPress={() => exportEverythingBy(exportToFolder)}
        />
      )}
      <SettingsRow
        icon="download-outline"
        title="Import backup"
        detail="Replaces everything here, after asking."
        testID="import-backup"
        disabled={busy}
        onPress={importBackup}
      />
      <SettingsRow
        icon="document-text-outline"
        title="Export grades as CSV"
        detail="For a spreadsheet or an adviser."
        testID="export-csv"
        disabled={busy}
        onPress={exportGrades}
      />
    </>
  );
}
