import * as fc from 'fast-check';
import { anyDoc, anyScale } from '../../../test/support/arbitraries';
import { doc, graded } from '../../../test/support/builders';
import { POINTS } from '../../../test/support/exact';
import { checkDoc } from '../document/checks';
import { changeScale, gradeChanges } from './scaleChange';

test.each([
  ['4.3', '4.0', 'A+:3 A-:3', ['A', 'A-']],
  ['4.5', '4.0', 'A+:3 B+:3', ['A', 'B+']],
  ['4.5', '4.3', 'A+:3 D+:3', ['A+', 'D+']],
  ['4.3', '4.5', 'A+:3 A-:3 B-:3 C-:3 B+:3 F:3 W:3', ['A+', 'B+', 'C+', 'D+', 'B+', 'F', null]],
])('%s to %s turns %s into %p', (from, to, marks, letters) => {
  const after = changeScale(doc({ settings: { scale: from }, courses: graded(marks) }), to);
  expect(after.courses.map((c) => c.grade)).toEqual(letters);
});

test('a target above the new maximum drops to it', () => {
  const before = doc({ settings: { scale: '4.5', targetGpa: 4.4 } });
  expect(changeScale(before, '4.3').settings.targetGpa).toBe(4.3);
});

test('the result is valid, and the preview counts exactly the grades whose letter or points change', () => {
  fc.assert(
    fc.property(anyDoc, anyScale, (before, scale) => {
      const after = changeScale(before, scale);
      const worth = (d, n) =>
        `${d.courses[n].grade} ${POINTS[d.settings.scale][d.courses[n].grade]}`;
      const changed = before.courses.filter((_, n) => worth(before, n) !== worth(after, n));
      expect(checkDoc(after).ok).toBe(true);
      expect(gradeChanges(before, scale).reduce((n, { count }) => n + count, 0)).toBe(
        changed.length,
      );
    }),
  );
});
