import { hasStudied } from '@cahier/core/study/progress';
import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';
import { useCatalogue } from '../../data/catalogue/use-catalogue';
import { useRecords } from '../../data/records/use-records';
import { useStrings } from '../../i18n/strings';
import { goHome } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Advice } from '../coach/skills/advice';
import { useStudent } from '../coach/use-student';
import { NotReady } from '../content/not-ready';
import { contentStrings } from '../content/strings';
import { MarksCard } from '../exams/results/marks-card';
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
          <MarksCard />
          <Results />
        </>
      ) : (
        <EmptyState icon={Chart} title={t.empty} action={{ label: seeChapters, onPress: goHome }} />
      )}
    </Screen>
  );
}

function Results(): ReactNode {
  const catalogue = useCatalogue();
  const student = useStudent();
  if (catalogue.status !== 'ready') return <NotReady {...catalogue} />;
  return (
    <>
      <Advice student={student} />
      <ChapterResults student={student} />
    </>
  );
}
