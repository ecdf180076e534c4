import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useEffect } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSetting } from '../../data/records/use-records';
import { useWide } from '../../ui/use-wide';
import { loadDeferredScreens } from './deferred';
import { TabBar } from './tab-bar';

/** Lets Home read its drafts and paint before the deferred chunk is evaluated. */
const PRELOAD_DELAY_MS = 300;

export function TabsLayout(): ReactNode {
  const grade = useSetting('grade');
  const wide = useWide();
  const insets = useSafeAreaInsets();
  // Once Home is drawn, the other screens are fetched ahead of the first tap.
  useEffect(() => {
    if (!grade) return;
    const timer = setTimeout(loadDeferredScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [grade]);
  if (!grade) return <Redirect href="/welcome" />;

  // The bar keeps clear of its own edge of the device, so the screens need not.
  const screenInsets = { ...insets, [wide ? 'left' : 'bottom']: 0 };
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>}
    />
  );
}
