import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { DISPLAY_FONT } from '../../constants/metrics';
import type { Tone } from '../../constants/palettes';
import { paletteStyles } from '../../hooks/usePalette';

export type Ink = Tone | 'text' | 'onAccent';

interface Props extends TextProps {
  kind?: 'hero' | 'title' | 'figure' | 'strong' | 'body' | 'label' | 'small' | 'section' | 'tiny';
  ink?: Ink;
  centered?: boolean;
}

export function AppText({
  kind = 'body',
  ink = 'text',
  centered,
  style,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Text
      {...props}
      style={[styles.base, styles[kind], styles[ink], centered && styles.centered, style]}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  // A long word wraps instead of widening its row.
  base: { maxWidth: '100%' },
  hero: { fontFamily: DISPLAY_FONT, fontSize: 42 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 24 },
  figure: { fontFamily: DISPLAY_FONT, fontSize: 20 },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19 },
  section: { fontSize: 13, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
  tiny: { fontSize: 12 },
  centered: { textAlign: 'center' },
  text: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  good: { color: palette.good },
  caution: { color: palette.caution },
  bad: { color: palette.bad },
}));
