import type { Problem } from '@cahier/core/content/source';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import { Card } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { radius, sizes, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { consoleStrings } from '../strings';
import { editorStrings } from './strings';

const PROBLEMS_SHOWN = 30;

interface Props {
  problems: Problem[];
  /** A form shows no lines. */
  hasLines: boolean;
  onShow: (problem: Problem) => void;
}

export function ProblemList({ problems, hasLines, onShow }: Props): ReactNode {
  const t = useStrings(editorStrings);
  const { atLine } = useStrings(consoleStrings);
  if (problems.length === 0) return null;
  return (
    <Card tone="wrong" style={styles.card}>
      <Text role="status" variant="label" color="wrong">
        {t.problems(problems.length)}
      </Text>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {problems.slice(0, PROBLEMS_SHOWN).map((problem, index) => (
          <Touchable key={index} onPress={() => onShow(problem)} style={styles.problem}>
            <Text variant="caption">{hasLines ? atLine(problem.line, problem.message) : problem.message}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: 0, borderRadius: radius.md },
  list: { maxHeight: 2.4 * sizes.target },
  problem: { minHeight: sizes.target, justifyContent: 'center' },
});
