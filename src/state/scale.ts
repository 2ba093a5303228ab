import { cumulative } from '../domain/history';
import { counted } from '../domain/numbers';
import { changeScale, gradeChanges } from '../domain/scaleChange';
import { letterText, pointsText, type Step } from '../domain/scales';
import { gpaText } from '../domain/tally';
import type { Doc, Scale } from '../types/document';
import { agrees } from './dialog';
import { currentDoc } from './record';
import { changeWithUndo } from './undo';

const stepText = ({ letter, tenths }: Step): string =>
  `${letterText(letter)} (${pointsText(tenths)})`;

/** Empty when the switch would change nothing that the student has entered. */
function previewText(doc: Doc, scale: Scale): string {
  const after = changeScale(doc, scale);
  const changes = gradeChanges(doc, scale);
  const total = changes.reduce((sum, { count }) => sum + count, 0);
  const lines = changes.map(
    ({ from, to, count }) => `${stepText(from)} → ${stepText(to)}: ${counted(count, 'course')}`,
  );
  return [
    total > 0 && [`${counted(total, 'grade')} will change.`, ...lines].join('\n'),
    total > 0 && `Cumulative GPA: ${gpaText(cumulative(doc))} → ${gpaText(cumulative(after))}`,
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
    changeWithUndo((doc) => changeScale(doc, scale), `Switched to the ${scale} scale`);
  }
}
