import { course, doc, meeting, semester } from '../../../../test/support/builders';
import {
  day,
  days,
  readClass,
  readCourse,
  STAMP,
  weeksFrom,
} from '../../../../test/support/schedules';
import { termsOfSchedule } from './scheduleTerms';
import { semesterOfTerm } from './semesterOfTerm';

const spanOf = ({ startDate, endDate }) => `${startDate} ${endDate}`.replaceAll('2027-', '');
const span = (text) => ({ startDate: days(text)[0], endDate: days(text)[1] });

describe('the terms of a schedule', () => {
  const termsOf = (...courses) => termsOfSchedule({ courses });
  const held = (code, ...runs) =>
    readCourse(code, [
      readClass({ dates: runs.flatMap(([first, count]) => weeksFrom(first, count)) }),
    ]);

  test.each([
    ['a break of three weeks', [held('A', ['01-04', 5], ['02-22', 5])], 2],
    ['a shorter break', [held('A', ['01-04', 5], ['02-21', 5])], 1],
    ['a break after under four weeks', [held('A', ['01-04', 4], ['03-01', 5])], 1],
    ['new courses after a week', [held('A', ['01-04', 10]), held('B', ['03-15', 5])], 2],
    ['new courses after six days', [held('A', ['01-04', 10]), held('B', ['03-14', 5])], 1],
    ['new courses after only eight weeks', [held('A', ['01-04', 9]), held('B', ['03-08', 5])], 1],
    ['half of the courses going on', [held('A', ['01-04', 10]), held('B', ['01-04', 15])], 1],
  ])('%s', (_what, courses, count) => expect(termsOf(...courses)).toHaveLength(count));

  test('each takes its own classes, and the first takes what is early or has no date', () => {
    const endless = readClass({ dates: weeksFrom('06-07', 2), isEndless: true });
    const terms = termsOf(
      held('Both', ['01-04', 5], ['06-07', 5]),
      readCourse('Early', [readClass({ dates: days('01-01') })]),
      readCourse('Undated'),
      readCourse('Online', []),
      readCourse('Open', [readClass({ from: day('06-08') })]),
      readCourse('Endless', [endless]),
    );
    expect(terms.map(({ courses }) => courses.map(({ code }) => code).join())).toEqual([
      'Both,Early,Undated,Online',
      'Both,Open,Endless',
    ]);
    expect(terms[1].courses[0].classes[0].dates).toEqual(weeksFrom('06-07', 5));
  });

  test('a rule with no end does not bridge the break after it', () => {
    const endless = readCourse('A', [
      readClass({ dates: weeksFrom('01-04', 28), isEndless: true }),
    ]);
    expect(termsOf(endless, held('B', ['01-04', 5]), held('C', ['06-07', 5]))).toHaveLength(2);
  });

  test('a term is named by the heading of its courses', () => {
    expect(termsOf({ ...held('A', ['01-04', 5]), termName: 'One' })[0].name).toBe('One');
  });

  test('a rule with no end gives a start alone, though an exam follows', () => {
    const classes = [
      readClass({ dates: weeksFrom('01-04', 9), isEndless: true }),
      readClass({ dates: days('05-03') }),
    ];
    expect(termsOf(readCourse('A', classes)).map(spanOf)).toEqual(['01-04 undefined']);
  });

  test('with no dates, they are its headings', () => {
    const courses = ['Fall', 'Spring'].map((termName) => readCourse('A', [], { termName }));
    expect(termsOf(...courses).map(({ name }) => name)).toEqual(['Fall', 'Spring']);
  });
});

describe("a term's semester", () => {
  const place = (term, semesters = [], { choice = {}, openedFrom, ...lists } = {}) =>
    semesterOfTerm(
      doc({ semesters, ...lists }),
      { key: '1', courses: [], ...term },
      choice,
      openedFrom,
      STAMP,
    );
  const own = (name, dates, fields) =>
    semester({ id: name, name, isCurrent: false, ...span(dates), ...fields });
  const withClasses = (...classes) => ({ courses: [readCourse('A', classes.map(readClass))] });

  test.each([
    [span('01-04 03-27'), 'Winter 2027'],
    [span('01-04 03-28'), 'Spring 2027'],
    [span('02-01 03-27'), 'Spring 2027'],
    [span('01-04'), 'Spring 2027'],
    [{ ...span('01-04 03-19'), name: 'spring 2027' }, 'spring 2027'],
    [{ ...span('01-04 05-14'), name: 'Winter 2027' }, 'Winter 2027'],
    [{ ...span('01-04 05-14'), name: 'Fall 2027' }, 'Spring 2027'],
    [{ name: 'Fall 2027' }, 'Fall 2027'],
    [withClasses({ dates: days('10-04') }, {}, { from: day('07-05') }), 'Summer 2027'],
    [withClasses({ dates: days('10-04') }), 'Fall 2027'],
  ])('a new one (%#)', (term, name) => expect(place(term).semester.name).toBe(name));

  test('a new one with no dates is the first free one from today, as a guess', () => {
    expect(
      place({}, [
        own('Fall 2020', '01-01 01-02', { startDate: '2020-08-24', endDate: '2020-12-11' }),
      ]),
    ).toMatchObject({
      isNew: true,
      semester: { name: 'Spring 2027', isCurrent: false, datesAreGuessed: true, createdAt: 1001 },
    });
  });

  const SPRING = span('01-04 05-14');
  const TWINS = [own('A', '01-04 05-14'), own('B', '01-04 05-14'), own('C', '01-04 05-14')];

  test.each([
    ['that it was opened from', SPRING, TWINS, { openedFrom: 'B' }, 'B'],
    ['that it was opened from, with no dates', {}, TWINS, { openedFrom: 'B' }, 'B'],
    ['that the student chose', SPRING, TWINS, { choice: { semesterId: 'C' } }, 'C'],
    ['of its name', { ...SPRING, name: 'b' }, TWINS, {}, 'B'],
    ['of its name, with no dates', { name: 'c' }, TWINS, { openedFrom: 'B' }, 'C'],
    [
      'of its dates, before its name',
      { ...SPRING, name: 'X' },
      [own('X', '08-23 12-17'), TWINS[0]],
      {},
      'A',
    ],
    [
      'with half of its days',
      span('01-04 01-24'),
      [own('Fall 2026', '01-14 03-01')],
      {},
      'Fall 2026',
    ],
    [
      'with half of its first eight weeks',
      span('01-04'),
      [own('Fall 2026', '02-01 03-01')],
      {},
      'Fall 2026',
    ],
    ['whose name says its term', SPRING, [own('Spring 2027', '08-23 12-17')], {}, 'Spring 2027'],
    ['whose dates say its term', { name: 'Spring 2027' }, TWINS, {}, 'A'],
    [
      'that is current until today',
      {},
      [own('Now', '01-01 01-06', { isCurrent: true }), TWINS[0]],
      {},
      'Now',
    ],
    [
      'after the current one has ended',
      {},
      [own('Over', '01-01 01-05', { isCurrent: true }), TWINS[0]],
      {},
      'A',
    ],
  ])('is the one %s', (_rule, term, semesters, options, id) => {
    expect(place(term, semesters, options)).toMatchObject({ isNew: false, semester: { id } });
  });

  const GUESSED = { datesAreGuessed: true };
  const TAUGHT = {
    courses: [course({ id: 'c', semesterId: 'A' })],
    meetings: [meeting('c', 1, '09:00', '10:00')],
  };

  test.each([
    ['guessed dates give way to eight weeks', GUESSED, {}, '01-11 03-08', '01-11 03-08'],
    ['but not to fewer', GUESSED, {}, '01-11 03-07', '01-04 05-14'],
    ['nor to a start alone', GUESSED, {}, '01-11', '01-04 05-14'],
    ['nor once they have classes', GUESSED, TAUGHT, '01-11 04-30', '01-04 05-14'],
    ["the student's own do not shrink", {}, {}, '01-11 04-30', '01-04 05-14'],
    ['they grow', {}, {}, '01-02 05-21', '01-02 05-21'],
  ])('%s', (_rule, fields, lists, printed, expected) => {
    expect(spanOf(place(span(printed), [own('A', '01-04 05-14', fields)], lists).semester)).toBe(
      expected,
    );
  });

  test('a picked date ends the guess, and only a new semester takes a typed name', () => {
    const choice = { name: ' Mine ', endDate: day('05-01') };
    expect(place({}, [], { choice }).semester).toMatchObject({
      name: 'Mine',
      endDate: day('05-01'),
      datesAreGuessed: undefined,
    });
    expect(place({}, TWINS, { choice }).semester.name).toBe('A');
  });
});
