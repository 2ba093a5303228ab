import { isFields, type Fields } from '../../values/fields';

/**
 * Records as versions 1 and 2 wrote them. This folder is frozen: it uses none of today's schema or
 * rules, and passes on what it doesn't understand, for today's check to accept or refuse.
 */

export const withoutKeys = (record: Fields, keys: readonly string[]): Fields =>
  keys.some((key) => key in record)
    ? Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)))
    : record;

export const recordsIn = (list: unknown): Fields[] =>
  Array.isArray(list) ? list.filter(isFields) : [];

export const mapRecords = (list: unknown, change: (record: Fields) => Fields): unknown =>
  Array.isArray(list) ? list.map((record) => (isFields(record) ? change(record) : record)) : list;

export const oldWord = (value: unknown): string =>
  typeof value === 'string' ? value.trim().toLowerCase() : '';

export const oldCodeKey = ({ code }: Fields): string =>
  typeof code === 'string' ? code.toUpperCase().replace(/[\s-]/g, '') : '';

export const hadResult = ({ grade, passed }: Fields): boolean => (grade ?? passed ?? null) !== null;

export const wasRetaken = ({ exclusion }: Fields): boolean => oldWord(exclusion) === 'retaken';

/** Gives each course its semester's place in time. */
export function oldRanker(semesters: unknown): (course: Fields) => number {
  const numberIn = (value: unknown): number => (typeof value === 'number' ? value : 0);
  const inOrder = recordsIn(semesters).sort(
    (a, b) =>
      Date.parse(oldWord(a.startDate)) - Date.parse(oldWord(b.startDate)) ||
      numberIn(a.createdAt) - numberIn(b.createdAt),
  );
  const ranks = new Map(inOrder.map(({ id }, rank) => [id, rank]));
  return ({ semesterId }) => ranks.get(semesterId) ?? 0;
}
