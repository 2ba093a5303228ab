import { screen } from '@testing-library/react-native';
import { errors, follow, launch, openSemester } from '../support/app';
import { course, doc, graded, semester, termsDoc } from '../support/builders';
import { stored } from '../support/phone';

const TARGET = 'Target cumulative GPA';

test('"This term" and What if agree when the repeat is in the summer', async () => {
  const earlier = { qualityPoints: 175.1, gradedCredits: 56, earnedCredits: 56 };
  const source = termsDoc(['F:4@X', '?:4 ?:4 ?:3'], { X: 'latest' }, { earlier, targetGpa: 3 });
  source.semesters.push(
    semester({
      id: 's3',
      name: 'Summer 2027',
      startDate: '2027-06-01',
      endDate: '2027-08-01',
      isCurrent: false,
    }),
  );
  source.courses.push(...graded('?:4@X', { semesterId: 's3' }));
  await launch(source);
  await follow(['#tab-progress', 'This term', { 'planner-points': '3.45' }]);
  await follow(['#open-what-if', { 'what-if-verdict': /Average 3\.45/ }]);
  expect(screen.getByText('Leaves aside 4 ungraded credits in Summer 2027.')).toBeOnTheScreen();
  await follow([
    'Fill in what I need',
    { 'projected-cumulative': '3.00', 'what-if-verdict': /Target reached/ },
  ]);
});

test("a semester keeps its own target, and follows the degree's without one", async () => {
  await openSemester(doc({ settings: { targetGpa: 3.5 }, courses: graded('B:3 ?:3') }));
  await follow(['What if', [TARGET, '3.2'], { 'what-if-verdict': /Average 3\.40/ }]);
  expect([stored().settings.targetGpa, stored().semesters[0].targetGpa]).toEqual([3.5, 3.2]);
  await follow([[TARGET, '4.2']]);
  expect(errors()).toEqual(['Target must be from 0 to 4.0, with up to two decimals.']);
  await follow([[TARGET, ''], { 'what-if-verdict': /Average 4\.00/ }]);
  expect(stored().semesters[0]).not.toHaveProperty('targetGpa');
});

test('a pass can be expected, takes the old grade out, and gives way to the real result', async () => {
  const source = termsDoc(['F:3@X A:3', ''], { X: 'latest' }, { targetGpa: 3 });
  source.courses.push(course({ code: 'X', semesterId: 's2', passFail: true }));
  await openSemester(source, 's2');
  await follow([
    'What if',
    { 'projected-cumulative': '2.00', 'what-if-verdict': /A pass in X would bring you to 4\.00/ },
  ]);
  await follow([
    'Expected grade for X: blank',
    'Pass',
    { 'projected-cumulative': '4.00', 'what-if-verdict': /Target reached/ },
  ]);
  expect(screen.getByText(/X \(F, Fall 2026\) drops out/)).toBeOnTheScreen();
  expect(stored().courses[2]).toMatchObject({ expectedToPass: true, passed: null });
  await follow(['Back', 'Grade for X: In progress', 'Pass']);
  expect(stored().courses[2]).not.toHaveProperty('expectedToPass');
});

test('after a poor real grade, What if gives the average now needed and fills in again', async () => {
  const courses = [...graded('C:3'), ...graded('?:3 ?:3', { expected: 'B' })];
  await openSemester(doc({ settings: { targetGpa: 3 }, courses }));
  await follow([
    'What if',
    { 'what-if-verdict': /Short of your target.*2\.67.*average 3\.50 in the 6 credits/ },
  ]);
  await follow([
    'Fill in again',
    { 'projected-cumulative': '3.00' },
    '#undo',
    { 'projected-cumulative': '2.67' },
  ]);
  await follow([[TARGET, '3.5'], { 'what-if-verdict': /best within reach is 3\.33/ }]);
  expect(screen.queryByText('Fill in again')).toBeNull();
});
