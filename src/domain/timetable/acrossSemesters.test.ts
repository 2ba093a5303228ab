import * as fc from 'fast-check';
import { course, doc, meeting, semester } from '../../../test/support/builders';
import { classesOn, nextDayAfter, oneOffsAfter } from './acrossSemesters';
import { shiftDate, weekdayOf } from './dates';

const day = (n) => shiftDate('2027-01-01', n);
const anyTerm = fc.record({
  start: fc.nat(30),
  length: fc.nat(20),
  weekdays: fc.subarray([1, 4]),
  exams: fc.array(fc.nat(55), { maxLength: 1 }),
});

test('looking ahead finds what a day-by-day walk does, however the terms overlap', () => {
  fc.assert(
    fc.property(fc.array(anyTerm, { minLength: 1, maxLength: 4 }), fc.nat(50), (terms, today) => {
      const source = doc({
        semesters: terms.map(({ start, length }, n) =>
          semester({
            id: `s${n}`,
            startDate: day(start),
            endDate: day(start + length),
            isCurrent: n === 0,
          }),
        ),
        courses: terms.map((_, n) => course({ id: `c${n}`, semesterId: `s${n}` })),
        meetings: terms.flatMap(({ weekdays, exams }, n) => [
          ...weekdays.map((weekday) => meeting(`c${n}`, weekday, '10:00', '11:00')),
          ...exams
            .map(day)
            .map((date) =>
              meeting(`c${n}`, weekdayOf(date), '09:00', '12:00', { from: date, until: date }),
            ),
        ]),
      });
      const walked = Array.from({ length: 56 }, (_, n) => classesOn(source, day(today + 1 + n)));
      const oneOffs = walked.flat().filter(({ isOneOff }) => isOneOff);
      expect(nextDayAfter(source, day(today))).toEqual(
        walked.find((held) => held.length > 0) ?? [],
      );
      expect(oneOffsAfter(source, day(today), 2).map(({ id }) => id)).toEqual(
        oneOffs.slice(0, 2).map(({ id }) => id),
      );
    }),
  );
});
