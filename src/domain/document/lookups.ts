import type { Course, Semester } from '../../types/document';

export function oldestFirst(semesters: readonly Semester[]): Semester[] {
  return [...semesters].sort((a, b) => {
    if (a.startDate === b.startDate) return a.createdAt - b.createdAt;
    return a.startDate < b.startDate ? -1 : 1;
  });
}

export const coursesIn = (courses: readonly Course[], semesterId: string): Course[] =>
  courses.filter((course) => course.semesterId === semesterId);

export const currentSemester = (semesters: readonly Semester[]): Semester | undefined =>
  semesters.find((semester) => semester.isCurrent);

export const byId = <Item extends { id: string }>(
  items: readonly Item[],
  id: string | undefined,
): Item | undefined => items.find((item) => item.id === id);

export const idOf = ({ id }: { id: string }): string => id;

export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
