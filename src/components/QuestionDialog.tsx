import type { ReactNode } from 'react';
import type { OpenQuestion } from '../state/dialog';
import { ScaleChangePreview } from './ScaleChangePreview';
import { Dialog } from './UI/Dialog';

export function QuestionDialog({
  question: { view, ...question },
}: {
  question: OpenQuestion;
}): ReactNode {
  return (
    <Dialog {...question} body={view ? () => <ScaleChangePreview {...view} /> : question.body} />
  );
}
