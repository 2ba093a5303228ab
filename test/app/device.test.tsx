import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import {
  announced,
  launch,
  openSemester,
  read,
  tap,
  tapId,
  title,
  type,
  wait,
} from '../support/app';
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
  expect(screen.getAllByTestId('trend-row')).toHaveLength(7);
  expect(screen.queryByTestId('trend-chart')).toBeNull();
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

test('a tap that opens or closes something is shielded for 400 ms, and no other tap is', async () => {
  const shield = () => screen.queryByTestId('double-tap-shield', { includeHiddenElements: true });
  async function touch(element) {
    await act(
      async () => void fireEvent.press(element, { nativeEvent: { pageX: 200, pageY: 500 } }),
    );
    await wait(350);
    const box = shield()?.props.style;
    await wait(100);
    expect(shield()).toBeNull();
    return box;
  }
  const around = { position: 'absolute', left: 160, top: 460, width: 80, height: 80 };
  await openSemester(doc());
  expect(await touch(screen.getByLabelText('Delete semester'))).toEqual(around);
  expect(await touch(screen.getByTestId('dialog-cancel'))).toEqual(around);
  expect(await touch(screen.getByLabelText('Back'))).toEqual(around);
  expect(await touch(screen.getByTestId('tab-today'))).toEqual(around);
  await tapId('tab-grades');
  expect(await touch(screen.getByTestId('add-semester'))).toEqual(around);
  expect(await touch(screen.getByLabelText('Next term'))).toBeUndefined();
  expect(await touch(screen.getByLabelText('Current semester'))).toBeUndefined();
});

test('the view that a dialog hides from screen readers is never flattened', async () => {
  await openSemester(doc());
  await tap('Delete semester');
  const hidden = screen.UNSAFE_getAllByProps({ role: 'main' })[0];
  expect(hidden.props).toMatchObject({
    importantForAccessibility: 'no-hide-descendants',
    collapsable: false,
  });
});

test("the stepped term and the planner's answer are spoken", async () => {
  await launch(doc({ semesters: [] }));
  await tapId('tab-progress');
  await type('Target GPA', '3');
  await tapId('tab-grades');
  await tapId('add-semester');
  await tap('Previous term');
  expect(announced()).toEqual([
    'Average 3.00. Straight B grades in the next 120 credits would do it.',
    'Winter 2027',
  ]);
});
