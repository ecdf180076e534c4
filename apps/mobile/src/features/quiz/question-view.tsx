import type { QuizQuestion } from '@cahier/core/content/items';
import type { Reply } from '@cahier/core/practice/reply';
import { plainText } from '@cahier/richtext/plain-text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { RichText } from '../../ui/rich-text/rich-text';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useChangeAnnouncement } from '../../ui/use-announcement';
import { blanksOf } from '../answer/blanks';
import { ResponseView } from '../answer/response-view';
import { useRevealed } from '../answer/reveal';
import { quizStrings } from './strings';

interface Props {
  question: Pick<QuizQuestion, 'prompt' | 'response' | 'explanation'>;
  reply: Reply;
  seed: string;
  /** Undefined until the question is answered. */
  correct?: boolean;
  onChange: (reply: Reply) => void;
}

/** A quiz question: its prompt, the place to answer, then the verdict with its explanation. */
export function QuestionView({ question, reply, seed, correct, onChange }: Props): ReactNode {
  const t = useStrings(quizStrings);
  const { prompt, response, explanation } = question;
  const isAnswered = correct !== undefined;
  const feedback = useRevealed(isAnswered);
  const tone = correct ? 'right' : 'wrong';
  useChangeAnnouncement(isAnswered ? `${t[tone]}\n${plainText(explanation.blocks)}` : undefined);
  return (
    <>
      <RichText document={prompt} blanks={blanksOf(response, reply, isAnswered)} />
      <ResponseView
        response={response}
        reply={reply}
        seed={seed}
        showsSolution={isAnswered}
        onChange={isAnswered ? undefined : onChange}
      />
      {isAnswered && (
        <View ref={feedback} collapsable={false}>
          <Card role="status" tone={tone}>
            <View style={styles.verdict}>
              <Icon icon={correct ? CircleCheck : CircleX} size={20} color={tone} />
              <Text variant="strong" color={tone}>
                {t[tone]}
              </Text>
            </View>
            <RichText document={explanation} size={16} />
          </Card>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
