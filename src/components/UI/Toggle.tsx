import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, TOUCH } from '../../constants/metrics';
import { paletteStyles } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Column } from './Stack';
import { Tap } from './Tap';

interface Props {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row can be tapped. */
export const Toggle = memo(function Toggle({ label, hint, value, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow gap="xs">
        <AppText kind="strong">{label}</AppText>
        <AppText kind="small" ink="muted">
          {hint}
        </AppText>
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.knob} />
      </View>
    </Tap>
  );
});

const useStyles = paletteStyles((palette) => ({
  row: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  knob: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: palette.card },
}));
