import { type Store, STORES } from '@cahier/core/billing/plans';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useDeviceState } from '../../data/device-context';
import { useStrings } from '../../i18n/strings';
import { Row } from '../../ui/list';
import { showToast } from '../../ui/toast';
import { premiumStrings, STORE_NAMES } from './strings';

const PAGES: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** Leads to the store that sold the subscription, which need not be this device's. If that is not known, to both. */
export function ManageSubscriptionRows(): ReactNode {
  const t = useStrings(premiumStrings);
  const seller = useDeviceState(({ entitlement }) => entitlement?.store);
  const open = (store: Store) =>
    Linking.openURL(PAGES[store]).catch(() => showToast(t.outcomes.unavailable.title, 'error'));
  return (seller ? [seller] : STORES).map((store) => (
    <Row
      key={store}
      icon={ExternalLink}
      title={t.manage(STORE_NAMES[store])}
      trailing={null}
      onPress={() => void open(store)}
    />
  ));
}
