import { course, doc, meeting } from '../../../test/support/builders';
import { buildSnapshot, wakeTimes, widgetContentAt } from './snapshot';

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
