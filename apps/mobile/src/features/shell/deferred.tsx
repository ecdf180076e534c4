import { type ComponentProps, type ComponentType, type ReactNode, useEffect } from 'react';
import { create } from 'zustand';
import { useOnline } from '../../data/use-online';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { ErrorState, LoadingState, OfflineState } from '../../ui/states';
import type * as DeferredScreens from './deferred-screens';

type Screens = typeof DeferredScreens;

const useChunk = create<{ screens?: Screens; failed?: boolean }>(() => ({}));

export function loadDeferredScreens(): void {
  if (useChunk.getState().screens) return;
  useChunk.setState({ failed: false });
  import('./deferred-screens').then(
    (screens) => useChunk.setState({ screens }),
    (error: unknown) => {
      console.warn(error);
      useChunk.setState({ failed: true });
    },
  );
}

/** One of the deferred screens. `React.lazy` would remember a failure, and a fetch cut short by a tunnel must be retried. */
export function deferred<Name extends keyof Screens>(
  name: Name,
): ComponentType<ComponentProps<Screens[Name]> & object> {
  return function Deferred(props: object): ReactNode {
    const { screens, failed } = useChunk();
    const online = useOnline();
    useEffect(() => loadDeferredScreens(), [online]);

    const Loaded = screens?.[name] as ComponentType | undefined;
    if (Loaded) return <Loaded {...props} />;
    const Failure = online ? ErrorState : OfflineState;
    return <Screen header={<Header />}>{failed ? <Failure onRetry={loadDeferredScreens} /> : <LoadingState />}</Screen>;
  };
}
