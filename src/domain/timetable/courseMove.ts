import type { Course, Doc, Meeting, Semester } from '../../types/document';
import { isOneOff } from '../document/courseMeetings';
import { byId } from '../values/lists';
import { daysBetween, includesDate, shiftDate, startOfWeek } from './dates';
import { nextHeldDates } from './held';

/** What becomes of a course's classes when it moves to another semester. */

/** Exams come up to this long after the last day of classes. */
const EXAM_PERIOD_DAYS = 21;

const daysBetweenWeeks = (from: string, to: string): number =>
  daysBetween(startOfWeek(from, 'mon'), startOfWeek(to, 'mon'));

/**
 * Dates keep their week of the term, and finals their week after its end. Those that were already
 * the new semester's stay as they are.
 */
function meetingIn(meeting: Meeting, from: Semester, to: Semester): Meeting | null {
  function daysFor(date: string): number {
    if (date > from.endDate) return daysBetweenWeeks(from.endDate, to.endDate);
    const days = daysBetweenWeeks(from.startDate, to.startDate);
    // A one-off in a week that a shorter term lacks goes to its last.
    return isOneOff(meeting) ? Math.min(days, daysBetweenWeeks(date, to.endDate)) : days;
  }
  const lastDate = shiftDate(to.endDate, EXAM_PERIOD_DAYS);
  const isThere = (date: string): boolean =>
    includesDate(to, date) || (date > to.endDate && date <= lastDate && !includesDate(from, date));
  const shift = (date: string): string => (isThere(date) ? date : shiftDate(date, daysFor(date)));

  // What was cancelled or moved in one term says nothing of another.
  if (meeting.movedFrom && !isThere(meeting.movedFrom)) return null;
  const skipped = meeting.skipped?.filter(isThere);

  const shifted: Meeting = {
    ...meeting,
    from: meeting.from && shift(meeting.from),
    until: meeting.until && shift(meeting.until),
    onlyOn: meeting.onlyOn?.map(shift),
    skipped: skipped?.length ? skipped : undefined,
  };
  if (isOneOff(shifted) || nextHeldDates([shifted], to, undefined, 1).length > 0) return shifted;
  // A shorter term has no such weeks, so the class runs through it.
  return {
    ...shifted,
    from: meeting.everyWeeks && to.startDate,
    until: undefined,
    onlyOn: undefined,
  };
}

/** For a course that is about to be saved into `doc`. */
export function withClassesFollowing(doc: Doc, course: Course): Doc {
  const from = byId(doc.semesters, byId(doc.courses, course.id)?.semesterId);
  const to = byId(doc.semesters, course.semesterId);
  if (!from || !to || from === to) return doc;
  const meetings = doc.meetings.flatMap((meeting) =>
    meeting.courseId === course.id ? (meetingIn(meeting, from, to) ?? []) : meeting,
  );
  return { ...doc, meetings };
}
