import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { goHome } from '../../ui/go-back';
import { EmptyState, ErrorState, LoadingState, OfflineState } from '../../ui/states';
import { contentStrings } from './strings';

export interface NotReadyProps {
  status: 'loading' | 'offline' | 'missing' | 'error';
  retry?: () => void;
}

/** Stands in for content that is not at hand, and says why. */
export function NotReady({ status, retry }: NotReadyProps): ReactNode {
  const t = useStrings(contentStrings);
  switch (status) {
    case 'loading':
      return <LoadingState />;
    case 'offline':
      return <OfflineState message={t.offlineBody} onRetry={retry} />;
    case 'error':
      return <ErrorState onRetry={retry} />;
    case 'missing':
      return (
        <EmptyState
          icon={SearchX}
          title={t.missing}
          message={t.missingBody}
          action={{ label: t.seeChapters, onPress: goHome }}
        />
      );
  }
}
