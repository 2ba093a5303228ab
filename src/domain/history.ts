import type { Course, Doc, Scale, Semester } from '../types/document';
import { counted } from './numbers';
import { tally, type Tally } from './tally';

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

export const cumulative = (doc: Doc): Tally => tally(doc.courses, doc.settings.scale, 'cumulative');

export const termTally = (doc: Doc, semesterId: string): Tally =>
  tally(coursesIn(doc.courses, semesterId), doc.settings.scale, 'term');

export interface TermRecord {
  semester: Semester;
  sum: Tally;
}

/** Every semester with its figures, oldest first. */
export function termRecords(
  semesters: readonly Semester[],
  courses: readonly Course[],
  scale: Scale,
): TermRecord[] {
  const groups = new Map(semesters.map(({ id }): [string, Course[]] => [id, []]));
  for (const course of courses) groups.get(course.semesterId)?.push(course);
  return oldestFirst(semesters).map((semester) => ({
    semester,
    sum: tally(groups.get(semester.id) ?? [], scale, 'term'),
  }));
}

export const contentsText = ({ semesters, courses, meetings }: Doc): string =>
  [
    counted(semesters.length, 'semester'),
    counted(courses.length, 'course'),
    counted(meetings.length, 'weekly class', 'weekly classes'),
  ].join(', ');
