import * as Haptics from 'expo-haptics';

const EFFECTS = {
  tap: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function haptic(effect: keyof typeof EFFECTS): void {
  // A device with no motor refuses, which is nothing to tell the student about.
  EFFECTS[effect]().catch(() => undefined);
}
