import { putSemester, removeSemester } from '../domain/document/edits';
import { coursesIn } from '../domain/document/lookups';
import { byId } from '../domain/values/lists';
import { displayName } from '../domain/values/userText';
import { counted } from '../domain/values/wording';
import type { Semester } from '../types/document';
import { agrees, agreesToDelete } from './dialog';
import { commitEdit, currentDoc } from './document';
import { commitEditWithUndo } from './undo';

export const saveSemester = (semester: Semester): boolean =>
  commitEdit((doc) => putSemester(doc, semester));

export function makeCurrent(semesterId: string): void {
  const semester = byId(currentDoc().semesters, semesterId);
  if (semester) saveSemester({ ...semester, isCurrent: true });
}

export async function takeDayOff(semesterId: string, date: string): Promise<void> {
  const isAgreed = await agrees({
    title: 'Make today a day off?',
    message: 'Its classes leave Today and the widget. A one-off, such as an exam, stays.',
    confirm: 'Day off',
  });
  const semester = byId(currentDoc().semesters, semesterId);
  if (!isAgreed || !semester) return;
  const daysOff = [...(semester.daysOff ?? []), { name: '', startDate: date, endDate: date }];
  commitEditWithUndo((doc) => putSemester(doc, { ...semester, daysOff }), 'Today is a day off');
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
