/** Names that count semesters, such as "Semester 3", "Sem III" or "Year 2 Semester 1". */
import { inCaseOf } from '../values/wording';

const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const CARDINALS = 'one two three four five six seven eight nine ten'.split(' ');
const SPELLINGS = [ROMAN, ORDINALS, CARDINALS];
const NUMBER = `(\\d\\d?(?:st|nd|rd|th)?|${SPELLINGS.flat().join('|')})`;

/** Each captures what leads up to the number, then the number. */
const patternsFor = (words: string, initials: string, korean: string): RegExp[] => [
  new RegExp(`(\\b(?:${words})[\\s.#-]{0,3})${NUMBER}\\b`, 'i'),
  new RegExp(`(\\b)${NUMBER}[\\s.-]{0,3}(?:${words})\\b`, 'i'),
  new RegExp(`((?:^|[\\s\\d/-])[${initials}])(1[0-2]|\\d)(?!\\d)`, 'i'),
  new RegExp(`(^|\\D)(\\d\\d?)\\s?${korean}`),
];
const PART_PATTERNS = patternsFor(
  'semester|semestre|sem|term|trimester|quarter|qtr|session|sess',
  'stq',
  '학기',
);
const YEAR_PATTERNS = patternsFor('year|yr', 'y', '학년');
/** Captures the word before it, if any. In "2nd Year 1st Semester" each number precedes its word. */
const FIRST_NUMBER = new RegExp(`(\\b(?:year|yr|sem\\w*|term)\\W*)?\\b${NUMBER}\\b`, 'i');

export interface Numeral {
  value: number;
  text: string;
  index: number;
}

function numeralIn(name: string, patterns: readonly RegExp[]): Numeral | null {
  // The 25 of "2024/25 Semester 2" counts nothing.
  const yearless = name.replace(/\d{4}\s?[-–/]\s?\d\d\b/, (years) => ' '.repeat(years.length));
  const isNumberFirst = !FIRST_NUMBER.exec(yearless)?.[1];
  for (const pattern of isNumberFirst ? [...patterns].reverse() : patterns) {
    const match = pattern.exec(yearless);
    if (!match) continue;
    const [, lead = '', text = ''] = match;
    const spelled = Math.max(...SPELLINGS.map((words) => words.indexOf(text.toLowerCase()))) + 1;
    return { value: spelled || parseInt(text, 10), text, index: match.index + lead.length };
  }
  return null;
}

/** The 3 of "Semester 3", with or without a year beside it. */
export const partInName = (name: string): Numeral | null => numeralIn(name, PART_PATTERNS);

/** Writes another number in a numeral's place, and in its style. */
export function withNumeral(name: string, { text, index }: Numeral, value: number): string {
  const word = SPELLINGS.find((words) => words.includes(text.toLowerCase()))?.[value - 1];
  const ending = ['st', 'nd', 'rd'][(value > 20 ? value % 10 : value) - 1] ?? 'th';
  const digits = /\d\D/.test(text) ? value + inCaseOf(text.slice(-2), ending) : String(value);
  const written = word ? inCaseOf(text, word) : digits;
  return name.slice(0, index) + written + name.slice(index + text.length);
}

/** Where a season lies among a year's two semesters, for "Year 2 Spring". */
const SEASON_PARTS: Record<string, number> = {
  fall: 1,
  autumn: 1,
  winter: 1.5,
  spring: 2,
  summer: 2.5,
};
const SEASON = new RegExp(Object.keys(SEASON_PARTS).join('|'));

export interface Place {
  /** The words before the number, so that "MSc Semester 1" isn't compared with "BSc Semester 6". */
  series: string;
  /** Counted from 1 through the whole series. */
  rank: number;
}

interface Numbering {
  placeOf: (name: string) => Place | null;
  /** The name at another rank, written like the model. */
  nameAt: (model: string, rank: number) => string | null;
}

/** Reads each name in the light of all of them, which show how many semesters a year has. */
export function numberingOf(names: readonly string[]): Numbering {
  const pairs = names.flatMap((name) => {
    const [year, part] = [numeralIn(name, YEAR_PATTERNS), partInName(name)];
    return year && part ? { year: year.value, part: part.value } : [];
  });
  // "Year 2 Semester 3" goes on counting where "Year 2 Semester 1" starts again.
  const countsOn =
    pairs.some(({ year }) => year > 1) &&
    pairs.every(({ year, part }) => Math.ceil(part / 2) === year);
  const perYear = countsOn ? 2 : pairs.reduce((most, { part }) => Math.max(most, part), 2);

  return {
    placeOf(name) {
      const [year, part] = [numeralIn(name, YEAR_PATTERNS), partInName(name)];
      if (!year && !part) return null;
      const lower = name.toLowerCase();
      const starts = [...YEAR_PATTERNS, ...PART_PATTERNS].map((pattern) => lower.search(pattern));
      const lead = lower.slice(0, Math.min(...starts.filter((start) => start >= 0)));
      const yearsBefore = year && !(countsOn && part) ? year.value - 1 : 0;
      return {
        series: lead.replace(SEASON, '').replace(/[\s.,:(-]/g, ''),
        rank:
          yearsBefore * perYear + (part?.value ?? SEASON_PARTS[SEASON.exec(lower)?.[0] ?? ''] ?? 1),
      };
    },

    nameAt(model, rank) {
      const year = numeralIn(model, YEAR_PATTERNS);
      const name = year ? withNumeral(model, year, Math.ceil(rank / perYear)) : model;
      const part = partInName(name);
      return part && withNumeral(name, part, year && !countsOn ? ((rank - 1) % perYear) + 1 : rank);
    },
  };
}
