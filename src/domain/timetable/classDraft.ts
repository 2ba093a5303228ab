/** A class as its editor holds it. */
import type { Category, Course, Doc, Meeting, Semester, Weekday } from '../../types/document';
import type { ClassStart } from '../../types/routes';
import { codeKey } from '../document/lookups';
import { blankCourse } from '../grades/courseDraft';
import { editedTextOrNull } from '../values/fields';
import { idOf } from '../values/lists';
import { numberText } from '../values/numbers';
import { dateExists, MINUTES_PER_DAY } from '../values/valueSchemas';
import { classWithMeeting, weekdaysOf } from './classes';
import { datesOfWeek, includesDate, laterOf, weekdayOf } from './dates';
import { isOneOff } from './held';
import { attendedCourses, timetableOf } from './meetings';

const USUAL_START = 9 * 60;
const USUAL_MINUTES = 50;

/** Stands for "a new course" among the course IDs, none of which is empty. */
export const NEW_COURSE = '';

export type Recurrence = 'weekly' | 'fortnightly' | 'once';

export interface ClassDraft {
  /** The meetings being edited, if any. Whatever the editor doesn't edit is saved as it is here. */
  original: readonly Meeting[];
  semester: Semester;
  /** The day that suggested dates start from. */
  nearDate: string;
  /** The semester's dates, while they are a guess that this first class is the moment to check. */
  checksDates: boolean;
  semesterStart: string;
  semesterEnd: string;

  courseId: string | null;
  code: string;
  title: string;
  credits: string;
  category: Category;

  weekdays: readonly Weekday[];
  startMinutes: number;
  /** Null until the student sets it, and keeping the class's length meanwhile. */
  endMinutes: number | null;
  location: string;
  label: string;
  repeat: Recurrence;
  /** Null where the semester's own date, or a suggested one, applies. */
  from: string | null;
  until: string | null;
}

function repeatOf(meeting: Meeting | undefined): Recurrence {
  if (meeting && isOneOff(meeting)) return 'once';
  return meeting?.everyWeeks ? 'fortnightly' : 'weekly';
}

export function startClassDraft(
  doc: Doc,
  semester: Semester,
  start: ClassStart,
  today: string,
): ClassDraft {
  const original = classWithMeeting(doc, start.meetingId) ?? [];
  const [first] = original;
  const hasCourses = attendedCourses(doc, semester.id).length > 0;
  const tappedDays = start.weekday ? [start.weekday] : [];
  const repeat = repeatOf(first);
  return {
    original,
    semester,
    nearDate: start.date ?? (includesDate(semester, today) ? today : semester.startDate),
    checksDates:
      !first &&
      Boolean(semester.datesAreGuessed) &&
      timetableOf(doc, semester).entries.length === 0,
    semesterStart: semester.startDate,
    semesterEnd: semester.endDate,
    courseId: first?.courseId ?? start.courseId ?? (hasCourses ? null : NEW_COURSE),
    code: '',
    title: '',
    credits: numberText(blankCourse(doc, semester.id, '').credits),
    category: 'elective',
    weekdays: first ? weekdaysOf(original) : tappedDays,
    startMinutes: first?.startMinutes ?? start.startMinutes ?? USUAL_START,
    endMinutes: null,
    location: first?.location ?? '',
    label: first?.label ?? '',
    repeat,
    from: first?.from ?? null,
    until: repeat === 'once' ? null : (first?.until ?? null),
  };
}

export function endOf({ original: [first], startMinutes, endMinutes }: ClassDraft): number {
  const length = first ? first.endMinutes - first.startMinutes : USUAL_MINUTES;
  return endMinutes ?? Math.min(startMinutes + length, MINUTES_PER_DAY);
}

export const semesterOfDraft = ({
  semester,
  semesterStart,
  semesterEnd,
  checksDates,
}: ClassDraft): Semester =>
  checksDates
    ? { ...semester, startDate: semesterStart, endDate: semesterEnd, datesAreGuessed: undefined }
    : semester;

/** The first date on one of the chosen days, from the day that the editor opened near. */
function suggestedDate({ nearDate, weekdays, semesterStart, repeat }: ClassDraft): string {
  const earliest =
    repeat === 'once' || !dateExists(semesterStart) ? nearDate : laterOf(nearDate, semesterStart);
  return datesOfWeek(earliest).find((date) => weekdays.includes(weekdayOf(date))) ?? earliest;
}

export function datesOfDraft(draft: ClassDraft): Pick<Meeting, 'from' | 'until' | 'everyWeeks'> {
  const [first] = draft.original;
  const until = draft.until ?? undefined;
  if (draft.repeat === 'weekly')
    return { from: draft.from ?? undefined, until, everyWeeks: undefined };
  const from = draft.from ?? suggestedDate(draft);
  if (draft.repeat === 'fortnightly') return { from, until, everyWeeks: 2 };
  return {
    from,
    until: from,
    everyWeeks: repeatOf(first) === 'once' ? first?.everyWeeks : undefined,
  };
}

/** A one-off that is given a date falls on that date's weekday. */
function weekdaysOfDraft(draft: ClassDraft): readonly Weekday[] {
  const { from = '' } = datesOfDraft(draft);
  const [first] = draft.original;
  if (draft.repeat !== 'once') return draft.weekdays;
  if (repeatOf(first) === 'once' && first?.from === from) return weekdaysOf(draft.original);
  return dateExists(from) ? [weekdayOf(from)] : [1];
}

/**
 * The draft's meetings, unchecked. A day that stays keeps its meeting, with its cancelled dates, and
 * a new day takes over the ID of one that was dropped.
 */
export function meetingsOfDraft(
  draft: ClassDraft,
  courseId: string,
  newId: () => string,
): Meeting[] {
  const { original } = draft;
  const [first] = original;
  const weekdays = weekdaysOfDraft(draft);
  const spareIds = original.filter(({ weekday }) => !weekdays.includes(weekday)).map(idOf);
  const shared = {
    ...datesOfDraft(draft),
    courseId,
    startMinutes: draft.startMinutes,
    endMinutes: endOf(draft),
    location: editedTextOrNull(draft.location, first?.location ?? null),
    label: editedTextOrNull(draft.label, first?.label ?? null) ?? undefined,
  };
  return weekdays.flatMap((weekday) => {
    const staying = original.filter((meeting) => meeting.weekday === weekday);
    return staying.length > 0
      ? staying.map((meeting) => ({ ...meeting, ...shared }))
      : { ...first, ...shared, id: spareIds.shift() ?? newId(), weekday, skipped: undefined };
  });
}

/** The course of this semester that a typed code already names. */
export const courseWithTypedCode = (
  doc: Doc,
  { courseId, semester, code }: ClassDraft,
): Course | undefined =>
  courseId === NEW_COURSE
    ? attendedCourses(doc, semester.id).find((course) => codeKey(course.code) === codeKey(code))
    : undefined;
