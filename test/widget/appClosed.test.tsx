import { File, Paths } from 'expo-file-system';
import { PixelRatio } from 'react-native';
import { shiftDate } from '../../src/domain/timetable/dates';
import { heldDates } from '../../src/domain/timetable/held';
import { clockMinutes, clockText } from '../../src/domain/timetable/timeText';
import { course, doc, meeting } from '../support/builders';
import { busyWeek } from '../support/busyWeek';
import { FIRST_YEAR } from '../support/firstYear';
import { failAll, phone, store } from '../support/phone';
import { wake, widgetTexts } from '../support/widget';

// A wake must not start the app's stores.
jest.mock('zustand', () => {
  throw new Error('The stores were loaded');
});

const WEEK = busyWeek([3, 4]);
const DATE = 'Wednesday, January 6';
const setTime = (local) => jest.setSystemTime(new Date(local));
const codes = (id) =>
  widgetTexts(id).filter((text) => WEEK.courses.some(({ code }) => code === text));

test('it draws four classes, marks the one in progress, counts the rest, and opens Today', async () => {
  store(WEEK);
  const { light, dark } = await wake({ width: 330, height: 140 });
  expect(widgetTexts().slice(0, 6)).toEqual([
    DATE,
    '+2 more',
    '08:00',
    'BIO 101',
    'Science 214',
    'Now',
  ]);
  expect(codes()).toHaveLength(4);
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'gpacalculatorplanner://today' },
  });
  expect(dark.props.backgroundColor).not.toBe(light.props.backgroundColor);
  expect(JSON.stringify([light, phone.disk.get('gpa.widget')])).not.toContain('B+');
  expect(await new File(Paths.document, 'widget-wakes.txt').text()).toMatch(
    /^2027-01-06 08:00\n2027-01-06 08:50\n/,
  );
});

test('after the last class it says so, and names the next', async () => {
  store({ ...WEEK, meetings: WEEK.meetings.filter(({ courseId }) => courseId === 'BIO 101') });
  setTime('2027-01-06T08:50');
  await wake();
  expect(widgetTexts()).toEqual([
    DATE,
    'No more classes today',
    'Next: BIO 101, tomorrow at 08:00',
  ]);
});

test.each([
  [110, 110, 1, 1],
  [160, 180, 1, 3],
  [330, 110, 1, 3],
  [330, 110, 1.3, 2],
  [0, 0, 1, 4],
])(
  'at %d×%d with text at %d×, %d classes fit and the rest are counted',
  async (width, height, fontScale, rows) => {
    PixelRatio.getFontScale.mockReturnValue(fontScale);
    store(WEEK);
    await wake({ width, height });
    expect(codes()).toHaveLength(rows);
    expect(widgetTexts()).toContain(`+${6 - rows} more`);
  },
);

test('with empty storage it draws, and stores nothing', async () => {
  await wake();
  expect([widgetTexts(), phone.disk.size]).toEqual([
    [DATE, 'No classes today', 'Set a current semester'],
    0,
  ]);
});

test("with an unreadable document it uses today's snapshot, and no older one", async () => {
  store(WEEK);
  await wake();
  store('broken');
  setTime('2027-01-06T10:15');
  await wake();
  expect(codes()).toEqual(['MATH 221', 'HIST 140']);
  setTime('2027-01-07T07:00');
  await wake();
  expect([widgetTexts(), phone.disk.get('gpa.v1')]).toEqual([
    ['Thursday, January 7', 'Open the app to refresh'],
    'broken',
  ]);
});

test.each(['reject', 'hang'])('it still draws when reads or writes %s', async (how) => {
  store(WEEK);
  failAll('write', how);
  await wake();
  expect(codes()).toHaveLength(4);
  failAll('read', how);
  await wake();
  expect(widgetTexts()).toEqual([DATE, 'Open the app to refresh']);
});

test('it draws a fallback for a snapshot it cannot trust, or a clock it cannot read', async () => {
  store('broken').set('gpa.widget', '{"date":"2027-01-06","items":[{"color":"red"}]}');
  await wake();
  expect(widgetTexts()).toEqual([DATE, 'Open the app to refresh']);
  jest.spyOn(Date, 'now').mockReturnValueOnce(NaN);
  await wake();
  expect(widgetTexts()).toEqual(['Open the app to refresh']);
});

test('through a whole semester, it is right at every wake that it asks for and at each midnight', async () => {
  store(FIRST_YEAR);
  const spring = FIRST_YEAR.semesters[1];
  const held = FIRST_YEAR.meetings.flatMap((m) =>
    [...heldDates(m, spring)].map((date) => ({ ...m, date })),
  );
  const said = new Map();
  let now = '2027-01-02 00:00';
  while (now < '2027-05-17') {
    const [date, minutes] = [now.slice(0, 10), clockMinutes(now.slice(11))];
    setTime(now.replace(' ', 'T'));
    const { accessibilityLabel: label } = (await wake()).light.props;
    const left = held.filter((m) => m.date === date && m.endMinutes > minutes);
    expect([now, label.match(/\d\d:\d\d–/g)?.length ?? 0, label.includes('Now')]).toEqual([
      now,
      left.length,
      left.some((m) => m.startMinutes <= minutes),
    ]);
    said.set(now, label);
    const file = new File(Paths.document, 'widget-wakes.txt');
    const asked = file.exists ? (await file.text()).split('\n') : [];
    now = [...asked, `${shiftDate(date, 1)} 00:00`].sort().find((time) => time > now);
  }
  for (const m of held) expect(said.get(`${m.date} ${clockText(m.startMinutes)}`)).toMatch('Now');
  expect(said.get('2027-03-15 00:00')).toMatch(
    'No classes today. Spring break. Next: MATH 151, Mar 22 at 09:00',
  );
  expect(said.get('2027-05-15 08:00')).toMatch('Now, MATH 151, Final exam, 08:00–11:00, Gym');
});

test.each([
  [110, '09:00'],
  [330, '09:00–09:50'],
])(
  'at %d wide it leaves Android to cut the location in the middle, and adds the title to a bare code',
  async (width, time) => {
    const courses = [
      course({
        id: 'c',
        code: '15122',
        title: 'Imperative Computation',
        location: 'Russell Sage Laboratory 3705',
      }),
    ];
    store(doc({ courses, meetings: [meeting('c', 3, '09:00', '09:50')] }));
    const { light } = await wake({ width, height: 180 });
    const cutInMiddle = ({ props, children = [] }) =>
      props.truncate === 'MIDDLE' ? [props.text] : children.flatMap(cutInMiddle);
    expect(widgetTexts().slice(1)).toEqual([
      '15122 · Imperative Computation',
      time,
      courses[0].location,
    ]);
    expect(cutInMiddle(light)).toEqual([courses[0].location]);
  },
);

test('a removed widget is not drawn', async () => {
  expect(await wake(undefined, 'WIDGET_DELETED')).toBeUndefined();
});

const SMALL = { width: 110, height: 110 };
const TALL = { width: 160, height: 180 };

test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED', 'WIDGET_DELETED'])(
  "one widget's %s redraws the others, each at its own size",
  async (action) => {
    store(WEEK);
    await wake(undefined, action, [SMALL, TALL]);
    expect([codes(2).length, codes(3).length]).toEqual([1, 3]);
  },
);

test('the snapshot and the fallback reach every widget too', async () => {
  store(WEEK);
  await wake();
  store('broken');
  await wake(undefined, undefined, [TALL]);
  expect(codes(2)).toHaveLength(3);
  jest.spyOn(Date, 'now').mockReturnValueOnce(NaN);
  await wake(undefined, undefined, [TALL]);
  expect(widgetTexts(2)).toEqual(['Open the app to refresh']);
});

test('a widget that fails to draw shows the fallback, and the next still draws', async () => {
  store(WEEK);
  PixelRatio.getFontScale.mockImplementationOnce(() => {
    throw new Error('No font scale');
  });
  await wake(undefined, undefined, [TALL]);
  expect([widgetTexts(), codes(2).length]).toEqual([['Open the app to refresh'], 3]);
});

test('a wake lasts until it has drawn, even when its write fails first', async () => {
  store(WEEK);
  failAll('write');
  phone.widgetListDelay = 500;
  expect(await wake()).toBeDefined();
});
