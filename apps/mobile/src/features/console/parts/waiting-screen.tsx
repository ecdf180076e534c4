import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { OfflineState } from '../../../ui/states';
import { NotReady, type NotReadyProps } from '../../content/not-ready';
import { treeHref } from '../links';
import { consoleStrings } from '../strings';

export function WaitingScreen(props: NotReadyProps): ReactNode {
  const t = useStrings(consoleStrings);
  return (
    <Screen header={<Header fallback={treeHref()} />}>
      {props.status === 'offline' ? (
        <OfflineState message={t.needsConnection} onRetry={props.retry} />
      ) : (
        <NotReady {...props} />
      )}
    </Screen>
  );
}
