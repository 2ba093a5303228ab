import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile, TextFile } from '../domain/backup';

const EXPORTS = 'exports';
/** Where expo-document-picker leaves its copy of a picked file. */
const PICKED = 'DocumentPicker';

export function clearCachedFiles(): void {
  for (const name of [EXPORTS, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/**
 * Resolves alike whether the student shared or cancelled. The files stay until the next export or
 * launch, because the receiving app may read them later.
 */
export async function shareFiles(files: readonly TextFile[]): Promise<void> {
  clearCachedFiles();
  for (const { name, text } of files) {
    const file = new File(Paths.cache, EXPORTS, name);
    file.create({ intermediates: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  }
}

/** Null when cancelled. Any type is offered, since Android often mislabels JSON files. */
export async function withPickedFile<Value>(
  read: (file: PickedFile) => Promise<Value>,
): Promise<Value | null> {
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return await read({ size: copy.size, bytes: () => copy.bytes() });
  } finally {
    if (copy.exists) copy.delete();
  }
}
