import { changeSettings, type Edit } from '../domain/document/edits';
import { changeScale, type Replacements } from '../domain/grades/scaleChange';
import { rulesOf, type ScaleChoice } from '../domain/scales/rules';
import type { Settings } from '../types/document';
import { agreesToDelete } from './dialog';
import { commitEdit, currentDoc } from './document';
import { commitEditWithUndo } from './undo';

export const saveSettings = (changes: Partial<Settings>): boolean =>
  commitEdit((doc) => changeSettings(doc, changes));

export const finishOnboarding = (settings: Settings): boolean =>
  commitEdit((doc) => changeSettings(changeScale(doc, settings), settings));

export function saveScale(choice: ScaleChoice, replacements?: Replacements): boolean {
  const edit: Edit = (doc) => changeScale(doc, choice, replacements);
  const { onboarded, scale } = currentDoc().settings;
  const message =
    scale === choice.scale ? 'Grading rules changed' : `Switched to the ${rulesOf(choice).name}`;
  return onboarded ? commitEditWithUndo(edit, message) : commitEdit(edit);
}

export async function deleteEarlierCredits(): Promise<boolean> {
  return (
    (await agreesToDelete('earlier credits', 'They leave your GPA and your credits earned.')) &&
    commitEditWithUndo(
      (doc) => changeSettings(doc, { earlier: undefined }),
      'Earlier credits deleted',
    )
  );
}
