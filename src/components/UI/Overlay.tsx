import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { announce } from '../../utils/announce';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A layer over the app, and not a native Modal: iOS can't present the share sheet while a Modal is
 * closing, and dialogs here lead straight to it.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
    announce(label);
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [label, onDismiss]);
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
