import { useNavigation } from '@react-navigation/native';
import { type ReactNode, type Ref, useMemo } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';
import { readNumber } from '../domain/values/numbers';
import { fitsCreditLimits, OWN_CREDITS } from '../domain/values/valueSchemas';
import type { TextBinding } from '../hooks/useForm';
import { Button } from './UI/Button';
import { Field, useInputStyles } from './UI/Field';

interface Props {
  code: TextBinding;
  credits: TextBinding;
  autoFocus: boolean;
  codeRef?: Ref<TextInput>;
  /** In place of opening the editor of the school's rules. */
  onNeedsOwnScale?: () => void;
}

export function CodeAndCredits({
  code,
  credits,
  autoFocus,
  codeRef,
  onNeedsOwnScale,
}: Props): ReactNode {
  const input = useInputStyles();
  // With large text, the two fields take a row each.
  const { fontScale } = useWindowDimensions();
  const codeStyle = useMemo(() => ({ flexGrow: 2, flexBasis: 140 * fontScale }), [fontScale]);
  const navigation = useNavigation();
  const needsOwnScale =
    credits.error !== undefined && fitsCreditLimits(readNumber(credits.value) ?? NaN, OWN_CREDITS);
  return (
    <>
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
      {needsOwnScale && (
        <Button
          look="plain"
          label="Use my school's own rules"
          onPress={
            onNeedsOwnScale ??
            (() => navigation.navigate('ScaleEditor', { startsFromCurrent: true }))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credits: { flexGrow: 1, flexBasis: 100 },
});
