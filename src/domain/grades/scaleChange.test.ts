import * as fc from 'fast-check';
import { anyDoc, anyScaleChoice } from '../../../test/support/arbitraries';
import { doc, graded, termsDoc } from '../../../test/support/builders';
import { exactTable } from '../../../test/support/exact';
import { FIRST_YEAR } from '../../../test/support/firstYear';
import { checkDoc } from '../document/checks';
import { tableOf } from '../scales/rules';
import { TEMPLATES } from '../scales/templates';
import { altersGrade, changeScale, gradeConversions, scaleChangeObstacle } from './scaleChange';
import { scaleChangeText } from './scaleChangeText';

const own = (name) => ({
  scale: 'own',
  ownScale: { ...tableOf({ scale: '4.0' }), grades: TEMPLATES.find((t) => t.name === name).grades },
});
const lettersAfter = (from, to, marks, replacements) =>
  changeScale(doc({ settings: from, courses: graded(marks) }), to, replacements).courses.map(
    (c) => c.grade,
  );

test.each([
  ['4.3', '4.0', 'A+:3 A-:3', ['A', 'A-']],
  ['4.5', '4.0', 'A+:3 B+:3', ['A', 'B+']],
  ['4.5', '4.3', 'A+:3 D+:3', ['A+', 'D+']],
  ['4.3', '4.5', 'A+:3 A-:3 B-:3 C-:3 B+:3 F:3 W:3', ['A+', 'B+', 'C+', 'D+', 'B+', 'F', null]],
])('%s to %s turns %s into %p', (from, to, marks, letters) => {
  expect(lettersAfter({ scale: from }, { scale: to }, marks)).toEqual(letters);
});

test("with a school's scale, a letter that goes takes the nearest share that keeps a pass or a fail, or the student's pick", () => {
  expect(lettersAfter(own('4.0 with A+ and D−'), { scale: '4.0' }, 'A+:3 D-:3')).toEqual([
    'A',
    'D',
  ]);
  expect(lettersAfter(own('7-point'), { scale: '4.0' }, 'HD:3 P:3 N:3')).toEqual(['A', 'C+', 'F']);
  expect(lettersAfter({ scale: '4.0' }, own('10-point'), 'A-:3 D:3')).toEqual(['A', 'P']);
  expect(lettersAfter({ scale: '4.0' }, own('10-point'), 'A-:3', new Map([['A-', 'B+']]))).toEqual([
    'B+',
  ]);
});

test('a target above the new maximum drops to it', () => {
  const before = doc({ settings: { scale: '4.5', targetGpa: 4.4 } });
  expect(changeScale(before, { scale: '4.3' }).settings.targetGpa).toBe(4.3);
});

test.each([
  [{ scale: '4.3' }, 3.41, 'stays as you typed it'],
  [{ scale: '4.3' }, 4.2, 'becomes 4.'],
  [own('10-point'), 8.2, 'becomes 3.28.'],
])('from %j, the preview says what becomes of an earlier GPA of %d', (from, gpa, words) => {
  const before = doc({
    settings: { ...from, earlier: { gpa, gradedCredits: 60, earnedCredits: 60 } },
  });
  expect(scaleChangeText(before, { scale: '4.0' }).join()).toMatch(words);
});

test('a standard scale is refused while a course has credits that it does not allow', () => {
  expect(scaleChangeObstacle(FIRST_YEAR, { scale: '4.0' })).toMatch(/^MUS 110 .* has 0.25 credits/);
  expect(scaleChangeObstacle(FIRST_YEAR, own('7-point'))).toBeNull();
});

test('the result is valid, and the preview counts exactly the grades that change', () => {
  fc.assert(
    fc.property(anyDoc, anyScaleChoice, (before, choice) => {
      const after = changeScale(before, choice);
      const [old, next] = [before, after].map(({ settings, courses, repeats = [] }) =>
        [...courses.map((c) => c.grade ?? c.expected), ...repeats.map((r) => r.earlierGrade)].map(
          (used) => JSON.stringify(exactTable(settings).find(({ letter }) => letter === used)),
        ),
      );
      const changed = old.filter((worth, n) => worth !== next[n]);
      expect(checkDoc(after).ok).toBe(scaleChangeObstacle(before, choice) === null);
      expect(
        gradeConversions(before, choice)
          .filter(altersGrade)
          .reduce((n, { count }) => n + count, 0),
      ).toBe(changed.length);
    }),
  );
});

const earlierOf = (fields) => ({ gradedCredits: 60, earnedCredits: 60, ...fields });
const settingsAfter = (settings, to) => changeScale(doc({ settings }), to).settings;

test.each([
  [{ scale: '4.5' }, { qualityPoints: 240 }, { qualityPoints: 240 }],
  [{ scale: '4.5' }, { qualityPoints: 246 }, { gpa: 4 }],
  [own('5-point'), { gpa: 3.5 }, { gpa: 2.8 }],
  [own('7-point'), { qualityPoints: 300 }, { gpa: 2.857 }],
  [own('10-point'), { gradedCredits: 0 }, { gradedCredits: 0 }],
])('on a change to 4.0, earlier credits follow the maximum: case %#', (from, before, after) => {
  expect(settingsAfter({ ...from, earlier: earlierOf(before) }, { scale: '4.0' }).earlier).toEqual(
    earlierOf(after),
  );
});

test("a standard scale rounds requirements up and the target down, and keeps the school's table", () => {
  const school = own('Thirds to 4.0');
  const before = {
    scale: 'own',
    ownScale: { ...school.ownScale, decimals: 3 },
    targetGpa: 3.456,
    requiredCredits: 120.25,
    requiredMajorCredits: 60.75,
    requiredGenEdCredits: 24.01,
  };
  expect(settingsAfter(before, { scale: '4.0' })).toMatchObject({
    ownScale: before.ownScale,
    targetGpa: 3.45,
    requiredCredits: 120.5,
    requiredMajorCredits: 61,
    requiredGenEdCredits: 24.5,
  });
  expect(settingsAfter(before, { scale: 'own', ownScale: before.ownScale })).toMatchObject(before);
  expect(scaleChangeText(doc({ settings: before }), { scale: '4.0' })).toEqual([
    'Your target drops from 3.456 to 3.45.',
    'Your credit requirements are rounded up to the next 0.5.',
  ]);
});

test('what is unset stays unset, and the preview is empty', () => {
  expect(settingsAfter({}, { scale: '4.5' })).toEqual({ ...doc().settings, scale: '4.5' });
  expect(scaleChangeText(doc({ courses: graded('A:3') }), { scale: '4.5' })).toEqual([]);
});

test('the preview counts the grades that change, and gives the GPA before and after', () => {
  expect(scaleChangeText(doc({ courses: graded('A:3 A-:3 A-:3 B+:3') }), { scale: '4.5' })).toEqual(
    [
      '3 grades will change.\nA− (3.7) → B+ (3.5): 2 courses\nB+ (3.3) → B+ (3.5): 1 course',
      'Cumulative GPA: 3.68 → 3.63',
      "Switching back won't restore changed letters.",
    ],
  );
});

test('the preview gives a GPA that changes by rounding alone', () => {
  const ownScale = { ...tableOf({ scale: '4.0' }), rounding: 'down' };
  expect(scaleChangeText(doc({ courses: graded('A:3 A-:1') }), { scale: 'own', ownScale })).toEqual(
    ['Cumulative GPA: 3.93 → 3.92'],
  );
});

test('an expected grade changes like a real one', () => {
  const courses = [...graded('?:3', { expected: 'A-' }), ...graded('A-:3 ?:3')];
  expect(
    changeScale(doc({ courses }), { scale: '4.5' }).courses.map((c) => [c.grade, c.expected]),
  ).toEqual([
    [null, 'B+'],
    ['B+', undefined],
    [null, undefined],
  ]);
});

test.each([
  ['4.5', { scale: '4.5' }, []],
  ['thirds', own('Thirds to 4.33'), []],
  ['Korean 4.5', own('Korean 4.5'), ['A-', 'D']],
  ['7-point', own('7-point'), ['A-', 'B+', 'D']],
])(
  'from 4.0 to %s, the student can pick for the letters that go or change their meaning',
  (_name, to, letters) => {
    const conversions = gradeConversions(doc({ courses: graded('A-:3 B+:3 D:3') }), to);
    expect(conversions.filter((c) => c.canPick).map((c) => c.from.letter)).toEqual(letters);
  },
);

test('a D becomes a distinction only if the student picks that', () => {
  const after = (picks) => lettersAfter({ scale: '4.0' }, own('7-point'), 'D:3', new Map(picks));
  expect([after([]), after([['D', 'D']])]).toEqual([['PC'], ['D']]);
});

test('letters, the earlier GPA, the target and the preview follow a change of direction, there and back', () => {
  const settings = { targetGpa: 3.5, earlier: earlierOf({ gpa: 3.2 }) };
  const before = doc({ settings, courses: graded('A:3 F:3') });
  const german = own('German 1.0 to 5.0');
  expect(scaleChangeText(before, german).slice(0, -1)).toEqual([
    'A lower GPA is better on the new scale.',
    '2 grades will change.\nA (4.0) → 1.0: 1 course\nF (0.0) → 5.0: 1 course',
    'Cumulative GPA: 3.09 → 1.91',
    'The GPA of your earlier credits becomes 1.8. Check it on Grades.',
    'Your target changes from 3.5 to 1.5.',
  ]);
  const after = changeScale(before, german);
  expect(scaleChangeText(after, { scale: '4.0' })[0]).toMatch('A higher GPA is better');
  expect(changeScale(after, { scale: '4.0' })).toMatchObject(before);
});

test("a switch is refused, with what to do, if the earlier credits couldn't contain an attempt after it", () => {
  const earlier = { gpa: 1.3, gradedCredits: 3, earnedCredits: 3 };
  const before = {
    ...termsDoc(['A:3@X'], {}, { earlier }),
    repeats: [{ codes: ['X'], counts: 'latest', earlierGrade: 'D+' }],
  };
  const german = own('German 1.0 to 5.0');
  expect(checkDoc(before).ok).toBe(true);
  expect(scaleChangeObstacle(before, { scale: '4.5' })).toMatch(
    /can't contain X as D\+.* First correct/,
  );
  expect(scaleChangeObstacle(before, german)).toBeNull();
  expect(scaleChangeObstacle(before, german, new Map([['D+', '1.0']]))).toMatch(
    "can't contain X as 1.0",
  );
});

test('a grade that keeps its points and stops earning credit is a change', () => {
  const table = tableOf({ scale: '4.0' });
  const grades = table.grades.map((grade) => ({ ...grade, earnsCredit: grade.points > 1 }));
  const [changes] = scaleChangeText(doc({ courses: graded('D:3') }), {
    scale: 'own',
    ownScale: { ...table, grades },
  });
  expect(changes).toBe(
    '1 grade will change.\nD (1.0, earns credit) → D (1.0, no credit): 1 course',
  );
});

test('the preview says so when a single requirement is rounded up', () => {
  const before = doc({ settings: { ...own('Thirds to 4.0'), requiredCredits: 120.25 } });
  expect(scaleChangeText(before, { scale: '4.0' })).toEqual([
    'Your credit requirements are rounded up to the next 0.5.',
  ]);
});

const STAYS = 'The GPA of your earlier credits stays as you typed it.';

test.each([
  [
    'a new maximum',
    '',
    own('5-point'),
    ['The GPA of your earlier credits becomes 3.75. Check it on Grades.'],
  ],
  ['another kind of scale', '', { scale: '4.0' }, [STAYS]],
  ['a changed grade', 'A-:0', own('4.0 with A+ and D−'), [STAYS]],
  ['a change that touches nothing', '', own('4.0 with A+ and D−'), []],
])('what the preview says of an earlier GPA after %s', (_what, marks, to, said) => {
  const settings = { ...own('Thirds to 4.0'), earlier: earlierOf({ gpa: 3 }) };
  const paragraphs = scaleChangeText(doc({ settings, courses: graded(marks) }), to);
  expect(paragraphs.filter((text) => text.includes('earlier'))).toEqual(said);
});

test('the preview gives an unchanged GPA beside changed grades, and none for transfer credit', () => {
  const settings = { earlier: earlierOf({ gradedCredits: 0 }) };
  expect(
    scaleChangeText(doc({ settings, courses: graded('A:3 A-:0') }), { scale: '4.5' }).slice(1, -1),
  ).toEqual(['Cumulative GPA: 4.00 → 4.00']);
});
