import type { EarlierCredits } from '../../types/document';
import { CATEGORIES, REPEAT_RULES } from '../document/schema';
import { CATEGORY_NAMES } from '../grades/categories';
import type { GradingRules } from '../scales/rules';
import { numberText, readPoints } from '../values/numbers';
import { cleanText, cut } from '../values/userText';
import { plainLetter } from '../values/valueSchemas';
import { cellNamed, type ColumnName, isOwnExport } from './columnNames';
import { bareGrade, isGradeLike } from './marks';
import { columnsWith, type Role, type Roles } from './roles';
import { type Layout, type ReadRow, titleOf } from './rows';
import type { PlacedLine } from './sections';
import type { ReadCourse } from './transcript';
import {
  hasAnyOf,
  hasDecimals,
  isLikelyCredits,
  isNumber,
  MAX_LIKELY_CREDITS,
  numberInCell,
  type Word,
  wordSet,
  wordsOfCell,
} from './words';

/** Makes a course of a row whose columns have their roles. */

export type CourseFacts = Omit<ReadCourse, 'key' | 'termKey'>;

export const LEFT_OUT = 'Left out';

const REPLACED_FLAGS = wordSet('E EX EXC EXCL EXCLUDED REPLACED');
const REPEATED_FLAGS = wordSet('R RP REP REPEATED');
const MAX_CODE_LENGTH = 20;

/** With no code, the title serves as one. A long one keeps its end, which tells "Physics I" from "Physics II". */
export function namesOf(code: string, title: string): Pick<ReadCourse, 'code' | 'title'> {
  const name = [...(code || title)];
  if (name.length <= MAX_CODE_LENGTH) return { code: name.join(''), title: code && cut(title, 80) };
  const ending = /\s\S{1,5}$/.exec(name.join(''))?.[0] ?? '';
  return {
    code: `${cut(name.join(''), MAX_CODE_LENGTH - 1 - ending.length)}…${ending}`,
    title: cut(title || code, 80),
  };
}

/** What only this app's own export, or a table like it, can say. */
function exportedFacts(text: (role: Role) => string, credits: string): Partial<ReadCourse> {
  const earned = numberInCell(text('earned'));
  const category = text('category').toLowerCase().replace(/\.$/, '');
  const repeatRule = REPEAT_RULES.find((rule) => rule === text('repeatRule').toLowerCase());
  // An attempt that is replaced or averaged earns nothing, whatever its grade.
  const showsCredit = Number(credits) !== 0 && !text('replacedBy') && repeatRule !== 'average';
  return {
    earnsCredit: earned !== undefined && showsCredit ? Number(earned) > 0 : undefined,
    category: CATEGORIES.find((key) => [key, CATEGORY_NAMES[key].toLowerCase()].includes(category)),
    passFail: /^(yes|true)$/i.test(text('passFail')) || undefined,
    isLeftOut: text('replacedBy') === LEFT_OUT,
    replacedBy: text('replacedBy') || undefined,
    repeatRule,
    repeatOf: text('repeatOf') || undefined,
    earlierGrade: plainLetter(text('earlierGrade')) || undefined,
  };
}

export const textWithRole = (
  { values }: ReadRow,
  layout: Layout,
  roles: Roles,
  role: Role,
): string =>
  columnsWith(layout, roles, role)
    .flatMap(({ id }) => values.get(id) || [])
    .join(' ');

/** Null for a row with no name, or with neither credits nor a grade. */
export function courseOfRow(row: ReadRow, layout: Layout, roles: Roles): CourseFacts | null {
  const text = (role: Role): string => textWithRole(row, layout, roles, role);
  const { line, values } = row;
  const spare = layout.columns.filter(({ id }) =>
    ['earned', undefined].includes(roles.get(id) as string),
  );
  // A row with fewer figures than the others may have its credits in a neighbouring column.
  const neighbour = spare.find(
    ({ id, type }) => type === 'number' && Number(values.get(id)) <= MAX_LIKELY_CREDITS,
  );
  const credits = numberInCell(text('credits') || values.get(neighbour?.id ?? '')) ?? '';
  const names = namesOf(cleanText(text('code')), cleanText(text('title')));
  // An address can have a code and a letter too, but doesn't end with the letter.
  const hasGradeAlone =
    text('grade') !== '' && (line.isTableRow || line.words.at(-1)?.text === text('grade'));
  if (names.code === '' || (credits === '' && !hasGradeAlone)) return null;

  const isOwn = isOwnExport(line.header);
  const printed = text('grade');
  const grade = isOwn ? plainLetter(printed) : bareGrade(printed).toUpperCase();
  const gradeAt = layout.columns.findIndex(({ id }) => roles.get(id) === 'grade');
  const flags = spare
    .filter((column) => layout.columns.indexOf(column) > gradeAt)
    .flatMap(({ id }) => wordsOfCell(values.get(id) ?? ''));
  const isReplaced =
    line.isRemarkedReplaced ||
    /^[([]|[a-z+-][*#]$/i.test(printed) ||
    hasAnyOf(flags, REPLACED_FLAGS);
  const repeatMark = isReplaced
    ? 'replaced'
    : hasAnyOf(flags, REPEATED_FLAGS)
      ? 'repeated'
      : undefined;
  return {
    ...(line.isTableRow ? exportedFacts(text, credits) : {}),
    ...names,
    credits: credits && String(Number(credits)),
    grade: isOwn ? grade : (numberInCell(grade) ?? grade),
    points: numberInCell(text('points')),
    value: numberInCell(text('value')),
    repeatMark: isOwn || grade === '' ? undefined : repeatMark,
  };
}

/** The best that can be made of a line that fits no layout, such as transfer credit with its own columns. */
export function looseCourse({ words, code }: PlacedLine, rules: GradingRules): CourseFacts {
  const rest = words.filter((_, at) => !code || at < code.start || at >= code.end).slice(0, 30);
  const numbers = rest.filter(isLikelyCredits);
  const credits = numbers.find(hasDecimals) ?? numbers.at(-1);
  const at = credits ? rest.indexOf(credits) : rest.length;
  const isGrade = (word: Word): boolean =>
    !isNumber(word) && word.key !== 'I' && isGradeLike(word.key, rules);
  const grade =
    [...rest.slice(at + 1), ...rest.slice(code ? 0 : 1, at).slice(-1)].find(isGrade) ??
    rest.find(({ text }) => /^[A-DF][-+]?$/.test(text));
  const title = rest.slice(0, at).filter((word) => word !== grade);
  return {
    ...namesOf(code?.code ?? '', cleanText(titleOf(title)) || (code ? '' : 'Course')),
    credits: numberText(credits?.value),
    grade: grade?.key ?? '',
  };
}

/** Null when a figure that it needs isn't a number. */
export function earlierCreditsOf(line: PlacedLine): EarlierCredits | null {
  const cell = (name: ColumnName): string => cellNamed(line, line.header, name);
  const figure = (name: ColumnName): number => readPoints(cell(name).normalize('NFKC')) ?? NaN;
  const [gradedCredits, earnedCredits] = [figure('credits'), figure('earned')];
  const qualityPoints = gradedCredits > 0 ? figure('points') : undefined;
  if ([gradedCredits, earnedCredits, qualityPoints].some(Number.isNaN)) return null;
  const creditsIn = (word: string): number | undefined => {
    const part = cell('category')
      .split(', ')
      .find((text) => text.includes(word));
    return part ? parseFloat(part) : undefined;
  };
  return {
    gradedCredits,
    qualityPoints,
    earnedCredits,
    majorCredits: creditsIn('major'),
    genEdCredits: creditsIn('general'),
  };
}
