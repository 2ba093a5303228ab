import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import type { TextBinding } from '../hooks/useForm';
import { Field, useInputStyles } from './UI/Field';

interface Props {
  code: TextBinding;
  credits: TextBinding;
  autoFocus: boolean;
  codeRef?: Ref<TextInput>;
}

export function CodeAndCredits({ code, credits, autoFocus, codeRef }: Props): ReactNode {
  const input = useInputStyles();
  // With large text, the two fields take a row each.
  const { fontScale } = useWindowDimensions();
  const codeStyle = useMemo(() => ({ flexGrow: 2, flexBasis: 140 * fontScale }), [fontScale]);
  return (
    <View style={input.pair}>
      <Field
        {...code}
        ref={codeRef}
        label="Code"
        placeholder="e.g. CS 101"
        autoCapitalize="characters"
        autoFocus={autoFocus}
        style={codeStyle}
      />
      <Field {...credits} label="Credits" numeric style={styles.credits} />
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { flexGrow: 1, flexBasis: 100 },
});
