import { hasStudied } from '@cahier/core/study/progress';
import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/records/use-records';
import { useStrings } from '../../i18n/strings';
import { goHome } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { contentStrings } from '../content/strings';
import { ChapterResults } from './chapter-results';
import { StreakCard } from './streak-card';
import { progressStrings } from './strings';

export function ProgressScreen(): ReactNode {
  const t = useStrings(progressStrings);
  const { seeChapters } = useStrings(contentStrings);
  const studied = useRecords(hasStudied);
  return (
    <Screen title={t.title}>
      {studied ? (
        <>
          <StreakCard />
          <ChapterResults />
        </>
      ) : (
        <EmptyState icon={Chart} title={t.empty} action={{ label: seeChapters, onPress: goHome }} />
      )}
    </Screen>
  );
}
