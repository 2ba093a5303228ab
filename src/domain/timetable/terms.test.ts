import * as fc from 'fast-check';
import { semester } from '../../../test/support/builders';
import { includesDate, shiftDate } from './dates';
import { shownSemester, steppedDraft, UNTOUCHED_SEMESTER } from './semesterDraft';
import { termInName, termName, termNumber } from './termNames';
import { startsAsCurrent, termCalendar } from './terms';

const TODAY = '2027-01-06';
const added = (...names) =>
  names.map((name, createdAt) => ({
    ...termCalendar([], '2030-07-01').termAt(termInName(name, TODAY)),
    createdAt,
    datesAreGuessed: true,
  }));
function suggested(semesters, today = TODAY, forTimetable = false) {
  const calendar = termCalendar(semesters, today);
  return calendar.termAt(calendar.suggest(forTimetable));
}
const own = (name, startDate, endDate, createdAt = 0) => ({ name, startDate, endDate, createdAt });

test.each([
  [[], '2027-01-06', 'Spring 2027'],
  [[], '2026-12-25', 'Spring 2027'],
  [['Fall 2023'], '2027-01-06', 'Spring 2024'],
  [['Fall 2023', 'Spring 2024'], '2027-01-06', 'Fall 2024'],
  [['Spring 2027'], '2027-01-06', 'Fall 2026'],
  [['Spring 2027', 'Fall 2026'], '2027-01-06', 'Spring 2026'],
  [['Fall 2026'], '2026-12-01', 'Spring 2027'],
  [['Spring 2027'], '2027-06-20', 'Summer 2027'],
  [['Fall 2025', 'Winter 2026'], '2027-01-06', 'Spring 2026'],
  [['Winter 2026', 'Fall 2026'], '2027-01-06', 'Winter 2027'],
])('after %p, on %s, comes %s', (names, today, name) => {
  expect(suggested(added(...names), today).name).toBe(name);
});

test('a timetable starts from today, whatever was added last', () => {
  expect(suggested(added('Fall 2026', 'Fall 2023'), '2026-12-20', true).name).toBe('Spring 2027');
});

test('the first suggestion includes today and starts as current, and none includes the end of the year', () => {
  fc.assert(
    fc.property(fc.nat(4000), (days) => {
      const today = shiftDate('2024-01-01', days);
      const term = suggested([], today);
      const isOn = today.slice(5) <= '12-20';
      expect([includesDate(term, today), startsAsCurrent(term, [], today)]).toEqual([isOn, isOn]);
      expect(startsAsCurrent(term, [{ ...term, isCurrent: true }], today)).toBe(false);
      expect(includesDate(term, `${today.slice(0, 4)}-12-25`)).toBe(false);
    }),
  );
});

test("last year's term lends its dates, moved on by 52 weeks, and its way of naming", () => {
  const canadian = [
    own('2025 Autumn', '2025-09-03', '2025-12-19'),
    own('2026 Winter', '2026-01-05', '2026-04-24', 1),
  ];
  expect(suggested(canadian)).toEqual({
    name: '2026 Autumn',
    startDate: '2026-09-02',
    endDate: '2026-12-18',
  });
  expect(suggested(canadian, TODAY, true)).toEqual({
    name: '2027 Winter',
    startDate: '2027-01-04',
    endDate: '2027-04-23',
  });
});

test.each([
  own('Spring 2027', '1027-01-04', '1027-05-14'),
  own('Spring 2027', '1027-01-04', '2027-05-14'),
  own('Spring 1027', '2026-01-05', '2026-05-14'),
])('a mistyped year suggests no term of that year: %j', (slip) => {
  expect(suggested([slip]).name).toMatch(/ 202[67]$/);
});

test.each([
  ['Winter 2027', 'Winter 2027'],
  ['2025 fall', 'Fall 2025'],
  ["Autumn '24", 'Fall 2024'],
  ['Spring Semester 2025-26', 'Spring 2026'],
  ['Fall 2025/2026', 'Fall 2025'],
  ['Fall 1027', null],
  ['Spring 202', null],
  ['Springfield 2025', null],
  ['Year abroad', null],
])('"%s" says the term %p', (name, expected) => {
  const term = termInName(name, TODAY);
  expect(term && termName(term)).toBe(expected);
});

describe('a new semester', () => {
  const context = { original: semester({ datesAreGuessed: true }), others: [], today: TODAY };
  const draft = (changes) => ({
    ...UNTOUCHED_SEMESTER,
    term: termNumber('Spring', 2027),
    ...changes,
  });

  test('follows a typed term with the dates that are untouched', () => {
    expect(shownSemester(draft({ name: 'Spring 2025' }), context)).toMatchObject({
      startDate: '2025-01-11',
      endDate: '2025-05-07',
      isCurrent: false,
      datesAreGuessed: true,
    });
    expect(
      shownSemester(draft({ name: 'Spring 2025', endDate: '2025-06-01' }), context),
    ).toMatchObject({
      startDate: '2025-01-11',
      endDate: '2025-06-01',
      datesAreGuessed: undefined,
    });
  });

  test('steps from a typed term, and keeps a name that the student made up', () => {
    const stepped = (name) => shownSemester(steppedDraft(draft({ name }), 2, TODAY), context);
    expect(stepped('Spring 2025')).toMatchObject({ name: 'Fall 2025', startDate: '2025-08-24' });
    expect(stepped('Year abroad')).toMatchObject({ name: 'Year abroad', startDate: '2027-08-24' });
  });
});
