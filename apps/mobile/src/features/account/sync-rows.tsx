import type { PendingWrite } from '@cahier/core/sync/pending-write';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../data/session/use-session';
import { useSync } from '../../data/sync/use-sync';
import { useOnline } from '../../data/use-online';
import { formatDate, joinFacts } from '../../i18n/format';
import { useLanguage, useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { IconButton } from '../../ui/icon-button';
import { Cell, Row } from '../../ui/list';
import { uiStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { accountStrings } from './strings';

/** What the server does not have yet, and why. */
export function SyncRows(): ReactNode {
  const t = useStrings(accountStrings);
  const online = useOnline();
  const { expired } = useSession();
  const { waiting, refused, syncing, syncNow } = useSync();
  const unsent = waiting + refused.length;
  const sync = async () => {
    if (!(await syncNow())) showToast(t.syncFailed, 'error');
  };
  return (
    <>
      <Row
        icon={unsent > 0 ? CloudUpload : CloudCheck}
        iconColor={unsent > 0 ? 'amber' : 'right'}
        title={t.sync}
        subtitle={joinFacts(unsent > 0 ? t.waiting(unsent) : t.synced, !online && t.offline)}
        trailing={
          <IconButton
            icon={RefreshCw}
            color="ink"
            label={t.syncNow}
            disabled={syncing || expired}
            onPress={() => void sync()}
          />
        }
      />
      {refused.map((write) => (
        <RefusedWrite key={write.id} write={write} />
      ))}
    </>
  );
}

function RefusedWrite({ write }: { write: PendingWrite }): ReactNode {
  const t = useStrings(accountStrings);
  const ui = useStrings(uiStrings);
  const language = useLanguage();
  const { retry, discard } = useSync();
  const [discarding, setDiscarding] = useState(false);
  return (
    <Cell>
      <View>
        <Text variant="label" color="wrong">
          {t.refused}
        </Text>
        <Text variant="strong">{joinFacts(t.entities[write.entity], formatDate(write.createdAt, language))}</Text>
        <Text variant="caption" color="soft" numberOfLines={3}>
          {write.refusal}
        </Text>
      </View>
      <View style={styles.actions}>
        <Chip icon={RefreshCw} label={ui.retry} onPress={() => retry(write.id)} />
        <Chip tone="neutral" label={t.discard} onPress={() => setDiscarding(true)} />
      </View>
      <ConfirmDialog
        visible={discarding}
        title={t.discardQuestion}
        message={t.discardBody}
        confirmLabel={t.discard}
        destructive
        onConfirm={() => discard(write.id)}
        onCancel={() => setDiscarding(false)}
      />
    </Cell>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
