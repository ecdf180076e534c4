import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';
import { useSession } from '../../data/session/use-session';
import { useSync } from '../../data/sync/use-sync';
import { useStrings } from '../../i18n/strings';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Row } from '../../ui/list';
import { uiStrings } from '../../ui/strings';
import { showToast } from '../../ui/toast';
import { accountStrings } from './strings';
import { useSignOutWarnings } from './use-sign-out-warnings';

export function SignOutRow(): ReactNode {
  const t = useStrings(accountStrings);
  const { errorTitle } = useStrings(uiStrings);
  const { syncNow } = useSync();
  const [asking, setAsking] = useState(false);
  const signOut = useMutation({ mutationFn: useSession().signOut, onError: () => showToast(errorTitle, 'error') });
  const warnings = useSignOutWarnings(asking);
  const hasWarnings = warnings.length > 0;

  // The question does not wait for the sync, which can hang on a poor network. Its warning goes when the sync ends.
  const ask = () => {
    void syncNow();
    setAsking(true);
  };
  return (
    <>
      <Row icon={LogOut} title={t.signOut} trailing={null} onPress={ask} />
      <ConfirmDialog
        visible={asking}
        title={t.signOutQuestion}
        message={hasWarnings ? warnings.join(' ') : t.signOutSafe}
        confirmLabel={hasWarnings ? t.signOutAnyway : t.signOut}
        destructive={hasWarnings}
        busy={signOut.isPending}
        onConfirm={signOut.mutate}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
