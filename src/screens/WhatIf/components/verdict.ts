import type { Tone } from '../../../constants/palettes';
import { planForBlanks, projectedDoc, reachesTarget } from '../../../domain/grades/projection';
import { cumulativeTotals } from '../../../domain/grades/totals';
import { toThousandths } from '../../../domain/values/numbers';
import { counted } from '../../../domain/values/wording';
import type { Doc } from '../../../types/document';

interface Verdict {
  tone: Tone;
  headline: string;
  detail: string;
  canFillIn: boolean;
}

/** Whether the expected grades reach the target, and what the courses still blank must do. */
export function verdictOn(doc: Doc, semesterId: string, targetGpa: number): Verdict {
  const totals = cumulativeTotals(projectedDoc(doc, semesterId));
  const reaches = totals.gpa !== null && reachesTarget(totals, targetGpa);
  const roundsUpToTarget = !reaches && (totals.gpa ?? 0) >= toThousandths(targetGpa);
  const gpa = `${roundsUpToTarget ? 'just under ' : ''}${totals.gpaText}`;
  const blanks = planForBlanks(doc, semesterId, targetGpa);
  if (!blanks) {
    const detail = `These grades bring you to ${gpa}.`;
    return {
      tone: reaches ? 'good' : 'caution',
      headline: reaches ? 'Target reached' : 'Short of your target',
      detail,
      canFillIn: false,
    };
  }

  const { plan } = blanks;
  const credits = `the ${counted(blanks.credits, 'credit')} still blank`;
  switch (plan.verdict) {
    case 'secured':
      return {
        tone: 'good',
        headline: 'Target reached',
        detail: `Any grades in ${credits} keep you there.`,
        canFillIn: false,
      };
    case 'unreachable':
      return {
        tone: 'caution',
        headline: 'Short of your target',
        detail: `Top grades in ${credits} would bring you to ${plan.justUnder ? 'just under ' : ''}${plan.best}.`,
        canFillIn: false,
      };
    case 'needed':
      return {
        tone: 'accent',
        headline: `Average ${plan.justOver ? 'just over ' : ''}${plan.points}`,
        detail: `in ${credits}, to ${reaches ? 'stay at' : 'reach'} your target.`,
        canFillIn: true,
      };
  }
}
