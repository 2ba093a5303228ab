import { course, doc, graded, semester, termsDoc } from '../../../test/support/builders';
import { rulesOf } from '../scales/rules';
import { gpaAgainstTarget, neededMarks, planFor, reachesTarget } from './planner';
import { degreeNotes, leftAsideNotes } from './planNotes';
import {
  creditsScope,
  degreeScope,
  semesterScope,
  semestersInProgress,
  semesterToPlan,
} from './planScope';
import { cumulativeTotals } from './totals';

const plus = (record, ...courses) => ({ ...record, courses: [...record.courses, ...courses] });
const passFail = (semesterId, code) => course({ semesterId, code, passFail: true });
const codes = ({ courses }) => courses.map(({ code }) => code).join(' ');

describe('what a plan covers', () => {
  test('a semester with only pass/fail courses to come has nothing to plan', () => {
    const record = plus(termsDoc(['?:3', '']), passFail('s2', 'PE'));
    expect(semestersInProgress(record).map(({ id }) => id)).toEqual(['s1']);
  });

  test.each([
    ['that ends today', { isCurrent: false }, '2027-05-14', [], 's1'],
    ['that has ended and is not current', { isCurrent: false }, '2027-05-15', [], undefined],
    ['after which one begins today', {}, '2027-06-01', ['2027-06-01'], undefined],
    ['on whose last day another began', {}, '2027-06-01', ['2027-05-14'], 's1'],
  ])('a semester %s', (_what, fields, today, starts, expected) => {
    const later = starts.map((startDate) =>
      semester({ id: 's2', isCurrent: false, startDate, endDate: '2027-08-01' }),
    );
    const record = doc({ semesters: [semester(fields), ...later], courses: graded('?:3') });
    expect(semesterToPlan(record, today)?.id).toBe(expected);
  });

  test('a repeat is owed again to its own category only', () => {
    const minimums = { requiredCredits: 6, requiredMajorCredits: 20, requiredGenEdCredits: 10 };
    const record = termsDoc(['C:3@A', '?:3@A ?:4'], { A: 'latest' }, minimums);
    expect(degreeScope(plus(record, ...graded('B:2', { category: 'gened' }))).credits).toBe(28);
  });

  test('a repeat that is pass/fail takes no earned credit back', () => {
    const record = termsDoc(['C:3@A', ''], { A: 'latest' }, { requiredCredits: 30 });
    expect(degreeScope(plus(record, passFail('s2', 'A'))).credits).toBe(27);
  });

  test('typed credits go to repeats first, and pass/fail courses use none', () => {
    const record = termsDoc(['C:3@A', '?:3@B ?:3@A'], { A: 'latest' });
    expect(codes(creditsScope(record, 3))).toBe('A');
    const passFailFirst = doc({ courses: [passFail('s1', 'PE'), ...graded('?:3@B')] });
    expect(codes(creditsScope(passFailFirst, 3))).toBe('PE B');
  });

  test('typed credits start at the chosen semester, and take each course once', () => {
    const record = termsDoc(['?:3@A', '?:3@B', '?:3@C']);
    expect(codes(creditsScope(record, 30, record.semesters[1]))).toBe('B C A');
  });

  test('the notes count only the credits that they name', () => {
    const record = plus(
      termsDoc(['?:0', '?:4', '?:2'], {}, { requiredCredits: 12 }),
      passFail('s2', 'PE'),
    );
    expect(leftAsideNotes(semesterScope(record, 's3'))).toEqual([
      'Leaves aside 4 ungraded credits in Fall 2026.',
    ]);
    expect(degreeNotes(degreeScope(record))).toEqual([
      'Includes 3 pass/fail credits, which will bring no points.',
      'Enter 9 to plan over the rest.',
    ]);
    expect(degreeNotes(degreeScope(termsDoc(['?:3'])))).toEqual([]);
    const lastOne = plus(termsDoc([''], {}, { requiredCredits: 3 }), passFail('s1', 'PE'));
    expect(degreeNotes(degreeScope(lastOne))).toEqual([expect.stringContaining('3 pass/fail')]);
    expect(degreeNotes({ ...degreeScope(lastOne), credits: 0 })).toEqual([]);
  });
});

test('with no grades no target is reached, and a GPA right on its target is not "just under"', () => {
  const against = (record) =>
    gpaAgainstTarget(cumulativeTotals(record), 3, rulesOf(record.settings));
  expect(reachesTarget(doc(), 3)).toBe(false);
  expect([doc(), termsDoc(['B:3'])].map(against)).toEqual(['—', '3.00']);
});

describe('plans with repeats', () => {
  const planOf = (record, target) => planFor(semesterScope(record, 's2'), target);
  const marksOf = (record, target) => {
    const marks = neededMarks(semesterScope(record, 's2'), target);
    return record.courses.flatMap(({ id }) => marks.get(id) ?? []);
  };

  test('two attempts at once bring the credits of one', () => {
    expect(planOf(termsDoc(['B:3', '?:3@A ?:3@A'], { A: 'latest' }), 3.25).points).toBe('3.50');
  });

  test('a pass/fail attempt beside it is taken as passed, so an F would not count', () => {
    const record = plus(termsDoc(['B:3', '?:3@A'], { A: 'latest' }), passFail('s2', 'A'));
    expect(planOf(record, 1.8)).toEqual({ verdict: 'secured' });
    expect(marksOf(record, 1.8).at(-1)).toBe('pass');
  });

  test('a failed pass/fail attempt is not taken as passed', () => {
    expect(planOf(termsDoc(['B:3 Fail:3@A', '?:3@A'], { A: 'best' }), 1.8).verdict).toBe('needed');
  });

  test('only the top grade does when any other leaves a smaller attempt to count', () => {
    const record = termsDoc(['A:1@A F:3', '?:4@A'], { A: 'best' });
    expect(planOf(record, 2.2)).toMatchObject({ points: '4.00', letter: 'A' });
  });

  test('a grade is not lowered just because an earlier attempt would stand', () => {
    const record = termsDoc(['B:3@A', '?:3@A ?:3'], { A: 'best' });
    expect(marksOf(record, 2.5)).toEqual(['grade:B-', 'grade:C']);
  });
});
