import type { Plan } from '@cahier/core/billing/plans';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import type { PlanOffer } from '../../platform/billing/billing';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, space, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { premiumStrings } from './strings';

interface Props {
  offers: PlanOffer[];
  chosen: Plan;
  disabled: boolean;
  onChoose: (plan: Plan) => void;
}

export function PlanPicker({ offers, chosen, disabled, onChoose }: Props): ReactNode {
  const t = useStrings(premiumStrings);
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t.plan} style={styles.plans}>
      {offers.map(({ plan, price, trialDays }) => {
        const checked = plan === chosen;
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={checked}
            disabled={disabled}
            onPress={() => onChoose(plan)}
            style={[styles.plan, { backgroundColor: colors.card, borderColor: checked ? colors.ink : colors.line }]}
          >
            <Icon icon={checked ? CircleCheck : Circle} color={checked ? 'ink' : 'outline'} />
            <View style={styles.name}>
              <Text variant="strong">{t.plans[plan]}</Text>
              {trialDays > 0 && (
                <Text
                  variant="tiny"
                  color="onHighlighter"
                  style={[styles.badge, { backgroundColor: colors.highlighter }]}
                >
                  {t.trial(trialDays)}
                </Text>
              )}
            </View>
            <View>
              <Text variant="heading" align="right">
                {price}
              </Text>
              <Text variant="caption" color="soft" align="right">
                {t.per[plan]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: space.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: space.md,
    borderWidth: 2,
    borderRadius: radius.lg,
  },
  name: { flex: 1, alignItems: 'flex-start', gap: 2 },
  badge: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.sm, overflow: 'hidden' },
});
