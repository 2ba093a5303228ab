/** Finds the grading rules, and the treatment of repeats and earlier credits, that the printed figures show. */
import * as v from 'valibot';
import type { Doc, ScaleTable, Settings, TableGrade } from '../../types/document';
import { isLeftOut } from '../document/marks';
import { REPEAT_RULES } from '../document/schema';
import { ownScaleSchema, STANDARD_SCALES } from '../document/settingsSchema';
import { scaleChangeObstacle } from '../grades/scaleChange';
import {
  findGrade,
  letterKey,
  letterText,
  pointsText,
  rulesOf,
  tableOf,
  type GradingRules,
  type ScaleChoice,
} from '../scales/rules';
import { bestFirst, missingUsualGrades, TEMPLATES } from '../scales/templates';
import { groupBy } from '../values/lists';
import { toThousandths } from '../values/numbers';
import { fitsCreditLimits, OWN_CREDITS } from '../values/valueSchemas';
import { counted } from '../values/wording';
import { isLetter, printedGrade } from './marks';
import { mergePaste, type Merge } from './merge';
import type { PasteCourse, PasteDraft } from './pasteDraft';
import { compareOverall, compareTerms, countMismatches } from './review';
import { decimalsIn } from './words';

const printedGpas = ({ terms, cumulativeGpa }: PasteDraft): string[] =>
  [cumulativeGpa, ...terms.flatMap((term) => [term.gpa, term.cumulativeGpa])].filter(
    (gpa) => gpa !== undefined,
  );

/** The simplest points that give every printed product for a letter, starting with the points it has. */
function pointsThatFit(
  courses: readonly PasteCourse[],
  present: number | undefined,
): number | undefined {
  const fits = (points: number): boolean =>
    courses.every(
      ({ credits, points: printed = '' }) =>
        Math.abs(points * Number(credits) - Number(printed)) <=
        0.5001 / 10 ** Math.min(5, Math.max(1, decimalsIn(printed))),
    );
  const largest = courses.reduce((most, course) =>
    Number(course.credits) > Number(most.credits) ? course : most,
  );
  const ratio = Number(largest.points) / Number(largest.credits);
  return [present, ...[1, 2, 3].map((decimals) => Number(ratio.toFixed(decimals)))].find(
    (points) => points !== undefined && points <= 20 && fits(points),
  );
}

/** A passing letter with no points is an attempt that was left out, and says nothing of the scale. */
function showsItsPoints({ grade, points, credits, mark, passFail }: PasteCourse): boolean {
  if (mark || passFail || grade === '' || points === undefined || !(Number(credits) > 0))
    return false;
  return Number(points) > 0 || /^(E|F.?|N|W[FU]|AB)$/i.test(grade);
}

/** The student's table with the points that the transcript prints. If those are thirds, so are the rest. */
function gradesFromPoints(draft: PasteDraft, rules: GradingRules, table: ScaleTable): TableGrade[] {
  const telling = draft.terms.flatMap(({ courses }) => courses).filter(showsItsPoints);
  const byLetter = groupBy(telling, ({ grade }) => printedGrade(grade, rules)?.letter ?? grade);
  const shown = new Map<string, TableGrade>();
  for (const [letter, courses] of byLetter) {
    const old = table.grades.find((grade) => grade.letter === letter);
    const points = pointsThatFit(courses, old?.points);
    const earnsCredit =
      courses.find((course) => course.earnsCredit !== undefined)?.earnsCredit ??
      old?.earnsCredit ??
      (points ?? 0) > 0;
    if (points !== undefined) shown.set(letter, { letter, points, earnsCredit });
  }

  const third = [...shown.values()]
    .map(({ points }) => toThousandths(points) % 1000)
    .map((part) => Math.min(part, 1000 - part))
    .find((part) => part === 330 || part === 333);
  const inThirds = (grade: TableGrade): TableGrade => {
    const part = toThousandths(grade.points) % 1000;
    const whole = toThousandths(grade.points) - part;
    return third && (part === 300 || part === 700)
      ? { ...grade, points: (whole + (part === 300 ? third : 1000 - third)) / 1000 }
      : grade;
  };
  const added = [...shown.values()].filter(({ letter }) => !rules.byLetter.has(letter));
  // Grades that are all foreign to the student's table come from another, which may run the other way.
  const template = TEMPLATES.find(({ grades }) =>
    added.every(({ letter, points }) =>
      grades.some((grade) => grade.letter === letter && grade.points === points),
    ),
  );
  if (
    template &&
    added.length === shown.size &&
    added.length > 0 &&
    !template.grades.some(({ letter }) => rules.byLetter.has(letter))
  )
    return template.grades;
  const grades = table.grades.map((grade) => shown.get(grade.letter) ?? inThirds(grade));
  return added.length > 0 ? bestFirst([...grades, ...added]) : grades;
}

const creditsFit = (draft: PasteDraft, { credits: limits }: GradingRules): boolean =>
  draft.terms.every(({ courses }) =>
    courses.every(
      ({ credits }) =>
        fitsCreditLimits(Number(credits), limits) ||
        !fitsCreditLimits(Number(credits), OWN_CREDITS),
    ),
  );

/** A table that is one of the standard scales is offered as that scale. */
function choiceFor(table: ScaleTable, doc: Doc, draft: PasteDraft): ScaleChoice {
  const standard = STANDARD_SCALES.map((scale) => ({ scale })).find(
    (choice) =>
      JSON.stringify(tableOf(choice)) === JSON.stringify(table) &&
      creditsFit(draft, rulesOf(choice)) &&
      !scaleChangeObstacle(doc, choice),
  );
  return standard ?? { scale: 'own', ownScale: table };
}

/** The first treatment of repeats and earlier credits that gives the printed cumulative GPA, or else the draft's own. */
function treatmentThatMatches(doc: Doc, draft: PasteDraft): { draft: PasteDraft; merge: Merge } {
  const merge = mergePaste(doc, draft);
  if (countMismatches([compareOverall(draft, merge)]) === 0) return { draft, merge };
  for (const isWithinEarlier of merge.meetsEarlier ? [true, false] : [draft.isWithinEarlier]) {
    for (const printedRule of merge.repeats.size > 0
      ? [null, ...REPEAT_RULES]
      : [draft.printedRule]) {
      if (isWithinEarlier === draft.isWithinEarlier && printedRule === draft.printedRule) continue;
      const variant = { ...draft, isWithinEarlier, printedRule };
      const variantMerge = mergePaste(doc, variant);
      if (compareOverall(variant, variantMerge).matches)
        return { draft: variant, merge: variantMerge };
    }
  }
  return { draft, merge };
}

export const withPrintedTreatment = (doc: Doc, draft: PasteDraft): PasteDraft =>
  treatmentThatMatches(doc, draft).draft;

function mismatchesUnder(doc: Doc, untreated: PasteDraft, scale: ScaleChoice | null): number {
  const { draft, merge } = treatmentThatMatches(doc, { ...untreated, scale });
  return countMismatches([...compareTerms(draft, merge), compareOverall(draft, merge)]);
}

/** Tables that could give the printed GPAs where no points are printed. Each has every letter in use. */
function likelyTables(draft: PasteDraft, table: ScaleTable): TableGrade[][] {
  const courses = draft.terms.flatMap((term) => term.courses);
  if (printedGpas(draft).length === 0 || courses.some(({ points }) => Number(points) > 0))
    return [];
  const letters = [...new Set(courses.map(({ grade }) => letterKey(grade)))].filter(isLetter);
  const usual = missingUsualGrades(table.grades).filter(({ letter }) => letters.includes(letter));
  return [
    ...(usual.length > 0 ? [bestFirst([...table.grades, ...usual])] : []),
    ...STANDARD_SCALES.map((scale) => tableOf({ scale }).grades),
    ...TEMPLATES.map(({ grades }) => grades),
  ].filter((grades) =>
    letters.every((letter) =>
      printedGrade(letter, rulesOf({ scale: 'own', ownScale: { ...table, grades } })),
    ),
  );
}

/** Ways of printing a GPA and of treating a replaced attempt, starting with the student's own. */
function likelyOptions(
  doc: Doc,
  draft: PasteDraft,
  table: ScaleTable,
): Omit<ScaleTable, 'grades'>[] {
  const mostDecimals = printedGpas(draft).reduce((most, gpa) => Math.max(most, decimalsIn(gpa)), 0);
  const allDecimals = new Set([
    table.decimals,
    ...([1, 2, 3] as const).filter((count) => count === mostDecimals),
  ]);
  const roundings = new Set([table.rounding, 'nearest', 'down'] as const);
  const merge = mergePaste(doc, draft);
  const stays =
    merge.repeats.size > 0 || merge.doc.courses.some(isLeftOut)
      ? [table.replacedStaysInTerm, !table.replacedStaysInTerm]
      : [table.replacedStaysInTerm];
  return stays.flatMap((replacedStaysInTerm) =>
    [...roundings].flatMap((rounding) =>
      [...allDecimals].map((decimals) => ({ decimals, rounding, replacedStaysInTerm })),
    ),
  );
}

/**
 * Other rules that the printed figures show, or null. Printed points are evidence by themselves.
 * GPAs alone are evidence only for rules that reproduce every one of them.
 */
export function printedRules(doc: Doc, draft: PasteDraft): ScaleChoice | null {
  const [rules, table] = [rulesOf(doc.settings), tableOf(doc.settings)];
  const shownGrades = gradesFromPoints(draft, rules, table);
  const mustChange =
    JSON.stringify(shownGrades) !== JSON.stringify(table.grades) || !creditsFit(draft, rules);
  if (!mustChange && mismatchesUnder(doc, draft, null) === 0) return null;

  const options = likelyOptions(doc, draft, table);
  let best: { choice: ScaleChoice; mismatches: number } | null = null;
  for (const grades of [shownGrades, ...likelyTables(draft, table)]) {
    for (const candidate of options.map((option) => ({ grades, ...option }))) {
      if (!v.is(ownScaleSchema, candidate)) continue;
      const choice = choiceFor(candidate, doc, draft);
      const mismatches = mismatchesUnder(doc, draft, choice);
      if (mismatches === 0) return choice;
      if (mustChange && grades === shownGrades && mismatches < (best?.mismatches ?? Infinity))
        best = { choice, mismatches };
    }
  }
  return best?.choice ?? null;
}

/** Such as "A− is 3.67, D− is added at 0.7, and GPAs are cut off". */
export function rulesChangeText(settings: Settings, choice: ScaleChoice): string {
  const [from, to] = [rulesOf(settings), rulesOf(choice)];
  const changes = to.grades.flatMap(({ letter, thousandths, earnsCredit }) => {
    const old = findGrade(from, letter);
    if (!old) return `${letterText(letter)} is added at ${pointsText(thousandths)}`;
    if (old.earnsCredit !== earnsCredit)
      return `${letterText(letter)} earns ${earnsCredit ? '' : 'no '}credit`;
    return old.thousandths === thousandths
      ? []
      : `${letterText(letter)} is ${pointsText(thousandths)}`;
  });
  const gone = from.grades
    .filter(({ letter }) => !findGrade(to, letter))
    .map(({ letter }) => letterText(letter));
  if (gone.length > 0) changes.push(`there is no ${gone.join(' or ')}`);
  if (from.decimals !== to.decimals) changes.push(`GPAs have ${counted(to.decimals, 'decimal')}`);
  if (from.rounding !== to.rounding)
    changes.push(to.rounding === 'down' ? 'GPAs are cut off, not rounded' : 'GPAs are rounded');
  if (from.replacedStaysInTerm !== to.replacedStaysInTerm)
    changes.push(`a replaced attempt ${to.replacedStaysInTerm ? 'stays in' : 'leaves'} its term`);
  return changes.join('; ') || 'credits can have two decimals, and run up to 120';
}
