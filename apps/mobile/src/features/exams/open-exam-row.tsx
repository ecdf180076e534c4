import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { List, Row } from '../../ui/list';
import { coachStrings } from '../coach/strings';
import { useStoredSitting } from './use-stored-sitting';

/** The way back to a paper that is still being written or marked. */
export function OpenExamRow(): ReactNode {
  const t = useStrings(coachStrings);
  const stage = useStoredSitting().draft?.stage;
  if (!stage || stage === 'marked') return null;
  return (
    <List tone="warning">
      <Row
        icon={Timer}
        iconColor="amber"
        overline={t.exams}
        title={t.examStage[stage]}
        onPress={() => router.push('/exams/paper')}
      />
    </List>
  );
}
