import { course, doc, meeting, semester } from '../../../test/support/builders';
import { rulesOf, scaleTable } from '../scales/rules';
import { readBackup } from './backup';
import { checkDoc } from './checks';
import { resultMarks } from './marks';
import { checkStorable, needsNewerApp } from './storedText';

const MONDAY = '2027-01-04';
const withSemester = (fields) => doc({ semesters: [semester(fields)] });
const withCourse = (fields) => doc({ courses: [course(fields)] });
const withMeeting = (fields) =>
  doc({ courses: [course({ id: 'c' })], meetings: [meeting('c', 1, '09:00', '10:00', fields)] });
const withEarlier = (fields) =>
  doc({ settings: { earlier: { gradedCredits: 0, earnedCredits: 10, ...fields } } });

test.each([
  ['a semester of one day', withSemester({ endDate: MONDAY })],
  ['repeats that are null', doc({ repeats: null })],
  ['earlier credits that are all in categories', withEarlier({ majorCredits: 6, genEdCredits: 4 })],
  ['a class on chosen dates', withMeeting({ onlyOn: [MONDAY] })],
])('%s can be stored', (_what, record) => expect(checkDoc(record).problem).toBeUndefined());

test.each([
  [
    'a day off that ends first',
    withSemester({ daysOff: [{ startDate: '2027-02-02', endDate: '2027-02-01' }] }),
  ],
  [
    'an expected pass beside a real one',
    withCourse({ passFail: true, passed: true, expectedToPass: true }),
  ],
  ['a class of no length', withMeeting({ endMinutes: 540 })],
  ['a class that ends before its first date', withMeeting({ from: '2027-01-11', until: MONDAY })],
  ['chosen dates with a first date', withMeeting({ onlyOn: [MONDAY], from: MONDAY })],
  ['chosen dates with a last date', withMeeting({ onlyOn: [MONDAY], until: MONDAY })],
  ['a chosen date on another weekday', withMeeting({ onlyOn: [MONDAY, '2027-01-05'] })],
  ['a grade with no letter', doc({ settings: { scale: 'own', ownScale: scaleTable('A 4,  0') } })],
  [
    'more earlier credits in categories than in all',
    withEarlier({ majorCredits: 6, genEdCredits: 5 }),
  ],
  [
    'thirds of a required credit on a standard scale',
    doc({ settings: { requiredCredits: 120.33 } }),
  ],
])('%s cannot be stored', (_what, record) => expect(checkDoc(record).ok).toBe(false));

test('a pass/fail course can be given only a pass or a fail', () => {
  const rules = rulesOf({ scale: 'own', ownScale: scaleTable('A 4, F 0') });
  expect([true, false].map((passFail) => resultMarks(rules, passFail))).toEqual([
    ['pass', 'fail'],
    ['grade:A', 'grade:F'],
  ]);
});

test.each([
  ['{"schemaVersion":4}', true],
  ['{"schemaVersion":3}', false],
  ['{"schemaVersion":4.5}', false],
  ['{"schemaVersion":4', false],
])('%s needs a newer app: %s', (text, isNewer) => expect(needsNewerApp(text)).toBe(isNewer));

test('a document must be under 900,000 bytes', () => {
  const bare = JSON.stringify(withSemester({ id: '' })).length;
  const isStorable = (bytes) => checkStorable(withSemester({ id: 'x'.repeat(bytes - bare) })).ok;
  expect([899_999, 900_000].map(isStorable)).toEqual([true, false]);
});

test.each([
  [5_000_000, 5_000_000, true],
  [5_000_001, 0, false],
])('a backup of %i bytes, said to have %i, is read: %s', async (length, size, isRead) => {
  const bytes = Buffer.from(JSON.stringify(doc()).padEnd(length));
  const read = await readBackup({ size, read: async (limit) => bytes.subarray(0, limit) });
  expect(read.ok).toBe(isRead);
});
