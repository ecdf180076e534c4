import type { Plan } from '@cahier/core/billing/plans';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useDevice } from '../../data/device-context';
import type { Outcome } from '../../data/entitlement/purchases';
import { useStrings } from '../../i18n/strings';
import type { Billing, PlanOffer } from '../../platform/billing/billing';
import { Button } from '../../ui/button';
import { LoadingState } from '../../ui/states';
import { uiStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { TextLink } from '../../ui/text-link';
import { LegalLinks } from '../legal/legal-links';
import { OutcomeNotice } from './outcome-notice';
import { PaywallFrame } from './paywall-frame';
import { PlanPicker } from './plan-picker';
import { premiumStrings } from './strings';

interface Props {
  billing: Billing;
  /** Given when the student must sign in before buying or restoring. */
  signIn?: () => void;
}

export function Checkout({ billing, signIn }: Props): ReactNode {
  const t = useStrings(premiumStrings);
  const { retry } = useStrings(uiStrings);
  const { purchases } = useDevice();
  // The smaller commitment comes ticked: most buyers are minors.
  const [plan, setPlan] = useState<Plan>('monthly');
  // Not kept between visits, or a trial that has been used could be promised again.
  const plans = useQuery({ queryKey: ['plans'], queryFn: billing.fetchPlans, gcTime: 0, refetchOnWindowFocus: false });
  const attempt = useMutation({ mutationFn: (act: () => Promise<Outcome>) => act() });
  const start = (act: () => Promise<Outcome>) => signIn ?? (() => attempt.mutate(act));
  const offer = plans.data?.find((candidate) => candidate.plan === plan);
  const buyLabel = offer?.trialDays ? t.startTrial : t.subscribe;

  const footer = offer ? (
    <>
      <OutcomeNotice outcome={attempt.data} />
      <Charge offer={offer} />
      <Button
        label={signIn ? t.signInFirst : buyLabel}
        busy={attempt.isPending}
        onPress={start(() => purchases.buy(plan))}
      />
    </>
  ) : (
    <>
      <OutcomeNotice outcome={attempt.data ?? 'unavailable'} />
      <Button label={retry} onPress={() => void plans.refetch()} />
    </>
  );
  return (
    <PaywallFrame
      trailing={<TextLink label={t.restore} disabled={attempt.isPending} onPress={start(purchases.restore)} />}
      footer={!plans.isPending && footer}
    >
      {plans.isPending && <LoadingState />}
      {plans.data && <PlanPicker offers={plans.data} chosen={plan} disabled={attempt.isPending} onChoose={setPlan} />}
      <LegalLinks note={t.renewal} />
    </PaywallFrame>
  );
}

/** What the button below it commits to. */
function Charge({ offer: { plan, price, trialDays } }: { offer: PlanOffer }): ReactNode {
  const t = useStrings(premiumStrings);
  const rate = `${price} ${t.per[plan]}`;
  return (
    <Text variant="caption" align="center">
      {trialDays > 0 ? t.chargeAfterTrial(trialDays, rate) : t.charge(rate)}
    </Text>
  );
}
