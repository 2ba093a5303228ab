import * as fc from 'fast-check';
import { anyDoc } from '../../../test/support/arbitraries';
import { meeting, termsDoc } from '../../../test/support/builders';
import { FIRST_YEAR } from '../../../test/support/firstYear';
import {
  courseLines,
  figuresOf,
  paste,
  printTranscript,
  SENIOR,
} from '../../../test/support/transcripts';
import { checkDoc } from '../document/checks';
import { putCourse } from '../document/edits';
import { repeatOf } from '../document/repeats';
import { EMPTY_DOC } from '../document/schema';
import { creditProgress } from '../grades/progress';
import { rulesChangeText } from '../grades/scaleChangeText';
import { cumulativeTotals } from '../grades/totals';
import { trendPoints } from '../grades/trend';
import { scaleTable, tableOf } from '../scales/rules';
import { TEMPLATES } from '../scales/templates';
import { byId } from '../values/lists';
import { cleanText, cut } from '../values/userText';
import { gradesCsv } from './gradesCsv';
import { coursesOfDraft } from './pasteDraft';
import { matchText } from './planText';

const TEXT = printTranscript(SENIOR, 'tabs');

test('pasting again fills in new grades, keeps colours and classes, says what it overwrites, and adds nothing twice', () => {
  const first = paste(`Transfer Totals: 7.00\n${TEXT}`).doc;
  const os = first.courses.find(({ code }) => code === 'CS 340');
  const before = {
    ...putCourse(first, { ...os, color: '#123456', category: 'major', expected: 'B' }),
    meetings: [meeting(os.id, 1, '10:00', '11:00')],
  };
  expect(paste(`Transfer Totals: 7.00\n${TEXT}`, before).doc).toEqual(before);

  const {
    doc: after,
    merge,
    draft,
  } = paste('Spring 2026\ncs340 4 A\nPHIL 220 3\nFall 2025\nMUS 120 2 D\nCS 310 3', before);
  expect(coursesOfDraft(draft).flatMap((pasted) => matchText(pasted, merge) ?? [])).toEqual([
    'Overwrites F',
  ]);
  expect([after.courses.length, after.semesters, after.meetings, after.settings]).toEqual([
    14,
    before.semesters,
    before.meetings,
    before.settings,
  ]);
  expect(byId(after.courses, os.id)).toEqual({
    ...os,
    color: '#123456',
    category: 'major',
    grade: 'A',
  });
});

const REPEATED = (first, second, ending = '') =>
  `Fall 2024\nCS 110 Logic 3.00 ${first}\nART 100 Clay 3.00 A\nSpring 2025\nCS 110 Logic 3.00 ${second}\n${ending}`;

test.each([
  ['nothing said', REPEATED('D', 'B'), undefined, '2.67'],
  ['a flag', REPEATED('D E', 'B'), 'latest', '3.50'],
  ['a flag on the later one', REPEATED('B', 'D E'), 'best', '3.50'],
  ['a flag that no rule explains', REPEATED('D', 'B E'), undefined, '2.50'],
  ['a flag that only says repeated', REPEATED('D', 'B R'), 'latest', '3.50'],
  ['brackets', REPEATED('(D)', 'B'), 'latest', '3.50'],
  ['a line of its own', REPEATED('D\nRepeated: Excluded from GPA', 'B'), 'latest', '3.50'],
  ['the printed GPA', REPEATED('D', 'B', 'Cumulative GPA 3.50'), 'latest', '3.50'],
  ['a printed GPA that keeps the best', REPEATED('B', 'D', 'Cumulative GPA 3.50'), 'best', '3.50'],
])('a repeat is settled by %s', (_by, text, rule, gpa) => {
  const { doc: result } = paste(text);
  expect([
    repeatOf(result, 'CS 110')?.counts,
    cumulativeTotals(checkDoc(result).value).gpaText,
  ]).toEqual([rule, gpa]);
});

test("the student's own answers win: a repeat, and a category for a subject", () => {
  const changes = { repeats: new Map([['CS110', 'each']]), categories: new Map([['CS', 'major']]) };
  const { courses, repeats } = paste(REPEATED('D E', 'B'), undefined, changes).doc;
  expect([courses.map((c) => c.category), repeats]).toEqual([
    ['major', 'elective', 'major'],
    [{ codes: ['CS 110'], counts: 'each' }],
  ]);
});

test("an earlier cumulative GPA is the chart's", () => {
  const { checks, merge } = paste(
    REPEATED('D E', 'B').replace('Spring', 'Cumulative GPA 2.50\nSpring'),
  );
  expect(checks[0]).toMatchObject({
    matches: true,
    ours: trendPoints(merge.doc).points[0].cumulative.text,
  });
});

test.each([
  [
    'CS 110 Logic 3.00 A+ 12.00\nCS 111 Proofs 3.00 D- 2.10',
    'A+ is added at 4.0; D− is added at 0.7',
  ],
  ['CS 110 Logic 3.00 A+\nCS 111 Proofs 3.00 B\nTerm GPA 3.65', 'A+ is added at 4.3'],
  [
    'CS 110 Logic 3.00 A\nCS 111 Proofs 6.00 B+\nCS 112 Sets 3.00 C-\nTerm GPA 3.07',
    'GPAs are cut off, not rounded',
  ],
  ['CS 110 Logic 0.25 A', 'Credits can have two decimals, and run up to 120'],
  ['CS 110 Logic 3.00 A\nCS 111 Proofs 3.00 B\nTerm GPA 2.91', null],
])('the rules that a transcript shows are offered, and no others (%#)', (rows, change) => {
  const scale = paste(`Fall 2024\n${rows}`).offeredRules;
  expect(scale && rulesChangeText(EMPTY_DOC.settings, scale)).toBe(change);
});

test('the CSV opens in a spreadsheet as text, and reads back with its rules into an empty app', () => {
  const source = putCourse(FIRST_YEAR, { ...FIRST_YEAR.courses[1], title: '=1+1, "two"' });
  const { text } = gradesCsv(source, '2027-01-06');
  expect(text).toMatch(/^\ufeffSemester,Code,Title,Credits,Grade,.*\r\n/);
  expect(text).toContain('"\'=1+1, ""two"""');
  const { doc: result } = paste(text);
  expect([courseLines(result), figuresOf(result), creditProgress(result).majorEarned]).toEqual([
    courseLines(source),
    figuresOf(source),
    12,
  ]);
  expect(result.courses[1].title).toBe('=1+1, "two"');
});

test('any record exported as CSV reads back to the same courses and figures', () => {
  const tidy = (any) => ({
    ...any,
    semesters: any.semesters
      .filter(({ id }) => any.courses.some((c) => c.semesterId === id))
      .map((s, n) => ({ ...s, name: `${cut(cleanText(s.name), 100)} ${n}`.trim(), createdAt: n })),
    courses: any.courses.map((c, n) => ({
      ...c,
      code: repeatOf(any, c.code) ? c.code : `${cut(cleanText(c.code), 15)}${n}`,
      title: cleanText(c.title),
    })),
  });
  fc.assert(
    fc.property(anyDoc.map(tidy), (source) => {
      const empty = {
        ...source,
        settings: { ...source.settings, earlier: undefined },
        semesters: [],
        courses: [],
        meetings: [],
      };
      const { text } = gradesCsv(source, '2027-01-06');
      const { doc: result, offeredRules } = paste(text, empty);
      const titles = ({ courses }) => courses.map((c) => `${c.title} ${c.category}`).sort();
      expect([courseLines(result), titles(result), figuresOf(result), offeredRules]).toEqual([
        courseLines(source),
        titles(source),
        figuresOf(source),
        null,
      ]);
      expect(figuresOf(paste(text, source).doc)).toEqual(figuresOf(source));
    }),
  );
});

test.each([
  ['the latest', ['X,,3,F,X (Fall 2025)', 'X,,3,B,'], '3.00', 'latest'],
  ['the best, under another code', ['X,,3,B,', 'Y,,3,D,X (Fall 2024)'], '3.00', 'best'],
  ['the worse', ['X,,3,D,', 'X,,3,B,X (Fall 2024)'], '1.00', undefined],
  ['a repeat in progress', ['X,,3,D,X (Fall 2025)', 'X,,3,,'], '1.00', 'latest'],
  ['one of two', ['X,,3,C,', 'X,,3,F,X (Fall 2026)', 'X,,3,A,'], '3.00', undefined],
])('a CSV of 1.1.0 that counts %s reads with the same figures', (_what, rows, gpa, rule) => {
  const lines = rows.map((row, n) => `Fall ${2024 + n},${row}`);
  const { value } = checkDoc(
    paste(['Semester,Code,Title,Credits,Grade,Replaced by', ...lines].join('\r\n')).doc,
  );
  expect([cumulativeTotals(value).gpaText, value.repeats?.[0].counts]).toEqual([gpa, rule]);
});

test('a German CSV brings the German table, with lower still better', () => {
  const ownScale = {
    ...scaleTable('A 1'),
    grades: TEMPLATES.find(({ name }) => name.startsWith('German')).grades,
  };
  const source = termsDoc(['5.0:5@X 1.3:5', '2.0:5@X'], { X: 'best' }, { scale: 'own', ownScale });
  const { doc: result } = paste(gradesCsv(source, '2027-01-06').text);
  expect([result.settings.ownScale, figuresOf(result)]).toEqual([ownScale, figuresOf(source)]);
});

test('the printed GPA decides how a full-year course counts once both halves have a grade', () => {
  const before = paste(
    'Fall 2025\nMUS 300 2.00 IP\nCS 101 2.00 C\nSpring 2026\nMUS 300 2.00 A',
  ).doc;
  const both = 'Fall 2025\nMUS 300 2.00 A\nCS 101 2.00 C\nSpring 2026\nMUS 300 2.00 A';
  const ruleWith = (gpa) =>
    repeatOf(paste(`${both}\nCumulative GPA ${gpa}`, before).doc, 'MUS 300');
  expect(repeatOf(before, 'MUS 300').counts).toBe('latest');
  expect(ruleWith('3.00').counts).toBe('latest');
  expect(cumulativeTotals(paste(`${both}\nCumulative GPA 3.33`, before).doc).gpaText).toBe('3.33');
});

const withGrade = (letter, changes) => {
  const table = tableOf({ scale: '4.0' });
  const grades = table.grades.map((one) => (one.letter === letter ? { ...one, ...changes } : one));
  return { scale: 'own', ownScale: { ...table, grades } };
};

test('an export shows that a grade earns no credit, even by an attempt at a repeated course', () => {
  const source = termsDoc(
    ['D:3@X', 'F:3@X A:3'],
    { X: 'best' },
    withGrade('D', { earnsCredit: false }),
  );
  expect(cumulativeTotals(paste(gradesCsv(source, '2027-01-06').text).doc).earned).toBe(3);
});

test("points that agree with the student's own table offer no other", () => {
  const source = termsDoc(['A-:3 B:3'], {}, withGrade('A-', { points: 3.67 }));
  expect(paste(gradesCsv(source, '2027-01-06').text, source).doc.settings).toEqual(source.settings);
});
