import { course, doc, meeting, semester } from '../../../test/support/builders';
import { chosenWeekText, weeksToOffer } from './chosenWeeks';
import { datesOfDraft, startClassDraft } from './classDraft';
import { classEditFrom, previewClass } from './classEdit';
import { ownLocations } from './classes';

// The semester starts on Monday, 4 January.
const TODAY = '2027-01-06';
const at9 = (weekday, fields, courseId = 'c') =>
  meeting(courseId, weekday, '09:00', '10:00', fields);
const on = (date) => ({ from: date, until: date });
const record = (meetings, fields) =>
  doc({ courses: [course({ id: 'c', ...fields }), course({ id: 'd' })], meetings });

/** Edits the meeting with the ID "own", or else adds a class to the course "c". */
const draftOf = (source, changes) => ({
  ...startClassDraft(source, source.semesters[0], { meetingId: 'own', courseId: 'c' }, TODAY),
  ...changes,
});
const edit = (source, changes) => classEditFrom(source, draftOf(source, changes), () => 'new');
const saved = (source, changes) => edit(source, changes).value.edit(source);
const preview = (source, changes) => previewClass(source, draftOf(source, changes), TODAY);

test.each([
  [{ until: '2027-03-01', label: ' Lab', location: ' Hall' }],
  [{ onlyOn: ['2027-01-25', '2027-01-11'] }],
  [{ ...on('2027-01-11'), movedFrom: '2027-01-12' }],
  [{ from: '2027-06-07' }],
])('an untouched class with %j is saved as it was', (fields) => {
  const source = record([at9(1, { id: 'own', ...fields })]);
  expect(saved(source, {})).toEqual(source);
});

test('a moved class that is made weekly is no longer a move', () => {
  const source = record([at9(1, { id: 'own', ...on('2027-01-11'), movedFrom: '2027-01-12' })]);
  expect(saved(source, { repeat: 'weekly' }).meetings).toEqual([at9(1, { id: 'own' })]);
});

test('a weekly class that is made a one-off is on its next day, not on its first', () => {
  const source = record([at9(1, { id: 'own', from: '2027-01-04' })]);
  expect(datesOfDraft(draftOf(source, { repeat: 'once', from: null })).from).toBe('2027-01-11');
});

test("dates that are the student's own are not offered for checking", () => {
  expect(draftOf(record([])).checksDates).toBe(false);
});

describe('chosen weeks', () => {
  const source = record([
    at9(1, { id: 'own', onlyOn: ['2027-01-25'] }),
    at9(3, { onlyOn: ['2027-01-13'] }),
  ]);
  const datesAfter = (changes) =>
    saved(source, changes).meetings.map(({ onlyOn }) =>
      onlyOn.map((date) => date.slice(5)).join(' '),
    );

  test('open in order', () => expect(draftOf(source).weeks).toEqual(['2027-01-11', '2027-01-25']));

  test.each([
    [{ weeks: ['2027-01-04', '2027-01-11', '2027-01-25'] }, ['01-04 01-25', '01-06 01-13']],
    [{ weeks: ['2027-01-11'] }, ['01-13']],
    [{ weekdays: [1, 3, 5] }, ['01-25', '01-13', '01-15 01-29']],
  ])('changed by %j', (changes, dates) => expect(datesAfter(changes)).toEqual(dates));

  test("take the place of a weekly class's range", () => {
    const ranged = record([at9(1, { id: 'own', from: '2027-02-01' })]);
    expect(saved(ranged, { repeat: 'chosen', weeks: ['2027-01-11'] }).meetings).toEqual([
      at9(1, { id: 'own', onlyOn: ['2027-01-11'] }),
    ]);
  });

  test('on offer are those with one of the days, and any that is chosen', () => {
    const short = semester({ startDate: '2027-01-06', endDate: '2027-01-18' });
    expect(weeksToOffer(short, [2, 1], ['2026-12-28'])).toEqual([
      '2026-12-28',
      '2027-01-11',
      '2027-01-18',
    ]);
    expect(weeksToOffer(short, [], [])).toEqual(['2027-01-04', '2027-01-11', '2027-01-18']);
    expect(weeksToOffer({ ...short, startDate: '' }, [], [])).toEqual([]);
    expect(weeksToOffer(semester(), [], [])).toHaveLength(19);
    expect(chosenWeekText('2027-01-11', [3, 1])).toBe('Jan 11–13');
  });
});

test.each([
  ['2027-01-11', '2027-01-04'],
  ['2027-01-13', '2027-01-06'],
  ['2027-01-08', '2027-01-13'],
])('the other week of a Wednesday and Friday class from %s starts on %s', (from, expected) => {
  const changes = { repeat: 'fortnightly', weekdays: [3, 5], from, isOtherWeek: true };
  expect(datesOfDraft(draftOf(record([]), changes)).from).toBe(expected);
});

test.each([
  [{ repeat: 'chosen', weekdays: [1] }, { weeks: 'at least one' }],
  [{ repeat: 'chosen', weeks: ['2027-01-11'] }, { weekdays: 'at least one' }],
  [{ repeat: 'once', endMinutes: 0 }, { endMinutes: 'after the start' }],
  [{ repeat: 'chosen', weekdays: [1], weeks: ['2027-06-07'] }, { weeks: 'never held' }],
  [{ weekdays: [2], until: '2027-01-03' }, { until: 'starts on Jan 4' }],
  [{ weekdays: [2], until: '2027-01-04' }, { until: 'these days and dates' }],
  [{ weekdays: [2], from: '2027-05-15' }, { from: 'ends on May 14' }],
  [{ weekdays: [2], from: '2027-05-14' }, { until: 'these days and dates' }],
])('a class with %j is refused', (changes, errors) => {
  const [[field, text]] = Object.entries(errors);
  expect(edit(record([]), changes).problem).toEqual({ [field]: expect.stringContaining(text) });
});

test('a stored class is judged once its dates change, and not for the order of its days', () => {
  const source = record(
    [1, 3].map((day) => at9(day, { id: day === 1 ? 'own' : 'wed', from: '2027-06-07' })),
  );
  expect(
    [{ weekdays: [3, 1] }, { from: '2027-06-14' }].map((changes) => edit(source, changes).ok),
  ).toEqual([true, false]);
});

describe('locations', () => {
  const locationsAfter = (source, changes) => {
    const { courses, meetings } = saved(source, { weekdays: [5], ...changes });
    return [courses[0].location, meetings.at(-1).location];
  };
  const hall = { location: 'Hall' };

  test.each([
    ['the first class gives the course its own', [at9(1, {}, 'd')], {}, hall, ['Hall', null]],
    ['a later class keeps its own', [at9(1), at9(1, {}, 'd')], {}, hall, [null, 'Hall']],
    ['so does a one-off', [], {}, { ...hall, repeat: 'once' }, [null, 'Hall']],
    ['so does the first of a course that has one', [], hall, { location: 'Lab' }, ['Hall', 'Lab']],
    ["a new class is where the course's others are", [at9(1, hall)], {}, {}, [null, 'Hall']],
    ["the course's own is not said again", [at9(1)], hall, hall, ['Hall', null]],
    [
      'unless its class at that time says it',
      [at9(2, {}, 'd'), at9(1, hall)],
      hall,
      {},
      ['Hall', 'Hall'],
    ],
    ["another course's class doesn't count", [at9(1, hall, 'd')], hall, {}, ['Hall', null]],
    ['nor one at another time', [at9(1, hall)], hall, { startMinutes: 700 }, ['Hall', null]],
  ])('%s', (_rule, meetings, ofCourse, changes, expected) => {
    expect(locationsAfter(record(meetings, ofCourse), changes)).toEqual(expected);
  });

  test('those of its own classes are listed beside the usual one', () => {
    const source = record(
      [at9(1, hall), at9(2), at9(3, { location: 'Lab' }), at9(4, { location: 'Far' }, 'd')],
      hall,
    );
    expect(ownLocations(source, source.courses[0])).toEqual(['Lab']);
  });
});

test('a new day merges with one that the class has, and untouched duplicates stay', () => {
  const twins = [at9(2, {}, 'd'), at9(2, {}, 'd')];
  const source = record([at9(1), ...twins]);
  expect(preview(source, { weekdays: [1] }).duplicates).toEqual([source.meetings[0]]);
  expect(saved(source, { weekdays: [1] })).toEqual(source);
  const doubled = record([at9(1, { id: 'own' }), at9(1)]);
  expect(saved(doubled, {})).toEqual(doubled);
});

test('a clash says whether it recurs', () => {
  const source = record([at9(1, {}, 'd'), at9(2, on('2027-01-12'), 'd')]);
  expect(preview(source, { weekdays: [1, 2] }).clashes).toMatchObject([
    { date: '2027-01-11', recurs: true },
    { date: '2027-01-12', recurs: false },
  ]);
});

test('a class of over six hours is queried', () => {
  const warningAt = (endMinutes) =>
    preview(record([]), { weekdays: [1], endMinutes }).lengthWarning;
  expect([900, 901].map(warningAt)).toEqual([null, expect.stringContaining('6 h 1 min')]);
});

test.each([
  [{ repeat: 'once', date: '2027-01-03' }, true],
  [{ repeat: 'once', date: '2027-01-04' }, false],
  [{ repeat: 'once', date: '2027-06-25' }, false],
  [{ repeat: 'once', date: '2027-06-26' }, true],
  [{ weekdays: [1], from: '2026-01-05' }, false],
])('the date of %j is queried: %s', (changes, isQueried) => {
  expect(preview(record([]), changes).dateWarning !== null).toBe(isQueried);
});
