import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radius, space, TOUCH } from '../constants/metrics';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { paletteStyles } from '../hooks/usePalette';
import { exportBackup } from '../state/backup';
import { useRecord } from '../state/record';
import {
  discardUnreadable,
  exportUnreadable,
  hasUnreadable,
  retryStorage,
} from '../state/recovery';
import { AppText } from './UI/AppText';
import { Column, Row } from './UI/Stack';
import { Tap } from './UI/Tap';

/** The lasting banner for a failed read or save. It shrinks to its title while the keyboard is up. */
export function Notice(): ReactNode {
  const styles = useStyles();
  const unreadable = useRecord(hasUnreadable);
  const saveFailed = useRecord((state) => state.saveFailed);
  const typing = useKeyboardShown();
  if (!unreadable && !saveFailed) return null;

  const message = [
    saveFailed && 'Your latest changes are on screen only.',
    unreadable &&
      (saveFailed
        ? "Earlier data couldn't be read, and is kept."
        : 'It is kept until you discard it.'),
  ];
  const actions: [string, () => Promise<void>][] = [['Try again', retryStorage]];
  if (saveFailed) actions.push(['Export backup', exportBackup]);
  if (unreadable) actions.push(['Export text', exportUnreadable], ['Discard', discardUnreadable]);

  return (
    <ScrollView testID="notice" style={styles.notice}>
      <Column gap="xs" role="alert" style={styles.words}>
        <AppText kind="label" ink="caution">
          {saveFailed ? "Couldn't save" : "Couldn't read your saved data"}
        </AppText>
        {!typing && <AppText kind="small">{message.filter(Boolean).join(' ')}</AppText>}
      </Column>
      {!typing && (
        <Row wrap gap="xs" style={styles.actions}>
          {actions.map(([label, act]) => (
            <Tap key={label} onPress={act} style={styles.action}>
              <AppText kind="label" ink="accent">
                {label}
              </AppText>
            </Tap>
          ))}
        </Row>
      )}
    </ScrollView>
  );
}

const useStyles = paletteStyles((palette) => ({
  notice: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '35%',
    marginHorizontal: space.md,
    marginTop: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.cautionTint,
  },
  words: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  actions: { marginTop: -space.sm, paddingHorizontal: space.sm },
  action: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: space.sm },
}));
