import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { launch, openSemester, read, tap, tapId, title, type, wait } from '../support/app';
import { degrees, doc } from '../support/builders';

const onAndroid = Platform.OS === 'android' ? test : () => undefined;

async function emit(event, detail) {
  act(() => DeviceEventEmitter.emit(event, detail));
  await wait();
}

test('the keyboard lifts the screen by as much as it covers, and takes the place of the tab bar', async () => {
  await launch(doc());
  const lifted = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  await act(async () =>
    fireEvent(lifted(), 'layout', {
      persist() {},
      nativeEvent: { layout: { y: 24, height: 750 } },
    }),
  );
  for (const event of ['keyboardWillShow', 'keyboardDidShow'])
    await emit(event, { endCoordinates: { screenY: 500 } });
  expect(StyleSheet.flatten(lifted().props.style).paddingBottom).toBe(274);
  expect(screen.queryByTestId('tab-today')).toBeNull();
});

onAndroid(
  "Android's back button asks about a changed form, then closes only the question",
  async () => {
    await openSemester(doc());
    await tap('Add course');
    await type('Code', 'CS 1');
    await emit('hardwareBackPress');
    expect(read('dialog')).toMatch('Discard your changes?');
    await emit('hardwareBackPress');
    expect([screen.queryByTestId('dialog'), title()]).toEqual([null, 'New course']);
  },
);

test("without Skia's native module, the chart's figures are shown as text", async () => {
  console.error.mockImplementation(() => undefined);
  await launch(degrees(1));
  await tapId('tab-progress');
  fireEvent(screen.getByTestId('trend-chart'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  await wait();
  expect(read('trend-text').split('\n')).toHaveLength(7);
  // React logs the error that the chart's boundary caught.
  console.error.mockRestore();
  jest.spyOn(console, 'error');
});

test('a number is selected as it gains the focus, and never again while it is typed', async () => {
  await openSemester(doc());
  await tap('Add course');
  const credits = () => screen.getByLabelText('Credits');
  const selects = [credits().props.selectTextOnFocus];
  for (const event of ['focus', 'blur']) {
    fireEvent(credits(), event);
    selects.push(credits().props.selectTextOnFocus);
  }
  expect(selects).toEqual([true, false, true]);
});

test("the keyboard scrolls the planner's answer into view only while Progress is on show", async () => {
  await launch(degrees(1));
  const { measureLayout } = View.prototype;
  const reveals = [];
  for (const tab of ['tab-grades', 'tab-progress']) {
    await tapId(tab);
    measureLayout.mockClear();
    await emit('keyboardDidShow', { endCoordinates: { screenY: 500 } });
    reveals.push(measureLayout.mock.calls.length > 0);
    await emit('keyboardDidHide', {});
  }
  expect(reveals).toEqual([false, true]);
});
