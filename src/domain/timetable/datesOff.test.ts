import * as fc from 'fast-check';
import { meeting, semester } from '../../../test/support/builders';
import { thursday, withCancelledDates, withDaysOff } from '../../../test/support/longLists';
import { agendaAt } from './agenda';
import { cancelledDates } from './classes';
import { shiftDate } from './dates';
import { dayOffOn, firstClashDate, heldDates, isDue, isHeld } from './held';
import { semesterFrom, UNTOUCHED_SEMESTER } from './semesterDraft';

const NOW = { date: '2027-01-06', minutes: 480 };

test('lists in any order, with overlaps and repeats, give what a search of each date does', () => {
  // Day numbers change sign in this span.
  const dates = Array.from({ length: 120 }, (_, days) => shiftDate('1969-11-03', days));
  const anyDate = fc.constantFrom(...dates);
  const anyMeeting = fc
    .record({
      from: fc.constantFrom(...dates.slice(0, 20)),
      everyWeeks: fc.constantFrom(2, undefined),
      skipped: fc.array(anyDate, { maxLength: 80, size: 'max' }),
    })
    .map((fields) => meeting('c1', 4, '10:00', '11:00', fields));
  const anyDayOff = fc
    .tuple(anyDate, fc.nat(20))
    .map(([startDate, days]) => ({ startDate, endDate: shiftDate(startDate, days) }));
  fc.assert(
    fc.property(anyMeeting, anyMeeting, fc.array(anyDayOff), (a, b, daysOff) => {
      const term = semester({ startDate: dates[0], endDate: dates.at(-1), daysOff });
      const [ofA, ofB] = [a, b].map((m) =>
        dates.filter(
          (date) => isDue(m, date) && !m.skipped.includes(date) && !dayOffOn(term, date),
        ),
      );
      expect([...heldDates(a, term)]).toEqual(ofA);
      expect(dates.filter((date) => isHeld(b, term, date))).toEqual(ofB);
      expect(firstClashDate(a, b, term)).toBe(ofA.find((date) => ofB.includes(date)));
    }),
  );
});

describe('the work grows with the length of a list, not with its square', () => {
  const COUNT = 1000;
  let reads;
  const counting = (target) =>
    new Proxy(target, {
      get(_, key) {
        reads += 1;
        return target[key];
      },
    });
  let cancelled, off;

  beforeEach(() => {
    [cancelled, off, reads] = [withCancelledDates(COUNT), withDaysOff(COUNT), 0];
    cancelled.meetings[0].skipped = counting(cancelled.meetings[0].skipped);
    off.semesters[0].daysOff = counting(off.semesters[0].daysOff);
  });

  test.each([
    [
      'the next class, past cancelled dates',
      () => agendaAt(cancelled, NOW).nextDay[0].date,
      thursday(COUNT),
    ],
    [
      'the next of 100 weekly and fortnightly classes, past days off',
      () => {
        const meetings = Array.from({ length: 100 }, (_, n) =>
          counting({ ...off.meetings[0], from: thursday(n), everyWeeks: n % 3 ? 2 : undefined }),
        );
        return agendaAt({ ...off, meetings }, NOW).nextDay[0].date;
      },
      thursday(COUNT),
    ],
    [
      'a clash',
      () => firstClashDate(off.meetings[0], cancelled.meetings[0], off.semesters[0]),
      thursday(COUNT),
    ],
    [
      'cancelled dates that are days off too',
      () => cancelledDates(cancelled.meetings, off.semesters[0]),
      [],
    ],
    [
      'saving the semester',
      () => {
        const [original] = off.semesters;
        const draft = { ...UNTOUCHED_SEMESTER, daysOff: original.daysOff.slice(1) };
        return semesterFrom(draft, {
          original,
          others: [],
          withClasses: new Set(),
          today: NOW.date,
        }).value.daysOff.length;
      },
      COUNT - 1,
    ],
  ])('%s', (_what, work, result) => {
    expect(work()).toEqual(result);
    expect(reads).toBeLessThan(20 * COUNT);
  });
});
