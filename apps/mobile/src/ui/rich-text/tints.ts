import type { Tint } from '@cahier/richtext/document';
import type { ColorName } from '../theme';

export const TINT_COLORS: Record<Tint, ColorName> = {
  blue: 'ink',
  red: 'wrong',
  green: 'right',
  orange: 'amber',
  purple: 'purple',
  grey: 'soft',
};
