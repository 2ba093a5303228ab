import type { ReactNode } from 'react';
import { DetailScreen } from '../../../components/ScreenKinds';
import { Button } from '../../../components/UI/Button';
import type { ImportPlan } from '../../../domain/importing/plan';
import { tell } from '../../../state/dialog';

export interface ReviewActions {
  onBackToText: () => void;
  /** The message goes beside Undo. `semesterId` is where any classes went. */
  onSave: (plan: ImportPlan, message: string, semesterId?: string) => void;
}

interface Props extends Pick<ReviewActions, 'onBackToText'> {
  subtitle: string;
  /** Why it can't be saved yet, or null. */
  saveProblem: () => string | null;
  onSave: () => void;
  children: ReactNode;
}

export function ReviewScreen({
  subtitle,
  saveProblem,
  onBackToText,
  onSave,
  children,
}: Props): ReactNode {
  function save(): void {
    const problem = saveProblem();
    if (problem) void tell("Can't save yet", problem);
    else onSave();
  }

  return (
    <DetailScreen
      title="Check and save"
      subtitle={subtitle}
      footer={
        <>
          <Button inRow look="plain" label="Edit the text" onPress={onBackToText} />
          <Button inRow label="Save" testID="save" onPress={save} />
        </>
      }
    >
      {children}
    </DetailScreen>
  );
}
