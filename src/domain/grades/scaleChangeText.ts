/** The preview of a change of scale. */
import type { Doc, Settings } from '../../types/document';
import { letterText, pointsText, rulesOf, type Grade, type ScaleChoice } from '../scales/rules';
import { toThousandths } from '../values/numbers';
import { counted } from '../values/wording';
import {
  altersGrade,
  changeScale,
  gradeConversions,
  type GradeChange,
  type Replacements,
} from './scaleChange';
import { cumulativeTotals } from './totals';

function gradeText({ letter, thousandths, earnsCredit }: Grade, other: Grade): string {
  const credit =
    earnsCredit === other.earnsCredit ? '' : `, ${earnsCredit ? 'earns' : 'no'} credit`;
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

/** Paragraphs, or none when the switch would change nothing that the student has entered. */
export function scaleChangeText(
  doc: Doc,
  choice: ScaleChoice,
  replacements?: Replacements,
): string[] {
  const after = changeScale(doc, choice, replacements);
  const changes = gradeConversions(doc, choice, replacements).filter(altersGrade);
  const count = changes.reduce((sum, change) => sum + change.count, 0);
  const [oldGpa, newGpa] = [doc, after].map((version) => cumulativeTotals(version).gpaText);
  const [old, next] = [doc.settings, after.settings];
  const roundsRequirements = (
    ['requiredCredits', 'requiredMajorCredits', 'requiredGenEdCredits'] as const
  ).some((key) => old[key] !== next[key]);
  const isNewMaximum = rulesOf(old).maxThousandths !== rulesOf(next).maxThousandths;
  return [
    count > 0
      ? [`${counted(count, 'grade')} will change.`, ...changes.map(changeText)].join('\n')
      : '',
    count > 0 || oldGpa !== newGpa ? `Cumulative GPA: ${oldGpa} → ${newGpa}` : '',
    count > 0 || isNewMaximum || old.scale !== next.scale ? earlierText(old, next) : '',
    next.targetGpa === old.targetGpa
      ? ''
      : `Your target drops from ${old.targetGpa} to ${pointsText(toThousandths(next.targetGpa ?? 0))}.`,
    roundsRequirements ? 'Your credit requirements are rounded up to the next 0.5.' : '',
    count > 0 ? "Switching back won't restore changed letters." : '',
  ].filter(Boolean);
}
