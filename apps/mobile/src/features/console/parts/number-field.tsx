import type { ReactNode } from 'react';
import { TextField } from '../../../ui/text-field';

interface Props {
  label: string;
  hint?: string;
  most: number;
  value?: number;
  onChange: (value: number) => void;
}

/** A whole number. A key that would make it anything else, or more than `most`, does nothing. */
export function NumberField({ most, value, onChange, ...field }: Props): ReactNode {
  const type = (text: string) => {
    if (/^\d*$/.test(text) && Number(text) <= most) onChange(Number(text));
  };
  return <TextField {...field} inputMode="numeric" value={String(value ?? '')} onChangeText={type} />;
}
