import { course, doc, meeting, semester } from '../../../test/support/builders';
import {
  movedMeeting,
  movedTo,
  originOf,
  startMoveDraft,
  withClassMoved,
  withDateRestored,
} from './classMove';
import { mergeDuplicates } from './duplicates';
import { firstClashDate, heldDates, isExam } from './held';
import { dueOn, timetableOf } from './meetings';

const [MONDAY, TUESDAY, NEXT_MONDAY] = ['2027-01-11', '2027-01-12', '2027-01-18'];
const mondays = (fields, courseId = 'c') => meeting(courseId, 1, '09:00', '10:00', fields);
const on = (date, fields) => ({ from: date, until: date, ...fields });
const withMeetings = (...meetings) =>
  doc({ courses: [course({ id: 'c' }), course({ id: 'd' })], meetings });
const due = (record, date) => dueOn(timetableOf(record, semester()), date);

describe('a moved class', () => {
  const weekly = mondays({ id: 'weekly', location: 'Hall' });
  const moveTo = (one, from, date) =>
    movedMeeting(one, from, { ...startMoveDraft(one, from), date }, 'moved');
  const moved = { ...weekly, id: 'moved', weekday: 2, ...on(TUESDAY), movedFrom: MONDAY };
  const cancelled = { ...weekly, skipped: [MONDAY] };

  test('is a cancelled date and a one-off that names it', () => {
    expect(moveTo(weekly, MONDAY, TUESDAY).value).toEqual(moved);
    const record = withClassMoved(withMeetings(weekly), weekly, MONDAY, moved);
    expect(record.meetings).toEqual([cancelled, moved]);
    expect([MONDAY, TUESDAY, NEXT_MONDAY].map((date) => due(record, date)[0].isMoved)).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('stays one record when it is moved again', () => {
    const again = moveTo(moved, TUESDAY, '2027-01-13').value;
    expect(again).toEqual({ ...moved, weekday: 3, ...on('2027-01-13') });
    expect(withClassMoved(withMeetings(cancelled, moved), moved, TUESDAY, again).meetings).toEqual([
      cancelled,
      again,
    ]);
  });

  test('needs a date that exists', () => {
    expect(Object.keys(moveTo(weekly, MONDAY, '2027-02-30').problem)).toEqual(['date']);
  });

  test('goes when its date is restored, and stays when another is', () => {
    const twice = { ...weekly, skipped: [MONDAY, NEXT_MONDAY] };
    const restored = (date, id = 'weekly') =>
      withDateRestored(withMeetings(twice, moved), id, date).meetings;
    expect(restored(MONDAY)).toEqual([{ ...weekly, skipped: [NEXT_MONDAY] }]);
    expect(restored(NEXT_MONDAY)).toEqual([cancelled, moved]);
    expect(restored(MONDAY, 'gone')).toEqual([twice, moved]);
  });

  test.each([
    [{}, true],
    [{ courseId: 'd' }, false],
    [{ label: 'Lab' }, false],
    [on(MONDAY), false],
    [{ skipped: undefined }, false],
  ])('stands in for its class with %j: %s', (fields, standsIn) => {
    const origin = { ...cancelled, ...fields };
    const record = withMeetings(origin, moved);
    expect([originOf(record, moved), movedTo(record, origin, MONDAY)]).toEqual(
      standsIn ? [origin, moved] : [undefined, undefined],
    );
  });
});

test('an exam is a one-off with a name that was not moved', () => {
  const kinds = [
    on(MONDAY, { label: 'Final' }),
    on(MONDAY),
    { label: 'Lab' },
    on(MONDAY, { label: 'Lab', movedFrom: TUESDAY }),
  ];
  expect(kinds.map((fields) => isExam(mondays(fields)))).toEqual([true, false, false, false]);
});

describe("a one-off in its course's class time", () => {
  const weekly = mondays({ id: 'weekly' });
  const exam = mondays(on(MONDAY, { id: 'exam' }));

  test.each([
    [{}, ['exam']],
    [{ courseId: 'd' }, ['weekly', 'exam']],
    [{ startMinutes: 600, endMinutes: 660 }, ['weekly', 'exam']],
    [{ skipped: [MONDAY] }, ['weekly', 'exam']],
  ])('with %j leaves %j', (fields, ids) => {
    expect(due(withMeetings(weekly, { ...exam, ...fields }), MONDAY).map(({ id }) => id)).toEqual(
      ids,
    );
  });

  test.each([[undefined], [[NEXT_MONDAY]]])(
    'is one more date on which it is not held, beside %j',
    (skipped) => {
      const [{ meeting: shown }] = timetableOf(
        withMeetings({ ...weekly, skipped }, exam),
        semester(),
      ).entries;
      expect(shown.skipped).toEqual([...(skipped ?? []), MONDAY]);
    },
  );

  test("is no clash, though another course's is", () => {
    const pairs = [
      [weekly, exam],
      [exam, weekly],
      [weekly, { ...exam, courseId: 'd' }],
    ];
    expect(pairs.map(([a, b]) => firstClashDate(a, b, semester()))).toEqual([
      undefined,
      undefined,
      MONDAY,
    ]);
  });
});

test('chosen dates are held in order, from a given day on, within the semester', () => {
  const chosen = mondays({ onlyOn: ['2027-01-25', '2027-06-07', MONDAY, NEXT_MONDAY] });
  expect([...heldDates(chosen, semester(), NEXT_MONDAY)]).toEqual([NEXT_MONDAY, '2027-01-25']);
  expect(due(withMeetings(chosen), '2027-01-04')).toEqual([]);
});

test('duplicates become one meeting with the dates of them all, and a weekly one stays apart', () => {
  const [late, early, weekly] = [
    mondays({ onlyOn: [NEXT_MONDAY] }),
    mondays({ onlyOn: [MONDAY] }),
    mondays(),
  ];
  expect(mergeDuplicates([late, early, weekly, mondays({ skipped: [MONDAY] })])).toEqual([
    { ...late, onlyOn: [MONDAY, NEXT_MONDAY] },
    { ...weekly, skipped: [MONDAY] },
  ]);
});
