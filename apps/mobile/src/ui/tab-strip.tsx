import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './segmented-control';
import { Text } from './text';
import { sizes, space, useTheme } from './theme';
import { Touchable } from './touchable';

/** Tabs inside a screen. They share the width, and scroll when it is too little. */
export function TabStrip<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" aria-label={label} style={[styles.strip, { borderColor: colors.line }]}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, selected && { borderColor: colors.ink }]}
            >
              <Text variant="label" color={selected ? 'ink' : 'soft'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
});
