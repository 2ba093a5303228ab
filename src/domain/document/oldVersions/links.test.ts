import {
  course,
  doc,
  meeting,
  pastSemester,
  semester,
  termsDoc,
} from '../../../../test/support/builders';
import { scaleTable } from '../../scales/rules';
import { isLeftOut } from '../marks';
import { migrateAndCheck } from '../migrations';

/** The rules and the grades left out, once migrated. */
function outcomeOf(old, schemaVersion) {
  const { repeats = [], courses } = migrateAndCheck({ ...old, schemaVersion }).value;
  return [
    ...repeats.map(({ counts }) => counts),
    ...courses.filter(isLeftOut).map(({ grade }) => grade),
  ].join(' ');
}

describe('a retaken course of version 1', () => {
  test.each([
    [['F*:3@X', 'B:3@X', '?:3@X'], 'latest'],
    [['B:3@X', 'F*:3@X'], 'F'],
    [['F*:3@X B:3@X'], 'F'],
  ])('in %j becomes "%s"', (terms, expected) =>
    expect(outcomeOf(termsDoc(terms), 1)).toBe(expected),
  );

  test('is linked by the dates of the semesters, not by the order of the lists', () => {
    const { semesters, courses, ...rest } = termsDoc(['F*:3@X', 'D*:3@X', 'B:3@X']);
    const reversed = { ...rest, semesters: semesters.toReversed(), courses: courses.toReversed() };
    expect(outcomeOf(reversed, 1)).toBe('latest');
  });

  test.each([
    [[1, 2], 'latest'],
    [[2, 1], 'F'],
  ])('in semesters of one date, made at %j, becomes "%s"', (times, expected) => {
    const old = termsDoc(['F*:3@X', 'B:3@X']);
    const semesters = times.map((createdAt, n) => pastSemester(`s${n + 1}`, 2026, { createdAt }));
    for (const listed of [semesters, semesters.toReversed()])
      expect(outcomeOf({ ...old, semesters: listed }, 1)).toBe(expected);
  });
});

describe('the links of version 2', () => {
  const own = (text, fails) => ({ scale: 'own', ownScale: scaleTable(text, fails) });
  const GERMAN = own('G 1, S 4, N 5', ['N']);

  /** `links` gives each course the position of the one that replaces it. */
  function linked(terms, links, settings) {
    const old = termsDoc(terms, {}, settings);
    const courses = old.courses.map((c, n) =>
      links[n] === null ? c : { ...c, exclusion: ' Retaken', replacedBy: old.courses[links[n]].id },
    );
    return { ...old, courses };
  }

  test.each([
    [['G:3@X', 'S:3@X'], [null, 0], GERMAN, 'best'],
    [['S:3@X', 'G:3@X'], [null, 0], GERMAN, 'G'],
    [['S:3@X', 'G:3@X'], [null, 0], own('S 4, G 1, N 0'), 'best'],
    [['S:3@X', 'G:3@X'], [null, 0], own('S 4, G 1', ['S', 'G']), 'best'],
    [['A:3@X', 'B:3@X'], [null, 0], { ...GERMAN, scale: '4.0' }, 'best'],
    [['D:3@X', 'Pass:3@X'], [null, 0], {}, 'best'],
    [['F:3@X B:3@X'], [1, null], {}, 'best'],
    [['B:3@X B:3@X'], [1, null], {}, 'B'],
    [['B:3@X', 'D:3@X', 'A:3@X'], [null, 0, 0], {}, 'D A'],
    [['W:3@X', 'F:3@X', 'B:3@X'], [null, 2, null], {}, 'latest'],
    [['F:3@X', 'B:3@X', 'A*:3@X'], [1, null, null], {}, 'latest A'],
    [['F:3@X', 'B:3@Y'], [1, null], {}, 'latest'],
  ])('%j linked as %j (%#)', (terms, links, settings, expected) => {
    expect(outcomeOf(linked(terms, links, settings), 2)).toBe(expected);
  });
});

test.each([
  [1, { daysOff: 0, datesAreGuessed: 0 }, { expected: 0 }, {}],
  [2, { targetGpa: 'x' }, { expectedToPass: 0 }, { onlyOn: 0, movedFrom: 0 }],
])(
  'version %i drops the fields that came later',
  (schemaVersion, ofSemester, ofCourse, ofMeeting) => {
    const [one, weekly] = [course({ id: 'c' }), meeting('c', 1, '09:00', '10:00')];
    const old = doc({
      schemaVersion,
      semesters: [semester(ofSemester)],
      courses: [{ ...one, ...ofCourse }],
      meetings: [{ ...weekly, ...ofMeeting }],
    });
    expect(migrateAndCheck(old).value).toEqual(doc({ courses: [one], meetings: [weekly] }));
  },
);

test.each([1, 2])(
  'a damaged list of version %i is refused, and does not throw',
  (schemaVersion) => {
    for (const courses of [[null], [course({ code: 7, grade: 'A' })], 'none'])
      expect(migrateAndCheck(doc({ schemaVersion, courses })).ok).toBe(false);
  },
);
