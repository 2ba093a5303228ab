import * as fc from 'fast-check';
import { casesIn, LINE_ENDS } from '../../../../test/support/cases';
import { classLines, importTimetable } from '../../../../test/support/timetables';
import { checkDoc } from '../../document/checks';
import { oldestFirst } from '../../document/lookups';
import { readPasted } from '../../reading/pastedText';
import { rulesOf } from '../../scales/rules';
import { spanText } from '../../timetable/timeText';

const CASES = casesIn('test/timetables');

function resultOf(text, zones) {
  const review = importTimetable(text, undefined, {}, zones);
  if (review.problem) return { refused: review.problem };
  const { doc: record, terms, schedule, saveProblem } = review;
  return {
    semesters: oldestFirst(checkDoc(record).value.semesters).map(
      (one) => `${one.name}: ${spanText(one)}`,
    ),
    lines: classLines(record),
    unticked: terms.flatMap(({ courses }) =>
      courses.filter(({ isTicked }) => !isTicked).map(({ code }) => code),
    ),
    daysOff: terms.flatMap(({ daysOff }) =>
      daysOff.map(({ dayOff }) => Object.values(dayOff).join(' ')),
    ),
    unused: schedule.unused.map((line) => line.text),
    saveProblem,
  };
}

describe.each(CASES)('%s', (name, text, expected) => {
  test.each(LINE_ENDS)('%s', (_how, retype) =>
    expect(resultOf(retype(text))).toMatchObject(expected),
  );

  if (name.endsWith('.ics'))
    test.each(['America/Los_Angeles', 'Pacific/Auckland'])('with the phone in %s', (phoneZone) =>
      expect(resultOf(text, { phoneZone })).toMatchObject(expected),
    );
  else
    test('with doubled spaces', () =>
      expect(resultOf(text.replaceAll(' ', '  '))).toMatchObject(expected));

  if (!expected.refused)
    test('imported twice, it is imported once', () => {
      const once = importTimetable(text).doc;
      expect(importTimetable(text, once).doc).toEqual(once);
    });
});

test('10,000 corrupted inputs are each read or refused, and what can be saved is a valid record', () => {
  const junk = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(
      '\n',
      ':',
      ';COUNT=0',
      ';INTERVAL=999',
      '99',
      '-',
      'Z',
      ' MWF ',
      ' 12:00-12:00 ',
      '\nEND:VEVENT\n',
      '0000',
    ),
  );
  const inputs = fc.sample(
    fc.tuple(fc.constantFrom(...CASES.map(([, text]) => text)), fc.nat(2000), fc.nat(12), junk),
    10_000,
  );
  const context = {
    rules: rulesOf({ scale: '4.0' }),
    today: '2027-01-06',
    roles: new Map(),
    phoneZone: 'UTC',
    isUtcAsWritten: false,
  };
  const outcomes = inputs.map(([clean, at, length, insert], count) => {
    const text =
      clean.slice(0, at % clean.length) + insert + clean.slice((at % clean.length) + length);
    if (count % 10 > 0) return readPasted(text, context).ok ? 'read' : 'refused';
    const { problem, saveProblem, doc: record } = importTimetable(text);
    return problem || saveProblem || checkDoc(record).ok ? 'read' : `a broken record: ${text}`;
  });
  expect(new Set(outcomes)).toEqual(new Set(['read', 'refused']));
});
