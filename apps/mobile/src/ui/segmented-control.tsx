import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, sizes, space, useTheme } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';

export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { backgroundColor: colors.well }]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              checked && { backgroundColor: colors.card, borderColor: colors.ink },
            ]}
          >
            <Text variant="label" color={checked ? 'ink' : 'soft'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
});
