import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';
import { useTheme } from './theme';

export interface SwitchProps {
  /** What a screen reader says. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
      thumbColor="white"
      trackColor={{ false: colors.outline, true: colors.ink }}
    />
  );
}
