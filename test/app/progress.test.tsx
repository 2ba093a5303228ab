import { fireEvent, screen } from '@testing-library/react-native';
import { changeSettings } from '../../src/domain/document/edits';
import { errors, follow, launch, openSemester, read, tapId, type, wait } from '../support/app';
import { doc, graded, pastSemester, semester } from '../support/builders';
import { FIRST_YEAR } from '../support/firstYear';
import { phone, stored } from '../support/phone';

// Skia draws in C++, so here it only records what it is asked to draw.
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  Picture: 'Picture',
  Skia: { Color: String, Paint: () => new Proxy({}, { get: () => () => undefined }) },
  createPicture(paint) {
    const dots = [];
    paint({
      drawLine: () => undefined,
      drawCircle: (x, y, radius) => radius > 1 && dots.push({ x, y }),
    });
    return dots;
  },
}));

const THREE_POINT_O = doc({ courses: graded('B:12 B:12 B:6') });

async function openProgress(storedDoc) {
  await launch(storedDoc);
  await tapId('tab-progress');
}

async function plan(target, credits) {
  await type('Target GPA', target);
  await type('Planned credits', credits);
}

test('acceptance check 6: a reachable target, which is remembered', async () => {
  await openProgress(THREE_POINT_O);
  await plan('3.5', '30');
  expect([read('planner-points'), read('planner-letter')]).toEqual(['4.00', 'A']);
  await openProgress();
  expect(screen.getByTestId('target-input')).toHaveDisplayValue('3.5');
  expect(screen.getByTestId('planned-input')).toHaveDisplayValue('90');
});

test('acceptance check 7: a target out of reach', async () => {
  await openProgress(THREE_POINT_O);
  await plan('3,9', '30');
  expect(read('planner-result')).toMatch(/Not reachable.*3\.50/);
  await plan('1.5', '30');
  expect(read('planner-result')).toMatch('Already secured');
});

test('acceptance check 10: the major bar reads 3/40', async () => {
  const courses = [
    ...graded('A:3 F:3'),
    ...graded('A:4', { category: 'gened' }),
    ...graded('Pass:2', { category: 'elective' }),
  ];
  await openProgress(doc({ settings: { requiredCredits: 8, requiredMajorCredits: 40 }, courses }));
  expect(['credits-total', 'credits-major', 'credits-gened'].map((id) => read(id))).toEqual([
    '9/8',
    '3/40',
    '4',
  ]);
  expect(screen.getByTestId('credits-total-bar')).toHaveStyle({ width: '100%' });
  expect(screen.queryByTestId('credits-gened-bar')).toBeNull();
  expect(screen.getByTestId('planned-input')).toHaveDisplayValue('37');
});

test('with no credits to go, the planner asks for some', async () => {
  await openProgress(changeSettings(THREE_POINT_O, { requiredCredits: 30 }));
  expect(screen.getByText('Enter the credits you still plan to take.')).toBeOnTheScreen();
});

test('a target outside the scale, or no planned credits, is an inline error', async () => {
  await openProgress(THREE_POINT_O);
  await plan('4.1', '0');
  expect(errors()).toEqual([
    'Target must be from 0 to 4.0, with up to two decimals.',
    'Planned credits must be from 0.5 to 999, in steps of 0.5.',
  ]);
  expect([screen.queryByTestId('planner-result'), stored().settings.targetGpa]).toEqual([
    null,
    null,
  ]);
});

test('the chart starts at two graded semesters, oldest first', async () => {
  await openProgress(THREE_POINT_O);
  expect(screen.queryByTestId('trend-chart')).toBeNull();
  await openProgress(
    doc({
      semesters: [semester(), pastSemester('empty', 2026), pastSemester('old', 2025)],
      courses: [...graded('A:3'), ...graded('C:3', { semesterId: 'old' })],
    }),
  );
  const chart = screen.getByLabelText('GPA per semester. Fall 2025: 2.00, Spring 2027: 4.00');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  await wait();
  const [first, second] = screen.UNSAFE_getByType('Picture').props.picture;
  expect([first.x < second.x, first.y > second.y]).toEqual([true, true]);
});

test("the planner's fields never hold text from before a change of scale or an import", async () => {
  await openProgress(changeSettings(THREE_POINT_O, { targetGpa: 3.5 }));
  await follow([['Target GPA', '4.2'], '#open-settings', '#scale-4.3', 'Back']);
  expect(screen.getByTestId('target-input')).toHaveDisplayValue('3.5');
  phone.fileToPick = JSON.stringify(stored());
  await follow([
    ['Target GPA', '9'],
    ['Planned credits', '7'],
    '#open-settings',
    '#import-backup',
    '#dialog-confirm',
    'Back',
  ]);
  expect(screen.getByTestId('target-input')).toHaveDisplayValue('3.5');
  expect(screen.getByTestId('planned-input')).toHaveDisplayValue('90');
});

test('the headline counts the minimums, and each category has its GPA', async () => {
  const courses = [...graded('A:3'), ...graded('C:12', { category: 'elective' })];
  await openProgress(doc({ settings: { requiredCredits: 15, requiredMajorCredits: 9 }, courses }));
  expect(screen.getByText('6 credits to go')).toBeOnTheScreen();
  await follow([{ 'gpa-major': '4.00', 'gpa-gened': [] }]);
});

test('expected grades are remembered, stay out of the real GPA, and give way to a real grade', async () => {
  await openProgress(FIRST_YEAR);
  await follow(['#open-what-if', { 'projected-term': '3.500', 'projected-cumulative': '3.432' }]);
  await follow(['Expected grade for BIO 120: blank', 'C', { 'projected-term': '3.090' }]);
  await openSemester(undefined, 's2');
  await follow([
    { 'semester-gpa': '—' },
    'Grade for BIO 120: In progress',
    'A',
    'What if',
    { 'projected-term': '3.636' },
  ]);
  expect(stored().courses[4]).not.toHaveProperty('expected');
  await follow([
    'Clear expected grades',
    { 'projected-term': '4.000' },
    '#undo',
    { 'projected-term': '3.636' },
  ]);
});
