/** Drives the whole app through its screens, as a student would. */
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { AccessibilityInfo, Platform } from 'react-native';
import { App } from '../../App';
import { useQuestions } from '../../src/state/dialog';
import { docStore } from '../../src/state/document';
import { phone, store, stored } from './phone';

export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** A cold start, on whatever storage holds or on the document given. */
export async function launch(doc) {
  if (doc) store(doc);
  if (screen.isDetached !== true) screen.unmount();
  docStore.store.setState(docStore.store.getInitialState());
  useQuestions.setState({ waiting: [] });
  render(<App />);
  await wait();
  await wait();
}

async function press(element) {
  await act(async () => void fireEvent.press(element));
  await wait();
}

export const tapId = (id) => press(screen.getByTestId(id));
export const tap = (label) => press(screen.queryByLabelText(label) ?? screen.getByText(label));

/** Android asks whether to save or share; an iPhone goes straight to the share sheet. */
export async function chooseShare() {
  if (Platform.OS === 'android') await tap('Share');
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

export const read = (id, parentId) =>
  textOf((parentId ? within(screen.getByTestId(parentId)) : screen).getByTestId(id));
export const errors = () => screen.queryAllByTestId('field-error').map(textOf);
export const title = () => textOf(screen.getAllByRole('heading')[0]);

/** The title of the screen on show, or under the open question. */
export const screenTitle = () =>
  screen
    .getAllByRole('heading', { includeHiddenElements: true })
    .filter(({ props }) => props['aria-level'] === 1)
    .map(textOf)
    .at(-1);

/** What the screen reader has been asked to say. */
export const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

/** Picks "YYYY-MM-DD" or "HH:mm" through the platform's own picker. */
export async function pick(label, value) {
  const timestamp = Date.parse(
    value.includes(':') ? `2001-01-01T${value}:00Z` : `${value}T12:00:00Z`,
  );
  phone.pickedTimestamp = timestamp;
  if (Platform.OS === 'android') return tap(label);
  fireEvent(screen.getByLabelText(label), 'change', { nativeEvent: { timestamp } });
  await wait();
}

/** Takes the steps of one of the students in students.ts. */
export async function follow(steps) {
  for (const step of steps) {
    if (typeof step === 'string') {
      await (step.startsWith('#') ? tapId(step.slice(1)) : tap(step));
    } else if (Array.isArray(step)) {
      await (/^(\d{4}-\d\d-|\d\d:)\d\d$/.test(step[1]) ? pick(...step) : type(...step));
    } else {
      for (const [id, text] of Object.entries(step)) {
        const matchers = [text]
          .flat()
          .map((item) => (item instanceof RegExp ? expect.stringMatching(item) : item));
        expect(screen.queryAllByTestId(id).map(textOf)).toEqual(matchers);
      }
    }
  }
}

export async function addCourse(code, credits, ...choices) {
  await tap('Add course');
  await type('Code', code);
  await type('Credits', credits);
  for (const choice of choices) await tap(choice);
  await tapId('save');
}

export async function openSemester(doc, id = 's1') {
  await launch(doc);
  await tapId('tab-grades');
  await tapId(`semester-card-${id}`);
}

export async function openSettings(doc) {
  await launch(doc);
  await tapId('open-settings');
}

export async function setAppState(state) {
  act(() => phone.appStateListeners.forEach((listener) => listener(state)));
  await wait();
}

export async function openLink(url) {
  act(() => phone.linkListeners.forEach((listener) => listener({ url })));
  await wait();
}

const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? filesIn(entry) : [entry.name]));

export const filesOnPhone = () => [Paths.cache, Paths.document].flatMap(filesIn);

/** What a browser does when another of its tabs saves an edit. */
export async function changeInAnotherTab(edit) {
  store(edit(stored()));
  await act(() => docStore.reload());
  await wait();
}
