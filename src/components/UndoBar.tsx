import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { radius, space, TOUCH } from '../constants/metrics';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { paletteStyles } from '../hooks/usePalette';
import { dismissUndo, undo, useUndoOffer } from '../state/undo';
import { AppText } from './UI/AppText';
import { Icon } from './UI/Icon';
import { Row } from './UI/Stack';
import { Tap } from './UI/Tap';

/** Takes its own space at the foot of the screen on show, so that it covers nothing. */
export function UndoBar({ onlyNewOffers }: { onlyNewOffers?: boolean }): ReactNode {
  const offer = useUndoOffer();
  const [hiddenOffer] = useState(onlyNewOffers ? offer : null);
  return offer && offer !== hiddenOffer && <OfferedUndo message={offer.message} />;
}

function OfferedUndo({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isTyping = useKeyboardShown();
  if (!isFocused || isTyping) return null;
  return (
    <Row gap="xs" style={styles.bar}>
      <AppText kind="small" role="alert" maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </AppText>
      <Tap testID="undo" onPress={undo} style={styles.action}>
        <AppText kind="strong" ink="accent" maxFontSizeMultiplier={1.4}>
          Undo
        </AppText>
      </Tap>
      <Tap aria-label="Dismiss" onPress={dismissUndo} style={styles.action}>
        <Icon name="close" />
      </Tap>
    </Row>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentTint,
  },
  message: { flex: 1, paddingVertical: space.sm },
  action: {
    minWidth: TOUCH,
    minHeight: TOUCH + 4,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
}));
