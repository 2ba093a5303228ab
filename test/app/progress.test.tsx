import { fireEvent, screen } from '@testing-library/react-native';
import { errors, launch, read, tapId, type, wait } from '../support/app';
import { doc, graded, pastSemester, semester } from '../support/builders';
import { stored } from '../support/phone';

// Skia draws in C++, so here it only records what it is asked to draw.
jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  Picture: 'Picture',
  Skia: { Color: String, Paint: () => new Proxy({}, { get: () => () => undefined }) },
  createPicture(paint) {
    const dots = [];
    paint({ drawLine: () => undefined, drawCircle: (x, y) => dots.push({ x, y }) });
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
