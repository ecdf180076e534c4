import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Notifier } from './notifier';

const CHANNEL_ID = 'reminders';

function allows({ granted, ios }: Notifications.NotificationPermissionsStatus): boolean {
  const { NOT_DETERMINED, DENIED } = Notifications.IosAuthorizationStatus;
  // iOS has quieter kinds of permission, which `granted` leaves out.
  return ios ? ios.status !== NOT_DETERMINED && ios.status !== DENIED : granted;
}

const notifier: Notifier = {
  isAllowed: async () => allows(await Notifications.getPermissionsAsync()),

  async askPermission(subject) {
    // Android shows no prompt for an app that has no channel yet.
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.DEFAULT;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: subject, importance });
    }
    return allows(await Notifications.requestPermissionsAsync());
  },

  async replaceAll(notifications) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Promise.all(
      notifications.map(({ date, title, body }) =>
        Notifications.scheduleNotificationAsync({
          content: { title, body, sound: true },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        }),
      ),
    );
  },

  onTap(listener) {
    const handle = () => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) handle();
    const subscription = Notifications.addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },

  openSettings: () => void Linking.openSettings(),
};

/** No foreground handler is set, on purpose: a student who is already in the app is not interrupted. */
export const systemNotifier: Notifier | undefined = notifier;
