import * as fc from 'fast-check';
import { course, doc, meeting, semester } from '../../../test/support/builders';
import { paste } from '../../../test/support/transcripts';
import { putSemester } from '../document/edits';
import { markedCurrent, oldestFirst } from '../document/lookups';
import { includesDate, shiftDate } from './dates';
import { idsWithClasses, withGuessesInOrder } from './guessedDates';
import { previewSemester, semesterFrom, startSemester, UNTOUCHED_SEMESTER } from './semesterDraft';
import { SEASONS, termInName, termName, termNumber } from './termNames';

const TODAY = '2027-01-06';
const EMPTY = doc({ semesters: [] });

function save(record, original, draft, today = TODAY) {
  const others = record.semesters.filter(({ id }) => id !== original.id);
  const context = { original, others, withClasses: idsWithClasses(record), today };
  const { moved } = previewSemester(draft, context);
  return [...moved, semesterFrom(draft, context).value].reduce(putSemester, record);
}
function add(record, changes, today = TODAY, forTimetable = false) {
  const createdAt = record.semesters.length + 1;
  const { original, draft } = startSemester(
    record.semesters,
    { id: `s${createdAt}`, createdAt },
    today,
    forTimetable,
  );
  return save(record, original, { ...draft, ...changes }, today);
}
const typed = (...names) => names.reduce((record, name) => add(record, { name }), EMPTY);
const order = (record) => oldestFirst(record.semesters).map(({ name }) => name);
const starts = (record) => oldestFirst(record.semesters).map(({ startDate }) => startDate);
const current = (record) => markedCurrent(record.semesters)?.name;
function withClass(record, semesterId) {
  const taught = course({ semesterId });
  return {
    ...record,
    courses: [...record.courses, taught],
    meetings: [...record.meetings, meeting(taught.id, 1, '09:00', '10:00')],
  };
}

test.each([
  ['2023-1', 'Spring 2023'],
  ['2023.2', 'Fall 2023'],
  ['2023-II', 'Fall 2023'],
  ['2023-02', 'Fall 2023'],
  ['FA24', 'Fall 2024'],
  ['25/SP', 'Spring 2025'],
  ['W25', 'Winter 2025'],
  ['WS 24/25', 'Fall 2024'],
  ['2025년 2학기', 'Fall 2025'],
  ['2025학년도 겨울학기', 'Winter 2026'],
  ['2024 S2', 'Fall 2024'],
  ['2024/25 Semester 2', 'Spring 2025'],
  ['2024-25 Semester 1', 'Fall 2024'],
  ['2023-2024-1', 'Fall 2023'],
  ['Semester 5 2025', 'Fall 2025'],
  ['Semester 10', null],
  ['S10', null],
  ["Master's 2024", null],
  ['1023-1', null],
])('"%s" says the term %p', (name, expected) => {
  const term = termInName(name, TODAY);
  expect(term && termName(term)).toBe(expected);
});

test.each([
  [['Semester 1'], 'Semester 2'],
  [['Semester 5'], 'Semester 4'],
  [['Semester 2', 'Semester 1'], 'Semester 3'],
  [['Sem II', 'Sem III'], 'Sem IV'],
  [['1st semester', '2nd semester'], '3rd semester'],
  [['First Semester'], 'Second Semester'],
  [['Year 1 Semester 1', 'Year 1 Semester 2'], 'Year 2 Semester 1'],
  [['Year 1 Semester 2', 'Year 2 Semester 3'], 'Year 2 Semester 4'],
  [['1st Year 1st Sem', '1st Year 2nd Sem'], '2nd Year 1st Sem'],
  [['Y1S1'], 'Y1S2'],
  [['2023-1'], '2023-2'],
  [['2023-1', '2023-2', '2023-3', '2024-1'], '2024-2'],
  [['FA24'], 'SP25'],
  [['2025년 2학기'], '2026년 1학기'],
  [['2024/25 Semester 1'], '2024/25 Semester 2'],
])('after %p, "%s" is offered', (names, next) => {
  expect(add(typed(...names), {}).semesters.at(-1).name).toBe(next);
});

const PATTERNS = [
  (n) => `Semester ${n + 1}`,
  (n) =>
    [
      'Semester 1',
      'Sem II',
      '3rd semester',
      'Year 2 Semester 2',
      'Fifth term',
      'S6',
      '7학기',
      'Y4S2',
    ][n],
  (n) => `Year ${Math.floor(n / 2) + 1} Semester ${(n % 2) + 1}`,
  (n) => `Year ${Math.floor(n / 3) + 1} Term ${(n % 3) + 1}`,
  (n) => `Year ${Math.floor(n / 2) + 1} Semester ${n + 1}`,
  (n) => `${2024 + Math.floor(n / 2)}년 ${(n % 2) + 1}학기`,
  (n) => `${2025 + Math.floor(n / 3)}-${(n % 3) + 1}`,
  (n) => `Semester ${n + 1} ${2023 + Math.ceil(n / 2)}`,
  (n) => `${['WI', 'SP', 'SU', 'FA'][n % 4]}${26 + Math.floor(n / 4)}`,
  (n) => `${SEASONS[n % 4]} ${2026 + Math.floor(n / 4)}`,
];
const anyPattern = fc.constantFrom(...PATTERNS);
const anyOrder = fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 2 });
const anyDay = fc.nat(730).map((days) => shiftDate('2026-01-01', days));
const sorted = (numbers) => [...numbers].sort((a, b) => a - b);

test('names keep their order however they are typed, and what is settled never moves', () => {
  const anyFates = fc.array(fc.constantFrom('guess', 'guess', 'set', 'class'), {
    minLength: 8,
    maxLength: 8,
  });
  fc.assert(
    fc.property(anyPattern, anyOrder, anyDay, anyFates, (nameAt, entered, today, fates) => {
      let record = EMPTY;
      const settled = [];
      entered.forEach((n, at) => {
        record = add(record, { name: nameAt(n) }, today);
        const added = record.semesters.at(-1);
        const { id, startDate, endDate } = added;
        if (fates[n] === 'class') record = withClass(record, id);
        if (fates[n] === 'set')
          record = save(record, added, { ...UNTOUCHED_SEMESTER, startDate }, today);
        if (fates[n] !== 'guess') settled.push(expect.objectContaining({ id, startDate, endDate }));
        expect(order(record)).toEqual(sorted(entered.slice(0, at + 1)).map(nameAt));
      });
      expect(record.semesters).toEqual(expect.arrayContaining(settled));
      expect(record.semesters.filter(({ isCurrent }) => isCurrent).length).toBeLessThan(2);
    }),
  );
});

test('numbered semesters lead up to today in any order of entry, and the highest is current', () => {
  fc.assert(
    fc.property(anyOrder, anyDay, (entered, today) => {
      const record = entered.reduce((d, n) => add(d, { name: `Semester ${n + 1}` }, today), EMPTY);
      const newest = oldestFirst(record.semesters).at(-1);
      const isOn = today.slice(5) <= '12-20';
      expect([newest.isCurrent, includesDate(newest, today)]).toEqual([isOn, isOn]);
      expect(withGuessesInOrder(record, today)).toEqual(record);
    }),
  );
});

test('pasted names keep their order too, among themselves and beside typed ones', () => {
  fc.assert(
    fc.property(anyPattern, anyOrder, fc.nat(7), (nameAt, entered, cut) => {
      const names = entered.map(nameAt);
      const own = names.splice(0, cut % names.length);
      const rows = names.map((name, n) => `${name},CS ${101 + n},3,A`);
      const { draft, merge } = paste(
        ['Term,Course,Credits,Grade', ...rows].join('\n'),
        typed(...own),
      );
      const expected = sorted(entered).map(nameAt);
      expect(order(merge.doc)).toEqual(expected);
      expect(draft.terms.map((term) => term.semester.name)).toEqual(
        expected.filter((name) => names.includes(name)),
      );
    }),
    { numRuns: 100 },
  );
});

test.each([
  ['Winter 2027', 'Spring 2027'],
  ['Spring 2027', 'Winter 2027'],
])('%s and then %s are quarters, and Winter is on', (...names) => {
  const record = typed(...names);
  expect([starts(record), current(record)]).toEqual([['2027-01-04', '2027-03-29'], 'Winter 2027']);
});

test('a Winter fits in before a Spring whose dates are set', () => {
  expect(add(doc(), { name: 'Winter 2027' }).semesters).toMatchObject([
    semester(),
    { startDate: '2026-12-14', endDate: '2027-01-03', isCurrent: false },
  ]);
});

test('2023-2 follows a 2023-1 that the student has set in the autumn', () => {
  const first = add(EMPTY, { name: '2023-1', startDate: '2023-09-04', endDate: '2023-12-22' });
  expect(order(add(first, { name: '2023-2' }))).toEqual(['2023-1', '2023-2']);
});

const BREAK = { name: '', startDate: '2027-03-15', endDate: '2027-03-19' };
test.each([
  ['has classes', withClass(typed('Semester 1'), 's1'), {}],
  ['has days off', add(EMPTY, { name: 'Semester 1', daysOff: [BREAK] }), {}],
  ['is kept current', typed('Semester 1'), { isCurrent: false }],
])('the next semester goes after one that %s', (_what, before, changes) => {
  const [first, second] = add(before, changes).semesters;
  expect([first, second.startDate]).toEqual([before.semesters[0], '2027-08-24']);
});

test('a term chosen with the stepper is kept, and the next follows it unless it is for a timetable', () => {
  const first = add(EMPTY, { name: 'Semester 1', term: termNumber('Fall', 2024), isStepped: true });
  expect(starts(add(first, {}))).toEqual(['2024-08-24', '2025-01-11']);
  expect(starts(add(first, {}, TODAY, true))).toEqual(['2024-08-24', '2027-01-04']);
});

test('a new number moves a semester only if its dates no longer fit', () => {
  const before = typed('Semester 2', 'Semester 3');
  const renamed = (name) => save(before, before.semesters[0], { ...UNTOUCHED_SEMESTER, name });
  expect(renamed('Semester 1').semesters[0].startDate).toBe('2026-08-24');
  const last = renamed('Semester 4');
  expect([order(last), starts(last), current(last)]).toEqual([
    ['Semester 3', 'Semester 4'],
    starts(before),
    'Semester 4',
  ]);
});

test("one degree's numbers say nothing about another's", () => {
  const before = add(EMPTY, {
    name: 'BSc Semester 6',
    term: termNumber('Spring', 2026),
    isStepped: true,
  });
  expect(order(add(before, { name: 'MSc Semester 1' }))).toEqual([
    'BSc Semester 6',
    'MSc Semester 1',
  ]);
});
