import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Chip } from './chip';
import { useTheme } from './theme';

export interface TimeFieldProps {
  /** What a screen reader says. */
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
}

/** The system's own picker: set in the page on iOS, a dialog on Android. */
export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [hours, minutes] = value.split(':').map(Number);
  const picker = {
    mode: 'time',
    // Any day on which the clocks do not change.
    value: new Date(2027, 0, 1, hours, minutes),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toTimeString().slice(0, 5)),
  } as const;

  if (Platform.OS === 'ios') {
    return <DateTimePicker {...picker} accessibilityLabel={label} accentColor={colors.ink} themeVariant={scheme} />;
  }
  const open = () => DateTimePickerAndroid.open({ ...picker, is24Hour: true });
  return <Chip label={value} spokenLabel={`${label}, ${value}`} onPress={open} />;
}
