import type { DatedNotification, Notifier } from '@cahier/mobile/src/platform/notifier';
import { showToast } from '@cahier/mobile/src/ui/toast';
import { create } from 'zustand';
import { createKeptState } from './kept-state';

type Answer = 'granted' | 'denied';

/** `answer` is what the student will say to the prompt. */
export const usePermission = createKeptState<{ asked: boolean; answer: Answer }>('notifications', {
  asked: false,
  answer: 'granted',
});

export const useScheduled = create<{ notifications: readonly DatedNotification[]; taps: number }>(() => ({
  notifications: [],
  taps: 0,
}));

async function isAllowed(): Promise<boolean> {
  const { asked, answer } = await usePermission.read();
  return asked && answer === 'granted';
}

/** Lists notifications in the dev panel instead of scheduling them. */
export const devNotifier: Notifier = {
  isAllowed,
  askPermission() {
    usePermission.setState({ asked: true });
    return isAllowed();
  },
  replaceAll: (notifications) => Promise.resolve(useScheduled.setState({ notifications })),
  onTap: (listener) => useScheduled.subscribe(({ taps }, before) => taps > before.taps && listener()),
  openSettings: () => showToast('A phone would open its settings. Here, use the dev panel.'),
};
