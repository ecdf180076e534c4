import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from './text';
import { fonts, useTheme } from './theme';

interface Props {
  /** From 0 to 100. */
  percent: number;
  /** What is being measured, for screen readers. */
  label: string;
  size?: number;
  /** Replaces the number in the middle. */
  children?: ReactNode;
}

export function Ring({ percent, label, size = 44, children }: Props): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = Math.max(4.5, size / 13);
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, fill: 'none', strokeWidth };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.line} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={percent >= 100 ? colors.right : colors.ink}
              strokeLinecap="round"
              strokeDasharray={[(length * percent) / 100, length]}
            />
          )}
        </Svg>
      </View>
      {children ?? (
        <Text variant="tiny" maxFontSizeMultiplier={1.2} style={styles.number}>
          {percent}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
  number: { fontFamily: fonts.bold },
});
