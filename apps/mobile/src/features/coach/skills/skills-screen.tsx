import Chart from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { progressStrings } from '../../progress/strings';
import { StudentGate } from '../student-gate';
import { SkillList } from './skill-list';
import { skillStrings } from './strings';

/** Every skill of every started chapter, under the rule that sets its level. */
export function SkillsScreen(): ReactNode {
  const t = useStrings(skillStrings);
  const { empty } = useStrings(progressStrings);
  const rule = (
    <Card tone="ink">
      <Text variant="caption">{t.rule}</Text>
    </Card>
  );
  return (
    <StudentGate>
      {(student) => (
        <Screen header={<Header title={t.title} fallback="/progress" />} scroll={false}>
          <FlatList
            data={student.started}
            renderItem={({ item }) => <SkillList chapter={item} student={student} />}
            initialNumToRender={3}
            ListHeaderComponent={rule}
            ListEmptyComponent={<EmptyState icon={Chart} title={empty} />}
            contentContainerStyle={styles.chapters}
          />
        </Screen>
      )}
    </StudentGate>
  );
}

const styles = StyleSheet.create({
  chapters: { gap: space.md },
});
