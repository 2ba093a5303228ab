import { useCallback, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../constants/metrics';
import { paletteStyles } from '../../hooks/usePalette';
import type { Answer, DialogContent } from '../../types/question';
import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Column, Row } from './Stack';

export function Dialog(props: DialogContent & { answer: (answer: Answer) => void }): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { title, message, body, confirm, other, cancel = 'Cancel', destructive, answer } = props;
  const dismiss = useCallback(() => answer('cancel'), [answer]);
  return (
    <Overlay label={title} onDismiss={dismiss}>
      <View
        style={[styles.scrim, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}
      >
        <View testID="dialog" style={styles.card}>
          <ScrollView style={styles.words} contentContainerStyle={styles.content}>
            <AppText kind="figure" role="heading" aria-level={2} centered>
              {title}
            </AppText>
            {message ? <AppText centered>{message}</AppText> : null}
            {body?.(dismiss)}
          </ScrollView>
          <Column gap="md" style={styles.answers}>
            {other ? <Button look="plain" label={other} onPress={() => answer('other')} /> : null}
            <Row wrap>
              {cancel ? (
                <Button
                  inRow
                  look="cancel"
                  label={cancel}
                  onPress={dismiss}
                  testID="dialog-cancel"
                />
              ) : null}
              {confirm ? (
                <Button
                  inRow
                  look={destructive ? 'danger' : 'main'}
                  label={confirm}
                  onPress={() => answer('confirm')}
                  testID="dialog-confirm"
                />
              ) : null}
            </Row>
          </Column>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: palette.scrim,
  },
  card: {
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    maxWidth: 400,
    borderRadius: radius.lead,
    backgroundColor: palette.card,
  },
  // Long text scrolls, and the answers stay in sight under it.
  words: { flexGrow: 0 },
  content: { gap: space.md, padding: space.gutter, paddingBottom: space.xs },
  answers: { padding: space.gutter, paddingTop: space.sm },
}));
