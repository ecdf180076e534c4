import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReviewQueue } from '../../data/records/use-review-queue';
import { useStrings } from '../../i18n/strings';
import { Brand } from '../../ui/brand';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { fontScales, radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useWide } from '../../ui/use-wide';
import { shellStrings } from './strings';

const TABS = [
  { name: 'index', icon: House },
  { name: 'review', icon: Layers },
  { name: 'progress', icon: Chart },
  { name: 'settings', icon: Settings },
] as const;

/** A bar under the thumb on a phone; a side rail on a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useStrings(shellStrings);
  const { colors } = useTheme();
  const wide = useWide();
  const shape = wide
    ? [styles.rail, { paddingTop: insets.top + space.md, marginLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];

  return (
    <View role="navigation" style={[shape, { backgroundColor: colors.card, borderColor: colors.line }]}>
      {wide && (
        <View style={styles.brand}>
          <Brand />
        </View>
      )}
      <View role="tablist" style={wide ? styles.railTabs : styles.barTabs}>
        {TABS.map(({ name, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          const color = selected ? 'ink' : 'soft';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={t.tabs[name]}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={wide ? [styles.railTab, selected && { backgroundColor: colors.inkTint }] : styles.barTab}
            >
              <View style={!wide && [styles.pill, selected && { backgroundColor: colors.inkTint }]}>
                <Icon icon={icon} color={color} />
              </View>
              <Text variant={wide ? 'strong' : 'tiny'} color={color} maxFontSizeMultiplier={fontScales.maxInGrid}>
                {t.tabs[name]}
              </Text>
              {name === 'review' && <DueBadge />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function DueBadge(): ReactNode {
  const { colors } = useTheme();
  const position = useWide() ? styles.railBadge : styles.barBadge;
  const dueCount = useReviewQueue().length;
  if (dueCount === 0) return null;
  return (
    <View style={[styles.badge, position, { backgroundColor: colors.highlighter }]}>
      <Text variant="tiny" color="onHighlighter" align="center" maxFontSizeMultiplier={fontScales.maxInGrid}>
        {dueCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6, outlineOffset: -2 },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  rail: { width: 240, paddingHorizontal: space.md, borderRightWidth: 1 },
  brand: { padding: space.sm, marginBottom: space.lg },
  railTabs: { gap: space.xs },
  railTab: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.md },
  badge: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 1, borderRadius: radius.pill },
  barBadge: { position: 'absolute', top: 3, left: '50%', marginLeft: space.sm },
  railBadge: { marginLeft: 'auto' },
});
