import type { Notifier } from './notifier';

/** A browser can show a notification now, but cannot keep one for a date when the page is closed. */
export const systemNotifier: Notifier | undefined = undefined;
