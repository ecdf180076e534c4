import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { useSession } from '../../data/session/use-session';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { SubscriptionRows } from '../premium/subscription-rows';
import { ExpiredSession } from './expired-session';
import { signInHref, signUpHref } from './links';
import { accountStrings } from './strings';
import { SyncRows } from './sync-rows';

const HERE = '/settings';

export function AccountSection(): ReactNode {
  const t = useStrings(accountStrings);
  const { user } = useSession();
  return (
    <>
      <ExpiredSession next={HERE} />
      <List title={t.account}>
        {user ? (
          <>
            <Row icon={UserRound} title={user.email} />
            <SyncRows />
          </>
        ) : (
          <>
            <Row
              icon={UserRoundPlus}
              title={t.signUp}
              subtitle={t.signUpWhy}
              onPress={() => router.push(signUpHref(HERE))}
            />
            <Row icon={LogIn} title={t.signIn} onPress={() => router.push(signInHref(HERE))} />
          </>
        )}
        <SubscriptionRows />
      </List>
    </>
  );
}
