import { changeSettings } from '../domain/document/edits';
import { changeScale } from '../domain/grades/scaleChange';
import type { EarlierCredits, Settings } from '../types/document';
import { confirmThenAct, deleteQuestion } from './dialog';
import { commitEdit, currentDoc } from './document';
import { commitEditWithUndo, commitSave } from './undo';

export const saveSettings = (changes: Partial<Settings>): boolean =>
  commitEdit((doc) => changeSettings(doc, changes));

export const finishOnboarding = (settings: Settings): boolean =>
  commitEdit((doc) => changeSettings(changeScale(doc, settings), settings));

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
