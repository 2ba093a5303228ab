import type { Weekday } from '../../../types/document';
import { cleanText } from '../../values/userText';
import { codeAt, type CodeMatch, hasLongNumber, withTwoWordSubject } from '../codes';
import type { Line } from '../lines';
import { cellsOf, textOf, wordsOfCell } from '../words';
import { dayRuns, type PlacedWord, wordsIn } from './dayRuns';
import { labelIn } from './labels';
import { TIME_RANGE, type TimeRange, timeRangeOf } from './timeRanges';
import { weekdayNamed, weekdaysIn } from './weekdays';

/** Takes a line of a registration page apart into what it says, in order. */

type TextKind =
  | 'code'
  | 'label'
  | 'title'
  | 'building'
  | 'room'
  | 'place'
  | 'professor'
  | 'credits'
  | 'status'
  | 'fortnightly'
  | 'text';

type Said =
  | { kind: TextKind; text: string }
  | ({ kind: 'time' } & TimeRange)
  | { kind: 'days'; weekdays: Weekday[] }
  | { kind: 'dates'; first: string; last: string | undefined };

/** `line` counts the lines, and `at` the characters of this one. */
export type Fact = Said & { line: number; at: number };

export type FactOf<Kind extends Fact['kind']> = Fact & { kind: Kind };

export const factsOfKind = <Kind extends Fact['kind']>(
  facts: readonly Fact[],
  kind: Kind,
): FactOf<Kind>[] => facts.filter((fact): fact is FactOf<Kind> => fact.kind === kind);

/** What follows each of these words and a colon. With null it is of no use, and with 'text' it speaks for itself. */
const FIELDS: [RegExp, TextKind | null][] = [
  [/^(instructors?|professor|prof|teacher|lecturer|staff|faculty|tutor|taught by)$/i, 'professor'],
  [/^building$/i, 'building'],
  [/^room$/i, 'room'],
  [/^(location|where|venue)$/i, 'place'],
  [/^(credits?|units|(credit )?hours)$/i, 'credits'],
  [/^(title|name)$/i, 'title'],
  [
    /^(crn|section|campus|level|grade mode|grading|class n(br|umber)|waitlist position|message|instructional method|notification expires)$/i,
    null,
  ],
  [
    /^((schedule )?type|component|activity|status|days?|times?|when|dates?|course|module|class (begin|end))$/i,
    'text',
  ],
];
export const FIELD_NAMES = FIELDS.map(([{ source }]) =>
  source.slice(1, -1).replace(/\((?!\?)/g, '(?:'),
).join('|');
const FIELD = new RegExp(
  String.raw`\b(${FIELD_NAMES}):\s?(.*?)(?=\t|$|\b(?:${FIELD_NAMES}):)`,
  'gi',
);

const MONTH =
  '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\.?';
const DATE = String.raw`\d{4}[-/]\d\d?[-/]\d\d?|\d\d?[-/.]\d\d?[-/.](?:\d{4}|\d\d)|\d\d?[- ]${MONTH}(?:[- ]\d{4}|-\d\d)?|${MONTH} \d\d?(?:,?\s\d{4})?`;
const DATES = new RegExp(
  String.raw`(?<![\w:/.-])(${DATE})(?![\w:])(?:\s?(?:-{1,2}|to|\s)\s?(${DATE})(?![\w:]))?`,
  'gi',
);
const CREDITS =
  /(?<![\w.:])(\d\d?(?:\.\d{1,3})?) (?:credits?|units?|cr|credit hours|hrs|ects)\b|\b(?:credits?|units) (\d\d?(?:\.\d{1,3})?)(?![\d:])/gi;
/** A subject that is spelt out is known by the section after its number: "Mathematics 101 Section L01". */
const SPELT_CODE =
  /((?:[A-Z][a-z]+ (?:& )?){0,4}[A-Z][a-z]+\s\d{2,4}[A-Z]?)(?: Section \w+|\t\d{3}\b)/g;
const FORTNIGHTLY =
  /\b(every (other|second|2nd) week|every (two|2) weeks|bi-?weekly|fortnightly|alternate weeks)\b/gi;
const STATUS =
  /^(wait ?list(ed)?|waiting|dropped|withdrawn|enrolled|(\**web )?registered)\b(?! (position|classes))/i;

const MAX_LINE_LENGTH = 600;

/** A code in small letters leads its line, and a label or a day before a number is no subject. */
function codeAmong(
  placed: readonly PlacedWord[],
): (CodeMatch & { from: number; to: number }) | undefined {
  const words = placed
    .flatMap(({ text }) => wordsOfCell(text).slice(0, 1))
    .map((word) => ({ ...word, startsCell: false }));
  if (words.length < placed.length) return undefined;
  const found = words.flatMap(({ text, key }, at) => {
    const match = codeAt(words, at);
    if (!match || labelIn(text) || key === 'CRN' || weekdayNamed(text)) return [];
    const isCapitals = text === text.toUpperCase();
    const isSure = hasLongNumber(match)
      ? isCapitals ||
        (at === 0 && (key.length <= 4 || text === text.toLowerCase() || match.end === 1))
      : isCapitals && at === 0 && match.end === 2 && !weekdaysIn(text);
    return isSure ? match : [];
  })[0];
  const match = found && withTwoWordSubject(words, found);
  const [first, last] = [placed[match?.start ?? -1], placed[(match?.end ?? 0) - 1]];
  return match && first && last
    ? { ...match, from: first.at, to: last.at + last.text.length }
    : undefined;
}

/** `codeFollowsTime` is for a text whose rows start with their times. */
export function factsOf({ words }: Line, line: number, codeFollowsTime = false): Fact[] {
  let rest = cellsOf(words).map(textOf).join('\t').slice(0, MAX_LINE_LENGTH);
  const facts: Fact[] = [];
  /** What is taken out leaves a break, so that the words around it aren't joined. */
  function take(at: number, length: number, said?: Said): void {
    rest = rest.slice(0, at) + '\t'.repeat(length) + rest.slice(at + length);
    if (said) facts.push({ ...said, line, at });
  }

  for (const { 0: whole, 1: name = '', 2: value = '', index } of [...rest.matchAll(FIELD)]) {
    const kind = FIELDS.find(([pattern]) => pattern.test(name))?.[1];
    if (kind === 'text') take(index, name.length + 1);
    else take(index, whole.length, kind && value.trim() ? { kind, text: value.trim() } : undefined);
  }
  for (const { 0: whole, 1: first = '', 2: last, index } of [...rest.matchAll(DATES)])
    take(index, whole.length, { kind: 'dates', first, last });
  for (const { 0: whole, 1: before, 2: after = '', index } of [...rest.matchAll(CREDITS)])
    take(index, whole.length, { kind: 'credits', text: before ?? after });
  for (const { 0: text, index } of [...rest.matchAll(FORTNIGHTLY)])
    take(index, text.length, { kind: 'fortnightly', text });
  for (const match of [...rest.matchAll(TIME_RANGE)]) {
    const range = timeRangeOf(match);
    const neighbours = [
      wordsIn(rest.slice(0, match.index)).at(-1),
      wordsIn(rest.slice(match.index + match[0].length))[0],
    ];
    if (range && (!range.isBare || neighbours.some((word) => word && weekdaysIn(word.text))))
      take(match.index, match[0].length, { kind: 'time', ...range });
  }

  const beforeTime = rest.slice(0, factsOfKind(facts, 'time')[0]?.at);
  for (const { 0: whole, 1: text = '', index } of beforeTime.matchAll(SPELT_CODE))
    take(index, whole.length, { kind: 'code', text: cleanText(text) });
  for (const { 0: whole, 1: inside = '', index } of [...rest.matchAll(/\(([\w -]{2,20})\)/g)]) {
    const text = labelIn(inside);
    if (text) take(index, whole.length, { kind: 'label', text });
  }

  const times = factsOfKind(facts, 'time');
  // After the time, what looks like a code is a room.
  const code = codeAmong(
    wordsIn(rest).filter(({ at }) => codeFollowsTime || at < (times[0]?.at ?? Infinity)),
  );
  if (code) take(code.from, code.to - code.from, { kind: 'code', text: code.code });

  for (const run of dayRuns(
    rest,
    times.map(({ at }) => at),
  ))
    take(run.from, run.to - run.from, { kind: 'days', weekdays: run.weekdays });

  for (const { 0: piece, index } of rest.matchAll(/(?:(?! - )[^\t])+/g)) {
    // The brackets of what was taken out go with it.
    const text = piece.replace(/^[-,:@ )\]]+|[-,:@ ([]+$/g, '').replace(/^(in|at) /, '');
    // After a time, "Lab 12" is a room.
    const isRoom = index > (times[0]?.at ?? Infinity) && /^[A-Z]?[a-z]+ \d/.test(text);
    const label = isRoom ? undefined : labelIn(text);
    const kind = label ? 'label' : STATUS.test(text) ? 'status' : 'text';
    if (text) facts.push({ kind, text: label ?? text, line, at: index });
  }
  return facts.sort((a, b) => a.at - b.at);
}
