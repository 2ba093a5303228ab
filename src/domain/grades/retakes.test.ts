import { course, doc, pastSemester } from '../../../test/support/builders';
import { checkDoc } from '../document/checks';
import { putCourse, putSemester, removeCourses, removeSemester } from '../document/edits';
import { withMark } from '../document/marks';
import { migrateAndCheck } from '../document/migrations';
import { byId, idOf } from '../values/lists';
import { applyRetakeChoice, attemptText, otherAttempts, retakeChoiceOf } from './retakeChoice';
import { attemptsToAskAbout, replaceAttempts, whyLeftOut } from './retakes';
import { cumulativeTotals, planningTotals } from './totals';

const semesters = [2024, 2025, 2026].map((year, n) => pastSemester(`s${n + 1}`, year));
const attempt = (n, fields = {}) =>
  course({ id: `a${n}`, semesterId: `s${n}`, code: 'CS 101', grade: 'D', ...fields });
const withAttempts = (...courses) => doc({ semesters, courses });
const asked = (before, saved) =>
  attemptsToAskAbout(before, putCourse(before, saved), saved.id).map(idOf);
const replacedBy = (id) => ({ exclusion: 'retaken', replacedBy: id });
const links = ({ courses }) => courses.map((c) => c.replacedBy ?? c.exclusion ?? null);
const PASSED = { grade: null, passFail: true, passed: true };

test('a repeat is asked about whichever is typed first, however its code is spelt, graded or not', () => {
  expect(asked(withAttempts(attempt(1)), attempt(2, { code: 'cs101', grade: null }))).toEqual([
    'a1',
    'a2',
  ]);
  expect(asked(withAttempts(attempt(2)), attempt(1, { code: 'CS-101' }))).toEqual(['a1', 'a2']);
  expect(asked(withAttempts(attempt(1, replacedBy('a2')), attempt(2)), attempt(3))).toEqual([
    'a2',
    'a3',
  ]);
  expect(asked(withAttempts(attempt(1), attempt(2, { code: 'CS 10' })), attempt(2))).toEqual([
    'a1',
    'a2',
  ]);
  expect(
    asked(withAttempts(attempt(1, { grade: null }), attempt(2, { grade: null })), attempt(1)),
  ).toEqual(['a1', 'a2']);
});

test.each([
  ['a corrected grade', [attempt(1), attempt(2)], attempt(2, { grade: 'A' })],
  ["a repeat's first grade", [attempt(1), attempt(2, { grade: null })], attempt(2)],
  [
    'a corrected grade beside a repeat in progress',
    [attempt(1), attempt(2, { grade: null })],
    attempt(1, { grade: 'F' }),
  ],
  [
    "a third attempt's first grade",
    [attempt(1), attempt(2, { grade: null }), attempt(3, { grade: null })],
    attempt(3),
  ],
  ['a course of another code', [attempt(1)], attempt(2, { code: 'ART 1' })],
  ['a withdrawn repeat', [attempt(1)], attempt(2, { grade: null, exclusion: 'withdrawn' })],
  ['a withdrawn first attempt', [attempt(1, { grade: null, exclusion: 'withdrawn' })], attempt(2)],
  ['a twin in one semester', [attempt(1)], attempt(1, { id: 'lab' })],
  ['two rows of transfer credit', [attempt(1, PASSED)], attempt(2, PASSED)],
  ['two attempts with no result', [attempt(1, { grade: null })], attempt(2, { grade: null })],
])('nothing is asked about %s', (_what, courses, saved) => {
  expect(asked(withAttempts(...courses), saved)).toHaveLength(0);
});

test.each([
  ['graded', (d) => d, '4.00'],
  ['renamed', (d) => putCourse(d, { ...d.courses[1], code: 'CS 105' }), '4.00'],
  ['moved before the first', (d) => putSemester(d, pastSemester('s2', 2020)), '4.00'],
  ['in progress', (d) => putCourse(d, withMark(d.courses[1], 'inProgress')), '2.00'],
  ['withdrawn', (d) => putCourse(d, withMark(d.courses[1], 'withdrawn')), '2.00'],
  ['deleted', (d) => removeCourses(d, ['a2']), '2.00'],
  ['deleted with its semester', (d) => removeSemester(d, 's2'), '2.00'],
])('beside an A, an F whose repeat is %s gives %s', (_how, edit, gpa) => {
  const before = withAttempts(
    attempt(1, { grade: 'F', ...replacedBy('a2') }),
    attempt(2, { grade: 'A' }),
    attempt(3, { code: 'ART 1', grade: 'A' }),
  );
  expect(cumulativeTotals(checkDoc(edit(before)).value).gpaText).toBe(gpa);
});

const CHAIN = withAttempts(attempt(1, replacedBy('a2')), attempt(2, replacedBy('a3')), attempt(3));

test("a deleted attempt's mark passes to whatever replaced it", () => {
  expect(links(removeCourses(CHAIN, ['a2']))).toEqual(['a3', null]);
  expect(links(removeCourses(CHAIN, ['a3']))).toEqual(['a2', null]);
  expect(links(removeCourses(CHAIN, ['a2', 'a3']))).toEqual([null]);
});

test.each([
  ['a3', 'replacedBy:a1', [null, 'a3', 'a1']],
  ['a1', 'replaces:a3', [null, 'a3', 'a1']],
  ['a2', 'counts', [null, null, null]],
  ['a2', 'leftOut', ['a2', 'retaken', null]],
])('choosing for %s that it is "%s" forms no circle', (id, choice, expected) => {
  const after = checkDoc(applyRetakeChoice(CHAIN, id, choice)).value;
  expect(links(after)).toEqual(expected);
  expect(retakeChoiceOf(after.courses, byId(after.courses, id))).toBe(choice);
});

test('version 1 marks are linked to the latest later attempt with a result, and no figure changes', () => {
  const marked = { exclusion: 'retaken' };
  const old = withAttempts(
    attempt(1, marked),
    attempt(2, { code: 'cs101' }),
    attempt(3, { grade: null }),
    attempt(3, { id: 'last', ...marked, code: 'ART 1' }),
    attempt(1, { id: 'first', code: 'ART 1' }),
  );
  const { value } = migrateAndCheck({ ...old, schemaVersion: 1 });
  expect(links(value)).toEqual(['a2', null, null, 'retaken', null]);
  expect(cumulativeTotals(value)).toEqual(cumulativeTotals(old));
});

test('among 4,000 courses of one code, each is looked at a few times only', () => {
  let looks = 0;
  const courses = Array.from(
    { length: 4000 },
    (_, n) =>
      new Proxy(attempt(1 + (n % 2), { id: `n${n}` }), {
        get(target, key) {
          looks += 1;
          return target[key];
        },
      }),
  );
  const [before, after] = [withAttempts(...courses), withAttempts(...courses, attempt(3))];
  const attempts = attemptsToAskAbout(before, after, 'a3');
  expect(cumulativeTotals(replaceAttempts(after, 'a3', attempts.map(idOf))).earned).toBe(3);
  expect(looks).toBeLessThan(4000 * 100);
});

test('a pass after a fail is asked about', () => {
  expect(asked(withAttempts(attempt(1, { ...PASSED, passed: false })), attempt(2, PASSED))).toEqual(
    ['a1', 'a2'],
  );
});

const WITHDRAWN = { grade: null, exclusion: 'withdrawn' };

test('a plan still builds on a course whose repeat was withdrawn', () => {
  const source = withAttempts(attempt(1, replacedBy('a2')), attempt(2, WITHDRAWN));
  expect(planningTotals(source).gpaText).toBe('1.00');
});

test('deleting a course, or making one count, leaves unrelated marks as they are', () => {
  const source = withAttempts(
    attempt(1, { exclusion: 'retaken' }),
    attempt(2, WITHDRAWN),
    attempt(3),
  );
  expect(links(removeCourses(source, ['a3']))).toEqual(['retaken', 'withdrawn']);
  expect(links(applyRetakeChoice(source, 'a2', 'counts'))).toEqual(['retaken', 'withdrawn', null]);
});

test.each([
  ['replaced', true, {}, 'Retaken: in term GPA, not in cumulative'],
  ['replaced', false, {}, 'Retaken: not in GPA or credits earned'],
  ['leftOut', true, PASSED, 'Left out by you: not in GPA or credits earned'],
  ['counts', true, { grade: null, credits: 0 }, null],
])(
  'a course that is %s, where a term keeps it: %p, says which GPA it is in',
  (standing, replacedStaysInTerm, fields, text) => {
    expect(whyLeftOut(attempt(1, fields), standing, { replacedStaysInTerm })).toBe(text);
  },
);

test.each([
  ['its code', {}, 'counts', '', ['a2', 'earlier']],
  ['a typed code', {}, 'counts', 'art1', ['a2', 'art', 'earlier']],
  ['the choice made', {}, 'replaces:bio', '', ['a2', 'bio', 'earlier']],
  ['its own mark', replacedBy('bio'), 'counts', '', ['a2', 'bio', 'earlier']],
])(
  'the attempts on offer are those it replaces, and those of %s',
  (_what, fields, chosen, typed, ids) => {
    const source = withAttempts(
      attempt(1, fields),
      attempt(2),
      attempt(3, { id: 'art', code: 'ART 1' }),
      attempt(3, { id: 'bio', code: 'BIO 1' }),
      attempt(3, { id: 'dash', code: '-' }),
      attempt(3, { id: 'earlier', code: 'CS 100', ...replacedBy('a1') }),
    );
    expect(otherAttempts(source, source.courses[0], chosen, typed).map(idOf)).toEqual(ids);
  },
);

test('at most six attempts are on offer, a linked one always', () => {
  const many = Array.from({ length: 8 }, (_, n) => attempt(2, { id: `n${n}` }));
  expect(
    otherAttempts(withAttempts(...many), attempt(1, replacedBy('n7')), 'counts', '').map(idOf),
  ).toEqual(['n0', 'n1', 'n2', 'n3', 'n4', 'n7']);
});

test.each([
  [{ grade: 'B-' }, 'CS 101 (B−, Fall 2024)'],
  [PASSED, 'CS 101 (Pass, Fall 2024)'],
  [WITHDRAWN, 'CS 101 (W, Fall 2024)'],
  [{ grade: null }, 'CS 101 (in progress, Fall 2024)'],
])('an attempt with %j reads "%s"', (fields, text) => {
  expect(attemptText(withAttempts(), attempt(1, fields))).toBe(text);
});
