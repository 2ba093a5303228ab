import createIconSet from '@expo/vector-icons/createIconSet';
import { memo, type ReactNode } from 'react';
import glyphs from '../../../assets/generated/icons.json';
import font from '../../../assets/generated/icons.ttf';
import { usePalette } from '../../hooks/usePalette';
import type { Ink } from './AppText';

const Ionicons = createIconSet(glyphs, 'ionicons', font);

/** After naming another of Ionicons' icons in the source, run `npm run icon-font`. */
export type IconName = keyof typeof glyphs;

export const ICON_FONT = Ionicons.font;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** For an icon on a course's colour. */
  color?: string;
  testID?: string;
}

/** Always decoration: the words beside it, or its control's label, carry the meaning. */
export const Icon = memo(function Icon({
  size = 20,
  ink = 'muted',
  color,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  return <Ionicons {...props} size={size} color={color ?? palette[ink]} aria-hidden />;
});
