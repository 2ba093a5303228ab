import { useMemo } from 'react';
import type { PasteChoices, Stamp } from '../../../domain/importing/choices';
import {
  type Findings,
  offeredRulesOf,
  placedTermsOf,
  type Review,
  reviewOf,
  treatmentOf,
} from '../../../domain/importing/review';
import type { Transcript } from '../../../domain/reading/transcript';
import type { Doc } from '../../../types/document';

export type SetChoices = (change: (choices: PasteChoices) => PasteChoices) => void;

/** Each search runs again only when what it rests on has changed, and so never at a keystroke in a course. */
export function useReview(
  doc: Doc,
  transcript: Transcript,
  choices: PasteChoices,
  stamp: Stamp,
): Review & Findings {
  const { terms, scale } = choices;
  const placed = useMemo(
    () => placedTermsOf(doc, transcript, terms, stamp),
    [doc, transcript, terms, stamp],
  );
  const offeredRules = useMemo(
    () => offeredRulesOf(doc, transcript, stamp),
    [doc, transcript, stamp],
  );
  const treatment = useMemo(
    () => treatmentOf(doc, transcript, scale, stamp),
    [doc, transcript, scale, stamp],
  );
  const findings = { placed, offeredRules, treatment };
  return { ...findings, ...reviewOf(doc, transcript, findings, choices, stamp) };
}

export interface ReviewProps {
  review: Review;
  setChoices: SetChoices;
}
