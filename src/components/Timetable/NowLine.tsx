import type { ReactNode } from 'react';
import { View } from 'react-native';
import { paletteStyles } from '../../hooks/usePalette';

/** Crosses today behind its blocks, so that it never strikes out a code. Its dot stays in front. */
export function NowLine({ top, left, width }: Record<'top' | 'left' | 'width', number>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View testID="now-line" style={[styles.mark, styles.line, { top, left, width }]} />
      <View style={[styles.mark, styles.dot, { top, left }]} />
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  mark: { position: 'absolute', pointerEvents: 'none', backgroundColor: palette.bad },
  line: { height: 2, marginTop: -1 },
  dot: { zIndex: 1, width: 8, height: 8, marginTop: -4, marginLeft: -4, borderRadius: 4 },
}));
