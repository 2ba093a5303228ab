import { getDocumentAsync } from 'expo-document-picker';
import { FILE_FORMATS } from '../constants/fileFormats';
import type { PickedFile, TextFile } from '../types/files';

let exportedUrls: string[] = [];

export function clearCachedFiles(): void {
  exportedUrls.forEach((url) => URL.revokeObjectURL(url));
  exportedUrls = [];
}

export async function shareFiles(files: readonly TextFile[]): Promise<void> {
  clearCachedFiles();
  for (const { name, format, text } of files) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: FILE_FORMATS[format].mimeType }));
    link.download = name;
    link.click();
    exportedUrls.push(link.href);
  }
}

export async function withPickedFile<Value>(
  read: (file: PickedFile) => Promise<Value>,
): Promise<Value | null> {
  const asset = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  const { file } = asset;
  return read({
    size: file.size,
    read: async (limit) => new Uint8Array(await file.slice(0, limit).arrayBuffer()),
  });
}
