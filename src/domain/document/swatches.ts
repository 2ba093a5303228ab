import type { Color, Course } from '../../types/document';
import { groupBy } from '../values/lists';

/** In the order they are handed out, so that neighbours differ most. */
export const SWATCHES = [
  { name: 'Blue', color: '#2f5fd0' },
  { name: 'Orange', color: '#f59a4a' },
  { name: 'Green', color: '#0b7350' },
  { name: 'Berry', color: '#be185d' },
  { name: 'Lavender', color: '#b09cf0' },
  { name: 'Yellow', color: '#ecc94b' },
  { name: 'Teal', color: '#0e7490' },
  { name: 'Red', color: '#c53a32' },
  { name: 'Lime', color: '#93c95a' },
  { name: 'Purple', color: '#7a45c2' },
  { name: 'Sky', color: '#74c3ee' },
  { name: 'Slate', color: '#64708a' },
] as const;

/** Every swatch, starting with those that these courses use least. */
export function unusedColorsFirst(courses: readonly Course[]): Color[] {
  const uses = groupBy(courses, ({ color }) => color.toLowerCase());
  const count = (color: Color): number => uses.get(color)?.length ?? 0;
  return SWATCHES.map(({ color }) => color).sort((a, b) => count(a) - count(b));
}

export const nextColor = (courses: readonly Course[]): Color =>
  unusedColorsFirst(courses)[0] ?? SWATCHES[0].color;

const channelOf = (color: Color, index: number): number =>
  parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);

/** The WCAG contrast ratio. */
export function contrast(a: Color, b: Color): number {
  const brightness = (color: Color): number =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const value = channelOf(color, index) / 255;
      return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
    }, 0.05);
  const ratio = brightness(a) / brightness(b);
  return Math.max(ratio, 1 / ratio);
}

/** White or black: one of the two reaches 4.5:1 on any colour. */
export const inkOn = (color: Color): Color =>
  contrast(color, '#ffffff') >= 4.5 ? '#ffffff' : '#000000';

function mix(color: Color, base: Color, share: number): Color {
  const channels = [0, 1, 2].map((index) =>
    Math.round(share * channelOf(color, index) + (1 - share) * channelOf(base, index)),
  );
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** A wash of a colour over `base`, thinned until `ink` reaches 4.5:1 on it. */
export function tintOf(color: Color, base: Color, ink: Color): Color {
  // A dark base swallows more of the colour.
  const strongest = inkOn(base) === '#ffffff' ? 32 : 20;
  for (let percent = strongest; percent > 0; percent -= 2) {
    const tint = mix(color, base, percent / 100);
    if (contrast(tint, ink) >= 4.5) return tint;
  }
  return base;
}
