/** When a semester's timetable is over, and which semester follows it. */
import type { Doc, Semester } from '../../types/document';
import { oldestFirst } from '../document/lookups';
import { displayName } from '../values/userText';
import { shiftDate } from './dates';
import { nextHeldDates } from './held';
import { heldOn, timetableOf, type Timetable } from './meetings';

/**
 * The minute of today from which the last class and exam are over, or null if that is a later day.
 * A semester without classes is over after its last date.
 */
export function overFromMinute(timetable: Timetable, today: string): number | null {
  const { semester, entries } = timetable;
  const meetings = entries.map(({ meeting }) => meeting);
  const hasClassFrom = (date?: string): boolean =>
    nextHeldDates(meetings, semester, date, 1).length > 0;
  if (hasClassFrom(shiftDate(today, 1))) return null;
  if (today <= semester.endDate && !hasClassFrom()) return null;
  return heldOn(timetable, today).reduce((last, { endMinutes }) => Math.max(last, endMinutes), 0);
}

export const overText = ({ name, endDate }: Semester, today: string): string =>
  `${displayName(name)} ${today > endDate ? 'has ended' : 'has no more classes'}`;

/** Of the later semesters that have yet to end, the first with classes, or else the first. */
export function timetableAfter(doc: Doc, semester: Semester, today: string): Timetable | undefined {
  const later = oldestFirst(doc.semesters)
    .filter(({ startDate, endDate }) => startDate > semester.startDate && endDate >= today)
    .map((other) => timetableOf(doc, other));
  return later.find(({ entries }) => entries.length > 0) ?? later[0];
}
