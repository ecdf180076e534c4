import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './segmented-control';
import { Text } from './text';
import { sizes, space, useTheme } from './theme';
import { Touchable } from './touchable';
import { useLargeText } from './use-large-text';
import { useReducedMotion } from './use-reduced-motion';

const ROOM_BEFORE_SELECTED = 120;

/** Tabs inside a screen. They share the width, and scroll when it is too little. */
export function TabStrip<Value extends string>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  const scroll = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Record<string, number>>({});
  const start = value === undefined ? 0 : (starts[value] ?? 0);
  const isLargeText = useLargeText();
  const animated = !useReducedMotion();
  useEffect(() => {
    scroll.current?.scrollTo({ x: Math.max(0, start - ROOM_BEFORE_SELECTED), animated });
  }, [start, animated]);

  return (
    <View role="tablist" aria-label={label} style={[styles.strip, { borderColor: colors.line }]}>
      <ScrollView ref={scroll} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onLayout={({ nativeEvent: { layout } }) => setStarts((known) => ({ ...known, [option.value]: layout.x }))}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isLargeText && styles.largeTextTab, selected && { borderColor: colors.ink }]}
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
  // It takes the screen's margins too, so that six short names fit the smallest phone.
  strip: { marginHorizontal: -space.lg, borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: 6 },
  largeTextTab: { paddingHorizontal: space.md },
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
