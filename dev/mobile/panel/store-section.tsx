import { readSession } from '@cahier/mobile/src/data/session/stored-session';
import { Chip } from '@cahier/mobile/src/ui/chip';
import { Cell, List } from '@cahier/mobile/src/ui/list';
import { Text } from '@cahier/mobile/src/ui/text';
import { space } from '@cahier/mobile/src/ui/theme';
import { showToast } from '@cahier/mobile/src/ui/toast';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { askDevServer } from '../dev-api';
import { announceChange, NEW_STORE_ACCOUNT, OUTCOMES, sell, useStoreAccount } from '../dev-billing';

/** Those of dev/server/local-store.ts. */
const STATES = ['monthly', 'yearly', 'trial', 'cancelled', 'unpaid', 'lapsed'];

async function switchSubscription(state: string): Promise<void> {
  const session = await readSession();
  if (!session) throw new Error('Sign in first.');
  await askDevServer('/subscription', { userId: session.user.id, state });
  announceChange();
}

export function StoreSection(): ReactNode {
  const { outcome: next, awaitingApproval } = useStoreAccount();
  const report = (error: Error) => showToast(error.message, 'error');
  function approve(): void {
    if (awaitingApproval) sell(awaitingApproval);
    announceChange();
  }
  return (
    <List title="Store">
      <Choices label="Next purchase">
        {OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            label={outcome}
            selected={outcome === next}
            onPress={() => useStoreAccount.setState({ outcome })}
          />
        ))}
      </Choices>
      <Choices label="Switch this account’s subscription to">
        {STATES.map((state) => (
          <Chip key={state} label={state} onPress={() => void switchSubscription(state).catch(report)} />
        ))}
      </Choices>
      <Choices label="Store account">
        <Chip label="Approve as the parent" disabled={!awaitingApproval} onPress={approve} />
        <Chip label="Forget its purchases" onPress={() => useStoreAccount.setState(NEW_STORE_ACCOUNT)} />
      </Choices>
    </List>
  );
}

function Choices({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Cell>
      <Text variant="label">{label}</Text>
      <View style={styles.chips}>{children}</View>
    </Cell>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
