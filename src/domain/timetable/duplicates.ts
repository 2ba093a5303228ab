import type { Meeting } from '../../types/document';
import { groupBy } from '../values/lists';

/** The same for all the meetings of one class. */
export const classKey = (m: Meeting): string =>
  JSON.stringify([
    m.courseId,
    m.startMinutes,
    m.endMinutes,
    m.location,
    m.label,
    m.from,
    m.until,
    m.everyWeeks,
    m.onlyOn !== undefined,
    m.movedFrom,
  ]);

/** The same for duplicates: meetings of one class on one weekday. */
export const classDayKey = (meeting: Meeting): string => `${meeting.weekday}${classKey(meeting)}`;

/** The first of each set of duplicates, with the chosen and cancelled dates of them all. */
export function mergeDuplicates(meetings: readonly Meeting[]): Meeting[] {
  return [...groupBy(meetings, classDayKey).values()].flatMap((same) => {
    const [first] = same;
    if (!first || same.length === 1) return same;
    const all = (key: 'onlyOn' | 'skipped'): string[] | undefined => {
      const dates = new Set(same.flatMap((meeting) => meeting[key] ?? []));
      return dates.size > 0 ? [...dates].sort() : undefined;
    };
    return { ...first, onlyOn: all('onlyOn'), skipped: all('skipped') };
  });
}
