import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { useScaledTextProps } from './font-scale';
import { type ColorName, fontScales, type Theme, useTheme } from './theme';

interface Props extends TextProps {
  variant?: keyof Theme['type'];
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: Props): ReactNode {
  const { type, colors } = useTheme();
  const maxScale = props.maxFontSizeMultiplier ?? (variant === 'title' ? fontScales.maxTitle : fontScales.max);
  const scaledProps = useScaledTextProps([type[variant], { color: colors[color], textAlign: align }, style], maxScale);
  return <NativeText role={variant === 'title' ? 'heading' : undefined} {...props} {...scaledProps} />;
}
