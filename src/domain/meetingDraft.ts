/** One or more weekly meetings as their editor holds them. */
import {
  meetingSchema,
  MINUTES_PER_DAY,
  type Course,
  type Doc,
  type Meeting,
  type Weekday,
} from '../types/document';
import { ok, refuse, type FieldErrors, type Result } from '../types/result';
import { blankCourse, courseFrom } from './courseDraft';
import { putCourse, putMeetings, type Edit } from './edits';
import { checkFields, errorsOf, textOrNull } from './fields';
import { byId } from './history';
import { codeKey } from './retakes';
import { attendedCourses, lessonsOf, overlap, type Lesson } from './timetable';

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
  weekdays: readonly Weekday[];
  startMinutes: number;
  /** Null until the student sets it, and following the start meanwhile. */
  endMinutes: number | null;
  location: string;
}

export const endOf = ({ startMinutes, endMinutes }: MeetingDraft): number =>
  endMinutes ?? Math.min(startMinutes + USUAL_MINUTES, MINUTES_PER_DAY);

export interface MeetingStart {
  meetingId?: string;
  courseId?: string;
  weekday?: Weekday;
  startMinutes?: number;
}

export function startMeetingDraft(doc: Doc, semesterId: string, start: MeetingStart): MeetingDraft {
  const meeting = byId(doc.meetings, start.meetingId);
  const { courseId, weekday, startMinutes } = meeting ?? start;
  return {
    id: meeting?.id,
    semesterId,
    courseId: courseId ?? (attendedCourses(doc, semesterId).length > 0 ? null : NEW_COURSE),
    code: '',
    credits: blankCourse(doc, semesterId, '').credits,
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
  // A course made here has no location yet, so the first room typed becomes its own.
  return courseFrom({
    ...blankCourse(doc, semesterId, newId()),
    code,
    credits,
    location: draft.location,
  });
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
  const times = checkFields(meetingSchema, {
    id: '?',
    courseId: '?',
    weekday: 1,
    startMinutes: draft.startMinutes,
    endMinutes: endOf(draft),
    location: isNewCourse ? null : textOrNull(draft.location),
  });
  const noDays = draft.weekdays.length === 0;
  if (!course.ok || !times.ok || noDays) {
    const weekdays = noDays ? 'Choose at least one day.' : undefined;
    return refuse({ ...errorsOf(course), ...errorsOf(times), weekdays });
  }
  // The edited meeting keeps its own day while that is chosen, and otherwise moves to the first.
  const ownDay = byId(doc.meetings, draft.id)?.weekday;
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

export function clashesWith(doc: Doc, draft: MeetingDraft): Lesson[] {
  const times = { startMinutes: draft.startMinutes, endMinutes: endOf(draft) };
  if (times.endMinutes <= times.startMinutes) return [];
  return lessonsOf(doc, draft.semesterId).filter(
    (lesson) =>
      lesson.id !== draft.id &&
      draft.weekdays.some((weekday) => overlap(lesson, { ...times, weekday })),
  );
}
