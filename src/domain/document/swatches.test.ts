import * as fc from 'fast-check';
import { anyColor } from '../../../test/support/arbitraries';
import { palettes } from '../../constants/palettes';
import { contrast, inkOn, nextColor, SWATCHES } from './swatches';

test('contrast matches known WCAG ratios', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

test('text on any course colour reaches 4.5:1', () => {
  fc.assert(
    fc.property(anyColor, (color) =>
      expect(contrast(color, inkOn(color))).toBeGreaterThanOrEqual(4.5),
    ),
  );
});

test.each(Object.entries(palettes))(
  'every text colour of the %s palette reaches 4.5:1',
  (_name, palette) => {
    const pairs = ['muted', 'accent', 'good', 'caution', 'bad'].flatMap((tone) => [
      [tone, 'ground'],
      [tone, 'card'],
      [tone, `${tone}Tint`],
      ['text', `${tone}Tint`],
      ['muted', `${tone}Tint`],
    ]);
    expect(
      [...pairs, ['onAccent', 'accent']].filter(
        ([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5,
      ),
    ).toEqual([]);
  },
);

test('all twelve swatches are handed out before one repeats', () => {
  const courses = [];
  while (courses.length < 13) courses.push({ color: nextColor(courses) });
  expect(new Set(courses.slice(0, 12).map((c) => c.color)).size).toBe(12);
  expect(courses[12].color).toBe(SWATCHES[0].color);
});
