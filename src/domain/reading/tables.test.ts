import { rulesOf } from '../scales/rules';
import { readTranscript } from './readTranscript';

const read = (...rows) =>
  readTranscript(
    ['Semester;Code;Credits;Grade;Quality points;Credits earned;Start date;End date', ...rows].join(
      '\n',
    ),
    rulesOf({ scale: '4.0' }),
    '2027-01-06',
    new Map(),
  ).value;
const datesOf = (...spans) =>
  read(...spans.map((span) => `Fall 2026;CS 1;3;A;12;3;${span}`)).terms.map(
    ({ startDate, endDate }) => [startDate, endDate],
  );

test.each([
  '2026-09-01;2026-12-18',
  '9/1/2026;12/18/2026',
  '9/1/26;12/18/26',
  '01/09/2026;18/12/2026',
  '01.09.2026;18.12.2026',
  '2026/9/1;2026/12/18',
  '1-Sep-26;18-Dec-26',
  'September 1, 2026;December 18, 2026',
  '46266;46374',
])('dates saved as %s are read', (span) => {
  expect(datesOf(span)).toEqual([['2026-09-01', '2026-12-18']]);
});

test('dates that could be day or month first are read only when another row settles it', () => {
  const unclear = '1/9/2026;11/12/2026';
  expect(datesOf(unclear)).toEqual([[undefined, undefined]]);
  expect(datesOf(unclear, '4/1/2027;14/5/2027')[0]).toEqual(['2026-09-01', '2026-12-11']);
});

test.each(['n/a;;99;30', ';;99;30', '30;;#REF!;30', '30;;99;'])(
  'earlier credits of %s are shown as unread, not taken as 0',
  (cells) => {
    const { earlier, unused } = read(`Earlier credits;;${cells}`);
    expect([earlier, unused.map(({ text }) => text)]).toEqual([
      undefined,
      [expect.stringMatching(/^Earlier credits/)],
    ]);
  },
);

test('full-width digits are numbers', () => {
  expect(read('Earlier credits;;３０;;９９;３０', 'Fall 2026;CS 1;３;A')).toMatchObject({
    earlier: { gradedCredits: 30, qualityPoints: 99, earnedCredits: 30 },
    courses: [{ credits: '3' }],
  });
});
