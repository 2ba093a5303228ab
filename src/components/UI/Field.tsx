import { memo, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, space, TOUCH } from '../../constants/metrics';
import { paletteStyles, usePalette } from '../../hooks/usePalette';
import { Labelled, type LabelledProps } from './Labelled';

interface InputProps extends Omit<TextInputProps, 'onFocus'> {
  ref?: Ref<TextInput>;
  label: string;
  invalid: boolean;
  numeric?: boolean;
}

/** A bare text box, for a table whose columns carry the visible labels. */
export function Input({ label, invalid, numeric, style, ...input }: InputProps): ReactNode {
  const styles = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      autoComplete="off"
      autoCorrect={false}
      autoCapitalize="words"
      inputMode={numeric ? 'decimal' : 'text'}
      // Left on, Android selects all again at the next layout, and the next key replaces it.
      selectTextOnFocus={numeric && !focused}
      returnKeyType="done"
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      selectionHandleColor={palette.accent}
      {...input}
      onFocus={() => setFocused(true)}
      onBlur={(event) => {
        setFocused(false);
        input.onBlur?.(event);
      }}
      style={[styles.box, styles.text, focused && styles.focused, invalid && styles.invalid, style]}
    />
  );
}

type FieldProps = LabelledProps & Omit<InputProps, 'style' | 'invalid'>;

export const Field = memo(function Field({ hint, error, style, ...input }: FieldProps): ReactNode {
  return (
    <Labelled label={input.label} hint={hint} error={error} style={style}>
      <Input {...input} invalid={error !== undefined} />
    </Labelled>
  );
});

export const useInputStyles = paletteStyles((palette) => ({
  box: {
    minHeight: TOUCH + 4,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  text: { width: '100%', fontSize: 16, color: palette.text },
  picker: { justifyContent: 'center' },
  focused: { borderColor: palette.accent, outlineColor: palette.accent },
  invalid: { borderColor: palette.bad, outlineColor: palette.bad },
  /** For two fields that share a row where they fit. */
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, flexBasis: 110 },
}));
