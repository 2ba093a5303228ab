import { putSemester, removeSemester } from '../domain/document/edits';
import { byId, coursesIn } from '../domain/document/lookups';
import { counted } from '../domain/document/numbers';
import { displayName } from '../domain/document/userText';
import type { Semester } from '../types/document';
import { agreesToDelete } from './dialog';
import { commitEdit, currentDoc } from './document';
import { commitEditWithUndo } from './undo';

export const saveSemester = (semester: Semester): boolean =>
  commitEdit((doc) => putSemester(doc, semester));

export function makeCurrent(semesterId: string): void {
  const semester = byId(currentDoc().semesters, semesterId);
  if (semester) saveSemester({ ...semester, isCurrent: true });
}

export async function deleteSemester({ id, name }: Semester): Promise<void> {
  const count = coursesIn(currentDoc().courses, id).length;
  const message =
    count === 0
      ? 'It has no courses.'
      : `This also deletes its ${counted(count, 'course')}, with all grades and classes.`;
  if (await agreesToDelete(displayName(name), message)) {
    commitEditWithUndo((doc) => removeSemester(doc, id), `${displayName(name)} deleted`);
  }
}
