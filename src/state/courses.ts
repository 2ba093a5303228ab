/** Changes to courses, with the questions that go with them. */
import { putMark, removeCourses, type Edit } from '../domain/document/edits';
import { hasResult, markText, type Mark } from '../domain/document/marks';
import { putCourseWithRetake } from '../domain/grades/courseDraft';
import { attemptText, type RetakeChoice } from '../domain/grades/retakeChoice';
import { attemptsToAskAbout, replaceAttempts } from '../domain/grades/retakes';
import { cumulativeTotals } from '../domain/grades/totals';
import { byId, idOf } from '../domain/values/lists';
import { displayName } from '../domain/values/userText';
import { counted } from '../domain/values/wording';
import type { Course, Doc } from '../types/document';
import { ask, confirmThenAct, deleteQuestion } from './dialog';
import { currentDoc } from './document';
import { commitEditWithUndo, commitFollowUp, commitSave, currentUndoOffer } from './undo';

/** Asks which attempt at a repeated course counts, with the figures that each answer gives. */
async function askAboutRepeat(before: Doc, courseId: string): Promise<void> {
  const doc = currentDoc();
  const attempts = attemptsToAskAbout(before, doc, courseId);
  const [earlier, latest] = attempts.slice(-2);
  if (!earlier || !latest) return;
  const onlyCounts =
    ({ id }: Course): Edit =>
    (current) =>
      replaceAttempts(current, id, attempts.map(idOf));
  const figures = (version: Doc): string => {
    const totals = cumulativeTotals(version);
    return `GPA ${totals.gpaText}, ${counted(totals.earned, 'credit')} earned`;
  };
  const optionText = (name: string, attempt: Course): string =>
    `${name}: ${attemptText(doc, attempt)}\n${figures(onlyCounts(attempt)(doc))}${hasResult(attempt) ? '' : ', until it has a grade'}`;
  // An attempt can be replaced only once it has a result.
  const [canKeepLatest, canKeepEarlier] = [hasResult(earlier), hasResult(latest)];
  const all = attempts.length > 2 ? 'All' : 'Both';

  const offer = currentUndoOffer();
  const answer = await ask({
    title: 'Which attempt counts?',
    message: [
      canKeepLatest && optionText('Latest', latest),
      canKeepEarlier && optionText('Earlier', earlier),
      `${all}\n${figures(doc)}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
    confirm: canKeepLatest ? 'The latest' : undefined,
    other: canKeepEarlier ? 'The earlier' : undefined,
    cancel: `Count ${all.toLowerCase()}`,
  });
  if (answer === 'cancel') return;
  if (currentDoc() !== doc) return askAboutRepeat(before, courseId);
  commitFollowUp(onlyCounts(answer === 'confirm' ? latest : earlier), offer);
}

/** Commits an edit that saves a course. The question about a repeat is asked after this returns. */
export function commitCourseEdit(edit: Edit, courseId: string, message: string): boolean {
  const before = currentDoc();
  const isSaved = commitSave(edit, message);
  if (isSaved) void askAboutRepeat(before, courseId);
  return isSaved;
}

/** A student who has just said how the course stands to its other attempts isn't asked again. */
export function saveCourse(course: Course, retake: RetakeChoice | null): boolean {
  const edit: Edit = (doc) => putCourseWithRetake(doc, course, retake);
  const message = `${displayName(course.code)} saved`;
  return retake ? commitSave(edit, message) : commitCourseEdit(edit, course.id, message);
}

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
