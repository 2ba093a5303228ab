/** What the letters on a transcript mean. */
import { gradeMark, type Mark } from '../document/marks';
import { findGrade, type Grade, type GradingRules, letterKey } from '../scales/rules';
import { plainLetter } from '../values/valueSchemas';
import type { ReadCourse } from './transcript';
import { type Word, wordSet } from './words';

const wordsFor = (mark: Mark, words: string): [string, Mark][] =>
  words.split(' ').map((word) => [word, mark]);

const MARK_WORDS = new Map([
  ...wordsFor('withdrawn', 'W WD WDR WDN WP WX LWD DISC WITHDRAWN WITHDREW'),
  ...wordsFor('pass', 'P PA PS PASS PASSED S SA SAT CR CRE T TR TRC TCR SY TC TA TB AP EX'),
  ...wordsFor('fail', 'NP NC NCR U UN NS FAIL FAILED'),
  ...wordsFor('inProgress', 'IP IPR I IN INC NR NG N/A NA SDF - -- --- * ** ***'),
]);

/** Letters that some school counts in a GPA. */
const LETTER = /^([A-F][-+0O]?|AB|BC|CD|HD|DN|DI|PC|O|N|WF|WU|FN|FX)$/;

export const isLetter = (text: string): boolean => LETTER.test(letterKey(text));

export const isAudit = (text: string): boolean => /^(AU|AUD|AUDIT|AUDITED)$/i.test(text);

export const isMarkWord = (text: string): boolean =>
  MARK_WORDS.has(letterKey(text)) || isAudit(text);

/** "F*", "(F)" and "[F]" are an F that a repeat has replaced. */
export const bareGrade = (text: string): string =>
  plainLetter(text).replace(/^[([](.{1,4})[)\]]$|^([a-z].{0,2})[*#,]$/i, '$1$2');

export const isGradeLike = (text: string, rules: GradingRules): boolean =>
  isLetter(text) || isMarkWord(text) || findGrade(rules, text) !== undefined;

/** The scale's own grade for a printed letter. "A0" and "A" are two spellings of one grade. */
export function printedGrade(text: string, rules: GradingRules): Grade | undefined {
  const plain = /^([A-D])[0O]?$/i.exec(text)?.[1];
  return (
    findGrade(rules, text) ??
    (plain ? (findGrade(rules, plain) ?? findGrade(rules, `${plain}0`)) : undefined)
  );
}

/** The scale comes first, since at some schools P is a grade. Null is a grade that the scale lacks. */
export function printedMark(
  { grade, passFail }: Pick<ReadCourse, 'grade' | 'passFail'>,
  rules: GradingRules,
): Mark | null {
  if (grade === '') return 'inProgress';
  const known = passFail ? undefined : printedGrade(grade, rules);
  return known ? gradeMark(known.letter) : (MARK_WORDS.get(letterKey(grade)) ?? null);
}

export const isPassWord = (text: string): boolean => MARK_WORDS.get(letterKey(text)) === 'pass';

const UNITS = wordSet('CREDIT CREDITS UNIT UNITS HRS HOURS ECTS 학점');

export const isUnit = (word: Word | undefined): boolean => UNITS.has(word?.key ?? '');
