import type { Weekday } from '../../../types/document';
import { weekdaysIn } from './weekdays';

/** Finds the days in a line. */

export interface PlacedWord {
  text: string;
  at: number;
}

export const wordsIn = (text: string): PlacedWord[] =>
  [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({ text: word, at: index }));

interface DayRun {
  from: number;
  to: number;
  weekdays: Weekday[];
}

/** Days that follow one another. Initials count only beside a time or in a cell of their own, since "M" is a name's too. */
export function dayRuns(text: string, timePlaces: readonly number[]): DayRun[] {
  const runs: (DayRun & { words: string[] })[] = [];
  for (const { text: word, at } of wordsIn(text)) {
    const last = runs.at(-1);
    const follows =
      last &&
      /^([\s,/&+]|and)*$/.test(text.slice(last.to, at)) &&
      !timePlaces.some((place) => place >= last.to && place < at);
    if (!weekdaysIn(word)) continue;
    if (last && follows)
      Object.assign(last, { to: at + word.length, words: [...last.words, word] });
    else runs.push({ from: at, to: at + word.length, weekdays: [], words: [word] });
  }
  return runs.flatMap(({ from, to, words }) => {
    const startsCell = /(^|\t)[ ,]*$/.test(text.slice(0, from));
    const endsCell = /^[ ,:@]*(at )?($|\t)/.test(text.slice(to));
    const isByTime = timePlaces.some((place) =>
      place >= to
        ? /^([\s,:@]|at|from)*$/.test(text.slice(to, place))
        : /^[\s,]*$/.test(text.slice(place, from)),
    );
    if (!isByTime && !(startsCell && endsCell)) return [];
    // "S M T W T F S" is a week whose marks were lost in the copying.
    if (/^(SMTWTFS|MTWTFSS)$/.test(words.join(''))) return { from, to, weekdays: [] };
    // The initial or the section before the days isn't one of them.
    const tails = words.map((_, start) => weekdaysIn(words.slice(start).join('/')));
    return { from, to, weekdays: tails.find(Boolean) ?? [] };
  });
}
