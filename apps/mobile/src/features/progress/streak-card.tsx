import { streakOf } from '@cahier/core/study/streak';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../data/records/use-records';
import { useToday } from '../../data/use-today';
import { formatDay } from '../../i18n/format';
import { useLanguage, useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { progressStrings } from './strings';

export function StreakCard(): ReactNode {
  const t = useStrings(progressStrings);
  const language = useLanguage();
  const { colors } = useTheme();
  const today = useToday();
  const { days, week } = streakOf(useRecords(), today);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="strong" style={styles.title}>
          {days > 0 ? t.streak(days) : t.noStreak}
        </Text>
        <Icon icon={Flame} color={days > 0 ? 'amber' : 'soft'} />
      </View>
      <View style={styles.week}>
        {week.map(({ day, active }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={t.day(formatDay(day, language, { weekday: 'long' }), active)}
            style={styles.day}
          >
            <View style={[styles.disc, { backgroundColor: active ? colors.highlighter : colors.line }]}>
              {active && <Icon icon={Check} size={18} color="onHighlighter" />}
            </View>
            <Text variant={day === today ? 'label' : 'caption'} color={day === today ? 'ink' : 'soft'}>
              {formatDay(day, language, { weekday: 'narrow' })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between', gap: space.xs },
  day: { flex: 1, maxWidth: 38, alignItems: 'center', gap: space.xs },
  disc: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
