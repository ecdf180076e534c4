import { LANGUAGE_CRITERIA } from '@cahier/core/exams/blueprints';
import type { Sitting } from '@cahier/core/exams/sitting';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Section } from '../../../ui/list';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { useLargeText } from '../../../ui/use-large-text';
import { Option } from '../../answer/option';
import { examStrings } from '../strings';

type Levels = Sitting['language'];

export function LanguageGrid({ levels, onChange }: { levels: Levels; onChange: (levels: Levels) => void }): ReactNode {
  const t = useStrings(examStrings);
  const flexBasis = useLargeText() ? '100%' : '40%';
  return (
    <>
      <Text>{t.languageBody}</Text>
      {LANGUAGE_CRITERIA.map((criterion) => (
        <Section key={criterion} title={t.criteria[criterion]}>
          <View role="radiogroup" aria-label={t.criteria[criterion]} style={styles.levels}>
            {t.levels.map((name, level) => (
              <Option
                key={name}
                role="radio"
                checked={levels[criterion] === level}
                onPress={() => onChange({ ...levels, [criterion]: level })}
                style={[styles.level, { flexBasis }]}
              >
                <Text variant="label">{name}</Text>
              </Option>
            ))}
          </View>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  level: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.sm, paddingVertical: space.xs },
});
