import * as fc from 'fast-check';
import { course, termsDoc } from '../../test/support/builders';
import { exactCounting, exactGpa } from '../../test/support/exact';
import { putCourse } from '../domain/document/edits';
import { withMark } from '../domain/document/marks';
import { putRepeat } from '../domain/document/repeats';
import { REPEAT_RULES } from '../domain/document/schema';
import { cumulativeTotals, semestersWithTotals } from '../domain/grades/totals';
import { deleteCourse, saveCourse, setMark } from './courses';
import { useQuestions } from './dialog';
import { commitEdit, currentDoc, docStore } from './document';
import { dismissUndo, undo } from './undo';

/** The real actions, in any order, against the same record entered afresh. */

const anyStep = fc.record({
  action: fc.constantFrom('add', 'add', 'mark', 'recode', 'move', 'rule', 'link', 'remove', 'undo'),
  n: fc.nat(),
  code: fc.constantFrom('X', 'x', 'Y', 'Z'),
  semesterId: fc.constantFrom('s1', 's2', 's3'),
  credits: fc.constantFrom(1, 3, 4),
  mark: fc.constantFrom('grade:A', 'grade:D', 'grade:F', 'withdrawn', 'inProgress'),
  counts: fc.constantFrom(...REPEAT_RULES),
});

const ACTIONS = {
  add: (_c, { code, semesterId, credits, mark }) =>
    saveCourse(withMark(course({ code, semesterId, credits }), mark), {}),
  mark: (c, { mark }) => setMark(c.id, mark),
  recode: (c, { code }) => saveCourse({ ...c, code }, {}),
  move: (c, { semesterId }) => saveCourse({ ...c, semesterId }, {}),
  rule: (c, { counts }) => saveCourse(c, { counts }),
  link: (c, { code }) => saveCourse(c, { otherCode: code }),
  remove: (c) => deleteCourse(c.id),
  undo,
};

test('any adds, corrections, moves, deletes and Undos give the figures of the same record entered afresh', async () => {
  await docStore.open();
  const figures = (source) => [cumulativeTotals(source), semestersWithTotals(source)];
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { maxLength: 25, size: 'max' }), async (steps) => {
      const empty = termsDoc(['', '', '']);
      commitEdit(() => empty);
      dismissUndo();
      for (const step of steps) {
        const { courses } = currentDoc();
        const acting = ACTIONS[courses.length > 0 ? step.action : 'add'](
          courses[step.n % courses.length],
          step,
        );
        useQuestions.getState().waiting.forEach(({ answer }) => answer('confirm'));
        await acting;
      }
      const end = currentDoc();
      const retyped = end.courses.reduceRight(
        (d, c) => putCourse(d, { ...c, id: `new-${c.id}` }),
        empty,
      );
      expect(figures(end)).toEqual(figures((end.repeats ?? []).reduceRight(putRepeat, retyped)));
      expect(cumulativeTotals(end).gpaText).toBe(exactGpa(exactCounting(end).inGpa, end.settings));
    }),
  );
});

test.each([
  ['both halves of a full-year course get a grade', ['?:2@X', 'A:2@X'], 0, 1],
  ['a full-year course is taken again', ['?:2@X', 'A:2@X', '?:2@X'], 2, 1],
  ['a full-year course gets its one grade', ['?:2@X', '?:2@X'], 1, 0],
  ['a repeat gets its grade', ['F:2@X', '?:2@X'], 1, 0],
  ['a repeated full-year course gets a third grade', ['?:2@X', 'F:2@X', 'D:2@X', '?:2@X'], 3, 0],
])(
  'the rule is asked for again only if it is new to two grades: %s',
  async (_, terms, at, asked) => {
    await docStore.open();
    commitEdit(() => termsDoc(terms, { X: 'latest' }));
    setMark(currentDoc().courses[at].id, 'grade:B');
    const { waiting } = useQuestions.getState();
    expect(waiting).toHaveLength(asked);
    waiting.forEach(({ answer }) => answer('confirm'));
  },
);
