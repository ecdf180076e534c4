import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { ErrorState } from '../../ui/states';
import { Appearance } from './appearance';

/** One screen failed. The rest of the app still works, so Back is offered. */
export function ScreenCrash({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen header={<Header />}>
      <ErrorState onRetry={() => void retry()} />
    </Screen>
  );
}

/** The whole app failed, perhaps before the student's settings could be read. */
export function AppCrash({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplash(), []);
  return (
    <Appearance language="system" theme="system">
      <Screen>
        <ErrorState onRetry={() => void retry()} />
      </Screen>
    </Appearance>
  );
}
