import * as fc from 'fast-check';
import Papa from 'papaparse';
import { course, doc, semester } from '../../../test/support/builders';
import { gradesCsv } from '../importing/gradesCsv';
import { rulesOf } from '../scales/rules';
import { cleanText } from '../values/userText';
import { guardCell, unguardCell } from './formulaGuard';
import { readTranscript } from './readTranscript';

const TODAY = '2027-01-06';
const anyText = fc
  .array(fc.constantFrom(..."=+-@＝;;,\t\r\n\"''  \xa0\0a1"), { maxLength: 12 })
  .map((characters) => characters.join(''));
const anyName = anyText.filter((text) => cleanText(text) !== '');

test.each([
  ['Intro;=1+1;x', "' Intro;'=1+1;x"],
  ['a\t+1', "' a\t'+1"],
  ['a\r\n@b', "' a\r\n'@b"],
  ['a; -1', "' a;' -1"],
  ['a;"=1', `' a;'"=1`],
  [' =1', "'  =1"],
  ['=1;=2', "' =1;'=2"],
  ["a;'=1;=2", "' a;''=1;'=2"],
  ["a;'=1", "a;'=1"],
  ["' a", "'' a"],
  ['=1', "'=1"],
  ['C++; an A-Z', 'C++; an A-Z'],
])('%j is written as %j, and read back', (text, cell) => {
  expect([guardCell(text), unguardCell(cell)]).toEqual([cell, text]);
});

test('a guarded cell copied with a no-break space reads back', () => {
  expect(unguardCell("'\xa0a;'=1")).toBe('a;=1');
});

const read = (text) => readTranscript(text, rulesOf({ scale: '4.0' }), TODAY, new Map()).value;

test('any text reads back from the CSV, and is no formula under any list separator', () => {
  fc.assert(
    fc.property(anyName, anyName, anyText, (name, code, title) => {
      const source = doc({ semesters: [semester({ name })], courses: [course({ code, title })] });
      const { text } = gradesCsv(source, TODAY);
      const cells = [
        ...[',', ';', '\t'].flatMap((delimiter) => Papa.parse(text, { delimiter }).data.flat()),
        ...text.split(/[;\t\r\n]/),
      ];
      expect(cells.filter((cell) => /^[\s\0"]*[=+\-@＝]/.test(cell))).toEqual([]);
      expect(unguardCell(guardCell(title))).toBe(title);
      expect(read(text)).toMatchObject({
        terms: [{ name: cleanText(name) }],
        courses: [{ code: cleanText(code), title: cleanText(title) }],
      });
    }),
    { numRuns: 1000, examples: [['Fall', 'CS 1', 'Intro;=1+1;x']] },
  );
});

test('any title reads back from a CSV guarded as 1.1.0 did it', () => {
  fc.assert(
    fc.property(anyText, (Title) => {
      const text = Papa.unparse(
        [{ Semester: 'Fall 2026', Code: 'CS 1', Title, Credits: 3, Grade: 'A' }],
        {
          escapeFormulae: /^['=+\-@\t\r]/,
        },
      );
      expect(read(text).courses[0].title).toBe(cleanText(Title));
    }),
    { numRuns: 1000, examples: [["a;'=1"], ["=a;'=1"], ["' a;'=1"]] },
  );
});
