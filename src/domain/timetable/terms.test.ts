import * as fc from 'fast-check';
import { semester } from '../../../test/support/builders';
import { includesDate, shiftDate } from './dates';
import { previewSemester, steppedDraft, UNTOUCHED_SEMESTER } from './semesterDraft';
import { SEASONS, termInName, termName, termNumber } from './termNames';
import { startsAsCurrent, termCalendar } from './terms';

const TODAY = '2027-01-06';
const shownSemester = (draft, context) => previewSemester(draft, context).shown;
const added = (...names) =>
  names.map((name, createdAt) => ({
    ...termCalendar([], '2030-07-01').termAt(termInName(name, TODAY)),
    createdAt,
    datesAreGuessed: true,
  }));
function suggested(semesters, today = TODAY, forTimetable = false) {
  const calendar = termCalendar(semesters, today);
  return calendar.termAt(calendar.suggest(forTimetable));
}
const own = (name, startDate, endDate, createdAt = 0) => ({ name, startDate, endDate, createdAt });

test.each([
  [[], '2027-01-06', 'Spring 2027'],
  [[], '2026-12-25', 'Spring 2027'],
  [['Fall 2023'], '2027-01-06', 'Spring 2024'],
  [['Fall 2023', 'Spring 2024'], '2027-01-06', 'Fall 2024'],
  [['Spring 2027'], '2027-01-06', 'Fall 2026'],
  [['Spring 2027', 'Fall 2026'], '2027-01-06', 'Spring 2026'],
  [['Fall 2026'], '2026-12-01', 'Spring 2027'],
  [['Spring 2027'], '2027-06-20', 'Summer 2027'],
  [['Fall 2025', 'Winter 2026'], '2027-01-06', 'Spring 2026'],
  [['Winter 2026', 'Fall 2026'], '2027-01-06', 'Winter 2027'],
  [['Summer 2025', 'Spring 2026'], '2027-01-06', 'Fall 2026'],
  [['Fall 2026'], '2026-10-12', 'Spring 2026'],
  [['Fall 2026'], '2026-10-13', 'Spring 2027'],
  [[], '2026-12-20', 'Fall 2026'],
  [[], '2027-08-15', 'Summer 2027'],
  [[], '2027-08-16', 'Fall 2027'],
])('after %p, on %s, comes %s', (names, today, name) => {
  expect(suggested(added(...names), today).name).toBe(name);
});

test('a timetable starts from today, whatever was added last', () => {
  expect(suggested(added('Fall 2026', 'Fall 2023'), '2026-12-20', true).name).toBe('Spring 2027');
});

test('the first suggestion includes today and starts as current, and none includes the end of the year', () => {
  fc.assert(
    fc.property(fc.nat(4000), (days) => {
      const today = shiftDate('2024-01-01', days);
      const term = suggested([], today);
      const isOn = today.slice(5) <= '12-20';
      expect([includesDate(term, today), startsAsCurrent(term, [], today)]).toEqual([isOn, isOn]);
      expect(startsAsCurrent(term, [{ ...term, isCurrent: true }], today)).toBe(false);
      expect(includesDate(term, `${today.slice(0, 4)}-12-25`)).toBe(false);
    }),
  );
});

test("last year's term lends its dates, moved on by 52 weeks, and its way of naming", () => {
  const canadian = [
    own('2025 Autumn', '2025-09-03', '2025-12-19'),
    own('2026 Winter', '2026-01-05', '2026-04-24', 1),
  ];
  expect(suggested(canadian)).toEqual({
    name: '2026 Autumn',
    startDate: '2026-09-02',
    endDate: '2026-12-18',
  });
  expect(suggested(canadian, TODAY, true)).toEqual({
    name: '2027 Winter',
    startDate: '2027-01-04',
    endDate: '2027-04-23',
  });
});

test.each([
  own('Spring 2027', '1027-01-04', '1027-05-14'),
  own('Spring 2027', '1027-01-04', '2027-05-14'),
  own('Spring 1027', '2026-01-05', '2026-05-14'),
])('a mistyped year suggests no term of that year: %j', (slip) => {
  expect(suggested([slip]).name).toMatch(/ 202[67]$/);
});

test.each([
  ['Winter 2027', 'Winter 2027'],
  ['2025 fall', 'Fall 2025'],
  ["Autumn '24", 'Fall 2024'],
  ['Spring Semester 2025-26', 'Spring 2026'],
  ['Fall 2025/2026', 'Fall 2025'],
  ['Spring 2025 - 26', 'Spring 2026'],
  ['Spring 2025, weeks 1-10', 'Spring 2025'],
  ['Fall 24 ', 'Fall 2024'],
  ['Fall 1967', 'Fall 1967'],
  ['Fall 2037', 'Fall 2037'],
  ['Fall 1966', null],
  ['Fall 2038', null],
  ['Fall 1027', null],
  ['Spring 202', null],
  ['Springfield 2025', null],
  ['Year abroad', null],
])('"%s" says the term %p', (name, expected) => {
  const term = termInName(name, TODAY);
  expect(term && termName(term)).toBe(expected);
});

describe('a new semester', () => {
  const context = {
    original: semester({ datesAreGuessed: true }),
    others: [],
    withClasses: new Set(),
    today: TODAY,
  };
  const draft = (changes) => ({
    ...UNTOUCHED_SEMESTER,
    term: termNumber('Spring', 2027),
    ...changes,
  });

  test('follows a typed term with the dates that are untouched', () => {
    expect(shownSemester(draft({ name: 'Spring 2025' }), context)).toMatchObject({
      startDate: '2025-01-11',
      endDate: '2025-05-07',
      isCurrent: false,
      datesAreGuessed: true,
    });
    expect(
      shownSemester(draft({ name: 'Spring 2025', endDate: '2025-06-01' }), context),
    ).toMatchObject({
      startDate: '2025-01-11',
      endDate: '2025-06-01',
      datesAreGuessed: undefined,
    });
  });

  test('steps from a typed term, and keeps a name that the student made up', () => {
    const stepped = (name) => {
      const { term } = previewSemester(draft({ name }), context);
      return shownSemester(steppedDraft(draft({ name }), term + 2, TODAY), context);
    };
    expect(stepped('Spring 2025')).toMatchObject({ name: 'Fall 2025', startDate: '2025-08-24' });
    expect(stepped('Year abroad')).toMatchObject({ name: 'Year abroad', startDate: '2027-08-24' });
  });
});

test.each([
  ['2025-05-21', '2025-06-10', 'Spring'],
  ['2025-05-22', '2025-06-11', 'Summer'],
  ['2025-08-04', '2025-08-24', 'Summer'],
  ['2025-08-05', '2025-08-25', 'Fall'],
])(
  'a semester from %s to %s that names no term is a %s term, by its middle day',
  (start, end, season) => {
    const { termAt } = termCalendar([own('Abroad', start, end)], TODAY);
    expect(SEASONS.filter((s) => termAt(termNumber(s, 2025)).startDate === start)).toEqual([
      season,
    ]);
  },
);

const FALLS = [
  own('Fall 2021', '2021-09-01', '2021-12-17'),
  own('Fall 2025', '2025-09-08', '2025-12-19', 1),
];

test.each([
  ['the nearest earlier one', FALLS, 'Fall 2022', '2022-08-31 2022-12-16'],
  ['the nearest later one', FALLS, 'Fall 2024', '2024-09-09 2024-12-20'],
  ['one three years back', FALLS, 'Fall 2028', '2028-09-04 2028-12-15'],
  [
    'a Fall that ends in January',
    [own('Fall 2025', '2025-09-22', '2026-01-30')],
    'Fall 2026',
    '2026-09-21 2027-01-29',
  ],
  ['no guess', [{ ...FALLS[1], datesAreGuessed: true }], 'Fall 2026', '2026-08-24 2026-12-11'],
  [
    'none whose name and year disagree',
    [own('Spring 2025', '2026-01-05', '2026-05-14')],
    'Spring 2024',
    '2024-01-11 2024-05-07',
  ],
  [
    'none with a mistyped year',
    [own('Spring 2025', '1025-01-05', '2025-05-14')],
    'Spring 2024',
    '2024-01-11 2024-05-07',
  ],
  [
    'the quarters of a school with a Winter',
    added('Winter 2026'),
    'Spring 2026',
    '2026-03-29 2026-06-11',
  ],
])("a term's dates follow %s", (_what, semesters, name, dates) => {
  const { startDate, endDate } = termCalendar(semesters, TODAY).termAt(termInName(name, TODAY));
  expect(`${startDate} ${endDate}`).toBe(dates);
});

test.each([
  ["Autumn '19", 'Fall 2026', "Autumn '26"],
  ["Autumn '19", 'Fall 2008', 'Fall 2008'],
])('after "%s" and a made-up name, %s is called "%s"', (model, term, name) => {
  const semesters = [own(model, '2019-09-02', '2019-12-13'), { ...FALLS[1], name: 'Abroad' }];
  expect(termCalendar(semesters, TODAY).termAt(termInName(term, TODAY)).name).toBe(name);
});

test('the semester last added is the newest, wherever it is in the list', () => {
  expect(suggested(added('Fall 2021', 'Fall 2023').reverse()).name).toBe('Spring 2024');
});

test.each([
  ['2027-04-07', 'Spring 2027'],
  ['2027-04-08', 'Fall 2027'],
])('after a Winter that ends on %s comes %s', (endDate, name) => {
  expect(suggested([own('Winter 2027', '2027-01-04', endDate)], '2027-10-01').name).toBe(name);
});

test.each([
  ['2027-01-06', '2027-01-04'],
  ['2027-02-10', '2027-01-11'],
  ['2027-08-24', '2027-08-24'],
])('on %s, the present term starts on %s', (today, startDate) => {
  expect(suggested([], today).startDate).toBe(startDate);
});
