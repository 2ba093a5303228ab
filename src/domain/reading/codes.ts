import { oncePerObject } from '../values/oncePerObject';
import type { Line } from './lines';
import { isLetter, isMarkWord } from './marks';
import { isTermWord } from './termHeadings';
import { hasDecimals, isLikelyCredits, isNumber, type Word, type Words, wordSet } from './words';

/** Finds course codes, and learns from the whole text how this school writes and places them. */

export interface CodeMatch {
  code: string;
  start: number;
  end: number;
}

const SUBJECT = /^[A-Z][A-Z&]{1,7}(\d?[-_/][A-Z]{1,4})?$/;
/** "151", "101L", "1XXX", "W1004" or "151-001", whose section is dropped. */
const NUMBER = /^([A-Z]?\d[\dX]{0,4}[A-Z]{0,3}\d?)(?:[-./][A-Z\d]{2,3})?$/;
/** "CS101", "CS-101", "GGR101H1", or the bare "15-122". */
const ONE_WORD = /^([A-Z]{2,8}[-_]?\d{2,5}[A-Z]{0,2}\d?|\d\d-\d{3})(?:[-.][A-Z\d]{3})?$/;
/** These are codes only at the head of a row: "18CS51", "UE20CS101", "AS.110.108" and "01:640:151". */
const LEADING_WORD =
  /^(([A-Z]{0,3}\d{1,4}[A-Z]{2,6}|[A-Z]{2,4}(-[A-Z]{2,3})?[-._*]\d{0,3}[.-]?)\d{2,4}[A-Z]?|\d\d:\d{3}:\d{3})$/;

const LABELS = wordSet(
  'PAGE NO BOX ROOM YEAR LEVEL TOTAL TOTALS GPA SGPA CGPA CUM HOURS HRS CREDIT CREDITS UNITS POINTS EARNED CURRENT OVERALL SECTION SINCE CLASS AVERAGE GRADE ' +
    'EHRS AHRS QHRS QPTS JANUARY FEBRUARY MARCH APRIL MAY JUNE JULY AUGUST OCTOBER NOVEMBER DECEMBER',
);
/** Subjects at some schools, and plain words anywhere but at the head of a row. */
const SMALL_WORDS = wordSet('OF ID TO IN ON AT AND THE FOR SEC');

const leadsRow = (words: Words, start: number): boolean =>
  start === 0 && /^\d{3}/.test(words[1]?.key ?? '') && words.slice(2).some(isLikelyCredits);

function isSubjectAt(words: Words, start: number): boolean {
  const key = words[start]?.key ?? '';
  if (SMALL_WORDS.has(key)) return leadsRow(words, start);
  // "E 316" and "M E 170".
  if (/^[A-Z]$/.test(key))
    return start === 0
      ? leadsRow(words, 0) && !isNumber(words[2])
      : start === 1 &&
          /^[A-Z&]{1,4}$/.test(words[0]?.text ?? '') &&
          /^\d{3}/.test(words[2]?.key ?? '');
  return SUBJECT.test(key) && !LABELS.has(key) && !isTermWord(key);
}

export function codeAt(words: Words, start: number): CodeMatch | null {
  const [first, second] = [words[start], words[start + 1]];
  if (!first || (first.text.endsWith(':') && start > 0)) return null;
  const oneWord = (ONE_WORD.exec(first.key) ??
    (start <= 1 ? LEADING_WORD.exec(first.key) : null))?.[1];
  if (oneWord && !oneWord.startsWith('AY20')) return { code: oneWord, start, end: start + 1 };
  const number = NUMBER.exec(second?.key ?? '')?.[1];
  if (!second || !number || first.text.endsWith(':') || !isSubjectAt(words, start)) return null;
  // "4.000" is a number of credits, though "1301.001" is a course and its section.
  if (hasDecimals(second) && number.length < 4) return null;
  // In "IPR 2026 Winter", a mark ends one term and a year starts the next.
  if (isMarkWord(first.key) && isTermWord(words[start + 2]?.key ?? '')) return null;
  // "Stats 3 B+" is a title, its credits and a grade.
  if (number.length < 3 && words.length === start + 3 && isLetter(words[start + 2]?.key ?? ''))
    return null;
  // "HD 6" is a grade and its credits.
  if (number.length < 3 && start > 0 && isLetter(first.key)) return null;
  return { code: `${first.key} ${number}`, start, end: start + 2 };
}

/** A code that is all digits, such as "48024", has its title after it. */
function digitCodeOf([first, second]: Words): CodeMatch[] {
  const isCode = first && /^\d{5,7}$/.test(first.key) && /^[A-Z]{3}/.test(second?.key ?? '');
  return isCode ? [{ code: first.key, start: 0, end: 1 }] : [];
}

function candidatesIn(words: Words): CodeMatch[] {
  const found = words.flatMap((_, start) => codeAt(words, start) ?? []);
  return found.some(hasLongNumber) ? found : [...digitCodeOf(words), ...found];
}

const isInCapitals = (word: Word | undefined): boolean => word?.text === word?.text.toUpperCase();

export const hasLongNumber = ({ code }: CodeMatch): boolean => /\d[\dX]{2}|^\d+[A-Z]+\d/.test(code);

const hasShortSubject = ({ code }: CodeMatch): boolean => code.indexOf(' ') <= 5;

/** "COMP SCI 200". A longer first word with no title after the code is that title. */
export function withTwoWordSubject(words: Words, match: CodeMatch): CodeMatch {
  const [first, second] = words;
  if (!first || !second || match.start !== 1 || match.end !== 3 || second.startsCell) return match;
  const isOneCase = [first, second].every(isInCapitals) || !/[A-Z]/.test(first.text + second.text);
  const isSubject =
    /^[A-Z&]{1,8}$/.test(first.text.toUpperCase()) &&
    (first.key.length <= 4 || /^[A-Z]{3}/.test(words[3]?.key ?? ''));
  return isOneCase && isSubject
    ? { ...match, code: `${first.key} ${match.code}`, start: 0 }
    : match;
}

/** A code may follow a row number or a flag, and still lead its row. */
const LEADING_WORDS = 2;

export interface CodeStyle {
  codesIn: (words: Words) => CodeMatch[];
  /** The code of a line that holds one course. */
  codeOf: (words: Words) => CodeMatch | undefined;
  hasCodes: boolean;
  /** The text has lost its line breaks. */
  isRunOn: boolean;
}

export function codeStyleOf(lines: readonly Line[]): CodeStyle {
  const candidatesOf = oncePerObject(candidatesIn);
  const candidates = lines.flatMap(({ words }) =>
    candidatesOf(words).map((match) => ({ word: words[match.start], match })),
  );
  const long = candidates.filter(({ match }) => hasLongNumber(match));
  const sample = long.length > 0 ? long : candidates;
  // "Since 1945" ends a title where the real codes are in capitals, and so does "Physics 1" where they are long.
  const needsCapitals = sample.filter(({ word }) => isInCapitals(word)).length > sample.length / 2;

  const codesIn = (words: Words): CodeMatch[] =>
    candidatesOf(words).filter((match) => {
      const leads = match.start === 0;
      if (needsCapitals && !isInCapitals(words[match.start]))
        return leads && hasLongNumber(match) && /^[A-Z]{2,4}[^A-Z]/.test(match.code);
      return (
        hasLongNumber(match) || leads || (needsCapitals && long.length < candidates.length * 0.75)
      );
    });

  const coded = lines.map(({ words }) => codesIn(words)).filter((codes) => codes.length > 0);
  const isLeading =
    coded.filter(([first]) => (first?.start ?? 0) <= LEADING_WORDS).length > coded.length * 0.7;
  const longCount = coded.flat().filter(hasLongNumber).length;
  // "Calculus 1" is a title, where "CS 1" is a code.
  const hasCodes = long.length > 0 || (coded.length > 0 && coded.flat().every(hasShortSubject));

  return {
    codesIn,
    codeOf(words) {
      const codes = hasCodes ? codesIn(words) : [];
      // Beside a long code, "CS 1" may be the row's own code, but "PHYSICS 1" is its title.
      const best = codes.some(hasLongNumber)
        ? codes.filter((match) => hasLongNumber(match) || (isLeading && hasShortSubject(match)))
        : codes;
      return isLeading ? best[0] && withTwoWordSubject(words, best[0]) : best.at(-1);
    },
    hasCodes,
    isRunOn: longCount > 2 * coded.length || (coded.length === 1 && longCount > 1),
  };
}

/** "MATH 151" for "MATH 151-001" and "MATH 151 001". */
export const withoutSection = (code: string): string =>
  code.replace(/(\d{2}[A-Z]{0,2})\s?[-./: ]\s?[A-Z]{0,3}\d{0,4}[A-Z]?$/i, '$1');
