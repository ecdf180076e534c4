import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useSession } from '../../data/session/use-session';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { legalStrings } from '../legal/strings';
import { ExportRow } from './export-row';
import { SignOutRow } from './sign-out-row';
import { accountStrings } from './strings';

export function DataSection(): ReactNode {
  const t = useStrings(accountStrings);
  const { privacy } = useStrings(legalStrings);
  const { user } = useSession();
  return (
    <List title={t.data}>
      <Row icon={ShieldCheck} title={privacy} onPress={() => router.push('/privacy')} />
      <ExportRow />
      {user && (
        <>
          <SignOutRow />
          <Row
            icon={Trash}
            iconColor="wrong"
            titleColor="wrong"
            title={t.delete}
            onPress={() => router.push('/delete-account')}
          />
        </>
      )}
    </List>
  );
}
