import { type AskedQuestion, isUnreadable } from '@cahier/core/exams/answers';
import { NO_FOCUS, type Reply } from '@cahier/core/practice/reply';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useStrings } from '../../../i18n/strings';
import { Text } from '../../../ui/text';
import { ResponseView } from '../../answer/response-view';
import { useRevealed } from '../../answer/reveal';
import { examStrings } from '../strings';

interface Props {
  asked: AskedQuestion;
  onChange?: (asked: AskedQuestion, reply: Reply) => void;
}

/** The reply is compared by value, so that a key press renders only its own question. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.onChange === next.onChange &&
    previous.asked.question === next.asked.question &&
    shallow(previous.asked.reply, next.asked.reply)
  );
}

/** Takes an answer and says nothing of it, unless it cannot be read. */
export const AnswerSpace = memo(function AnswerSpace({ asked, onChange }: Props): ReactNode {
  const t = useStrings(examStrings);
  const { key, question, reply } = asked;
  const { response, rubric } = question;
  const { fields } = reply;
  const isInHand = reply.focus !== NO_FOCUS;
  const paper = useRevealed(isInHand);
  const warns = useMemo(() => !isInHand && isUnreadable(response, { fields }), [isInHand, response, fields]);
  return (
    <>
      {response && (
        <View ref={paper} collapsable={false}>
          <ResponseView
            response={response}
            reply={reply}
            seed={key}
            onChange={onChange && ((changed) => onChange(asked, changed))}
          />
        </View>
      )}
      {warns && onChange && (
        <Text variant="caption" color="amber">
          {t.unreadable}
        </Text>
      )}
      {rubric.length > 0 && (
        <Text variant="caption" color="soft">
          {response ? t.alsoOnPaper : t.onPaper}
        </Text>
      )}
    </>
  );
}, arePropsEqual);
