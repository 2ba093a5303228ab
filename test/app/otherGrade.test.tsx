import { changeSettings, putCourse } from '../../src/domain/document/edits';
import { scaleTable } from '../../src/domain/scales/rules';
import {
  changeInAnotherTab,
  follow,
  openSemester,
  openSettings,
  read,
  tapId,
} from '../support/app';
import { course, doc } from '../support/builders';
import { stored } from '../support/phone';

/** A course gets only a grade that the student picked for it. */

const TWO = doc({
  settings: { scale: '4.3' },
  courses: [
    course({ code: 'CS 1', title: 'Intro', grade: 'A-' }),
    course({ code: 'CS 2', grade: 'A' }),
  ],
});
const letters = () => stored().courses.map(({ grade }) => grade);

describe.each([
  ['its badge', ['Grade for CS 1: A−', 'Other…'], []],
  ['its editor', ['Intro', 'Edit course', 'Other…'], ['#save']],
])('from %s', (_name, open, close) => {
  test.each([
    [
      'a template',
      ['Templates: 10-point, thirds and more', 'Thirds to 4.33', '#save', '#dialog-confirm'],
      'A-',
    ],
    ['a renamed grade', [['Grade 12', 'E'], '#save'], 'A-'],
    ['a typed grade', ['Add a grade', ['Grade 13', 'WF'], ['Points for WF', '0'], '#save'], 'A-'],
    [
      'a typed grade that is picked',
      ['Add a grade', ['Grade 13', 'WF'], ['Points for WF', '0'], 'Give it WF', '#save'],
      'WF',
    ],
    ['a usual grade', ['Add D−', '#save'], 'D-'],
    [
      'a usual grade after a template',
      [
        'Templates: 10-point, thirds and more',
        'Korean 4.5',
        'Add B−',
        ['Grade 2', 'A'],
        '#save',
        '#dialog-confirm',
      ],
      'B-',
    ],
    ['a usual grade that is undone', ['Add D−', '#save', '#undo'], 'A-'],
    ['a usual grade that is taken back', ['Add D−', 'No change', '#save'], 'A-'],
    ['a usual grade that is not saved', ['Add D−', 'Back', '#dialog-confirm'], 'A-'],
  ])('%s leaves the right grade', async (_what, steps, letter) => {
    await openSemester(TWO);
    await follow([...open, ...steps, ...close]);
    expect(letters()).toEqual([letter, 'A']);
  });
});

test('the preview gives the GPA that follows, and one Undo takes back the rules and the grade', async () => {
  await openSemester(TWO);
  await follow([
    'Grade for CS 1: A−',
    'Other…',
    'Templates: 10-point, thirds and more',
    'Thirds to 4.33',
    '#save',
  ]);
  expect(read('dialog')).toMatch('3.85 → 3.84');
  await follow(['#dialog-cancel', 'Give it D−', '#save']);
  expect(read('dialog')).toMatch('3.85 → 2.34, with D− for CS 1');
  await follow(['#dialog-confirm', { 'semester-gpa': '2.34' }, '#undo']);
  expect(stored()).toEqual(TWO);
});

test("a kept school's table keeps its decimals, and its grades go only after a question", async () => {
  const ownScale = { ...scaleTable('O 10, P 4, F 0'), decimals: 3, rounding: 'down' };
  await openSemester(changeSettings(TWO, { ownScale }));
  await follow(['Grade for CS 1: A−', 'Other…', 'Add D−', '#save']);
  expect(read('dialog')).toMatch("take the place of the school's table");
  await tapId('dialog-confirm');
  expect(stored().settings.ownScale).toMatchObject({ decimals: 3, rounding: 'down' });
});

test('a change of scale is previewed again when the grades changed under its question', async () => {
  await openSettings(TWO);
  await tapId('scale-4.5');
  await changeInAnotherTab((d) => putCourse(d, course({ grade: 'C-' })));
  await tapId('dialog-confirm');
  expect([read('dialog'), stored().settings.scale]).toEqual([
    expect.stringMatching('2 grades will change'),
    '4.3',
  ]);
});
