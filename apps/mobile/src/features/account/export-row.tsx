import type { AccountExport } from '@cahier/core/api/accounts';
import { useMutation } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Device } from '../../data/device';
import { useDevice } from '../../data/device-context';
import { useSession } from '../../data/session/use-session';
import { useStrings } from '../../i18n/strings';
import { saveFile } from '../../platform/save-file';
import { Row } from '../../ui/list';
import { showToast } from '../../ui/toast';
import { signInHref } from './links';
import { accountStrings } from './strings';

/** An account's data is what the server holds, and what has not reached it. A guest's is all on the device. */
async function gatherData({ store, sync }: Device): Promise<object> {
  await sync.syncNow();
  const { user, api, study, replica } = store.getState();
  if (!user) return { format: 1, exportedAt: new Date(replica.now()), account: null, data: study.records };
  return { ...(await api.request<AccountExport>('GET', '/account/export')), unsentWrites: study.queue };
}

export function ExportRow(): ReactNode {
  const t = useStrings(accountStrings);
  const device = useDevice();
  const here = usePathname();
  const { expired } = useSession();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const content = JSON.stringify(await gatherData(device), null, 2);
      await saveFile(`cahier-de-maths-${device.store.getState().today}.json`, 'application/json', content);
    },
    onError: () => showToast(t.exportFailed, 'error'),
  });
  const start = () => {
    if (expired) router.push(signInHref(here));
    else if (!isPending) mutate();
  };
  return (
    <Row
      icon={FileDown}
      title={t.export}
      subtitle={t.exportNote}
      trailing={isPending && <ActivityIndicator aria-hidden />}
      onPress={start}
    />
  );
}
