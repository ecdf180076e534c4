import { maySubscribe } from '@cahier/core/billing/entitlement';
import { router, useIsFocused } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useEntitlement } from '../../data/entitlement/use-entitlement';
import { useSession } from '../../data/session/use-session';
import { useStrings } from '../../i18n/strings';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { returnTo, withinApp } from '../../ui/go-back';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { showToast } from '../../ui/toast';
import { signInHref } from '../account/links';
import { accountStrings } from '../account/strings';
import { paywallHref } from '../content/links';
import { Checkout } from './checkout';
import { PaywallFrame } from './paywall-frame';
import { premiumStrings } from './strings';
import { SubscriptionRows } from './subscription-rows';

export function PaywallScreen({ next }: { next?: string }): ReactNode {
  const t = useStrings(premiumStrings);
  const account = useStrings(accountStrings);
  const { billing } = useServices();
  const { user, expired } = useSession();
  const entitlement = useEntitlement();
  const signIn = user && !expired ? undefined : () => router.push(signInHref(paywallHref(withinApp(next))));

  // However Premium comes: a purchase, a parent's approval, or signing in to an account that has it.
  const isDone = useIsFocused() && entitlement.active;
  const leave = useEffectEvent(() => {
    showToast(t.welcome, 'success');
    returnTo(next);
  });
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  if (!maySubscribe(entitlement)) {
    return (
      <PaywallFrame>
        <List>
          <SubscriptionRows />
        </List>
      </PaywallFrame>
    );
  }
  if (billing) return <Checkout billing={billing} signIn={signIn} />;
  return (
    <PaywallFrame footer={signIn && <Button label={account.signIn} onPress={signIn} />}>
      <Notice icon={Smartphone} tone="neutral" title={t.outcomes.unavailable.title} message={t.inBrowser} />
    </PaywallFrame>
  );
}
