/** Finds the grading rules that the printed figures show. */
import * as v from 'valibot';
import type { Doc, ScaleTable, TableGrade } from '../../types/document';
import { isLeftOut } from '../document/marks';
import { ownScaleSchema, STANDARD_SCALES } from '../document/settingsSchema';
import { scaleChangeObstacle } from '../grades/scaleChange';
import { isLetter, printedGrade } from '../reading/marks';
import { decimalsIn, numberInCell } from '../reading/words';
import { type GradingRules, letterKey, rulesOf, type ScaleChoice, tableOf } from '../scales/rules';
import { bestFirst, missingUsualGrades, TEMPLATES } from '../scales/templates';
import { fitsCreditLimits, OWN_CREDITS } from '../values/valueSchemas';
import {
  awaitsEarlierAnswer,
  checksOf,
  countMismatches,
  termGpaChecks,
  unlistedCourses,
} from './checks';
import { mergePaste } from './merge';
import { coursesOfDraft, type PasteDraft, withChoices } from './pasteDraft';
import { gradesFromPoints, standardTablesWithPoints } from './printedPoints';
import { printedTreatment } from './treatment';

const printedGpas = ({ terms, transcript }: PasteDraft): string[] =>
  [transcript.cumulativeGpa, ...terms.flatMap(({ read }) => [read.gpa, read.cumulativeGpa])].filter(
    (gpa) => gpa !== undefined,
  );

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

/** How many terms' GPAs differ, and one more if a cumulative GPA does. */
function gpaMismatches(doc: Doc, untreated: PasteDraft, scale: ScaleChoice | null): number {
  const scaled = withChoices(untreated, { scale });
  const inTerms = countMismatches(termGpaChecks(scaled, mergePaste(doc, scaled)));
  // Rules that miss a term's GPA aren't worth the search for how repeats were counted.
  if (inTerms > 0) return inTerms + 1;
  const draft = withChoices(scaled, printedTreatment(doc, scaled));
  const merge = mergePaste(doc, draft);
  if (awaitsEarlierAnswer(draft, merge)) return 0;
  return Number(
    checksOf(draft, merge).some(({ figure, matches }) => figure !== 'Credits' && !matches),
  );
}

/** Tables that could give the printed GPAs where no points are printed. Each has every letter in use. */
function likelyTables(draft: PasteDraft, table: ScaleTable): TableGrade[][] {
  const courses = coursesOfDraft(draft);
  if (
    printedGpas(draft).length === 0 ||
    courses.some(({ points, value }) => Number(points ?? value) > 0)
  )
    return [];
  const letters = [...new Set(courses.map(({ grade }) => letterKey(grade)))].filter(
    (letter) => isLetter(letter) || numberInCell(letter),
  );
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

/** Something other than the rules could explain a GPA that differs. */
function hasOtherCause(doc: Doc, draft: PasteDraft): boolean {
  const merge = mergePaste(doc, draft);
  return (
    draft.unused.some(({ reason }) => reason === 'unread') ||
    draft.terms.some((term) => unlistedCourses(term, merge).length > 0) ||
    checksOf(draft, merge).some(
      ({ figure, term, ours, matches }) => figure === 'Credits' && term && ours !== '?' && !matches,
    )
  );
}

/**
 * Other rules that the printed figures show, or null. Printed points are evidence by themselves.
 * GPAs alone are evidence only for rules that reproduce every one of them.
 */
export function printedRules(doc: Doc, draft: PasteDraft): ScaleChoice | null {
  const [rules, table] = [rulesOf(doc.settings), tableOf(doc.settings)];
  const shownGrades = gradesFromPoints(draft, rules, table);
  const showsOtherPoints = JSON.stringify(shownGrades) !== JSON.stringify(table.grades);
  const mustChange = showsOtherPoints || !creditsFit(draft, rules);
  const present = gpaMismatches(doc, draft, null);
  if (!mustChange && present === 0) return null;
  // Two GPAs don't come right by chance, where one may.
  if (!mustChange && new Set(printedGpas(draft)).size < 2 && hasOtherCause(doc, draft)) return null;

  const options = likelyOptions(doc, draft, table);
  const shown = [
    ...(showsOtherPoints && doc.settings.scale !== 'own' ? standardTablesWithPoints(draft) : []),
    shownGrades,
  ];
  let best: { choice: ScaleChoice; mismatches: number } | null = null;
  for (const grades of [...shown, ...likelyTables(draft, table)]) {
    for (const candidate of options.map((option) => ({ grades, ...option }))) {
      if (!v.is(ownScaleSchema, candidate)) continue;
      const choice = choiceFor(candidate, doc, draft);
      const mismatches = gpaMismatches(doc, draft, choice);
      if (mismatches === 0) return choice;
      // With every term's GPA right, the cumulative one may cover terms that aren't here.
      const isShown = mustChange
        ? shown.includes(grades) && mismatches <= present
        : mismatches === 1 && present > 2;
      if (isShown && mismatches < (best?.mismatches ?? Infinity)) best = { choice, mismatches };
    }
  }
  return best?.choice ?? null;
}
