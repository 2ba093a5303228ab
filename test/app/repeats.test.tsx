import { screen } from '@testing-library/react-native';
import { REPEAT_RULES } from '../../src/domain/document/schema';
import { cumulativeTotals } from '../../src/domain/grades/totals';
import { currentDoc } from '../../src/state/document';
import { addCourse, errors, follow, openSemester, read, tapId } from '../support/app';
import { termsDoc } from '../support/builders';
import { stored } from '../support/phone';

/** Repeated courses, through the screens. */

const gpa = () => cumulativeTotals(currentDoc()).gpaText;

test('each card shows the GPA that it gives, and a tap on one is the answer', async () => {
  await openSemester(termsDoc(['B:3@X', '']), 's2');
  await addCourse('X', '3', 'D');
  expect(REPEAT_RULES.map((rule) => read(`repeat-${rule}-gpa`))).toEqual([
    '1.00',
    '3.00',
    '2.00',
    '2.00',
  ]);
  await follow(['#repeat-best', { dialog: [] }]);
  expect(gpa()).toBe('3.00');
  expect(screen.getByText(/^Replaced by another attempt/)).toBeOnTheScreen();
});

test('a repeat in progress can be given the best, and its grade raises no second question', async () => {
  await openSemester(termsDoc(['B:3@X', '']), 's2');
  await addCourse('X', '3');
  await follow(['#repeat-best', 'Grade for X: In progress', 'D', { dialog: [] }]);
  expect(gpa()).toBe('3.00');
});

test('the rule last chosen is preselected', async () => {
  await openSemester(termsDoc(['B:3@X C:3@Y', 'D:3@X'], { X: 'average' }), 's2');
  await addCourse('Y', '3', 'A');
  expect(screen.getByTestId('repeat-average')).toBeChecked();
  await tapId('dialog-confirm');
  expect(stored().repeats.map(({ counts }) => counts)).toEqual(['average', 'average']);
});

test('dismissing is no answer: it is not asked at a correction, and Grades keeps a row', async () => {
  await openSemester(termsDoc(['F:3@X', 'W:3@X', '']), 's3');
  await addCourse('X', '3', 'B');
  await follow([
    '#dialog-cancel',
    'Grade for X: B',
    'A',
    { dialog: [] },
    'Back',
    { 'cumulative-gpa': '2.00' },
  ]);
  await follow([
    '#unsettled-repeat',
    '#repeat-latest',
    { 'cumulative-gpa': '4.00', 'unsettled-repeat': [] },
  ]);
});

test.each(['s1', 's2', 's3'])(
  'the attempt in %s leads to the same choice, which can be undone',
  async (id) => {
    const source = termsDoc(['F:3@X', 'D:3@X', 'B:3@X'], { X: 'latest' });
    await openSemester(source, id);
    await follow(['X', '#open-repeat', '#repeat-each']);
    expect(gpa()).toBe('1.33');
    await tapId('undo');
    expect(stored()).toEqual(source);
  },
);

test('a course repeats another code, and then a second in its place', async () => {
  await openSemester(termsDoc(['D:3@MA101', 'F:3@MA110', 'A:3@MA115']), 's3');
  await follow(['MA115', 'Edit course', 'Repeat: No', 'MA101 (D, Fall 2025)', '#save']);
  await follow([
    'Edit course',
    'Repeat: The latest',
    'MA110 (F, Fall 2026)',
    { 'what-if-cumulative': '2.00 → 2.50' },
    '#save',
  ]);
  expect([gpa(), stored().repeats]).toEqual([
    '2.50',
    [{ codes: ['MA110', 'MA115'], counts: 'latest' }],
  ]);
});

test.each([
  [3.41, '3.60', []],
  [4, '4.00', [expect.stringMatching("can't contain X as D for 4 credits")]],
])(
  'a new course repeats a D inside earlier credits of %p',
  async (earlierGpa, expected, problems) => {
    await openSemester(
      termsDoc([''], {}, { earlier: { gpa: earlierGpa, gradedCredits: 62, earnedCredits: 62 } }),
    );
    await addCourse('X', '4', 'A', 'Repeat: No', 'First grade D');
    expect([gpa(), errors()]).toEqual([expected, problems]);
  },
);

test('a grade is left out, and counted again', async () => {
  await openSemester(termsDoc(['F:3@X A:3']));
  await follow(['X', 'Edit course', 'Repeat: No', 'Leave this grade out', '#save']);
  expect(gpa()).toBe('4.00');
  await follow(['Edit course', 'Repeat: Left out', 'Leave this grade out', '#save']);
  expect(gpa()).toBe('2.00');
});
