import Papa from 'papaparse';
import { course, doc, termsDoc } from '../../../test/support/builders';
import { gradesCsv } from './gradesCsv';

const EARLIER = { gradedCredits: 30, gpa: 3, earnedCredits: 30 };

describe('the grades spreadsheet', () => {
  const columnsOf = (record, ...names) => {
    const { data } = Papa.parse(gradesCsv(record, '2027-01-06').text.trim(), { header: true });
    return data.map((row) => names.map((name) => row[name]).join('|'));
  };

  test('has quality points, and the cumulative GPA on its last row', () => {
    expect(
      columnsOf(
        termsDoc(['B:3 A:1', 'Pass:3', '']),
        'Quality points',
        'Term GPA',
        'Cumulative GPA',
      ),
    ).toEqual(['9|3.25|', '4|3.25|', '||3.25']);
  });

  test('names the attempt that replaces each, and the categories of earlier credits', () => {
    const record = {
      ...termsDoc(['F:3@X', 'B:3@Y D:3@Z'], {}, { earlier: { ...EARLIER, genEdCredits: 6 } }),
      repeats: [
        { codes: ['X', 'Y'], counts: 'latest' },
        { codes: ['Z'], counts: 'best', earlierGrade: 'B' },
      ],
    };
    expect(columnsOf(record, 'Category', 'Replaced by', 'Repeat of')).toEqual([
      '6 general education||',
      'Major|Y (Spring 2027)|X',
      'Major||X',
      'Major|Earlier credits|',
    ]);
  });

  test('names no category that the earlier credits lack', () => {
    expect(columnsOf(doc({ settings: { earlier: EARLIER } }), 'Category')).toEqual(['']);
  });

  test('quotes a guarded formula', () => {
    expect(gradesCsv(doc({ courses: [course({ title: '=1' })] }), '').text).toMatch(`"'=1"`);
  });
});
