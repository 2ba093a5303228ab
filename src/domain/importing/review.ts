import type { Doc } from '../../types/document';
import type { ReadTerm, Transcript } from '../reading/transcript';
import type { ScaleChoice } from '../scales/rules';
import { type Check, checksOf } from './checks';
import { NO_CHOICES, type PasteChoices, type Stamp, type Treatment } from './choices';
import { type Merge, mergePaste } from './merge';
import { draftOf, inOrder, type PasteDraft } from './pasteDraft';
import { type PlacedTerm, placeTerms } from './placing';
import { type ImportPlan, planOf } from './plan';
import { printedRules } from './printedRules';
import { printedTreatment } from './treatment';
import { type Verdict, verdictOf } from './verdict';

/** A transcript's review, in two stages, so that a keystroke repeats only the second. */

/** What follows from one reading alone. The searches are here. */
export interface Findings {
  placed: readonly PlacedTerm[];
  treatment: Treatment;
  offeredRules: ScaleChoice | null;
}

/** For courses whose own heading was missed. The student names it. */
export const SPARE_TERM: ReadTerm = { key: 'spare', name: 'A new semester' };

export const placedTermsOf = (
  doc: Doc,
  transcript: Transcript,
  terms: PasteChoices['terms'],
  stamp: Stamp,
): PlacedTerm[] =>
  inOrder(
    doc,
    [
      ...placeTerms(doc, transcript, terms, stamp),
      ...placeTerms(doc, { ...transcript, terms: [SPARE_TERM] }, terms, {
        ...stamp,
        id: `${stamp.id}-spare`,
      }),
    ],
    stamp.today,
  );

const uncorrectedDraft = (
  doc: Doc,
  transcript: Transcript,
  scale: ScaleChoice | null,
  stamp: Stamp,
): PasteDraft =>
  draftOf(
    doc,
    transcript,
    placedTermsOf(doc, transcript, NO_CHOICES.terms, stamp),
    { ...NO_CHOICES, scale },
    stamp,
  );

/** Other rules that the text is evidence for. */
export const offeredRulesOf = (
  doc: Doc,
  transcript: Transcript,
  stamp: Stamp,
): ScaleChoice | null => printedRules(doc, uncorrectedDraft(doc, transcript, null, stamp));

export const treatmentOf = (
  doc: Doc,
  transcript: Transcript,
  scale: ScaleChoice | null,
  stamp: Stamp,
): Treatment => printedTreatment(doc, uncorrectedDraft(doc, transcript, scale, stamp));

export interface Review {
  draft: PasteDraft;
  merge: Merge;
  plan: ImportPlan;
  checks: readonly Check[];
  verdict: Verdict;
}

export function reviewOf(
  doc: Doc,
  transcript: Transcript,
  findings: Findings,
  choices: PasteChoices,
  stamp: Stamp,
): Review {
  const draft = draftOf(
    doc,
    transcript,
    findings.placed,
    { ...findings.treatment, ...choices },
    stamp,
  );
  const merge = mergePaste(doc, draft);
  const checks = checksOf(draft, merge);
  const offersRules = findings.offeredRules !== null && choices.scale === null;
  return {
    draft,
    merge,
    checks,
    plan: planOf(doc, merge.doc),
    verdict: verdictOf(checks, draft, merge, offersRules),
  };
}
