import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './icon';
import { memoPressable } from './memo-pressable';
import { Text } from './text';
import { radius, sizes, space, useTheme } from './theme';
import { type Tone, TONES } from './tones';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** What a screen reader says, when the label is too terse. */
  spokenLabel?: string;
  icon?: IconShape;
  tone?: Tone;
  /** Without it, the chip is only a badge. */
  onPress?: () => void;
  /** Makes it a toggle. */
  selected?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export const Chip = memoPressable(function Chip({
  label,
  spokenLabel,
  icon,
  tone,
  onPress,
  selected,
  disabled,
  busy,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { ground, text } = TONES[tone ?? (selected ? 'solid' : 'ink')];
  const pill = (
    <View style={[styles.pill, { backgroundColor: colors[ground] }]}>
      {busy ? (
        <ActivityIndicator aria-hidden size={16} color={colors[text]} />
      ) : (
        icon && <Icon icon={icon} size={16} color={text} />
      )}
      <Text variant="label" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) {
    return (
      <View accessible role={spokenLabel ? 'img' : undefined} aria-label={spokenLabel} style={styles.badge}>
        {pill}
      </View>
    );
  }
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={spokenLabel ?? label}
      aria-checked={selected}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.target, disabled && styles.disabled]}
    >
      {pill}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, maxWidth: '100%', justifyContent: 'center' },
  badge: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    minHeight: 34,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
