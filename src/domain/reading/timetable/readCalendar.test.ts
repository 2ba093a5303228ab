import { OWN_PROPERTIES, PRODUCT_ID } from '../../timetable/calendarFile';
import { clockText } from '../../timetable/timeText';
import { readCalendar } from './readCalendar';

/** An hour of GEO 101 on Monday, 4 January 2027, but for the properties that are given. */
function event(...lines) {
  const usual = ['UID:u', 'SUMMARY:GEO 101', 'DTSTART:20270104T090000', 'DURATION:PT1H'];
  const isGiven = (line) => lines.some((given) => given.startsWith(line.split(':')[0]));
  return ['BEGIN:VEVENT', ...usual.filter((line) => !isGiven(line)), ...lines, 'END:VEVENT'].join(
    '\r',
  );
}
const read = (...parts) =>
  readCalendar(['BEGIN:VCALENDAR', ...parts, 'END:VCALENDAR'].join('\r'), {
    phoneZone: 'America/New_York',
    isUtcAsWritten: false,
  });
const classText = ({ dates, startMinutes, endMinutes, movedFrom }) =>
  `${dates} ${clockText(startMinutes)}-${clockText(endMinutes)}${movedFrom ? ` from ${movedFrom}` : ''}`.replaceAll(
    '2027-',
    '',
  );
const classesIn = (...parts) =>
  read(...parts).value.courses.flatMap(({ classes }) => classes.map(classText));
const TWICE = 'RRULE:FREQ=WEEKLY;COUNT=2';

test.each([
  ['FREQ=DAILY;INTERVAL=3;COUNT=3', '01-04,01-07,01-10'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU;COUNT=3', '01-04,01-10,01-18'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU;WKST=SU;COUNT=3', '01-04,01-17,01-18'],
  ['FREQ=WEEKLY;BYDAY=1TU;COUNT=2', '01-05,01-12'],
  ['FREQ=WEEKLY; COUNT=2;', '01-04,01-11'],
])('the rule %s gives %s', (rule, dates) =>
  expect(classesIn(event(`RRULE:${rule}`))).toEqual([`${dates} 09:00-10:00`]),
);

test.each([
  ['FREQ=DAILY', 201, true],
  ['FREQ=DAILY;COUNT=370', 370, false],
])('the rule %s gives %i dates', (rule, count, isEndless) => {
  const [one] = read(event(`RRULE:${rule}`)).value.courses[0].classes;
  expect([one.dates.length, one.isEndless, one.weekdays.join('')]).toEqual([
    count,
    isEndless,
    '1234567',
  ]);
});

describe('times in UTC', () => {
  const UTC = 'DTSTART:20270104T140000Z';
  const CHICAGO = 'DTSTART;TZID=America/Chicago:20270105T120000';

  test.each([
    ["are the phone's", [event('DTSTART;TZID=UTC:20270104T140000')], '01-04 09:00-10:00'],
    ["or another event's", [event(UTC), event('SUMMARY:ART 100', CHICAGO)], '01-04 08:00-09:00'],
    [
      "or the file's zone's",
      ['BEGIN:VTIMEZONE', 'TZID:Asia/Seoul', 'END:VTIMEZONE', event(UTC)],
      '01-04 23:00-24:00',
    ],
    [
      'unless that is UTC or unknown',
      ['X-WR-TIMEZONE:UTC', 'X-WR-TIMEZONE:Mars', event(UTC), event('SUMMARY:ART 100', CHICAGO)],
      '01-04 08:00-09:00',
    ],
    [
      "cancel a date in the start's zone",
      [event('DTSTART;TZID=America/Chicago:20270104T200000', TWICE, 'EXDATE:20270112T020000Z')],
      '01-04 20:00-21:00',
    ],
    [
      'keep days that are already local',
      [event('DTSTART:20270105T010000Z', 'RRULE:FREQ=WEEKLY;BYDAY=MO,TU;COUNT=2')],
      '01-04,01-05 20:00-21:00',
    ],
    [
      'or are neither',
      [event('DTSTART:20270105T010000Z', 'RRULE:FREQ=WEEKLY;BYDAY=FR;COUNT=1')],
      '01-08 20:00-21:00',
    ],
  ])('%s', (_rule, parts, expected) => expect(classesIn(...parts)[0]).toBe(expected));

  test('are noted if any event has them', () => {
    expect(
      [read(event(UTC), event()), read(event())].map(({ value }) => value.hasUtcTimes),
    ).toEqual([true, false]);
  });
});

test.each([
  [
    'a date moved to another day',
    [event(TWICE), event('RECURRENCE-ID:20270111T090000', 'DTSTART:20270112T090000')],
    ['01-04 09:00-10:00', '01-12 09:00-10:00 from 01-11'],
  ],
  [
    'to another time',
    [event(TWICE), event('RECURRENCE-ID:20270111T090000', 'DTSTART:20270111T130000')],
    ['01-04 09:00-10:00', '01-11 13:00-14:00 from 01-11'],
  ],
  [
    'or not at all',
    [event(TWICE), event('RECURRENCE-ID:20270111T090000', 'DTSTART:20270111T090000')],
    ['01-04,01-11 09:00-10:00'],
  ],
  [
    'added dates, with or without a time',
    [event('RDATE:20270106T130000', 'RDATE;VALUE=DATE:20270101')],
    ['01-01,01-04 09:00-10:00', '01-06 13:00-14:00'],
  ],
  ['none at the very end of a day', [event('RDATE:20270106T240000')], ['01-04 09:00-10:00']],
  [
    'periods with a short break',
    [event('DTSTART:20270104T101500'), event(), event('DTSTART:20270104T113100')],
    ['01-04 09:00-11:15', '01-04 11:31-12:31'],
  ],
  [
    'the class with most dates first',
    [event('DTSTART:20270101T130000'), event(TWICE)],
    ['01-04,01-11 09:00-10:00', '01-01 13:00-14:00'],
  ],
  [
    'no cancelled event',
    [event(), event('DTSTART:20270105T090000', 'STATUS:CANCELED ')],
    ['01-04 09:00-10:00'],
  ],
  [
    'no task',
    [event(), event('DTSTART:20270105T090000').replaceAll('VEVENT', 'VTODO')],
    ['01-04 09:00-10:00'],
  ],
  [
    'no event without a name',
    [event(), event('SUMMARY:', 'DTSTART:20270105T090000')],
    ['01-04 09:00-10:00'],
  ],
])('a calendar gives %s', (_what, events, expected) =>
  expect(classesIn(...events)).toEqual(expected),
);

test.each([
  ['DURATION:PT0M', 'It has no length'],
  ['DTSTART:18270104T090000', "Its date can't be read"],
  ['DTSTART:20270230T090000', "Its date can't be read"],
  ['DTSTART:20270104T250000', "Its date can't be read"],
  ['DTSTART;VALUE=DATE:20270230', "Its date can't be read"],
  ['RRULE:FREQ=WEEKLY;BYHOUR=9', "It doesn't repeat by the day or the week"],
])('an event with %s is not used', (line, reason) => {
  expect(read(event(), event(line)).value.unused).toEqual([{ text: 'GEO 101', reason }]);
});

test('an event that fills a day is a day off, unless it repeats', () => {
  const whole = ['SUMMARY:Break', 'DTSTART:20270105T000000', 'DURATION:PT23H59M'];
  expect(read(event(), event(...whole), event(...whole, TWICE)).value.daysOff).toEqual([
    { name: 'Break', startDate: '2027-01-05', endDate: '2027-01-05' },
  ]);
});

test('a course takes its code from any event that has one, and what happens three times is no appointment', () => {
  const titled = event('SUMMARY:Rivers', 'LOCATION:TBA', TWICE);
  const { courses } = read(
    titled,
    event('SUMMARY:GEO 101 Rivers'),
    event('SUMMARY:Choir', 'RRULE:FREQ=WEEKLY;COUNT=3'),
  ).value;
  expect(courses.map(({ code, doubt, classes }) => [code, doubt, classes[0].room])).toEqual([
    ['GEO 101', undefined, ''],
    ['Choir', undefined, ''],
  ]);
});

test('our own export gives only the days off that are dates in order', () => {
  const spans = [
    '2027-02-01 2027-02-01',
    '2027-02-02 2027-02-01',
    '2027-02-01 2027-02-30',
    '2027-01-32 2027-02-01',
    'x',
  ];
  const { daysOff } = read(
    `PRODID:${PRODUCT_ID}`,
    ...spans.map((span) => `${OWN_PROPERTIES.dayOff}:${span}`),
    event(),
  ).value;
  expect(daysOff).toEqual([{ name: '', startDate: '2027-02-01', endDate: '2027-02-01' }]);
});
