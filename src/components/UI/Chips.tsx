import { memo, type ReactNode } from 'react';
import { radius, space, TOUCH } from '../../constants/metrics';
import { paletteStyles } from '../../hooks/usePalette';
import { AppText } from './AppText';
import { Labelled, type LabelledProps } from './Labelled';
import { Row } from './Stack';
import { Tap } from './Tap';

interface Option<Value> {
  value: Value;
  label: string;
  /** What a screen reader says, where the label is short for it. */
  spoken?: string;
  isStruck?: boolean;
  testID?: string;
}

interface Props<Value> extends LabelledProps {
  options: readonly Option<Value>[];
  chosen: readonly Value[];
  onPress: (value: Value) => void;
  multiple?: boolean;
  /** An `ActionChip` to end the row with. */
  children?: ReactNode;
}

interface ChipProps<Value> extends Option<Value>, Pick<Props<Value>, 'onPress' | 'multiple'> {
  checked: boolean;
}

function OneChip<Value>(props: ChipProps<Value>): ReactNode {
  const { value, label, spoken, isStruck, testID, checked, multiple, onPress } = props;
  const styles = useStyles();
  return (
    <Tap
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={checked}
      aria-label={spoken ?? label}
      testID={testID}
      onPress={() => onPress(value)}
      style={[styles.chip, checked && styles.checked]}
    >
      <AppText
        kind="label"
        ink={checked ? 'accent' : 'text'}
        centered
        style={[label.length > 4 && styles.wordy, isStruck && styles.struck]}
      >
        {label}
      </AppText>
    </Tap>
  );
}

/** A chip that adds something, where the others choose something. */
export function ActionChip({
  label,
  spoken,
  onPress,
}: {
  label: string;
  spoken?: string;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Tap aria-label={spoken ?? label} onPress={onPress} style={[styles.chip, styles.action]}>
      <AppText kind="label" ink="accent" centered style={styles.wordy}>
        {label}
      </AppText>
    </Tap>
  );
}

// memo() would lose the type parameter.
const Chip = memo(OneChip) as typeof OneChip;

export function Chips<Value>({
  options,
  chosen,
  onPress,
  multiple,
  children,
  ...labelled
}: Props<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Labelled {...labelled}>
      <Row
        wrap
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={labelled.label}
        style={styles.group}
      >
        {options.map((option) => (
          <Chip
            {...option}
            key={String(option.value)}
            checked={chosen.includes(option.value)}
            multiple={multiple}
            onPress={onPress}
          />
        ))}
        {children}
      </Row>
    </Labelled>
  );
}

const useStyles = paletteStyles((palette) => ({
  group: { gap: 6 },
  struck: { textDecorationLine: 'line-through' },
  wordy: { marginHorizontal: space.xs },
  chip: {
    minWidth: TOUCH,
    maxWidth: '100%',
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  action: { borderStyle: 'dashed', borderColor: palette.accent },
  checked: {
    borderWidth: 2,
    paddingHorizontal: space.sm - 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
}));
