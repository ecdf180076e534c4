import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../data/session/use-session';

/** Keeps students from the console's screens. The server checks every request for itself. */
export function ConsoleLayout(): ReactNode {
  return useSession().user?.isAuthor ? <Stack screenOptions={{ headerShown: false }} /> : <Redirect href="/" />;
}
