/** What saving a class's draft does, and what the editor foretells of it. */
import * as v from 'valibot';
import type { Course, Doc, Meeting } from '../../types/document';
import { type FieldErrors, ok, refuse, type Result } from '../../types/result';
import { isOneOff } from '../document/courseMeetings';
import { type Edit, putCourse, putSemester } from '../document/edits';
import { meetingSchema, semesterSchema } from '../document/schema';
import { blankCourse, courseFrom, draftOfCourse } from '../grades/courseDraft';
import { rulesOf } from '../scales/rules';
import { checkFields, errorsOf } from '../values/fields';
import { byId, idOf } from '../values/lists';
import {
  type ClassDraft,
  courseWithTypedCode,
  meetingsOfDraft,
  NEW_COURSE,
  semesterOfDraft,
} from './classDraft';
import { replaceMeetings } from './classes';
import { dateWarning, lengthWarning, neverHeldError } from './classSlips';
import { shiftDate } from './dates';
import { classDayKey, mergeDuplicates } from './duplicates';
import { firstClashDate, nextHeldDates } from './held';
import { type Timetable, timetableOf } from './meetings';

/** The course that the class joins, unless it makes a new one. */
export const storedCourseOf = (doc: Doc, draft: ClassDraft): Course | undefined =>
  courseWithTypedCode(draft) ?? byId(doc.courses, draft.courseId ?? undefined);

function courseFor(doc: Doc, draft: ClassDraft, newId: () => string): Result<Course, FieldErrors> {
  const existing = storedCourseOf(doc, draft);
  if (existing) return ok(existing);
  if (draft.courseId !== NEW_COURSE) return refuse({ courseId: 'Choose a course.' });
  const { code, title, credits, category } = draft;
  const blank = draftOfCourse(blankCourse(doc, draft.semester.id, newId()));
  return courseFrom({ ...blank, code, title, credits, category }, rulesOf(doc.settings));
}

/**
 * A location typed here is the class's own. If the class was the last one held at its course's
 * location, the course moves with it, so that no screen goes on showing the old one.
 */
function courseAfterMove(
  doc: Doc,
  course: Course,
  { original }: ClassDraft,
  location: string | null,
): Course {
  const isAtCourseLocation = (meeting: Meeting): boolean =>
    meeting.courseId === course.id && (!meeting.location || meeting.location === course.location);
  const [first] = original;
  const isLeaving =
    first !== undefined &&
    isAtCourseLocation(first) &&
    location !== null &&
    location !== first.location;
  if (!course.location || !isLeaving) return course;
  return doc.meetings.filter(isAtCourseLocation).length > original.length
    ? course
    : { ...course, location };
}

/** The location of a course's first class becomes the course's, if that class repeats. */
const setsCourseLocation = (doc: Doc, course: Course, meeting: Meeting): boolean =>
  !course.location &&
  meeting.location !== null &&
  !isOneOff(meeting) &&
  !doc.meetings.some(({ courseId }) => courseId === course.id);

/** Merges each new or changed day with any that its class already has. */
function withDaysMerged(doc: Doc, original: readonly Meeting[], saved: readonly Meeting[]): Doc {
  const untouched = new Set(original.map(classDayKey));
  const changed = new Set(saved.map(classDayKey).filter((key) => !untouched.has(key)));
  const same = doc.meetings.filter((meeting) => changed.has(classDayKey(meeting)));
  return replaceMeetings(doc, same, mergeDuplicates(same));
}

export interface ClassEdit {
  edit: Edit;
  courseId: string;
  meetings: readonly Meeting[];
}

export function classEditFrom(
  doc: Doc,
  draft: ClassDraft,
  newId: () => string,
): Result<ClassEdit, FieldErrors> {
  const course = courseFor(doc, draft, newId);
  const semester = checkFields(semesterSchema, semesterOfDraft(draft));
  const courseId = course.ok ? course.value.id : '?';
  const drafted = meetingsOfDraft(draft, courseId, newId);
  const isInChosenWeeks = draft.repeat === 'chosen';
  // The meetings differ only in weekday, so one stands for all, even while no day or week is chosen.
  const [sample] = meetingsOfDraft(
    {
      ...draft,
      weekdays: [...draft.weekdays, 1],
      repeat: isInChosenWeeks ? 'weekly' : draft.repeat,
    },
    courseId,
    () => '?',
  );
  const checked = checkFields(meetingSchema, sample);
  if (!course.ok || !semester.ok || !checked.ok || drafted.length === 0) {
    const lacksDays = draft.repeat !== 'once' && draft.weekdays.length === 0;
    const lacksWeeks = isInChosenWeeks && (lacksDays ? draft.weeks : drafted).length === 0;
    return refuse({
      ...errorsOf(course),
      ...errorsOf(semester),
      ...errorsOf(checked),
      ...(lacksDays && { weekdays: 'Choose at least one day.' }),
      ...(lacksWeeks && { weeks: 'Choose at least one week.' }),
    });
  }
  const neverHeld = neverHeldError(draft, drafted, semester.value);
  if (neverHeld) return refuse(neverHeld);
  const { location } = checked.value;
  const [savedCourse, meetings] = setsCourseLocation(doc, course.value, checked.value)
    ? [{ ...course.value, location }, drafted.map((meeting) => ({ ...meeting, location: null }))]
    : [courseAfterMove(doc, course.value, draft, location), drafted];
  const edit: Edit = (latest) => {
    const withSemester = draft.checksDates ? putSemester(latest, semester.value) : latest;
    const withCourse = latest.courses.includes(savedCourse)
      ? withSemester
      : putCourse(withSemester, savedCourse);
    const replaced = replaceMeetings(withCourse, draft.original, meetings);
    return withDaysMerged(replaced, draft.original, meetings);
  };
  return ok({ edit, courseId, meetings });
}

export interface Clash {
  meeting: Meeting;
  course: Course;
  date: string;
  /** They clash on a later date too. */
  recurs: boolean;
}

/** The other meetings that these clash with, each with the first date from `today` on which it does. */
export function clashesWith(
  { semester, entries }: Timetable,
  meetings: readonly Meeting[],
  ownIds: readonly string[],
  today?: string,
): Clash[] {
  const own = new Set(ownIds);
  const byWeekday = new Map(meetings.map((meeting) => [meeting.weekday, meeting]));
  return entries.flatMap((entry) => {
    const meeting = own.has(entry.meeting.id) ? undefined : byWeekday.get(entry.meeting.weekday);
    const date = meeting && firstClashDate(meeting, entry.meeting, semester, today);
    if (!meeting || !date) return [];
    const recurs =
      date < semester.endDate &&
      firstClashDate(meeting, entry.meeting, semester, shiftDate(date, 1)) !== undefined;
    return { ...entry, date, recurs };
  });
}

const DATES_FORETOLD = 4;

interface ClassPreview {
  /** Its next few dates, or its first few once it has ended. */
  dates: string[];
  clashes: Clash[];
  /** The days that its course already has at this time, which saving merges with it. */
  duplicates: Meeting[];
  lengthWarning: string | null;
  dateWarning: string | null;
}

/** Null while the class's days, times or dates are unusable. */
export function previewClass(doc: Doc, draft: ClassDraft, today: string): ClassPreview | null {
  const semester = semesterOfDraft(draft);
  const meetings = meetingsOfDraft(draft, storedCourseOf(doc, draft)?.id ?? '?', () => '?');
  const [first] = meetings;
  const isUsable =
    v.is(meetingSchema, { ...first, location: null, label: undefined }) &&
    v.is(semesterSchema, semester);
  if (!first || !isUsable) return null;
  const coming = nextHeldDates(meetings, semester, today, DATES_FORETOLD);
  const ownIds = new Set(draft.original.map(idOf));
  const days = new Set(meetings.map(classDayKey));
  const duplicates = draft.meetings.filter((m) => !ownIds.has(m.id) && days.has(classDayKey(m)));
  return {
    dates:
      coming.length > 0 ? coming : nextHeldDates(meetings, semester, undefined, DATES_FORETOLD),
    clashes: clashesWith(
      timetableOf(doc, semester),
      meetings,
      [...ownIds, ...duplicates.map(idOf)],
      today,
    ),
    duplicates,
    lengthWarning: lengthWarning(first),
    dateWarning: dateWarning(first, semester),
  };
}
