import { changeSettings, type Edit } from '../domain/document/edits';
import { changeScale, type Replacements } from '../domain/grades/scaleChange';
import { rulesOf, type ScaleChoice } from '../domain/scales/rules';
import type { EarlierCredits, Settings } from '../types/document';
import { confirmThenAct, deleteQuestion } from './dialog';
import { commitEdit, currentDoc } from './document';
import { commitEditWithUndo, commitSave } from './undo';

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

export const saveEarlierCredits = (earlier: EarlierCredits): boolean =>
  commitSave((doc) => changeSettings(doc, { earlier }), 'Earlier credits saved');

export const deleteEarlierCredits = (): Promise<boolean | null> =>
  confirmThenAct(() => ({
    question: deleteQuestion('earlier credits', 'They leave your GPA and your credits earned.'),
    facts: JSON.stringify(currentDoc().settings.earlier),
    act: () =>
      commitEditWithUndo(
        (doc) => changeSettings(doc, { earlier: undefined }),
        'Earlier credits deleted',
      ),
  }));
