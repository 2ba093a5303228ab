import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { anyDoc, anyLongDoc } from '../../../test/support/arbitraries';
import { course, doc, semester, termsDoc } from '../../../test/support/builders';
import { creditProgress } from '../grades/progress';
import { cumulativeTotals, semestersWithTotals } from '../grades/totals';
import { byId } from '../values/lists';
import { changeSettings } from './edits';
import { hasResult, isLeftOut } from './marks';
import { migrateAndCheck } from './migrations';
import { parseDoc } from './storedText';

const fixture = (name) => readFileSync(require.resolve(`../../../test/fixtures/${name}`), 'utf8');

test('the version 1 fixture opens whole, with its retake as a rule and its suggested dates marked as guesses', () => {
  const old = JSON.parse(fixture('backup-v1.json'));
  const { value } = migrateAndCheck(old);
  const semesters = value.semesters.map((s) => ({ ...s, datesAreGuessed: undefined }));
  const courses = old.courses.map((c) => (c.id === 'c3' ? { ...c, exclusion: undefined } : c));
  const repeats = [{ codes: ['CHEM 101'], counts: 'latest' }];
  expect({ ...value, semesters }).toEqual({ ...old, schemaVersion: 3, courses, repeats });
  // A+ 4.3×4, B− 2.7×1.5, F 0×3 and B 3.0×4: 33.25 ÷ 12.5.
  expect([cumulativeTotals(value).gpaText, value.semesters[0].datesAreGuessed]).toEqual([
    '2.66',
    true,
  ]);
});

test.each(['backup-v2.json', 'backup-v3.json'])(
  '%s opens whole, with its repeat as a rule',
  (name) => {
    const { value } = parseDoc(fixture(name));
    expect(value).toEqual(JSON.parse(fixture('backup-v3.json')));
    expect(cumulativeTotals(value)).toMatchObject({ gpaText: '3.097', earned: 42.25 });
  },
);

/** `links` gives each course the position of the one that replaces it. */
const asVersion2 = (source, links) => ({
  ...source,
  schemaVersion: 2,
  repeats: 'an unknown key',
  courses: source.courses.map((c, n) => {
    const replacement = source.courses[links[n]];
    return replacement && replacement !== c && hasResult(c)
      ? { ...c, exclusion: 'retaken', replacedBy: replacement.id }
      : c;
  }),
});

test.each([
  [['F:3@X', 'D:3@X', 'B:3@X'], [1, 2], 'latest', []],
  [['F:3@X', '?:3@Y'], [1], 'latest', []],
  [['F:3@X', 'W:3@X'], [1], 'latest', []],
  [['B:3@X', 'D:3@X'], [null, 0], 'best', []],
  [['D:3@X', 'B:3@X'], [null, 0], undefined, ['B']],
  [['C:3@X', 'F:3@X', 'D:3@X'], [null, 2], undefined, ['F']],
  [['?:3@X', 'F:3@X', 'A:3@X'], [null, 2], undefined, ['F']],
])('%j linked as %j gets the rule %p, and leaves out %j', (terms, links, rule, leftOut) => {
  const { value } = migrateAndCheck(asVersion2(termsDoc(terms), links));
  expect([
    value.repeats?.[0].counts,
    value.courses.filter(isLeftOut).map(({ grade }) => grade),
  ]).toEqual([rule, leftOut]);
});

test.each([
  [{ replacedBy: 'c' }, 'Only a retaken course'],
  [{ exclusion: 'retaken', replacedBy: 'gone' }, 'replaces it is missing'],
  [{ exclusion: 'retaken', replacedBy: 'c', grade: null }, 'must have a grade'],
])('a version 2 course with %j is refused', (fields, cause) => {
  const courses = [course({ grade: 'D', ...fields }), course({ id: 'c' })];
  expect(migrateAndCheck({ ...doc({ courses }), schemaVersion: 2 }).problem).toMatch(cause);
});

test.each([
  ['2026-08-15', '2026-12-31', undefined, true],
  ['2027-01-01', '2027-05-31', undefined, true],
  ['2026-08-15', '2026-12-31', false, false],
  ['2026-08-24', '2026-12-31', undefined, undefined],
])(
  'an old semester from %s to %s, marked %p, has guessed dates: %p',
  (startDate, endDate, datesAreGuessed, expected) => {
    const old = doc({ semesters: [semester({ startDate, endDate, datesAreGuessed })] });
    expect(migrateAndCheck({ ...old, schemaVersion: 2 }).value.semesters[0].datesAreGuessed).toBe(
      expected,
    );
  },
);

const allFigures = (source) => [
  cumulativeTotals(source),
  semestersWithTotals(source).map(({ totals }) => totals),
  creditProgress(source),
];

/** What 1.1.0 counted: a retaken course is out, unless it names a replacement that has no result. */
const countedAsBefore = (old) => ({
  ...old,
  repeats: undefined,
  courses: old.courses.map((c) =>
    c.replacedBy && !hasResult(byId(old.courses, c.replacedBy))
      ? { ...c, exclusion: undefined }
      : c,
  ),
});

test('any version 2 record migrates with no figure changed', () => {
  const rules = new Set();
  fc.assert(
    fc.property(anyDoc, fc.array(fc.nat(7), { minLength: 6 }), (any, links) => {
      const old = asVersion2(any, links);
      const { value } = migrateAndCheck(old);
      value.repeats?.forEach(({ counts }) => rules.add(counts));
      expect(allFigures(value)).toEqual(allFigures(countedAsBefore(old)));
    }),
    { numRuns: 500 },
  );
  expect(rules).toEqual(new Set(['latest', 'best']));
});

test('any version 1 record migrates with no figure changed', () => {
  fc.assert(
    fc.property(anyLongDoc, (any) => {
      fc.pre(any.settings.scale !== 'own');
      const old = { ...changeSettings(any, { earlier: undefined }), repeats: undefined };
      expect(allFigures(migrateAndCheck({ ...old, schemaVersion: 1 }).value)).toEqual(
        allFigures(old),
      );
    }),
  );
});
