import { type Day, localDay } from '@cahier/core/study/days';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { formatDay } from '../i18n/format';
import { useLanguage } from '../i18n/strings';
import { Chip } from './chip';
import { useTheme } from './theme';

export interface DayFieldProps {
  /** What a screen reader says. */
  label: string;
  /** In a browser it is empty while half typed, and can be typed out of bounds. */
  value: Day;
  min: Day;
  max: Day;
  onChange: (value: Day) => void;
}

const noonOf = (day: Day) => new Date(`${day}T12:00:00`);

/** The system's own picker: set in the page on iOS, a dialog on Android. */
export function DayField({ label, value, min, max, onChange }: DayFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const shown = formatDay(value, useLanguage(), { dateStyle: 'medium' });
  const picker = {
    mode: 'date',
    value: noonOf(value),
    minimumDate: noonOf(min),
    maximumDate: noonOf(max),
    onValueChange: (_event: unknown, date: Date) => onChange(localDay(date.getTime(), -date.getTimezoneOffset())),
  } as const;

  return Platform.OS === 'ios' ? (
    <DateTimePicker {...picker} accessibilityLabel={label} accentColor={colors.ink} themeVariant={scheme} />
  ) : (
    <Chip label={shown} spokenLabel={`${label}, ${shown}`} onPress={() => DateTimePickerAndroid.open(picker)} />
  );
}
