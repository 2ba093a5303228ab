import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { rememberTap, useShieldOnMountAndUnmount } from './doubleTap';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  /** For a stepper, which is tapped again and again whatever each tap brings up. */
  repeats?: boolean;
}

/** Anything tappable: a button unless told otherwise, which dims while pressed or disabled. */
export function Tap({ style, repeats, onPress, ...props }: Props): ReactNode {
  useShieldOnMountAndUnmount();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        rememberTap(repeats ? null : event);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dim]}
    />
  );
}

const styles = StyleSheet.create({ dim: { opacity: 0.6 } });
