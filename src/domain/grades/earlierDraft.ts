/** Earlier credits as their editor holds them. */
import type { EarlierCredits, Settings } from '../../types/document';
import { ok, refuse, type FieldErrors, type Result } from '../../types/result';
import { settingsSchema } from '../document/settingsSchema';
import { checkFields } from '../values/fields';
import { numberText, readNumber, readPoints } from '../values/numbers';

interface EarlierDraft {
  /** Which of the next two the student knows. */
  figureKind: 'gpa' | 'qualityPoints';
  gpa: string;
  qualityPoints: string;
  gradedCredits: string;
  earnedCredits: string;
  majorCredits: string;
  genEdCredits: string;
}

export const draftOfEarlier = (earlier?: EarlierCredits): EarlierDraft => ({
  figureKind: earlier?.qualityPoints === undefined ? 'gpa' : 'qualityPoints',
  gpa: numberText(earlier?.gpa),
  qualityPoints: numberText(earlier?.qualityPoints),
  gradedCredits: numberText(earlier?.gradedCredits),
  earnedCredits:
    earlier?.earnedCredits === earlier?.gradedCredits ? '' : numberText(earlier?.earnedCredits),
  majorCredits: numberText(earlier?.majorCredits),
  genEdCredits: numberText(earlier?.genEdCredits),
});

/** Blank graded credits make a block of transfer credit, and blank credits earned equal the graded. */
export function earlierFrom(
  settings: Settings,
  draft: EarlierDraft,
): Result<EarlierCredits | undefined, FieldErrors> {
  const gradedCredits = readNumber(draft.gradedCredits);
  const earnedCredits = readNumber(draft.earnedCredits) ?? gradedCredits;
  if (earnedCredits === null)
    return refuse({ gradedCredits: 'Enter your graded credits, or the credits earned alone.' });
  const earlier = {
    ...settings.earlier,
    gradedCredits: gradedCredits ?? 0,
    gpa: draft.figureKind === 'gpa' ? readPoints(draft.gpa) : null,
    qualityPoints: draft.figureKind === 'qualityPoints' ? readNumber(draft.qualityPoints) : null,
    earnedCredits,
    majorCredits: readNumber(draft.majorCredits),
    genEdCredits: readNumber(draft.genEdCredits),
  };
  const checked = checkFields(settingsSchema, { ...settings, earlier });
  if (checked.ok) return ok(checked.value.earlier);
  const errors = checked.problem;
  return refuse({
    [draft.figureKind]: errors['earlier.gpa'] ?? errors['earlier.qualityPoints'] ?? errors.earlier,
    gradedCredits: errors['earlier.gradedCredits'],
    earnedCredits:
      draft.earnedCredits.trim() === '' && errors['earlier.gradedCredits']
        ? undefined
        : errors['earlier.earnedCredits'],
    majorCredits: errors['earlier.majorCredits'],
    genEdCredits: errors['earlier.genEdCredits'],
  });
}
