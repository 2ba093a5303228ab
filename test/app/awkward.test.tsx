/** Valid documents whose text or size could upset a screen. */
import { screen, within } from '@testing-library/react-native';
import { addCourse, errors, launch, openSemester, tap, tapId, title } from '../support/app';
import { course, doc, meeting, semester } from '../support/builders';
import { stored } from '../support/phone';

test('a right-to-left location is isolated from the times beside it', async () => {
  const courses = [course({ id: 'c', location: 'בניין 144' })];
  await launch(doc({ courses, meetings: [meeting('c', 3, '10:00', '11:00', { id: 'm' })] }));
  await tapId('today-row-m');
  expect(
    within(screen.getByTestId('one-date')).getByText('10:00–11:00 · \u200e\u2068בניין 144\u2069'),
  ).toBeOnTheScreen();
});

test('line breaks and invisible names are tamed on screen, and stored as they came', async () => {
  const awkward = doc({
    semesters: [semester({ name: '\u200b' })],
    courses: [course({ code: '\u200b\u2060', title: 'One\ntwo\r\n' })],
  });
  await openSemester(awkward);
  expect(title()).toBe('Untitled');
  expect(screen.getByText('One two', { normalizer: String })).toBeOnTheScreen();
  await addCourse('\u200b', '3');
  expect([errors(), stored()]).toEqual([["Code can't be empty."], awkward]);
});

test('thousands of classes or courses draw only what is near the window', async () => {
  const courses = Array.from({ length: 1000 }, (_, n) => course({ id: `c${n}`, code: `C ${n}` }));
  const meetings = Array.from({ length: 5000 }, (_, n) =>
    meeting('c0', 3, '10:00', '11:00', { endMinutes: 660 + (n % 700), location: `R${n % 9}` }),
  );
  await launch(doc({ courses, meetings }));
  expect(screen.getAllByTestId(/^today-row/).length).toBeLessThan(20);
  await tapId('tab-schedule');
  expect(screen.getAllByTestId(/^meeting-block/)).toHaveLength(12);
  expect(screen.getByText(/No space for 4988 more classes/)).toBeOnTheScreen();
  await tapId('tab-grades');
  await tapId('semester-card-s1');
  expect(screen.getAllByLabelText(/^Grade for/).length).toBeLessThan(20);
  await tap('C 0');
  expect(screen.getAllByText('Wednesday').length).toBeLessThan(20);
});
