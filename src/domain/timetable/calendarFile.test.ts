import { course, meeting, semester } from '../../../test/support/builders';
import { calendarFile } from './calendarFile';
import { timetableOf } from './meetings';

const on = (fields) => meeting('c', 3, '10:00', '11:15', fields);
const exported = (meetings, fields = {}, zone = 'Asia/Seoul') =>
  calendarFile(
    timetableOf({ courses: [course({ id: 'c' })], meetings }, semester(fields)),
    Date.parse('2027-01-06T15:00:00Z'),
    zone,
  );
const rows = (file, pattern) => file.value.text.split('\r\n').filter((row) => pattern.test(row));

test.each([
  ['weekly', {}, '20270106', ['RRULE:FREQ=WEEKLY;COUNT=19;INTERVAL=1']],
  ['once', { from: '2027-05-19', until: '2027-05-19' }, '20270519', []],
  [
    'in chosen weeks',
    { onlyOn: ['2027-01-13', '2027-02-03'] },
    '20270113',
    ['RRULE:FREQ=WEEKLY;COUNT=4;INTERVAL=1', 'EXDATE:20270120T100000,20270127T100000'],
  ],
  ['twice', { until: '2027-01-13' }, '20270106', ['RRULE:FREQ=WEEKLY;COUNT=2;INTERVAL=1']],
  [
    'every two weeks, with one date cancelled',
    { from: '2027-01-13', everyWeeks: 2, skipped: ['2027-02-10'] },
    '20270113',
    ['RRULE:FREQ=WEEKLY;COUNT=9;INTERVAL=2', 'EXDATE:20270210T100000'],
  ],
])('a class that is held %s', (_when, dates, first, repeats) => {
  expect(rows(exported([on(dates)]), /^(DTSTART|DTEND|RRULE|EXDATE)/)).toEqual([
    `DTSTART:${first}T100000`,
    `DTEND:${first}T111500`,
    ...repeats,
  ]);
});

test('a class reminds ten minutes ahead, and is stamped with the time of the export', () => {
  expect(rows(exported([on()]), /^(DTSTAMP|ACTION|TRIGGER)/)).toEqual([
    'DTSTAMP:20270106T150000Z',
    'ACTION:DISPLAY',
    'TRIGGER:-PT10M',
  ]);
});

test("the file names the phone's zone, if it has one", () => {
  expect(rows(exported([on()]), /TIMEZONE/)).toEqual(['X-WR-TIMEZONE:Asia/Seoul']);
  expect(rows(exported([on()], {}, null), /^X-WR-TIMEZONE/)).toEqual([]);
});

test('a class that is never held has no event', () => {
  expect(rows(exported([on(), on({ from: '2027-06-01' })]), /^BEGIN:VEVENT/)).toHaveLength(1);
});

test.each([
  ['2030-01-06', true],
  ['2030-01-07', false],
])('a semester from 2027-01-04 to %s is exported: %p', (endDate, isExported) => {
  expect(exported([on()], { endDate }).ok).toBe(isExported);
});

test("the zone is in the file's header, before any event", () => {
  expect(rows(exported([on()]), /TIMEZONE|BEGIN:VEVENT/)).toEqual([
    'X-WR-TIMEZONE:Asia/Seoul',
    'BEGIN:VEVENT',
  ]);
});

test('a later export has a higher sequence, so that a calendar updates its events', () => {
  const timetable = timetableOf({ courses: [course({ id: 'c' })], meetings: [on()] }, semester());
  const sequenceAt = (time) =>
    rows(calendarFile(timetable, Date.parse(time), null), /^SEQUENCE/)[0];
  expect(['2027-01-06T15:00Z', '2027-01-06T15:01Z'].map(sequenceAt)).toEqual([
    'SEQUENCE:3690180',
    'SEQUENCE:3690181',
  ]);
});

test('text is written as it was typed, with no direction marks, on lines of at most 75 bytes', () => {
  const file = exported([on({ location: 'قاعة 4' }), on({ location: '공학관 '.repeat(25) })]);
  expect(rows(file, /^LOCATION/)[0]).toBe('LOCATION:قاعة 4');
  expect(rows(file, /./).filter((row) => Buffer.byteLength(row) > 75)).toEqual([]);
});
