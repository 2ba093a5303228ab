import type { Course, Doc, Semester } from '../../types/document';
import type { ReadCourse, ReadTerm, Transcript } from '../reading/transcript';
import { letterKey } from '../scales/rules';
import { termInName, termName, termNumber, yearOf } from '../timetable/termNames';
import { type Span, startsAsCurrent, termCalendar, termOfDates } from '../timetable/terms';
import { groupBy } from '../values/lists';
import { oncePerObject } from '../values/oncePerObject';
import { cleanText } from '../values/userText';
import type { PasteChoices, Stamp } from './choices';
import { matchCourses } from './matching';

/** Gives each pasted term a semester: one of the student's, or a new one with likely dates. */

export interface PlacedTerm {
  read: ReadTerm;
  semester: Semester;
  isNew: boolean;
  /** It was taken for this semester by its dates or its courses, and not by its name. */
  isGuess: boolean;
}

const nameKey = (name: string): string => cleanText(name).toUpperCase();

/** Half of the term's courses are in the semester, and none with another grade. */
function sharesCourses(pasted: readonly ReadCourse[], own: readonly Course[]): boolean {
  const matches = [...matchCourses(pasted, own)];
  return (
    matches.length >= Math.max(1, pasted.length / 2) &&
    matches.every(
      ([{ grade }, { old }]) => old.grade === null || letterKey(old.grade) === letterKey(grade),
    )
  );
}

function findSemesters(
  doc: Doc,
  { terms, courses, isOwnExport }: Pick<Transcript, 'terms' | 'courses' | 'isOwnExport'>,
  choices: PasteChoices['terms'],
  today: string,
): Map<ReadTerm, { semester: Semester; isGuess: boolean }> {
  const calendar = termCalendar(doc.semesters, today);
  const termOf = oncePerObject(({ name }: { name: string }) => ({
    number: calendar.termIn(name),
    place: calendar.placeOf(name),
  }));
  const [pastedIn, ownIn] = [
    groupBy(courses, ({ termKey }) => termKey),
    groupBy(doc.courses, ({ semesterId }) => semesterId),
  ];
  const isNamesake = (read: ReadTerm, semester: Semester): boolean =>
    nameKey(read.name) === nameKey(semester.name);
  const namesDiffer = (read: ReadTerm, semester: Semester): boolean => {
    const [ours, theirs] = [termOf(read), termOf(semester)];
    return (
      isOwnExport ||
      (ours.number !== null && theirs.number !== null) ||
      (ours.place !== null && theirs.place !== null && ours.place.rank !== theirs.place.rank)
    );
  };
  // Surest first.
  const tests: [(read: ReadTerm, semester: Semester) => boolean, boolean][] = [
    [(read, { id }) => choices.get(read.key)?.semesterId === id, false],
    [
      (read, semester) => isNamesake(read, semester) && semester.startDate === read.startDate,
      false,
    ],
    [isNamesake, false],
    [(read, semester) => read.name === termName(termOf(semester).number ?? 0), true],
    [
      (read, semester) =>
        !namesDiffer(read, semester) &&
        !semester.datesAreGuessed &&
        termOfDates(semester) === termOf(read).number,
      true,
    ],
    [
      (read, semester) =>
        !namesDiffer(read, semester) &&
        sharesCourses(pastedIn.get(read.key) ?? [], ownIn.get(semester.id) ?? []),
      true,
    ],
  ];
  const found = new Map<ReadTerm, { semester: Semester; isGuess: boolean }>();
  const claimed = new Set<Semester>();
  tests.forEach(([fits, isGuess], rank) => {
    for (const read of terms) {
      if (found.has(read) || choices.get(read.key)?.semesterId === null) continue;
      // The student may put two terms into one semester.
      const semester = doc.semesters.find(
        (own) => (rank === 0 || !claimed.has(own)) && fits(read, own),
      );
      if (!semester) continue;
      claimed.add(semester);
      found.set(read, { semester, isGuess });
    }
  });
  return found;
}

/** A term of a few weeks between the usual ones. */
function shortTermDates(name: string): Span | undefined {
  const year = /\b(19|20)\d\d\b/.exec(name)?.[0];
  if (year && /^may|\bmay\b/i.test(name))
    return { startDate: `${year}-05-11`, endDate: `${year}-05-29` };
  return year && /\b(jan|january|j-term|interim|intersession|wintersession)\b/i.test(name)
    ? { startDate: `${year}-01-02`, endDate: `${year}-01-22` }
    : undefined;
}

export function placeTerms(
  doc: Doc,
  transcript: Pick<Transcript, 'terms' | 'courses' | 'isOwnExport'>,
  choices: PasteChoices['terms'],
  { id, today, time }: Stamp,
): PlacedTerm[] {
  const found = findSemesters(doc, transcript, choices, today);
  const guessed = {
    id: '',
    startDate: today,
    endDate: today,
    isCurrent: false,
    createdAt: 0,
    datesAreGuessed: true,
  };
  const nameOf = ({ key, name }: ReadTerm): string => choices.get(key)?.name ?? name;
  const terms = transcript.terms.map(
    (read) => termInName(nameOf(read), today) ?? termInName(read.name, today),
  );
  // The pasted names show the calendar which seasons this school has.
  const named = terms.flatMap((term) =>
    term === null ? [] : { ...guessed, name: termName(term) },
  );
  const calendar = termCalendar([...doc.semesters, ...named], today);
  const ranks = transcript.terms.flatMap(({ name }) => calendar.placeOf(name)?.rank ?? []);
  const isNewestFirst = (ranks[0] ?? 0) > (ranks.at(-1) ?? 0);

  return transcript.terms.map((read, index) => {
    const own = found.get(read);
    if (own) return { ...own, read, isNew: false };
    // Terms with no year, such as "Semester 1", are taken to lead up to today, two to a year.
    const termsBack = 2 * (isNewestFirst ? index + 1 : terms.length - index);
    const unnamed = Math.max(
      termNumber('Spring', yearOf(today)) - termsBack,
      termNumber('Spring', 1900),
    );
    const likely = shortTermDates(read.name) ?? calendar.termAt(terms[index] ?? unnamed);
    const dates = {
      name: cleanText(nameOf(read)),
      startDate: read.startDate ?? likely.startDate,
      endDate: read.endDate ?? likely.endDate,
    };
    const semester = {
      ...dates,
      id: `${id}-s${index}`,
      isCurrent: startsAsCurrent(dates, doc.semesters, today),
      createdAt: time + index,
      datesAreGuessed: read.startDate ? undefined : true,
    };
    return { read, semester, isNew: true, isGuess: false };
  });
}
