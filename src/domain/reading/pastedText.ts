import type { PickedFile } from '../../types/files';
import { ok, refuse, type Result } from '../../types/result';
import { type FileKind, fileKindText, kindOfBytes, kindOfText } from '../document/fileKinds';
import type { GradingRules } from '../scales/rules';
import { sumOf } from '../values/lists';
import { decodeUtf8 } from '../values/userText';
import { isLetter } from './marks';
import { readTranscript, transcriptProblem } from './readTranscript';
import type { Roles } from './roles';
import type { ZoneChoice } from './timetable/calendarEvents';
import { readCalendar } from './timetable/readCalendar';
import { readPage } from './timetable/readPage';
import type { ReadSchedule } from './timetable/schedule';
import type { Transcript } from './transcript';

/** The way in for pasted text and picked files. It tells what kind each is, or refuses it with the cause. */

const MAX_BYTES = { text: 500_000, calendar: 2_000_000 };
const TOO_LONG = {
  text: 'That is over 500 KB, far more than any transcript or timetable. Paste only the part with your courses.',
  calendar: 'That calendar is over 2 MB, far more than any timetable. Export only your classes.',
};

const ADVICE: Record<Exclude<FileKind, 'grades' | 'calendar'>, string> = {
  backup: 'To restore it, open Settings, tap "Import backup" and choose the file there.',
  picture:
    "The app can't read text in pictures. Copy the text from your portal, and paste that here.",
  pdf: 'Open it, select all its text, and paste that here.',
  office: 'Save it as CSV, or open it, copy your courses and paste them here.',
};

const NOT_UTF_8 =
  "This file isn't UTF-8 text. Save it again as UTF-8, or open it and paste its text here.";

function problemWith(kind: FileKind | undefined, byteCount: number): string | null {
  if (kind && kind !== 'grades' && kind !== 'calendar')
    return `${fileKindText(kind)} ${ADVICE[kind]}`;
  const limit = kind === 'calendar' ? kind : 'text';
  return byteCount > MAX_BYTES[limit] ? TOO_LONG[limit] : null;
}

/** Rejects only when the device can't read the file. */
export async function textOfFile(file: PickedFile): Promise<Result<string>> {
  const bytes = await file.read(MAX_BYTES.calendar + 1);
  const problem = problemWith(kindOfBytes(bytes), bytes.length);
  if (problem) return refuse(problem);
  const text = decodeUtf8(bytes);
  return text === null ? refuse(NOT_UTF_8) : ok(text);
}

function textProblem(text: string): string | null {
  const byteCount =
    text.length > MAX_BYTES.calendar ? text.length : new TextEncoder().encode(text).length;
  const problem = problemWith(kindOfText(text), byteCount);
  if (problem) return problem;
  if (text.includes('\0')) return NOT_UTF_8;
  if (/^\s*(https?|webcals?):\/\/\S+\s*$/i.test(text))
    return 'That is an address, and the app never goes online. Open it in your browser to download the calendar file, then tap "Choose a file".';
  return text.trim() === '' ? 'Paste your transcript or timetable first, or choose a file.' : null;
}

export type Reading =
  { kind: 'transcript'; transcript: Transcript } | { kind: 'timetable'; schedule: ReadSchedule };

export interface ReadingContext extends ZoneChoice {
  rules: GradingRules;
  today: string;
  roles: Roles;
}

const asTimetable = (read: Result<ReadSchedule>): Result<Reading> =>
  read.ok ? ok({ kind: 'timetable', schedule: read.value }) : read;

function asTranscript(text: string, { rules, today, roles }: ReadingContext): Result<Reading> {
  const read = readTranscript(text, rules, today, roles);
  if (!read.ok) return read;
  const problem = transcriptProblem(read.value, rules);
  return problem ? refuse(problem) : ok({ kind: 'transcript', transcript: read.value });
}

const MAY_HAVE_TIMES = /\d:[0-5]\d|\d ?[ap]m\b|\d[ap]? ?(-|–|—|to) ?\d/i;

/** A text with more classes than grades is a timetable. */
export function readPasted(text: string, context: ReadingContext): Result<Reading> {
  const problem = textProblem(text);
  if (problem) return refuse(problem);
  const kind = kindOfText(text);
  if (kind === 'calendar') return asTimetable(readCalendar(text, context));
  const page =
    kind !== 'grades' && MAY_HAVE_TIMES.test(text) ? readPage(text, context.today) : null;
  if (page && !page.ok) return page;
  const classCount = sumOf(page?.value.courses ?? [], ({ classes }) => classes.length);
  const transcript = asTranscript(text, context);
  const courses =
    transcript.ok && transcript.value.kind === 'transcript'
      ? transcript.value.transcript.courses
      : [];
  const gradeCount = courses.filter(
    ({ grade, credits }) => isLetter(grade) && credits !== '',
  ).length;
  const [unused] = page?.value.unused ?? [];
  if (unused && classCount + gradeCount === 0 && /\d:\d\d/.test(unused.text))
    return refuse(
      `No classes were found. Each needs a course, its days, a start and an end, such as "MATH 151 MWF 9-9:50". ${unused.reason}: "${unused.text}"`,
    );
  return page && classCount > 0 && classCount >= gradeCount ? asTimetable(page) : transcript;
}
