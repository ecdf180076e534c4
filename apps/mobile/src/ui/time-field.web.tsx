import { type ReactNode, useState } from 'react';
import type { TimeFieldProps } from './time-field';
import { usePickerStyle } from './use-picker-style';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const style = usePickerStyle();
  // `value` follows only once it is stored, which would undo the digit that has just been typed.
  const [typed, setTyped] = useState<string>();
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.value) onChange(target.value);
      }}
      onBlur={() => setTyped(undefined)}
      style={style}
    />
  );
}
