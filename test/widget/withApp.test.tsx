// This comes first, to see the entry file register the widget's task.
import { wake, widgetTexts } from '../support/widget';
import { screen } from '@testing-library/react-native';
import { syncWidget } from '../../src/state/widgetSync';
import { launch, openSettings, read, setAppState, tap, tapId, type, wait } from '../support/app';
import { course, doc, meeting } from '../support/builders';
import { busyWeek, CLASSES } from '../support/busyWeek';
import { failAll, phone, store, stored } from '../support/phone';

const ONE_CLASS = doc({
  courses: [course({ id: 'c', code: 'CS 101', location: 'Hall 4' })],
  meetings: [meeting('c', 3, '10:00', '11:15', { id: 'm' })],
});
const LISTED = ['Wednesday, January 6', 'CS 101', '10:00–11:15', 'Hall 4'];

async function deleteCourse() {
  await tapId('today-row-m');
  await tap('Delete course');
  await tapId('dialog-confirm');
  await setAppState('background');
}

test('acceptance check 9: the widget lists the class, and none once its course is deleted', async () => {
  await launch(ONE_CLASS);
  await wake(undefined, 'WIDGET_ADDED');
  expect(widgetTexts()).toEqual(LISTED);
  await deleteCourse();
  expect(widgetTexts()).toEqual(['Wednesday, January 6', 'No classes today']);
});

test("an edit to a meeting alone redraws it, with the meeting's own location over the course's", async () => {
  // A course's only class would take the course's location along with it.
  await launch({
    ...ONE_CLASS,
    meetings: [...ONE_CLASS.meetings, meeting('c', 5, '14:00', '15:00')],
  });
  await wake();
  await tapId('today-row-m');
  await tap('Wednesday');
  await type('Location', 'Lab 2');
  await tapId('save');
  expect([widgetTexts().at(-1), stored().courses]).toEqual(['Lab 2', ONE_CLASS.courses]);
});

test('it shows only what was saved: not a failed change, nor the empty start after a failed read', async () => {
  await launch(ONE_CLASS);
  await wake();
  failAll('write');
  await deleteCourse();
  expect(widgetTexts()).toEqual(LISTED);
  failAll('read');
  await launch();
  await setAppState('background');
  expect(widgetTexts()).toEqual(LISTED);
});

test('it follows an import and an erase, and a later wake leaves nothing behind', async () => {
  await openSettings(doc());
  await wake();
  phone.fileToPick = JSON.stringify(ONE_CLASS);
  await tapId('import-backup');
  await tapId('dialog-confirm');
  expect(widgetTexts()).toEqual(LISTED);
  await tapId('erase-data');
  await tapId('dialog-confirm');
  expect(widgetTexts()).toContain('No classes today');
  await wake();
  expect(phone.disk.size).toBe(0);
});

test('the snapshot is rewritten on foreground, on background and at midnight', async () => {
  await launch(ONE_CLASS);
  const inMemory = {
    last: null,
    writeSnapshot: async (snapshot) => (inMemory.last = snapshot),
    writeWakeTimes: async () => undefined,
  };
  const stop = syncWidget(inMemory);
  for (const state of ['background', 'active']) {
    const generatedAt = Date.now();
    await setAppState(state);
    expect(inMemory.last).toMatchObject({
      date: '2027-01-06',
      generatedAt,
      items: [{ code: 'CS 101', start: '10:00', end: '11:15' }],
    });
  }
  await wait(16 * 3_600_000);
  expect(inMemory.last).toMatchObject({ date: '2027-01-07', items: [] });
  stop();
});

test('when the launcher cannot add the widget, Settings says how', async () => {
  await openSettings(doc());
  await tap('Add the widget');
  expect(screen.queryByTestId('dialog')).toBeNull();
  phone.canPin = false;
  await tap('Add the widget');
  expect(read('dialog')).toMatch('Touch and hold');
});

test('through a week, a clock change and the end of term, each wake agrees with the Today tab', async () => {
  // The clocks go forward on Sunday the 14th, and the semester ends on Tuesday the 16th.
  store(busyWeek([1, 2, 3, 4, 5, 7], { endDate: '2027-03-16' }));
  const start = Date.parse('2027-03-11T05:00:00Z');
  const wakes = [];
  for (let step = 0; step < 7 * 48; step++) {
    jest.setSystemTime(start + step * 30 * 60_000);
    const { light } = await wake();
    wakes.push({ time: Date.now(), label: light.props.accessibilityLabel });
  }
  expect(
    phone.storageCalls.filter(({ kind, key }) => kind === 'write' && key === 'gpa.v1'),
  ).toEqual([]);

  await launch();
  const seen = new Set();
  for (const { time, label } of wakes) {
    jest.setSystemTime(time);
    await setAppState('active');
    const rows = screen.queryAllByTestId(/^today-row/).map((row) => read(row.props.testID));
    const remaining = rows.filter((row) => !row.includes('Finished'));
    const lines = remaining.slice(0, 4).map((row) => {
      const [code, from, to, room] = CLASSES.find(([name]) => row.startsWith(name));
      return [row.includes('Now ·') && 'Now', code, `${from}–${to}`, room]
        .filter(Boolean)
        .join(', ');
    });
    const [date, ...said] = label.split('. ');
    expect(screen.getByText(date)).toBeOnTheScreen();
    if (rows.length === 0) expect(screen.getByText(said.slice(1).join('\n'))).toBeOnTheScreen();
    const more = remaining.length > 4 ? [`${remaining.length - 4} more`] : [];
    expect(said).toEqual(
      rows.length > 0 ? [...lines, ...more] : ['No classes today', expect.any(String)],
    );
    said.forEach((line) => seen.add(line));
  }
  expect([...seen]).toEqual(
    expect.arrayContaining([
      '2 more',
      'Next: BIO 101, tomorrow at 08:00',
      'Spring 2027 ended on Mar 16, 2027',
    ]),
  );
});
