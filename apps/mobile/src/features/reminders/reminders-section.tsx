import { reminderOf } from '@cahier/core/reminders/plan-reminders';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useDevice, useDeviceState } from '../../data/device-context';
import { useRecords } from '../../data/records/use-records';
import { useSave } from '../../data/records/use-save';
import { switchReminders } from '../../data/reminders/reminder-switch';
import { useStrings } from '../../i18n/strings';
import type { Notifier } from '../../platform/notifier';
import { useServices } from '../../services';
import { List, Row } from '../../ui/list';
import { Switch } from '../../ui/switch';
import { TimeField } from '../../ui/time-field';
import { showToast } from '../../ui/toast';
import { reminderStrings } from './strings';
import { WeekdayChips } from './weekday-chips';

export function RemindersSection(): ReactNode {
  const t = useStrings(reminderStrings);
  const { notifier } = useServices();
  return (
    <List title={t.title}>
      {notifier ? (
        <Controls notifier={notifier} />
      ) : (
        <Row icon={BellOff} iconColor="soft" title={t.toggle} subtitle={t.unavailable} />
      )}
    </List>
  );
}

function Controls({ notifier }: { notifier: Notifier }): ReactNode {
  const t = useStrings(reminderStrings);
  const { store } = useDevice();
  const state = useDeviceState(({ reminders }) => reminders);
  const { time, weekdays } = useRecords(reminderOf);
  const save = useSave();

  async function toggle(on: boolean): Promise<void> {
    if (!on) return switchReminders(store, 'off');
    await switchReminders(store, (await notifier.askPermission(t.title)) ? 'on' : 'denied');
  }
  const onToggle = (on: boolean) => void toggle(on).catch(() => showToast(t.failed, 'error'));

  return (
    <>
      <Row
        icon={Bell}
        title={t.toggle}
        subtitle={t.thisDevice}
        trailing={<Switch label={t.toggle} value={state === 'on'} onChange={onToggle} />}
      />
      {state === 'denied' && (
        <Row
          icon={BellOff}
          iconColor="amber"
          overline={t.denied}
          title={t.openSettings}
          titleColor="ink"
          onPress={notifier.openSettings}
        />
      )}
      {state === 'on' && (
        <>
          <Row
            icon={Clock}
            title={t.time}
            trailing={
              <TimeField
                label={t.time}
                value={time}
                onChange={(time) => void save({ type: 'setReminder', time, weekdays })}
              />
            }
          />
          <WeekdayChips
            weekdays={weekdays}
            onChange={(weekdays) => void save({ type: 'setReminder', time, weekdays })}
          />
        </>
      )}
    </>
  );
}
