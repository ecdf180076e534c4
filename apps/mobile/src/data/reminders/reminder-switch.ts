import { announce, type DeviceStore } from '../device-state';
import { readValue, writeValue } from '../stored-values';

const KEY = 'reminders';

/**
 * Each device's own choice, never synced: a tablet that refuses notifications leaves the phone alone. `denied` is
 * wanted by the student but blocked by the system.
 */
export type ReminderSwitch = 'on' | 'off' | 'denied';

export async function loadReminderSwitch(store: DeviceStore): Promise<void> {
  store.setState({ reminders: (await readValue<ReminderSwitch>(KEY)) ?? 'off' });
}

export async function switchReminders(store: DeviceStore, reminders: ReminderSwitch): Promise<void> {
  if (store.getState().reminders === reminders) return;
  store.setState({ reminders });
  await writeValue(KEY, reminders).catch(() => announce(store, 'saveFailed'));
}
