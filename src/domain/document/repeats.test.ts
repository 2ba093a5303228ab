import { course, doc, termsDoc } from '../../../test/support/builders';
import {
  attemptSorter,
  changeRepeat,
  earlierAttemptsProblem,
  lastChosenRule,
  putRepeat,
  repeatsWithAttempts,
  withCodeFollowed,
  withoutSpentRepeats,
} from './repeats';

const repeat = (codes, counts = 'best', earlierGrade) => ({
  codes: codes.split(' '),
  counts,
  earlierGrade,
});
const withRepeats = (...repeats) => doc({ repeats });

test('the rule last chosen is that of the last repeat', () => {
  const three = withRepeats(repeat('A'), repeat('B'), repeat('C', 'each'));
  expect([doc(), withRepeats(), three].map(lastChosenRule)).toEqual(['latest', 'latest', 'each']);
});

test('of two attempts that are alike, the one in the major is the later', () => {
  const attempts = ['gened', 'major', 'elective'].map((category) => course({ category }));
  expect(attemptSorter(doc())(attempts).map(({ category }) => category)).toEqual([
    'elective',
    'gened',
    'major',
  ]);
});

test('an attempt inside the earlier credits has a letter, though the typed one is pass/fail', () => {
  const [{ earlierAttempt }] = repeatsWithAttempts({
    ...termsDoc(['Pass:3@A']),
    repeats: [repeat('A', 'best', 'D')],
  });
  expect(earlierAttempt).toMatchObject({ grade: 'D', passFail: false, passed: null });
});

test('a repeat takes only its own codes from the others', () => {
  const before = withRepeats(repeat('A B C'), repeat('D', 'each', 'F'), repeat('E'));
  expect(putRepeat(before, repeat('A E', 'latest')).repeats).toEqual([
    repeat('B C'),
    repeat('D', 'each', 'F'),
    repeat('A E', 'latest'),
  ]);
});

test('a corrected code takes no rule to a code that has one, and makes none', () => {
  const before = withRepeats(repeat('A'), repeat('B', 'each'));
  expect(withCodeFollowed(before, 'A', 'B')).toEqual(before);
  expect(withCodeFollowed(before, 'X', 'Y')).toEqual(before);
});

describe('a change to a repeat', () => {
  const [own, other, last] = [
    repeat('A B', 'best', 'D'),
    repeat('C', 'average', 'F'),
    repeat('Z', 'each'),
  ];
  const before = withRepeats(own, other, last);

  test('of nothing makes no repeat', () => expect(changeRepeat(before, 'N', {})).toEqual(before));

  test.each([
    ['A', { counts: 'latest' }, repeat('A B', 'latest', 'D')],
    ['A', { earlierGrade: 'C' }, repeat('A B', 'best', 'C')],
    ['A', { earlierGrade: null }, repeat('A B', 'best')],
    ['A', { otherCode: null }, repeat('A', 'best', 'D')],
    ['A', { otherCode: 'C' }, repeat('C A', 'average', 'F')],
    ['N', { earlierGrade: 'C' }, repeat('N', 'each', 'C')],
  ])('of %s by %j keeps the rest', (code, changes, expected) => {
    expect(changeRepeat(before, code, changes).repeats.at(-1)).toEqual(expected);
  });
});

test.each([
  [repeat('A B'), repeat('A')],
  [repeat('A', 'best', 'F'), repeat('A')],
])('a repeat drops a code or an earlier grade that no longer applies (%#)', (spent, kept) => {
  expect(
    withoutSpentRepeats({ ...termsDoc(['F:3@A', 'B:3@A']), repeats: [spent] }).repeats,
  ).toEqual([kept]);
});

test.each([
  [{ gradedCredits: 3, qualityPoints: 9 }, 'B', true],
  [{ gradedCredits: 3, qualityPoints: 8.99 }, 'B', false],
  [{ gradedCredits: 3, gpa: 2.99 }, 'B', true],
  [{ gradedCredits: 3, gpa: 2.989 }, 'B', false],
  [{ gradedCredits: 3, gpa: 3.01 }, 'B', true],
  [{ gradedCredits: 3, gpa: 3.011 }, 'B', false],
  [{ gradedCredits: 3, gpa: 0 }, 'F', true],
  [{ gradedCredits: 2.99, gpa: 0 }, 'F', false],
])('earlier credits of %j can hold 3 credits of %s: %s', (figures, grade, fits) => {
  const earlier = { earnedCredits: 3, ...figures };
  const record = { ...termsDoc(['A:3@A'], {}, { earlier }), repeats: [repeat('A', 'best', grade)] };
  expect(earlierAttemptsProblem(record) === null).toBe(fits);
});
