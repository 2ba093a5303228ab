import type { ReactNode } from 'react';
import { create } from 'zustand';

export type Answer = 'confirm' | 'other' | 'cancel';

export interface Question {
  title: string;
  message?: string;
  /** Content under the message. It can close the dialog itself. */
  body?: (close: () => void) => ReactNode;
  confirm?: string;
  /** A second way forward. */
  other?: string;
  /** Null leaves out the Cancel button. */
  cancel?: string | null;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  id: number;
  answer: (answer: Answer) => void;
}

/** Questions wait their turn; the first is on screen. */
export const useQuestions = create<{ waiting: readonly OpenQuestion[] }>(() => ({ waiting: [] }));

let asked = 0;

export function ask(question: Question): Promise<Answer> {
  return new Promise((resolve) => {
    const id = (asked += 1);
    const answer = (given: Answer): void => {
      useQuestions.setState(({ waiting }) => ({
        waiting: waiting.filter((open) => open.id !== id),
      }));
      resolve(given);
    };
    // A double tap asks once.
    useQuestions.setState(({ waiting }) =>
      waiting.some(({ title, message }) => title === question.title && message === question.message)
        ? { waiting }
        : { waiting: [...waiting, { ...question, id, answer }] },
    );
    if (useQuestions.getState().waiting.at(-1)?.id !== id) resolve('cancel');
  });
}

export const agrees = async (question: Question): Promise<boolean> =>
  (await ask(question)) === 'confirm';

export async function tell(title: string, message: string): Promise<void> {
  await ask({ title, message, confirm: 'OK', cancel: null });
}
