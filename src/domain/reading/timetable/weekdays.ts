import type { Weekday } from '../../../types/document';
import { WEEKDAYS } from '../../document/schema';
import { weekOrder } from '../../timetable/dates';

/** The ways that days of the week are written. */

const NAMES = [
  /^mon(days?)?$/,
  /^tue(s|sdays?)?$/,
  /^wed(s|nesdays?)?$/,
  /^thu(rs?|rsdays?)?$/,
  /^fri(days?)?$/,
  /^sat(urdays?)?$/,
  /^sun(days?)?$/,
];

const INITIALS: Partial<Record<string, Weekday>> = {
  m: 1,
  mo: 1,
  t: 2,
  tu: 2,
  w: 3,
  we: 3,
  r: 4,
  h: 4,
  th: 4,
  f: 5,
  fr: 5,
  s: 6,
  sa: 6,
  u: 7,
  su: 7,
};

export const weekdayNamed = (word: string): Weekday | undefined =>
  WEEKDAYS[NAMES.findIndex((name) => name.test(word.toLowerCase().replace(/\.$/, '')))];

/** "MWF", "TuTh" or "MTWTF". They come in the order of the week, which is what tells them from a word. */
function weekdaysOfInitials(word: string): Weekday[] | null {
  const initials = word.toLowerCase().match(/mo|tu|we|th|fr|sa|su|./g) ?? [];
  const days: Weekday[] = [];
  for (const initial of initials) {
    const last = days.at(-1) ?? 0;
    const day = initial === 't' && last >= 2 ? 4 : INITIALS[initial];
    // A week may start on Sunday.
    if (!day || days.includes(day) || (day < last && !(last === 7 && days.length === 1)))
      return null;
    days.push(day);
  }
  return days;
}

/** A place for each day, with a dash where there is no class: "-M-W-F-" or "-T-T---". */
function weekdaysByPlace(word: string): Weekday[] | null {
  if (!/^[-_.MTWRFSU]{7}$/.test(word) || !/[-_.]{2}|^[-_.]|[-_.]$/.test(word)) return null;
  const readFrom = (letters: string[], days: readonly Weekday[]): Weekday[] | null =>
    [...word].every((letter, at) => /[-_.]/.test(letter) || letters[at]?.includes(letter))
      ? days.filter((_, at) => /\w/.test(word.charAt(at)) && word[at] !== '_')
      : null;
  const week = ['M', 'T', 'W', 'TR', 'F', 'S'];
  return readFrom([...week, 'SU'], WEEKDAYS) ?? readFrom(['SU', ...week], weekOrder('sun'));
}

/** Null if the word isn't days, and empty if it could be a list or a range, as "Mon-Wed" could. */
export function weekdaysIn(word: string): Weekday[] | null {
  if (word.length > 40) return null;
  const byPlace = weekdaysByPlace(word);
  if (byPlace) return byPlace;
  const parts = word.split(/[-/,&+:()]/).filter(Boolean);
  const named = parts.map(weekdayNamed);
  const days = named.every(Boolean) ? (named as Weekday[]) : weekdaysOfInitials(parts.join(''));
  if (!days || days.length === 0) return null;
  const [first = 1, last = 1] = days;
  if (parts.length !== 2 || days.length !== 2 || !word.includes('-') || last - first < 2)
    return days;
  // Nobody writes Monday and Friday so, and "T-Th" is the usual pair.
  if (last - first >= 3) return WEEKDAYS.filter((day) => day >= first && day <= last);
  return named.every(Boolean) ? [] : days;
}
