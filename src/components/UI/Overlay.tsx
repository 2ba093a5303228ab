import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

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
    AccessibilityInfo.announceForAccessibility(label);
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
