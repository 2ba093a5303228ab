import { course, doc, meeting } from '../../../test/support/builders';
import { clashesWith, endOf, meetingEdit, NEW_COURSE, startMeetingDraft } from './meetingDraft';

const DOC = doc({
  courses: [course({ id: 'c', code: 'CS 101' })],
  meetings: [meeting('c', 3, '10:00', '11:15', { id: 'm' })],
});
const draft = (start, changes = {}) => ({ ...startMeetingDraft(DOC, 's1', start), ...changes });
let serial = 0;
const saved = (...args) => meetingEdit(DOC, draft(...args), () => `n${(serial += 1)}`).value(DOC);

test('the end follows the start up to midnight, until it is set', () => {
  expect(endOf(draft({ startMinutes: 600 }))).toBe(650);
  expect(endOf(draft({ startMinutes: 1410 }))).toBe(1440);
  expect(endOf(draft({ meetingId: 'm' }, { startMinutes: 610 }))).toBe(675);
});

test('an edited meeting keeps its own day when others are added, and moves when that is dropped', () => {
  const days = (weekdays) =>
    saved({ meetingId: 'm' }, { weekdays }).meetings.map((m) => [m.id === 'm', m.weekday]);
  expect(days([1, 3])).toEqual([
    [true, 3],
    [false, 1],
  ]);
  expect(days([5])).toEqual([[true, 5]]);
});

test('a typed code makes a course with that room, unless the semester already has it', () => {
  const typed = (code) => saved({ weekday: 1 }, { courseId: NEW_COURSE, code, location: 'Lab 2' });
  expect(typed('BIO 1').courses[1]).toMatchObject({ code: 'BIO 1', location: 'Lab 2' });
  expect(typed('cs101')).toMatchObject({
    courses: DOC.courses,
    meetings: [{}, { courseId: 'c', location: 'Lab 2' }],
  });
});

test('every error is reported at once', () => {
  expect(
    Object.keys(meetingEdit(DOC, draft({}, { endMinutes: 540 }), String).problem).sort(),
  ).toEqual(['courseId', 'endMinutes', 'weekdays']);
});

test('a meeting clashes with others, and not with itself', () => {
  expect(clashesWith(DOC, draft({ weekday: 3, startMinutes: 660 }))).toMatchObject([{ id: 'm' }]);
  expect(clashesWith(DOC, draft({ meetingId: 'm' }))).toEqual([]);
});
