import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { radius, space, TOUCH } from '../constants/metrics';
import { needsNewerApp } from '../domain/document/storedText';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { paletteStyles } from '../hooks/usePalette';
import { type DocState, hasFailedRead, hasOffScreenData, unreadableTexts } from '../state/docState';
import { useDocState } from '../state/document';
import { failedSaveAdvice } from '../state/outdatedTab';
import { discardUnreadable, retryStorage } from '../state/recovery';
import { exportEverything, exportUnreadable } from '../state/rescue';
import { announce } from '../utils/announce';
import { AppText } from './UI/AppText';
import { Column, Row } from './UI/Stack';
import { Tap } from './UI/Tap';

/** Why some data is not on screen, and what becomes of it. */
function readProblem(state: DocState): { title: string; detail: string } {
  const detail = 'It is kept until you discard it.';
  if (unreadableTexts(state).some(needsNewerApp)) {
    return { title: 'Some saved data needs a newer version of this app', detail };
  }
  if (hasFailedRead(state)) return { title: "Couldn't read your saved data", detail };
  if (state.keptTexts === null) {
    return { title: "Couldn't check for earlier data", detail: 'What is on screen was read well.' };
  }
  return {
    title: 'Earlier data is set aside',
    detail: "It couldn't be read, and is kept until you discard it. What is on screen is fine.",
  };
}

/** The lasting banner for a failed read or save. */
export function Notice(): ReactNode {
  const isNeeded = useDocState((state) => state.saveStatus === 'failed' || hasOffScreenData(state));
  return isNeeded && <Banner />;
}

/** It shrinks to its title while the keyboard is up. */
function Banner(): ReactNode {
  const styles = useStyles();
  const state = useDocState((whole) => whole);
  const typing = useKeyboardShown();
  const saveFailed = state.saveStatus === 'failed';
  const unreadable = hasOffScreenData(state);

  const saveDetail = [
    'Your latest changes are on screen only.',
    state.stored.status !== 'unanswered' && failedSaveAdvice(),
    unreadable && "Earlier data couldn't be read, and is kept.",
  ];
  const { title, detail } = saveFailed
    ? { title: "Couldn't save", detail: saveDetail.filter(Boolean).join(' ') }
    : readProblem(state);
  useEffect(() => announce(title), [title]);

  const actions: [string, () => Promise<void>][] = [['Try again', retryStorage]];
  if (saveFailed) actions.push(['Export backup', exportEverything]);
  if (unreadable) actions.push(['Export text', exportUnreadable], ['Discard', discardUnreadable]);

  return (
    <ScrollView testID="notice" style={styles.notice}>
      <Column gap="xs" role="alert" style={styles.words}>
        <AppText kind="label" ink="caution">
          {title}
        </AppText>
        {!typing && <AppText kind="small">{detail}</AppText>}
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
