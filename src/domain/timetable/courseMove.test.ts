import * as fc from 'fast-check';
import * as v from 'valibot';
import { anyRecurrence } from '../../../test/support/arbitraries';
import { course, doc, meeting, pastSemester, semester } from '../../../test/support/builders';
import { meetingSchema } from '../document/schema';
import { withClassesFollowing } from './courseMove';
import { shiftDate } from './dates';
import { nextHeldDates } from './held';

const FALL = pastSemester('fall', 2026);
const SUMMER = semester({
  id: 'summer',
  startDate: '2027-06-01',
  endDate: '2027-06-30',
  isCurrent: false,
});

function moved(dates, semesterId = 's1') {
  const source = doc({
    semesters: [FALL, semester(), SUMMER],
    courses: [course({ id: 'c', semesterId: 'fall' })],
    meetings: [meeting('c', 2, '10:00', '11:00', dates)],
  });
  return withClassesFollowing(source, { ...source.courses[0], semesterId }).meetings;
}

test.each([
  [{ until: '2026-10-13' }, { until: '2027-02-23' }],
  [
    { from: '2026-09-01', everyWeeks: 2 },
    { from: '2027-01-12', everyWeeks: 2 },
  ],
  [{ onlyOn: ['2026-08-25', '2026-09-15'] }, { onlyOn: ['2027-01-05', '2027-01-26'] }],
  [
    { from: '2026-12-22', until: '2026-12-22' },
    { from: '2027-05-18', until: '2027-05-18' },
  ],
  [
    { from: '2027-05-18', until: '2027-05-18' },
    { from: '2027-05-18', until: '2027-05-18' },
  ],
  [{ skipped: ['2026-09-01'] }, { skipped: undefined }],
])('a class with %j moves from Fall to Spring as %j', (before, after) => {
  expect(moved(before)).toMatchObject([after]);
});

test("a date that was moved in the old term doesn't follow", () => {
  expect(moved({ from: '2026-09-01', until: '2026-09-01', movedFrom: '2026-08-31' })).toEqual([]);
});

test('any class is still valid and held after a move, also into a shorter term', () => {
  const anyFallDate = fc.nat(116).map((days) => shiftDate(FALL.startDate, days));
  fc.assert(
    fc.property(anyRecurrence(anyFallDate), fc.constantFrom(semester(), SUMMER), (dates, to) => {
      const before = meeting('c', 2, '10:00', '11:00', dates);
      fc.pre(
        !dates.movedFrom &&
          v.is(meetingSchema, before) &&
          nextHeldDates([before], FALL, undefined, 1).length > 0,
      );
      const after = moved(dates, to.id);
      expect([
        v.is(meetingSchema, after[0]),
        nextHeldDates(after, to, undefined, 1).length,
      ]).toEqual([true, 1]);
    }),
  );
});

test('an exam in a week that a shorter term lacks goes to its last', () => {
  expect(moved({ from: '2026-11-24', until: '2026-11-24' }, 'summer')).toMatchObject([
    { from: '2027-06-29', until: '2027-06-29' },
  ]);
});
