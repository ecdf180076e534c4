import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useTheme } from './theme';
import { type Tone, TONES } from './tones';

interface Props extends ViewProps {
  tone?: Tone;
}

export function Card({ tone = 'plain', style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[TONES[tone].ground];
  const borderColor = tone === 'plain' ? colors.line : backgroundColor;
  return <View {...props} style={[styles.card, { backgroundColor, borderColor }, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.sm, borderWidth: 1, borderRadius: radius.lg },
});
