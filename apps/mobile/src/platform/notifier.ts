export interface DatedNotification {
  date: Date;
  title: string;
  body: string;
}

/** Notifications that the device shows by itself, with no server and the app closed. */
export interface Notifier {
  isAllowed: () => Promise<boolean>;
  /** Prompts, if the system still will. `subject` names these notifications in Android's settings. */
  askPermission: (subject: string) => Promise<boolean>;
  /** Cancels all those that are scheduled, then schedules these. Calls must not overlap. */
  replaceAll: (notifications: readonly DatedNotification[]) => Promise<void>;
  /** Also tells of the tap that launched the app. Returns the way to stop listening. */
  onTap: (listener: () => void) => () => void;
  /** Opens the system's page where a refusal can be undone. */
  openSettings: () => void;
}
