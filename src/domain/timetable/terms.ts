/** Suggested names and dates for new semesters, learnt from the student's own where there are any. */
import type { Semester } from '../../types/document';
import { currentSemester } from '../document/lookups';
import { groupBy } from '../values/lists';
import { daysBetween, includesDate, laterOf, shiftDate, startOfWeek } from './dates';
import {
  isLikelyYear,
  seasonOfTerm,
  SEASONS,
  termInName,
  termName,
  termNumber,
  yearOf,
  yearOfTerm,
  type Season,
} from './termNames';

type Term = Pick<Semester, 'name' | 'startDate' | 'endDate'>;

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

/** The term that a semester's name says, or else the one that holds its middle day. */
function termOf({ name, startDate, endDate }: Term, today: string): number {
  const middle = shiftDate(startDate, Math.floor(daysBetween(startDate, endDate) / 2));
  const monthAndDay = middle.slice(5);
  const laterSeason = monthAndDay < '08-15' ? 'Summer' : 'Fall';
  return (
    termInName(name, today) ??
    termNumber(monthAndDay < '06-01' ? 'Spring' : laterSeason, yearOf(middle))
  );
}

interface TermCalendar {
  /** The likely name and dates of a term. The present term's dates are stretched to include today. */
  termAt: (term: number) => Term;
  /**
   * The free term next to the semester last added, so that a transcript can be typed in either
   * direction; or, for a timetable, the first free one from today.
   */
  suggest: (forTimetable: boolean) => number;
}

export function termCalendar(semesters: readonly Semester[], today: string): TermCalendar {
  const known = semesters
    .filter(({ startDate, endDate }) =>
      [startDate, endDate].every((date) => isLikelyYear(yearOf(date), today)),
    )
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((semester) => ({ semester, term: termOf(semester, today) }));
  const bySeason = groupBy(known, ({ term }) => seasonOfTerm(term));
  const hasWinter = bySeason.has('Winter');

  function likelyTerm(term: number): Term {
    const [season, year] = [seasonOfTerm(term), yearOfTerm(term)];
    const nearestFirst = [...(bySeason.get(season) ?? [])].sort(
      (a, b) => Math.abs(a.term - term) - Math.abs(b.term - term),
    );
    const yearsFrom = (model: { term: number }): number => year - yearOfTerm(model.term);

    const named = nearestFirst.find(({ semester }) => termInName(semester.name, today) !== null);
    const renamed = named?.semester.name.replace(/\d{4}|\d\d\b/g, (digits) =>
      String(Number(digits) + yearsFrom(named)),
    );
    const name = renamed && termInName(renamed, today) === term ? renamed : termName(term);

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
    term === present || (isTaught(term) && seasonOfTerm(term) !== 'Summer');
  const taken = new Set(known.map(({ term }) => term));

  function firstTerm(from: number, by: number, isWanted: (term: number) => boolean): number {
    let term = from;
    while (!isWanted(term)) term += by;
    return term;
  }
  const isFree = (term: number): boolean => isOffered(term) && !taken.has(term);

  return {
    termAt(term) {
      const likely = likelyTerm(term);
      if (term !== present || isYearEnd) return likely;
      // Starting from Monday leaves no day of this week's grid outside the semester.
      const monday = laterOf(startOfWeek(today, 'mon'), `${yearOf(today)}-01-01`);
      return {
        ...likely,
        startDate: today < likely.startDate ? monday : likely.startDate,
        endDate: laterOf(today, likely.endDate),
      };
    },

    suggest(forTimetable) {
      const last = known.at(-1);
      if (!last || forTimetable) return firstTerm(present, 1, isFree);
      const following = firstTerm(last.term + 1, 1, isOffered);
      const isNear = daysBetween(today, likelyTerm(following).startDate) <= LOOK_AHEAD_DAYS;
      return isNear && isFree(following) ? following : firstTerm(last.term, -1, isFree);
    },
  };
}

export function startsAsCurrent(
  term: Term,
  semesters: readonly Semester[],
  today: string,
): boolean {
  const current = currentSemester(semesters);
  return includesDate(term, today) && !(current && includesDate(current, today));
}
