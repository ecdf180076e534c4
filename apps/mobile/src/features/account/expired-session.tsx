import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useSession } from '../../data/session/use-session';
import { defineStrings, useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { signInHref } from './links';

// Apart from the account's other wording, since Home is in the first load.
const strings = defineStrings({
  fr: { title: 'Reconnecte-toi', body: 'Ta session a expiré. Ton travail attend sur cet appareil.' },
  en: { title: 'Sign in again', body: 'Your session has expired. Your work is waiting on this device.' },
});

/** Draws nothing while the session is good. */
export function ExpiredSession({ next }: { next?: string }): ReactNode {
  const t = useStrings(strings);
  if (!useSession().expired) return null;
  return (
    <List tone="warning">
      <Row
        icon={LogIn}
        iconColor="amber"
        title={t.title}
        subtitle={t.body}
        onPress={() => router.push(signInHref(next))}
      />
    </List>
  );
}
