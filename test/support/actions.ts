/** Drives the actions of src/state with no screens. */
import { useClock } from '../../src/state/clock';
import { useQuestions } from '../../src/state/dialog';
import { docStore } from '../../src/state/document';
import { readClock } from '../../src/utils/deviceClock';
import { store } from './phone';

// Every export here goes to the share sheet, where a platform asks.
useQuestions.subscribe(({ waiting }) =>
  waiting.find(({ confirm }) => confirm === 'Share')?.answer('confirm'),
);

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Starts from nothing but what is stored: a document, or any text. */
export async function openWith(content) {
  if (content) store(content);
  useQuestions.setState({ waiting: [] });
  useClock.setState(readClock());
  docStore.store.setState(docStore.store.getInitialState(), true);
  void docStore.open();
  await pass();
}

export const docState = () => docStore.store.getState();

export const questions = () => useQuestions.getState().waiting;

export const titles = () => questions().map(({ title }) => title);

/** Answers the question on screen, and gives it. */
export async function answer(choice) {
  await pass();
  const [question] = questions();
  question.answer(choice);
  await pass();
  return question;
}

/** Starts an action, answers its questions in turn, and gives its result. */
export async function answering(acting, ...choices) {
  let result = 'unfinished';
  void acting.then((value) => (result = value));
  for (const choice of choices) await answer(choice);
  await pass();
  return result;
}
