/** Every question that the app asks, and what taking an answer back does. */
import { screen } from '@testing-library/react-native';
import { putMark } from '../../src/domain/document/edits';
import { parseDoc } from '../../src/domain/document/storedText';
import { currentDoc } from '../../src/state/document';
import {
  addCourse,
  announced,
  follow,
  launch,
  openSemester,
  openSettings,
  screenTitle,
  tap,
  tapId,
  type,
} from '../support/app';
import { course, degrees, doc, pastSemester, semester } from '../support/builders';
import { FIRST_YEAR } from '../support/firstYear';
import { phone, stored } from '../support/phone';

const DEGREE = degrees(1);
const REPEATED = doc({
  semesters: [semester(), pastSemester('old', 2026)],
  courses: [
    course({ id: 'first', semesterId: 'old', code: 'CS 1' }),
    course({ id: 'second', code: 'CS 1' }),
  ],
});

const openCourse = async () => {
  await openSemester(DEGREE, 's8');
  await tap('Cell Biology');
};

async function openImport() {
  await openSettings(DEGREE);
  phone.fileToPick = JSON.stringify(doc());
  await tapId('import-backup');
}

/** Each opens its question. Those with a message can be undone, and the bar says that message. */
const QUESTIONS = [
  [
    'delete a semester',
    'Spring 2027 deleted',
    () => openSemester(DEGREE, 's8').then(() => tap('Delete semester')),
  ],
  ['delete a course', 'BIO 311 deleted', () => openCourse().then(() => tap('Delete course'))],
  [
    'delete a course in its editor',
    'BIO 311 deleted',
    async () => {
      await openCourse();
      await tap('Edit course');
      await tap('Delete course');
    },
  ],
  [
    'delete a class',
    'Class deleted',
    async () => {
      await openCourse();
      await tapId('class-row-m78');
      await tap('Delete class');
    },
  ],
  [
    'change the scale',
    'Switched to the 4.5 scale',
    () => openSettings(DEGREE).then(() => tapId('scale-4.5')),
  ],
  [
    'edit the rules',
    'Grading rules changed',
    async () => {
      await openSettings(FIRST_YEAR);
      await tapId('scale-own');
      await tap('Remove D−');
      await tapId('save');
    },
  ],
  [
    'delete earlier credits',
    'Earlier credits deleted',
    async () => {
      await launch(FIRST_YEAR);
      await tapId('tab-grades');
      await tapId('earlier-card');
      await tap('Delete earlier credits');
    },
  ],
  [
    'take a day off',
    'Wed, Jan 6 is a day off',
    () => launch(DEGREE).then(() => tap('Make today a day off')),
  ],
  ['import', 'Backup imported', openImport],
  [
    'recover kept text',
    'Data recovered',
    async () => {
      phone.disk.set('gpa.v1.unreadable', JSON.stringify(doc()));
      await launch(DEGREE);
      await tap('Try again');
    },
  ],
  ['erase', null, () => openSettings(DEGREE).then(() => tapId('erase-data'))],
  ['export the timetable', null, () => openSettings(DEGREE).then(() => tapId('export-calendar'))],
  ['discard unreadable text', null, () => launch('{"cut').then(() => tap('Discard'))],
  [
    'choose a grade',
    null,
    () => openSemester(DEGREE, 's8').then(() => tap('Grade for BIO 311: In progress')),
  ],
  [
    'choose the current semester',
    null,
    () =>
      launch(doc({ semesters: [pastSemester('old', 2026)] })).then(() =>
        tap('Choose an existing one'),
      ),
  ],
  [
    'leave a changed form',
    null,
    async () => {
      await openCourse();
      await tap('Edit course');
      await type('Title', 'Changed');
      await tap('Back');
    },
  ],
  [
    'replace an earlier attempt',
    null,
    async () => {
      await openSemester({ ...REPEATED, courses: [{ ...REPEATED.courses[0], grade: 'D' }] });
      await addCourse('CS 1', '3', 'A');
    },
  ],
];

const everything = () => ({
  disk: new Map(
    [...phone.disk]
      .filter(([key]) => key !== 'gpa.widget')
      .map(([key, text]) => [key, parseDoc(text)]),
  ),
  shown: currentDoc(),
});

test.each(QUESTIONS)('Cancel changes nothing: %s', async (_name, _message, open) => {
  await open();
  const before = [everything(), screenTitle()];
  await tapId('dialog-cancel');
  expect([everything(), screenTitle()]).toEqual(before);
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test.each(QUESTIONS.filter(([, message]) => message))(
  'Undo takes it back whole: %s',
  async (_name, message, open) => {
    await open();
    const before = everything();
    await tapId('dialog-confirm');
    expect(everything()).not.toEqual(before);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(announced().at(-1)).toMatch(message);
    await tapId('undo');
    expect([everything(), screen.queryByTestId('undo')]).toEqual([before, null]);
  },
);

test('Undo takes back a quick grade, with the answer to its question', async () => {
  const withdrawn = putMark(REPEATED, 'first', 'withdrawn');
  await openSemester(withdrawn, 'old');
  await follow(['Grade for CS 1: W', 'A', '#repeat-best']);
  expect(screen.getByText('CS 1 set to A')).toBeOnTheScreen();
  await tapId('undo');
  expect(stored()).toEqual(withdrawn);
});

test.each([
  ['the next change', () => tap('Sunday')],
  ['Dismiss', () => tap('Dismiss')],
  [
    'an erase',
    async () => {
      await tapId('erase-data');
      await tapId('dialog-confirm');
      await tapId('onboarding-save');
    },
  ],
])('Undo is gone after %s', async (_what, act) => {
  await openImport();
  await tapId('dialog-confirm');
  expect(screen.getByTestId('undo')).toBeOnTheScreen();
  await act();
  expect(screen.queryByTestId('undo')).toBeNull();
});
