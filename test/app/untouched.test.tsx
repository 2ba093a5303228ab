/** An edit changes what the student asked for, and leaves the rest as it was. */
import { screen } from '@testing-library/react-native';
import { follow, launch, openSemester } from '../support/app';
import { course, doc, meeting, pastSemester, semester } from '../support/builders';
import { stored } from '../support/phone';

const CS_101 = course({ id: 'cs', code: 'CS 101' });
const ON_WEDNESDAYS = meeting('cs', 3, '10:00', '11:00', { id: 'm' });

test('making today a day off keeps the other days off', async () => {
  const daysOff = [
    { name: 'Snow day', startDate: '2027-01-05', endDate: '2027-01-05' },
    { name: 'Spring break', startDate: '2027-03-15', endDate: '2027-03-19' },
  ];
  await launch(
    doc({ semesters: [semester({ daysOff })], courses: [CS_101], meetings: [ON_WEDNESDAYS] }),
  );
  await follow(['Make today a day off', '#dialog-confirm']);
  const today = { name: '', startDate: '2027-01-06', endDate: '2027-01-06' };
  expect(stored().semesters).toEqual([semester({ daysOff: [...daysOff, today] })]);
});

test("clearing one semester's expected grades keeps those of earlier and later semesters", async () => {
  const semesters = [pastSemester('earlier', 2026), semester(), pastSemester('later', 2027)];
  const courses = semesters.map(({ id }) => course({ semesterId: id, expected: 'B' }));
  await openSemester(doc({ semesters, courses }));
  await follow(['What if', 'Clear expected grades']);
  expect(stored().courses.map(({ expected }) => expected)).toEqual(['B', undefined, 'B']);
});

const NEW_CLASS = ['Add class', 'Wednesday'];

test.each([
  ['left alone', NEW_CLASS],
  ['left alone, every two weeks', [...NEW_CLASS, 'Repeats', 'Every two weeks']],
  [
    'changed and put back',
    [...NEW_CLASS, 'Repeats', ['Until', '2027-04-30'], ['Until', '2027-05-14']],
  ],
])("a class's Until follows its semester's end when %s", async (_how, steps) => {
  await openSemester(doc({ courses: [CS_101] }));
  await follow(['CS 101', ...steps, '#save', 'Back']);
  await follow(['Edit semester', ['End date', '2027-05-28'], '#save']);
  jest.setSystemTime(Date.parse('2027-05-26T12:00:00Z'));
  await launch();
  const [{ id, until }] = stored().meetings;
  expect(screen.getByTestId(`today-row-${id}`)).toBeOnTheScreen();
  expect(until).toBeUndefined();
});
