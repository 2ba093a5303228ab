/** Changes to the grade record, with the questions that go with them. */
import { putCourse, removeCourses, removeSemester, type Edit } from '../domain/edits';
import { byId, coursesIn, cumulative } from '../domain/history';
import { counted } from '../domain/numbers';
import { markOf, markText, outcomeOf, type Mark } from '../domain/outcome';
import { orphanedRetakes, repeatOf, setRetaken } from '../domain/retakes';
import { gpaText } from '../domain/tally';
import { displayName, displayText } from '../domain/userText';
import type { Course, Doc, Semester } from '../types/document';
import { agrees } from './dialog';
import { change, currentDoc } from './record';
import { offerUndo } from './undo';

const attemptsText = (doc: Doc, attempts: readonly Course[]): string =>
  attempts
    .map(
      (c) =>
        `the ${markText(markOf(c))} in ${displayName(c.code)} (${displayText(byId(doc.semesters, c.semesterId)?.name)})`,
    )
    .join(' and ');

function effectText(edit: Edit): string {
  const doc = currentDoc();
  return `Cumulative GPA would go from ${gpaText(cumulative(doc))} to ${gpaText(cumulative(edit(doc)))}.`;
}

async function askAboutRetakes(before: Doc, after: Doc, savedId?: string): Promise<void> {
  const orphans = orphanedRetakes(before, after);
  if (orphans.length > 0) {
    const restore: Edit = (doc) => setRetaken(doc, orphans, false);
    const agreed = await agrees({
      title: 'Count the earlier attempt again?',
      message: `No later grade replaces ${attemptsText(after, orphans)} any more. ${effectText(restore)}`,
      confirm: 'Count it again',
      cancel: 'Leave it out',
    });
    if (agreed) change(restore);
  }
  const repeat = savedId ? repeatOf(before, after, savedId) : null;
  if (repeat) {
    const replace: Edit = (doc) => setRetaken(doc, repeat.earlier, true);
    const agreed = await agrees({
      title: 'Is this a retake?',
      message: `Does ${attemptsText(after, [repeat.latest])} replace ${attemptsText(after, repeat.earlier)}? ${effectText(replace)}`,
      confirm: 'Replace',
      cancel: 'Count both',
    });
    if (agreed) change(replace);
  }
}

/** Null when the edit is refused; otherwise it is made, and the promise ends with its questions. */
function changeGrades(edit: Edit, savedId?: string): Promise<void> | null {
  const before = currentDoc();
  return change(edit) ? askAboutRetakes(before, currentDoc(), savedId) : null;
}

export const saveCourse = (course: Course): Promise<void> | null =>
  changeGrades((doc) => putCourse(doc, course), course.id);

/** Undo takes back the edit together with whatever its questions changed. */
async function changeGradesWithUndo(edit: Edit, message: string, savedId?: string): Promise<void> {
  const before = currentDoc();
  const questions = changeGrades(edit, savedId);
  if (!questions) return;
  await questions;
  offerUndo({ message, before });
}

export async function setMark(courseId: string, mark: Mark): Promise<void> {
  const course = byId(currentDoc().courses, courseId);
  if (!course || markOf(course) === mark) return;
  const outcome = outcomeOf(mark, course.passFail, course.exclusion === 'retaken');
  await changeGradesWithUndo(
    (doc) => putCourse(doc, { ...course, ...outcome }),
    `${displayName(course.code)} set to ${markText(mark)}`,
    courseId,
  );
}

async function deleteIfAgreed(name: string, message: string, edit: Edit): Promise<void> {
  const title = `Delete ${displayName(name)}?`;
  if (await agrees({ title, message, confirm: 'Delete', destructive: true })) {
    await changeGradesWithUndo(edit, `${displayName(name)} deleted`);
  }
}

export const deleteCourse = ({ id, code }: Pick<Course, 'id' | 'code'>): Promise<void> =>
  deleteIfAgreed(code, 'Its grade and its class times go with it.', (doc) =>
    removeCourses(doc, [id]),
  );

export function deleteSemester({ id, name }: Semester): Promise<void> {
  const count = coursesIn(currentDoc().courses, id).length;
  const message =
    count === 0
      ? 'It has no courses.'
      : `This also deletes its ${counted(count, 'course')}, with all grades and class times.`;
  return deleteIfAgreed(name, message, (doc) => removeSemester(doc, id));
}
