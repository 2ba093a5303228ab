import type { Doc, Meeting } from '../../types/document';
import { type FieldErrors, refuse, type Result } from '../../types/result';
import { isOneOff } from '../document/courseMeetings';
import { meetingSchema } from '../document/schema';
import { checkFields, editedTextOrNull } from '../values/fields';
import { dateExists } from '../values/valueSchemas';
import { classWithMeeting, replaceMeetings, setDateCancelled } from './classes';
import { weekdayOf } from './dates';
import { isDateOff } from './datesOff';
import type { Times } from './timeText';

/** Moves one date of a class. It is stored as a cancelled date and a one-off that names it. */

interface MoveDraft extends Times {
  date: string;
  location: string;
}

export const startMoveDraft = (
  { startMinutes, endMinutes, location }: Meeting,
  date: string,
): MoveDraft => ({ date, startMinutes, endMinutes, location: location ?? '' });

/** The one-off that the class of this date becomes. One that is already a one-off just changes. */
export function movedMeeting(
  meeting: Meeting,
  date: string,
  draft: MoveDraft,
  newId: string,
): Result<Meeting, FieldErrors> {
  if (!dateExists(draft.date)) return refuse({ date: 'Date must be a date that exists.' });
  return checkFields(meetingSchema, {
    ...(isOneOff(meeting)
      ? { id: meeting.id, movedFrom: meeting.movedFrom }
      : { id: newId, movedFrom: date }),
    courseId: meeting.courseId,
    label: meeting.label,
    weekday: weekdayOf(draft.date),
    from: draft.date,
    until: draft.date,
    startMinutes: draft.startMinutes,
    endMinutes: draft.endMinutes,
    location: editedTextOrNull(draft.location, meeting.location),
  });
}

export const withClassMoved = (doc: Doc, meeting: Meeting, date: string, moved: Meeting): Doc =>
  isOneOff(meeting)
    ? replaceMeetings(doc, [meeting], [moved])
    : replaceMeetings(setDateCancelled(doc, meeting.id, date, true), [], [moved]);

const standsInFor = (moved: Meeting, meeting: Meeting): boolean =>
  moved.movedFrom !== undefined &&
  moved.courseId === meeting.courseId &&
  moved.label === meeting.label &&
  !isOneOff(meeting) &&
  isDateOff(meeting.skipped, moved.movedFrom);

/** The one-off that a meeting's class of this date was moved to. */
export const movedTo = ({ meetings }: Doc, meeting: Meeting, date: string): Meeting | undefined =>
  meetings.find((moved) => moved.movedFrom === date && standsInFor(moved, meeting));

/** The meeting that a one-off was moved from, while that date is still cancelled. */
export const originOf = ({ meetings }: Doc, moved: Meeting): Meeting | undefined =>
  meetings.find((meeting) => standsInFor(moved, meeting));

/** A date that was moved comes back, so that the class isn't held twice. */
export function withDateRestored(doc: Doc, meetingId: string, date: string): Doc {
  const moved = (classWithMeeting(doc, meetingId) ?? []).flatMap(
    (meeting) => movedTo(doc, meeting, date) ?? [],
  );
  return replaceMeetings(setDateCancelled(doc, meetingId, date, false), moved, []);
}
