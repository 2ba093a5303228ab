import type { ReactNode } from 'react';
import { radius, space, TOUCH } from '../../constants/metrics';
import { paletteStyles } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';

const INKS = {
  main: 'onAccent',
  plain: 'accent',
  add: 'accent',
  cancel: 'muted',
  danger: 'bad',
  delete: 'bad',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof INKS;
  icon?: IconName;
  /** Shares a row with other buttons, and wraps when they don't fit. */
  inRow?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Button({
  label,
  look = 'main',
  icon = look === 'add' ? 'add' : undefined,
  inRow,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tap {...props} aria-label={label} style={[styles.button, styles[look], inRow && styles.inRow]}>
      {icon && <Icon name={icon} ink={INKS[look]} />}
      <AppText kind="strong" ink={INKS[look]} centered style={styles.label}>
        {label}
      </AppText>
    </Tap>
  );
}

export function DeleteButton(props: Pick<Props, 'label' | 'onPress'>): ReactNode {
  return <Button {...props} look="delete" />;
}

export function IconButton({
  label,
  icon,
  ...props
}: Pick<Props, 'label' | 'onPress' | 'testID' | 'disabled'> & {
  icon: IconName;
  repeats?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <Tap {...props} aria-label={label} style={styles.round}>
      <Icon name={icon} size={22} ink="text" />
    </Tap>
  );
}

const useStyles = paletteStyles((palette) => ({
  button: {
    minHeight: TOUCH + 4,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  inRow: { flexGrow: 1 },
  label: { flexShrink: 1 },
  main: { backgroundColor: palette.accent },
  plain: { backgroundColor: palette.accentTint },
  add: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.accent },
  cancel: { backgroundColor: palette.mutedTint },
  danger: { backgroundColor: palette.badTint },
  delete: {},
  round: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));
