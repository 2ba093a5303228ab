import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../../constants/metrics';
import { paletteStyles } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Tap } from './Tap';

interface Props extends ViewProps {
  onPress?: () => void;
}

export function Card({ style, onPress, ...props }: Props): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Tap {...props} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...props} style={[styles.card, style]} />
  );
}

export function Section({
  title,
  icon,
  children,
}: {
  title: string;
  icon: IconName;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.section}>
      <Row>
        <Icon name={icon} size={16} ink="accent" />
        <AppText kind="section" role="heading" aria-level={2} style={styles.heading}>
          {title}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  section: { marginTop: space.sm },
  heading: { flex: 1 },
}));
