import type { Edit } from '../domain/document/edits';
import { gradeMark } from '../domain/document/marks';
import {
  changeScale,
  scaleChangeObstacle,
  withPickedGrade,
  type PickedGrade,
  type Replacements,
} from '../domain/grades/scaleChange';
import { scaleChangeText } from '../domain/grades/scaleChangeText';
import { rulesOf, type ScaleChoice } from '../domain/scales/rules';
import { commitCourseEdit, markSetText } from './courses';
import { confirmThenAct, tell, type Question } from './dialog';
import { commitEdit, currentDoc } from './document';
import { commitEditWithUndo } from './undo';

/** Previews a change of scale if it alters anything, and makes it once agreed. */
export function previewAndSaveScale(
  choice: ScaleChoice,
  picked?: PickedGrade,
): Promise<boolean | null> {
  const { name } = rulesOf(choice);
  let replacements: Replacements = new Map();
  const edit: Edit = (doc) => withPickedGrade(changeScale(doc, choice, replacements), picked);

  return confirmThenAct(() => {
    const doc = currentDoc();
    // This runs again after the answer, whose letters can raise an obstacle that the presets didn't.
    const obstacle = scaleChangeObstacle(doc, choice, replacements);
    if (obstacle) {
      void tell(`Can't switch to the ${name}`, obstacle);
      return null;
    }
    const isEdit = doc.settings.scale === choice.scale;
    const facts = scaleChangeText(doc, choice).join();
    const question: Question = {
      title: isEdit ? 'Change your grading rules?' : `Switch to the ${name}?`,
      view: {
        kind: 'scaleChange',
        doc,
        choice,
        picked,
        replacements,
        onReplace: (chosen) => (replacements = chosen),
      },
      confirm: isEdit ? 'Change' : 'Switch',
    };
    const message = isEdit ? 'Grading rules changed' : `Switched to the ${name}`;
    return {
      question: facts ? question : null,
      facts,
      act() {
        if (picked)
          return commitCourseEdit(
            edit,
            picked.courseId,
            markSetText(doc, picked.courseId, gradeMark(picked.letter)),
          );
        return doc.settings.onboarded ? commitEditWithUndo(edit, message) : commitEdit(edit);
      },
    };
  });
}
