import { termsDoc } from '../../../test/support/builders';
import { checkDoc } from '../document/checks';
import {
  changeSettings,
  putCourse,
  putMark,
  removeCourses,
  removeSemester,
} from '../document/edits';
import { changeRepeat } from '../document/repeats';
import { REPEAT_RULES } from '../document/schema';
import { scaleTable } from '../scales/rules';
import { creditProgress } from './progress';
import { changeScale } from './scaleChange';
import { unsettledRepeats } from './standing';
import { standingText } from './standingText';
import { cumulativeTotals, earlierTotals, semestersWithTotals } from './totals';

const figures = (source) => {
  const { gpaText, earned } = cumulativeTotals(checkDoc(source).value);
  return `${gpaText} ${earned}`;
};
const attempts = (marks, rule, settings) =>
  termsDoc(
    marks.split(' ').map((mark) => `${mark}:3@X`),
    rule && { X: rule },
    settings,
  );
const markAt = (source, n, mark) => checkDoc(putMark(source, source.courses[n].id, mark)).value;
const GERMAN = { scale: 'own', ownScale: scaleTable('1.0 1, 2.3 2.3, 3.7 3.7, 5.0 5', ['5.0']) };

// The GPA and the credits earned, under the latest, the best, the average and each.
test.each([
  ['F A', ['4.00 3', '4.00 3', '2.00 3', '2.00 3'], {}],
  ['B D', ['1.00 3', '3.00 3', '2.00 3', '2.00 6'], {}],
  ['C F D', ['1.00 3', '2.00 3', '1.00 3', '1.00 6'], {}],
  ['F D B', ['3.00 3', '3.00 3', '1.33 3', '1.33 6'], {}],
  ['F W B', ['3.00 3', '3.00 3', '1.50 3', '1.50 3'], {}],
  ['D ?', ['1.00 3', '1.00 3', '1.00 3', '1.00 3'], {}],
  ['C F', ['0.00 0', '2.00 3', '1.00 3', '1.00 3'], {}],
  ['F Pass', ['— 3', '— 3', '0.00 3', '0.00 3'], {}],
  ['D Pass', ['— 3', '1.00 3', '1.00 3', '1.00 6'], {}],
  ['D A*', ['1.00 3', '1.00 3', '1.00 3', '1.00 3'], {}],
  ['2.3 3.7', ['3.70 3', '2.30 3', '3.00 3', '3.00 6'], GERMAN],
])('attempts of %s give %j', (marks, expected, settings) => {
  expect(REPEAT_RULES.map((rule) => figures(attempts(marks, rule, settings)))).toEqual(expected);
});

test('a corrected mark changes which attempt counts, and a slip that is put right loses nothing', () => {
  const three = attempts('F D B', 'latest');
  expect(figures(markAt(three, 1, 'withdrawn'))).toBe('3.00 3');
  const two = attempts('F A', 'latest');
  expect(markAt(markAt(two, 0, 'withdrawn'), 0, 'grade:F')).toEqual(two);
});

test('a course that repeats one code, and then another in its place, replaces only that one', () => {
  const source = termsDoc(['D:3@MA101', 'F:3@MA110', 'A:3@MA115']);
  const first = changeRepeat(source, 'MA115', { otherCode: 'MA101' });
  const second = changeRepeat(first, 'MA115', { otherCode: 'MA110' });
  const both = changeRepeat(second, 'MA101', { otherCode: 'MA115' });
  const none = changeRepeat(second, 'MA115', { otherCode: null });
  expect([first, second, both, none].map(figures)).toEqual([
    '2.00 3',
    '2.50 6',
    '4.00 3',
    '1.67 6',
  ]);
});

test.each([
  ['its code is corrected', (d) => putCourse(d, { ...d.courses[1], code: 'Y' })],
  ['it is deleted', (d) => removeCourses(d, [d.courses[1].id])],
  ['its semester is deleted', (d) => removeSemester(d, 's2')],
])('a rule goes with its second attempt when %s', (_how, edit) => {
  expect(checkDoc(edit(attempts('F A', 'latest'))).value.repeats).toBeUndefined();
});

test('the latest follows the semesters, and within one it is the better, whichever was typed first', () => {
  const source = termsDoc(['B:3@X D:3@X', ''], { X: 'latest' });
  const moved = putCourse(source, { ...source.courses[1], semesterId: 's2' });
  expect([source, moved].map(figures)).toEqual(['3.00 3', '1.00 3']);
});

test.each([
  ['? ?', 'latest', [0, 3]],
  ['? B', 'best', [0, 0]],
  ['? W', 'latest', [3, 0]],
  ['? ?', 'each', [3, 3]],
])('a course listed as %s under %s has %j credits in progress', (marks, rule, credits) => {
  expect(semestersWithTotals(attempts(marks, rule)).map(({ totals }) => totals.inProgress)).toEqual(
    credits,
  );
});

test.each([
  [['D:3@CS-1', '?:3@cs1'], true],
  [['?:3@X', '?:3@X'], true],
  [['Fail:3@X', 'Pass:3@X'], true],
  [['F:3@X', 'W:3@X', 'A:3@X'], true],
  [['W:3@X', 'A:3@X'], false],
  [['Pass:3@X', 'Pass:3@X'], false],
  [['D*:3@X', 'A:3@X'], false],
  [['A:3@X B:1@X'], false],
])('%j is unsettled: %p', (terms, isUnsettled) => {
  expect(unsettledRepeats(termsDoc(terms)).size).toBe(Number(isUnsettled));
});

describe('a first attempt inside the earlier credits', () => {
  const EARLIER = { gpa: 3.41, gradedCredits: 62, earnedCredits: 62, majorCredits: 20 };
  const retaken = (counts, earlier = EARLIER, earlierGrade = 'D-') => ({
    ...termsDoc(['A:4@X'], {}, { scale: 'own', ownScale: scaleTable('A 4, D- 0.7, F 0'), earlier }),
    repeats: [{ codes: ['X'], counts, earlierGrade }],
  });

  test('comes off them as the rule says, and off their category', () => {
    const docs = REPEAT_RULES.map((rule) => retaken(rule));
    expect(docs.map(figures)).toEqual(['3.62 62', '3.62 62', '3.45 62', '3.45 66']);
    expect(docs.map((source) => creditProgress(source).majorEarned)).toEqual([20, 20, 20, 24]);
    expect(earlierTotals(docs[0])).toMatchObject({ gpaText: '3.41', earned: 58 });
  });

  test.each([
    [{ gpa: 4, gradedCredits: 62, earnedCredits: 62 }, 'D-', false],
    [{ gpa: 0.7, gradedCredits: 3, earnedCredits: 9 }, 'D-', false],
    [{ gpa: 0.5, gradedCredits: 8, earnedCredits: 3 }, 'D-', false],
    [{ gpa: 1, gradedCredits: 8, earnedCredits: 8 }, 'A', false],
    // An A for 8 credits and this F are 2.666…, which was typed as 2.67.
    [{ gpa: 2.67, gradedCredits: 12, earnedCredits: 8 }, 'F', true],
  ])('%j can contain a %s: %p', (earlier, letter, fits) => {
    const { problem, value } = checkDoc(retaken('latest', earlier, letter));
    expect(problem ?? cumulativeTotals(value).gpaText).toMatch(fits ? '4.00' : "can't contain X");
  });

  test('goes when they are deleted, and changes its letter with the scale', () => {
    expect(
      checkDoc(changeSettings(retaken('best'), { earlier: undefined })).value.repeats,
    ).toBeUndefined();
    expect(changeScale(retaken('best'), { scale: '4.0' }).repeats[0].earlierGrade).toBe('D');
  });
});

test.each([
  [
    'D B',
    'latest',
    ['Replaced by another attempt: in term GPA, not in cumulative', 'Counts, as the latest'],
  ],
  ['D ?', 'best', ['Counts, as the best', 'Will count if it is the best']],
  ['D B', 'average', ['Averaged: in GPA, not in credits', 'Counts, averaged']],
  ['? B', 'latest', ['Continues in a later semester', 'Counts']],
  ['Pass* W', 'each', ['Left out by you: not in GPA or credits', 'Withdrawn']],
  ['D B', undefined, ['until you choose', 'until you choose']],
])('each of %s under %s says whether it counts', (marks, rule, texts) => {
  const source = attempts(marks, rule);
  expect(source.courses.map((c) => standingText(source, c))).toEqual(
    texts.map(expect.stringContaining),
  );
});

test('among 4,000 courses of one code, each is looked at a few times only', () => {
  let looks = 0;
  const source = termsDoc(['D:3@X '.repeat(2000), 'B:3@X '.repeat(2000)], { X: 'best' });
  const courses = source.courses.map(
    (attempt) =>
      new Proxy(attempt, {
        get(target, key) {
          looks += 1;
          return target[key];
        },
      }),
  );
  expect(cumulativeTotals({ ...source, courses }).earned).toBe(3);
  expect(looks).toBeLessThan(4000 * 200);
});
