import { act, screen } from '@testing-library/react-native';
import { putCourse } from '../../src/domain/document/edits';
import { commitEdit } from '../../src/state/document';
import {
  addCourse,
  changeInAnotherTab,
  follow,
  launch,
  openSemester,
  read,
  tap,
  tapId,
  wait,
} from '../support/app';
import { course, degrees, doc, graded, pastSemester, semester } from '../support/builders';
import { failAll, heal, stored } from '../support/phone';

/** An answer, and an Undo, act on the record as it is then. */

const everyQuestionDismissed = async () => {
  while (screen.queryByTestId('dialog'))
    await tapId(screen.queryByTestId('dialog-cancel') ? 'dialog-cancel' : 'dialog-confirm');
};

const TWICE = doc({
  semesters: [semester(), pastSemester('old', 2026)],
  courses: [
    course({ id: 'first', semesterId: 'old', code: 'CS 101', exclusion: 'withdrawn' }),
    course({ id: 'second', code: 'CS 101' }),
  ],
});

test('a quick grade whose save brings the stored record back leaves no Undo that would lose it', async () => {
  failAll('read');
  await launch(degrees(1));
  act(() => void commitEdit(() => TWICE));
  await wait();
  await tapId('semester-card-old');
  heal();
  await follow(['Grade for CS 101: W', 'F']);
  await everyQuestionDismissed();
  expect([screen.queryByTestId('undo'), stored().courses.length]).toEqual([null, 40]);
});

test('a change from another tab while a question is open ends the Undo', async () => {
  await openSemester(TWICE, 'old');
  await follow(['Grade for CS 101: W', 'F']);
  await changeInAnotherTab((d) => putCourse(d, course({ code: 'ART 1' })));
  await everyQuestionDismissed();
  expect([screen.queryByTestId('undo'), stored().courses.length]).toEqual([null, 3]);
});

test('a day off that is confirmed after midnight is asked again, for the new day', async () => {
  jest.setSystemTime(new Date('2027-01-06T08:00:00-05:00'));
  await launch(degrees(1));
  await tap('Make today a day off');
  jest.setSystemTime(new Date('2027-01-07T00:01:00-05:00'));
  await tapId('dialog-confirm');
  expect(read('dialog')).toMatch('Thursday, January 7');
  await tapId('dialog-confirm');
  expect(stored().semesters[7].daysOff).toEqual([
    { name: '', startDate: '2027-01-07', endDate: '2027-01-07' },
  ]);
});

test('a delete is asked again when more would go than it said', async () => {
  await openSemester(doc());
  await tap('Delete semester');
  await changeInAnotherTab((d) => ({ ...d, courses: graded('A:3 B:3') }));
  await tapId('dialog-confirm');
  expect([read('dialog'), stored().courses.length]).toEqual([
    expect.stringMatching('its 2 courses'),
    2,
  ]);
});

describe('Undo', () => {
  const DEGREE = degrees(1);

  test.each([
    [
      'a weekly class saved as Once',
      ['Cell Biology', '#class-row-m78', 'Repeats: Weekly', 'Once', '#save'],
    ],
    ['a course made pass/fail', ['Cell Biology', 'Edit course', 'Pass/fail', '#save']],
  ])('takes back %s', async (_name, steps) => {
    await openSemester(DEGREE, 's8');
    await follow(steps);
    expect(stored()).not.toEqual(DEGREE);
    await tapId('undo');
    expect(stored()).toEqual(DEGREE);
  });

  test('stays out of a form that is opened afterwards', async () => {
    await openSemester(DEGREE, 's8');
    await follow([
      'Grade for BIO 311: In progress',
      'B',
      'Add course',
      { undo: [] },
      'Back',
      { undo: 'Undo' },
    ]);
  });

  test('is not offered for a save that only adds', async () => {
    await openSemester(DEGREE, 's8');
    await addCourse('NEW 1', '3', 'A');
    expect(screen.queryByTestId('undo')).toBeNull();
  });

  test.each([
    ['the chip that is already chosen', ['Back', '#open-settings', 'Monday']],
    ['the grade that a course has', ['Grade for BIO 311: B', 'B']],
    ['a course saved unchanged', ['Cell Biology', 'Edit course', '#save']],
    ['a class saved unchanged', ['Cell Biology', '#class-row-m78', '#save']],
    ['a semester saved unchanged', ['Edit semester', '#save']],
  ])('outlasts %s', async (_name, steps) => {
    await openSemester(DEGREE, 's8');
    await follow(['Grade for BIO 311: In progress', 'B', ...steps, '#undo']);
    expect(stored()).toEqual(DEGREE);
  });
});
