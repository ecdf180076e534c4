import { Chip } from '@cahier/mobile/src/ui/chip';
import { List, Row } from '@cahier/mobile/src/ui/list';
import { showToast } from '@cahier/mobile/src/ui/toast';
import { type ReactNode, useSyncExternalStore } from 'react';
import { devClock } from '../dev-clock';

export function ClockSection(): ReactNode {
  const date = useSyncExternalStore(devClock.subscribe, () => new Date(devClock.now()).toDateString());
  const advance = () => void devClock.advance(1).catch((error: Error) => showToast(error.message, 'error'));
  return (
    <List title="Clock of the app and the server">
      <Row title={date} trailing={<Chip label="Advance one day" onPress={advance} />} />
    </List>
  );
}
