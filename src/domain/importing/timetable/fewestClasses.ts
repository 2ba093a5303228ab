import type { Meeting, Semester } from '../../../types/document';
import { includesDate, shiftDate, weekdayOf } from '../../timetable/dates';
import { heldDates, isDue } from '../../timetable/held';
import { groupBy, mostBy, sumOf } from '../../values/lists';

/** Turns a class's dates into what a student would have typed: the fewest classes that hold exactly those. */

/** The fields of a meeting that say when it is held. */
export type HeldDates = Pick<
  Meeting,
  'weekday' | 'from' | 'until' | 'everyWeeks' | 'onlyOn' | 'skipped'
>;

export const onceOn = (date: string): HeldDates => ({
  weekday: weekdayOf(date),
  from: date,
  until: date,
});

/** With more of its dates cancelled than this, a class is held in chosen weeks. */
const MOST_CANCELLED = 1 / 3;

/** Leaves out a first or last date that the semester's own would give. */
export function withinSemester(meetings: readonly HeldDates[], semester: Semester): HeldDates[] {
  const isAnyHeld = (range: Pick<HeldDates, 'from' | 'until'>): boolean =>
    meetings.some(
      ({ weekday }) =>
        !heldDates(
          { weekday },
          {
            ...semester,
            startDate: range.from ?? semester.startDate,
            endDate: range.until ?? semester.endDate,
          },
        ).next().done,
    );
  return meetings.map(({ from, until, ...meeting }) => {
    const lateBy = until && meeting.everyWeeks ? 8 : 1;
    return {
      ...meeting,
      from:
        from && (meeting.everyWeeks || isAnyHeld({ until: shiftDate(from, -1) }))
          ? from
          : undefined,
      until: until && isAnyHeld({ from: shiftDate(until, lateBy) }) ? until : undefined,
    };
  });
}

/** One weekly or fortnightly class over these dates, or null if it wouldn't hold them all. */
function repeating(
  dates: readonly string[],
  everyWeeks: 2 | undefined,
  semester: Semester,
  givesWay: ReadonlySet<string>,
): HeldDates[] | null {
  const wanted = new Set(dates);
  const weekdays = [...new Set(dates.map(weekdayOf))].sort();
  const meetings = withinSemester(
    weekdays.map((weekday) => ({ weekday, from: dates[0], until: dates.at(-1), everyWeeks })),
    semester,
  );
  if (!dates.every((date) => meetings.some((meeting) => isDue(meeting, date)))) return null;
  return meetings.map((meeting) => {
    const skipped = [...heldDates(meeting, semester)].filter(
      (date) => !wanted.has(date) && !givesWay.has(date),
    );
    return { ...meeting, skipped: skipped.length > 0 ? skipped : undefined };
  });
}

const cancelledIn = (meetings: readonly HeldDates[]): number =>
  sumOf(meetings, ({ skipped = [] }) => skipped.length);

function bestRepeating(
  dates: readonly string[],
  semester: Semester,
  givesWay: ReadonlySet<string>,
): HeldDates[] | undefined {
  const fitting = ([undefined, 2] as const)
    .map((everyWeeks) => repeating(dates, everyWeeks, semester, givesWay) ?? [])
    .filter(
      (meetings) =>
        meetings.length > 0 &&
        cancelledIn(meetings) <= (dates.length + cancelledIn(meetings)) * MOST_CANCELLED,
    );
  return mostBy(fitting, (meetings) => -cancelledIn(meetings));
}

/** `givesWay` has the dates on which a one-off takes the class's place, which needn't be cancelled. */
export function fewestClasses(
  dates: readonly string[],
  semester: Semester,
  givesWay: ReadonlySet<string>,
): HeldDates[] {
  // Only a one-off is held outside the semester.
  const inside = dates.filter((date) => includesDate(semester, date));
  const byWeekday = [...groupBy(inside, weekdayOf).values()];
  const [repeated, lone] = [
    byWeekday.filter((own) => own.length > 1),
    byWeekday.filter((own) => own.length === 1).flat(),
  ];
  const apart = repeated.flatMap(
    (own) =>
      bestRepeating(own, semester, givesWay) ?? [{ weekday: weekdayOf(own[0] ?? ''), onlyOn: own }],
  );
  const together =
    repeated.length > 1 ? bestRepeating(repeated.flat().sort(), semester, givesWay) : undefined;
  // One class for all its days is worth a cancelled date on each.
  const isOneClass =
    together &&
    !apart.some(({ onlyOn }) => onlyOn) &&
    cancelledIn(together) <= cancelledIn(apart) + repeated.length;
  return [
    ...(isOneClass ? together : apart),
    ...[...lone, ...dates.filter((date) => !includesDate(semester, date))].map(onceOn),
  ];
}
