import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { useInputStyles } from './Field';
import { nativePickerProps, type PickerProps } from './picker';
import { Tap } from './Tap';

/** Opens the system's dialog, which follows the 12- or 24-hour setting by itself. */
export function PickerInput(props: PickerProps): ReactNode {
  const input = useInputStyles();
  return (
    <Tap
      aria-label={props.label}
      aria-valuetext={props.shown}
      onPress={() => DateTimePickerAndroid.open(nativePickerProps(props))}
      style={[input.box, input.picker, props.invalid && input.invalid]}
    >
      <AppText>{props.shown}</AppText>
    </Tap>
  );
}
