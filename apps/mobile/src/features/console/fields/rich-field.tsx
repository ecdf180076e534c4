import type { ReactNode } from 'react';
import { useFontScale } from '../../../ui/font-scale';
import { TextField } from '../../../ui/text-field';
import { useWide } from '../../../ui/use-wide';
import { useInsertable } from '../insert/insertion';

const LINE_HEIGHT = 22;
const PADDING = 26;

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  hint?: string;
  error?: string;
  leastLines?: number;
}

/** A field of Markdown, which takes the insert buttons and grows with its text. */
export function RichField({ value, onChange, leastLines = 2, ...field }: Props): ReactNode {
  const fontScale = useFontScale();
  const charactersPerLine = (useWide() ? 60 : 26) / fontScale;
  const lines = value.split('\n').reduce((sum, line) => sum + (Math.ceil(line.length / charactersPerLine) || 1), 0);
  const height = PADDING + LINE_HEIGHT * fontScale * Math.max(leastLines, lines);
  return (
    <TextField
      {...field}
      {...useInsertable(value, onChange)}
      style={{ height, minHeight: height, lineHeight: LINE_HEIGHT }}
    />
  );
}
