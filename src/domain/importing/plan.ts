import type { Course, Doc, Meeting, Repeat, Semester, Settings } from '../../types/document';
import { codeKey } from '../document/lookups';
import { hasSameFields } from '../values/fields';
import { idOf } from '../values/lists';

/** A list of changes to the document. The review shows it whole, and saving applies it and nothing else. */

/** With no `before` the record is added, and with no `after` it is removed. */
export interface Change<Item> {
  before?: Item;
  after?: Item;
}

export interface ImportPlan {
  settings: Required<Change<Settings>> | null;
  semesters: readonly Change<Semester>[];
  courses: readonly Change<Course>[];
  meetings: readonly Change<Meeting>[];
  repeats: readonly Change<Repeat>[];
}

const repeatKey = ({ codes }: Repeat): string => codes.map(codeKey).sort().join(' ');

function changesBetween<Item extends object>(
  old: readonly Item[],
  next: readonly Item[],
  keyOf: (item: Item) => string,
): Change<Item>[] {
  const oldByKey = new Map(old.map((item) => [keyOf(item), item]));
  const kept = new Set(next.map(keyOf));
  return [
    ...next.flatMap((after) => {
      const before = oldByKey.get(keyOf(after));
      return before && hasSameFields(before, after) ? [] : { before, after };
    }),
    ...old.filter((before) => !kept.has(keyOf(before))).map((before) => ({ before })),
  ];
}

export const planOf = (before: Doc, after: Doc): ImportPlan => ({
  settings: hasSameFields(before.settings, after.settings)
    ? null
    : { before: before.settings, after: after.settings },
  semesters: changesBetween(before.semesters, after.semesters, idOf),
  courses: changesBetween(before.courses, after.courses, idOf),
  meetings: changesBetween(before.meetings, after.meetings, idOf),
  repeats: changesBetween(before.repeats ?? [], after.repeats ?? [], repeatKey),
});

function withChanges<Item>(
  items: readonly Item[],
  changes: readonly Change<Item>[],
  keyOf: (item: Item) => string,
): readonly Item[] {
  if (changes.length === 0) return items;
  const byKey = new Map(items.map((item) => [keyOf(item), item]));
  for (const { before, after } of changes) {
    if (after) byKey.set(keyOf(after), after);
    else if (before) byKey.delete(keyOf(before));
  }
  return [...byKey.values()];
}

export function applyPlan(doc: Doc, plan: ImportPlan): Doc {
  const repeats = withChanges(doc.repeats ?? [], plan.repeats, repeatKey);
  return {
    ...doc,
    settings: plan.settings?.after ?? doc.settings,
    semesters: withChanges(doc.semesters, plan.semesters, idOf),
    courses: withChanges(doc.courses, plan.courses, idOf),
    meetings: withChanges(doc.meetings, plan.meetings, idOf),
    repeats: repeats.length > 0 ? repeats : undefined,
  };
}
