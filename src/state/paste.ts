/** A reviewed paste. The pasted text itself is never stored. */
import { applyPlan, type ImportPlan } from '../domain/importing/plan';
import { commitEditWithUndo } from './undo';

export const savePlan = (plan: ImportPlan, message: string): boolean =>
  commitEditWithUndo((doc) => applyPlan(doc, plan), message);
