import type { Course, Meeting } from '../../types/document';
import { commonest } from '../values/lists';

export const isOneOff = ({ from, until }: Pick<Meeting, 'from' | 'until'>): boolean =>
  from !== undefined && from === until;

/** A course's repeating meetings, without its labs and the like if it has others. */
export function mainMeetings(
  meetings: readonly Meeting[],
  courseId: string | undefined,
): Meeting[] {
  const own = meetings.filter((meeting) => meeting.courseId === courseId && !isOneOff(meeting));
  const unlabelled = own.filter(({ label }) => !label);
  return unlabelled.length > 0 ? unlabelled : own;
}

/** The course's location or, where only its classes have one, that of most of them. */
export const usualLocation = (meetings: readonly Meeting[], course: Course): string | null =>
  course.location ??
  commonest(mainMeetings(meetings, course.id).map(({ location }) => location)) ??
  null;
