import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface TouchBlockerProps {
  left: number;
  top: number;
  size: number;
}

/** An invisible square that takes touches. It must stay a native view to stop a native field's. */
export function TouchBlocker({ left, top, size }: TouchBlockerProps): ReactNode {
  return (
    <View
      testID="double-tap-shield"
      collapsable={false}
      importantForAccessibility="no"
      onStartShouldSetResponder={() => true}
      style={{ position: 'absolute', left, top, width: size, height: size }}
    />
  );
}
