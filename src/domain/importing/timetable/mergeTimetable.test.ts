import { course, doc, meeting, semester } from '../../../../test/support/builders';
import {
  calendar,
  classLines,
  event,
  exported,
  heldLines,
  importTimetable,
} from '../../../../test/support/timetables';
import { paste } from '../../../../test/support/transcripts';
import { checkDoc } from '../../document/checks';
import { weekdaysIn } from '../../reading/timetable/weekdays';
import { idOf } from '../../values/lists';
import { classSections } from './classText';

const TYPED = doc({
  courses: [
    course({
      id: 'c',
      code: 'BOT 210-01',
      title: 'My ferns',
      credits: 4,
      color: '#123456',
      expected: 'B',
      location: 'East 1',
    }),
    course({ id: 'other', code: 'LAT 101' }),
  ],
  meetings: [
    meeting('c', 1, '09:00', '09:50', { id: 'mon', skipped: ['2027-02-01'] }),
    meeting('c', 3, '09:00', '09:50', { id: 'wed' }),
    meeting('c', 4, '14:00', '16:00', { id: 'lab', label: 'Lab' }),
    meeting('c', 2, '18:00', '20:00', {
      id: 'exam',
      label: 'Exam',
      from: '2027-03-02',
      until: '2027-03-02',
    }),
    meeting('other', 5, '12:00', '13:00', { id: 'latin' }),
  ],
});

test("a changed timetable updates a course, and keeps the student's colour, exam and cancelled date", () => {
  const review = importTimetable(
    'BOT 210 Ferns MF 10-10:50 East 9\nBOT 210 exam 5/4/2027 Tue 9-11am',
    TYPED,
  );
  expect(classLines(review.doc)).toEqual([
    'BOT 210-01 | My ferns | 4',
    '  Mon, Fri · 10:00–10:50 · East 9 · 1 date cancelled',
    '  Lab · Thursday · 14:00–16:00 · East 9',
    '  Exam · Tue, Mar 2 · 18:00–20:00 · East 9',
    '  Exam · Tue, May 4 · 09:00–11:00 · East 9',
    ...classLines(TYPED).slice(-2),
  ]);
  expect([review.doc.courses[0], review.doc.semesters]).toEqual([
    { ...TYPED.courses[0], location: 'East 9' },
    TYPED.semesters,
  ]);
  expect(review.merge.unlisted.map(({ key, isRemoved }) => [key, isRemoved])).toEqual([
    ['wed', true],
    ['lab', false],
    ['exam', false],
  ]);
  expect(classSections(review.plan, TYPED, review.doc, true).map(({ title }) => title)).toEqual([
    '2 new classes',
    '1 class changed',
    '1 class removed',
  ]);
});

test('the student decides which of their unlisted classes go', () => {
  const ticks = new Map([
    ['wed', false],
    ['lab', true],
  ]);
  expect(importTimetable('BOT 210 M 9-9:50', TYPED, { ticks }).doc.meetings.map(idOf)).toEqual([
    'mon',
    'wed',
    'exam',
    'latin',
  ]);
});

test('one line on another day adds a class, and leaves the others and their room', () => {
  const lines = classLines(importTimetable('bot 210 Fri 5-6pm Lab 12 every other week', TYPED).doc);
  expect(lines.filter((line) => !classLines(TYPED).includes(line))).toEqual([
    '  Friday · 17:00–18:00 · Lab 12 · Every two weeks from Jan 4',
  ]);
  expect(lines).toEqual(expect.arrayContaining(classLines(TYPED)));
});

test('a course that a whole timetable no longer lists stays, unless the student removes it', () => {
  const text = 'BOT 210 MW 9-9:50\nGRK 101 F 12-1';
  const codes = (choices) =>
    checkDoc(importTimetable(text, TYPED, choices).doc).value.courses.map(({ code }) => code);
  expect([codes({}), codes({ ticks: new Map([['course other', true]]) })]).toEqual([
    ['BOT 210-01', 'LAT 101', 'GRK 101'],
    ['BOT 210-01', 'GRK 101'],
  ]);
});

test('an imported exam that moves is not left on its old date', () => {
  const withExam = (date) => `BOT 210 MW 9-9:50\nBOT 210 Final ${date} 9-11am`;
  const moved = importTimetable(withExam('May 6'), importTimetable(withExam('May 4')).doc).doc;
  expect(moved.meetings.flatMap(({ from }) => from ?? [])).toEqual(['2027-05-06']);
});

test('a graded course gains classes and keeps its grade and credits, and printed dates replace guessed ones', () => {
  const before = paste('Spring 2027\nBOT 210 3 B').doc;
  const after = importTimetable(
    'BOT 210 (5 credits) MW 9-9:50 2027-01-18 - 2027-04-23',
    before,
  ).doc;
  expect([after.courses, after.meetings.length]).toEqual([before.courses, 2]);
  expect(after.semesters).toEqual([
    {
      ...before.semesters[0],
      startDate: '2027-01-18',
      endDate: '2027-04-23',
      datesAreGuessed: undefined,
    },
  ]);
});

test("next term's timetable leaves the current semester current", () => {
  const { semesters } = importTimetable('BOT 310 MW 9-9:50 2027-08-30 - 2027-12-10', TYPED).doc;
  expect(semesters.map(({ name, isCurrent }) => [name, isCurrent])).toEqual([
    [TYPED.semesters[0].name, true],
    ['Fall 2027', false],
  ]);
});

test('a ticked day off takes the place of the cancelled dates', () => {
  const text = calendar(
    event(
      'SUMMARY:BOT 210',
      'DTSTART:20270118T090000',
      'DTEND:20270118T100000',
      'RRULE:FREQ=WEEKLY;COUNT=14',
      'EXDATE:20270322T090000',
    ),
    event('SUMMARY:Recess', 'DTSTART;VALUE=DATE:20270322'),
  );
  const ticked = importTimetable(text, undefined, ({ terms }) => ({
    ticks: new Map([[terms[0].daysOff[0].key, true]]),
  })).doc;
  expect([ticked.meetings[0].skipped, ticked.semesters[0].daysOff.length]).toEqual([undefined, 1]);
  expect(heldLines(ticked)).toEqual(heldLines(importTimetable(text).doc));
});

test("UTC with no zone is the phone's, or as written, and an evening class keeps its day", () => {
  const text = calendar(
    event(
      'SUMMARY:BOT 210',
      'DTSTART:20270119T010000Z',
      'DTEND:20270119T020000Z',
      'RRULE:FREQ=WEEKLY;BYDAY=TU;COUNT=12',
    ),
  );
  expect(
    [{}, { isUtcAsWritten: true }].map(
      (zones) => classLines(importTimetable(text, undefined, {}, zones).doc)[1],
    ),
  ).toEqual(['  Monday · 20:00–21:00', '  Tuesday · 01:00–02:00']);
});

test.each([
  ['UNTIL=20270201T090000', 3],
  ['UNTIL=20270201T085900', 2],
  ['UNTIL=20270101', 0],
  ['COUNT=4;INTERVAL=2', 4],
])('a rule with %s holds %i', (rule, count) => {
  const { doc: record = doc() } = importTimetable(
    calendar(
      event(
        'SUMMARY:BOT 210',
        'DTSTART:20270118T090000',
        'DURATION:PT1H',
        `RRULE:FREQ=WEEKLY;${rule}`,
      ),
    ),
  );
  expect(heldLines(record)).toHaveLength(count);
});

test.each([
  [
    calendar(
      ...Array(26).fill(
        event('SUMMARY:X', 'DTSTART:20270118T090000', 'DURATION:PT1H', 'RRULE:FREQ=DAILY'),
      ),
    ),
    'over 5,000 dates',
  ],
  [calendar(event(`SUMMARY:${'x'.repeat(2_000_000)}`)), 'over 2 MB'],
  ['BOT 210 M 9:00-9:50\n'.repeat(501), 'over 500 classes'],
  ['MWF 9:00-9:50 East 12', 'No course is named above it'],
])('what is past a limit, or has no class, is refused by name (%#)', (text, cause) =>
  expect(importTimetable(text).problem).toMatch(cause),
);

test.each([
  ['MWF', '135'],
  ['TR', '24'],
  ['TuTh', '24'],
  ['TTH', '24'],
  ['Mon/Wed', '13'],
  ['MTWTF', '12345'],
  ['SuTu', '72'],
  ['Mon-Thu', '1234'],
  ['-T-T---', '24'],
  ['Mon-Wed', ''],
  ['MUS', undefined],
  ['STU', undefined],
  ['the', undefined],
])('%s is the days %s', (word, days) => expect(weekdaysIn(word)?.join('')).toBe(days));

test.each([
  ['2-4:50pm', '14:00–16:50'],
  ['11-12:15pm', '11:00–12:15'],
  ['11am-1', '11:00–13:00'],
  ['1930-2100', '19:30–21:00'],
  ['1-2:15', '13:00–14:15'],
  ['12:30-1:45', '12:30–13:45'],
  ['07:00-08:00', '07:00–08:00'],
  ['9.30 to 11', '09:30–11:00'],
  ['10pm-12am', '22:00–24:00'],
])('%s is %s', (typed, range) =>
  expect(classLines(importTimetable(`BOT 210 Mon ${typed}`).doc)[1]).toBe(`  Monday · ${range}`),
);

test('an early time waits for its half of the day', () => {
  expect(
    classLines(importTimetable('BOT 210 Thu 7-9', undefined, { isEvening: true }).doc)[1],
  ).toBe('  Thursday · 19:00–21:00');
});

test('our own export comes back as it went, and changes nothing in the record that it came from', () => {
  const source = {
    ...TYPED,
    semesters: [
      semester({
        name: 'Year 2; spring',
        daysOff: [{ name: 'Recess, at last', startDate: '2027-03-15', endDate: '2027-03-19' }],
      }),
    ],
    meetings: [
      ...TYPED.meetings,
      meeting('other', 2, '08:00', '09:00', {
        label: 'Oral: A',
        from: '2027-01-12',
        everyWeeks: 2,
      }),
    ],
  };
  const { text } = exported(source).value;
  const back = importTimetable(text).doc;
  expect(classLines(back)).toEqual(classLines(source));
  expect(back.semesters).toEqual([
    { ...source.semesters[0], id: expect.any(String), createdAt: expect.any(Number) },
  ]);
  expect(importTimetable(text, source).doc).toEqual(source);
});

test('a course that was taken before is guessed to have the same credits', () => {
  const before = paste('Fall 2025\nMUS 300 2.00 A\nCS 101 4.00 A\nCS 102 4.00 A').doc;
  const { courses } = importTimetable('MUS 300 T 4-5:30pm\nBOT 210 MW 9-10am', before).doc;
  expect(courses.slice(-2).map(({ credits }) => credits)).toEqual([2, 4]);
});

test.each([
  'BOT 210 Ferns (4 credits) MW 9-9:50 East 12',
  'BOT 210 Ferns [4 credits] MW 9-9:50 East 12',
  'BOT 210 Ferns 4 credits MW 9-9:50 East 12 (2027-01-11 - 2027-04-30)',
  'Ferns (BOT 210) 4 credits MW 9-9:50 East 12',
])('brackets around a fact stay out of the names: %s', (line) => {
  expect(importTimetable(line).doc.courses).toMatchObject([
    { code: 'BOT 210', title: 'Ferns', credits: 4, location: 'East 12' },
  ]);
});
