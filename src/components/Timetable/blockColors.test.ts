import * as fc from 'fast-check';
import { anyColor } from '../../../test/support/arbitraries';
import { palettes } from '../../constants/palettes';
import { contrast, SWATCHES } from '../../domain/document/swatches';
import { blockColors } from './blockColors';

const COLORS = SWATCHES.map(({ color }) => color);

describe.each(Object.entries(palettes))('in the %s theme', (_name, palette) => {
  test('text reaches 4.5:1 on every kind of block, in any colour', () => {
    fc.assert(
      fc.property(anyColor, (color) => {
        for (const kind of [{ isHeld: true }, { isHeld: true, isExam: true }, { isHeld: false }]) {
          const { fill, ink, quietInk } = blockColors({ ...kind, course: { color } }, palette);
          expect(Math.min(contrast(fill, ink), contrast(fill, quietInk))).toBeGreaterThanOrEqual(
            4.5,
          );
        }
      }),
      { examples: ['#000000', '#ffffff', ...COLORS].map((color) => [color]) },
    );
  });

  test('each swatch has a tint of its own, and an exam is solid', () => {
    const fills = (isExam) =>
      COLORS.map((color) => blockColors({ isHeld: true, isExam, course: { color } }, palette).fill);
    expect(new Set([...fills(false), ...COLORS]).size).toBe(24);
    expect(fills(true)).toEqual(COLORS);
  });
});
