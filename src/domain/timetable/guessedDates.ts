/** Keeps guessed dates from contradicting the names of their semesters. */
import type { Doc, Semester } from '../../types/document';
import { markedCurrent } from '../document/lookups';
import { byId, groupBy } from '../values/lists';
import { daysBetween, earlierOf, includesDate, shiftDate } from './dates';
import { seasonOfTerm } from './termNames';
import { hasLikelyDates, termCalendar, termOfDates, type Span, type TermCalendar } from './terms';

/** The lengths of a term that has to fit before, or after, one that holds its usual dates. */
const INTERSESSION_DAYS = 21;
const QUARTER_DAYS = 70;
const END_OF_TIME = '9999-12-31';

export function idsWithClasses({ courses, meetings }: Doc): Set<string> {
  const meeting = new Set(meetings.map(({ courseId }) => courseId));
  return new Set(courses.filter(({ id }) => meeting.has(id)).map(({ semesterId }) => semesterId));
}

/** Classes and days off would be left behind by a move, so they hold a semester where it is. */
export const canMove = (semester: Semester, fixedIds: ReadonlySet<string>): boolean =>
  Boolean(semester.datesAreGuessed) && !semester.daysOff?.length && !fixedIds.has(semester.id);

export const hasSameDates = (a: Span, b: Span): boolean =>
  a.startDate === b.startDate && a.endDate === b.endDate;

/** A semester's dates while they are being worked out. */
interface Slot extends Span {
  semester: Semester;
  isFree: boolean;
}

function move(slot: Slot, { startDate, endDate }: Span): void {
  Object.assign(slot, { startDate, endDate });
}

/** Lowest rank first, with equals together. Those with no rank are left out. */
function byRank(slots: readonly Slot[], rankOf: (name: string) => number | null): Slot[][] {
  return [...groupBy(slots, ({ semester }) => rankOf(semester.name))]
    .filter(([rank]) => rank !== null)
    .sort(([a], [b]) => Number(a) - Number(b))
    .map(([, equals]) => equals);
}

const firstStart = (slots: readonly Slot[], limit: string): string =>
  slots.reduce((first, { startDate }) => earlierOf(first, startDate), limit);

/** Makes each rank start after the one below it. Earlier ones give way, until fixed dates stop them. */
function putInOrder(
  ranks: readonly Slot[][],
  before: (date: string) => Span,
  after: (date: string) => Span,
): void {
  let nextStart = END_OF_TIME;
  // The next fixed start, and how many ranks have to fit before it.
  let limit = { date: END_OF_TIME, count: 0 };
  const limited = [...ranks].reverse().map((equals) => {
    const own = { date: limit.date, count: limit.count + 1 };
    for (const slot of equals)
      if (slot.isFree && slot.startDate >= nextStart) move(slot, before(nextStart));
    nextStart = firstStart(equals, nextStart);
    const date = firstStart(
      equals.filter(({ isFree }) => !isFree),
      own.date,
    );
    limit = date < own.date ? { date, count: 0 } : own;
    return { equals, ...own };
  });

  let previous: Slot | undefined;
  for (const { equals, date, count } of limited.reverse()) {
    for (const slot of equals) {
      if (!previous || !slot.isFree || slot.startDate > previous.startDate) continue;
      const next = after(previous.endDate);
      const share = Math.floor(daysBetween(previous.startDate, date) / (count + 1));
      if (daysBetween(next.startDate, date) >= count) move(slot, next);
      else if (share > 0) {
        const startDate = shiftDate(previous.startDate, share);
        move(slot, { startDate, endDate: shiftDate(startDate, Math.max(1, share - 1)) });
      }
    }
    for (const slot of equals)
      if (!previous || slot.startDate > previous.startDate) previous = slot;
  }
}

function orderTerms(slots: readonly Slot[], calendar: TermCalendar): void {
  const termOf = ({ semester }: Slot): number => calendar.termIn(semester.name) ?? 0;
  // By its dates alone, a Winter looks like a Spring.
  const termsOff = (slot: Slot): number =>
    Math.abs(termOfDates(slot) - termOf(slot) - Number(seasonOfTerm(termOf(slot)) === 'Winter'));
  // Fixed dates that are over half a year from their name would drag the others away from theirs.
  const ranks = byRank(
    slots.filter((slot) => slot.isFree || termsOff(slot) <= 2),
    calendar.termIn,
  );
  const misplaced = ranks.flatMap((equals, at) =>
    equals.filter(
      (slot) =>
        slot.isFree &&
        (termsOff(slot) > 0 ||
          ranks[at - 1]?.some(({ endDate }) => endDate >= slot.startDate) ||
          ranks[at + 1]?.some(({ startDate }) => startDate <= slot.endDate)),
    ),
  );
  for (const [term, equals] of groupBy(misplaced, termOf)) {
    const dates = calendar.termAt(term);
    for (const slot of equals) move(slot, dates);
  }
  putInOrder(
    ranks,
    (date) => ({ startDate: shiftDate(date, -INTERSESSION_DAYS), endDate: shiftDate(date, -1) }),
    (date) => ({ startDate: shiftDate(date, 1), endDate: shiftDate(date, QUARTER_DAYS) }),
  );
}

function orderNumbers(slots: readonly Slot[], calendar: TermCalendar): void {
  const bySeries = groupBy(slots, ({ semester }) => calendar.placeOf(semester.name)?.series);
  for (const series of bySeries.values())
    putInOrder(
      byRank(series, (name) => calendar.placeOf(name)?.rank ?? null),
      (date) => calendar.termAt(calendar.termBefore(date)),
      (date) => calendar.termAt(calendar.termAfter(date)),
    );
}

/**
 * The same list, with the guessed dates that contradict a name moved. A semester that doesn't change
 * is the same object. One that was current by a guess hands that on when it moves off today.
 */
export function orderGuesses(
  semesters: readonly Semester[],
  fixedIds: ReadonlySet<string>,
  today: string,
): Semester[] {
  const slots = semesters.map((semester) => ({
    semester,
    startDate: semester.startDate,
    endDate: semester.endDate,
    isFree: canMove(semester, fixedIds),
  }));
  const calendar = termCalendar(semesters, today);
  const likely = slots.filter((slot) => hasLikelyDates(slot, today));
  orderTerms(likely, calendar);
  orderNumbers(likely, calendar);
  const ordered = slots.map(({ semester, startDate, endDate }) =>
    hasSameDates(semester, { startDate, endDate }) ? semester : { ...semester, startDate, endDate },
  );

  const was = markedCurrent(semesters);
  const now = byId(ordered, was?.id);
  if (!was || !now || !includesDate(was, today) || includesDate(now, today)) return ordered;
  const heir = ordered.find((semester) => includesDate(semester, today));
  return ordered.map((semester) =>
    semester === now || semester === heir
      ? { ...semester, isCurrent: semester === heir }
      : semester,
  );
}

export const withGuessesInOrder = (doc: Doc, today: string): Doc => ({
  ...doc,
  semesters: orderGuesses(doc.semesters, idsWithClasses(doc), today),
});
