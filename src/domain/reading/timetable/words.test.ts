import { clockText } from '../../timetable/timeText';
import { dayRuns } from './dayRuns';
import { namesOfEvent, namesOfOwnEvent } from './eventNames';
import { isPlaceholder, labelIn } from './labels';
import { TIME_RANGE, timeRangeOf } from './timeRanges';
import { weekdaysIn } from './weekdays';

test.each([
  ['6:00-7:00', '06:00 07:00 or evening'],
  ['5:55-7:00', '17:55 19:00'],
  ['8:00-9:00', '08:00 09:00'],
  ['7:00am-9:00', '07:00 09:00'],
  ['7:00-9:00pm', '19:00 21:00'],
  ['05:00-06:00', '05:00 06:00 of 24'],
  ['07:00-09:00', '07:00 09:00 of 24'],
  ['07:00am-09:00', '07:00 09:00'],
  ['07:00-09:00am', '07:00 09:00'],
  ['09:00-01:00', '09:00 13:00'],
  ['10:00-11:00', '10:00 11:00'],
  ['5:00-13:00', '05:00 13:00 of 24'],
  ['22:00-24:00', '22:00 24:00 of 24'],
  ['22:00-00:00', '22:00 24:00 of 24'],
  ['12:00-1:00am', '00:00 01:00'],
  ['9:00-9:10', '09:00 09:10'],
  ['9:00-9:09', null],
  ['9am-9pm', null],
  ['9pm-9am', null],
  ['11pm-1', null],
  ['11-1am', null],
  ['15:00-14:00', null],
  ['13:00-2:00', null],
  ['10:00-25:00', null],
])('the times "%s" are %s', (text, expected) => {
  const range = timeRangeOf([...text.matchAll(TIME_RANGE)][0]);
  const notes = `${range?.is24Hour ? ' of 24' : ''}${range?.mayBeEvening ? ' or evening' : ''}`;
  expect(range && `${clockText(range.startMinutes)} ${clockText(range.endMinutes)}${notes}`).toBe(
    expected,
  );
});

test.each([
  ['M---F--', '15'],
  ['M_W__SU', '1367'],
  ['-T-T---', '24'],
  ['-M---F-', '15'],
  ['.TWTFS.', '23456'],
  ['MT--F-U', '1257'],
  ['-TWTFSU', '234567'],
  ['MTWTFS-', '123456'],
  ['SM-----', '71'],
  ['TT', '24'],
  ['M-W-F-U', '1357'],
  ['Mon-W', undefined],
  ['Tue-Fri', '2345'],
  ['Mon-Tue', '12'],
  ['Tue-Wed', '23'],
  ['M-W', '13'],
  ['M-R-F', '145'],
  ['M-RF', '145'],
  ['MF-', '15'],
  ['Mon,', '1'],
  ['Mon/Logic', undefined],
  ['-', undefined],
])('the days "%s" are %s', (word, days) => expect(weekdaysIn(word)?.join('')).toBe(days));

/** "#" marks the place of a time. */
test.each([
  ['Logic M and W #', ['13']],
  ['Logic M at #', ['1']],
  ['Logic # , M Hall', ['1']],
  ['Logic # in M Hall', []],
  ['Logic M Smith #', []],
  ['Logic M', []],
  ['M Smith', []],
  ['Logic\t, M :\tHall', ['1']],
  ['Logic M # W #', ['1', '3']],
  ['# Logic M W #', ['13']],
  ['M\tLogic\tW', ['1', '3']],
  ['Logic F M W #', ['13']],
  ['S M T W T F S #', ['']],
])('the days in %j are %j', (text, expected) => {
  const places = [...text.matchAll(/#/g)].map(({ index }) => index);
  expect(
    dayRuns(text.replaceAll('#', '\t'), places).map(({ weekdays }) => weekdays.join('')),
  ).toEqual(expected);
});

test.each([
  ['LEC 001', 'Lecture'],
  ['Lab-B2', 'Lab'],
  ['Tut12A', 'Tutorial'],
  ['TUT01', 'Tutorial'],
  ['LA', 'Lab'],
  ['La', undefined],
  ['L1ab', undefined],
])('the label in "%s" is %s', (text, label) => expect(labelIn(text)).toBe(label));

test('a placeholder is nothing but such words', () => {
  expect(['TBA TBA', '--', 'Stafford', 'Hall TBA'].map(isPlaceholder)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

describe("an event's code, title and label", () => {
  const textOf = ({ code, title, label }) => [code, title, label].join('|');

  test.each([
    ['GEO 101 Rivers and Seas Lecture', '', 'GEO 101|Rivers and Seas|Lecture'],
    ['GEO 101 LEC Rivers', '', 'GEO 101|Rivers|Lecture'],
    ['GEO 101 Rivers of Asia Final Exam', '', 'GEO 101|Rivers of Asia|Final'],
    ['GEO 101 Rivers Lab', '', 'GEO 101|Rivers Lab|'],
    ['GEO 101 Rivers of the USA', '', 'GEO 101|Rivers of the USA|'],
    ['GEO 101 (Lab)', 'Rivers\nType: Lecture', 'GEO 101|Rivers|Lab'],
    ['GEO 101 (A1)', '\nBring boots', 'GEO 101||'],
    ['GEO 101: Course: Masterclass', '', 'GEO 101|Masterclass|'],
    ['GEO 101 (Old Hall)', '', 'GEO 101||', 'Old Hall'],
    ['Rivers', 'SCI 120', 'Rivers||', 'SCI 120'],
  ])('in %j with %j', (...[summary, description, expected, location = '']) => {
    expect(textOf(namesOfEvent(summary, description, location))).toBe(expected);
  });

  test('come with the professor and credits of its description', () => {
    expect(
      namesOfEvent('GEO 101', 'Rivers\n4 credits\nIt is taught by Ana Ruiz', ''),
    ).toMatchObject({ professor: 'Ana Ruiz', credits: '4' });
  });

  test('in an export of an earlier release', () => {
    const text = (name) => (name === 'summary' ? 'GEO 101 Lab: Rivers' : '');
    expect(textOf(namesOfOwnEvent({ text }))).toBe('GEO 101|Rivers|Lab');
  });
});
