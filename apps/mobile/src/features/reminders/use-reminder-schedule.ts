import { planReminders } from '@cahier/core/reminders/plan-reminders';
import { takeTurns } from '@cahier/core/sync/in-turn';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useDevice, useDeviceFields } from '../../data/device-context';
import { switchReminders } from '../../data/reminders/reminder-switch';
import { useLanguage } from '../../i18n/strings';
import { watchForeground } from '../../platform/foreground';
import { useServices } from '../../services';
import { showToast } from '../../ui/toast';
import { notificationOf } from './notification-of';
import { reminderStrings } from './strings';

/** Ratings come in bursts, and only the last one needs a new schedule. */
const PAUSE_MS = 1000;

const inTurn = takeTurns();

function openReview(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/review');
}

/** A notification's text is fixed when it is scheduled, so all are replaced whenever a count may have changed. */
export function useReminderSchedule(): void {
  const { notifier, clock } = useServices();
  const { store } = useDevice();
  const language = useLanguage();
  const chapters = useCatalogue().data?.chapters;
  const inputs = useDeviceFields(({ reminders, study, tier, today }) =>
    reminders === 'on' ? [study.records, tier, today] : [reminders],
  );

  async function rebuild(): Promise<void> {
    if (!notifier) return;
    const isAllowed = await notifier.isAllowed();
    const { reminders, study, tier } = store.getState();
    // The permission can be given or taken away in the system's settings, while the app is behind.
    if (reminders !== 'off') await switchReminders(store, isAllowed ? 'on' : 'denied');
    if (reminders === 'off' || !isAllowed) return notifier.replaceAll([]);

    // The device's own time, right or wrong, since it is what sets a notification off.
    const now = clock.now();
    const student = { chapters: chapters ?? [], records: study.records, tier };
    const planned = planReminders(student, now, -new Date(now).getTimezoneOffset());
    await notifier.replaceAll(planned.map((reminder) => notificationOf(reminder, language)));
  }

  const rebuildNow = () => void inTurn(rebuild).catch(() => showToast(reminderStrings[language].failed, 'error'));
  const rebuildSoon = useDebouncedCallback(rebuildNow, PAUSE_MS);

  useEffect(() => void rebuildSoon(), [rebuildSoon, inputs, chapters, language]);
  useEffect(
    () =>
      watchForeground(() => {
        // Timers stop in the background.
        rebuildSoon();
        rebuildSoon.flush();
      }),
    [rebuildSoon],
  );
  useEffect(() => notifier?.onTap(openReview), [notifier]);
}
