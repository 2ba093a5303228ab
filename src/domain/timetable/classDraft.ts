/** A class as its editor holds it. */
import type { Category, Course, Doc, Meeting, Semester, Weekday } from '../../types/document';
import type { ClassStart } from '../../types/routes';
import { isOneOff, usualLocation } from '../document/courseMeetings';
import { codeKey } from '../document/lookups';
import { blankCourse } from '../grades/courseDraft';
import { editedTextOrNull } from '../values/fields';
import { byId, idOf } from '../values/lists';
import { numberText } from '../values/numbers';
import { dateExists, MINUTES_PER_DAY } from '../values/valueSchemas';
import { datesInWeeks, weeksOf } from './chosenWeeks';
import { classWithMeeting, weekdaysOf } from './classes';
import {
  datesOfWeek,
  earlierOf,
  includesDate,
  laterOf,
  shiftDate,
  startOfWeek,
  weekdayOf,
} from './dates';
import { attendedCourses, timetableOf } from './meetings';
import { snappedStart, usualLength } from './usual';

const USUAL_START = 9 * 60;

/** Stands for "a new course" among the course IDs, none of which is empty. */
export const NEW_COURSE = '';

export type Recurrence = 'weekly' | 'fortnightly' | 'chosen' | 'once';

export interface ClassDraft {
  /** The meetings being edited, if any. Whatever the editor doesn't edit is saved as it is here. */
  original: readonly Meeting[];
  semester: Semester;
  /** The semester's courses and meetings, which suggest a length and a location. */
  courses: readonly Course[];
  meetings: readonly Meeting[];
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
  /** Null until the student sets it, and keeping the class's or the usual length meanwhile. */
  endMinutes: number | null;
  location: string;
  label: string;
  repeat: Recurrence;
  /** Null where the semester's own date, or a suggested one, applies. */
  from: string | null;
  until: string | null;
  /** A class every two weeks starts in the week beside that of `from`. */
  isOtherWeek: boolean;
  /** The Mondays of the chosen weeks. */
  weeks: readonly string[];
  /** The date of a class held once, or null for a suggested one. */
  date: string | null;
}

function repeatOf(meeting: Meeting | undefined): Recurrence {
  if (meeting && isOneOff(meeting)) return 'once';
  if (meeting?.onlyOn) return 'chosen';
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
  const courses = attendedCourses(doc, semester.id);
  const meetings = timetableOf(doc, semester).entries.map(({ meeting }) => meeting);
  const suggestedStart =
    start.startMinutes === undefined
      ? USUAL_START
      : snappedStart(meetings, start.weekday, start.startMinutes);
  const tappedDays = start.weekday ? [start.weekday] : [];
  const repeat = repeatOf(first);
  return {
    original,
    semester,
    courses,
    meetings,
    nearDate: start.date ?? (includesDate(semester, today) ? today : semester.startDate),
    checksDates: !first && Boolean(semester.datesAreGuessed) && meetings.length === 0,
    semesterStart: semester.startDate,
    semesterEnd: semester.endDate,
    courseId: first?.courseId ?? start.courseId ?? (courses.length > 0 ? null : NEW_COURSE),
    code: '',
    title: '',
    credits: numberText(blankCourse(doc, semester.id, '').credits),
    category: 'elective',
    weekdays: first ? weekdaysOf(original) : tappedDays,
    startMinutes: first?.startMinutes ?? suggestedStart,
    endMinutes: null,
    location: first?.location ?? '',
    label: first?.label ?? '',
    repeat,
    from: repeat === 'once' ? null : (first?.from ?? null),
    until: repeat === 'once' ? null : (first?.until ?? null),
    isOtherWeek: false,
    weeks: weeksOf(original),
    date: repeat === 'once' ? (first?.from ?? null) : null,
  };
}

export function endOf(draft: ClassDraft): number {
  const { original, meetings, startMinutes, endMinutes } = draft;
  const [first] = original;
  const length = first
    ? first.endMinutes - first.startMinutes
    : usualLength(meetings, courseOfDraft(draft)?.id, startMinutes);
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

/** A first date a week earlier or, where the semester has no room for that, a week later. */
function inOtherWeek(from: string, { semesterStart, weekdays }: ClassDraft): string {
  const [earlier, later] = [shiftDate(from, -7), shiftDate(from, 7)];
  if (earlier >= semesterStart) return earlier;
  return datesOfWeek(startOfWeek(later, 'mon'))
    .filter((date) => weekdays.includes(weekdayOf(date)))
    .reduce(earlierOf, later);
}

export function datesOfDraft(draft: ClassDraft): Pick<Meeting, 'from' | 'until' | 'everyWeeks'> {
  const [first] = draft.original;
  const until = draft.until ?? undefined;
  if (draft.repeat === 'chosen')
    return { from: undefined, until: undefined, everyWeeks: undefined };
  if (draft.repeat === 'weekly')
    return { from: draft.from ?? undefined, until, everyWeeks: undefined };
  const start = draft.from ?? suggestedDate(draft);
  if (draft.repeat === 'fortnightly')
    return { from: draft.isOtherWeek ? inOtherWeek(start, draft) : start, until, everyWeeks: 2 };
  const from = draft.date ?? start;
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

/** A new class is at its course's usual location unless another is typed. */
function locationOfDraft(draft: ClassDraft): string | null {
  const [first] = draft.original;
  const typed = editedTextOrNull(draft.location, first?.location ?? null);
  const course = courseOfDraft(draft);
  if (first || !course) return typed;
  const location = typed ?? usualLocation(draft.meetings, course);
  // It is stored as the course's class at this time stores it, so that the two make one class.
  const isStoredOnClass = draft.meetings.some(
    (m) =>
      m.courseId === course.id && m.startMinutes === draft.startMinutes && m.location === location,
  );
  return location === course.location && !isStoredOnClass ? null : location;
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
    location: locationOfDraft(draft),
    movedFrom: draft.repeat === 'once' ? first?.movedFrom : undefined,
    label: editedTextOrNull(draft.label, first?.label ?? null) ?? undefined,
  };
  const meetings = weekdays.flatMap((weekday): Meeting | Meeting[] => {
    const staying = original.filter((meeting) => meeting.weekday === weekday);
    return staying.length > 0
      ? staying.map((meeting) => ({ ...meeting, ...shared }))
      : {
          ...first,
          ...shared,
          id: spareIds.shift() ?? newId(),
          weekday,
          onlyOn: undefined,
          skipped: undefined,
        };
  });
  return meetings
    .map((meeting) => ({
      ...meeting,
      onlyOn:
        draft.repeat === 'chosen'
          ? datesInWeeks(draft.weeks, meeting.weekday, original, meeting.onlyOn)
          : undefined,
    }))
    .filter(({ onlyOn }) => onlyOn?.length !== 0);
}

/** The course of this semester that a typed code already names. */
export const courseWithTypedCode = ({ courseId, courses, code }: ClassDraft): Course | undefined =>
  courseId === NEW_COURSE
    ? courses.find((course) => codeKey(course.code) === codeKey(code))
    : undefined;

const courseOfDraft = (draft: ClassDraft): Course | undefined =>
  courseWithTypedCode(draft) ?? byId(draft.courses, draft.courseId ?? undefined);
