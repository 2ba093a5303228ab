import { removeMeeting, type Edit } from '../domain/document/edits';
import { agreesToDelete } from './dialog';
import { commitEdit } from './document';
import { commitEditWithUndo } from './undo';

/** Takes the edit that the meeting editor's draft has made. */
export const saveClass = (edit: Edit): boolean => commitEdit(edit);

export async function deleteClass(meetingId: string): Promise<void> {
  if (await agreesToDelete('this class', 'The course and its other classes stay.')) {
    commitEditWithUndo((doc) => removeMeeting(doc, meetingId), 'Class deleted');
  }
}
