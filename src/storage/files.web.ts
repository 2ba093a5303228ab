import { getDocumentAsync } from 'expo-document-picker';
import { FILE_FORMATS } from '../constants/fileFormats';
import type { PickedFile, TextFile } from '../types/files';

let exportedUrls: string[] = [];

export function clearCachedFiles(): void {
  exportedUrls.forEach((url) => URL.revokeObjectURL(url));
  exportedUrls = [];
}

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  exportedUrls.push(link.href);
}

/** True once the sheet has been shown, whether the student then shared or cancelled. */
async function offerInShareSheet(files: File[]): Promise<boolean> {
  if (!navigator.canShare?.({ files })) return false;
  try {
    await navigator.share({ files });
    return true;
  } catch (error) {
    // Chromium refuses some types of file only now, and any browser does long after the tap.
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export async function shareFiles(texts: readonly TextFile[]): Promise<void> {
  clearCachedFiles();
  const files = texts.map(
    ({ name, format, text }) => new File([text], name, { type: FILE_FORMATS[format].mimeType }),
  );
  if (!(await offerInShareSheet(files))) files.forEach(download);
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
