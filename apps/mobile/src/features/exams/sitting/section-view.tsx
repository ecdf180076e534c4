import type { Exercise } from '@cahier/core/content/items';
import { firstNumberOf, type PaperSection } from '@cahier/core/exams/paper';
import type { AskedQuestion } from '@cahier/core/exams/answers';
import type { Document } from '@cahier/richtext/document';
import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import type { Blanks } from '../../../ui/rich-text/blanks';
import { RichText } from '../../../ui/rich-text/rich-text';
import { Text } from '../../../ui/text';
import { space, useTheme } from '../../../ui/theme';
import { useRenderLimit } from '../../../ui/use-render-limit';
import { blanksOf, uniteBlanks } from '../../answer/blanks';
import { exerciseStrings } from '../../exercise/strings';

/** About one screen. */
const INITIAL_QUESTION_COUNT = 3;

interface Props {
  section: PaperSection;
  questionsOf: (exercise: Exercise) => AskedQuestion[];
  showsSolution?: boolean;
  /** Stands opposite a question's number. */
  pointsOf: (asked: AskedQuestion) => string;
  /** What comes under a question's prompt. */
  answerOf: (asked: AskedQuestion) => ReactNode;
  footerOf?: (exercise: Exercise) => ReactNode;
}

/** Every question of one section at once, as on a printed paper. */
export function SectionView({
  section,
  questionsOf,
  showsSolution = false,
  pointsOf,
  answerOf,
  footerOf,
}: Props): ReactNode {
  const t = useStrings(exerciseStrings);
  const isProblem = section.number > 0;
  const renderLimit = useRenderLimit(INITIAL_QUESTION_COUNT);

  return section.exercises.slice(0, renderLimit).map((exercise) => {
    const questions = questionsOf(exercise);
    const filled = questions.map(({ question, reply }) => blanksOf(question.response, reply, showsSolution));
    const statement = <Passage document={exercise.statement} blanks={uniteBlanks(filled)} />;
    return (
      <Fragment key={exercise.id}>
        {isProblem && statement}
        {questions.slice(0, renderLimit).map((asked, index) => {
          const blanks = uniteBlanks(filled.slice(index));
          const name = t.question(firstNumberOf(exercise, section) + index);
          return (
            <View key={asked.key} role="group" aria-label={name} style={styles.question}>
              <Passage document={asked.question.lead} blanks={blanks} />
              <QuestionHeading name={name} points={pointsOf(asked)} />
              {!isProblem && index === 0 && statement}
              <Passage document={asked.question.prompt} blanks={blanks} />
              {answerOf(asked)}
            </View>
          );
        })}
        {footerOf?.(exercise)}
      </Fragment>
    );
  });
}

const QuestionHeading = memo(function QuestionHeading({ name, points }: { name: string; points: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.heading, { borderColor: colors.line }]}>
      <Text role="heading" aria-level={3} variant="strong" color="ink">
        {name}
      </Text>
      <Text variant="label" color="soft">
        {points}
      </Text>
    </View>
  );
});

/** Its blanks are compared by value, so that typing in one question does not redraw the whole page. */
const Passage = memo(
  function Passage({ document, blanks }: { document?: Document; blanks?: Blanks }): ReactNode {
    return document?.blocks.length ? <RichText document={document} blanks={blanks} /> : null;
  },
  (before, after) =>
    before.document === after.document && JSON.stringify(before.blanks) === JSON.stringify(after.blanks),
);

const styles = StyleSheet.create({
  question: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.md,
    borderTopWidth: 1,
  },
});
