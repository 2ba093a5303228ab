import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../constants/metrics';
import { paletteStyles } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

interface Props {
  icon: IconName;
  title: string;
  message?: string | null;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="md" style={styles.empty}>
      <View style={styles.ring}>
        <Icon name={icon} size={32} ink="accent" />
      </View>
      <Column gap="xs">
        <AppText kind="figure" centered>
          {title}
        </AppText>
        {message ? (
          <AppText ink="muted" centered>
            {message}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  empty: { paddingTop: space.gutter },
  ring: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.accentTint,
  },
}));
