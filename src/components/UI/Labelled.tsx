import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { announce } from '../../utils/announce';
import { AppText } from './AppText';
import { Note } from './Badge';
import { useShieldOnMountAndUnmount } from './doubleTap';
import { useReveal } from './Scroller';
import { Column } from './Stack';

/** A form's count of refused saves. Each one brings its first error into view again. */
export const FailedSubmitsContext = createContext(0);

export function FieldError({ message }: { message: string }): ReactNode {
  const view = useRef<View>(null);
  const reveal = useReveal();
  const failedSubmits = useContext(FailedSubmitsContext);
  useEffect(() => reveal(view.current), [reveal, failedSubmits]);
  // An alert's role alone isn't spoken on a phone.
  useEffect(() => announce(message), [message]);
  return (
    <View ref={view} role="alert" collapsable={false}>
      <Note icon="alert-circle" ink="bad" testID="field-error">
        {message}
      </Note>
    </View>
  );
}

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  style,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  useShieldOnMountAndUnmount();
  return (
    <Column gap="xs" style={style}>
      <AppText kind="label" ink="muted">
        {label}
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText kind="small" ink="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
