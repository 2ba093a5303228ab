import { changeSettings } from '../domain/document/edits';
import { counted } from '../domain/document/numbers';
import { changeScale, gradeChanges } from '../domain/grades/scaleChange';
import { letterText, pointsText, type Grade } from '../domain/grades/scales';
import { cumulativeTotals, gpaText } from '../domain/grades/totals';
import type { Doc, Scale, Settings } from '../types/document';
import { agrees } from './dialog';
import { commitEdit, currentDoc } from './document';
import { commitEditWithUndo } from './undo';

const gradeText = ({ letter, tenths }: Grade): string =>
  `${letterText(letter)} (${pointsText(tenths)})`;

/** Empty when the switch would change nothing that the student has entered. */
function previewText(doc: Doc, scale: Scale): string {
  const after = changeScale(doc, scale);
  const changes = gradeChanges(doc, scale);
  const total = changes.reduce((sum, { count }) => sum + count, 0);
  const lines = changes.map(
    ({ from, to, count }) => `${gradeText(from)} → ${gradeText(to)}: ${counted(count, 'course')}`,
  );
  return [
    total > 0 && [`${counted(total, 'grade')} will change.`, ...lines].join('\n'),
    total > 0 &&
      `Cumulative GPA: ${gpaText(cumulativeTotals(doc))} → ${gpaText(cumulativeTotals(after))}`,
    after.settings.targetGpa !== doc.settings.targetGpa &&
      `Your target drops from ${doc.settings.targetGpa} to ${scale}.`,
    total > 0 && "Switching back won't restore changed letters.",
  ]
    .filter(Boolean)
    .join('\n\n');
}

export async function switchScale(scale: Scale): Promise<void> {
  if (scale === currentDoc().settings.scale) return;
  const message = previewText(currentDoc(), scale);
  if (
    !message ||
    (await agrees({ title: `Switch to the ${scale} scale?`, message, confirm: 'Switch' }))
  ) {
    commitEditWithUndo((doc) => changeScale(doc, scale), `Switched to the ${scale} scale`);
  }
}

export const saveSettings = (changes: Partial<Settings>): boolean =>
  commitEdit((doc) => changeSettings(doc, changes));

export const finishOnboarding = (settings: Settings): boolean =>
  commitEdit((doc) => changeSettings(changeScale(doc, settings.scale), settings));
