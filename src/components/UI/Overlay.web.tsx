import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { DoubleTapShield } from './DoubleTapShield';
import type { OverlayProps } from './Overlay';

/** The web's Modal holds the focus inside it, and closes on Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
      {/* The Modal lies above the app, and so above the app's own shield. */}
      <DoubleTapShield />
    </Modal>
  );
}
