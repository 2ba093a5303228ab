import { readdirSync, readFileSync } from 'node:fs';
import { paste } from '../../../test/support/transcripts';
import { oldestFirst } from '../document/lookups';
import { markOf, markText } from '../document/marks';
import { cumulativeTotals } from '../grades/totals';
import { saveProblem } from './problems';

const FOLDER = 'test/transcripts';
const read = (name) => readFileSync(`${FOLDER}/${name}`, 'utf8');

function resultOf(text) {
  const { problem, doc: record, draft, merge, verdict, offeredRules } = paste(text);
  if (problem) return { refused: problem };
  const { gpaText, earned } = cumulativeTotals(record);
  return {
    courses: record.courses.map((c) =>
      [c.code, c.title, c.credits, markText(markOf(c))].join(' | '),
    ),
    semesters: oldestFirst(record.semesters).map(({ name }) => name),
    gpa: gpaText,
    earned,
    verdict: verdict.outcome,
    detail: verdict.detail,
    saveProblem: saveProblem(draft, merge),
    offersRules: offeredRules !== null,
    unused: draft.unused.flatMap(({ reason }) => reason ?? []),
  };
}

describe.each(readdirSync(FOLDER).filter((name) => !name.endsWith('.json')))('%s', (name) => {
  const expected = JSON.parse(read(name.replace(/\.\w+$/, '.json')));
  for (const key of ['refused', 'detail', 'saveProblem'])
    expected[key] &&= expect.stringContaining(expected[key]);

  test.each([
    ['as it is', (text) => text],
    [
      'with a byte-order mark, CRLF and blank lines',
      (text) => `\ufeff${text.replace(/\r?\n/g, '\r\n\r\n')}`,
    ],
  ])('%s', (_how, retype) => expect(resultOf(retype(read(name)))).toMatchObject(expected));
});
