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

  function renderAction(): ReactNode {
    // Buying the other plan now would start a second subscription.
    if (attempt.data === 'unconfirmed') return <Button label={retry} onPress={start(purchases.restore)} />;
    if (!offer) return plans.isError && <Button label={retry} onPress={() => void plans.refetch()} />;
    const label = offer.trialDays > 0 ? t.startTrial : t.subscribe;
    return (
      <>
        <Charge offer={offer} />
        <Button
          label={signIn ? t.signInFirst : label}
          busy={attempt.isPending}
          onPress={start(() => purchases.buy(plan))}
        />
      </>
    );
  }

  return (
    <PaywallFrame
      trailing={<TextLink label={t.restore} disabled={attempt.isPending} onPress={start(purchases.restore)} />}
      footer={
        <>
          <OutcomeNotice outcome={attempt.data ?? (plans.isLoadingError ? 'unavailable' : undefined)} />
          {renderAction()}
        </>
      }
    >
      {plans.isPending && <LoadingState />}
      {plans.data && <PlanPicker offers={plans.data} chosen={plan} disabled={attempt.isPending} onChoose={setPlan} />}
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
