import { create } from 'zustand';
import type { PickedGrade, Replacements } from '../domain/grades/scaleChange';
import type { ScaleChoice } from '../domain/scales/rules';
import type { Doc, RepeatRule } from '../types/document';
import type { Answer, DialogContent } from '../types/question';

export interface ScaleChangeView {
  kind: 'scaleChange';
  doc: Doc;
  choice: ScaleChoice;
  picked?: PickedGrade;
  replacements: Replacements;
  onReplace: (replacements: Replacements) => void;
}

export interface RepeatView {
  kind: 'repeat';
  code: string;
  chosen: RepeatRule;
  onChoose: (rule: RepeatRule) => void;
}

export interface Question extends DialogContent {
  /** What an action shows in place of a `body`, since it knows no components. */
  view?: ScaleChangeView | RepeatView;
}

export interface OpenQuestion extends Question {
  id: number;
  answer: (answer: Answer) => void;
}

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

export interface Proposal<Value> {
  /** Null when the action needs no question. */
  question: Question | null;
  /** Whatever else the answer rests on, besides the question's title and message. */
  facts?: string;
  act: () => Value;
}

/**
 * Asks, and acts on things as they are once it is answered. If the question would by then read
 * differently, it is asked again. Gives null when cancelled, or when nothing is left to propose.
 */
export async function confirmThenAct<Value>(
  proposalNow: () => Proposal<Value> | null,
): Promise<Value | null> {
  let agreedTo: string | undefined;
  for (;;) {
    const proposal = proposalNow();
    if (!proposal) return null;
    const { question, facts, act } = proposal;
    const wording = JSON.stringify([question?.title, question?.message, facts]);
    if (!question || wording === agreedTo) return act();
    if (!(await agrees(question))) return null;
    agreedTo = wording;
  }
}

export const deleteQuestion = (what: string, message: string): Question => ({
  title: `Delete ${what}?`,
  message,
  confirm: 'Delete',
  destructive: true,
});

export async function tell(title: string, message: string): Promise<void> {
  await ask({ title, message, confirm: 'OK', cancel: null });
}
