/** A pasted transcript and the grades spreadsheet. The pasted text itself is never stored. */
import { gradesCsv } from '../domain/transcript/gradesCsv';
import { mergePaste } from '../domain/transcript/merge';
import type { PasteDraft } from '../domain/transcript/pasteDraft';
import { counted } from '../domain/values/wording';
import { useClock } from './clock';
import { tell } from './dialog';
import { currentDoc } from './document';
import { exportFiles } from './files';
import { commitEditWithUndo } from './undo';

export function savePaste(draft: PasteDraft): boolean {
  const count = draft.terms.reduce((sum, { courses }) => sum + courses.length, 0);
  return commitEditWithUndo(
    (doc) => mergePaste(doc, draft).doc,
    `${counted(count, 'course')} pasted`,
  );
}

export async function exportGrades(): Promise<void> {
  const doc = currentDoc();
  if (doc.courses.length === 0 && !doc.settings.earlier)
    return tell("Couldn't export your grades", 'There are no courses yet.');
  await exportFiles([gradesCsv(doc, useClock.getState().date)]);
}
