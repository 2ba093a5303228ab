import type { Palette } from '../../constants/palettes';
import { contrast, inkOn, tintOf } from '../../domain/document/swatches';
import type { Occurrence } from '../../domain/timetable/meetings';
import { oncePerObject } from '../../domain/values/oncePerObject';
import type { Color, Course } from '../../types/document';

interface BlockColors {
  fill: Color;
  ink: Color;
  quietInk: Color;
}

const tintedColors = oncePerObject((palette: Palette) =>
  oncePerObject(({ color }: Course): BlockColors => {
    const fill = tintOf(color, palette.card, palette.text);
    const quietInk = contrast(fill, palette.muted) >= 4.5 ? palette.muted : palette.text;
    return { fill, ink: palette.text, quietInk };
  }),
);

/** A class is tinted, an exam is solid, and what isn't held is hollow. */
export function blockColors({ course, isHeld, isExam }: Occurrence, palette: Palette): BlockColors {
  if (!isHeld) return { fill: palette.ground, ink: palette.muted, quietInk: palette.muted };
  if (!isExam) return tintedColors(palette)(course);
  const ink = inkOn(course.color);
  return { fill: course.color, ink, quietInk: ink };
}
