/** Suggested names and dates for new semesters. Terms are numbered, three to a year. */
import type { Semester } from '../../types/document';
import { currentSemester } from '../document/lookups';
import { daysBetween, includesDate, shiftDate } from './dates';

export type Term = Pick<Semester, 'name' | 'startDate' | 'endDate'>;

/** Generous on purpose: together they cover the year, so that no class day is missed. */
const SEASONS = [
  { name: 'Spring', from: '01-01', to: '05-31' },
  { name: 'Summer', from: '06-01', to: '08-14' },
  { name: 'Fall', from: '08-15', to: '12-31' },
] as const;

/** A term further off than this is less likely to be wanted than a past one. */
const LOOK_AHEAD_DAYS = 90;

export function termAt(number: number): Term {
  const year = Math.floor(number / 3);
  const { name, from, to } = SEASONS[number % 3] ?? SEASONS[0];
  const digits = String(year).padStart(4, '0');
  return { name: `${name} ${year}`, startDate: `${digits}-${from}`, endDate: `${digits}-${to}` };
}

const numberOn = (date: string): number =>
  Number(date.slice(0, 4)) * 3 + SEASONS.findIndex(({ to }) => date.slice(5) <= to);

/** A semester belongs to the term that holds its middle day. */
const numberOf = ({ startDate, endDate }: Term): number =>
  numberOn(shiftDate(startDate, Math.floor(daysBetween(startDate, endDate) / 2)));

/**
 * The number of the term to offer. It is the free one next to the semester last added, so that a
 * transcript can be typed in either direction; or, for a timetable, the first free one from today.
 */
export function suggestTerm(
  semesters: readonly Semester[],
  today: string,
  forTimetable: boolean,
): number {
  const taken = new Set(semesters.map(numberOf));
  const present = numberOn(today);
  // Most students skip summer, so it is offered only while it is on.
  const step = (from: number, by: number): number =>
    (from + by) % 3 === 1 && from + by !== present ? from + 2 * by : from + by;
  const firstFree = (from: number, by: number): number =>
    taken.has(from) ? firstFree(step(from, by), by) : from;

  const [last] = [...semesters].sort((a, b) => b.createdAt - a.createdAt);
  if (!last || forTimetable) return firstFree(present, 1);
  const following = step(numberOf(last), 1);
  const isNear = daysBetween(today, termAt(following).startDate) <= LOOK_AHEAD_DAYS;
  return isNear && !taken.has(following) ? following : firstFree(numberOf(last), -1);
}

export function startsAsCurrent(
  term: Term,
  semesters: readonly Semester[],
  today: string,
): boolean {
  const current = currentSemester(semesters);
  return includesDate(term, today) && !(current && includesDate(current, today));
}
