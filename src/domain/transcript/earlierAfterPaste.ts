/** Keeps a paste from counting again what the student's earlier credits already stand for. */
import type { Course, Doc, EarlierCredits } from '../../types/document';
import { changeSettings } from '../document/edits';
import { semesterRanker } from '../document/lookups';
import { hasResult } from '../document/marks';
import { cumulativeTotals, type Totals } from '../grades/totals';
import { earlierQualityUnits, qualityPointsOf } from '../scales/qualityPoints';
import { rulesOf, type GradingRules } from '../scales/rules';
import { idOf } from '../values/lists';
import { creditsShort, toHundredths } from '../values/numbers';
import type { PasteDraft } from './pasteDraft';

/** The new courses with results that come before every graded semester that the student had typed. */
function coursesWithinEarlier(before: Doc, after: Doc): Course[] {
  const rankOf = semesterRanker(after.semesters);
  const oldIds = new Set(before.courses.map(idOf));
  const firstTyped = before.courses
    .filter(hasResult)
    .reduce((first, course) => Math.min(first, rankOf(course)), Infinity);
  return after.courses.filter(
    (course) => !oldIds.has(course.id) && hasResult(course) && rankOf(course) < firstTyped,
  );
}

function withoutTotals(
  earlier: EarlierCredits,
  taken: Totals,
  rules: GradingRules,
): EarlierCredits {
  const gradedCredits = creditsShort(earlier.gradedCredits, taken.gradedHundredths / 100);
  const earnedCredits = creditsShort(earlier.earnedCredits, taken.earned);
  const units = Math.max(
    0,
    Math.min(
      earlierQualityUnits(earlier) - taken.qualityUnits,
      rules.maxThousandths * toHundredths(gradedCredits),
    ),
  );
  return {
    gradedCredits,
    earnedCredits,
    qualityPoints: gradedCredits > 0 ? qualityPointsOf({ qualityUnits: units }) : undefined,
  };
}

export function earlierAfterPaste(
  before: Doc,
  after: Doc,
  draft: PasteDraft,
): { earlier: EarlierCredits | undefined; meetsEarlier: boolean } {
  const own = before.settings.earlier;
  const pasted = draft.earlier;
  // This app's own export says exactly what the earlier credits are.
  if (!own || (pasted && pasted.gradedCredits > 0)) return { earlier: pasted, meetsEarlier: false };

  const courses = own.gradedCredits > 0 ? coursesWithinEarlier(before, after) : [];
  const meetsEarlier = courses.length > 0;
  const taken = cumulativeTotals({ ...changeSettings(after, { earlier: undefined }), courses });
  const rest =
    meetsEarlier && draft.isWithinEarlier
      ? withoutTotals(own, taken, rulesOf(after.settings))
      : own;
  // Transfer credit is taken to be among the credits that the student already has here.
  const earnedCredits = Math.max(rest.earnedCredits, pasted?.earnedCredits ?? 0);
  return {
    earlier: rest.gradedCredits > 0 || earnedCredits > 0 ? { ...rest, earnedCredits } : undefined,
    meetsEarlier,
  };
}
