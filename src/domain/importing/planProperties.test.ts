import * as fc from 'fast-check';
import { anyDoc } from '../../../test/support/arbitraries';
import {
  anyGradeRecord,
  courseLines,
  figuresOf,
  paste,
  PRINTERS,
  printTranscript,
} from '../../../test/support/transcripts';
import { planOf } from './plan';
import { planSections } from './planText';

const QUICK = { numRuns: 30 };
const anyLayout = fc.constantFrom(...Object.keys(PRINTERS));

test('what the plan does not list is unchanged, and the plan makes what the review showed', () => {
  fc.assert(
    fc.property(anyDoc, anyGradeRecord, anyLayout, (before, source, layout) => {
      const { plan, merge, doc: after } = paste(printTranscript(source, layout), before);
      expect(planSections(planOf(after, merge.doc), after, merge.doc)).toEqual([]);
      for (const list of ['semesters', 'courses', 'meetings', 'repeats']) {
        const listed = new Set(plan[list].map((change) => change.before));
        const unlisted = (before[list] ?? []).filter((record) => !listed.has(record));
        expect(unlisted.filter((record) => !after[list].includes(record))).toEqual([]);
      }
      expect(plan.settings ? plan.settings.after : before.settings).toBe(after.settings);
      const lines = planSections(plan, before, after).flatMap((section) => section.lines());
      expect(lines.filter((line) => line.endsWith(': '))).toEqual([]);
      expect(lines.length).toBeGreaterThanOrEqual(
        plan.semesters.length + plan.courses.length + plan.repeats.length,
      );
    }),
    QUICK,
  );
});

test('pasting twice is pasting once', () => {
  fc.assert(
    fc.property(anyGradeRecord, anyGradeRecord, anyLayout, (before, source, layout) => {
      const text = `Transfer Totals: 7.00\n${printTranscript(source, layout)}`;
      const once = paste(text, before).doc;
      expect(paste(text, once, { scale: null }).doc).toEqual(once);
    }),
    QUICK,
  );
});

test('pasting in pieces, in either order, is pasting whole', () => {
  fc.assert(
    fc.property(
      anyGradeRecord,
      anyLayout,
      fc.nat(),
      fc.boolean(),
      (source, layout, at, isReversed) => {
        const cutAt = at % source.semesters.length;
        const pieces = [source.semesters.slice(0, cutAt), source.semesters.slice(cutAt)].filter(
          (part) => part.length > 0,
        );
        const pasted = (isReversed ? pieces.reverse() : pieces).reduce(
          (into, semesters) =>
            paste(printTranscript({ ...source, semesters }, layout), into, { scale: null }).doc,
          undefined,
        );
        const whole = paste(printTranscript(source, layout)).doc;
        expect([courseLines(pasted), figuresOf(pasted)]).toEqual([
          courseLines(whole),
          figuresOf(whole),
        ]);
      },
    ),
    QUICK,
  );
});

test('every line has a kind, and every course line is used or listed', () => {
  const extra = fc.array(
    fc.tuple(
      fc.nat(),
      fc.constantFrom('Dean’s list', 'Page 3 of 9', 'XYZ 999', 'Thesis 6.00 A', 'Level: UG'),
    ),
    { maxLength: 5 },
  );
  fc.assert(
    fc.property(
      anyGradeRecord,
      fc.constantFrom('tabs', 'title first', 'typed notes'),
      extra,
      (source, layout, added) => {
        const lines = printTranscript(source, layout).split('\n').filter(Boolean);
        for (const [at, line] of added) lines.splice(at % lines.length, 0, line);
        const { kinds, courses, unused } = paste(lines.join('\n')).transcript;
        const count = (...wanted) => kinds.filter((kind) => wanted.includes(kind)).length;
        expect([kinds.length, courses.length + unused.length]).toEqual([
          lines.length,
          count('course', 'doubtful', 'other'),
        ]);
      },
    ),
    QUICK,
  );
});
