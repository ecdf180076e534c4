import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { DataProvider } from '../../data/data-provider';
import { useNotices } from '../../data/notices';
import { useSetting } from '../../data/records/use-records';
import { useStrings } from '../../i18n/strings';
import { useServices } from '../../services';
import { showToast, ToastHost } from '../../ui/toast';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import { useReminderSchedule } from '../reminders/use-reminder-schedule';
import { Appearance } from './appearance';
import { ScreenCrash } from './crash-screen';
import { shellStrings } from './strings';

const FONT_FILES = { Figtree_400Regular, Figtree_400Regular_Italic, Figtree_600SemiBold, Figtree_700Bold };

export function RootLayout(): ReactNode {
  const { apiUrl, clock, billing } = useServices();
  // Should the fonts fail to load, the system's will do.
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <DataProvider apiUrl={apiUrl} clock={clock} billing={billing}>
      {(fontsLoaded || fontError) && <App />}
    </DataProvider>
  );
}

function App(): ReactNode {
  const language = useSetting('language');
  const theme = useSetting('theme');
  useEffect(() => hideSplash(), []);
  return (
    <Appearance language={language} theme={theme}>
      <RootStack />
      <Toasts />
      <Reminders />
    </Appearance>
  );
}

function RootStack(): ReactNode {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }} unstable_screenErrorBoundary={ScreenCrash} />;
}

function Toasts(): ReactNode {
  const t = useStrings(shellStrings);
  useNotices((notice) => showToast(t.notices[notice], notice === 'backlogSynced' ? 'success' : 'error'));
  return <ToastHost />;
}

function Reminders(): ReactNode {
  useReminderSchedule();
  return null;
}
