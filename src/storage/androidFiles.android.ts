/** Android's share sheet may list no calendar, and no way to save a file. */
import { Directory } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { FILE_FORMATS } from '../constants/fileFormats';
import type { AndroidFiles, TextFile } from '../types/files';
import { clearCachedFiles, writeToCache } from './files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function openInApp(file: TextFile): Promise<void> {
  clearCachedFiles();
  await startActivityAsync('android.intent.action.VIEW', {
    data: (await writeToCache(file)).contentUri,
    type: FILE_FORMATS[file.format].mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

const pickFolder = (): Promise<Directory | null> =>
  Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  });

async function saveToFolder(files: readonly TextFile[]): Promise<boolean> {
  const folder = await pickFolder();
  if (!folder) return false;
  for (const { name, format, text } of files) {
    // This is always a new file: Android numbers a name that is taken.
    const file = folder.createFile(name, FILE_FORMATS[format].mimeType);
    try {
      await file.write(text);
    } catch (error) {
      // An empty or partial file would pass for a backup.
      file.delete();
      throw error;
    }
  }
  return true;
}

export const androidFiles: AndroidFiles | null = { openInApp, saveToFolder };
