import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView, TextInput, View } from 'react-native';
import { follow, launch, wait } from '../support/app';
import { doc } from '../support/builders';

const { scrollTo } = ScrollView.prototype;
const body = () => screen.UNSAFE_getAllByType(ScrollView).at(-1);

async function send(handler, nativeEvent) {
  act(() => void body().props[handler]({ nativeEvent, timeStamp: Date.now() }));
  await wait(100);
}

const resize = (height) => send('onLayout', { layout: { x: 0, y: 0, width: 400, height } });

const scroll = (y) =>
  send('onScroll', {
    contentOffset: { x: 0, y },
    contentSize: { width: 400, height: 6000 },
    layoutMeasurement: { width: 400, height: 700 },
  });

async function openReview(semesterCount) {
  const terms = Array.from(
    { length: semesterCount },
    (_, n) => `Fall ${2010 + n}\nCS ${101 + n} 3 A`,
  );
  await launch(doc({ semesters: [] }));
  await follow(['#tab-grades', '#open-paste', ['Transcript', terms.join('\n')], '#paste-read']);
  await resize(700);
}

/** Like React Native, this measures a field only against a view that holds it. */
function focus(label, y) {
  const field = screen.getByLabelText(label);
  const holders = [];
  for (let node = field; node !== body(); node = node.parent)
    if (node.type === View) holders.push(node.instance);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (holder, answer) => holders.includes(holder) && answer(20, y, 360, 48),
  });
  scrollTo.mockClear();
}

describe.each([
  ['short', 2, 0],
  ['long', 12, 1],
])('in a %s review of a transcript', (_length, semesterCount, windowedLists) => {
  beforeEach(async () => {
    await openReview(semesterCount);
    expect(screen.UNSAFE_queryAllByType(FlatList)).toHaveLength(windowedLists);
    await follow(['CS 101, 3 credits, A']);
    await scroll(200);
  });

  test('a field that the keyboard would cover is scrolled above it, with room for its error', async () => {
    focus('Title', 800);
    await resize(400);
    expect(scrollTo.mock.calls).toEqual([[{ y: 800 + 48 + 40 - 400, animated: false }]]);
  });

  test('nothing moves for a field that stays in sight, or as the keyboard closes', async () => {
    focus('Code', 300);
    await resize(400);
    expect(scrollTo).not.toHaveBeenCalled();
    focus('Title', 1000);
    await resize(700);
    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('a tap reaches a button while the keyboard is open', () => {
    expect(body().props.keyboardShouldPersistTaps).toBe('handled');
  });
});

test('a long review draws a semester only when it is scrolled near', async () => {
  await openReview(12);
  fireEvent(body(), 'contentSizeChange', 400, 6000);
  for (const [index, name] of ['Fall 2010', 'Fall 2011'].entries()) {
    const layout = { x: 0, y: 500 * index, width: 400, height: 500 };
    fireEvent(screen.getByText(name), 'layout', { nativeEvent: { layout } });
  }
  await wait(500);
  expect(screen.queryByText('Fall 2014')).not.toBeOnTheScreen();
  await scroll(1000);
  await wait(500);
  expect(screen.getByText('Fall 2014')).toBeOnTheScreen();
});
