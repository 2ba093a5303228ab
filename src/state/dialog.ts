import { create } from 'zustand';
import type { Answer, OpenQuestion, Question } from '../types/question';

/** Questions wait their turn; the first is on screen. */
export const useQuestions = create<{ waiting: readonly OpenQuestion[] }>(() => ({ waiting: [] }));

let asked = 0;

export function ask(question: Question): Promise<Answer> {
  // The same question is never queued twice.
  const isAlreadyWaiting = useQuestions
    .getState()
    .waiting.some(({ title, message }) => title === question.title && message === question.message);
  if (isAlreadyWaiting) return Promise.resolve('cancel');
  asked += 1;
  const id = asked;
  return new Promise((resolve) => {
    const answer = (given: Answer): void => {
      useQuestions.setState(({ waiting }) => ({
        waiting: waiting.filter((open) => open.id !== id),
      }));
      resolve(given);
    };
    useQuestions.setState(({ waiting }) => ({
      waiting: [...waiting, { ...question, id, answer }],
    }));
  });
}

export const agrees = async (question: Question): Promise<boolean> =>
  (await ask(question)) === 'confirm';

export const agreesToDelete = (what: string, message: string): Promise<boolean> =>
  agrees({ title: `Delete ${what}?`, message, confirm: 'Delete', destructive: true });

export async function tell(title: string, message: string): Promise<void> {
  await ask({ title, message, confirm: 'OK', cancel: null });
}
