/** What saving a class's draft does, and what the editor foretells of it. */
import * as v from 'valibot';
import type { Course, Doc, Meeting } from '../../types/document';
import { ok, refuse, type FieldErrors, type Result } from '../../types/result';
import { putCourse, putSemester, type Edit } from '../document/edits';
import { meetingSchema, semesterSchema } from '../document/schema';
import { blankCourse, courseFrom, draftOfCourse } from '../grades/courseDraft';
import { rulesOf } from '../scales/rules';
import { checkFields, errorsOf } from '../values/fields';
import { byId, idOf } from '../values/lists';
import {
  courseWithTypedCode,
  meetingsOfDraft,
  NEW_COURSE,
  semesterOfDraft,
  type ClassDraft,
} from './classDraft';
import { replaceMeetings } from './classes';
import { firstClashDate, nextHeldDates } from './held';
import { timetableOf, type Timetable } from './meetings';

function courseFor(doc: Doc, draft: ClassDraft, newId: () => string): Result<Course, FieldErrors> {
  const existing =
    courseWithTypedCode(doc, draft) ?? byId(doc.courses, draft.courseId ?? undefined);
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
  const meetings = meetingsOfDraft(draft, courseId, newId);
  // The meetings differ only in weekday, so one stands for all, even while no day is chosen.
  const [sample] = meetingsOfDraft(
    { ...draft, weekdays: [...draft.weekdays, 1] },
    courseId,
    () => '?',
  );
  const checked = checkFields(meetingSchema, sample);
  if (!course.ok || !semester.ok || !checked.ok || meetings.length === 0) {
    const weekdays = meetings.length === 0 ? 'Choose at least one day.' : undefined;
    return refuse({ ...errorsOf(course), ...errorsOf(semester), ...errorsOf(checked), weekdays });
  }
  const savedCourse = courseAfterMove(doc, course.value, draft, checked.value.location);
  const edit: Edit = (latest) => {
    const withSemester = draft.checksDates ? putSemester(latest, semester.value) : latest;
    const withCourse = latest.courses.includes(savedCourse)
      ? withSemester
      : putCourse(withSemester, savedCourse);
    return replaceMeetings(withCourse, draft.original, meetings);
  };
  return ok({ edit, courseId, meetings });
}

export interface Clash {
  meeting: Meeting;
  course: Course;
  date: string;
}

/** The other meetings that these clash with, each with the first date on which it does. */
export function clashesWith(
  { semester, entries }: Timetable,
  meetings: readonly Meeting[],
  ownIds: readonly string[],
): Clash[] {
  const own = new Set(ownIds);
  const byWeekday = new Map(meetings.map((meeting) => [meeting.weekday, meeting]));
  return entries.flatMap((entry) => {
    const meeting = own.has(entry.meeting.id) ? undefined : byWeekday.get(entry.meeting.weekday);
    const date = meeting && firstClashDate(meeting, entry.meeting, semester);
    return date ? { ...entry, date } : [];
  });
}

const DATES_FORETOLD = 4;

/** The class's next few dates and its clashes, or null while its days, times or dates are unusable. */
export function previewClass(
  doc: Doc,
  draft: ClassDraft,
  today: string,
): { dates: string[]; clashes: Clash[] } | null {
  const semester = semesterOfDraft(draft);
  const meetings = meetingsOfDraft({ ...draft, location: '', label: '' }, '?', () => '?');
  if (!v.is(meetingSchema, meetings[0]) || !v.is(semesterSchema, semester)) return null;
  const coming = nextHeldDates(meetings, semester, today, DATES_FORETOLD);
  return {
    dates:
      coming.length > 0 ? coming : nextHeldDates(meetings, semester, undefined, DATES_FORETOLD),
    clashes: clashesWith(timetableOf(doc, semester), meetings, draft.original.map(idOf)),
  };
}
