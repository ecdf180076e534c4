import { daysToExam } from '@cahier/core/exams/calendar';
import { streakOf } from '@cahier/core/study/streak';
import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords, useSetting } from '../../data/records/use-records';
import { useToday } from '../../data/use-today';
import { useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { onboardingStrings } from '../onboarding/strings';
import { progressStrings } from '../progress/strings';
import { homeStrings } from './strings';

export function HomeHeading(): ReactNode {
  const t = useStrings(homeStrings);
  const { grades } = useStrings(onboardingStrings);
  const { streak } = useStrings(progressStrings);
  const grade = useSetting('grade');
  const today = useToday();
  const activeDays = useRecords((records) => records.activeDays);
  const streakDays = streakOf({ activeDays }, today).days;
  if (!grade) return null;

  const daysLeft = daysToExam(grade, today);
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Text variant="caption" color="soft">
          {grades[grade]}
        </Text>
        <Text variant="title">{daysLeft === undefined ? t.title : t.countdown(daysLeft)}</Text>
      </View>
      {streakDays > 0 && (
        <Chip
          icon={Flame}
          tone="highlighter"
          label={String(streakDays)}
          spokenLabel={streak(streakDays)}
          onPress={() => router.navigate('/progress')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1 },
});
