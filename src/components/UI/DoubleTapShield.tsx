import type { ReactNode } from 'react';
import { useShieldedPoint } from './doubleTap';
import { TouchBlocker } from './TouchBlocker';

const FINGER_WIDTH = 40;

/** Goes last inside a view that fills the window. */
export function DoubleTapShield(): ReactNode {
  const { point } = useShieldedPoint();
  if (!point) return null;
  return (
    <TouchBlocker
      left={point.x - FINGER_WIDTH}
      top={point.y - FINGER_WIDTH}
      size={2 * FINGER_WIDTH}
    />
  );
}
