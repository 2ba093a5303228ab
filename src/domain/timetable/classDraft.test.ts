import { course, doc, meeting, semester } from '../../../test/support/builders';
import { checkDoc } from '../document/checks';
import { putCourseWithRepeat } from '../grades/courseDraft';
import { datesOfDraft, endOf, NEW_COURSE, startClassDraft } from './classDraft';
import { classEditFrom, previewClass } from './classEdit';
import { cancelledDates, classesOf, setDateCancelled } from './classes';

const TODAY = '2027-01-06';
const MWF = doc({
  courses: [course({ id: 'c', code: 'CS 101' })],
  meetings: [1, 3, 5].map((day) =>
    meeting('c', day, '09:00', '10:15', {
      id: `m${day}`,
      skipped: day === 3 ? ['2027-02-10'] : undefined,
    }),
  ),
});
const draft = (start, changes = {}, source = MWF) => ({
  ...startClassDraft(source, source.semesters[0], start, TODAY),
  ...changes,
});
let serial = 0;
const saved = (start, changes, source = MWF) =>
  checkDoc(
    classEditFrom(source, draft(start, changes, source), () => `n${(serial += 1)}`).value.edit(
      source,
    ),
  ).value;

test('the end keeps the length up to midnight, until it is set', () => {
  expect(endOf(draft({ startMinutes: 600 }, {}, doc()))).toBe(650);
  expect(endOf(draft({ startMinutes: 600 }))).toBe(675);
  expect(endOf(draft({ startMinutes: 1410 }))).toBe(1440);
  expect(endOf(draft({ meetingId: 'm1' }, { startMinutes: 900 }))).toBe(975);
  expect(endOf(draft({ meetingId: 'm1' }, { startMinutes: 900, endMinutes: 950 }))).toBe(950);
});

test('a class opens with all its days, and saving replaces them all', () => {
  expect(draft({ meetingId: 'm3' }).weekdays).toEqual([1, 3, 5]);
  expect(
    saved({ meetingId: 'm1' }, { weekdays: [1, 3], startMinutes: 900 }).meetings,
  ).toMatchObject([
    { id: 'm1', weekday: 1, startMinutes: 900, endMinutes: 975 },
    { id: 'm3', weekday: 3, startMinutes: 900, skipped: ['2027-02-10'] },
  ]);
  expect(saved({ meetingId: 'm1' }, { weekdays: [1, 4, 5] }).meetings[1]).toEqual({
    ...MWF.meetings[0],
    id: 'm3',
    weekday: 4,
  });
});

test('a typed code makes a course, unless the semester already has it, and its first class gives it a location', () => {
  const typed = (code) =>
    saved({ weekday: 2 }, { courseId: NEW_COURSE, code, title: 'Cells', location: 'Lab 2' });
  expect(typed('BIO 1').courses[1]).toMatchObject({
    code: 'BIO 1',
    title: 'Cells',
    location: 'Lab 2',
    category: 'elective',
  });
  expect(typed('cs101').courses).toEqual(MWF.courses);
  expect(typed('cs101').meetings.at(-1)).toMatchObject({ courseId: 'c', location: 'Lab 2' });
});

test('after a change of location, the old one stays only where another class is still held there', () => {
  const atHall = { ...MWF, courses: [{ ...MWF.courses[0], location: 'Hall 4' }] };
  const moved = saved({ meetingId: 'm1' }, { location: 'Hall 9' }, atHall);
  expect(JSON.stringify(moved)).not.toContain('Hall 4');
  expect(JSON.stringify(saved({ meetingId: 'm1' }, { location: 'Hall 2' }, moved))).not.toContain(
    'Hall 9',
  );
  expect(
    JSON.stringify(putCourseWithRepeat(moved, { ...moved.courses[0], location: 'Hall 2' }, {})),
  ).not.toContain('Hall 9');
  const withTutorial = {
    ...atHall,
    meetings: [...MWF.meetings, meeting('c', 2, '14:00', '15:00', { id: 'm2' })],
  };
  expect(saved({ meetingId: 'm1' }, { location: 'Hall 9' }, withTutorial).courses[0].location).toBe(
    'Hall 4',
  );
  expect(
    saved({ courseId: 'c', weekday: 2 }, { location: 'Lab 2' }, atHall).courses[0].location,
  ).toBe('Hall 4');
});

test('every error is reported at once', () => {
  const { problem } = classEditFrom(MWF, draft({}, { endMinutes: 540 }), String);
  expect(Object.keys(problem).sort()).toEqual(['courseId', 'endMinutes', 'weekdays']);
});

test('a class clashes with others on a date when both are held, and not with itself', () => {
  const clashes = (start, changes) =>
    previewClass(MWF, draft(start, changes), TODAY).clashes.map(({ date }) => date);
  expect(clashes({ weekday: 3, startMinutes: 600 })).toEqual(['2027-01-06']);
  expect(clashes({ meetingId: 'm1' })).toEqual([]);
  expect(clashes({ startMinutes: 600 }, { repeat: 'once', from: '2027-02-10' })).toEqual([]);
});

test('every two weeks starts on the next chosen day, and once takes the weekday of its date', () => {
  expect(previewClass(MWF, draft({ weekday: 2 }, { repeat: 'fortnightly' }), TODAY).dates).toEqual([
    '2027-01-12',
    '2027-01-26',
    '2027-02-09',
    '2027-02-23',
  ]);
  expect(
    saved({ courseId: 'c' }, { repeat: 'once', from: '2027-05-15' }).meetings.at(-1),
  ).toMatchObject({ weekday: 6, from: '2027-05-15', until: '2027-05-15' });
});

test("a semester's guessed dates are checked with its first class only", () => {
  const guessed = { ...MWF, semesters: [semester({ datesAreGuessed: true })] };
  expect(draft({}, {}, guessed).checksDates).toBe(false);
  const after = saved(
    { courseId: 'c', weekday: 1 },
    { semesterEnd: '2027-04-30' },
    { ...guessed, meetings: [] },
  );
  expect(after.semesters).toEqual([semester({ endDate: '2027-04-30' })]);
});

test('a date is cancelled and restored without splitting its class', () => {
  const cancelled = setDateCancelled(MWF, 'm1', '2027-01-08', true);
  expect(classesOf(cancelled, 'c').map((c) => cancelledDates(c, semester()))).toEqual([
    ['2027-01-08', '2027-02-10'],
  ]);
  expect(setDateCancelled(cancelled, 'm1', '2027-01-08', false)).toEqual(MWF);
});

test.each([
  [{ weekdays: [] }, 'weekdays'],
  [{ courseId: null }, 'courseId'],
  [{ endMinutes: 540 }, 'endMinutes'],
  [{ from: '2027-03-01', until: '2027-02-01' }, 'until'],
  [{ repeat: 'once', from: '2027-02-30' }, 'from'],
  [{ checksDates: true, semesterEnd: '2027-01-03' }, 'endDate'],
])('%j alone is refused at %s', (changes, field) => {
  const { problem } = classEditFrom(
    MWF,
    draft({ courseId: 'c', weekday: 2 }, changes),
    () => 'new',
  );
  expect([problem[field], Boolean(problem.weekdays)]).toEqual([
    expect.any(String),
    field === 'weekdays',
  ]);
});

test.each([
  ['under way gives its next dates', { until: '2027-01-18' }, ['2027-01-11', '2027-01-18']],
  ['that has ended gives its first dates', { until: '2027-01-05' }, ['2027-01-04']],
  ['that starts later gives its own', { from: '2027-05-01' }, ['2027-05-03', '2027-05-10']],
  ['that ends before it starts gives none', { endMinutes: 540 }, undefined],
  ['in a semester with no end gives none', { checksDates: true, semesterEnd: '' }, undefined],
])('the preview of a class %s', (_what, changes, dates) => {
  expect(previewClass(MWF, draft({ weekday: 1 }, changes), TODAY)?.dates).toEqual(dates);
});

test.each([
  ['fortnightly', '2027-02-01', '2027-02-02'],
  ['fortnightly', '2027-02-30', '2027-01-12'],
  ['once', '2027-02-01', '2027-01-12'],
])(
  'a Tuesday class held %s, in a semester from %s, is suggested for %s',
  (repeat, semesterStart, from) => {
    expect(datesOfDraft(draft({ weekday: 2 }, { repeat, semesterStart })).from).toBe(from);
  },
);

const only = (dates) => ({
  ...MWF,
  meetings: [meeting('c', 2, '09:00', '10:00', { id: 'm', ...dates })],
});
const EXAM = { from: '2027-02-02', until: '2027-02-02' };

test.each([
  [
    'moves to the weekday of its new date',
    EXAM,
    { date: '2027-02-04' },
    [4, '2027-02-04', '2027-02-04', undefined],
  ],
  [
    'made weekly runs through the semester',
    EXAM,
    { repeat: 'weekly' },
    [2, undefined, undefined, undefined],
  ],
  [
    'saved untouched stays as stored',
    { ...EXAM, weekday: 3, everyWeeks: 2 },
    {},
    [3, '2027-02-02', '2027-02-02', 2],
  ],
  [
    'made from a repeating class takes the weekday of its first date',
    { from: '2027-02-01', everyWeeks: 2 },
    { repeat: 'once' },
    [1, '2027-02-01', '2027-02-01', undefined],
  ],
])('a one-off %s', (_rule, dates, changes, expected) => {
  const { meetings } = saved({ meetingId: 'm' }, changes, only(dates));
  expect(meetings.map((m) => [m.weekday, m.from, m.until, m.everyWeeks])).toEqual([expected]);
});

test('a new class starts on a new course only where the semester has none', () => {
  expect([draft({}).courseId, draft({}, {}, doc()).courseId]).toEqual([null, NEW_COURSE]);
});

test('a chosen course wins over a code typed before', () => {
  const source = { ...MWF, courses: [...MWF.courses, course({ id: 'd' })] };
  expect(
    saved({ courseId: 'd', weekday: 2 }, { code: 'CS 101' }, source).meetings.at(-1).courseId,
  ).toBe('d');
});

test.each([
  ['Hall 9', 'Hall 9'],
  ['', 'Hall 4'],
])(
  "when the last class at a course's location moves to %p, the course is at %s",
  (location, after) => {
    const source = doc({
      courses: [course({ id: 'c', location: 'Hall 4' }), course({ id: 'd' })],
      meetings: [
        meeting('c', 1, '09:00', '10:00', { id: 'm', location: 'Hall 4' }),
        meeting('c', 2, '14:00', '15:00', { location: 'Lab 2' }),
        meeting('d', 3, '09:00', '10:00'),
      ],
    });
    expect(saved({ meetingId: 'm' }, { location }, source).courses[0].location).toBe(after);
  },
);
