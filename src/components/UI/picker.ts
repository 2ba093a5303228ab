/** What the three platforms' date and time inputs share. */

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** "YYYY-MM-DD" or "HH:mm". */
  value: string;
  /** The value as the student reads it. */
  shown: string;
  invalid: boolean;
  onChange: (value: string) => void;
}

/**
 * The native pickers speak in instants. Running them in UTC keeps daylight saving, and a zone that
 * JavaScript has cached, from shifting what is picked.
 */
export function nativePickerProps({ mode, value, onChange }: PickerProps): {
  mode: PickerProps['mode'];
  value: Date;
  timeZoneName: string;
  onValueChange: (event: unknown, picked: Date) => void;
} {
  return {
    mode,
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-01T${value}:00Z`),
    timeZoneName: 'UTC',
    onValueChange(_event, picked) {
      const iso = picked.toISOString();
      onChange(mode === 'date' ? iso.slice(0, 10) : iso.slice(11, 16));
    },
  };
}
