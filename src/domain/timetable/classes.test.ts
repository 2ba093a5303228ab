import { course, doc, meeting, semester } from '../../../test/support/builders';
import { withLocationFollowed } from '../document/edits';
import { idOf } from '../values/lists';
import {
  cancellableDates,
  cancelledDates,
  classDaysText,
  classesOf,
  classWithMeeting,
  repeatText,
  replaceMeetings,
  setDateCancelled,
} from './classes';
import { shiftDate } from './dates';

const on = (id, weekday, fields = {}) => meeting('c', weekday, '10:00', '11:00', { id, ...fields });
const once = (id, weekday, date) => on(id, weekday, { from: date, until: date });
const withMeetings = (meetings, settings = {}) =>
  doc({ settings, courses: [course({ id: 'c' })], meetings });
const idsOf = (source) => classesOf(source, 'c').map((meetings) => meetings.map(idOf).join(' '));

test.each([
  ['mon', ['early', 'mon wed', 'late', 'sun', 'quiz', 'exam']],
  ['sun', ['sun', 'early', 'mon wed', 'late', 'quiz', 'exam']],
])(
  'in weeks from %s, classes come by day and time, and then one-offs by date',
  (weekStart, order) => {
    const meetings = [
      once('exam', 1, '2027-05-10'),
      once('quiz', 5, '2027-02-05'),
      meeting('c', 7, '07:00', '08:00', { id: 'sun' }),
      on('wed', 3),
      meeting('c', 1, '15:00', '16:00', { id: 'late' }),
      on('mon', 1),
      meeting('c', 1, '08:00', '09:00', { id: 'early', from: '2027-03-01' }),
      on('other', 2, { courseId: 'd' }),
    ];
    expect(idsOf(withMeetings(meetings, { weekStart }))).toEqual(order);
  },
);

test('a meeting leads to its own class among several', () => {
  const source = withMeetings([
    on('a', 1),
    on('b', 2, { label: 'Lab' }),
    on('c', 4, { label: 'Lab' }),
  ]);
  expect(classWithMeeting(source, 'c').map(idOf)).toEqual(['b', 'c']);
});

test.each([
  ['Tuesday', [on('a', 2)]],
  ['Tuesday', [on('a', 2, { from: '2027-02-02' })]],
  ['Mon, Wed, Fri', [on('a', 1), on('b', 3), on('c', 5)]],
  ['Sat, May 15', [once('a', 6, '2027-05-15')]],
])('the days of a class read "%s"', (text, meetings) => {
  expect(classDaysText(meetings)).toBe(text);
});

test.each([
  [{}, 'Weekly'],
  [{ until: '2027-03-05' }, 'Weekly until Mar 5'],
  [{ from: '2027-01-12', everyWeeks: 2 }, 'Every two weeks from Jan 12'],
  [{ from: '2027-01-12', until: '2027-02-30' }, 'Weekly from Jan 12 until …'],
  [{ from: '2027-05-15', until: '2027-05-15' }, 'Once'],
])('%j reads "%s"', (dates, text) => expect(repeatText(dates)).toBe(text));

test('a cancelled date is listed only if the class would be held on it', () => {
  const daysOff = [{ name: '', startDate: '2027-01-18', endDate: '2027-01-18' }];
  const skipped = ['2027-01-11', '2027-01-18', '2027-05-17'];
  expect(cancelledDates([on('a', 1, { skipped })], semester({ daysOff }))).toEqual(['2027-01-11']);
});

test('the dates on offer are those to come and those cancelled, each once and in order', () => {
  const courseClass = [on('a', 1, { skipped: ['2027-01-11', '2027-05-10'] }), on('b', 3)];
  expect(cancellableDates(courseClass, semester(), '2027-05-05')).toEqual([
    '2027-01-11',
    '2027-05-05',
    '2027-05-10',
    '2027-05-12',
  ]);
});

test('at most 60 dates to come are on offer, cancelled or not', () => {
  const long = semester({ endDate: '2029-12-31' });
  const dates = cancellableDates([on('a', 1, { skipped: ['2027-01-11'] })], long, '2027-01-04');
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([60, '2027-01-04', '2028-02-21']);
});

test("cancelling and restoring a date leaves the meeting's other dates, in order", () => {
  const source = withMeetings([on('a', 1, { skipped: ['2027-02-08'] }), on('b', 3)]);
  const skipped = ({ meetings }) => meetings.map((m) => m.skipped);
  const cancelled = setDateCancelled(source, 'b', '2027-01-11', true);
  expect(skipped(cancelled)).toEqual([['2027-01-11', '2027-02-08'], undefined]);
  expect(skipped(setDateCancelled(cancelled, 'a', '2027-02-08', false))).toEqual([
    ['2027-01-11'],
    undefined,
  ]);
  expect(setDateCancelled(source, 'gone', '2027-01-11', true)).toEqual(source);
});

test('new meetings replace the old ones of their class only', () => {
  const [a, b, other] = [on('a', 1), on('b', 3), on('other', 2, { label: 'Lab' })];
  const [moved, added] = [on('a', 4), on('new', 5)];
  expect(replaceMeetings(withMeetings([a, other, b]), [a, b], [added, moved]).meetings).toEqual([
    moved,
    other,
    added,
  ]);
});

test('of very many cancelled dates, the latest 60 can be restored', () => {
  const skipped = Array.from({ length: 61 }, (_, weeks) => shiftDate('2027-01-04', 7 * weeks));
  const long = semester({ endDate: '2029-12-31' });
  expect(cancellableDates([on('a', 1, { skipped })], long, '2030-01-01')).toEqual(skipped.slice(1));
});

test.each([
  ['Hall 9', [null, 'Lab 2', 'Hall 4']],
  ['Hall 4', ['Hall 4', 'Lab 2', 'Hall 4']],
  [null, ['Hall 4', 'Lab 2', 'Hall 4']],
])(
  'when a course moves from Hall 4 to %p, only its classes there follow',
  (location, locations) => {
    const before = course({ id: 'c', location: 'Hall 4' });
    const source = withMeetings([
      on('a', 1, { location: 'Hall 4' }),
      on('b', 2, { location: 'Lab 2' }),
      on('other', 3, { courseId: 'd', location: 'Hall 4' }),
    ]);
    expect(
      withLocationFollowed(source, before, { ...before, location }).meetings.map((m) => m.location),
    ).toEqual(locations);
  },
);
