import { course, doc, meeting, semester } from '../../../test/support/builders';
import { classesOn, nextDayAfter, oneOffsAfter } from './acrossSemesters';
import { cardsOf, daysToGoText, isSemesterOver } from './agenda';
import { withClassesFollowing } from './courseMove';
import { successorOf, withCurrentMarked } from './current';
import { weekdayOf } from './dates';
import { timetableOf } from './meetings';
import { overFromMinute, overText, timetableAfter } from './semesterEnd';
import { weekTitle } from './week';

// Spring ends on Friday, 14 May.
const SPRING = semester();
const other = (id, start, end) =>
  semester({ id, isCurrent: false, startDate: `2027-${start}`, endDate: `2027-${end}` });
const SUMMER = other('summer', '06-07', '08-06');

/** A course has the ID of its semester. */
const record = (semesters, ...meetings) =>
  doc({ semesters, courses: semesters.map(({ id }) => course({ id, semesterId: id })), meetings });
const mondays = (id) => meeting(id, 1, '09:00', '10:00');
const exam = (id, day, start = '14:00', end = '16:00') =>
  meeting(id, weekdayOf(`2027-${day}`), start, end, { from: `2027-${day}`, until: `2027-${day}` });
const listed = (occurrences) =>
  occurrences.map(({ date, course: { id } }) => `${date.slice(5)} ${id}`);

test.each([
  ['05-09', [mondays('s1')], null],
  ['05-10', [mondays('s1'), exam('s1', '05-10')], 960],
  ['05-11', [mondays('s1')], 0],
  ['05-14', [], null],
  ['05-15', [], 0],
])('on %s a timetable is over from this minute (%#)', (day, meetings, minute) => {
  expect(overFromMinute(timetableOf(record([SPRING], ...meetings), SPRING), `2027-${day}`)).toBe(
    minute,
  );
});

test('a semester has ended only after its last day', () => {
  expect(['2027-05-14', '2027-05-15'].map((today) => overText(SPRING, today))).toEqual([
    'Spring 2027 has no more classes',
    'Spring 2027 has ended',
  ]);
  expect(weekTitle({ ...SPRING, endDate: '2027-01-11' }, '2027-01-11', 'mon')).toMatch('Week 2');
});

test.each([
  ['05-14', 0, [], false],
  ['05-15', 0, [], true],
  ['05-16', 0, [exam('s1', '05-17')], false],
  ['05-17', 959, [exam('s1', '05-17', '08:00', '09:00'), exam('s1', '05-17')], false],
  ['05-17', 960, [exam('s1', '05-17')], true],
])(
  'on %s at minute %i a semester is over only after its exams (%#)',
  (day, minutes, exams, isOver) => {
    expect(
      isSemesterOver(record([SPRING], ...exams), SPRING, { date: `2027-${day}`, minutes }),
    ).toBe(isOver);
  },
);

test.each([
  ['08-06', [], 'summer'],
  ['08-07', [], 'fall'],
  ['05-01', [mondays('s1'), mondays('fall')], 'fall'],
])(
  'on %s the next timetable is the first to come, or the first with classes (%#)',
  (day, meetings, id) => {
    const source = record([other('fall', '08-23', '12-17'), SUMMER, SPRING], ...meetings);
    expect(timetableAfter(source, SPRING, `2027-${day}`).semester.id).toBe(id);
  },
);

describe('across the turn of a term', () => {
  const source = record([SUMMER, SPRING], mondays('s1'), mondays('summer'));

  test('the mark follows the calendar', () => {
    const marks = (today) =>
      withCurrentMarked(source, today).semesters.map(({ isCurrent }) => isCurrent);
    expect(['2027-06-06', '2027-06-07'].map(marks)).toEqual([
      [false, true],
      [true, false],
    ]);
    expect(['2027-06-06', '2027-06-07'].map((today) => successorOf(source, SPRING, today))).toEqual(
      [undefined, SUMMER],
    );
    expect(withCurrentMarked(record([SUMMER]), '2027-06-07').semesters).toEqual([SUMMER]);
  });

  test("a day has another semester's one-offs in their order, and not its weekly classes", () => {
    const withExam = {
      ...source,
      meetings: [...source.meetings, exam('s1', '06-14', '07:00', '08:00')],
    };
    expect(listed(classesOn(withExam, '2027-06-14'))).toEqual(['06-14 s1', '06-14 summer']);
  });

  test('the next class can be in the next semester', () => {
    expect(listed(nextDayAfter(source, '2027-05-10'))).toEqual(['06-07 summer']);
  });

  test('a semester that overlaps takes over the day after the current one ends', () => {
    const overlapping = record([SPRING, other('early', '05-03', '07-01')], mondays('early'));
    expect(listed(nextDayAfter(overlapping, '2027-05-01'))).toEqual(['05-17 early']);
  });

  test("an exam on the next semester's first day is listed with its classes", () => {
    const withExam = { ...source, meetings: [...source.meetings, exam('s1', '06-07')] };
    expect(listed(nextDayAfter(withExam, '2027-05-10'))).toEqual(['06-07 summer', '06-07 s1']);
  });

  test('the nearer of two later semesters comes first, however they are listed', () => {
    const three = record(
      [other('fall', '08-23', '12-17'), SUMMER, SPRING],
      mondays('fall'),
      mondays('summer'),
    );
    expect(listed(nextDayAfter(three, '2027-05-10'))).toEqual(['06-07 summer']);
  });

  test('with no current semester nothing is ahead', () => {
    const none = record([SUMMER], exam('summer', '06-07'));
    expect([nextDayAfter(none, '2027-05-10'), oneOffsAfter(none, '2027-05-10', 1)]).toEqual([
      [],
      [],
    ]);
  });
});

test('no more exams are listed than were asked for, each with its days to go', () => {
  const source = record([SPRING], exam('s1', '05-03', '08:00', '09:00'), exam('s1', '05-03'));
  expect(oneOffsAfter(source, '2027-05-01', 1)).toHaveLength(1);
  expect(['2027-05-01', '2027-05-02'].map((today) => daysToGoText(today, '2027-05-03'))).toEqual([
    'in 2 days',
    'tomorrow',
  ]);
});

test('up to six finished classes in a row share a card', () => {
  const phases = [...Array(7).fill('over'), 'on', 'over', 'ahead', 'ahead'];
  expect(cardsOf(phases.map((phase) => ({ phase }))).map(({ length }) => length)).toEqual([
    6, 1, 1, 1, 1, 1,
  ]);
});

describe('when a course moves out of spring', () => {
  const LONG = other('summer', '06-07', '10-22');
  const after = (to, ...meetings) => {
    const source = record([SPRING, to], ...meetings);
    return withClassesFollowing(source, { ...source.courses[0], semesterId: 'summer' }).meetings;
  };

  test.each([
    ['05-14', '10-15'],
    ['11-12', '11-12'],
  ])('an exam on %s goes to %s', (day, expected) => {
    expect(after(LONG, exam('s1', day))[0].from).toBe(`2027-${expected}`);
  });

  test('a date over three weeks after the new term is not taken for one of its exams', () => {
    expect(after(LONG, exam('s1', '11-13'))[0].from).not.toBe('2027-11-13');
  });

  test("a weekly class with no week left runs through it, and other courses' classes stay", () => {
    const [late, others] = [{ ...mondays('s1'), from: '2027-05-03' }, exam('summer', '02-01')];
    expect(after(SUMMER, late, others)).toEqual([{ ...late, from: undefined }, others]);
  });

  test('a course that is new, or stays where it is, changes no class', () => {
    const source = record([SPRING], { ...mondays('s1'), skipped: ['2026-01-05'] });
    for (const saved of [source.courses[0], course(), { ...source.courses[0], semesterId: 'gone' }])
      expect(withClassesFollowing(source, saved)).toEqual(source);
  });
});
