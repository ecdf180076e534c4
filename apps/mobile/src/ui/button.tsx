import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconShape } from './icon';
import { memoPressable } from './memo-pressable';
import { Text } from './text';
import { type ColorName, radius, space, useTheme } from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'inverse';

const VARIANTS: Record<Variant, { ground?: ColorName; text: ColorName }> = {
  primary: { ground: 'ink', text: 'onInk' },
  secondary: { ground: 'inkTint', text: 'ink' },
  quiet: { text: 'ink' },
  danger: { ground: 'wrong', text: 'onInk' },
  inverse: { ground: 'onInk', text: 'ink' },
};

interface Props {
  label: string;
  onPress: () => void;
  /** `inverse` sits on an ink card. */
  variant?: Variant;
  icon?: IconShape;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = memoPressable(function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { ground, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, ground && { backgroundColor: colors[ground] }, disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={text} />
      )}
      <Text variant="strong" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md + 2,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
