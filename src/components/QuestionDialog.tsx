import type { ReactNode } from 'react';
import { useDoc } from '../hooks/useDoc';
import type { OpenQuestion, RepeatView } from '../state/dialog';
import { RepeatRuleCards } from './RepeatRuleCards';
import { ScaleChangePreview } from './ScaleChangePreview';
import { Dialog } from './UI/Dialog';

/** Follows the document, so that its figures are those that an answer gives. */
function RepeatChoice({
  code,
  chosen,
  onChoose,
  close,
}: RepeatView & { close: () => void }): ReactNode {
  return (
    <RepeatRuleCards
      doc={useDoc()}
      code={code}
      chosen={chosen}
      onChoose={(rule) => {
        close();
        onChoose(rule);
      }}
    />
  );
}

export function QuestionDialog({
  question: { view, ...question },
}: {
  question: OpenQuestion;
}): ReactNode {
  function body(close: () => void): ReactNode {
    if (view?.kind === 'scaleChange') return <ScaleChangePreview {...view} />;
    if (view?.kind === 'repeat') return <RepeatChoice {...view} close={close} />;
    return question.body?.(close);
  }
  return <Dialog {...question} body={body} />;
}
