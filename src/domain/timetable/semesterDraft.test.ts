import { pastSemester, semester } from '../../../test/support/builders';
import {
  semesterFrom,
  previewSemester,
  steppedDraft,
  UNTOUCHED_SEMESTER,
  withFirstDay,
} from './semesterDraft';
import { termNumber } from './termNames';

const TODAY = '2027-01-06';
const shownSemester = (draft, context) => previewSemester(draft, context).shown;
const BREAK = { name: ' Break ', startDate: '2027-03-15', endDate: '2027-03-19' };
const draft = (changes = {}) => ({ ...UNTOUCHED_SEMESTER, ...changes });
const editing = (fields = {}, others = []) => ({
  original: semester(fields),
  others,
  withClasses: new Set(),
  today: TODAY,
});
const dates = ({ startDate, endDate }) => `${startDate} ${endDate}`;

test.each([
  ['guessed dates follow a new term', true, 'Fall 2025', '2025-08-24 2025-12-11'],
  ['guessed dates stay for the same term', true, '2027 spring', '2027-01-04 2027-05-14'],
  ['guessed dates stay for a made-up name', true, 'Year abroad', '2027-01-04 2027-05-14'],
  ["the student's own dates stay", undefined, 'Fall 2025', '2027-01-04 2027-05-14'],
])('when a semester is renamed, %s', (_rule, datesAreGuessed, name, expected) => {
  const shown = shownSemester(draft({ name }), editing({ datesAreGuessed }));
  expect([dates(shown), shown.isCurrent, shown.datesAreGuessed]).toEqual([
    expected,
    true,
    datesAreGuessed,
  ]);
});

test('a typed start date is no longer a guess', () => {
  expect(
    shownSemester(draft({ startDate: '2027-01-05' }), editing({ datesAreGuessed: true })),
  ).toEqual(semester({ startDate: '2027-01-05' }));
});

test.each([
  ['no other is current', null, [], true],
  ['the current one has ended', null, [pastSemester('old', 2026, { isCurrent: true })], true],
  ['the current one is still on', null, [semester({ id: 'other', datesAreGuessed: true })], false],
  ['the student says no', false, [], false],
])('a new semester for today, when %s', (_when, isCurrent, others, expected) => {
  const context = editing({ isCurrent: false, datesAreGuessed: true }, others);
  const term = termNumber('Spring', 2027);
  expect(shownSemester(draft({ term, isCurrent }), context)).toMatchObject({
    name: 'Spring 2027',
    endDate: '2027-05-07',
    isCurrent: expected,
  });
});

test.each([null, '', '  '])('a step from the name %p drops it and the typed dates', (name) => {
  const typed = draft({ term: termNumber('Spring', 2027), name, startDate: TODAY, endDate: TODAY });
  const term = termNumber('Winter', 2027);
  expect(steppedDraft(typed, term, TODAY)).toEqual(draft({ term, isStepped: true }));
});

test('days off are saved as they were, as edited, or not at all', () => {
  const saved = (daysOff) => semesterFrom(draft({ daysOff }), editing({ daysOff: [BREAK] })).value;
  const added = { name: ' Holiday ', startDate: '2027-01-18', endDate: '2027-01-18' };
  expect(saved(null)).toEqual(semester({ daysOff: [BREAK] }));
  expect(saved([BREAK, added]).daysOff).toEqual([BREAK, { ...added, name: 'Holiday' }]);
  expect(saved([])).toEqual(semester());
  expect(semesterFrom(draft({ daysOff: [added] }), editing()).value.daysOff).toEqual([
    { ...added, name: 'Holiday' },
  ]);
});

test('the editor shows the days off as edited, or else as stored', () => {
  const shown = (daysOff) =>
    shownSemester(draft({ daysOff }), editing({ daysOff: [BREAK] })).daysOff;
  const longer = { ...BREAK, endDate: '2027-03-26' };
  expect([shown(null), shown([longer])]).toEqual([[BREAK], [longer]]);
});

test.each([
  ['2027-03-15', '2027-03-10', '2027-03-10'],
  ['2027-03-19', '2027-03-10', '2027-03-19'],
  ['2027-03-19', '2027-03-22', '2027-03-22'],
])('days off from Mar 15 to %s, moved to start on %s, end on %s', (endDate, first, last) => {
  expect(dates(withFirstDay({ ...BREAK, endDate }, first))).toBe(`${first} ${last}`);
});
