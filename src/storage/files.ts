import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { FILE_FORMATS } from '../constants/fileFormats';
import type { PickedFile, TextFile } from '../types/files';

const EXPORTS = 'exports';
/** Where expo-document-picker leaves its copy of a picked file on iOS. */
const PICKED = 'DocumentPicker';

export function clearCachedFiles(): void {
  for (const name of [EXPORTS, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** The file stays until the next export or launch, because the receiving app may read it later. */
export async function writeToCache({ name, text }: TextFile): Promise<File> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true });
  await file.write(text);
  return file;
}

/** Resolves alike whether the student shared or cancelled. */
export async function shareFiles(files: readonly TextFile[]): Promise<void> {
  clearCachedFiles();
  for (const file of files)
    await shareAsync((await writeToCache(file)).uri, FILE_FORMATS[file.format]);
}

function readStart(file: File, limit: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(limit);
  } finally {
    handle.close();
  }
}

/**
 * Some Android providers stream a file, and a handle can't read a stream. The only other read takes
 * the whole file, so it is used only when the file is known to be small.
 */
async function readAtMost(file: File, size: number, limit: number): Promise<Uint8Array> {
  try {
    return readStart(file, limit);
  } catch (error) {
    if (size <= 0 || size > limit) throw error;
    return (await file.bytes()).subarray(0, limit);
  }
}

/** Null when cancelled. Any type is offered, since Android often mislabels JSON files. */
export async function withPickedFile<Value>(
  read: (file: PickedFile) => Promise<Value>,
): Promise<Value | null> {
  // Android would copy a file of any size on its main thread, to a folder that Expo Go can't read.
  const isCopy = Platform.OS !== 'android';
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy })).assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  const size = asset.size ?? 0;
  try {
    return await read({ size, read: (limit) => readAtMost(file, size, limit) });
  } finally {
    // On Android this is the student's own file, and it must never be deleted.
    if (isCopy && file.exists) file.delete();
  }
}
