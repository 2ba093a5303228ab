import { course, doc, meeting, pastSemester, semester } from '../../../test/support/builders';
import { calendarFile } from './calendarFile';
import { isKnownZone, weekOrder } from './dates';
import { isDateOff } from './datesOff';
import { timetableOf } from './meetings';
import { numberingOf } from './numberedNames';
import { hasNamesake, semesterFrom, UNTOUCHED_SEMESTER } from './semesterDraft';
import { nameLike, termName, termNumber, termReader } from './termNames';
import { termCalendar } from './terms';
import { clockMinutes, clockText } from './timeText';
import { snappedStart, usualLength } from './usual';

const TODAY = '2027-01-06';
const named = (...names) =>
  names.map((name, n) => pastSemester(`s${n}`, 2020 + n, { name, createdAt: n }));

test.each([
  ["F '24", [], 'Fall 2024'],
  [' F2024 ', [], 'Fall 2024'],
  ['2024F', [], 'Fall 2024'],
  ['24 F', [], 'Fall 2024'],
  ['24Fall ', [], 'Fall 2024'],
  ['Room 124Fall', [], null],
  ['24 Fall trip', [], null],
  ['2024/25 2', [], 'Spring 2025'],
  ['2024/25-2', [], 'Spring 2025'],
  ['2024 -2 ', [], 'Fall 2024'],
  ['2024 group 7-2', [], null],
  ['2024-2b', [], null],
  ['2024 / 25 Semester 2', [], 'Spring 2025'],
  ['Semester 5 2024', [], 'Fall 2024'],
  ['Semester 6 2024', [], 'Spring 2024'],
  ['Semester 5 2024', ['Semester 6 2024'], 'Spring 2024'],
  ['Semester 6 2024', ['Semester 5 2024', 'Semester 1 2022'], 'Fall 2024'],
  ['Semester 6 2024', ['Semester 5 2023', 'Semester 7 2024'], 'Spring 2024'],
  ['Semester 5 2024/25', [], 'Fall 2024'],
  ['Semester 6 2024/25', [], 'Spring 2025'],
  ['2024-2', ['2024-3'], 'Summer 2024'],
  ['2024-2', ['Fall 2024 Term 3', 'Term 3', 'Term 3 24', 'Abroad 2024'], 'Fall 2024'],
])('"%s" beside %j is %s', (name, others, expected) => {
  const term = termReader(others, TODAY).termIn(name);
  expect(term && termName(term)).toBe(expected);
});

test('four numbers to a year include a summer', () => {
  expect(termReader(['2024-4'], TODAY).numbersSummer).toBe(true);
});

test.each([
  ['Semester 5 2024', termNumber('Fall', 2025), undefined],
  ['2024-4', termNumber('Winter', 2025), '2025-1'],
  ['Fall 2024 Semester 5', termNumber('Fall', 2025), 'Fall 2025 Semester 5'],
  ['Spring 2024/25', termNumber('Fall', 2025), 'Fall 2025/26'],
  ['Spring 2024/25', termNumber('Fall', 2024), 'Fall 2024/25'],
])('a name like "%s" (%#)', (model, term, expected) => {
  expect(nameLike(model, term, termReader([model], TODAY))).toBe(expected);
});

test.each([
  ['Year 2 Spring', [], 4],
  ['Year 2', [], 3],
  ['Year 2 Semester 3', ['Year 2 Semester 3'], 3],
  ['Year 2/11 Semester 1', [], 3],
])('"%s" beside %j is semester %i', (name, others, rank) => {
  expect(numberingOf(others).placeOf(name).rank).toBe(rank);
});

test.each([
  ['1st Semester', 11, '11th Semester'],
  ['1ST SEMESTER', 21, '21ST SEMESTER'],
  ['Year 1 Term 3', 4, 'Year 2 Term 1'],
])('a name like "%s" at %i is "%s"', (model, rank, expected) => {
  expect(numberingOf([model]).nameAt(model, rank)).toBe(expected);
});

test.each([
  [['Semester 2'], false, 'Semester 1'],
  [['Semester 1', 'Semester 3'], true, 'Semester 4'],
  [['Abroad', 'BSc Semester 6', 'MSc Semester 1'], true, 'MSc Semester 2'],
])('after %j, for a timetable: %s, comes "%s"', (names, forTimetable, expected) => {
  expect(termCalendar(named(...names), TODAY).suggestNumbered(forTimetable)).toBe(expected);
});

test('a new name is written like the last that says a term', () => {
  expect(termCalendar(named('FA20', 'Abroad'), TODAY).termAt(termNumber('Spring', 2022)).name).toBe(
    'SP22',
  );
});

test('a term is not before its own last day, nor after its first', () => {
  const { termBefore, termAfter } = termCalendar([], TODAY);
  expect([termBefore('2025-12-11'), termAfter('2025-08-24')].map(termName)).toEqual([
    'Spring 2025',
    'Spring 2026',
  ]);
});

test('a namesake differs only in case and spaces', () => {
  expect(
    ['fall  2020', 'Fall'].map((name) => hasNamesake(name, named('Abroad', 'Fall 2020'))),
  ).toEqual([true, false]);
});

test('a day off outside its semester is refused, unless it was stored so', () => {
  const stored = { name: '', startDate: '2027-06-01', endDate: '2027-06-02' };
  const context = {
    original: semester({ daysOff: [stored] }),
    others: [],
    withClasses: new Set(),
    today: TODAY,
  };
  const daysOff = [stored, { name: '', startDate: '2027-05-14', endDate: '2027-05-15' }];
  expect(Object.keys(semesterFrom({ ...UNTOUCHED_SEMESTER, daysOff }, context).problem)).toEqual([
    'daysOff.1.endDate',
  ]);
});

describe('a new class', () => {
  const once = { from: '2027-01-04', until: '2027-01-04' };

  test("takes no length from an exam, or from another course's slip", () => {
    const meetings = [
      meeting('d', 1, '09:00', '21:00'),
      meeting('d', 1, '09:00', '12:00', once),
      meeting('d', 2, '11:00', '12:15'),
    ];
    expect(usualLength(meetings, 'c', 540)).toBe(75);
  });

  /** Each is "weekday start end", and the tap is on Monday. */
  test.each([
    ['09:00', ['2 09:30 11:00'], '09:00'],
    ['09:30', ['2 09:00 10:00'], '09:00'],
    ['10:00', ['2 09:00 11:00'], '09:00'],
    ['09:00', ['2 09:20 10:00', '3 08:50 10:00'], '08:50'],
    ['09:00', ['2 09:10 10:00', '1 08:00 09:10', '1 13:00 14:00'], '09:10'],
    ['09:00', ['2 09:10 10:00', '1 07:00 09:20'], '09:00'],
  ])('tapped at %s among %j starts at %s', (tap, periods, expected) => {
    const meetings = periods
      .map((text) => text.split(' '))
      .map(([day, start, end]) => meeting('c', Number(day), start, end));
    expect(clockText(snappedStart(meetings, 1, clockMinutes(tap)))).toBe(expected);
  });
});

test('a zone is known by its IANA name, each time that it is asked for', () => {
  const zones = ['Asia/Seoul', 'Eastern Standard Time', undefined];
  expect([...zones, ...zones].map(isKnownZone)).toEqual([true, false, false, true, false, false]);
});

test('a date is off within a long break that holds a short one', () => {
  const daysOff = [
    { startDate: '2027-01-04', endDate: '2027-03-01' },
    { startDate: '2027-01-11', endDate: '2027-01-11' },
  ];
  expect(isDateOff(daysOff, '2027-02-01')).toBe(true);
});

test('a week from Sunday has seven days', () =>
  expect(weekOrder('sun')).toEqual([7, 1, 2, 3, 4, 5, 6]));

test('a calendar file names itself, its semester and a moved date exactly', () => {
  const moved = meeting('c', 2, '09:00', '10:00', {
    from: '2027-01-12',
    until: '2027-01-12',
    movedFrom: '2027-01-11',
  });
  const source = doc({ courses: [course({ id: 'c', code: 'CS 1' })], meetings: [moved] });
  const { text } = calendarFile(timetableOf(source, semester({ name: 'A,B' })), 0, null).value;
  expect(text.split('\r\n')).toEqual(
    expect.arrayContaining([
      'VERSION:2.0',
      'X-WR-CALNAME:A B',
      'SUMMARY:CS 1',
      'DTSTART:20270112T090000',
      expect.stringMatching(/MOVED.*:2027-01-11$/),
    ]),
  );
});
