import { screen } from '@testing-library/react-native';
import { heldOn, timetableOf } from '../../src/domain/timetable/meetings';
import { rangeText } from '../../src/domain/timetable/timeText';
import { follow, launch, tap } from '../support/app';
import { course, doc, meeting, semester } from '../support/builders';
import { stored } from '../support/phone';

/** Moving and cancelling one date of a class. */

const WEEKLY = doc({
  courses: [
    course({ id: 'c', code: 'CS 1', location: 'Hall 4' }),
    course({ id: 'art', code: 'ART 1' }),
  ],
  meetings: [meeting('c', 3, '10:00', '11:15', { id: 'm' }), meeting('art', 5, '14:30', '15:30')],
});
const heldText = (date) =>
  heldOn(timetableOf(stored(), semester()), date).map(
    (held) => `${held.code} ${rangeText(held, true)}`,
  );
const MOVE = ['Move this one', ['Date', '2027-01-07'], ['Start', '14:00'], '#save'];

beforeEach(() => launch(WEEKLY));

test.each([[['#today-row-m']], [['#tab-schedule', '#meeting-block-m']]])(
  '%j opens that date, and one more tap cancels it',
  async (steps) => {
    await follow([...steps, { 'one-date': /Wednesday, January 6/ }, 'Cancel this one']);
    expect([heldText('2027-01-06'), heldText('2027-01-13')]).toEqual([[], ['CS 1 10:00–11:15']]);
    await tap('Restore this one');
    expect(stored()).toEqual(WEEKLY);
  },
);

test('a moved class keeps its length, can be moved again, and can be moved back', async () => {
  await follow([
    '#today-row-m',
    ...MOVE,
    { 'one-date': /Thursday, January 7.*Moved from Wed, Jan 6/ },
  ]);
  expect([heldText('2027-01-06'), heldText('2027-01-07')]).toEqual([[], ['CS 1 14:00–15:15']]);
  await follow(['Move this one', ['Date', '2027-01-08']]);
  expect(screen.getByText('Overlaps ART 1, 14:30–15:30')).toBeOnTheScreen();
  await follow(['#save', { 'one-date': /Friday, January 8.*Moved from Wed, Jan 6/ }]);
  expect(heldText('2027-01-07')).toEqual([]);
  await tap('Move it back');
  expect(stored()).toEqual(WEEKLY);
});

test.each([
  ['Undo', [...MOVE, '#undo']],
  ['restoring its old date', [...MOVE, 'Cancel or restore a date: Wednesday', 'Cancel Wed, Jan 6']],
  ['a save with nothing changed', ['Move this one', '#save']],
  [
    'an end before the start',
    ['Move this one', ['End', '09:00'], '#save', { 'field-error': /End must/ }],
  ],
])('nothing is moved after %s', async (_what, steps) => {
  await follow(['#today-row-m', ...steps]);
  expect(stored()).toEqual(WEEKLY);
});
