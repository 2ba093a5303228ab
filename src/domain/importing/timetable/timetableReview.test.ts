import { course, doc, graded, meeting, semester } from '../../../../test/support/builders';
import {
  day,
  days,
  readClass,
  readCourse,
  STAMP,
  weeksFrom,
} from '../../../../test/support/schedules';
import { timetableOf } from '../../timetable/meetings';
import { NO_TIMETABLE_CHOICES } from './choices';
import { classSections, readClassText } from './classText';
import { placeScheduleTerms } from './timetableDraft';
import { timetableReviewOf, timetableSaveProblem, typicalWeek } from './timetableReview';

function review(courses, into = doc(), changes = {}, daysOff = []) {
  const [schedule, choices] = [
    { courses, daysOff },
    { ...NO_TIMETABLE_CHOICES, ...changes },
  ];
  const placed = placeScheduleTerms(into, schedule, choices.terms, undefined, STAMP);
  const result = timetableReviewOf(into, schedule, placed, choices, STAMP);
  return { ...result, doc: result.merge.doc, problem: timetableSaveProblem(result, choices) };
}
const reading = (...classes) => [readCourse('A', classes.map(readClass))];
const span = (text) => ({ startDate: days(text)[0], endDate: days(text)[1] });
const ranged = (code, text) =>
  readCourse(code, [readClass({ from: days(text)[0], until: days(text)[1] })]);
const having = (fields, ...meetings) =>
  doc({ courses: [course({ id: 'c', code: 'A', ...fields })], meetings });
const own = (weekday, fields) => meeting('c', weekday, '09:00', '10:00', fields);
const ONCE = { from: day('01-11'), until: day('01-11') };

describe("a course's usual room", () => {
  const [hall, lab] = [{ room: 'Hall' }, { room: 'Lab', weekdays: [2, 4] }];

  test.each([
    ['is that of most days', doc(), [hall, lab], 'Lab'],
    [
      'is not that of an exam',
      doc(),
      [{ ...lab, ...ONCE }, { ...lab, dates: days('01-12') }, hall],
      'Hall',
    ],
    ['stays while a class is in it', having({ location: 'Hall' }), [hall, lab], 'Hall'],
    ['stays when no room is printed', having({ location: 'Hall' }), [{}], 'Hall'],
    [
      'moves to the room that is printed',
      having({ location: 'Old' }),
      [{ weekdays: [2, 4] }, hall],
      'Hall',
    ],
    ['is given to a course with no classes', having({}), [hall], 'Hall'],
    ['is not put on classes that had none', having({}, own(1)), [hall], null],
    [
      'stays when a class is added beside a one-off',
      having({ location: 'Old' }, own(1, ONCE)),
      [hall],
      'Old',
    ],
  ])('%s', (_rule, into, classes, room) => {
    expect(review(reading(...classes), into).doc.courses[0].location).toBe(room);
  });
});

describe('the current semester', () => {
  const currentAfter = (courses, current) => {
    const semesters = current ? [semester({ name: 'Mine', ...span(current) })] : [];
    const terms = new Map([['0', { semesterId: null }]]);
    return review(courses, doc({ semesters }), { terms }).doc.semesters.flatMap(
      ({ id, isCurrent }) => (isCurrent ? id : []),
    );
  };
  const past = (code, year, until = `${year}-12-11`) =>
    readCourse(code, [readClass({ from: `${year}-08-24`, until })]);

  test.each([
    [
      'is the first that has not ended',
      [past('A', 2025), ranged('B', '01-04 05-14'), ranged('C', '08-23 12-17')],
      null,
      'i-s1',
    ],
    ['can end today', [past('A', 2026, day('01-06')), ranged('B', '08-23 12-17')], null, 'i-s0'],
    [
      'is the last, if all have ended',
      [past('A', 2023), past('B', 2024), past('C', 2025)],
      null,
      'i-s2',
    ],
    ['stays for a past term', [past('A', 2025)], '01-01 01-05', 's1'],
    ['gives way once it has ended', [ranged('A', '02-01 05-14')], '01-01 01-05', 'i-s0'],
    ['stays on its last day', [ranged('A', '01-04 05-14')], '01-01 01-06', 's1'],
    [
      'gives way before its start to one that is on',
      [ranged('A', '01-04 05-14')],
      '08-23 12-17',
      'i-s0',
    ],
    [
      'stays before its start for another to come',
      [ranged('A', '02-01 05-14')],
      '08-23 12-17',
      's1',
    ],
  ])('%s', (_rule, courses, current, id) => expect(currentAfter(courses, current)).toEqual([id]));
});

test.each([
  [{ startDate: '' }, 0],
  [{ endDate: '2027-13-01' }, 0],
  [span('02-02 02-01'), 0],
  [span('02-01 02-01'), 1],
])('a term with %j takes %i courses', (dates, count) => {
  const { doc: merged, problem } = review(reading({}), doc(), { terms: new Map([['0', dates]]) });
  expect([merged.courses.length, problem]).toEqual([
    count,
    count ? null : expect.stringContaining('Correct the semester'),
  ]);
});

test('an early time in any term waits for its half of the day', () => {
  const early = readCourse('B', [
    readClass({ from: day('08-23'), until: day('12-17'), mayBeEvening: true }),
  ]);
  expect(review([ranged('A', '01-04 05-14'), early]).problem).toMatch('morning or the evening');
});

test('a term with nothing ticked makes no semester', () => {
  const empty = doc({ semesters: [] });
  expect(review([readCourse('A', [], { doubt: 'dropped' })], empty).doc).toEqual(empty);
});

test('a new term moves guessed dates out of its way', () => {
  const guessed = semester({ ...span('01-04 09-30'), datesAreGuessed: true });
  const { semesters } = review([ranged('A', '08-23 12-17')], doc({ semesters: [guessed] })).doc;
  expect(semesters[0].endDate < day('08-23')).toBe(true);
});

test("credits that nothing gives are the student's usual ones, and are marked as a guess", () => {
  const into = doc({ courses: graded('A:0 A:0 ?:4@C') });
  const { merge } = review(
    [
      readCourse('A', [], { credits: ' ' }),
      readCourse('B', [], { credits: '2' }),
      readCourse('C', []),
    ],
    into,
  );
  expect(
    [...merge.courses.values()].map((one) => [one.course.credits, one.hasGuessedCredits]),
  ).toEqual([
    [4, true],
    [2, false],
    [4, false],
  ]);
  expect(merge.unlisted).toEqual([]);
});

test('a whole timetable replaces a class on another day', () => {
  const { meetings } = review(
    [...reading({ weekdays: [2] }), readCourse('B', [])],
    having({}, own(1)),
  ).doc;
  expect(meetings.map(({ weekday }) => weekday)).toEqual([2]);
});

test.each([[{ from: day('02-01') }], [{ dates: weeksFrom('02-01', 15) }]])(
  'the dates of one class update it (%#)',
  (dates) => {
    expect(review(reading(dates, { weekdays: [2] }), having({}, own(1))).doc.meetings[0].from).toBe(
      day('02-01'),
    );
  },
);

test('a choice applies to its own course or class alone', () => {
  const courses = [
    ...reading({ from: day('01-11') }, { from: day('01-18') }),
    readCourse('B'),
    readCourse('C'),
  ];
  const [a, b] = review(courses).terms[0].courses;
  const untick = ({ key }) => new Map([[key, { isTicked: false }]]);
  const { doc: merged } = review(courses, doc(), {
    courses: untick(b),
    classes: untick(a.classes[0]),
  });
  expect([merged.courses.map(({ code }) => code), merged.meetings.map(({ from }) => from)]).toEqual(
    [
      ['A', 'C'],
      [day('01-18'), undefined],
    ],
  );
});

test('the evening applies only to the times that were in doubt', () => {
  const startsWhen = (isEvening) => {
    const { doc: merged, problem } = review(
      reading({ mayBeEvening: true }, { weekdays: [2] }),
      doc(),
      { isEvening },
    );
    return [...merged.meetings.map(({ startMinutes }) => startMinutes), problem];
  };
  expect([true, false].map(startsWhen)).toEqual([
    [1260, 540, null],
    [540, 540, null],
  ]);
});

test.each([
  [reading({}), null, 1],
  [reading({}, { weekdays: [] }), 'days of A', 1],
  [[...reading({}, { endMinutes: 540 }), readCourse('B')], 'red: A.', 2],
  [[readCourse('A', [], { credits: 'x' })], 'red: A.', 0],
  [[readCourse('A', [], { credits: ' ', professor: 'x'.repeat(120) })], null, 0],
  [[readCourse('A', [], { professor: 'x'.repeat(121) })], 'red: A.', 0],
  [[readCourse('A', [readClass({ weekdays: [] })], { doubt: 'dropped' })], null, 0],
])('what holds up a save (%#)', (courses, text, meetingCount) => {
  const { problem, doc: merged } = review(courses);
  expect([problem, merged.meetings.length]).toEqual([
    text && expect.stringContaining(text),
    meetingCount,
  ]);
});

test('the days off on offer touch the semester, and are not within one that it has', () => {
  const into = doc({ semesters: [semester({ daysOff: [{ name: '', ...span('03-02 03-04') }] })] });
  const offered = ['01-01 01-04', '03-01 03-03', '03-03 03-05', '05-14 05-20'];
  const all = [...offered, '01-01 01-03', '03-02 03-04', '05-15 05-20'].map((name) => ({
    name,
    ...span(name),
  }));
  expect(
    review(reading({}), into, {}, all).terms[0].daysOff.map(({ dayOff }) => dayOff.name),
  ).toEqual(offered);
});

test('the week that is drawn is the fullest of the first three', () => {
  const record = having({}, own(1), own(2, { from: day('01-11') }));
  expect(typicalWeek(timetableOf(record, semester()), 'mon')).toBe(day('01-11'));
});

test.each([
  [
    { label: 'Lab', weekdays: [1, 3], everyWeeks: 2, room: 'Hall' },
    'Lab · Mon, Wed · 09:00–10:00 · Every two weeks · Hall',
  ],
  [{ dates: days('01-11') }, 'Mon, Jan 11 · 09:00–10:00'],
  [{ dates: days('01-11 01-18') }, 'Mon · 09:00–10:00'],
  [{ weekdays: [], endMinutes: 0 }, 'Days? · Times?'],
])('a class under review is shown with its days and times (%#)', (fields, text) => {
  expect(readClassText(readClass(fields), true)).toBe(text);
});

test('the plan gives the times of each class that is added, changed or removed', () => {
  const into = having({}, own(1), own(2, { label: 'Lab' }), own(5, { startMinutes: 480 }));
  const fresh = reading(
    { endMinutes: 610 },
    { weekdays: [2], label: 'Lab', endMinutes: 620 },
    { weekdays: [3], startMinutes: 420 },
  );
  const { plan, doc: merged } = review(fresh, into);
  expect(
    classSections(plan, into, merged, true).map(({ lines, takesAway }) => [...lines(), takesAway]),
  ).toEqual([
    ['A: Wednesday · 07:00–10:00', false],
    [
      'A: Monday · 09:00–10:00\n→ Monday · 09:00–10:10',
      'A: Lab · Tuesday · 09:00–10:00\n→ Lab · Tuesday · 09:00–10:20',
      true,
    ],
    ['A: Friday · 08:00–10:00', true],
  ]);
});
