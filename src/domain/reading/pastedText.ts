/** The way in for pasted text and picked files, with a refusal that names its cause. */
import type { PickedFile } from '../../types/files';
import { ok, refuse, type Result } from '../../types/result';
import { type FileKind, fileKindText, kindOfBytes, kindOfText } from '../document/fileKinds';
import { decodeUtf8 } from '../values/userText';

const MAX_BYTES = 500_000;

const TOO_LONG =
  'That is over 500 KB, far more than any transcript. Paste only the part with your courses.';

const ADVICE: Record<Exclude<FileKind, 'grades'>, string> = {
  backup: 'To restore it, open Settings, tap "Import backup" and choose the file there.',
  calendar: 'It holds no grades. Open it with your calendar app.',
  picture:
    "The app can't read text in pictures. Copy the text from your portal, and paste that here.",
  pdf: 'Open it, select all its text, and paste that here.',
  office: 'Save it as CSV, or open it, copy your courses and paste them here.',
};

const problemWith = (kind: FileKind | undefined): string | undefined =>
  kind && kind !== 'grades' ? `${fileKindText(kind)} ${ADVICE[kind]}` : undefined;

const NOT_UTF_8 =
  "This file isn't UTF-8 text. Save it again as UTF-8, or open it and paste its text here.";

/** Rejects only when the device can't read the file. */
export async function textOfFile(file: PickedFile): Promise<Result<string>> {
  const bytes = await file.read(MAX_BYTES + 1);
  const problem =
    problemWith(kindOfBytes(bytes)) ?? (bytes.length > MAX_BYTES ? TOO_LONG : undefined);
  if (problem) return refuse(problem);
  const text = decodeUtf8(bytes);
  return text === null ? refuse(NOT_UTF_8) : ok(text);
}

/** Why a text can't be read at all, or null. */
export function pastedTextProblem(text: string): string | null {
  const problem = problemWith(kindOfText(text));
  if (problem) return problem;
  if (text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES) return TOO_LONG;
  if (text.includes('\0')) return NOT_UTF_8;
  return text.trim() === '' ? 'Paste your transcript first, or choose a file.' : null;
}
