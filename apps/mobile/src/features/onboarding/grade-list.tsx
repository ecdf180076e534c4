import { type Grade, GRADES } from '@cahier/core/content/grades';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../data/records/use-records';
import { useSave } from '../../data/records/use-save';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { List, Row } from '../../ui/list';
import { Text } from '../../ui/text';
import { radius, useTheme } from '../../ui/theme';
import { onboardingStrings } from './strings';

const SHORT_NAMES: Record<Grade, string> = { first: '2de', secondSpec: '1re', finalSpec: 'Tle' };

/** The three grades. Tapping one saves it. */
export function GradeList({ onChosen }: { onChosen: () => void }): ReactNode {
  const t = useStrings(onboardingStrings);
  const { colors } = useTheme();
  const current = useSetting('grade');
  const save = useSave();
  const choose = async (value: Grade) => {
    if (await save({ type: 'setSetting', name: 'grade', value })) onChosen();
  };

  return (
    <View role="radiogroup" aria-label={t.gradeQuestion}>
      <List>
        {GRADES.map((grade) => (
          <Row
            key={grade}
            title={t.grades[grade]}
            subtitle={t.gradeTopics[grade]}
            checked={grade === current}
            leading={
              <View aria-hidden style={[styles.badge, { backgroundColor: colors.inkTint }]}>
                <Text variant="strong" color="ink" maxFontSizeMultiplier={1}>
                  {SHORT_NAMES[grade]}
                </Text>
              </View>
            }
            trailing={grade === current ? <Icon icon={Check} color="ink" /> : undefined}
            onPress={() => void choose(grade)}
          />
        ))}
      </List>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 52, height: 52, alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
});
