import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useState } from 'react';
import { useDownloads } from '../../data/packs/use-downloads';
import { useSetting } from '../../data/records/use-records';
import { joinFacts } from '../../i18n/format';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { Sheet } from '../../ui/sheet';
import { downloadStrings } from '../downloads/strings';
import { useDownloadsSummary } from '../downloads/use-downloads-summary';
import { GradeList } from '../onboarding/grade-list';
import { onboardingStrings } from '../onboarding/strings';
import { settingsStrings } from './strings';

export function StudySection(): ReactNode {
  const t = useStrings(settingsStrings);
  return (
    <List title={t.study}>
      <GradeRow />
      <DownloadsRow />
    </List>
  );
}

function GradeRow(): ReactNode {
  const t = useStrings(settingsStrings);
  const { grades, gradeQuestion } = useStrings(onboardingStrings);
  const grade = useSetting('grade');
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon={GraduationCap}
        title={t.grade}
        subtitle={grade ? grades[grade] : undefined}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={gradeQuestion} onClose={() => setChoosing(false)}>
        <GradeList onChosen={() => setChoosing(false)} />
      </Sheet>
    </>
  );
}

function DownloadsRow(): ReactNode {
  const { title, updateAvailable } = useStrings(downloadStrings);
  const hasUpdate = useDownloads().packs.some((pack) => pack.updateAvailable);
  const subtitle = joinFacts(useDownloadsSummary(), hasUpdate && updateAvailable);
  return <Row icon={Download} title={title} subtitle={subtitle} onPress={() => router.push('/downloads')} />;
}
