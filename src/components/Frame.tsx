import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_WIDTH } from '../constants/metrics';
import { paletteStyles } from '../hooks/usePalette';
import { useQuestions } from '../state/dialog';
import { Notice } from './Notice';
import { Dialog } from './UI/Dialog';

/**
 * Keeps every screen clear of the system bars and the keyboard, and hosts the notice and the dialog.
 * The keyboard view's parent starts at the window's top, so it needs no offset.
 */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const question = useQuestions(({ waiting }) => waiting[0]);
  return (
    <View style={styles.window}>
      <View
        role="main"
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
      {question && <Dialog key={question.id} question={question} />}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  window: { flex: 1, backgroundColor: palette.ground },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
}));
