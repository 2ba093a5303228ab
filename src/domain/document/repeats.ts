import type { Course, Doc, Repeat, RepeatRule } from '../../types/document';
import { earlierQualityUnits } from '../scales/qualityPoints';
import { gradeOf, type GradingRules, letterText, meritOf, rulesOf } from '../scales/rules';
import { groupBy } from '../values/lists';
import { toHundredths } from '../values/numbers';
import { displayName } from '../values/userText';
import { counted } from '../values/wording';
import { codeKey, semesterRanker } from './lookups';
import { isPassing } from './marks';
import { CATEGORIES } from './schema';

/** A document's repeats. They name codes and never courses, so no edit has to keep them in step. */

export function repeatOf({ repeats }: Pick<Doc, 'repeats'>, code: string): Repeat | undefined {
  const key = codeKey(code);
  return repeats?.find(({ codes }) => codes.some((other) => codeKey(other) === key));
}

export const lastChosenRule = ({ repeats }: Doc): RepeatRule => repeats?.at(-1)?.counts ?? 'latest';

/** Above 0 when `a` is better: credit before none, then a letter before pass/fail, then the points. */
export function compareResults(a: Course, b: Course, rules: GradingRules): number {
  const merit = ({ grade }: Course): number =>
    grade === null ? 0 : meritOf(gradeOf(rules, grade).thousandths, rules);
  return (
    Number(isPassing(a, rules)) - Number(isPassing(b, rules)) ||
    Number(a.grade !== null) - Number(b.grade !== null) ||
    merit(a) - merit(b)
  );
}

/** Oldest semester first. Within one the better is taken as the later, so that order of entry never matters. */
export function attemptSorter(doc: Doc): (attempts: readonly Course[]) => Course[] {
  const [rankOf, rules] = [semesterRanker(doc.semesters), rulesOf(doc.settings)];
  return (attempts) =>
    [...attempts].sort(
      (a, b) =>
        rankOf(a) - rankOf(b) ||
        compareResults(a, b, rules) ||
        a.credits - b.credits ||
        CATEGORIES.indexOf(b.category) - CATEGORIES.indexOf(a.category),
    );
}

export interface RepeatWithAttempts {
  repeat: Repeat;
  /** The typed ones, oldest first. */
  attempts: Course[];
  /** The one inside the earlier credits. It has the credits and category of the first typed one. */
  earlierAttempt?: Course;
}

export function repeatsWithAttempts(doc: Doc): RepeatWithAttempts[] {
  if (!doc.repeats) return [];
  const byCode = groupBy(doc.courses, ({ code }) => codeKey(code));
  const inOrder = attemptSorter(doc);
  return doc.repeats.map((repeat) => {
    const attempts = inOrder(repeat.codes.flatMap((code) => byCode.get(codeKey(code)) ?? []));
    const [first] = attempts;
    const grade = repeat.earlierGrade;
    const earlierAttempt =
      first && grade !== undefined
        ? {
            ...first,
            id: '',
            semesterId: '',
            grade,
            passFail: false,
            passed: null,
            exclusion: undefined,
          }
        : undefined;
    return { repeat, attempts, earlierAttempt };
  });
}

/** The repeat takes its codes from any other that has them. */
export function putRepeat(doc: Doc, repeat: Repeat): Doc {
  const codesByKey = new Map(repeat.codes.map((code) => [codeKey(code), code]));
  const others = (doc.repeats ?? []).flatMap((other) => {
    const codes = other.codes.filter((code) => !codesByKey.has(codeKey(code)));
    if (codes.length === other.codes.length) return other;
    return codes.length > 0 ? { codes, counts: other.counts } : [];
  });
  return { ...doc, repeats: [...others, { ...repeat, codes: [...codesByKey.values()] }] };
}

/** What the student said of a course stays with it when its code is corrected, unless that code was all that made it a repeat. */
export function withCodeFollowed(doc: Doc, oldCode: string, newCode: string): Doc {
  const repeat = repeatOf(doc, oldCode);
  if (!repeat || repeatOf(doc, newCode)) return doc;
  const isStillInUse = doc.courses.some(({ code }) => codeKey(code) === codeKey(oldCode));
  return isStillInUse ? doc : putRepeat(doc, { ...repeat, codes: [...repeat.codes, newCode] });
}

/** What the student has changed. Null takes a value away. */
export interface RepeatChanges {
  counts?: RepeatRule;
  /** The code that the course was also taken under, in place of any that was named before. */
  otherCode?: string | null;
  earlierGrade?: string | null;
}

export function changeRepeat(doc: Doc, code: string, changes: RepeatChanges): Doc {
  const { counts, otherCode, earlierGrade } = changes;
  if (Object.keys(changes).length === 0) return doc;
  const own = repeatOf(doc, code);
  const joined = otherCode ? repeatOf(doc, otherCode) : undefined;
  const named = otherCode ? (joined?.codes ?? [otherCode]) : [];
  return putRepeat(doc, {
    codes: [...(otherCode === undefined ? (own?.codes ?? []) : named), code],
    counts: counts ?? (joined ?? own)?.counts ?? lastChosenRule(doc),
    earlierGrade:
      earlierGrade === null
        ? undefined
        : (earlierGrade ?? joined?.earlierGrade ?? own?.earlierGrade),
  });
}

/** A repeat goes once it has fewer than two attempts, and keeps only the codes and the earlier grade that still apply. */
export function withoutSpentRepeats(doc: Doc): Doc {
  const hasEarlierGrades = (doc.settings.earlier?.gradedCredits ?? 0) > 0;
  const repeats = repeatsWithAttempts(doc).flatMap(({ repeat, attempts }) => {
    const earlierGrade = hasEarlierGrades ? repeat.earlierGrade : undefined;
    if (attempts.length < (earlierGrade === undefined ? 2 : 1)) return [];
    const inUse = new Set(attempts.map(({ code }) => codeKey(code)));
    const codes = repeat.codes.filter((code) => inUse.has(codeKey(code)));
    const isWhole = codes.length === repeat.codes.length && earlierGrade === repeat.earlierGrade;
    return isWhole ? repeat : { ...repeat, codes, earlierGrade };
  });
  return { ...doc, repeats: repeats.length > 0 ? repeats : undefined };
}

/** A typed GPA was rounded or cut off, so it can be this many thousandths from the true one. */
export const GPA_SLACK = 10;

/** Why the earlier credits can't contain the attempts that are said to be inside them, or null. */
export function earlierAttemptsProblem(doc: Doc): string | null {
  const { earlier } = doc.settings;
  if (!earlier) return null;
  const rules = rulesOf(doc.settings);
  let [graded, earned] = [toHundredths(earlier.gradedCredits), toHundredths(earlier.earnedCredits)];
  let units = earlierQualityUnits(earlier);
  const slack = earlier.gpa === undefined ? 0 : GPA_SLACK * graded;
  for (const { earlierAttempt } of repeatsWithAttempts(doc)) {
    if (!earlierAttempt?.grade) continue;
    const grade = gradeOf(rules, earlierAttempt.grade);
    const credits = toHundredths(earlierAttempt.credits);
    graded -= credits;
    earned -= grade.earnsCredit ? credits : 0;
    units -= grade.thousandths * credits;
    if (
      graded < 0 ||
      earned < 0 ||
      units < -slack ||
      units > rules.maxThousandths * graded + slack
    ) {
      return `Your earlier credits and their GPA can't contain ${displayName(earlierAttempt.code)} as ${letterText(grade.letter)} for ${counted(earlierAttempt.credits, 'credit')}.`;
    }
  }
  return null;
}
