import type { ReactNode } from 'react';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { NotReady, type NotReadyProps } from '../../content/not-ready';
import { treeHref } from '../links';

export function WaitingScreen(props: NotReadyProps): ReactNode {
  return (
    <Screen header={<Header fallback={treeHref()} />}>
      <NotReady {...props} />
    </Screen>
  );
}
