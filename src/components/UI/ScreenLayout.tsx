import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/metrics';
import { paletteStyles } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Row } from './Stack';

export interface ScreenLayoutProps {
  title: string;
  subtitle?: string;
  left?: ReactNode;
  right?: ReactNode;
  /** Buttons that stay in reach above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenLayout({
  title,
  subtitle,
  left,
  right,
  footer,
  children,
}: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Row gap="md" style={styles.header}>
        {left}
        <View style={styles.fill}>
          <AppText
            kind="title"
            role="heading"
            aria-level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              kind="small"
              ink="muted"
              aria-live="polite"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {right}
      </Row>
      <View style={styles.fill}>{children}</View>
      {footer && (
        <Row wrap style={styles.footer}>
          {footer}
        </Row>
      )}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.ground },
  fill: { flex: 1 },
  header: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.line,
  },
}));
