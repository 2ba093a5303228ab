import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { usePalette } from '../../hooks/usePalette';
import type { Ink } from './AppText';

export type IconName = keyof typeof Ionicons.glyphMap;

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
