/** The preview of a change of scale. */
import type { Doc, Settings } from '../../types/document';
import {
  findGrade,
  type Grade,
  letterText,
  pointsText,
  rulesOf,
  type ScaleChoice,
} from '../scales/rules';
import { byId } from '../values/lists';
import { toThousandths } from '../values/numbers';
import { displayName } from '../values/userText';
import { counted } from '../values/wording';
import {
  altersGrade,
  changeScale,
  type GradeChange,
  gradeConversions,
  type PickedGrade,
  type Replacements,
  withPickedGrade,
} from './scaleChange';
import { cumulativeTotals } from './totals';

function gradeText({ letter, thousandths, earnsCredit }: Grade, other: Grade): string {
  const credit =
    earnsCredit === other.earnsCredit ? '' : `, ${earnsCredit ? 'earns' : 'no'} credit`;
  if (!credit && letter === pointsText(thousandths)) return letter;
  return `${letterText(letter)} (${pointsText(thousandths)}${credit})`;
}

const changeText = ({ from, to, count }: GradeChange): string =>
  `${gradeText(from, to)} → ${gradeText(to, from)}: ${counted(count, 'course')}`;

function earlierText({ earlier }: Settings, after: Settings): string {
  if (!earlier || earlier.gradedCredits === 0) return '';
  return after.earlier === earlier
    ? 'The GPA of your earlier credits stays as you typed it.'
    : `The GPA of your earlier credits becomes ${after.earlier?.gpa}. Check it on Grades.`;
}

function targetText(old: Settings, next: Settings): string {
  if (next.targetGpa === old.targetGpa) return '';
  const verb = rulesOf(old).lowerIsBetter || rulesOf(next).lowerIsBetter ? 'changes' : 'drops';
  return `Your target ${verb} from ${old.targetGpa} to ${pointsText(toThousandths(next.targetGpa ?? 0))}.`;
}

function directionText(old: Settings, next: Settings): string {
  const { lowerIsBetter } = rulesOf(next);
  return lowerIsBetter === rulesOf(old).lowerIsBetter
    ? ''
    : `A ${lowerIsBetter ? 'lower' : 'higher'} GPA is better on the new scale.`;
}

/** A school's table is kept, out of sight, while a standard scale is in use. */
function replacesKeptTable({ scale, ownScale }: Settings, after: Settings): boolean {
  const rows = new Set(after.ownScale?.grades.map((grade) => JSON.stringify(grade)));
  return (
    scale !== 'own' && (ownScale?.grades ?? []).some((grade) => !rows.has(JSON.stringify(grade)))
  );
}

/** Paragraphs, or none when the switch would change nothing that the student has entered. */
export function scaleChangeText(
  doc: Doc,
  choice: ScaleChoice,
  replacements?: Replacements,
  picked?: PickedGrade,
): string[] {
  const after = changeScale(doc, choice, replacements);
  const conversions = gradeConversions(doc, choice, replacements);
  const changes = conversions.filter(altersGrade);
  const count = changes.reduce((sum, change) => sum + change.count, 0);
  const [oldGpa, newGpa, finalGpa] = [doc, after, withPickedGrade(after, picked)].map(
    (version) => cumulativeTotals(version).gpaText,
  );
  const pickedFor = byId(doc.courses, picked?.courseId);
  const pickedText =
    picked && pickedFor
      ? `, with ${letterText(picked.letter)} for ${displayName(pickedFor.code)}`
      : '';
  const [old, next] = [doc.settings, after.settings];
  const roundsRequirements = (
    ['requiredCredits', 'requiredMajorCredits', 'requiredGenEdCredits'] as const
  ).some((key) => old[key] !== next[key]);
  const isNewMaximum = rulesOf(old).maxThousandths !== rulesOf(next).maxThousandths;
  const direction = directionText(old, next);
  const hasFigures =
    conversions.length > 0 || old.targetGpa !== null || Boolean(old.earlier?.gradedCredits);
  return [
    hasFigures ? direction : '',
    count > 0
      ? [`${counted(count, 'grade')} will change.`, ...changes.map(changeText)].join('\n')
      : '',
    count > 0 || oldGpa !== newGpa ? `Cumulative GPA: ${oldGpa} → ${finalGpa}${pickedText}` : '',
    count > 0 || isNewMaximum || direction || old.scale !== next.scale
      ? earlierText(old, next)
      : '',
    targetText(old, next),
    roundsRequirements ? 'Your credit requirements are rounded up to the next 0.5.' : '',
    replacesKeptTable(old, next)
      ? "These grades take the place of the school's table that you saved before."
      : '',
    count > 0 ? "Switching back won't restore changed letters." : '',
  ].filter(Boolean);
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
  return changes.join('; ') || 'Credits can have two decimals, and run up to 120';
}
