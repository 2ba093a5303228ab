import { File, Paths } from 'expo-file-system';
import { store, stored } from '../support/phone';
import { SCHOOL_YEAR } from '../support/schoolYear';
import { wake, widgetTexts } from '../support/widget';

/** Every class of the year, listed by date so that none of the app's rules has a say. */
const HELD = [
  [
    'CS 101',
    '10:00',
    '11:15',
    'Hall 4',
    {
      '2026-08': [26],
      '2026-09': [2, 9, 16, 23, 30],
      '2026-10': [7, 21, 28],
      '2026-11': [4, 11, 18],
      '2026-12': [2],
    },
  ],
  [
    'MUS 110',
    '09:00',
    '10:00',
    '',
    {
      '2026-08': [30],
      '2026-09': [6, 13, 20, 27],
      '2026-10': [4, 11, 18, 25],
      '2026-11': [1, 8, 15, 22],
      '2026-12': [6],
    },
  ],
  ['CS 101, Midterm', '10:00', '11:00', 'Hall 4', { '2026-10': [14] }],
  ['MUS 110, Recital', '14:00', '15:00', '', { '2026-12': [11] }],
  ['CS 101, Final exam', '09:00', '12:00', 'Gym', { '2026-12': [16] }],
  [
    'BIO 201',
    '08:00',
    '08:50',
    '',
    {
      '2027-01': [11, 18, 25],
      '2027-02': [1, 8, 15, 22],
      '2027-03': [1, 8, 22, 29],
      '2027-04': [5, 12, 19, 26],
    },
  ],
  ['BIO 201, Lab', '13:00', '16:00', '', { '2027-02': [7], '2027-03': [14] }],
  ['BIO 201, Final exam', '08:00', '11:00', '', { '2027-05': [6] }],
]
  .flatMap(([name, start, end, room, months]) =>
    Object.entries(months).flatMap(([month, days]) =>
      days.map((day) => ({
        name,
        start,
        end,
        room,
        date: `${month}-${String(day).padStart(2, '0')}`,
      })),
    ),
  )
  .sort((a, b) => a.date.localeCompare(b.date));

const REASONS = [
  ['2026-08-01', '2026-08-23', 'Fall 2026 starts on Aug 24, 2026'],
  ['2026-11-25', '2026-11-29', 'Thanksgiving'],
  ['2026-12-09', '2027-01-10', 'Fall 2026 ended on Dec 8, 2026'],
  ['2027-01-12', '2027-01-12', 'Cancelled: MUS 110 Resit'],
  ['2027-03-15', '2027-03-19', 'Spring break'],
  ['2027-05-01', '2027-07-31', 'Spring 2027 ended on Apr 30, 2027'],
];

const DAY = 86_400_000;
const worded = (date, parts) =>
  new Date(date).toLocaleDateString('en-US', { ...parts, timeZone: 'UTC' });

function nextText(date) {
  const next = HELD.find((held) => held.date > date);
  if (!next) return null;
  const days = (Date.parse(next.date) - Date.parse(date)) / DAY;
  const day = worded(
    next.date,
    days < 7 ? { weekday: 'long' } : { month: 'short', day: 'numeric' },
  );
  return `Next: ${next.name.replace(',', '')}, ${days === 1 ? 'tomorrow' : day} at ${next.start}`;
}

function expectedAt(date, time) {
  const held = HELD.find((each) => each.date === date);
  const reason = REASONS.find(([first, last]) => first <= date && date <= last)?.[2];
  if (!held) return ['No classes today', reason, nextText(date)];
  const { name, start, end, room } = held;
  if (time >= end) return ['No more classes today', nextText(date)];
  return [[time >= start && 'Now', name, `${start}–${end}`, room].filter(Boolean).join(', ')];
}

function setNewYorkTime(now) {
  const isWinter = now >= '2026-11-01 02:00' && now < '2027-03-14 02:00';
  jest.setSystemTime(new Date(`${now.replace(' ', 'T')}${isWinter ? '-05:00' : '-04:00'}`));
}

test('through a year with the app closed, it is right at every wake that it asks for and at each midnight', async () => {
  store(SCHOOL_YEAR);
  const woken = [];
  for (let now = '2026-08-01 00:00'; now < '2027-08-01';) {
    const [date, time] = now.split(' ');
    setNewYorkTime(now);
    const heading = worded(date, { weekday: 'long', month: 'long', day: 'numeric' });
    expect([now, (await wake()).light.props.accessibilityLabel]).toEqual([
      now,
      [heading, ...expectedAt(date, time)].filter(Boolean).join('. '),
    ]);
    if (time !== '00:00') woken.push(now);
    const file = new File(Paths.document, 'widget-wakes.txt');
    const asked = file.exists ? (await file.text()).split('\n') : [];
    const midnight = `${new Date(Date.parse(date) + DAY).toISOString().slice(0, 10)} 00:00`;
    now = [...asked, midnight].sort().find((later) => later > now);
  }
  expect(woken).toEqual(
    HELD.flatMap(({ date, start, end }) => [`${date} ${start}`, `${date} ${end}`]),
  );
  expect(stored()).toEqual(SCHOOL_YEAR);
});

test("in the break, it already asks to be woken for next term's first class", async () => {
  store(SCHOOL_YEAR);
  setNewYorkTime('2027-01-08 12:00');
  await wake();
  expect(await new File(Paths.document, 'widget-wakes.txt').text()).toMatch(
    /^2027-01-11 08:00\n2027-01-11 08:50/,
  );
});

test.each([
  [110, 110, ['CS 101', 'Final exam', '09:00', 'Gym']],
  [330, 70, ['09:00', 'CS 101 · Final exam', 'Gym']],
  [330, 200, ['CS 101 · Final exam', '09:00–12:00', 'Gym']],
])('at %d×%d it names an exam', async (width, height, texts) => {
  store(SCHOOL_YEAR);
  setNewYorkTime('2026-12-16 07:00');
  await wake({ width, height });
  expect(widgetTexts().slice(1)).toEqual(texts);
});
