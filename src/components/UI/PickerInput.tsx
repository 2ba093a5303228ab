import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { useInputStyles } from './Field';
import { nativePickerProps, type PickerProps } from './picker';

/** iOS: the system's compact control, which opens its own popover. */
export function PickerInput(props: PickerProps): ReactNode {
  const input = useInputStyles();
  const palette = usePalette();
  return (
    <View style={[input.box, input.picker, props.invalid && input.invalid, styles.box]}>
      <DateTimePicker
        {...nativePickerProps(props)}
        display="compact"
        accentColor={palette.accent}
        accessibilityLabel={props.label}
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', paddingHorizontal: 0 } });
