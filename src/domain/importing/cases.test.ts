import { casesIn, LINE_ENDS } from '../../../test/support/cases';
import { paste } from '../../../test/support/transcripts';
import { oldestFirst } from '../document/lookups';
import { markOf, markText } from '../document/marks';
import { cumulativeTotals } from '../grades/totals';
import { saveProblem } from './problems';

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

describe.each(casesIn('test/transcripts'))('%s', (_name, text, expected) => {
  test.each(LINE_ENDS)('%s', (_how, retype) =>
    expect(resultOf(retype(text))).toMatchObject(expected),
  );
});
