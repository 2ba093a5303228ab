/** One or more weekly meetings as their editor holds them. */
import type { Category, Course, Doc, Meeting, Weekday } from '../../types/document';
import { ok, refuse, type FieldErrors, type Result } from '../../types/result';
import type { MeetingStart } from '../../types/routes';
import { putCourse, putMeetings, type Edit } from '../document/edits';
import { checkFields, editedTextOrNull, errorsOf } from '../document/fields';
import { byId, codeKey } from '../document/lookups';
import { numberText } from '../document/numbers';
import { meetingSchema } from '../document/schema';
import { MINUTES_PER_DAY } from '../document/valueSchemas';
import { blankCourse, courseFrom, draftOfCourse } from '../grades/courseDraft';
import { rulesOf } from '../grades/rules';
import {
  attendedCourses,
  timesOverlap,
  timetableMeetings,
  type TimetableMeeting,
} from './meetings';

const USUAL_MINUTES = 50;

/** Stands for "a new course" among the course IDs, none of which is empty. */
export const NEW_COURSE = '';

interface MeetingDraft {
  /** The meeting being edited, if any. */
  id: string | undefined;
  semesterId: string;
  courseId: string | null;
  code: string;
  credits: string;
  category: Category;
  weekdays: readonly Weekday[];
  startMinutes: number;
  /** Null until the student sets it, and following the start meanwhile. */
  endMinutes: number | null;
  location: string;
}

export const endOf = ({ startMinutes, endMinutes }: MeetingDraft): number =>
  endMinutes ?? Math.min(startMinutes + USUAL_MINUTES, MINUTES_PER_DAY);

export function startMeetingDraft(doc: Doc, semesterId: string, start: MeetingStart): MeetingDraft {
  const meeting = byId(doc.meetings, start.meetingId);
  const { courseId, weekday, startMinutes } = meeting ?? start;
  return {
    id: meeting?.id,
    semesterId,
    courseId: courseId ?? (attendedCourses(doc, semesterId).length > 0 ? null : NEW_COURSE),
    code: '',
    credits: numberText(blankCourse(doc, semesterId, '').credits),
    category: 'elective',
    weekdays: weekday ? [weekday] : [],
    startMinutes: startMinutes ?? 9 * 60,
    endMinutes: meeting?.endMinutes ?? null,
    location: meeting?.location ?? '',
  };
}

function courseFor(
  doc: Doc,
  draft: MeetingDraft,
  newId: () => string,
): Result<Course, FieldErrors> {
  const { semesterId, courseId, code, credits } = draft;
  if (courseId !== NEW_COURSE) {
    const chosen = byId(doc.courses, courseId ?? undefined);
    return chosen ? ok(chosen) : refuse({ courseId: 'Choose a course.' });
  }
  const known = attendedCourses(doc, semesterId).find((c) => codeKey(c.code) === codeKey(code));
  if (known) return ok(known);
  // A course made here has no location yet, so the first one typed becomes its own.
  const blank = draftOfCourse(blankCourse(doc, semesterId, newId()));
  return courseFrom(
    { ...blank, code, credits, category: draft.category, location: draft.location },
    rulesOf(doc.settings),
  );
}

/** The edit that saves a draft: one meeting a weekday, and the course too if it is new. */
export function meetingEdit(
  doc: Doc,
  draft: MeetingDraft,
  newId: () => string,
): Result<Edit, FieldErrors> {
  const course = courseFor(doc, draft, newId);
  const isNewCourse = course.ok && !byId(doc.courses, course.value.id);
  // Course and weekday are checked apart, so that every error shows at once.
  const original = byId(doc.meetings, draft.id);
  const times = checkFields(meetingSchema, {
    ...original,
    id: '?',
    courseId: '?',
    weekday: 1,
    startMinutes: draft.startMinutes,
    endMinutes: endOf(draft),
    location: isNewCourse ? null : editedTextOrNull(draft.location, original?.location ?? null),
  });
  const noDays = draft.weekdays.length === 0;
  if (!course.ok || !times.ok || noDays) {
    const weekdays = noDays ? 'Choose at least one day.' : undefined;
    return refuse({ ...errorsOf(course), ...errorsOf(times), weekdays });
  }
  // The edited meeting keeps its own day while that is chosen, and otherwise moves to the first.
  const ownDay = original?.weekday;
  const keptDay = draft.weekdays.find((day) => day === ownDay) ?? draft.weekdays[0];
  const meetings = draft.weekdays.map((weekday): Meeting => ({
    ...times.value,
    id: (weekday === keptDay && draft.id) || newId(),
    courseId: course.value.id,
    weekday,
  }));
  return ok((latest) =>
    putMeetings(isNewCourse ? putCourse(latest, course.value) : latest, meetings),
  );
}

export function clashesWith(doc: Doc, draft: MeetingDraft): TimetableMeeting[] {
  const times = { startMinutes: draft.startMinutes, endMinutes: endOf(draft) };
  if (times.endMinutes <= times.startMinutes) return [];
  return timetableMeetings(doc, draft.semesterId).filter(
    (meeting) =>
      meeting.id !== draft.id &&
      draft.weekdays.some((weekday) => timesOverlap(meeting, { ...times, weekday })),
  );
}
