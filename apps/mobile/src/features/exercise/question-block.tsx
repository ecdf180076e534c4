import type { ExerciseQuestion } from '@cahier/core/content/items';
import { isAchieved, isSettled, type QuestionWork } from '@cahier/core/practice/question-work';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Chip } from '../../ui/chip';
import type { Blanks } from '../../ui/rich-text/blanks';
import { RichText } from '../../ui/rich-text/rich-text';
import { Text } from '../../ui/text';
import { sizes, space, useTheme } from '../../ui/theme';
import { useRevealed } from '../answer/reveal';
import { exerciseStrings } from './strings';

interface Props {
  question: ExerciseQuestion;
  work: QuestionWork;
  /** From 1. Left out when the exercise has only this question. */
  number?: number;
  blanks?: Blanks;
  /** Makes it an earlier question, which the student can go back to. */
  onReopen?: () => void;
  children: ReactNode;
}

/** A question's texts, above whatever is shown of its answer. */
export function QuestionBlock({ question, work, number, blanks, onReopen, children }: Props): ReactNode {
  const t = useStrings(exerciseStrings);
  const { colors } = useTheme();
  const block = useRevealed(!onReopen && number !== undefined && number > 1);
  const settledStatus = isAchieved(question, work)
    ? ({ label: t.achieved, icon: Check, tone: 'right' } as const)
    : ({ label: t.corrected, icon: BookOpenCheck, tone: 'ink' } as const);
  const status = isSettled(question, work)
    ? settledStatus
    : ({ label: t.skipped, icon: Undo2, tone: 'neutral' } as const);

  return (
    <View ref={block} collapsable={false} style={styles.block}>
      {question.lead && (
        <View style={[styles.lead, { borderColor: colors.line }]}>
          <RichText document={question.lead} blanks={blanks} />
        </View>
      )}
      {number !== undefined && (
        <View style={[styles.heading, { borderColor: colors.line }]}>
          <Text role="heading" aria-level={2} variant="strong" color={onReopen ? 'soft' : 'ink'}>
            {t.question(number)}
          </Text>
          {onReopen && <Chip {...status} spokenLabel={`${status.label}. ${t.reopen(number)}`} onPress={onReopen} />}
        </View>
      )}
      {question.prompt && <RichText document={question.prompt} blanks={blanks} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md },
  lead: { paddingTop: space.md, borderTopWidth: 1 },
  heading: {
    minHeight: sizes.target,
    marginBottom: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderTopWidth: 1,
  },
});
