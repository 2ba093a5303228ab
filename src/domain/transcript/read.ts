/** The way in for pasted text and picked files, with a refusal that names its cause. */
import type { PickedFile } from '../../types/files';
import { ok, refuse, type Result } from '../../types/result';
import { fileKindText, kindOfBytes, kindOfText, type FileKind } from '../document/fileKinds';
import type { GradingRules } from '../scales/rules';
import { decodeUtf8 } from '../values/userText';
import { readTable, withCellsAsTabs } from './readTable';
import { readText } from './readText';
import { MAX_COURSES, type Transcript } from './transcript';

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

export function readTranscript(
  text: string,
  rules: GradingRules,
  today: string,
): Result<Transcript> {
  const problem = problemWith(kindOfText(text));
  if (problem) return refuse(problem);
  if (text.length > MAX_BYTES || new TextEncoder().encode(text).length > MAX_BYTES)
    return refuse(TOO_LONG);
  if (text.includes('\0')) return refuse(NOT_UTF_8);
  if (text.trim() === '') return refuse('Paste your transcript first, or choose a file.');

  const transcript = readTable(text, today) ?? readText(withCellsAsTabs(text), rules, today);
  const courses = transcript?.terms.flatMap((term) => term.courses) ?? [];
  if (!transcript || courses.length > MAX_COURSES)
    return refuse('That is over 1,000 courses. Paste only your own.');
  if (courses.length === 0 && !transcript.earlier) {
    return refuse(
      'No courses were found. Each needs a code or a title, and its credits, such as "MATH 151 4 B+".',
    );
  }
  if (
    courses.every(({ grade }) => grade === '') &&
    transcript.terms.some(({ gpa }) => Number(gpa) > 0)
  ) {
    return refuse("It prints a GPA and no letter grades. Percentage marks can't be read.");
  }
  return ok(transcript);
}
