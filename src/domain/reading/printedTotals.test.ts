import { rulesOf } from '../scales/rules';
import { isSurelyTotals, isTotalsLine, namesTotals, totalsIn } from './printedTotals';
import { readTranscript } from './readTranscript';
import { wordsOfCell } from './words';

const creditsText = (printed) =>
  printed && `${printed.credits} ${printed.areEarned ? 'earned' : 'credits'}`;
const joined = (...parts) => parts.filter(Boolean).join(' ');

test.each([
  ['Overall: 3.10', 'cumulative 3.10'],
  ['Overall: 3.25', 'cumulative'],
  ['Overall: 10.10', 'cumulative'],
  ['Overall: 3.10 so far', 'cumulative'],
  ['Fee 3.10', ''],
  ['Term 1.0 3.5', 'term'],
  ['Term 4.0 4.0 16.0 4.00', 'term 4.00 4 credits'],
  ['Term 1.0 3.5 3.50', 'term 3.50 1 credits'],
  ['GPA 20.0', '20.0'],
  ['GPA 85.5', ''],
  ['GPA 3', ''],
  ['Term 12.0 42.0 3.50', 'term 3.50 12 credits'],
  ['Term 3.50 15.0 12.0 42.0', 'term 3.50 15 credits'],
  ['Term 12 36 3', 'term'],
  ['Term 12.0 0.0 0.00', 'term'],
  ['Term 12.0 42.0 3.52', 'term'],
  ['Term GPA 3.50 Total 12.0', 'term 3.50'],
  ['GPA 3.50 Credits 12 Hours 15 Points 99', '3.50 15 credits'],
  ['GPA 3.50 Attempted 15 Earned 12', '3.50 12 earned'],
  ['GPA 3.50 Earned 0 Credits 1000', '3.50'],
  ['Term 12.0 42.0 Points 50 3.50', 'term 3.50 12 credits'],
  ['Year 20 Total 12 42', '12 credits'],
  ['SGPA CGPA 8.5 8.2', 'term 8.5; cumulative 8.2'],
  ['SGPA Overall 8.5 8.2', 'cumulative'],
  ['Term GPA 3.50 Term Credits 12 Cum GPA 3.10', 'term 3.50 12 credits; cumulative 3.10'],
  ['Transfer Cum GPA 3.10', 'transfer 3.10'],
  ['Current Cumulative GPA 3.10', 'cumulative 3.10'],
  ['Total Overall GPA 3.10', 'cumulative 3.10'],
])('"%s" prints %s', (text, expected) => {
  const totals = totalsIn(wordsOfCell(text)).map(({ scope, gpa, credits }) =>
    joined(scope, gpa, creditsText(credits)),
  );
  expect(totals.join('; ')).toBe(expected);
});

test.each([
  ['Term 12.0', [true, false, false]],
  ['Term 12', [false, false, false]],
  ['Term:', [true, false, true]],
  ['Cum Term GPA', [true, true, true]],
  ['Cum Term GPA Total', [false, false, true]],
  ['Total 12', [true, true, true]],
  ['Fall 2025 grand total credits earned', [true, true, true]],
  ['Total Quality', [false, false, false]],
  ['Credits: 12.0', [false, false, false]],
])('"%s" is totals, surely so, or their name: %j', (text, expected) => {
  expect([isTotalsLine, isSurelyTotals, namesTotals].map((is) => is(wordsOfCell(text)))).toEqual(
    expected,
  );
});

/** The figures of each term, then those of the whole, then any transfer credit. */
function figuresOf(text) {
  const { terms, cumulativeGpa, credits, courses } = readTranscript(
    text,
    rulesOf({ scale: '4.0' }),
    '2027-01-06',
    new Map(),
  ).value;
  return [
    ...terms.map((term) =>
      joined(
        term.gpa,
        creditsText(term.credits),
        term.cumulativeGpa && `so far ${term.cumulativeGpa}`,
      ),
    ),
    joined(cumulativeGpa, creditsText(credits)),
    ...courses
      .filter(({ termKey }) => termKey === 'transfer')
      .map((one) => `transfer ${one.credits}`),
  ];
}
const [FALL, SPRING] = ['Fall 2025\nCS 101 3 A', 'Spring 2026\nCS 102 3 B'];

test.each([
  [`${FALL}\nGPA 4.00`, ['4.00', '']],
  [`${FALL}\n${SPRING}\nGPA 3.50\nTotal 3`, ['', '3 credits so far 3.50', '']],
  [`${FALL}\nGPA 4.00\n${SPRING}\nGPA 3.00`, ['4.00', '3.00', '']],
  [`Cumulative GPA 3.50 Earned 6\n${FALL}\nCumulative Earned 3.0`, ['', '3.50 6 earned']],
  [`Fall 2025 Cumulative GPA 3.50\n${SPRING}\n${FALL}`, ['', '', '3.50']],
  [`Fall 2025 GPA 4.00\nCS 101 3 A\n${SPRING}`, ['4.00', '', '']],
  [`${FALL}\nTerm GPA 4.00\nTerm Earned 3.0`, ['4.00 3 earned', '']],
  [`${FALL}\nAs of 2025 you hold transfer credit 12`, ['', '', 'transfer 12']],
  [`${FALL}\nYou hold transfer credit as of 2025`, ['', '']],
  ['Code,Points,Credits,Grade\nCS 101,12,3,A\nTotal,12,3,', ['3 credits', '']],
  [
    'Term,Code,Credits,Grade,Term GPA,Cumulative GPA\nFall 2025,CS 101,3,A,4.00,3.50',
    ['4.00 so far 3.50', ''],
  ],
  [`${FALL}\nAs of 2025, 12 transfer credits held`, ['', '', 'transfer 12']],
  [`Transfer credit\nTerm GPA 2.00\nTransfer Earned 6.0\n${FALL}`, ['', '', 'transfer 6']],
  [`${FALL}\nTransfer credit\nCS 100 3 TR\nTerm GPA 2.00`, ['', '', 'transfer 3']],
])('the figures of %j', (text, expected) => expect(figuresOf(text)).toEqual(expected));
