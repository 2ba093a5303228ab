/** Changes to courses, with the questions that go with them. */
import { putCourse, removeCourses, type Edit } from '../domain/document/edits';
import { byId } from '../domain/document/lookups';
import { displayName, displayText } from '../domain/document/userText';
import { markOf, markText, outcomeOf, type Mark } from '../domain/grades/outcome';
import { orphanedRetakes, repeatOf, setRetaken } from '../domain/grades/retakes';
import { cumulativeTotals, gpaText } from '../domain/grades/totals';
import type { Course, Doc } from '../types/document';
import { agrees, agreesToDelete } from './dialog';
import { commitEdit, currentDoc } from './document';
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
  return `Cumulative GPA would go from ${gpaText(cumulativeTotals(doc))} to ${gpaText(cumulativeTotals(edit(doc)))}.`;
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
    if (agreed) commitEdit(restore);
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
    if (agreed) commitEdit(replace);
  }
}

/** The questions that follow a save are asked after this returns. */
export function saveCourse(course: Course): boolean {
  const before = currentDoc();
  const isSaved = commitEdit((doc) => putCourse(doc, course));
  if (isSaved) void askAboutRetakes(before, currentDoc(), course.id);
  return isSaved;
}

/** Undo takes back the edit together with whatever its questions changed. */
export async function editGradesWithUndo(
  edit: Edit,
  message: string,
  savedId?: string,
): Promise<void> {
  const before = currentDoc();
  if (!commitEdit(edit)) return;
  await askAboutRetakes(before, currentDoc(), savedId);
  offerUndo({ message, before });
}

export async function setMark(courseId: string, mark: Mark): Promise<void> {
  const course = byId(currentDoc().courses, courseId);
  if (!course || markOf(course) === mark) return;
  const outcome = outcomeOf(mark, course.passFail, course.exclusion === 'retaken');
  await editGradesWithUndo(
    (doc) => putCourse(doc, { ...course, ...outcome }),
    `${displayName(course.code)} set to ${markText(mark)}`,
    courseId,
  );
}

export async function deleteCourse({ id, code }: Course): Promise<void> {
  if (await agreesToDelete(displayName(code), 'Its grade and its classes go with it.')) {
    await editGradesWithUndo((doc) => removeCourses(doc, [id]), `${displayName(code)} deleted`);
  }
}
