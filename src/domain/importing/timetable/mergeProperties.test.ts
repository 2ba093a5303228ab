import * as fc from 'fast-check';
import { anyDaysOff, anyRecurrence, anyTimes } from '../../../../test/support/arbitraries';
import { course, doc, meeting, semester } from '../../../../test/support/builders';
import {
  calendar,
  event,
  exported,
  heldLines,
  importTimetable,
} from '../../../../test/support/timetables';
import { shiftDate, weekdayOf } from '../../timetable/dates';

const anyDate = fc.nat(130).map((days) => shiftDate('2027-01-04', days));
const anyTimetable = fc
  .tuple(
    anyDaysOff(anyDate),
    fc.array(
      fc.tuple(
        fc.nat(2),
        fc.integer({ min: 1, max: 7 }),
        anyTimes,
        anyRecurrence(anyDate),
        fc.constantFrom(undefined, 'Lab', 'Exam'),
      ),
      { minLength: 1, maxLength: 6 },
    ),
  )
  .map(([daysOff, meetings]) =>
    doc({
      semesters: [semester({ daysOff })],
      courses: ['BOT 210', 'Latin', 'CS 1'].map((code, n) => course({ id: `c${n}`, code })),
      meetings: meetings.map(([n, weekday, times, dates, label], at) => ({
        ...meeting(
          `c${n}`,
          dates.from && dates.from === dates.until ? weekdayOf(dates.from) : weekday,
          '09:00',
          '10:00',
          { id: `m${at}`, label },
        ),
        ...times,
        ...dates,
      })),
    }),
  )
  .filter((source) => exported(source).ok);

test('any timetable, exported and imported, is held on the same dates, and a second import changes nothing', () => {
  fc.assert(
    fc.property(anyTimetable, (source) => {
      const { text } = exported(source).value;
      const once = importTimetable(text).doc;
      expect([...new Set(heldLines(once))]).toEqual([...new Set(heldLines(source))]);
      expect(importTimetable(text, once).doc).toEqual(once);
    }),
  );
});

test("any school's list of single events is held on exactly its dates, once", () => {
  const anyWeeks = fc.uniqueArray(
    fc
      .tuple(fc.nat(13), fc.nat(2))
      .map(([week, day]) => shiftDate('2027-01-18', 7 * week + 2 * day)),
    { minLength: 1, maxLength: 30, size: 'max' },
  );
  fc.assert(
    fc.property(anyWeeks, (dates) => {
      const text = calendar(
        ...dates.map((date) =>
          event('SUMMARY:BOT 210', `DTSTART:${date.replaceAll('-', '')}T090000`, 'DURATION:PT1H'),
        ),
      );
      const once = importTimetable(text).doc;
      expect(heldLines(once)).toEqual(dates.map((date) => `${date} 09:00–10:00 BOT 210`).sort());
      expect(importTimetable(text, once).doc).toEqual(once);
    }),
  );
});
