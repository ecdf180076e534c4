import { workOn } from '@cahier/core/practice/exercise-work';
import { plainText } from '@cahier/richtext/plain-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { liveRegionProps } from '../../ui/announcements';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { RichText } from '../../ui/rich-text/rich-text';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useChangeAnnouncement } from '../../ui/use-announcement';
import { AnswerCard, Failure, QuestionBubble, Thinking } from './messages';
import { tutorStrings } from './strings';
import type { Conversation, Subject } from './use-conversation';

interface Props {
  subject: Subject;
  conversation: Conversation;
  canAsk: boolean;
  scrollTo: (y: number) => void;
}

/** The exercise, then each question and its answer. The latest question is kept at the top of the view. */
export function Thread({ subject, conversation, canAsk, scrollTo }: Props): ReactNode {
  const t = useStrings(tutorStrings);
  const { source, exercise, work } = subject;
  const { exchanges, isWaiting, error, ask } = conversation;
  // The composer says that the limit is reached.
  const unanswered = error?.code === 'daily_limit' ? undefined : conversation.unanswered;
  const lastAnswer = exchanges.at(-1)?.document;
  useChangeAnnouncement(lastAnswer && plainText(lastAnswer.blocks));

  const turns = exchanges.map((exchange) => (
    <View key={exchange.id} style={styles.turn}>
      <QuestionBubble
        text={exchange.question}
        about={exchange.questionIndex === work.current ? undefined : t.question(exchange.questionIndex + 1)}
      />
      <AnswerCard exchange={exchange} source={source} />
    </View>
  ));
  if (unanswered) {
    turns.push(
      <View key="unanswered" style={styles.turn}>
        <QuestionBubble text={unanswered} />
        {error ? <Failure code={error.code} onRetry={() => ask(unanswered)} /> : <Thinking />}
      </View>,
    );
  }
  const latest = turns.at(-1);

  const { start, mistake, lesson, step } = t.suggestions;
  const { wrongTries, stepsShown } = workOn(work);
  const suggestions = [...(wrongTries > 0 ? [mistake, start] : [start, mistake]), stepsShown > 0 ? step : lesson];
  const { lead, prompt } = exercise.questions[work.current] ?? {};

  return (
    <>
      <Card tone="neutral" style={styles.context}>
        <Text variant="label" color="soft">
          {exercise.questions.length > 1 ? t.question(work.current + 1) : t.exercise}
        </Text>
        {[exercise.statement, lead, prompt].map(
          (text, index) => text && text.blocks.length > 0 && <RichText key={index} document={text} size={15} />,
        )}
      </Card>
      {turns.slice(0, -1)}
      <View
        {...liveRegionProps}
        style={styles.turn}
        onLayout={({ nativeEvent }) => latest && scrollTo(nativeEvent.layout.y)}
      >
        {latest ?? <Text color="soft">{t.intro}</Text>}
      </View>
      {canAsk && !isWaiting && (
        <View style={styles.suggestions}>
          {suggestions.map((question) => (
            <Chip key={question} label={question} onPress={() => ask(question)} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  context: { padding: space.md, gap: space.xs },
  turn: { gap: space.sm },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
