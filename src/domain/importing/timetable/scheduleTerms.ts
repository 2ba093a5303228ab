import type { ReadClass, ReadSchedule, ScheduledCourse } from '../../reading/timetable/schedule';
import { daysBetween, shiftDate } from '../../timetable/dates';
import type { Span } from '../../timetable/terms';
import { commonest, groupBy } from '../../values/lists';

/** Splits a schedule into its terms. */

export interface ScheduleTerm extends Partial<Span> {
  key: string;
  name: string | undefined;
  courses: readonly ScheduledCourse[];
}

/** A break this long parts two terms. A shorter one does if the courses change across it. */
const TERM_GAP_DAYS = 21;
const SHORTEST_GAP_DAYS = 7;
const SHORTEST_TERM_DAYS = 28;
const MAX_RANGE_WEEKS = 53;
const MIN_REPEATS = 3;

/** A date a week for a printed range, with both its ends. */
function datesOfClass({ dates, from, until, isEndless }: ReadClass): readonly string[] {
  if (dates) return isEndless ? dates.slice(0, 1) : dates;
  if (!from || !until) return [];
  const weeks = Math.min(MAX_RANGE_WEEKS, Math.ceil(daysBetween(from, until) / 7));
  return [...Array.from({ length: weeks }, (_, week) => shiftDate(from, 7 * week)), until];
}

/** From the first to the last of each term's repeating classes. Exams may lie outside. */
function termSpans(courses: readonly ScheduledCourse[]): Span[] {
  const all = courses.flatMap((course) =>
    course.classes.map((one) => ({ course, dates: datesOfClass(one), isEndless: one.isEndless })),
  );
  const repeating = all.filter(({ dates, isEndless }) => dates.length >= MIN_REPEATS || isEndless);
  const held = repeating
    .flatMap(({ course, dates }) => dates.map((date) => ({ course, date })))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  const lastDate = held.at(-1)?.date ?? '';
  const lastOf = new Map(held.map(({ course, date }) => [course, date]));
  const spans: { startDate: string; endDate: string; courses: Set<ScheduledCourse> }[] = [];
  for (const { course, date } of held) {
    const span = spans.at(-1);
    const gap = span ? daysBetween(span.endDate, date) : Infinity;
    const isNewTerm =
      !span ||
      (gap >= SHORTEST_GAP_DAYS &&
        Math.min(daysBetween(span.startDate, span.endDate), daysBetween(date, lastDate)) >=
          SHORTEST_TERM_DAYS &&
        (gap >= TERM_GAP_DAYS ||
          (daysBetween(span.startDate, span.endDate) > 2 * SHORTEST_TERM_DAYS &&
            [...span.courses].filter((old) => (lastOf.get(old) ?? '') >= date).length <
              span.courses.size / 2)));
    if (isNewTerm) spans.push({ startDate: date, endDate: date, courses: new Set([course]) });
    else Object.assign(span, { endDate: date }).courses.add(course);
  }
  return spans.map(({ startDate, endDate }) => ({ startDate, endDate }));
}

/** The classes, or their dates, from a term's start up to the next's. */
function classesWithin(
  classes: readonly ReadClass[],
  isWithin: (date: string) => boolean,
  takesUndated: boolean,
): ReadClass[] {
  return classes.flatMap((one) => {
    if (!one.dates || one.isEndless) {
      const first = one.dates?.[0] ?? one.from;
      return (first ? isWithin(first) : takesUndated) ? one : [];
    }
    const dates = one.dates.filter(isWithin);
    return dates.length > 0 ? { ...one, dates } : [];
  });
}

export function termsOfSchedule({ courses, ownSemester }: ReadSchedule): ScheduleTerm[] {
  if (ownSemester) return [{ key: '0', ...ownSemester, courses }];
  const spans = termSpans(courses);
  if (spans.length === 0)
    return [...groupBy(courses, ({ termName }) => termName)].map(([name, own], at) => ({
      key: String(at),
      name,
      courses: own,
    }));
  return spans.map(({ startDate, endDate }, at) => {
    const next = spans[at + 1];
    const isWithin = (date: string): boolean =>
      (at === 0 || date >= startDate) && (!next || date < next.startDate);
    const own = courses.flatMap((course) => {
      const classes = classesWithin(course.classes, isWithin, at === 0);
      return classes.length > 0 || (at === 0 && course.classes.length === 0)
        ? { ...course, classes }
        : [];
    });
    // Rules with no end give a start alone.
    const hasEnd = own.some(({ classes }) =>
      classes.some((one) => !one.isEndless && datesOfClass(one).length >= MIN_REPEATS),
    );
    return {
      key: String(at),
      name: commonest(own.map(({ termName }) => termName)),
      startDate,
      endDate: hasEnd ? endDate : undefined,
      courses: own,
    };
  });
}
