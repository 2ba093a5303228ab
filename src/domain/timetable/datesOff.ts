/** Looks up cancelled dates and days off without searching their whole list for each date. */
import type { DayOff } from '../../types/document';
import { firstIndexWhere } from '../values/lists';
import { dayNumberOf } from './dates';

type DatesOff = readonly (string | DayOff)[];

/** Day numbers. */
interface Run {
  first: number;
  last: number;
}

const runOf = (item: string | DayOff): Run =>
  typeof item === 'string'
    ? { first: dayNumberOf(item), last: dayNumberOf(item) }
    : { first: dayNumberOf(item.startDate), last: dayNumberOf(item.endDate) };

/** Of the days that are whole steps from `origin`, each unbroken run that is off, in order. */
function runsAlong(list: DatesOff, origin: number, step: number): Run[] {
  const pieces = list
    .map(runOf)
    .map(({ first, last }) => ({
      first: origin + step * Math.ceil((first - origin) / step),
      last: origin + step * Math.floor((last - origin) / step),
    }))
    .filter(({ first, last }) => first <= last)
    .sort((a, b) => a.first - b.first);
  const runs: Run[] = [];
  for (const piece of pieces) {
    const run = runs.at(-1);
    if (run && piece.first <= run.last + step) run.last = Math.max(run.last, piece.last);
    else runs.push(piece);
  }
  return runs;
}

/** Lists are immutable, so each is indexed once for all the meetings that fall on the same days. */
const indexes = new WeakMap<DatesOff, Record<string, Run[]>>();

/** The first of `day`, `day + step` and so on that the list doesn't cover. */
export function firstDayNotOff(list: DatesOff | undefined, day: number, step: number): number {
  if (!list) return day;
  const index = indexes.get(list) ?? {};
  indexes.set(list, index);
  const runs = (index[`${day % step}/${step}`] ??= runsAlong(list, day, step));
  const run = runs[firstIndexWhere(runs, ({ last }) => last >= day)];
  return run && run.first <= day ? run.last + step : day;
}

export function isDateOff(list: DatesOff | undefined, date: string): boolean {
  if (!list) return false;
  const day = dayNumberOf(date);
  return firstDayNotOff(list, day, 7) > day;
}
