import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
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
  return (
    <View style={input.pair}>
      <Field
        {...code}
        ref={codeRef}
        label="Code"
        placeholder="e.g. CS 101"
        autoCapitalize="characters"
        autoFocus={autoFocus}
        style={styles.code}
      />
      <Field {...credits} label="Credits" numeric style={styles.credits} />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { flexGrow: 2, flexBasis: 140 },
  credits: { flexGrow: 1, flexBasis: 100 },
});
