import { rulesOf } from '../scales/rules';
import { isTableHeader } from './columnNames';
import { sortLines } from './lineKinds';
import { linesOf } from './lines';
import { partsOfRows } from './rowShapes';
import { withSections } from './sections';
import { textOf } from './words';

const [RULES, TODAY] = [rulesOf({ scale: '4.0' }), '2027-01-06'];

const partsOf = (text) =>
  partsOfRows(withSections(sortLines(linesOf(text, isTableHeader), RULES, TODAY)), RULES, TODAY);

test.each([
  ['Fall 2025 CS 101 Logic 3 A', 'Fall 2025', 'Logic 3 A'],
  ['Fall 2025, Logic CS 101 3 A', 'Fall 2025', 'Logic 3 A'],
  ['Fall 2025\tLogic CS 101 3 A', 'Fall 2025', 'Logic 3 A'],
  ['CS 101\tFall 2025\tLogic 3 A', 'Fall 2025', 'Logic 3 A'],
  ['CS 101 Logic 3 A Fall 2025', 'Fall 2025', 'Logic 3 A'],
  ['CS 101 Logic 3 Fall 2025 A', 'Fall 2025', 'Logic 3 A'],
  ['Fall 2025 Review CS 101 3 A', '', 'Fall 2025 Review 3 A'],
  ['CS 101 Fall 2025 Review 3 A', '', 'Fall 2025 Review 3 A'],
  ['CS 101\tFall 2025 Review\t3 A', '', 'Fall 2025 Review 3 A'],
  ['CS 101 Review Fall 2025\t3 A', '', 'Review Fall 2025 3 A'],
])('in "%s" the term is "%s", and the rest is "%s"', (text, term, rest) => {
  const [parts] = partsOf(text);
  expect([parts.term, textOf([...parts.before, ...parts.after])]).toEqual([term, rest]);
});

test.each([
  ['a section and a year are words', ['01 Logic 1984 3 A'], ['WWWIG']],
  ['a large number is a mark', ['Logic 3 205'], ['WIM']],
  ['padded decimals differ from whole numbers', ['Logic 2 3.0 A'], ['WIDG']],
  ['unpadded ones do not', ['Logic 20 0.5 A'], ['WIIG']],
  ['nor do those of half the rows', ['Logic 3.0 A', 'Sets 3 B'], ['WIG', 'WIG']],
  ['CR beside a letter is credits', ['Logic 3 CR A'], ['WI-G']],
  ['CR alone is a pass', ['Logic 3 CR', 'Sets 3 B'], ['WIG', 'WIG']],
  ['Cr beside a letter is credits in one row too', ['Logic 3 Cr A', 'Sets 3 B'], ['WI-G', 'WIG']],
  ['and a pass without one', ['Logic 3 Cr', 'Sets 3 B'], ['WIG', 'WIG']],
  ['CR in half the rows is a pass', ['Logic 3 CR A', 'Sets 3 B'], ['WIGG', 'WIG']],
  ['dashes are blanks', ['Logic --- 3 A'], ['W-IG']],
  ['a letter can end a title', ['Coding in C 3 B'], ['WWWIG']],
  ['but not from a cell of its own', ['Lab Part\tA\t3'], ['WWGI']],
  ['nor with a sign', ['Lab Part B+ 3'], ['WWGI']],
  ['IN within a title is a word', ['TOPICS IN LOGIC 3 A'], ['WWWIG']],
  ['a Roman numeral is a word', ['Logic III 3 A'], ['WWIG']],
  ['a few capitals may be a grade', ['Logic 3 ZZ+'], ['WIU']],
])('shapes: %s', (_what, rows, shapes) => {
  const text = rows.map((row, n) => `CS 10${n} ${row}`).join('\n');
  expect(partsOf(text).map(({ shape }) => shape)).toEqual(shapes);
});
