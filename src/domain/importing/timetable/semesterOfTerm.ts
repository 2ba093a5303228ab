import type { Doc, Semester } from '../../../types/document';
import { codeKey, currentSemester } from '../../document/lookups';
import { upcomingSemester } from '../../timetable/agenda';
import { daysBetween, earlierOf, laterOf, shiftDate } from '../../timetable/dates';
import { idsWithClasses } from '../../timetable/guessedDates';
import { termInName, termNumber, yearOf } from '../../timetable/termNames';
import { termCalendar, termOfDates } from '../../timetable/terms';
import { byId } from '../../values/lists';
import { cleanText } from '../../values/userText';
import type { Stamp } from '../choices';
import type { SemesterChoice } from './choices';
import type { ScheduleTerm } from './scheduleTerms';

/** The semester that a timetable's term goes into, with the dates that it will have. */

/** Classes over fewer days than this don't show where a semester starts and ends. */
const SHORTEST_SEMESTER_DAYS = 56;

const firstDateOf = ({ startDate, courses }: ScheduleTerm): string | undefined =>
  startDate ??
  courses
    .flatMap(({ classes }) => classes.flatMap(({ dates, from }) => dates?.[0] ?? from ?? []))
    .sort()[0];

/** The term that its name or its dates say, or null. */
function termNumberOf(term: ScheduleTerm, today: string): number | null {
  const startDate = firstDateOf(term);
  if (
    !term.name &&
    term.startDate?.slice(5, 7) === '01' &&
    (term.endDate?.slice(5) ?? '12') < '03-28'
  )
    return termNumber('Winter', yearOf(term.startDate));
  const byDates = startDate
    ? termOfDates({
        startDate,
        endDate: term.endDate ?? shiftDate(startDate, term.startDate ? 100 : 0),
      })
    : null;
  const byName = termInName(term.name ?? '', today);
  // A page may name another term than the one that it lists.
  return byName !== null && (byDates === null || Math.abs(byName - byDates) <= 1)
    ? byName
    : byDates;
}

function ownSemesterFor(
  doc: Doc,
  term: ScheduleTerm,
  openedFrom: string | undefined,
  today: string,
): Semester | undefined {
  const number = termNumberOf(term, today);
  const {
    startDate,
    endDate = startDate && shiftDate(startDate, SHORTEST_SEMESTER_DAYS),
    name,
  } = term;
  const candidates = [...doc.semesters].sort(
    (a, b) => Number(b.id === openedFrom) - Number(a.id === openedFrom),
  );
  const named = candidates.find(
    (semester) => name !== undefined && codeKey(semester.name) === codeKey(name),
  );
  if (number === null) {
    const current = currentSemester(doc, today);
    return (
      named ??
      byId(doc.semesters, openedFrom) ??
      (current && current.endDate >= today ? current : upcomingSemester(doc.semesters, today))
    );
  }
  const sharesMostDays = (semester: Semester): boolean =>
    startDate !== undefined &&
    endDate !== undefined &&
    daysBetween(laterOf(startDate, semester.startDate), earlierOf(endDate, semester.endDate)) >=
      daysBetween(startDate, endDate) / 2;
  const termOf = (semester: Semester): number =>
    termInName(semester.name, today) ?? termOfDates(semester);
  return [
    named && sharesMostDays(named) ? named : undefined,
    candidates.find(sharesMostDays),
    candidates.find((semester) => termOf(semester) === number),
  ].find(Boolean);
}

/** Printed dates take the place of guessed ones. The student's own only grow, to hold every class. */
function datesFor(
  own: Semester,
  { startDate, endDate }: ScheduleTerm,
  hasClasses: boolean,
): Partial<Semester> {
  if (!startDate) return {};
  if (
    own.datesAreGuessed &&
    !hasClasses &&
    endDate &&
    daysBetween(startDate, endDate) >= SHORTEST_SEMESTER_DAYS
  )
    return { startDate, endDate, datesAreGuessed: undefined };
  return {
    startDate: earlierOf(own.startDate, startDate),
    endDate: laterOf(own.endDate, endDate ?? startDate),
  };
}

function newSemesterFor(doc: Doc, term: ScheduleTerm, { id, today, time }: Stamp): Semester {
  const calendar = termCalendar(doc.semesters, today);
  const number = termNumberOf(term, today);
  const likely = calendar.termAt(number ?? calendar.suggest(true));
  const startDate = term.startDate ?? likely.startDate;
  const isNameOfIt =
    term.name !== undefined && [null, number].includes(termInName(term.name, today));
  return {
    id: `${id}-s${term.key}`,
    name: isNameOfIt ? (term.name ?? '') : likely.name,
    startDate,
    endDate: term.endDate ?? laterOf(likely.endDate, shiftDate(startDate, SHORTEST_SEMESTER_DAYS)),
    isCurrent: false,
    createdAt: time + Number(term.key),
    datesAreGuessed: term.endDate ? undefined : true,
  };
}

export function semesterOfTerm(
  doc: Doc,
  term: ScheduleTerm,
  { semesterId, name, ...dates }: SemesterChoice,
  openedFrom: string | undefined,
  stamp: Stamp,
): { semester: Semester; isNew: boolean } {
  const own =
    semesterId === undefined
      ? ownSemesterFor(doc, term, openedFrom, stamp.today)
      : byId(doc.semesters, semesterId ?? undefined);
  const likely = own
    ? { ...own, ...datesFor(own, term, idsWithClasses(doc).has(own.id)) }
    : newSemesterFor(doc, term, stamp);
  const isDated = Boolean(dates.startDate ?? dates.endDate);
  return {
    isNew: !own,
    semester: {
      ...likely,
      name: !own && name !== undefined ? cleanText(name) : likely.name,
      startDate: dates.startDate ?? likely.startDate,
      endDate: dates.endDate ?? likely.endDate,
      datesAreGuessed: isDated ? undefined : likely.datesAreGuessed,
    },
  };
}
