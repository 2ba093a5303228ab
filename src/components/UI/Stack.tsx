import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../constants/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the width that its neighbours in a row leave. */
  grow?: boolean;
}

export function Column({ gap = 'sm', grow, style, ...props }: Props): ReactNode {
  return <View {...props} style={[styles[gap], grow && styles.grow, style]} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  gutter: { gap: space.gutter },
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
