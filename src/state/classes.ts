import { create } from 'zustand';
import type { Edit } from '../domain/document/edits';
import type { ClassEdit } from '../domain/timetable/classEdit';
import { classWithMeeting, replaceMeetings, setDateCancelled } from '../domain/timetable/classes';
import { withClassMoved, withDateRestored } from '../domain/timetable/classMove';
import { withGuessesInOrder } from '../domain/timetable/guessedDates';
import { weekdayAndDayText } from '../domain/timetable/timeText';
import type { Meeting } from '../types/document';
import { readClock } from '../utils/deviceClock';
import { commitCourseEdit } from './courses';
import { confirmThenAct, deleteQuestion } from './dialog';
import { currentDoc } from './document';
import { commitEditWithUndo } from './undo';

/** The class last saved, which the grid brings into view. */
export const useLastSavedClass = create<{ meetings: readonly Meeting[] }>(() => ({ meetings: [] }));

export function saveClass({ edit, courseId, meetings }: ClassEdit): boolean {
  // A first class confirms its semester's dates, and the guesses around them follow.
  const editInOrder: Edit = (doc) => {
    const edited = edit(doc);
    return edited.semesters === doc.semesters
      ? edited
      : withGuessesInOrder(edited, readClock().date);
  };
  const isSaved = commitCourseEdit(editInOrder, courseId, 'Class saved');
  if (isSaved) useLastSavedClass.setState({ meetings });
  return isSaved;
}

export const deleteClass = (meetingId: string): Promise<boolean | null> =>
  confirmThenAct(() => {
    const courseClass = classWithMeeting(currentDoc(), meetingId);
    if (!courseClass) return null;
    return {
      question: deleteQuestion(
        'this class',
        'It goes from all its days. The course and its other classes stay.',
      ),
      act: () =>
        commitEditWithUndo((doc) => replaceMeetings(doc, courseClass, []), 'Class deleted'),
    };
  });

export const cancelDate = (meetingId: string, date: string): boolean =>
  commitEditWithUndo(
    (doc) => setDateCancelled(doc, meetingId, date, true),
    `${weekdayAndDayText(date)} cancelled`,
  );

export const restoreDate = (meetingId: string, date: string): boolean =>
  commitEditWithUndo(
    (doc) => withDateRestored(doc, meetingId, date),
    `${weekdayAndDayText(date)} restored`,
  );

export const moveClass = (meeting: Meeting, date: string, moved: Meeting): boolean =>
  commitEditWithUndo((doc) => withClassMoved(doc, meeting, date, moved), 'Class moved');
