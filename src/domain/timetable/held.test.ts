import * as fc from 'fast-check';
import ICAL from 'ical.js';
import { anyDaysOff, anyRecurrence, anyTimes } from '../../../test/support/arbitraries';
import { course, doc, meeting, semester } from '../../../test/support/builders';
import { FIRST_YEAR } from '../../../test/support/firstYear';
import { markedCurrent } from '../document/lookups';
import { agendaAt } from './agenda';
import { calendarFile } from './calendarFile';
import { clashesWith } from './classEdit';
import { shiftDate, weekdayOf } from './dates';
import { firstClashDate, heldDates, nextHeldDates } from './held';
import { timetableOf } from './meetings';
import { buildSnapshot } from './snapshot';
import { daysOfWeek, weekRange } from './week';

// prettier-ignore
const HELD = {
  m1: '01-04 01-11 01-25 02-01 02-08 02-15 02-22 03-01 03-08 03-22 03-29 04-05 04-12 04-19 04-26 05-03 05-10',
  m2: '01-06 01-13 01-20 01-27 02-03 02-17 02-24 03-03 03-10 03-24 03-31 04-07 04-14 04-21 04-28 05-05 05-12',
  m3: '01-08 01-15 01-22 01-29 02-05 02-12 02-19 02-26 03-05 03-12 03-26 04-02 04-09 04-16 04-23 04-30 05-07 05-14',
  m4: '05-15',
  m5: '01-05 01-19 02-02 02-16 03-02 03-30 04-13 04-27 05-11',
  m6: '01-12 01-26 02-09 02-23 03-09 03-23 04-06 04-20 05-04',
  m7: '01-07 01-14 01-21 01-28 02-04 02-11 02-18 02-25 03-04',
  m8: '03-11 03-25 04-01 04-08 04-15 04-22 04-29 05-06 05-13',
};

const SPRING = FIRST_YEAR.semesters[1];
const exported = (source) =>
  calendarFile(timetableOf(source, markedCurrent(source.semesters)), 0, 'America/New_York');
const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));

/** Every "id date start end" that an independent parser finds in a calendar file. */
function expand(file) {
  return (file.ok ? eventsIn(file.value.text) : []).flatMap((event) => {
    const found = [];
    for (let starts = event.iterator(), start = starts.next(); start; start = starts.next()) {
      const minutes = start.hour * 60 + start.minute;
      expect(start.zone.tzid).toBe('floating');
      found.push(
        `${event.uid.split('@')[0]} ${start.toString().slice(0, 10)} ${minutes} ${minutes + event.duration.toSeconds() / 60}`,
      );
    }
    return found;
  });
}

test.each(FIRST_YEAR.meetings.map((m) => [m.id, m]))(
  "the first-year's %s is held on its dates",
  (id, held) => {
    expect([...heldDates(held, SPRING)].map((date) => date.slice(5)).join(' ')).toBe(HELD[id]);
    expect(clashesWith(timetableOf(FIRST_YEAR, SPRING), [held], [id])).toEqual([]);
  },
);

/** The rules counted out a day at a time, with none of the app's date arithmetic. */
function countByDay(source, days) {
  const [{ startDate, endDate, daysOff = [] }] = source.semesters;
  const found = [];
  for (const m of source.meetings) {
    let weeksSinceFrom = 0;
    for (const date of days) {
      const weekday = new Date(`${date}T12:00`).getDay() || 7;
      if (weekday === 1 && m.from && date > m.from) weeksSinceFrom += 1;
      const due =
        weekday === m.weekday &&
        !(m.from > date) &&
        !(m.until < date) &&
        !(m.everyWeeks && weeksSinceFrom % 2);
      const isOpen =
        startDate <= date &&
        date <= endDate &&
        !daysOff.some((off) => off.startDate <= date && date <= off.endDate);
      if (due && !m.skipped?.includes(date) && (isOpen || (m.from && m.from === m.until))) {
        found.push({ ...m, date });
      }
    }
  }
  return found;
}

// Each span of ten weeks holds a clock change in New York, and one holds a new year too.
const anyTerm = fc.constantFrom('2027-02-08', '2026-10-28').chain((first) => {
  const days = Array.from({ length: 70 }, (_, n) =>
    new Date(Date.parse(first) + n * 864e5).toISOString().slice(0, 10),
  );
  const anyDate = fc.constantFrom(...days);
  const anyMeeting = fc.tuple(
    fc.integer({ min: 1, max: 7 }),
    anyTimes,
    anyRecurrence(anyDate),
    fc.boolean(),
  );
  return fc
    .tuple(
      fc.nat(20),
      fc.nat(20),
      anyDaysOff(anyDate),
      fc.array(anyMeeting, { maxLength: 8 }),
      fc.constantFrom('mon', 'sun'),
    )
    .map(([late, early, daysOff, meetings, weekStart]) => ({
      days,
      source: doc({
        settings: { weekStart },
        semesters: [semester({ startDate: days[late], endDate: days.at(-1 - early), daysOff })],
        // A course each, so that no meeting takes another's place or duplicates it.
        courses: meetings.map((_, n) => course({ id: `c${n}` })),
        meetings: meetings.map(([weekday, times, dates, isOnFrom], n) =>
          meeting(
            `c${n}`,
            isOnFrom && dates.from ? weekdayOf(dates.from) : weekday,
            '00:00',
            '00:01',
            {
              id: `m${n}`,
              ...times,
              ...dates,
            },
          ),
        ),
      }),
    }));
});

test('Today, the grid, the widget and the calendar file give the dates of a day-by-day count', () => {
  const line = (m) => `${m.id} ${m.date} ${m.startMinutes} ${m.endMinutes}`;
  fc.assert(
    fc.property(anyTerm, ({ days, source }) => {
      const counted = countByDay(source, days);
      const expected = counted.map(line).sort();
      const timetable = timetableOf(source, source.semesters[0]);
      const onGrid = [];
      const [firstWeek, lastWeek] = weekRange(timetable, source.settings.weekStart);
      for (let week = firstWeek; week <= lastWeek; week = shiftDate(week, 7)) {
        onGrid.push(
          ...daysOfWeek(timetable, week).flatMap((day) => day.occurrences.filter((o) => o.isHeld)),
        );
      }
      expect(onGrid.map(line).sort()).toEqual(expected);
      expect(expand(exported(source)).sort()).toEqual(expected);

      for (const date of days) {
        const now = { date, minutes: 0, time: 0, use24Hour: true };
        const { today, nextDay } = agendaAt(source, now);
        const { items, more } = buildSnapshot(source, now);
        const ofDay = counted.filter((m) => m.date === date);
        expect([today.map(line).sort(), items.length + more, nextDay[0]?.date]).toEqual([
          ofDay.map(line).sort(),
          ofDay.length,
          counted
            .map((m) => m.date)
            .sort()
            .find((later) => later > date),
        ]);
      }
    }),
    { numRuns: 120 },
  );
});

test('two meetings clash exactly when their times overlap on a date when both are held', () => {
  fc.assert(
    fc.property(anyTerm, ({ days, source }) => {
      const meetings = source.meetings.map((m) => ({ ...m, weekday: 1 + (m.weekday % 2) }));
      const counted = countByDay({ ...source, meetings }, days);
      for (const [a, b] of meetings.flatMap((one) => meetings.map((other) => [one, other]))) {
        const shared = counted.find(
          (x) => x.id === a.id && counted.some((y) => y.id === b.id && y.date === x.date),
        );
        const overlaps =
          Math.max(a.startMinutes, b.startMinutes) < Math.min(a.endMinutes, b.endMinutes);
        expect(firstClashDate(a, b, source.semesters[0])).toBe(overlaps ? shared?.date : undefined);
      }
    }),
  );
});

test('the calendar file keeps text as text, holds no grades, and has the same UIDs each time', () => {
  const source = doc({
    courses: [
      course({
        id: 'c',
        code: 'CS 1',
        title: 'A; B, C\\\nEND:VEVENT',
        location: '강의실 '.repeat(20).trim(),
        grade: 'B+',
      }),
    ],
    meetings: [meeting('c', 5, '21:00', '24:00', { id: 'a b\ud83d', label: 'Lab' })],
  });
  const { text } = exported(source).value;
  const [event] = eventsIn(text);
  expect([event.uid, event.summary, event.location]).toEqual([
    'a_20_b_d83d_@gpa-calculator-planner',
    'CS 1 Lab: A; B, C\\ END:VEVENT',
    source.courses[0].location,
  ]);
  expect([expand(exported(source))[0], expand(exported(source)).at(-1)]).toEqual([
    'a_20_b_d83d_ 2027-01-08 1260 1440',
    'a_20_b_d83d_ 2027-05-14 1260 1440',
  ]);
  expect(text).not.toContain('B+');
  expect(
    text.split('\r\n').filter((row) => Buffer.byteLength(row) > 75 || /[\r\n]/.test(row)),
  ).toEqual([]);
});

test('a semester with no classes, or of absurd length, is refused with the reason', () => {
  expect(exported(doc()).problem).toMatch('has no classes yet');
  expect(exported(doc({ semesters: [semester({ endDate: '2072-05-14' })] })).problem).toMatch(
    'three years',
  );
});

test('the next class is found past a break of any length', () => {
  const daysOff = [{ name: '', startDate: '2027-01-05', endDate: '8999-12-31' }];
  const source = doc({
    semesters: [semester({ endDate: '9999-12-31', daysOff })],
    courses: [course({ id: 'c' })],
    meetings: [meeting('c', 3, '10:00', '11:00')],
  });
  expect(agendaAt(source, { date: '2027-01-06', minutes: 0 })).toMatchObject({
    reason: 'Day off',
    nextDay: [{ date: '9000-01-01' }],
  });
});

const monday = (dates, start = '10:00', end = '11:00') => meeting('c', 1, start, end, dates);
const fortnightly = (from) => monday({ from, everyWeeks: 2 });

test.each([
  ['the same weeks', fortnightly('2027-01-18'), '2027-01-18'],
  ['the other weeks', fortnightly('2027-01-11'), undefined],
  ['every week, from one of the others', monday({ from: '2027-01-11' }), '2027-01-18'],
  ['the hour after', monday({}, '11:00', '12:00'), undefined],
])('a class every two weeks, and one in %s', (_when, other, date) => {
  const first = fortnightly('2027-01-04');
  expect(firstClashDate(first, other, semester())).toBe(date);
  expect(firstClashDate(other, first, semester())).toBe(date);
});

test('the next few dates of several meetings are the earliest among them', () => {
  const meetings = [monday(), meeting('c', 3, '10:00', '11:00')];
  expect(nextHeldDates(meetings, semester(), '2027-01-05', 3)).toEqual([
    '2027-01-06',
    '2027-01-11',
    '2027-01-13',
  ]);
});
