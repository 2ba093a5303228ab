/** A reviewed paste, and the grades spreadsheet. The pasted text itself is never stored. */
import { gradesCsv } from '../domain/importing/gradesCsv';
import { applyPlan, type ImportPlan } from '../domain/importing/plan';
import { useClock } from './clock';
import { tell } from './dialog';
import { currentDoc } from './document';
import { exportFiles } from './files';
import { commitEditWithUndo } from './undo';

export const savePlan = (plan: ImportPlan, message: string): boolean =>
  commitEditWithUndo((doc) => applyPlan(doc, plan), message);

export async function exportGrades(): Promise<void> {
  const doc = currentDoc();
  if (doc.courses.length === 0 && !doc.settings.earlier)
    return tell("Couldn't export your grades", 'There are no courses yet.');
  await exportFiles([gradesCsv(doc, useClock.getState().date)]);
}
