import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type ReactNode } from 'react';
import { type Services, ServicesContext } from './services';

const routes = require.context('./app');

/** `Frame` lets an entry point draw around the app. */
export function startApp(services: Services, Frame: ComponentType<{ children: ReactNode }> = Fragment): void {
  void preventAutoHideAsync();
  registerRootComponent(function Root() {
    return (
      <ServicesContext value={services}>
        <Frame>
          <ExpoRoot context={routes} />
        </Frame>
      </ServicesContext>
    );
  });
}
