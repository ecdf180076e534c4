import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { Screen } from '../../ui/screen';
import { AccountSection } from '../account/account-section';
import { DataSection } from '../account/data-section';
import { ConsoleSection } from '../console/console-section';
import { RemindersSection } from '../reminders/reminders-section';
import { TutorSection } from '../tutor/tutor-section';
import { AppSection } from './app-section';
import { DisplaySection } from './display-section';
import { settingsStrings } from './strings';
import { StudySection } from './study-section';

export function SettingsScreen(): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <Screen title={t.title}>
      <AccountSection />
      <ConsoleSection />
      <StudySection />
      <RemindersSection />
      <DisplaySection />
      <AppSection />
      <TutorSection />
      <DataSection />
    </Screen>
  );
}
