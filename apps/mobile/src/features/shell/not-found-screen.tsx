import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { goHome } from '../../ui/go-back';
import { Header } from '../../ui/header';
import { PageTitle } from '../../ui/page-title';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { shellStrings } from './strings';

export function NotFoundScreen(): ReactNode {
  const t = useStrings(shellStrings);
  return (
    <Screen header={<Header />}>
      <PageTitle title={t.notFound} />
      <EmptyState
        icon={Compass}
        title={t.notFound}
        message={t.notFoundBody}
        action={{ label: t.goHome, onPress: goHome }}
      />
    </Screen>
  );
}
