import { course, doc, graded, pastSemester } from '../../../test/support/builders';
import { reviewTerms, rowsOf, transcriptOf } from '../../../test/support/readTerms';
import { STAMP } from '../../../test/support/schedules';
import { withChoice, withRole } from './choices';
import { matchCourses } from './matching';
import { subjectOf } from './pasteDraft';
import { placeTerms } from './placing';
import { SPARE_TERM } from './review';

const FALL = 'Fall 2025';
const own = (name, year = 2025, fields = {}) => pastSemester(name, year, { name, ...fields });
const GUESSED = { datesAreGuessed: true };

function place(terms, semesters = [], { marks = '', choices = [], ...fields } = {}) {
  const into = doc({ semesters, courses: graded(marks, { semesterId: semesters[0]?.id }) });
  return placeTerms(into, transcriptOf(terms, fields), new Map(choices), STAMP);
}

describe('a pasted term, with "?" for a guess', () => {
  const one = (name, rows = 'X 3 A', printed = {}) => [[name, rows, printed]];
  const abroad = [own('Abroad', 2020)];

  test.each([
    [
      'goes where the student says',
      one(FALL),
      [own(FALL), own('Abroad')],
      { choices: [[FALL, { semesterId: 'Abroad' }]] },
      'Abroad',
    ],
    ['goes to its namesake', one('abroad'), abroad, {}, 'Abroad'],
    [
      'of its own dates first',
      one('A', 'X 3 A', { startDate: '2025-08-24' }),
      [own('B'), own('A', 2020), own('a')],
      {},
      'a',
    ],
    ['or to its term by another name', one(FALL), [own('FA25', 2020)], {}, 'FA25?'],
    ["or by the student's own dates", one(FALL), [...abroad, own('Mine')], {}, 'Mine?'],
    ['not by guessed ones', one(FALL), [own('Mine', 2025, GUESSED)], {}, 'new'],
    ['nor against a name', one(FALL), [own('Fall 2024')], { marks: 'A:3@X' }, 'new'],
    ['nor from our own export', one(FALL), [own('Mine')], { isOwnExport: true }, 'new'],
    [
      'goes to half of its courses',
      one(FALL, 'X 3 A, Y 3 A'),
      abroad,
      { marks: 'A:3@X' },
      'Abroad?',
    ],
    ['not to fewer', one(FALL, 'X 3 A, Y 3 A, Z 3 A'), abroad, { marks: 'A:3@X' }, 'new'],
    [
      'nor if one has another grade',
      one(FALL, 'X 3 A, Y 3 A'),
      abroad,
      { marks: 'A:3@X B:3@Y' },
      'new',
    ],
    ['nor under another number', one('Semester 2'), [own('Sem 1')], { marks: 'A:3@X' }, 'new'],
    ['but under the same', one('Semester 2'), [own('Sem II')], { marks: 'A:3@X' }, 'Sem II?'],
    ['or under none', one('Semester 2'), abroad, { marks: 'A:3@X' }, 'Abroad?'],
    [
      'or with no term in its own name',
      one('Abroad'),
      [own(FALL)],
      { marks: 'A:3@X' },
      'Fall 2025?',
    ],
    ['or no number', one('Abroad'), [own('Sem 1')], { marks: 'A:3@X' }, 'Sem 1?'],
    [
      "takes no other term's semester",
      [...one('Abroad'), ...one('Later')],
      abroad,
      { marks: 'A:3@X' },
      'Abroad new',
    ],
  ])('%s', (_rule, terms, semesters, options, expected) => {
    const placed = place(terms, semesters, options);
    expect(
      placed
        .map(
          ({ semester, isNew, isGuess }) => `${isNew ? 'new' : semester.id}${isGuess ? '?' : ''}`,
        )
        .join(' '),
    ).toBe(expected);
  });
});

describe('new semesters', () => {
  const startsOf = (names, semesters, options) =>
    place(
      names.map((name) => [name, 'X 3 A']),
      semesters,
      options,
    ).map(({ semester }) => semester.startDate);

  test.each([
    [
      ['Winter 2025', 'Spring 2025'],
      ['2025-01-04', '2025-03-29'],
    ],
    [
      ['Abroad', 'Spring 2025'],
      ['2026-01-11', '2025-01-11'],
    ],
    [
      ['Semester 1', 'Semester 2'],
      ['2026-01-11', '2026-08-24'],
    ],
    [
      ['Semester 2', 'Semester 3', 'Semester 1'],
      ['2026-08-24', '2026-01-11', '2025-08-24'],
    ],
    [['Dismay Fall 2025'], ['2025-08-24']],
  ])('named %j start on %j', (names, starts) => expect(startsOf(names)).toEqual(starts));

  test('take the dates of a typed name, or of the printed one if that says no term', () => {
    const renamed = (name) => startsOf([FALL], [], { choices: [[FALL, { name }]] })[0];
    expect(['Fall 2020', 'Abroad'].map(renamed)).toEqual(['2020-08-24', '2025-08-24']);
  });

  test('are guesses, made in the order of the text, and reviewed oldest first', () => {
    const { draft } = reviewTerms([
      ['Fall 2026', 'X 3 A'],
      ['Fall 2024', 'Y 3 A'],
      [FALL, 'Z 3 A'],
    ]);
    expect(
      draft.terms.map(({ semester }) => [semester.createdAt, semester.datesAreGuessed]),
    ).toEqual([
      [1001, true],
      [1002, true],
      [1000, true],
    ]);
  });
});

describe("the student's choices", () => {
  const spare = { text: '', reason: 'unread', course: rowsOf('U 3 B', FALL)[0] };
  const reviewWith = (...entries) =>
    reviewTerms([[FALL, 'X 3 A, Y 3 A']], {
      into: doc({ semesters: [own('Abroad', 2020)] }),
      unused: [spare],
      choices: { courses: new Map(entries.map(([code, choice]) => [`${FALL} ${code}`, choice])) },
    });

  test('leave a course out, and make a course of an unused line', () => {
    const { doc: merged, draft } = reviewWith(['X', { isUsed: false }], ['U', { isUsed: true }]);
    expect([merged.courses.map(({ code }) => code), draft.unused]).toEqual([['Y', 'U'], []]);
  });

  test('move a course to their own semester, or to a spare one', () => {
    const { draft } = reviewWith(['X', { place: 'Abroad' }], ['Y', { place: SPARE_TERM.key }]);
    expect(draft.terms).toMatchObject([
      { read: { name: 'Abroad' }, isNew: false, isGuess: false, courses: [{ code: 'X' }] },
      { read: SPARE_TERM, isNew: true, courses: [{ code: 'Y' }] },
    ]);
  });

  test.each([
    ['grade:B', ['B']],
    ['pass', [null]],
    ['grade:Q', []],
  ])('give a course the mark %s if the scale has it', (mark, grades) => {
    expect(
      reviewWith(['X', { mark }], ['Y', { isUsed: false }]).doc.courses.map(({ grade }) => grade),
    ).toEqual(grades);
  });

  test('add up for one course, and give a role to one column', () => {
    expect(withChoice(new Map([['k', { code: 'X' }]]), 'k', { title: 'T' }).get('k')).toEqual({
      code: 'X',
      title: 'T',
    });
    const roles = new Map([
      ['a', 'grade'],
      ['b', 'unused'],
    ]);
    expect([...withRole(roles, 'c', 'grade').keys()]).toEqual(['b', 'c']);
    expect([...withRole(roles, 'c', 'unused').keys()]).toEqual(['a', 'b', 'c']);
  });

  test('of a category go by subject', () => {
    expect(['cs101', 'CS 101', 'Art'].map(subjectOf)).toEqual(['CS', 'CS', 'ART']);
  });
});

test.each([
  [['CS 101-01', ''], ['CS 101', ''], true],
  [['CS 101-01', ''], ['CS 101-02', ''], undefined],
  [['CS 101', 'Logic'], ['PHIL 200', 'Logic'], undefined],
  [['CS 101', 'Logic'], ['Intro', 'Logic'], true],
  [['CS 101', 'Logic 1'], ['Logic 1', ''], true],
])('%j is taken for %j, as a guess: %s', (...pair) => {
  const [pasted, old] = pair.slice(0, 2).map(([code, title]) => course({ code, title }));
  expect(matchCourses([pasted], [old]).get(pasted)?.isGuess).toBe(pair[2]);
});
