import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconShape } from './icon';
import { memoPressable } from './memo-pressable';
import { type ColorName, radius, sizes, useTheme } from './theme';
import { Touchable } from './touchable';

interface Props {
  icon: IconShape;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export const IconButton = memoPressable(function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled]}
      activeStyle={{ backgroundColor: colors.well }}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.35 },
});
