/** Terms are numbered four to a year, from Winter to Fall, so that they can be stepped and compared. */

export const SEASONS = ['Winter', 'Spring', 'Summer', 'Fall'] as const;

export type Season = (typeof SEASONS)[number];

export const termNumber = (season: Season, year: number): number =>
  year * SEASONS.length + SEASONS.indexOf(season);

export const yearOfTerm = (term: number): number => Math.floor(term / SEASONS.length);

export const seasonOfTerm = (term: number): Season => SEASONS[term % SEASONS.length] ?? 'Fall';

export const termName = (term: number): string => `${seasonOfTerm(term)} ${yearOfTerm(term)}`;

export const yearOf = (date: string): number => Number(date.slice(0, 4));

/** A year outside these bounds is a slip of the finger. */
export const isLikelyYear = (year: number, today: string): boolean =>
  year >= yearOf(today) - 60 && year <= yearOf(today) + 10;

/** The term that a name says, such as "Winter 2027", "2025 Fall" or "autumn '24". */
export function termInName(name: string, today: string): number | null {
  const seasonWord = /(?:^|[^a-z])(winter|spring|summer|fall|autumn)(?![a-z])/i
    .exec(name)?.[1]
    ?.toLowerCase();
  const [, fullYear, shortYear] = /(?:^|\D)(?:(\d{4})(?!\d)|(\d\d)$)/.exec(name.trim()) ?? [];
  if (!seasonWord || !(fullYear ?? shortYear)) return null;
  const season = SEASONS.find((known) => known.toLowerCase() === seasonWord) ?? 'Fall';
  // "Winter 2026-27" and "Spring 2026/2027" name an academic year, and lie in its second half.
  const isSecondHalf = season !== 'Fall' && /\d{4}\s?[-–/]\s?\d\d/.test(name);
  const year = fullYear ? Number(fullYear) + Number(isSecondHalf) : 2000 + Number(shortYear);
  return isLikelyYear(year, today) ? termNumber(season, year) : null;
}
