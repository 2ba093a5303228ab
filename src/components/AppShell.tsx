import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH } from '../constants/metrics';
import { paletteStyles } from '../hooks/usePalette';
import { useQuestions } from '../state/dialog';
import { useUndoOffer } from '../state/undo';
import { announce } from '../utils/announce';
import { Notice } from './Notice';
import { QuestionDialog } from './QuestionDialog';
import { DoubleTapShield } from './UI/DoubleTapShield';
import { ErrorBoundary } from './UI/ErrorBoundary';

/**
 * Keeps every screen clear of the system bars and the keyboard, and hosts the notice and the dialog.
 * The keyboard view's parent starts at the window's top, so it needs no offset.
 */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const question = useQuestions(({ waiting }) => waiting[0]);
  const offer = useUndoOffer();
  useEffect(() => {
    if (offer) announce(`${offer.message}. Undo is at the foot of the screen.`);
  }, [offer]);
  return (
    <View style={styles.window}>
      <View
        role="main"
        // Were it flattened, the next line's change would move the native navigator to a new parent.
        collapsable={false}
        importantForAccessibility={question ? 'no-hide-descendants' : 'auto'}
        style={[
          styles.window,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <Notice />
          {children}
        </KeyboardAvoidingView>
      </View>
      {question && (
        // A question that can't be drawn is cancelled, and its screen stays.
        <ErrorBoundary
          key={question.id}
          fallback={() => null}
          onError={() => question.answer('cancel')}
        >
          <QuestionDialog question={question} />
        </ErrorBoundary>
      )}
      <DoubleTapShield />
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  window: { flex: 1, backgroundColor: palette.ground },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
}));
