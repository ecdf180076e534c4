import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { LoadingState, OfflineState } from '../../ui/states';

/**
 * A screen whose code is fetched when it is first opened. Unlike `React.lazy`, it does not remember a failure: a fetch
 * that a tunnel cut short can be tried again.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let fetched: { default: ComponentType<Props> } | undefined;

  return function LazyScreen(props: Props): ReactNode {
    const [code, setCode] = useState<typeof fetched | 'failed'>(fetched);
    useEffect(() => {
      if (code) return;
      load().then(
        (module) => {
          fetched = module;
          setCode(module);
        },
        () => setCode('failed'),
      );
    }, [code]);

    if (typeof code === 'object') return <code.default {...props} />;
    return (
      <Screen header={<Header />}>
        {code ? <OfflineState onRetry={() => setCode(undefined)} /> : <LoadingState />}
      </Screen>
    );
  };
}
