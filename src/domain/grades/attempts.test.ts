import { termsDoc } from '../../../test/support/builders';
import { rulesOf } from '../scales/rules';
import { coursesToRepeat, courseToSave, draftOfCourse, hasTwinInSemester } from './courseDraft';
import { outgrowsFullYear, standingsOf, unsettledRepeats } from './standing';
import { earlierCreditsLost, earnedCreditsOf } from './totals';

const withEarlierAttempt = (marks, earlier) => ({
  ...termsDoc([marks], {}, { earlier }),
  repeats: [{ codes: ['A'], counts: 'latest', earlierGrade: 'B' }],
});

test('a replaced attempt earns nothing, also as a copy of its record', () => {
  const record = termsDoc(['C:3@A', 'B:4@A'], { A: 'latest' });
  expect(record.courses.map((c) => earnedCreditsOf(record, { ...c }))).toEqual([0, 4]);
  expect(standingsOf(record).earlierAttempts).toEqual([]);
});

test('only a repeat with no rule is unsettled', () => {
  const record = termsDoc(['C:3@A C:3@B', 'B:3@A B:3@B'], { A: 'latest' });
  expect([...unsettledRepeats(record).keys()]).toEqual(['B']);
});

test.each([
  ['?', 'C', 'latest', true],
  ['?', 'C', 'average', true],
  ['?', '?', 'latest', false],
  ['W', 'C', 'latest', false],
])(
  'a first half that goes from %s to %s under "%s" outgrows a full year: %s',
  (from, to, rule, outgrows) => {
    const [before, after] = [from, to].map((mark) =>
      termsDoc([`${mark}:3@A`, 'B:3@A'], { A: rule }),
    );
    expect(outgrowsFullYear(before, after, 'A')).toBe(outgrows);
  },
);

test('a replaced earlier attempt is lost to its own category only', () => {
  const record = withEarlierAttempt('A:3@A', { gradedCredits: 30, gpa: 3, earnedCredits: 30 });
  const lostIn = (category) =>
    earlierCreditsLost(standingsOf(record), rulesOf(record.settings), category);
  expect(['major', 'gened'].map(lostIn)).toEqual([300, 0]);
});

test('a course is not saved with more credits than its earlier attempt can have had', () => {
  const record = withEarlierAttempt('A:3@A', { gradedCredits: 3, gpa: 3, earnedCredits: 3 });
  const saveWith = (credits) =>
    courseToSave(record, { ...draftOfCourse(record.courses[0]), credits });
  expect(saveWith('3').value).toEqual(record.courses[0]);
  expect(['4', 'x'].map((credits) => Object.keys(saveWith(credits).problem))).toEqual([
    ['repeat'],
    ['credits'],
  ]);
});

test('a twin is another course of the semester with the same code', () => {
  const record = termsDoc(['A:3@C', 'A:3@A A:3@B']);
  const hasTwin = (code) =>
    hasTwinInSemester(record, { ...draftOfCourse(record.courses[1]), code });
  expect(['A', 'b', 'C'].map(hasTwin)).toEqual([false, true, false]);
});

describe('the courses offered as another attempt', () => {
  const offered = (record, search) =>
    coursesToRepeat(record, 'X', search)
      .map(({ code, grade }) => `${code}:${grade}`)
      .join(' ');

  test('are the worst of each other code, or those searched for', () => {
    const record = termsDoc(['F:3@X A:3@P D:3@Q C:3@P ?:3@R']);
    expect([' ', 'r'].map((search) => offered(record, search))).toEqual(['Q:D P:C', 'R:null']);
  });

  test('are six at most, and the one already linked', () => {
    const record = termsDoc(['A:3@L F:3@1 F:3@2 F:3@3 F:3@4 F:3@5 F:3@6 F:3@7 B:3@X'], {
      'X L': 'best',
    });
    expect(offered(record, '')).toBe('1:F 2:F 3:F 4:F 5:F 6:F L:A');
  });
});
