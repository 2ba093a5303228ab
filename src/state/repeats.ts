import type { Edit } from '../domain/document/edits';
import { changeRepeat, lastChosenRule, repeatOf } from '../domain/document/repeats';
import { RULE_NAMES } from '../domain/grades/standingText';
import { displayName } from '../domain/values/userText';
import type { RepeatRule } from '../types/document';
import { agrees } from './dialog';
import type { UndoOffer } from './docState';
import { currentDoc } from './document';
import { commitEditWithUndo, commitFollowUp } from './undo';

/**
 * Asks which attempt at a repeated course counts. Dismissing it is no answer. `raisedBy` is the Undo
 * of the change that raised the question, which then takes the answer back too.
 */
export async function askAboutRepeat(code: string, raisedBy?: UndoOffer | null): Promise<void> {
  const rule = repeatOf(currentDoc(), code)?.counts;
  const chosen = rule ?? lastChosenRule(currentDoc());

  function choose(counts: RepeatRule): void {
    if (repeatOf(currentDoc(), code)?.counts === counts) return;
    const edit: Edit = (doc) => changeRepeat(doc, code, { counts });
    if (raisedBy) commitFollowUp(edit, raisedBy);
    else
      commitEditWithUndo(
        edit,
        `Rule for ${displayName(code)}: ${RULE_NAMES[counts].toLowerCase()}`,
      );
  }

  const isConfirmed = await agrees({
    title: 'Which attempt counts?',
    view: { kind: 'repeat', code, chosen, onChoose: choose },
    confirm: rule ? undefined : 'OK',
    cancel: rule ? 'Cancel' : 'Not now',
  });
  if (isConfirmed) choose(chosen);
}
