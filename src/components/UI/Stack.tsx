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

interface RowProps extends Props {
  wrap?: boolean;
  /** A label at one end and its figure at the other. */
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...props }: RowProps): ReactNode {
  return (
    <Column {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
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
  spread: { justifyContent: 'space-between', rowGap: 0 },
});
