/** What a course's and a semester's repeating classes suggest for the next one. */
import type { Meeting, Weekday } from '../../types/document';
import { isOneOff, mainMeetings } from '../document/courseMeetings';
import { commonest } from '../values/lists';
import { lengthWarning } from './classSlips';

const USUAL_MINUTES = 50;
/** A tap on the grid gives the start of its half hour. */
const TAPPED_MINUTES = 30;

/** The length of the course's classes, or else of the semester's. Those at this time come first. */
export function usualLength(
  meetings: readonly Meeting[],
  courseId: string | undefined,
  startMinutes: number,
): number {
  const likely = meetings.filter(
    (meeting) => meeting.courseId === courseId || !lengthWarning(meeting),
  );
  const own = mainMeetings(meetings, courseId);
  const known = own.length > 0 ? own : likely.filter((meeting) => !isOneOff(meeting));
  const atThisTime = known.filter((meeting) => meeting.startMinutes === startMinutes);
  const models = atThisTime.length > 0 ? atThisTime : known;
  return commonest(models.map((m) => m.endMinutes - m.startMinutes)) ?? USUAL_MINUTES;
}

/** The start of the nearest period in use that a tap falls in, if that day is free then. */
export function snappedStart(
  meetings: readonly Meeting[],
  weekday: Weekday | undefined,
  tapped: number,
): number {
  const periods = meetings.filter((meeting) => !isOneOff(meeting));
  const thatDay = periods.filter((meeting) => meeting.weekday === weekday);
  const distance = (start: number): number => Math.abs(start - tapped);
  const starts = periods
    .filter(
      ({ startMinutes, endMinutes }) =>
        distance(startMinutes) < TAPPED_MINUTES ||
        (startMinutes < tapped &&
          tapped + TAPPED_MINUTES <= endMinutes &&
          distance(startMinutes) <= 2 * TAPPED_MINUTES),
    )
    .map(({ startMinutes }) => startMinutes);
  const isFree = (start: number): boolean =>
    !thatDay.some((m) => m.startMinutes <= start && start < m.endMinutes);
  return [...new Set(starts)].sort((a, b) => distance(a) - distance(b)).find(isFree) ?? tapped;
}
