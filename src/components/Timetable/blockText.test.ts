import * as fc from 'fast-check';
import { blockText, EDGE, LINE_HEIGHTS, PADDING_TOP, textSpace } from './blockText';

const CLASS = {
  code: 'HIST 1',
  label: '',
  location: 'Humanities 12',
  course: { title: 'Rome' },
  isHeld: true,
};

test.each([
  [{}, false, ['HIST 1', 'Rome', 'Humanities 12']],
  [{ label: 'Lab' }, false, ['HIST 1', 'Lab · Rome', 'Humanities 12']],
  [{ label: 'Final', isExam: true }, true, ['Final\nHIST 1', '', 'Humanities 12']],
  [{ isHeld: false }, false, ['HIST 1', '', 'Cancelled']],
  [{ isHeld: false, isMoved: true }, false, ['HIST 1', '', 'Moved']],
  [{ isHeld: false }, true, ['HIST 1', '', 'No class']],
])('a block with %j, on a day off: %p, says %j', (fields, isDayOff, [heading, detail, foot]) => {
  expect(blockText({ ...CLASS, ...fields }, isDayOff)).toEqual({ heading, detail, foot });
});

test('any block holds a whole number of lines', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 140 }),
      fc.integer({ min: 17, max: 400 }),
      fc.boolean(),
      (width, height, clashes) => {
        const { size, lines, paddingBottom } = textSpace(width, height, clashes);
        expect(EDGE + PADDING_TOP + lines * LINE_HEIGHTS[size] + paddingBottom).toBe(height);
      },
    ),
  );
});
