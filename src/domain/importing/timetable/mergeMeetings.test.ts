import { course, meeting, semester } from '../../../../test/support/builders';
import { day, days, readClass, weeksFrom } from '../../../../test/support/schedules';
import { fewestClasses, withinSemester } from './fewestClasses';
import { meetingsOfClasses, mergeMeetings } from './mergeMeetings';

// Six weeks, from Monday to Friday.
const TERM = semester({ endDate: day('02-12') });
const on = (text) => ({ from: day(text), until: day(text) });

describe('the fewest classes', () => {
  const textOf = ({ weekday, from, until, everyWeeks, onlyOn, skipped }) =>
    [
      weekday,
      from && `from ${from}`,
      until && `until ${until}`,
      everyWeeks && 'fortnightly',
      onlyOn && `on ${onlyOn}`,
      skipped && `not ${skipped}`,
    ]
      .filter(Boolean)
      .join(' ')
      .replaceAll('2027-', '');

  test.each([
    ['01-04 01-11 02-01 02-08', ['1 not 01-18,01-25']],
    ['01-04 01-11 02-08', ['1 on 01-04,01-11,02-08']],
    ['01-04 01-18', ['1 from 01-04 until 01-18 fortnightly']],
    [
      '01-04 01-11 01-13 03-01',
      ['1 until 01-11', '3 from 01-13 until 01-13', '1 from 03-01 until 03-01'],
    ],
    ['01-06 01-11 01-13 01-18', ['1 from 01-06 until 01-18', '3 from 01-06 until 01-18']],
    ['01-04 01-11 01-13 01-18 01-20 01-27', ['1 until 01-27 not 01-25', '3 until 01-27 not 01-06']],
    [
      '01-04 01-11 01-18 01-20 01-25 01-27 02-01',
      ['1 until 02-01', '3 until 02-01 not 01-06,01-13'],
    ],
    ['01-04 01-11 01-18 01-20 01-25 01-27 02-01 02-08', ['1', '3 from 01-20 until 01-27']],
    ['01-04 01-06 01-11 01-13 01-18 01-25 02-01 02-08 02-10', ['1', '3 on 01-06,01-13,02-10']],
    ['01-04 01-06 01-11 01-18 01-25 01-27', ['1 until 01-25', '3 on 01-06,01-27']],
  ])('for %s', (dates, expected) => {
    expect(fewestClasses(days(dates), TERM, new Set()).map(textOf)).toEqual(expected);
  });

  test('keep a last date only if the class would otherwise go on', () => {
    const untilOf = (everyWeeks) =>
      withinSemester([{ weekday: 1, from: day('01-04'), until: day('02-01'), everyWeeks }], TERM)[0]
        .until;
    expect([undefined, 2].map(untilOf)).toEqual([day('02-01'), undefined]);
  });
});

describe('the meetings of what was read', () => {
  const meetingsOf = (classes, isOwnExport = false) =>
    meetingsOfClasses(classes.map(readClass), TERM, isOwnExport);
  const mondays = weeksFrom('01-04', 6);
  const [first, second] = mondays;

  test.each([
    [{ dates: [first, second], label: 'Exam' }, [first, second]],
    [{ dates: [first, second], movedFrom: day('01-05') }, [first, second]],
    [{ weekdays: [1, 3], ...on('01-04') }, [first]],
  ])('%j is held once on each date', (fields, dates) => {
    expect(meetingsOf([fields])).toMatchObject(
      dates.map((date) => ({ from: date, until: date, isImported: true })),
    );
  });

  test.each([
    [{}, undefined],
    [{ movedFrom: day('01-05') }, [second]],
    [{ startMinutes: 600, endMinutes: 660 }, [second]],
    [{ dates: [second, day('01-18')] }, [second]],
  ])('a date that is missing beside a one-off with %j is cancelled: %j', (fields, skipped) => {
    const weekly = { dates: mondays.filter((date) => date !== second) };
    expect(meetingsOf([weekly, { dates: [second], ...fields }])[0].skipped).toEqual(skipped);
  });

  test("an extra lecture loses its label, unless it is this app's own", () => {
    const extra = [{ dates: [first], label: 'Lecture' }];
    expect([false, true].map((isOwn) => meetingsOf(extra, isOwn)[0])).toMatchObject([
      { label: undefined, isImported: true },
      { label: 'Lecture', isImported: undefined },
    ]);
    expect(meetingsOf([{}])[0].isImported).toBeUndefined();
  });

  test('in our own export, a date that is listed beside a class does not replace it', () => {
    const [, , beside] = meetingsOf([{}, { dates: mondays }, { dates: [second] }], true);
    expect([beside.onlyOn, beside.from]).toEqual([[second], undefined]);
    expect(meetingsOf([{ dates: [second] }, { dates: [second] }], true)[0].from).toBe(second);
    expect(meetingsOf([{ dates: [first, second, day('01-13')].sort() }], true)[1].from).toBe(
      day('01-13'),
    );
  });
});

describe("merging with the student's meetings", () => {
  const one = (fields) => meeting('c', 1, '09:00', '10:00', fields);
  const merge = (fresh, own, givesDates = false) =>
    mergeMeetings(fresh.map(one), own.map(one), {
      course: course({ id: 'c', location: 'Hall' }),
      semester: TERM,
      givesDates,
      newId: () => 'new',
    });
  const LATER = { startMinutes: 570, endMinutes: 660 };

  test.each([
    ['the one held on the same dates', {}, [{ from: day('01-18') }, {}], '1'],
    ['the one of the same kind', {}, [{ label: 'Lab' }, {}], '1'],
    ['the one with the same start', {}, [{ startMinutes: 500 }, {}], '1'],
    ['the one with the same end', {}, [{ endMinutes: 700 }, {}], '1'],
    ['the same time before the same kind', {}, [LATER, { label: 'Lab' }], '1'],
    ['the same kind at another time', {}, [{ ...LATER, label: 'Lab' }, LATER], '1'],
    ['a one-off that overlaps it', on('01-11'), [{ ...on('01-11'), ...LATER }], '0'],
    ['no one-off of another date', on('01-11'), [on('01-18')], 'new'],
    ['no weekly class for a one-off', on('01-11'), [{ from: day('01-11') }], 'new'],
    ['no one-off for a weekly class', { from: day('01-11') }, [on('01-11')], 'new'],
    ['none on another day', {}, [{ weekday: 2 }], 'new'],
  ])('takes %s', (_rule, fresh, own, id) => {
    const numbered = own.map((fields, n) => ({ ...fields, id: String(n) }));
    expect(merge([fresh], numbered).meetings[0].id).toBe(id);
  });

  const FROM = { from: day('01-11') };
  const FORTNIGHTLY = { from: day('01-04'), everyWeeks: 2 };

  test.each([
    ['keeps its dates where none are given', FROM, {}, false, FROM],
    ['takes dates that are given', FROM, { until: day('02-01') }, true, { until: day('02-01') }],
    ['keeps dates that come to the same', { from: day('01-01') }, {}, true, { from: day('01-01') }],
    ['becomes fortnightly when told so', {}, FORTNIGHTLY, false, FORTNIGHTLY],
    [
      'keeps its own fortnight',
      { ...FORTNIGHTLY, ...FROM },
      FORTNIGHTLY,
      false,
      { ...FORTNIGHTLY, ...FROM },
    ],
    [
      'gains cancelled dates',
      { skipped: days('01-18') },
      { skipped: days('01-11') },
      true,
      { skipped: days('01-11 01-18') },
    ],
    [
      'keeps its label and room',
      { label: 'Lab', location: 'Hall' },
      { label: 'Seminar' },
      false,
      { label: 'Lab', location: 'Hall' },
    ],
    [
      'gains a label and a room',
      {},
      { label: 'Lab', location: 'Annex' },
      false,
      { label: 'Lab', location: 'Annex' },
    ],
  ])('a meeting %s', (_rule, old, fresh, givesDates, expected) => {
    expect(merge([fresh], [{ ...old, id: 'old' }], givesDates).meetings).toEqual([
      one({ ...expected, id: 'old' }),
    ]);
  });

  test("a one-off of the student's own is offered only beside another of its name", () => {
    const own = [
      on('01-11'),
      { ...on('01-11'), label: 'Quiz' },
      { ...on('01-11'), label: 'Final', id: 'final' },
    ];
    const fresh = [on('01-18'), { label: 'Quiz' }, { ...on('01-18'), label: 'Final' }];
    expect(merge(fresh, own).unlisted).toMatchObject([
      { meeting: { id: 'final' }, isSuperseded: false },
    ]);
  });
});
