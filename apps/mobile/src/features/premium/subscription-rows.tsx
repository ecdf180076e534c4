import { type Entitlement, maySubscribe } from '@cahier/core/billing/entitlement';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useEntitlement } from '../../data/entitlement/use-entitlement';
import { formatDate } from '../../i18n/format';
import { type Language, useLanguage, useStrings } from '../../i18n/strings';
import { Row } from '../../ui/list';
import { paywallHref } from '../content/links';
import { ManageSubscriptionRows } from './manage-subscription';
import { premiumStrings } from './strings';

function describe(
  { active, plan, inTrial, willRenew, paymentFailed, expiresAt }: Entitlement,
  language: Language,
): string {
  const t = premiumStrings[language];
  if (!plan || expiresAt === null) return active ? t.asAuthor : t.free;

  const date = formatDate(expiresAt, language);
  const state = (name: keyof typeof t.states, next: string) => `${t.plans[plan]}, ${t.states[name]}.\n${next}`;
  if (paymentFailed) return state('unpaid', t.fixPayment);
  if (!active) return t.endedOn(date);
  const nextCharge = inTrial ? t.firstChargeOn(date) : t.renewsOn(date);
  return state(inTrial ? 'trial' : 'active', willRenew ? nextCharge : t.endsOn(date));
}

export function SubscriptionRows(): ReactNode {
  const t = useStrings(premiumStrings);
  const language = useLanguage();
  const entitlement = useEntitlement();
  const isFree = maySubscribe(entitlement);
  const openPaywall = () => router.push(paywallHref('/settings'));
  return (
    <>
      <Row
        icon={entitlement.paymentFailed ? CircleAlert : Star}
        iconColor={entitlement.paymentFailed ? 'amber' : 'ink'}
        title={t.subscription}
        subtitle={describe(entitlement, language)}
        onPress={isFree ? openPaywall : undefined}
      />
      {!isFree && entitlement.store && <ManageSubscriptionRows />}
    </>
  );
}
