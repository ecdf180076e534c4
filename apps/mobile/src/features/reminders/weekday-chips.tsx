import { EVERY_WEEKDAY } from '@cahier/core/reminders/plan-reminders';
import { addDays } from '@cahier/core/study/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../i18n/format';
import { useLanguage, useStrings } from '../../i18n/strings';
import { Text } from '../../ui/text';
import { radius, sizes, space, useTheme } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { reminderStrings } from './strings';

const A_SUNDAY = '2027-01-03';

interface Props {
  /** Monday is 1. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ weekdays, onChange }: Props): ReactNode {
  const t = useStrings(reminderStrings);
  const language = useLanguage();
  const { colors } = useTheme();

  function toggle(toggled: number): void {
    const chosen = EVERY_WEEKDAY.filter((weekday) => weekdays.includes(weekday) !== (weekday === toggled));
    if (chosen.length > 0) onChange(chosen);
    else showToast(t.oneDayAtLeast);
  }

  return (
    <View role="group" aria-label={t.days} style={styles.week}>
      {EVERY_WEEKDAY.map((weekday) => {
        const day = addDays(A_SUNDAY, weekday);
        const checked = weekdays.includes(weekday);
        const look = checked
          ? { backgroundColor: colors.ink, borderColor: colors.ink }
          : { borderColor: colors.outline };
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={checked}
            aria-label={formatDay(day, language, { weekday: 'long' })}
            onPress={() => toggle(weekday)}
            style={styles.target}
          >
            <View style={[styles.chip, look]}>
              <Text variant="label" color={checked ? 'onInk' : 'soft'} maxFontSizeMultiplier={1.5}>
                {formatDay(day, language, { weekday: 'narrow' })}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', maxWidth: sizes.form, paddingHorizontal: space.sm, paddingBottom: space.md },
  target: { flex: 1, minHeight: sizes.target, alignItems: 'center', justifyContent: 'center' },
  chip: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
