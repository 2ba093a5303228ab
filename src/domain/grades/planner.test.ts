import { doc, graded, pastSemester, semester, termsDoc } from '../../../test/support/builders';
import { FIRST_YEAR } from '../../../test/support/firstYear';
import { letterOf } from '../document/marks';
import { scaleTable } from '../scales/rules';
import { neededMarks, planFor, reachesTarget } from './planner';
import { degreeNotes, dropOutNotes, leftAsideNotes } from './planNotes';
import { creditsScope, degreeScope, semesterScope, semesterToPlan } from './planScope';

const record = (marks, settings = {}) => doc({ settings, courses: graded(marks) });
const earlier = (qualityPoints, credits) => ({
  earlier: { qualityPoints, gradedCredits: credits, earnedCredits: credits },
});
const lastPassFail = (source) => ({
  ...source,
  courses: source.courses.with(-1, { ...source.courses.at(-1), passFail: true }),
});

function said(scope, target) {
  const plan = planFor(scope, target);
  if (plan.verdict === 'needed') return `${plan.qualifier}${plan.points} ${plan.letter}`;
  return plan.verdict === 'secured' ? 'secured' : `at best ${plan.best}`;
}

test.each([
  ['4.0', 'B:12 B:12 B:6', 3.5, 30, '4.00 A'],
  ['4.0', 'B:12 B:12 B:6', 3.9, 30, 'at best 3.50'],
  ['4.0', 'B:12 B:12 B:6', 1.5, 30, 'secured'],
  ['4.0', 'B:12 B:12 B:6', 1.51, 30, '0.02 D'],
  ['4.0', 'B-:6 C-:6', 3.1, 12, '4.00 A'],
  ['4.0', 'C:3', 2.85, 3, '3.70 A-'],
  ['4.0', 'C:3', 3.2, 36, '3.30 B+'],
  ['4.0', 'A-:12 A-:3 A:0.5 B+:0.5', 3.7, 15, 'just over 3.70 A'],
  ['4.5', 'B:12 B:12', 3.5, 12, '4.50 A+'],
  ['4.3', 'B:12 B:12', 3.5, 12, 'at best 3.43'],
  ['4.0', '', 3.3, 15, '3.30 B+'],
  ['4.0', 'B:12 B:12 B:5 B-:1', 3.5, 30, 'at best just under 3.50'],
  ['4.0', '', 3.5, 3, '3.50 A-'],
])('on %s with "%s", %d over %d credits: %s', (scale, marks, target, planned, expected) => {
  expect(said(creditsScope(record(marks, { scale }), planned), target)).toBe(expected);
});

const GERMAN = scaleTable('1.0 1, 1.3 1.3, 1.7 1.7, 2.0 2, 2.3 2.3, 3.0 3, 4.0 4, 5.0 5', ['5.0']);

test.each([
  ['3.0:30', 2.25, 30, 'nearest', '1.50 1.3'],
  ['3.0:30', 2, 30, 'nearest', '1.00 1.0'],
  ['3.0:30', 1.5, 30, 'nearest', 'at best 2.00'],
  ['3.0:30.1', 2, 30, 'nearest', 'at best just over 2.00'],
  ['3.0:30', 4, 30, 'nearest', 'secured'],
  ['2.0:30 2.3:0.1', 2, 30, 'nearest', 'just under 2.00 1.7'],
  ['2.0:30 2.3:0.1', 2, 30, 'down', '1.99 1.7'],
])(
  'where lower is better, "%s" to %d over %d, rounded %s: %s',
  (marks, target, planned, rounding, expected) => {
    const source = record(marks, { scale: 'own', ownScale: { ...GERMAN, rounding } });
    expect(said(creditsScope(source, planned), target)).toBe(expected);
  },
);

test.each([
  [291.7, 'down', '3.60 A'],
  [291.7, 'nearest', '3.59 A'],
  [291.79, 'down', '3.59 A'],
])('%d points over 101, rounded %s, need %s over 19', (points, rounding, expected) => {
  const ownScale = { ...scaleTable('A 4, B 3, F 0'), rounding };
  expect(
    said(degreeScope(record('', { scale: 'own', ownScale, ...earlier(points, 101) })), 3),
  ).toBe(expected);
});

test('a grade whose repeat is planned drops out, and of two equal grades the later is named', () => {
  expect(said(creditsScope(FIRST_YEAR, 15), 3.6)).toBe('3.974 A');
});

test('an F that is repeated next term stays in the plan for this one', () => {
  const source = termsDoc(['F:4@X', '?:11', '?:4@X'], { X: 'latest' }, earlier(175.1, 56));
  const [term, both] = [semesterScope(source, 's2'), creditsScope(source, 15)];
  expect([term, creditsScope(source, 11), both].map((scope) => said(scope, 3))).toEqual([
    '3.45 A-',
    '3.45 A-',
    '2.53 B-',
  ]);
  expect(
    [term, both].map((scope) => [...dropOutNotes(source, scope), ...leftAsideNotes(scope)]),
  ).toEqual([
    ['Leaves aside 4 ungraded credits in Spring 2027.'],
    ['X (F, Fall 2025) drops out because you are repeating it.'],
  ]);
  expect(said(creditsScope(lastPassFail(source), 11), 3)).toBe('3.45 A-');
});

test.each([
  ['latest', 19, '3.89 A'],
  ['best', 19, '3.89 A'],
  ['average', 19, 'at best 2.95'],
  ['each', 15, 'at best 2.92'],
])('a D being repeated under "%s" leaves %d credits to plan: %s', (rule, credits, expected) => {
  const typed = termsDoc(['D:4@X', '?:4@X'], { X: rule }, earlier(286, 101));
  const inside = {
    ...record('?:4@X', earlier(290, 105)),
    repeats: [{ codes: ['X'], counts: rule, earlierGrade: 'D' }],
  };
  for (const scope of [typed, inside].map(degreeScope)) {
    expect([scope.credits, said(scope, 3)]).toEqual([credits, expected]);
    expect(dropOutNotes(scope.doc, scope)).toHaveLength(['latest', 'best'].includes(rule) ? 1 : 0);
  }
});

test('a degree is planned over the credits to go, or those in progress if more', () => {
  const credits = (marks, requiredCredits) =>
    degreeScope(record(marks, { requiredCredits })).credits;
  expect([credits('A:12 ?:3', 120), credits('A:12 ?:9', 15), credits('A:12', 10)]).toEqual([
    108, 9, 0,
  ]);
  const senior = degreeScope(
    record('', {
      requiredMajorCredits: 40,
      earlier: { gpa: 2.95, gradedCredits: 117, earnedCredits: 117, majorCredits: 22 },
    }),
  );
  expect([senior.credits, said(senior, 3)]).toEqual([18, '3.33 A-']);
});

test.each([
  ['D:3@X', ['Includes 3 credits that you have earned and are repeating.']],
  ['F:3@X', []],
])('a plan that repeats %s says when it has more credits than are to go', (first, notes) => {
  expect(degreeNotes(degreeScope(termsDoc([first, '?:3@X'], { X: 'latest' })))).toEqual(notes);
});

test('pass/fail credits among those to go are pointed out', () => {
  expect(degreeNotes(degreeScope(lastPassFail(record('A:12 ?:3'))))).toEqual([
    'Includes 3 pass/fail credits, which will bring no points.',
    'Enter 105 to plan over the rest.',
  ]);
});

test.each([
  ['latest', 'B:3@X', '?:3@X', 3, '3.00 B'],
  ['best', 'B:3@X', '?:3@X', 3, 'secured'],
  ['best', 'B:3@X', '?:3@X', 3.1, '3.10 B+'],
  ['latest', 'B:1@X D:2', '?:4@X', 2, '2.50 B-'],
  ['best', 'B:1@X D:2', '?:4@X', 2, '2.95 B'],
])('under "%s", "%s" then "%s" to %d: %s', (rule, before, now, target, expected) => {
  expect(said(semesterScope(termsDoc([before, now], { X: rule }), 's2'), target)).toBe(expected);
});

test('a full-year course is planned once, in its second term', () => {
  const source = termsDoc(['?:6@X ?:3', '?:6@X'], { X: 'latest' }, { requiredCredits: 1 });
  const scopes = [semesterScope(source, 's1'), semesterScope(source, 's2'), degreeScope(source)];
  expect(scopes.map(({ credits }) => credits)).toEqual([3, 6, 9]);
});

test.each([
  ['old s1 next', '2027-02-01', 's1'],
  ['old next', '2027-02-01', 'next'],
  ['old', '2027-02-01', undefined],
  ['old s1 next', '2027-05-20', 's1'],
  ['old s1 next', '2027-09-01', 'next'],
  ['s1', '2027-09-01', undefined],
])('with courses unfinished in %s, "this term" on %s is %s', (ids, today, planned) => {
  const source = doc({
    semesters: [pastSemester('next', 2027), semester(), pastSemester('old', 2026)],
    courses: ids.split(' ').flatMap((semesterId) => graded('?:3', { semesterId })),
  });
  expect(semesterToPlan(source, today)?.id).toBe(planned);
});

test.each([
  ['?:3', 4, 'A'],
  ['?:2 ?:3 ?:3 ?:4', 3.85, 'A A- A- A'],
  ['?:1 ?:9', 3.9, 'B A'],
])('for "%s" to reach %d exactly, the most credits drop a step: %s', (marks, target, mix) => {
  expect(
    [...neededMarks(semesterScope(record(marks), 's1'), target).values()].map(letterOf).join(' '),
  ).toBe(mix);
});

test.each([
  ['A:3 B:3', 3.49, true],
  ['A:3 B:3', 3.5, true],
  ['A:3 A-:1', 3.93, false],
])('"%s" reaches %d before rounding: %p', (marks, target, reaches) => {
  expect(reachesTarget(record(marks), target)).toBe(reaches);
});
