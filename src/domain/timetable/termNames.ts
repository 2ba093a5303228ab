/** Terms are numbered four to a year, from Winter to Fall, so that they can be stepped and compared. */
import { inCaseOf } from '../values/wording';
import { partInName, withNumeral, type Numeral } from './numberedNames';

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

/** Ways to write the seasons, each from Winter to Fall. A German winter semester starts in the autumn. */
const SEASON_STYLES = [
  ['winter', 'spring', 'summer', 'fall'],
  ['winter', 'spring', 'summer', 'autumn'],
  ['win', 'spr', 'sum', 'aut'],
  ['wntr', 'spr', 'sum', 'fall'],
  ['wi', 'sp', 'su', 'fa'],
  ['w', 's', 'su', 'f'],
  ['', 'ss', '', 'ws'],
  ['', 'sose', '', 'wise'],
  ['', 'sommersemester', '', 'wintersemester'],
  ['겨울', '봄', '여름', '가을'],
];

function seasonIn(
  name: string,
): (Omit<Numeral, 'value'> & { season: Season; style: string[] }) | null {
  // A single letter is a season only in "F24" or "2024W". "S1" to "S12" count semesters.
  const takesInitial = /^([a-z]\s?['’]?(1[3-9]|[2-9]\d|\d{4})|(\d\d|\d{4})\s?[a-z])$/i.test(
    name.trim(),
  );
  for (const { 0: text, index } of name.matchAll(/[a-z]+|겨울|봄|여름|가을/gi)) {
    const word = text.toLowerCase();
    const style = SEASON_STYLES.find((words) => words.includes(word));
    const season = SEASONS[style?.indexOf(word) ?? -1];
    if (style && season && (takesInitial || !/^[a-z]$/.test(word)))
      return { season, style, text, index };
  }
  return null;
}

/** `isAcademic` for "2026-27" and "26/27", which start in the autumn of the year given. */
function yearIn(name: string, takesShort: boolean): { year: number; isAcademic: boolean } | null {
  const [, first, second] =
    /(?:^|\D)(\d{4})(?!\d)(?:\s?[-–/]\s?(\d{4}|\d\d))?/.exec(name) ??
    (takesShort
      ? (/(?:^|\D)(\d\d)(?:[-–/](\d\d))?$/.exec(name.trim()) ??
        /^(\d\d)\W?[a-z]+$/i.exec(name.trim()))
      : null) ??
    [];
  if (!first) return null;
  const year = Number(first) + (first.length === 2 ? 2000 : 0);
  return { year, isAcademic: Number(second) % 100 === (year + 1) % 100 };
}

/** The 1 of "Semester 1 2023" or "2023-1". */
function partOfYearIn(name: string): Numeral | null {
  const [, lead, text] =
    /^(.*\d{4}(?:[-–/]\d\d)?\s?[-–/. ]\s?0?)([1-4]|I{1,3})\s*$/.exec(name) ?? [];
  return lead && text
    ? { value: Number(text) || text.length, text, index: lead.length }
    : partInName(name);
}

/** The terms of a year with two, three or four, counted from its Winter. */
const CALENDAR_YEARS = [
  [1, 3],
  [1, 2, 3],
  [0, 1, 2, 3],
];
const ACADEMIC_YEARS = [
  [3, 5],
  [3, 5, 6],
  [3, 4, 5, 6],
];

interface TermReader {
  /** The term that a name says, such as "Winter 2027", "autumn '24", "FA24" or "2023-1". */
  termIn: (name: string) => number | null;
  /** The names number three or four terms to a year, so that one of them is the summer. */
  numbersSummer: boolean;
}

/** Reads a name in the light of the others: "2023-2" is the autumn, but the summer beside a "2023-3". */
export function termReader(names: readonly string[], today: string): TermReader {
  const numbered = names.flatMap((name) => {
    const year = yearIn(name, false)?.year;
    const part = year && !seasonIn(name) && partOfYearIn(name)?.value;
    return part ? { year, part } : [];
  });
  const highest = numbered.reduce((most, { part }) => Math.max(most, part), 2);

  function termsIntoYear(year: number, isAcademic: boolean, part: number): number | undefined {
    const years = isAcademic ? ACADEMIC_YEARS : CALENDAR_YEARS;
    const terms = years[Math.max(highest, part) - 2];
    if (terms) return terms[part - 1];
    // "Semester 5 2025" counts through the degree, two to a year.
    const has = (other: number): boolean =>
      numbered.some((known) => known.year === year && known.part === other);
    const isOdd = part % 2 === 1;
    return years[0]?.[Number(isAcademic ? !isOdd : has(part - 1) || (isOdd && !has(part + 1)))];
  }

  function anyTermIn(name: string): number | null {
    const word = seasonIn(name);
    const { year, isAcademic = false } = yearIn(name, word !== null) ?? {};
    if (year === undefined) return null;
    if (word) {
      // "Spring 2026/27" lies in the second half of its academic year, as does a Korean winter.
      const isSecondHalf = word.text === '겨울' || (isAcademic && word.season !== 'Fall');
      return termNumber(word.season, year + Number(isSecondHalf));
    }
    const part = partOfYearIn(name)?.value;
    const terms = part ? termsIntoYear(year, isAcademic, part) : undefined;
    return terms === undefined ? null : termNumber('Winter', year) + terms;
  }

  return {
    numbersSummer: highest === 3 || highest === 4,
    termIn(name) {
      const term = anyTermIn(name);
      return term !== null && isLikelyYear(yearOfTerm(term), today) ? term : null;
    },
  };
}

/** The term that a name says on its own. */
export const termInName = (name: string, today: string): number | null =>
  termReader([], today).termIn(name);

/** A term's name written like the model, if that can say it: "SP25" after "FA24". */
export function nameLike(model: string, term: number, { termIn }: TermReader): string | undefined {
  const [word, part] = [seasonIn(model), partOfYearIn(model)];
  const wordings = word
    ? [
        model.slice(0, word.index) +
          inCaseOf(word.text, word.style[term % SEASONS.length] ?? '') +
          model.slice(word.index + word.text.length),
      ]
    : part
      ? [1, 2, 3, 4].map((value) => withNumeral(model, part, value))
      : [];
  const years = yearOfTerm(term) - yearOfTerm(termIn(model) ?? term);
  // A number that counts through the degree doesn't come round again next year.
  if (!word && part && part.value > SEASONS.length) return undefined;
  return [years, years - 1, years + 1]
    .flatMap((by) =>
      [model, ...wordings].map((name) =>
        name.replace(/\d{4}|[1-9]\d/g, (digits) => String(Number(digits) + by)),
      ),
    )
    .find((name) => termIn(name) === term);
}
