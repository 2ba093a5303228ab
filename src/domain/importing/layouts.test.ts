import * as fc from 'fast-check';
import { doc } from '../../../test/support/builders';
import {
  anyGradeRecord,
  courseLines,
  figuresOf,
  paste,
  PRINTERS,
  printTranscript,
  SENIOR,
} from '../../../test/support/transcripts';
import { checkDoc } from '../document/checks';
import { changeSettings } from '../document/edits';
import { markOf, markText } from '../document/marks';
import { cumulativeTotals } from '../grades/totals';
import { textOfFile } from '../reading/pastedText';
import { readTranscript, transcriptProblem } from '../reading/readTranscript';
import { rulesOf, scaleTable } from '../scales/rules';
import { saveProblem } from './problems';

const withTable = (text, options = {}) =>
  changeSettings(SENIOR, { scale: 'own', ownScale: { ...scaleTable(text), ...options } });
const TENTHS = 'A 4, A- 3.7, B+ 3.3, B 3, B- 2.7, C+ 2.3, C 2, F 0';
const TENTHS_FIGURES = ['3.48', '2.83', '2.70', '—', '3.02', 30, 7];

const RETYPINGS = {
  'as it is': (text) => text,
  'CRLF and blank lines': (text) => text.replace(/\r?\n/g, ' \r\n\r\n'),
  'CR alone': (text) => text.replace(/\r?\n/g, '\r'),
  capitals: (text) => text.toUpperCase(),
  'small letters': (text) => text.toLowerCase(),
  'doubled spaces': (text) => text.replaceAll(' ', '  '),
  'single spaces': (text) => text.replace(/[ \t]+/g, ' '),
  'no-break spaces': (text) => text.replaceAll(' ', '\xa0'),
  bars: (text) => text.replace(/\t| {2,}/g, ' | '),
  'commas for tabs': (text) => text.replaceAll('\t', ','),
  'decimal commas': (text) => text.replace(/(\d)\.(\d)/g, '$1,$2'),
};

describe.each([
  [
    'numbers on their own lines',
    withTable(TENTHS, { rounding: 'down' }),
    ['3.48', '2.82', '2.70', '—', '3.02', 30, 7],
  ],
  ['tabs', SENIOR, TENTHS_FIGURES],
  [
    'wrapped titles and page headers',
    withTable('A 4, A- 3.667, B+ 3.333, B- 2.667, C+ 2.333, C 2, F 0', { decimals: 3 }),
    ['3.485', '2.818', '2.704', '—', '3.022', 30, 7],
  ],
  [
    'one line, with class averages',
    withTable('A 4, A- 3.67, B+ 3.33, B- 2.67, C+ 2.33, C 2, F 0'),
    ['3.48', '2.82', '2.70', '—', '3.02', 30, 7],
  ],
  ['title first', SENIOR, TENTHS_FIGURES],
  ['typed notes', SENIOR, TENTHS_FIGURES],
  ['a spreadsheet', SENIOR, TENTHS_FIGURES],
])('%s', (layout, source, figures) => {
  const text = printTranscript(source, layout);

  test.each(Object.entries(RETYPINGS))('gives its figures: %s', (_how, retype) => {
    const pasted = paste(retype(text));
    expect([figuresOf(pasted.doc), unreadLines(pasted)]).toEqual([figures, []]);

    expect(pasted.verdict.outcome).toBe(PRINTERS[layout].totals ? 'matches' : 'unchecked');
  });

  test('keeps its titles, and nothing of its header', () => {
    const { courses } = paste(text).doc;
    expect(courses.map((c) => c.title)).toEqual(
      SENIOR.courses.map((c) => (layout === 'typed notes' ? '' : c.title)),
    );
    expect(JSON.stringify(paste(text).doc)).not.toMatch(/Sample|00000000/);
  });
});

const unreadLines = ({ draft }) =>
  draft.unused.filter(({ reason }) => reason).map(({ text }) => text);

const summary = (text, into) => {
  const { doc: result } = paste(text, into);
  return [
    ...result.courses.map((c) => `${c.code} ${c.credits} ${markText(markOf(c))}`),
    result.settings.earlier?.earnedCredits,
  ].filter(Boolean);
};

test.each([
  [
    'a year-long course, with marks and class averages',
    '2025 Fall\nSessional GPA 3.70  Cumulative GPA 3.70\nGEO101H1  Rivers  0.50  82  A-  B\nMAT137Y1  Analysis  1.00  IPR\n2026 Winter\nMAT137Y1  Analysis  1.00  74  B  C',
    ['GEO101H1 0.5 A−', 'MAT137Y1 1 In progress', 'MAT137Y1 1 B'],
  ],
  [
    'transfer and exam credit, with a letter and a term of its own',
    'TRANSFER CREDIT ACCEPTED\nFall 2023:\tA College\nCS\t1XXX\tElective\tA\t3.000\t0.00\nAdvanced Placement\nBIO\t100\tBiology\tCR\t4.000\t0.00\nINSTITUTION CREDIT\nFall 2024\nCS 110 Programming B 3.000 9.00',
    ['CS 110 3 B', 7],
  ],
  [
    'transfer credit as a total alone',
    'Transfer Totals: 43.00 43.00\nFall 2024\nCS 110 3 B',
    ['CS 110 3 B', 43],
  ],
  [
    'exam credit whose code comes last, under an address',
    'Anytown, ST 12345\nMajor: Biology\n** Transfer Credit Information **\n2101  BIOLOGY/SCR 5  P  4.00 BIOL101\n  HISTORY/SCR 4  P  3.00  L1\nHistoric Course Information\nFall 2024\nBIOL202 GENETICS B+ 4.00 4.00 13.20 LAB',
    ['BIOL202 4 B+', 7],
  ],
  [
    'a registration list, whose letters are not grades',
    'Spring 2027\nCourse Sec Credits Status\nBIOL301 0101 3.00 A 11/19/26\nCHEM210 0201 4.00 D 11/17/26\nCHEM210 0301 4.00 A 11/17/26',
    ['BIOL301 3 In progress', 'CHEM210 4 In progress'],
  ],
  [
    'courses in progress whose titles end in a letter',
    'Fall 2026\nCS 101 Logic B 3.000\nCOURSES IN PROGRESS\nSpring 2027\nCS 102 Programming in C 3.000',
    ['CS 101 3 B', 'CS 102 3 In progress'],
  ],
  [
    'short codes',
    'Term: Fall Qtr 2024\nBIO 3 Cells 4.00 B 12.00\nLAT 1A Latin I 5.00 A 20.00\nMUS 19 Jazz 4.00 NP 0.00',
    ['BIO 3 4 B', 'LAT 1A 5 A', 'MUS 19 4 Fail'],
  ],
  [
    'a cell on each line',
    'Fall 2024\nMATH\n151\nCalculus I\nB+\n4.000\nENGL\n101\nWriting\nA\n3.000',
    ['MATH 151 4 B+', 'ENGL 101 3 A'],
  ],
  [
    'two columns',
    'Fall 2024\nMATH 151 Calculus 4.00 B 12.00 ENGL 101 Writing 3.00 A 12.00\nCS 110 Logic 3.00 A 12.00\nCS 111 Lab 1.00 A 4.00',
    ['MATH 151 4 B', 'ENGL 101 3 A', 'CS 110 3 A', 'CS 111 1 A'],
  ],
  [
    'CSV with no header',
    'Fall 2024,MATH 151,"Calculus, part I",4,B\nSpring 2025,MATH 152,Calculus II,4,S',
    ['MATH 151 4 B', 'MATH 152 4 Pass'],
  ],
  [
    'credits before the title',
    'Fall 2024\nMATH 151 4.00 Calculus I B+\nCS 110 3.00 Programming in C A-',
    ['MATH 151 4 B+', 'CS 110 3 A−'],
  ],
])('reads %s', (_what, text, expected) => expect(summary(text)).toEqual(expected));

test('an F before a time is Friday, so the text is a timetable', () => {
  expect(paste('Spring 2027\nBIO 301 Ecology 3.0 F 10:00-10:50').problem).toMatch('timetable');
});

test('with no codes the title serves, and A0 is the A of the 4.5 scale', () => {
  const text =
    '2025학년도 1학기\n글쓰기\t교필\t2\tA0\n화학1\t전필\t3\tB+\n세미나\t교필\t1\tP\n2025학년도 2학기\n유기화학\t전필\t3\tA+\n세계사\t교선\t3\tC0';
  const { doc: result } = paste(text, doc({ semesters: [], settings: { scale: '4.5' } }));
  expect([result.courses[1].code, figuresOf(result)]).toEqual([
    '화학1',
    ['3.70', '3.25', '3.45', 12, 0],
  ]);
});

test('a line that looks like a course and is not understood is listed', () => {
  expect(
    unreadLines(
      paste(
        'Fall 2024\nCS 110 3 A\nCS 210 Data Structures\nFall 2025\nCS 310 3 B\nIndependent study 2.0 B+',
      ),
    ),
  ).toEqual(['CS 210 Data Structures', 'Independent study 2.0 B+']);
});

test.each(['D-', 'XF', '85 12.00'])(
  'the grade "%s" is never guessed, and its term never matches',
  (grade) => {
    const { draft, merge, checks } = paste(
      `Fall 2024\nCS 110 Logic 3.00 3.00 A\nCS 111 Proofs 3.00 3.00 ${grade}\nTerm GPA 4.00`,
      undefined,
      { scale: null },
    );
    expect(saveProblem(draft, merge)).toMatch(/red: CS 111\.$/);
    expect(checks).toMatchObject([{ ours: '?', printed: '4.00', matches: false }]);
  },
);

test.each([
  ['', 'Paste your transcript or timetable first'],
  ['Dear student, your fees are due.', 'No courses were found'],
  ['%PDF-1.7 stream', 'This is a PDF file'],
  ['Fall 2024\nCS 135 Logic 0.50 0.50 85\nTerm GPA 3.90', 'marks out of 100'],
  ['한'.repeat(170_000), 'over 500 KB'],
  ['CS 101 3 A\n'.repeat(1001), 'over 1,000 courses'],
  [`Term,Code,Grade,Credits\n${'Fall 2024,CS 1,A,3\n'.repeat(1001)}`, 'over 1,000 courses'],
])('a refusal names its cause (%#)', (text, cause) => expect(paste(text).problem).toMatch(cause));

test.each([
  [Buffer.from('%PDF-1.4\n\xff', 'latin1'), 'PDF file'],
  [Buffer.from('PK\x03\x04\xff', 'latin1'), 'Save it as CSV'],
  [Buffer.from('\ufeffCS 101 3 A', 'utf16le'), "isn't UTF-8"],
  [Buffer.alloc(500_001, 'a'), 'over 500 KB'],
])('a file that is not a short text is refused with its cause (%#)', async (bytes, cause) => {
  expect((await textOfFile({ size: 0, read: async () => bytes })).problem).toMatch(cause);
});

test('a random record, printed in a random layout, reads back equal', () => {
  fc.assert(
    fc.property(
      anyGradeRecord,
      fc.constantFrom(...Object.keys(PRINTERS)),
      fc.constantFrom(...Object.keys(RETYPINGS)),
      (source, layout, how) => {
        const pasted = paste(RETYPINGS[how](printTranscript(source, layout)));
        const anyCase = (record) => courseLines(record).map((line) => line.toUpperCase());
        expect([anyCase(pasted.doc), figuresOf(pasted.doc), pasted.offeredRules]).toEqual([
          anyCase(source),
          figuresOf(source),
          null,
        ]);
      },
    ),
  );
});

function corruptedTexts(count, termCount) {
  const short = { ...SENIOR, semesters: SENIOR.semesters.slice(1, 1 + termCount) };
  const texts = Object.keys(PRINTERS).map((layout) => printTranscript(short, layout));
  const junk = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(
      '\n',
      ' ',
      '"',
      ' 0 ',
      ' F ',
      ' 9999 ',
      ' Fall 2024 ',
      ' GPA ',
      '\nTransfer Credit\n',
    ),
  );
  return fc
    .sample(fc.tuple(fc.constantFrom(...texts), fc.nat(900), fc.nat(25), junk), count)
    .map(([text, at, cut, insert]) => {
      const start = at % text.length;
      return text.slice(0, start) + insert + text.slice(start + cut);
    });
}

test('3,000 corrupted texts are each read or refused', () => {
  const rules = rulesOf({ scale: '4.0' });
  const outcomes = corruptedTexts(3000, 1).map(
    (text) =>
      transcriptProblem(readTranscript(text, rules, '2027-01-06', new Map()).value, rules) === null,
  );
  expect(new Set(outcomes)).toEqual(new Set([true, false]));
});

test('a corrupted text never saves a broken record, nor matches a figure that is not printed and ours', () => {
  const outcomeOf = (text) => {
    const { draft, merge, checks, problem } = paste(text);
    if (problem) return 'refused';
    const overall = checks.find(({ figure, term }) => figure === 'Cumulative GPA' && !term) ?? {};
    const isTrueMatch =
      text.replaceAll(',', '.').includes(overall.printed) &&
      Number(overall.printed) === cumulativeTotals(merge.doc).gpa / 1000;
    if (overall.matches && !isTrueMatch) return `a false match: ${text}`;
    if (saveProblem(draft, merge)) return 'to correct';
    return checkDoc(merge.doc).ok ? 'saved' : `a broken record: ${text}`;
  };
  const outcomes = new Set(corruptedTexts(400, 2).map(outcomeOf));
  outcomes.delete('refused');
  expect(outcomes).toEqual(new Set(['saved', 'to correct']));
});
