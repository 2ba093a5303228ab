/** What is held on any date: the classes of the semester then current, and every semester's one-offs. */
import type { Doc, Semester } from '../../types/document';
import { isOneOff } from '../document/courseMeetings';
import { currentSemester } from '../document/lookups';
import { groupBy } from '../values/lists';
import { oncePerObject } from '../values/oncePerObject';
import { shiftDate } from './dates';
import { idsWithClasses } from './guessedDates';
import { nextHeldDates } from './held';
import { heldOn, inWeekOrder, type Occurrence, type Timetable, timetableOf } from './meetings';

const oneOffEntriesOf = oncePerObject((doc: Doc): Timetable['entries'] => {
  const oneOffs = groupBy(doc.meetings.filter(isOneOff), ({ courseId }) => courseId);
  const coursesBySemester = groupBy(doc.courses, ({ semesterId }) => semesterId);
  return doc.semesters.flatMap((semester) => {
    const courses = coursesBySemester.get(semester.id) ?? [];
    const meetings = courses.flatMap(({ id }) => oneOffs.get(id) ?? []);
    return timetableOf({ courses, meetings }, semester).entries;
  });
});

const withOthersOneOffs = oncePerObject((doc: Doc) =>
  oncePerObject((semester: Semester): Timetable => {
    const others = oneOffEntriesOf(doc).filter(({ course }) => course.semesterId !== semester.id);
    const entries = [...timetableOf(doc, semester).entries, ...others];
    return { semester, entries: entries.sort((a, b) => inWeekOrder(a.meeting, b.meeting)) };
  }),
);

export function timetableOn(doc: Doc, date: string): Timetable | undefined {
  const semester = currentSemester(doc, date);
  return semester && withOthersOneOffs(doc)(semester);
}

export function classesOn(doc: Doc, date: string): Occurrence[] {
  const timetable = timetableOn(doc, date);
  return timetable ? heldOn(timetable, date) : [];
}

export const nextDatesOf = (
  { semester, entries }: Timetable,
  from: string,
  count: number,
): string[] =>
  nextHeldDates(
    entries.map(({ meeting }) => meeting),
    semester,
    from,
    count,
  );

/** The later dates on which another semester may become current, in order. */
function turnsAfter(doc: Doc, date: string): string[] {
  const withClasses = idsWithClasses(doc);
  const turns = doc.semesters
    .filter(({ id, isCurrent }) => isCurrent || withClasses.has(id))
    .flatMap(({ startDate, endDate }) => [startDate, shiftDate(endDate, 1)]);
  return [...new Set(turns)].filter((turn) => turn > date).sort();
}

/** The classes of the first later day that has any, however far off. */
export function nextDayAfter(doc: Doc, date: string): Occurrence[] {
  const tomorrow = shiftDate(date, 1);
  const turns = turnsAfter(doc, tomorrow);
  for (const [index, from] of [tomorrow, ...turns].entries()) {
    const timetable = timetableOn(doc, from);
    if (!timetable) break;
    const [found] = nextDatesOf(timetable, from, 1);
    const nextTurn = turns[index];
    if (found && (!nextTurn || found < nextTurn)) return heldOn(timetable, found);
  }
  return [];
}

/** The first few exams and other one-offs after a date, in order. */
export function oneOffsAfter(doc: Doc, date: string, count: number): Occurrence[] {
  const timetable = timetableOn(doc, date);
  if (!timetable) return [];
  const oneOffs = {
    ...timetable,
    entries: timetable.entries.filter(({ meeting }) => isOneOff(meeting)),
  };
  return nextDatesOf(oneOffs, shiftDate(date, 1), count)
    .flatMap((heldDate) => heldOn(oneOffs, heldDate))
    .slice(0, count);
}
