import * as v from 'valibot';
import { course, doc, meeting } from '../../../test/support/builders';
import { buildSnapshot, wakeTimes, widgetContentAt } from './snapshot';
import { snapshotSchema } from './snapshotSchema';

const FIVE = doc({
  courses: [course({ id: 'c', code: 'CS 101', location: 'Hall 1', grade: 'A-' })],
  meetings: ['08', '10', '12', '14', '16'].map((hour) =>
    meeting('c', 3, `${hour}:00`, `${hour}:50`),
  ),
});
const at = (hour, date = '2027-01-06') => ({ date, minutes: hour * 60, time: 7, use24Hour: true });

test('ended classes are dropped before four are taken', () => {
  expect(buildSnapshot(FIVE, at(7))).toMatchObject({ more: 1, generatedAt: 7 });
  const { items, more } = buildSnapshot(FIVE, at(9));
  expect([items.length, more]).toEqual([4, 0]);
  expect(items[3]).toEqual({
    code: 'CS 101',
    color: '#2f5fd0',
    start: '16:00',
    end: '16:50',
    location: 'Hall 1',
  });
});

test('a kept snapshot never claims that the day is over while it has classes it could not hold', () => {
  const morning = buildSnapshot(FIVE, at(7));
  expect(widgetContentAt(morning, at(14))).toMatchObject({
    rows: [{ start: '14:00', isOn: true }],
    more: 1,
  });
  expect(widgetContentAt(morning, at(15)).message).toBe('Open the app to refresh');
  expect(widgetContentAt(buildSnapshot(FIVE, at(9)), at(17)).message).toBe('No more classes today');
  expect(widgetContentAt(morning, at(7, '2027-01-07')).message).toBe('Open the app to refresh');
});

test('wake times are the starts and ends of the coming week, in order', () => {
  const times = wakeTimes(FIVE, at(7));
  expect([times.length, times[0], times.at(-1)]).toEqual([
    20,
    '2027-01-06 08:00',
    '2027-01-13 16:50',
  ]);
});

test('wake times stay in order when one class lies inside another', () => {
  const meetings = [meeting('c', 4, '09:00', '12:00'), meeting('c', 4, '10:00', '11:00')];
  expect(wakeTimes({ ...FIVE, meetings }, at(7))).toEqual(
    ['09:00', '10:00', '11:00', '12:00'].map((clock) => `2027-01-07 ${clock}`),
  );
});

test('with no current semester, the widget never wakes', () => {
  expect(wakeTimes({ ...FIVE, semesters: [] }, at(7))).toEqual([]);
});

test('only the class in progress is on', () => {
  const { rows } = widgetContentAt(buildSnapshot(FIVE, at(7)), at(12));
  expect(rows.map(({ start, isOn }) => [start, isOn])).toEqual([
    ['12:00', true],
    ['14:00', false],
  ]);
});

test.each([
  ['2027-01-01', 'Spring 2027 starts on Jan 4, 2027\nNext: CS 101, Wednesday at 08:00'],
  ['2027-01-05', 'Next: CS 101, tomorrow at 08:00'],
  ['2027-05-13', null],
])('on %s there are no classes, and the note is %j', (date, note) => {
  const now = at(7, date);
  expect(widgetContentAt(buildSnapshot(FIVE, now), now)).toEqual({
    message: 'No classes today',
    note,
  });
});

test('with no snapshot, the widget asks for a refresh', () => {
  expect(widgetContentAt(null, at(7)).message).toBe('Open the app to refresh');
});

test('a stored snapshot is read back whole, unless a time in it is malformed', () => {
  const snapshot = buildSnapshot(FIVE, at(7));
  const isRead = (start) =>
    v.is(snapshotSchema, { ...snapshot, items: [{ ...snapshot.items[0], start }] });
  expect(v.parse(snapshotSchema, JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
  expect(['08:00', '108:00', '08:000'].map(isRead)).toEqual([true, false, false]);
});
