import * as fc from 'fast-check';
import { anyDoc } from '../../../test/support/arbitraries';
import { creditProgress, percentOf } from './progress';

test.each([
  [0, 120, 0],
  [111, 120, 92],
  [119.5, 120, 99],
  [120, 120, 100],
  [130, 120, 100],
])('%p of %p credits is %p%%', (earned, required, percent) => {
  expect(percentOf(earned, required)).toBe(percent);
});

test('major, general education and elective credits make up the total', () => {
  fc.assert(
    fc.property(anyDoc, (doc) => {
      const { earned, majorEarned, genEdEarned } = creditProgress(doc);
      const courses = doc.courses.filter(({ category }) => category === 'elective');
      const electives = creditProgress({ ...doc, courses });
      expect([electives.majorEarned, electives.genEdEarned]).toEqual([0, 0]);
      expect(majorEarned + genEdEarned + electives.earned).toBe(earned);
    }),
  );
});
