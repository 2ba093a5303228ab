import * as fc from 'fast-check';
import { includesDate, shiftDate } from './dates';
import { startsAsCurrent, suggestTerm, termAt } from './terms';

const added = (...names) =>
  names.map((name, createdAt) => {
    const [season, year] = name.split(' ');
    return { ...termAt(year * 3 + ['Spring', 'Summer', 'Fall'].indexOf(season)), createdAt };
  });

test.each([
  [[], '2027-01-06', 'Spring 2027'],
  [['Fall 2023'], '2027-01-06', 'Spring 2024'],
  [['Fall 2023', 'Spring 2024'], '2027-01-06', 'Fall 2024'],
  [['Spring 2027'], '2027-01-06', 'Fall 2026'],
  [['Spring 2027', 'Fall 2026'], '2027-01-06', 'Spring 2026'],
  [['Fall 2026'], '2026-12-01', 'Spring 2027'],
  [['Spring 2027'], '2027-06-20', 'Summer 2027'],
])('after %p, on %s, comes %s', (names, today, name) => {
  expect(termAt(suggestTerm(added(...names), today, false)).name).toBe(name);
});

test('a timetable starts from today, whatever was added last', () => {
  expect(termAt(suggestTerm(added('Fall 2026', 'Fall 2023'), '2026-12-20', true)).name).toBe(
    'Spring 2027',
  );
});

test('the first suggestion includes today, and so starts as current', () => {
  fc.assert(
    fc.property(fc.nat(4000), (days) => {
      const today = shiftDate('2024-01-01', days);
      const term = termAt(suggestTerm([], today, false));
      expect([includesDate(term, today), startsAsCurrent(term, [], today)]).toEqual([true, true]);
      expect(startsAsCurrent(term, [{ ...term, isCurrent: true }], today)).toBe(false);
    }),
  );
});
