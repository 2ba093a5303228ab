import { orderGuesses } from './guessedDates';
import { previewSemester, startSemester, UNTOUCHED_SEMESTER } from './semesterDraft';
import { termName } from './termNames';

const TODAY = '2027-01-06';

/** "Fall 2026: 26-08-24 26-12-11", with "?" after dates that are guessed and "*" if it is current. */
function semesterOf(text, n) {
  const [, name, start, end] = /^(.*): (\S{8}) (\S{8})/.exec(text);
  return {
    id: `s${n}`,
    name,
    startDate: `20${start}`,
    endDate: `20${end}`,
    createdAt: n,
    isCurrent: text.includes('*'),
    datesAreGuessed: text.includes('?') || undefined,
  };
}
const datesOf = ({ startDate, endDate }) => `${startDate.slice(2)} ${endDate.slice(2)}`;

test.each([
  [
    'two terms share the room equally',
    [
      'Fall 2026: 27-01-05 27-05-07',
      'Summer 2027: 27-05-05 27-08-06',
      'Winter 2027: 27-01-04 27-03-19?',
      'Spring 2027: 27-01-04 27-03-19?',
    ],
    ['same', 'same', '27-02-14 27-03-25', '27-03-29 27-06-11'],
  ],
  [
    'a day is room enough to follow on',
    [
      'Fall 2026: 27-01-12 27-05-05',
      'Summer 2027: 27-05-07 27-08-06',
      'Spring 2027: 27-01-05 27-05-07?',
    ],
    ['same', 'same', '27-05-06 27-07-14'],
  ],
  ['a Winter in January stays', ['Winter 2027: 27-01-04 27-01-04?'], ['same']],
  ['a far-off year is left alone', ['Fall 2026: 99-01-04 99-05-04?'], ['same']],
  [
    'guesses that overlap both move',
    ['Spring 2027: 27-01-05 27-05-07?*', 'Summer 2027: 27-03-29 27-06-11?'],
    ['27-01-04 27-05-07*', '27-06-01 27-08-06'],
  ],
  [
    'a guess that touches the next term moves',
    ['Fall 2026: 26-08-24 27-01-11?', 'Winter 2027: 27-01-11 27-05-07'],
    ['26-08-24 26-12-11', 'same'],
  ],
  [
    'a guess that touches the term before moves',
    ['Spring 2027: 27-01-11 27-05-07', 'Summer 2027: 27-05-07 27-08-06?'],
    ['same', '27-06-01 27-08-06'],
  ],
  [
    'so does one that overlaps only one of two',
    [
      'Spring 2027: 27-01-11 27-03-19',
      'Spring 2027: 27-01-11 27-06-11',
      'Summer 2027: 27-06-01 27-08-20?',
    ],
    ['same', 'same', '27-06-01 27-08-06'],
  ],
  [
    'and one that runs into only one of two',
    [
      'Winter 2027: 27-01-12 27-05-07?',
      'Fall 2027: 27-06-01 27-08-06?',
      'Fall 2027: 27-03-29 27-06-11?',
    ],
    ['27-01-04 27-03-19', '27-08-24 27-12-11', '27-08-24 27-12-11'],
  ],
  [
    'a guess after its neighbour stays',
    ['Spring 2027: 27-01-11 27-05-07?*', 'Winter 2027: 25-08-24 25-12-11?'],
    ['same', '27-01-04 27-03-19'],
  ],
  [
    'a guess before its neighbour stays',
    ['Winter 2027: 27-01-04 27-01-04?', 'Spring 2027: 27-08-24 27-12-11?'],
    ['same', '27-03-29 27-06-11'],
  ],
  [
    'own dates far from their name move nothing',
    ['Fall 2027: 26-08-24 27-01-11', 'Spring 2027: 26-08-24 26-12-11?'],
    ['same', '27-01-11 27-05-07'],
  ],
  [
    'terms that are pushed on get ten weeks each',
    [
      'Fall 2026: 27-03-19 27-06-11',
      'Summer 2027: 27-03-29 27-06-11?',
      'Winter 2027: 27-03-29 27-06-11?',
    ],
    ['same', '27-08-21 27-10-29', '27-06-12 27-08-20'],
  ],
  [
    'a term between two that overlap shares the room',
    [
      'Fall 2026: 27-01-05 27-05-07',
      'Summer 2027: 27-05-07 27-08-06',
      'Spring 2027: 27-01-05 27-05-07?',
    ],
    ['same', 'same', '27-03-07 27-05-06'],
  ],
  [
    'with no room, it stays before the later one',
    [
      'Fall 2027: 27-01-04 27-01-04*',
      'Spring 2027: 27-01-04 27-03-19',
      'Summer 2027: 27-01-04 27-03-19?',
    ],
    ['same', 'same', '26-12-14 27-01-03'],
  ],
  [
    'a number follows the last start of the one below',
    [
      'Semester 3: 27-01-04 27-01-04?',
      'Semester 2: 27-01-11 27-05-07',
      'Semester 2: 27-06-01 27-08-06?',
    ],
    ['27-08-24 27-12-11', 'same', '26-08-24 26-12-11'],
  ],
  [
    'the mark goes to the one that is on today',
    ['Fall 2026: 26-08-24 27-01-11?*', 'Spring 2027: 26-08-24 27-01-11?'],
    ['26-08-24 26-12-11', '27-01-04 27-05-07*'],
  ],
  [
    'or to none',
    ['Fall 2026: 27-01-04 27-03-19?*', 'Winter 2027: 27-05-07 27-08-06'],
    ['26-08-24 26-12-11', 'same'],
  ],
])('%s', (_rule, texts, expected) => {
  const before = texts.map(semesterOf);
  const after = orderGuesses(before, new Set(), TODAY);
  expect(
    after.map((one, n) =>
      one === before[n] ? 'same' : `${datesOf(one)}${one.isCurrent ? '*' : ''}`,
    ),
  ).toEqual(expected);
});

/** The stepper's term, the dates shown, and those of the others that move. */
function previewOf(otherTexts, editedText, changes, today = TODAY) {
  const others = otherTexts.map(semesterOf);
  const { original, draft } = editedText
    ? { original: semesterOf(editedText, 9), draft: UNTOUCHED_SEMESTER }
    : startSemester(others, { id: 's9', createdAt: 9 }, today, false);
  const { term, shown, moved } = previewSemester(
    { ...draft, ...changes },
    { original, others, withClasses: new Set(), today },
  );
  return [termName(term), ...[shown, ...moved].map(datesOf)].join(', ');
}

test.each([
  [['Abroad: 27-08-24 27-12-11'], { name: 'Semester 3' }, 'Spring 2027, 27-01-04 27-05-07'],
  [['Semester 1: 27-01-04 27-05-07'], { name: 'Semester 1' }, 'Fall 2026, 26-08-24 26-12-11'],
  [['Semester 1: 27-08-24 27-12-11?'], { name: 'Semester 3' }, 'Spring 2028, 28-01-11 28-05-07'],
  [['Semester 2: 26-08-24 26-12-11?'], { name: 'Semester 3' }, 'Spring 2027, 27-01-04 27-05-07'],
  [
    ['Semester 1: 25-08-24 25-12-11?', 'Spring 2026: 26-01-11 26-05-07'],
    { name: 'Semester 2' },
    'Fall 2025, 25-08-24 25-12-11, 25-01-12 25-05-08',
  ],
  [
    ['Semester 1: 26-08-24 26-12-11', 'Semester 2: 27-01-04 27-05-07?'],
    { name: 'Semester 3' },
    'Fall 2027, 27-08-23 27-12-10',
  ],
  [
    ['Semester 2: 26-01-11 26-05-07?'],
    { isStepped: true },
    'Fall 2026, 26-08-24 26-12-11, 27-01-04 27-05-07',
  ],
])('a new semester beside %j, with %j', (others, changes, expected) => {
  expect(previewOf(others, null, changes)).toBe(expected);
});

test.each([
  [[], 'Semester 3: 27-01-04 27-05-07?', { name: 'Winter 2027' }, 'Winter 2027, 27-01-04 27-03-19'],
  [
    ['Semester 2: 27-08-24 27-12-11?'],
    'Abroad: 25-08-24 25-12-11?',
    { name: 'Semester 1' },
    'Fall 2025, 25-08-24 25-12-11',
  ],
  [[], 'Fall 2026: 27-08-24 27-12-11?', {}, 'Fall 2026, 27-08-24 27-12-11'],
])('beside %j, an edit of "%s" with %j', (others, edited, changes, expected) => {
  expect(previewOf(others, edited, changes)).toBe(expected);
});

test('earlier numbers make no room when one of them has dates of its own', () => {
  const lower = ['Semester 1: 26-08-24 26-12-11', 'Semester 2: 27-01-04 27-05-07?'];
  expect(previewOf(lower, 'Abroad: 26-01-11 26-05-07?', { name: 'Semester 3' })).toMatch(
    'Fall 2027',
  );
});

test('a typed Winter shows that the school has one, so it can be the term that is on', () => {
  expect(previewOf([], null, { name: 'Winter 2027' }, '2027-03-21')).toBe(
    'Winter 2027, 27-01-04 27-03-21',
  );
});
