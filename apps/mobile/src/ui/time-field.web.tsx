import { type ReactNode, useState } from 'react';
import { fonts, radius, sizes, space, useTheme } from './theme';
import type { TimeFieldProps } from './time-field';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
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
      style={{
        minHeight: sizes.target,
        padding: `0 ${space.md}px`,
        border: 0,
        borderRadius: radius.md,
        backgroundColor: colors.inkTint,
        color: colors.ink,
        colorScheme: scheme,
        fontFamily: fonts.semibold,
        fontSize: 16,
      }}
    />
  );
}
