/** Suggested names and dates for new semesters, learnt from the student's own where there are any. */
import type { Semester } from '../../types/document';
import { markedCurrent } from '../document/lookups';
import { groupBy } from '../values/lists';
import { daysBetween, includesDate, laterOf, shiftDate, startOfWeek } from './dates';
import { numberingOf, type Place } from './numberedNames';
import {
  isLikelyYear,
  nameLike,
  seasonOfTerm,
  SEASONS,
  termName,
  termNumber,
  termReader,
  yearOf,
  yearOfTerm,
  type Season,
} from './termNames';

export type Span = Pick<Semester, 'startDate' | 'endDate'>;
type Term = Span & Pick<Semester, 'name'>;

const USUAL_DATES: Record<Season, [string, string]> = {
  Winter: ['01-04', '03-19'],
  Spring: ['01-11', '05-07'],
  Summer: ['06-01', '08-06'],
  Fall: ['08-24', '12-11'],
};
/** At a school that has a Winter term. */
const SPRING_AFTER_WINTER: [string, string] = ['03-29', '06-11'];

/** A term further off than this is less likely to be wanted than a past one. */
const LOOK_AHEAD_DAYS = 90;
const DAYS_IN_52_WEEKS = 364;

/** The term that holds the middle day. */
export function termOfDates({ startDate, endDate }: Span): number {
  const middle = shiftDate(startDate, Math.floor(daysBetween(startDate, endDate) / 2));
  const monthAndDay = middle.slice(5);
  const laterSeason = monthAndDay < '08-15' ? 'Summer' : 'Fall';
  return termNumber(monthAndDay < '06-01' ? 'Spring' : laterSeason, yearOf(middle));
}

export const hasLikelyDates = ({ startDate, endDate }: Span, today: string): boolean =>
  [startDate, endDate].every((date) => isLikelyYear(yearOf(date), today));

export interface TermCalendar {
  /** The term that is on, or else the nearest. */
  present: number;
  /** The term that a name says. */
  termIn: (name: string) => number | null;
  /** The place of a name that says no term and counts semesters, such as "Semester 3". */
  placeOf: (name: string) => Place | null;
  /** The last of the school's usual terms to end before a date, and the first to start after one. */
  termBefore: (date: string) => number;
  termAfter: (date: string) => number;
  /** The likely name and dates of a term. The present term's dates are stretched to include today. */
  termAt: (term: number) => Term;
  /**
   * The free term next to the semester last added, so that a transcript can be typed in either
   * direction; or, for a timetable, the first free one from today.
   */
  suggest: (forTimetable: boolean) => number;
  /** Likewise the free name next to the last one added, if that counts semesters. */
  suggestNumbered: (forTimetable: boolean) => string | null;
}

export function termCalendar(semesters: readonly Semester[], today: string): TermCalendar {
  const names = semesters.map(({ name }) => name);
  const reader = termReader(names, today);
  const { termIn } = reader;
  const numbering = numberingOf(names);
  const placeOf = (name: string): Place | null =>
    termIn(name) === null ? numbering.placeOf(name) : null;
  const known = semesters
    .filter((semester) => hasLikelyDates(semester, today))
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((semester) => {
      const said = termIn(semester.name);
      return { semester, term: said ?? termOfDates(semester), isNamed: said !== null };
    });
  const lastNamed = known.filter(({ isNamed }) => isNamed).at(-1);
  const bySeason = groupBy(known, ({ term }) => seasonOfTerm(term));
  const hasWinter = bySeason.has('Winter');

  function likelyTerm(term: number): Term {
    const [season, year] = [seasonOfTerm(term), yearOfTerm(term)];
    const nearestFirst = [...(bySeason.get(season) ?? [])].sort(
      (a, b) => Math.abs(a.term - term) - Math.abs(b.term - term),
    );
    const yearsFrom = (model: { term: number }): number => year - yearOfTerm(model.term);

    const named = nearestFirst.find(({ isNamed }) => isNamed) ?? lastNamed;
    const name = (named && nameLike(named.semester.name, term, reader)) ?? termName(term);

    const dated = nearestFirst.find(
      (model) =>
        !model.semester.datesAreGuessed &&
        Math.abs(yearOf(model.semester.endDate) - yearOfTerm(model.term)) <=
          Number(season === 'Fall'),
    );
    if (dated) {
      const days = DAYS_IN_52_WEEKS * yearsFrom(dated);
      return {
        name,
        startDate: shiftDate(dated.semester.startDate, days),
        endDate: shiftDate(dated.semester.endDate, days),
      };
    }
    const [from, to] = season === 'Spring' && hasWinter ? SPRING_AFTER_WINTER : USUAL_DATES[season];
    return { name, startDate: `${year}-${from}`, endDate: `${year}-${to}` };
  }

  /** Where Winter runs into April, as in Canada, the next term for most students is Fall. */
  const hasLongWinter =
    hasWinter && likelyTerm(termNumber('Winter', yearOf(today))).endDate.slice(5) > '04-07';
  const usualSeasons: Season[] = hasLongWinter ? ['Fall'] : ['Fall', 'Spring'];
  const isTaught = (term: number): boolean =>
    bySeason.has(seasonOfTerm(term)) || usualSeasons.includes(seasonOfTerm(term));

  // In the last days of the year no term is on, and stretching one would list classes in the holidays.
  const isYearEnd = today.slice(5) > '12-20';
  const daysAway = (term: number): number => {
    const { startDate, endDate } = likelyTerm(term);
    return Math.max(0, daysBetween(today, startDate), daysBetween(endDate, today));
  };
  const present = SEASONS.map((season) => termNumber(season, yearOf(today) + Number(isYearEnd)))
    .filter((term) => isTaught(term) || seasonOfTerm(term) === 'Summer')
    .reduce((nearest, term) => (daysAway(term) < daysAway(nearest) ? term : nearest));

  // Most students skip summer, so it is offered only while it is on.
  const isOffered = (term: number): boolean =>
    term === present ||
    (isTaught(term) && (reader.numbersSummer || seasonOfTerm(term) !== 'Summer'));
  const taken = new Set(known.map(({ term }) => term));

  function firstTerm(from: number, by: number, isWanted: (term: number) => boolean): number {
    let term = from;
    while (!isWanted(term)) term += by;
    return term;
  }
  const isFree = (term: number): boolean => isOffered(term) && !taken.has(term);

  function termAt(term: number): Term {
    const likely = likelyTerm(term);
    if (term !== present || isYearEnd) return likely;
    // Starting from Monday leaves no day of this week's grid outside the semester.
    const monday = laterOf(startOfWeek(today, 'mon'), `${yearOf(today)}-01-01`);
    return {
      ...likely,
      startDate: today < likely.startDate ? monday : likely.startDate,
      endDate: laterOf(today, likely.endDate),
    };
  }

  return {
    present,
    termIn,
    placeOf,
    termAt,
    termBefore: (date) =>
      firstTerm(
        termNumber('Fall', yearOf(date)),
        -1,
        (term) => isOffered(term) && termAt(term).endDate < date,
      ),
    termAfter: (date) =>
      firstTerm(
        termNumber('Winter', yearOf(date)),
        1,
        (term) => isOffered(term) && termAt(term).startDate > date,
      ),

    suggest(forTimetable) {
      const last = known.at(-1);
      if (!last || forTimetable) return firstTerm(present, 1, isFree);
      const following = firstTerm(last.term + 1, 1, isOffered);
      const isNear = daysBetween(today, likelyTerm(following).startDate) <= LOOK_AHEAD_DAYS;
      return isNear && isFree(following) ? following : firstTerm(last.term, -1, isFree);
    },

    suggestNumbered(forTimetable) {
      const model = known.at(-1)?.semester.name ?? '';
      const last = placeOf(model);
      if (!last) return null;
      const ranks = names
        .map(placeOf)
        .flatMap((place) => (place?.series === last.series ? place.rank : []));
      const isUnused = (rank: number): boolean => rank >= 1 && !ranks.includes(rank);
      const from = forTimetable ? Math.max(...ranks) : last.rank - 1;
      return numbering.nameAt(model, firstTerm(Math.ceil(from), 1, isUnused));
    },
  };
}

export function startsAsCurrent(
  term: Term,
  semesters: readonly Semester[],
  today: string,
): boolean {
  const current = markedCurrent(semesters);
  return includesDate(term, today) && !(current && includesDate(current, today));
}
