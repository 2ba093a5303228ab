import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Anything tappable: a button unless told otherwise, which dims while pressed or disabled. */
export function Tap({ style, ...props }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dim]}
    />
  );
}

const styles = StyleSheet.create({ dim: { opacity: 0.6 } });
