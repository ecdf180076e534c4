import type { ReactNode } from 'react';
import type { DayFieldProps } from './day-field';
import { usePickerStyle } from './use-picker-style';

export function DayField({ label, onChange, ...days }: DayFieldProps): ReactNode {
  const style = usePickerStyle();
  return (
    <input
      type="date"
      required
      aria-label={label}
      {...days}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    />
  );
}
