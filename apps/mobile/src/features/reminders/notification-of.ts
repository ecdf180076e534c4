import type { PlannedReminder } from '@cahier/core/reminders/plan-reminders';
import { joinFacts } from '../../i18n/format';
import type { Language } from '../../i18n/strings';
import type { DatedNotification } from '../../platform/notifier';
import { uiStrings } from '../../ui/strings';
import { nameTest } from '../coach/class-test/name-test';
import { reminderStrings } from './strings';

export function notificationOf({ day, time, cardCount, test }: PlannedReminder, language: Language): DatedNotification {
  const t = reminderStrings[language];
  return {
    // With no zone, this is read as the device's local time on that day, summer time included.
    date: new Date(`${day}T${time}:00`),
    title: test
      ? joinFacts(nameTest(test.day, day, language), test.chapterTitles.join(', '))
      : uiStrings[language].appName,
    body: cardCount > 0 ? t.cardsDue(cardCount) : t.nothingDue,
  };
}
