import type { ReactNode } from 'react';
import { restartDoubleTapTimer } from './doubleTap';
import type { TouchBlockerProps } from './TouchBlocker';

export function TouchBlocker({ left, top, size }: TouchBlockerProps): ReactNode {
  return (
    <div
      data-testid="double-tap-shield"
      // A browser picks the target of a click as the finger lifts, so the square has to outlast it.
      onPointerDown={restartDoubleTapTimer}
      // This leaves the focus in the field that the first tap gave it to.
      onMouseDown={(event) => event.preventDefault()}
      style={{ position: 'fixed', left, top, width: size, height: size, touchAction: 'none' }}
    />
  );
}
