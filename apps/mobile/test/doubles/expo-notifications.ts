import type { NotificationChannelInput, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

// The part of expo-notifications that the app uses, with each system's documented limits.

export const AndroidImportance = { DEFAULT: 5 };
export const IosAuthorizationStatus = { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const KEPT_BY_IOS = 64;

type Status = keyof typeof IosAuthorizationStatus;

const newCentre = () => ({
  status: 'NOT_DETERMINED' as Status,
  /** What the student will say to the prompt. */
  answer: 'AUTHORIZED' as Status,
  channels: new Map<string, NotificationChannelInput>(),
  scheduled: [] as { date: Date; body: string }[],
  lastResponse: null as object | null,
  listeners: new Set<(response: object) => void>(),
});

export const notificationCentre = {
  ...newCentre(),
  reset() {
    Object.assign(this, newCentre());
  },
  tap() {
    this.lastResponse = { actionIdentifier: 'expo.modules.notifications.actions.DEFAULT' };
    for (const listener of this.listeners) listener(this.lastResponse);
  },
};

export async function getPermissionsAsync() {
  const { status } = notificationCentre;
  const ios = Platform.OS === 'ios' ? { status: IosAuthorizationStatus[status] } : undefined;
  return { granted: status === 'AUTHORIZED', ios };
}

export async function requestPermissionsAsync() {
  const { status, answer, channels } = notificationCentre;
  const showsPrompt = status === 'NOT_DETERMINED' && (Platform.OS === 'ios' || channels.size > 0);
  if (showsPrompt) notificationCentre.status = answer;
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id: string, channel: NotificationChannelInput) {
  notificationCentre.channels.set(id, channel);
}

export async function scheduleNotificationAsync({ content, trigger }: NotificationRequestInput) {
  if (trigger?.type !== 'date') throw new Error('With no dated trigger, this would fire at once or repeat.');
  const date = new Date(trigger.date);
  const isPast = date.getTime() <= Date.now();
  if (Platform.OS === 'ios') {
    if (isPast) throw new Error('The time interval must be greater than 0.');
    if (notificationCentre.scheduled.length >= KEPT_BY_IOS) return;
  } else {
    if (!notificationCentre.channels.has(trigger.channelId)) throw new Error('No such channel.');
    if (isPast) return;
  }
  notificationCentre.scheduled.push({ date, body: content.body });
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationCentre.scheduled = [];
}

export const getLastNotificationResponse = () => notificationCentre.lastResponse;

export function clearLastNotificationResponse() {
  notificationCentre.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener: (response: object) => void) {
  notificationCentre.listeners.add(listener);
  return { remove: () => notificationCentre.listeners.delete(listener) };
}
