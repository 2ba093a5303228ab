import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TOUCH } from '../../constants/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap } from './Tap';

interface Props {
  label: string;
  detail?: string;
  isTicked: boolean;
  onChange: (isTicked: boolean) => void;
  /** Draws the box alone, beside words that do something else. */
  isBoxOnly?: boolean;
}

export function Tick({ label, detail, isTicked, onChange, isBoxOnly }: Props): ReactNode {
  return (
    <Tap
      role="checkbox"
      aria-checked={isTicked}
      aria-label={[label, detail].filter(Boolean).join(', ')}
      onPress={() => onChange(!isTicked)}
      style={styles.row}
    >
      <Icon
        name={isTicked ? 'checkbox' : 'square-outline'}
        size={26}
        ink={isTicked ? 'accent' : 'muted'}
      />
      {!isBoxOnly && (
        <AppText kind="label" style={styles.words}>
          {label}
          {detail && (
            <AppText kind="small" ink="muted" style={styles.detail}>{`\n${detail}`}</AppText>
          )}
        </AppText>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  detail: { fontWeight: '400' },
});
