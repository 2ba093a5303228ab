/** Changes to courses, with the questions that go with them. */
import { type Edit, putMark, removeCourses } from '../domain/document/edits';
import { codeKey } from '../domain/document/lookups';
import { type Mark, markText } from '../domain/document/marks';
import type { RepeatChanges } from '../domain/document/repeats';
import { putCourseWithRepeat } from '../domain/grades/courseDraft';
import { outgrowsFullYear, unsettledRepeats } from '../domain/grades/standing';
import { withClassesFollowing } from '../domain/timetable/courseMove';
import { byId } from '../domain/values/lists';
import { displayName } from '../domain/values/userText';
import type { Course, Doc } from '../types/document';
import { confirmThenAct, deleteQuestion } from './dialog';
import { currentDoc } from './document';
import { askAboutRepeat } from './repeats';
import { commitEditWithUndo, commitSave, currentUndoOffer } from './undo';

/** Commits an edit that saves a course. If that makes it a repeat, the question follows. */
export function commitCourseEdit(edit: Edit, courseId: string, message: string): boolean {
  const before = currentDoc();
  if (!commitSave(edit, message)) return false;
  const code = byId(currentDoc().courses, courseId)?.code ?? '';
  const isUnsettledIn = (doc: Doc): boolean => unsettledRepeats(doc).has(codeKey(code));
  const isNewRepeat = isUnsettledIn(currentDoc()) && !isUnsettledIn(before);
  if (isNewRepeat || outgrowsFullYear(before, currentDoc(), code))
    void askAboutRepeat(code, currentUndoOffer());
  return true;
}

export const saveCourse = (course: Course, repeat: RepeatChanges): boolean =>
  commitCourseEdit(
    (doc) => putCourseWithRepeat(withClassesFollowing(doc, course), course, repeat),
    course.id,
    `${displayName(course.code)} saved`,
  );

export const markSetText = ({ courses }: Doc, courseId: string, mark: Mark): string =>
  `${displayName(byId(courses, courseId)?.code ?? '')} set to ${markText(mark)}`;

export const setMark = (courseId: string, mark: Mark): boolean =>
  commitCourseEdit(
    (doc) => putMark(doc, courseId, mark),
    courseId,
    markSetText(currentDoc(), courseId, mark),
  );

export const deleteCourse = (id: string): Promise<boolean | null> =>
  confirmThenAct(() => {
    const course = byId(currentDoc().courses, id);
    if (!course) return null;
    const code = displayName(course.code);
    return {
      question: deleteQuestion(code, 'Its grade and its classes go with it.'),
      act: () => commitEditWithUndo((doc) => removeCourses(doc, [id]), `${code} deleted`),
    };
  });
