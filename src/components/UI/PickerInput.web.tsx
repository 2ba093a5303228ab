import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TOUCH } from '../../constants/metrics';
import { palettes } from '../../constants/palettes';
import { usePalette } from '../../hooks/usePalette';
import { useInputStyles } from './Field';
import type { PickerProps } from './picker';

/** The browser's own input. It reports an empty value while only part of one is typed. */
export function PickerInput({ mode, label, value, invalid, onChange }: PickerProps): ReactNode {
  const input = useInputStyles();
  const palette = usePalette();
  return (
    <View style={[input.box, input.picker, invalid && input.invalid, { paddingHorizontal: 6 }]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={({ target }) => onChange(target.value)}
        style={{
          minHeight: TOUCH,
          border: 0,
          background: 'none',
          font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
          color: palette.text,
          outlineColor: palette.accent,
          colorScheme: palette === palettes.dark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
